import secrets
from zoneinfo import ZoneInfo

from django.db import models

from leadline.accounts.models import User
from leadline.core.models import BaseModel
from leadline.core.schedules import WeeklySchedule


def generate_secret() -> str:
    return secrets.token_urlsafe(24)


class Organisation(BaseModel):
    name = models.CharField(max_length=120)
    timezone = models.CharField(max_length=64)
    country = models.CharField(max_length=2, help_text="Where national numbers are read.")
    business_hours = models.JSONField()
    stage_labels = models.JSONField(default=dict, help_text="Renamed stages, by stage key.")
    intake_secret = models.CharField(max_length=64, default=generate_secret)
    form_token = models.CharField(
        max_length=64, default=generate_secret, unique=True, help_text="Names the hosted form."
    )

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)

    @property
    def schedule(self) -> WeeklySchedule:
        return WeeklySchedule(self.business_hours, self.zone)


class Role(models.TextChoices):
    ADMIN = "admin"
    MANAGER = "manager"
    REP = "rep"


class MemberStatus(models.TextChoices):
    INVITED = "invited"
    ACTIVE = "active"
    REMOVED = "removed"


class Member(BaseModel):
    organisation = models.ForeignKey(Organisation, models.CASCADE, related_name="members")
    user = models.ForeignKey(User, models.PROTECT, null=True, related_name="memberships")
    email = models.EmailField(db_index=True)
    name = models.CharField(max_length=120)
    role = models.CharField(max_length=16, choices=Role)
    status = models.CharField(max_length=16, choices=MemberStatus)
    joined_at = models.DateTimeField(null=True)
    transfer_phone = models.CharField(max_length=20, blank=True)
    availability = models.JSONField()
    away = models.BooleanField(default=False)
    notifications_enabled = models.BooleanField(default=True)
    last_assigned_at = models.DateTimeField(null=True, help_text="Orders the round robin.")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["organisation", "email"], name="member_unique_email")
        ]

    @property
    def is_rep(self) -> bool:
        return self.role == Role.REP

    @property
    def schedule(self) -> WeeklySchedule:
        return WeeklySchedule(self.availability, self.organisation.zone)


class PhoneNumber(BaseModel):
    """A number that the operator assigned to one organisation."""

    organisation = models.ForeignKey(Organisation, models.CASCADE, related_name="phone_numbers")
    number = models.CharField(max_length=20, unique=True)
