import re

from rest_framework.test import APIClient

from tests.factories.leads import LeadFactory
from tests.factories.organisations import OFFICE_HOURS, MemberFactory
from tests.support import create_client


def test_new_organisation_has_zero_counters_and_an_open_checklist(db, mailoutbox, after_commit):
    client = APIClient()
    with after_commit():
        client.post("/auth/code", {"email": "maya@example.com"})
    code = re.search(r"\d{6}", mailoutbox[0].body).group()
    token = client.post("/auth/verify", {"email": "maya@example.com", "code": code}).json()["token"]
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")
    client.post(
        "/organisations",
        {"name": "Brightfield", "timezone": "America/New_York", "businessHours": OFFICE_HOURS},
    )

    dashboard = client.get("/dashboard").json()

    assert dashboard["counters"] == {
        "newLeads": 0,
        "calls": 0,
        "answeredCalls": 0,
        "answeredRate": 0,
        "qualifiedLeads": 0,
        "meetingsBooked": 0,
        "dealsWon": 0,
        "medianTimeToFirstCallSec": None,
    }
    assert dashboard["checklist"] == {
        "agentId": None,
        "hasActiveAgent": False,
        "hasPhoneNumber": False,
        "hasFormLead": False,
    }


def test_representative_lists_only_their_own_leads(organisation, rep):
    own_lead = LeadFactory(organisation=organisation, owner=rep)
    LeadFactory(organisation=organisation, owner=MemberFactory(organisation=organisation))
    LeadFactory(organisation=organisation)

    rows = create_client(rep).get("/leads").json()["results"]

    assert [row["id"] for row in rows] == [str(own_lead.id)]


def test_representative_cannot_open_another_lead(organisation, rep):
    lead = LeadFactory(organisation=organisation)

    assert create_client(rep).get(f"/leads/{lead.id}").status_code == 404


def test_representative_is_denied_the_agents(rep):
    assert create_client(rep).get("/agents").status_code == 403


def test_list_row_holds_the_details_own_fields_for_offline_use(rep, agent):
    lead = LeadFactory(organisation=rep.organisation, owner=rep, agent=agent)
    client = create_client(rep)

    row = client.get("/leads").json()["results"][0]

    detail = client.get(f"/leads/{lead.id}").json()
    assert row.items() <= detail.items()
    assert detail.keys() - row.keys() == {
        "answers",
        "timeline",
        "pauseReason",
        "followUpBlocker",
        "callBlocker",
    }
