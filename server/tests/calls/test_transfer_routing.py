from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from leadline.calls.transfers import close_transfer, find_transfer_target, offer_transfer
from leadline.core.updates import save_changes
from tests.factories.calls import CallFactory, create_transferred_call
from tests.factories.meetings import MeetingFactory
from tests.factories.organisations import MemberFactory
from tests.support import create_client, run_in_parallel


@pytest.fixture
def colleague(organisation):
    return MemberFactory(organisation=organisation, transfer_phone="+19175550102")


@pytest.fixture
def call(organisation):
    return CallFactory(organisation=organisation, status="in_progress")


def offer_call(call):
    return offer_transfer(
        call.id, organisation_id=call.organisation_id, reason="Asked for a person", key_points=[]
    )


def answer_offer(call, status):
    close_transfer(call.id, transfer_id=offer_call(call).transfer_id, status=status, at_sec=40)


def test_available_owner_takes_the_call_however_busy_today(call, rep, colleague):
    save_changes(call.lead, {"owner": rep})
    create_transferred_call(rep)

    assert find_transfer_target(call) == rep


@pytest.mark.parametrize(
    "changes",
    [
        {"away": True},
        {"transfer_phone": ""},
        {"availability": {"tue": ["11:00", "17:00"]}},
        {"status": "removed"},
    ],
)
def test_unavailable_owner_is_passed_over(call, rep, colleague, changes):
    save_changes(call.lead, {"owner": rep})
    save_changes(rep, changes)

    assert find_transfer_target(call) == colleague


def test_representative_in_a_meeting_is_unavailable(call, rep):
    MeetingFactory(rep=rep, starts_at=timezone.now() - timedelta(minutes=10))

    assert find_transfer_target(call) is None


def test_representative_on_a_transfer_is_unavailable(call, rep):
    create_transferred_call(rep, ended_at=None)

    assert find_transfer_target(call) is None


def test_fewest_transfers_today_wins(call, rep, colleague):
    for _ in range(2):
        create_transferred_call(rep, started_at=timezone.now() - timedelta(days=1))
    create_transferred_call(colleague)

    assert find_transfer_target(call) == rep


def test_tie_goes_to_the_longest_idle(call, rep, colleague):
    create_transferred_call(rep, started_at=timezone.now() - timedelta(minutes=10))
    create_transferred_call(colleague, started_at=timezone.now() - timedelta(minutes=40))

    assert find_transfer_target(call) == colleague


def test_administrator_takes_transfers_in_a_business_without_representatives(call, admin):
    save_changes(admin, {"transfer_phone": "+19175550103"})

    assert find_transfer_target(call) == admin


@pytest.mark.django_db(transaction=True)
def test_parallel_transfers_do_not_ring_one_representative_twice(organisation, rep):
    calls = CallFactory.create_batch(3, organisation=organisation, status="in_progress")

    offers = run_in_parallel([partial(offer_call, call) for call in calls])

    assert [offer.rep_id for offer in offers if offer] == [rep.id]


def test_ringing_representative_reads_the_call_before_it_is_transferred(call, rep):
    offer_call(call)

    detail = create_client(rep).get(f"/calls/{call.id}").json()

    assert (detail["status"], detail["transferredTo"]) == ("in_progress", None)
    assert (detail["transfer"]["status"], detail["lead"]["name"]) == ("ringing", call.lead.name)


def test_missed_offer_withdraws_access(call, rep):
    answer_offer(call, "missed")

    assert create_client(rep).get(f"/calls/{call.id}").status_code == 404


def test_accepted_transfer_assigns_an_unowned_lead(call, rep):
    answer_offer(call, "accepted")

    call.lead.refresh_from_db()
    assert call.lead.owner == rep


def test_notice_respects_the_notification_preference(call, rep, sent_pushes, after_commit):
    save_changes(rep, {"notifications_enabled": False})

    with after_commit():
        offer = offer_call(call)

    assert (offer.rep_id, sent_pushes) == (rep.id, [])
