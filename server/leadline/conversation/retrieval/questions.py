"""Reduces a spoken question to weighted terms and the kind of fact that it asks for."""

import re
from collections.abc import Container, Sequence
from dataclasses import dataclass

from ..interpreter.lexicon import correct_spelling, find_similar_word, is_english_word
from ..interpreter.normalization import normalize_text
from .terms import extract_terms, extract_words, get_related_terms, get_term, is_thesaurus_term

PRICE_TERM = get_term("price")

_FRAME = re.compile(
    r"^.*\b(?:(?:know|check|see|ask|tell me|wonder|wondering|curious|out|confirm)(?: for me)? if"
    r"|whether|(?:tell me|know|information|info|details|question|ask|learn|hear)(?: more)? about"
    r"|(?:deal|story) with|tell me(?= \w+ \w)|(?:you|to) know(?= wh| how)|meaning of)\b"
)
_QUESTION_START = re.compile(
    r"\b(?:what|how|when|where|which|who|why|(?:do|does|can|could|is|are|will|would)"
    r" (?:you|they|i|we|it|there|the|that|this|your))\b"
)
# Verbs and nouns that frame a question without naming its topic.
_GENERIC_WORDS = """
    able accept advance advantage advise ago ahead allow along already always amenity amount answer
    anyway appear appreciate appropriate approximately arrange ask assume available aware awesome
    believe benefit best better big bit brief bring build call capable carry case certain chance
    check choice choose clarify come company concept concern confuse consider contain cool course
    cover curious currently decent define definition describe detail difficult double earliest easy
    edition elaborate else enjoy enough enquire especially every exactly example exist expect
    explain explanation facility fact familiar far fast feature feel figure find fine first friendly
    function general get give glad go goes gone good got grab great guess guest handle happen happy
    hear heard help hope idea important include information inquire instance interested involve
    issue keen keep kind kinda kindly know large last later latest learn least less let level list
    little long look lot made make many mean meaning meant mention method mind near nearby need nice
    normal now number obtain offer often ok onsite option overall overview particular people perfect
    person place platform point policy possible prefer pretty probably problem product provide
    provider purpose put question quick quickly range read real reason receive refer regard relate
    remember request respect right roughly rule run said say search see seek seem sell serve service
    share show simple site software solution soon sorry sort sound space specific spot stand status
    stay still stuff style suitable summary support suppose sure take talk teach tell thing think
    time today took tool topic total true truly try turn type typical understand unsure use useful
    usually utilize various verify visit want way went whatever wish wonder work wrong yep
""".split()  # noqa: SIM905
_GENERIC_TERMS = frozenset(get_term(word) for word in _GENERIC_WORDS)
_GENERIC_WEIGHT = 0.04
_INCIDENTAL_WEIGHT = 0.45
_UNKNOWN_TOPIC_WEIGHT = 1.0
_QUALIFIER_WEIGHT = 1.6
_MAX_TERM_COUNT = 24

_NUMBER = r"(?:\d|\b(?:one|two|three|four|five|six|seven|eight|nine|ten|twelve|\w+teen|\w+ty)\b)"
PRICE_EVIDENCE = r"\$|€|£|dollars|euros|usd\b|free\b(?<![\w-]free)|no (?:\w+ )?(?:charge|cost)"
# What a question asks for, and what a sentence must contain to answer it.
_EVIDENCE = [
    (re.compile(question), re.compile(evidence, re.IGNORECASE))
    for question, evidence in [
        (
            r"\bhow much\b|\bwhat (?:\w+ ){0,4}(?:price|cost)",
            rf"{_NUMBER}|{PRICE_EVIDENCE}|\b(?:cost|pric|fee|charg|complimentary|included|quote)",
        ),
        (r"^who\b", r"(?-i:[a-z,] [A-Z][a-z])|\b(?:we|our|by|team|staff|anyone|everyone)\b"),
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
    words = _join_split_words(extract_words(normalized)[:_MAX_TERM_COUNT], known_terms)
    repaired = {word: _repair_word(word, known_terms, vocabulary) for word in words}
    topics = [
        word
        for word in words
        if get_term(repaired[word]) not in _GENERIC_TERMS
        and _is_known(get_term(repaired[word]), known_terms)
    ]
    weights = {
        get_term(repaired[word]): (
            1.0 if word in topics else _weigh_other_word(word, topics, normalized)
        )
        for word in words
    }
    return Question(weights, evidence)


def _remove_preamble(normalized: str) -> str:
    """Drop what precedes the question, unless the question has no topic without it."""
    frame = _FRAME.match(normalized)
    start = _QUESTION_START.search(normalized)
    offset = frame.end() if frame else start.start() if start else 0
    remainder = normalized[offset:]
    is_anaphoric = not frame and re.search(r"\b(?:that|those|them|one|he|she)\b", remainder)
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


def _is_known(term: str, known_terms: Container[str]) -> bool:
    return any(candidate in known_terms for candidate in (term, *get_related_terms(term)))


def _repair_word(word: str, known_terms: Container[str], vocabulary: Sequence[str]) -> str:
    return word if get_term(word) in known_terms else correct_spelling(word, vocabulary)


def _weigh_other_word(word: str, topics: list[str], normalized: str) -> float:
    """Weigh a word that is generic or that no document contains.

    An unknown word that narrows a known topic ("gold crown", "integrates with Salesforce") means
    that the documents answer another question. Elsewhere it is usually phrasing or noise.
    """
    if get_term(word) in _GENERIC_TERMS:
        return _GENERIC_WEIGHT
    if word.isalpha() and (len(word) <= 2 or (len(word) > 5 and word.endswith("ly"))):
        return _GENERIC_WEIGHT
    is_topic = is_thesaurus_term(get_term(word))
    if not is_topic and len(word) > 4 and find_similar_word(word, _GENERIC_WORDS):
        return _INCIDENTAL_WEIGHT
    topic = "|".join(topics)
    is_qualifier = re.search(
        rf"\b{word} (?:{topic})\b|\b(?:{topic}) (?:\w+ )?(?:(?:with|for|in|on|to) )?{word}\b"
        rf"|\b(?:of|for|is|are) (?:an?|the) (?:\w+ )?{word}$",
        normalized,
    )
    is_price_subject = [get_term(topic) for topic in topics] == [PRICE_TERM]
    if is_qualifier or is_price_subject:
        return _QUALIFIER_WEIGHT
    if len(word) == 3 and word.isalpha() and not is_topic and not is_english_word(word):
        return _GENERIC_WEIGHT
    return _UNKNOWN_TOPIC_WEIGHT if is_topic else _INCIDENTAL_WEIGHT


def get_term_weight(term: str) -> float:
    """Return 1 for a term that names a topic, and less for a generic one."""
    return _GENERIC_WEIGHT if term in _GENERIC_TERMS else 1.0
