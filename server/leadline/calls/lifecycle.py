"""Moves a call through its statuses. Each function ignores a repeated or outdated request."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from leadline.agents.models import Agent
from leadline.calls.attempts import update_lead_after_call
from leadline.calls.eligibility import find_call_blocker, find_calling_agent, is_call_due
from leadline.calls.events import publish_call_change
from leadline.calls.locking import lock_call
from leadline.calls.models import (
    ANSWERED_STATUSES,
    Call,
    CallFailure,
    CallStatus,
    Direction,
    RecordingStatus,
    TranscriptStatus,
    TransferStatus,
)
from leadline.conversation.actions import Outcome
from leadline.core.phones import normalise_phone
from leadline.core.updates import save_changes
from leadline.leads.follow_up import record_dial, wake_scheduler
from leadline.leads.history import publish_lead_change
from leadline.leads.submissions import get_or_create_caller

LEASE_DURATION = timedelta(seconds=30)
# If no gateway has handed over the audio by then, a worker marks the recording as failed.
RECORDING_HANDOVER_TIMEOUT = timedelta(minutes=2)


@dataclass(frozen=True)
class CallEnding:
    """How a call ended.

    Attributes:
        is_finished: The conversation reached its end, so no retry is needed.
        has_callback: The customer asked for a callback, which replaces the usual follow-up.
    """

    status: CallStatus
    outcome: str = ""
    failure: str = ""
    is_finished: bool = False
    has_callback: bool = False
    highlights: Sequence[str] = ()


INTERRUPTED_ENDING = CallEnding(CallStatus.FAILED, failure=CallFailure.INTERRUPTED)


@transaction.atomic
def claim_call(call_id: UUID, *, gateway_id: str) -> Call | None:
    """Check a queued call again and mark it as ringing. Only the caller that gets it may dial."""
    call = lock_call(call_id)
    if call is None or call.lead is None or call.status != CallStatus.QUEUED:
        return None
    lead = call.lead
    is_current = lead.phone == call.phone and (call.is_manual or is_call_due(lead))
    if not is_current or find_call_blocker(lead, is_manual=call.is_manual, queued_call=call):
        cancel_queued_call(call)
        return None

    agent = find_calling_agent(lead)
    assert agent is not None
    save_changes(call, build_ringing_fields(agent, gateway_id))
    record_dial(lead)
    publish_status_change(call)
    return call


def cancel_queued_call(call: Call) -> None:
    """A follow-up leaves no trace. A "Call now" stays, because a user is watching it."""
    publish_status_change(call)
    if not call.is_manual:
        call.delete()
        return
    changes = {
        "status": CallStatus.FAILED,
        "failure": CallFailure.CANCELLED,
        "transcript_status": TranscriptStatus.READY,
        "ended_at": timezone.now(),
    }
    save_changes(call, changes)


@transaction.atomic
def accept_inbound_call(
    *, call_id: UUID, from_number: str, to_number: str, gateway_id: str
) -> Call | None:
    """Create the ringing call, or return None when no active agent has `to_number`."""
    agents = Agent.objects.select_related("organisation")
    agent = agents.filter(phone_number__number=to_number, active=True).first()
    if agent is None or Call.objects.filter(id=call_id).exists():
        return None
    organisation = agent.organisation
    phone = normalise_phone(from_number, organisation.country)
    call = Call.objects.create(
        id=call_id,
        organisation=organisation,
        lead=get_or_create_caller(organisation, phone=phone, agent=agent) if phone else None,
        phone=phone or "",
        direction=Direction.INBOUND,
        **build_ringing_fields(agent, gateway_id),
    )
    publish_status_change(call)
    return call


def build_ringing_fields(agent: Agent, gateway_id: str) -> dict[str, Any]:
    return {
        "status": CallStatus.RINGING,
        "agent": agent,
        "started_at": timezone.now(),
        "gateway_id": gateway_id,
        "lease_expires_at": timezone.now() + LEASE_DURATION,
    }


@transaction.atomic
def mark_call_answered(call_id: UUID) -> None:
    call = lock_call(call_id)
    if call and call.status == CallStatus.RINGING:
        changes = {
            "status": CallStatus.IN_PROGRESS,
            "answered_at": timezone.now(),
            "recording_status": RecordingStatus.PENDING,
        }
        save_changes(call, changes)
        publish_status_change(call)


@transaction.atomic
def finish_call(call_id: UUID, ending: CallEnding) -> None:
    """End the call and apply its result to the lead, once."""
    call = lock_call(call_id)
    if call is None or not call.is_live:
        return

    now = timezone.now()
    previous_rep_id = call.transferred_to_id
    changes: dict[str, Any] = {
        "ended_at": now,
        "duration_sec": round((now - (call.answered_at or now)).total_seconds()),
        "highlights": list(ending.highlights) or call.highlights,
        "lease_expires_at": None,
    }
    is_transferred = call.status == CallStatus.TRANSFERRED
    if is_transferred:
        changes["outcome"] = Outcome.TRANSFERRED
    else:
        changes |= {
            "status": ending.status,
            "outcome": ending.outcome,
            "failure": ending.failure,
            "transferred_to": None,
        }
    if changes.get("status", call.status) in ANSWERED_STATUSES:
        changes["qualified"] = bool(call.qualified)
    save_changes(call, changes | build_recording_fields(call, ending))
    call.transfers.filter(status=TransferStatus.RINGING).update(status=TransferStatus.CANCELLED)

    if call.lead:
        update_lead_after_call(
            call.lead,
            call,
            is_finished=ending.is_finished or is_transferred,
            has_callback=ending.has_callback,
        )
        publish_lead_change(call.lead)
    publish_call_change(call, previous_rep_id=previous_rep_id)
    wake_scheduler(call.organisation_id)


def build_recording_fields(call: Call, ending: CallEnding) -> dict[str, Any]:
    """Keep the recording of every conversation, but not of a voicemail greeting or silence."""
    if call.recording_status != RecordingStatus.PENDING:
        return {"transcript_status": TranscriptStatus.READY}
    if ending.status == CallStatus.NO_ANSWER:
        return {
            "recording_status": RecordingStatus.NONE,
            "transcript_status": TranscriptStatus.READY,
        }
    return {"process_after": timezone.now() + RECORDING_HANDOVER_TIMEOUT}


@transaction.atomic
def save_highlights(call_id: UUID, highlights: Sequence[str]) -> None:
    if call := lock_call(call_id):
        save_changes(call, {"highlights": list(highlights)})
        publish_call_change(call)


def publish_status_change(call: Call) -> None:
    """The lead's event also reaches its owner, whose timeline shows the call."""
    publish_call_change(call)
    if call.lead:
        publish_lead_change(call.lead)
