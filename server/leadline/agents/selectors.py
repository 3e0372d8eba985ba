from uuid import UUID

from django.db.models import Count, Q, QuerySet

from leadline.agents.models import Agent
from leadline.core.errors import NotFoundError
from leadline.organisations.models import PhoneNumber


def list_agents(organisation_id: UUID) -> QuerySet[Agent]:
    """Return the organisation's unarchived agents, oldest first."""
    agents = Agent.objects.filter(organisation_id=organisation_id, archived_at=None)
    return agents.select_related("phone_number").order_by("created_at")


def list_agent_summaries(organisation_id: UUID) -> QuerySet[Agent]:
    return list_agents(organisation_id).annotate(
        file_count=Count("files"),
        ready_file_count=Count("files", filter=Q(files__status="ready")),
        failed_file_count=Count("files", filter=Q(files__status="failed")),
    )


def get_agent(organisation_id: UUID, agent_id: UUID) -> Agent:
    agent = list_agent_summaries(organisation_id).filter(id=agent_id).first()
    if agent is None:
        raise NotFoundError("agent")
    return agent


def find_default_agent(organisation_id: UUID) -> Agent | None:
    """Return the oldest active agent, which takes the leads that name none."""
    return list_agents(organisation_id).filter(active=True).first()


def list_phone_numbers(organisation_id: UUID) -> QuerySet[PhoneNumber]:
    numbers = PhoneNumber.objects.filter(organisation_id=organisation_id)
    return numbers.select_related("agent").order_by("created_at")
