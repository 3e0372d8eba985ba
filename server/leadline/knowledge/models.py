from django.db import models

from leadline.agents.models import Agent
from leadline.core.models import BaseModel


class KnowledgeFileStatus(models.TextChoices):
    UPLOADED = "uploaded"
    PROCESSING = "processing"
    READY = "ready"
    FAILED = "failed"


def create_storage_name(knowledge_file: "KnowledgeFile", file_name: str) -> str:
    return f"knowledge/{knowledge_file.id}"


class KnowledgeFile(BaseModel):
    agent = models.ForeignKey(Agent, models.CASCADE, related_name="files")
    file = models.FileField(upload_to=create_storage_name)
    file_name = models.CharField(max_length=255)
    size_bytes = models.PositiveIntegerField()
    status = models.CharField(
        max_length=16, choices=KnowledgeFileStatus, default=KnowledgeFileStatus.UPLOADED
    )
    error = models.CharField(max_length=300, blank=True)
    passages = models.JSONField(default=list)
    processing_started_at = models.DateTimeField(null=True)


class UnansweredQuestion(BaseModel):
    """A product question that the agent's files did not answer."""

    agent = models.ForeignKey(Agent, models.CASCADE, related_name="unanswered_questions")
    text = models.CharField(max_length=300)
    ask_count = models.PositiveIntegerField(default=1)
    last_asked_at = models.DateTimeField()
    call_id = models.UUIDField(
        null=True, db_index=True, help_text="Set while `text` is the words of only one call."
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["agent", "text"], name="unanswered_question_unique")
        ]
