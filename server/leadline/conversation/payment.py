"""Recognises payment details, which the agent neither takes nor stores."""

import re

DIGIT = r"(?:\d|\b(?:zero|oh|one|two|three|four|five|six|seven|eight|nine)\b)"
# 15 digits is the shortest common card number, and longer than a dictated phone number.
CARD_NUMBER = re.compile(rf"{DIGIT}(?:[\s,.-]{{0,3}}{DIGIT}){{14,}}", re.IGNORECASE)
PAYMENT_OFFER = re.compile(
    r"\b(?:(?:card|account|routing) (?:number|details)|cvv|cvc|sort code|bank details"
    r"|(?:take|give you|here is|here's|charge) my (?:\w+ )?(?:card|visa|mastercard|amex)"
    r"|my (?:\w+ )?(?:card|visa|mastercard|amex) is"
    r"|pay (?:\w+ ){0,3}(?:right now|now|over the phone))\b",
    re.IGNORECASE,
)


def has_payment_details(text: str) -> bool:
    return bool(CARD_NUMBER.search(text) or PAYMENT_OFFER.search(text))


def redact_card_numbers(text: str) -> str:
    """Remove a card number and every digit after it, such as its expiry date and code."""
    match = CARD_NUMBER.search(text)
    if match is None:
        return text
    remainder = re.sub(DIGIT, "•", text[match.end() :], flags=re.IGNORECASE)
    return f"{text[: match.start()]}[card number removed]{remainder}"
