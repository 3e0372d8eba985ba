"""Loads everything that a conversation needs before the call is answered."""

from dataclasses import asdict, dataclass, replace
from uuid import UUID

from django.db import transaction

from leadline.calls.lifecycle import accept_inbound_call, claim_call
from leadline.calls.models import Call
from leadline.calls.selectors import list_lead_answers
from leadline.conversation.configuration import Answer, CallConfiguration, Direction
from leadline.core.updates import save_changes
from leadline.leads.calling_hours import get_lead_zone
from leadline.meetings.selectors import has_upcoming_meeting
from leadline.providers.telephony import InboundCall
from leadline.voice.call_configuration import build_agent_configuration


@dataclass(frozen=True)
class CallSetup:
    """A snapshot: editing the agent does not change a live call."""

    call: Call
    configuration: CallConfiguration
    voice: str
    agent_number: str


@transaction.atomic
def set_up_outbound_call(call_id: UUID, *, gateway_id: str) -> CallSetup | None:
    call = claim_call(call_id, gateway_id=gateway_id)
    return create_setup(call) if call else None


@transaction.atomic
def set_up_inbound_call(inbound_call: InboundCall, *, gateway_id: str) -> CallSetup | None:
    call = accept_inbound_call(**asdict(inbound_call), gateway_id=gateway_id)
    return create_setup(call) if call else None


def create_setup(call: Call) -> CallSetup:
    agent, lead = call.agent, call.lead
    configuration = replace(
        build_agent_configuration(agent),
        direction=Direction(call.direction),
        is_number_known=lead is not None,
    )
    if lead:
        configuration = replace(
            configuration,
            time_zone=get_lead_zone(lead).key,
            lead_name=lead.name,
            has_upcoming_meeting=has_upcoming_meeting(lead.id),
            previous_answers=tuple(
                Answer(str(answer.question_id), answer.value) for answer in list_lead_answers(lead)
            ),
        )
    save_changes(call, {"questions": [asdict(question) for question in configuration.questions]})
    agent_number = agent.phone_number.number if agent.phone_number else ""
    return CallSetup(call, configuration, agent.voice, agent_number)
