"""Reads single values as people, form tools and spreadsheets write them."""

import re

from django.core.exceptions import ValidationError
from django.core.validators import validate_email

from leadline.core.serializers import TIME_ZONE_NAMES

MAX_EMAIL_LENGTH = 254
# Control characters, lone surrogates, and invisible marks that copying and pasting adds.
UNWANTED_CHARACTERS = re.compile(
    r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f\u200b\u200e\u200f\u202a-\u202e\ufeff\ud800-\udfff]"
)
VALUE_SEPARATOR = re.compile(r":::|;|,\s|\n")
EMAIL_ADDRESS = re.compile(r"(?:mailto:)?([^\s<>,;]+@[^\s<>,;]+)")
TIME_ZONES_BY_LOWERCASE_NAME = {name.lower(): name for name in TIME_ZONE_NAMES}

TRUE_VALUES = {
    *("1", "-1", "1.0", "t", "true", "yes", "y", "on", "x", "checked", "✓", "✔"),
    *("ja", "wahr", "oui", "vrai", "sí", "si", "sim", "verdadero"),
}
FALSE_VALUES = {
    *("", "-", "0", "0.0", "f", "false", "n", "no", "off", "unchecked"),
    *("n/a", "#n/a", "none", "null", "undefined"),
    *("nein", "falsch", "non", "faux", "falso", "nee", "não"),
}


def clean_text(text: str) -> str:
    return UNWANTED_CHARACTERS.sub("", text).strip()


def split_values(text: str) -> list[str]:
    """Return the values of a cell that holds several, such as "a ::: b"."""
    return [value.strip() for value in VALUE_SEPARATOR.split(text)]


def parse_email(text: str) -> str:
    """Return the first address in `text` in lowercase, or "" when it is not valid."""
    match = EMAIL_ADDRESS.search(text[: 2 * MAX_EMAIL_LENGTH].lower())
    if match is None or len(match[1]) > MAX_EMAIL_LENGTH:
        return ""
    try:
        validate_email(match[1])
    except ValidationError:
        return ""
    return match[1]


def parse_timezone(text: str) -> str:
    return TIME_ZONES_BY_LOWERCASE_NAME.get(text.lower().replace(" ", "_"), "")


def read_checkbox(text: str) -> bool | None:
    """Return None when `text` is not a plain form of "yes" or "no"."""
    states = split_values(text.lower())
    if not all(state in TRUE_VALUES or state in FALSE_VALUES for state in states):
        return None
    # A hidden "no" input and a ticked box of the same name arrive as "no, yes".
    return states[-1] in TRUE_VALUES
