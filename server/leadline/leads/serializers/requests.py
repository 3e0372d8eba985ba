from rest_framework import serializers

from leadline.core.date_ranges import DateRange
from leadline.core.serializers import (
    CamelCaseSerializer,
    LowercaseEmailField,
    SingleLineField,
    TimeZoneField,
)
from leadline.leads.filters import UNASSIGNED, Milestone
from leadline.leads.models import LeadSource, Stage

UUID_PATTERN = r"[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}"


class SearchQuerySerializer(CamelCaseSerializer):
    search = SingleLineField(default="", allow_blank=True, max_length=200)


class LeadCountsQuerySerializer(SearchQuerySerializer):
    owner_id = serializers.RegexField(
        rf"^({UNASSIGNED}|{UUID_PATTERN})$",
        required=False,
        help_text=f"A member's ID, or `{UNASSIGNED}` for unassigned leads.",
    )
    source = serializers.ChoiceField(LeadSource.choices, required=False)  # type: ignore[assignment]
    range = serializers.ChoiceField(DateRange.choices, required=False)
    milestone = serializers.ChoiceField(
        Milestone.choices,
        default=Milestone.CREATED,
        help_text="What happened to the lead within `range`.",
    )


class LeadQuerySerializer(LeadCountsQuerySerializer):
    stage = serializers.ChoiceField(Stage.choices, required=False)


class NewLeadSerializer(CamelCaseSerializer):
    name = SingleLineField(max_length=200, allow_blank=True, default="")
    phone = SingleLineField(max_length=64, help_text="Read in the organisation's country.")
    email = LowercaseEmailField(allow_blank=True, allow_null=True, default="")
    has_consent = serializers.BooleanField(
        default=False, help_text="The lead agreed to an automated call."
    )

    def validate_email(self, email: str | None) -> str:
        return email or ""


class LeadChangesSerializer(NewLeadSerializer):
    timezone = TimeZoneField(allow_blank=True, help_text="Empty uses the number's time zones.")
    stage = serializers.ChoiceField(Stage.choices)
    owner_id = serializers.UUIDField(allow_null=True)
    follow_up_paused = serializers.BooleanField()


class NewDoNotCallEntrySerializer(CamelCaseSerializer):
    phone = SingleLineField(max_length=64)


class DoNotCallLiftSerializer(CamelCaseSerializer):
    consent_wording = SingleLineField(
        max_length=500, help_text="How the number's holder agreed to automated calls again."
    )
