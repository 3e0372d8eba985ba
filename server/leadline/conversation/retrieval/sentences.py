"""Sentence boundaries and the length limit of a spoken answer."""

import re
import textwrap

MAX_ANSWER_LENGTH = 300

_ABBREVIATIONS = [
    "Mr", "Mrs", "Ms", "Dr", "St", "Ave", "Blvd", "Inc", "Ltd", "Co", "vs", "approx", "e.g",
    "i.e", "U.S", "sq", "ext", "Mon", "Tue", "Wed", "Thu", "Fri",
]  # fmt: skip
_BOUNDARY = re.compile(
    r"(?<=[.!?])"
    + "".join(rf"(?<!\b{re.escape(word)}\.)" for word in _ABBREVIATIONS)
    + r"(?<!\b[A-Z]\.)\s+(?=[A-Z0-9$\"“])"
)


def split_sentences(text: str) -> list[str]:
    """Split `text` into sentences, and those over `MAX_ANSWER_LENGTH` into parts."""
    return [part for sentence in _BOUNDARY.split(text) for part in _limit_length(sentence)]


def _limit_length(sentence: str) -> list[str]:
    if len(sentence) <= MAX_ANSWER_LENGTH:
        return [sentence]
    clauses = re.split(r"(?<=[,;:])\s+", sentence)
    pieces = [piece for clause in clauses for piece in textwrap.wrap(clause, MAX_ANSWER_LENGTH)]
    return join_within_length(pieces, MAX_ANSWER_LENGTH)


def join_within_length(pieces: list[str], max_length: int) -> list[str]:
    """Join consecutive `pieces` with spaces into strings of at most `max_length`."""
    joined: list[str] = []
    for piece in pieces:
        if joined and len(joined[-1]) + len(piece) < max_length:
            joined[-1] += f" {piece}"
        else:
            joined.append(piece)
    return joined
