from dataclasses import asdict, replace
from uuid import UUID

from asgiref.sync import async_to_sync
from django.db import transaction
from django.utils import timezone

from leadline.agents.models import Agent
from leadline.conversation.configuration import Direction
from leadline.conversation.events import CallAnswered, LineEvent, SilenceElapsed, Utterance
from leadline.conversation.interpreter import normalize_text
from leadline.conversation.serialization import (
    dump_configuration,
    dump_state,
    load_configuration,
    load_state,
)
from leadline.conversation.state import ConversationState, Topic
from leadline.core.errors import ConflictError
from leadline.core.rate_limits import enforce_rate_limit
from leadline.knowledge.selectors import load_knowledge_index
from leadline.organisations.models import Member
from leadline.providers.language_model import get_language_model
from leadline.rehearsals.executor import RehearsalExecutor
from leadline.rehearsals.models import Rehearsal
from leadline.rehearsals.selectors import lock_rehearsal
from leadline.voice.call_configuration import build_agent_configuration
from leadline.voice.dialogue import Dialogue

RATE_LIMIT_NAME = "test_message_per_member"


def start_rehearsal(*, member: Member, agent: Agent, direction: str) -> Rehearsal:
    enforce_rate_limit(RATE_LIMIT_NAME, member.id)
    configuration = replace(build_agent_configuration(agent), direction=Direction(direction))
    rehearsal = Rehearsal(
        agent=agent,
        member=member,
        configuration=dump_configuration(configuration),
        state=dump_state(ConversationState()),
    )
    _run_turn(rehearsal, member, CallAnswered())
    rehearsal.save()
    return rehearsal


def send_message(*, member: Member, rehearsal_id: UUID, message_id: UUID, text: str) -> Rehearsal:
    """Advance the rehearsal by one customer turn. Resending `message_id` changes nothing."""
    enforce_rate_limit(RATE_LIMIT_NAME, member.id)
    with transaction.atomic():
        rehearsal = lock_rehearsal(member, rehearsal_id)
        if rehearsal.message_id == message_id:
            return rehearsal
        if load_state(rehearsal.state).topic == Topic.ENDED:
            raise ConflictError("conversation_ended", "This test has ended. Start a new one.")
        # A call ignores a turn without words, such as "um", until its silence timeout.
        _run_turn(rehearsal, member, Utterance(text) if normalize_text(text) else SilenceElapsed())
        rehearsal.message_id = message_id
        rehearsal.save(update_fields=["state", "message_id", "reply", "markers"])
    return rehearsal


def _run_turn(rehearsal: Rehearsal, member: Member, event: LineEvent | Utterance) -> None:
    executor = RehearsalExecutor(member.organisation_id)
    dialogue = Dialogue(
        load_configuration(rehearsal.configuration),
        executor,
        knowledge=load_knowledge_index(rehearsal.agent_id),
        language_model=get_language_model(),
        state=load_state(rehearsal.state),
        clock=timezone.now,
    )
    async_to_sync(dialogue.handle_event)(event)
    rehearsal.state = dump_state(dialogue.state)
    rehearsal.reply = " ".join(executor.sentences)
    rehearsal.markers = [asdict(marker) for marker in executor.markers]
