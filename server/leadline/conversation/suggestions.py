"""Replies that a customer could give next, for test conversations and scripted customers."""

from decimal import Decimal

from leadline.conversation.configuration import AnswerType, CallConfiguration, Question
from leadline.conversation.qualification import Keywords, NumberRange, parse_accepted_answer
from leadline.conversation.state import ConversationState, Topic, get_current_question
from leadline.conversation.understanding.answers import TIMELINE_QUESTION
from leadline.conversation.understanding.numbers import is_money_question

ASK_PRICE = "How much does it cost?"
BOOK_MEETING = "I'd like to book a meeting"
ASK_PERSON = "Can I speak to a person?"
NOT_INTERESTED = "I'm not interested"
YES_NO_REPLIES = ["Yes, please", "No, thanks"]
REPLIES = {
    Topic.OPENING: ["Yes, sure", "Call me back tomorrow", NOT_INTERESTED, "Stop calling me"],
    Topic.HELP: ["I'm interested in your services", ASK_PRICE, BOOK_MEETING, ASK_PERSON],
    Topic.NAME: ["My name is Sam Taylor", "I'd rather not say"],
    Topic.PHONE_NUMBER: ["415 555 0123", "I'd rather not say"],
    Topic.PHONE_CONFIRMATION: ["Yes, that's right", "No"],
    Topic.MEETING_OFFER: [*YES_NO_REPLIES, "Some time Thursday afternoon", ASK_PRICE],
    Topic.SLOT_CHOICE: ["The first one", "The second one", "Anything next week?", "Neither"],
    Topic.TIME_PREFERENCE: ["Any time is fine", "Some time Thursday afternoon", "Never mind"],
    Topic.SLOT_CONFIRMATION: [*YES_NO_REPLIES, "Anything later?"],
    Topic.CALLBACK_OFFER: YES_NO_REPLIES,
    Topic.CALLBACK_TIME: ["Tomorrow at 3 PM", "In an hour"],
    Topic.PERSON_OFFER: ["No, thanks", "Yes, please"],
    Topic.OPT_OUT_CONFIRMATION: ["No", "Yes"],
    Topic.WRONG_NUMBER_CONFIRMATION: ["No", "Yes"],
    Topic.ANYTHING_ELSE: ["No, thanks", ASK_PRICE, ASK_PERSON],
}


def suggest_replies(configuration: CallConfiguration, state: ConversationState) -> list[str]:
    """Return possible customer replies, the one that moves the call forward first."""
    question = get_current_question(configuration, state)
    if question is None:
        return list(REPLIES.get(state.topic, ()))
    answers = [suggest_answer(question)]
    if question.answer_type == AnswerType.YES_NO:
        answers.append("No" if answers[0] == "Yes" else "Yes")
    return [*answers, ASK_PRICE, BOOK_MEETING, ASK_PERSON, NOT_INTERESTED]


def suggest_answer(question: Question) -> str:
    """Return a reply to `question` that meets its accepted answer."""
    condition = parse_accepted_answer(question.answer_type, question.accepted_answer)
    if isinstance(condition, Keywords):
        return condition.alternatives[0].capitalize()
    if question.answer_type == AnswerType.YES_NO:
        return "Yes"
    if question.answer_type == AnswerType.TEXT:
        is_timeline = TIMELINE_QUESTION.search(question.text)
        return "Within the next three months" if is_timeline else "Something simple and reliable"
    is_money = is_money_question(question)
    number = _choose_number(condition or NumberRange(), Decimal(200 if is_money else 10))
    return f"About {number.normalize():f}{' dollars' if is_money else ''}"


def _choose_number(accepted: NumberRange, default: Decimal) -> Decimal:
    if accepted.minimum < default < accepted.maximum:
        return default
    if accepted.minimum.is_finite() and accepted.maximum.is_finite():
        return (accepted.minimum + accepted.maximum) / 2
    return accepted.minimum * 2 if accepted.minimum.is_finite() else accepted.maximum // 2
