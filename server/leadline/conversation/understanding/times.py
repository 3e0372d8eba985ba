"""Reads a reply about when to meet or call, relative to what the agent offered."""

import re
from dataclasses import replace
from datetime import datetime, time, timedelta

from leadline.conversation.interpreter import (
    TimeExpression,
    normalize_text,
    parse_choice,
    parse_quantity,
    parse_time_expression,
)
from leadline.conversation.state import Booking
from leadline.conversation.understanding.types import TimeReply

SEGMENT_BOUNDARY = re.compile(
    r"[,;?!]\s+|(?<![ap]\.m)\.\s+|\s+(?=(?:but|so|how about|what about|except|maybe|can we)\b)"
    r"|(?<=t work)\s+(?!for)",
    re.IGNORECASE,
)
UNSUITABLE = re.compile(
    r"\b(?:not(?! (?:until|till|before|after|mind|sure|know))|busy(?! (?:until|till))|away|except"
    r"|no good|is out|(?<!not )bad|too (?:early|late|soon)|i (?:am at )?work|out of town"
    r"|anything but)\b"
)
# The date parser ignores a time that is ruled out, so these words are removed first.
NEGATING_WORDS = re.compile(
    r"\b(?:\w+n['’]?t|not|cannot|no|busy|except|but|bad|out|too|work|instead of)\b", re.IGNORECASE
)
NAMED_DAY = re.compile(r"day\b|\btomorrow\b|\bweek\b|\d(?:st|nd|rd|th)\b")
ANY_TIME = re.compile(
    r"\b(?:any ?time|whenever|any day|flexible|earliest|soonest|as soon as|first available"
    r"|right (?:now|away))\b"
)
OTHER_OPTIONS = re.compile(
    r"\bwhat (?:\w+ ){0,2}(?:do you have|have you got|(?:is|are) (?:available|free|open))"
    r"|\b(?:any|some)thing else|\bother (?:times?|options?|slots?)\b"
)
OTHER_DAY = re.compile(r"\b(?:another|different|other) day\b|\blater (?:in the|this) week\b")
LATER = re.compile(r"\blater\b(?! one)|\btoo (?:early|soon)\b")
EARLIER = re.compile(r"\b(?:earlier|sooner)\b(?! one)|\btoo late\b")
SAME_TIME = re.compile(r"\bsame time\b")
MAX_BARE_HOUR_WORDS = 5


def read_time_reply(text: str, local_now: datetime, booking: Booking | None) -> TimeReply:
    """Return what `text` says about time; `booking` supplies the slots under discussion."""
    normalized = normalize_text(text)
    booking = booking or Booking()
    slots = (booking.selected_slot,) if booking.selected_slot else booking.offered_slots
    local_slots = [slot.astimezone(local_now.tzinfo) for slot in slots]

    segments = SEGMENT_BOUNDARY.split(text)
    unsuitable = [segment for segment in segments if UNSUITABLE.search(normalize_text(segment))]
    suitable_text = " ".join(segment for segment in segments if segment not in unsuitable)
    ruled_out = (NEGATING_WORDS.sub("", segment) for segment in unsuitable)
    exclusions = tuple(filter(None, (parse_time_expression(part, local_now) for part in ruled_out)))
    # Said on a Tuesday, "not Tuesday" is parsed as next week's, and also rules out today.
    if TimeExpression(local_now.date() + timedelta(days=7)) in exclusions:
        exclusions += (TimeExpression(local_now.date()),)
    if local_slots and OTHER_DAY.search(normalized):
        return TimeReply(exclusions=tuple(TimeExpression(slot.date()) for slot in local_slots))

    preference = parse_time_expression(suitable_text, local_now)
    # "The second" is also a date, but after an offer it is the second slot.
    is_ordinal = preference is None or not (preference.time or NAMED_DAY.search(normalized))
    if is_ordinal and booking.offered_slots:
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
