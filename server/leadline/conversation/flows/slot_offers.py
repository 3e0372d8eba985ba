"""Searches for free slots, chooses which to offer and speaks them."""

from dataclasses import replace
from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from leadline.conversation.actions import FindFreeSlots
from leadline.conversation.interpreter import TimeExpression
from leadline.conversation.phrases import Phrase
from leadline.conversation.reply import Reply
from leadline.conversation.spoken_forms import (
    format_clock_time,
    format_date_time,
    format_relative_time,
    format_zone,
)
from leadline.conversation.state import Booking, Topic

MINIMUM_NOTICE = timedelta(hours=1)
PREFERRED_GAP = timedelta(hours=2)
# Covers the days before a preferred date, for alternatives when that date is full.
SEARCH_MARGIN = timedelta(days=3)


def search_slots(reply: Reply, booking: Booking) -> None:
    starts_from = reply.now + MINIMUM_NOTICE
    if booking.preference and booking.preference.date:
        day_start = datetime.combine(booking.preference.date, time.min, reply.zone)
        starts_from = max(starts_from, day_start - SEARCH_MARGIN)
    searching = replace(
        booking, offered_slots=(), selected_slot=None, search_count=booking.search_count + 1
    )
    reply.update_state(booking=searching, is_meeting_declined=False)
    reply.set_request(FindFreeSlots(starts_from))


def choose_slots(
    slots: tuple[datetime, ...], booking: Booking, zone: ZoneInfo
) -> tuple[tuple[datetime, ...], bool]:
    """Return up to two slots to offer, and whether they meet the customer's preference."""
    preference = booking.preference
    allowed = [
        slot
        for slot in sorted(set(slots))
        if not any(exclusion.contains(slot.astimezone(zone)) for exclusion in booking.exclusions)
    ]
    unrejected = [slot for slot in allowed if slot not in booking.rejected_slots]
    if preference is None:
        distinct = [
            slot
            for slot in unrejected
            if all(abs(slot - rejected) >= PREFERRED_GAP for rejected in booking.rejected_slots)
        ]
        return _choose_spaced_pair(distinct or unrejected, zone, prefers_other_day=True), True
    # An exact time is honoured even if the customer turned it down earlier.
    candidates = allowed if preference.time else unrejected
    matching = [slot for slot in candidates if preference.contains(slot.astimezone(zone))]
    if matching:
        return _choose_spaced_pair(matching, zone, prefers_other_day=False), True
    nearest = sorted(
        unrejected, key=lambda slot: _measure_distance(slot.astimezone(zone), preference)
    )
    if nearest and preference.time is None:
        # Two adjacent slots on the wrong day are no real choice.
        nearest_day = nearest[0].astimezone(zone).date()
        other_days = [slot for slot in nearest if slot.astimezone(zone).date() > nearest_day]
        nearest[1:] = other_days or nearest[1:]
    return tuple(sorted(nearest[:2])), False


def resume_booking(reply: Reply) -> None:
    """Speak the prompt of the booking's current stage."""
    booking, zone = reply.state.booking, reply.zone
    if booking and booking.selected_slot:
        slot = booking.selected_slot
        spoken = f"{format_date_time(slot, zone)} {format_zone(slot, zone)}"
        reply.add_prompt(Topic.SLOT_CONFIRMATION, Phrase.CONFIRM_SLOT, time=spoken)
    elif booking and booking.offered_slots:
        first, second = (slot.astimezone(zone) for slot in booking.offered_slots)
        reply.add_prompt(
            Topic.SLOT_CHOICE,
            Phrase.OFFER_TWO_SLOTS,
            first=format_relative_time(first, reply.now, zone),
            second=(
                format_clock_time(second)
                if second.date() == first.date()
                else format_relative_time(second, reply.now, zone)
            ),
        )
    else:
        reply.add_prompt(Topic.TIME_PREFERENCE, Phrase.ASK_TIME_PREFERENCE)


def _choose_spaced_pair(
    slots: list[datetime], zone: ZoneInfo, *, prefers_other_day: bool
) -> tuple[datetime, ...]:
    """Return the first slot and one that differs enough from it to be a real alternative."""
    if len(slots) <= 2:
        return tuple(slots)
    first = slots[0].astimezone(zone)
    spaced = [slot for slot in slots if slot - slots[0] >= PREFERRED_GAP]
    other_day_part = [
        slot
        for slot in spaced
        if (local := slot.astimezone(zone)).date() != first.date()
        and (local.hour >= 13 if first.hour < 12 else local.hour < 12)
    ]
    alternatives = (other_day_part if prefers_other_day else []) or spaced or slots[-1:]
    return slots[0], alternatives[0]


def _measure_distance(local_slot: datetime, preference: TimeExpression) -> tuple[int, float]:
    day_distance = abs((local_slot.date() - preference.date).days) if preference.date else 0
    target = preference.time or preference.start_time or local_slot.time()
    target_moment = datetime.combine(local_slot.date(), target, local_slot.tzinfo)
    return day_distance, abs((local_slot - target_moment).total_seconds())
