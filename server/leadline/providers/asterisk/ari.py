"""Transport to the Asterisk REST Interface (ARI)."""

import asyncio
from base64 import b64encode
from http import HTTPStatus
from typing import IO, Any

import httpx
from websockets.asyncio.client import ClientConnection, connect
from websockets.exceptions import WebSocketException
from websockets.typing import Subprotocol

from leadline.providers.asterisk.configuration import APPLICATION_NAME, ARI_USERNAME
from leadline.providers.errors import ProviderError

TIMEOUT_SEC = 10
# Includes the time in the queue.
REQUEST_TIMEOUT_SEC = 20
PING_INTERVAL_SEC = 5
# Below session_keep_alive in http.conf, so that Asterisk never closes a connection as it is reused.
KEEP_ALIVE_SEC = 5
# Requests queue on a semaphore: httpx rescans its whole queue and pool at every request.
MAX_CONCURRENT_REQUEST_COUNT = 4


class AriError(ProviderError):
    """`status` is the HTTP status of Asterisk's refusal, or None when it did not respond."""

    def __init__(self, message: str, status: int | None = None) -> None:
        super().__init__(message)
        self.status = status


class AriClient:
    def __init__(self, url: str, password: str) -> None:
        credentials = b64encode(f"{ARI_USERNAME}:{password}".encode()).decode()
        self._headers = {"Authorization": f"Basic {credentials}"}
        self._websocket_url = url.replace("http", "ws", 1)
        self._request_slots = asyncio.Semaphore(MAX_CONCURRENT_REQUEST_COUNT)
        self._client = httpx.AsyncClient(
            base_url=f"{url}/ari",
            headers=self._headers,
            timeout=TIMEOUT_SEC,
            limits=httpx.Limits(keepalive_expiry=KEEP_ALIVE_SEC),
            trust_env=False,
        )

    async def send_request(self, method: str, path: str, **body: Any) -> Any:
        """Return the response's JSON, or None when it has no body."""
        try:
            async with asyncio.timeout(REQUEST_TIMEOUT_SEC), self._request_slots:
                response = await self._client.request(method, path, json=body or None)
        except (httpx.HTTPError, TimeoutError) as error:
            raise AriError(f"ARI {method} {path} failed: {error!r}") from error
        if response.is_error:
            raise AriError(
                f"ARI {method} {path} returned {response.status_code}: {response.text}",
                response.status_code,
            )
        return response.json() if response.content else None

    async def send_optional_request(self, method: str, path: str, **body: Any) -> Any:
        """Like `send_request`, but return None when the resource does not exist."""
        try:
            return await self.send_request(method, path, **body)
        except AriError as error:
            if error.status != HTTPStatus.NOT_FOUND:
                raise
            return None

    async def download_file(self, path: str, output: IO[bytes]) -> bool:
        """Write the resource at `path` to `output`. Return False when it does not exist."""
        try:
            async with self._client.stream("GET", path) as response:
                if response.status_code == HTTPStatus.NOT_FOUND:
                    return False
                response.raise_for_status()
                async for chunk in response.aiter_bytes():
                    output.write(chunk)
        except httpx.HTTPError as error:
            raise AriError(f"ARI GET {path} failed: {error!r}") from error
        return True

    async def open_event_socket(self, endpoint: str) -> ClientConnection:
        """The events include the text messages that arrive from the PJSIP `endpoint`."""
        socket = await self._open_socket(f"ari/events?app={APPLICATION_NAME}", "ari")
        try:
            await self.send_request(
                "POST",
                f"applications/{APPLICATION_NAME}/subscription",
                eventSource=f"endpoint:PJSIP/{endpoint}",
            )
        except BaseException:
            await socket.close()
            raise
        return socket

    async def open_media_socket(self, connection_id: str) -> ClientConnection:
        """`connection_id` is the credential: random, issued through ARI, and accepted once."""
        return await self._open_socket(f"media/{connection_id}", "media")

    async def close_connection(self) -> None:
        await self._client.aclose()

    async def _open_socket(self, path: str, subprotocol: str) -> ClientConnection:
        try:
            return await connect(
                f"{self._websocket_url}/{path}",
                subprotocols=[Subprotocol(subprotocol)],
                additional_headers=self._headers,
                compression=None,
                proxy=None,
                open_timeout=TIMEOUT_SEC,
                ping_interval=PING_INTERVAL_SEC,
                ping_timeout=TIMEOUT_SEC,
                close_timeout=1,
            )
        except (OSError, WebSocketException) as error:
            raise AriError(f"The {subprotocol} socket did not open: {error}") from error
