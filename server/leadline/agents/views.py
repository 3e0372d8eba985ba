import io
from uuid import UUID

from django.http import HttpResponseBase
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from leadline.agents import selectors, serializers
from leadline.agents.services import replace_questions
from leadline.agents.voices import get_voice_sample, list_voices
from leadline.conversation.transfer_rules import parse_transfer_rules
from leadline.core.idempotency import derive_record_id
from leadline.core.range_responses import create_range_response
from leadline.core.schema import IDEMPOTENCY_HEADER
from leadline.core.serializers import parse_body
from leadline.core.views import PublicView
from leadline.organisations.access import ADMINS, MANAGERS, MemberView
from leadline.workflows.agents import archive_agent, create_agent, update_agent


class AgentResponseView(MemberView):
    def create_agent_response(self, agent_id: UUID, *, status: int = 200) -> Response:
        agent = selectors.get_agent(self.member.organisation_id, agent_id)
        return self.create_response(serializers.AgentSerializer, agent, status=status)


class AgentListView(AgentResponseView):
    allowed_roles = {"GET": MANAGERS, "POST": ADMINS}

    @extend_schema(
        operation_id="listAgents", responses=serializers.AgentSummarySerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        """List agents without their configuration. Managers use this to filter calls."""
        agents = selectors.list_agent_summaries(self.member.organisation_id)
        return self.create_page_response(serializers.AgentSummarySerializer, agents)

    @extend_schema(
        operation_id="createAgent",
        parameters=[IDEMPOTENCY_HEADER],
        request=serializers.AgentInputSerializer,
        responses={201: serializers.AgentSerializer},
    )
    def post(self, request: Request) -> Response:
        agent = create_agent(
            organisation=self.member.organisation,
            agent_id=derive_record_id(request, namespace=self.member.id),
            fields=parse_body(serializers.AgentInputSerializer, request),
        )
        return self.create_agent_response(agent.id, status=201)


class AgentView(AgentResponseView):
    allowed_roles = {"GET": ADMINS, "PATCH": ADMINS, "DELETE": ADMINS}

    @extend_schema(operation_id="getAgent", responses=serializers.AgentSerializer)
    def get(self, request: Request, agent_id: UUID) -> Response:
        return self.create_agent_response(agent_id)

    @extend_schema(
        operation_id="updateAgent",
        request=serializers.AgentInputSerializer,
        responses=serializers.AgentSerializer,
    )
    def patch(self, request: Request, agent_id: UUID) -> Response:
        agent = selectors.get_agent(self.member.organisation_id, agent_id)
        update_agent(agent, parse_body(serializers.AgentInputSerializer, request, partial=True))
        return self.create_agent_response(agent_id)

    @extend_schema(operation_id="archiveAgent", responses={204: None})
    def delete(self, request: Request, agent_id: UUID) -> Response:
        """Archive the agent. Its calls stay, and its number becomes free."""
        archive_agent(selectors.get_agent(self.member.organisation_id, agent_id))
        return Response(status=204)


class QuestionnaireView(AgentResponseView):
    allowed_roles = {"PUT": ADMINS}

    @extend_schema(
        operation_id="replaceQuestions",
        request=serializers.QuestionnaireSerializer,
        responses=serializers.AgentSerializer,
    )
    def put(self, request: Request, agent_id: UUID) -> Response:
        """Replace the ordered questions. Stored answers keep their wording."""
        agent = selectors.get_agent(self.member.organisation_id, agent_id)
        body = parse_body(serializers.QuestionnaireSerializer, request)
        replace_questions(agent, body["questions"])
        return self.create_agent_response(agent_id)


class TransferRulePreviewView(MemberView):
    allowed_roles = {"POST": ADMINS}

    @extend_schema(
        operation_id="previewTransferRules",
        request=serializers.TransferRulesSerializer,
        responses=serializers.ParsedRulesSerializer,
    )
    def post(self, request: Request) -> Response:
        """Say how each line would be understood, without saving it."""
        body = parse_body(serializers.TransferRulesSerializer, request)
        rules = parse_transfer_rules(body["transfer_rules"])
        return self.create_response(serializers.ParsedRulesSerializer, {"rules": rules})


class PhoneNumberListView(MemberView):
    allowed_roles = {"GET": ADMINS}

    @extend_schema(
        operation_id="listPhoneNumbers", responses=serializers.PhoneNumberSerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        numbers = selectors.list_phone_numbers(self.member.organisation_id)
        return self.create_page_response(serializers.PhoneNumberSerializer, numbers)


class VoiceListView(MemberView):
    allowed_roles = {"GET": ADMINS}

    @extend_schema(operation_id="listVoices", responses=serializers.VoiceListSerializer)
    def get(self, request: Request) -> Response:
        voices = {"results": list_voices()}
        return Response(serializers.VoiceListSerializer(voices, context={"request": request}).data)


class VoiceSampleView(PublicView):
    @extend_schema(
        operation_id="getVoiceSample",
        responses={
            (200, "audio/wav"): OpenApiTypes.BINARY,
            (206, "audio/wav"): OpenApiTypes.BINARY,
            416: None,
        },
    )
    def get(self, request: Request, voice_id: str) -> HttpResponseBase:
        """Return one fixed sentence in the voice. It holds no organisation's data."""
        return create_range_response(request, io.BytesIO(get_voice_sample(voice_id)), "audio/wav")
