from rest_framework import serializers

from leadline.core.serializers import CamelCaseSerializer
from leadline.intake.models import DeliveryResult, FormTool


class IntakeQuerySerializer(CamelCaseSerializer):
    secret = serializers.CharField(
        required=False, help_text="Or the X-Intake-Secret header, or `secret` in the body."
    )
    agent = serializers.CharField(required=False, help_text="An agent's ID or name.")
    require_consent = serializers.BooleanField(
        required=False, help_text="A post without a consent field counts as a refusal."
    )


class FormPostSerializer(CamelCaseSerializer):
    """A flat post. Other field names, and the payloads of form tools, are read too."""

    phone = serializers.CharField()
    name = serializers.CharField(required=False)
    email = serializers.CharField(required=False)
    consent = serializers.CharField(required=False, help_text="Empty or `no` gives no consent.")
    timezone = serializers.CharField(required=False, help_text="Such as America/Denver.")
    agent = serializers.CharField(required=False, help_text="An agent's ID or name.")
    is_test = serializers.BooleanField(required=False, help_text="A test lead is never dialled.")


class IntakeResultSerializer(CamelCaseSerializer):
    lead_id = serializers.UUIDField(
        allow_null=True, help_text="Null for a redelivery whose lead was deleted."
    )


class FormConnectionSerializer(CamelCaseSerializer):
    hosted_form_url = serializers.CharField()
    embed_code = serializers.CharField()
    consent_wording = serializers.CharField()


class DeliveryLeadSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField(allow_blank=True)
    phone = serializers.CharField()


class DeliverySerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    tool = serializers.ChoiceField(FormTool.choices)
    tool_name = serializers.CharField(source="get_tool_display")
    result = serializers.ChoiceField(DeliveryResult.choices)
    lead = DeliveryLeadSerializer(allow_null=True, help_text="Null when refused or deleted.")
    has_consent = serializers.BooleanField()
    is_test = serializers.BooleanField()
    error = serializers.CharField(allow_blank=True, help_text="The code of a refusal.")
    message = serializers.CharField(allow_blank=True, help_text="The reason for a refusal.")
    created_at = serializers.DateTimeField()
