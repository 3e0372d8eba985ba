"""Rewrites number words as digits."""

import re

from text_to_num import alpha2digit

from .normalization import MAX_UTTERANCE_LENGTH, fold_text

_FILLER = re.compile(r"\b(?:u+[hm]+|erm?|ah+|hm+)\b,?")
# text2num would read "one hundred and two hundred" as 102 100 and "twenty and five" as 25.
_NUMBER_BOUNDARY = re.compile(
    r"(?<!hundred )(?<!thousand )(?<!million )(?=\band\b)"
    r"|(?<=hundred )(?=(?:and )?\w+ hundred)|(?<=thousand )(?=(?:and )?(?:\w+ ){1,2}thousand)"
)
_CORRECTION = re.compile(
    r"\b(?:i meant?|make (?:that|it)|scratch that|actually|no wait|wait no|sorry|or rather)\b"
)


def convert_numerals(text: str) -> str:
    """Return folded `text` with digits for number words: "twenty first" becomes "21st"."""
    folded = " ".join(_FILLER.sub(" ", fold_text(text[:MAX_UTTERANCE_LENGTH])).split())
    folded = re.sub(r"\bo[ '\"]?clock\b", "oclock", folded)
    folded = re.sub(
        r"(one|two|three|four|five|six|seven|eight|nine|ten|ty|hundred)-?ish\b", r"\1 ish", folded
    )
    folded = re.sub(r"\b(?:hundreds|thousands|millions)\b", "many", folded)
    folded = re.sub(r"(?<!half )(?<!of )\ba (?=hundred|thousand|million)", "one ", folded)
    pieces = _NUMBER_BOUNDARY.split(folded)
    return "".join(alpha2digit(piece, "en", threshold=0) for piece in pieces)


def split_corrections(text: str) -> list[str]:
    """Split lower-case `text` at self-corrections such as "I mean", in spoken order."""
    return _CORRECTION.split(text)
