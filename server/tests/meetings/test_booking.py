from functools import partial

import pytest
from django.db import IntegrityError

from leadline.leads.models import Stage
from leadline.meetings.booking_rules import SlotUnavailableError
from leadline.meetings.models import Meeting, MeetingStatus
from leadline.meetings.services import book_meeting
from tests.factories.leads import LeadFactory
from tests.factories.meetings import MeetingFactory
from tests.meetings.support import parse_local_time, post_booking, read_next_free_slot
from tests.support import create_client, run_in_parallel

TEN_O_CLOCK = parse_local_time("10:00")


def test_booking_creates_a_confirmed_half_hour_meeting(manager, lead, rep):
    body = post_booking(manager, lead, rep, TEN_O_CLOCK).json()

    assert (body["startsAt"], body["endsAt"]) == ("2027-01-13T15:00:00Z", "2027-01-13T15:30:00Z")
    assert (body["status"], body["createdBy"]) == ("confirmed", "user")


@pytest.mark.parametrize(
    ("stage", "expected_stage"), [(Stage.NEW, Stage.MEETING_BOOKED), (Stage.WON, Stage.WON)]
)
def test_booking_advances_the_stage_unless_the_lead_is_won(rep, stage, expected_stage):
    lead = LeadFactory(organisation=rep.organisation, stage=stage)

    book_meeting(lead=lead, starts_at=TEN_O_CLOCK)

    lead.refresh_from_db()
    assert lead.stage == expected_stage


def test_booking_assigns_a_lead_without_an_owner(rep):
    lead = LeadFactory(organisation=rep.organisation)

    book_meeting(lead=lead, starts_at=TEN_O_CLOCK)

    lead.refresh_from_db()
    assert lead.owner == rep


@pytest.mark.parametrize("clock_time", ["09:30", "10:30"])
def test_adjacent_meeting_does_not_overlap(manager, rep, lead, clock_time):
    MeetingFactory(rep=rep, starts_at=TEN_O_CLOCK)

    assert post_booking(manager, lead, rep, parse_local_time(clock_time)).status_code == 201


def test_cancelled_meeting_frees_its_slot(manager, rep, lead):
    MeetingFactory(rep=rep, starts_at=TEN_O_CLOCK, status=MeetingStatus.CANCELLED)

    assert post_booking(manager, lead, rep, TEN_O_CLOCK).status_code == 201


@pytest.mark.parametrize(
    ("starts_at", "expected_error", "expected_slot"),
    [
        (
            parse_local_time("09:30", "2027-01-12"),
            "slot_in_past",
            parse_local_time("10:00", "2027-01-12"),
        ),
        (parse_local_time("08:30"), "outside_availability", parse_local_time("09:00")),
        (
            parse_local_time("16:45"),
            "outside_availability",
            parse_local_time("09:00", "2027-01-14"),
        ),
    ],
)
def test_unavailable_time_is_refused_with_the_next_slot(
    manager, rep, lead, starts_at, expected_error, expected_slot
):
    response = post_booking(manager, lead, rep, starts_at)

    assert (response.status_code, response.json()["error"]) == (409, expected_error)
    assert read_next_free_slot(response) == expected_slot
    assert not Meeting.objects.exists()


def test_client_cannot_meet_two_representatives_at_once(manager, meeting, other_rep):
    response = post_booking(manager, meeting.lead, other_rep, meeting.starts_at)

    assert response.json()["error"] == "client_busy"
    assert read_next_free_slot(response) == meeting.ends_at


@pytest.mark.parametrize(
    "starts_at",
    ["2027-01-13T10:00:00", "2027-01-13T10:00:30Z", "9999-12-31T23:59:00-05:00", "tomorrow"],
)
def test_invalid_start_time_is_named(manager, lead, starts_at):
    response = create_client(manager).post("/meetings", {"leadId": lead.id, "startsAt": starts_at})

    assert (response.status_code, list(response.json()["fields"])) == (400, ["startsAt"])


def test_agent_books_the_owner_first(other_rep, rep, lead):
    meeting = book_meeting(lead=lead, starts_at=TEN_O_CLOCK)

    assert (meeting.rep, meeting.created_by) == (rep, "agent")


