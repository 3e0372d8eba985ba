import logging

from celery import signature
from django.db import transaction

from leadline.core.circuit_breaker import RedisUnavailableError, redis_breaker

logger = logging.getLogger(__name__)


def enqueue_task(task_name: str, *arguments: object) -> None:
    """Wake a worker for `task_name` once the current transaction commits.

    The wake-up is lost while Redis is down, so the work must also be a row that a periodic task
    finds.
    """

    def publish_task() -> None:
        try:
            with redis_breaker.guard_request():
                signature(task_name, args=arguments).apply_async()
        except RedisUnavailableError:
            logger.warning("Could not enqueue %s: Redis is unreachable", task_name)

    transaction.on_commit(publish_task)
