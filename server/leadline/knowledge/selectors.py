import threading
from uuid import UUID

from cachetools import LRUCache, cached
from django.db.models import QuerySet

from leadline.agents.models import Agent
from leadline.conversation.retrieval import KnowledgeIndex, Passage
from leadline.core.errors import NotFoundError
from leadline.knowledge.models import KnowledgeFile, KnowledgeFileStatus, UnansweredQuestion

# Bounds the cached indexes of a process by their text, at about 5 bytes of memory a character.
MAX_CACHED_CHARACTER_COUNT = 40_000_000
MIN_INDEX_CHARACTER_COUNT = 20_000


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


def measure_index(index: KnowledgeIndex) -> int:
    """Return the cache size of `index`. The largest index still fits, by evicting all others."""
    return min(max(index.character_count, MIN_INDEX_CHARACTER_COUNT), MAX_CACHED_CHARACTER_COUNT)


# With `condition`, threads that need the same index wait for one build.
@cached(LRUCache(MAX_CACHED_CHARACTER_COUNT, measure_index), condition=threading.Condition())
def build_index(file_ids: frozenset[UUID]) -> KnowledgeIndex:
    documents: dict[str, list[Passage]] = {}
    files = KnowledgeFile.objects.filter(id__in=file_ids).order_by("-created_at")
    for file_name, passages in files.values_list("file_name", "passages"):
        documents.setdefault(file_name, []).extend(passages)
    return KnowledgeIndex(documents)
