"""Decides how much silence ends a turn, from what was asked and what has been said."""

import re

from leadline.conversation.interpreter import normalize_text, parse_yes_no
from leadline.conversation.interpreter.normalization import expand_words
from leadline.conversation.state import ReplyKind

# After this much silence the turn is transcribed, and a reply is prepared but not yet played.
PAUSE_MS = 200

YES_NO_TIMEOUT_MS = 300
COMPLETE_TIMEOUT_MS = 450
UNCERTAIN_TIMEOUT_MS = 700
UNFINISHED_TIMEOUT_MS = 1300
DICTATION_TIMEOUT_MS = 1600

MAX_YES_NO_WORD_COUNT = 3
# People who explain something pause between its sentences.
MAX_SHORT_ANSWER_WORD_COUNT = 8
MIN_DIGIT_GROUP_LENGTH = 3
NATIONAL_NUMBER_LENGTH = 10

DIGIT_WORDS = dict(
    zip(
        ["oh", "o", "zero", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine"],
        "000123456789",
        strict=True,
    )
)
NUMERIC_REPLY_KINDS = (ReplyKind.NUMBER, ReplyKind.TIME, ReplyKind.CHOICE)

# Endings that need a continuation: hesitations, conjunctions, determiners, prepositions, a subject
# without its verb, and a verb without its complement.
UNFINISHED_ENDING = re.compile(
    r"\b(?:u+[hm]+|e+r+m*|a+h+|h+m+|^well|(?<!would )like|^actually|i mean|let me see"
    r"|and|but|or|because|cause|if|although|unless|whether|than|(?<!think )(?<!guess )(?<!or )so"
    r"|a|an|the|my|our|your|their|every|(?<!love )(?<!like )(?<!not )to|of|for|with|from|at|about"
    r"|around|between|into|maybe|roughly|approximately|double|triple"
    r"|i|we|they|i (?:think|was|want|need|just)|we (?:were|want|need|just)"
    r"|(?<!yes it )(?<!yeah it )(?<!sure it )(?<!what it )is)$"
)
# A greeting, with or without a name, comes before what the speaker called to say.
INTRODUCTION = re.compile(
    r"(?:^(?:\w+ )?(?:hi|hello|hey|good \w+)\b.* (?:this is|it is)|\bmy name is)(?: \w+){1,3}$"
)
# A street comes before its town.
STREET = re.compile(r"\b(?:street|avenue|road|boulevard|lane)$")
# Whisper models mark speech that trails off.
TRAILING_PUNCTUATION = (",", "...", "…", "-")
# Speakers often acknowledge a question before they answer it.
PREAMBLE = re.compile(r"(?:(?:hi|hello|hey|okay|all right|yeah|yes|no|mhm|oh|thanks|sorry) ?)+")


def choose_timeout_ms(text: str, expected_reply: str) -> int:
    """Return the silence that ends a turn whose transcript so far is `text`."""
    spoken_words = expand_words(text)
    normalized = normalize_text(text)
    word_count = len(normalized.split())
    if not spoken_words:
        return PAUSE_MS
    if is_dictating(spoken_words, expected_reply):
        return DICTATION_TIMEOUT_MS
    if is_unfinished(text, spoken_words, expected_reply):
        return UNFINISHED_TIMEOUT_MS
    if expected_reply == ReplyKind.YES_NO:
        if word_count <= MAX_YES_NO_WORD_COUNT and parse_yes_no(text) is not None:
            return YES_NO_TIMEOUT_MS
    elif PREAMBLE.fullmatch(normalized):
        return UNCERTAIN_TIMEOUT_MS
    is_explanation = (
        word_count > MAX_SHORT_ANSWER_WORD_COUNT
        and expected_reply != ReplyKind.PHONE_NUMBER
        and not text.endswith("?")
    )
    return UNCERTAIN_TIMEOUT_MS if is_explanation else COMPLETE_TIMEOUT_MS


def is_unfinished(text: str, spoken_words: list[str], expected_reply: str) -> bool:
    normalized = normalize_text(text)
    if text.endswith(TRAILING_PUNCTUATION) or STREET.search(normalized):
        return True
    if expected_reply != ReplyKind.NAME and INTRODUCTION.search(normalized):
        return True
    # "Mm-hm" ends like a hesitation, and "Who is this for?" like an unfinished sentence.
    if normalized.endswith("mhm") or text.endswith("?"):
        return False
    return bool(UNFINISHED_ENDING.search(" ".join(spoken_words)))


def is_dictating(spoken_words: list[str], expected_reply: str) -> bool:
    """Return whether the words end in a group of digits that is not yet a whole phone number."""
    digits = ""
    for word in spoken_words:
        if word.isdigit() or word in DIGIT_WORDS:
            digits += DIGIT_WORDS.get(word, word)
        elif normalize_text(word):
            digits = ""
    # A leading 0 or 1 is a trunk prefix.
    if len(digits) >= NATIONAL_NUMBER_LENGTH + digits.startswith(("0", "1")):
        return False
    if expected_reply == ReplyKind.PHONE_NUMBER:
        return bool(digits)
    return expected_reply not in NUMERIC_REPLY_KINDS and len(digits) >= MIN_DIGIT_GROUP_LENGTH
