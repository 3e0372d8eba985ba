from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from django.db.models import Case, OuterRef, Prefetch, Q, QuerySet, Subquery, When

from leadline.calls.models import Answer, Call, TranscriptLine, Transfer
from leadline.conversation.configuration import AnswerType, Question
from leadline.core.date_ranges import DateRange, get_period
from leadline.core.errors import NotFoundError
from leadline.leads.models import Lead
from leadline.organisations.models import Member, Organisation

LIST_LEAD_FIELDS = (
    *("name", "phone", "source", "stage", "score"),
    *("owner", "follow_up_paused", "next_call_at"),
)


def list_calls(member: Member, *, include_missed: bool = False) -> QuerySet[Call]:
    """Return all calls or, for a representative, those transferred or being transferred to them.

    `include_missed` adds the calls that a representative was offered and did not take.
    """
    calls = Call.objects.filter(organisation_id=member.organisation_id)
    if not member.is_rep:
        return calls
    if include_missed:
        return calls.filter(id__in=Transfer.objects.filter(rep=member).values("call_id"))
    return calls.filter(transferred_to=member)


def can_open_call(member: Member, call: Call) -> bool:
    is_permitted = not member.is_rep or call.transferred_to_id == member.id
    return is_permitted and call.organisation_id == member.organisation_id


def get_call(member: Member, call_id: UUID) -> Call:
    call = join_row_details(list_calls(member)).filter(id=call_id).first()
    if call is None:
        raise NotFoundError("call")
    return call


def join_row_details(calls: QuerySet[Call]) -> QuerySet[Call]:
    """Load what a list row shows, including `latest_line` for a live call."""
    lines = TranscriptLine.objects.filter(call=OuterRef("pk")).order_by("-position")
    latest_line = Case(When(ended_at=None, then=Subquery(lines.values("text")[:1])))
    return calls.select_related("lead", "agent", "transferred_to").annotate(latest_line=latest_line)


def select_list_columns(calls: QuerySet[Call], *, prefetches_leads: bool) -> QuerySet[Call]:
    """Leave out the large columns, and those of the joined rows that a list row does not show.

    `prefetches_leads` suits `calls` that no index orders: a join would read the lead of every
    sorted call, not only those of the page.
    """
    calls = join_row_details(calls)
    if prefetches_leads:
        leads = Prefetch("lead", Lead.objects.only(*LIST_LEAD_FIELDS))
        calls = calls.select_related(None).select_related("agent", "transferred_to")
        calls = calls.prefetch_related(leads)
    return calls.only(
        *("organisation", "phone", "direction", "status", "outcome", "failure", "qualified"),
        *("started_at", "answered_at", "ended_at", "duration_sec", "score", "transcript_status"),
        *(f"lead__{field_name}" for field_name in LIST_LEAD_FIELDS),
        *("agent__name", "transferred_to__name"),
    )


def list_live_calls(organisation_id: UUID) -> QuerySet[Call]:
    return Call.objects.filter(organisation_id=organisation_id, ended_at=None)


def list_lead_calls(lead: Lead) -> QuerySet[Call]:
    """Return every call of `lead`, newest first, whoever may open it."""
    return lead.calls.select_related("agent", "transferred_to").order_by("-started_at")


def list_lead_answers(lead: Lead) -> list[Answer]:
    """Return the latest answer to each question, in the questionnaire's order."""
    return keep_latest_answers(lead.answers.select_related("call").order_by("call__started_at"))


def list_known_answers(call: Call) -> list[Answer]:
    """Return the lead's latest answers as of `call`, including those of its earlier calls."""
    if call.lead_id is None:
        return []
    is_known = Q(call=call) | Q(call__started_at__lt=call.started_at)
    answers = Answer.objects.filter(is_known, lead_id=call.lead_id)
    return keep_latest_answers(answers.order_by("call__started_at"))


def keep_latest_answers(oldest_first: Iterable[Answer]) -> list[Answer]:
    answers_by_question = {answer.question_id: answer for answer in oldest_first}
    return sorted(answers_by_question.values(), key=lambda answer: answer.position)


def list_call_questions(call: Call) -> tuple[Question, ...]:
    return tuple(
        Question(**{**fields, "answer_type": AnswerType(fields["answer_type"])})
        for fields in call.questions
    )


def get_day_start(organisation: Organisation) -> datetime:
    """Return the first instant of the current day in the organisation's zone."""
    return get_period(DateRange.TODAY, organisation.zone).start
