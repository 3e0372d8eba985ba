import pytest

from leadline.calls.scheduler import schedule_due_calls
from tests.factories.calls import create_due_lead, create_questionnaire
from tests.gateway.harness import run_gateway
from tests.gateway.manual_line import ManualProvider


@pytest.fixture(autouse=True)
def committed_database(transactional_db):
    """The gateway reads through its own connections."""


@pytest.fixture
def questions(agent):
    return create_questionnaire(agent)


@pytest.fixture
def lead(agent, questions, rep):
    return create_due_lead(agent, owner=rep, name="Elena Marsh", email="elena@example.com")


@pytest.fixture
def provider():
    return ManualProvider()


@pytest.fixture
def gateway_thread(lead, provider):
    with run_gateway(provider) as thread:
        yield thread


@pytest.fixture
def line(gateway_thread, provider):
    """The customer's end of a live call with `lead`, just after the agent's opening."""
    schedule_due_calls()
    connection = provider.wait_for_call()
    connection.say_text("Hello?")
    return connection
