"""Turns a spoken quantity into the stored answer to a number question."""

import math
import re

from leadline.conversation.configuration import AnswerType, Question
from leadline.conversation.interpreter import (
    Quantity,
    normalize_text,
    parse_quantities,
    parse_quantity,
)
from leadline.conversation.interpreter.numerals import convert_numerals, split_corrections
from leadline.conversation.qualification import NumberRange, parse_accepted_answer

CURRENCY_SYMBOLS = {"dollar": "$", "pound": "£", "euro": "€"}
DAYS_PER_UNIT = {"day": 1, "week": 7, "month": 30, "year": 360}
IRREGULAR_PLURALS = {"person": "people", "square foot": "square feet", "foot": "feet"}
MONEY_QUESTION = re.compile(
    r"\b(?:bill|budget|spend|pay|cost|price|revenue|income|afford|dollar|worth|salary)|[$£€]"
)
AGE_QUESTION = re.compile(r"\bhow (?:old|long|soon)\b|\b(?:age|years?|months?|weeks?|days?)\b")
UPPER_BOUND = re.compile(r"(?<!not )(?<!no )\b(?:under|below|(?:less|fewer) than)\b")
LOWER_BOUND = re.compile(r"(?<!not )(?<!no )\b(?:over|above|more than)\b")
NOT_A_COUNT = re.compile(
    r"(?:n't|not) (?:have|got) one\b|\b(?:new|old|that|this) one\b|\d+ ?[ap]m\b", re.IGNORECASE
)
WORDED_COUNTS = (
    (re.compile(r"^(?:\w+ ){0,2}(?:none|nothing|nobody|no one)\b|\bnot have any\b"), 0),
    (re.compile(r"\bbrand new\b"), 0),
    (re.compile(r"\b(?:just|only) (?:me|myself)$"), 1),
)
# "40 full time and 15 part time" adds up; "3 locations, 20 each" is asked again.
PARTIAL_COUNT = re.compile(r"\d+ (?:full|part)[ -]tim|\bplus\b|\band another\b")
PER_GROUP = re.compile(
    r"\d+ (?:\w+ ){0,2}(?:each|apiece|per (?:location|site|store|office|team))\b"
)
# Against an accepted answer this large, "three fifty" means 350,000.
MIN_BOUND_FOR_ELIDED_SCALE = 20_000


def is_money_question(question: Question) -> bool:
    text = question.text.lower()
    return "how many" not in text and bool(MONEY_QUESTION.search(text))


def has_matching_unit(question: Question, quantity: Quantity) -> bool:
    """Return whether the unit of `quantity` is the one that `question` asks for."""
    text = question.text.lower()
    if quantity.unit is None:
        return False
    if quantity.unit in CURRENCY_SYMBOLS or is_money_question(question):
        return quantity.unit in CURRENCY_SYMBOLS and is_money_question(question)
    if quantity.unit in DAYS_PER_UNIT:
        return bool(AGE_QUESTION.search(text))
    return quantity.unit in text or _pluralize_unit(quantity.unit) in text


def read_number_answer(question: Question, text: str) -> str | None:
    """Return the value that `text` gives for `question`, or None if it gives no such number."""
    normalized = normalize_text(text)
    counted_text = NOT_A_COUNT.sub("", text)
    quantity = parse_quantity(counted_text)
    if quantity is None:
        counts = (count for pattern, count in WORDED_COUNTS if pattern.search(normalized))
        count = next(counts, None)
        return None if count is None else _format_number(question, count, None)
    quantity = _choose_quantity(question, quantity, counted_text)
    if quantity is None or _has_conflicting_unit(question, quantity):
        return None
    factor, unit = _get_conversion(question, quantity, normalized)
    factor *= _get_elided_scale(question, quantity)
    value = _format_number(question, quantity.value * factor, unit)
    if quantity.upper_value is not None:
        value += f" to {_format_number(question, quantity.upper_value * factor, unit)}"
    elif UPPER_BOUND.search(normalized):
        value = f"under {value}"
    elif LOWER_BOUND.search(normalized):
        value = f"over {value}"
    if unit and unit not in CURRENCY_SYMBOLS:
        is_singular = quantity.value * factor == 1 and quantity.upper_value is None
        value += f" {unit if is_singular else _pluralize_unit(unit)}"
    return value


