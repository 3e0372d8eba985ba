"""Counts a period's calls in one pass, under the conditions of the lists that the counters open."""

from dataclasses import dataclass
from datetime import date

from django.db.models import Count, Func, IntegerField, Q, QuerySet, Value

from leadline.calls.filters import create_answered_condition, filter_calls
from leadline.calls.models import FINISHED_STATUSES, Call, Direction
from leadline.core.date_ranges import Period, get_period, list_days
from leadline.core.schedules import convert_to_utc
from leadline.organisations.models import Member


@dataclass(frozen=True)
class CallCounts:
    """The answered rate is `rated_answered` of `rated`."""

    total: int = 0
    answered: int = 0
    rated: int = 0
    rated_answered: int = 0


@dataclass(frozen=True)
class DailyCalls:
    date: date
    counts: CallCounts


def count_calls(member: Member, period: Period) -> CallCounts:
    return CallCounts(**list_period_calls(member, period).aggregate(**create_aggregates(member)))


def list_daily_calls(member: Member, date_range: str) -> list[DailyCalls]:
    zone = member.organisation.zone
    days = list_days(date_range, zone)
    day_starts = [convert_to_utc(day, "00:00", zone) for day in days]
    # A binary search of the days' starts is much quicker than converting each row's time zone.
    day_number = Func(
        "started_at", Value(day_starts), function="WIDTH_BUCKET", output_field=IntegerField()
    )
    calls = list_period_calls(member, get_period(date_range, zone))
    rows: QuerySet = calls.values(day_number=day_number).annotate(**create_aggregates(member))
    counts_by_number = {row.pop("day_number"): row for row in rows}
    return [
        DailyCalls(day, CallCounts(**counts_by_number.get(number, {})))
        for number, day in enumerate(days, start=1)
    ]


def create_aggregates(member: Member) -> dict[str, Count]:
    """The rate covers finished outbound calls or, for a representative, the transfers offered."""
    is_answered = create_answered_condition(member)
    is_outbound = Q(direction=Direction.OUTBOUND)
    is_rated = None if member.is_rep else is_outbound & Q(status__in=FINISHED_STATUSES)
    is_rated_answer = is_answered if member.is_rep else is_outbound & is_answered
    return {
        "total": Count("*"),
        "answered": Count("id", filter=is_answered),
        "rated": Count("id", filter=is_rated),
        "rated_answered": Count("id", filter=is_rated_answer),
    }


def list_period_calls(member: Member, period: Period) -> QuerySet[Call]:
    return filter_period(filter_calls(member, include_missed=True), period).order_by()


def filter_period(calls: QuerySet[Call], period: Period) -> QuerySet[Call]:
    return calls.filter(period.create_condition("started_at"))
