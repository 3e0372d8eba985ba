from pathlib import PurePath
from uuid import UUID

from django.core.files.storage import default_storage
from django.core.files.uploadedfile import UploadedFile
from django.db import transaction
from django.db.models import F
from django.utils import timezone

from leadline.agents.models import Agent
from leadline.agents.services import lock_agent, publish_agent_change
from leadline.core.errors import ApplicationError, ConflictError, TooLargeError
from leadline.core.request_size import MAX_KNOWLEDGE_FILE_BYTES
from leadline.core.task_queue import enqueue_task
from leadline.core.uploads import get_upload_name
from leadline.knowledge.models import KnowledgeFile, KnowledgeFileStatus, UnansweredQuestion

MAX_FILE_COUNT = 20
EXTENSIONS = {".pdf", ".txt", ".docx"}
PROCESS_TASK_NAME = "leadline.knowledge.tasks.process_file"


@transaction.atomic
def add_file(*, agent: Agent, file_id: UUID, upload: UploadedFile) -> KnowledgeFile:
    """Store `upload` for a worker to read. A repeated `file_id` returns the stored file."""
    file_name = get_upload_name(upload)
    if get_extension(file_name) not in EXTENSIONS:
        raise ApplicationError("unsupported_file_type", "Upload a PDF, TXT or DOCX file.")
    if (upload.size or 0) > MAX_KNOWLEDGE_FILE_BYTES:
        raise TooLargeError("too_large", "This file is too large. The limit is 10 MB.")

    lock_agent(agent)
    if stored_file := agent.files.filter(id=file_id).first():
        return stored_file
    if agent.files.count() >= MAX_FILE_COUNT:
        raise ConflictError(
            "too_many_files", f"An agent can have {MAX_FILE_COUNT} files. Remove one first."
        )
    knowledge_file = agent.files.create(
        id=file_id, file=upload, file_name=file_name, size_bytes=upload.size or 0
    )
    enqueue_task(PROCESS_TASK_NAME, str(file_id))
    publish_agent_change(agent)
    return knowledge_file


def get_extension(file_name: str) -> str:
    return PurePath(file_name).suffix.lower()


def retry_file(knowledge_file: KnowledgeFile) -> KnowledgeFile:
    failed_file = KnowledgeFile.objects.filter(
        id=knowledge_file.id, status=KnowledgeFileStatus.FAILED
    )
    if failed_file.update(status=KnowledgeFileStatus.UPLOADED, error=""):
        knowledge_file.status, knowledge_file.error = KnowledgeFileStatus.UPLOADED, ""
        enqueue_task(PROCESS_TASK_NAME, str(knowledge_file.id))
        publish_agent_change(knowledge_file.agent)
    return knowledge_file


def delete_file(knowledge_file: KnowledgeFile) -> None:
    storage_name = str(knowledge_file.file.name)
    knowledge_file.delete()
    transaction.on_commit(lambda: default_storage.delete(storage_name))
    publish_agent_change(knowledge_file.agent)


def record_unanswered_question(*, agent_id: UUID, text: str, call_id: UUID | None = None) -> None:
    """Count `text` in the administrator's list."""
    words = " ".join(text.split())[:290].rstrip("?.! ")
    wording = f"{words[:1].upper()}{words[1:]}?"
    question, is_new = UnansweredQuestion.objects.get_or_create(
        agent_id=agent_id,
        text=wording,
        defaults={"last_asked_at": timezone.now(), "call_id": call_id},
    )
    if not is_new:
        UnansweredQuestion.objects.filter(id=question.id).update(
            ask_count=F("ask_count") + 1,
            last_asked_at=timezone.now(),
            call_id=call_id if call_id == question.call_id else None,
        )
    publish_agent_change(question.agent)


def dismiss_unanswered_question(question: UnansweredQuestion) -> None:
    question.delete()
    publish_agent_change(question.agent)
