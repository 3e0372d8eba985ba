"""Shortens a question to a label, where its wording makes that safe."""

import re

MAX_LABEL_WORDS = 5
LEADING_HEDGE = re.compile(r"^(?:roughly|approximately|about|and|so),? ", re.IGNORECASE)
LABEL_TEMPLATES = tuple(
    (re.compile(pattern, re.IGNORECASE), template)
    for pattern, template in (
        (r"(?:what(?:['’]s| is| are)|how much is) your (.+)", r"\1"),
        (r"how many (.+) (?:do you have|are there)", r"\1"),
        (r"how old is (?:your|the) (.+)", r"\1 age"),
        (r"when (?:would you like|do you want|are you (?:hoping|looking)) (to .+)", r"when \1"),
        (r"what do you need help with", "need"),
        (r"do you own (?:your|the) (.+)", r"owns the \1"),
        (r"do you have ((?:an? )?.+)", r"has \1"),
        (r"are you (?:an?|the) (.+)", r"\1"),
    )
)


def get_question_label(question_text: str) -> str:
    """Return "Monthly bill" for "What's your monthly bill?", or else `question_text` itself."""
    text = LEADING_HEDGE.sub("", question_text.strip()).rstrip("?.")
    for pattern, template in LABEL_TEMPLATES:
        if match := pattern.fullmatch(text):
            label = match.expand(template)
            if len(label.split()) <= MAX_LABEL_WORDS and not re.search(r"\byour?\b|[,?]", label):
                return label[0].upper() + label[1:]
    return question_text
