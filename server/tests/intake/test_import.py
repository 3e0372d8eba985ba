from datetime import timedelta

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from leadline.calls.filters import filter_calls
from leadline.intake import tasks
from leadline.intake.imports import runner
from leadline.intake.models import LeadImport, SkippedRow
from leadline.leads.models import CallPriority, Lead
from leadline.leads.selectors import is_do_not_call
from tests.factories.calls import CallFactory
from tests.factories.intake import create_draft_import, create_workbook
from tests.factories.leads import DoNotCallEntryFactory, LeadFactory

PHONE = "+12125550123"
FILE = "Name,Phone,Email\nHana Sato,212 555 0123,hana@example.com\n"
CALL_OPTIONS = {"hasConsent": True, "shouldCall": True}


@pytest.fixture
def single_row_batches(monkeypatch):
    monkeypatch.setattr(runner, "BATCH_ROW_COUNT", 1)


def list_skips(result):
    return [(row["rowNumber"], row["reason"]) for row in result["skippedRows"]]


def test_upload_previews_rows_and_creates_no_lead(upload_file):
    [row] = upload_file(FILE).json()["rows"]

    assert (row["name"], row["phone"], row["email"]) == ("Hana Sato", PHONE, "hana@example.com")
    assert not Lead.objects.exists()


def test_corrected_columns_change_the_preview(client, upload_file):
    draft = upload_file("Who,Phone\nHana Sato,2125550123\n").json()

    response = client.put(
        f"/leads/imports/{draft['id']}/columns", {"leadFields": ["name", "phone"]}
    )

    assert response.json()["rows"][0]["name"] == "Hana Sato"


@pytest.mark.parametrize(
    ("content", "confirmation"), [("Name,City\nHana,Troy\n", {}), (FILE, {"shouldCall": True})]
)
def test_import_without_phones_or_needed_consent_does_not_start(import_file, content, confirmation):
    assert import_file(content, **confirmation)["status"] == "draft"


def test_default_import_records_no_consent(import_file, agent):
    import_file(FILE)

    lead = Lead.objects.get()
    assert (lead.source, lead.consented_at, lead.next_call_at) == ("import", None, None)


def test_consent_alone_is_recorded_and_plans_no_call(import_file, admin, agent):
    import_file(FILE, hasConsent=True)

    lead = Lead.objects.get()
    assert (lead.consents.get().recorded_by, lead.next_call_at) == (admin, None)


def test_calls_are_planned_behind_form_leads(import_file, agent):
    import_file(FILE, **CALL_OPTIONS)

    assert Lead.objects.get(next_call_at__isnull=False).call_priority == CallPriority.IMPORT


@pytest.mark.parametrize(("label", "value"), [("Consent", "No"), ("Consent", ""), ("Stage", "Won")])
def test_row_that_rules_out_a_call_gets_none(import_file, agent, label, value):
    import_file(f"Phone,{label}\n{PHONE},{value}\n", **CALL_OPTIONS)

    assert Lead.objects.get().next_call_at is None


def test_listed_number_gets_no_call(import_file, organisation, agent):
    DoNotCallEntryFactory(organisation=organisation, phone=PHONE)

    import_file(FILE, **CALL_OPTIONS)

    assert Lead.objects.get().next_call_at is None


def test_later_do_not_call_row_is_applied_before_any_lead_exists(
    client, admin, agent, single_row_batches
):
    draft = create_draft_import(admin, f"Phone,DoNotCall\n{PHONE},0\n{PHONE},1\n".encode())
    client.post(f"/leads/imports/{draft.id}/confirm", CALL_OPTIONS)

    while not Lead.objects.exists():
        runner.run_batch(draft.id)

    assert is_do_not_call(admin.organisation_id, PHONE)
    assert Lead.objects.get().next_call_at is None


def test_do_not_call_row_cancels_an_existing_leads_call(import_file, organisation):
    LeadFactory(organisation=organisation, phone=PHONE, next_call_at=organisation.created_at)

    import_file(f"Phone,Do Not Call\n{PHONE},TRUE\n")

    assert Lead.objects.get().next_call_at is None


