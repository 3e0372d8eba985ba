"""English dictionary, stems and spelling correction."""

from collections.abc import Iterable, Sequence
from functools import cache, lru_cache

import jellyfish
import Stemmer
from rapidfuzz import process
from rapidfuzz.distance import OSA
from spellchecker import SpellChecker

_MIN_CORRECTED_LENGTH = 4
_MIN_LENGTH_FOR_TWO_EDITS = 8


@cache
def _load_dictionary() -> SpellChecker:
    return SpellChecker(language="en")


def is_english_word(word: str) -> bool:
    """Return whether lower-case `word` is in the English dictionary."""
    return word in _load_dictionary()


def correct_spelling(word: str, vocabulary: Sequence[str]) -> str:
    """Return the nearest word of `vocabulary` if `word` is a misspelling of it, else `word`."""
    if len(word) < _MIN_CORRECTED_LENGTH or not word.isalpha() or is_english_word(word):
        return word
    return find_similar_word(word, vocabulary) or word


def find_similar_word(word: str, vocabulary: Sequence[str]) -> str | None:
    """Return the word of `vocabulary` within one edit of `word`, or two if `word` is long."""
    max_distance = 2 if len(word) >= _MIN_LENGTH_FOR_TWO_EDITS else 1
    nearest = process.extractOne(word, vocabulary, scorer=OSA.distance, score_cutoff=max_distance)
    return nearest[0] if nearest else None


def has_homophone(word: str, candidates: Iterable[str]) -> bool:
    """Return whether a recogniser could have written `word` for one of `candidates`."""
    return _encode_sound(word) in map(_encode_sound, candidates)


@lru_cache(maxsize=8192)
def _encode_sound(word: str) -> str:
    return jellyfish.metaphone(word) or word


def stem_words(words: list[str]) -> list[str]:
    """Return the Snowball stem of each lower-case word."""
    # A stemmer must not be shared between threads, and creating one is cheap.
    return Stemmer.Stemmer("english", 0).stemWords(words)
