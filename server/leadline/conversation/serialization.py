"""Converts the configuration and the state to and from JSON values."""

from typing import Any

from pydantic import TypeAdapter

from leadline.conversation.configuration import CallConfiguration
from leadline.conversation.state import ConversationState

CONFIGURATION_ADAPTER = TypeAdapter(CallConfiguration)
STATE_ADAPTER = TypeAdapter(ConversationState)


def dump_configuration(configuration: CallConfiguration) -> dict[str, Any]:
    return CONFIGURATION_ADAPTER.dump_python(configuration, mode="json")


def load_configuration(data: dict[str, Any]) -> CallConfiguration:
    return CONFIGURATION_ADAPTER.validate_python(data)


def dump_state(state: ConversationState) -> dict[str, Any]:
    return STATE_ADAPTER.dump_python(state, mode="json")


def load_state(data: dict[str, Any]) -> ConversationState:
    return STATE_ADAPTER.validate_python(data)
