"""Reads the administrator's transfer rules, one a line."""

import re
from dataclasses import dataclass
from enum import StrEnum
from functools import lru_cache

from leadline.conversation.interpreter import is_question, normalize_text
from leadline.conversation.retrieval import extract_terms

BULLET = re.compile(r"^\s*(?:[-*•]|\d+[.)])\s*")
CONDITION_PREFIX = (
    r"(?:(?:always |please )?(?:transfer|connect|hand)(?: \w+){0,5}? )?"
    r"(?:(?:when|whenever|if|once|after|as soon as) )?"
    r"(?:(?:the |a )?(?:customer|caller|lead|client|patient|they|someone|anyone)s?(?: who)? )?"
)
CONDITION_SUFFIX = r"(?:,? (?:then )?transfer\b.*)?"
QUALIFIED_RULE = re.compile(
    rf"{CONDITION_PREFIX}(?:(?:is|are|has|have|becomes?) )?(?:fully )?qualif(?:ied|ies|y)"
    rf"(?: leads?| callers?| customers?)?{CONDITION_SUFFIX}"
)
REQUEST_RULE = re.compile(
    rf"{CONDITION_PREFIX}(?:asks?|wants?|requests?)(?: for| to (?:speak|talk) (?:to|with))?"
    rf" (?:an? )?(?:real |sales )?(?:person|human|someone|rep|representative){CONDITION_SUFFIX}"
)
TOPIC_RULE = re.compile(
    rf"{CONDITION_PREFIX}(?:(?:asks?|talks?|enquires?|inquires?) (?:about|for)|mentions?|says?"
    r"|brings? up|(?:has |have )?(?:a |any )?questions? (?:about|on)|(?:is|are) interested in"
    rf"|wants? to (?:discuss|talk about|know about)) (?P<topics>.+?){CONDITION_SUFFIX}"
)
# A topic with one of these words is a condition that keyword matching would get wrong.
COMPLEX_TOPIC = re.compile(
    r"\b(?:not|unless|except|but|only|if|when|over|under|than|twice|is|are|has|have)\b|\d"
)
ANY_MENTION = re.compile(r"\b(?:mentions?|says?|brings? up|talks? about)\b")
DECLINING = re.compile(r"\b(?:(?:not|never) (?:need|want|interested|care|looking)|no need)")
MAX_TOPIC_WORDS = 4


class RuleKind(StrEnum):
    WHEN_QUALIFIED = "when_qualified"
    TOPIC = "topic"
    ON_REQUEST = "on_request"
    NEEDS_MODEL = "needs_model"


@dataclass(frozen=True)
class TransferRule:
    """`description` tells the administrator how `line` was understood."""

    line: str
    kind: RuleKind
    description: str
    topics: tuple[str, ...] = ()
    is_any_mention: bool = False


@lru_cache(maxsize=256)
def parse_transfer_rules(text: str) -> tuple[TransferRule, ...]:
    lines = (BULLET.sub("", line).strip() for line in text.splitlines())
    return tuple(_parse_rule(line) for line in lines if line)


def has_qualification_rule(text: str) -> bool:
    return any(rule.kind == RuleKind.WHEN_QUALIFIED for rule in parse_transfer_rules(text))


def find_raised_topic(rules_text: str, clause: str, *, is_request: bool) -> str | None:
    """Return the first rule topic that `clause` raises. "I don't need financing" raises none.

    Args:
        is_request: `clause` is a question or states a need, which an "asks about" rule requires.
    """
    rules = parse_transfer_rules(rules_text)
    topics = [topic for rule in rules if is_request or rule.is_any_mention for topic in rule.topics]
    if not topics or (DECLINING.search(normalize_text(clause)) and not is_question(clause)):
        return None
    terms = set(extract_terms(clause))
    return next((topic for topic in topics if set(extract_terms(topic)) <= terms), None)


def _parse_rule(line: str) -> TransferRule:
    text = " ".join(re.sub(r"[\"“”]", "", line).lower().split()).rstrip(".!")
    if QUALIFIED_RULE.fullmatch(text):
        description = "Transfers a qualified lead at the end of the questionnaire."
        return TransferRule(line, RuleKind.WHEN_QUALIFIED, description)
    if REQUEST_RULE.fullmatch(text):
        description = "Transfers when the customer asks for a person. This is always on."
        return TransferRule(line, RuleKind.ON_REQUEST, description)
    if (match := TOPIC_RULE.fullmatch(text)) and (topics := _split_topics(match["topics"])):
        quoted = " or ".join(f"“{topic}”" for topic in topics)
        is_any_mention = bool(ANY_MENTION.search(text))
        verb = "mentions" if is_any_mention else "asks about"
        description = f"Transfers when the customer {verb} {quoted}."
        return TransferRule(line, RuleKind.TOPIC, description, topics, is_any_mention)
    description = (
        "Needs a language model. Without one, write “when qualified” or “asks about financing”."
    )
    return TransferRule(line, RuleKind.NEEDS_MODEL, description)


def _split_topics(text: str) -> tuple[str, ...]:
    topics = tuple(filter(None, (part.strip() for part in re.split(r",|/|\bor\b|\band\b", text))))
    is_simple = not COMPLEX_TOPIC.search(text) and all(
        extract_terms(topic) and len(topic.split()) <= MAX_TOPIC_WORDS for topic in topics
    )
    return topics if is_simple else ()
