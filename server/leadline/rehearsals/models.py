from datetime import timedelta

from django.db import models

from leadline.agents.models import Agent
from leadline.core.models import BaseModel
from leadline.organisations.models import Member

REHEARSAL_LIFETIME = timedelta(hours=24)


class Rehearsal(BaseModel):
    """A typed test conversation. It keeps the configuration that it started with."""

    agent = models.ForeignKey(Agent, models.CASCADE, related_name="rehearsals")
    member = models.ForeignKey(Member, models.CASCADE, related_name="rehearsals")
    configuration = models.JSONField()
    state = models.JSONField()
    message_id = models.UUIDField(null=True, help_text="Identifies a retry of the last message.")
    reply = models.TextField(blank=True)
    markers = models.JSONField(default=list)

    class Meta:
        indexes = [models.Index(fields=["created_at"])]
