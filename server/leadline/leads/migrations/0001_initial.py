import uuid

import django.contrib.postgres.indexes
import django.db.models.deletion
import django.db.models.functions.text
import django.utils.timezone
from django.contrib.postgres.operations import TrigramExtension
from django.db import migrations, models

import leadline.leads.text_folding


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("agents", "0001_initial"),
        ("organisations", "0001_initial"),
    ]

    operations = [
        TrigramExtension(),
        migrations.CreateModel(
            name="Lead",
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
                ("name", models.CharField(blank=True, max_length=200)),
                ("phone", models.CharField(max_length=20)),
                ("email", models.EmailField(blank=True, max_length=254)),
                (
                    "timezone",
                    models.CharField(
                        blank=True, help_text="The lead's stated zone.", max_length=64
                    ),
                ),
                (
                    "source",
                    models.CharField(
                        choices=[
                            ("web_form", "Web Form"),
                            ("manual", "Manual"),
                            ("inbound_call", "Inbound Call"),
                            ("import", "Import"),
                        ],
                        max_length=16,
                    ),
                ),
                (
                    "stage",
                    models.CharField(
                        choices=[
                            ("new", "New"),
                            ("contacted", "Contacted"),
                            ("qualified", "Qualified"),
                            ("meeting_booked", "Meeting booked"),
                            ("won", "Won"),
                            ("lost", "Lost"),
                        ],
                        default="new",
                        max_length=16,
                    ),
                ),
                ("score", models.PositiveSmallIntegerField(default=0)),
                ("extra_fields", models.JSONField(default=dict)),
                (
                    "is_test",
                    models.BooleanField(default=False, help_text="A test lead is never dialled."),
                ),
                (
                    "is_superseded",
                    models.BooleanField(
                        default=False,
                        help_text="A newer lead has this number, and only that one is dialled.",
                    ),
                ),
                (
                    "consented_at",
                    models.DateTimeField(help_text="Null without a standing Consent.", null=True),
                ),
                ("attempts", models.PositiveSmallIntegerField(default=0)),
                (
                    "next_call_at",
                    models.DateTimeField(
                        help_text="Kept while the lead is paused or waits for an active agent.",
                        null=True,
                    ),
                ),
                (
                    "call_priority",
                    models.PositiveSmallIntegerField(
                        choices=[(0, "Import"), (1, "Retry"), (2, "Fresh")], default=2
                    ),
                ),
                ("follow_up_paused", models.BooleanField(default=False)),
                (
                    "pause_reason",
                    models.CharField(
                        blank=True,
                        choices=[
                            ("user", "User"),
                            ("not_interested", "Not Interested"),
                            ("number_rejected", "Number Rejected"),
                        ],
                        max_length=16,
                    ),
                ),
                ("callback_requested", models.BooleanField(default=False)),
                ("last_submitted_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("last_contact_at", models.DateTimeField(null=True)),
                (
                    "first_call_delay_sec",
                    models.PositiveIntegerField(
                        help_text="From creation to the first outbound dial.", null=True
                    ),
                ),
                (
                    "qualified_at",
                    models.DateTimeField(help_text="When it last reached the stage.", null=True),
                ),
                (
                    "won_at",
                    models.DateTimeField(help_text="When it last reached the stage.", null=True),
                ),
                (
                    "search_text",
                    models.GeneratedField(
                        db_persist=True,
                        expression=leadline.leads.text_folding.FoldText(
                            django.db.models.functions.text.Concat(
                                "name",
                                models.Value(" "),
                                "email",
                                models.Value(" "),
                                "phone",
                                output_field=models.TextField(),
                            )
                        ),
                        output_field=models.TextField(),
                    ),
                ),
                (
                    "agent",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="leads",
                        to="agents.agent",
                    ),
                ),
                (
                    "organisation",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="leads",
                        to="organisations.organisation",
                    ),
                ),
                (
                    "owner",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="leads",
                        to="organisations.member",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Consent",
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
                    "source",
                    models.CharField(
                        choices=[
                            ("web_form", "Web Form"),
                            ("hosted_form", "Hosted Form"),
                            ("callback_request", "Callback Request"),
                            ("manual", "Manual"),
                            ("import", "Import"),
                        ],
                        max_length=32,
                    ),
                ),
                ("wording", models.TextField(blank=True)),
                (
                    "recorded_by",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to="organisations.member",
                    ),
                ),
                (
                    "lead",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="consents",
                        to="leads.lead",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="LeadEvent",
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
                    "kind",
                    models.CharField(
                        choices=[
                            ("resubmitted", "Resubmitted"),
                            ("edited", "Edited"),
                            ("stage_changed", "Stage Changed"),
                            ("owner_changed", "Owner Changed"),
                            ("paused", "Paused"),
                            ("resumed", "Resumed"),
                            ("consent_withdrawn", "Consent Withdrawn"),
                        ],
                        max_length=24,
                    ),
                ),
                ("old_values", models.JSONField(default=dict)),
                ("new_values", models.JSONField(default=dict)),
                (
                    "actor",
                    models.ForeignKey(
                        help_text="Null for automation.",
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to="organisations.member",
                    ),
                ),
                (
                    "lead",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="events",
                        to="leads.lead",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="DoNotCallEntry",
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
                ("phone", models.CharField(max_length=20)),
                (
                    "reason",
                    models.CharField(
                        choices=[
                            ("opted_out", "Opted Out"),
                            ("wrong_number", "Wrong Number"),
                            ("manual", "Manual"),
                            ("import", "Import"),
                        ],
                        max_length=32,
                    ),
                ),
                ("lifted_at", models.DateTimeField(null=True)),
                ("consent_wording", models.TextField(blank=True)),
                (
                    "added_by",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to="organisations.member",
                    ),
                ),
                (
                    "lifted_by",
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
                "indexes": [
                    models.Index(
                        fields=["organisation", "created_at", "id"], name="do_not_call_by_date"
                    ),
                    django.contrib.postgres.indexes.GinIndex(
                        fields=["phone"], name="do_not_call_search", opclasses=["gin_trgm_ops"]
                    ),
                ],
                "constraints": [
                    models.UniqueConstraint(
                        condition=models.Q(("lifted_at", None)),
                        fields=("organisation", "phone"),
                        name="do_not_call_unique_phone",
                    )
                ],
            },
        ),
        migrations.AddIndex(
            model_name="lead",
            index=models.Index(
                fields=["organisation", "created_at", "id"],
                include=("stage",),
                name="lead_by_organisation",
            ),
        ),
        migrations.AddIndex(
            model_name="lead",
            index=models.Index(
                fields=["owner", "created_at", "id", "stage", "source"],
                include=("organisation", "first_call_delay_sec"),
                name="lead_by_owner",
            ),
        ),
        migrations.AddIndex(
            model_name="lead",
            index=models.Index(
                fields=["organisation", "stage", "created_at", "id", "source"], name="lead_by_stage"
            ),
        ),
        migrations.AddIndex(
            model_name="lead",
            index=models.Index(
                fields=["organisation", "stage", "source"], name="lead_stage_counts"
            ),
        ),
        migrations.AddIndex(
            model_name="lead",
            index=models.Index(
                fields=["organisation", "source", "created_at", "id", "stage"],
                include=("first_call_delay_sec",),
                name="lead_by_source",
            ),
        ),
        migrations.AddIndex(
            model_name="lead",
            index=models.Index(
                condition=models.Q(("qualified_at__isnull", False)),
                fields=["organisation", "qualified_at", "id", "stage", "source", "owner"],
                name="lead_qualified",
            ),
        ),
        migrations.AddIndex(
            model_name="lead",
            index=models.Index(
                condition=models.Q(("won_at__isnull", False)),
                fields=["organisation", "won_at", "id", "stage", "source", "owner"],
                name="lead_won",
            ),
        ),
        migrations.AddIndex(
            model_name="lead",
            index=models.Index(
                condition=models.Q(("follow_up_paused", False), ("next_call_at__isnull", False)),
                fields=["organisation", "call_priority", "next_call_at"],
                name="lead_due",
            ),
        ),
        migrations.AddIndex(
            model_name="lead",
            index=models.Index(
                condition=models.Q(("is_superseded", True)),
                fields=["organisation", "phone"],
                name="lead_superseded",
            ),
        ),
        migrations.AddIndex(
            model_name="lead",
            index=django.contrib.postgres.indexes.GinIndex(
                fields=["search_text"], name="lead_search", opclasses=["gin_trgm_ops"]
            ),
        ),
        migrations.AddConstraint(
            model_name="lead",
            constraint=models.UniqueConstraint(
                condition=models.Q(("is_superseded", False)),
                fields=("organisation", "phone", "is_test"),
                name="lead_unique_current_phone",
            ),
        ),
    ]
