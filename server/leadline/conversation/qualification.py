"""Score, qualification and accepted answers, shared by the engine and the lead services."""

import re
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from decimal import Decimal

from leadline.conversation.configuration import AnswerType, Question

YES = "Yes"
NO = "No"

NUMBER = r"[$£€]?\s?(\d[\d,]*(?:\.\d+)?)\s?([km]\b)?"
UNIT = r"(?:\s?[a-z%/ ]*?)"
MULTIPLIERS = {None: 1, "k": 1_000, "m": 1_000_000}
BOUND_OFFSETS = {"under": Decimal("-0.001"), "over": Decimal("0.001")}
RANGE_PATTERN = re.compile(rf"(?:between |from )?{NUMBER}\s?(?:and|to|-|–)\s?{NUMBER}{UNIT}")
COMPARISON_PATTERNS = {
    ">=": rf"(?:at least|minimum(?: of)?|min|no less than|>=|≥)\s?{NUMBER}{UNIT}"
    rf"|{NUMBER}{UNIT}(?:\+|or more|or above|or over|and up|and over|and above){UNIT}",
    "<=": rf"(?:at most|maximum(?: of)?|max|up to|no more than|within|<=|≤)\s?{NUMBER}{UNIT}"
    rf"|{NUMBER}{UNIT}(?:or less|or fewer|or under|or below|and under){UNIT}",
    ">": rf"(?:more than|greater than|over|above|>)\s?{NUMBER}{UNIT}",
    "<": rf"(?:less than|fewer than|under|below|<)\s?{NUMBER}{UNIT}",
    "=": rf"(?:exactly |=\s?)?{NUMBER}{UNIT}",
}
NEGATION_PATTERN = r"\b(?:not|no|never|\w+n't)\s+(?:\w+\s+){0,2}"


class InvalidAcceptedAnswerError(ValueError):
    """The message is written for the administrator who typed the accepted answer."""


@dataclass(frozen=True)
class NumberRange:
    minimum: Decimal = Decimal("-Infinity")
    maximum: Decimal = Decimal("Infinity")
    is_inclusive: bool = True

    def accepts_value(self, value: str) -> bool:
        match = re.search(NUMBER, value.lower())
        if match is None:
            return False
        # "under 100" must miss "at least 100", and "over 100" must meet "more than 100".
        number = _read_numbers(match)[0] + BOUND_OFFSETS.get(value.partition(" ")[0], 0)
        if self.is_inclusive:
            return self.minimum <= number <= self.maximum
        return self.minimum < number < self.maximum


@dataclass(frozen=True)
class Keywords:
    """Accepts a value that contains any alternative, unless a negation precedes it."""

    alternatives: tuple[str, ...]

    def accepts_value(self, value: str) -> bool:
        text = value.lower().replace("’", "'")
        patterns = (rf"(?<!\w){re.escape(keyword)}s?(?!\w)" for keyword in self.alternatives)
        return any(
            re.search(pattern, text) and not re.search(NEGATION_PATTERN + pattern, text)
            for pattern in patterns
        )


@dataclass(frozen=True)
class Qualification:
    """`missed` holds the qualifying questions whose answer is not the accepted one."""

    score: int
    is_qualified: bool
    answered_count: int
    question_count: int
    missed: tuple[Question, ...]


def parse_accepted_answer(answer_type: str, text: str) -> NumberRange | Keywords | None:
    """Return the condition that `text` states, or None if `text` is blank.

    Raises:
        InvalidAcceptedAnswerError: `text` is not a condition on `answer_type`.
    """
    text = " ".join(text.lower().split()).rstrip(".")
    if not text:
        return None
    if answer_type == AnswerType.NUMBER:
        return _parse_number_range(text)
    if answer_type == AnswerType.YES_NO and text not in ("yes", "no"):
        raise InvalidAcceptedAnswerError("Enter “yes” or “no”.")
    alternatives = (part.strip() for part in re.split(r",|;|\bor\b", text))
    keywords = Keywords(tuple(filter(None, alternatives)))
    if not keywords.alternatives:
        raise InvalidAcceptedAnswerError("Enter the words to listen for, separated by commas.")
    return keywords


def is_answer_accepted(question: Question, value: str) -> bool:
    condition = parse_accepted_answer(question.answer_type, question.accepted_answer)
    return condition is None or condition.accepts_value(value)


def evaluate_qualification(
    questions: Iterable[Question], values_by_question_id: Mapping[str, str]
) -> Qualification:
    """Score the latest answer to each question. The score rounds half up."""
    qualifying = [question for question in questions if question.qualifying]
    answered = [question for question in qualifying if values_by_question_id.get(question.id)]
    needed = [question for question in qualifying if question.required] or qualifying
    missed = tuple(
        question
        for question in answered
        if not is_answer_accepted(question, values_by_question_id[question.id])
    )
    total = len(qualifying)
    return Qualification(
        score=(200 * len(answered) + total) // (2 * total) if total else 0,
        is_qualified=bool(needed) and not missed and set(needed) <= set(answered),
        answered_count=len(answered),
        question_count=total,
        missed=missed,
    )


def _parse_number_range(text: str) -> NumberRange:
    if match := RANGE_PATTERN.fullmatch(text):
        bounds = _read_numbers(match)
        return NumberRange(min(bounds), max(bounds))
    for operator, pattern in COMPARISON_PATTERNS.items():
        if match := re.fullmatch(pattern, text):
            number = _read_numbers(match)[0]
            if operator == "=":
                return NumberRange(number, number)
            if operator.startswith(">"):
                return NumberRange(minimum=number, is_inclusive=operator == ">=")
            return NumberRange(maximum=number, is_inclusive=operator == "<=")
    raise InvalidAcceptedAnswerError(
        "Enter a condition such as “at least 100”, “under 20” or “between 5 and 50”."
    )


def _read_numbers(match: re.Match[str]) -> list[Decimal]:
    groups = match.groups()
    return [
        Decimal(digits.replace(",", "")) * MULTIPLIERS[suffix]
        for digits, suffix in zip(groups[::2], groups[1::2], strict=True)
        if digits
    ]
