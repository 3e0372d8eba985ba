from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from leadline.calls.eligibility import find_call_blocker
from leadline.core.updates import save_changes
from tests.factories.calls import CallFactory, create_due_lead
from tests.factories.leads import DoNotCallEntryFactory

DENVER_NUMBER = "+13035550142"
SATURDAY_NOON = datetime(2027, 1, 16, 17, 0, tzinfo=UTC)


def get_code(lead, **options):
    blocker = find_call_blocker(lead, **options)
    return blocker and blocker.code


def create_past_calls(lead, hours_ago, **fields):
    for hour_count in hours_ago:
        started_at = timezone.now() - timedelta(hours=hour_count)
        CallFactory(organisation=lead.organisation, lead=lead, started_at=started_at, **fields)


def test_due_lead_may_be_called(lead):
    assert find_call_blocker(lead) is None


@pytest.mark.parametrize("is_manual", [False, True])
@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({"consented_at": None}, "no_consent"),
        ({"is_test": True}, "test_lead"),
        ({"is_superseded": True}, "superseded"),
        ({"timezone": "America/Denver"}, "outside_calling_window"),
    ],
)
def test_rule_binds_follow_up_and_call_now(lead, changes, expected_code, is_manual):
    save_changes(lead, changes)

    assert get_code(lead, is_manual=is_manual) == expected_code


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({"stage": "won"}, "stage_closed"),
        ({"stage": "qualified"}, "stage_closed"),
        ({"follow_up_paused": True}, "paused"),
        ({"attempts": 3}, "attempts_exhausted"),
        ({"next_call_at": None}, "not_scheduled"),
    ],
)
def test_rule_binds_only_follow_up(lead, changes, expected_code):
    save_changes(lead, changes)

    assert (get_code(lead), get_code(lead, is_manual=True)) == (expected_code, None)


def test_do_not_call_number_is_blocked(lead):
    DoNotCallEntryFactory(organisation=lead.organisation, phone=lead.phone)

    assert get_code(lead, is_manual=True) == "do_not_call"


def test_another_organisations_do_not_call_list_does_not_apply(lead):
    DoNotCallEntryFactory(phone=lead.phone)

    assert get_code(lead) is None


def test_requested_callback_is_allowed_in_any_stage(lead):
    save_changes(lead, {"stage": "meeting_booked", "callback_requested": True})

    assert get_code(lead) is None


@pytest.mark.parametrize(
    ("changes", "expected_message"),
    [
        ({"active": False}, "Ava is switched off."),
        ({"phone_number": None}, "Ava has no phone number to call from."),
        (
            {"active": False, "archived_at": SATURDAY_NOON},
            "There is no active agent to make the call.",
        ),
    ],
)
def test_agent_that_cannot_call_is_explained(agent, lead, changes, expected_message):
    save_changes(agent, changes)

    assert find_call_blocker(lead, is_manual=True).message == expected_message


def test_reason_gives_the_leads_local_time(agent, clock):
    clock.shift(timedelta(minutes=-20))

    blocker = find_call_blocker(create_due_lead(agent, phone=DENVER_NUMBER))

    assert blocker.message == "It is 7:40 AM in Denver. Calling today at 9 AM their time."
    assert blocker.retry_at == datetime(2027, 1, 12, 16, 0, tzinfo=UTC)


def test_nobody_is_called_on_sunday(lead, clock):
    clock.move_to(SATURDAY_NOON + timedelta(days=1))

    assert find_call_blocker(lead, is_manual=True).message == (
        "It is Sunday in New York. You can call tomorrow at 9 AM their time."
    )


def test_call_now_ignores_business_hours(lead, clock):
    clock.move_to(SATURDAY_NOON)

    assert (get_code(lead), get_code(lead, is_manual=True)) == ("outside_business_hours", None)


def test_agent_that_ignores_business_hours_still_obeys_the_window(agent, lead, clock):
    save_changes(agent, {"call_window_respect": False})

    clock.move_to(SATURDAY_NOON)
    code_at_noon = get_code(lead)
    clock.shift(timedelta(hours=8))

    assert (code_at_noon, get_code(lead)) == (None, "outside_calling_window")


def test_hours_that_never_overlap_are_explained(lead):
    save_changes(lead, {"timezone": "Asia/Shanghai"})

    assert get_code(lead) == "no_common_hours"


def test_live_inbound_call_blocks_the_number(lead):
    CallFactory(
        organisation=lead.organisation, lead=lead, direction="inbound", status="in_progress"
    )

    assert get_code(lead, is_manual=True) == "call_in_progress"


def test_number_gets_three_calls_in_24_hours(lead):
    create_past_calls(lead, [1, 5, 20, 30])

    blocker = find_call_blocker(lead, is_manual=True)

    assert (blocker.code, blocker.retry_at) == ("number_limit", timezone.now() + timedelta(hours=4))


def test_provider_faults_do_not_count_towards_the_numbers_limit(lead):
    create_past_calls(lead, [1, 2, 3], status="failed", failure="provider_fault")

    assert get_code(lead) is None


def test_concurrency_limit_blocks_call_now(settings, lead):
    settings.CALL_CONCURRENCY_LIMIT = 1
    CallFactory(organisation=lead.organisation, status="in_progress")

    assert get_code(lead, is_manual=True) == "concurrency_limit"


def test_daily_limit_resets_at_the_organisations_midnight(settings, lead):
    settings.CALL_DAILY_LIMIT = 1
    create_past_calls(lead, [10.5])
    code_after_yesterdays_call = get_code(lead)

    create_past_calls(lead, [9.5])

    assert (code_after_yesterdays_call, get_code(lead)) == (None, "daily_limit")
