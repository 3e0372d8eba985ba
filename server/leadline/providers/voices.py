"""Interface for the voices that an agent can speak with."""

from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Voice:
    id: str
    name: str
    description: str


class VoiceCatalogue(Protocol):
    def list_voices(self) -> list[Voice]:
        """Return at least one voice. The first is the default."""

    def render_sample(self, voice_id: str) -> bytes:
        """Return a short WAV clip in the voice `voice_id`, or raise ProviderError."""
