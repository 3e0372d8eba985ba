"""Turns text into index terms: stems of content words, with synonyms merged."""

import re
from collections import defaultdict
from functools import lru_cache
from pathlib import Path

from ..interpreter.lexicon import stem_words
from ..interpreter.normalization import expand_words

_STOP_WORDS = frozenset(
    """a about above after again all also am an and another any anybody anyone anything are around
    as at be because been before being both but by can could did do does doing down during each
    either else even ever for from had has have having he her here hers him his how i if in into is
    it its just may me might mine more most much must my myself no nor not of off oh okay on once
    one ones only onto or other our ours out over per please quite rather really same shall she
    should so some somebody someone something such than that the their them then there these they
    this those though through to too uh um umm under until up upon us very was we well were what
    when where whether which while who whom whose why will with within without would yeah yes yet
    you your yours actually maybe like thanks thank hi hello hey guys sir etc""".split()  # noqa: SIM905
)
_PHRASES = [
    (re.compile(rf"\b(?:{pattern})\b"), replacement)
    for pattern, replacement in [
        (r"check(?:ing)? in", "checkin"),
        (r"check(?:ing)? out", "checkout"),
        (r"wi fi", "wifi"),
        (r"e mail", "email"),
        (r"on site", "onsite"),
        (r"open source", "opensource"),
        (r"set (?:it )?up", "setup"),
        (r"(?:take|carry) (?:out|away)", "takeout"),
        (r"credit cards?|(?<=by )card", "creditcard"),
        (r"american express", "amex"),
        (r"air condition\w*", "airconditioning"),
        (r"dress code", "dresscode"),
        (r"money back", "refund"),
        (r"down payment|money down", "deposit"),
        (r"payment plans?|pay (?:it off|over time)", "finance"),
        (r"interest rates?|apr", "interestrate"),
        (r"try (?:\w+ )?(?:out|first|before|for free)", "trial"),
        (r"park\w* (?:(?:my|our|the|a) )?(?:car|vehicle)s?", "parking"),
        (r"permitted", "allowed"),
        (r"power (?:outage|cut)s?|blackouts?", "outage"),
        (r"send it back", "return"),
        (r"works? with", "compatible"),
        (r"made (?:of|from)", "material"),
        (r"(?:24|twenty four) (?:7|seven)", "24 hours"),
    ]
]
_ANY_PHRASE = re.compile("|".join(pattern.pattern for pattern, _ in _PHRASES))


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
    joined = " ".join(expand_words(text))
    if _ANY_PHRASE.search(joined):
        for pattern, replacement in _PHRASES:
            joined = pattern.sub(replacement, joined)
    return [word.removesuffix("'s") for word in joined.split() if word not in _STOP_WORDS]


@lru_cache(maxsize=32768)
def get_term(word: str) -> str:
    """Return the index term of lower-case `word`."""
    stem = stem_words([word])[0]
    return _CANONICAL_STEMS.get(stem, stem)


def get_related_terms(term: str) -> set[str]:
    """Return the terms that are more general or more specific than `term`."""
    return _RELATED_TERMS.get(term, set())


def extract_terms(text: str) -> list[str]:
    """Return the index terms of `text` in order."""
    return [get_term(word) for word in extract_words(text)]
