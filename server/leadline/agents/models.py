from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

from leadline.core.models import BaseModel
from leadline.organisations.models import Organisation, PhoneNumber


class Agent(BaseModel):
    organisation = models.ForeignKey(Organisation, models.CASCADE, related_name="agents")
    name = models.CharField(max_length=40)
    voice = models.CharField(max_length=64)
    greeting = models.TextField(blank=True)
    instructions = models.TextField(blank=True)
    transfer_rules = models.TextField(blank=True)
    phone_number = models.OneToOneField(
        PhoneNumber, models.SET_NULL, null=True, related_name="agent"
    )
    follow_up_delay_min = models.PositiveIntegerField(default=1)
    max_attempts = models.PositiveSmallIntegerField(
        default=3, validators=[MinValueValidator(1), MaxValueValidator(5)]
    )
    call_window_respect = models.BooleanField(default=True)
    active = models.BooleanField(default=False)
    archived_at = models.DateTimeField(null=True, help_text="An archived agent is never active.")


class AnswerType(models.TextChoices):
    YES_NO = "yes_no"
    NUMBER = "number"
    TEXT = "text"


class Question(BaseModel):
    agent = models.ForeignKey(Agent, models.CASCADE, related_name="questions")
    position = models.PositiveSmallIntegerField()
    text = models.CharField(max_length=300)
    required = models.BooleanField(default=True)
    qualifying = models.BooleanField(default=True)
    answer_type = models.CharField(max_length=16, choices=AnswerType, default=AnswerType.TEXT)
    accepted_answer = models.CharField(max_length=100, blank=True)

    class Meta:
        ordering = ["position"]
