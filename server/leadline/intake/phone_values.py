"""Reads phone numbers as people and spreadsheets write them."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from importlib.resources import files

import phonenumbers

from leadline.core.phones import normalise_phone
from leadline.intake.labels import normalise_label, normalise_words

MAX_PHONE_TEXT_LENGTH = 250
# "1.4155E+10", or the same number written out after the spreadsheet dropped its last digits.
ROUNDED_NUMBER = re.compile(r"\+?\d+(?:[.,]\d+)?e[+-]?\d+|\d{6,}0{5}(?:[.,]0+)?", re.IGNORECASE)
WHOLE_DECIMAL = re.compile(r"^(\d{7,})[.,]00?$")
PLACEHOLDER_NUMBER = re.compile(r"(\d)\1{8}$")
# The letters of "555-0123 dad" would otherwise be read as keypad digits.
NUMBER_WITH_NOTE = re.compile(r"((?:\D*\d){7}[\d\s().-]*?)[\s(-]*[^\W\d].*", re.DOTALL)
COUNTRY_LABEL = re.compile(
    r"(?:(?:phone|mobile|mailing|billing|contact) )?(?:country(?: code| region)?|dial\w* code)"
    r"|land|pays|pais"
)
AREA_CODE_LABEL = re.compile(r"(?:phone )?area code|phone (?:number )?area")
CALLING_CODE = re.compile(r"(?:^|\+)(?:00)?(\d{1,3})\b")


def load_regions() -> dict[str, str]:
    """Return the ISO 3166 code of each country by its normalised English name and by its code."""
    table = files("tzdata.zoneinfo").joinpath("iso3166.tab").read_text(encoding="utf-8")
    rows = [line.split("\t") for line in table.splitlines() if not line.startswith("#")]
    aliases = dict.fromkeys(("uk", "united kingdom", "great britain", "england"), "GB")
    return aliases | {normalise_words(name): row[0] for row in rows for name in row}


REGIONS_BY_NAME = load_regions()


@dataclass(frozen=True)
class PhoneContext:
    """The parts of a number that other fields hold. `region` is an ISO 3166 code or empty."""

    region: str = ""
    area_code: str = ""


def read_phone_context(labelled_values: Iterable[tuple[str, str]]) -> PhoneContext:
    region = area_code = ""
    for label, value in labelled_values:
        words = normalise_label(label)
        if COUNTRY_LABEL.fullmatch(words) and (not region or words.endswith("code")):
            region = parse_region(value) or region
        elif AREA_CODE_LABEL.fullmatch(words):
            area_code = value
    return PhoneContext(region, area_code)


def parse_region(text: str) -> str:
    """Read "+44", "44", "GB" or "United Kingdom". Return "" for anything else."""
    if match := CALLING_CODE.search(text):
        region = phonenumbers.region_code_for_country_code(int(match[1]))
    else:
        region = REGIONS_BY_NAME.get(normalise_words(text), "")
    return region if region in phonenumbers.SUPPORTED_REGIONS else ""


def is_rounded_number(text: str) -> bool:
    return ROUNDED_NUMBER.fullmatch(text) is not None


def has_note(text: str) -> bool:
    return NUMBER_WITH_NOTE.match(text) is not None


def is_valid_number(phone: str | None) -> bool:
    return phone is not None and phonenumbers.is_valid_number(phonenumbers.parse(phone))


def parse_phone(text: str, region: str) -> str | None:
    """Return the first number in `text` in E.164, or None."""
    if len(text) > MAX_PHONE_TEXT_LENGTH or is_rounded_number(text):
        return None
    match = NUMBER_WITH_NOTE.match(text)
    phone = normalise_phone(WHOLE_DECIMAL.sub(r"\1", match[1] if match else text), region)
    return None if phone is None or PLACEHOLDER_NUMBER.search(phone) else phone


def parse_phone_in_context(text: str, context: PhoneContext, default_region: str) -> str | None:
    """Read `text` in the stated country, unless it is valid only in `default_region`."""
    region = context.region or default_region
    phone = parse_phone(text, region)
    if phone is None and context.area_code and not is_rounded_number(text):
        phone = parse_phone(f"{context.area_code} {text}", region)
    if region == default_region or is_valid_number(phone):
        return phone
    default_phone = parse_phone(text, default_region)
    return default_phone if is_valid_number(default_phone) else phone
