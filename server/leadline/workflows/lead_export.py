"""Writes a filtered lead list as CSV, with each lead's answers and consent."""

import csv
import io
from collections.abc import Iterable, Iterator
from datetime import datetime
from typing import Any

from django.db.models import Count, Exists, Func, Min, OuterRef, Prefetch, QuerySet, TextField

from leadline.calls.models import Answer
from leadline.core.errors import ConflictError
from leadline.core.pagination import encode_cursor, filter_after_cursor
from leadline.intake import export_format
from leadline.intake.imports.limits import MAX_ROW_COUNT
from leadline.leads.models import Consent, ConsentSource, Lead, LeadSource, Stage
from leadline.leads.selectors import list_do_not_call_entries
from leadline.organisations.models import Organisation

PAGE_ROW_COUNT = 2000
# For answers and for extra fields each, so that the file stays within an import's column limit.
MAX_VARIABLE_COLUMN_COUNT = 450
# Without it, Excel reads the file in the system's legacy encoding.
BYTE_ORDER_MARK = "\ufeff"


def export_leads(organisation: Organisation, leads: QuerySet[Lead]) -> Iterator[str]:
    """Refuse an oversized list at once, or return the file in chunks. Test leads are left out.

    `leads` must be ordered by one descending field.
    """
    leads = leads.filter(is_test=False)
    if leads.order_by()[: MAX_ROW_COUNT + 1].count() > MAX_ROW_COUNT:
        raise ConflictError(
            "too_many_rows", f"An export can hold {MAX_ROW_COUNT:,} leads. Filter the list first."
        )
    return iterate_chunks(organisation, leads, list_questions(leads), list_extra_labels(leads))


def list_questions(leads: QuerySet[Lead]) -> list[str]:
    answers = Answer.objects.filter(lead__in=leads.order_by().values("id"))
    questions = answers.values("question_text").annotate(first_position=Min("position"))
    ordered_questions = questions.order_by("first_position", "question_text")
    return [row["question_text"] for row in ordered_questions[:MAX_VARIABLE_COLUMN_COUNT]]


def list_extra_labels(leads: QuerySet[Lead]) -> list[str]:
    """Return the labels of the extra fields, the most used first."""
    label = Func("extra_fields", function="jsonb_object_keys", output_field=TextField())
    labels = leads.annotate(label=label).values("label").annotate(lead_count=Count("*"))
    ordered_labels = labels.order_by("-lead_count", "label")
    return [row["label"] for row in ordered_labels[:MAX_VARIABLE_COLUMN_COUNT]]


def iterate_chunks(
    organisation: Organisation, leads: QuerySet[Lead], questions: list[str], extra_labels: list[str]
) -> Iterator[str]:
    header = [
        *export_format.CONTACT_LABELS,
        *export_format.REPORT_LABELS,
        *(export_format.ANSWER_PREFIX + question for question in questions),
        *(export_format.EXTRA_FIELD_PREFIX + label for label in extra_labels),
    ]
    yield BYTE_ORDER_MARK + format_rows([header])
    for page in iterate_pages(select_export_data(organisation, leads)):
        yield format_rows(list_cells(organisation, lead, questions, extra_labels) for lead in page)


def select_export_data(organisation: Organisation, leads: QuerySet[Lead]) -> QuerySet[Lead]:
    entries = list_do_not_call_entries(organisation.id).filter(phone=OuterRef("phone"))
    return leads.annotate(is_do_not_call=Exists(entries)).prefetch_related(
        "owner",
        Prefetch("answers", Answer.objects.order_by("call__started_at"), "ordered_answers"),
        Prefetch("consents", Consent.objects.order_by("created_at"), "ordered_consents"),
    )


def iterate_pages(leads: QuerySet[Lead]) -> Iterator[list[Lead]]:
    """Page by key rather than with a cursor, which a slow download would hold open."""
    ordering = str(leads.query.order_by[0])
    remaining_leads = leads = leads.order_by(ordering, "-pk")
    while page := list(remaining_leads[:PAGE_ROW_COUNT]):
        yield page
        remaining_leads = filter_after_cursor(leads, ordering, encode_cursor(page[-1], ordering))


def list_cells(
    organisation: Organisation, lead: Any, questions: list[str], extra_labels: list[str]
) -> list[str]:
    """`lead` has the attributes that select_export_data adds."""

    def format_time(instant: datetime | None) -> str:
        return f"{instant.astimezone(organisation.zone):%Y-%m-%d %H:%M}" if instant else ""

    consent = lead.ordered_consents[-1] if lead.consented_at and lead.ordered_consents else None
    latest_answers = {answer.question_text: answer.value for answer in lead.ordered_answers}
    return [
        lead.name,
        lead.phone,
        lead.email,
        lead.timezone,
        organisation.stage_labels.get(lead.stage) or Stage(lead.stage).label,
        "Yes" if lead.consented_at else "No",
        "Yes" if lead.is_do_not_call else "No",
        format_time(lead.consented_at),
        ConsentSource(consent.source).label if consent else "",
        consent.wording if consent else "",
        str(lead.score),
        lead.owner.name if lead.owner else "",
        LeadSource(lead.source).label,
        format_time(lead.created_at),
        format_time(lead.last_contact_at),
        str(lead.id),
        *(latest_answers.get(question, "") for question in questions),
        *(lead.extra_fields.get(label, "") for label in extra_labels),
    ]


def format_rows(rows: Iterable[list[str]]) -> str:
    text = io.StringIO()
    writer = csv.writer(text, quoting=csv.QUOTE_ALL)
    writer.writerows(map(export_format.escape_cell, row) for row in rows)
    return text.getvalue()
