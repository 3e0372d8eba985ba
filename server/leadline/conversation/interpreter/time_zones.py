"""Time zones as speakers name them: "3 pm eastern", "I'm on the west coast"."""

import re

from .numerals import convert_numerals

# IANA key: names, then abbreviations. A longer name precedes one that it contains.
_ZONE_WORDS = {
    "Europe/Paris": ("central european", "cet|cest"),
    "America/New_York": ("eastern|east coast|new york", "est|edt"),
    "America/Chicago": ("central|chicago", "cst|cdt"),
    "America/Denver": ("mountain|denver", "mst|mdt"),
    "America/Los_Angeles": ("pacific|west coast|california", "pst|pdt"),
    "America/Phoenix": ("arizona", ""),
    "America/Anchorage": ("alaska", "akst|akdt"),
    "Pacific/Honolulu": ("hawaii", "hst"),
    "America/Halifax": ("atlantic", ""),
    "Europe/London": ("uk|london|british", "gmt|bst"),
    "Asia/Kolkata": ("india", ""),
    "Australia/Sydney": ("sydney", "aest|aedt"),
    "UTC": ("universal", "utc"),
}
_LETTER_PAIRS = {
    "et": "America/New_York",
    "ct": "America/Chicago",
    "mt": "America/Denver",
    "pt": "America/Los_Angeles",
}
_AFTER_CLOCK_TIME = r"(?:\d|[ap]\.?m\.?|noon|oclock),? "
_LOCATION = r"\b(?:i'?m|i am|we'?re|we are|i live) (?:\w+ )?(?:on|in) (?:the )?"


def _build_pattern(names: str, abbreviations: str) -> re.Pattern[str]:
    """Match a name only where it means a zone, which "central heating" does not."""
    forms = [
        rf"\b(?:{names}) (?:standard |daylight )?time",
        rf"(?:{_AFTER_CLOCK_TIME}|{_LOCATION})(?:{names})\b",
    ]
    if abbreviations:
        forms.append(rf"\b(?:{abbreviations})\b")
    return re.compile("|".join(forms))


_PATTERNS = [(key, _build_pattern(*words)) for key, words in _ZONE_WORDS.items()] + [
    (key, re.compile(rf"{_AFTER_CLOCK_TIME}{letters}\b")) for letters, key in _LETTER_PAIRS.items()
]


def parse_time_zone(text: str) -> str | None:
    """Return the IANA key of the first zone that `text` names, or None."""
    converted = convert_numerals(text)
    starts = {key: match.start() for key, form in _PATTERNS if (match := form.search(converted))}
    return min(starts, key=starts.__getitem__, default=None)
