"""Agent changes that also move leads."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from leadline.agents import services
from leadline.agents.models import Agent
from leadline.agents.selectors import find_default_agent
from leadline.leads.follow_up import adopt_waiting_leads
from leadline.organisations.models import Organisation


@transaction.atomic
def create_agent(*, organisation: Organisation, agent_id: UUID, fields: Mapping[str, Any]) -> Agent:
    agent = services.create_agent(organisation=organisation, agent_id=agent_id, name=fields["name"])
    update_agent(agent, fields)
    return agent


@transaction.atomic
def update_agent(agent: Agent, changes: Mapping[str, Any]) -> None:
    """Apply `changes`. An agent that can now call takes the leads that were waiting."""
    services.update_agent(agent, changes)
    if agent.active and changes.keys() & {"active", "phone_number"}:
        adopt_waiting_leads(agent)


@transaction.atomic
def archive_agent(agent: Agent) -> None:
    """Retire the agent, free its number and pass its waiting leads on. Its calls remain."""
    changes = {"archived_at": timezone.now(), "active": False, "phone_number": None}
    services.update_agent(agent, changes)
    if default_agent := find_default_agent(agent.organisation_id):
        adopt_waiting_leads(default_agent)
