"""Calendar days in text whose numerals are digits."""

import calendar
import datetime as dt
import re
from collections.abc import Callable
from typing import NamedTuple


class DateRange(NamedTuple):
    """One day, or the days from `first` to `last` inclusive."""

    first: dt.date
    last: dt.date | None = None


_WEEKDAYS = ["mon", "tue", "wed", "thu", "fri", "sat", "sun"]
_MONTHS = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"]
WEEKDAY_PATTERN = (
    r"(?:(?:mon|tues|wednes|thurs|fri|satur|sun)days?|mon|tues?|weds?|thu(?:rs?)?|fri"
    r"|(?<!i )(?<!we )sat|(?<!the )(?<!of )sun)"
)
_WEEKDAY = rf"(?P<weekday>{WEEKDAY_PATTERN})\b"
_MONTH = (
    r"(?P<month>jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may(?! (?:be|i|work|not)\b)|june?"
    r"|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\b"
)
_ORDINAL = r"(?:st|nd|rd|th)"
_DAY = rf"(?<![:\d])(?P<day>[0-3]?\d){_ORDINAL}?\b(?!:| ?[ap]m\b| oclock)"
_YEAR = r"(?: (?:of )?(?P<year>20 ?[1-9]\d)\b(?!:| ?[ap]m\b))?"
_WEEK = r"(?P<week>(?:this|next|the following|the coming) week|the week after(?: next)?)\b"
_NOT_A_DAY = r"(?! (?:1\b(?! ?[ap]m|:)|option|slot|time|choice|thing|floor|street|week|thought))"


def _add_days(day: dt.date, count: int) -> dt.date:
    return day + dt.timedelta(days=count)


def _add_months(day: dt.date, count: int) -> dt.date:
    year, month_index = divmod(day.year * 12 + day.month - 1 + count, 12)
    day_count = calendar.monthrange(year, month_index + 1)[1]
    return dt.date(year, month_index + 1, min(day.day, day_count))


def _get_month_end(day: dt.date) -> dt.date:
    return day.replace(day=calendar.monthrange(day.year, day.month)[1])


def _get_weekday(match: re.Match[str]) -> int:
    return _WEEKDAYS.index(match["weekday"][:3])


def _get_monday(week: str, today: dt.date) -> dt.date:
    week_count = 0 if week.startswith("this") else 2 if "after" in week else 1
    return _add_days(today, 7 * week_count - today.weekday())


def _resolve_calendar_date(match: re.Match[str], today: dt.date) -> DateRange:
    month_text, day = match["month"], int(match["day"])
    month = int(month_text) if month_text.isdigit() else _MONTHS.index(month_text[:3]) + 1
    if month > 12:
        month, day = day, month
    if match["year"]:
        return DateRange(dt.date(2000 + int(match["year"][-2:]), month, day))
    has_passed = (month, day) < (today.month, today.day)
    return DateRange(dt.date(today.year + has_passed, month, day))


def _resolve_day_of_month(match: re.Match[str], today: dt.date) -> DateRange:
    day = int(match["day"])
    is_next_month = "next" in match[0].partition(match["day"])[2] or day < today.day
    month = _add_months(today, int(is_next_month))
    if day > _get_month_end(month).day:
        month = _add_months(month, 1)
    return DateRange(month.replace(day=day))


def _resolve_weekday_of_week(match: re.Match[str], today: dt.date) -> DateRange:
    day = _add_days(_get_monday(match["week"], today), _get_weekday(match))
    return DateRange(day if day >= today else _add_days(day, 7))


def _resolve_nth_weekday(match: re.Match[str], today: dt.date) -> DateRange:
    month = _resolve_month(match, today).first.replace(day=1)
    first = _add_days(month, (_get_weekday(match) - month.weekday()) % 7)
    return DateRange(_add_days(first, 7 * (int(match["count"]) - 1)))


def _resolve_weekday(match: re.Match[str], today: dt.date) -> DateRange:
    """Resolve "next Tuesday" to the following calendar week, other forms to the nearest day."""
    if match["modifier"] in ("next", "following"):
        return DateRange(_add_days(_get_monday("next", today), _get_weekday(match)))
    day_count = (_get_weekday(match) - today.weekday()) % 7
    return DateRange(_add_days(today, day_count or (0 if match["modifier"] == "this" else 7)))


def _resolve_offset(match: re.Match[str], today: dt.date) -> DateRange:
    count, unit = int(match["count"]), match["unit"]
    origin_text = match.groupdict().get("origin") or ""
    origin = (extract_date(origin_text, today)[0] or DateRange(today)).first
    if unit == "month":
        return DateRange(_add_months(origin, count))
    return DateRange(_add_days(origin, count * (7 if unit == "week" else 1)))


