"""Finds answers in an utterance: to the current question, to later ones, and corrections."""

import re
from functools import lru_cache

from leadline.conversation.configuration import AnswerType, CallConfiguration, Question
from leadline.conversation.interpreter import (
    is_backchannel,
    is_correction,
    is_dont_know,
    is_hold_request,
    is_refusal,
    normalize_text,
    parse_quantity,
    parse_yes_no,
)
from leadline.conversation.qualification import NO, YES
from leadline.conversation.retrieval import extract_terms
from leadline.conversation.state import BOOKING_TOPICS, ConversationState, get_current_question
from leadline.conversation.understanding.numbers import (
    compare_with_threshold,
    has_matching_unit,
    read_number_answer,
)

MAX_ANSWER_LENGTH = 300
SEGMENT_BOUNDARY = re.compile(
    r",\s+|\s+(?=(?:and|but|plus)\s+(?:i|we|my|our|it|the|there|they)\b)"
    r"|(?<!\band)(?<!\bbut)\s+(?=(?:my|our) (?:\w+ ){1,3}(?:is|are)\b)",
    re.IGNORECASE,
)
LEADING_FILLER = re.compile(
    r"^(?:(?:um+|uh+|oh|well|so|and|but|okay|hmm+|actually|sorry|hi|hello|hey)\b[\s,.]*)+",
    re.IGNORECASE,
)
NEGATION = re.compile(r"\b(?:not|no|never|without)\b")
FIRST_PERSON = re.compile(r"^(?:\w+ ){0,3}(?:i|we)\b")
HYPOTHETICAL = re.compile(r"\b(?:used to|wish|if|hope|hoping|want to|like to|going to|might)\b")
EXPLICIT_CORRECTION = re.compile(
    r"\b(?:meant|make that|misspoke|mistake|wrong|scratch|wait|i said|no sorry|sorry no)\b"
)
BEFORE_REVISION = re.compile(r"^.*\b(?:meant|make that|scratch that|but|more like)\b[\s,]*")
# These accept a proposal, but after "Do you own your home?" they only mean "I heard you".
ASSENT = re.compile(r"(?:(?:oh|okay|all right|fine|go on|go ahead|great|good|thanks|i see) ?)+")
PROPOSAL = re.compile(r"^(?:would|can|could|may|shall|is (?:it|that) (?:ok|all right))", re.I)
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
# Wording of a question, then statements that mean yes and no without repeating its terms.
PARAPHRASES = (
    (
        r"\b(?:own|owner|homeowner)\b",
        r"\b(?:(?:i|we) (?:do )?own|(?:am|are) (?:the |a )?(?:home)?owners?|it is (?:mine|ours))\b",
        r"\b(?:rent\w*|tenants?|(?:my|our) landlord)\b",
    ),
    (
        r"\bnew (?:patient|customer|client)|\bfirst (?:time|visit)",
        r"\bfirst (?:time|visit)\b",
        r"\b(?:existing|returning|been (?:\w+ ){0,2}before)\b",
    ),
    (r"\binsur", r"\b(?:am|are) (?:insured|covered)\b", r"\b(?:uninsured|out of pocket)\b"),
    (
        r"\bdecision",
        r"\b(?:i (?:decide|make the|sign off)|(?:is|be) my (?:call|decision)|up to me)\b",
        r"\b(?:my (?:boss|manager)|the board) (?:is|does|decides|makes)\b",
    ),
)
GENERIC_TERMS = frozenset(
    extract_terms("roughly approximately currently average typical usually many much like think")
)


def extract_answers(
    configuration: CallConfiguration, state: ConversationState, statements: list[str]
) -> dict[str, str]:
    """Return the values that `statements` give, by question ID."""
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
        return _read_text_answer(question, text)
    if ASSENT.fullmatch(normalize_text(text)) and not PROPOSAL.match(question.text):
        return None
    polarity = _read_paraphrase(question, text)
    if polarity is None:
        polarity = compare_with_threshold(question, text)
    if polarity is None and not _negates_other_subject(question, text):
        polarity = parse_yes_no(text)
    if polarity is None:
        polarity = _read_restatement(question, text, minimum_share=0.3)
    return _format_polarity(polarity)


def is_need_question(question: Question) -> bool:
    return question.answer_type == AnswerType.TEXT and bool(NEED_QUESTION.search(question.text))


def clean_statement(text: str) -> str:
    text = LEADING_FILLER.sub("", text.strip()).strip(" ,.!")[:MAX_ANSWER_LENGTH]
    return text[:1].upper() + text[1:]


