"""The one filter behind the Calls list and the dashboard's call counters."""

from uuid import UUID

from django.db.models import Count, Q, QuerySet

from leadline.calls.models import Call
from leadline.calls.selectors import list_calls
from leadline.core.date_ranges import DateRange, get_period
from leadline.leads.search import LeadSearch, filter_by_search
from leadline.organisations.models import Member

IS_ANSWERED = Q(is_answered=True)


def filter_calls(
    member: Member,
    *,
    date_range: str | None = None,
    answered: bool | None = None,
    live: bool | None = None,
    search: str = "",
    include_missed: bool = False,
    **field_values: UUID | str,
) -> QuerySet[Call]:
    """Return the member's matching calls, newest first.

    `date_range` is a DateRange. For a representative, `answered` means accepted by them.
    `field_values` are exact values of Call fields, such as `direction` and `agent_id`.
    """
    calls = list_calls(member, include_missed=include_missed and not answered)
    calls = calls.filter(**field_values)
    if date_range:
        period = get_period(date_range, member.organisation.zone)
        calls = calls.filter(period.create_condition("started_at"))
    if answered is not None:
        is_answered = create_answered_condition(member)
        calls = calls.filter(is_answered if answered else ~is_answered)
    if live is not None:
        calls = calls.filter(ended_at__isnull=live)
    calls = calls.order_by("-started_at")
    return search_calls(calls, search, member) if search.strip() else calls


def create_answered_condition(member: Member) -> Q:
    return IS_ANSWERED & Q(transferred_to=member) if member.is_rep else IS_ANSWERED


def search_calls(calls: QuerySet[Call], text: str, member: Member) -> QuerySet[Call]:
    """Match the name, email and phone of each call's lead."""
    search = LeadSearch(text, member.organisation)
    if member.is_rep:
        # A representative's transfers are few enough to scan.
        return calls.filter(search.create_scan_condition())
    return filter_by_search(calls, search)


def count_todays_calls(member: Member) -> dict[str, int]:
    calls = filter_calls(member, date_range=DateRange.TODAY)
    return calls.aggregate(call_count=Count("*"), answered_count=Count("id", filter=IS_ANSWERED))
