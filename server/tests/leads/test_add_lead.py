import pytest

from leadline.leads.models import Lead
from tests.factories.leads import LeadFactory
from tests.factories.organisations import MemberFactory
from tests.support import create_client, run_in_parallel

NEW_LEAD = {"name": "Hana Sato", "phone": "(212) 555-0137"}


def add_lead(member, headers=None, **fields):
    return create_client(member).post("/leads", {**NEW_LEAD, **fields}, headers=headers)


def test_national_number_is_stored_in_e164(manager):
    response = add_lead(manager)

    assert response.status_code == 201
    assert (response.json()["phone"], response.json()["source"]) == ("+12125550137", "manual")


def test_lead_without_consent_is_saved_but_not_dialled(manager, agent):
    lead = add_lead(manager).json()

    assert (lead["nextCallAt"], lead["followUpBlocker"]["code"]) == (None, "no_consent")


def test_consent_names_the_member_who_recorded_it(manager, agent):
    add_lead(manager, hasConsent=True)

    assert Lead.objects.get().consents.get().recorded_by == manager


def test_representatives_manual_lead_is_theirs(rep, clock):
    clock.shift(1)
    later_rep = MemberFactory(organisation=rep.organisation)

    assert add_lead(later_rep).json()["ownerId"] == str(later_rep.id)


@pytest.mark.parametrize("fields", [{"phone": "555-0137"}, {"email": "hana@"}, {"name": "a" * 201}])
def test_invalid_field_is_refused(manager, fields):
    response = add_lead(manager, **fields)

    assert response.json()["fields"].keys() == fields.keys()
    assert not Lead.objects.exists()


def test_duplicate_is_refused_with_a_link_to_the_lead(manager):
    lead = LeadFactory(organisation=manager.organisation, phone="+12125550137", name="Hana")

    response = add_lead(manager)

    assert (response.status_code, response.json()["leadId"]) == (409, str(lead.id))
    assert Lead.objects.get().name == "Hana"


def test_duplicate_does_not_reveal_a_teammates_lead(rep):
    LeadFactory(organisation=rep.organisation, phone="+12125550137")

    assert add_lead(rep).json() == {
        "error": "duplicate_lead",
        "message": "A teammate already has a lead with this number.",
    }


@pytest.mark.django_db(transaction=True)
def test_replayed_request_returns_the_first_lead(manager):
    responses = run_in_parallel([lambda: add_lead(manager, {"Idempotency-Key": "first"})] * 4)

    assert [response.status_code for response in responses] == [201] * 4
    assert Lead.objects.count() == 1