def _resolve_week(match: re.Match[str], today: dt.date) -> DateRange:
    monday = _get_monday(match["week"], today)
    first, last = {"ear": (0, 1), "beg": (0, 1), "sta": (0, 1), "mid": (1, 3)}.get(
        (match["part"] or "")[:3], (3, 4) if match["part"] in ("late", "end") else (0, 6)
    )
    return DateRange(max(today, _add_days(monday, first)), max(today, _add_days(monday, last)))


def _resolve_weekend(match: re.Match[str], today: dt.date) -> DateRange:
    monday = _get_monday("next" if "next" in match[0] else "this", today)
    return DateRange(max(today, _add_days(monday, 5)), _add_days(monday, 6))


def _resolve_month(match: re.Match[str], today: dt.date) -> DateRange:
    name = match["month"]
    month_count = 1 if name == "next month" else (_MONTHS.index(name[:3]) + 1 - today.month) % 12
    first = _add_months(today.replace(day=1), month_count)
    return DateRange(max(today, first), _get_month_end(first))


def _resolve_relative_day(match: re.Match[str], today: dt.date) -> DateRange:
    return DateRange(_add_days(today, 2 if "after" in match[0] else int("tomorrow" in match[0])))


_OFFSET = r"(?P<count>\d{1,3}) (?:more )?(?P<unit>day|week|month)s?"
# The most specific form comes first; the first match wins.
_RULES: list[tuple[str, Callable[[re.Match[str], dt.date], DateRange]]] = [
    (r"(?P<year>20\d\d)[-/](?P<month>\d\d?)[-/](?P<day>\d\d?)\b", _resolve_calendar_date),
    (
        r"(?<!/)(?!24/7)(?P<month>\d\d?)/(?P<day>\d\d?)(?:/(?P<year>(?:20)?\d\d))?\b",
        _resolve_calendar_date,
    ),
    (r"(?P<month>\d\d?)-(?P<day>\d\d?)-(?P<year>20\d\d)\b", _resolve_calendar_date),
    (rf"(?P<count>[1-4]){_ORDINAL} {_WEEKDAY} (?:of|in) {_MONTH}", _resolve_nth_weekday),
    (rf"(?=\d+{_ORDINAL}){_DAY} (?:day )?(?:of )?{_MONTH}{_YEAR}", _resolve_calendar_date),
    (rf"{_MONTH}[ -]?(?:the )?{_DAY}{_YEAR}", _resolve_calendar_date),
    (rf"(?<!at ){_DAY}[ -](?:of )?{_MONTH}{_YEAR}", _resolve_calendar_date),
    (
        rf"(?:(?:the|on|{WEEKDAY_PATTERN}) |(?=\d+\w\w of)|(?=(?:[4-9]|\d\d){_ORDINAL}))"
        rf"(?P<day>[0-3]?\d){_ORDINAL}\b{_NOT_A_DAY}(?: (?:of )?(?:this|next) month)?",
        _resolve_day_of_month,
    ),
    (
        rf"{_OFFSET} (?:from|after) (?P<origin>now|today|tomorrow|(?:\w+ )?{WEEKDAY_PATTERN})\b",
        _resolve_offset,
    ),
    (rf"{_WEEKDAY}(?=.*?\b{_WEEK})", _resolve_weekday_of_week),
    (rf"{_WEEK}(?=.*?\b{_WEEKDAY})", _resolve_weekday_of_week),
    (r"(?:day after )?tomorrow\b", _resolve_relative_day),
    (rf"(?:(?P<modifier>this|next|following) )?{_WEEKDAY}", _resolve_weekday),
    (r"(?:today|(?=tonight|this (?:morning|afternoon|evening)))", _resolve_relative_day),
    (rf"(?:in|after|give (?:me|it|us)) (?:about |another )?{_OFFSET}\b", _resolve_offset),
    (
        rf"(?:(?P<part>early|beginning|start|mid|middle|late|end) (?:of )?)?{_WEEK}",
        _resolve_week,
    ),
    (r"(?:next )?weekends?\b", _resolve_weekend),
    (r"(?P<month>next month)\b", _resolve_month),
    (rf"(?:in|until|next) {_MONTH}", _resolve_month),
]
_COMPILED_RULES = [(re.compile(rf"\b{pattern}"), resolve) for pattern, resolve in _RULES]


def extract_date(text: str, today: dt.date) -> tuple[DateRange | None, str]:
    """Return the day that `text` states, and `text` without it.

    A day without a year or month is its next occurrence from `today`. Numeric dates are read
    month first. Raises ValueError for a day that does not exist, such as February 30.
    """
    for pattern, resolve in _COMPILED_RULES:
        if match := pattern.search(text):
            # "_date_" marks the position, since a number beside a date is a time.
            return resolve(match, today), f"{text[: match.start()]} _date_ {text[match.end() :]}"
    return None, text
