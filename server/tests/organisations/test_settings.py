import pytest

from tests.support import create_client


@pytest.mark.parametrize(
    "changes",
    [
        {"name": "Dan Reyes"},
        {"away": True},
        {"notificationsEnabled": False},
        {"transferPhone": ""},
        {"availability": {"sat": ["10:00", "14:00"]}},
        {"availability": {}},
    ],
)
def test_member_changes_one_field_of_their_profile(rep, changes):
    client = create_client(rep)
    profile = client.get("/me").json()

    client.patch("/me", changes)

    assert client.get("/me").json() == profile | changes


def test_member_cannot_change_their_own_role(rep):
    assert create_client(rep).patch("/me", {"role": "admin"}).json()["role"] == "rep"


def test_incomplete_transfer_number_is_named_and_nothing_is_stored(rep):
    response = create_client(rep).patch("/me", {"transferPhone": "555", "away": True})

    rep.refresh_from_db()
    assert (list(response.json()["fields"]), rep.away) == (["transferPhone"], False)


@pytest.mark.parametrize(
    "changes",
    [
        {"name": "Brightfield Energy"},
        {"timezone": "America/Phoenix"},
        {"country": "GB"},
        {"businessHours": {"mon": ["08:00", "24:00"]}},
    ],
)
def test_administrator_changes_one_field_of_the_organisation(admin, changes):
    client = create_client(admin)
    organisation = client.get("/organisation").json()

    client.patch("/organisation", changes)

    assert client.get("/organisation").json() == organisation | changes


def test_unknown_country_is_named(admin):
    response = create_client(admin).patch("/organisation", {"country": "XX"})

    assert list(response.json()["fields"]) == ["country"]


def test_manager_cannot_change_the_organisation(manager):
    assert create_client(manager).patch("/organisation", {"name": "Mine"}).status_code == 403


def test_organisation_change_reaches_representatives(admin, rep, listen, after_commit):
    listener = listen(rep)

    with after_commit():
        create_client(admin).patch("/organisation", {"name": "Brightfield Energy"})

    assert listener.read_events() == [{"type": "organisation.changed"}]


def test_manager_renames_a_stage_and_keeps_the_others(manager):
    client = create_client(manager)
    client.patch("/organisation/stage-labels", {"won": "Signed"})

    labels = client.patch("/organisation/stage-labels", {"lost": "Closed"}).json()["stageLabels"]

    assert (labels["new"], labels["won"], labels["lost"]) == ("New", "Signed", "Closed")


def test_stage_keys_are_fixed(manager):
    response = create_client(manager).patch("/organisation/stage-labels", {"demo": "Demo"})

    assert "demo" not in response.json()["stageLabels"]


def test_two_stages_cannot_share_a_label(manager):
    response = create_client(manager).patch("/organisation/stage-labels", {"won": "new"})

    assert list(response.json()["fields"]) == ["won"]


def test_representative_cannot_rename_a_stage(rep):
    response = create_client(rep).patch("/organisation/stage-labels", {"won": "Signed"})

    assert response.status_code == 403


def test_rotation_replaces_the_intake_secret(admin, organisation):
    previous_secret = organisation.intake_secret

    response = create_client(admin).post("/organisation/intake-secret")

    organisation.refresh_from_db()
    assert response.json()["intakeSecret"] == organisation.intake_secret != previous_secret


def test_manager_cannot_rotate_the_intake_secret(manager):
    assert create_client(manager).post("/organisation/intake-secret").status_code == 403
