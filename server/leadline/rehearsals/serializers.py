from typing import Any

from rest_framework import serializers

from leadline.calls.models import Direction
from leadline.conversation.actions import MarkerType
from leadline.conversation.configuration import CallConfiguration
from leadline.conversation.qualification import is_answer_accepted
from leadline.conversation.question_labels import get_question_label
from leadline.conversation.serialization import load_configuration, load_state
from leadline.conversation.state import Topic, get_qualification
from leadline.conversation.suggestions import suggest_replies
from leadline.conversation.understanding.utterances import MAX_UTTERANCE_LENGTH
from leadline.core.serializers import CamelCaseSerializer, SingleLineField
from leadline.rehearsals.models import Rehearsal

EVENT_TYPE_CHOICES = [marker_type.value for marker_type in MarkerType]


class NewTestConversationSerializer(CamelCaseSerializer):
    direction = serializers.ChoiceField(Direction.choices, default=Direction.OUTBOUND)


class TestMessageSerializer(CamelCaseSerializer):
    text = SingleLineField(max_length=MAX_UTTERANCE_LENGTH)


class TestEventSerializer(CamelCaseSerializer):
    type = serializers.ChoiceField(EVENT_TYPE_CHOICES)
    question_id = serializers.UUIDField(required=False, help_text="For answer_saved.")
    question_text = serializers.CharField(required=False, help_text="For answer_saved.")
    question_label = serializers.CharField(
        required=False, help_text="For answer_saved: a short form of the question, if it has one."
    )
    value = serializers.CharField(required=False, help_text="For answer_saved.")
    is_accepted = serializers.BooleanField(required=False, help_text="For answer_saved.")
    file_name = serializers.CharField(required=False, help_text="For knowledge_cited.")
    reason = serializers.CharField(required=False, help_text="For transfer_requested.")
    time = serializers.CharField(
        required=False,
        help_text="For meeting_booked and callback_scheduled: “Thursday, January 14 at 2 PM”.",
    )
    outcome = serializers.CharField(required=False, help_text="For call_ended.")


class TestQualificationSerializer(CamelCaseSerializer):
    """The counts cover qualifying questions only."""

    score = serializers.IntegerField()
    is_qualified = serializers.BooleanField()
    answered_count = serializers.IntegerField()
    question_count = serializers.IntegerField()
    missed_count = serializers.SerializerMethodField()

    def get_missed_count(self, qualification: Any) -> int:
        return len(qualification.missed)


class TestConversationSerializer(CamelCaseSerializer):
    """The agent's latest reply, and the events of that turn."""

    id = serializers.UUIDField()
    reply = serializers.CharField(help_text="Empty when the agent says nothing, as to voicemail.")
    events = TestEventSerializer(many=True)
    qualification = TestQualificationSerializer()
    suggested_replies = serializers.ListField(child=serializers.CharField())
    ended = serializers.BooleanField()

    def to_representation(self, instance: Rehearsal) -> dict[str, Any]:
        configuration = load_configuration(instance.configuration)
        state = load_state(instance.state)
        return super().to_representation(
            {
                "id": instance.id,
                "reply": instance.reply,
                "events": [_describe_marker(configuration, marker) for marker in instance.markers],
                "qualification": get_qualification(configuration, state),
                "suggested_replies": suggest_replies(configuration, state),
                "ended": state.topic == Topic.ENDED,
            }
        )


DETAIL_FIELDS = {
    MarkerType.ANSWER_SAVED: "value",
    MarkerType.KNOWLEDGE_CITED: "file_name",
    MarkerType.TRANSFER_REQUESTED: "reason",
    MarkerType.MEETING_BOOKED: "time",
    MarkerType.CALLBACK_SCHEDULED: "time",
    MarkerType.CALL_ENDED: "outcome",
}


def _describe_marker(configuration: CallConfiguration, marker: dict[str, str]) -> dict[str, Any]:
    event: dict[str, Any] = {"type": marker["type"]}
    if marker["detail"]:
        event[DETAIL_FIELDS[MarkerType(marker["type"])]] = marker["detail"]
    if question := configuration.get_question(marker["question_id"]):
        event["question_id"] = question.id
        event["question_text"] = question.text
        event["question_label"] = get_question_label(question.text)
        event["is_accepted"] = is_answer_accepted(question, marker["detail"])
    return event
