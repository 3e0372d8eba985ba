from datetime import datetime
from typing import Any
from urllib.parse import urlencode

from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from leadline.accounts.authentication import get_session
from leadline.calls.audio_links import AUDIO_LINK_LIFETIME, create_audio_token
from leadline.calls.models import (
    OUTCOME_CHOICES,
    Call,
    CallFailure,
    CallStatus,
    Direction,
    Marker,
    RecordingStatus,
    TranscriptLine,
    Transfer,
)
from leadline.calls.selectors import can_open_call, list_call_questions, list_known_answers
from leadline.conversation.actions import Outcome
from leadline.core.date_ranges import DateRange
from leadline.core.serializers import CamelCaseModelSerializer, CamelCaseSerializer
from leadline.leads.models import Lead

RETRIED_STATUSES = (CallStatus.NO_ANSWER, CallStatus.FAILED)
RETRIED_OUTCOMES = (Outcome.CALLBACK, Outcome.INCOMPLETE)


class CallQuerySerializer(CamelCaseSerializer):
    search = serializers.CharField(required=False, allow_blank=True, max_length=100)
    direction = serializers.ChoiceField(Direction.choices, required=False)
    status = serializers.ChoiceField(CallStatus.choices, required=False)
    outcome = serializers.ChoiceField(OUTCOME_CHOICES, required=False)
    answered = serializers.BooleanField(
        default=None,
        allow_null=True,
        help_text="Completed or transferred; for a representative, accepted by them.",
    )
    live = serializers.BooleanField(default=None, allow_null=True, help_text="Not yet ended.")
    agent_id = serializers.UUIDField(required=False)
    lead_id = serializers.UUIDField(required=False)
    range = serializers.ChoiceField(DateRange.choices, required=False, source="date_range")
    include_missed = serializers.BooleanField(
        default=False, help_text="For a representative, adds the transfers they did not take."
    )


class NewCallSerializer(CamelCaseSerializer):
    lead_id = serializers.UUIDField()


class AudioQuerySerializer(CamelCaseSerializer):
    token = serializers.CharField(max_length=500)


class CallTotalsSerializer(CamelCaseSerializer):
    call_count = serializers.IntegerField()
    answered_count = serializers.IntegerField()


class CallPartySerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()


class CallLeadSerializer(CamelCaseModelSerializer):
    can_open = serializers.SerializerMethodField()

    class Meta:
        model = Lead
        fields = read_only_fields = ["id", "name", "phone", "source", "stage", "score", "can_open"]

    def get_can_open(self, lead: Lead) -> bool:
        member = self.context["member"]
        return not member.is_rep or lead.owner_id == member.id


class CallSerializer(CamelCaseModelSerializer):
    """A list row. A representative's missed transfer has `canOpen` false and no content."""

    lead_id = serializers.UUIDField(allow_null=True)
    agent_id = serializers.UUIDField()
    lead = CallLeadSerializer(allow_null=True)
    agent = CallPartySerializer()
    rep = CallPartySerializer(
        source="transferred_to",
        allow_null=True,
        help_text="The representative whose phone is ringing, or who accepted.",
    )
    transferred_to = serializers.SerializerMethodField(help_text="Set once they have accepted.")
    outcome = serializers.SerializerMethodField()
    failure_message = serializers.SerializerMethodField()
    is_live = serializers.BooleanField()
    latest_line = serializers.SerializerMethodField(help_text="Set while the call is live.")
    next_attempt_at = serializers.SerializerMethodField()
    can_open = serializers.SerializerMethodField()

    class Meta:
        model = Call
        fields = read_only_fields = [
            "id",
            "lead_id",
            "agent_id",
            "lead",
            "agent",
            "rep",
            "phone",
            "direction",
            "status",
            "outcome",
            "failure_message",
            "is_live",
            "started_at",
            "answered_at",
            "duration_sec",
            "transferred_to",
            "qualified",
            "score",
            "transcript_status",
            "latest_line",
            "next_attempt_at",
            "can_open",
        ]

    @extend_schema_field(serializers.UUIDField(allow_null=True))
    def get_transferred_to(self, call: Call) -> str | None:
        is_accepted = call.status == CallStatus.TRANSFERRED and call.transferred_to_id
        return str(call.transferred_to_id) if is_accepted else None

    @extend_schema_field(serializers.ChoiceField(OUTCOME_CHOICES, allow_null=True))
    def get_outcome(self, call: Call) -> str | None:
        return call.outcome or None

    def get_failure_message(self, call: Call) -> str | None:
        return str(CallFailure(call.failure).label) if call.failure else None

    def get_latest_line(self, call: Call) -> str | None:
        return getattr(call, "latest_line", None) if self.get_can_open(call) else None

    def get_next_attempt_at(self, call: Call) -> datetime | None:
        is_retried = call.status in RETRIED_STATUSES or call.outcome in RETRIED_OUTCOMES
        if is_retried and call.lead and not call.lead.follow_up_paused:
            return call.lead.next_call_at
        return None

    def get_can_open(self, call: Call) -> bool:
        return can_open_call(self.context["member"], call)


