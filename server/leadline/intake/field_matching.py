"""Decides which lead field each form field or file column holds."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache

import phonenumbers
from django.db import models

from leadline.intake.values import parse_email, parse_phone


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


def compile_words(alternatives: str) -> re.Pattern[str]:
    return re.compile(rf"\b(?:{alternatives})\b")


PHONE_WORDS = compile_words(
    r"(?:tele|cell|mobile|home|work)?phone(?:number|no)?s?|tel|mob|mobil\w*|cell|whats ?app"
    r"|(?:contact|best|callback|your) (?:number|no)|telefo\w+|handy\w*|portable|movil|celular"
)
EMAIL_WORDS = compile_words(r"e ?mail\w*|mail|correo|courriel")
DO_NOT_CALL_WORDS = compile_words(
    r"(?:do ?not|don ?t|never) ?(?:call|contact|phone)|dnc|opt(?:ed)? ?out|^no calls?$"
)
CONSENT_WORDS = compile_words(
    r"consent\w*|agreed?|accept|acceptance|opt(?:ed)? ?in|permission|tcpa|einwilligung"
    r"|(?:may|can) we (?:call|contact|phone)|(?:ok|okay|happy) to (?:be )?(?:call|contact)\w*"
    r"|^(?:please )?(?:call|contact) me"
)
NEGATED_CONSENT_WORDS = compile_words(
    r"^(?:no|i do not|i don t) (?:consent|agree)|^consent (?:withdrawn|revoked|refused)"
)
OPEN_QUESTION_WORDS = compile_words(r"when|what|which|where|how")
CALL_WORDS = compile_words(r"call\w*|phone\w*")
OTHER_CHANNEL_WORDS = compile_words(r"e ?mails?|mail|newsletters?|sms|texts?|fax|cookies?")
# "Phone 1 - Label" and "Consent date" describe a field without holding its value.
ATTRIBUTE_WORDS = compile_words(
    r"(?:label|type|status|ext|extension|code|date|time|at|source|wording|version|domain|id)$"
)
THIRD_PARTY_WORDS = compile_words(
    r"assistant|asst|referr\w+|emergency|spouse|friend|fax|created|modified"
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
    LeadField.STAGE: r"stage",
}
NAME_QUESTION = re.compile(r"\byour (?:full )?((?:first |last )?name)\b")
# Longer labels are sentences, whose last word says nothing about the field.
MAX_HEADING_WORD_COUNT = 5


def match_fields(source_fields: Sequence[SourceField], region: str) -> list[LeadField]:
    """Return the lead field of each source field, by its label, its input type, then its values."""
    matches = [match_source_field(source_field) for source_field in source_fields]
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
    return matches


def match_source_field(source_field: SourceField) -> LeadField:
    lead_field = match_label(source_field.label)
    if source_field.declared_field and lead_field != LeadField.DO_NOT_CALL:
        words = normalise_label(source_field.label)
        if source_field.declared_field == LeadField.CONSENT:
            return LeadField.EXTRA if is_about_other_channel(words) else LeadField.CONSENT
        return LeadField.EXTRA if THIRD_PARTY_WORDS.search(words) else source_field.declared_field
    text = "".join(source_field.values)
    if lead_field == LeadField.PHONE and text and not re.search(r"\d", text):
        return LeadField.EXTRA
    return lead_field


def match_label(label: str) -> LeadField:
    words = normalise_label(label)
    is_attribute = words.count(" ") < MAX_HEADING_WORD_COUNT and ATTRIBUTE_WORDS.search(words)
    is_negated = NEGATED_CONSENT_WORDS.search(words)
    if CONSENT_WORDS.search(words) and not is_negated and not OPEN_QUESTION_WORDS.match(words):
        holds_answer = not is_attribute or words.endswith("status")
        is_consent = holds_answer and not is_about_other_channel(words)
        return LeadField.CONSENT if is_consent else LeadField.EXTRA
    if is_negated or DO_NOT_CALL_WORDS.search(words):
        return LeadField.EXTRA if is_about_other_channel(words) else LeadField.DO_NOT_CALL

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
def normalise_label(label: str) -> str:
    """Return lowercase words without accents: "MobilePhone2" gives "mobile phone 2"."""
    text = re.sub(r"[\u0300-\u036f]", "", unicodedata.normalize("NFKD", label))
    text = re.sub(r"(?<=[a-z])(?=[A-Z])", " ", text)
    return " ".join(re.findall(r"[^\W\d_]+|\d+", text.casefold()))


def is_about_other_channel(words: str) -> bool:
    return bool(OTHER_CHANNEL_WORDS.search(words)) and not CALL_WORDS.search(words)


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
    return phone is not None and phonenumbers.is_valid_number(phonenumbers.parse(phone))
