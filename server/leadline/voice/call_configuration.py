"""Copies an agent's settings into the engine's configuration when a call starts."""

from leadline.agents.models import Agent
from leadline.conversation.configuration import AnswerType, CallConfiguration, Question


def build_agent_configuration(agent: Agent) -> CallConfiguration:
    """Return the settings of an outbound call to an unnamed lead in the organisation's zone."""
    organisation = agent.organisation
    return CallConfiguration(
        business_name=organisation.name,
        agent_name=agent.name,
        time_zone=organisation.timezone,
        region=organisation.country,
        greeting=agent.greeting,
        instructions=agent.instructions,
        transfer_rules=agent.transfer_rules,
        questions=tuple(
            Question(
                id=str(question.id),
                text=question.text,
                answer_type=AnswerType(question.answer_type),
                required=question.required,
                qualifying=question.qualifying,
                accepted_answer=question.accepted_answer,
            )
            for question in agent.questions.all()
        ),
    )