def test_agent_books_a_colleague_when_the_owner_is_busy(rep, other_rep, lead):
    MeetingFactory(rep=rep, starts_at=TEN_O_CLOCK)

    assert book_meeting(lead=lead, starts_at=TEN_O_CLOCK).rep == other_rep


@pytest.mark.parametrize(("busy_name", "idle_name"), [("rep", "other_rep"), ("other_rep", "rep")])
def test_agent_books_the_least_booked_representative(request, organisation, busy_name, idle_name):
    idle_rep = request.getfixturevalue(idle_name)
    MeetingFactory(rep=request.getfixturevalue(busy_name), starts_at=parse_local_time("14:00"))

    meeting = book_meeting(lead=LeadFactory(organisation=organisation), starts_at=TEN_O_CLOCK)

    assert meeting.rep == idle_rep


def test_agent_books_the_administrator_when_there_is_no_representative(admin):
    lead = LeadFactory(organisation=admin.organisation)

    assert book_meeting(lead=lead, starts_at=TEN_O_CLOCK).rep == admin


def test_agent_is_told_the_next_slot_when_nobody_is_free(rep, lead):
    MeetingFactory(rep=rep, starts_at=TEN_O_CLOCK)

    with pytest.raises(SlotUnavailableError) as refusal:
        book_meeting(lead=lead, starts_at=TEN_O_CLOCK)

    assert refusal.value.next_free_slot == parse_local_time("10:30")


def test_representative_cannot_book_a_colleague(rep, other_rep, lead):
    assert post_booking(rep, lead, other_rep, TEN_O_CLOCK).status_code == 403
    assert not Meeting.objects.exists()


def test_representative_cannot_book_a_lead_of_a_colleague(other_rep, lead):
    assert post_booking(other_rep, lead, other_rep, TEN_O_CLOCK).status_code == 404
    assert not Meeting.objects.exists()


def test_member_of_another_organisation_cannot_be_booked(manager, lead, outsider):
    assert post_booking(manager, lead, outsider, TEN_O_CLOCK).status_code == 404
    assert not Meeting.objects.exists()


def test_replayed_booking_returns_the_first_meeting(manager, rep, lead):
    book = partial(post_booking, manager, lead, rep, TEN_O_CLOCK, headers={"Idempotency-Key": "1"})
    first_response = book()

    assert book().json()["id"] == first_response.json()["id"]


def test_booking_past_the_rate_limit_is_refused(settings, manager, rep, lead):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "meeting_change_per_member": (1, 3600)}
    post_booking(manager, lead, rep, TEN_O_CLOCK)

    assert post_booking(manager, lead, rep, parse_local_time("11:00")).status_code == 429


@pytest.mark.parametrize("participant", ["rep", "lead"])
def test_database_refuses_an_overlap(meeting, participant):
    with pytest.raises(IntegrityError):
        MeetingFactory(
            starts_at=parse_local_time("10:29"), **{participant: getattr(meeting, participant)}
        )


@pytest.mark.django_db(transaction=True)
def test_ten_parallel_bookings_give_one_meeting(manager, rep):
    leads = LeadFactory.create_batch(10, organisation=rep.organisation)

    responses = run_in_parallel(
        [partial(post_booking, manager, lead, rep, TEN_O_CLOCK) for lead in leads]
    )

    assert sorted(response.status_code for response in responses) == [201] + [409] * 9
    assert Meeting.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_parallel_bookings_of_one_client_give_one_meeting(manager, rep, other_rep, lead):
    responses = run_in_parallel(
        [partial(post_booking, manager, lead, member, TEN_O_CLOCK) for member in (rep, other_rep)]
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.mark.django_db(transaction=True)
def test_parallel_agent_bookings_use_every_free_representative(rep, other_rep):
    leads = LeadFactory.create_batch(2, organisation=rep.organisation, owner=rep)

    meetings = run_in_parallel(
        [partial(book_meeting, lead=lead, starts_at=TEN_O_CLOCK) for lead in leads]
    )

    assert {meeting.rep for meeting in meetings} == {rep, other_rep}


@pytest.mark.django_db(transaction=True)
def test_parallel_replays_give_one_meeting(manager, rep, lead):
    book = partial(post_booking, manager, lead, rep, TEN_O_CLOCK, headers={"Idempotency-Key": "1"})

    responses = run_in_parallel([book] * 3)

    assert [response.status_code for response in responses] == [201] * 3
    assert Meeting.objects.count() == 1
