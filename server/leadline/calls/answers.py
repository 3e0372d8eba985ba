"""Stores a call's answers, and the score and stage that follow from them."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from leadline.calls.events import publish_call_change
from leadline.calls.locking import lock_call
from leadline.calls.models import Call
from leadline.calls.selectors import list_call_questions, list_known_answers
from leadline.conversation.actions import Outcome
from leadline.conversation.qualification import evaluate_qualification, is_answer_accepted
from leadline.core.updates import save_changes
from leadline.leads.history import save_lead
from leadline.leads.models import Lead, Stage
from leadline.leads.stages import advance_stage

# Whatever the answers were, these leave nobody for the team to pursue.
CLOSING_OUTCOMES = (Outcome.NOT_INTERESTED, Outcome.OPTED_OUT, Outcome.WRONG_NUMBER)


@transaction.atomic
def save_answer(call_id: UUID, *, question_id: str, value: str, at_sec: int) -> None:
    """Replace this call's answer to `question_id`, which must be one of its questions."""
    call = lock_call(call_id)
    if call is None or call.lead is None:
        return
    for position, question in enumerate(list_call_questions(call)):
        if question.id == question_id:
            fields = {
                "lead": call.lead,
                "question_text": question.text,
                "position": position,
                "value": value,
                "at_sec": at_sec,
                "accepted_answer": question.accepted_answer,
                "is_accepted": is_answer_accepted(question, value),
            }
            call.answers.update_or_create(question_id=question_id, defaults=fields)
            update_score(call.lead, call)


def update_score(lead: Lead, call: Call) -> None:
    values = {str(answer.question_id): answer.value for answer in list_known_answers(call)}
    qualification = evaluate_qualification(list_call_questions(call), values)
    save_changes(call, {"score": qualification.score, "qualified": qualification.is_qualified})
    save_lead(lead, score=qualification.score)
    publish_call_change(call)


@transaction.atomic
def record_contact(call_id: UUID) -> None:
    """Bring the lead's stage up to date during the call, ahead of a booking or transfer."""
    call = lock_call(call_id)
    if call and call.lead:
        advance_contacted_lead(call.lead, call)


def advance_contacted_lead(lead: Lead, call: Call) -> None:
    """Not run on each answer: a stage is never lowered, and the customer may correct one."""
    update_score(lead, call)
    save_lead(lead, last_contact_at=timezone.now())
    advance_stage(lead, Stage.CONTACTED)
    if call.qualified and call.outcome not in CLOSING_OUTCOMES:
        advance_stage(lead, Stage.QUALIFIED)
