import pytest

from tests.support import create_client

pytestmark = pytest.mark.django_db


def test_malformed_json_is_a_refusal(anonymous_client):
    response = anonymous_client.post("/auth/code", "{", content_type="application/json")

    assert (response.status_code, response.json()["error"]) == (400, "parse_error")


def test_missing_field_is_named_in_the_message(anonymous_client):
    response = anonymous_client.post("/auth/code", {})

    assert response.json()["message"] == "“email” is required."


def test_unknown_path_is_a_refusal(anonymous_client):
    response = anonymous_client.get("/agents/not-an-id")

    assert (response.status_code, response.json()["error"]) == (404, "not_found")


@pytest.mark.parametrize("cursor", ["%%%", "WzEsMl0", "WyJ4IiwgInkiXQ", "e30"])
def test_damaged_cursor_is_a_refusal(admin, cursor):
    response = create_client(admin).get("/agents", {"cursor": cursor})

    assert (response.status_code, list(response.json()["fields"])) == (400, ["cursor"])
