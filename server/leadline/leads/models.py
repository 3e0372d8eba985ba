from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Q, Value
from django.db.models.functions import Concat
from django.utils import timezone as django_timezone

from leadline.agents.models import Agent
from leadline.core.models import BaseModel
from leadline.leads.text_folding import FoldText
from leadline.organisations.models import Member, Organisation


class Stage(models.TextChoices):
    NEW = "new", "New"
    CONTACTED = "contacted", "Contacted"
    QUALIFIED = "qualified", "Qualified"
    MEETING_BOOKED = "meeting_booked", "Meeting booked"
    WON = "won", "Won"
    LOST = "lost", "Lost"


FOLLOW_UP_STAGES = (Stage.NEW, Stage.CONTACTED)


class LeadSource(models.TextChoices):
    WEB_FORM = "web_form"
    MANUAL = "manual"
    INBOUND_CALL = "inbound_call"
    IMPORT = "import"


class CallPriority(models.IntegerChoices):
    """The scheduler dials higher values first."""

    IMPORT = 0
    RETRY = 1
    FRESH = 2


class PauseReason(models.TextChoices):
    USER = "user"
    NOT_INTERESTED = "not_interested"
    NUMBER_REJECTED = "number_rejected"


# The leads that the scheduler considers. It is the condition of the `lead_due` index.
HAS_PLANNED_CALL = Q(next_call_at__isnull=False, follow_up_paused=False)


class Lead(BaseModel):
    organisation = models.ForeignKey(
        Organisation, models.CASCADE, related_name="leads", db_index=False
    )
    name = models.CharField(max_length=200, blank=True)
    phone = models.CharField(max_length=20)
    email = models.EmailField(blank=True)
    timezone = models.CharField(max_length=64, blank=True, help_text="The lead's stated zone.")
    source = models.CharField(max_length=16, choices=LeadSource)
    stage = models.CharField(max_length=16, choices=Stage, default=Stage.NEW)
    score = models.PositiveSmallIntegerField(default=0)
    owner = models.ForeignKey(
        Member, models.SET_NULL, null=True, related_name="leads", db_index=False
    )
    agent = models.ForeignKey(Agent, models.SET_NULL, null=True, related_name="leads")
    extra_fields = models.JSONField(default=dict)
    is_test = models.BooleanField(default=False, help_text="A test lead is never dialled.")
    is_superseded = models.BooleanField(
        default=False, help_text="A newer lead has this number, and only that one is dialled."
    )

    consented_at = models.DateTimeField(null=True, help_text="Null without a standing Consent.")
    attempts = models.PositiveSmallIntegerField(default=0)
    next_call_at = models.DateTimeField(
        null=True, help_text="Kept while the lead is paused or waits for an active agent."
    )
    call_priority = models.PositiveSmallIntegerField(
        choices=CallPriority, default=CallPriority.FRESH
    )
    follow_up_paused = models.BooleanField(default=False)
    pause_reason = models.CharField(max_length=16, choices=PauseReason, blank=True)
    callback_requested = models.BooleanField(default=False)

    last_submitted_at = models.DateTimeField(default=django_timezone.now)
    last_contact_at = models.DateTimeField(null=True)
    first_call_delay_sec = models.PositiveIntegerField(
        null=True, help_text="From creation to the first outbound dial."
    )
    qualified_at = models.DateTimeField(null=True, help_text="When it last reached the stage.")
    won_at = models.DateTimeField(null=True, help_text="When it last reached the stage.")

    search_text = models.GeneratedField(
        expression=FoldText(
            Concat(
                "name", Value(" "), "email", Value(" "), "phone", output_field=models.TextField()
            )
        ),
        output_field=models.TextField(),
        db_persist=True,
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["organisation", "phone", "is_test"],
                condition=Q(is_superseded=False),
                name="lead_unique_current_phone",
            )
        ]
        indexes = [
            # Columns after `id` let a second filter reject rows without reading them. Included
            # columns let the dashboard and the counts read the index alone.
            models.Index(
                fields=["organisation", "created_at", "id"],
                include=["stage"],
                name="lead_by_organisation",
            ),
            models.Index(
                fields=["owner", "created_at", "id", "stage", "source"],
                include=["organisation", "first_call_delay_sec"],
                name="lead_by_owner",
            ),
            models.Index(
                fields=["organisation", "stage", "created_at", "id", "source"], name="lead_by_stage"
            ),
            models.Index(fields=["organisation", "stage", "source"], name="lead_stage_counts"),
            models.Index(
                fields=["organisation", "source", "created_at", "id", "stage"],
                include=["first_call_delay_sec"],
                name="lead_by_source",
            ),
            models.Index(
                fields=["organisation", "qualified_at", "id", "stage", "source", "owner"],
                condition=Q(qualified_at__isnull=False),
                name="lead_qualified",
            ),
            models.Index(
                fields=["organisation", "won_at", "id", "stage", "source", "owner"],
                condition=Q(won_at__isnull=False),
                name="lead_won",
            ),
            models.Index(
                fields=["organisation", "call_priority", "next_call_at"],
                condition=HAS_PLANNED_CALL,
                name="lead_due",
            ),
            models.Index(
                fields=["organisation", "phone"],
                condition=Q(is_superseded=True),
                name="lead_superseded",
            ),
            GinIndex(fields=["search_text"], opclasses=["gin_trgm_ops"], name="lead_search"),
        ]


