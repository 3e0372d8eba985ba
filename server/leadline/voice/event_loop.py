"""Runs the gateway so that nothing avoidable stalls the loop that carries every call's audio."""

import gc
from collections.abc import Coroutine
from typing import Any

import uvloop

from leadline.conversation.interpreter import classify_intent

# The misspelling makes the interpreter load its dictionary as well as its model.
WARM_UP_TEXT = "could you explane the warranty"


def run_event_loop(main: Coroutine[Any, Any, None]) -> None:
    classify_intent(WARM_UP_TEXT)
    # A full collection would otherwise traverse all of Django and the dictionary during calls.
    gc.freeze()
    uvloop.run(main)
