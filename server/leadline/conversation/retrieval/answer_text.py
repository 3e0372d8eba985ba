"""Builds the spoken text of an answer from the sentences of a passage."""

from .sentences import MAX_ANSWER_LENGTH


def join_sentences(sentences: list[str], index: int, is_dependent: bool) -> str:
    """Return sentence `index` with the one it depends on, or else the next, if both fit."""
    start = index - 1 if is_dependent else index
    pair = " ".join(sentences[start : start + 2])
    return pair if len(pair) <= MAX_ANSWER_LENGTH else sentences[index]


def format_answer(heading: str, text: str, needs_heading: bool) -> str:
    """Put the heading first where `text` would be unclear alone, and close the sentence."""
    sentence = text if text.endswith((".", "!")) else f"{text.rstrip(',;:')}."
    if heading.endswith("?"):
        sentence = f"{heading} {sentence}" if len(text.split()) == 1 else sentence
    elif heading and (needs_heading or heading.endswith(":")):
        sentence = f"{heading.rstrip(':')}: {sentence}"
    return sentence if len(sentence) <= MAX_ANSWER_LENGTH else text
