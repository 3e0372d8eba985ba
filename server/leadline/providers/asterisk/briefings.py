import logging

from leadline.providers.errors import ProviderError
from leadline.providers.media import SAMPLE_RATE_HZ, SAMPLE_WIDTH_BYTES
from leadline.providers.synthesis import Synthesiser, synthesise_text

logger = logging.getLogger(__name__)

ACCEPT_DIGIT = "1"
DECLINE_DIGIT = "2"
KEY_PROMPT = "Press 1 to take the call, or 2 to decline."
FALLBACK_BRIEFING = f"A customer is waiting to speak with you. {KEY_PROMPT}"
# The representative needs a moment to bring the phone to their ear.
LEADING_SILENCE = bytes(SAMPLE_RATE_HZ * SAMPLE_WIDTH_BYTES // 2)


class BriefingSynthesiser:
    """Keeps a prepared briefing, because a failure of synthesis is itself a reason to transfer."""

    def __init__(self, synthesiser: Synthesiser) -> None:
        self._synthesiser = synthesiser
        self._fallback_pcm = b""

    async def prepare_fallback(self) -> None:
        self._fallback_pcm = await synthesise_text(self._synthesiser, FALLBACK_BRIEFING, voice="")

    async def synthesise_briefing(self, briefing: str, *, voice: str) -> bytes:
        try:
            pcm = await synthesise_text(self._synthesiser, f"{briefing} {KEY_PROMPT}", voice=voice)
        except ProviderError as error:
            logger.warning("The briefing was not synthesised: %s", error)
            pcm = self._fallback_pcm
        return LEADING_SILENCE + pcm
