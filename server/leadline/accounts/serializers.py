from rest_framework import serializers

from leadline.core.serializers import CamelCaseSerializer, LowercaseEmailField
from leadline.organisations.models import Role


class SignInCodeSerializer(CamelCaseSerializer):
    email = LowercaseEmailField()


class VerificationSerializer(CamelCaseSerializer):
    email = LowercaseEmailField()
    code = serializers.RegexField(
        r"^[0-9]{6}$", error_messages={"invalid": "Enter the six digits from the email."}
    )


class MembershipSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(help_text="The member's ID.")
    org_id = serializers.UUIDField(source="organisation_id")
    organisation_name = serializers.CharField(source="organisation.name")
    name = serializers.CharField()
    role = serializers.ChoiceField(Role.choices)


class AccountSerializer(CamelCaseSerializer):
    email = serializers.EmailField()
    memberships = MembershipSerializer(many=True, help_text="In the order joined.")


class SignInSerializer(AccountSerializer):
    token = serializers.CharField()
