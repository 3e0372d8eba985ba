"""Queues outbound calls. A gateway dials them."""

from datetime import timedelta
from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone

from leadline.calls.capacity import get_capacity, lock_organisation
from leadline.calls.eligibility import (
    BlockerCode,
    CallBlocker,
    find_call_blocker,
    find_calling_agent,
)
from leadline.calls.events import publish_call_change
from leadline.calls.models import Call, Direction
from leadline.calls.selectors import list_live_calls
from leadline.core.errors import ConflictError
from leadline.core.updates import save_changes
from leadline.leads.history import publish_lead_change
from leadline.leads.models import HAS_PLANNED_CALL, CallPriority, Lead
from leadline.leads.selectors import get_lead
from leadline.notifications.events import publish_organisation_event
from leadline.organisations.models import Member, Organisation

# A small batch keeps the organisation's lock short, so a fresh lead never waits long for it.
BATCH_SIZE = 20
MAX_ROUND_COUNT = 10
# A fresh lead that has been due for longer than this joins the backlog.
URGENT_PERIOD = timedelta(minutes=5)
HOURS_RECHECK_DELAY = timedelta(hours=6)
# These lapse without any change to the lead, so it stays due.
WAITING_CODES = {
    BlockerCode.CALL_IN_PROGRESS,
    BlockerCode.CONCURRENCY_LIMIT,
    BlockerCode.DAILY_LIMIT,
    BlockerCode.AGENT_INACTIVE,
    BlockerCode.NO_AGENT,
    BlockerCode.NO_PHONE_NUMBER,
}


def schedule_due_calls(organisation_id: UUID | None = None) -> None:
    """Queue the due leads of one organisation or, in turns of one batch, of all."""
    if organisation_id:
        pending_ids = [organisation_id]
    else:
        has_due_lead = Exists(list_due_leads().filter(organisation=OuterRef("pk")))
        pending_ids = list(Organisation.objects.filter(has_due_lead).values_list("id", flat=True))
    for _ in range(MAX_ROUND_COUNT):
        pending_ids = [pending_id for pending_id in pending_ids if schedule_batch(pending_id)]


def list_due_leads() -> QuerySet[Lead]:
    return Lead.objects.filter(HAS_PLANNED_CALL, next_call_at__lte=timezone.now())


@transaction.atomic
def schedule_batch(organisation_id: UUID) -> bool:
    """Queue or defer up to BATCH_SIZE due leads, and return whether more may be waiting."""
    organisation = lock_organisation(organisation_id)
    capacity = get_capacity(organisation)
    if capacity.count_free_slots(is_urgent=True) <= 0:
        return False

    leads = lock_next_leads(organisation)
    queued_count = deferred_count = 0
    for lead in leads:
        is_urgent = is_lead_urgent(lead)
        if queued_count >= capacity.count_free_slots(is_urgent=is_urgent):
            break
        if blocker := find_call_blocker(lead):
            defer_lead(lead, blocker)
            deferred_count += 1
        else:
            queue_call(lead, call_id=uuid4(), is_urgent=is_urgent)
            queued_count += 1
    if deferred_count:
        publish_organisation_event("lead.changed", organisation_id=organisation_id)
    return queued_count + deferred_count == BATCH_SIZE


def lock_next_leads(organisation: Organisation) -> list[Lead]:
    """Return due leads, fresh ones first, leaving out those that can only wait."""
    ready_agents = organisation.agents.filter(active=True, phone_number__isnull=False)
    agents_by_id = {agent.id: agent for agent in ready_agents}
    busy_phones = list(list_live_calls(organisation.id).values_list("phone", flat=True))
    leads = list(
        list_due_leads()
        .filter(organisation=organisation, agent_id__in=agents_by_id)
        .exclude(phone__in=busy_phones)
        .order_by("-call_priority", "-next_call_at")
        .select_for_update(no_key=True, skip_locked=True)[:BATCH_SIZE]
    )
    for lead in leads:
        lead.organisation = organisation
        lead.agent = agents_by_id[lead.agent_id]  # type: ignore[index]
    return leads


def is_lead_urgent(lead: Lead) -> bool:
    now = timezone.now()
    is_recent = now - (lead.next_call_at or now) <= URGENT_PERIOD
    return lead.call_priority == CallPriority.FRESH and is_recent


def defer_lead(lead: Lead, blocker: CallBlocker) -> None:
    """Take a blocked lead out of the queue, until `blocker` lapses or for good."""
    if blocker.code == BlockerCode.NO_COMMON_HOURS:
        save_changes(lead, {"next_call_at": timezone.now() + HOURS_RECHECK_DELAY})
    elif blocker.code not in WAITING_CODES:
        save_changes(lead, {"next_call_at": blocker.retry_at})


@transaction.atomic
def request_call(*, member: Member, lead_id: UUID, call_id: UUID) -> Call:
    """Queue a "Call now". A repeated `call_id` returns the call of the first request."""
    lock_organisation(member.organisation_id)
    lead = get_lead(member, lead_id, for_update=True)
    if call := lead.calls.filter(id=call_id).first():
        return call
    if Call.objects.filter(id=call_id).exists():
        raise ConflictError("idempotency_key_reused", "This request was made for another lead.")
    if blocker := find_call_blocker(lead, is_manual=True):
        raise ConflictError(blocker.code.value, blocker.message)
    return queue_call(lead, call_id=call_id, is_urgent=True, is_manual=True)


def queue_call(lead: Lead, *, call_id: UUID, is_urgent: bool, is_manual: bool = False) -> Call:
    agent = find_calling_agent(lead)
    assert agent is not None
    call = Call.objects.create(
        id=call_id,
        organisation_id=lead.organisation_id,
        lead=lead,
        agent=agent,
        phone=lead.phone,
        direction=Direction.OUTBOUND,
        is_manual=is_manual,
        is_urgent=is_urgent,
    )
    publish_call_change(call)
    publish_lead_change(lead)
    return call
