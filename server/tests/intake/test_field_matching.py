import pytest

from leadline.intake.call_permission import is_agreement
from leadline.intake.field_matching import SourceField, match_fields, match_label

LABELS_BY_FIELD = {
    "name": ["NAME", "full_name", "Person - Name", "What is your name?", "Contact Name *"],
    "first_name": ["FirstName", "first-name", "fname", "Given Name", "Prénom"],
    "last_name": ["LAST_NAME", "Surname", "Nachname", "What's your last name?"],
    "phone": ["phoneNumber", "Cell", "Phone 1 - Value", "Telefonnummer", "Best number to call"],
    "email": ["E-mail 1 - Value", "work_email", "Email Address", "Person - Email - Work"],
    "consent": [
        "Consent",
        "TCPA opt-in",
        "Opt-in status",
        "I agree to be called. I can opt out at any time.",
    ],
    "do_not_call": ["DoNotCall", "DNC", "Do Not Contact", "Opted out", "I don’t agree to calls"],
    "timezone": ["Time zone", "timeZone"],
    "extra": [
        *("Company Name", "form_name", "Phone 1 - Label", "Fax", "Lead Owner Phone"),
        *("Email Opt Out", "Newsletter opt-in", "Consent date", "When can we call you?"),
    ],
}


@pytest.mark.parametrize(
    ("label", "expected"),
    [(label, field) for field, labels in LABELS_BY_FIELD.items() for label in labels],
)
def test_label_is_matched(label, expected):
    assert match_label(label) == expected


@pytest.mark.parametrize(
    ("label", "value", "expected"),
    [
        ("Rufnummer", "(212) 555-0123", "phone"),
        ("Phone (our agent will call you)", "212 555 0123", "phone"),
        ("Email ID", "hana@example.com", "email"),
    ],
)
def test_unclear_label_is_matched_by_its_values(label, value, expected):
    assert match_fields([SourceField(label, [value])], "US") == [expected]


def test_identifier_is_not_taken_for_a_phone():
    assert match_fields([SourceField("Order ID", ["2125550123"])], "US") == ["extra"]


def test_two_unlabelled_phones_are_not_guessed():
    fields = [SourceField("A", ["2125550123"]), SourceField("B", ["2125550124"])]

    assert match_fields(fields, "US") == ["extra", "extra"]


@pytest.mark.parametrize("value", ["on", "Yes", "x", "0, 1", "I agree. It is not a condition."])
def test_value_is_an_agreement(value):
    assert is_agreement(value)


@pytest.mark.parametrize(
    "value", ["", "FALSE", "0", "No, thanks", "I don’t agree", "Declined", "Do not call", "Unknown"]
)
def test_value_is_not_an_agreement(value):
    assert not is_agreement(value)
