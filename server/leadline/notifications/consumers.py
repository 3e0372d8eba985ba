"""The app's WebSocket. The first message authenticates, which keeps the token out of URLs."""

import asyncio
import json
import logging
import time
from contextlib import aclosing, suppress
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.db import DatabaseError
from redis import RedisError
from rest_framework import serializers

from leadline.accounts.selectors import find_session
from leadline.core.errors import ApplicationError, UnauthorisedError
from leadline.core.serializers import CamelCaseSerializer
from leadline.notifications.events import ACCESS_CHANGE_MESSAGE, list_groups
from leadline.notifications.subscriptions import receive_messages
from leadline.organisations.selectors import get_membership

logger = logging.getLogger(__name__)

AUTHENTICATION_TIMEOUT_SEC = 10
# Bounds the damage of a lost access-change message.
ACCESS_CHECK_INTERVAL_SEC = 5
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

    first_message: asyncio.Future[str]
    task: asyncio.Task[None]

    async def connect(self) -> None:
        await self.accept()
        self.first_message = asyncio.get_running_loop().create_future()
        self.task = asyncio.create_task(self.serve_socket())

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if not self.first_message.done():
            self.first_message.set_result(text_data or "")

    async def disconnect(self, code: int) -> None:
        self.task.cancel()

    async def serve_socket(self) -> None:
        """Close the socket on any failure, because the app polls only while it is closed."""
        close_code = CLOSE_RECONNECT
        try:
            await self.forward_events(await self.read_credentials())
        except (TimeoutError, ValueError, serializers.ValidationError):
            close_code = CLOSE_BAD_MESSAGE
        except ApplicationError as error:
            close_code = 4000 + error.status
        except (RedisError, DatabaseError, OSError) as error:
            logger.warning("Closing a socket after %s", type(error).__name__)
        finally:
            # The client may have left already.
            with suppress(OSError, RuntimeError):
                await self.close(close_code)

    async def read_credentials(self) -> dict[str, Any]:
        text = await asyncio.wait_for(self.first_message, AUTHENTICATION_TIMEOUT_SEC)
        serializer = CredentialsSerializer(data=json.loads(text))
        serializer.is_valid(raise_exception=True)
        return serializer.validated_data

    async def forward_events(self, credentials: dict[str, Any]) -> None:
        """Return when the member's role has changed, and with it their groups."""
        groups = await authorise_groups(**credentials)
        checked_at = time.monotonic()
        async with aclosing(receive_messages(groups)) as messages:
            async for message in messages:
                is_access_change = message == ACCESS_CHANGE_MESSAGE
                if is_access_change or time.monotonic() - checked_at > ACCESS_CHECK_INTERVAL_SEC:
                    if await authorise_groups(**credentials) != groups:
                        return
                    checked_at = time.monotonic()
                if not is_access_change:
                    await self.send(message)
