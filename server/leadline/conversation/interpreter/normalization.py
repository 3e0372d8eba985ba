"""Reduces typed text and recogniser output to one spelling."""

import re
import unicodedata
from functools import lru_cache

# Longer utterances are truncated, which bounds the cost of every pattern.
MAX_UTTERANCE_LENGTH = 2000

_EXPANSIONS = {
    "can't": "can not", "cant": "can not", "cannot": "can not", "won't": "will not",
    "wont": "will not", "ain't": "is not", "aint": "is not", "shan't": "shall not",
    "let's": "let us", "lets": "let us", "im": "i am", "ive": "i have", "youre": "you are",
    "youve": "you have", "theyre": "they are", "thats": "that is", "whats": "what is",
    "hows": "how is", "wheres": "where is", "theres": "there is", "whos": "who is",
    "hes": "he is", "shes": "she is", "u": "you", "r": "are", "ur": "your", "y'all": "you",
    "yall": "you", "pls": "please", "plz": "please", "thx": "thanks", "ok": "okay",
    "k": "okay", "kk": "okay", "wanna": "want to", "gonna": "going to", "gotta": "have to",
    "lemme": "let me", "gimme": "give me", "dunno": "do not know", "idk": "i do not know",
    "kinda": "kind of", "outta": "out of", "callin": "calling", "alright": "all right",
    "cya": "see you", "ppl": "people", "appt": "appointment", "rn": "right now",
}  # fmt: skip
_SUFFIXES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        (r"^(do|does|did|is|are|was|were|have|has|had|would|could|should|must)n'?t$", r"\1 not"),
        (r"^(it|that|what|how|where|there|here|who|when|he|she|this|now|name)'s$", r"\1 is"),
        (r"'m$", " am"),
        (r"'re$", " are"),
        (r"'ve$", " have"),
        (r"'ll$", " will"),
        (r"'d$", " would"),
    ]
]
_WORD = re.compile(r"[a-z0-9]+(?:'[a-z]+)*")
_FILLER = re.compile(r"u+[hm]+|e+r+m*|a+h+|h+m+|m+|e+h+")
_VOCAL_YES = re.compile(r"\b(?:uh[- ]?huh|m+[- ]?h+m+|um[- ]hum)\b")
_VOCAL_NO = re.compile(r"\b(?:uh-uh|nuh[- ]?uh|mm-mm)\b")
_RECOGNISER_TAG = re.compile(r"\[[a-z ]+\]|<[a-z]+>")


def fold_text(text: str) -> str:
    """Return `text` in lower case without accents or typographic punctuation."""
    if text.isascii():
        return text.lower()
    decomposed = unicodedata.normalize("NFKD", text).lower()
    folded = re.sub(r"[\u0300-\u036f]", "", decomposed)
    return re.sub(r"[\u2010-\u2015]", "-", re.sub(r"[\u2018\u2019]", "'", folded))


def expand_words(text: str) -> list[str]:
    """Return the lower-case words of `text`, with contractions and shorthand expanded."""
    return " ".join(map(_expand_word, _WORD.findall(fold_text(text)))).split()


@lru_cache(maxsize=256)
def normalize_text(text: str) -> str:
    """Return the expanded words of `text` without punctuation, fillers or stutters."""
    folded = _RECOGNISER_TAG.sub(" ", fold_text(text[:MAX_UTTERANCE_LENGTH]))
    folded = _VOCAL_NO.sub("no", _VOCAL_YES.sub("mhm", folded))
    words = [word for word in expand_words(folded) if not _FILLER.fullmatch(word)]
    return re.sub(r"\b(i|you|the|a|to|we|is|do|can|what|my|and)(?: \1\b)+", r"\1", " ".join(words))


@lru_cache(maxsize=32768)
def _expand_word(word: str) -> str:
    expanded = _EXPANSIONS.get(word, word)
    if "'" not in expanded and not expanded.endswith("nt"):
        return expanded
    for pattern, replacement in _SUFFIXES:
        expanded = pattern.sub(replacement, expanded)
    return expanded
