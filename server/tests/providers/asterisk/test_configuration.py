import pytest
from django.core.exceptions import ImproperlyConfigured

from leadline.providers.asterisk.configuration import load_configuration
from leadline.providers.asterisk.sms import SipSmsSender
from leadline.providers.errors import ProviderError


@pytest.fixture(autouse=True)
def telephony_settings(settings):
    settings.ASTERISK_URL = "http://asterisk.invalid:8088"
    settings.ASTERISK_PASSWORD = "password"
    settings.ALLOWED_CALL_REGIONS = ["us", " CA"]


def test_region_codes_ignore_case_and_spaces():
    assert load_configuration().allowed_regions == ("US", "CA")


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("ASTERISK_URL", ""),
        ("ASTERISK_URL", "asterisk.invalid:8088"),
        ("ASTERISK_PASSWORD", ""),
        ("ALLOWED_CALL_REGIONS", []),
        ("ALLOWED_CALL_REGIONS", ["UK"]),
    ],
)
def test_missing_or_invalid_setting_is_named(settings, name, value):
    setattr(settings, name, value)

    with pytest.raises(ImproperlyConfigured, match=name):
        load_configuration()


@pytest.mark.parametrize(
    ("from_number", "to_number"),
    [
        ("+12125550100", "+19002345678"),
        ("+12125550100", "+447400123456"),
        ("", "+14155550123"),
        ("+12125550100\r\nSubject: text", "+14155550123"),
    ],
)
def test_sms_with_a_number_that_is_not_permitted_fails_for_good(from_number, to_number):
    with pytest.raises(ProviderError, match="_number is not") as failure:
        SipSmsSender().send_sms(from_number=from_number, to_number=to_number, text="Hello")

    assert not failure.value.retryable
