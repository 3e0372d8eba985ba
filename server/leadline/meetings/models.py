from django.db import models

from leadline.core.models import BaseModel
from leadline.leads.models import Lead
from leadline.organisations.models import Member, Organisation


class MeetingStatus(models.TextChoices):
    CONFIRMED = "confirmed"
    CANCELLED = "cancelled"
    COMPLETED = "completed"


class MeetingCreator(models.TextChoices):
    AGENT = "agent"
    USER = "user"


class Meeting(BaseModel):
    organisation = models.ForeignKey(Organisation, models.CASCADE, related_name="meetings")
    lead = models.ForeignKey(Lead, models.CASCADE, related_name="meetings")
    rep = models.ForeignKey(Member, models.PROTECT, related_name="meetings")
    starts_at = models.DateTimeField()
    ends_at = models.DateTimeField()
    status = models.CharField(max_length=16, choices=MeetingStatus, default=MeetingStatus.CONFIRMED)
    created_by = models.CharField(max_length=8, choices=MeetingCreator)
