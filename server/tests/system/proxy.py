"""A loopback TCP proxy through which a test cuts its own processes off from a shared service."""

import asyncio
import contextlib
import threading
from enum import Enum, auto


class Mode(Enum):
    FORWARD = auto()
    # Every connection is reset, as when the service has stopped.
    RESET = auto()
    # Requests arrive but get no response, so a client cannot tell whether they took effect.
    HANG = auto()


class TcpProxy:
    """Forwards `port` to `address`, which is a (host, port) pair or the path of a Unix socket."""

    def __init__(self, address):
        self._address = address
        self._mode = Mode.FORWARD
        self._writers = set()
        self._loop = asyncio.new_event_loop()
        self._thread = threading.Thread(target=self._loop.run_forever, daemon=True)

    def __enter__(self):
        self._thread.start()
        self._server = self._run_coroutine(
            asyncio.start_server(self._forward_connection, "127.0.0.1", 0)
        )
        self.port = self._server.sockets[0].getsockname()[1]
        return self

    def __exit__(self, *exception):
        self._run_coroutine(self._stop_server())
        self._loop.call_soon_threadsafe(self._loop.stop)
        self._thread.join()
        self._loop.close()

    @contextlib.contextmanager
    def cut_connections(self, mode):
        """Apply `mode` during the block. No connection from before its end survives."""
        self._run_coroutine(self._set_mode(mode))
        try:
            yield
        finally:
            self._run_coroutine(self._set_mode(Mode.FORWARD))

    def _run_coroutine(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self._loop).result()

    async def _set_mode(self, mode):
        self._mode = mode
        if mode != Mode.HANG:
            for writer in self._writers:
                writer.transport.abort()

    async def _stop_server(self):
        self._server.close()
        await self._set_mode(Mode.RESET)
        await asyncio.gather(*asyncio.all_tasks() - {asyncio.current_task()})

    async def _forward_connection(self, client_reader, client_writer):
        self._writers.add(client_writer)
        try:
            if self._mode == Mode.RESET:
                return
            server_reader, server_writer = await self._open_connection()
            await asyncio.gather(
                self._copy_stream(client_reader, server_writer, is_response=False),
                self._copy_stream(server_reader, client_writer, is_response=True),
            )
        finally:
            self._writers.remove(client_writer)
            client_writer.close()

    async def _open_connection(self):
        if isinstance(self._address, str):
            return await asyncio.open_unix_connection(self._address)
        return await asyncio.open_connection(*self._address)

    async def _copy_stream(self, reader, writer, *, is_response):
        with contextlib.suppress(ConnectionError), contextlib.closing(writer):
            while (data := await reader.read(65536)) and not writer.is_closing():
                if not (is_response and self._mode == Mode.HANG):
                    writer.write(data)
