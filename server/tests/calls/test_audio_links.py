from datetime import timedelta

import pytest

from leadline.core.updates import save_changes
from tests.factories.calls import create_recorded_call
from tests.support import create_client


@pytest.fixture
def call(organisation):
    return create_recorded_call(organisation)


@pytest.fixture
def audio_url(manager, call):
    return create_client(manager).get(f"/calls/{call.id}").json()["audioUrl"]


def test_link_serves_mp3_to_a_player_without_a_bearer_token(anonymous_client, audio_url):
    response = anonymous_client.get(audio_url, headers={"Accept": "audio/*"})

    assert (response.status_code, response["Content-Type"]) == (200, "audio/mpeg")


def test_range_gives_206_with_those_bytes(anonymous_client, audio_url):
    audio = anonymous_client.get(audio_url).getvalue()

    response = anonymous_client.get(audio_url, headers={"Range": "bytes=0-1"})

    assert (response.status_code, response.getvalue()) == (206, audio[:2])
    assert response["Content-Range"] == f"bytes 0-1/{len(audio)}"


def test_tampered_link_is_refused(anonymous_client, audio_url):
    assert anonymous_client.get(f"{audio_url}x").status_code == 403


def test_link_does_not_open_another_call(anonymous_client, audio_url, call):
    other_call = create_recorded_call(call.organisation)

    response = anonymous_client.get(audio_url.replace(str(call.id), str(other_call.id)))

    assert response.status_code == 403


def test_expired_link_is_refused(anonymous_client, audio_url, clock):
    clock.shift(timedelta(minutes=16))

    response = anonymous_client.get(audio_url)

    assert (response.status_code, response.json()["error"]) == (403, "link_expired")


@pytest.mark.parametrize(
    ("changes", "expected_status"), [({"status": "removed"}, 403), ({"role": "rep"}, 404)]
)
def test_link_rechecks_access(anonymous_client, audio_url, manager, changes, expected_status):
    save_changes(manager, changes)

    assert anonymous_client.get(audio_url).status_code == expected_status


def test_link_ends_with_its_session(anonymous_client, manager, call):
    client = create_client(manager)
    audio_url = client.get(f"/calls/{call.id}").json()["audioUrl"]

    client.delete("/auth/session")

    assert anonymous_client.get(audio_url).status_code == 403


def test_link_to_a_deleted_leads_call_is_refused(anonymous_client, audio_url, admin, call):
    create_client(admin).delete(f"/leads/{call.lead_id}")

    assert anonymous_client.get(audio_url).status_code == 404
