import pytest
from django.utils import timezone

from leadline.agents.models import Agent
from tests.factories.agents import AgentFactory
from tests.factories.knowledge import KnowledgeFileFactory
from tests.factories.leads import LeadFactory
from tests.factories.organisations import PhoneNumberFactory
from tests.support import create_client


@pytest.fixture
def client(admin):
    return create_client(admin)


def test_new_agent_has_safe_defaults(client):
    body = client.post("/agents", {"name": "Ava"}).json()

    defaults = [
        body[key] for key in ("active", "followUpDelayMin", "maxAttempts", "callWindowRespect")
    ]
    assert defaults == [False, 1, 3, True]


def test_replayed_request_creates_one_agent(client):
    for _ in range(2):
        client.post("/agents", {"name": "Ava"}, headers={"Idempotency-Key": "first-try"})

    assert Agent.objects.count() == 1


@pytest.mark.parametrize(
    "fields",
    [{"maxAttempts": 0}, {"maxAttempts": 6}, {"followUpDelayMin": -1}, {"voice": "unknown"}],
)
def test_invalid_field_creates_no_agent(client, fields):
    response = client.post("/agents", {"name": "Ava", **fields})

    assert response.json()["fields"].keys() == fields.keys()
    assert not Agent.objects.exists()


def test_update_keeps_the_fields_it_does_not_name(client, agent):
    body = client.patch(f"/agents/{agent.id}", {"greeting": "Hello!"}).json()

    assert (body["greeting"], body["active"]) == ("Hello!", True)


def test_agent_takes_a_free_number_of_its_organisation(client, agent):
    number = PhoneNumberFactory(organisation=agent.organisation).number

    response = client.patch(f"/agents/{agent.id}", {"phoneNumber": number})

    assert response.json()["phoneNumber"] == number


def test_agent_cannot_take_another_organisations_number(client, agent):
    response = client.patch(f"/agents/{agent.id}", {"phoneNumber": PhoneNumberFactory().number})

    assert list(response.json()["fields"]) == ["phoneNumber"]
    assert Agent.objects.get().phone_number == agent.phone_number


def test_agent_cannot_take_another_agents_number(client, agent):
    response = client.post("/agents", {"name": "Miles", "phoneNumber": agent.phone_number.number})

    assert response.json()["message"] == "Ava already uses this number."


def test_agent_with_an_unready_file_activates_with_a_warning(client, organisation):
    agent = AgentFactory(organisation=organisation, active=False)
    KnowledgeFileFactory(agent=agent, status="failed")

    body = client.patch(f"/agents/{agent.id}", {"active": True}).json()

    assert body["active"]
    assert [warning["code"] for warning in body["warnings"]] == ["files_not_ready"]


def test_inactive_agent_states_how_many_leads_wait(client, organisation):
    agent = AgentFactory(organisation=organisation, active=False)
    LeadFactory.create_batch(2, organisation=organisation, next_call_at=timezone.now())

    assert client.get(f"/agents/{agent.id}").json()["waitingLeadCount"] == 2


def test_activation_adopts_waiting_leads(client, organisation):
    agent = AgentFactory(organisation=organisation, active=False)
    lead = LeadFactory(organisation=organisation, next_call_at=timezone.now())

    client.patch(f"/agents/{agent.id}", {"active": True})

    assert list(agent.leads.all()) == [lead]


def test_archived_agent_leaves_the_list_and_stays_stored(client, agent):
    client.delete(f"/agents/{agent.id}")

    assert client.get("/agents").json()["results"] == []
    assert Agent.objects.get().active is False


def test_archiving_frees_the_number(client, agent):
    client.delete(f"/agents/{agent.id}")

    assert [row["agentId"] for row in client.get("/phone-numbers").json()["results"]] == [None]


def test_archiving_passes_waiting_leads_to_the_oldest_active_agent(client, agent, organisation):
    other_agent = AgentFactory(organisation=organisation)
    lead = LeadFactory(organisation=organisation, agent=agent, next_call_at=timezone.now())

    client.delete(f"/agents/{agent.id}")

    assert list(other_agent.leads.all()) == [lead]


def test_pages_of_agents_created_at_one_instant_miss_none(client, organisation):
    agents = AgentFactory.create_batch(3, organisation=organisation)

    first_page = client.get("/agents", {"limit": 2}).json()
    last_page = client.get("/agents", {"limit": 2, "cursor": first_page["next"]}).json()

    listed_ids = [row["id"] for row in first_page["results"] + last_page["results"]]
    assert listed_ids == sorted(str(agent.id) for agent in agents)
    assert last_page["next"] is None


def test_list_has_a_constant_query_count(client, organisation, django_assert_num_queries):
    for agent in AgentFactory.create_batch(5, organisation=organisation):
        KnowledgeFileFactory(agent=agent)

    with django_assert_num_queries(3):
        client.get("/agents")


def test_preview_says_how_each_transfer_rule_is_understood(client):
    body = {"transferRules": "When qualified\nAsks about financing"}

    rules = client.post("/transfer-rule-previews", body).json()["rules"]

    assert [rule["kind"] for rule in rules] == ["when_qualified", "topic"]


def test_voice_sample_is_playable_audio(client, anonymous_client):
    sample_url = client.get("/voices").json()["results"][0]["sampleUrl"]

    response = anonymous_client.get(sample_url, headers={"Accept": "audio/*", "Range": "bytes=0-3"})

    assert (response.status_code, response.content) == (206, b"RIFF")
