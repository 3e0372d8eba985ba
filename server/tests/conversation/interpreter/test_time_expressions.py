from datetime import date, datetime, time
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from leadline.conversation.interpreter import TimeExpression, parse_time_expression

ZONE = ZoneInfo("America/Denver")
MONDAY_MORNING = datetime(2027, 1, 11, 10, 0, tzinfo=ZONE)


def parse_text(text):
    return parse_time_expression(text, MONDAY_MORNING)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("tomorrow", date(2027, 1, 12)),
        ("wendsday", date(2027, 1, 13)),
        ("Monday", date(2027, 1, 18)),
        ("next Thursday", date(2027, 1, 21)),
        ("a week from Tuesday", date(2027, 1, 19)),
        ("on the fifth", date(2027, 2, 5)),
        ("January second", date(2028, 1, 2)),
        ("2/14", date(2027, 2, 14)),
    ],
)
def test_parses_date(text, expected):
    assert parse_text(text) == TimeExpression(date=expected)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("two thirty p m", time(14, 30)),
        ("ten oh five", time(10, 5)),
        ("at three", time(15)),
        ("around nine", time(9)),
        ("quarter to twelve", time(11, 45)),
        ("noon", time(12)),
        ("nine in the evening", time(21)),
        ("8.30pm", time(20, 30)),
    ],
)
def test_parses_time(text, expected):
    assert parse_text(text) == TimeExpression(time=expected)


@pytest.mark.parametrize(
    ("text", "start_time", "end_time"),
    [
        ("between two and four", time(14), time(16)),
        ("from 11 to 1", time(11), time(13)),
        ("two thirty to three thirty", time(14, 30), time(15, 30)),
        ("after five", time(17), time(23, 59)),
        ("in the morning", time(8), time(12)),
    ],
)
def test_parses_time_range(text, start_time, end_time):
    assert parse_text(text) == TimeExpression(start_time=start_time, end_time=end_time)


def test_parses_range_of_days():
    assert parse_text("next week") == TimeExpression(date(2027, 1, 18), date(2027, 1, 24))


def test_delay_is_elapsed_time_across_daylight_saving_change():
    expression = parse_time_expression("in an hour", datetime(2027, 3, 14, 1, 30, tzinfo=ZONE))

    assert expression == TimeExpression(date=date(2027, 3, 14), time=time(3, 30))


def test_correction_replaces_only_restated_part():
    expected = TimeExpression(date=date(2027, 1, 12), time=time(15))

    assert parse_text("Tuesday at two, I mean three") == expected


@pytest.mark.parametrize(
    "text", ["I can't do Tuesday, how about Friday", "tuesday doesn't work but friday does"]
)
def test_ignores_excluded_day(text):
    assert parse_text(text) == TimeExpression(date=date(2027, 1, 15))


@pytest.mark.parametrize(
    "text", ["good morning", "about 200 dollars", "the second one", "that one works", "February 30"]
)
def test_other_text_has_no_time(text):
    assert parse_text(text) is None


@pytest.mark.parametrize(("hour", "expected"), [(11, False), (12, True), (16, False)])
def test_daypart_is_half_open(hour, expected):
    expression = parse_text("some time Thursday afternoon")

    assert expression.contains(datetime(2027, 1, 14, hour, tzinfo=ZONE)) is expected


WORDS = ["at", "to", "past", "the", "31st", "0", "12", "99", "pm", "feb", "in", "weeks", "quarter"]


@settings(max_examples=100, derandomize=True, deadline=None)
@given(st.lists(st.sampled_from(WORDS), max_size=8))
def test_date_without_year_is_never_past(words):
    expression = parse_text(" ".join(words)) or TimeExpression()

    assert expression.date is None or expression.date >= MONDAY_MORNING.date()


@pytest.mark.parametrize("text", ["at nine tonight", "8 o'clock, I mean 9 this evening"])
def test_bare_hour_before_day_is_time(text):
    assert parse_text(text) == TimeExpression(date=date(2027, 1, 11), time=time(21))


def test_change_request_gives_new_time():
    assert parse_text("move it from 3 pm to 4 pm") == TimeExpression(time=time(16))
