import asyncio
from contextlib import suppress
from urllib.parse import urlsplit


class HttpProxy:
    """Forwards loopback connections to `target_url`, except those that a test has cut."""

    def __init__(self, target_url):
        self.url = None
        self._target = urlsplit(target_url)
        self._server = None
        self._cut_path = None
        self._connections = []

    async def __aenter__(self):
        self._server = await asyncio.start_server(self._forward_connection, "127.0.0.1")
        self.url = f"http://127.0.0.1:{self._server.sockets[0].getsockname()[1]}"
        return self

    async def __aexit__(self, *exception):
        self._server.close()
        self.cut_connections("/")

    def cut_connections(self, path):
        """Drop and refuse each connection whose first request is for a URL under `path`."""
        self._cut_path = path
        for request_path, writer in self._connections:
            if request_path.startswith(path):
                writer.transport.abort()

    def restore_connections(self):
        self._cut_path = None

    async def _forward_connection(self, reader, writer):
        request_line = await reader.readline()
        request_path = request_line.decode().partition(" ")[2]
        if self._cut_path and request_path.startswith(self._cut_path):
            writer.transport.abort()
            return
        self._connections.append((request_path, writer))
        target_reader, target_writer = await asyncio.open_connection(
            self._target.hostname, self._target.port
        )
        target_writer.write(request_line)
        await asyncio.gather(copy_stream(reader, target_writer), copy_stream(target_reader, writer))


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while data := await reader.read(65536):
            writer.write(data)
    writer.close()
