"""Writes one batch of rows with a constant number of queries. The caller saves the counts."""

from datetime import datetime
from functools import lru_cache
from uuid import UUID, uuid5

import phonenumbers
from phonenumbers.timezone import time_zones_for_number

from leadline.agents.selectors import find_default_agent
from leadline.intake.contacts import Contact
from leadline.intake.imports.bulk_insert import insert_instances
from leadline.intake.imports.rows import ParsedRow
from leadline.intake.models import LeadImport, SkippedRow, SkipReason
from leadline.leads.consent import ConsentDetails
from leadline.leads.follow_up import calculate_next_call_time
from leadline.leads.models import (
    Consent,
    ConsentSource,
    DoNotCallEntry,
    DoNotCallReason,
    Lead,
    LeadSource,
    Stage,
)
from leadline.leads.ownership import choose_owners
from leadline.leads.selectors import list_current_leads, list_do_not_call_entries
from leadline.leads.signals import search_text_changed
from leadline.leads.submissions import Submission, build_lead
from leadline.notifications.events import publish_event, publish_organisation_event

CONSENT_WORDING = "These people agreed to an automated call"
LINE_DIGIT_COUNT = 4
FILLABLE_FIELDS = ("name", "email", "timezone")


def block_numbers(lead_import: LeadImport, rows: list[ParsedRow]) -> None:
    """Put every number of `rows` on the do-not-call list, and cancel its planned call."""
    organisation_id = lead_import.organisation_id
    phones = sorted({phone for row in rows for phone in row.contact.phones})
    if not phones:
        return
    leads = list_current_leads(organisation_id).filter(phone__in=phones)
    leads.update(next_call_at=None, callback_requested=False)
    entries = [
        DoNotCallEntry(
            organisation_id=organisation_id,
            phone=phone,
            reason=DoNotCallReason.IMPORT,
            added_by=lead_import.confirmed_by,
        )
        for phone in phones
    ]
    DoNotCallEntry.objects.bulk_create(entries, ignore_conflicts=True)
    lead_import.do_not_call_count += sum(bool(row.contact.phones) for row in rows)
    publish_event("do_not_call.changed", organisation_id=organisation_id)


def import_rows(lead_import: LeadImport, rows: list[ParsedRow]) -> None:
    first_rows: dict[str, ParsedRow] = {}
    for row in rows:
        if row.skip_reason is None:
            first_rows.setdefault(row.contact.phone, row)
    leads = lock_leads(lead_import, list(first_rows))
    new_contacts = [row.contact for phone, row in first_rows.items() if phone not in leads]
    created_leads = create_leads(lead_import, new_contacts)
    # A form post can take a number between the lookup and the insert.
    taken_phones = [contact.phone for contact in new_contacts if contact.phone not in created_leads]
    leads |= created_leads | lock_leads(lead_import, taken_phones)

    updated_leads, refusing_leads, skipped_rows = [], [], []
    for row in rows:
        phone = row.contact.phone
        lead = leads.get(phone)
        if row.skip_reason or lead is None:
            reason = row.skip_reason or SkipReason.EXISTING_LEAD
        elif row is first_rows[phone] and phone in created_leads:
            continue
        elif row is not first_rows[phone] or lead.id == derive_lead_id(lead_import, phone):
            reason = SkipReason.DUPLICATE_ROW
            if row.contact.has_consent is False and lead.id == derive_lead_id(lead_import, phone):
                refusing_leads.append(lead)
        elif fill_blank_fields(lead, row.contact):
            updated_leads.append(lead)
            continue
        else:
            reason = SkipReason.EXISTING_LEAD
        skipped_rows.append(build_skipped_row(lead_import, row, reason, lead))

    # An upsert of locked rows; bulk_update builds a CASE per value and is many times slower.
    Lead.objects.bulk_create(
        updated_leads,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=[*FILLABLE_FIELDS, "extra_fields"],
    )
    search_text_changed.send(Lead, lead_ids=[lead.id for lead in updated_leads])
    remove_consent(refusing_leads)
    SkippedRow.objects.bulk_create(skipped_rows)
    lead_import.created_count += len(created_leads)
    lead_import.updated_count += len(updated_leads)
    lead_import.skipped_count += len(skipped_rows)
    if created_leads or updated_leads:
        publish_organisation_event("lead.changed", organisation_id=lead_import.organisation_id)


