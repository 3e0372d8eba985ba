from rest_framework import serializers

from leadline.core.serializers import CamelCaseSerializer
from leadline.knowledge.models import KnowledgeFileStatus


class UploadSerializer(CamelCaseSerializer):
    file = serializers.FileField(
        help_text="PDF, TXT or DOCX, at most 10 MB.",
        error_messages={"empty": "This file is empty.", "required": "Choose a file to upload."},
    )


class KnowledgeFileSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    agent_id = serializers.UUIDField()
    file_name = serializers.CharField()
    size_bytes = serializers.IntegerField()
    status = serializers.ChoiceField(KnowledgeFileStatus.choices)
    error = serializers.CharField(allow_blank=True, help_text="Why a failed file was not read.")
    created_at = serializers.DateTimeField()


class UnansweredQuestionSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    text = serializers.CharField()
    ask_count = serializers.IntegerField()
    last_asked_at = serializers.DateTimeField()
