from dataclasses import dataclass
from uuid import UUID

from leadline.agents.selectors import list_agents
from leadline.calls.filters import filter_calls
from leadline.calls.models import Call, CallStatus
from leadline.core.date_ranges import DAY_COUNTS, DateRange, get_period, get_previous_period
from leadline.dashboard.call_counts import DailyCalls, count_calls, list_daily_calls
from leadline.dashboard.counters import Counters, calculate_counters
from leadline.dashboard.team_activity import MemberActivity, list_team_activity
from leadline.leads.filters import (
    Milestone,
    count_leads_by_stage,
    filter_leads,
    list_milestone_leads,
)
from leadline.leads.models import LeadSource
from leadline.meetings.models import Meeting
from leadline.meetings.selectors import list_upcoming_meetings
from leadline.organisations.models import Member, Role

NEXT_MEETING_COUNT = 3


@dataclass(frozen=True)
class Checklist:
    """`agent_id` is the agent whose set-up is the most complete."""

    agent_id: UUID | None
    has_active_agent: bool
    has_phone_number: bool
    has_form_lead: bool


@dataclass(frozen=True)
class Dashboard:
    range: str
    counters: Counters
    previous_counters: Counters
    calls_per_day: list[DailyCalls]
    funnel: dict[str, int]
    live_call_count: int
    latest_live_call: Call | None
    next_meetings: list[Meeting]
    team_activity: list[MemberActivity] | None
    checklist: Checklist | None


def get_dashboard(member: Member, date_range: str) -> Dashboard:
    """Return the whole team's figures or, for a representative, their own."""
    zone = member.organisation.zone
    period = get_period(date_range, zone)
    live_calls = filter_calls(member, live=True).exclude(status=CallStatus.QUEUED)
    previous_period = get_previous_period(date_range, zone)
    previous_lead_count = list_milestone_leads(member, Milestone.CREATED, previous_period).count()
    # The funnel and the chart have already read the period's leads and calls.
    funnel = count_leads_by_stage(filter_leads(member, range=date_range))
    # A single day makes no chart, so today shows its week.
    daily_calls = list_daily_calls(
        member, DateRange.WEEK if date_range == DateRange.TODAY else date_range
    )
    call_counts = [day.counts for day in daily_calls[-DAY_COUNTS[date_range] :]]
    return Dashboard(
        range=date_range,
        counters=calculate_counters(member, period, sum(funnel.values()), call_counts),
        previous_counters=calculate_counters(
            member, previous_period, previous_lead_count, [count_calls(member, previous_period)]
        ),
        calls_per_day=daily_calls,
        funnel=funnel,
        live_call_count=live_calls.count(),
        latest_live_call=live_calls.select_related("lead", "agent").order_by("-started_at").first(),
        next_meetings=list(list_upcoming_meetings(member)[:NEXT_MEETING_COUNT]),
        team_activity=None if member.is_rep else list_team_activity(member, period),
        checklist=get_checklist(member) if member.role == Role.ADMIN else None,
    )


def get_checklist(member: Member) -> Checklist:
    agent = max(
        list_agents(member.organisation_id),
        key=lambda candidate: (candidate.active, candidate.phone_number_id is not None),
        default=None,
    )
    form_leads = filter_leads(member, source=LeadSource.WEB_FORM).filter(is_test=False)
    return Checklist(
        agent_id=agent.id if agent else None,
        has_active_agent=bool(agent and agent.active),
        has_phone_number=bool(agent and agent.phone_number_id),
        has_form_lead=form_leads.exists(),
    )
