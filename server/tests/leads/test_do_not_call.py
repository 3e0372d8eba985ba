import pytest

from leadline.leads.models import DoNotCallEntry
from leadline.leads.selectors import is_do_not_call
from tests.factories.leads import DoNotCallEntryFactory
from tests.support import create_client

LIFT_REQUEST = {"consentWording": "Asked for a call by email on 12 January"}


@pytest.fixture
def entry(lead):
    return DoNotCallEntryFactory(organisation=lead.organisation, phone=lead.phone)


def test_adding_a_number_cancels_its_planned_call(manager, lead):
    create_client(manager).post("/do-not-call", {"phone": lead.phone})

    lead.refresh_from_db()
    assert lead.next_call_at is None


def test_adding_a_listed_number_keeps_its_entry(manager, entry):
    response = create_client(manager).post("/do-not-call", {"phone": entry.phone})

    assert (response.json()["id"], response.json()["reason"]) == (str(entry.id), "opted_out")


def test_list_is_searched_by_any_spelling(manager):
    DoNotCallEntryFactory(organisation=manager.organisation, phone="+14155550137")
    DoNotCallEntryFactory(organisation=manager.organisation)

    rows = create_client(manager).get("/do-not-call", {"search": "(415) 555"}).json()["results"]

    assert [row["phone"] for row in rows] == ["+14155550137"]


def test_list_is_per_organisation(entry, outsider):
    assert create_client(outsider).get("/do-not-call").json()["results"] == []


def test_representative_cannot_read_the_list(rep):
    assert create_client(rep).get("/do-not-call").status_code == 403


def test_lifting_records_new_consent(admin, lead, entry):
    create_client(admin).post(f"/do-not-call/{entry.id}/lift", LIFT_REQUEST)

    consent = lead.consents.get()
    assert (consent.wording, consent.recorded_by) == (LIFT_REQUEST["consentWording"], admin)
    assert not is_do_not_call(lead.organisation_id, lead.phone)


def test_lifting_plans_the_leads_call_again(admin, lead):
    client = create_client(admin)
    entry_id = client.post("/do-not-call", {"phone": lead.phone}).json()["id"]

    client.post(f"/do-not-call/{entry_id}/lift", LIFT_REQUEST)

    lead.refresh_from_db()
    assert lead.next_call_at is not None


def test_lifting_without_consent_is_refused(admin, entry):
    response = create_client(admin).post(f"/do-not-call/{entry.id}/lift", {})

    assert (response.status_code, DoNotCallEntry.objects.get().lifted_at) == (400, None)


def test_manager_cannot_lift_an_entry(manager, entry):
    response = create_client(manager).post(f"/do-not-call/{entry.id}/lift", LIFT_REQUEST)

    assert (response.status_code, DoNotCallEntry.objects.get().lifted_at) == (403, None)


def test_lifted_number_can_opt_out_again(admin, entry):
    client = create_client(admin)
    client.post(f"/do-not-call/{entry.id}/lift", LIFT_REQUEST)

    client.post("/do-not-call", {"phone": entry.phone})

    assert is_do_not_call(entry.organisation_id, entry.phone)


def test_change_event_does_not_reach_representatives(manager, rep, listen, after_commit):
    manager_listener, rep_listener = listen(manager), listen(rep)

    with after_commit():
        create_client(manager).post("/do-not-call", {"phone": "+14155550137"})

    assert manager_listener.read_events() == [{"type": "do_not_call.changed"}]
    assert rep_listener.read_events() == []
