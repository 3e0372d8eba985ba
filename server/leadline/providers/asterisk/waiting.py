import asyncio
from collections.abc import Awaitable, Callable

from leadline.providers.errors import ProviderError

POLL_INTERVAL_SEC = 0.05
POLL_TIMEOUT_SEC = 10


async def wait_for_any(*events: asyncio.Event, timeout_sec: float | None = None) -> None:
    """Return when one of `events` is set or `timeout_sec` has passed."""
    waiters = [asyncio.create_task(event.wait()) for event in events]
    try:
        await asyncio.wait(waiters, timeout=timeout_sec, return_when=asyncio.FIRST_COMPLETED)
    finally:
        for waiter in waiters:
            waiter.cancel()


async def poll_while(condition: Callable[[], Awaitable[object]], description: str) -> None:
    """Wait for a change in Asterisk without its events, which a restarted gateway has missed."""
    deadline = asyncio.get_running_loop().time() + POLL_TIMEOUT_SEC
    while await condition():
        if asyncio.get_running_loop().time() > deadline:
            raise ProviderError(f"{description} after {POLL_TIMEOUT_SEC} s")
        await asyncio.sleep(POLL_INTERVAL_SEC)
