import pytest

from leadline.conversation.payment import redact_card_numbers


@pytest.mark.parametrize("number", ["4111 1111 1111 1111", "four " + "one " * 14 + "one"])
def test_card_number_and_following_digits_are_removed(number):
    redacted = redact_card_numbers(f"It is {number} and the code is 123")

    assert redacted == "It is [card number removed] and the code is •••"


def test_phone_number_is_kept():
    assert redact_card_numbers("Call +1 415 555 0123") == "Call +1 415 555 0123"
