"""Combines the built-in interpreter's readings of an utterance into one Understanding."""

import re
from dataclasses import replace
from datetime import datetime
from zoneinfo import ZoneInfo

from leadline.conversation import interpreter
from leadline.conversation.configuration import Answer, CallConfiguration, Question
from leadline.conversation.events import Utterance
from leadline.conversation.interpreter import Greeting, Intent, normalize_text
from leadline.conversation.payment import has_payment_details
from leadline.conversation.phrases import Phrase
from leadline.conversation.retrieval import KnowledgeAnswer, KnowledgeIndex
from leadline.conversation.state import (
    BOOKING_TOPICS,
    ConversationState,
    Topic,
    get_current_question,
    get_spoken_zone,
    list_open_questions,
)
from leadline.conversation.transfer_rules import find_raised_topic
from leadline.conversation.understanding import cues
from leadline.conversation.understanding.answers import (
    extract_answers,
    is_need_question,
)
from leadline.conversation.understanding.clauses import Clauses, classify_clauses
from leadline.conversation.understanding.intents import is_clear_opt_out
from leadline.conversation.understanding.opening import (
    is_lead_deceased,
    is_possible_wrong_number,
    is_willing_to_talk,
)
from leadline.conversation.understanding.text_answers import (
    clean_statement,
    is_distraction,
    read_text_answer,
)
from leadline.conversation.understanding.times import read_time_reply, read_time_zone
from leadline.conversation.understanding.types import ProductQuestion, TimeReply, Understanding

MAX_UTTERANCE_LENGTH = 1000
MAX_QUESTIONS_PER_TURN = 2
MIN_REASON_WORDS = 4
# Voicemail is only recognised this early; later, the same words are the customer's own.
GREETING_TURN_COUNT = 2
# Prompts whose reply is stored or acted on, and has a meaning only once they have been heard.
CLOSED_TOPICS = frozenset(
    {
        Topic.NAME,
        Topic.PHONE_CONFIRMATION,
        Topic.QUESTION,
        Topic.MEETING_OFFER,
        Topic.SLOT_CONFIRMATION,
        Topic.CALLBACK_OFFER,
        Topic.PERSON_OFFER,
    }
)


def understand_utterance(
    configuration: CallConfiguration,
    state: ConversationState,
    utterance: Utterance,
    now: datetime,
    knowledge: KnowledgeIndex | None = None,
) -> Understanding:
    text = utterance.text.strip()[:MAX_UTTERANCE_LENGTH]
    normalized = normalize_text(text)
    if not normalized:
        return Understanding()
    prediction = interpreter.classify_intent(text)
    understanding = Understanding(
        text=text,
        greeting=_classify_greeting(configuration, state, text),
        is_recording_objection=interpreter.is_recording_objection(text),
    )
    if is_clear_opt_out(configuration, state, text):
        return replace(
            understanding,
            command=Intent.OPT_OUT,
            greeting=Greeting.HUMAN,
            digits=_read_digits(state, text),
        )
    if understanding.greeting != Greeting.HUMAN:
        return understanding
    if has_payment_details(text):
        return replace(understanding, has_payment_details=True)

    zone = get_spoken_zone(configuration, state)
    clauses = classify_clauses(configuration, state, text, now.astimezone(zone))
    time_zone = read_time_zone(" ".join(clauses.time_texts), zone, now)
    local_now = now.astimezone(ZoneInfo(time_zone) if time_zone else zone)
    statement = " ".join(clauses.statements)
    is_willing = is_willing_to_talk(configuration, state, text)
    understanding = replace(
        understanding,
        command=clauses.command,
        yes_no=is_willing or interpreter.parse_yes_no(statement),
        answers=_find_answers(configuration, state, clauses, utterance.at_second),
        questions=tuple(
            ProductQuestion(question, _find_knowledge_answer(state, question, knowledge))
            for question in clauses.questions[:MAX_QUESTIONS_PER_TURN]
        ),
        asides=tuple(dict.fromkeys(clauses.asides)),
        time=_read_time(state, clauses, local_now),
        time_zone=time_zone,
        name=_read_name(configuration, state, clauses, text),
        digits=_read_digits(state, statement),
        need=_find_statement(cues.NEED, clauses.statements),
        objection=_find_statement(cues.OBJECTION, clauses.statements),
        transfer_reason=_find_transfer_reason(configuration, state, clauses, normalized),
        is_possible_opt_out=prediction.intent == Intent.OPT_OUT
        and not understanding.is_recording_objection,
        is_possible_wrong_number=is_possible_wrong_number(configuration, state, text),
        is_lead_deceased=is_lead_deceased(configuration, text),
        is_reluctant=prediction.intent in (Intent.CALLBACK_REQUEST, Intent.NOT_INTERESTED)
        and len(normalized.split()) >= MIN_REASON_WORDS,
        is_salutation=bool(cues.SALUTATION.fullmatch(normalized)),
        is_refusal=interpreter.is_refusal(text),
        is_unknown=interpreter.is_dont_know(statement),
        is_hold_request=(interpreter.is_hold_request(text) or is_distraction(text))
        and not cues.OBJECTION.search(normalized),
        is_question_announced=clauses.is_question_announced,
        is_cancellation=bool(cues.CANCELLATION.search(normalize_text(statement))),
        is_meeting_cancellation=clauses.is_meeting_cancellation,
    )
    if not utterance.is_prompt_heard and state.topic in CLOSED_TOPICS:
        return _convert_to_continuation(state, understanding)
    return replace(understanding, is_certain=_is_actionable(state, understanding))


