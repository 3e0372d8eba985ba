import uuid

import django.contrib.postgres.fields
import django.contrib.postgres.indexes
import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("agents", "0001_initial"),
        ("leads", "0001_initial"),
        ("organisations", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Call",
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
                    "phone",
                    models.CharField(
                        blank=True, help_text="Empty when it is withheld.", max_length=20
                    ),
                ),
                (
                    "search_text",
                    models.TextField(
                        blank=True,
                        help_text="A copy of the lead's, so that a search needs no join.",
                    ),
                ),
                (
                    "direction",
                    models.CharField(
                        choices=[("inbound", "Inbound"), ("outbound", "Outbound")], max_length=8
                    ),
                ),
                (
                    "is_manual",
                    models.BooleanField(default=False, help_text='Started with "Call now".'),
                ),
                (
                    "is_urgent",
                    models.BooleanField(default=False, help_text="Dialled before the backlog."),
                ),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("queued", "Queued"),
                            ("ringing", "Ringing"),
                            ("in_progress", "In Progress"),
                            ("transferred", "Transferred"),
                            ("completed", "Completed"),
                            ("no_answer", "No Answer"),
                            ("failed", "Failed"),
                        ],
                        default="queued",
                        max_length=16,
                    ),
                ),
                (
                    "is_answered",
                    models.GeneratedField(
                        db_persist=True,
                        expression=models.Q(("status__in", ("completed", "transferred"))),
                        output_field=models.BooleanField(),
                    ),
                ),
                (
                    "outcome",
                    models.CharField(
                        blank=True,
                        choices=[
                            ("qualified", "qualified"),
                            ("not_qualified", "not_qualified"),
                            ("meeting_booked", "meeting_booked"),
                            ("transferred", "transferred"),
                            ("callback", "callback"),
                            ("not_interested", "not_interested"),
                            ("opted_out", "opted_out"),
                            ("wrong_number", "wrong_number"),
                            ("voicemail", "voicemail"),
                            ("incomplete", "incomplete"),
                        ],
                        max_length=16,
                    ),
                ),
                (
                    "failure",
                    models.CharField(
                        blank=True,
                        choices=[
                            (
                                "invalid_number",
                                "The network rejected this number, so follow-up is paused.",
                            ),
                            (
                                "provider_fault",
                                "The phone line didn't connect. No attempt was used.",
                            ),
                            ("interrupted", "The call was cut off by a fault on our side."),
                            ("cancelled", "The call was cancelled before it was dialled."),
                        ],
                        max_length=16,
                    ),
                ),
                ("started_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("answered_at", models.DateTimeField(null=True)),
                ("ended_at", models.DateTimeField(null=True)),
                ("duration_sec", models.PositiveIntegerField(default=0)),
                ("gateway_id", models.CharField(blank=True, max_length=100)),
                ("lease_expires_at", models.DateTimeField(null=True)),
                (
                    "questions",
                    models.JSONField(
                        default=list, help_text="The questionnaire when the call began."
                    ),
                ),
                ("score", models.PositiveSmallIntegerField(default=0)),
                ("qualified", models.BooleanField(null=True)),
                (
                    "highlights",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.TextField(), default=list, size=None
                    ),
                ),
                (
                    "recording_status",
                    models.CharField(
                        choices=[
                            ("none", "None"),
                            ("pending", "Pending"),
                            ("ready", "Ready"),
                            ("failed", "Failed"),
                            ("discarded", "Discarded"),
                        ],
                        default="none",
                        max_length=16,
                    ),
                ),
                ("recording_path", models.CharField(blank=True, max_length=200)),
                (
                    "peaks",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.FloatField(), default=list, size=None
                    ),
                ),
                (
                    "transcript_status",
                    models.CharField(
                        choices=[("pending", "Pending"), ("ready", "Ready"), ("failed", "Failed")],
                        default="pending",
                        max_length=8,
                    ),
                ),
                (
                    "process_after",
                    models.DateTimeField(
                        help_text="When a worker may next process the recording. Null once it is done.",
                        null=True,
                    ),
                ),
                ("processing_attempts", models.PositiveSmallIntegerField(default=0)),
                (
                    "agent",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="calls",
                        to="agents.agent",
                    ),
                ),
                (
                    "lead",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="calls",
                        to="leads.lead",
                    ),
                ),
                (
                    "organisation",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="calls",
                        to="organisations.organisation",
                    ),
                ),
                (
                    "transferred_to",
                    models.ForeignKey(
                        db_index=False,
                        help_text="The representative whose phone is ringing, or who accepted.",
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="calls",
                        to="organisations.member",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Answer",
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
                ("question_id", models.UUIDField()),
                ("question_text", models.TextField()),
                ("position", models.PositiveSmallIntegerField(default=0)),
                ("value", models.TextField()),
                ("at_sec", models.PositiveIntegerField(default=0)),
                ("accepted_answer", models.TextField(blank=True)),
                ("is_accepted", models.BooleanField(default=True)),
                (
                    "lead",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="answers",
                        to="leads.lead",
                    ),
                ),
                (
                    "call",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="answers",
                        to="calls.call",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Marker",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("position", models.PositiveIntegerField()),
                ("at_sec", models.PositiveIntegerField()),
                (
                    "type",
                    models.CharField(
                        choices=[
                            ("answer_saved", "answer_saved"),
                            ("knowledge_cited", "knowledge_cited"),
                            ("transfer_requested", "transfer_requested"),
                            ("meeting_booked", "meeting_booked"),
                            ("callback_scheduled", "callback_scheduled"),
                            ("opted_out", "opted_out"),
                            ("call_ended", "call_ended"),
                        ],
                        max_length=32,
                    ),
                ),
                ("detail", models.TextField(blank=True)),
                (
                    "call",
                    models.ForeignKey(
                        db_index=False, on_delete=django.db.models.deletion.CASCADE, to="calls.call"
                    ),
                ),
            ],
            options={
                "ordering": ["position"],
                "abstract": False,
                "default_related_name": "markers",
            },
        ),
        migrations.CreateModel(
            name="TranscriptLine",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("position", models.PositiveIntegerField()),
                ("at_sec", models.PositiveIntegerField()),
                (
                    "speaker",
                    models.CharField(
                        choices=[("agent", "Agent"), ("customer", "Customer"), ("rep", "Rep")],
                        max_length=8,
                    ),
                ),
                ("text", models.TextField()),
                (
                    "latency_ms",
                    models.JSONField(default=dict, help_text="An agent reply's delay, by stage."),
                ),
                (
                    "call",
                    models.ForeignKey(
                        db_index=False, on_delete=django.db.models.deletion.CASCADE, to="calls.call"
                    ),
                ),
            ],
            options={
                "ordering": ["position"],
                "abstract": False,
                "default_related_name": "lines",
            },
        ),
        migrations.CreateModel(
            name="Transfer",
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
                    "status",
                    models.CharField(
                        choices=[
                            ("ringing", "Ringing"),
                            ("accepted", "Accepted"),
                            ("missed", "Missed"),
                            ("cancelled", "Cancelled"),
                        ],
                        default="ringing",
                        max_length=16,
                    ),
                ),
                ("reason", models.TextField(blank=True)),
                ("accepted_at_sec", models.PositiveIntegerField(null=True)),
                (
                    "call",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="transfers",
                        to="calls.call",
                    ),
                ),
                (
                    "rep",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="transfers",
                        to="organisations.member",
                    ),
                ),
            ],
        ),
        migrations.AddIndex(
            model_name="call",
            index=models.Index(
                fields=["organisation", "started_at", "id", "is_answered", "direction"],
                include=("status",),
                name="call_by_organisation",
            ),
        ),
        migrations.AddIndex(
            model_name="call",
            index=models.Index(
                fields=["organisation", "direction", "started_at", "id", "is_answered", "status"],
                name="call_by_direction",
            ),
        ),
        migrations.AddIndex(
            model_name="call",
            index=models.Index(
                fields=["organisation", "status", "started_at", "id", "is_answered", "direction"],
                include=("transferred_to",),
                name="call_by_status",
            ),
        ),
        migrations.AddIndex(
            model_name="call",
            index=models.Index(
                fields=[
                    "organisation",
                    "outcome",
                    "started_at",
                    "id",
                    "is_answered",
                    "status",
                    "direction",
                ],
                name="call_by_outcome",
            ),
        ),
        migrations.AddIndex(
            model_name="call",
            index=models.Index(
                fields=["organisation", "phone", "started_at"], name="call_by_phone"
            ),
        ),
        migrations.AddIndex(
            model_name="call",
            index=models.Index(
                fields=[
                    "agent",
                    "started_at",
                    "id",
                    "is_answered",
                    "status",
                    "direction",
                    "outcome",
                ],
                name="call_by_agent",
            ),
        ),
        migrations.AddIndex(
            model_name="call",
            index=models.Index(fields=["lead", "started_at", "id"], name="call_by_lead"),
        ),
        migrations.AddIndex(
            model_name="call",
            index=models.Index(fields=["transferred_to", "started_at", "id"], name="call_by_rep"),
        ),
        migrations.AddIndex(
            model_name="call",
            index=models.Index(
                condition=models.Q(("ended_at", None)),
                fields=["organisation", "started_at", "id"],
                name="call_live",
            ),
        ),
        migrations.AddIndex(
            model_name="call",
            index=models.Index(
                condition=models.Q(("process_after__isnull", False)),
                fields=["process_after"],
                name="call_unprocessed",
            ),
        ),
        migrations.AddIndex(
            model_name="call",
            index=django.contrib.postgres.indexes.GinIndex(
                fields=["search_text"], name="call_search", opclasses=["gin_trgm_ops"]
            ),
        ),
        migrations.AddConstraint(
            model_name="call",
            constraint=models.UniqueConstraint(
                condition=models.Q(("direction", "outbound"), ("ended_at", None)),
                fields=("organisation", "phone"),
                name="call_one_live_per_number",
            ),
        ),
        migrations.AddConstraint(
            model_name="answer",
            constraint=models.UniqueConstraint(
                fields=("call", "question_id"), name="answer_unique_question"
            ),
        ),
        migrations.AddConstraint(
            model_name="marker",
            constraint=models.UniqueConstraint(
                fields=("call", "position"), name="marker_unique_position"
            ),
        ),
        migrations.AddConstraint(
            model_name="transcriptline",
            constraint=models.UniqueConstraint(
                fields=("call", "position"), name="transcriptline_unique_position"
            ),
        ),
        migrations.AddIndex(
            model_name="transfer",
            index=models.Index(fields=["rep", "created_at"], name="transfer_by_rep"),
        ),
    ]
