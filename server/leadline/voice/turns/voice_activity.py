import webrtcvad

from leadline.providers.media import FRAME_DURATION_MS, SAMPLE_RATE_HZ

MOST_SELECTIVE_MODE = 3
# In this mode WebRTC's detector reports speech for five more frames after it has stopped.
HANGOVER_MS = 100


class VoiceActivityDetector:
    """`silence_ms` is 0 during speech, and otherwise the time since the speech stopped."""

    def __init__(self) -> None:
        self.silence_ms = HANGOVER_MS
        self._detector = webrtcvad.Vad(MOST_SELECTIVE_MODE)

    @property
    def is_speech(self) -> bool:
        return self.silence_ms == 0

    def process_frame(self, pcm: bytes) -> None:
        if self._detector.is_speech(pcm, SAMPLE_RATE_HZ):
            self.silence_ms = 0
        else:
            self.add_silent_frame()

    def add_silent_frame(self) -> None:
        self.silence_ms = max(self.silence_ms, HANGOVER_MS) + FRAME_DURATION_MS
