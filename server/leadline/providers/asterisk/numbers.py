"""The toll-fraud guard, and the number formats of a trunk."""

import re
from collections.abc import Collection

import phonenumbers
from phonenumbers import PhoneNumberType

from leadline.core.phones import normalise_phone
from leadline.providers.asterisk.configuration import TRUNK_ENDPOINT

E164_PATTERN = re.compile(r"\+[1-9][0-9]{6,14}")
TRUNK_NUMBER_PATTERN = re.compile(r"\+?[0-9]+")
# Premium-rate, shared-cost, personal, pager and universal-access numbers can pay their holder.
ORDINARY_NUMBER_TYPES = {
    PhoneNumberType.FIXED_LINE,
    PhoneNumberType.MOBILE,
    PhoneNumberType.FIXED_LINE_OR_MOBILE,
    PhoneNumberType.TOLL_FREE,
    PhoneNumberType.VOIP,
}


def is_e164(number: str) -> bool:
    """Only such a number may enter a dial string or a SIP header."""
    return E164_PATTERN.fullmatch(number) is not None


def is_permitted_destination(number: str, allowed_regions: Collection[str]) -> bool:
    if not is_e164(number):
        return False
    try:
        parsed_number = phonenumbers.parse(number)
    except phonenumbers.NumberParseException:
        return False
    return (
        phonenumbers.number_type(parsed_number) in ORDINARY_NUMBER_TYPES
        and phonenumbers.region_code_for_number(parsed_number) in allowed_regions
    )


def build_dial_string(number: str, dial_prefix: str) -> str:
    return f"PJSIP/{dial_prefix}{number.removeprefix('+')}@{TRUNK_ENDPOINT}"


def parse_trunk_number(text: str, region: str) -> str:
    """Return in E.164 a number that a trunk sent, or "" for a withheld or unreadable one.

    Carriers send the national format of `region`, or E.164 with or without its plus sign.
    Some stand in for a withheld number with an invalid one, such as all zeros.
    """
    if not TRUNK_NUMBER_PATTERN.fullmatch(text):
        return ""
    for number in (normalise_phone(text, region), normalise_phone(f"+{text}", region)):
        if number and phonenumbers.is_valid_number(phonenumbers.parse(number)):
            return number
    return ""
