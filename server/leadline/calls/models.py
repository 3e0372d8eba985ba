from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import OuterRef, Q, Subquery
from django.dispatch import receiver
from django.utils import timezone

from leadline.agents.models import Agent
from leadline.conversation.actions import MarkerType, Outcome
from leadline.core.models import BaseModel
from leadline.leads.models import Lead
from leadline.leads.signals import search_text_changed
from leadline.organisations.models import Member, Organisation

OUTCOME_CHOICES = [(outcome.value, outcome.value) for outcome in Outcome]
MARKER_TYPE_CHOICES = [(marker_type.value, marker_type.value) for marker_type in MarkerType]


class Direction(models.TextChoices):
    INBOUND = "inbound"
    OUTBOUND = "outbound"


class CallStatus(models.TextChoices):
    QUEUED = "queued"
    RINGING = "ringing"
    IN_PROGRESS = "in_progress"
    TRANSFERRED = "transferred"
    COMPLETED = "completed"
    NO_ANSWER = "no_answer"
    FAILED = "failed"


ANSWERED_STATUSES = (CallStatus.COMPLETED, CallStatus.TRANSFERRED)
FINISHED_STATUSES = (*ANSWERED_STATUSES, CallStatus.NO_ANSWER, CallStatus.FAILED)


class CallFailure(models.TextChoices):
    """Why a call has the status `failed`. The labels are shown to users."""

    INVALID_NUMBER = "invalid_number", "The network rejected this number, so follow-up is paused."
    PROVIDER_FAULT = "provider_fault", "The phone line didn't connect. No attempt was used."
    INTERRUPTED = "interrupted", "The call was cut off by a fault on our side."
    CANCELLED = "cancelled", "The call was cancelled before it was dialled."


class RecordingStatus(models.TextChoices):
    NONE = "none"
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"
    DISCARDED = "discarded"


class TranscriptStatus(models.TextChoices):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class Call(BaseModel):
    """A call is live until `ended_at` is set, which for a transferred call follows the transfer."""

    organisation = models.ForeignKey(
        Organisation, models.CASCADE, related_name="calls", db_index=False
    )
    lead = models.ForeignKey(Lead, models.CASCADE, null=True, related_name="calls", db_index=False)
    agent = models.ForeignKey(Agent, models.PROTECT, related_name="calls", db_index=False)
    phone = models.CharField(max_length=20, blank=True, help_text="Empty when it is withheld.")
    search_text = models.TextField(
        blank=True, help_text="A copy of the lead's, so that a search needs no join."
    )
    direction = models.CharField(max_length=8, choices=Direction)
    is_manual = models.BooleanField(default=False, help_text='Started with "Call now".')
    is_urgent = models.BooleanField(default=False, help_text="Dialled before the backlog.")

    status = models.CharField(max_length=16, choices=CallStatus, default=CallStatus.QUEUED)
    # PostgreSQL tests a boolean within an index, but reads the row to test a list of statuses.
    is_answered = models.GeneratedField(
        expression=Q(status__in=ANSWERED_STATUSES),
        output_field=models.BooleanField(),
        db_persist=True,
    )
    outcome = models.CharField(max_length=16, choices=OUTCOME_CHOICES, blank=True)
    failure = models.CharField(max_length=16, choices=CallFailure, blank=True)
    started_at = models.DateTimeField(default=timezone.now)
    answered_at = models.DateTimeField(null=True)
    ended_at = models.DateTimeField(null=True)
    duration_sec = models.PositiveIntegerField(default=0)
    transferred_to = models.ForeignKey(
        Member,
        models.SET_NULL,
        null=True,
        related_name="calls",
        db_index=False,
        help_text="The representative whose phone is ringing, or who accepted.",
    )

    gateway_id = models.CharField(max_length=100, blank=True)
    lease_expires_at = models.DateTimeField(null=True)

    questions = models.JSONField(default=list, help_text="The questionnaire when the call began.")
    score = models.PositiveSmallIntegerField(default=0)
    qualified = models.BooleanField(null=True)
    highlights = ArrayField(models.TextField(), default=list)

    recording_status = models.CharField(
        max_length=16, choices=RecordingStatus, default=RecordingStatus.NONE
    )
    recording_path = models.CharField(max_length=200, blank=True)
    peaks = ArrayField(models.FloatField(), default=list)
    transcript_status = models.CharField(
        max_length=8, choices=TranscriptStatus, default=TranscriptStatus.PENDING
    )
    process_after = models.DateTimeField(
        null=True, help_text="When a worker may next process the recording. Null once it is done."
    )
    processing_attempts = models.PositiveSmallIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["organisation", "phone"],
                condition=Q(ended_at=None, direction=Direction.OUTBOUND),
                name="call_one_live_per_number",
            )
        ]
        indexes = [
            # Columns after `id` let a second filter reject rows without reading them.
            models.Index(
                fields=["organisation", "started_at", "id", "is_answered", "direction"],
                include=["status"],
                name="call_by_organisation",
            ),
            models.Index(
                fields=["organisation", "direction", "started_at", "id", "is_answered", "status"],
                name="call_by_direction",
            ),
            models.Index(
                fields=["organisation", "status", "started_at", "id", "is_answered", "direction"],
                include=["transferred_to"],
                name="call_by_status",
            ),
            models.Index(
                fields=[
                    "organisation",
                    "outcome",
                    "started_at",
                    "id",
                    "is_answered",
                    "status",
                    "direction",
                ],
                name="call_by_outcome",
            ),
            models.Index(fields=["organisation", "phone", "started_at"], name="call_by_phone"),
            models.Index(
                fields=[
                    "agent",
                    "started_at",
                    "id",
                    "is_answered",
                    "status",
                    "direction",
                    "outcome",
                ],
                name="call_by_agent",
            ),
            models.Index(fields=["lead", "started_at", "id"], name="call_by_lead"),
            models.Index(fields=["transferred_to", "started_at", "id"], name="call_by_rep"),
            models.Index(
                fields=["organisation", "started_at", "id"],
                condition=Q(ended_at=None),
                name="call_live",
            ),
            models.Index(
                fields=["process_after"],
                condition=Q(process_after__isnull=False),
                name="call_unprocessed",
            ),
            GinIndex(fields=["search_text"], opclasses=["gin_trgm_ops"], name="call_search"),
        ]

    def save(self, **options: Any) -> None:
        """Copy the lead's `search_text` whenever `lead` is written. The caller locks the lead."""
        update_fields = options.get("update_fields")
        if self.lead_id and (update_fields is None or "lead" in update_fields):
            leads = Lead.objects.values_list("search_text", flat=True)
            self.search_text = leads.get(id=self.lead_id)
            if update_fields:
                options["update_fields"] = [*update_fields, "search_text"]
        super().save(**options)

    @property
    def is_live(self) -> bool:
        return self.ended_at is None


