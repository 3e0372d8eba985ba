"""Live events about a call. Of the representatives, only one who may open it receives them."""

from typing import Any
from uuid import UUID

from leadline.calls.models import Call
from leadline.notifications.events import publish_event


def publish_call_change(call: Call, *, previous_rep_id: UUID | None = None) -> None:
    publish_event(
        "call.changed",
        organisation_id=call.organisation_id,
        member_ids=[call.transferred_to_id, previous_rep_id],
        call_id=call.id,
        lead_id=call.lead_id,
    )


def publish_transcript_event(event_type: str, call: Call, **payload: Any) -> None:
    publish_event(
        event_type,
        organisation_id=call.organisation_id,
        member_ids=[call.transferred_to_id],
        call_id=call.id,
        **payload,
    )