class ConsentSource(models.TextChoices):
    WEB_FORM = "web_form"
    HOSTED_FORM = "hosted_form"
    CALLBACK_REQUEST = "callback_request"
    MANUAL = "manual"
    IMPORT = "import"


class Consent(BaseModel):
    """A lead's agreement to automated calls."""

    lead = models.ForeignKey(Lead, models.CASCADE, related_name="consents")
    source = models.CharField(max_length=32, choices=ConsentSource)
    wording = models.TextField(blank=True)
    recorded_by = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="+")


class LeadEventKind(models.TextChoices):
    RESUBMITTED = "resubmitted"
    EDITED = "edited"
    STAGE_CHANGED = "stage_changed"
    OWNER_CHANGED = "owner_changed"
    PAUSED = "paused"
    RESUMED = "resumed"
    CONSENT_WITHDRAWN = "consent_withdrawn"


class LeadEvent(BaseModel):
    """One change in a lead's history."""

    lead = models.ForeignKey(Lead, models.CASCADE, related_name="events")
    kind = models.CharField(max_length=24, choices=LeadEventKind)
    actor = models.ForeignKey(
        Member, models.SET_NULL, null=True, related_name="+", help_text="Null for automation."
    )
    old_values = models.JSONField(default=dict)
    new_values = models.JSONField(default=dict)


class DoNotCallReason(models.TextChoices):
    OPTED_OUT = "opted_out"
    WRONG_NUMBER = "wrong_number"
    MANUAL = "manual"
    IMPORT = "import"


class DoNotCallEntry(BaseModel):
    """Blocks calls and SMS to a number. A lifted entry stays as the record of the new consent."""

    organisation = models.ForeignKey(Organisation, models.CASCADE, related_name="+")
    phone = models.CharField(max_length=20)
    reason = models.CharField(max_length=32, choices=DoNotCallReason)
    added_by = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="+")
    lifted_at = models.DateTimeField(null=True)
    lifted_by = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="+")
    consent_wording = models.TextField(blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["organisation", "phone"],
                condition=Q(lifted_at=None),
                name="do_not_call_unique_phone",
            )
        ]
        indexes = [
            models.Index(fields=["organisation", "created_at", "id"], name="do_not_call_by_date"),
            GinIndex(fields=["phone"], opclasses=["gin_trgm_ops"], name="do_not_call_search"),
        ]
