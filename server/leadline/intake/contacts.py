"""Turns the matched fields of one form post or one file row into a lead's details."""

import re
from collections.abc import Iterable
from dataclasses import dataclass, field

from django.db import models

from leadline.intake import call_permission
from leadline.intake.field_matching import LeadField, rank_phone_label
from leadline.intake.phone_values import (
    MAX_PHONE_TEXT_LENGTH,
    has_note,
    is_rounded_number,
    parse_phone_in_context,
    read_phone_context,
)
from leadline.intake.values import parse_email, parse_timezone, split_values
from leadline.leads.models import Stage
from leadline.organisations.models import Organisation

MAX_NAME_LENGTH = 200
MAX_LABEL_LENGTH = 500
MAX_VALUE_LENGTH = 5000
MAX_QUOTED_LENGTH = 40
NAME_FIELDS = (LeadField.FIRST_NAME, LeadField.NAME, LeadField.LAST_NAME)
REJECTED_EMAIL_LABEL = "Email as entered"
# CRMs name the last two stages "Closed Won" and "Closed - Lost".
CLOSED_PREFIX = re.compile(r"^closed[ _-]*")


class PhoneProblem(models.TextChoices):
    MISSING = "missing_phone"
    INVALID = "invalid_phone"
    ROUNDED = "rounded_phone"


@dataclass
class Contact:
    """`phones` are E.164, the lead's own first. A flag is None when no field decides it."""

    name: str = ""
    phones: list[str] = field(default_factory=list)
    rejected_phone: str = ""
    email: str = ""
    timezone: str = ""
    stage: str = ""
    has_consent: bool | None = None
    consent_wording: str = ""
    is_do_not_call: bool | None = None
    extra_fields: dict[str, str] = field(default_factory=dict)

    @property
    def phone(self) -> str:
        return self.phones[0] if self.phones else ""

    @property
    def phone_problem(self) -> PhoneProblem | None:
        if self.phones:
            return None
        if not self.rejected_phone:
            return PhoneProblem.MISSING
        is_rounded = is_rounded_number(self.rejected_phone)
        return PhoneProblem.ROUNDED if is_rounded else PhoneProblem.INVALID

    def add_extra_field(self, label: str, value: str) -> None:
        """Keep `value`. A repeated label gets a number."""
        unique_label, number = label[:MAX_LABEL_LENGTH], 1
        while unique_label in self.extra_fields:
            number += 1
            unique_label = f"{label[:MAX_LABEL_LENGTH]} ({number})"
        self.extra_fields[unique_label] = value[:MAX_VALUE_LENGTH]


def build_contact(entries: Iterable[tuple[str, str, str]], organisation: Organisation) -> Contact:
    """Read (lead field, label, value) entries. A value that fits no field stays an extra field."""
    contact = Contact()
    name_parts: dict[str, str] = {}
    phone_entries = []
    for lead_field, label, value in entries:
        if lead_field == LeadField.CONSENT:
            read_consent(contact, label, value)
        elif not value or lead_field == LeadField.IGNORED:
            continue
        elif lead_field == LeadField.DO_NOT_CALL:
            is_marked = call_permission.is_marked_do_not_call(value)
            contact.is_do_not_call = contact.is_do_not_call or is_marked
        elif lead_field == LeadField.PHONE:
            phone_entries.append((label, value))
        elif lead_field == LeadField.EMAIL:
            read_email(contact, label, value)
        elif lead_field in NAME_FIELDS and lead_field not in name_parts:
            name_parts[lead_field] = value
        elif lead_field == LeadField.TIMEZONE and (zone_name := parse_timezone(value)):
            contact.timezone = zone_name
        elif lead_field == LeadField.STAGE and (stage := parse_stage(value, organisation)):
            contact.stage = stage
        else:
            contact.add_extra_field(label, value)
    read_phones(contact, phone_entries, organisation.country)
    read_objections(contact)
    contact.name = join_name(*(name_parts.get(lead_field, "") for lead_field in NAME_FIELDS))
    return contact


def read_consent(contact: Contact, label: str, value: str) -> None:
    """Of several consent fields, one refusal is enough."""
    if not call_permission.is_agreement(value):
        contact.has_consent = False
    elif call_permission.can_grant_calls(label, value):
        contact.has_consent = contact.has_consent is not False
    wording = f"{contact.consent_wording}\n{label}: {value}".strip()
    contact.consent_wording = wording[:MAX_VALUE_LENGTH]


def read_objections(contact: Contact) -> None:
    """Honour a status, a note or a contact preference among the extra fields."""
    for label, value in contact.extra_fields.items():
        if call_permission.has_objection(value):
            contact.has_consent = False
            if contact.is_do_not_call is None and call_permission.has_do_not_call_tag(value):
                contact.is_do_not_call = True
        elif contact.has_consent is None and call_permission.prefers_other_channel(label, value):
            contact.has_consent = False


def read_phones(contact: Contact, entries: list[tuple[str, str]], default_region: str) -> None:
    """Read (label, value) entries, after the extra fields that may hold a country or area code."""
    context = read_phone_context(contact.extra_fields.items())
    for label, value in sorted(entries, key=lambda entry: rank_phone_label(entry[0])):
        texts = split_values(value[:MAX_PHONE_TEXT_LENGTH])
        phones = [
            phone
            for text in texts
            if (phone := parse_phone_in_context(text, context, default_region))
        ]
        contact.phones += phones
        if not phones:
            contact.rejected_phone = contact.rejected_phone or value[:MAX_QUOTED_LENGTH]
        if phones != [contact.phone] or len(texts) > 1 or has_note(texts[0]):
            contact.add_extra_field(label, value)


def read_email(contact: Contact, label: str, value: str) -> None:
    email = parse_email(value)
    contact.email = contact.email or email
    if not email:
        contact.add_extra_field(REJECTED_EMAIL_LABEL, value)
    elif email != contact.email or value.count("@") > 1:
        contact.add_extra_field(label, value)


def parse_stage(text: str, organisation: Organisation) -> str:
    labels = [*organisation.stage_labels.items(), *Stage.choices]
    names = {text.lower(), CLOSED_PREFIX.sub("", text.lower())}
    return next((stage for stage, label in labels if names & {stage, label.lower()}), "")


def join_name(first_name: str, name: str, last_name: str) -> str:
    """Beside one part alone, `name` may be the other: "Vorname" and "Name", or "Nombre"."""
    is_complete = bool(first_name and last_name) or f" {first_name or last_name} " in f" {name} "
    full_name = name if name and is_complete else f"{first_name} {name} {last_name}"
    return " ".join(full_name.split())[:MAX_NAME_LENGTH]


def describe_phone_problem(problem: str, phone_text: str) -> str:
    if problem == PhoneProblem.MISSING:
        return "There is no phone number."
    if problem == PhoneProblem.ROUNDED:
        return (
            f"A spreadsheet shortened the number to {phone_text}. "
            "Format the column as text and enter it again."
        )
    return f"“{phone_text}” is not a full phone number. Check its area or country code."
