"""Classifies the clauses of an utterance as commands, questions and statements."""

import re
from dataclasses import dataclass, field
from datetime import datetime

from leadline.conversation import interpreter
from leadline.conversation.configuration import AnswerType, CallConfiguration
from leadline.conversation.interpreter import Intent, normalize_text
from leadline.conversation.phrases import Phrase
from leadline.conversation.state import (
    BOOKING_TOPICS,
    ConversationState,
    Topic,
    get_current_question,
)
from leadline.conversation.understanding import cues
from leadline.conversation.understanding.answers import is_need_question, read_answer
from leadline.conversation.understanding.intents import classify_in_context
from leadline.conversation.understanding.times import read_time_reply
from leadline.conversation.understanding.types import COMMAND_INTENTS

TIME_TOPICS = BOOKING_TOPICS | {Topic.CALLBACK_TIME, Topic.CALLBACK_OFFER}
QUESTION_WORD = re.compile(r"\b(?:what|how|when|where|which|who|why|do you|can|is it|are)\b")
TIME_CLAUSE = re.compile(r"when(?:ever)? (?:i|we|you|it|the|my|our)\b")
LEADING_REPLY = re.compile(r"(yes|yeah|yep|sure|no|nope|okay)\b[,.]? (?=\S+ \S)", re.IGNORECASE)


@dataclass
class Clauses:
    command: Intent | None = None
    statements: list[str] = field(default_factory=list)
    questions: list[str] = field(default_factory=list)
    asides: list[Phrase] = field(default_factory=list)
    time_texts: list[str] = field(default_factory=list)
    meeting_requests: list[str] = field(default_factory=list)
    is_question_announced: bool = False
    is_meeting_cancellation: bool = False


def classify_clauses(
    configuration: CallConfiguration, state: ConversationState, text: str, local_now: datetime
) -> Clauses:
    clauses = Clauses()
    commands = set()
    texts = interpreter.split_clauses(text)
    for clause in texts:
        normalized = normalize_text(clause)
        intent = classify_in_context(configuration, state, clause)
        asides = _list_asides(configuration, state, normalized, intent)
        is_about_time = _is_time_expected(state, text) and bool(
            read_time_reply(clause, local_now, state.booking)
        )
        if asides:
            clauses.asides += asides
        elif cues.QUESTION_ANNOUNCEMENT.search(normalized):
            clauses.is_question_announced = True
        elif cues.SALUTATION.fullmatch(normalized) or interpreter.is_recording_objection(clause):
            continue
        elif state.meeting_at and cues.MEETING_CANCELLATION.search(normalized):
            clauses.is_meeting_cancellation = True
        elif intent in COMMAND_INTENTS:
            commands.add(intent)
            if intent == Intent.BOOK_MEETING:
                clauses.meeting_requests.append(clause)
            if intent == Intent.BOOK_MEETING and state.topic in BOOKING_TOPICS:
                clauses.statements.append(clause)
        elif not is_about_time and _is_product_question(configuration, state, clause, intent):
            clauses.questions.append(clause)
        else:
            clauses.statements.append(clause)
            continue
        if state.topic != Topic.HELP and (reply := LEADING_REPLY.match(clause)):
            clauses.statements.append(reply[1])

    if not commands and len(texts) > 1 and not clauses.is_meeting_cancellation:
        # A request can be spread over clauses: "It's no use. Can somebody else help?"
        intent = classify_in_context(configuration, state, text)
        if intent in (Intent.REQUEST_HUMAN, Intent.CALLBACK_REQUEST, Intent.WRONG_NUMBER):
            clauses.questions, clauses.statements = [], []
        if not (clauses.questions or clauses.asides):
            commands.add(intent)
    clauses.command = next((intent for intent in COMMAND_INTENTS if intent in commands), None)
    is_time_command = clauses.command in (Intent.CALLBACK_REQUEST, Intent.BOOK_MEETING)
    if is_time_command or _is_time_expected(state, text) or state.topic == Topic.OPENING:
        clauses.time_texts = [clause for clause in texts if clause not in clauses.questions]
    return clauses


def _is_time_expected(state: ConversationState, text: str) -> bool:
    is_changing_meeting = state.meeting_at and cues.MEETING_CHANGE.search(normalize_text(text))
    return state.topic in TIME_TOPICS or bool(is_changing_meeting)


def _list_asides(
    configuration: CallConfiguration, state: ConversationState, normalized: str, intent: Intent
) -> list[Phrase]:
    if state.meeting_at and cues.MEETING_RECALL.search(normalized):
        return [Phrase.RECALL_MEETING]
    asides = [phrase for phrase, pattern in cues.ASIDE_PATTERNS if pattern.search(normalized)]
    if configuration.is_inbound and _is_checking_business(configuration, state, normalized):
        return [Phrase.IDENTIFY]
    if configuration.is_inbound:
        asides = [Phrase.IDENTIFY if aside == Phrase.EXPLAIN_CALL else aside for aside in asides]
    question = get_current_question(configuration, state)
    if question and not is_need_question(question) and cues.PRICE_DEMAND.search(normalized):
        return [Phrase.EXPLAIN_QUOTE]
    if not asides and intent == Intent.ASK_IF_BOT:
        return [Phrase.ADMIT_AI]
    return asides


def _is_checking_business(
    configuration: CallConfiguration, state: ConversationState, normalized: str
) -> bool:
    """Return whether the caller asks "Is this the dentist?" or "Is that Maple Street?"."""
    match = re.search(r"\b(?:is (?:this|that)|have i reached) (\w+)", normalized)
    names = {"the", *normalize_text(configuration.business_name).split()[:1]}
    return match is not None and match[1] in names and state.turn_count < 2


def _is_product_question(
    configuration: CallConfiguration, state: ConversationState, clause: str, intent: Intent
) -> bool:
    """Return whether `clause` asks for information. "About 200?" is a hesitant answer."""
    normalized = normalize_text(clause)
    if TIME_CLAUSE.match(normalized):
        return False
    if not interpreter.is_question(clause):
        # Typed or clipped speech: "Cost of a system".
        question = get_current_question(configuration, state)
        could_be_reply = (
            state.topic == Topic.NAME
            or (question is not None and question.answer_type == AnswerType.TEXT)
            or (question is not None and read_answer(question, clause) is not None)
            or cues.NEED.search(normalized)
            or cues.OBJECTION.search(normalized)
            or re.search(r"\b(?:i|we|my|our)\b", normalized)
        )
        return intent == Intent.PRODUCT_QUESTION and not could_be_reply
    if interpreter.is_question(normalized) or QUESTION_WORD.match(normalized):
        return not interpreter.is_refusal(clause)
    is_answer_expected = state.topic in (Topic.QUESTION, Topic.NAME, Topic.PHONE_NUMBER)
    return not is_answer_expected and interpreter.parse_yes_no(clause) is None
