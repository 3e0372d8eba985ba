import asyncio
import inspect
import time

TIMEOUT_SEC = 45


async def wait_until(condition, timeout_sec=TIMEOUT_SEC, interval_sec=0.1):
    """Return the first truthy result of `condition`, which may be a coroutine function."""
    deadline = time.monotonic() + timeout_sec
    while True:
        result = condition()
        if inspect.isawaitable(result):
            result = await result
        if result:
            return result
        assert time.monotonic() < deadline, f"Condition was not met within {timeout_sec} s"
        await asyncio.sleep(interval_sec)
