"""Reduces a spoken question to weighted terms and the kind of fact that it asks for."""

import re
from collections.abc import Container, Sequence
from dataclasses import dataclass

from ..interpreter.lexicon import correct_spelling, get_word_frequency
from ..interpreter.normalization import normalize_text
from .terms import extract_terms, extract_words, get_term

PRICE_TERM = get_term("price")

_FRAME = re.compile(
    r"^.*\b(?:(?:know|check|see|ask|tell me|wonder|wondering|curious|out|confirm)(?: for me)? if"
    r"|whether|(?:tell me|know|information|info|details|question|ask|learn|hear)(?: more)? about"
    r"|tell me(?= \w+ \w)|(?:you|to) know(?= wh| how)|meaning of)\b"
)
_QUESTION_START = re.compile(
    r"\b(?:what|how|when|where|which|who|why|(?:do|does|can|could|is|are|will|would)"
    r" (?:you|they|i|we|it|there|the|that|this|your))\b"
)
# Verbs and nouns that frame a question without naming its topic.
_GENERIC_TERMS = frozenset(
    extract_terms(
        """able accept allow answer appropriate ask assume available awesome big bring build call
        carry chance check come company cool cover currently exactly expect explain fast find
        figure fine first friendly get give go good got great guess handle happen help idea include
        information interested kind know large last learn let level little long look lot make many
        mean near nearby need nice now offer often ok onsite option people perfect place
        policy possible product provide put question quick quickly right run say see sell serve
        service site soon sort sound spot still stuff suitable support sure take tell thing think
        time today type typical understand use usually want way wonder work advance already always anyway
        ahead basically best better consider define definition describe detail else exist
        feature kindly overview platform provider real situation software solution talk tool try"""
    )
)
_GENERIC_WEIGHT = 0.12
_FRAGMENT_WEIGHT = 0.2
_COMMON_WORD_WEIGHT = 0.6
_COMMON_WORD_FREQUENCY = 1.5e-4
_MAX_TERM_COUNT = 24

_NUMBER = r"(?:\d|\b(?:one|two|three|four|five|six|seven|eight|nine|ten|twelve|\w+teen|\w+ty)\b)"
PRICE_EVIDENCE = (
    r"[$€£]|\d ?(?:dollars|euros|pounds|usd|cents)|\bfree\b|no (?:\w+ )?(?:charge|cost)"
)
# What a question asks for, and what a sentence must contain to answer it.
_EVIDENCE = [
    (re.compile(question), re.compile(evidence, re.IGNORECASE))
    for question, evidence in [
        (
            r"\bhow much\b|\bwhat (?:\w+ ){0,4}(?:price|cost)",
            rf"{_NUMBER}|{PRICE_EVIDENCE}|\b(?:cost|pric|fee|charg|complimentary|included|quote)",
        ),
        (r"^who\b", r"(?-i: [A-Z][a-z])|\b(?:we|our|by|team|staff|anyone|everyone)\b"),
        (
            r"\bhow (?:long|soon|quickly)\b",
            r"\b(?:second|minute|min|hour|day|night|week|month|year|life|decade|immediate|instant"
            r"|since|until|feet|foot|inch|meter|metre|mile)",
        ),
        (r"\bhow (?:many|old)\b", rf"{_NUMBER}|unlimited|no limit|dozen|hundred|thousand|any "),
        (r"\bwhat time\b|\b(?:your|the) (?:\w+ )?hours\b", r"\d|noon|midnight|closed|any ?time"),
    ]
]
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
    ]
]  # fmt: skip


@dataclass(frozen=True)
class Question:
    """`weights` is in spoken order. An answer must match `evidence`, if there is one."""

    weights: dict[str, float]
    evidence: re.Pattern[str] | None

    @property
    def topic_terms(self) -> list[str]:
        return [term for term in self.weights if term not in _GENERIC_TERMS]


def parse_question(text: str, known_terms: Container[str], vocabulary: Sequence[str]) -> Question:
    """Parse `text`, repairing misheard words against the documents' terms and words."""
    normalized = _remove_preamble(normalize_text(text))
    evidence = next((found for asked, found in _EVIDENCE if asked.search(normalized)), None)
    for pattern, word in _IMPLIED_WORDS:
        normalized = pattern.sub(word, normalized)
    weights = {}
    for word in _join_split_words(extract_words(normalized)[:_MAX_TERM_COUNT], known_terms):
        if get_term(word) not in known_terms:
            word = correct_spelling(word, vocabulary)
        weights[get_term(word)] = _weigh_word(word, is_known=get_term(word) in known_terms)
    return Question({term: weight for term, weight in weights.items() if weight}, evidence)


def _remove_preamble(normalized: str) -> str:
    """Drop what precedes the question, unless the question has no topic without it."""
    frame = _FRAME.match(normalized)
    start = _QUESTION_START.search(normalized)
    offset = frame.end() if frame else start.start() if start else 0
    remainder = normalized[offset:]
    is_anaphoric = not frame and re.search(r"\b(?:that|those|them|one)$", remainder)
    if is_anaphoric or _GENERIC_TERMS.issuperset(extract_terms(remainder)):
        return normalized
    return remainder


def _join_split_words(words: list[str], known_terms: Container[str]) -> list[str]:
    """Join what a recogniser split: "house keeping", or "check kin" with its sound doubled."""
    joined: list[str] = []
    for word in words:
        previous = joined[-1] if joined else ""
        compounds = [previous + word, previous + word.removeprefix(previous[-1:])]
        compound = next((c for c in compounds if get_term(c) in known_terms), None)
        if previous and len(word) > 2 and compound and get_term(compound) != get_term(previous):
            joined[-1] = compound
        else:
            joined.append(word)
    return joined


def _weigh_word(word: str, is_known: bool) -> float:
    if get_term(word) in _GENERIC_TERMS:
        return _GENERIC_WEIGHT
    if len(word) <= 2 and not is_known and word.isalpha():
        return _FRAGMENT_WEIGHT
    return _COMMON_WORD_WEIGHT if get_word_frequency(word) > _COMMON_WORD_FREQUENCY else 1.0


def get_term_weight(term: str) -> float:
    """Return 1 for a term that names a topic, and less for a generic one."""
    return _GENERIC_WEIGHT if term in _GENERIC_TERMS else 1.0