def _read_text_answer(question: Question, text: str) -> str | None:
    word_count = len(normalize_text(text).split())
    is_evasive = is_refusal(text) or (
        (is_dont_know(text) or is_hold_request(text)) and word_count <= 6
    )
    if is_evasive or not word_count:
        return None
    is_open = re.search(r"\b(?:what|how|when|where|which|who|why|or)\b", question.text.lower())
    if is_open and (is_backchannel(text) or normalize_text(text) in ("no", "nope", "hello")):
        return None
    return clean_statement(text) or text.strip(" ,.!")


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
    score = 2 * len(_get_key_terms(question) & set(extract_terms(segment)))
    if question.answer_type == AnswerType.NUMBER and (quantity := parse_quantity(segment)):
        score += has_matching_unit(question, quantity)
    if (
        question.answer_type == AnswerType.YES_NO
        and _read_paraphrase(question, segment) is not None
    ):
        score += 2
    if _is_timeline_answer(question, segment):
        score += 2
    return score


def _read_volunteered_answer(question: Question, segment: str) -> str | None:
    if question.answer_type == AnswerType.NUMBER:
        return read_number_answer(question, segment) if parse_quantity(segment) else None
    if question.answer_type == AnswerType.TEXT:
        shared_terms = _get_key_terms(question) & set(extract_terms(segment))
        is_match = len(shared_terms) >= 2 or _is_timeline_answer(question, segment)
        return _read_text_answer(question, segment) if is_match else None
    polarity = _read_paraphrase(question, segment)
    if polarity is None:
        polarity = _read_restatement(question, segment, minimum_share=0.6)
    return _format_polarity(polarity)


def _match_correction(
    configuration: CallConfiguration, state: ConversationState, current: Question | None, text: str
) -> dict[str, str]:
    """Apply a correction that names no question, such as "Sorry, I meant 220"."""
    is_explicit = bool(EXPLICIT_CORRECTION.search(normalize_text(text)))
    if state.booking or state.meeting_at:
        return {}
    if current and _score_relevance(current, text) >= 2:
        return {}
    for position, answer in enumerate(reversed(state.answers[-2:])):
        question = configuration.get_question(answer.question_id)
        if question is None or (position and question.answer_type != AnswerType.NUMBER):
            continue
        # "Actually, no" can equally be the reply to the current prompt.
        is_ambiguous = question.answer_type != AnswerType.NUMBER or (
            current is not None and read_answer(current, text) is not None
        )
        if current and question.answer_type == AnswerType.YES_NO:
            is_ambiguous = read_answer(current, text) is not None
        if is_ambiguous and not is_explicit:
            continue
        revised = BEFORE_REVISION.sub("", text) or text
        if question.answer_type == AnswerType.TEXT and (revised == text or parse_quantity(text)):
            continue
        if value := read_answer(question, revised):
            return {question.id: value}
    return {}


def _read_paraphrase(question: Question, text: str) -> bool | None:
    wording, normalized = normalize_text(question.text), normalize_text(text)
    if HYPOTHETICAL.search(normalized) or NEGATION.search(normalized.removeprefix("no ")):
        return None
    for subject, affirmation, denial in PARAPHRASES:
        if re.search(subject, wording) and not re.search(denial, wording):
            if re.search(affirmation, normalized):
                return True
            if re.search(denial, normalized):
                return False
    return None


def _read_restatement(question: Question, text: str, minimum_share: float) -> bool | None:
    """Read "We have no insurance" as the answer to "Do you have insurance?"."""
    normalized = normalize_text(text)
    key_terms = _get_key_terms(question)
    shared_terms = key_terms & set(extract_terms(text))
    possession = re.fullmatch(r"do you (?:\w+ )?have .*?(\w+)", normalize_text(question.text))
    if possession and re.search(rf"\b(?:have|got) (?:\w+ )?{possession[1]}\b", normalized):
        minimum_share = 0
    if not shared_terms or len(shared_terms) < minimum_share * len(key_terms):
        return None
    if not FIRST_PERSON.search(normalized) or HYPOTHETICAL.search(normalized):
        return None
    if is_dont_know(text) or is_refusal(text) or parse_quantity(question.text):
        return None
    # "I live in the home" shares a term with "Do you own your home?" but not its verb.
    verb = re.match(r"(?:do|did) you (?:\w+ly )?(\w+)", normalize_text(question.text))
    if verb and not set(extract_terms(verb[1])) <= shared_terms:
        return None
    return not NEGATION.search(normalized)


def _negates_other_subject(question: Question, text: str) -> bool:
    """Return whether `text` is like "I'm not the right person" after "Do you own your home?"."""
    return (
        question.text.lower().startswith("do ")
        and bool(re.match(r"(?:i am|we are) not \w+ \w+", normalize_text(text)))
        and not re.search(r"\bowner", text)
        and _get_key_terms(question).isdisjoint(extract_terms(text))
    )


def _is_timeline_answer(question: Question, segment: str) -> bool:
    return (
        question.answer_type == AnswerType.TEXT
        and bool(TIMELINE_QUESTION.search(question.text))
        and bool(TIMELINE_ANSWER.search(normalize_text(segment)))
    )


def _format_polarity(polarity: bool | None) -> str | None:
    return None if polarity is None else (YES if polarity else NO)


@lru_cache(maxsize=1024)
def _get_key_terms(question: Question) -> frozenset[str]:
    return frozenset(extract_terms(question.text)) - GENERIC_TERMS
