import pytest

from leadline.meetings.models import MeetingStatus
from leadline.meetings.selectors import list_member_ids_in_meeting
from tests.factories.calls import AnswerFactory, CallFactory
from tests.factories.meetings import MeetingFactory
from tests.meetings.support import parse_local_time
from tests.support import create_client


def list_ids(member, **query):
    return [row["id"] for row in create_client(member).get("/meetings", query).json()["results"]]


def test_meetings_are_listed_by_start_time(manager, rep, meeting):
    earlier_meeting = MeetingFactory(rep=rep, starts_at=parse_local_time("09:00"))

    assert list_ids(manager) == [str(earlier_meeting.id), str(meeting.id)]


def test_representative_lists_only_their_own_meetings(rep, other_rep, meeting):
    MeetingFactory(rep=other_rep)

    assert list_ids(rep) == [str(meeting.id)]


def test_other_organisation_lists_nothing(outsider, meeting):
    assert list_ids(outsider, repId=meeting.rep_id) == []


@pytest.mark.parametrize(
    ("parameter", "attribute"), [("repId", "rep_id"), ("leadId", "lead_id"), ("status", "status")]
)
def test_list_is_filtered_by_field(manager, other_rep, meeting, parameter, attribute):
    MeetingFactory(rep=other_rep, status=MeetingStatus.CANCELLED)

    assert list_ids(manager, **{parameter: getattr(meeting, attribute)}) == [str(meeting.id)]


def test_dates_follow_the_zone_of_the_organisation(manager, rep):
    late_meeting = MeetingFactory(rep=rep, starts_at=parse_local_time("23:30"))
    MeetingFactory(rep=rep, starts_at=parse_local_time("23:30", "2027-01-12"))
    MeetingFactory(rep=rep, starts_at=parse_local_time("00:00", "2027-01-14"))

    assert list_ids(manager, fromDate="2027-01-13", toDate="2027-01-13") == [str(late_meeting.id)]


def test_today_is_the_current_day_of_the_organisation(clock, manager, rep, meeting):
    MeetingFactory(rep=rep, starts_at=parse_local_time("16:00", "2027-01-12"))
    clock.move_to(parse_local_time("23:00").timestamp())

    assert list_ids(manager, fromDate="today") == [str(meeting.id)]


def test_bookings_are_selected_by_the_time_of_booking(manager, other_rep, meeting):
    MeetingFactory(rep=other_rep, created_at=parse_local_time("23:59", "2027-01-11"))

    assert list_ids(manager, range="today") == [str(meeting.id)]


@pytest.mark.parametrize("meeting_count", [1, 10])
def test_list_query_count_is_constant(manager, meeting_count, django_assert_num_queries):
    MeetingFactory.create_batch(meeting_count, organisation=manager.organisation)
    client = create_client(manager)

    with django_assert_num_queries(3):
        client.get("/meetings")


def test_day_counts_use_local_days_and_omit_cancellations(manager, rep, meeting):
    MeetingFactory(rep=rep, starts_at=parse_local_time("23:30"))
    MeetingFactory(rep=rep, starts_at=parse_local_time("12:00"), status=MeetingStatus.CANCELLED)

    response = create_client(manager).get(
        "/meetings/days", {"fromDate": "2027-01-13", "toDate": "2027-01-14"}
    )

    assert response.json()["days"] == [
        {"date": "2027-01-13", "meetingCount": 2},
        {"date": "2027-01-14", "meetingCount": 0},
    ]


@pytest.mark.parametrize("to_date", ["2027-01-12", "2027-06-01"])
def test_day_counts_refuse_a_reversed_or_long_range(manager, to_date):
    query = {"fromDate": "2027-01-13", "toDate": to_date}

    assert create_client(manager).get("/meetings/days", query).status_code == 400


@pytest.mark.parametrize("member_name", ["other_rep", "outsider"])
def test_meeting_of_someone_else_looks_missing(request, meeting, member_name):
    client = create_client(request.getfixturevalue(member_name))

    assert client.get(f"/meetings/{meeting.id}").status_code == 404


def test_meeting_carries_the_summary_of_a_lead_that_a_colleague_owns(other_rep, lead):
    meeting = MeetingFactory(rep=other_rep, lead=lead)
    call = CallFactory(organisation=lead.organisation, lead=lead)
    answer = AnswerFactory(call=call, lead=lead)

    body = create_client(other_rep).get(f"/meetings/{meeting.id}").json()

    assert (body["lead"]["name"], body["canOpenLead"]) == ("Elena Marsh", False)
    assert body["answers"] == [{"questionText": answer.question_text, "value": answer.value}]


def test_owner_reads_the_meeting_of_a_colleague_without_changing_it(rep, other_rep, lead):
    meeting = MeetingFactory(rep=other_rep, lead=lead)

    assert create_client(rep).get(f"/meetings/{meeting.id}").json()["canChange"] is False


@pytest.mark.parametrize(
    ("clock_time", "is_in_meeting"), [("09:59", False), ("10:00", True), ("10:30", False)]
)
def test_member_is_in_a_meeting_during_its_half_open_interval(
    clock, meeting, clock_time, is_in_meeting
):
    clock.move_to(parse_local_time(clock_time).timestamp())

    assert (meeting.rep_id in list_member_ids_in_meeting(meeting.organisation_id)) == is_in_meeting
