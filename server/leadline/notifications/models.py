from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.db.models import Q
from django.utils import timezone

from leadline.organisations.models import Organisation


class Channel(models.TextChoices):
    EMAIL = "email"
    SMS = "sms"
    PUSH = "push"


class MessageStatus(models.TextChoices):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"


class FailureReason(models.TextChoices):
    REJECTED = "rejected"
    EXPIRED = "expired"
    SUPERSEDED = "superseded"
    DO_NOT_CALL = "do_not_call"
    NO_SENDER = "no_sender"


class OutboxMessage(models.Model):
    """An email, SMS or push. The sequential ID orders the messages of one topic."""

    organisation = models.ForeignKey(Organisation, models.CASCADE, related_name="+")
    channel = models.CharField(max_length=8, choices=Channel)
    payload = models.JSONField(
        encoder=DjangoJSONEncoder, help_text="Recipient and text; erased once no longer pending."
    )
    topic = models.CharField(
        max_length=120, blank=True, help_text="A newer message supersedes a pending one."
    )
    status_task = models.CharField(
        max_length=120, blank=True, help_text="Enqueued with the message's ID after each attempt."
    )
    status = models.CharField(max_length=8, choices=MessageStatus, default=MessageStatus.PENDING)
    failure_reason = models.CharField(max_length=16, choices=FailureReason, blank=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField()
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(
                name="outbox_due", fields=["next_attempt_at"], condition=Q(status="pending")
            ),
            models.Index(name="outbox_topic", fields=["topic", "id"]),
        ]
