import pytest

from leadline.core.phones import format_phone, normalise_phone


@pytest.mark.parametrize(
    ("text", "region", "expected_phone"),
    [
        ("(415) 555-0123", "US", "+14155550123"),
        ("1.415.555.0123 ext. 7", "US", "+14155550123"),
        ("020 7946 0958", "GB", "+442079460958"),
        ("+44 (0)20 7946 0958", "US", "+442079460958"),
        ("+15550100200", "US", "+15550100200"),
    ],
)
def test_typed_number_becomes_e164(text, region, expected_phone):
    assert normalise_phone(text, region) == expected_phone


@pytest.mark.parametrize("text", ["", "call me", "555-0123", "415555012345678", "1.4155E+10"])
def test_impossible_number_is_not_guessed(text):
    assert normalise_phone(text, "US") is None


def test_foreign_number_is_shown_with_its_country_code():
    assert format_phone("+442079460958", "US") == "+44 20 7946 0958"
