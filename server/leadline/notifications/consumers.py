"""The app's WebSocket. The first message authenticates, which keeps the token out of URLs."""

import asyncio
import json
import logging
import time
from contextlib import suppress
from typing import Any, ClassVar

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from redis import RedisError
from rest_framework import serializers

from leadline.accounts.selectors import find_session
from leadline.core.errors import ApplicationError, UnauthorisedError
from leadline.core.serializers import CamelCaseSerializer
from leadline.notifications.events import list_groups
from leadline.organisations.selectors import get_membership

logger = logging.getLogger(__name__)

AUTHENTICATION_TIMEOUT_SEC = 10
# Bounds the damage of a lost access-change message.
ACCESS_CHECK_INTERVAL_SEC = 5
# The channel layer forgets a group membership after a day, so the app reconnects before then.
MAX_CONNECTION_AGE_SEC = 12 * 60 * 60
CLOSE_BAD_MESSAGE = 4400
CLOSE_RECONNECT = 4000


class CredentialsSerializer(CamelCaseSerializer):
    token = serializers.CharField()
    organisation_id = serializers.CharField(default=None, allow_null=True)


@database_sync_to_async
def authorise_groups(*, token: str, organisation_id: str | None) -> list[str]:
    session = find_session(token)
    if session is None:
        raise UnauthorisedError("unauthenticated", "Sign in to continue.")
    return list_groups(get_membership(session.user, organisation_id))


class EventConsumer(AsyncWebsocketConsumer):
    """A refusal closes the socket with 4000 plus its HTTP status."""

    instances: ClassVar[set["EventConsumer"]] = set()

    groups: list[str]
    credentials: dict[str, Any] | None = None
    close_timer: asyncio.Task[None] | None = None
    access_checked_at = 0.0
    is_closed = False

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        """Close every socket of the process when Redis fails, so that each app polls.

        The consumers take turns at one blocking read, so only one of them sees the failure. The
        others may have lost events and, if Redis restarted, their groups.
        """
        self.instances.add(self)
        try:
            await super().__call__(scope, receive, send)
        except RedisError:
            # A closed socket can only have failed to leave its groups, which expire.
            if not self.is_closed:
                logger.warning("Closing %d sockets: Redis is unreachable", len(self.instances))
                for consumer in list(self.instances):
                    await consumer.close_once(CLOSE_RECONNECT)
        finally:
            self.instances.discard(self)
            if self.close_timer:
                self.close_timer.cancel()

    async def dispatch(self, message: dict[str, Any]) -> None:
        """Spare an event the thread call in which Channels closes old database connections."""
        if message["type"] == "forward.event":
            await self.forward_event(message)
        else:
            await super().dispatch(message)

    async def connect(self) -> None:
        await self.accept()
        self.schedule_close(AUTHENTICATION_TIMEOUT_SEC)

    async def websocket_disconnect(self, message: Any) -> None:
        self.is_closed = True
        await super().websocket_disconnect(message)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.credentials is not None:
            return
        try:
            serializer = CredentialsSerializer(data=json.loads(text_data or ""))
            serializer.is_valid(raise_exception=True)
        except (ValueError, serializers.ValidationError):
            await self.close_once(CLOSE_BAD_MESSAGE)
            return
        self.credentials = serializer.validated_data
        await self.verify_access()
        if self.is_closed:
            return
        for group in self.groups:
            await self.channel_layer.group_add(group, self.channel_name)
        self.schedule_close(MAX_CONNECTION_AGE_SEC)
        await self.send(json.dumps({"type": "ready"}))

    async def verify_access(self, message: dict[str, str] | None = None) -> None:
        try:
            groups = await authorise_groups(**self.credentials or {})
        except ApplicationError as error:
            await self.close_once(4000 + error.status)
            return
        if self.groups and groups != self.groups:
            await self.close_once(CLOSE_RECONNECT)
            return
        self.groups = groups
        self.access_checked_at = time.monotonic()

    async def forward_event(self, message: dict[str, str]) -> None:
        if time.monotonic() - self.access_checked_at > ACCESS_CHECK_INTERVAL_SEC:
            await self.verify_access()
        if not self.is_closed:
            await self.send(message["text"])

    def schedule_close(self, delay_sec: float) -> None:
        async def close_after_delay() -> None:
            await asyncio.sleep(delay_sec)
            await self.close_once(CLOSE_RECONNECT)

        if self.close_timer:
            self.close_timer.cancel()
        self.close_timer = asyncio.create_task(close_after_delay())

    async def close_once(self, code: int) -> None:
        if not self.is_closed:
            self.is_closed = True
            # The client may have left before this consumer has read its disconnection.
            with suppress(OSError, RuntimeError):
                await self.close(code)
