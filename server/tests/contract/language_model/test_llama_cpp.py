"""The adapter against a real llama.cpp server. Random weights prove the protocol, not quality."""

import os
import shlex
import socket
import subprocess

import httpx
import pytest

from leadline.providers.language_model import ChatCompletionsModel, LanguageModelError
from leadline.voice.highlights import HIGHLIGHTS_MAX_TOKENS, Summary
from leadline.voice.model_interpretation import (
    INTERPRETATION_MAX_TOKENS,
    Interpretation,
    complete_json,
)
from tests.contract.language_model.generated_model import CONTEXT_LENGTH, write_model
from tests.conversation.businesses import SOLAR
from tests.conversation.simulation import run_call
from tests.support import wait_until

pytestmark = pytest.mark.contract

API_KEY = "contract-test-key"
MESSAGES = [{"role": "user", "content": "Hello"}]


@pytest.fixture(scope="module")
def server_url(tmp_path_factory):
    directory = tmp_path_factory.mktemp("llama")
    write_model(directory / "model.gguf")
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        port = listener.getsockname()[1]
    command = [
        *shlex.split(os.environ.get("LLAMA_SERVER_COMMAND", "llama-server")),
        *("--model", directory / "model.gguf", "--offline", "--chat-template", "chatml"),
        *("--host", "127.0.0.1", "--port", str(port), "--api-key", API_KEY),
        *("--threads", "1", "--parallel", "1", "--ctx-size", str(CONTEXT_LENGTH)),
    ]
    url, log_path = f"http://127.0.0.1:{port}", directory / "server.log"

    def is_ready():
        assert process.poll() is None, log_path.read_text()
        try:
            return httpx.get(f"{url}/health").is_success
        except httpx.TransportError:
            return False

    with log_path.open("w") as log, subprocess.Popen(command, stdout=log, stderr=log) as process:
        try:
            wait_until(is_ready, timeout_sec=60)
            yield url
        finally:
            process.kill()


@pytest.fixture
def model(server_url):
    return ChatCompletionsModel(f"{server_url}/v1", "generated", API_KEY)


async def collect_chunks(model, messages=MESSAGES, max_tokens=20):
    return [chunk async for chunk in model.stream_completion(messages, None, max_tokens)]


async def test_reply_arrives_in_several_chunks(model):
    assert len(await collect_chunks(model)) > 1


@pytest.mark.parametrize(
    ("schema", "max_tokens"),
    [(Interpretation, INTERPRETATION_MAX_TOKENS), (Summary, HIGHLIGHTS_MAX_TOKENS)],
)
async def test_server_follows_schema(model, schema, max_tokens):
    reply = await complete_json(
        model, "Reply with JSON.", {"text": "Hi"}, schema, max_tokens=max_tokens, timeout=60
    )

    assert isinstance(reply, schema)


async def test_request_succeeds_after_abandoned_stream(model):
    stream = model.stream_completion(MESSAGES, None, 4000)
    await anext(stream)
    await stream.aclose()

    assert await collect_chunks(model)


async def test_wrong_api_key_raises_error(server_url):
    with pytest.raises(LanguageModelError, match="401"):
        await collect_chunks(ChatCompletionsModel(server_url, "generated", "wrong"))


async def test_prompt_beyond_context_raises_error(model):
    with pytest.raises(LanguageModelError):
        await collect_chunks(model, [{"role": "user", "content": "x" * 2 * CONTEXT_LENGTH}])


async def test_nonsensical_phrasing_falls_back_to_knowledge_answer(model):
    call = await run_call(
        SOLAR, "How long is the warranty?", language_model=model, instructions="Be cheerful."
    )

    assert "Panels are covered for 25 years" in call.last_reply
