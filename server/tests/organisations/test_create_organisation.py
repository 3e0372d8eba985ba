import pytest
from rest_framework.test import APIClient

from leadline.accounts.services import issue_token
from leadline.organisations.models import Organisation
from tests.factories.organisations import UserFactory

BODY = {
    "name": "Brightfield Solar",
    "timezone": "Europe/London",
    "businessHours": {"mon": ["09:00", "24:00"]},
}


@pytest.fixture
def client(db, clock):
    token = issue_token(UserFactory(email="maya.okafor@example.com"))
    return APIClient(headers={"Authorization": f"Bearer {token}"})


def test_creator_becomes_the_administrator(client):
    client.post("/organisations", BODY)

    profile = client.get("/me").json()

    assert (profile["name"], profile["role"]) == ("Maya Okafor", "admin")


def test_availability_starts_as_the_business_hours(client):
    client.post("/organisations", BODY)

    assert client.get("/me").json()["availability"] == BODY["businessHours"]


@pytest.mark.parametrize(
    ("zone_name", "country"), [("Europe/London", "GB"), ("Asia/Calcutta", "IN"), ("UTC", "US")]
)
def test_country_is_preset_from_the_time_zone(client, zone_name, country):
    response = client.post("/organisations", {**BODY, "timezone": zone_name})

    assert response.json()["country"] == country


@pytest.mark.parametrize(
    ("changes", "field_path"),
    [
        ({"name": " "}, "name"),
        ({"timezone": "Mars/Olympus"}, "timezone"),
        ({"businessHours": {"mon": ["17:00", "09:00"]}}, "businessHours.mon"),
        ({"businessHours": {"mon": ["9am", "17:00"]}}, "businessHours.mon.0"),
        ({"businessHours": {"monday": ["09:00", "17:00"]}}, "businessHours.monday"),
    ],
)
def test_invalid_field_is_named_and_nothing_is_stored(client, changes, field_path):
    response = client.post("/organisations", {**BODY, **changes})

    assert (response.status_code, list(response.json()["fields"])) == (400, [field_path])
    assert not Organisation.objects.exists()


def test_replayed_request_creates_one_organisation(client):
    for _ in range(2):
        client.post("/organisations", BODY, headers={"Idempotency-Key": "first-try"})

    assert Organisation.objects.count() == 1


def test_sixth_organisation_in_a_day_is_refused(client):
    statuses = [client.post("/organisations", BODY).status_code for _ in range(6)]

    assert statuses == [201] * 5 + [429]
