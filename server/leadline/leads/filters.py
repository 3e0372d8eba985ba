"""The one filter behind the Leads list, its counts and the dashboard's lead counters."""

from collections import Counter
from typing import Any
from uuid import UUID

from django.db import models
from django.db.models import Count, QuerySet

from leadline.core.date_ranges import DateRange, Period, get_period
from leadline.leads.models import DoNotCallEntry, Lead, Stage
from leadline.leads.search import (
    FREQUENT_MATCH_COUNT,
    FREQUENT_OWNED_MATCH_COUNT,
    LeadSearch,
    create_phone_condition,
    filter_by_search,
)
from leadline.leads.selectors import list_do_not_call_entries, list_leads
from leadline.organisations.models import Member, Organisation

UNASSIGNED = "none"
# Counting stops here, so that its cost does not grow with the organisation.
COUNT_LIMIT = 10_000
# A search reads table rows rather than index entries, so it stops sooner.
SEARCH_COUNT_LIMIT = 100


class Milestone(models.TextChoices):
    """What must have happened to a lead within a range."""

    CREATED = "created"
    QUALIFIED = "qualified"
    WON = "won"


def list_milestone_leads(member: Member, milestone: str, period: Period) -> QuerySet[Lead]:
    field_name = f"{milestone}_at"
    return list_leads(member).filter(period.create_condition(field_name)).order_by(f"-{field_name}")


def filter_leads(
    member: Member,
    *,
    search: str = "",
    stage: str | None = None,
    owner_id: str | None = None,
    source: str | None = None,
    range: str | None = None,
    milestone: str = Milestone.CREATED,
) -> QuerySet[Lead]:
    """Return the matching leads that `member` may see, newest first."""
    organisation = member.organisation
    if range:
        leads = list_milestone_leads(member, milestone, get_period(range, organisation.zone))
    else:
        leads = list_leads(member).order_by("-created_at")
    if stage:
        leads = leads.filter(stage=stage)
    if owner_id:
        leads = leads.filter(owner_id=None if owner_id == UNASSIGNED else UUID(owner_id))
    if source:
        leads = leads.filter(source=source)
    if search:
        has_one_owner = member.is_rep or owner_id not in (None, UNASSIGNED)
        match_count = FREQUENT_OWNED_MATCH_COUNT if has_one_owner else FREQUENT_MATCH_COUNT
        leads = filter_by_search(
            leads, LeadSearch(search, organisation), frequent_match_count=match_count
        )
    return leads


def count_leads_by_stage(leads: QuerySet[Lead]) -> dict[str, int]:
    counts = dict(leads.order_by().values_list("stage").annotate(row_count=Count("*")))
    return {stage: counts.get(stage, 0) for stage in Stage.values}


def count_leads(member: Member, **filters: Any) -> dict[str, Any]:
    """Count the leads that match `filters`, in total and by stage, each up to `limit`."""
    leads = filter_leads(member, **filters)
    counts = count_search_results(leads) if filters.get("search") else count_listed_leads(leads)
    return {**counts, "added_today": filter_leads(member, range=DateRange.TODAY).count()}


def count_listed_leads(leads: QuerySet[Lead]) -> dict[str, Any]:
    stages = leads.order_by().values("stage")
    counts = {stage: stages.filter(stage=stage)[:COUNT_LIMIT].count() for stage in Stage.values}
    return {"total": min(sum(counts.values()), COUNT_LIMIT), "stages": counts, "limit": COUNT_LIMIT}


def count_search_results(leads: QuerySet[Lead]) -> dict[str, Any]:
    """Search once. The counts by stage are unknown when the total reaches the limit."""
    found_counts = Counter(leads.values_list("stage", flat=True)[:SEARCH_COUNT_LIMIT])
    is_complete = found_counts.total() < SEARCH_COUNT_LIMIT
    return {
        "total": found_counts.total(),
        "stages": {stage: found_counts[stage] for stage in Stage.values} if is_complete else None,
        "limit": SEARCH_COUNT_LIMIT,
    }


def filter_do_not_call_entries(
    organisation: Organisation, *, search: str = ""
) -> QuerySet[DoNotCallEntry]:
    entries = list_do_not_call_entries(organisation.id).select_related("added_by")
    if search:
        entries = entries.filter(create_phone_condition(search, organisation.country))
    return entries.order_by("-created_at")
