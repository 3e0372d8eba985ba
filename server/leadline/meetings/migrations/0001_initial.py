import uuid

import django.contrib.postgres.constraints
import django.contrib.postgres.fields.ranges
import django.db.models.deletion
import django.utils.timezone
from django.contrib.postgres.operations import BtreeGistExtension
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("leads", "0001_initial"),
        ("notifications", "0001_initial"),
        ("organisations", "0001_initial"),
    ]

    operations = [
        BtreeGistExtension(),
        migrations.CreateModel(
            name="Meeting",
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
                ("starts_at", models.DateTimeField()),
                ("ends_at", models.DateTimeField()),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("confirmed", "Confirmed"),
                            ("cancelled", "Cancelled"),
                            ("completed", "Completed"),
                        ],
                        default="confirmed",
                        max_length=16,
                    ),
                ),
                (
                    "created_by",
                    models.CharField(choices=[("agent", "Agent"), ("user", "User")], max_length=8),
                ),
                (
                    "sequence",
                    models.PositiveIntegerField(default=0, help_text="The iCalendar revision."),
                ),
                (
                    "client_message",
                    models.ForeignKey(
                        help_text="The latest notice.",
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to="notifications.outboxmessage",
                    ),
                ),
                (
                    "lead",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="meetings",
                        to="leads.lead",
                    ),
                ),
                (
                    "organisation",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="meetings",
                        to="organisations.organisation",
                    ),
                ),
                (
                    "rep",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="meetings",
                        to="organisations.member",
                    ),
                ),
                (
                    "rep_message",
                    models.ForeignKey(
                        help_text="The latest email.",
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to="notifications.outboxmessage",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["organisation", "starts_at", "id"], name="meeting_agenda"),
                    models.Index(fields=["rep", "starts_at", "id"], name="meeting_rep_agenda"),
                    models.Index(
                        fields=["organisation", "status", "starts_at", "id"], name="meeting_status"
                    ),
                    models.Index(
                        fields=["organisation", "created_at", "id"], name="meeting_bookings"
                    ),
                    models.Index(fields=["rep", "created_at", "id"], name="meeting_rep_bookings"),
                    models.Index(
                        condition=models.Q(("status", "confirmed")),
                        fields=["ends_at"],
                        name="meeting_ending",
                    ),
                ],
                "constraints": [
                    django.contrib.postgres.constraints.ExclusionConstraint(
                        condition=models.Q(("status", "confirmed")),
                        expressions=[
                            (
                                models.Func(
                                    "starts_at",
                                    "ends_at",
                                    function="TSTZRANGE",
                                    output_field=django.contrib.postgres.fields.ranges.DateTimeRangeField(),
                                ),
                                "&&",
                            ),
                            ("rep", "="),
                        ],
                        name="meeting_no_rep_overlap",
                    ),
                    django.contrib.postgres.constraints.ExclusionConstraint(
                        condition=models.Q(("status", "confirmed")),
                        expressions=[
                            (
                                models.Func(
                                    "starts_at",
                                    "ends_at",
                                    function="TSTZRANGE",
                                    output_field=django.contrib.postgres.fields.ranges.DateTimeRangeField(),
                                ),
                                "&&",
                            ),
                            ("lead", "="),
                        ],
                        name="meeting_no_lead_overlap",
                    ),
                ],
            },
        ),
    ]
