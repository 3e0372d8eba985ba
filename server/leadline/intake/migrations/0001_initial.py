import uuid

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models

import leadline.intake.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("leads", "0001_initial"),
        ("organisations", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="LeadImport",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                ("file_name", models.CharField(max_length=255)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("draft", "Draft"),
                            ("running", "Running"),
                            ("completed", "Completed"),
                            ("failed", "Failed"),
                        ],
                        default="draft",
                        max_length=16,
                    ),
                ),
                (
                    "rows_file",
                    models.FileField(
                        blank=True,
                        help_text="One [row number, cells] line per data row. Deleted when the import ends.",
                        upload_to=leadline.intake.models.create_storage_name,
                    ),
                ),
                ("labels", models.JSONField(default=list)),
                (
                    "lead_fields",
                    models.JSONField(default=list, help_text="The LeadField of each column."),
                ),
                (
                    "sample_rows",
                    models.JSONField(default=list, help_text="Emptied on confirmation."),
                ),
                ("has_consent", models.BooleanField(default=False)),
                ("should_call", models.BooleanField(default=False)),
                (
                    "do_not_call_offset",
                    models.PositiveBigIntegerField(
                        help_text="Bytes of `rows_file` searched for do-not-call rows; null once done.",
                        null=True,
                    ),
                ),
                (
                    "row_offset",
                    models.PositiveBigIntegerField(default=0, help_text="Bytes imported."),
                ),
                ("row_count", models.PositiveIntegerField()),
                ("created_count", models.PositiveIntegerField(default=0)),
                ("updated_count", models.PositiveIntegerField(default=0)),
                ("skipped_count", models.PositiveIntegerField(default=0)),
                ("do_not_call_count", models.PositiveIntegerField(default=0)),
                (
                    "confirmed_by",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to="organisations.member",
                    ),
                ),
                (
                    "organisation",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="organisations.organisation",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="Delivery",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                (
                    "tool",
                    models.CharField(
                        choices=[
                            ("other", "Website form"),
                            ("hosted_form", "Hosted form"),
                            ("app", "Test from the app"),
                            ("webflow", "Webflow"),
                            ("typeform", "Typeform"),
                            ("tally", "Tally"),
                            ("jotform", "Jotform"),
                            ("elementor", "Elementor"),
                            ("gravity_forms", "Gravity Forms"),
                            ("framer", "Framer"),
                            ("google_ads", "Google Ads"),
                        ],
                        max_length=16,
                    ),
                ),
                (
                    "result",
                    models.CharField(
                        choices=[
                            ("created", "Created"),
                            ("updated", "Updated"),
                            ("refused", "Refused"),
                        ],
                        max_length=16,
                    ),
                ),
                ("has_consent", models.BooleanField(default=False)),
                ("is_test", models.BooleanField(default=False)),
                ("error", models.CharField(blank=True, max_length=32)),
                ("message", models.TextField(blank=True)),
                (
                    "submission_key",
                    models.CharField(
                        blank=True,
                        help_text="A hash of the tool's own ID for the submission.",
                        max_length=64,
                    ),
                ),
                (
                    "lead",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to="leads.lead",
                    ),
                ),
                (
                    "organisation",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="organisations.organisation",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(
                        fields=["organisation", "created_at", "id"], name="delivery_by_date"
                    ),
                    models.Index(fields=["created_at"], name="delivery_expiry"),
                ],
                "constraints": [
                    models.UniqueConstraint(
                        condition=models.Q(("submission_key", ""), _negated=True),
                        fields=("organisation", "submission_key"),
                        name="delivery_unique_submission",
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="SkippedRow",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "row_number",
                    models.PositiveIntegerField(help_text="As a spreadsheet numbers it."),
                ),
                (
                    "reason",
                    models.CharField(
                        choices=[
                            ("missing_phone", "Missing Phone"),
                            ("invalid_phone", "Invalid Phone"),
                            ("rounded_phone", "Rounded Phone"),
                            ("extra_cells", "Extra Cells"),
                            ("duplicate_row", "Duplicate Row"),
                            ("existing_lead", "Existing Lead"),
                        ],
                        max_length=16,
                    ),
                ),
                ("name", models.CharField(blank=True, max_length=200)),
                ("phone", models.CharField(blank=True, max_length=40)),
                (
                    "lead",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="leads.lead",
                    ),
                ),
                (
                    "lead_import",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="skipped_rows",
                        to="intake.leadimport",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(
                        fields=["lead_import", "row_number"], name="skipped_row_by_number"
                    ),
                    models.Index(
                        fields=["lead_import", "reason", "row_number"], name="skipped_row_by_reason"
                    ),
                ],
            },
        ),
    ]
