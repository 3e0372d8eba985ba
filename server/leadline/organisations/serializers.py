import phonenumbers
from django.conf import settings
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from leadline.core.serializers import (
    CamelCaseSerializer,
    LowercaseEmailField,
    SingleLineField,
    TimeZoneField,
    WeeklyHoursSerializer,
)
from leadline.leads.models import Stage
from leadline.organisations.models import MemberStatus, Organisation, Role


class StageLabelsSerializer(serializers.Serializer):
    """The label of each stage, by its fixed key."""

    def get_fields(self) -> dict[str, serializers.Field]:
        return {stage: SingleLineField(max_length=24) for stage in Stage.values}


class NewOrganisationSerializer(CamelCaseSerializer):
    name = SingleLineField(max_length=120)
    timezone = TimeZoneField()
    business_hours = WeeklyHoursSerializer()


class OrganisationSerializer(NewOrganisationSerializer):
    id = serializers.UUIDField()
    country = serializers.CharField()
    stage_labels = serializers.SerializerMethodField()
    intake_url = serializers.SerializerMethodField()
    intake_secret = serializers.SerializerMethodField(help_text="Null except for administrators.")
    created_at = serializers.DateTimeField()

    @extend_schema_field(StageLabelsSerializer)
    def get_stage_labels(self, organisation: Organisation) -> dict[str, str]:
        return {**dict(Stage.choices), **organisation.stage_labels}

    def get_intake_url(self, organisation: Organisation) -> str:
        return f"{settings.PUBLIC_URL}/intake/{organisation.id}"

    def get_intake_secret(self, organisation: Organisation) -> str | None:
        return organisation.intake_secret if self.context["member"].role == Role.ADMIN else None


class OrganisationChangeSerializer(NewOrganisationSerializer):
    country = serializers.CharField(help_text="An ISO 3166 code such as US.")

    def validate_country(self, country: str) -> str:
        if country.upper() not in phonenumbers.SUPPORTED_REGIONS:
            raise serializers.ValidationError("Choose a country code such as US.")
        return country.upper()


class MemberSummarySerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()


class MemberSerializer(MemberSummarySerializer):
    email = serializers.EmailField()
    role = serializers.ChoiceField(Role.choices)
    status = serializers.ChoiceField(MemberStatus.choices)
    transfer_phone = serializers.CharField(allow_blank=True)
    availability = WeeklyHoursSerializer()
    away = serializers.BooleanField()
    notifications_enabled = serializers.BooleanField()
    joined_at = serializers.DateTimeField(allow_null=True)


class TeamQuerySerializer(CamelCaseSerializer):
    status = serializers.ChoiceField(MemberStatus.choices, required=False)
    search = serializers.CharField(required=False, allow_blank=True, max_length=200)


class InvitationSerializer(CamelCaseSerializer):
    email = LowercaseEmailField()
    role = serializers.ChoiceField(Role.choices)


class MemberDetailsSerializer(CamelCaseSerializer):
    name = SingleLineField(max_length=120)
    transfer_phone = serializers.CharField(allow_blank=True, max_length=40)
    availability = WeeklyHoursSerializer()
    away = serializers.BooleanField(help_text="Stops transfers. Meetings can still be booked.")


class ProfileChangeSerializer(MemberDetailsSerializer):
    notifications_enabled = serializers.BooleanField()


class MemberChangeSerializer(MemberDetailsSerializer):
    role = serializers.ChoiceField(Role.choices)


class RemovalSerializer(CamelCaseSerializer):
    reassigned_lead_count = serializers.IntegerField()
    moved_meeting_count = serializers.IntegerField()
    flagged_meeting_count = serializers.IntegerField(help_text="Nobody was free to take these.")