@receiver(search_text_changed)
def copy_search_text(*, lead_ids: Iterable[UUID], **_: Any) -> None:
    search_text = Lead.objects.filter(id=OuterRef("lead_id")).values("search_text")
    Call.objects.filter(lead_id__in=lead_ids).update(search_text=Subquery(search_text))


class TransferStatus(models.TextChoices):
    RINGING = "ringing"
    ACCEPTED = "accepted"
    # Declined, unanswered, taken by voicemail or not connected.
    MISSED = "missed"
    # The caller hung up first.
    CANCELLED = "cancelled"


class Transfer(BaseModel):
    """One offer of a call to one representative."""

    call = models.ForeignKey(Call, models.CASCADE, related_name="transfers")
    rep = models.ForeignKey(Member, models.CASCADE, related_name="transfers", db_index=False)
    status = models.CharField(max_length=16, choices=TransferStatus, default=TransferStatus.RINGING)
    reason = models.TextField(blank=True)
    accepted_at_sec = models.PositiveIntegerField(null=True)

    class Meta:
        indexes = [models.Index(fields=["rep", "created_at"], name="transfer_by_rep")]


class Answer(BaseModel):
    """Copies its question's wording, so that editing the questionnaire never rewrites history."""

    lead = models.ForeignKey(Lead, models.CASCADE, related_name="answers")
    call = models.ForeignKey(Call, models.CASCADE, related_name="answers", db_index=False)
    question_id = models.UUIDField()
    question_text = models.TextField()
    position = models.PositiveSmallIntegerField(default=0)
    value = models.TextField()
    at_sec = models.PositiveIntegerField(default=0)
    accepted_answer = models.TextField(blank=True)
    is_accepted = models.BooleanField(default=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["call", "question_id"], name="answer_unique_question")
        ]


class Speaker(models.TextChoices):
    AGENT = "agent"
    CUSTOMER = "customer"
    REP = "rep"


class TranscriptEntry(models.Model):
    """A call's lines and markers share one sequence of positions."""

    call = models.ForeignKey(Call, models.CASCADE, db_index=False)
    position = models.PositiveIntegerField()
    at_sec = models.PositiveIntegerField()

    class Meta:
        abstract = True
        ordering = ["position"]
        constraints = [
            models.UniqueConstraint(fields=["call", "position"], name="%(class)s_unique_position")
        ]


class TranscriptLine(TranscriptEntry):
    speaker = models.CharField(max_length=8, choices=Speaker)
    text = models.TextField()
    latency_ms = models.JSONField(default=dict, help_text="An agent reply's delay, by stage.")

    class Meta(TranscriptEntry.Meta):
        default_related_name = "lines"


class Marker(TranscriptEntry):
    type = models.CharField(max_length=32, choices=MARKER_TYPE_CHOICES)
    detail = models.TextField(blank=True)

    class Meta(TranscriptEntry.Meta):
        default_related_name = "markers"
