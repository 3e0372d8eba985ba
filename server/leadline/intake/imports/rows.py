"""Reads a stored row under an import's column choices."""

from dataclasses import dataclass
from itertools import zip_longest

from leadline.intake.contacts import Contact, build_contact, describe_phone_problem
from leadline.intake.models import LeadImport, SkipReason

SKIP_MESSAGES: dict[str, str] = {
    SkipReason.EXTRA_CELLS: "It has more cells than there are columns. Look for a stray separator.",
    SkipReason.DUPLICATE_ROW: "An earlier row has the same number.",
    SkipReason.EXISTING_LEAD: "This number is already in your leads.",
}


@dataclass(frozen=True)
class ParsedRow:
    number: int
    contact: Contact
    skip_reason: SkipReason | None


def parse_row(lead_import: LeadImport, number: int, cells: list[str]) -> ParsedRow:
    labels = lead_import.labels
    entries = zip_longest(lead_import.lead_fields, labels, cells[: len(labels)], fillvalue="")
    contact = build_contact(entries, lead_import.organisation)
    if len(cells) > len(labels):
        return ParsedRow(number, contact, SkipReason.EXTRA_CELLS)
    problem = contact.phone_problem
    return ParsedRow(number, contact, SkipReason(problem) if problem else None)


def describe_skip_reason(reason: str, phone_text: str) -> str:
    return SKIP_MESSAGES.get(reason) or describe_phone_problem(reason, phone_text)
