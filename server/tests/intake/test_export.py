import csv
import io

import pytest
from hypothesis import given, strategies

from leadline.intake.export_format import escape_cell, unescape_cell
from leadline.leads.models import Lead
from leadline.leads.selectors import is_do_not_call
from leadline.workflows import lead_export
from tests.factories.calls import AnswerFactory
from tests.factories.leads import DoNotCallEntryFactory, LeadFactory
from tests.support import create_client

COPIED_FIELDS = ("name", "phone", "email", "timezone", "stage", "extra_fields")


@pytest.fixture
def lead(organisation, agent):
    lead = LeadFactory(
        organisation=organisation,
        name='=HYPERLINK("x"), José',
        phone="+12125550123",
        email="jose@example.com",
        timezone="America/Denver",
        stage="meeting_booked",
        extra_fields={"Mobile": "+12125550199", "=Note": "@first\n-second"},
    )
    lead.consents.create(source="hosted_form", wording="I agree")
    AnswerFactory(call__organisation=organisation, call__lead=lead, call__agent=agent)
    return lead


def export_file(client, **filters):
    return client.get("/leads/export", filters, headers={"Accept": "text/csv"}).getvalue()


def export_rows(client, **filters):
    return list(csv.DictReader(io.StringIO(export_file(client, **filters).decode("utf-8-sig"))))


def test_export_holds_answers_and_consent(client, lead):
    [row] = export_rows(client)

    assert (row["Consent"], row["Consent wording"]) == ("Yes", "I agree")
    assert row["Answer: Do you own your home?"] == "Yes"


def test_export_starts_with_a_byte_order_mark(client):
    assert export_file(client).startswith(b"\xef\xbb\xbf")


def test_no_cell_is_a_formula(client, lead):
    [row] = export_rows(client)

    assert [cell for cell in [*row, *row.values()] if cell.startswith(tuple("=+-@"))] == []


def test_export_applies_the_lists_filters(client, lead, organisation):
    LeadFactory(organisation=organisation, name="Hana", stage="won")

    assert [row["Name"] for row in export_rows(client, stage="won")] == ["Hana"]


def test_export_leaves_out_test_leads(client, organisation):
    LeadFactory(organisation=organisation, is_test=True)

    assert export_rows(client) == []


def test_export_holds_every_page(client, organisation, monkeypatch):
    monkeypatch.setattr(lead_export, "PAGE_ROW_COUNT", 2)
    leads = LeadFactory.create_batch(5, organisation=organisation)

    names = [row["Name"] for row in export_rows(client)]

    assert sorted(names) == sorted(lead.name for lead in leads)


def test_oversized_export_is_refused(client, lead, monkeypatch):
    monkeypatch.setattr(lead_export, "MAX_ROW_COUNT", 0)

    assert client.get("/leads/export").json()["error"] == "too_many_rows"


def test_importing_an_export_changes_nothing(client, lead, import_file):
    leads_before = list(Lead.objects.values())

    result = import_file(export_file(client), hasConsent=True, shouldCall=True)

    assert (list(Lead.objects.values()), result["skippedCount"]) == (leads_before, 1)


def test_export_imports_elsewhere_with_the_same_details(client, lead, outsider, import_file):
    import_file(export_file(client), api_client=create_client(outsider))

    original, copy = (
        Lead.objects.values(*COPIED_FIELDS).get(organisation=organisation)
        for organisation in (lead.organisation, outsider.organisation)
    )
    assert copy == original


def test_export_carries_do_not_call_entries(client, lead, outsider, import_file):
    DoNotCallEntryFactory(organisation=lead.organisation, phone=lead.phone)

    import_file(export_file(client), api_client=create_client(outsider))

    assert is_do_not_call(outsider.organisation_id, lead.phone)


@given(strategies.text("'=+-@ \ta1"))
def test_escaping_is_reversible(text):
    assert unescape_cell(escape_cell(text)) == text
