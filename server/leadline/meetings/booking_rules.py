"""Whether a representative and a lead can meet at a given time."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import Count
from django.utils import timezone

from leadline.core.errors import ConflictError
from leadline.leads.models import Lead
from leadline.meetings.models import MEETING_DURATION
from leadline.meetings.slots import is_within_hours, list_overlapping_meetings, list_rep_groups
from leadline.organisations.models import Member, MemberStatus

WORKLOAD_PERIOD = timedelta(days=1)


class SlotUnavailableError(ConflictError):
    def __init__(self, code: str, message: str, next_free_slot: datetime | None = None) -> None:
        super().__init__(code, message, nextFreeSlot=next_free_slot)
        self.next_free_slot = next_free_slot

    def with_next_slot(self, free_slots: list[datetime]) -> "SlotUnavailableError":
        return SlotUnavailableError(self.code, self.message, free_slots[0] if free_slots else None)


def require_free_slot(*, rep: Member, lead_id: UUID, starts_at: datetime, meeting_id: UUID) -> None:
    """The caller holds the locks of `rep` and the lead, so the result cannot become stale."""
    if starts_at < timezone.now():
        raise SlotUnavailableError("slot_in_past", "That time has already passed.")
    if rep.status != MemberStatus.ACTIVE:
        raise SlotUnavailableError("rep_removed", f"{rep.name} is no longer on the team.")
    meetings = list_overlapping_meetings(starts_at, starts_at + MEETING_DURATION, meeting_id)
    if meetings.filter(rep=rep).exists():
        raise SlotUnavailableError("slot_taken", "That time was just taken.")
    if meetings.filter(lead_id=lead_id).exists():
        raise SlotUnavailableError("client_busy", "The client has another meeting at that time.")
    if not is_within_hours(rep.schedule, starts_at):
        raise SlotUnavailableError("outside_availability", f"{rep.name} doesn't work at that time.")


def iterate_free_reps(lead: Lead, starts_at: datetime) -> Iterator[Member]:
    """Yield who is free at `starts_at`: the lead's owner, then the others, least booked first."""
    in_organisation = {"organisation_id": lead.organisation_id}
    overlapping = list_overlapping_meetings(starts_at, starts_at + MEETING_DURATION)
    nearby = list_overlapping_meetings(starts_at - WORKLOAD_PERIOD, starts_at + WORKLOAD_PERIOD)
    busy_rep_ids = overlapping.filter(**in_organisation).values("rep_id")
    meeting_counts = dict(
        nearby.filter(**in_organisation).values_list("rep_id").annotate(meeting_count=Count("*"))
    )
    for reps in list_rep_groups(lead.organisation_id, lead.owner_id):
        idle_reps = reps.exclude(id__in=busy_rep_ids).order_by("joined_at", "id")
        free_reps = [rep for rep in idle_reps if is_within_hours(rep.schedule, starts_at)]
        yield from sorted(free_reps, key=lambda rep: meeting_counts.get(rep.id, 0))
