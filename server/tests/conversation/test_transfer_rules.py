import pytest

from leadline.conversation.transfer_rules import RuleKind, parse_transfer_rules


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("when qualified", RuleKind.WHEN_QUALIFIED),
        ("- Transfer when the lead is qualified.", RuleKind.WHEN_QUALIFIED),
        ("Transfer qualified leads", RuleKind.WHEN_QUALIFIED),
        ("asks about financing", RuleKind.TOPIC),
        ("If the caller mentions a lawyer, transfer the call", RuleKind.TOPIC),
        ("When they ask for a person", RuleKind.ON_REQUEST),
        ("When qualified and the bill is over 300", RuleKind.NEEDS_MODEL),
        ("Never transfer when they ask about pricing", RuleKind.NEEDS_MODEL),
        ("Asks about financing unless they rent", RuleKind.NEEDS_MODEL),
        ("If they sound upset", RuleKind.NEEDS_MODEL),
    ],
)
def test_rule_kind_is_recognised(line, expected):
    assert [rule.kind for rule in parse_transfer_rules(line)] == [expected]


def test_description_names_each_topic():
    (rule,) = parse_transfer_rules("Asks about financing or leasing")

    assert rule.description == "Transfers when the customer asks about “financing” or “leasing”."


def test_blank_lines_are_ignored():
    assert len(parse_transfer_rules("when qualified\r\n\r\n  \r\nasks about price")) == 2
