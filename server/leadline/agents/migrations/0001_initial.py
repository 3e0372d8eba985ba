import uuid

import django.core.validators
import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("organisations", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Agent",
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
                ("name", models.CharField(max_length=40)),
                ("voice", models.CharField(max_length=64)),
                ("greeting", models.TextField(blank=True)),
                ("instructions", models.TextField(blank=True)),
                ("transfer_rules", models.TextField(blank=True)),
                ("follow_up_delay_min", models.PositiveIntegerField(default=1)),
                (
                    "max_attempts",
                    models.PositiveSmallIntegerField(
                        default=3,
                        validators=[
                            django.core.validators.MinValueValidator(1),
                            django.core.validators.MaxValueValidator(5),
                        ],
                    ),
                ),
                ("call_window_respect", models.BooleanField(default=True)),
                ("active", models.BooleanField(default=False)),
                (
                    "archived_at",
                    models.DateTimeField(help_text="An archived agent is never active.", null=True),
                ),
                (
                    "organisation",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="agents",
                        to="organisations.organisation",
                    ),
                ),
                (
                    "phone_number",
                    models.OneToOneField(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="agent",
                        to="organisations.phonenumber",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="Question",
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
                ("position", models.PositiveSmallIntegerField()),
                ("text", models.CharField(max_length=300)),
                ("required", models.BooleanField(default=True)),
                ("qualifying", models.BooleanField(default=True)),
                (
                    "answer_type",
                    models.CharField(
                        choices=[("yes_no", "Yes No"), ("number", "Number"), ("text", "Text")],
                        default="text",
                        max_length=16,
                    ),
                ),
                ("accepted_answer", models.CharField(blank=True, max_length=100)),
                (
                    "agent",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="questions",
                        to="agents.agent",
                    ),
                ),
            ],
            options={
                "ordering": ["position"],
            },
        ),
    ]
