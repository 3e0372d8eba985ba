"""Bounds request bodies before Django buffers them. Django's own limit does not cover uploads."""

import json
import re
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Any

KILOBYTE = 1024
MEGABYTE = 1024 * KILOBYTE
MAX_BODY_BYTES = 256 * KILOBYTE
MAX_KNOWLEDGE_FILE_BYTES = 10 * MEGABYTE
MAX_IMPORT_FILE_BYTES = 50 * MEGABYTE
MULTIPART_OVERHEAD_BYTES = 64 * KILOBYTE

Receive = Callable[[], Awaitable[Any]]
Send = Callable[[Any], Awaitable[None]]


@dataclass(frozen=True)
class SizeLimit:
    max_bytes: int
    message: str


DEFAULT_LIMIT = SizeLimit(MAX_BODY_BYTES, "This request is too large. The limit is 256 KB.")
UPLOAD_LIMITS = {
    r"/agents/[^/]+/files": SizeLimit(
        MAX_KNOWLEDGE_FILE_BYTES + MULTIPART_OVERHEAD_BYTES,
        "This file is too large. The limit is 10 MB.",
    ),
    r"/leads/imports": SizeLimit(
        MAX_IMPORT_FILE_BYTES + MULTIPART_OVERHEAD_BYTES,
        "This file is too large. The limit is 50 MB.",
    ),
}


def get_size_limit(path: str) -> SizeLimit:
    for path_pattern, limit in UPLOAD_LIMITS.items():
        if re.fullmatch(path_pattern, path):
            return limit
    return DEFAULT_LIMIT


class BodyTooLargeError(Exception):
    pass


class RequestSizeLimiter:
    """ASGI middleware that answers 413 for a declared or streamed body above its path's limit."""

    def __init__(self, application: Callable[..., Awaitable[None]]) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        limit = get_size_limit(scope["path"])
        declared_bytes = int(dict(scope["headers"]).get(b"content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Any:
            nonlocal received_bytes
            if declared_bytes > limit.max_bytes:
                raise BodyTooLargeError
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > limit.max_bytes:
                raise BodyTooLargeError
            return message

        try:
            await self.application(scope, receive_within_limit, send)
        except BodyTooLargeError:
            body = json.dumps({"error": "too_large", "message": limit.message}).encode()
            headers = [(b"content-type", b"application/json")]
            await send({"type": "http.response.start", "status": 413, "headers": headers})
            await send({"type": "http.response.body", "body": body})
