"""Delivers outbox messages at least once.

A worker holds the row's lock while it sends. Other workers skip the row, and PostgreSQL releases
it if the worker dies.
"""

import logging
from datetime import timedelta
from typing import Any

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from leadline.core.task_queue import enqueue_task
from leadline.core.updates import save_changes
from leadline.notifications.models import FailureReason, MessageStatus, OutboxMessage
from leadline.notifications.senders import UndeliverableError, send_message

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY_SEC = 5
MAX_RETRY_DELAY_SEC = 15 * 60


def list_due_messages() -> QuerySet[OutboxMessage]:
    return OutboxMessage.objects.filter(
        status=MessageStatus.PENDING, next_attempt_at__lte=timezone.now()
    ).order_by("next_attempt_at")


@transaction.atomic
def deliver_first_message(messages: QuerySet[OutboxMessage]) -> bool:
    """Attempt the first of `messages` that no other worker holds. Return False without one."""
    message = messages.select_for_update(skip_locked=True, no_key=True).first()
    if message is None:
        return False
    save_changes(message, {"attempt_count": message.attempt_count + 1, **attempt_delivery(message)})
    if message.status_task:
        enqueue_task(message.status_task, message.id)
    return True


def attempt_delivery(message: OutboxMessage) -> dict[str, Any]:
    """Return the changes to `message` that record the attempt's result."""
    try:
        require_current(message)
        send_message(message)
    except UndeliverableError as error:
        return {"status": MessageStatus.FAILED, "failure_reason": error.reason, "payload": {}}
    except Exception as error:
        # An unexpected exception also backs off, or this message would block those behind it.
        # Only its type is logged: the text of an SMTP error contains the recipient.
        logger.warning("Delivery of message %s failed: %s", message.id, type(error).__name__)
        delay_sec = min(FIRST_RETRY_DELAY_SEC * 2**message.attempt_count, MAX_RETRY_DELAY_SEC)
        return {"next_attempt_at": timezone.now() + timedelta(seconds=delay_sec)}
    return {"status": MessageStatus.SENT, "payload": {}}


def require_current(message: OutboxMessage) -> None:
    newer_messages = OutboxMessage.objects.filter(topic=message.topic, id__gt=message.id)
    if message.topic and newer_messages.exists():
        raise UndeliverableError(FailureReason.SUPERSEDED)
    if message.expires_at <= timezone.now():
        raise UndeliverableError(FailureReason.EXPIRED)
