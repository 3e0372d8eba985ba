import uuid

import factory
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.utils import timezone
from factory.django import DjangoModelFactory

from dev.clips.recording import TimedLine, render_recording
from leadline.calls.models import (
    FINISHED_STATUSES,
    Answer,
    Call,
    CallStatus,
    Direction,
    RecordingStatus,
    Speaker,
    TranscriptLine,
    Transfer,
    TransferStatus,
)
from leadline.calls.recordings import get_source_path, process_call_recording
from tests.factories.agents import AgentFactory, QuestionFactory
from tests.factories.leads import LeadFactory
from tests.factories.organisations import OrganisationFactory

SAME_ORGANISATION = factory.SelfAttribute("..organisation")


class CallFactory(DjangoModelFactory):
    """A completed outbound call. An unfinished `status` makes it live."""

    class Meta:
        model = Call

    organisation = factory.SubFactory(OrganisationFactory)
    lead = factory.SubFactory(LeadFactory, organisation=SAME_ORGANISATION)
    agent = factory.SubFactory(AgentFactory, organisation=SAME_ORGANISATION)
    phone = factory.LazyAttribute(lambda call: call.lead.phone if call.lead else "")
    direction = Direction.OUTBOUND
    status = CallStatus.COMPLETED
    started_at = factory.LazyFunction(timezone.now)
    ended_at = factory.LazyAttribute(
        lambda call: call.started_at if call.status in FINISHED_STATUSES else None
    )


class TransferFactory(DjangoModelFactory):
    class Meta:
        model = Transfer

    rep = factory.SelfAttribute("call.transferred_to")
    status = TransferStatus.ACCEPTED
    created_at = factory.SelfAttribute("call.started_at")


class AnswerFactory(DjangoModelFactory):
    class Meta:
        model = Answer

    call = factory.SubFactory(CallFactory)
    lead = factory.SelfAttribute("call.lead")
    question_id = factory.LazyFunction(uuid.uuid4)
    question_text = "Do you own your home?"
    value = "Yes"


class TranscriptLineFactory(DjangoModelFactory):
    class Meta:
        model = TranscriptLine

    call = factory.SubFactory(CallFactory)
    position = factory.LazyAttribute(lambda line: line.call.lines.count())
    at_sec = 0
    speaker = Speaker.CUSTOMER
    text = "Yes, we do."


def create_transferred_call(rep, **fields):
    """Return a finished call that `rep` accepted."""
    call = CallFactory(
        organisation=rep.organisation, status=CallStatus.TRANSFERRED, transferred_to=rep, **fields
    )
    TransferFactory(call=call)
    return call


def create_due_lead(agent, **fields):
    """Return a lead whom `agent` should call now."""
    fields.setdefault("next_call_at", timezone.now())
    return LeadFactory(organisation=agent.organisation, agent=agent, **fields)


def create_questionnaire(agent, **fields):
    """Give `agent` two qualifying questions."""
    return [
        QuestionFactory(agent=agent, text="Do you own your home?", accepted_answer="yes", **fields),
        QuestionFactory(
            agent=agent, text="What's your monthly power bill?", answer_type="number", **fields
        ),
    ]


def create_unprocessed_call(organisation, wav=None, **fields):
    """Return an ended call whose provider recording, `wav`, awaits a worker."""
    call = CallFactory(
        organisation=organisation,
        recording_status=RecordingStatus.PENDING,
        process_after=timezone.now(),
        **fields,
    )
    wav = wav or render_recording([TimedLine(0, "customer", "Hello?")])
    default_storage.save(get_source_path(call.id), ContentFile(wav))
    return call


def create_recorded_call(organisation, wav=None, **fields):
    """Return a call with playable audio and a transcript."""
    call = create_unprocessed_call(organisation, wav, **fields)
    process_call_recording(call.id)
    call.refresh_from_db()
    return call