def compare_with_threshold(question: Question, text: str) -> bool | None:
    """Answer a yes/no question such as "Is your bill over $100?" from a number in `text`."""
    wording = normalize_text(question.text)
    threshold, quantity = parse_quantity(question.text), parse_quantity(text)
    if threshold is None or quantity is None or quantity.unit not in (None, threshold.unit):
        return None
    if re.search(r"\b(?:at least|or more)\b", wording):
        return quantity.value >= threshold.value
    if quantity.value == threshold.value:
        return None
    if LOWER_BOUND.search(wording):
        return quantity.value > threshold.value
    if UPPER_BOUND.search(wording) or "within" in wording:
        return quantity.value < threshold.value
    return None


def _choose_quantity(question: Question, first: Quantity, text: str) -> Quantity | None:
    """Return the answer among the quantities of `text`, or None if it is ambiguous."""
    revised = split_corrections(text.lower())[-1]
    quantities = parse_quantities(revised)
    if len(quantities) < 2:
        return first
    if "how many" not in question.text.lower():
        return next((item for item in quantities if has_matching_unit(question, item)), first)
    converted = convert_numerals(revised)
    if PER_GROUP.search(converted):
        return None
    if PARTIAL_COUNT.search(converted) and not re.search(r"total|altogether|of them", converted):
        return Quantity(sum(item.value for item in quantities), unit=first.unit)
    # In "3 locations and 60 employees", the count is the one followed by the question's noun.
    noun = re.search(r"how many (\w+)", question.text.lower())
    named = noun and re.search(rf"(\d+) {noun[1]}", converted)
    return next((item for item in quantities if named and item.value == int(named[1])), first)


def _get_elided_scale(question: Question, quantity: Quantity) -> int:
    """Return the multiplier that brings a bare amount nearest to the accepted answer's bound."""
    if quantity.unit or not 0 < quantity.value < 1000 or not is_money_question(question):
        return 1
    accepted = parse_accepted_answer(AnswerType.NUMBER, question.accepted_answer)
    if not isinstance(accepted, NumberRange):
        return 1
    bound = float(accepted.minimum if accepted.minimum.is_finite() else accepted.maximum)
    if bound < MIN_BOUND_FOR_ELIDED_SCALE:
        return 1
    return min(
        (1, 1000, 1_000_000), key=lambda scale: abs(math.log(quantity.value * scale / bound))
    )


def _has_conflicting_unit(question: Question, quantity: Quantity) -> bool:
    if quantity.unit is None:
        # "2015" is a date, not an age.
        return "how old" in question.text.lower() and 1800 < quantity.value < 2200
    if has_matching_unit(question, quantity):
        return False
    if is_money_question(question):
        return True
    if quantity.unit in CURRENCY_SYMBOLS:
        return "how much" not in question.text.lower()
    return quantity.unit in DAYS_PER_UNIT


def _get_conversion(question: Question, quantity: Quantity, text: str) -> tuple[float, str | None]:
    """Return the factor and unit that express `quantity` in the question's own period."""
    wording = f"{question.text} {question.accepted_answer}".lower()
    asked_unit = next((unit for unit in DAYS_PER_UNIT if re.search(rf"\b{unit}", wording)), None)
    if quantity.unit in DAYS_PER_UNIT:
        unit = asked_unit or ("year" if "how old" in wording else quantity.unit)
        return DAYS_PER_UNIT[quantity.unit] / DAYS_PER_UNIT[unit], unit
    period = re.search(r"\b(?:a|per|each|every) (month|year)\b", text)
    if period and asked_unit in ("month", "year"):
        return DAYS_PER_UNIT[asked_unit] / DAYS_PER_UNIT[period[1]], quantity.unit
    return 1, quantity.unit


def _format_number(question: Question, number: float, unit: str | None) -> str:
    is_year = unit is None and bool(re.search(r"\b(?:what|which) year\b", question.text.lower()))
    digits = f"{number:.2f}" if is_year else f"{number:,.2f}"
    return CURRENCY_SYMBOLS.get(unit or "", "") + digits.rstrip("0").rstrip(".")


def _pluralize_unit(unit: str) -> str:
    return unit if unit == "percent" else IRREGULAR_PLURALS.get(unit, f"{unit}s")
