from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from leadline.agents.selectors import get_agent
from leadline.core.idempotency import derive_record_id
from leadline.core.schema import IDEMPOTENCY_HEADER, describe_refusals
from leadline.core.serializers import parse_body
from leadline.organisations.access import ADMINS, MemberView
from leadline.rehearsals import serializers
from leadline.rehearsals.services import send_message, start_rehearsal


class TestConversationListView(MemberView):
    allowed_roles = {"POST": ADMINS}

    @extend_schema(
        operation_id="startTestConversation",
        request=serializers.NewTestConversationSerializer,
        responses={201: serializers.TestConversationSerializer, **describe_refusals(429)},
    )
    def post(self, request: Request, agent_id: UUID) -> Response:
        """Start a typed conversation with the agent. It creates no lead, call or meeting."""
        agent = get_agent(self.member.organisation_id, agent_id)
        body = parse_body(serializers.NewTestConversationSerializer, request)
        rehearsal = start_rehearsal(member=self.member, agent=agent, **body)
        return self.create_response(serializers.TestConversationSerializer, rehearsal, status=201)


class TestMessageListView(MemberView):
    allowed_roles = {"POST": ADMINS}

    @extend_schema(
        operation_id="sendTestMessage",
        parameters=[IDEMPOTENCY_HEADER],
        request=serializers.TestMessageSerializer,
        responses={200: serializers.TestConversationSerializer, **describe_refusals(409, 429)},
    )
    def post(self, request: Request, conversation_id: UUID) -> Response:
        """Speak as the customer. A conversation expires 24 hours after its start."""
        rehearsal = send_message(
            member=self.member,
            rehearsal_id=conversation_id,
            message_id=derive_record_id(request, namespace=self.member.id),
            **parse_body(serializers.TestMessageSerializer, request),
        )
        return self.create_response(serializers.TestConversationSerializer, rehearsal)
