"""One socket's subscription to live events."""

from collections.abc import AsyncGenerator

from django.conf import settings
from redis import TimeoutError as RedisTimeoutError
from redis.asyncio import Redis

from leadline.notifications.events import create_message, get_channel_name


async def receive_messages(groups: list[str]) -> AsyncGenerator[str, None]:
    """Yield a "ready" event once subscribed, then each message that is sent to `groups`.

    Raises:
        RedisError: The connection failed or stopped answering, so messages may have been lost.
    """
    timeout_sec = settings.REDIS_TIMEOUT_SEC
    client = Redis.from_url(
        settings.REDIS_URL,
        socket_connect_timeout=timeout_sec,
        socket_timeout=timeout_sec,
        decode_responses=True,
    )
    async with client, client.pubsub() as subscription:
        await subscription.subscribe(*map(get_channel_name, groups))
        is_awaiting_pong = False
        while True:
            message = await subscription.get_message(timeout=timeout_sec)
            if message is None and is_awaiting_pong:
                raise RedisTimeoutError(f"No reply to PING within {timeout_sec} s")
            is_awaiting_pong = message is None
            if message is None:
                await subscription.ping()
            elif message["type"] == "message":
                yield message["data"]
            elif message["type"] == "subscribe" and message["data"] == len(groups):
                yield create_message("ready", {})
