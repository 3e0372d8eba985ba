import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from leadline.calls.customer_requests import save_unanswered_question
from leadline.calls.models import Answer, Call, TranscriptLine
from leadline.calls.recordings import get_playback_path
from leadline.knowledge.models import UnansweredQuestion
from leadline.leads.models import Lead
from leadline.leads.selectors import is_do_not_call
from leadline.notifications.tasks import deliver_due_messages
from tests.factories.calls import AnswerFactory, CallFactory, TranscriptLineFactory
from tests.factories.leads import DoNotCallEntryFactory, LeadFactory
from tests.factories.meetings import MeetingFactory
from tests.support import create_client


@pytest.fixture
def lead(organisation, rep):
    return LeadFactory(organisation=organisation, owner=rep, email="hana@example.com")


@pytest.fixture
def delete_lead(manager, lead, after_commit):
    def send_request():
        with after_commit():
            return create_client(manager).delete(f"/leads/{lead.id}")

    return send_request


def test_deletion_erases_calls_answers_and_transcripts(lead, delete_lead):
    call = CallFactory(organisation=lead.organisation, lead=lead)
    AnswerFactory(call=call)
    TranscriptLineFactory(call=call)

    assert delete_lead().status_code == 204
    assert not any(model.objects.exists() for model in (Lead, Call, Answer, TranscriptLine))


def test_deletion_erases_a_question_that_only_this_lead_asked(lead, delete_lead):
    call = CallFactory(organisation=lead.organisation, lead=lead)
    save_unanswered_question(call.id, text="Do you cover 12 Elm Street?")

    delete_lead()

    assert not UnansweredQuestion.objects.exists()


def test_deletion_keeps_a_question_that_another_lead_also_asked(lead, agent, delete_lead):
    for caller in (lead, LeadFactory(organisation=lead.organisation)):
        call = CallFactory(organisation=lead.organisation, lead=caller, agent=agent)
        save_unanswered_question(call.id, text="Do you remove old panels?")

    delete_lead()

    assert UnansweredQuestion.objects.exists()


def test_question_that_arrives_after_the_deletion_is_not_stored(lead, delete_lead):
    call = CallFactory(organisation=lead.organisation, lead=lead)
    delete_lead()

    save_unanswered_question(call.id, text="Do you cover 12 Elm Street?")

    assert not UnansweredQuestion.objects.exists()


def test_deletion_erases_recording_files(lead, delete_lead):
    call = CallFactory(organisation=lead.organisation, lead=lead)
    recording_path = default_storage.save(get_playback_path(call.id), ContentFile(b"audio"))

    delete_lead()

    assert not default_storage.exists(recording_path)


def test_lead_stays_while_its_recording_cannot_be_deleted(lead, delete_lead):
    call = CallFactory(organisation=lead.organisation, lead=lead)
    # Storage cannot delete a directory that has content.
    default_storage.save(f"{get_playback_path(call.id)}/part", ContentFile(b"audio"))

    with pytest.raises(OSError, match="not empty"):
        delete_lead()

    assert Lead.objects.exists()


def test_deletion_tells_both_participants_of_a_cancelled_meeting(
    lead, rep, delete_lead, mailoutbox
):
    MeetingFactory(lead=lead, rep=rep)

    delete_lead()
    deliver_due_messages()

    assert sorted(message.to[0] for message in mailoutbox) == sorted([lead.email, rep.email])


def test_do_not_call_entry_survives_deletion(lead, delete_lead):
    DoNotCallEntryFactory(organisation=lead.organisation, phone=lead.phone)

    delete_lead()

    assert is_do_not_call(lead.organisation_id, lead.phone)


def test_older_lead_of_the_number_becomes_current(lead, delete_lead):
    LeadFactory(organisation=lead.organisation, phone=lead.phone, is_superseded=True)

    delete_lead()

    assert not Lead.objects.get().is_superseded


def test_deletion_reaches_the_owner(rep, lead, delete_lead, listen):
    listener = listen(rep)

    delete_lead()

    assert {"type": "lead.deleted", "leadId": str(lead.id)} in listener.read_events()


def test_representative_cannot_delete_their_lead(rep, lead):
    response = create_client(rep).delete(f"/leads/{lead.id}")

    assert (response.status_code, Lead.objects.count()) == (403, 1)
