"""Queues a message in the caller's transaction, so it is sent only if that transaction commits."""

from dataclasses import asdict, dataclass, field
from datetime import timedelta
from email.utils import make_msgid
from urllib.parse import urlsplit
from uuid import UUID

from django.conf import settings
from django.utils import timezone

from leadline.core.task_queue import enqueue_task
from leadline.notifications.models import Channel, OutboxMessage
from leadline.providers.messaging import PushMessage

DEFAULT_LIFETIME = timedelta(days=3)


def create_message_id() -> str:
    return make_msgid(domain=urlsplit(settings.PUBLIC_URL).hostname)


@dataclass(frozen=True)
class Email:
    """A plain-text email.

    Attributes:
        sender_name: The display name on the server's own sender address.
        calendar: An iCalendar document, sent with the iTIP method `calendar_method`.
        message_id: Constant across retries, so that a mailbox can drop a repeated delivery.
    """

    to: str
    subject: str
    text: str
    sender_name: str = ""
    reply_to: str = ""
    calendar: str = ""
    calendar_method: str = ""
    message_id: str = field(default_factory=create_message_id)


@dataclass(frozen=True)
class Sms:
    """`from_number` is empty when the organisation has no number, which fails the message."""

    from_number: str
    to_number: str
    text: str


@dataclass(frozen=True)
class Push:
    member_id: UUID
    message: PushMessage


CHANNELS = {Email: Channel.EMAIL, Sms: Channel.SMS, Push: Channel.PUSH}


def queue_message(
    content: Email | Sms | Push,
    *,
    organisation_id: UUID,
    topic: str = "",
    status_task: str = "",
    lifetime: timedelta = DEFAULT_LIFETIME,
) -> OutboxMessage:
    """Store `content` for delivery, which is retried until `lifetime` has passed."""
    message = OutboxMessage.objects.create(
        organisation_id=organisation_id,
        channel=CHANNELS[type(content)],
        payload=asdict(content),
        topic=topic,
        status_task=status_task,
        expires_at=timezone.now() + lifetime,
    )
    enqueue_task("leadline.notifications.tasks.deliver_message", message.id)
    return message
