"""English word frequencies, stems and spelling correction."""

from collections.abc import Sequence
from functools import cache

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


def get_word_frequency(word: str) -> float:
    """Return the share of running English text that is lower-case `word`; 0 if unknown."""
    return _load_dictionary().word_usage_frequency(word)


def correct_spelling(word: str, vocabulary: Sequence[str]) -> str:
    """Return the nearest word of `vocabulary` if `word` is a misspelling of it, else `word`."""
    if len(word) < _MIN_CORRECTED_LENGTH or not word.isalpha() or is_english_word(word):
        return word
    max_distance = 2 if len(word) >= _MIN_LENGTH_FOR_TWO_EDITS else 1
    nearest = process.extractOne(word, vocabulary, scorer=OSA.distance, score_cutoff=max_distance)
    return nearest[0] if nearest else word


def stem_words(words: list[str]) -> list[str]:
    """Return the Snowball stem of each lower-case word."""
    # A stemmer must not be shared between threads, and creating one is cheap.
    return Stemmer.Stemmer("english", 0).stemWords(words)
