from django.db import transaction

from dev.demo.deliveries import create_demo_deliveries
from dev.demo.history import HistoryGenerator
from dev.demo.knowledge_files import create_demo_knowledge
from dev.demo.organisation import (
    DEMO_ORGANISATION_ID,
    create_demo_agent,
    create_demo_organisation,
)
from leadline.organisations.models import Organisation


@transaction.atomic
def seed_demo() -> None:
    """Create the demo organisation unless it exists."""
    if Organisation.objects.filter(id=DEMO_ORGANISATION_ID).exists():
        return
    agent = create_demo_agent(create_demo_organisation())
    create_demo_knowledge(agent)
    HistoryGenerator(agent).create_history()
    create_demo_deliveries(agent.organisation)
