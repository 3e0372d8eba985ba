"""The dashboard's figures. Each counts the queryset of the list that it opens."""

from dataclasses import dataclass
from datetime import date

from django.db.models import Aggregate, Count, IntegerField, Q, QuerySet
from django.db.models.functions import TruncDate

from leadline.calls.filters import filter_calls
from leadline.calls.models import FINISHED_STATUSES, Call, Direction
from leadline.core.date_ranges import DateRange, Period, get_period, list_days
from leadline.leads.filters import Milestone, list_milestone_leads
from leadline.leads.models import LeadSource
from leadline.meetings.selectors import list_bookings
from leadline.organisations.models import Member


class Median(Aggregate):
    function = "PERCENTILE_DISC"
    template = "%(function)s(0.5) WITHIN GROUP (ORDER BY %(expressions)s)"
    output_field = IntegerField()


@dataclass(frozen=True)
class Counters:
    new_leads: int
    calls: int
    answered_calls: int
    answered_rate: int
    qualified_leads: int
    meetings_booked: int
    deals_won: int
    median_time_to_first_call_sec: int | None


@dataclass(frozen=True)
class DailyCalls:
    date: date
    total: int
    answered: int


def calculate_counters(member: Member, period: Period) -> Counters:
    new_leads = list_milestone_leads(member, Milestone.CREATED, period).aggregate(
        count=Count("*"),
        median_delay_sec=Median("first_call_delay_sec", filter=Q(source=LeadSource.WEB_FORM)),
    )
    calls = filter_period(filter_calls(member, include_missed=True), period)
    call_count = calls.count()
    if member.is_rep:
        answered_calls = filter_calls(member, answered=True)
        finished_count = call_count
    else:
        answered_calls = filter_calls(member, answered=True, direction=Direction.OUTBOUND)
        finished_count = calls.filter(
            direction=Direction.OUTBOUND, status__in=FINISHED_STATUSES
        ).count()
    answered_count = filter_period(answered_calls, period).count()

    return Counters(
        new_leads=new_leads["count"],
        calls=call_count,
        answered_calls=answered_count,
        answered_rate=calculate_percentage(answered_count, finished_count),
        qualified_leads=list_milestone_leads(member, Milestone.QUALIFIED, period).count(),
        meetings_booked=list_bookings(member, period.start, period.end).count(),
        deals_won=list_milestone_leads(member, Milestone.WON, period).count(),
        median_time_to_first_call_sec=new_leads["median_delay_sec"],
    )


def list_daily_calls(member: Member, date_range: str) -> list[DailyCalls]:
    """Return each day of `date_range`. A single day makes no chart, so today shows its week."""
    chart_range = DateRange.WEEK if date_range == DateRange.TODAY else date_range
    zone = member.organisation.zone

    def count_by_day(calls: QuerySet[Call]) -> dict[date, int]:
        calls = filter_period(calls, get_period(chart_range, zone)).order_by()
        return dict(
            calls.values_list(TruncDate("started_at", tzinfo=zone)).annotate(row_count=Count("*"))
        )

    totals = count_by_day(filter_calls(member, include_missed=True))
    answered = count_by_day(filter_calls(member, answered=True))
    return [
        DailyCalls(day, totals.get(day, 0), answered.get(day, 0))
        for day in list_days(chart_range, zone)
    ]


def filter_period(calls: QuerySet[Call], period: Period) -> QuerySet[Call]:
    return calls.filter(period.create_condition("started_at"))


def calculate_percentage(part: int, whole: int) -> int:
    """Round half up; 0 of 0 is 0."""
    return (200 * part + whole) // (2 * whole) if whole else 0
