"""A circuit breaker, so that a Redis that stops responding does not delay every write."""

import time
from collections.abc import Iterator
from contextlib import contextmanager

from django.conf import settings
from kombu.exceptions import OperationalError
from redis import RedisError

REDIS_ERRORS = (RedisError, OperationalError, OSError)
RETRY_DELAY_SEC = 4


class RedisUnavailableError(Exception):
    pass


class CircuitBreaker:
    """Only a slow failure opens it. A refused connection costs no time, so it is always tried."""

    def __init__(self) -> None:
        self._retry_time = 0.0

    @contextmanager
    def guard_request(self) -> Iterator[None]:
        """Raise RedisUnavailableError if the block fails, or skip it after a recent timeout."""
        start_time = time.monotonic()
        if start_time < self._retry_time:
            raise RedisUnavailableError
        try:
            yield
        except REDIS_ERRORS as error:
            if time.monotonic() - start_time >= settings.REDIS_TIMEOUT_SEC / 2:
                self._retry_time = time.monotonic() + RETRY_DELAY_SEC
            raise RedisUnavailableError from error


redis_breaker = CircuitBreaker()
