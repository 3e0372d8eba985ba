from django.db import models
from django.utils import timezone as django_timezone

from leadline.agents.models import Agent
from leadline.core.models import BaseModel
from leadline.organisations.models import Member, Organisation


class Stage(models.TextChoices):
    NEW = "new", "New"
    CONTACTED = "contacted", "Contacted"
    QUALIFIED = "qualified", "Qualified"
    MEETING_BOOKED = "meeting_booked", "Meeting booked"
    WON = "won", "Won"
    LOST = "lost", "Lost"


class LeadSource(models.TextChoices):
    WEB_FORM = "web_form"
    MANUAL = "manual"
    INBOUND_CALL = "inbound_call"
    IMPORT = "import"


class Lead(BaseModel):
    organisation = models.ForeignKey(Organisation, models.CASCADE, related_name="leads")
    name = models.CharField(max_length=200, blank=True)
    phone = models.CharField(max_length=20)
    email = models.EmailField(blank=True)
    timezone = models.CharField(max_length=64, blank=True, help_text="The lead's stated zone.")
    source = models.CharField(max_length=16, choices=LeadSource)
    stage = models.CharField(max_length=16, choices=Stage, default=Stage.NEW)
    score = models.PositiveSmallIntegerField(default=0)
    owner = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="leads")
    agent = models.ForeignKey(Agent, models.SET_NULL, null=True, related_name="leads")
    attempts = models.PositiveSmallIntegerField(default=0)
    next_call_at = models.DateTimeField(null=True)
    follow_up_paused = models.BooleanField(default=False)
    callback_requested = models.BooleanField(default=False)
    is_test = models.BooleanField(default=False, help_text="A test lead is never dialled.")
    extra_fields = models.JSONField(default=dict)
    last_submitted_at = models.DateTimeField(default=django_timezone.now)
    last_contact_at = models.DateTimeField(null=True)


class Consent(BaseModel):
    """A lead's agreement to automated calls."""

    lead = models.ForeignKey(Lead, models.CASCADE, related_name="consents")
    source = models.CharField(max_length=32)
    wording = models.TextField(blank=True)
    recorded_by = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="+")


class DoNotCallEntry(BaseModel):
    organisation = models.ForeignKey(Organisation, models.CASCADE, related_name="+")
    phone = models.CharField(max_length=20)
    reason = models.CharField(max_length=32)
