from datetime import datetime

from rest_framework import serializers

from leadline.core.serializers import CamelCaseSerializer
from leadline.leads.models import DoNotCallReason, Lead, LeadSource, Stage
from leadline.organisations.serializers import MemberSummarySerializer


class LeadAgentSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    active = serializers.BooleanField()
    max_attempts = serializers.IntegerField()


class LeadSerializer(CamelCaseSerializer):
    """A list row. It holds what Lead Detail needs to render offline."""

    id = serializers.UUIDField()
    name = serializers.CharField(allow_blank=True)
    phone = serializers.CharField()
    email = serializers.SerializerMethodField()
    timezone = serializers.CharField(allow_blank=True)
    source = serializers.ChoiceField(LeadSource.choices)  # type: ignore[assignment]
    stage = serializers.ChoiceField(Stage.choices)
    score = serializers.IntegerField()
    owner_id = serializers.UUIDField(allow_null=True)
    owner = MemberSummarySerializer(allow_null=True)
    agent_id = serializers.UUIDField(allow_null=True)
    agent = LeadAgentSerializer(allow_null=True)
    attempts = serializers.IntegerField()
    next_call_at = serializers.SerializerMethodField(help_text="Null without an active agent.")
    follow_up_paused = serializers.BooleanField()
    callback_requested = serializers.BooleanField()
    has_consent = serializers.SerializerMethodField()
    is_test = serializers.BooleanField()
    is_on_call = serializers.BooleanField()
    extra_fields = serializers.DictField(child=serializers.CharField(allow_blank=True))
    last_contact_at = serializers.DateTimeField(allow_null=True)
    created_at = serializers.DateTimeField()

    def get_email(self, lead: Lead) -> str | None:
        return lead.email or None

    def get_next_call_at(self, lead: Lead) -> datetime | None:
        return lead.next_call_at if lead.agent and lead.agent.active else None

    def get_has_consent(self, lead: Lead) -> bool:
        return lead.consented_at is not None


class StageCountsSerializer(serializers.Serializer):
    """A number of leads for each stage, by its fixed key."""

    def get_fields(self) -> dict[str, serializers.Field]:
        return {stage: serializers.IntegerField() for stage in Stage.values}


class LeadCountsSerializer(CamelCaseSerializer):
    total = serializers.IntegerField()
    stages = StageCountsSerializer(allow_null=True, help_text="Null if a search reaches `limit`.")
    limit = serializers.IntegerField(help_text="A count that equals this means at least as many.")
    added_today = serializers.IntegerField(help_text="Exact, and regardless of the filters.")


class DoNotCallEntrySerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    phone = serializers.CharField()
    reason = serializers.ChoiceField(DoNotCallReason.choices)
    added_by = MemberSummarySerializer(allow_null=True)
    created_at = serializers.DateTimeField()
