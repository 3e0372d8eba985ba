"""Turns what a user types into a search box into a query condition."""

import re

from django.db.models import Func, Q, TextField, Value

from leadline.core.phones import normalise_phone

PHONE_FRAGMENT_PATTERN = re.compile(r"[\W_]*\d[\W\d_]*")


class FoldText(Func):
    """Lowers case and removes accents, so that "jose" finds "José"."""

    template = (
        r"lower(regexp_replace(normalize(%(expressions)s, NFKD), '[\u0300-\u036f]', '', 'g'))"
    )
    output_field = TextField()


def parse_phone_fragment(text: str) -> str | None:
    """Return the digits that `text` has in E.164, or None when it is not (part of) a number."""
    if not PHONE_FRAGMENT_PATTERN.fullmatch(text):
        return None
    digits = re.sub(r"\D", "", text.replace("(0)", ""))
    # E.164 has neither the national trunk prefix 0 nor the international prefix 00.
    return digits.lstrip("0") or digits


def create_phone_condition(text: str, region: str, *, field_name: str = "phone") -> Q:
    """Match any spelling or fragment of the number in `text` within `field_name`."""
    spellings = {normalise_phone(text, region), parse_phone_fragment(text)} - {None}
    condition = Q(pk__in=[])
    for spelling in spellings:
        condition |= Q(**{f"{field_name}__contains": spelling})
    return condition


def create_search_condition(text: str, region: str, *, field_name: str = "search_text") -> Q:
    """Match leads whose name, email and phone hold every word of `text`, or its phone number.

    `field_name` is the path to `Lead.search_text`, such as "lead__search_text".
    """
    if PHONE_FRAGMENT_PATTERN.fullmatch(text):
        return create_phone_condition(text, region, field_name=field_name)
    has_words = Q(*((f"{field_name}__contains", FoldText(Value(word))) for word in text.split()))
    return has_words | create_phone_condition(text, region, field_name=field_name)
