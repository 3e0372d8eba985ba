import pytest
from django.test import override_settings
from rest_framework.test import APIClient

from leadline.accounts.models import SignInCode

pytestmark = pytest.mark.usefixtures("db", "clock")


@pytest.fixture
def mail_outage(unused_tcp_port):
    return override_settings(
        EMAIL_BACKEND="django.core.mail.backends.smtp.EmailBackend",
        EMAIL_HOST="127.0.0.1",
        EMAIL_PORT=unused_tcp_port,
    )


def request_code():
    return APIClient().post("/auth/code", {"email": "maya@example.com"})


def test_retries_during_an_outage_do_not_use_up_the_daily_limit(settings, mail_outage):
    with mail_outage:
        for _ in range(settings.RATE_LIMITS["sign_in_code_per_email"][0]):
            request_code()

    assert request_code().status_code == 200


def test_unsent_code_cannot_be_guessed(mail_outage):
    with mail_outage:
        request_code()

    assert not SignInCode.objects.exists()
