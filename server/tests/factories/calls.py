import uuid

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from leadline.calls.models import (
    FINISHED_STATUSES,
    Answer,
    Call,
    CallStatus,
    Direction,
    Speaker,
    TranscriptLine,
    Transfer,
    TransferStatus,
)
from tests.factories.agents import AgentFactory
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
