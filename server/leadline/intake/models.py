from django.db import models
from django.db.models import Q

from leadline.core.models import BaseModel
from leadline.leads.models import Lead
from leadline.organisations.models import Member, Organisation


class FormTool(models.TextChoices):
    OTHER = "other", "Website form"
    HOSTED_FORM = "hosted_form", "Hosted form"
    APP = "app", "Test from the app"
    WEBFLOW = "webflow", "Webflow"
    TYPEFORM = "typeform", "Typeform"
    TALLY = "tally", "Tally"
    JOTFORM = "jotform", "Jotform"
    ELEMENTOR = "elementor", "Elementor"
    GRAVITY_FORMS = "gravity_forms", "Gravity Forms"
    FRAMER = "framer", "Framer"
    GOOGLE_ADS = "google_ads", "Google Ads"


class DeliveryResult(models.TextChoices):
    CREATED = "created"
    UPDATED = "updated"
    REFUSED = "refused"


class Delivery(BaseModel):
    """One form post. An accepted one holds none of the lead's data, so deletion leaves none."""

    organisation = models.ForeignKey(Organisation, models.CASCADE, related_name="+", db_index=False)
    tool = models.CharField(max_length=16, choices=FormTool)
    result = models.CharField(max_length=16, choices=DeliveryResult)
    lead = models.ForeignKey(Lead, models.SET_NULL, null=True, related_name="+")
    has_consent = models.BooleanField(default=False)
    is_test = models.BooleanField(default=False)
    error = models.CharField(max_length=32, blank=True)
    message = models.TextField(blank=True)
    submission_key = models.CharField(
        max_length=64, blank=True, help_text="A hash of the tool's own ID for the submission."
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["organisation", "submission_key"],
                condition=~Q(submission_key=""),
                name="delivery_unique_submission",
            )
        ]
        indexes = [
            models.Index(fields=["organisation", "created_at", "id"], name="delivery_by_date"),
            models.Index(fields=["created_at"], name="delivery_expiry"),
        ]


class ImportStatus(models.TextChoices):
    DRAFT = "draft"
    RUNNING = "running"
    COMPLETED = "completed"
    FAILED = "failed"


def create_storage_name(lead_import: "LeadImport", file_name: str) -> str:
    return f"imports/{lead_import.id}.jsonl"


class LeadImport(BaseModel):
    organisation = models.ForeignKey(Organisation, models.CASCADE, related_name="+")
    confirmed_by = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="+")
    file_name = models.CharField(max_length=255)
    status = models.CharField(max_length=16, choices=ImportStatus, default=ImportStatus.DRAFT)
    rows_file = models.FileField(
        upload_to=create_storage_name,
        blank=True,
        help_text="One [row number, cells] line per data row. Deleted when the import ends.",
    )
    labels = models.JSONField(default=list)
    lead_fields = models.JSONField(default=list, help_text="The LeadField of each column.")
    sample_rows = models.JSONField(default=list, help_text="Emptied on confirmation.")
    has_consent = models.BooleanField(default=False)
    should_call = models.BooleanField(default=False)

    do_not_call_offset = models.PositiveBigIntegerField(
        null=True, help_text="Bytes of `rows_file` searched for do-not-call rows; null once done."
    )
    row_offset = models.PositiveBigIntegerField(default=0, help_text="Bytes imported.")
    row_count = models.PositiveIntegerField()
    created_count = models.PositiveIntegerField(default=0)
    updated_count = models.PositiveIntegerField(default=0)
    skipped_count = models.PositiveIntegerField(default=0)
    do_not_call_count = models.PositiveIntegerField(default=0)

    @property
    def processed_count(self) -> int:
        return self.created_count + self.updated_count + self.skipped_count


class SkipReason(models.TextChoices):
    MISSING_PHONE = "missing_phone"
    INVALID_PHONE = "invalid_phone"
    ROUNDED_PHONE = "rounded_phone"
    EXTRA_CELLS = "extra_cells"
    DUPLICATE_ROW = "duplicate_row"
    EXISTING_LEAD = "existing_lead"


class SkippedRow(models.Model):
    """A row that repeats a lead's number is deleted with that lead."""

    lead_import = models.ForeignKey(
        LeadImport, models.CASCADE, related_name="skipped_rows", db_index=False
    )
    row_number = models.PositiveIntegerField(help_text="As a spreadsheet numbers it.")
    reason = models.CharField(max_length=16, choices=SkipReason)
    name = models.CharField(max_length=200, blank=True)
    phone = models.CharField(max_length=40, blank=True)
    lead = models.ForeignKey(Lead, models.CASCADE, null=True, related_name="+")

    class Meta:
        indexes = [
            models.Index(fields=["lead_import", "row_number"], name="skipped_row_by_number"),
            models.Index(
                fields=["lead_import", "reason", "row_number"], name="skipped_row_by_reason"
            ),
        ]
