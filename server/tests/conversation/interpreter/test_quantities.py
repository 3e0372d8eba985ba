import pytest

from leadline.conversation.interpreter import Quantity, parse_quantities, parse_quantity


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("a hundred and fifty", 150),
        ("about two fifty a month", 250),
        ("twenty five hundred", 2500),
        ("1,200.50", 1200.5),
        ("50k", 50_000),
        ("fifty-ish", 50),
        ("two and a half thousand", 2500),
        ("half a million", 500_000),
        ("a couple hundred", 200),
        ("three um hundred", 300),
    ],
)
def test_parses_value(text, expected):
    assert parse_quantity(text).value == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("five to ten thousand", Quantity(5000, 10_000)),
        ("between one hundred and two hundred bucks", Quantity(100, 200, "dollar")),
        ("10-15%", Quantity(10, 15, "percent")),
        ("fifteen twenty years", Quantity(15, 20, "year")),
    ],
)
def test_parses_range(text, expected):
    assert parse_quantity(text) == expected


def test_returns_each_quantity_with_its_unit():
    assert parse_quantities("$180 for 2,000 sq ft") == [
        Quantity(180, unit="dollar"),
        Quantity(2000, unit="square foot"),
    ]


@pytest.mark.parametrize("text", ["150, no I mean 200", "not 100, 200"])
def test_correction_replaces_value(text):
    assert parse_quantity(text).value == 200


@pytest.mark.parametrize("text", ["the blue one", "on the 3rd", "I do not have one yet"])
def test_pronoun_or_ordinal_is_not_quantity(text):
    assert parse_quantity(text) is None
