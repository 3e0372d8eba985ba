"""Classifies what the speaker wants, without dialogue context."""

from dataclasses import dataclass
from enum import StrEnum

from .anchors import discount_unsupported_intents
from .lexicon import correct_spelling
from .model import load_model
from .normalization import normalize_text
from .opt_out import has_opt_out_phrase, is_temporary_restriction, remove_negated_requests

CERTAINTY_THRESHOLD = 0.6
# Intents that end the call and block the number need more confidence.
FINAL_INTENT_THRESHOLD = 0.8


class Intent(StrEnum):
    AFFIRM = "affirm"
    DENY = "deny"
    REQUEST_HUMAN = "request_human"
    OPT_OUT = "opt_out"
    NOT_INTERESTED = "not_interested"
    CALLBACK_REQUEST = "callback_request"
    WRONG_NUMBER = "wrong_number"
    REPEAT_REQUEST = "repeat_request"
    ASK_IF_BOT = "ask_if_bot"
    GOODBYE = "goodbye"
    BOOK_MEETING = "book_meeting"
    PRODUCT_QUESTION = "product_question"
    OTHER = "other"


_FINAL_INTENTS = (Intent.OPT_OUT, Intent.WRONG_NUMBER)


@dataclass(frozen=True)
class IntentPrediction:
    """`confidence` is from 0 to 1. Unless `is_certain`, confirm before acting on `intent`."""

    intent: Intent
    confidence: float
    is_certain: bool


def classify_intent(text: str) -> IntentPrediction:
    """Return the intent of `text`. A request to stop calling wins over everything else."""
    model = load_model()
    words = normalize_text(text).split()
    if not words:
        return IntentPrediction(Intent.OTHER, 0.0, is_certain=False)
    normalized = " ".join(correct_spelling(word, model.vocabulary) for word in words)
    is_temporary = is_temporary_restriction(normalized)
    if has_opt_out_phrase(normalized):
        intent = Intent.CALLBACK_REQUEST if is_temporary else Intent.OPT_OUT
        return IntentPrediction(intent, 1.0, is_certain=True)
    probabilities = discount_unsupported_intents(
        model.predict_probabilities(normalized), normalized
    )
    if is_temporary or remove_negated_requests(normalized) != normalized:
        del probabilities[Intent.OPT_OUT]
    label = max(probabilities, key=probabilities.__getitem__)
    confidence = probabilities[label]
    threshold = FINAL_INTENT_THRESHOLD if label in _FINAL_INTENTS else CERTAINTY_THRESHOLD
    return IntentPrediction(Intent(label), confidence, confidence >= threshold)
