import asyncio
import json

HANG = object()


class ScriptedModel:
    """Streams one scripted reply per request: a list of chunks, exceptions, events or HANG."""

    def __init__(self, *replies):
        self.replies = list(replies)
        self.requests = []
        self.closed = asyncio.Event()

    async def stream_completion(self, messages, schema, max_tokens):
        self.requests.append(messages)
        try:
            for chunk in self.replies.pop(0):
                if chunk is HANG:
                    await asyncio.Event().wait()
                elif isinstance(chunk, asyncio.Event):
                    await chunk.wait()
                elif isinstance(chunk, Exception):
                    raise chunk
                else:
                    yield chunk
        finally:
            self.closed.set()


def create_interpretation(**fields):
    return [json.dumps({"intent": "other", "answer": None, "slot": None, "rule": None, **fields})]
