import asyncio
import json

import pytest

from leadline.providers.language_model import (
    ChatCompletionsModel,
    LanguageModelError,
    get_language_model,
)

DONE = "data: [DONE]"


def format_chunk(content):
    return "data: " + json.dumps({"choices": [{"delta": {"content": content}}]})


async def read_reply(*lines, status=200, path=""):
    """Serve `lines` as one event stream on loopback; return the reply and the request's head."""
    request_heads = []

    async def respond(reader, writer):
        head = (await reader.readuntil(b"\r\n\r\n")).decode()
        request_heads.append(head)
        await reader.readexactly(int(head.lower().split("content-length:")[1].split()[0]))
        body = "".join(f"{line}\n\n" for line in lines)
        writer.write(f"HTTP/1.1 {status} Status\r\nConnection: close\r\n\r\n{body}".encode())
        writer.close()

    async with await asyncio.start_server(respond, "127.0.0.1", 0) as server:
        port = server.sockets[0].getsockname()[1]
        model = ChatCompletionsModel(f"http://127.0.0.1:{port}{path}", "test")
        chunks = [chunk async for chunk in model.stream_completion([], None, 10)]
    return "".join(chunks), request_heads[0]


async def test_chunks_without_text_are_skipped():
    usage = 'data: {"choices": [], "usage": {}}'

    reply, _ = await read_reply(": ping", format_chunk(None), format_chunk("Hi"), usage, DONE)

    assert reply == "Hi"


@pytest.mark.parametrize("path", ["", "/", "/v1", "/v1/", "/v1/chat/completions"])
async def test_url_may_include_protocol_path(path):
    _, request_head = await read_reply(DONE, path=path)

    assert request_head.startswith("POST /v1/chat/completions ")


@pytest.mark.parametrize(
    "lines",
    [
        [format_chunk("Hi"), 'data: {"error": {"message": "Out of memory"}}', DONE],
        ["data: <html>", DONE],
        ['data: {"choices": [{"delta": {"content": 5}}]}', DONE],
        [format_chunk("Hi")],
    ],
    ids=["error line", "not JSON", "wrong type", "truncated"],
)
async def test_broken_stream_raises_error(lines):
    with pytest.raises(LanguageModelError):
        await read_reply(*lines)


async def test_error_status_raises_error():
    with pytest.raises(LanguageModelError, match="503"):
        await read_reply(DONE, status=503)


def test_no_model_is_used_without_url(settings):
    settings.LANGUAGE_MODEL_URL = ""

    assert get_language_model() is None
