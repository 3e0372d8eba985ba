from leadline.meetings.models import Meeting
from tests.factories.leads import LeadFactory
from tests.factories.meetings import MeetingFactory
from tests.meetings.support import parse_local_time, post_booking, read_next_free_slot


def test_overlapping_booking_is_refused_and_the_next_slot_is_offered(manager, rep):
    MeetingFactory(rep=rep, starts_at=parse_local_time("10:00"))
    lead = LeadFactory(organisation=rep.organisation)

    response = post_booking(manager, lead, rep, parse_local_time("10:15"))

    assert (response.status_code, response.json()["error"]) == (409, "slot_taken")
    assert read_next_free_slot(response) == parse_local_time("10:30")
    assert Meeting.objects.count() == 1