class TranscriptLineSerializer(CamelCaseModelSerializer):
    class Meta:
        model = TranscriptLine
        fields = read_only_fields = ["position", "at_sec", "speaker", "text"]


class CallMarkerSerializer(CamelCaseModelSerializer):
    class Meta:
        model = Marker
        fields = read_only_fields = ["position", "at_sec", "type", "detail"]


class TransferSerializer(CamelCaseModelSerializer):
    rep = CallPartySerializer()

    class Meta:
        model = Transfer
        fields = read_only_fields = ["rep", "status", "reason", "accepted_at_sec"]


class CallAnswerSerializer(CamelCaseSerializer):
    """One question of the call, answered or not."""

    question_id = serializers.UUIDField()
    question_text = serializers.CharField()
    qualifying = serializers.BooleanField()
    accepted_answer = serializers.CharField()
    value = serializers.CharField(allow_null=True)
    is_accepted = serializers.BooleanField(allow_null=True)
    at_sec = serializers.IntegerField(allow_null=True, help_text="Null unless given in this call.")


class CallDetailSerializer(CallSerializer):
    """Lines and markers interleave in the order of (`atSec`, `position`)."""

    lines = serializers.SerializerMethodField()
    markers = CallMarkerSerializer(many=True)
    answers = serializers.SerializerMethodField()
    transfer = serializers.SerializerMethodField(help_text="The latest offer.")
    audio_url = serializers.SerializerMethodField(help_text="Signed anew in every response.")
    audio_url_expires_at = serializers.SerializerMethodField()

    class Meta(CallSerializer.Meta):
        fields = read_only_fields = [
            *CallSerializer.Meta.fields,
            "highlights",
            "lines",
            "markers",
            "answers",
            "transfer",
            "recording_status",
            "peaks",
            "audio_url",
            "audio_url_expires_at",
        ]

    @extend_schema_field(TranscriptLineSerializer(many=True))
    def get_lines(self, call: Call) -> Any:
        return TranscriptLineSerializer(call.lines.order_by("at_sec", "position"), many=True).data

    @extend_schema_field(CallAnswerSerializer(many=True))
    def get_answers(self, call: Call) -> Any:
        answers = {str(answer.question_id): answer for answer in list_known_answers(call)}
        rows = []
        for question in list_call_questions(call):
            answer = answers.get(question.id)
            rows.append(
                {
                    "question_id": question.id,
                    "question_text": question.text,
                    "qualifying": question.qualifying,
                    "accepted_answer": question.accepted_answer,
                    "value": answer.value if answer else None,
                    "is_accepted": answer.is_accepted if answer else None,
                    "at_sec": answer.at_sec if answer and answer.call_id == call.id else None,
                }
            )
        return CallAnswerSerializer(rows, many=True).data

    @extend_schema_field(TransferSerializer(allow_null=True))
    def get_transfer(self, call: Call) -> Any:
        transfer = call.transfers.select_related("rep").order_by("created_at").last()
        return TransferSerializer(transfer).data if transfer else None

    def get_audio_url(self, call: Call) -> str | None:
        if call.recording_status != RecordingStatus.READY:
            return None
        request = self.context["request"]
        token = create_audio_token(
            call, member=self.context["member"], session=get_session(request)
        )
        query = urlencode({"token": token})
        return request.build_absolute_uri(f"/calls/{call.id}/recording.mp3?{query}")

    def get_audio_url_expires_at(self, call: Call) -> datetime | None:
        is_ready = call.recording_status == RecordingStatus.READY
        return timezone.now() + AUDIO_LINK_LIFETIME if is_ready else None
