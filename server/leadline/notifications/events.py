"""Live events. Each is sent after commit, only to the members who may see its subject.

An event that Redis cannot take is dropped: the sockets close with Redis, and the app then polls.
"""

import asyncio
import json
import logging
from collections.abc import Iterable
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.conf import settings
from django.core.serializers.json import DjangoJSONEncoder
from django.db import transaction

from leadline.core.circuit_breaker import RedisUnavailableError, redis_breaker
from leadline.core.serializers import convert_to_camel_case
from leadline.organisations.models import Member

logger = logging.getLogger(__name__)


def publish_event(
    event_type: str,
    *,
    organisation_id: UUID,
    member_ids: Iterable[UUID | None] = (),
    **payload: Any,
) -> None:
    """Notify administrators, managers, and the representatives among `member_ids`.

    `payload` keys are sent in camelCase.
    """
    rep_groups = {f"rep.{member_id}" for member_id in member_ids if member_id}
    groups = [f"managers.{organisation_id}", *rep_groups]
    send_after_commit(groups, create_message(event_type, payload))


def publish_organisation_event(event_type: str, *, organisation_id: UUID) -> None:
    """Notify every member."""
    send_after_commit([f"organisation.{organisation_id}"], create_message(event_type, {}))


def publish_access_change(user_id: UUID) -> None:
    """Make the user's sockets check their session, membership and role again."""
    send_after_commit([f"user.{user_id}"], {"type": "verify.access"})


def send_member_event(event_type: str, *, member_id: UUID, **payload: Any) -> None:
    """Notify one member at once, or raise RedisUnavailableError."""
    send_to_groups([f"member.{member_id}"], create_message(event_type, payload))


def list_groups(member: Member) -> list[str]:
    """Return the groups that a socket of `member` joins."""
    return [
        f"user.{member.user_id}",
        f"member.{member.id}",
        f"organisation.{member.organisation_id}",
        f"rep.{member.id}" if member.is_rep else f"managers.{member.organisation_id}",
    ]


def create_message(event_type: str, payload: dict[str, Any]) -> dict[str, str]:
    event = {convert_to_camel_case(key): value for key, value in payload.items()}
    text = json.dumps({"type": event_type, **event}, cls=DjangoJSONEncoder)
    return {"type": "forward.event", "text": text}


def send_after_commit(groups: list[str], message: dict[str, str]) -> None:
    def send_message() -> None:
        try:
            send_to_groups(groups, message)
        except RedisUnavailableError:
            logger.warning("Dropped a live event: Redis is unreachable")

    transaction.on_commit(send_message)


def send_to_groups(groups: list[str], message: dict[str, str]) -> None:
    async def send_with_timeout() -> None:
        # The layer's own timeout is longer, because it must outlast a blocking read.
        async with asyncio.timeout(settings.REDIS_TIMEOUT_SEC):
            for group in groups:
                await get_channel_layer().group_send(group, message)

    with redis_breaker.guard_request():
        async_to_sync(send_with_timeout)()
