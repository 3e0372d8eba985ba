from uuid import UUID

from django.db.models import QuerySet

from leadline.agents.models import Agent
from leadline.core.errors import NotFoundError


def list_agents(organisation_id: UUID) -> QuerySet[Agent]:
    """Return the organisation's unarchived agents, oldest first."""
    agents = Agent.objects.filter(organisation_id=organisation_id, archived_at=None)
    return agents.select_related("phone_number").order_by("created_at")


def get_agent(organisation_id: UUID, agent_id: UUID) -> Agent:
    agent = list_agents(organisation_id).filter(id=agent_id).first()
    if agent is None:
        raise NotFoundError("agent")
    return agent


def find_default_agent(organisation_id: UUID) -> Agent | None:
    """Return the oldest active agent, which takes the leads that name none."""
    return list_agents(organisation_id).filter(active=True).first()
