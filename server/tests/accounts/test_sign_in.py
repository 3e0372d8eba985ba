import re
from datetime import timedelta
from functools import partial

import pytest
from rest_framework.test import APIClient

from leadline.accounts.models import SignInCode, User
from leadline.organisations.models import MemberStatus
from tests.factories.organisations import MemberFactory
from tests.support import create_client, run_in_parallel

pytestmark = pytest.mark.usefixtures("db", "clock")

EMAIL = "maya@example.com"


def request_code(email=EMAIL, **headers):
    return APIClient().post("/auth/code", {"email": email}, headers=headers)


def verify_code(code, email=EMAIL):
    return APIClient().post("/auth/verify", {"email": email, "code": code})


def read_code(message):
    return re.search(r"\d{6}", message.body).group()


@pytest.fixture
def code(mailoutbox):
    request_code()
    return read_code(mailoutbox[-1])


@pytest.fixture
def wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_emailed_code_gives_a_working_token(code):
    token = verify_code(code).json()["token"]

    response = APIClient().get("/auth/session", headers={"Authorization": f"Bearer {token}"})

    assert response.json() == {"email": EMAIL, "memberships": []}


def test_email_is_case_insensitive(code):
    assert verify_code(code, email="Maya@Example.COM").json()["email"] == EMAIL


def test_code_is_stored_only_as_a_hash(code):
    assert code not in SignInCode.objects.values_list().get()


def test_code_works_once(code):
    verify_code(code)

    assert verify_code(code).status_code == 400


def test_code_expires_after_ten_minutes(code, clock):
    clock.shift(timedelta(minutes=10))

    assert verify_code(code).status_code == 400


def test_wrong_code_creates_no_user(wrong_code):
    response = verify_code(wrong_code)

    assert response.json()["error"] == "invalid_code"
    assert not User.objects.exists()


def test_five_wrong_guesses_spend_the_code(code, wrong_code):
    for _ in range(5):
        verify_code(wrong_code)

    assert verify_code(code).status_code == 400


@pytest.mark.django_db(transaction=True)
def test_five_of_twenty_parallel_guesses_are_evaluated(wrong_code):
    run_in_parallel([partial(verify_code, wrong_code)] * 20)

    assert SignInCode.objects.get().guess_count == 5


def test_unknown_address_gets_the_refusal_of_a_wrong_code(wrong_code):
    assert verify_code(wrong_code, "other@example.com").json() == verify_code(wrong_code).json()


def test_resending_counts_towards_the_daily_limit(mailoutbox):
    statuses = [request_code().status_code for _ in range(11)]

    assert statuses == [200] * 10 + [429]
    assert len(mailoutbox) == 10


@pytest.mark.django_db(transaction=True)
def test_parallel_code_requests_stop_at_the_limit():
    responses = run_in_parallel([request_code] * 16)

    assert [response.status_code for response in responses].count(200) == 10


def test_forwarded_for_header_does_not_escape_the_address_limit(settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "sign_in_code_per_address": (1, 3600)}
    request_code()

    response = request_code("other@example.com", **{"X-Forwarded-For": "203.0.113.9"})

    assert response.status_code == 429


def test_guesses_from_one_address_are_limited(settings, code, wrong_code):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "sign_in_guess_per_address": (1, 3600)}
    verify_code(wrong_code)

    assert verify_code(code).status_code == 429


def test_unreachable_mail_server_is_reported(settings, unused_tcp_port):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = "127.0.0.1", unused_tcp_port

    response = request_code()

    assert (response.status_code, response.json()["error"]) == (503, "email_unavailable")


def test_pending_invitation_is_accepted_at_sign_in(code, organisation):
    MemberFactory(organisation=organisation, user=None, email=EMAIL, status=MemberStatus.INVITED)

    memberships = verify_code(code).json()["memberships"]

    assert [membership["orgId"] for membership in memberships] == [str(organisation.id)]


def test_signed_in_user_joins_when_their_account_is_loaded(organisation, outsider):
    MemberFactory(
        organisation=organisation, user=None, email=outsider.email, status=MemberStatus.INVITED
    )

    memberships = create_client(outsider).get("/auth/session").json()["memberships"]

    assert {membership["orgId"] for membership in memberships} == {
        str(outsider.organisation_id),
        str(organisation.id),
    }


def test_sign_out_revokes_the_token(rep):
    client = create_client(rep)
    client.delete("/auth/session")

    assert client.get("/me").status_code == 401


def test_token_expires_after_thirty_days(rep, clock):
    client = create_client(rep)
    clock.shift(timedelta(days=30, seconds=1))

    assert client.get("/me").status_code == 401
