"""Reads the text messages that the trunk delivers as SIP MESSAGE."""

import re
from typing import Any

from leadline.providers.asterisk.numbers import parse_trunk_number
from leadline.providers.telephony import TextMessage

# The user part of an address such as `"Dana" <sip:+14155550123@host>` or `pjsip:+12125550100@host`.
ADDRESS_PATTERN = re.compile(r'(?:".*" )?<?\w+:([^@;>]*)')


def parse_text_message(message: dict[str, Any], region: str) -> TextMessage:
    """`message` is from a TextMessageReceived event. An unreadable number becomes ""."""
    return TextMessage(
        from_number=parse_address(message["from"], region),
        to_number=parse_address(message["to"], region),
        text=message["body"],
    )


def parse_address(address: str, region: str) -> str:
    match = ADDRESS_PATTERN.match(address)
    return parse_trunk_number(match[1], region) if match else ""
