"""Built-in English interpreter for typed text and speech recognition output."""

from .clauses import is_question, split_clauses
from .contacts import parse_name, parse_phone_number
from .cues import (
    is_backchannel,
    is_correction,
    is_dont_know,
    is_hold_request,
    is_recording_objection,
    is_refusal,
    parse_choice,
    parse_yes_no,
)
from .greetings import Greeting, classify_greeting
from .intents import Intent, IntentPrediction, classify_intent
from .normalization import normalize_text
from .quantities import Quantity, parse_quantities, parse_quantity
from .time_expressions import TimeExpression, parse_time_expression
from .time_zones import parse_time_zone

__all__ = [
    "Greeting",
    "Intent",
    "IntentPrediction",
    "Quantity",
    "TimeExpression",
    "classify_greeting",
    "classify_intent",
    "is_backchannel",
    "is_correction",
    "is_dont_know",
    "is_hold_request",
    "is_question",
    "is_recording_objection",
    "is_refusal",
    "normalize_text",
    "parse_choice",
    "parse_name",
    "parse_phone_number",
    "parse_quantities",
    "parse_quantity",
    "parse_time_expression",
    "parse_time_zone",
    "parse_yes_no",
    "split_clauses",
]
