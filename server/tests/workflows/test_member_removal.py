from functools import partial

import pytest

from leadline.meetings.models import Meeting, MeetingStatus
from leadline.meetings.services import book_meeting
from leadline.notifications.tasks import deliver_due_messages
from leadline.organisations.models import Member, MemberStatus, Role
from tests.factories.leads import LeadFactory
from tests.factories.meetings import MeetingFactory
from tests.factories.organisations import MemberFactory
from tests.meetings.support import list_emails, parse_local_time, post_booking, post_reschedule
from tests.support import create_client, run_in_parallel


@pytest.fixture
def other_rep(organisation):
    return MemberFactory(organisation=organisation)


@pytest.fixture
def flagged_meeting(admin, rep, other_rep):
    MeetingFactory(rep=other_rep)
    meeting = MeetingFactory(rep=rep)
    delete_member(admin, rep)
    return meeting


def delete_member(actor, member):
    return create_client(actor).delete(f"/team/{member.id}")


def test_token_of_a_removed_member_yields_nothing(admin, rep):
    client = create_client(rep)

    delete_member(admin, rep)

    assert client.get("/meetings").json()["error"] == "not_a_member"


def test_leads_are_shared_among_the_remaining_representatives(admin, rep, organisation):
    other_reps = MemberFactory.create_batch(2, organisation=organisation)
    LeadFactory.create_batch(4, organisation=organisation, owner=rep)

    response = delete_member(admin, rep)

    assert [member.leads.count() for member in other_reps] == [2, 2]
    assert response.json()["reassignedLeadCount"] == 4


def test_meeting_moves_to_a_free_representative_at_the_same_time(admin, rep, other_rep):
    meeting = MeetingFactory(rep=rep)

    response = delete_member(admin, rep)

    assert other_rep.meetings.get().starts_at == meeting.starts_at
    assert response.json()["movedMeetingCount"] == 1


def test_administrator_takes_the_meeting_of_the_only_representative(admin, rep):
    meeting = MeetingFactory(rep=rep)

    delete_member(admin, rep)

    assert admin.meetings.get() == meeting


def test_completed_meeting_stays_with_the_removed_member(admin, rep, other_rep):
    starts_at = parse_local_time("10:00", "2027-01-11")
    meeting = MeetingFactory(rep=rep, starts_at=starts_at, status=MeetingStatus.COMPLETED)

    delete_member(admin, rep)

    assert rep.meetings.get() == meeting


def test_meeting_that_nobody_can_take_is_flagged(admin, flagged_meeting):
    [row] = create_client(admin).get("/meetings", {"needsRep": True}).json()["results"]

    assert (row["id"], row["needsRep"]) == (str(flagged_meeting.id), True)


def test_meeting_stays_flagged_while_its_removed_member_is_invited_again(
    admin, rep, flagged_meeting
):
    client = create_client(admin)

    client.post("/team", {"email": rep.email, "role": "rep"})

    assert len(client.get("/meetings", {"needsRep": True}).json()["results"]) == 1


def test_rescheduling_to_a_colleague_clears_the_flag(admin, other_rep, flagged_meeting):
    response = post_reschedule(
        admin, flagged_meeting, parse_local_time("12:00"), repId=other_rep.id
    )

    assert response.json()["needsRep"] is False


def test_removed_member_learns_nothing_about_the_client(admin, rep, mailoutbox, sent_pushes):
    MeetingFactory(rep=rep, lead__name="Elena Marsh")

    delete_member(admin, rep)
    deliver_due_messages()

    [email] = list_emails(mailoutbox, rep.email)
    assert "Elena" not in email.subject + email.body
    assert rep.id not in {push.member_id for push in sent_pushes}


def test_unsent_notice_is_not_delivered_to_a_removed_member(admin, rep, mailoutbox):
    lead = LeadFactory(organisation=rep.organisation, name="Elena Marsh")
    book_meeting(lead=lead, rep=rep, starts_at=parse_local_time("10:00"))

    delete_member(admin, rep)
    deliver_due_messages()

    assert not any("Elena" in email.body for email in list_emails(mailoutbox, rep.email))


def test_last_administrator_cannot_be_removed(admin, rep):
    response = delete_member(admin, admin)

    admin.refresh_from_db()
    assert (response.json()["error"], admin.status) == ("last_admin", MemberStatus.ACTIVE)


def test_manager_cannot_remove_a_member(manager, rep):
    response = delete_member(manager, rep)

    rep.refresh_from_db()
    assert (response.status_code, rep.status) == (403, MemberStatus.ACTIVE)


@pytest.mark.django_db(transaction=True)
def test_mutual_removal_leaves_one_administrator(admin):
    other_admin = MemberFactory(organisation=admin.organisation, role=Role.ADMIN)

    run_in_parallel(
        [partial(delete_member, admin, other_admin), partial(delete_member, other_admin, admin)]
    )

    assert Member.objects.filter(status=MemberStatus.ACTIVE).count() == 1


@pytest.mark.django_db(transaction=True)
def test_booking_during_a_removal_leaves_no_meeting_with_that_member(admin, rep, other_rep):
    lead = LeadFactory(organisation=rep.organisation, owner=rep)

    run_in_parallel(
        [
            partial(delete_member, admin, rep),
            partial(post_booking, admin, lead, rep, parse_local_time("10:00")),
        ]
    )

    assert not Meeting.objects.filter(rep=rep).exists()
