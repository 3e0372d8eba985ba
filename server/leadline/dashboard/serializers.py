from rest_framework import serializers

from leadline.calls.models import CallStatus
from leadline.core.date_ranges import DateRange
from leadline.core.serializers import CamelCaseSerializer
from leadline.leads.serializers.lists import StageCountsSerializer
from leadline.meetings.serializers import MeetingSerializer
from leadline.organisations.serializers import MemberSummarySerializer


class DashboardQuerySerializer(CamelCaseSerializer):
    range = serializers.ChoiceField(DateRange.choices, default=DateRange.WEEK)


class CountersSerializer(CamelCaseSerializer):
    """Each count equals the length of the list that it names, requested with the same `range`."""

    new_leads = serializers.IntegerField(help_text="GET /leads")
    calls = serializers.IntegerField(
        help_text="GET /calls?includeMissed=true. For a representative, the transfers offered."
    )
    answered_calls = serializers.IntegerField(
        help_text="GET /calls?answered=true, with direction=outbound except for a representative."
    )
    answered_rate = serializers.IntegerField(
        help_text="Percentage of finished outbound calls, or of a representative's transfers."
    )
    qualified_leads = serializers.IntegerField(help_text="GET /leads?milestone=qualified")
    meetings_booked = serializers.IntegerField(help_text="GET /meetings")
    deals_won = serializers.IntegerField(help_text="GET /leads?milestone=won")
    median_time_to_first_call_sec = serializers.IntegerField(
        allow_null=True, help_text="Over the new web-form leads that were dialled."
    )


class DailyCallsSerializer(CamelCaseSerializer):
    date = serializers.DateField()
    total = serializers.IntegerField(source="counts.total")
    answered = serializers.IntegerField(source="counts.answered")


class LiveCallSummarySerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(CallStatus.choices)
    agent_name = serializers.CharField(source="agent.name")
    lead_name = serializers.CharField(source="lead.name", allow_null=True, allow_blank=True)
    phone = serializers.CharField(allow_blank=True)
    answered_at = serializers.DateTimeField(allow_null=True)


class MemberActivitySerializer(CamelCaseSerializer):
    member = MemberSummarySerializer()
    transfers = serializers.IntegerField()
    meetings_booked = serializers.IntegerField()
    deals_won = serializers.IntegerField()


class ChecklistSerializer(CamelCaseSerializer):
    agent_id = serializers.UUIDField(allow_null=True)
    has_active_agent = serializers.BooleanField()
    has_phone_number = serializers.BooleanField()
    has_form_lead = serializers.BooleanField()


class DashboardSerializer(CamelCaseSerializer):
    range = serializers.ChoiceField(DateRange.choices)
    counters = CountersSerializer()
    previous_counters = CountersSerializer(
        help_text="The period before, up to the same time of day."
    )
    calls_per_day = DailyCallsSerializer(many=True, help_text="At least seven days.")
    funnel = StageCountsSerializer(help_text="The range's new leads, by their current stage.")
    live_call_count = serializers.IntegerField()
    latest_live_call = LiveCallSummarySerializer(allow_null=True)
    next_meetings = MeetingSerializer(many=True)
    team_activity = MemberActivitySerializer(
        many=True, allow_null=True, help_text="Null for a representative."
    )
    checklist = ChecklistSerializer(allow_null=True, help_text="Null except for administrators.")
