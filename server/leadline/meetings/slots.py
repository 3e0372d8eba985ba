"""Free slots. A slot starts on the hour or half hour in the organisation's zone."""

import json
from bisect import bisect_right
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from leadline.core.schedules import WeeklySchedule
from leadline.leads.models import Lead
from leadline.meetings.models import MEETING_DURATION, Meeting, MeetingStatus
from leadline.organisations.models import Member, MemberStatus
from leadline.organisations.selectors import list_active_members, list_sales_members

DEFAULT_SEARCH_PERIOD = timedelta(days=14)


def find_free_slots(
    reps: Sequence[Member],
    *,
    starts_from: datetime,
    period: timedelta = DEFAULT_SEARCH_PERIOD,
    lead_id: UUID | None = None,
    ignored_meeting_id: UUID | None = None,
) -> list[datetime]:
    """Return the future slots, ascending, in which the lead and any one of `reps` are free.

    `ignored_meeting_id` is the meeting being rescheduled, which does not conflict with itself.
    """
    reps = [rep for rep in reps if rep.status == MemberStatus.ACTIVE]
    start = max(starts_from, timezone.now())
    end = start + period
    meetings = list_overlapping_meetings(start, end + MEETING_DURATION, ignored_meeting_id)
    meetings = meetings.order_by("starts_at")

    start_times_by_rep = defaultdict(list)
    for rep_id, starts_at in meetings.filter(rep__in=reps).values_list("rep_id", "starts_at"):
        start_times_by_rep[rep_id].append(starts_at)

    # Most representatives share their hours, so a slot that one can take is not tested again.
    remaining_slots_by_hours: dict[str, list[datetime]] = {}
    free_slots: set[datetime] = set()
    for rep in reps:
        hours_key = json.dumps(rep.availability, sort_keys=True)
        if hours_key not in remaining_slots_by_hours:
            remaining_slots_by_hours[hours_key] = list(iterate_slots(rep.schedule, start, end))
        untested_slots = remaining_slots_by_hours[hours_key]
        free_slots.update(exclude_overlapping(untested_slots, start_times_by_rep[rep.id]))
        remaining_slots_by_hours[hours_key] = [
            slot for slot in untested_slots if slot not in free_slots
        ]

    lead_meetings = meetings.filter(lead_id=lead_id) if lead_id else meetings.none()
    lead_start_times = list(lead_meetings.values_list("starts_at", flat=True))
    return exclude_overlapping(sorted(free_slots), lead_start_times)


def find_lead_slots(
    lead: Lead | None,
    *,
    organisation_id: UUID,
    starts_from: datetime,
    period: timedelta = DEFAULT_SEARCH_PERIOD,
) -> list[datetime]:
    """Return the slots of the lead's owner or, when the owner has none, those of anyone."""
    for reps in list_rep_groups(organisation_id, lead.owner_id if lead else None):
        slots = find_free_slots(
            list(reps), starts_from=starts_from, period=period, lead_id=lead.id if lead else None
        )
        if slots:
            return slots
    return []


def list_rep_groups(organisation_id: UUID, owner_id: UUID | None) -> Iterator[QuerySet[Member]]:
    """Yield who may take a lead's meeting, in order of preference."""
    if owner_id:
        yield (
            list_active_members(organisation_id).filter(id=owner_id).select_related("organisation")
        )
    yield list_sales_members(organisation_id)


def list_overlapping_meetings(
    start: datetime, end: datetime, ignored_meeting_id: UUID | None = None
) -> QuerySet[Meeting]:
    """Return the confirmed meetings that overlap the half-open interval from `start` to `end`."""
    # Every meeting has the same duration, so a range of `starts_at` finds them by index.
    meetings = Meeting.objects.filter(
        status=MeetingStatus.CONFIRMED, starts_at__gt=start - MEETING_DURATION, starts_at__lt=end
    )
    return meetings.exclude(id=ignored_meeting_id) if ignored_meeting_id else meetings


def iterate_slots(schedule: WeeklySchedule, start: datetime, end: datetime) -> Iterator[datetime]:
    """Yield the slots within `schedule` that start from `start` and before `end`."""
    for opens_at, closes_at in schedule.iterate_intervals(start, (end - start).days + 3):
        slot = max(opens_at, start)
        local_time = slot.astimezone(schedule.zone)
        time_past_hour = local_time - local_time.replace(minute=0, second=0, microsecond=0)
        slot += -time_past_hour % MEETING_DURATION
        while slot + MEETING_DURATION <= closes_at and slot < end:
            yield slot
            slot += MEETING_DURATION


def exclude_overlapping(slots: Iterable[datetime], start_times: list[datetime]) -> list[datetime]:
    """Return the `slots` that overlap no meeting in the ascending `start_times`."""

    def is_free(slot: datetime) -> bool:
        index = bisect_right(start_times, slot - MEETING_DURATION)
        return index == len(start_times) or start_times[index] >= slot + MEETING_DURATION

    return [slot for slot in slots if is_free(slot)]


def is_within_hours(schedule: WeeklySchedule, starts_at: datetime) -> bool:
    """Return whether a meeting at `starts_at`, on or off the slot grid, fits `schedule`."""
    return any(
        opens_at <= starts_at and starts_at + MEETING_DURATION <= closes_at
        for opens_at, closes_at in schedule.iterate_intervals(starts_at, day_count=1)
    )
