from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st

from leadline.leads.calling_hours import find_next_permitted_time
from tests.factories.leads import LeadFactory
from tests.factories.organisations import OrganisationFactory

NEW_YORK_PHONE = "+12125550137"
DENVER_PHONE = "+13035550137"
PHOENIX_PHONE = "+16025550137"
ZONELESS_PHONE = "+15550100200"


def parse_utc(text):
    return datetime.fromisoformat(text).replace(tzinfo=UTC)


def find_time(earliest, *, respect_business_hours=False, **lead_fields):
    lead = LeadFactory.build(**lead_fields)
    return find_next_permitted_time(lead, earliest, respect_business_hours=respect_business_hours)


@pytest.mark.parametrize(
    ("phone", "earliest", "expected"),
    [
        pytest.param(NEW_YORK_PHONE, "2027-03-12 06:00", "2027-03-12 14:00", id="before DST"),
        pytest.param(NEW_YORK_PHONE, "2027-03-15 06:00", "2027-03-15 13:00", id="during DST"),
        pytest.param(DENVER_PHONE, "2027-03-15 06:00", "2027-03-15 15:00", id="Denver"),
        pytest.param(PHOENIX_PHONE, "2027-03-15 06:00", "2027-03-15 16:00", id="Phoenix"),
        pytest.param(NEW_YORK_PHONE, "2027-01-13 01:00", "2027-01-13 14:00", id="20:00 is closed"),
        pytest.param(NEW_YORK_PHONE, "2027-01-17 16:00", "2027-01-18 14:00", id="Sunday"),
        pytest.param(ZONELESS_PHONE, "2027-01-12 06:00", "2027-01-12 14:00", id="no zone"),
    ],
)
def test_call_rolls_forward_to_the_leads_local_window(phone, earliest, expected):
    assert find_time(parse_utc(earliest), phone=phone) == parse_utc(expected)


def test_stated_zone_overrides_the_numbers_zone():
    permitted_at = find_time(
        parse_utc("2027-01-12 06:00"), phone=NEW_YORK_PHONE, timezone="America/Los_Angeles"
    )

    assert permitted_at == parse_utc("2027-01-12 17:00")


def test_number_of_several_zones_waits_for_all_of_them():
    australian_mobile = "+61491570156"

    permitted_at = find_time(parse_utc("2027-01-11 22:00"), phone=australian_mobile)

    assert permitted_at.astimezone(ZoneInfo("Australia/Perth")).hour >= 9


def test_business_hours_postpone_a_saturday_call():
    permitted_at = find_time(
        parse_utc("2027-01-16 16:00"), phone=NEW_YORK_PHONE, respect_business_hours=True
    )

    assert permitted_at == parse_utc("2027-01-18 14:00")


def test_hours_that_never_overlap_give_no_time():
    organisation = OrganisationFactory.build(business_hours={"mon": ["01:00", "05:00"]})

    permitted_at = find_time(
        parse_utc("2027-01-12 06:00"),
        phone=NEW_YORK_PHONE,
        organisation=organisation,
        respect_business_hours=True,
    )

    assert permitted_at is None


@given(
    minute_offset=st.integers(0, 365 * 24 * 60),
    zone_name=st.sampled_from(["America/New_York", "Europe/London", "Australia/Lord_Howe"]),
)
def test_permitted_time_is_always_inside_the_local_window(minute_offset, zone_name):
    earliest = parse_utc("2027-01-01 00:00") + timedelta(minutes=minute_offset)

    permitted_at = find_time(earliest, timezone=zone_name)

    local_time = permitted_at.astimezone(ZoneInfo(zone_name))
    assert permitted_at >= earliest
    assert 9 <= local_time.hour < 20
    assert local_time.isoweekday() != 7