def derive_lead_id(lead_import: LeadImport, phone: str) -> UUID:
    """A later batch recognises by this ID that an earlier row of the file created the lead."""
    return uuid5(lead_import.id, phone)


def lock_leads(lead_import: LeadImport, phones: list[str]) -> dict[str, Lead]:
    leads = list_current_leads(lead_import.organisation_id).filter(phone__in=phones)
    return {lead.phone: lead for lead in leads.order_by("phone").select_for_update(no_key=True)}


def create_leads(lead_import: LeadImport, contacts: list[Contact]) -> dict[str, Lead]:
    """Return the inserted leads by phone."""
    if not contacts:
        return {}
    organisation = lead_import.organisation
    agent = find_default_agent(organisation.id)
    consent = ConsentDetails(ConsentSource.IMPORT, CONSENT_WORDING, lead_import.confirmed_by)

    leads = []
    for contact, owner in zip(contacts, choose_owners(organisation.id, len(contacts)), strict=True):
        # Without consent, build_lead plans no call. plan_calls does that for the whole batch.
        submission = Submission(
            lead_id=derive_lead_id(lead_import, contact.phone),
            source=LeadSource.IMPORT,
            phone=contact.phone,
            name=contact.name,
            email=contact.email,
            timezone=contact.timezone,
            extra_fields=contact.extra_fields,
            agent=agent,
            owner=owner,
        )
        lead = build_lead(organisation, submission)
        lead.stage = contact.stage or Stage.NEW
        if lead_import.has_consent and contact.has_consent is not False:
            lead.consented_at = lead.created_at
        leads.append(lead)
    if lead_import.should_call:
        plan_calls(organisation.id, [lead for lead in leads if lead.consented_at])

    inserted_leads = insert_instances(Lead, leads)
    consents = [consent.build_record(lead) for lead in inserted_leads if lead.consented_at]
    insert_instances(Consent, consents)
    return {lead.phone: lead for lead in inserted_leads}


def plan_calls(organisation_id: UUID, leads: list[Lead]) -> None:
    """Set `next_call_at` of the unsaved, consenting `leads`, which share one agent."""
    entries = list_do_not_call_entries(organisation_id)
    phones = [lead.phone for lead in leads]
    blocked_phones = set(entries.filter(phone__in=phones).values_list("phone", flat=True))
    call_times: dict[tuple[object, ...], datetime | None] = {}
    for lead in leads:
        if lead.phone in blocked_phones:
            continue
        key = (lead.stage, lead.timezone or list_exchange_zones(lead.phone[:-LINE_DIGIT_COUNT]))
        if key not in call_times:
            call_times[key] = calculate_next_call_time(lead)
        lead.next_call_at = call_times[key]


@lru_cache(maxsize=50_000)
def list_exchange_zones(phone_prefix: str) -> tuple[str, ...]:
    """Look up the zones once for all lines of an exchange. Dialling checks each number again."""
    return tuple(time_zones_for_number(phonenumbers.parse(phone_prefix + "0" * LINE_DIGIT_COUNT)))


def remove_consent(leads: list[Lead]) -> None:
    """Undo the consent of `leads`, which this import created and a later row of it contradicts."""
    if leads:
        lead_ids = [lead.id for lead in leads]
        Lead.objects.filter(id__in=lead_ids).update(consented_at=None, next_call_at=None)
        Consent.objects.filter(lead_id__in=lead_ids, source=ConsentSource.IMPORT).delete()


def fill_blank_fields(lead: Lead, contact: Contact) -> bool:
    """Set the fields that `lead` lacks, without saving. Return whether there were any."""
    changes: dict[str, object] = {
        field_name: value
        for field_name in FILLABLE_FIELDS
        if (value := getattr(contact, field_name)) and not getattr(lead, field_name)
    }
    if contact.extra_fields.keys() - lead.extra_fields.keys():
        changes["extra_fields"] = {**contact.extra_fields, **lead.extra_fields}
    for field_name, value in changes.items():
        setattr(lead, field_name, value)
    return bool(changes)


def build_skipped_row(
    lead_import: LeadImport, row: ParsedRow, reason: SkipReason, lead: Lead | None
) -> SkippedRow:
    return SkippedRow(
        lead_import=lead_import,
        row_number=row.number,
        reason=reason,
        name=row.contact.name,
        phone=row.contact.phone or row.contact.rejected_phone,
        lead=lead,
    )
