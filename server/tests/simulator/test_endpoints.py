import pytest

from dev.telephony import FakeTelephonyProvider
from dev.telephony.exchange import take_scenario_name
from leadline.calls.models import Call
from tests.gateway.harness import run_gateway, wait_for_calls_to_finish
from tests.support import wait_until


@pytest.fixture(autouse=True)
def development_urls(settings):
    settings.ROOT_URLCONF = "dev.urls"


def test_page_lists_the_scenarios(anonymous_client):
    assert b"Answers and books a meeting" in anonymous_client.get("/dev").content


def test_chosen_scenario_applies_to_the_numbers_next_call_only(anonymous_client):
    anonymous_client.post("/dev/scenarios", {"scenario": "voicemail", "phone": "(415) 555-0164"})

    names = [take_scenario_name(phone) for phone in ("+14155550100", *["+14155550164"] * 2)]

    assert names == ["books_meeting", "voicemail", "books_meeting"]


def test_repeating_scenario_applies_to_every_call_of_the_organisation(
    anonymous_client, organisation
):
    choice = {"scenario": "no_answer", "organisationId": organisation.id, "repeat": True}
    anonymous_client.post("/dev/scenarios", choice)

    names = [take_scenario_name("+14155550100", str(organisation.id)) for _ in range(2)]

    assert names == ["no_answer", "no_answer"]


@pytest.mark.django_db(transaction=True)
def test_requested_inbound_call_reaches_the_gateway(anonymous_client, agent):
    request = {"toNumber": agent.phone_number.number, "scenario": "not_interested"}

    call_id = anonymous_client.post("/dev/inbound-calls", request).json()["callId"]
    with run_gateway(FakeTelephonyProvider()):
        wait_until(Call.objects.exists)
        wait_for_calls_to_finish()

    assert Call.objects.get(id=call_id).direction == "inbound"
