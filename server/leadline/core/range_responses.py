"""Serves audio with HTTP byte ranges, which iOS needs for playback and FileResponse ignores."""

import os
import re
from collections.abc import AsyncIterator
from typing import IO

from asgiref.sync import sync_to_async
from django.http import HttpRequest, HttpResponse, HttpResponseBase, StreamingHttpResponse

CHUNK_SIZE_BYTES = 256 * 1024
RANGE_PATTERN = re.compile(r"bytes=(?!-$)([0-9]{0,18})-([0-9]{0,18})")


def create_range_response(
    request: HttpRequest, file: IO[bytes], content_type: str
) -> HttpResponseBase:
    """Return `file`, or the single range that the Range header names, and close `file`."""
    size = file.seek(0, os.SEEK_END)
    match = RANGE_PATTERN.fullmatch(request.headers.get("Range", ""))
    start, end = resolve_range(match, size) if match else (0, size)
    if match and start >= end:
        file.close()
        return HttpResponse(status=416, headers={"Content-Range": f"bytes */{size}"})

    file.seek(start)
    headers = {
        "Accept-Ranges": "bytes",
        "Content-Length": str(end - start),
        "Content-Type": content_type,
    }
    if match:
        headers["Content-Range"] = f"bytes {start}-{end - 1}/{size}"
    status = 206 if match else 200
    if end - start > CHUNK_SIZE_BYTES:
        return StreamingHttpResponse(read_chunks(file, end - start), status=status, headers=headers)
    with file:
        return HttpResponse(file.read(end - start), status=status, headers=headers)


def resolve_range(match: re.Match[str], size: int) -> tuple[int, int]:
    """Return the half-open interval of bytes that `match` selects from a file of `size` bytes."""
    first, last = match.groups()
    if not first:
        return max(size - int(last), 0), size
    return int(first), min(int(last) + 1, size) if last else size


async def read_chunks(file: IO[bytes], byte_count: int) -> AsyncIterator[bytes]:
    with file:
        for offset in range(0, byte_count, CHUNK_SIZE_BYTES):
            yield await sync_to_async(file.read)(min(CHUNK_SIZE_BYTES, byte_count - offset))
