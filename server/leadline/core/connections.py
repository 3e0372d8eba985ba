from django.db import connection


def close_broken_connection() -> None:
    """Let a thread that keeps its database connection open a new one after an outage."""
    if connection.connection is not None and not connection.is_usable():
        connection.close()
