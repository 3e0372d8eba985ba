from datetime import UTC, date, datetime, timedelta
from typing import Any

from django.db.models import TextChoices
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers
from rest_framework.fields import empty

from leadline.calls.selectors import list_lead_answers
from leadline.core.date_ranges import DateRange
from leadline.core.serializers import CamelCaseSerializer, RefusalSerializer
from leadline.leads.models import Stage
from leadline.leads.selectors import list_leads
from leadline.meetings.models import Meeting, MeetingCreator, MeetingStatus
from leadline.meetings.selectors import TODAY, can_change_meeting
from leadline.notifications.models import Channel, FailureReason, MessageStatus, OutboxMessage
from leadline.organisations.serializers import MemberSummarySerializer

MAX_DAY_COUNT = 62
EARLIEST_DATE = date(2000, 1, 1)
LATEST_DATE = date(2100, 1, 1)


def validate_date(day: date) -> None:
    if not EARLIEST_DATE <= day < LATEST_DATE:
        raise serializers.ValidationError("Choose a date between the years 2000 and 2099.")


class CalendarDateField(serializers.DateField):
    default_validators = [validate_date]


@extend_schema_field({"type": "string", "pattern": r"^(today|\d{4}-\d{2}-\d{2})$"})
class FirstDayField(CalendarDateField):
    """Also accepts "today", for a client that caches the agenda under one address."""

    def run_validation(self, data: Any = empty) -> Any:
        return data if data == TODAY else super().run_validation(data)


class StartTimeField(serializers.DateTimeField):
    def enforce_timezone(self, value: datetime) -> datetime:
        if value.tzinfo is None:
            raise serializers.ValidationError(
                "Add the UTC offset, as in 2027-01-12T10:30:00-05:00."
            )
        validate_date(value.date())
        if value.second or value.microsecond:
            raise serializers.ValidationError("A meeting starts on a whole minute.")
        return value.astimezone(UTC)


class MeetingLeadSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField(allow_blank=True)
    phone = serializers.CharField()
    email = serializers.CharField(allow_blank=True)
    stage = serializers.ChoiceField(Stage.choices)
    score = serializers.IntegerField()


class MeetingSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    lead_id = serializers.UUIDField()
    rep_id = serializers.UUIDField()
    lead = MeetingLeadSerializer()
    rep = MemberSummarySerializer()
    starts_at = serializers.DateTimeField()
    ends_at = serializers.DateTimeField()
    status = serializers.ChoiceField(MeetingStatus.choices)
    created_by = serializers.ChoiceField(MeetingCreator.choices)
    created_at = serializers.DateTimeField()
    needs_rep = serializers.BooleanField(help_text="Its representative was removed.")


class NoticeState(TextChoices):
    PENDING = "pending"
    RETRYING = "retrying"
    SENT = "sent"
    FAILED = "failed"


class MeetingNoticeSerializer(CamelCaseSerializer):
    """The delivery of the latest confirmation, change or cancellation."""

    channel = serializers.ChoiceField(Channel.choices)
    state = serializers.SerializerMethodField()
    failure_reason = serializers.SerializerMethodField()

    @extend_schema_field(serializers.ChoiceField(NoticeState.choices))
    def get_state(self, message: OutboxMessage) -> str:
        is_retrying = message.status == MessageStatus.PENDING and message.attempt_count
        return NoticeState.RETRYING if is_retrying else message.status

    @extend_schema_field(serializers.ChoiceField(FailureReason.choices, allow_null=True))
    def get_failure_reason(self, message: OutboxMessage) -> str | None:
        return message.failure_reason or None


class MeetingAnswerSerializer(CamelCaseSerializer):
    question_text = serializers.CharField()
    value = serializers.CharField()


class MeetingDetailSerializer(MeetingSerializer):
    client_notice = MeetingNoticeSerializer(source="client_message", allow_null=True)
    rep_notice = MeetingNoticeSerializer(source="rep_message", allow_null=True)
    answers = serializers.SerializerMethodField()
    can_change = serializers.SerializerMethodField()
    can_open_lead = serializers.SerializerMethodField()

    @extend_schema_field(MeetingAnswerSerializer(many=True))
    def get_answers(self, meeting: Meeting) -> Any:
        return MeetingAnswerSerializer(list_lead_answers(meeting.lead), many=True).data

    def get_can_change(self, meeting: Meeting) -> bool:
        return can_change_meeting(self.context["member"], meeting)

    def get_can_open_lead(self, meeting: Meeting) -> bool:
        return list_leads(self.context["member"]).filter(id=meeting.lead_id).exists()


class MeetingQuerySerializer(CamelCaseSerializer):
    rep_id = serializers.UUIDField(required=False)
    lead_id = serializers.UUIDField(required=False)
    status = serializers.ChoiceField(MeetingStatus.choices, required=False)
    from_date = FirstDayField(required=False, help_text="A date in the organisation's zone.")
    to_date = CalendarDateField(required=False, help_text="Inclusive.")
    range = serializers.ChoiceField(
        DateRange.choices,
        required=False,
        source="date_range",
        help_text="Lists the bookings made within it, newest first.",
    )
    needs_rep = serializers.BooleanField(required=False)


class DayRangeQuerySerializer(CamelCaseSerializer):
    rep_id = serializers.UUIDField(required=False)
    from_date = CalendarDateField()
    to_date = CalendarDateField(help_text=f"Inclusive; at most {MAX_DAY_COUNT} days in all.")

    def validate(self, query: dict[str, Any]) -> dict[str, Any]:
        if not timedelta(0) <= query["to_date"] - query["from_date"] < timedelta(MAX_DAY_COUNT):
            raise serializers.ValidationError({"toDate": f"Choose 1 to {MAX_DAY_COUNT} days."})
        return query


class MeetingDaySerializer(CamelCaseSerializer):
    date = serializers.DateField()
    meeting_count = serializers.IntegerField()


class MeetingDaysSerializer(CamelCaseSerializer):
    days = MeetingDaySerializer(many=True)


class SlotQuerySerializer(CamelCaseSerializer):
    rep_id = serializers.UUIDField(required=False, help_text="Default: the owner, else anyone.")
    lead_id = serializers.UUIDField(required=False, help_text="The lead to book.")
    meeting_id = serializers.UUIDField(required=False, help_text="The meeting to reschedule.")
    from_date = CalendarDateField(required=False, help_text="Default: today.")
    day_count = serializers.IntegerField(default=14, min_value=1, max_value=MAX_DAY_COUNT)


class SlotDaySerializer(CamelCaseSerializer):
    date = serializers.DateField()
    slots = serializers.ListField(child=serializers.DateTimeField())


class FreeSlotsSerializer(CamelCaseSerializer):
    days = SlotDaySerializer(many=True)


class RescheduleSerializer(CamelCaseSerializer):
    starts_at = StartTimeField()
    rep_id = serializers.UUIDField(required=False)


class BookingSerializer(RescheduleSerializer):
    """Without `repId`, the lead's owner or anyone else who is free takes the meeting."""

    lead_id = serializers.UUIDField()


class BookingRefusalSerializer(RefusalSerializer):
    next_free_slot = serializers.DateTimeField(allow_null=True, required=False)
