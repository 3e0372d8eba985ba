import pytest

from leadline.conversation.interpreter import parse_time_zone


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("three p.m. Eastern", "America/New_York"),
        ("10am PST", "America/Los_Angeles"),
        ("2 pm CT", "America/Chicago"),
        ("five o'clock UK time", "Europe/London"),
        ("9 central European time", "Europe/Paris"),
    ],
)
def test_parses_zone(text, expected):
    assert parse_time_zone(text) == expected


@pytest.mark.parametrize("text", ["we have central heating", "near the mountain", "at 3 pm"])
def test_other_text_has_no_zone(text):
    assert parse_time_zone(text) is None
