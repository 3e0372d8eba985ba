from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from django.db import transaction

from leadline.agents.models import Agent
from leadline.agents.voices import find_voice, list_voices
from leadline.conversation.configuration import AnswerType
from leadline.conversation.qualification import InvalidAcceptedAnswerError, parse_accepted_answer
from leadline.core.errors import InvalidFieldError
from leadline.core.phones import normalise_phone
from leadline.core.updates import save_changes
from leadline.notifications.events import publish_event
from leadline.organisations.models import Organisation, PhoneNumber


def create_agent(*, organisation: Organisation, agent_id: UUID, name: str) -> Agent:
    """Return an inactive agent with the default voice. A repeated `agent_id` adds nothing."""
    defaults = {"name": name, "voice": list_voices()[0].id}
    agent, _ = organisation.agents.get_or_create(id=agent_id, defaults=defaults)
    return agent


@transaction.atomic
def update_agent(agent: Agent, changes: Mapping[str, Any]) -> None:
    """Apply `changes`. Its `phone_number`, if present, is a number as text, or None."""
    changes = dict(changes)
    if "voice" in changes and find_voice(changes["voice"]) is None:
        raise InvalidFieldError("voice", "Choose one of the listed voices.")
    if changes.get("phone_number") is not None:
        changes["phone_number"] = claim_phone_number(agent, changes["phone_number"])
    save_changes(agent, changes)
    publish_agent_change(agent)


def claim_phone_number(agent: Agent, text: str) -> PhoneNumber:
    organisation = agent.organisation
    numbers = organisation.phone_numbers.filter(
        number=normalise_phone(text, organisation.country) or ""
    )
    phone_number = numbers.select_for_update().first()
    if phone_number is None:
        raise InvalidFieldError("phoneNumber", "Choose one of your organisation's numbers.")
    if other_agent := Agent.objects.filter(phone_number=phone_number).exclude(id=agent.id).first():
        raise InvalidFieldError("phoneNumber", f"{other_agent.name} already uses this number.")
    return phone_number


@transaction.atomic
def replace_questions(agent: Agent, questions: Sequence[Mapping[str, Any]]) -> None:
    """Make `questions` the ordered questionnaire. An item with an `id` keeps that question."""
    lock_agent(agent)
    unclaimed_ids = set(agent.questions.values_list("id", flat=True))
    for position, question in enumerate(questions):
        validate_accepted_answer(question, f"questions.{position}.acceptedAnswer")
        fields = {**question, "position": position}
        question_id = fields.pop("id", None)
        if question_id is None:
            agent.questions.create(**fields)
        elif question_id in unclaimed_ids:
            unclaimed_ids.remove(question_id)
            agent.questions.filter(id=question_id).update(**fields)
        else:
            raise InvalidFieldError(
                f"questions.{position}.id", "This question was removed. Reload and try again."
            )
    agent.questions.filter(id__in=unclaimed_ids).delete()
    publish_agent_change(agent)


def validate_accepted_answer(question: Mapping[str, Any], field_path: str) -> None:
    try:
        parse_accepted_answer(AnswerType(question["answer_type"]), question["accepted_answer"])
    except InvalidAcceptedAnswerError as error:
        raise InvalidFieldError(field_path, str(error)) from error


def lock_agent(agent: Agent) -> None:
    """Serialise changes to the agent's questions and files until the transaction ends."""
    Agent.objects.select_for_update(no_key=True).only("id").get(id=agent.id)


def publish_agent_change(agent: Agent) -> None:
    publish_event("agent.changed", organisation_id=agent.organisation_id, agent_id=agent.id)
