"""Builds the training set from the model-written examples.

`examples/<intent>.txt` holds one template a line, in which `{a|b|}` is a choice of a, b or nothing.
"""

import hashlib
import json
import random
import re
from pathlib import Path

from ..features import extract_features
from ..normalization import normalize_text

Example = tuple[str, str]

_EXAMPLES_DIRECTORY = Path(__file__).with_name("examples")
_CHOICE = re.compile(r"\{([^}]*)\}")
_ROUND_COUNT = 4
_POLAR_INTENTS = ("affirm", "deny")
_OPENERS = ["well", "oh", "so", "hi", "hey", "look", "listen", "actually", "honestly", "sorry"]
_POLAR_OPENERS = ["yes", "yeah", "okay", "no", "sure", "great", "no thanks", "all right", "thanks"]
_CLOSERS = ["please", "thanks", "thank you", "now", "then", "though", "if possible"]
_REQUEST_INTENTS = (
    "request_human", "opt_out", "not_interested", "callback_request", "wrong_number",
    "book_meeting", "ask_if_bot",
)  # fmt: skip


def build_examples() -> list[Example]:
    """Return (normalized text, intent) pairs; the same files always give the same list."""
    # Each template and sentence seeds its own generator, so an edit leaves the others unchanged.
    examples = [
        (text, path.stem)
        for path in sorted(_EXAMPLES_DIRECTORY.glob("*.txt"))
        for template in path.read_text(encoding="utf-8").splitlines()
        for text in _expand_template(template, random.Random(template))
    ]
    combined = [_add_context(example, examples, random.Random(example[0])) for example in examples]
    return sorted({(normalize_text(text), intent) for text, intent in examples + combined})


def compute_digest(examples: list[Example]) -> str:
    """Hash the features and labels of `examples`, to detect weights that are out of date."""
    rows = [(sorted(extract_features(text)), intent) for text, intent in examples]
    return hashlib.sha256(json.dumps(rows).encode()).hexdigest()


def _expand_template(template: str, generator: random.Random) -> list[str]:
    """Return sentences in which each alternative of `template` occurs `_ROUND_COUNT` times."""
    slots = [
        part.split("|") if index % 2 else [part]
        for index, part in enumerate(_CHOICE.split(template))
    ]
    sentences = []
    for _ in range(_ROUND_COUNT):
        for slot in slots:
            generator.shuffle(slot)
        for index in range(max(len(slot) for slot in slots)):
            sentences.append("".join(slot[index % len(slot)] for slot in slots))
    return sentences


def _add_context(example: Example, examples: list[Example], generator: random.Random) -> Example:
    """Surround an example with words that leave its intent unchanged."""
    text, intent = example
    draw = generator.random()
    if draw < 0.3:
        return f"{generator.choice(_OPENERS)} {text}", intent
    if draw < 0.5 or intent in (*_POLAR_INTENTS, "other") or " " not in text.strip():
        return f"{text} {generator.choice(_CLOSERS[:5])}", intent
    if draw < 0.75 or intent not in _REQUEST_INTENTS:
        return f"{generator.choice(_POLAR_OPENERS)} {text}", intent
    context, context_intent = generator.choice(examples)
    if intent == "opt_out" or context_intent in (*_POLAR_INTENTS, "other"):
        return " ".join(generator.sample([context, text], 2)), intent
    return f"{text} {generator.choice(_CLOSERS)}", intent
