"""Times of day in text whose numerals are digits."""

import datetime as dt
import re

TimeRange = tuple[dt.time, dt.time]

_END_OF_DAY = dt.time(23, 59)
# An hour without a stated half of the day is read as business hours: 8 to 11 in the morning.
_FIRST_MORNING_HOUR = 8
_DAYPART_HOURS = {
    r"1st thing|early (?:in the )?morning": (8, 10),
    r"(?:late|later) (?:in the |this )?morning|before lunch": (10, 12),
    r"mid[- ]?morning": (9, 11),
    r"early (?:in the |this )?afternoon": (12, 14),
    r"mid[- ]?afternoon": (14, 16),
    r"(?:late|later) (?:in the |this )?afternoon|end of (?:the )?day|late in the day": (15, 18),
    r"after lunch": (13, 16),
    r"after (?:work|hours|dinner)": (17, 20),
    r"lunch(?: ?time| break)?": (12, 13),
    r"mornings?": (8, 12),
    r"afternoons?": (12, 16),
    r"evenings?|(?:to)?night": (16, 20),
}
_REWRITES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        (r"\b(?:12 )?(?:noon|mid-?day)(?:ish)?\b", "12:00 pm"),
        (r"\b(?:12 )?midnight\b", "12:00 am"),
        (r"\b(\d\d?) (?:oh|o) (\d)\b", r"\1:0\2"),
        (r"(?<![:\d])([01]?\d|2[0-3])[ .]([0-5]\d)(?![\d:]|\w\w\b(?<![ap]m)| min| past)", r"\1:\2"),
        (r"\bthe (\d\d?):31\b", r"\1:30"),  # "the two thirty one"
        (r"\b(\d\d?)([0-5]\d)(?= ?[ap]m\b| hours)", r"\1:\2"),
        (r"\b(at|around) (1?\d)([03]0|[14]5)\b(?! \d| \w+ (?:street|avenue|road))", r"\1 \2:\3"),
        (r"(?<![:\d])(\d\d?) oclock\b", r"\1:00"),
        (r"\b(\d\d?)(?::00)? and (?:a )?half\b", r"\1:30"),
        (r"\bhalf (?:past |after )?(\d\d?)\b(?::00)?", r"\1:30"),
    ]
]
_MINUTES_FROM_HOUR = re.compile(
    r"(?<![:\d])(?<!from )(?P<minutes>(?:a )?quarter|\d\d?(?P<unit> min(?:ute)?s?)?) "
    r"(?P<direction>past|after|to|till?|before|of) (?P<hour>\d\d?)(?::00)?(?![:\d])"
)
_NOT_A_TIME = (
    r"(?![\d:]|[.,]\d|st\b|nd\b|rd\b|th\b|%|k\b| ?(?:min|hour|day|week|month|year|people|person"
    r"|dollar|buck|percent|of\b|more|moment|second|2nd|square|bed|kid|employee|question))"
)


def _build_clock_pattern(name: str) -> str:
    return (
        rf"(?<![\w:$.])(?P<{name}>[01]?\d|2[0-3])(?::(?P<{name}_minute>[0-5]\d)(?::\d\d)?)?{_NOT_A_TIME}"
        rf"(?: ?(?P<{name}_half>[ap])m\b)?"
    )


_CLOCK = _build_clock_pattern("hour")
_DAYPART = r"(?:morning|afternoon|evening|night|tonight)"
_RANGE = re.compile(
    rf"(?P<between>between )?{_CLOCK}(?: (?:in the|this) (?P<start_daypart>{_DAYPART}))?"
    rf"(?: +_date_ +)?(?: ?- ?| ?(?:to|till?|until|through) |(?(between) ?and |(?!)))"
    rf"{_build_clock_pattern('end')}"
)
_OPEN_RANGE = re.compile(
    rf"\b(?:(?P<after>after|past|not (?:before|until)|later than)|before|by|no later than) {_CLOCK}"
)
# A bare number is a time only beside a word that marks it as one.
_POINTS = [
    re.compile(pattern)
    for pattern in [
        rf"(?=\d\d?(?::\d\d| ?[ap]m\b)){_CLOCK}",
        rf"{_CLOCK}(?= ?ish\b|-ish| sharp| +(?:in the |this |at |on |_date_ )* *{_DAYPART})",
        rf"\b(?:at|around|about|say|for|{_DAYPART}|do|try|make it|maybe|until) +{_CLOCK}",
        rf"\b_date_ +{_CLOCK}",
        rf"(?<!the )(?<!that )(?<!this )(?<![a-z]er )(?<![\dael]st )(?<!2nd )(?<!3rd ){_CLOCK}"
        r"(?= +(?:on +)?_date_| (?:works|is (?:fine|good|better)|would|sounds))",
        rf"{_CLOCK}(?= (?:eastern|central|mountain|pacific|[ecmp][sd]?t|gmt|utc|\w+ time)\b)",
        rf"^(?:(?:yes|yeah|no|okay|ok|then|the(?! 1\b)) )*{_CLOCK}(?: please| then| 1)?$",
    ]
]


