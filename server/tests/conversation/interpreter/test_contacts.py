import pytest

from leadline.conversation.interpreter import parse_name, parse_phone_number


@pytest.mark.parametrize(
    "text",
    [
        "it's (415) 555-0123",
        "four one five five five five oh one two three",
        "oh, four one five um triple five, zero one twenty three",
    ],
)
def test_parses_phone_number(text):
    assert parse_phone_number(text, "US") == "+14155550123"


def test_parses_international_number():
    text = "plus four four two zero seven nine four six oh nine five eight"

    assert parse_phone_number(text, "US") == "+442079460958"


def test_number_without_area_code_is_incomplete():
    assert parse_phone_number("555 0123", "US") is None


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("hi this is dana lee calling about solar", "Dana Lee"),
        ("My name is José O'Brien, thanks", "José O'Brien"),
    ],
)
def test_parses_introduction(text, expected):
    assert parse_name(text) == expected


@pytest.mark.parametrize(("is_expected", "expected"), [(True, "Dana"), (False, None)])
def test_bare_name_is_accepted_only_when_expected(is_expected, expected):
    assert parse_name("sure, dana", is_expected) == expected


@pytest.mark.parametrize("text", ["i'm interested", "why do you need it", "rather not say"])
def test_other_reply_is_not_name(text):
    assert parse_name(text, is_expected=True) is None
