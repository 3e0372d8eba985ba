"""Live events. Each is sent after commit, only to the members who may see its subject.

An event that Redis cannot take is dropped: the sockets close with Redis, and the app then polls.
Events use Redis Pub/Sub directly. channels_redis's core layer needs several round trips for each,
and its Pub/Sub layer hides a lost connection from the sockets.
"""

import json
import logging
from collections.abc import Iterable
from functools import cache
from typing import Any
from uuid import UUID

from django.conf import settings
from django.core.serializers.json import DjangoJSONEncoder
from django.db import transaction
from redis import Redis

from leadline.core.circuit_breaker import RedisUnavailableError, redis_breaker
from leadline.core.serializers import convert_to_camel_case
from leadline.organisations.models import Member

logger = logging.getLogger(__name__)

# Addressed to the consumer, which does not forward it.
ACCESS_CHANGE_MESSAGE = "access.changed"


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
    send_after_commit([f"user.{user_id}"], ACCESS_CHANGE_MESSAGE)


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


def create_message(event_type: str, payload: dict[str, Any]) -> str:
    event = {convert_to_camel_case(key): value for key, value in payload.items()}
    return json.dumps({"type": event_type, **event}, cls=DjangoJSONEncoder)


def send_after_commit(groups: list[str], message: str) -> None:
    def send_message() -> None:
        try:
            send_to_groups(groups, message)
        except RedisUnavailableError:
            logger.warning("Dropped a live event: Redis is unreachable")

    transaction.on_commit(send_message)


def send_to_groups(groups: list[str], message: str) -> None:
    pipeline = get_redis_client(settings.REDIS_URL).pipeline(transaction=False)
    for group in groups:
        pipeline.publish(get_channel_name(group), message)
    with redis_breaker.guard_request():
        pipeline.execute()


def get_channel_name(group: str) -> str:
    return f"{settings.REDIS_KEY_PREFIX}:events:{group}"


@cache
def get_redis_client(url: str) -> Redis:
    timeout_sec = settings.REDIS_TIMEOUT_SEC
    return Redis.from_url(url, socket_connect_timeout=timeout_sec, socket_timeout=timeout_sec)
