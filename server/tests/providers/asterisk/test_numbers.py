import pytest

from leadline.providers.asterisk.numbers import is_permitted_destination, parse_trunk_number

ALLOWED_REGIONS = ("US", "GB")


@pytest.mark.parametrize("number", ["+14155550123", "+18002345678", "+447400123456"])
def test_ordinary_number_in_an_allowed_region_is_permitted(number):
    assert is_permitted_destination(number, ALLOWED_REGIONS)


@pytest.mark.parametrize(
    "number",
    [
        pytest.param("+19002345678", id="premium rate"),
        pytest.param("+449012345678", id="premium rate abroad"),
        pytest.param("+447012345678", id="personal number"),
        pytest.param("+18765230123", id="Jamaica, which shares the country code"),
        pytest.param("+4930123456", id="other region"),
        pytest.param("+881612345678", id="satellite"),
        pytest.param("+15550100200", id="possible but not valid"),
        pytest.param("+9991234567", id="unknown country code"),
        pytest.param("911", id="short code"),
        pytest.param("", id="empty"),
    ],
)
def test_number_that_could_cost_or_fail_is_refused(number):
    assert not is_permitted_destination(number, ALLOWED_REGIONS)


@pytest.mark.parametrize(
    "suffix", ["\n", "\r\nSubject: text", ";ext=1", "@example.com", "&PJSIP/1"]
)
def test_number_followed_by_other_text_is_refused(suffix):
    assert not is_permitted_destination(f"+14155550123{suffix}", ALLOWED_REGIONS)


@pytest.mark.parametrize(
    ("text", "region", "expected_number"),
    [
        ("+14155550123", "US", "+14155550123"),
        ("14155550123", "US", "+14155550123"),
        ("4155550123", "US", "+14155550123"),
        ("442079460123", "US", "+442079460123"),
        ("02079460123", "GB", "+442079460123"),
        ("0014155550123", "GB", "+14155550123"),
        ("anonymous", "US", ""),
        ("Restricted", "US", ""),
        ("+266696687", "US", ""),
        ("0000000000", "US", ""),
        ("101", "US", ""),
        ("", "US", ""),
    ],
)
def test_trunk_number_is_read_as_e164(text, region, expected_number):
    assert parse_trunk_number(text, region) == expected_number
