"""Decides which lead field each form field or file column holds."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache

from django.db import models

from leadline.intake.call_permission import (
    can_refuse_calls,
    is_consent_label,
    is_do_not_call_label,
    mentions_opting_out,
)
from leadline.intake.labels import compile_words, is_heading, normalise_label
from leadline.intake.phone_values import is_valid_number, parse_phone
from leadline.intake.values import parse_email


class LeadField(models.TextChoices):
    NAME = "name"
    FIRST_NAME = "first_name"
    LAST_NAME = "last_name"
    PHONE = "phone"
    EMAIL = "email"
    CONSENT = "consent"
    DO_NOT_CALL = "do_not_call"
    TIMEZONE = "timezone"
    STAGE = "stage"
    EXTRA = "extra"
    IGNORED = "ignored"


@dataclass(frozen=True)
class SourceField:
    """A form field or a column. `declared_field` is what its input type implies, if known."""

    label: str
    values: Sequence[str]
    declared_field: LeadField | None = None


PHONE_WORDS = compile_words(
    r"(?:tele|cell|mobile|home|work)?phone(?:number|no)?s?|tel|mob|mobil\w*|cell|whats ?app"
    r"|(?:contact|best|callback|your) (?:number|no)|telefo\w+|handy\w*|portable|movil|celular"
)
EMAIL_WORDS = compile_words(r"e ?mail\w*|mail|correo|courriel")
NUMBER_WORDS = compile_words(r"number|phone")
PREFERRED_PHONE_WORDS = compile_words(r"best|primary|preferred|main")
SECONDARY_PHONE_WORDS = compile_words(
    r"alt\w*|second\w*|other|backup|additional|office|work|business|home|landline|[2-9]"
)
# "Phone 1 - Label" and "Consent date" describe a field without holding its value.
ATTRIBUTE_WORDS = compile_words(
    r"(?:label|type|status|ext|extension|code|area|country|date|time|at|source|wording|version"
    r"|domain|id)$"
)
THIRD_PARTY_WORDS = compile_words(
    r"assistant|asst|referr\w+|emergency|spouse|friend|fax|created|modified|landlord"
    r"|employer|supervisor|references?|guarantor|kin|neighbou?r|doctor|physician|realtor"
)
# Usually a colleague's details, but the lead's own in "Which number can our agent call?".
STAFF_WORDS = compile_words(r"owner|agent|rep")
COMPANY_WORDS = compile_words(r"company|organi[sz]ation|account")
IDENTIFIER_WORDS = compile_words(r"ids?|order|account|invoice|ref\w*|zip|postal|ip|amount|date")
FILLER_WORDS = compile_words(
    r"your|my|person|personne|persona|contact|lead|customer|client|full|complet[oe]?|what|is|s"
    r"|please|enter|the|required|no label|(?:form )?fields?|input|txt|data|properties|\d+"
)
FIELDS_BY_PHRASE = {
    LeadField.FIRST_NAME: r"(?:first|given|fore|f) ?name|(?:name )?first|vorname|prenom|voornaam",
    LeadField.LAST_NAME: (
        r"(?:last|family|sur|l) ?name|(?:name )?last|nachname|nom de famille|apellidos?"
        r"|achternaam|cognome|sobrenome"
    ),
    LeadField.NAME: r"(?:full|display |first (?:and )?last )?name|nom|nombre|nome|naam",
    LeadField.TIMEZONE: r"time ?zone|tz",
    LeadField.STAGE: r"(?:deal )?(?:stage|status)",
}
NAME_QUESTION = re.compile(r"\byour (?:full )?((?:first |last )?name)\b")
PERSON_LABELS = {"contact", "contact person", "customer", "client", "lead", "prospect"}
PERSON_NAME = re.compile(r"[^\d@]+")


def match_fields(source_fields: Sequence[SourceField], region: str) -> list[LeadField]:
    """Return the lead field of each source field, by its label, its input type, then its values."""
    matches = [match_source_field(source_field, region) for source_field in source_fields]
    for lead_field in (LeadField.PHONE, LeadField.EMAIL):
        if lead_field in matches:
            continue
        candidate_indexes = [
            index
            for index, source_field in enumerate(source_fields)
            if matches[index] == LeadField.EXTRA and has_values_of(source_field, lead_field, region)
        ]
        if len(candidate_indexes) == 1:
            matches[candidate_indexes[0]] = lead_field
    if not {LeadField.NAME, LeadField.FIRST_NAME, LeadField.LAST_NAME} & set(matches):
        for index, source_field in enumerate(source_fields):
            if holds_person_names(source_field):
                matches[index] = LeadField.NAME
    return matches


def match_source_field(source_field: SourceField, region: str) -> LeadField:
    lead_field = match_label(source_field.label)
    if source_field.declared_field and lead_field != LeadField.DO_NOT_CALL:
        words = normalise_label(source_field.label)
        if source_field.declared_field == LeadField.CONSENT:
            return LeadField.CONSENT if can_refuse_calls(words) else LeadField.EXTRA
        return LeadField.EXTRA if THIRD_PARTY_WORDS.search(words) else source_field.declared_field
    text = "".join(source_field.values)
    if lead_field == LeadField.PHONE and text and not re.search(r"\d", text):
        return LeadField.EXTRA
    if lead_field == LeadField.CONSENT and is_phone_question(source_field, region):
        return LeadField.PHONE
    return lead_field


def match_label(label: str) -> LeadField:
    words = normalise_label(label)
    is_attribute = is_heading(words) and ATTRIBUTE_WORDS.search(words)
    if is_do_not_call_label(words):
        return LeadField.DO_NOT_CALL
    if is_consent_label(words):
        holds_answer = not is_attribute or words.endswith("status")
        return LeadField.CONSENT if holds_answer and can_refuse_calls(words) else LeadField.EXTRA
    if mentions_opting_out(words):
        return LeadField.EXTRA

    question = NAME_QUESTION.search(words)
    phrase = question[1] if question else " ".join(FILLER_WORDS.sub("", words).split())
    for lead_field, pattern in FIELDS_BY_PHRASE.items():
        if re.fullmatch(pattern, phrase):
            return lead_field
    other_parties = (THIRD_PARTY_WORDS, STAFF_WORDS, COMPANY_WORDS)
    if is_attribute or any(pattern.search(words) for pattern in other_parties):
        return LeadField.EXTRA
    if PHONE_WORDS.search(words):
        return LeadField.PHONE
    return LeadField.EMAIL if EMAIL_WORDS.search(words) else LeadField.EXTRA


@lru_cache(maxsize=2048)
def rank_phone_label(label: str) -> int:
    """Return a lower rank for the field that is more likely to reach the lead."""
    words = normalise_label(label)
    if PREFERRED_PHONE_WORDS.search(words):
        return 0
    return 2 if SECONDARY_PHONE_WORDS.search(words) else 1


def is_phone_question(source_field: SourceField, region: str) -> bool:
    """Tell "Can we call you? Enter your number" from a consent box."""
    asks_for_number = NUMBER_WORDS.search(normalise_label(source_field.label))
    return bool(asks_for_number) and has_values_of(source_field, LeadField.PHONE, region)


def holds_person_names(source_field: SourceField) -> bool:
    """A field named "Contact" may hold a name, a number, an email or a choice of channel."""
    return normalise_label(source_field.label) in PERSON_LABELS and all(
        PERSON_NAME.fullmatch(value) and " " in value for value in source_field.values[:1]
    )


def has_values_of(source_field: SourceField, lead_field: LeadField, region: str) -> bool:
    """Tell whether most values are phones or emails that can belong to the lead."""
    words = normalise_label(source_field.label)
    excluded_words = STAFF_WORDS if lead_field == LeadField.EMAIL else IDENTIFIER_WORDS
    if THIRD_PARTY_WORDS.search(words) or excluded_words.search(words):
        return False
    values = [value for value in source_field.values if value]
    if lead_field == LeadField.EMAIL:
        match_count = sum(bool(parse_email(value)) for value in values)
    else:
        match_count = sum(is_valid_phone(value, region) for value in values)
    return match_count > len(values) / 2


def is_valid_phone(text: str, region: str) -> bool:
    """Stricter than intake itself, because no label says that `text` is a phone number."""
    phone = parse_phone(text, region) if re.fullmatch(r"[\d\s+().-]+", text) else None
    return is_valid_number(phone)
