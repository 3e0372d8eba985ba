from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st

from leadline.core.schedules import WEEKDAYS, WeeklySchedule, find_common_opening

OFFICE_HOURS = {day: ["09:00", "17:00"] for day in WEEKDAYS[:5]}
NEW_YORK = WeeklySchedule(OFFICE_HOURS, ZoneInfo("America/New_York"))
PHOENIX = WeeklySchedule(OFFICE_HOURS, ZoneInfo("America/Phoenix"))
FRIDAY_BEFORE_CLOCK_CHANGE = date(2027, 3, 12)
MONDAY_AFTER_CLOCK_CHANGE = date(2027, 3, 15)


@pytest.mark.parametrize(
    ("schedule", "day", "expected_utc_hour"),
    [
        (NEW_YORK, FRIDAY_BEFORE_CLOCK_CHANGE, 14),
        (NEW_YORK, MONDAY_AFTER_CLOCK_CHANGE, 13),
        (PHOENIX, FRIDAY_BEFORE_CLOCK_CHANGE, 16),
        (PHOENIX, MONDAY_AFTER_CLOCK_CHANGE, 16),
    ],
)
def test_opening_follows_the_zones_clock(schedule, day, expected_utc_hour):
    opens_at, _ = schedule.get_interval(day)

    assert opens_at.hour == expected_utc_hour


def test_closing_instant_is_closed():
    assert not NEW_YORK.is_open(datetime(2027, 3, 12, 22, tzinfo=UTC))


def test_schedule_without_days_never_opens():
    schedule = WeeklySchedule({}, ZoneInfo("UTC"))

    assert schedule.find_next_opening(datetime(2027, 3, 12, tzinfo=UTC)) is None


def test_schedules_that_never_overlap_have_no_common_opening():
    singapore = WeeklySchedule(OFFICE_HOURS, ZoneInfo("Asia/Singapore"))

    assert find_common_opening([NEW_YORK, singapore], datetime(2027, 1, 12, tzinfo=UTC)) is None


@given(st.integers(1_790_000_000, 1_830_000_000))
def test_common_opening_is_open_in_every_schedule(timestamp):
    start = datetime.fromtimestamp(timestamp, UTC)

    opening = find_common_opening([NEW_YORK, PHOENIX], start)

    assert opening >= start
    assert NEW_YORK.is_open(opening)
    assert PHOENIX.is_open(opening)
