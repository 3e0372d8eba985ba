"""Chooses who takes a transfer, and records each offer."""

import logging
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import Count, Max, Q
from django.db.models.functions import Coalesce
from django.utils import timezone
from django.utils.module_loading import import_string

from leadline.calls.capacity import lock_organisation
from leadline.calls.events import publish_call_change
from leadline.calls.lifecycle import publish_status_change
from leadline.calls.locking import lock_call
from leadline.calls.models import Call, CallStatus, Transfer, TransferStatus
from leadline.calls.selectors import get_day_start, list_live_calls
from leadline.core.phones import format_phone
from leadline.core.updates import save_changes
from leadline.leads.ownership import assign_owner
from leadline.meetings.selectors import list_member_ids_in_meeting
from leadline.organisations.models import Member, MemberStatus
from leadline.organisations.selectors import list_sales_members
from leadline.providers.errors import ProviderError
from leadline.providers.messaging import PushMessage

logger = logging.getLogger(__name__)

NEVER = datetime.min.replace(tzinfo=UTC)
IDLE_HISTORY = timedelta(days=7)


@dataclass(frozen=True)
class TransferOffer:
    transfer_id: UUID
    rep_id: UUID
    to_number: str
    briefing: str


def find_transfer_target(call: Call) -> Member | None:
    """Return the owner if available, else the available member with the fewest transfers today."""
    live_calls = list_live_calls(call.organisation_id)
    busy_ids = list_member_ids_in_meeting(call.organisation_id)
    busy_ids.update(live_calls.values_list("transferred_to_id", flat=True))

    def is_available(member: Member) -> bool:
        return (
            member.status == MemberStatus.ACTIVE
            and member.transfer_phone not in ("", call.phone)
            and not member.away
            and member.id not in busy_ids
            and member.schedule.is_open(timezone.now())
        )

    owner = call.lead.owner if call.lead else None
    if owner and is_available(owner):
        return owner
    candidates = list(filter(is_available, list_sales_members(call.organisation_id)))
    loads = get_transfer_loads(call, candidates)
    return min(
        candidates, key=lambda member: (*loads.get(member.id, (0, NEVER)), member.id), default=None
    )


def get_transfer_loads(call: Call, members: Sequence[Member]) -> dict[UUID, tuple[int, datetime]]:
    """Return each member's offers today, and since when they have been idle.

    Missed offers count, or a member who never answers would be chosen all day.
    """
    day_start = get_day_start(call.organisation)
    rows = (
        Transfer.objects.filter(rep__in=members, created_at__gte=day_start - IDLE_HISTORY)
        .values_list("rep_id")
        .annotate(
            offer_count=Count("id", filter=Q(created_at__gte=day_start)),
            idle_since=Max(Coalesce("call__ended_at", "created_at")),
        )
    )
    return {rep_id: (offer_count, idle_since) for rep_id, offer_count, idle_since in rows}


def is_transfer_possible(call_id: UUID) -> bool:
    call = Call.objects.select_related("organisation", "lead__owner").filter(id=call_id).first()
    return call is not None and find_transfer_target(call) is not None


@transaction.atomic
def offer_transfer(
    call_id: UUID, *, organisation_id: UUID, reason: str, key_points: Sequence[str]
) -> TransferOffer | None:
    """Reserve a representative and push the notice. Return None when nobody is available."""
    lock_organisation(organisation_id)
    call = lock_call(call_id)
    if call is None or call.status != CallStatus.IN_PROGRESS:
        return None
    rep = find_transfer_target(call)
    if rep is None:
        return None

    transfer = call.transfers.create(rep=rep, reason=reason)
    save_changes(call, {"transferred_to": rep, "highlights": list(key_points)})
    publish_call_change(call)
    lead_name = call.lead.name if call.lead else ""
    if rep.notifications_enabled:
        phone = format_phone(call.phone, call.organisation.country) if call.phone else "a caller"
        message = PushMessage(
            kind="transfer",
            title=f"Incoming transfer: {lead_name or phone}",
            body=f"{reason}. Your phone is about to ring.",
            call_id=call.id,
            caller_name=lead_name or phone,
            reason=reason,
        )
        transaction.on_commit(lambda: send_transfer_notice(rep.id, message))
    briefing = (
        f"This is {call.agent.name} from {call.organisation.name}."
        f" I have {lead_name or 'a caller'} on the line. {reason}."
    )
    return TransferOffer(transfer.id, rep.id, rep.transfer_phone, briefing)


def send_transfer_notice(member_id: UUID, message: PushMessage) -> None:
    """Bypasses the outbox: the notice must precede the ring and is useless after it."""
    try:
        import_string(settings.PUSH_SENDER)().send_push(member_id=member_id, message=message)
    except ProviderError:
        logger.warning("The transfer notice for call %s was not delivered", message.call_id)


@transaction.atomic
def close_transfer(
    call_id: UUID, *, transfer_id: UUID, status: TransferStatus, at_sec: int
) -> None:
    """Record the offer's result. Only an accepted one makes the call `transferred`."""
    call = lock_call(call_id)
    transfer = Transfer.objects.filter(id=transfer_id, status=TransferStatus.RINGING).first()
    if call is None or transfer is None:
        return
    if status != TransferStatus.ACCEPTED:
        save_changes(transfer, {"status": status})
        save_changes(call, {"transferred_to": None})
        publish_call_change(call, previous_rep_id=transfer.rep_id)
        return
    save_changes(transfer, {"status": status, "accepted_at_sec": at_sec})
    save_changes(call, {"status": CallStatus.TRANSFERRED})
    if call.lead and call.lead.owner_id is None:
        assign_owner(call.lead, transfer.rep)
    publish_status_change(call)
