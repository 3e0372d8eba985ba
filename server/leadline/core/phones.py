"""Phone number parsing and display."""

import phonenumbers
from phonenumbers import NumberParseException, PhoneNumberFormat, ValidationResult

from leadline.core.errors import InvalidFieldError


def normalise_phone(text: str, region: str) -> str | None:
    """Return `text` in E.164, or None when it is not a possible number.

    A national number is read in `region`. A local number without its area code is not possible.
    """
    try:
        number = phonenumbers.parse(text, region)
    except NumberParseException:
        return None
    if phonenumbers.is_possible_number_with_reason(number) != ValidationResult.IS_POSSIBLE:
        return None
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)


def require_phone(text: str, region: str, *, field_name: str = "phone") -> str:
    """Return `text` in E.164, or refuse the request field `field_name`."""
    phone = normalise_phone(text, region)
    if phone is None:
        raise InvalidFieldError(field_name, "Enter a full phone number, with its area code.")
    return phone


def format_phone(phone: str, region: str) -> str:
    """Return the E.164 `phone` as a reader in `region` writes it."""
    number = phonenumbers.parse(phone)
    is_national = number.country_code == phonenumbers.country_code_for_region(region)
    number_format = PhoneNumberFormat.NATIONAL if is_national else PhoneNumberFormat.INTERNATIONAL
    return phonenumbers.format_number(number, number_format)
