from datetime import timedelta

from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import DateTimeRangeField, RangeOperators
from django.db import models
from django.db.models import Func, Q

from leadline.core.models import BaseModel
from leadline.leads.models import Lead
from leadline.notifications.models import OutboxMessage
from leadline.organisations.models import Member, MemberStatus, Organisation

MEETING_DURATION = timedelta(minutes=30)


class MeetingStatus(models.TextChoices):
    CONFIRMED = "confirmed"
    CANCELLED = "cancelled"
    COMPLETED = "completed"


class MeetingCreator(models.TextChoices):
    AGENT = "agent"
    USER = "user"


def create_overlap_constraint(participant_field: str) -> ExclusionConstraint:
    """Forbid two confirmed meetings of one participant whose half-open intervals overlap."""
    interval = Func("starts_at", "ends_at", function="TSTZRANGE", output_field=DateTimeRangeField())
    return ExclusionConstraint(
        name=f"meeting_no_{participant_field}_overlap",
        expressions=[
            (interval, RangeOperators.OVERLAPS),
            (participant_field, RangeOperators.EQUAL),
        ],
        condition=Q(status="confirmed"),
    )


class Meeting(BaseModel):
    """`created_at` is the time of booking, which a reschedule keeps."""

    organisation = models.ForeignKey(
        Organisation, models.CASCADE, related_name="meetings", db_index=False
    )
    lead = models.ForeignKey(Lead, models.CASCADE, related_name="meetings")
    rep = models.ForeignKey(Member, models.PROTECT, related_name="meetings", db_index=False)
    starts_at = models.DateTimeField()
    ends_at = models.DateTimeField()
    status = models.CharField(max_length=16, choices=MeetingStatus, default=MeetingStatus.CONFIRMED)
    created_by = models.CharField(max_length=8, choices=MeetingCreator)
    sequence = models.PositiveIntegerField(default=0, help_text="The iCalendar revision.")
    client_message = models.ForeignKey(
        OutboxMessage, models.SET_NULL, null=True, related_name="+", help_text="The latest notice."
    )
    rep_message = models.ForeignKey(
        OutboxMessage, models.SET_NULL, null=True, related_name="+", help_text="The latest email."
    )

    class Meta:
        constraints = [create_overlap_constraint("rep"), create_overlap_constraint("lead")]
        indexes = [
            models.Index(name="meeting_agenda", fields=["organisation", "starts_at", "id"]),
            models.Index(name="meeting_rep_agenda", fields=["rep", "starts_at", "id"]),
            models.Index(
                name="meeting_status", fields=["organisation", "status", "starts_at", "id"]
            ),
            models.Index(name="meeting_bookings", fields=["organisation", "created_at", "id"]),
            models.Index(name="meeting_rep_bookings", fields=["rep", "created_at", "id"]),
            models.Index(
                name="meeting_ending", fields=["ends_at"], condition=Q(status="confirmed")
            ),
        ]

    @property
    def needs_rep(self) -> bool:
        """Whether its representative was removed and nobody else was free to take it."""
        return self.status == MeetingStatus.CONFIRMED and self.rep.status != MemberStatus.ACTIVE
