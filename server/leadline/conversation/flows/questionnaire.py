"""Saves answers, clarifies a question once, and skips it."""

from leadline.conversation.actions import Marker, MarkerType, SaveAnswer
from leadline.conversation.configuration import Answer, AnswerType, Question
from leadline.conversation.flows import agenda
from leadline.conversation.flows.open_prompts import is_remark
from leadline.conversation.phrases import Phrase
from leadline.conversation.reply import Reply
from leadline.conversation.state import get_current_question, has_lead
from leadline.conversation.understanding.types import Understanding

CLARIFICATIONS = {
    AnswerType.YES_NO: Phrase.CLARIFY_YES_NO,
    AnswerType.NUMBER: Phrase.CLARIFY_NUMBER,
    AnswerType.TEXT: Phrase.CLARIFY_TEXT,
}


def save_answers(reply: Reply, answers: tuple[Answer, ...]) -> Phrase:
    """Store `answers`, the latest last, and return the acknowledgement that suits them."""
    question_ids = {answer.question_id for answer in answers}
    kept = tuple(old for old in reply.state.answers if old.question_id not in question_ids)
    is_correction = len(kept) < len(reply.state.answers)
    reply.update_state(answers=(*kept, *answers))
    for answer in answers:
        if has_lead(reply.configuration, reply.state):
            reply.writes.append(SaveAnswer(answer))
        reply.markers.append(Marker(MarkerType.ANSWER_SAVED, answer.value, answer.question_id))
    if is_correction:
        return Phrase.ACKNOWLEDGE_CORRECTION
    return Phrase.ACKNOWLEDGE_SEVERAL if len(answers) > 1 else Phrase.ACKNOWLEDGE


def handle_question_reply(reply: Reply, understanding: Understanding) -> bool:
    question = get_current_question(reply.configuration, reply.state)
    assert question is not None
    if any(answer.question_id == question.id for answer in understanding.answers):
        agenda.ask_next(reply)
    elif understanding.is_refusal:
        if question.required and reply.use_retry():
            reply.add_phrase(Phrase.EXPLAIN_REQUIRED)
            agenda.ask_again(reply)
        else:
            _skip_question(reply, question)
    elif understanding.is_unknown and not understanding.is_hold_request:
        if question.required and reply.use_retry():
            reply.add_acknowledgement(Phrase.NO_PROBLEM)
            reply.add_phrase(Phrase.ASK_BEST_GUESS)
        else:
            _skip_question(reply, question)
    else:
        return False
    return True


def clarify_question(reply: Reply, question: Question, understanding: Understanding) -> None:
    if not reply.use_retry():
        _skip_question(reply, question)
    elif understanding.yes_no and not is_remark(understanding):
        # A bare "Okay" shows that the question was not heard.
        agenda.ask_again(reply)
    elif is_remark(understanding) and question.answer_type == AnswerType.YES_NO:
        reply.adaptable_sentence = reply.add_phrase(Phrase.ACKNOWLEDGE_REMARK)[0]
        reply.add_phrase(Phrase.ASK_YES_OR_NO)
        agenda.ask_again(reply)
    else:
        reply.add_phrase(CLARIFICATIONS[question.answer_type])


def _skip_question(reply: Reply, question: Question) -> None:
    reply.update_state(skipped_question_ids=(*reply.state.skipped_question_ids, question.id))
    reply.add_phrase(Phrase.SKIP_QUESTION)
    agenda.ask_next(reply)