def extract_time(text: str) -> dt.time | TimeRange | None:
    """Return the time of day or the range of times that `text` states."""
    for pattern, replacement in _REWRITES:
        text = pattern.sub(replacement, text)
    text = _MINUTES_FROM_HOUR.sub(_rewrite_minutes_from_hour, text)
    half = _find_half_of_day(text)
    if match := _RANGE.search(text):
        return _read_range(match, half)
    if match := _OPEN_RANGE.search(text):
        bound = _read_clock(match, "hour", half)
        return (bound, _END_OF_DAY) if match["after"] else (dt.time.min, bound)
    for pattern in _POINTS:
        if match := pattern.search(text):
            return _read_clock(match, "hour", half)
    for daypart, (start_hour, end_hour) in _DAYPART_HOURS.items():
        if re.search(rf"\b(?:{daypart})\b", text):
            return dt.time(start_hour), dt.time(end_hour)
    return None


def _rewrite_minutes_from_hour(match: re.Match[str]) -> str:
    """Rewrite "quarter to 4" as "3:45", leaving a range such as "2 to 4" unchanged."""
    is_quarter = "quarter" in match["minutes"]
    minutes = 15 if is_quarter else int(match["minutes"].split()[0])
    hour = int(match["hour"])
    if match["direction"] in ("past", "after"):
        return f"{hour}:{minutes:02}"
    is_offset = is_quarter or match["unit"] or minutes in (20, 25) or minutes == 10
    # "10 to 12" and "5 to 7" are ranges of hours; "10 to 4" is 3:50.
    if not is_offset or (match["minutes"] == "10" and hour in (11, 12)):
        return match[0]
    if hour == 12 and re.match(r" ?pm", match.string[match.end() :]):
        return f"11:{60 - minutes:02} am"
    return f"{hour - 1 or 12}:{60 - minutes:02}"


def _find_half_of_day(text: str) -> str | None:
    if re.search(r"\b(?:afternoon|evening|night|tonight|after (?:lunch|work)|the pm)", text):
        return "p"
    return "a" if re.search(r"\b(?:morning|the am\b)", text) else None


def _read_clock(match: re.Match[str], name: str, default_half: str | None) -> dt.time:
    hour, minute = int(match[name]), int(match[f"{name}_minute"] or 0)
    is_24_hour = hour > 12 or match[name].startswith("0")
    half = match[f"{name}_half"] or (None if is_24_hour or hour == 12 else default_half)
    if half is None and not is_24_hour:
        half = "a" if _FIRST_MORNING_HOUR <= hour < 12 else "p"
    if half and hour <= 12:
        hour = hour % 12 + (12 if half == "p" else 0)
    return dt.time(hour, minute)


def _read_range(match: re.Match[str], default_half: str | None) -> TimeRange:
    """Read both bounds; one without a half of the day takes the shortest forward reading."""
    end = _read_clock(match, "end", default_half)
    start_half = _find_half_of_day(match["start_daypart"] or "") or ("p" if end.hour > 11 else "a")
    start = _read_clock(match, "hour", start_half)
    if start >= end and not match["hour_half"]:
        start = _read_clock(match, "hour", "a")
    if start >= end and not match["end_half"]:
        end = _read_clock(match, "end", "p")
    return start, end if end > start else _END_OF_DAY
