"""Weighs the words of a question that no document contains: topic, phrasing or noise."""

import re

from ..interpreter.lexicon import find_similar_word, has_homophone, is_english_word
from .terms import PRICE_TERM, STOP_WORDS, get_term, is_thesaurus_term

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
GENERIC_TERMS = frozenset(get_term(word) for word in _GENERIC_WORDS)
_COMMON_WORDS = sorted({*_GENERIC_WORDS, *STOP_WORDS})
_PREPOSITION = "with|for|in|on|to|as"

# A word that the documents contain weighs 1.
_GENERIC_WEIGHT = 0.04
_MISHEARD_WEIGHT = 0.15
_VERB_WEIGHT = 0.35
_INCIDENTAL_WEIGHT = 0.45
_UNKNOWN_TOPIC_WEIGHT = 1.0
_QUALIFIER_WEIGHT = 1.6
# Bounds the sum of the weights below a topic's, so that a rambling question is still answered.
_MAX_PHRASING_WEIGHT = 0.6


def get_term_weight(term: str) -> float:
    """Return 1 for a term that names a topic, and less for a generic one."""
    return _GENERIC_WEIGHT if term in GENERIC_TERMS else 1.0


def weigh_words(words: list[str], topics: list[str], normalized: str) -> dict[str, float]:
    """Return the weight of each of `words`, of which the documents contain `topics`."""
    weights = {
        word: 1.0 if word in topics else _weigh_other_word(word, topics, normalized)
        for word in words
    }
    phrasing_weight = sum(weight for weight in weights.values() if weight < 1)
    factor = _MAX_PHRASING_WEIGHT / max(phrasing_weight, _MAX_PHRASING_WEIGHT)
    return {word: weight * factor if weight < 1 else weight for word, weight in weights.items()}


def _weigh_other_word(word: str, topics: list[str], normalized: str) -> float:
    """Weigh a word that is generic or that no document contains.

    An unknown word that narrows a known topic ("gold crown", "integrates with Salesforce") means
    that the documents answer another question. Elsewhere it is usually phrasing or noise.
    """
    is_adverb = len(word) > 5 and word.endswith("ly")
    if get_term(word) in GENERIC_TERMS or (word.isalpha() and (len(word) <= 2 or is_adverb)):
        return _GENERIC_WEIGHT
    is_topic = is_thesaurus_term(get_term(word))
    if not is_topic and _is_misheard(word):
        return _MISHEARD_WEIGHT
    if not is_topic and _is_verb(word, normalized):
        return _VERB_WEIGHT
    is_price_subject = [get_term(topic) for topic in topics] == [PRICE_TERM]
    if is_price_subject or _is_qualifier(word, topics, normalized):
        return _QUALIFIER_WEIGHT
    return _UNKNOWN_TOPIC_WEIGHT if is_topic else _INCIDENTAL_WEIGHT


def _is_misheard(word: str) -> bool:
    """Return whether `word` is probably a recogniser's version of a word that names no topic."""
    similar_word = find_similar_word(word, _COMMON_WORDS) if word.isalpha() else None
    if similar_word is None:
        return False
    if is_english_word(word) and len(word) > 3:
        return len(word) > 4
    if len(word) > 3:
        return True
    # An acronym such as "ADP" is near many short words, but does not sound like them.
    return not is_english_word(word) and has_homophone(word, _COMMON_WORDS)


def _is_verb(word: str, normalized: str) -> bool:
    """Return whether `word` follows a subject or an auxiliary, or is a participle."""
    after_subject = rf"\b(?:i|we|you|they|it|be|been|can|want to|going to) {word}\b"
    participle = rf"\b{word}(?<=ed|ng) (?:{_PREPOSITION})\b"
    return bool(re.search(f"{after_subject}|{participle}", normalized))


def _is_qualifier(word: str, topics: list[str], normalized: str) -> bool:
    topic = "|".join(topics)
    forms = [
        rf"\b{word} (?:{topic})\b",  # "student discount"
        rf"\b(?:{topic}) (?:\w+ )?(?:{_PREPOSITION}) {word}\b",  # "integrates with Salesforce"
        rf"\b(?:of|for|is|are) (?:an?|the) (?:\w+ )?{word}$",  # "warranty for the battery"
    ]
    if is_thesaurus_term(get_term(word)) or not is_english_word(word):
        forms.append(rf"\b(?:{topic}) {word}\b")  # "pet deposit"
    return bool(re.search("|".join(forms), normalized))
