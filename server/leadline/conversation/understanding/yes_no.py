"""Reads the answer to a yes/no question, which is often neither "yes" nor "no"."""

import re
from functools import lru_cache

from leadline.conversation.configuration import Question
from leadline.conversation.interpreter import (
    is_dont_know,
    is_refusal,
    normalize_text,
    parse_quantity,
    parse_yes_no,
)
from leadline.conversation.qualification import NO, YES
from leadline.conversation.retrieval import extract_terms
from leadline.conversation.understanding.numbers import compare_with_threshold

NEGATION = re.compile(r"\b(?:not|no|never|without)\b")
FIRST_PERSON = re.compile(r"^(?:\w+ ){0,3}(?:i|we)\b")
HYPOTHETICAL = re.compile(r"\b(?:used to|wish|if|hope|hoping|want to|like to|going to|might)\b")
# These accept a proposal, but after "Do you own your home?" they only mean "I heard you".
ASSENT = re.compile(r"(?:(?:oh|okay|all right|fine|go on|go ahead|great|good|thanks|i see) ?)+")
PROPOSAL = re.compile(r"^(?:would|can|could|may|shall|is (?:it|that) (?:ok|all right))", re.I)
# Wording of a question, then statements that mean yes and no without repeating its terms.
PARAPHRASES = (
    (
        r"\b(?:own|owner|homeowner)\b",
        r"\b(?:(?:i|we) (?:do )?own|(?:am|are) (?:the |a )?(?:home)?owners?|it is (?:mine|ours))\b",
        r"\b(?:rent\w*|tenants?|(?:my|our) landlord)\b",
    ),
    (
        r"\bnew (?:patient|customer|client)|\bfirst (?:time|visit)",
        r"\bfirst (?:time|visit)\b",
        r"\b(?:existing|returning|been (?:\w+ ){0,2}before)\b",
    ),
    (r"\binsur", r"\b(?:am|are) (?:insured|covered)\b", r"\b(?:uninsured|out of pocket)\b"),
    (
        r"\bdecision|\bsigns? off|\bapproves?\b",
        r"\b(?:i (?:decide|make the|sign off)|(?:is|be) my (?:call|decision)|up to me|^me and)\b",
        r"\b(?:my (?:boss|manager)|the board) (?:is|does|decides|makes)\b"
        r"|\b(?:is|be) my (?:boss|manager)$",
    ),
)
GENERIC_TERMS = frozenset(
    extract_terms("roughly approximately currently average typical usually many much like think")
)


def read_direct_yes_no(question: Question, text: str) -> str | None:
    if ASSENT.fullmatch(normalize_text(text)) and not PROPOSAL.match(question.text):
        return None
    polarity = read_paraphrase(question, text)
    if polarity is None:
        polarity = compare_with_threshold(question, text)
    if polarity is None and not _negates_other_subject(question, text):
        polarity = parse_yes_no(text)
    if polarity is None:
        polarity = _read_restatement(question, text, minimum_share=0.3)
    return _format_polarity(polarity)


def read_volunteered_yes_no(question: Question, segment: str) -> str | None:
    polarity = read_paraphrase(question, segment)
    if polarity is None:
        polarity = _read_restatement(question, segment, minimum_share=0.6)
    return _format_polarity(polarity)


def read_paraphrase(question: Question, text: str) -> bool | None:
    wording, normalized = normalize_text(question.text), normalize_text(text)
    if HYPOTHETICAL.search(normalized) or NEGATION.search(normalized.removeprefix("no ")):
        return None
    for subject, affirmation, denial in PARAPHRASES:
        if re.search(subject, wording) and not re.search(denial, wording):
            if re.search(affirmation, normalized):
                return True
            if re.search(denial, normalized):
                return False
    return None


def _read_restatement(question: Question, text: str, minimum_share: float) -> bool | None:
    """Read "We have no insurance" as the answer to "Do you have insurance?"."""
    normalized = normalize_text(text)
    key_terms = get_key_terms(question)
    shared_terms = key_terms & set(extract_terms(text))
    possession = re.fullmatch(r"do you (?:\w+ )?have .*?(\w+)", normalize_text(question.text))
    if possession and re.search(rf"\b(?:have|got) (?:\w+ )?{possession[1]}\b", normalized):
        minimum_share = 0
    if not shared_terms or len(shared_terms) < minimum_share * len(key_terms):
        return None
    if not FIRST_PERSON.search(normalized) or HYPOTHETICAL.search(normalized):
        return None
    if is_dont_know(text) or is_refusal(text) or parse_quantity(question.text):
        return None
    # "I live in the home" shares a term with "Do you own your home?" but not its verb.
    verb = re.match(r"(?:do|did) you (?:\w+ly )?(\w+)", normalize_text(question.text))
    if verb and not set(extract_terms(verb[1])) <= shared_terms:
        return None
    return not NEGATION.search(normalized)


def _negates_other_subject(question: Question, text: str) -> bool:
    """Return whether `text` is like "I'm not the right person" after "Do you own your home?"."""
    return (
        question.text.lower().startswith("do ")
        and bool(re.match(r"(?:i am|we are) not \w+ \w+", normalize_text(text)))
        and not re.search(r"\bowner", text)
        and get_key_terms(question).isdisjoint(extract_terms(text))
    )


def _format_polarity(polarity: bool | None) -> str | None:
    return None if polarity is None else (YES if polarity else NO)


@lru_cache(maxsize=1024)
def get_key_terms(question: Question) -> frozenset[str]:
    return frozenset(extract_terms(question.text)) - GENERIC_TERMS
