"""Reads the times that a customer rules out, and limits such as "not until Friday"."""

import re
from datetime import datetime, time, timedelta

from leadline.conversation.interpreter import TimeExpression, normalize_text, parse_time_expression
from leadline.conversation.understanding.types import TimeReply

UNSUITABLE = re.compile(
    r"\b(?:not(?! (?:until|till|before|after|mind|sure|know))|busy(?! (?:until|till))|away|except"
    r"|no good|is out|(?<!not )bad|too (?:early|late|soon)|i (?:am at )?work|out of town"
    r"|anything but)\b"
    # Another commitment: "I have a class at 11", but not "Can I have a meeting at 11?"
    r"|(?<!can )(?<!could )(?<!may )\b(?:i|we|he|she|my \w+) (?:already )?"
    r"(?:ha(?:ve|s)(?: got)?|got)"
    r" (?:\w+ ){0,2}(?:appointment|meeting|practice|class|thing|plan|conflict|game|shift|flight)"
)
# The date parser ignores a time that is ruled out, so these words are removed first.
NEGATING_WORDS = re.compile(
    r"\b(?:\w+n['’]?t|not|cannot|no|busy|except|but|bad|out|too|work|instead of)\b", re.IGNORECASE
)
UNAVAILABLE_UNTIL = re.compile(
    r"\b(?:work(?:ing)?|busy|away|out|town|gone|vacation|holiday|travell?ing|tied up|booked|class"
    r"|school|meetings?|office|not(?: \w+){0,3}) (?:until|till|til|through)\b"
)
AVAILABLE_UNTIL = re.compile(r"\b(?<!not )(?:free|available|can do|works)\b.*\b(?:until|till)\b")
AFTER_DAY = re.compile(r"(?<!day )(?<!week )(?<!not )\bafter (?:the (?!weekend)|\w+day\b)")
ALTERNATIVE_BOUNDARY = re.compile(r"\s+(?:or|nor|and)\s+", re.IGNORECASE)
PERIOD_AFTER_BOUNDARY = timedelta(days=7)


def read_exclusions(segments: list[str], local_now: datetime) -> tuple[TimeExpression, ...]:
    """Return each time that `segments` rule out: two in "I can't do today or tomorrow"."""
    parts = [
        NEGATING_WORDS.sub("", part)
        for segment in segments
        for part in ([segment] if "between" in segment else ALTERNATIVE_BOUNDARY.split(segment))
    ]
    exclusions = tuple(filter(None, (parse_time_expression(part, local_now) for part in parts)))
    # Said on a Tuesday, "not Tuesday" is parsed as next week's, and also rules out today.
    if TimeExpression(local_now.date() + timedelta(days=7)) in exclusions:
        exclusions += (TimeExpression(local_now.date()),)
    return exclusions


def read_boundary(segments: list[str], local_now: datetime) -> TimeReply | None:
    """Read a boundary: "I work until 4", "I'm free until 2", "after the 20th"."""
    timed = [
        (normalize_text(segment), expression)
        for segment in segments
        if (expression := parse_time_expression(segment, local_now))
    ]
    if len(timed) != 1:
        return None
    text, end = timed[0]
    if AVAILABLE_UNTIL.search(text) and end.time:
        return TimeReply(TimeExpression(end.date, start_time=time.min, end_time=end.time))
    is_after_day = bool(AFTER_DAY.search(text)) and not (end.time or end.start_time)
    if not (is_after_day or UNAVAILABLE_UNTIL.search(text)) or AVAILABLE_UNTIL.search(text):
        return None
    if end_time := end.time or end.start_time:
        return TimeReply(
            preference=TimeExpression(end.date, start_time=end_time, end_time=time.max),
            exclusions=(TimeExpression(end.date, start_time=time.min, end_time=end_time),),
        )
    if end.date is None:
        return None
    # "Not until Friday" includes Friday; someone "away until Friday" may be travelling on it.
    is_inclusive = bool(re.search(r"\bnot\b", text)) or end.end_date is not None
    first_day = end.date + timedelta(days=0 if is_inclusive else 1)
    return TimeReply(
        preference=TimeExpression(first_day, first_day + PERIOD_AFTER_BOUNDARY),
        exclusions=(TimeExpression(local_now.date(), first_day - timedelta(days=1)),),
    )
