"""The one filter behind the Leads list, its counts and the dashboard's lead counters."""

from typing import Any
from uuid import UUID

from django.db import models
from django.db.models import Count, QuerySet

from leadline.core.date_ranges import DateRange, Period, get_period
from leadline.leads.models import DoNotCallEntry, Lead, Stage
from leadline.leads.search import create_phone_condition, create_search_condition
from leadline.leads.selectors import list_do_not_call_entries, list_leads
from leadline.organisations.models import Member, Organisation

UNASSIGNED = "none"
# Counting stops here, so that its cost does not grow with the organisation.
COUNT_LIMIT = 10_000
# A search reads table rows rather than index entries, so it stops sooner.
SEARCH_COUNT_LIMIT = 1_000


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
    if search:
        leads = leads.filter(create_search_condition(search, organisation.country))
    if stage:
        leads = leads.filter(stage=stage)
    if owner_id:
        leads = leads.filter(owner_id=None if owner_id == UNASSIGNED else UUID(owner_id))
    if source:
        leads = leads.filter(source=source)
    return leads


def count_leads_by_stage(leads: QuerySet[Lead]) -> dict[str, int]:
    counts = dict(leads.order_by().values_list("stage").annotate(row_count=Count("*")))
    return {stage: counts.get(stage, 0) for stage in Stage.values}


def count_leads(member: Member, **filters: Any) -> dict[str, Any]:
    """Count the leads that match `filters`, in total and by stage, each up to `limit`."""
    limit = SEARCH_COUNT_LIMIT if filters.get("search") else COUNT_LIMIT
    leads = filter_leads(member, **filters).order_by().values("stage")
    stage_counts = {stage: leads.filter(stage=stage)[:limit].count() for stage in Stage.values}
    return {
        "total": min(sum(stage_counts.values()), limit),
        "stages": stage_counts,
        "limit": limit,
        "added_today": filter_leads(member, range=DateRange.TODAY).count(),
    }


def filter_do_not_call_entries(
    organisation: Organisation, *, search: str = ""
) -> QuerySet[DoNotCallEntry]:
    entries = list_do_not_call_entries(organisation.id).select_related("added_by")
    if search:
        entries = entries.filter(create_phone_condition(search, organisation.country))
    return entries.order_by("-created_at")
