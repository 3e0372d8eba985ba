from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from leadline.agents.selectors import get_agent
from leadline.core.idempotency import derive_record_id
from leadline.core.schema import IDEMPOTENCY_HEADER, describe_refusals
from leadline.core.serializers import parse_body
from leadline.knowledge import selectors, services
from leadline.knowledge.serializers import (
    KnowledgeFileSerializer,
    UnansweredQuestionSerializer,
    UploadSerializer,
)
from leadline.organisations.access import ADMINS, MemberView


class FileListView(MemberView):
    allowed_roles = {"GET": ADMINS, "POST": ADMINS}
    parser_classes = (MultiPartParser,)

    @extend_schema(operation_id="listKnowledgeFiles", responses=KnowledgeFileSerializer(many=True))
    def get(self, request: Request, agent_id: UUID) -> Response:
        agent = get_agent(self.member.organisation_id, agent_id)
        return self.create_page_response(KnowledgeFileSerializer, selectors.list_files(agent))

    @extend_schema(
        operation_id="uploadKnowledgeFile",
        parameters=[IDEMPOTENCY_HEADER],
        request=UploadSerializer,
        responses={201: KnowledgeFileSerializer, **describe_refusals(409)},
    )
    def post(self, request: Request, agent_id: UUID) -> Response:
        """Add one of at most 20 files. A worker reads it; `agent.changed` reports the result."""
        knowledge_file = services.add_file(
            agent=get_agent(self.member.organisation_id, agent_id),
            file_id=derive_record_id(request, namespace=self.member.id),
            upload=parse_body(UploadSerializer, request)["file"],
        )
        return self.create_response(KnowledgeFileSerializer, knowledge_file, status=201)


class FileView(MemberView):
    allowed_roles = {"DELETE": ADMINS}

    @extend_schema(operation_id="deleteKnowledgeFile", responses={204: None})
    def delete(self, request: Request, agent_id: UUID, file_id: UUID) -> Response:
        agent = get_agent(self.member.organisation_id, agent_id)
        services.delete_file(selectors.get_file(agent, file_id))
        return Response(status=204)


class FileRetryView(MemberView):
    allowed_roles = {"POST": ADMINS}

    @extend_schema(
        operation_id="retryKnowledgeFile", request=None, responses=KnowledgeFileSerializer
    )
    def post(self, request: Request, agent_id: UUID, file_id: UUID) -> Response:
        """Read a failed file again. A file in any other status is returned unchanged."""
        agent = get_agent(self.member.organisation_id, agent_id)
        knowledge_file = services.retry_file(selectors.get_file(agent, file_id))
        return self.create_response(KnowledgeFileSerializer, knowledge_file)


class UnansweredQuestionListView(MemberView):
    allowed_roles = {"GET": ADMINS}

    @extend_schema(
        operation_id="listUnansweredQuestions", responses=UnansweredQuestionSerializer(many=True)
    )
    def get(self, request: Request, agent_id: UUID) -> Response:
        """List what customers asked and the files did not answer, latest first."""
        agent = get_agent(self.member.organisation_id, agent_id)
        questions = selectors.list_unanswered_questions(agent)
        return self.create_page_response(UnansweredQuestionSerializer, questions)


class UnansweredQuestionView(MemberView):
    allowed_roles = {"DELETE": ADMINS}

    @extend_schema(operation_id="dismissUnansweredQuestion", responses={204: None})
    def delete(self, request: Request, agent_id: UUID, question_id: UUID) -> Response:
        agent = get_agent(self.member.organisation_id, agent_id)
        services.dismiss_unanswered_question(selectors.get_unanswered_question(agent, question_id))
        return Response(status=204)
