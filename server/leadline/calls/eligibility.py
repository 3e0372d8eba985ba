"""Decides whether a lead may be dialled now, and says why not in the user's words."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from django.conf import settings
from django.db import models
from django.db.models import Q
from django.utils import timezone

from leadline.agents.models import Agent
from leadline.agents.selectors import find_default_agent
from leadline.calls.capacity import get_capacity, list_counted_calls
from leadline.calls.models import Call
from leadline.calls.selectors import list_live_calls
from leadline.conversation.spoken_forms import format_clock_time, format_relative_time
from leadline.leads.calling_hours import find_next_permitted_time, list_calling_windows
from leadline.leads.models import FOLLOW_UP_STAGES, Lead, PauseReason
from leadline.leads.selectors import is_do_not_call

NUMBER_LIMIT = 3
NUMBER_LIMIT_PERIOD = timedelta(hours=24)
PAUSE_MESSAGES: dict[str, str] = {
    PauseReason.NOT_INTERESTED: "They said they aren't interested, so follow-up is paused.",
    PauseReason.NUMBER_REJECTED: "The network rejected this number, so follow-up is paused.",
}


class BlockerCode(models.TextChoices):
    TEST_LEAD = "test_lead"
    SUPERSEDED = "superseded"
    DO_NOT_CALL = "do_not_call"
    NO_CONSENT = "no_consent"
    CALL_IN_PROGRESS = "call_in_progress"
    NO_AGENT = "no_agent"
    AGENT_INACTIVE = "agent_inactive"
    NO_PHONE_NUMBER = "no_phone_number"
    STAGE_CLOSED = "stage_closed"
    PAUSED = "paused"
    ATTEMPTS_EXHAUSTED = "attempts_exhausted"
    NOT_SCHEDULED = "not_scheduled"
    NO_COMMON_HOURS = "no_common_hours"
    OUTSIDE_CALLING_WINDOW = "outside_calling_window"
    OUTSIDE_BUSINESS_HOURS = "outside_business_hours"
    NUMBER_LIMIT = "number_limit"
    CONCURRENCY_LIMIT = "concurrency_limit"
    DAILY_LIMIT = "daily_limit"


@dataclass(frozen=True)
class CallBlocker:
    """`retry_at` is when the reason lapses by itself, if that is known."""

    code: BlockerCode
    message: str
    retry_at: datetime | None = None


def find_call_blocker(
    lead: Lead, *, is_manual: bool = False, queued_call: Call | None = None
) -> CallBlocker | None:
    """Return why `lead` may not be dialled, or None.

    Args:
        is_manual: Decide for "Call now", which ignores the follow-up policy and business hours.
            Otherwise None means that the lead is dialled at its `next_call_at`.
        queued_call: The call that is about to be dialled. It already holds its place in each cap.
    """
    if blocker := find_permission_blocker(lead) or find_live_call_blocker(lead, queued_call):
        return blocker
    agent = find_calling_agent(lead)
    if not is_manual and (blocker := find_policy_blocker(lead, agent)):
        return blocker
    if agent is None:
        return CallBlocker(BlockerCode.NO_AGENT, "There is no active agent to make the call.")
    if blocker := find_agent_blocker(agent) or find_hours_blocker(lead, agent, is_manual=is_manual):
        return blocker
    if is_manual or is_call_due(lead):
        return None if queued_call else find_cap_blocker(lead)
    return None if lead.next_call_at else create_unscheduled_blocker(lead)


def find_calling_agent(lead: Lead) -> Agent | None:
    if lead.agent and not lead.agent.archived_at:
        return lead.agent
    return find_default_agent(lead.organisation_id)


def is_call_due(lead: Lead) -> bool:
    return lead.next_call_at is not None and lead.next_call_at <= timezone.now()


def find_permission_blocker(lead: Lead) -> CallBlocker | None:
    if lead.is_test:
        return CallBlocker(BlockerCode.TEST_LEAD, "This is a test lead, so it is never called.")
    if is_do_not_call(lead.organisation_id, lead.phone):
        return CallBlocker(BlockerCode.DO_NOT_CALL, "This number is on the do-not-call list.")
    if lead.is_superseded:
        message = "A newer lead has this number, and only that one is called."
        return CallBlocker(BlockerCode.SUPERSEDED, message)
    if lead.consented_at is None:
        return CallBlocker(BlockerCode.NO_CONSENT, "They haven't agreed to an automated call.")
    return None


def find_live_call_blocker(lead: Lead, queued_call: Call | None) -> CallBlocker | None:
    calls = list_live_calls(lead.organisation_id).filter(Q(phone=lead.phone) | Q(lead=lead))
    if (calls.exclude(id=queued_call.id) if queued_call else calls).exists():
        return CallBlocker(BlockerCode.CALL_IN_PROGRESS, "A call with this number is under way.")
    return None


def find_policy_blocker(lead: Lead, agent: Agent | None) -> CallBlocker | None:
    if lead.stage not in FOLLOW_UP_STAGES and not lead.callback_requested:
        return CallBlocker(BlockerCode.STAGE_CLOSED, "Leads at this stage get no follow-up calls.")
    if lead.follow_up_paused:
        message = PAUSE_MESSAGES.get(lead.pause_reason, "Follow-up is paused.")
        return CallBlocker(BlockerCode.PAUSED, message)
    if agent and lead.attempts >= agent.max_attempts:
        return CallBlocker(BlockerCode.ATTEMPTS_EXHAUSTED, "Every call attempt has been used.")
    return None


def find_agent_blocker(agent: Agent) -> CallBlocker | None:
    if not agent.active:
        return CallBlocker(BlockerCode.AGENT_INACTIVE, f"{agent.name} is switched off.")
    if agent.phone_number_id is None:
        message = f"{agent.name} has no phone number to call from."
        return CallBlocker(BlockerCode.NO_PHONE_NUMBER, message)
    return None


def find_hours_blocker(lead: Lead, agent: Agent, *, is_manual: bool) -> CallBlocker | None:
    now = timezone.now()
    respect_business_hours = agent.call_window_respect and not is_manual
    earliest = now if is_manual else max(now, lead.next_call_at or now)
    opening = find_next_permitted_time(
        lead, earliest, respect_business_hours=respect_business_hours
    )
    if opening is None:
        message = "There is no time that is within both your business hours and their daytime."
        return CallBlocker(BlockerCode.NO_COMMON_HOURS, message)
    if not is_manual and lead.next_call_at is None:
        return None

    next_step = "You can call" if is_manual else "Calling"
    for window in list_calling_windows(lead):
        if not window.is_open(now):
            local_now = now.astimezone(window.zone)
            is_closed_all_day = window.get_interval(local_now.date()) is None
            local_time = f"{local_now:%A}" if is_closed_all_day else format_clock_time(local_now)
            message = (
                f"It is {local_time} in {get_city_name(window.zone)}."
                f" {next_step} {format_relative_time(opening, now, window.zone)} their time."
            )
            return CallBlocker(BlockerCode.OUTSIDE_CALLING_WINDOW, message, opening)
    if respect_business_hours and not lead.organisation.schedule.is_open(now):
        opening_time = format_relative_time(opening, now, lead.organisation.zone)
        message = f"It is outside your business hours. Calling {opening_time}."
        return CallBlocker(BlockerCode.OUTSIDE_BUSINESS_HOURS, message, opening)
    return None


def find_cap_blocker(lead: Lead) -> CallBlocker | None:
    recent_calls = list_counted_calls(lead.organisation_id).filter(
        phone=lead.phone, started_at__gt=timezone.now() - NUMBER_LIMIT_PERIOD
    )
    start_times = list(recent_calls.order_by("-started_at").values_list("started_at", flat=True))
    if len(start_times) >= NUMBER_LIMIT:
        message = f"This number was called {NUMBER_LIMIT} times in the last 24 hours."
        retry_at = start_times[NUMBER_LIMIT - 1] + NUMBER_LIMIT_PERIOD
        return CallBlocker(BlockerCode.NUMBER_LIMIT, message, retry_at)

    capacity = get_capacity(lead.organisation)
    if capacity.daily_count <= 0:
        message = f"Today's limit of {settings.CALL_DAILY_LIMIT:,} calls has been reached."
        return CallBlocker(BlockerCode.DAILY_LIMIT, message)
    if capacity.concurrent_count <= 0:
        message = "All your lines are busy. One frees up when a call ends."
        return CallBlocker(BlockerCode.CONCURRENCY_LIMIT, message)
    return None


def create_unscheduled_blocker(lead: Lead) -> CallBlocker:
    if lead.callback_requested:
        return CallBlocker(
            BlockerCode.NOT_SCHEDULED, "They expect a call from someone on the team."
        )
    return CallBlocker(BlockerCode.NOT_SCHEDULED, "No follow-up call is planned.")


def get_city_name(zone: ZoneInfo) -> str:
    return zone.key.rpartition("/")[2].replace("_", " ")
