"""Repairs the leads that were saved while their owner or agent changed.

Intake and imports never wait for a member's or an agent's lock. A lead can therefore commit just
after a removal or an activation has moved all the leads that it could see.
"""

from django.db import transaction
from django.db.models import Exists, OuterRef, Q

from leadline.agents.models import Agent
from leadline.agents.selectors import find_default_agent
from leadline.calls.scheduler import list_due_leads
from leadline.leads.follow_up import adopt_waiting_leads
from leadline.leads.models import Lead
from leadline.leads.ownership import reassign_leads
from leadline.organisations.models import Member, MemberStatus, Organisation


def reassign_leads_of_removed_members() -> None:
    has_lead = Exists(Lead.objects.filter(owner=OuterRef("pk")))
    for member in Member.objects.exclude(status=MemberStatus.ACTIVE).filter(has_lead):
        with transaction.atomic():
            reassign_leads(member, actor=None)


def adopt_due_leads_without_an_agent() -> None:
    archived_agents = Agent.objects.filter(archived_at__isnull=False)
    leads = list_due_leads().filter(Q(agent=None) | Q(agent__in=archived_agents))
    has_lead = Exists(leads.filter(organisation=OuterRef("pk")))
    for organisation_id in Organisation.objects.filter(has_lead).values_list("id", flat=True):
        if agent := find_default_agent(organisation_id):
            adopt_waiting_leads(agent)
