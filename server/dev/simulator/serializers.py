from rest_framework import serializers

from dev.telephony.scenarios import DEFAULT_SCENARIO_NAME, SCENARIOS
from leadline.core.phones import require_phone
from leadline.core.serializers import CamelCaseSerializer

NATIONAL_REGION = "US"


class PhoneField(serializers.CharField):
    def to_internal_value(self, data: str) -> str:
        text = super().to_internal_value(data)
        return require_phone(text, NATIONAL_REGION, field_name=str(self.field_name))


class ScenarioChoiceSerializer(CamelCaseSerializer):
    scenario = serializers.ChoiceField(list(SCENARIOS))
    phone = PhoneField(required=False)
    organisation_id = serializers.UUIDField(required=False)
    repeat = serializers.BooleanField(default=False)


class InboundCallSerializer(CamelCaseSerializer):
    to_number = PhoneField()
    from_number = PhoneField(default="", allow_blank=True)
    scenario = serializers.ChoiceField(list(SCENARIOS), default=DEFAULT_SCENARIO_NAME)
