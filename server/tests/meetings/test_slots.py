from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from django.utils import timezone
from hypothesis import given
from hypothesis import strategies as st

from leadline.core.schedules import WEEKDAYS, WeeklySchedule
from leadline.core.updates import save_changes
from leadline.meetings.models import MEETING_DURATION
from leadline.meetings.slots import (
    exclude_overlapping,
    find_free_slots,
    find_lead_slots,
    is_within_hours,
    iterate_slots,
)
from tests.factories.meetings import MeetingFactory
from tests.factories.organisations import OFFICE_HOURS, MemberFactory
from tests.meetings.support import parse_local_time
from tests.support import create_client

NEW_YORK = ZoneInfo("America/New_York")
ALL_DAY = {day: ["00:00", "24:00"] for day in WEEKDAYS}
ONE_DAY = timedelta(days=1)

clock_times = st.integers(0, 96).map(lambda index: f"{index // 4:02d}:{index % 4 * 15:02d}")
day_hours = st.lists(clock_times, min_size=2, max_size=2, unique=True).map(sorted)
zone_names = ["America/New_York", "America/Santiago", "Asia/Kathmandu", "Australia/Lord_Howe"]
schedules = st.builds(
    WeeklySchedule,
    st.dictionaries(st.sampled_from(WEEKDAYS), day_hours),
    st.sampled_from(zone_names).map(ZoneInfo),
)
instants = st.integers(0, 365 * 96).map(
    lambda index: datetime(2027, 1, 1, tzinfo=UTC) + timedelta(minutes=15 * index)
)
minutes_of_morning = st.integers(0, 240).map(
    lambda minutes: datetime(2027, 1, 13, 9, tzinfo=UTC) + timedelta(minutes=minutes)
)


def list_day_slots(hours, day, zone=NEW_YORK):
    start = parse_local_time("00:00", day, zone.key)
    interval = (start.astimezone(UTC), (start + ONE_DAY).astimezone(UTC))
    return list(iterate_slots(WeeklySchedule(hours, zone), *interval))


def find_tomorrow_slots(lead):
    return find_lead_slots(
        lead,
        organisation_id=lead.organisation_id,
        starts_from=parse_local_time("00:00"),
        period=ONE_DAY,
    )


def get_slot_days(member, **query):
    days = create_client(member).get("/meetings/slots", query).json()["days"]
    return {day["date"]: [datetime.fromisoformat(slot) for slot in day["slots"]] for day in days}


@given(schedules, instants)
def test_slots_are_exactly_the_bookable_half_hours(schedule, start):
    candidates = [start + timedelta(minutes=15 * index) for index in range(7 * 96)]
    expected_slots = [
        candidate
        for candidate in candidates
        if candidate.astimezone(schedule.zone).minute in (0, 30)
        and is_within_hours(schedule, candidate)
    ]

    assert list(iterate_slots(schedule, start, start + timedelta(days=7))) == expected_slots


@given(st.lists(minutes_of_morning), st.lists(minutes_of_morning).map(sorted))
def test_slot_is_kept_exactly_when_it_overlaps_no_meeting(slots, start_times):
    expected_slots = [
        slot for slot in slots if all(abs(slot - time) >= MEETING_DURATION for time in start_times)
    ]

    assert exclude_overlapping(slots, start_times) == expected_slots


@pytest.mark.parametrize(
    ("zone_name", "day", "expected_hour"),
    [
        ("America/New_York", "2027-03-12", 14),
        ("America/New_York", "2027-03-15", 13),
        ("America/Phoenix", "2027-03-12", 16),
        ("America/Phoenix", "2027-03-15", 16),
    ],
)
def test_first_slot_follows_the_zone_across_a_clock_change(zone_name, day, expected_hour):
    assert list_day_slots(OFFICE_HOURS, day, ZoneInfo(zone_name))[0].hour == expected_hour


def test_skipped_hour_has_no_slot():
    slots = list_day_slots(ALL_DAY, "2027-03-14")

    assert len(slots) == 46
    assert 2 not in {slot.astimezone(NEW_YORK).hour for slot in slots}


def test_repeated_hour_has_its_slots_twice():
    assert len(list_day_slots(ALL_DAY, "2027-11-07")) == 50


def test_past_slots_are_not_offered(clock, rep):
    clock.shift(timedelta(seconds=1))

    slots = find_free_slots([rep], starts_from=timezone.now() - ONE_DAY)

    assert slots[0] == parse_local_time("10:30", "2027-01-12")


def test_representative_who_is_away_still_has_slots(rep, lead):
    save_changes(rep, {"away": True})

    assert len(find_tomorrow_slots(lead)) == 16


def test_lead_is_offered_only_the_slots_of_its_owner(rep, other_rep, lead):
    save_changes(rep, {"availability": {"wed": ["13:00", "13:30"]}})

    assert find_tomorrow_slots(lead) == [parse_local_time("13:00")]


def test_lead_is_offered_any_slot_when_its_owner_has_none(rep, other_rep, lead):
    save_changes(rep, {"availability": {}})

    assert len(find_tomorrow_slots(lead)) == 16


def test_slot_stays_free_until_every_representative_is_booked(rep, other_rep):
    for member, clock_time in [(rep, "09:00"), (other_rep, "09:00"), (rep, "09:30")]:
        MeetingFactory(rep=member, starts_at=parse_local_time(clock_time))

    slots = find_free_slots([rep, other_rep], starts_from=parse_local_time("00:00"))

    assert slots[0] == parse_local_time("09:30")


def test_slots_exclude_the_other_meetings_of_the_lead(other_rep, lead):
    meeting = MeetingFactory(rep=other_rep, lead=lead, starts_at=parse_local_time("09:00"))

    assert meeting.starts_at not in find_tomorrow_slots(lead)


def test_slot_days_omit_closed_days(rep):
    assert list(get_slot_days(rep, fromDate="2027-01-15", dayCount=4)) == [
        "2027-01-15",
        "2027-01-18",
    ]


def test_slot_days_keep_a_fully_booked_day(rep, meeting):
    save_changes(rep, {"availability": {"wed": ["10:00", "10:30"]}})

    assert get_slot_days(rep, dayCount=7) == {"2027-01-13": []}


def test_slot_days_for_a_reschedule_include_the_current_time(manager, meeting):
    assert meeting.starts_at in get_slot_days(manager, meetingId=meeting.id)["2027-01-13"]


def test_slot_days_in_the_past_are_empty(rep):
    assert get_slot_days(rep, fromDate="2026-01-05") == {}


@pytest.mark.parametrize("rep_count", [1, 20])
def test_slot_query_count_is_constant(manager, rep_count, django_assert_num_queries):
    for rep in MemberFactory.create_batch(rep_count, organisation=manager.organisation):
        MeetingFactory(rep=rep)
    client = create_client(manager)

    with django_assert_num_queries(5):
        client.get("/meetings/slots")
