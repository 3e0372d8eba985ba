"""Turns text into index terms: stems of content words, with synonyms merged."""

import re
from collections import defaultdict
from functools import lru_cache
from pathlib import Path

from ..interpreter.lexicon import stem_words
from ..interpreter.normalization import expand_words

STOP_WORDS = frozenset(
    """a about above after again all also am an and another any anybody anyone anything are around
    as at be because been before being both but by can could did do does doing down during each
    either else even ever for from had has have having he her here hers him his how i if in into is
    it its just may me might mine more most much must my myself no nor not of off oh okay on once
    one ones only onto or other our ours out over per please quite rather really same shall she
    should so some somebody someone something such than that the their them then there these they
    this those though through to too uh um umm under until up upon us very was we well were what
    when where whether which while who whom whose why will with within without would yeah yes yet
    you your yours actually maybe like thanks thank hi hello hey guys sir etc
    across against almost among anyhow anywhere basically behind beside besides between bout every
    everything however instead itself otherwise perhaps since somehow sometimes somewhere
    themselves toward towards unless via whenever wherever yourself""".split()  # noqa: SIM905
)
# Phrases whose words mean something else apart, keyed by the one word that replaces them.
_PHRASES = {
    "airconditioning": "air conditioning|air conditioned|air conditioner|air condition|air con",
    "amex": "american express",
    "cancel": "change my mind|change your mind",
    "checkin": "check in|checking in",
    "checkout": "check out|checking out",
    "compatible": "work with|works with",
    "creditcard": "credit card|credit cards|by card",
    "deposit": "down payment|money down|put down|up front",
    "discount": "money off",
    "dresscode": "dress code",
    "email": "e mail",
    "finance": "payment plan|payment plans|pay over time|pay it off",
    "gym": "work out|working out",
    "happyhour": "happy hour|happy hours|happy our",
    "highchair": "high chair|high chairs|hi chair|hi chairs",
    "hours": "24 7|twenty four seven",
    "interestrate": "interest rate|interest rates|apr",
    "material": "made of|made from",
    "laundry": "dry cleaning|clothes washed|wash clothes|wash my clothes",
    "onpremises": "on premise|on prem|own server|own servers|self hosted|self host",
    "onsite": "on site|on sight|on the premises",
    "opensource": "open source",
    "outage": "power outage|power outages|power cut|blackout",
    "parking": "park my car|park the car|park a car|park our car|park car|car park|car parking",
    "preapproval": "pre approval|pre approved|pre qualification|pre qualified",
    "allowed": "permitted",
    "reception": "front desk",
    "refund": "money back",
    "return": "send it back",
    "roomservice": "room service",
    "setup": "set up|set it up",
    "sso": "single sign on",
    "takeout": "take out|take away|carry out|food to go|order to go|to go orders",
    "trial": "try it out|try it first|try it before|try before|try it for free",
    "tv": "t v",
    "visa": "visa card",
    "wifi": "wi fi",
}
_WORDS_BY_PHRASE = {
    phrase: word for word, phrases in _PHRASES.items() for phrase in phrases.split("|")
}
_PHRASE = re.compile(rf" ({'|'.join(_WORDS_BY_PHRASE)})(?= )")


def _read_thesaurus() -> tuple[dict[str, str], dict[str, set[str]]]:
    """Return the canonical stem of each synonym, and the related terms of each term."""
    lines = Path(__file__).with_name("thesaurus.txt").read_text(encoding="utf-8").splitlines()
    rows = [stem_words(line.split()) for line in lines if not line.startswith("#")]
    canonical = {stem: row[0] for row in rows if ">" not in row for stem in row}
    related = defaultdict(set)
    for row in (row for row in rows if ">" in row):
        general, _, *kinds = (canonical.get(stem, stem) for stem in row)
        related[general].update(kinds)
        for kind in kinds:
            related[kind].add(general)
    return canonical, dict(related)


_CANONICAL_STEMS, _RELATED_TERMS = _read_thesaurus()


def extract_words(text: str) -> list[str]:
    """Return the content words of `text`, with known phrases joined into one word."""
    padded = f" {' '.join(expand_words(text))} "
    joined = _PHRASE.sub(lambda phrase: f" {_WORDS_BY_PHRASE[phrase[1]]}", padded)
    return [word.removesuffix("'s") for word in joined.split() if word not in STOP_WORDS]


@lru_cache(maxsize=32768)
def get_term(word: str) -> str:
    """Return the index term of lower-case `word`."""
    stem = stem_words([word])[0]
    return _CANONICAL_STEMS.get(stem, stem)


def get_related_terms(term: str) -> set[str]:
    """Return the terms that are more general or more specific than `term`."""
    return _RELATED_TERMS.get(term, set())


def is_thesaurus_term(term: str) -> bool:
    """Return whether `term` is a topic that the thesaurus lists."""
    return term in _CANONICAL_STEMS or term in _RELATED_TERMS


def extract_terms(text: str) -> list[str]:
    """Return the index terms of `text` in order."""
    return [get_term(word) for word in extract_words(text)]


PRICE_TERM = get_term("price")
