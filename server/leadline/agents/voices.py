from functools import cache

from django.conf import settings
from django.utils.module_loading import import_string

from leadline.core.errors import NotFoundError, UnavailableError
from leadline.providers.errors import ProviderError
from leadline.providers.voices import Voice, VoiceCatalogue


def get_voice_catalogue() -> VoiceCatalogue:
    return import_string(settings.VOICE_CATALOGUE)()


def list_voices() -> list[Voice]:
    return get_voice_catalogue().list_voices()


def find_voice(voice_id: str) -> Voice | None:
    return next((voice for voice in list_voices() if voice.id == voice_id), None)


@cache
def get_voice_sample(voice_id: str) -> bytes:
    """Return a WAV clip, synthesised once per process."""
    if find_voice(voice_id) is None:
        raise NotFoundError("voice")
    try:
        return get_voice_catalogue().render_sample(voice_id)
    except ProviderError as error:
        raise UnavailableError("sample_unavailable", "Preview unavailable.") from error
