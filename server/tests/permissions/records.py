"""One record of every kind, so that each route has something to find."""

from datetime import timedelta

from django.utils import timezone

from leadline.knowledge.services import record_unanswered_question
from leadline.organisations.models import Role
from leadline.rehearsals.services import start_rehearsal
from tests.factories.agents import AgentFactory, QuestionFactory
from tests.factories.calls import create_transferred_call
from tests.factories.intake import create_draft_import
from tests.factories.knowledge import KnowledgeFileFactory
from tests.factories.leads import DoNotCallEntryFactory, LeadFactory
from tests.factories.meetings import MeetingFactory
from tests.factories.organisations import MemberFactory, PhoneNumberFactory


def create_records(admin, rep):
    """Return each record's identifier by its placeholder name. `rep` owns the lead and the rest."""
    organisation = admin.organisation
    agent = AgentFactory(organisation=organisation)
    lead = LeadFactory(organisation=organisation, owner=rep, agent=agent)
    record_unanswered_question(agent_id=agent.id, text="Do you remove old panels?")
    records = {
        "agent_id": agent,
        "call_id": create_transferred_call(rep, lead=lead, agent=agent),
        "conversation_id": start_rehearsal(member=admin, agent=agent, direction="outbound"),
        "entry_id": DoNotCallEntryFactory(organisation=organisation),
        "file_id": KnowledgeFileFactory(agent=agent, status="failed"),
        "import_id": create_draft_import(admin),
        "lead_id": lead,
        "meeting_id": MeetingFactory(lead=lead, rep=rep),
        "member_id": MemberFactory(organisation=organisation, role=Role.MANAGER),
        "question_id": agent.unanswered_questions.get(),
        "questionnaire_item_id": QuestionFactory(agent=agent),
        "rep_id": rep,
    }
    return {
        **{name: str(record.id) for name, record in records.items()},
        "phone_number": PhoneNumberFactory(organisation=organisation).number,
        "starts_at": (timezone.now() + timedelta(hours=2)).isoformat(),
    }
