"""Selects the synthesiser from the settings: the server at SYNTHESIS_URL, or else flite."""

import shutil

from asgiref.sync import async_to_sync
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

from leadline.providers.configuration import require_setting
from leadline.providers.synthesis.flite import FLITE_VOICES, FliteSynthesiser
from leadline.providers.synthesis.interface import Synthesiser, synthesise_text
from leadline.providers.synthesis.server import ServerSynthesiser
from leadline.providers.synthesis.wav import encode_wav
from leadline.providers.voices import Voice, VoiceCatalogue

SAMPLE_TEXT = "Hello, thanks for getting in touch. Is now a good time for a few quick questions?"


def create_synthesiser() -> Synthesiser:
    if settings.SYNTHESIS_URL:
        return ServerSynthesiser(
            url=settings.SYNTHESIS_URL,
            model=require_setting("SYNTHESIS_MODEL"),
            voices=list_configured_voices(),
            api_key=settings.SYNTHESIS_API_KEY,
        )
    if shutil.which("flite") is None:
        raise ImproperlyConfigured("Install flite, or set the SYNTHESIS_URL environment variable")
    return FliteSynthesiser()


def list_configured_voices() -> list[Voice]:
    """Return flite's voices, or those of SYNTHESIS_VOICES, whose entries are `id` or `id=Name`."""
    if not settings.SYNTHESIS_URL:
        return list(FLITE_VOICES)
    entries = (entry.partition("=") for entry in require_setting("SYNTHESIS_VOICES"))
    return [
        Voice(voice_id.strip(), name.strip() or voice_id.strip().title(), "")
        for voice_id, _, name in entries
    ]


class SynthesisVoiceCatalogue:
    """Samples are at telephone quality, so that the editor plays what a caller will hear."""

    def list_voices(self) -> list[Voice]:
        return list_configured_voices()

    def render_sample(self, voice_id: str) -> bytes:
        return encode_wav(async_to_sync(synthesise_sample)(voice_id))


async def synthesise_sample(voice_id: str) -> bytes:
    synthesiser = create_synthesiser()
    try:
        return await synthesise_text(synthesiser, SAMPLE_TEXT, voice=voice_id)
    finally:
        await synthesiser.close_connection()


def create_voice_catalogue() -> VoiceCatalogue:
    return SynthesisVoiceCatalogue()
