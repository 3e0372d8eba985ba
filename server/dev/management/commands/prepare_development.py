from typing import Any

import psycopg
import redis
from django.conf import settings
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError
from django.db import connection
from psycopg import sql

from dev.demo.organisation import DEMO_MEMBERS
from dev.demo.seed import seed_demo

PREVIEW_URL = "http://127.0.0.1:5173"


class Command(BaseCommand):
    help = "Create and migrate the development database, and seed the demo organisation once."

    def handle(self, *arguments: Any, **options: Any) -> None:
        check_redis()
        create_database()
        call_command("migrate", verbosity=0)
        seed_demo()
        accounts = "\n".join(f"    {member.email} ({member.role})" for member in DEMO_MEMBERS)
        self.stdout.write(
            f"\n  App preview            {PREVIEW_URL}\n"
            f"  Simulator and mailbox  {settings.PUBLIC_URL}/dev\n\n"
            "  Sign in with any email address, or with a demo account. "
            f"The code arrives in the mailbox.\n{accounts}\n\n"
        )


def check_redis() -> None:
    try:
        redis.Redis.from_url(settings.REDIS_URL, socket_connect_timeout=3).ping()
    except redis.RedisError as error:
        raise CommandError("Redis is unreachable. Start it or set REDIS_URL.") from error


def create_database() -> None:
    parameters = connection.get_connection_params()
    name = parameters["dbname"]
    try:
        with psycopg.connect(**{**parameters, "dbname": "postgres"}, autocommit=True) as server:
            if not server.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
                server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        raise CommandError(
            f"PostgreSQL is unusable. Start it or set DATABASE_URL ({reason})."
        ) from error
