"""Phone numbers and names as callers say them."""

import re

import phonenumbers

from .lexicon import is_english_word
from .normalization import MAX_UTTERANCE_LENGTH
from .numerals import convert_numerals, split_corrections

_DIGIT_RUN = re.compile(r"\+?\(?\d[\d ().,-]*\d")
_NAME_WORD = r"[^\W\d_]+(?:['-][^\W\d_]+)*"
_EXPLICIT_INTRODUCTION = re.compile(r"\bname(?: is|'s|s)\b|\bcan call me\b", re.IGNORECASE)
_IMPLICIT_INTRODUCTION = re.compile(r"\b(?:this is|i am|i'?m|it is|it'?s)\b", re.IGNORECASE)
_FILLER = re.compile(r"\b(?:u+[hm]+|erm?)\b,?", re.IGNORECASE)
_LEADING_WORDS = re.compile(
    r"^(?:(?:yes|yeah|sure|ok|okay|oh|well|hi|hello|hey|so|of course)\b[ ,.!]*)+", re.IGNORECASE
)
_NON_NAME_WORDS = frozenset(
    """a about actually again all am an and any anyone are as at back bad be because book busy but
    by bye call calling can can't correct could did do does don't driving fine for from get going
    good goodbye great have he hello her here hi him his hold how human i i'd i'll i'm i've if in
    interested is it it's just let like looking maybe me my need never no nope none not nothing
    now of ok okay on one or our pardon pass person please private rather ready really repeat right
    say she skip so someone sorry speaking spelled stop sure talk thank thanks that that's the
    there they this to today tomorrow too trying urgent very wait want was we what what's when
    where which who who's why with wondering would wrong yeah yep yes you your
    monday tuesday wednesday thursday friday saturday sunday""".split()  # noqa: SIM905
)
_MAX_NAME_WORD_COUNT = 4


def parse_phone_number(text: str, region: str) -> str | None:
    """Return the last complete number of `text` in E.164; `region` is an ISO country code."""
    spoken = re.sub(r"\b(?:oh|o)\b", "zero", text.lower())
    # Digits are dictated one by one, so "eight hundred five five five" is 800 555, not 805 55.
    converted = convert_numerals(re.sub(r"\b(hundred|thousand)\b", r"\1,", spoken))
    converted = re.sub(r"\bdouble (\d)", r"\1\1", converted)
    converted = re.sub(r"\btriple (\d)", r"\1\1\1", converted)
    converted = re.sub(r"\bplus ", "+", re.sub(r"\b(?:dash|hyphen|and then|then)\b", "", converted))
    for run in reversed(_DIGIT_RUN.findall(converted)):
        digits = re.sub(r"[^\d+]", "", run)
        # The second candidate drops an interjection "oh" that was read as a zero.
        for candidate in (digits, digits.removeprefix("0")):
            if number := _format_complete_number(candidate, region):
                return number
    return None


def _format_complete_number(digits: str, region: str) -> str | None:
    try:
        number = phonenumbers.parse(digits, region)
    except phonenumbers.NumberParseException:
        return None
    reason = phonenumbers.is_possible_number_with_reason(number)
    if reason != phonenumbers.ValidationResult.IS_POSSIBLE:
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def parse_name(text: str, is_expected: bool = False) -> str | None:
    """Return the name that the speaker gives.

    With `is_expected`, the agent has just asked for it, so a bare name is accepted too.
    """
    cleaned = _FILLER.sub("", text[:MAX_UTTERANCE_LENGTH].replace("\u2019", "'")).strip()
    if introduction := _EXPLICIT_INTRODUCTION.search(cleaned):
        return _read_name(cleaned[introduction.end() :])
    if introduction := _IMPLICIT_INTRODUCTION.search(cleaned):
        remainder = cleaned[introduction.end() :].strip()
        name = _read_name(remainder)
        is_greeting = re.match(r"(?:hi|hello|hey)\b.{0,12}this is", cleaned, re.IGNORECASE)
        is_likely = is_expected or is_greeting or remainder[:1].isupper()
        if name and (is_likely or _has_proper_noun(name)):
            return name
    if not is_expected:
        return None
    return _read_name(_LEADING_WORDS.sub("", split_corrections(cleaned)[-1].strip(" ,")))


def _read_name(text: str) -> str | None:
    """Return the run of name words that opens `text`."""
    run = re.match(rf"[ ,]*((?:(?:mrs?|ms|dr)\. )?(?:{_NAME_WORD} *)+)", text, re.IGNORECASE)
    words: list[str] = []
    for word in run[1].split() if run else []:
        if word.lower() in _NON_NAME_WORDS:
            break
        words.append(word.title() if word.islower() or word.isupper() else word)
    return " ".join(words) if 0 < len(words) <= _MAX_NAME_WORD_COUNT else None


def _has_proper_noun(name: str) -> bool:
    return not all(is_english_word(word) for word in name.lower().split())
