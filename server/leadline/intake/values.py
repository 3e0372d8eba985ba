"""Reads single values as people, form tools and spreadsheets write them."""

import re

from django.core.exceptions import ValidationError
from django.core.validators import validate_email

from leadline.core.phones import normalise_phone
from leadline.core.serializers import TIME_ZONE_NAMES

MAX_EMAIL_LENGTH = 254
# Control characters, lone surrogates, and invisible marks that copying and pasting adds.
UNWANTED_CHARACTERS = re.compile(
    r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f\u200b\u200e\u200f\u202a-\u202e\ufeff\ud800-\udfff]"
)
VALUE_SEPARATOR = re.compile(r"\s*(?::::|;|,\s|\n)\s*")
# "1.4155E+10", or the same number written out after the spreadsheet dropped its last digits.
ROUNDED_NUMBER = re.compile(r"\+?\d+(?:[.,]\d+)?e[+-]?\d+|\d{6,}0{5}(?:[.,]0+)?", re.IGNORECASE)
WHOLE_DECIMAL = re.compile(r"^(\d{7,})[.,]00?$")
EMAIL_ADDRESS = re.compile(r"(?:mailto:)?([^\s<>,;]+@[^\s<>,;]+)")
TIME_ZONES_BY_LOWERCASE_NAME = {name.lower(): name for name in TIME_ZONE_NAMES}

TRUE_VALUES = {"1", "true", "yes", "y", "on"}
FALSE_VALUES = {
    *("", "-", "0", "0.0", "f", "false", "n", "no", "off", "unchecked", "n/a", "none", "null"),
    *("nein", "falsch", "non", "faux", "falso", "nee", "não"),
}
REFUSAL = re.compile(
    r"(?:please |i )?(?:no|not|never|do not|don['’]?t|disagree|decline|refuse|reject|denied"
    r"|withdrawn|revoked|opt(?:ed)?[ _-]?out|unsubscribe|unknown|pending)(?:e?d)?(?![a-z])"
)


def clean_text(text: str) -> str:
    return UNWANTED_CHARACTERS.sub("", text).strip()


def split_values(text: str) -> list[str]:
    """Return the values of a cell that holds several, such as "a ::: b"."""
    return VALUE_SEPARATOR.split(text)


def is_rounded_number(text: str) -> bool:
    return ROUNDED_NUMBER.fullmatch(text) is not None


def parse_phone(text: str, region: str) -> str | None:
    """Return the one number in `text` in E.164, or None."""
    if is_rounded_number(text):
        return None
    return normalise_phone(WHOLE_DECIMAL.sub(r"\1", text), region)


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


def is_flag_set(text: str) -> bool:
    """Read a checkbox. Any text that is not a form of "no" counts, such as "x" or its label."""
    states = split_values(text.lower())
    # A hidden "no" input and a ticked box of the same name arrive as "no, yes".
    if set(states) <= TRUE_VALUES | FALSE_VALUES:
        return states[-1] not in FALSE_VALUES
    return True


def is_agreement(text: str) -> bool:
    """Read the value of a consent field. An empty value is an unticked box."""
    if split_values(text.lower())[-1] in TRUE_VALUES:
        return True
    return is_flag_set(text) and not REFUSAL.match(text.lower())
