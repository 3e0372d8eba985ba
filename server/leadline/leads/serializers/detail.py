from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from leadline.calls.eligibility import BlockerCode, find_call_blocker
from leadline.calls.models import OUTCOME_CHOICES, Call, CallStatus, Direction
from leadline.calls.selectors import can_open_call
from leadline.core.serializers import CamelCaseSerializer
from leadline.leads.models import ConsentSource, Lead, PauseReason
from leadline.leads.serializers.lists import LeadSerializer
from leadline.meetings.models import MeetingStatus
from leadline.organisations.serializers import MemberSummarySerializer
from leadline.workflows.lead_questionnaire import QuestionnaireItem, list_questionnaire_items
from leadline.workflows.lead_timeline import TIMELINE_KINDS, list_timeline_entries


class CallBlockerSerializer(CamelCaseSerializer):
    code = serializers.ChoiceField(BlockerCode.choices)
    message = serializers.CharField()


class LeadAnswerSerializer(CamelCaseSerializer):
    question_id = serializers.UUIDField()
    question = serializers.CharField()
    qualifying = serializers.BooleanField()
    value = serializers.CharField(source="answer.value", allow_null=True)
    is_accepted = serializers.BooleanField(source="answer.is_accepted", allow_null=True)
    accepted_answer = serializers.CharField(source="answer.accepted_answer", allow_null=True)
    at_sec = serializers.IntegerField(source="answer.at_sec", allow_null=True)
    call_id = serializers.SerializerMethodField(help_text="Null unless the member may open it.")

    def get_call_id(self, item: QuestionnaireItem) -> UUID | None:
        if item.answer and can_open_call(self.context["member"], item.answer.call):
            return item.answer.call_id
        return None


class TimelineCallSerializer(CamelCaseSerializer):
    """Of a call that the member may not open, only the time and outcome are given."""

    can_open = serializers.SerializerMethodField()
    direction = serializers.ChoiceField(Direction.choices)
    status = serializers.ChoiceField(CallStatus.choices)
    outcome = serializers.ChoiceField(OUTCOME_CHOICES, allow_blank=True)
    is_live = serializers.BooleanField()
    agent_name = serializers.SerializerMethodField()
    duration_sec = serializers.SerializerMethodField()

    def get_can_open(self, call: Call) -> bool:
        return can_open_call(self.context["member"], call)

    def get_agent_name(self, call: Call) -> str | None:
        return call.agent.name if self.get_can_open(call) else None

    def get_duration_sec(self, call: Call) -> int | None:
        return call.duration_sec if self.get_can_open(call) else None


class TimelineMeetingSerializer(CamelCaseSerializer):
    starts_at = serializers.DateTimeField()
    status = serializers.ChoiceField(MeetingStatus.choices)
    rep = MemberSummarySerializer()


class ConsentSerializer(CamelCaseSerializer):
    source = serializers.ChoiceField(ConsentSource.choices)  # type: ignore[assignment]
    wording = serializers.CharField(allow_blank=True)


class TimelineEntrySerializer(CamelCaseSerializer):
    id = serializers.UUIDField(help_text="For a call or meeting, its ID.")
    kind = serializers.ChoiceField(TIMELINE_KINDS)
    at = serializers.DateTimeField()
    actor = MemberSummarySerializer(allow_null=True)
    old_values = serializers.DictField(child=serializers.CharField(allow_blank=True))
    new_values = serializers.DictField(child=serializers.CharField(allow_blank=True))
    consent = ConsentSerializer(allow_null=True)
    call = TimelineCallSerializer(allow_null=True)
    meeting = TimelineMeetingSerializer(allow_null=True)


class LeadDetailSerializer(LeadSerializer):
    pause_reason = serializers.ChoiceField(PauseReason.choices, allow_blank=True)
    follow_up_blocker = serializers.SerializerMethodField(help_text="Why follow-up does not dial.")
    call_blocker = serializers.SerializerMethodField(help_text='Why "Call now" would be refused.')
    answers = serializers.SerializerMethodField()
    timeline = serializers.SerializerMethodField()

    @extend_schema_field(CallBlockerSerializer(allow_null=True))
    def get_follow_up_blocker(self, lead: Lead) -> Any:
        blocker = find_call_blocker(lead)
        return CallBlockerSerializer(blocker).data if blocker else None

    @extend_schema_field(CallBlockerSerializer(allow_null=True))
    def get_call_blocker(self, lead: Lead) -> Any:
        blocker = find_call_blocker(lead, is_manual=True)
        return CallBlockerSerializer(blocker).data if blocker else None

    @extend_schema_field(LeadAnswerSerializer(many=True))
    def get_answers(self, lead: Lead) -> Any:
        items = list_questionnaire_items(lead)
        return LeadAnswerSerializer(items, many=True, context=self.context).data

    @extend_schema_field(TimelineEntrySerializer(many=True))
    def get_timeline(self, lead: Lead) -> Any:
        entries = list_timeline_entries(lead)
        return TimelineEntrySerializer(entries, many=True, context=self.context).data
