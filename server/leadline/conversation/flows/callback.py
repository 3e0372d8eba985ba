"""Arranges a later call."""

import re
from datetime import datetime, time, timedelta

from leadline.conversation.actions import Marker, MarkerType, Outcome, ScheduleCallback
from leadline.conversation.flows import agenda, requests
from leadline.conversation.interpreter import TimeExpression, normalize_text
from leadline.conversation.phrases import Phrase
from leadline.conversation.reply import Reply
from leadline.conversation.spoken_forms import format_date_time, format_relative_time
from leadline.conversation.state import Topic, TransferTrigger
from leadline.conversation.understanding.types import Understanding

DEFAULT_TIME = time(10)
LAST_HOUR = 21
SAME_DAY_DELAY = timedelta(hours=2)
# A scheduled time this close to the requested one needs no explanation.
TIME_TOLERANCE = timedelta(minutes=5)
CONTINUE_NOW = re.compile(r"(?<!not )(?<!not right )\bnow\b|\bgo (?:ahead|on)\b")


def start_callback(reply: Reply, understanding: Understanding) -> None:
    if understanding.time.preference or reply.state.topic == Topic.CALLBACK_TIME:
        _schedule_callback(reply, understanding.time.preference)
    elif reply.state.topic == Topic.CALLBACK_OFFER:
        _schedule_callback(reply, None)
    else:
        reply.add_acknowledgement(Phrase.NO_PROBLEM)
        reply.add_prompt(Topic.CALLBACK_TIME, Phrase.ASK_CALLBACK_TIME)


def handle_callback_time_reply(reply: Reply, understanding: Understanding) -> bool:
    text = normalize_text(understanding.text)
    if understanding.time.preference:
        _schedule_callback(reply, understanding.time.preference)
    elif CONTINUE_NOW.search(text) and understanding.yes_no is not False:
        reply.add_acknowledgement(Phrase.AGREE)
        agenda.ask_next(reply)
    elif understanding.time or understanding.is_unknown or "later" in text:
        _schedule_callback(reply, None)
    elif understanding.yes_no is False or understanding.is_refusal:
        requests.end_as_not_interested(reply)
    elif reply.state.repeat_count:
        _schedule_callback(reply, None)
    else:
        return False
    return True


def handle_callback_offer_reply(reply: Reply, understanding: Understanding) -> bool:
    if understanding.yes_no is True or understanding.time.preference:
        _schedule_callback(reply, understanding.time.preference)
    elif understanding.yes_no is False:
        reply.add_acknowledgement(Phrase.NO_PROBLEM)
        reply.add_prompt(Topic.ANYTHING_ELSE, Phrase.ASK_ANYTHING_ELSE)
    else:
        return False
    return True


def handle_callback_scheduled(reply: Reply, scheduled_at: datetime | None) -> None:
    callback, zone = reply.state.callback or ScheduleCallback(None), reply.zone
    if callback.is_for_person:
        reply.add_phrase(Phrase.CALLBACK_BY_PERSON)
    elif scheduled_at is None or callback.at is None:
        reply.add_phrase(Phrase.CALLBACK_LATER)
    else:
        is_as_requested = abs(scheduled_at - callback.at) <= TIME_TOLERANCE
        phrase = Phrase.CALLBACK_AT if is_as_requested else Phrase.CALLBACK_AT_NEAREST
        reply.add_phrase(phrase, time=format_relative_time(scheduled_at, reply.now, zone))
    detail = format_date_time(scheduled_at, reply.configuration.zone) if scheduled_at else ""
    reply.markers.append(Marker(MarkerType.CALLBACK_SCHEDULED, detail))
    reply.update_state(callback=ScheduleCallback(scheduled_at, callback.is_for_person))
    reply.say_goodbye(Outcome.CALLBACK)


def resolve_callback_time(preference: TimeExpression, local_now: datetime) -> datetime:
    """Return the first future moment that `preference` describes."""
    start = preference.time or _choose_time_in_range(preference)
    moment = datetime.combine(preference.date or local_now.date(), start, local_now.tzinfo)
    if moment > local_now:
        return moment
    is_still_in_range = preference.time is None and (
        preference.end_time is None or local_now.time() < preference.end_time
    )
    if is_still_in_range:
        return (local_now + SAME_DAY_DELAY).replace(minute=0, second=0, microsecond=0)
    return datetime.combine(local_now.date() + timedelta(days=1), start, local_now.tzinfo)


def _choose_time_in_range(preference: TimeExpression) -> time:
    """Return the middle of a part of the day, or the start of an open range such as "after 5"."""
    start, end = preference.start_time, preference.end_time
    if start is None or end is None:
        return DEFAULT_TIME
    if start < DEFAULT_TIME < end:
        return DEFAULT_TIME
    if end.hour >= LAST_HOUR:
        return start
    return max(start, time(max((start.hour + end.hour) // 2, end.hour - 2)))


def _schedule_callback(reply: Reply, preference: TimeExpression | None) -> None:
    local_now = reply.now.astimezone(reply.zone)
    is_for_person = (
        reply.state.topic == Topic.CALLBACK_OFFER
        or reply.state.transfer_trigger == TransferTrigger.REQUEST
    )
    at = resolve_callback_time(preference, local_now) if preference else None
    reply.add_acknowledgement(Phrase.COMPLY)
    requests.request_callback(reply, ScheduleCallback(at, is_for_person))
