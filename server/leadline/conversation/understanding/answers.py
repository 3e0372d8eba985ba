"""Finds answers in an utterance: to the current question, to later ones, and corrections."""

import re

from leadline.conversation.configuration import AnswerType, CallConfiguration, Question
from leadline.conversation.interpreter import (
    is_correction,
    is_refusal,
    normalize_text,
    parse_quantity,
)
from leadline.conversation.retrieval import extract_terms
from leadline.conversation.state import BOOKING_TOPICS, ConversationState, get_current_question
from leadline.conversation.understanding.numbers import (
    has_matching_unit,
    read_number_answer,
)
from leadline.conversation.understanding.text_answers import clean_statement, read_text_answer
from leadline.conversation.understanding.yes_no import (
    get_key_terms,
    read_direct_yes_no,
    read_paraphrase,
    read_volunteered_yes_no,
)

SEGMENT_BOUNDARY = re.compile(
    r",\s+|\s+(?=(?:and|but|plus)\s+(?:i|we|my|our|it|the|there|they)\b)"
    r"|(?<!\band)(?<!\bbut)\s+(?=(?:my|our) (?:\w+ ){1,3}(?:is|are)\b)",
    re.IGNORECASE,
)
EXPLICIT_CORRECTION = re.compile(
    r"\b(?:meant|make that|misspoke|mistake|wrong|scratch|wait|i said|no sorry|sorry no)\b"
)
BEFORE_REVISION = re.compile(r"^.*\b(?:meant|make that|scratch that|but|more like)\b[\s,]*")
REPLACEMENT = re.compile(
    r"^(?:(?:no|wait|sorry|it'?s|it is|i meant|i said)\b[\s,]*)*(?P<new>.+?),? not (?P<old>.+)$",
    re.IGNORECASE,
)
DEFINITION = re.compile(r"\b(?:my|our|the) (?:\w+ ){1,3}(?:is|are)\b|\bhave an? .* of\b", re.I)
TIMELINE_QUESTION = re.compile(r"^when\b|\bhow soon\b|\btime ?(?:line|frame)\b", re.IGNORECASE)
TIMELINE_ANSWER = re.compile(
    r"\b(?:start|begin|install|move|buy|switch|launch|done|looking|hoping|planning|like|want)\b.*"
    r"\b(?:as soon as possible|asap|right away|(?:in|within|by|before|next|this) (?:\w+ ){0,4}"
    r"(?:weeks?|months?|quarter|year|spring|summer|fall|autumn|winter))\b"
)
NEED_QUESTION = re.compile(
    r"^(?:what|how|which|why)\b.*\b(?:help|need|looking for|brings|reason|interested in)\b",
    re.IGNORECASE,
)


def extract_answers(
    configuration: CallConfiguration, state: ConversationState, statements: list[str]
) -> dict[str, str]:
    """Return the values that `statements` give, by question ID."""
    if replacement := _match_replacement(configuration, state, " ".join(statements)):
        return replacement
    current = get_current_question(configuration, state)
    others = [question for question in configuration.questions if question != current]
    values: dict[str, str] = {}
    remaining = []
    for statement in statements:
        unclaimed = []
        segments = SEGMENT_BOUNDARY.split(statement)
        for segment in segments:
            match = _match_volunteered_answer(others, current, segment, state)
            if match:
                values[match[0].id] = match[1]
            else:
                unclaimed.append(segment)
        is_whole = len(unclaimed) == len(segments)
        remaining.append(statement if is_whole else ", ".join(unclaimed))
    text = " ".join(filter(None, remaining))

    whole_text = " ".join(statements)
    is_correcting = is_correction(whole_text) or normalize_text(whole_text).startswith("no sorry")
    answered_ids = {answer.question_id for answer in state.answers}
    if is_correcting and answered_ids & values.keys():
        # The "no" of "No, wait, we rent" belongs to the correction.
        return values
    if is_correcting and (correction := _match_correction(configuration, state, current, text)):
        return values | correction
    if current and text and (value := read_answer(current, text)):
        return {current.id: value} | values
    return values


def read_answer(question: Question, text: str) -> str | None:
    """Return the value of `text` as a direct reply to `question`, or None if it is unclear."""
    if is_refusal(text) and parse_quantity(text) is None:
        return None
    if question.answer_type == AnswerType.NUMBER:
        return read_number_answer(question, text)
    if question.answer_type == AnswerType.TEXT:
        return read_text_answer(question, text)
    return read_direct_yes_no(question, text)


