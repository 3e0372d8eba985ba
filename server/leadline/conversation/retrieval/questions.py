"""Reduces a spoken question to weighted terms and the kind of fact that it asks for."""

import re
from collections.abc import Container, Sequence
from dataclasses import dataclass

from ..interpreter.lexicon import correct_spelling
from ..interpreter.normalization import normalize_text
from .evidence import find_evidence_pattern
from .term_weights import GENERIC_TERMS, weigh_words
from .terms import PRICE_TERM, STOP_WORDS, extract_terms, extract_words, get_related_terms, get_term

_MAX_TERM_COUNT = 24

# Everything up to "do you know if" or "tell me about".
_FRAME = re.compile(
    r"^.*\b(?:(?:know|check|see|ask|tell me|wonder|wondering|curious|out|confirm)(?: for me)? if"
    r"|whether|(?:out|know|check|see) weather|make sure"
    r"|(?:tell me|know|information|info|details|question|ask|learn|hear)(?: more)? about"
    r"|(?:deal|story) with|tell me(?= \w+ \w)|(?:you|to) know(?= wh| how)|meaning of)\b"
)
_QUESTION_START = re.compile(
    r"\b(?:what|how|when|where|which|who|why|(?:do|does|can|could|is|are|will|would)"
    r" (?:you|they|i|we|it|there|the|that|this|your|any\w+))\b"
)
_CLOSING_TAG = re.compile(
    r"(?: (?:or (?:any|some)thing(?: like that)?|by (?:any )?chance|please|thanks?(?: you)?"
    r"|if you (?:could|can|do not mind|know)(?: \w+){0,4}|(?:before|after|while) (?:i|we) .*))+$"
)
_IMPLIED_WORDS = [
    (re.compile(pattern), word)
    for pattern, word in [
        (r"\bhow much(?= (?:is|are|do|does|would|will|for|to|it|a|the)\b|$)"
         r"(?!.*\b(?:save|weigh|produce|hold|use|need|get|earn|borrow)\b)", "price"),
        (r"\bwhere (?:are you|is your \w+)(?: based| guys)?$", "address"),
        (r"\b(?:the|this|that|your) location\b", "place"),
        (r"\b(?:at|in|to) t\w{1,3} (?:hotel|restaurant|museum|store|shop|office|clinic|property"
         r"|venue|establishment|premises|attraction)\b", "place"),
        (r"\bhow (?:late|early)\b", "what time"),
        (r"\bsituation\b", "status"),
    ]
]  # fmt: skip


@dataclass(frozen=True)
class Question:
    """A parsed question.

    Attributes:
        weights: The weight of each term, in spoken order.
        evidence: A pattern that an answer must match, if there is one.
        unknown_words: The spoken word of each term that no document contains.
    """

    weights: dict[str, float]
    evidence: re.Pattern[str] | None
    unknown_words: dict[str, str]

    @property
    def topic_terms(self) -> list[str]:
        return [term for term in self.weights if term not in GENERIC_TERMS]


def parse_question(text: str, known_terms: Container[str], vocabulary: Sequence[str]) -> Question:
    """Parse `text`, repairing misheard words against the documents' terms and words."""
    normalized = _isolate_question(_join_split_words(normalize_text(text), known_terms))
    evidence = find_evidence_pattern(normalized)
    for pattern, word in _IMPLIED_WORDS:
        normalized = pattern.sub(word, normalized)
    words = extract_words(normalized)[:_MAX_TERM_COUNT]
    terms = {word: get_term(_repair_word(word, known_terms, vocabulary)) for word in words}
    content_words = [word for word in words if terms[word] not in GENERIC_TERMS]
    topics = [word for word in content_words if _is_known(terms[word], known_terms)]
    weights = weigh_words(words, topics, normalized)
    return Question(
        weights={terms[word]: weight for word, weight in weights.items()},
        evidence=evidence,
        unknown_words={terms[word]: word for word in content_words if word not in topics},
    )


def _isolate_question(normalized: str) -> str:
    """Drop what surrounds the question, unless the question has no topic without it."""
    frame = _FRAME.match(normalized)
    start = _QUESTION_START.search(normalized)
    offset = frame.end() if frame else start.start() if start else 0
    remainder = normalized[offset:]
    if (frame or start) and _has_topic(untagged := _CLOSING_TAG.sub("", remainder)):
        remainder = untagged
    is_about_person = not frame and re.search(r"\b(?:he|she|him|her)\b", remainder)
    # "I need a crown, how much would that cost?" names its subject before the question.
    is_anaphoric = re.search(r"\b(?:that|those|them|one)\b", remainder) and not _has_topic(
        remainder, ignored_term=PRICE_TERM
    )
    if is_about_person or is_anaphoric or not _has_topic(remainder):
        return normalized[:offset] + remainder
    return remainder


def _has_topic(normalized: str, ignored_term: str = "") -> bool:
    return bool(set(extract_terms(normalized)) - GENERIC_TERMS - {ignored_term})


def _join_split_words(normalized: str, known_terms: Container[str]) -> str:
    """Join what a recogniser split: "house keeping", "check kin", "glue ten"."""
    joined: list[str] = []
    for word in normalized.split():
        previous = joined[-1] if joined else ""
        compounds = [previous + word]
        if len(word) > 2 and word not in STOP_WORDS:
            compounds += [
                previous + word.removeprefix(previous[-1:]),
                previous.removesuffix("e") + word,
            ]
        compound = next((text for text in compounds if get_term(text) in known_terms), None)
        is_fragment = not STOP_WORDS.intersection((previous, word)) or (
            previous not in STOP_WORDS and get_term(previous) not in known_terms
        )
        is_new_term = compound and get_term(compound) not in (get_term(previous), get_term(word))
        if len(previous) > 1 and compound and is_fragment and is_new_term:
            joined[-1] = compound
        else:
            joined.append(word)
    return " ".join(joined)


def _is_known(term: str, known_terms: Container[str]) -> bool:
    return any(candidate in known_terms for candidate in (term, *get_related_terms(term)))


def _repair_word(word: str, known_terms: Container[str], vocabulary: Sequence[str]) -> str:
    if get_term(word) in known_terms:
        return word
    if word.endswith("in") and len(word) > 5 and get_term(f"{word}g") in known_terms:
        return f"{word}g"
    return correct_spelling(word, vocabulary)
