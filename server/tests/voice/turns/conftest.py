"""These tests run on a virtual clock, where `asyncio.sleep` takes no time."""

import pytest

from tests.voice.turns.line import Line
from tests.voice.turns.virtual_time import VirtualTimeLoop


def pytest_asyncio_loop_factories(config, item):
    return {"virtual_time": VirtualTimeLoop}


@pytest.fixture
async def line():
    async with Line().answer_call() as answered_line:
        yield answered_line
