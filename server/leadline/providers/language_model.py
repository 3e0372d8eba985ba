"""A language model behind the common `/v1/chat/completions` protocol."""

import json
import ssl
from collections.abc import AsyncGenerator, Sequence
from functools import cache
from typing import Any, Protocol, TypedDict

import httpx
from django.conf import settings

from leadline.providers.errors import ProviderError

NETWORK_TIMEOUT_SECONDS = 30


class ChatMessage(TypedDict):
    role: str
    content: str


class LanguageModelError(ProviderError):
    """The server was unreachable, reported an error or broke the protocol."""


class LanguageModel(Protocol):
    def stream_completion(
        self, messages: Sequence[ChatMessage], schema: dict[str, Any] | None, max_tokens: int
    ) -> AsyncGenerator[str, None]:
        """Yield the reply's text as it is generated. Closing the generator stops generation.

        Args:
            schema: JSON Schema that the reply must follow, or None for plain text.

        Raises:
            LanguageModelError: No complete reply was received.
        """


class ChatCompletionsModel:
    """`url` is the server's base address, with or without the trailing `/v1`."""

    def __init__(self, url: str, name: str, api_key: str = "") -> None:
        base_url = url.rstrip("/").removesuffix("/chat/completions").removesuffix("/v1")
        self._endpoint = f"{base_url}/v1/chat/completions"
        self._name = name
        self._headers = {"Authorization": f"Bearer {api_key}"} if api_key else {}

    async def stream_completion(
        self, messages: Sequence[ChatMessage], schema: dict[str, Any] | None, max_tokens: int
    ) -> AsyncGenerator[str, None]:
        body: dict[str, Any] = {
            "model": self._name,
            "messages": list(messages),
            "max_tokens": max_tokens,
            "temperature": 0,
            "stream": True,
        }
        if schema is not None:
            body["response_format"] = {
                "type": "json_schema",
                "json_schema": {"name": "reply", "strict": True, "schema": schema},
            }
        # One connection per request: llama.cpp can drop a reused connection after a stream.
        client = httpx.AsyncClient(verify=_create_ssl_context(), timeout=NETWORK_TIMEOUT_SECONDS)
        try:
            async with (
                client,
                client.stream("POST", self._endpoint, json=body, headers=self._headers) as response,
            ):
                response.raise_for_status()
                async for line in response.aiter_lines():
                    field, _, value = line.partition(":")
                    if field != "data":
                        continue
                    if value.strip() == "[DONE]":
                        return
                    if content := _read_content(value):
                        yield content
        except httpx.HTTPError as error:
            raise LanguageModelError(f"Chat completion request failed: {error!r}") from error
        raise LanguageModelError("Chat completion stream ended before [DONE].")


def is_language_model_configured() -> bool:
    return bool(settings.LANGUAGE_MODEL_URL)


def get_language_model() -> LanguageModel | None:
    if not is_language_model_configured():
        return None
    return ChatCompletionsModel(
        settings.LANGUAGE_MODEL_URL, settings.LANGUAGE_MODEL_NAME, settings.LANGUAGE_MODEL_API_KEY
    )


def _read_content(data: str) -> str:
    """Return the text of one chunk. The first has null content and the last can lack choices."""
    try:
        chunk = json.loads(data)
        if "error" in chunk:
            raise LanguageModelError(f"Chat completion stream reported: {chunk['error']}")
        return "".join(choice["delta"].get("content") or "" for choice in chunk["choices"])
    except (ValueError, KeyError, TypeError, AttributeError) as error:
        raise LanguageModelError(f"Malformed chat completion chunk: {data[:200]!r}") from error


@cache
def _create_ssl_context() -> ssl.SSLContext:
    """Load the trust store once; doing so per request would block the event loop each time."""
    return httpx.create_ssl_context()
