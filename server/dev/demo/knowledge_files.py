from pathlib import Path

from django.core.files.base import ContentFile

from leadline.agents.models import Agent
from leadline.conversation.retrieval import split_passages
from leadline.knowledge.models import KnowledgeFileStatus
from leadline.knowledge.services import record_unanswered_question

DOCUMENT_DIRECTORY = Path(__file__).parent / "knowledge"
UNANSWERED_QUESTIONS = (
    "Can you remove my old panels?",
    "Can you remove my old panels?",
    "Do you install car chargers?",
)


def create_demo_knowledge(agent: Agent) -> None:
    for path in sorted(DOCUMENT_DIRECTORY.iterdir()):
        agent.files.create(
            file=ContentFile(path.read_bytes(), path.name),
            file_name=path.name,
            size_bytes=path.stat().st_size,
            status=KnowledgeFileStatus.READY,
            passages=split_passages(path.read_text("utf-8")),
        )
    for text in UNANSWERED_QUESTIONS:
        record_unanswered_question(agent_id=agent.id, text=text)
