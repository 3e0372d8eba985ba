"""Serializer bases and fields that every app shares."""

from typing import Any
from zoneinfo import available_timezones

from rest_framework import serializers
from rest_framework.request import Request

from leadline.core.schedules import WEEKDAYS

TIME_ZONE_NAMES = available_timezones() - {"localtime", "Factory"}


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class CamelCaseSerializer(serializers.Serializer):
    """Declared and validated in snake_case; camelCase on the wire and in the schema."""

    def get_fields(self) -> dict[str, serializers.Field]:
        renamed_fields = {}
        for name, field in super().get_fields().items():
            wire_name = convert_to_camel_case(name)
            if isinstance(field, serializers.SerializerMethodField):
                field.method_name = field.method_name or f"get_{name}"
            elif field.source is None and wire_name != name:
                field.source = name
            renamed_fields[wire_name] = field
        return renamed_fields


class CamelCaseModelSerializer(CamelCaseSerializer, serializers.ModelSerializer):
    pass


def parse_body(
    serializer_class: type[serializers.Serializer], request: Request, *, partial: bool = False
) -> dict[str, Any]:
    serializer = serializer_class(data=request.data, partial=partial)
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data


def parse_query(serializer_class: type[serializers.Serializer], request: Request) -> dict[str, Any]:
    serializer = serializer_class(data=request.query_params)
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data


class SingleLineField(serializers.CharField):
    """Collapses runs of whitespace, line breaks included, to one space."""

    def to_internal_value(self, data: Any) -> str:
        return " ".join(super().to_internal_value(data).split())


class LowercaseEmailField(serializers.EmailField):
    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=254, **options)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class TimeZoneField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        name = super().to_internal_value(data)
        if name not in TIME_ZONE_NAMES:
            raise serializers.ValidationError("Choose a time zone such as America/New_York.")
        return name


class WeeklyHoursSerializer(serializers.Serializer):
    """Opening and closing time by day. A missing day is closed; "24:00" may end a day."""

    def get_fields(self) -> dict[str, serializers.Field]:
        return {
            day: serializers.ListField(
                child=serializers.RegexField(r"^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$"),
                min_length=2,
                max_length=2,
                required=False,
            )
            for day in WEEKDAYS
        }

    def to_internal_value(self, data: Any) -> dict[str, list[str]]:
        hours = super().to_internal_value(data)
        errors = dict.fromkeys(data.keys() - WEEKDAYS, "Use mon, tue, wed, thu, fri, sat or sun.")
        for day, (opening_time, closing_time) in hours.items():
            if closing_time <= opening_time:
                errors[day] = "The closing time must be after the opening time."
        if errors:
            raise serializers.ValidationError(errors)
        return hours


class RefusalSerializer(CamelCaseSerializer):
    """`error` is a stable code and `message` is a sentence for the user."""

    error = serializers.CharField()
    message = serializers.CharField()
    fields = serializers.DictField(  # type: ignore[assignment]
        child=serializers.CharField(), required=False, help_text="A message by field path."
    )
