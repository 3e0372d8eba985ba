from pathlib import Path

from leadline.providers.synthesis.flite import FLITE_VOICES
from leadline.providers.voices import Voice

SAMPLE_DIRECTORY = Path(__file__).parent / "voice_samples"


class FakeVoiceCatalogue:
    """flite's voices with samples rendered ahead of time, so that development needs no flite."""

    def list_voices(self) -> list[Voice]:
        return list(FLITE_VOICES)

    def render_sample(self, voice_id: str) -> bytes:
        return (SAMPLE_DIRECTORY / f"{voice_id}.wav").read_bytes()
