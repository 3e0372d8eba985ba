"""Turns the reply to a text question into its stored answer, or rejects it as no answer."""

import re

from leadline.conversation.configuration import Question
from leadline.conversation.interpreter import (
    is_backchannel,
    is_dont_know,
    is_hold_request,
    is_refusal,
    normalize_text,
    parse_quantity,
    parse_yes_no,
)
from leadline.conversation.qualification import NO, YES

MAX_ANSWER_LENGTH = 300
# A longer reply with "I don't know" or "hang on" usually goes on to answer.
MAX_DONT_KNOW_WORDS = 6
MAX_HOLD_WORDS = 10

# These two apply to the original text, to keep its spelling.
LEADING_FILLER = re.compile(
    r"^(?:(?:um+|uh+|oh|well|so|and|but|okay|hmm+|actually|sorry|hi|hello|hey|gosh|geez|honestly"
    r"|(?:that'?s a )?good question|let me (?:think|see)(?! (?:about|if|it|what|where)\b)"
    r"|let'?s see)\b[\s,.!]*)+",
    re.IGNORECASE,
)
LEADING_POLAR_WORD = re.compile(
    r"^(?:ye+s|yea+h?|yep|yup|sure|uh[- ]huh|no|nope|nah)\b[\s,.]*", re.IGNORECASE
)
OPEN_QUESTION = re.compile(r"\b(?:what|how|when|where|which|who|why|or|tell|describe)\b")
POLAR_QUESTION = re.compile(r"(?:\w+ )?(?:do|does|did|are|is|have|has|will|would|were|was)\b")
BARE_POLAR_REPLY = re.compile(
    r"(?:(?:i|we|it|do|does|did|am|are|is|have|not|really|please|thanks?|you|sir|then|course|of"
    r"|ye+s|yea+h?|yep|yup|mhm|sure|absolutely|definitely|correct|no|nope|nah)(?: |$))+"
)
CONTENTLESS_REPLY = re.compile(
    r"(?:no|nope|hello|sorry|please|thanks|thank you|no thanks|no thank you|i guess|wait|anyway"
    r"|(?:ha ?)+|(?:(?:yeah|so|like|well|okay|i mean) ?)+|lol"
    r"|where was i|i am (?:here|back|listening))"
)
DEFERRAL = re.compile(
    r"\b(?:think (?:about it|it over)|get back to you|not sure i want to \w+ \w+)$"
)
# Speech to someone else in the room, or an apology for an interruption.
DISTRACTION = re.compile(
    r"\bnot (?:talking to )?you\b|\b(?:was|am) talking to (?:my|the|some)"
    r"|\b(?:someone|somebody)(?: is|'s) at the door\b|\bput (?:that|it) (?:down|back)\b|^shh+\b"
    r"|^sorry (?:about )?(?:that |it )?(?:is |was )?(?:my|the) "
    r"(?:dogs?|kids?|baby|cat|son|daughter|noise|doorbell|tv)\b(?: (?:is|are|was) \w+ing)?$"
)


def clean_statement(text: str) -> str:
    """Return `text` without leading fillers or final punctuation, and with a capital."""
    text = LEADING_FILLER.sub("", text.strip()).strip(" ,.!")[:MAX_ANSWER_LENGTH]
    return text[:1].upper() + text[1:]


def is_distraction(text: str) -> bool:
    return bool(DISTRACTION.search(normalize_text(text)))


def read_text_answer(question: Question, text: str) -> str | None:
    """Return the value of `text` as a reply to `question`, or None if it does not answer."""
    statement = clean_statement(text)
    if is_distraction(text) or _is_evasive(statement or text):
        return None
    wording, normalized = normalize_text(question.text), normalize_text(statement or text)
    if OPEN_QUESTION.search(wording):
        is_empty = not statement or is_backchannel(statement)
        return None if is_empty or CONTENTLESS_REPLY.fullmatch(normalized) else statement
    if POLAR_QUESTION.match(wording):
        return _spell_out_polarity(statement or text)
    return statement or text.strip(" ,.!")


def _is_evasive(text: str) -> bool:
    normalized = normalize_text(text)
    word_count = len(normalized.split())
    is_holding = is_hold_request(text) and word_count <= MAX_HOLD_WORDS
    return (
        not word_count
        or is_refusal(text)
        or bool(DEFERRAL.search(normalized))
        or (is_dont_know(text) and word_count <= MAX_DONT_KNOW_WORDS)
        or (is_holding and (word_count <= MAX_DONT_KNOW_WORDS or parse_quantity(text) is None))
    )


def _spell_out_polarity(statement: str) -> str:
    """Store "yeah" as "Yes" and "nah, we rent" as "No, we rent", to meet an accepted "yes"."""
    polarity = parse_yes_no(statement)
    if polarity is None:
        return statement
    word = YES if polarity else NO
    if BARE_POLAR_REPLY.fullmatch(normalize_text(statement)):
        return word
    leading = LEADING_POLAR_WORD.match(statement)
    if leading and parse_yes_no(leading[0]) is polarity and leading.end() < len(statement):
        is_determiner = leading[0].lower() == "no " and not re.match(
            r"(?:i|we|it|my|not|but|just)\b", statement[leading.end() :], re.IGNORECASE
        )
        return statement if is_determiner else f"{word}, {statement[leading.end() :]}"
    return statement
