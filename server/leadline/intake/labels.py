"""Reduces labels and short answers to plain words, for matching with word patterns."""

import re
import unicodedata
from functools import lru_cache

# Longer labels are sentences, in which one word says little about the field.
MAX_HEADING_WORD_COUNT = 5


def compile_words(alternatives: str) -> re.Pattern[str]:
    return re.compile(rf"\b(?:{alternatives})\b")


def normalise_words(text: str) -> str:
    """Return lowercase words without accents: "MobilePhone2" gives "mobile phone 2"."""
    text = re.sub(r"[\u0300-\u036f]", "", unicodedata.normalize("NFKD", text))
    text = re.sub(r"(?<=[a-z])(?=[A-Z])", " ", text)
    return " ".join(re.findall(r"[^\W\d_]+|\d+", text.casefold()))


# Every row of a file repeats its labels. Values are not cached, because they are personal data.
normalise_label = lru_cache(maxsize=2048)(normalise_words)


def is_heading(words: str) -> bool:
    return words.count(" ") < MAX_HEADING_WORD_COUNT
