from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from leadline.agents.models import Agent, AnswerType
from leadline.agents.voices import find_voice
from leadline.conversation.transfer_rules import RuleKind, parse_transfer_rules
from leadline.core.serializers import CamelCaseSerializer, SingleLineField
from leadline.leads.follow_up import count_waiting_leads
from leadline.providers.language_model import is_language_model_configured
from leadline.providers.voices import Voice

MAX_QUESTION_COUNT = 20
MAX_FOLLOW_UP_DELAY_MIN = 7 * 24 * 60
MAX_TRANSFER_RULES_LENGTH = 2000


class QuestionSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(required=False, help_text="Keeps an existing question.")
    position = serializers.IntegerField(read_only=True)
    text = SingleLineField(max_length=300)
    answer_type = serializers.ChoiceField(AnswerType.choices, default=AnswerType.TEXT)
    accepted_answer = SingleLineField(max_length=100, allow_blank=True, default="")
    required = serializers.BooleanField(default=True)  # type: ignore[assignment]
    qualifying = serializers.BooleanField(default=True)


class QuestionnaireSerializer(CamelCaseSerializer):
    questions = serializers.ListField(child=QuestionSerializer(), max_length=MAX_QUESTION_COUNT)


class TransferRulesSerializer(CamelCaseSerializer):
    transfer_rules = serializers.CharField(max_length=MAX_TRANSFER_RULES_LENGTH, allow_blank=True)


class ParsedRuleSerializer(CamelCaseSerializer):
    line = serializers.CharField()
    kind = serializers.ChoiceField([kind.value for kind in RuleKind])
    description = serializers.CharField(help_text="How the line was understood.")


class ParsedRulesSerializer(CamelCaseSerializer):
    rules = ParsedRuleSerializer(many=True)


class AgentInputSerializer(CamelCaseSerializer):
    name = SingleLineField(max_length=40)
    voice = serializers.CharField(max_length=64, required=False)
    greeting = SingleLineField(max_length=300, allow_blank=True, required=False)
    instructions = serializers.CharField(max_length=4000, allow_blank=True, required=False)
    transfer_rules = serializers.CharField(
        max_length=MAX_TRANSFER_RULES_LENGTH, allow_blank=True, required=False
    )
    phone_number = serializers.CharField(max_length=40, allow_null=True, required=False)
    follow_up_delay_min = serializers.IntegerField(
        min_value=0, max_value=MAX_FOLLOW_UP_DELAY_MIN, required=False
    )
    max_attempts = serializers.IntegerField(min_value=1, max_value=5, required=False)
    call_window_respect = serializers.BooleanField(required=False)
    active = serializers.BooleanField(required=False)


class WarningSerializer(CamelCaseSerializer):
    code = serializers.CharField(help_text="`files_not_ready` or `no_phone_number`.")
    title = serializers.CharField()
    message = serializers.CharField()


class AgentSummarySerializer(CamelCaseSerializer):
    """Serialises a row of selectors.list_agent_summaries."""

    id = serializers.UUIDField()
    name = serializers.CharField()
    voice = serializers.CharField()
    voice_name = serializers.SerializerMethodField()
    phone_number = serializers.CharField(source="phone_number.number", allow_null=True)
    active = serializers.BooleanField()
    file_count = serializers.IntegerField()
    ready_file_count = serializers.IntegerField()
    failed_file_count = serializers.IntegerField()
    warnings = serializers.SerializerMethodField(help_text="None of them blocks activation.")

    def get_voice_name(self, agent: Agent) -> str:
        voice = find_voice(agent.voice)
        return voice.name if voice else agent.voice

    @extend_schema_field(WarningSerializer(many=True))
    def get_warnings(self, agent: Any) -> list[dict[str, str]]:
        warnings = []
        if unready_count := agent.file_count - agent.ready_file_count:
            is_single = unready_count == 1
            title = "1 file isn't ready." if is_single else f"{unready_count} files aren't ready."
            pronoun = "it" if is_single else "them"
            message = f"{agent.name} can take calls but can't answer from {pronoun} yet."
            warnings.append({"code": "files_not_ready", "title": title, "message": message})
        if agent.phone_number is None:
            message = f"{agent.name} needs one to place and answer calls."
            warnings.append(
                {"code": "no_phone_number", "title": "No phone number.", "message": message}
            )
        return warnings


class AgentSerializer(AgentSummarySerializer):
    greeting = serializers.CharField(allow_blank=True)
    instructions = serializers.CharField(allow_blank=True)
    transfer_rules = serializers.CharField(allow_blank=True)
    follow_up_delay_min = serializers.IntegerField()
    max_attempts = serializers.IntegerField()
    call_window_respect = serializers.BooleanField()
    questions = QuestionSerializer(many=True)
    parsed_transfer_rules = serializers.SerializerMethodField()
    has_language_model = serializers.SerializerMethodField(
        help_text="Free-form instructions and rules apply only with a language model."
    )
    waiting_lead_count = serializers.SerializerMethodField(
        help_text="The leads that activating this agent will call. 0 for an active agent."
    )

    @extend_schema_field(ParsedRuleSerializer(many=True))
    def get_parsed_transfer_rules(self, agent: Agent) -> Any:
        return ParsedRuleSerializer(parse_transfer_rules(agent.transfer_rules), many=True).data

    def get_has_language_model(self, agent: Agent) -> bool:
        return is_language_model_configured()

    def get_waiting_lead_count(self, agent: Agent) -> int:
        return 0 if agent.active else count_waiting_leads(agent)


class PhoneNumberSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    number = serializers.CharField()
    agent_id = serializers.UUIDField(source="agent.id", allow_null=True)
    agent_name = serializers.CharField(source="agent.name", allow_null=True)


class VoiceSerializer(CamelCaseSerializer):
    id = serializers.CharField()
    name = serializers.CharField()
    description = serializers.CharField()
    sample_url = serializers.SerializerMethodField()

    def get_sample_url(self, voice: Voice) -> str:
        return self.context["request"].build_absolute_uri(f"/voices/{voice.id}/sample")


class VoiceListSerializer(CamelCaseSerializer):
    results = VoiceSerializer(many=True)