def is_need_question(question: Question) -> bool:
    return question.answer_type == AnswerType.TEXT and bool(NEED_QUESTION.search(question.text))


def _match_volunteered_answer(
    questions: list[Question], current: Question | None, segment: str, state: ConversationState
) -> tuple[Question, str] | None:
    """Return the question, other than `current`, that `segment` clearly answers."""
    best_score = _score_relevance(current, segment) if current else 0
    best_match = None
    answered_ids = {answer.question_id for answer in state.answers}
    for question in questions:
        score = _score_relevance(question, segment)
        is_answered = question.id in answered_ids
        needs_cue = state.topic in BOOKING_TOPICS or (
            is_answered and (question.answer_type != AnswerType.YES_NO or current is not None)
        )
        if score <= best_score or (needs_cue and score < 2 and not is_correction(segment)):
            continue
        if value := _read_volunteered_answer(question, segment):
            best_score, best_match = score, (question, value)
    return best_match


def _score_relevance(question: Question, segment: str) -> int:
    score = 2 * len(get_key_terms(question) & set(extract_terms(segment)))
    if question.answer_type == AnswerType.NUMBER and (quantity := parse_quantity(segment)):
        score += has_matching_unit(question, quantity)
    if question.answer_type == AnswerType.YES_NO and read_paraphrase(question, segment) is not None:
        score += 2
    if _is_timeline_answer(question, segment):
        score += 2
    return score


def _read_volunteered_answer(question: Question, segment: str) -> str | None:
    if question.answer_type == AnswerType.NUMBER:
        return read_number_answer(question, segment) if parse_quantity(segment) else None
    if question.answer_type == AnswerType.TEXT:
        shared_terms = get_key_terms(question) & set(extract_terms(segment))
        # "Our budget is 20k" names the whole subject of "What is your budget?".
        is_defined = shared_terms == get_key_terms(question) and DEFINITION.search(segment)
        is_match = len(shared_terms) >= 2 or is_defined or _is_timeline_answer(question, segment)
        return read_text_answer(question, segment) if is_match else None
    return read_volunteered_yes_no(question, segment)


def _match_replacement(
    configuration: CallConfiguration, state: ConversationState, text: str
) -> dict[str, str]:
    """Apply "It's Tucson, not Phoenix" to the text answer that holds "Phoenix"."""
    match = REPLACEMENT.match(clean_statement(text))
    if match is None or state.booking or not extract_terms(match["old"]):
        return {}
    old_words = re.compile(rf"\b{re.escape(match['old'])}\b", re.IGNORECASE)
    for answer in reversed(state.answers):
        question = configuration.get_question(answer.question_id)
        if question and question.answer_type == AnswerType.TEXT and old_words.search(answer.value):
            revised = old_words.sub(lambda _: match["new"], answer.value, count=1)
            return {question.id: clean_statement(revised)}
    return {}


def _match_correction(
    configuration: CallConfiguration, state: ConversationState, current: Question | None, text: str
) -> dict[str, str]:
    """Apply a correction that names no question, such as "Sorry, I meant 220"."""
    is_explicit = bool(EXPLICIT_CORRECTION.search(normalize_text(text)))
    if state.booking or state.meeting_at:
        return {}
    if current and _score_relevance(current, text) >= 2:
        return {}
    for age, answer in enumerate(reversed(state.answers[-2:])):
        question = configuration.get_question(answer.question_id)
        if question is None:
            continue
        is_numeric = parse_quantity(answer.value) is not None
        is_text = question.answer_type == AnswerType.TEXT
        if age and not is_numeric:
            continue
        # "Actually, no" can equally be the reply to the current prompt.
        if current:
            is_ambiguous = read_answer(current, text) is not None or (is_text and not is_numeric)
        else:
            is_ambiguous = not is_numeric
        if is_ambiguous and not is_explicit:
            continue
        revised = BEFORE_REVISION.sub("", text) or text
        has_number = parse_quantity(revised) is not None
        if is_text and (has_number != is_numeric or (revised == text and not has_number)):
            continue
        if value := read_answer(question, revised):
            return {question.id: value}
    return {}


def _is_timeline_answer(question: Question, segment: str) -> bool:
    return (
        question.answer_type == AnswerType.TEXT
        and bool(TIMELINE_QUESTION.search(question.text))
        and bool(TIMELINE_ANSWER.search(normalize_text(segment)))
    )
