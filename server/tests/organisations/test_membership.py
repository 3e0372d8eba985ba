import pytest
from rest_framework.test import APIClient

from leadline.accounts.services import issue_token
from tests.factories.organisations import MemberFactory
from tests.support import create_client


def get_organisation(user, **headers):
    headers["Authorization"] = f"Bearer {issue_token(user)}"
    return APIClient().get("/organisation", headers=headers)


def test_header_is_optional_with_one_membership(rep):
    assert get_organisation(rep.user).json()["id"] == str(rep.organisation_id)


def test_header_is_required_with_two_memberships(rep):
    MemberFactory(user=rep.user)

    assert get_organisation(rep.user).json()["error"] == "organisation_required"


def test_foreign_organisation_header_is_refused(rep, outsider):
    response = get_organisation(rep.user, **{"X-Organisation-Id": str(outsider.organisation_id)})

    assert (response.status_code, response.json()["error"]) == (403, "not_a_member")


def test_administrator_reads_the_intake_secret(admin):
    response = create_client(admin).get("/organisation")

    assert response.json()["intakeSecret"] == admin.organisation.intake_secret


@pytest.mark.parametrize("role", ["manager", "rep"])
def test_other_roles_do_not_read_the_intake_secret(request, role):
    response = create_client(request.getfixturevalue(role)).get("/organisation")

    assert response.json()["intakeSecret"] is None
