"""Runs the gateway's Django code on worker threads, so that no query blocks a call's audio."""

import asyncio
import logging
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from typing import Any, ParamSpec, TypeVar

from asgiref.sync import sync_to_async
from django.db import DEFAULT_DB_ALIAS, InterfaceError, OperationalError, connections

from leadline.core.connections import close_broken_connection

logger = logging.getLogger(__name__)

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")

THREAD_COUNT = 8
RETRY_DELAY_SEC = 0.5
OUTAGE_ERRORS = (InterfaceError, OperationalError)


class Database:
    """Each thread keeps its connection, and opens a new one after an outage."""

    def __init__(self, thread_count: int = THREAD_COUNT) -> None:
        self._connections: list[Any] = []
        self._executor = ThreadPoolExecutor(thread_count, "database", self._register_connection)

    async def run_once(
        self,
        function: Callable[Parameters, Result],
        *arguments: Parameters.args,
        **options: Parameters.kwargs,
    ) -> Result:
        """Raise one of OUTAGE_ERRORS when PostgreSQL is unreachable."""
        run_in_thread = sync_to_async(
            call_with_connection, thread_sensitive=False, executor=self._executor
        )
        return await run_in_thread(partial(function, *arguments, **options))

    async def run_until_done(
        self,
        function: Callable[Parameters, Result],
        *arguments: Parameters.args,
        **options: Parameters.kwargs,
    ) -> Result:
        """Repeat the idempotent `function` for as long as PostgreSQL is unreachable."""
        while True:
            try:
                return await self.run_once(function, *arguments, **options)
            except OUTAGE_ERRORS:
                await asyncio.sleep(RETRY_DELAY_SEC)

    async def close_connections(self) -> None:
        await asyncio.to_thread(self._executor.shutdown)
        await asyncio.to_thread(lambda: [connection.close() for connection in self._connections])

    def _register_connection(self) -> None:
        connection = connections[DEFAULT_DB_ALIAS]
        connection.inc_thread_sharing()
        self._connections.append(connection)


def call_with_connection(function: Callable[[], Result]) -> Result:
    connection = connections[DEFAULT_DB_ALIAS]
    close_broken_connection()
    try:
        return function()
    except OUTAGE_ERRORS:
        connection.close()
        raise
    finally:
        if connection.settings_dict["OPTIONS"].get("pool"):
            connection.close()


class WriteQueue:
    """Applies writes in order and in the background, holding them through an outage."""

    def __init__(self, database: Database) -> None:
        self._database = database
        self._last_write: asyncio.Task[None] | None = None

    @property
    def is_idle(self) -> bool:
        return self._last_write is None or self._last_write.done()

    def add_write(
        self,
        function: Callable[Parameters, object],
        *arguments: Parameters.args,
        **options: Parameters.kwargs,
    ) -> None:
        write = partial(function, *arguments, **options)
        self._last_write = asyncio.create_task(self._apply_write(write, self._last_write))

    async def wait_until_idle(self) -> None:
        """Cancelling the wait leaves the writes running."""
        if self._last_write:
            await asyncio.wait([self._last_write])

    async def _apply_write(
        self, write: partial[object], previous_write: asyncio.Task[None] | None
    ) -> None:
        if previous_write:
            await previous_write
        try:
            await self._database.run_until_done(write)
        except Exception:
            logger.exception("Write %s failed", write.func.__name__)
