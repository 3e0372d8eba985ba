"""Spoken dates, times, ranges and parts of the day, resolved against a reference time."""

import datetime as dt
import re
from dataclasses import dataclass, replace

from .clock_times import extract_time
from .dates import WEEKDAY_PATTERN, extract_date
from .lexicon import correct_spelling
from .numerals import convert_numerals, split_corrections


@dataclass(frozen=True)
class TimeExpression:
    """Local wall-clock values; a part that the speaker did not state is None.

    `end_date` is inclusive and set only for several days ("next week"). `time` excludes
    `start_time` and `end_time`, which bound a half-open range.
    """

    date: dt.date | None = None
    end_date: dt.date | None = None
    time: dt.time | None = None
    start_time: dt.time | None = None
    end_time: dt.time | None = None

    def contains(self, moment: dt.datetime) -> bool:
        """Return whether `moment`, in the speaker's zone, satisfies every stated part."""
        if self.date and not self.date <= moment.date() <= (self.end_date or self.date):
            return False
        if self.start_time is not None and self.end_time is not None:
            return self.start_time <= moment.time() < self.end_time
        return self.time in (None, moment.time())


_CALENDAR_WORDS = [
    "monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday", "tomorrow",
    "today", "tonight", "morning", "afternoon", "evening", "january", "february", "august",
    "september", "october", "november", "december",
]  # fmt: skip
_DAY_OR_DAYPART = (
    rf"(?:(?:on|in|the|this|next|at) )*(?:{WEEKDAY_PATTERN}|today|tomorrow|tonight|week"
    r"|mornings?|afternoons?|evenings?|\d\d?(?::\d\d)?(?: ?[ap]m|st|nd|rd|th)?)\b"
)
_EXCLUDED = rf"{_DAY_OR_DAYPART}(?: (?:or )?{_DAY_OR_DAYPART}){{0,3}}"
_REWRITES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        (r"(?<![a-z])([ap])(?:\. ?| )m\b\.?", r"\1m"),
        (r"(?<=\d)([ap])\b", r"\1m"),
        (r"(?<=[a-z])'s\b|\b1:1\b|\b1 on 1\b|\bgood (?:morning|afternoon|evening|night)\b", ""),
        (r"\b(?:tmrw?|tmw|tomm?)\b(?= at| morning| afternoon|$)|\btmrw\b", "tomorrow"),
        (r"\btonite\b", "tonight"),
        (r"\bafter (?:the|this) weekend\b", "monday"),
        (r"\bnot tomorrow,? (?:but )?the day after\b(?! tomorrow)", "day after tomorrow"),
        (r"\b(?:a )?couple(?: of)?\b", "2"),
        (r"\ba few\b", "3"),
        (r"\b(?:a )?fortnight\b", "2 weeks"),
        (r"\bhalf (?:an )?hour\b|\ba half hour\b", "30 minutes"),
        (r"\b(?:a )?quarter of an hour\b", "15 minutes"),
        (r"\b(?:an?|another) (?=hour|minute|day|week|month)", "1 "),
        (r"\b(\d+) (?:hours? and a half|and a half hours?)\b", r"\1.5 hours"),
        (r"\b(of )?the week\b(?! after)", r"\1this week"),
        # Times that the speaker rules out: "I can't do Monday", "Friday doesn't work".
        (
            r"\b(?:not|(?:can'?t|cannot|can not) (?:do|make(?: it)?|talk)|busy|except|instead of"
            rf"|rather than|anything but) {_EXCLUDED}",
            "",
        ),
        (
            rf"\b{_EXCLUDED} (?:(?:does ?n[o']?t|won'?t|will not|don'?t) work"
            r"|(?:is|are)(?: not|n'?t| no| bad| too| out))\b",
            "",
        ),
        (
            rf"\b((?:chang|mov|switch|push|reschedul)\w*(?: \w+){{0,3}}) from {_EXCLUDED} to\b",
            r"\1 for",
        ),
        (r"[,;!?()]|\.(?!\d)", " "),
        (r"\s+", " "),
    ]
]
_DURATION = r"(?P<count>\d{1,3}(?:\.\d)?) ?(?P<unit>hour|hr|min)(?:ute)?s?\b"
_DELAYS = [
    re.compile(
        r"\b(?:in|after|give (?:me|us)) (?:about |around |like |maybe |another |\d+ (?:or|to) )*"
        rf"{_DURATION}(?: (?:and )?(?P<minutes>\d\d?) min)?"
    ),
    re.compile(rf"\b{_DURATION} (?:from now|later)"),
]


def parse_time_expression(text: str, reference_time: dt.datetime) -> TimeExpression | None:
    """Return the day and time that `text` states, or None if it states neither.

    `reference_time` is the speaker's current local time. After a self-correction, the parts
    that are restated replace the earlier ones.
    """
    converted = re.sub(
        r"[a-z]{5,}",
        lambda word: correct_spelling(word[0], _CALENDAR_WORDS),
        convert_numerals(text),
    )
    expression = TimeExpression()
    for segment in split_corrections(converted):
        try:
            expression = _apply_segment(expression, segment, reference_time)
        except ValueError:
            return None
    return None if expression == TimeExpression() else expression


def _apply_segment(
    expression: TimeExpression, text: str, reference_time: dt.datetime
) -> TimeExpression:
    for pattern, replacement in _REWRITES:
        text = pattern.sub(replacement, text)
    if moment := _parse_delay(text, reference_time):
        return TimeExpression(date=moment.date(), time=dt.time(moment.hour, moment.minute))
    days, remainder = extract_date(text.strip(), reference_time.date())
    if days:
        expression = replace(expression, date=days.first, end_date=days.last)
    time = extract_time(" ".join(remainder.split()))
    if isinstance(time, tuple):
        return replace(expression, time=None, start_time=time[0], end_time=time[1])
    if time is not None:
        return replace(expression, time=time, start_time=None, end_time=None)
    return expression


def _parse_delay(text: str, reference_time: dt.datetime) -> dt.datetime | None:
    match = next(filter(None, (pattern.search(text) for pattern in _DELAYS)), None)
    if match is None:
        return None
    minutes = float(match["count"]) * (1 if match["unit"] == "min" else 60)
    delay = dt.timedelta(minutes=minutes + int(match.groupdict().get("minutes") or 0))
    if reference_time.tzinfo is None:
        return reference_time + delay
    # Elapsed time is added in UTC, so that it stays exact across a daylight saving change.
    return (reference_time.astimezone(dt.UTC) + delay).astimezone(reference_time.tzinfo)
