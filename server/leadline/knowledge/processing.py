"""Turns uploaded files into passages."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet
from django.utils import timezone

from leadline.agents.services import publish_agent_change
from leadline.conversation.retrieval import split_passages
from leadline.knowledge.errors import ExtractionError
from leadline.knowledge.extraction import EXTRACTION_TIMEOUT_SEC, extract_text
from leadline.knowledge.models import KnowledgeFile, KnowledgeFileStatus
from leadline.knowledge.services import get_extension

# A file that is processing for longer than this has lost its worker.
PROCESSING_LEASE = timedelta(seconds=3 * EXTRACTION_TIMEOUT_SEC)


def list_pending_files() -> QuerySet[KnowledgeFile]:
    return KnowledgeFile.objects.filter(
        Q(status=KnowledgeFileStatus.UPLOADED)
        | Q(
            status=KnowledgeFileStatus.PROCESSING,
            processing_started_at__lt=timezone.now() - PROCESSING_LEASE,
        )
    )


def process_file(file_id: UUID) -> None:
    """Claim and read a pending file. A file that is claimed or deleted is left alone."""
    pending_file = list_pending_files().filter(id=file_id)
    knowledge_file = pending_file.select_related("agent").first()
    if knowledge_file is None or not pending_file.update(
        status=KnowledgeFileStatus.PROCESSING, processing_started_at=timezone.now()
    ):
        return
    publish_agent_change(knowledge_file.agent)
    KnowledgeFile.objects.filter(id=file_id).update(**read_passages(knowledge_file))
    publish_agent_change(knowledge_file.agent)


def read_passages(knowledge_file: KnowledgeFile) -> dict[str, Any]:
    """Return the field values of the ready or failed file."""
    try:
        with knowledge_file.file.open("rb") as stored_file:
            text = extract_text(stored_file.read(), get_extension(knowledge_file.file_name))
    except FileNotFoundError:
        message = "The uploaded copy is missing. Remove this file and upload it again."
        return {"status": KnowledgeFileStatus.FAILED, "error": message}
    except ExtractionError as error:
        return {"status": KnowledgeFileStatus.FAILED, "error": str(error)}
    return {"status": KnowledgeFileStatus.READY, "passages": split_passages(text)}
