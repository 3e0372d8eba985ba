"""A lead's history, merged from its own records, its calls and its meetings."""

from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from leadline.calls.models import Call
from leadline.calls.selectors import list_lead_calls
from leadline.leads.models import Consent, Lead, LeadEventKind
from leadline.meetings.models import Meeting
from leadline.organisations.models import Member

TIMELINE_KINDS = ["created", "consent_recorded", *LeadEventKind.values, "call", "meeting"]
# Applied to each source, so that repeated form posts never push calls off the timeline.
MAX_ENTRIES_PER_SOURCE = 50


@dataclass(frozen=True)
class TimelineEntry:
    id: UUID
    kind: str
    at: datetime
    actor: Member | None = None
    old_values: dict[str, str] = field(default_factory=dict)
    new_values: dict[str, str] = field(default_factory=dict)
    consent: Consent | None = None
    call: Call | None = None
    meeting: Meeting | None = None


def list_timeline_entries(lead: Lead) -> list[TimelineEntry]:
    """Return the latest entries, newest first."""
    latest = slice(MAX_ENTRIES_PER_SOURCE)
    events = lead.events.select_related("actor").order_by("-created_at")[latest]
    consents = lead.consents.select_related("recorded_by").order_by("-created_at")[latest]
    calls = list_lead_calls(lead)[latest]
    meetings = lead.meetings.select_related("rep").order_by("-created_at")[latest]
    entries = [
        *(TimelineEntry(row.id, "meeting", row.created_at, meeting=row) for row in meetings),
        *(
            TimelineEntry(
                row.id, row.kind, row.created_at, row.actor, row.old_values, row.new_values
            )
            for row in events
        ),
        *(TimelineEntry(row.id, "call", row.started_at, call=row) for row in calls),
        *(
            TimelineEntry(row.id, "consent_recorded", row.created_at, row.recorded_by, consent=row)
            for row in consents
        ),
    ]
    entries.sort(key=lambda entry: entry.at, reverse=True)
    return [*entries, TimelineEntry(lead.id, "created", lead.created_at)]
