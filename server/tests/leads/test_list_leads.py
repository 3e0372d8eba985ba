from datetime import timedelta

import pytest
from django.utils import timezone

from leadline.calls.models import CallStatus
from tests.factories.calls import CallFactory
from tests.factories.leads import LeadFactory
from tests.support import create_client


def list_names(member, **query):
    return [row["name"] for row in create_client(member).get("/leads", query).json()["results"]]


@pytest.mark.parametrize(
    "search",
    [
        "josé",
        "JOSE",
        "alvarez jose",
        "o'neil",
        "@brightmail",
        "+14155550137",
        "(415) 555-0137",
        "1-415-555-0137",
        "415.555",
        "0137",
        "tel:+1-415-555-0137",
        "011 1 415 555 0137",
    ],
)
def test_search_finds_a_lead_by_name_email_or_phone(manager, search):
    name = "José O'Neil Álvarez"
    organisation = manager.organisation
    LeadFactory(organisation=organisation, name=name, email="j@brightmail.io", phone="+14155550137")
    LeadFactory(organisation=organisation, name="Hana Sato", phone="+12125550188")

    assert list_names(manager, search=search) == [name]


@pytest.mark.parametrize("search", ["020 7946 0958", "020 79", "+44 (0)20 7946", "0044 20 7946"])
def test_search_ignores_trunk_and_international_prefixes(manager, search):
    LeadFactory(organisation=manager.organisation, name="Imogen", phone="+442079460958")

    assert list_names(manager, search=search) == ["Imogen"]


@pytest.mark.parametrize("search", ["%", "_", "\\", "'; --"])
def test_search_treats_sql_characters_as_text(manager, search):
    LeadFactory(organisation=manager.organisation)

    assert list_names(manager, search=search) == []


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ({"stage": "won"}, ["Won"]),
        ({"source": "manual"}, ["Manual"]),
        ({"ownerId": "none"}, ["Unassigned"]),
        ({"stage": "won", "source": "manual"}, []),
    ],
)
def test_filters_narrow_the_list(manager, rep, query, expected):
    LeadFactory(organisation=rep.organisation, name="Won", stage="won", owner=rep)
    LeadFactory(organisation=rep.organisation, name="Manual", source="manual", owner=rep)
    LeadFactory(organisation=rep.organisation, name="Unassigned")

    assert list_names(manager, **query) == expected


def test_owner_filter_cannot_widen_a_representatives_list(manager, rep):
    LeadFactory(organisation=rep.organisation, owner=manager)

    assert list_names(rep, ownerId=str(manager.id)) == []


@pytest.mark.parametrize("query", [{"stage": "hot"}, {"ownerId": "1"}, {"range": "year"}])
def test_unknown_filter_value_is_refused(manager, query):
    response = create_client(manager).get("/leads", query)

    assert response.status_code == 400
    assert response.json()["fields"].keys() == query.keys()


def test_pages_cover_leads_created_at_the_same_instant(manager):
    leads = LeadFactory.create_batch(5, organisation=manager.organisation)
    client = create_client(manager)

    first_page = client.get("/leads", {"limit": 3}).json()
    last_page = client.get("/leads", {"limit": 3, "cursor": first_page["next"]}).json()

    listed_ids = [row["id"] for row in first_page["results"] + last_page["results"]]
    assert sorted(listed_ids) == sorted(str(lead.id) for lead in leads)


def test_row_says_that_the_lead_is_on_a_call(manager):
    CallFactory(organisation=manager.organisation, status=CallStatus.IN_PROGRESS)

    assert create_client(manager).get("/leads").json()["results"][0]["isOnCall"] is True


def test_row_has_no_call_time_without_an_active_agent(manager):
    LeadFactory(organisation=manager.organisation, next_call_at=timezone.now())

    assert create_client(manager).get("/leads").json()["results"][0]["nextCallAt"] is None


@pytest.mark.parametrize("lead_count", [1, 20])
def test_list_query_count_is_constant(rep, agent, lead_count, django_assert_num_queries):
    LeadFactory.create_batch(lead_count, organisation=rep.organisation, owner=rep, agent=agent)
    client = create_client(rep)

    with django_assert_num_queries(3):
        client.get("/leads")


def test_counts_follow_the_filters(manager):
    organisation = manager.organisation
    last_week = timezone.now() - timedelta(days=7)
    LeadFactory(organisation=organisation, source="manual", stage="won", created_at=last_week)
    LeadFactory(organisation=organisation, source="manual")
    LeadFactory(organisation=organisation)

    counts = create_client(manager).get("/leads/counts", {"source": "manual"}).json()

    assert (counts["total"], counts["stages"]["won"], counts["stages"]["new"]) == (2, 1, 1)


def test_counts_stop_at_the_limit(manager, monkeypatch):
    monkeypatch.setattr("leadline.leads.filters.COUNT_LIMIT", 2)
    LeadFactory.create_batch(3, organisation=manager.organisation)

    counts = create_client(manager).get("/leads/counts").json()

    assert (counts["total"], counts["limit"], counts["addedToday"]) == (2, 2, 3)
