"""Text to speech, with flite or with a server on the /v1/audio/speech protocol."""

from leadline.providers.synthesis.factory import create_synthesiser, create_voice_catalogue
from leadline.providers.synthesis.interface import Synthesiser, synthesise_text

__all__ = ["Synthesiser", "create_synthesiser", "create_voice_catalogue", "synthesise_text"]