def test_bad_rows_are_reported_and_block_no_other(import_file):
    result = import_file(
        "Name,Phone\nA,2125550123\nB,\n\nC,555\nD,1.4155E+10\nE, Jr.,2125550124\nF,2125550125\n"
    )

    assert list_skips(result) == [
        (3, "missing_phone"),
        (5, "invalid_phone"),
        (6, "rounded_phone"),
        (7, "extra_cells"),
    ]
    assert result["createdCount"] == 2


def test_rounded_number_in_a_workbook_is_reported(import_file):
    result = import_file(create_workbook(Leads=[["Phone"], [1.4155e10]]))

    assert list_skips(result) == [(2, "rounded_phone")]


@pytest.mark.parametrize("batch_row_count", [1, 1000])
def test_two_spellings_of_a_number_make_one_lead(import_file, monkeypatch, batch_row_count):
    monkeypatch.setattr(runner, "BATCH_ROW_COUNT", batch_row_count)

    result = import_file("Phone\n(415) 555-0123\n+14155550123\n")

    assert (Lead.objects.count(), list_skips(result)) == (1, [(3, "duplicate_row")])


def test_existing_lead_of_any_age_only_has_blanks_filled(import_file, organisation):
    submitted_at = organisation.created_at - timedelta(days=400)
    LeadFactory(
        organisation=organisation, phone=PHONE, name="H. Sato", last_submitted_at=submitted_at
    )

    result = import_file(FILE)

    lead = Lead.objects.get()
    assert (lead.name, lead.email, result["updatedCount"]) == ("H. Sato", "hana@example.com", 1)


def test_call_is_found_by_a_filled_name(import_file, manager):
    call = CallFactory(organisation=manager.organisation, lead__phone=PHONE, lead__name="")

    import_file(FILE)

    assert list(filter_calls(manager, search="hana sato")) == [call]


def test_importing_again_changes_nothing(import_file):
    import_file(FILE)
    leads_before = list(Lead.objects.values())

    result = import_file(FILE)

    assert (list(Lead.objects.values()), list_skips(result)) == (
        leads_before,
        [(2, "existing_lead")],
    )


def test_periodic_task_resumes_an_interrupted_import(
    client, admin, single_row_batches, after_commit
):
    draft = create_draft_import(admin, b"Phone\n2125550123\n2125550124\n")
    client.post(f"/leads/imports/{draft.id}/confirm")
    runner.run_batch(draft.id)

    with after_commit():
        tasks.resume_imports()

    draft.refresh_from_db()
    assert (draft.status, draft.created_count, draft.skipped_count) == ("completed", 2, 0)


def test_import_whose_file_is_lost_fails(client, admin):
    draft = create_draft_import(admin)
    client.post(f"/leads/imports/{draft.id}/confirm")
    draft.rows_file.delete(save=False)

    with pytest.raises(FileNotFoundError):
        runner.run_import(draft.id)

    assert LeadImport.objects.get().status == "failed"


def test_finished_import_keeps_no_copy_of_the_file(import_file, file_storage):
    import_file(FILE)

    assert (list(file_storage.rglob("*.jsonl")), LeadImport.objects.get().sample_rows) == ([], [])


def test_deleting_a_lead_deletes_its_skipped_rows(import_file, client):
    [row] = import_file(f"Phone\n{PHONE}\n{PHONE}\n")["skippedRows"]

    client.delete(f"/leads/{row['leadId']}")

    assert not SkippedRow.objects.exists()


def test_abandoned_draft_expires_with_its_file(admin, clock, after_commit, file_storage):
    create_draft_import(admin)
    clock.shift(timedelta(hours=25))

    with after_commit():
        tasks.delete_expired_records()

    assert (LeadImport.objects.count(), list(file_storage.rglob("*.jsonl"))) == (0, [])


def test_result_expires_with_its_skipped_rows(import_file, clock):
    import_file("Name,Phone\nHana,555\n")
    clock.shift(timedelta(days=8))

    tasks.delete_expired_records()

    assert (LeadImport.objects.count(), SkippedRow.objects.count()) == (0, 0)


def test_file_name_that_a_phone_encoded_is_decoded(client):
    upload = SimpleUploadedFile("Leads%20March.csv", FILE.encode())

    response = client.post("/leads/imports", {"file": upload}, format="multipart")

    assert response.json()["fileName"] == "Leads March.csv"
