from functools import lru_cache
from uuid import UUID

from django.db.models import QuerySet

from leadline.agents.models import Agent
from leadline.conversation.retrieval import KnowledgeIndex, Passage
from leadline.core.errors import NotFoundError
from leadline.knowledge.models import KnowledgeFile, KnowledgeFileStatus, UnansweredQuestion

CACHED_INDEX_COUNT = 16


def list_files(agent: Agent) -> QuerySet[KnowledgeFile]:
    return agent.files.defer("passages").order_by("-created_at")


def get_file(agent: Agent, file_id: UUID) -> KnowledgeFile:
    knowledge_file = list_files(agent).filter(id=file_id).first()
    if knowledge_file is None:
        raise NotFoundError("file")
    return knowledge_file


def list_unanswered_questions(agent: Agent) -> QuerySet[UnansweredQuestion]:
    return agent.unanswered_questions.order_by("-last_asked_at")


def get_unanswered_question(agent: Agent, question_id: UUID) -> UnansweredQuestion:
    question = agent.unanswered_questions.filter(id=question_id).first()
    if question is None:
        raise NotFoundError("question")
    return question


def load_knowledge_index(agent_id: UUID) -> KnowledgeIndex:
    """Return the index of the agent's ready files. It is rebuilt only when that set changes."""
    ready_files = KnowledgeFile.objects.filter(agent_id=agent_id, status=KnowledgeFileStatus.READY)
    return build_index(frozenset(ready_files.values_list("id", flat=True)))


@lru_cache(maxsize=CACHED_INDEX_COUNT)
def build_index(file_ids: frozenset[UUID]) -> KnowledgeIndex:
    documents: dict[str, list[Passage]] = {}
    files = KnowledgeFile.objects.filter(id__in=file_ids).order_by("-created_at")
    for file_name, passages in files.values_list("file_name", "passages"):
        documents.setdefault(file_name, []).extend(passages)
    return KnowledgeIndex(documents)