def _convert_to_continuation(
    state: ConversationState, understanding: Understanding
) -> Understanding:
    """Keep only corrections: in "Yes. For 12 years now", the number answers no later question."""
    answered_ids = {answer.question_id for answer in state.answers}
    answers = (answer for answer in understanding.answers if answer.question_id in answered_ids)
    return replace(
        understanding, answers=tuple(answers), yes_no=None, name="", is_continuation=True
    )


def _classify_greeting(
    configuration: CallConfiguration, state: ConversationState, text: str
) -> Greeting:
    is_screened = state.topic == Topic.SCREENING
    is_early = state.turn_count < GREETING_TURN_COUNT and not state.answers
    if configuration.is_inbound or not (is_early or is_screened):
        return Greeting.HUMAN
    greeting = interpreter.classify_greeting(text)
    is_held = is_screened and cues.SCREENING_HOLD.search(normalize_text(text))
    return Greeting.SCREENING if greeting == Greeting.HUMAN and is_held else greeting


def _find_knowledge_answer(
    state: ConversationState, question: str, knowledge: KnowledgeIndex | None
) -> KnowledgeAnswer | None:
    if state.topic in BOOKING_TOPICS:
        # Here "Is it free?" is about the meeting, and must not be answered with a product's price.
        question = cues.MEETING_PRONOUN.sub("Is the meeting free", question)
    return knowledge.find_answer(question) if knowledge else None


def _find_answers(
    configuration: CallConfiguration, state: ConversationState, clauses: Clauses, at_second: int
) -> tuple[Answer, ...]:
    if state.topic in (Topic.PHONE_NUMBER, Topic.PHONE_CONFIRMATION, Topic.CALLBACK_TIME):
        return ()
    values = extract_answers(configuration, state, clauses.statements)
    current = get_current_question(configuration, state)
    open_questions = list_open_questions(configuration, state)
    question = next(filter(is_need_question, open_questions), None)
    is_asked = state.topic == Topic.HELP or question == current
    if question and is_asked and (need := _find_reason_for_call(question, clauses)):
        values.setdefault(question.id, need)
    stored = {answer.question_id: answer.value for answer in state.answers}
    return tuple(
        Answer(question_id, value, at_second)
        for question_id, value in values.items()
        if stored.get(question_id) != value
    )


def _find_reason_for_call(question: Question, clauses: Clauses) -> str:
    """Return the caller's first full statement, without a leading "This is Maria"."""
    for statement in clauses.statements + clauses.meeting_requests:
        reason = clean_statement(cues.SELF_INTRODUCTION.sub("", clean_statement(statement)))
        if len(reason.split()) >= MIN_REASON_WORDS and read_text_answer(question, reason):
            return reason
    return ""


def _read_time(state: ConversationState, clauses: Clauses, local_now: datetime) -> TimeReply:
    if not clauses.time_texts:
        return TimeReply()
    is_callback = clauses.command == Intent.CALLBACK_REQUEST or state.topic not in BOOKING_TOPICS
    booking = None if is_callback else state.booking
    return read_time_reply(" ".join(clauses.time_texts), local_now, booking)


def _read_name(
    configuration: CallConfiguration, state: ConversationState, clauses: Clauses, text: str
) -> str:
    if not configuration.is_inbound or configuration.lead_name:
        return ""
    if state.topic == Topic.NAME:
        return interpreter.parse_name(" ".join(clauses.statements), is_expected=True) or ""
    is_introduction = state.topic == Topic.HELP or "my name" in normalize_text(text)
    return (interpreter.parse_name(text) or "") if is_introduction else ""


def _read_digits(state: ConversationState, statement: str) -> str:
    """Return `statement` if it continues or restates a dictated phone number."""
    is_dictating = state.topic in (Topic.PHONE_NUMBER, Topic.PHONE_CONFIRMATION)
    return statement if is_dictating and interpreter.parse_quantities(statement) else ""


def _find_statement(pattern: re.Pattern[str], statements: list[str]) -> str:
    matches = (statement for statement in statements if pattern.search(normalize_text(statement)))
    return clean_statement(next(matches, ""))


def _find_transfer_reason(
    configuration: CallConfiguration, state: ConversationState, clauses: Clauses, normalized: str
) -> str:
    if state.meeting_at is None and cues.EXISTING_MEETING.search(normalized):
        return "Asked about an existing meeting"
    if state.topic == Topic.HELP and cues.COMPLAINT.search(normalized):
        return "Reported a problem as an existing customer"
    for clause in clauses.questions + clauses.statements:
        is_request = clause in clauses.questions or bool(cues.NEED.search(normalize_text(clause)))
        if topic := find_raised_topic(configuration.transfer_rules, clause, is_request=is_request):
            return f"{'Asked about' if is_request else 'Mentioned'} {topic}"
    return ""


def _is_actionable(state: ConversationState, understanding: Understanding) -> bool:
    is_yes_no_usable = understanding.yes_no is not None and state.topic != Topic.QUESTION
    return any(
        (
            state.topic in (Topic.CONNECTING, Topic.SCREENING, Topic.PENDING, Topic.ENDED),
            state.topic == Topic.HELP and understanding.need,
            is_yes_no_usable,
            understanding.command,
            understanding.answers,
            understanding.questions,
            set(understanding.asides) - {Phrase.SMALL_TALK},
            understanding.time,
            understanding.name,
            understanding.digits,
            understanding.transfer_reason,
            understanding.is_possible_opt_out,
            understanding.is_possible_wrong_number,
            understanding.time_zone,
            understanding.is_salutation,
            understanding.is_refusal,
            understanding.is_meeting_cancellation,
            understanding.is_unknown,
            understanding.is_hold_request,
            understanding.is_question_announced,
            understanding.is_recording_objection,
        )
    )
