"""The dashboard's figures. Each counts the queryset of the list that it opens."""

from dataclasses import dataclass

from django.db.models import Aggregate, IntegerField

from leadline.core.date_ranges import Period
from leadline.dashboard.call_counts import CallCounts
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


def calculate_counters(
    member: Member, period: Period, new_lead_count: int, call_counts: list[CallCounts]
) -> Counters:
    """`call_counts` together cover `period`."""
    new_leads = list_milestone_leads(member, Milestone.CREATED, period)
    form_leads = new_leads.filter(source=LeadSource.WEB_FORM)
    answered_count = sum(counts.rated_answered for counts in call_counts)
    rated_count = sum(counts.rated for counts in call_counts)
    return Counters(
        new_leads=new_lead_count,
        calls=sum(counts.total for counts in call_counts),
        answered_calls=answered_count,
        answered_rate=calculate_percentage(answered_count, rated_count),
        qualified_leads=list_milestone_leads(member, Milestone.QUALIFIED, period).count(),
        meetings_booked=list_bookings(member, period.start, period.end).count(),
        deals_won=list_milestone_leads(member, Milestone.WON, period).count(),
        median_time_to_first_call_sec=form_leads.aggregate(
            delay_sec=Median("first_call_delay_sec")
        )["delay_sec"],
    )


def calculate_percentage(part: int, whole: int) -> int:
    """Round half up; 0 of 0 is 0."""
    return (200 * part + whole) // (2 * whole) if whole else 0
