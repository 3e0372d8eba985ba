import pytest

from leadline.providers.asterisk.text_messages import parse_address


@pytest.mark.parametrize(
    "address",
    [
        "<sip:+14155550123@carrier.example>",
        '"sip:+12125550100@x" <sip:14155550123@carrier.example>',
        "pjsip:4155550123@192.0.2.1:5060;user=phone",
        "<tel:+14155550123@>",
    ],
)
def test_address_gives_its_number_in_e164(address):
    assert parse_address(address, "US") == "+14155550123"


@pytest.mark.parametrize("address", ["", "<sip:anonymous@anonymous.invalid>", "<sip:22395@host>"])
def test_address_without_a_phone_number_gives_an_empty_one(address):
    assert parse_address(address, "US") == ""
