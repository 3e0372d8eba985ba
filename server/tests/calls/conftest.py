import pytest

from tests.factories.calls import create_due_lead


@pytest.fixture
def lead(agent):
    return create_due_lead(agent, name="Elena Marsh")
