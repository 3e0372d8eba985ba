from typing import Any

from django.db.models import Count
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from leadline.core.serializers import CamelCaseSerializer
from leadline.intake.field_matching import LeadField
from leadline.intake.imports.rows import describe_skip_reason, parse_row
from leadline.intake.imports.services import list_column_values
from leadline.intake.models import ImportStatus, LeadImport, SkippedRow, SkipReason

COLUMN_SAMPLE_COUNT = 3


class ImportUploadSerializer(CamelCaseSerializer):
    file = serializers.FileField(
        help_text="CSV or XLSX, at most 50 MB and 200,000 rows.",
        error_messages={"empty": "This file is empty.", "required": "Choose a file to import."},
    )


class ImportColumnsSerializer(CamelCaseSerializer):
    lead_fields = serializers.ListField(
        child=serializers.ChoiceField(LeadField.choices), help_text="One for each column."
    )


class ImportConfirmationSerializer(CamelCaseSerializer):
    has_consent = serializers.BooleanField(
        default=False, help_text="The people in the file agreed to an automated call."
    )
    should_call = serializers.BooleanField(default=False, help_text="Needs `hasConsent`.")


class SkippedRowQuerySerializer(CamelCaseSerializer):
    reason = serializers.ChoiceField(SkipReason.choices, required=False)


class ImportColumnSerializer(CamelCaseSerializer):
    heading = serializers.CharField()
    lead_field = serializers.ChoiceField(LeadField.choices)
    samples = serializers.ListField(child=serializers.CharField())


class PreviewRowSerializer(CamelCaseSerializer):
    row_number = serializers.IntegerField()
    name = serializers.CharField(allow_blank=True)
    phone = serializers.CharField(allow_blank=True, help_text="E.164; empty when unusable.")
    email = serializers.CharField(allow_blank=True)
    is_do_not_call = serializers.BooleanField()
    problem = serializers.CharField(allow_blank=True, help_text="Why it will be skipped.")


class SkipCountSerializer(CamelCaseSerializer):
    reason = serializers.ChoiceField(SkipReason.choices)
    row_count = serializers.IntegerField()


class LeadImportSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    file_name = serializers.CharField()
    status = serializers.ChoiceField(ImportStatus.choices)
    has_consent = serializers.BooleanField()
    should_call = serializers.BooleanField()
    row_count = serializers.IntegerField()
    processed_count = serializers.IntegerField()
    created_count = serializers.IntegerField()
    updated_count = serializers.IntegerField(help_text="Existing leads that had blanks filled.")
    skipped_count = serializers.IntegerField()
    do_not_call_count = serializers.IntegerField(help_text="Rows that the file marks do-not-call.")
    created_at = serializers.DateTimeField()


class LeadImportDetailSerializer(LeadImportSerializer):
    columns = serializers.SerializerMethodField()
    rows = serializers.SerializerMethodField(help_text="The first rows of a draft.")
    skip_counts = serializers.SerializerMethodField(help_text="Empty until the import has ended.")

    @extend_schema_field(ImportColumnSerializer(many=True))
    def get_columns(self, lead_import: LeadImport) -> Any:
        columns = [
            {
                "heading": label,
                "lead_field": lead_import.lead_fields[index],
                "samples": list_column_values(lead_import.sample_rows, index)[:COLUMN_SAMPLE_COUNT],
            }
            for index, label in enumerate(lead_import.labels)
        ]
        return ImportColumnSerializer(columns, many=True).data

    @extend_schema_field(PreviewRowSerializer(many=True))
    def get_rows(self, lead_import: LeadImport) -> Any:
        previews = []
        for number, cells in lead_import.sample_rows:
            row = parse_row(lead_import, number, cells)
            contact, reason = row.contact, row.skip_reason
            previews.append(
                {
                    "row_number": number,
                    "name": contact.name,
                    "phone": contact.phone,
                    "email": contact.email,
                    "is_do_not_call": bool(contact.is_do_not_call),
                    "problem": describe_skip_reason(reason, contact.rejected_phone)
                    if reason
                    else "",
                }
            )
        return PreviewRowSerializer(previews, many=True).data

    @extend_schema_field(SkipCountSerializer(many=True))
    def get_skip_counts(self, lead_import: LeadImport) -> Any:
        if lead_import.status in (ImportStatus.DRAFT, ImportStatus.RUNNING):
            return []
        counts = lead_import.skipped_rows.values("reason").annotate(row_count=Count("*"))
        return SkipCountSerializer(counts.order_by("-row_count", "reason"), many=True).data


class SkippedRowSerializer(CamelCaseSerializer):
    id = serializers.IntegerField()
    row_number = serializers.IntegerField()
    reason = serializers.ChoiceField(SkipReason.choices)
    message = serializers.SerializerMethodField()
    name = serializers.CharField(allow_blank=True)
    phone = serializers.CharField(allow_blank=True, help_text="E.164, or the unusable text.")
    lead_id = serializers.UUIDField(allow_null=True, help_text="The lead that has the number.")

    def get_message(self, row: SkippedRow) -> str:
        return describe_skip_reason(row.reason, row.phone)
