from django.db import models

from leadline.agents.models import Agent
from leadline.core.models import BaseModel
from leadline.leads.models import Lead
from leadline.organisations.models import Member, Organisation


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


class Call(BaseModel):
    organisation = models.ForeignKey(Organisation, models.CASCADE, related_name="calls")
    lead = models.ForeignKey(Lead, models.CASCADE, null=True, related_name="calls")
    agent = models.ForeignKey(Agent, models.PROTECT, related_name="calls")
    direction = models.CharField(max_length=8, choices=Direction)
    status = models.CharField(max_length=16, choices=CallStatus, default=CallStatus.QUEUED)
    transferred_to = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="calls")
