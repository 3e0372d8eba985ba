"""Probes for process managers and load balancers."""

import redis
from django.conf import settings
from django.db import DatabaseError, connection
from django.db.migrations.executor import MigrationExecutor
from django.http import HttpRequest, JsonResponse
from django.views.decorators.http import require_safe


@require_safe
def get_health(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"status": "ok"})


@require_safe
def get_readiness(request: HttpRequest) -> JsonResponse:
    """Answer 503 without a migrated database. Redis is reported but not required."""
    checks = {"database": is_database_ready(), "redis": is_redis_reachable()}
    return JsonResponse(checks, status=200 if checks["database"] else 503)


def is_database_ready() -> bool:
    try:
        executor = MigrationExecutor(connection)
    except DatabaseError:
        return False
    return not executor.migration_plan(executor.loader.graph.leaf_nodes())


def is_redis_reachable() -> bool:
    try:
        with redis.Redis.from_url(
            settings.REDIS_URL, socket_connect_timeout=1, socket_timeout=1
        ) as client:
            return bool(client.ping())
    except redis.RedisError:
        return False
