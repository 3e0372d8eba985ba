from functools import partial

import pytest

from leadline.accounts.models import User
from leadline.core.updates import save_changes
from leadline.organisations.models import Member, MemberStatus, Role
from leadline.organisations.services import accept_invitations
from tests.factories.organisations import MemberFactory
from tests.support import create_client, run_in_parallel

EMAIL = "priya.nair@example.com"


def post_invitation(actor, email=EMAIL, role="rep"):
    return create_client(actor).post("/team", {"email": email, "role": role})


def patch_member(actor, member, **changes):
    return create_client(actor).patch(f"/team/{member.id}", changes)


def list_names(member, **query):
    return [row["name"] for row in create_client(member).get("/team", query).json()["results"]]


def test_team_is_listed_by_name_without_removed_members(admin, manager, rep, outsider):
    MemberFactory(organisation=admin.organisation, status=MemberStatus.REMOVED)

    assert list_names(manager) == ["Daniel Reyes", "Grant Ellis", "Maya Okafor"]


@pytest.mark.parametrize("query", [{"search": "NAIR"}, {"status": "invited"}])
def test_team_is_filtered(admin, query):
    post_invitation(admin)

    assert list_names(admin, **query) == ["Priya Nair"]


@pytest.mark.parametrize("member_count", [1, 10])
def test_team_query_count_is_constant(admin, member_count, django_assert_num_queries):
    MemberFactory.create_batch(member_count, organisation=admin.organisation)
    client = create_client(admin)

    with django_assert_num_queries(3):
        client.get("/team")


def test_representative_cannot_list_the_team(rep):
    assert create_client(rep).get("/team").status_code == 403


def test_invitee_starts_with_the_business_hours(admin):
    body = post_invitation(admin).json()

    assert (body["status"], body["availability"]) == ("invited", admin.organisation.business_hours)


def test_invitee_gets_an_email(admin, after_commit, mailoutbox):
    with after_commit():
        post_invitation(admin, "Priya.Nair@Example.com")

    [email] = mailoutbox
    assert (email.to, email.subject) == ([EMAIL], "Join Brightfield Solar on Leadline")


def test_repeated_invitation_updates_the_role_of_the_same_member(admin):
    first_id = post_invitation(admin).json()["id"]

    body = post_invitation(admin, role="manager").json()

    assert (body["id"], body["role"]) == (first_id, "manager")


def test_active_member_cannot_be_invited(admin, rep):
    response = post_invitation(admin, rep.email, role="admin")

    rep.refresh_from_db()
    assert (response.json()["error"], rep.role) == ("already_member", Role.REP)


def test_removed_member_has_no_access_until_they_accept_a_new_invitation(admin, rep):
    client = create_client(rep)
    save_changes(rep, {"status": MemberStatus.REMOVED})
    post_invitation(admin, rep.email)
    assert client.get("/me").status_code == 403

    accept_invitations(rep.user)

    assert client.get("/me").status_code == 200


def test_withdrawn_invitation_cannot_be_accepted(admin):
    create_client(admin).delete(f"/team/{post_invitation(admin).json()['id']}")

    assert accept_invitations(User.objects.create(email=EMAIL)) == []


def test_sixth_invitation_of_one_address_in_a_day_is_refused(admin):
    assert [post_invitation(admin).status_code for _ in range(6)] == [201] * 5 + [429]


def test_invitation_past_the_limit_of_the_organisation_is_refused(settings, admin):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "invitation_per_organisation": (1, 3600)}
    post_invitation(admin)

    assert post_invitation(admin, "tom@example.com").status_code == 429


def test_manager_cannot_invite(manager):
    assert post_invitation(manager).status_code == 403
    assert not Member.objects.filter(email=EMAIL).exists()


def test_new_role_applies_to_an_existing_token(admin, manager):
    client = create_client(manager)

    patch_member(admin, manager, role="rep")

    assert client.get("/team").status_code == 403


def test_administrator_sets_a_national_transfer_number(admin, rep):
    response = patch_member(admin, rep, transferPhone="(415) 555-0142")

    assert response.json()["transferPhone"] == "+14155550142"


def test_member_of_another_organisation_looks_missing(admin, outsider):
    assert patch_member(admin, outsider, role="rep").status_code == 404


def test_last_administrator_cannot_be_demoted(admin):
    post_invitation(admin, role="admin")

    response = patch_member(admin, admin, role="manager")

    admin.refresh_from_db()
    assert (response.status_code, response.json()["error"]) == (409, "last_admin")
    assert admin.role == Role.ADMIN


def test_administrator_steps_down_when_another_remains(admin):
    MemberFactory(organisation=admin.organisation, role=Role.ADMIN)

    assert patch_member(admin, admin, role="manager").json()["role"] == "manager"


@pytest.mark.parametrize(("member_name", "is_notified"), [("manager", True), ("rep", False)])
def test_invitation_event_reaches_only_those_who_see_the_team(
    request, admin, listen, after_commit, member_name, is_notified
):
    listener = listen(request.getfixturevalue(member_name))

    with after_commit():
        post_invitation(admin)

    assert ({"type": "team.changed"} in listener.read_events()) == is_notified


@pytest.mark.django_db(transaction=True)
def test_parallel_invitations_create_one_member(admin):
    run_in_parallel([partial(post_invitation, admin)] * 3)

    assert Member.objects.filter(email=EMAIL).count() == 1


@pytest.mark.django_db(transaction=True)
def test_mutual_demotion_leaves_one_administrator(admin):
    other_admin = MemberFactory(organisation=admin.organisation, role=Role.ADMIN)

    run_in_parallel(
        [
            partial(patch_member, admin, other_admin, role="rep"),
            partial(patch_member, other_admin, admin, role="rep"),
        ]
    )

    assert Member.objects.filter(role=Role.ADMIN).count() == 1
