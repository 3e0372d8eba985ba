from datetime import timedelta

import pytest
from django.utils import timezone

from tests.factories.leads import LeadFactory


@pytest.fixture
def lead(organisation, agent, rep):
    """The representative's lead, with a call planned in an hour."""
    next_call_at = timezone.now() + timedelta(hours=1)
    return LeadFactory(organisation=organisation, agent=agent, owner=rep, next_call_at=next_call_at)
