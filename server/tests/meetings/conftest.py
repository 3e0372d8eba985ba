import socket

import pytest

from leadline.leads.models import Stage
from tests.factories.leads import LeadFactory
from tests.factories.meetings import MeetingFactory
from tests.factories.organisations import MemberFactory
from tests.meetings.support import parse_local_time


@pytest.fixture
def other_rep(organisation):
    return MemberFactory(organisation=organisation, name="Priya Nair")


@pytest.fixture
def lead(rep):
    return LeadFactory(
        organisation=rep.organisation, owner=rep, name="Elena Marsh", email="elena@example.com"
    )


@pytest.fixture
def meeting(rep, lead):
    """Tomorrow from 10:00 to 10:30."""
    lead.stage = Stage.MEETING_BOOKED
    lead.save()
    return MeetingFactory(rep=rep, lead=lead, starts_at=parse_local_time("10:00"))


@pytest.fixture
def smtp_outage(settings):
    """Points email at a loopback port that is bound but accepts no connection."""
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
        settings.EMAIL_HOST, settings.EMAIL_PORT = closed_socket.getsockname()
        yield
