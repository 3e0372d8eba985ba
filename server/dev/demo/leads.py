"""Arrival times and funnel stages of the demo's leads. The caller saves the changed lead."""

from datetime import datetime, time, timedelta
from random import Random
from zoneinfo import ZoneInfo

from leadline.agents.models import Agent
from leadline.calls.models import Call
from leadline.conversation.actions import Outcome
from leadline.leads.models import (
    ConsentSource,
    DoNotCallEntry,
    DoNotCallReason,
    Lead,
    LeadEventKind,
    LeadSource,
    PauseReason,
    Stage,
)
from leadline.organisations.models import Member

DAY_COUNT = 60
CONSENT_WORDING = "I agree to be called by Brightfield Solar's AI assistant about my enquiry."
CLOSING_DELAY = timedelta(days=6)


def list_arrival_times(zone: ZoneInfo, now: datetime, random: Random) -> list[datetime]:
    """Return ascending times that grow more frequent, with three today at any hour."""
    midnight = datetime.combine(now.astimezone(zone).date(), time(), zone)
    arrival_times = []
    for age_days in range(1, DAY_COUNT):
        day_start = midnight - timedelta(days=age_days)
        lead_count = random.randint(1, 4) + (DAY_COUNT - age_days) // 18
        if day_start.weekday() >= 5:
            lead_count //= 2
        arrival_times += [
            day_start + timedelta(hours=random.uniform(9, 18)) for _ in range(lead_count)
        ]
    elapsed_today = min(now - midnight, timedelta(hours=6))
    arrival_times += [
        now - timedelta(minutes=5) - elapsed_today * fraction for fraction in (0.1, 0.35, 0.6)
    ]
    return sorted(arrival_times)


def create_lead(
    agent: Agent, contact: tuple[str, str], *, source: LeadSource, owner: Member, at: datetime
) -> Lead:
    name, phone = contact
    has_consent = source != LeadSource.INBOUND_CALL
    lead = agent.organisation.leads.create(
        name=name,
        phone=phone,
        email=f"{name.lower().replace(' ', '.')}@example.com",
        source=source,
        owner=owner,
        agent=agent,
        consented_at=at if has_consent else None,
        created_at=at,
        last_submitted_at=at,
    )
    if has_consent:
        lead.consents.create(source=ConsentSource(source), wording=CONSENT_WORDING, created_at=at)
    return lead


def apply_call_result(lead: Lead, call: Call) -> None:
    lead.stage = Stage.CONTACTED
    lead.score = call.score
    lead.last_contact_at = call.ended_at
    if call.qualified:
        lead.stage, lead.qualified_at = Stage.QUALIFIED, call.started_at
    if call.outcome == Outcome.NOT_INTERESTED:
        lead.follow_up_paused, lead.pause_reason = True, PauseReason.NOT_INTERESTED
    if call.outcome == Outcome.OPTED_OUT:
        DoNotCallEntry.objects.create(
            organisation=lead.organisation,
            phone=lead.phone,
            reason=DoNotCallReason.OPTED_OUT,
            created_at=call.started_at,
        )


def close_lead(lead: Lead, now: datetime, random: Random) -> None:
    """Let the owner mark some qualified leads as won or lost."""
    if lead.qualified_at is None or lead.qualified_at + CLOSING_DELAY > now:
        return
    closed_at = lead.qualified_at + CLOSING_DELAY
    stage = random.choice([Stage.WON, Stage.LOST, None, None])
    if stage is None:
        return
    lead.events.create(
        kind=LeadEventKind.STAGE_CHANGED,
        actor=lead.owner,
        old_values={"stage": lead.stage},
        new_values={"stage": stage},
        created_at=closed_at,
    )
    lead.stage, lead.won_at = stage, closed_at if stage == Stage.WON else None
