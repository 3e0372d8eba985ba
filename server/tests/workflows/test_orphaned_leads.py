from django.utils import timezone

from leadline.organisations.models import MemberStatus
from leadline.workflows.tasks import assign_orphaned_leads
from tests.factories.agents import AgentFactory
from tests.factories.calls import create_due_lead
from tests.factories.leads import LeadFactory
from tests.factories.organisations import MemberFactory


def run_sweep(lead):
    assign_orphaned_leads()
    lead.refresh_from_db()


def test_lead_that_missed_its_owners_removal_goes_to_a_representative(organisation, rep):
    removed_member = MemberFactory(organisation=organisation, status=MemberStatus.REMOVED)
    lead = LeadFactory(organisation=organisation, owner=removed_member)

    run_sweep(lead)

    assert lead.owner == rep


def test_lead_of_an_active_member_keeps_its_owner(organisation, manager, rep):
    lead = LeadFactory(organisation=organisation, owner=manager)

    run_sweep(lead)

    assert lead.owner == manager


def test_lead_that_missed_an_activation_goes_to_the_agent(organisation, agent):
    lead = LeadFactory(organisation=organisation, next_call_at=timezone.now())

    run_sweep(lead)

    assert lead.agent == agent


def test_lead_that_missed_its_agents_archiving_goes_to_the_default_agent(organisation, agent):
    archived_agent = AgentFactory(
        organisation=organisation, active=False, archived_at=timezone.now()
    )
    lead = create_due_lead(archived_agent)

    run_sweep(lead)

    assert lead.agent == agent


def test_lead_of_an_inactive_agent_keeps_its_agent(organisation, agent):
    inactive_agent = AgentFactory(organisation=organisation, active=False)
    lead = create_due_lead(inactive_agent)

    run_sweep(lead)

    assert lead.agent == inactive_agent
