"""Reads a reply about when to meet or call, relative to what the agent offered."""

import re
from dataclasses import replace
from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from leadline.conversation.interpreter import (
    TimeExpression,
    normalize_text,
    parse_choice,
    parse_quantity,
    parse_time_expression,
    parse_time_zone,
)
from leadline.conversation.spoken_forms import format_zone
from leadline.conversation.state import Booking
from leadline.conversation.understanding.availability import (
    UNSUITABLE,
    read_boundary,
    read_exclusions,
)
from leadline.conversation.understanding.types import TimeReply

SEGMENT_BOUNDARY = re.compile(
    r"[,;?!]\s+|(?<![ap]\.m)\.\s+|\s+(?=(?:but|so|though|(?:how|what) about|except|maybe|can we)\b)"
    r"|(?<=day)\s+(?=not (?:this|next|\w+day)\b)"
    r"|(?<=t work)\s+(?!for)",
    re.IGNORECASE,
)
NAMED_DAY = re.compile(r"day\b|\btomorrow\b|\bweek\b|\d(?:st|nd|rd|th)\b")
ANY_TIME = re.compile(
    r"\b(?:any ?time|whenever|any day|flexible|earliest|soonest|as soon as|first available"
    r"|right (?:now|away))\b"
)
ANY_TIME_BUT = re.compile(r"\bany ?(?:time|day) (?:but|other than|apart from)\b", re.IGNORECASE)
OTHER_OPTIONS = re.compile(
    r"\bwhat (?:\w+ ){0,2}(?:do you have|have you got|(?:is|are) (?:available|free|open))"
    r"|\b(?:any|some)thing else|\bother (?:times?|options?|slots?)\b"
)
OTHER_DAY = re.compile(r"\b(?:another|different|other) day\b|\blater (?:in the|this) week\b")
LATER = re.compile(r"\blater\b(?! one)|\btoo (?:early|soon)\b")
EARLIER = re.compile(r"\b(?:earlier|sooner)\b(?! one)|\btoo late\b")
SAME_TIME = re.compile(r"\bsame time\b")
SLOT_ORDINAL = re.compile(r"(?:the )?(?:1st|2nd)(?: one| please)*")
ZONE_QUESTION = re.compile(r"\b(?:is|was) (?:that|it|this)\b|\bare (?:those|these|you)\b")
ARIZONA = "America/Phoenix"
MAX_BARE_HOUR_WORDS = 5


def read_time_zone(text: str, zone: ZoneInfo, now: datetime) -> str:
    """Return the IANA key of the zone that `text` names, or "" if that is already `zone`."""
    key = parse_time_zone(text)
    if key is None or ZONE_QUESTION.search(normalize_text(text)):
        return ""
    # Arizona is also "Mountain", and Australia has its own "Eastern" and "Central".
    is_same_name = key != ARIZONA and format_zone(now, ZoneInfo(key)) == format_zone(now, zone)
    is_homonym = zone.key.startswith("Australia/") and key.startswith("America/")
    return "" if key == zone.key or is_same_name or is_homonym else key


def read_time_reply(text: str, local_now: datetime, booking: Booking | None) -> TimeReply:
    """Return what `text` says about time; `booking` supplies the slots under discussion."""
    normalized = normalize_text(text)
    booking = booking or Booking()
    slots = (booking.selected_slot,) if booking.selected_slot else booking.offered_slots
    local_slots = [slot.astimezone(local_now.tzinfo) for slot in slots]

    segments = SEGMENT_BOUNDARY.split(ANY_TIME_BUT.sub("except", text))
    if boundary := read_boundary(segments, local_now):
        return boundary
    unsuitable = [segment for segment in segments if UNSUITABLE.search(normalize_text(segment))]
    suitable_text = " ".join(segment for segment in segments if segment not in unsuitable)
    exclusions = read_exclusions(unsuitable, local_now)
    if local_slots and OTHER_DAY.search(normalized):
        return TimeReply(exclusions=tuple(TimeExpression(slot.date()) for slot in local_slots))

    remaining = [
        slot for slot in local_slots if not any(part.contains(slot) for part in exclusions)
    ]
    if exclusions and len(remaining) == 1 and re.search(r"\bthe other\b", normalized):
        return TimeReply(slot=slots[local_slots.index(remaining[0])])

    is_day_after = re.search(r"\btomorrow\b.*\bthe day after$", normalized)
    preference = parse_time_expression(
        "the day after tomorrow" if is_day_after else suitable_text, local_now
    )
    # "The second" is also a date, but after an offer it is the second slot.
    is_ordinal = preference is None or not (preference.time or NAMED_DAY.search(normalized))
    if (is_ordinal or SLOT_ORDINAL.fullmatch(normalized)) and booking.offered_slots:
        index = parse_choice(text, len(booking.offered_slots))
        if index is not None:
            return TimeReply(slot=booking.offered_slots[index])
    if preference is None and local_slots:
        preference = _read_bare_hour(suitable_text, local_now)
    if preference is None and local_slots and (shifted := _read_shift(normalized, local_slots)):
        return TimeReply(preference=shifted)
    if preference is None:
        suitable = normalize_text(suitable_text)
        if slots and not exclusions and ANY_TIME.search(suitable):
            return TimeReply(slot=slots[0])
        is_flexible = bool(ANY_TIME.search(suitable) or OTHER_OPTIONS.search(suitable))
        return TimeReply(exclusions=exclusions, is_flexible=is_flexible)

    if local_slots and SAME_TIME.search(normalized):
        preference = replace(preference, time=local_slots[0].time())
    matches = [slot for slot in local_slots if preference.contains(slot)]
    is_browsing = re.search(r"\b(?:any|some)thing\b|\bwhat else\b|\blater\b", normalized)
    if len(matches) == 1 and not (is_browsing or preference.end_date):
        return TimeReply(slot=slots[local_slots.index(matches[0])])
    is_one_day = len({slot.date() for slot in local_slots}) == 1
    if preference.date is None and is_one_day and not any(part.date for part in exclusions):
        preference = replace(preference, date=local_slots[0].date())
    return TimeReply(preference=preference, exclusions=exclusions)


def _read_bare_hour(text: str, local_now: datetime) -> TimeExpression | None:
    """Read "Ten works" or "Make it three" as a time of day."""
    quantity = parse_quantity(text)
    if quantity is None or quantity.unit or quantity.value not in range(1, 13):
        return None
    normalized = normalize_text(text)
    if len(normalized.split()) > MAX_BARE_HOUR_WORDS or re.search(r"\w one\b", normalized):
        return None
    return parse_time_expression(f"at {quantity.value:.0f}", local_now)


def _read_shift(text: str, local_slots: list[datetime]) -> TimeExpression | None:
    """Read "anything later?" as a range after the slots under discussion."""
    first, last = local_slots[0], local_slots[-1]
    day = first.date() if first.date() == last.date() else None
    if LATER.search(text):
        start = max(slot.time() for slot in local_slots)
        start = (datetime.combine(last.date(), start) + timedelta(hours=1)).time()
        return TimeExpression(date=day, start_time=start, end_time=time.max)
    if EARLIER.search(text):
        end = min(slot.time() for slot in local_slots)
        return TimeExpression(date=day, start_time=time.min, end_time=end)
    return None
