import json
from datetime import timedelta

import pytest
from rest_framework.test import APIClient

from leadline.intake.models import Delivery
from leadline.intake.tasks import delete_expired_records
from leadline.leads.models import Lead
from leadline.leads.selectors import is_do_not_call
from tests.factories.agents import AgentFactory
from tests.support import run_in_parallel

PHONE = "+12125550123"


def list_deliveries(client):
    return client.get("/form-connection/deliveries").json()["results"]


def test_secret_is_never_stored(anonymous_client, organisation):
    secret = organisation.intake_secret
    body = {"phone": PHONE, "secret": secret, "page": f"https://example.com/?key={secret}"}

    anonymous_client.post(f"/intake/{organisation.id}", body, format="multipart")

    assert Lead.objects.get().extra_fields == {}


def test_bad_email_is_kept_as_an_extra_field(post_form):
    post_form({"phone": PHONE, "email": "hana at example"})

    lead = Lead.objects.get()
    assert (lead.email, lead.extra_fields) == ("", {"Email as entered": "hana at example"})


def test_extra_fields_show_on_the_lead(post_form, client):
    lead_id = post_form({"phone": PHONE, "Roof": "Flat", "stage": "won"}).json()["leadId"]

    lead = client.get(f"/leads/{lead_id}").json()

    assert (lead["stage"], lead["extraFields"]) == ("new", {"Roof": "Flat", "stage": "won"})


def test_line_breaks_and_control_characters_leave_the_name(post_form):
    body = json.dumps({"phone": PHONE, "name": "Hana\r\nBcc: x@example.com\u0000\ud800"})

    post_form(body, content_type="application/json")

    assert Lead.objects.get().name == "Hana Bcc: x@example.com"


def test_form_chooses_the_agent(post_form, organisation, agent):
    other_agent = AgentFactory(organisation=organisation, name="Miles")

    post_form({"phone": PHONE}, query="agent=miles")

    assert Lead.objects.get().agent == other_agent


def test_another_organisations_agent_is_not_chosen(post_form, agent):
    post_form({"phone": PHONE, "agentId": str(AgentFactory().id)})

    assert Lead.objects.get().agent == agent


def test_form_states_the_time_zone(post_form):
    post_form({"phone": PHONE, "Time Zone": "america/denver"})

    assert Lead.objects.get().timezone == "America/Denver"


def test_required_consent_that_is_absent_gives_no_consent(post_form):
    post_form({"phone": PHONE}, query="requireConsent=true")

    assert Lead.objects.get().consented_at is None


def test_do_not_call_field_blocks_the_number(post_form, organisation):
    post_form({"phone": PHONE, "DoNotCall": True})

    assert is_do_not_call(organisation.id, PHONE)


def test_browser_navigation_gets_a_page(post_form):
    response = post_form({"phone": PHONE}, headers={"Sec-Fetch-Mode": "navigate"})

    assert (response.status_code, "Thank you" in response.text) == (200, True)


@pytest.mark.parametrize(
    ("body", "content_type", "expected_error", "expected_text"),
    [
        ('{"Name": "Hana", "Roof": "Flat"}', "application/json", "missing_phone", "Name, Roof"),
        ('{"phone": "555-01"}', "application/json", "invalid_phone", "555-01"),
        ('{"phone": "1.2125E+10"}', "application/json", "rounded_phone", "1.2125E+10"),
        ('{"phone": ', "application/json", "unreadable", "JSON"),
        ('{"form_response": {"answers": [1]}}', "application/json", "unreadable", "fields"),
        ("[" * 5000, "application/json", "unreadable", "JSON"),
        ("<lead/>", "application/xml", "unsupported_format", "JSON"),
    ],
    ids=lambda value: value[:20],
)
def test_refusal_is_listed_with_its_reason(
    post_form, client, body, content_type, expected_error, expected_text
):
    response = post_form(body, content_type=content_type)

    [delivery] = list_deliveries(client)
    assert (response.status_code, delivery["error"]) == (400, expected_error)
    assert expected_text in delivery["message"]
    assert not Lead.objects.exists()


def test_wrong_secrets_are_listed_up_to_a_limit(anonymous_client, organisation, client, settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "recorded_refusal_per_reason": (2, 3600)}

    responses = [anonymous_client.post(f"/intake/{organisation.id}?secret=x") for _ in range(3)]

    assert {response.status_code for response in responses} == {401}
    assert [delivery["error"] for delivery in list_deliveries(client)] == ["invalid_secret"] * 2


def test_deleted_lead_leaves_no_data_in_deliveries(post_form, client):
    lead_id = post_form({"phone": PHONE, "name": "Hana Sato"}).json()["leadId"]

    client.delete(f"/leads/{lead_id}")

    stored_text = str(list(Delivery.objects.values()))
    assert [text for text in ("Hana", PHONE, lead_id) if text in stored_text] == []


def test_deliveries_expire(post_form, clock):
    post_form({"phone": PHONE})
    clock.shift(timedelta(days=31))

    delete_expired_records()

    assert not Delivery.objects.exists()


def test_test_lead_is_listed_and_never_dialled(client, agent):
    client.post("/form-connection/test-lead")

    [delivery] = list_deliveries(client)
    assert (delivery["isTest"], Lead.objects.get().next_call_at) == (True, None)


def test_post_takes_few_queries(post_form, agent, rep, django_assert_max_num_queries):
    # Six of them are savepoints.
    with django_assert_max_num_queries(16):
        post_form({"phone": PHONE})


def test_parallel_redeliveries_make_one_lead(transactional_db, organisation):
    def post_submission():
        headers = {"X-Intake-Secret": organisation.intake_secret, "Idempotency-Key": "a"}
        return APIClient().post(f"/intake/{organisation.id}", {"phone": PHONE}, headers=headers)

    responses = run_in_parallel([post_submission] * 6)

    assert {response.status_code for response in responses} == {200}
    assert (Lead.objects.count(), Delivery.objects.count(), Lead.objects.get().events.count()) == (
        1,
        1,
        0,
    )
