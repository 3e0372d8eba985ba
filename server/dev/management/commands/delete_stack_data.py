from typing import Any

import psycopg
import redis
from django.conf import settings
from django.core.management.base import BaseCommand, CommandError
from django.db import connection
from psycopg import sql

DISPOSABLE_NAME_PREFIX = "leadline_e2e_"


class Command(BaseCommand):
    help = "Drop the database and delete the Redis keys of a finished end-to-end run."
    requires_system_checks = []

    def handle(self, *arguments: Any, **options: Any) -> None:
        parameters = connection.get_connection_params()
        database_name = parameters["dbname"]
        for name in (database_name, settings.REDIS_KEY_PREFIX):
            if not name.startswith(DISPOSABLE_NAME_PREFIX):
                raise CommandError(f"{name!r} does not start with {DISPOSABLE_NAME_PREFIX!r}.")

        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        with psycopg.connect(**{**parameters, "dbname": "postgres"}, autocommit=True) as server:
            server.execute(statement.format(sql.Identifier(database_name)))

        client = redis.Redis.from_url(settings.REDIS_URL)
        for key in client.scan_iter(f"{settings.REDIS_KEY_PREFIX}:*", count=1000):
            client.delete(key)
