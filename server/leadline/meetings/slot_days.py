"""The free slots that a member chooses from, grouped by the organisation's days."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from django.utils import timezone

from leadline.core.schedules import convert_to_utc
from leadline.leads.selectors import get_lead
from leadline.meetings.selectors import get_bookable_rep, get_changeable_meeting
from leadline.meetings.slots import find_free_slots, iterate_slots, list_rep_groups
from leadline.organisations.models import Member


@dataclass(frozen=True)
class SlotDay:
    date: date
    slots: list[datetime]


def list_slot_days(
    member: Member,
    *,
    day_count: int,
    from_date: date | None = None,
    rep_id: UUID | None = None,
    lead_id: UUID | None = None,
    meeting_id: UUID | None = None,
) -> list[SlotDay]:
    """Return the days that have working hours left; `slots` is empty when all are booked.

    Without `rep_id`, the slots are those of the meeting's representative, else of the lead's
    owner, else of anyone.
    """
    meeting = get_changeable_meeting(member, meeting_id) if meeting_id else None
    lead = meeting.lead if meeting else get_lead(member, lead_id) if lead_id else None
    rep = get_bookable_rep(member, rep_id) or (meeting.rep if meeting else None)
    owner_id = lead.owner_id if lead else None
    rep_groups = [[rep]] if rep else map(list, list_rep_groups(member.organisation_id, owner_id))

    zone = member.organisation.zone
    first_day = from_date or timezone.localdate(timezone=zone)
    start = max(convert_to_utc(first_day, "00:00", zone), timezone.now())
    end = convert_to_utc(first_day + timedelta(days=day_count), "00:00", zone)
    for reps in rep_groups:
        slots = find_free_slots(
            reps,
            starts_from=start,
            period=end - start,
            lead_id=lead.id if lead else None,
            ignored_meeting_id=meeting_id,
        )
        if slots:
            break

    slots_by_day = defaultdict(list)
    for slot in slots:
        slots_by_day[slot.astimezone(zone).date()].append(slot)
    days = (first_day + timedelta(days=offset) for offset in range(day_count))
    return [
        SlotDay(day, slots_by_day[day])
        for day in days
        if slots_by_day[day] or has_hours_left(reps, day, start)
    ]


def has_hours_left(reps: list[Member], day: date, start: datetime) -> bool:
    for rep in reps:
        interval = rep.schedule.get_interval(day)
        if interval and any(iterate_slots(rep.schedule, max(interval[0], start), interval[1])):
            return True
    return False
