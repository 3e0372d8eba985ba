"""A search gives the same leads whether it scans the list or uses the trigram index."""

from datetime import timedelta

import pytest
from django.utils import timezone

from tests.factories.calls import CallFactory
from tests.factories.leads import LeadFactory
from tests.support import create_client


@pytest.fixture(autouse=True, params=[0, 1000], ids=["rare", "frequent"])
def term_frequency(request, monkeypatch):
    monkeypatch.setattr(
        "leadline.leads.search.LeadSearch.count_sample_matches", lambda _: request.param
    )


def list_names(member, search):
    rows = create_client(member).get("/leads", {"search": search}).json()["results"]
    return {row["name"] for row in rows}


@pytest.mark.parametrize(
    ("search", "expected"),
    [
        ("Li", {"Lisa Park", "Wei Li"}),
        ("l", {"Lisa Park", "Wei Li"}),
        ("lic", {"Alice Moore"}),
        ("park l", {"Lisa Park"}),
        ("w l", {"Wei Li"}),
        ("伟", {"王伟"}),
        ("team@north.example", {"Lisa Park"}),
        ("@south.example", {"Alice Moore"}),
        ("zq", set()),
    ],
)
def test_search_finds_the_matching_leads(manager, search, expected):
    for name, email in [
        ("Lisa Park", "team@north.example"),
        ("Alice Moore", "team@south.example"),
        ("Wei Li", ""),
        ("王伟", ""),
    ]:
        LeadFactory(organisation=manager.organisation, name=name, email=email)

    assert list_names(manager, search) == expected


def test_search_leaves_out_other_organisations(manager):
    LeadFactory(name="Lisa Park")

    assert list_names(manager, "lisa") == set()


def test_pages_of_a_lead_search_are_newest_first(manager):
    leads = [
        LeadFactory(
            organisation=manager.organisation,
            name="Lisa Park",
            created_at=timezone.now() - timedelta(days=age_days),
        )
        for age_days in range(3)
    ]
    client, query = create_client(manager), {"search": "park", "limit": 2}

    first_page = client.get("/leads", query).json()
    last_page = client.get("/leads", {**query, "cursor": first_page["next"]}).json()

    listed_ids = [row["id"] for row in first_page["results"] + last_page["results"]]
    assert listed_ids == [str(lead.id) for lead in leads]


def test_call_search_finds_the_calls_of_matching_leads(manager):
    CallFactory(organisation=manager.organisation, lead__name="Alice Moore")
    call = CallFactory(organisation=manager.organisation, lead__name="Lisa Park")

    rows = create_client(manager).get("/calls", {"search": "park"}).json()["results"]

    assert [row["id"] for row in rows] == [str(call.id)]


def test_export_holds_the_search_results(manager):
    LeadFactory(organisation=manager.organisation, name="Lisa Park", extra_fields={"Roof": "Tile"})
    LeadFactory(organisation=manager.organisation, name="Alice Moore")

    text = create_client(manager).get("/leads/export", {"search": "park"}).getvalue().decode()

    assert ("Lisa Park" in text, "Alice Moore" in text) == (True, False)


def test_search_counts_its_results_by_stage(manager):
    LeadFactory(organisation=manager.organisation, name="Lisa Park", stage="won")
    LeadFactory(organisation=manager.organisation, name="Alice Moore", stage="won")

    counts = create_client(manager).get("/leads/counts", {"search": "park"}).json()

    assert (counts["total"], counts["stages"]["won"], counts["stages"]["new"]) == (1, 1, 0)


def test_search_that_reaches_the_limit_has_no_stage_counts(manager, monkeypatch):
    monkeypatch.setattr("leadline.leads.filters.SEARCH_COUNT_LIMIT", 2)
    LeadFactory.create_batch(3, organisation=manager.organisation, name="Lisa Park")

    counts = create_client(manager).get("/leads/counts", {"search": "park"}).json()

    assert (counts["total"], counts["limit"], counts["stages"]) == (2, 2, None)
