"""Assembles live telephony: Asterisk carries the audio, and the turn-taking loop speaks on it."""

from leadline.providers.asterisk.configuration import load_configuration
from leadline.providers.asterisk.provider import AsteriskTelephonyProvider
from leadline.providers.synthesis import create_synthesiser
from leadline.providers.telephony import TelephonyProvider
from leadline.voice.connection import create_connection_factory


def create_telephony_provider() -> TelephonyProvider:
    """Raise ImproperlyConfigured, naming the variable, when a required one is missing."""
    configuration = load_configuration()
    synthesiser = create_synthesiser()
    return AsteriskTelephonyProvider(
        configuration,
        synthesiser=synthesiser,
        connection_factory=create_connection_factory(synthesiser),
    )
