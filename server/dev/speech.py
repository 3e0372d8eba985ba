from dev.clips.recording import read_recorded_lines
from leadline.providers.errors import ProviderError
from leadline.providers.speech import Recording, SpokenLine, Transcript


class FakeSpeechProvider:
    """Returns the lines that the fake telephony provider rendered into the recording."""

    def transcribe_recording(self, recording: Recording) -> Transcript:
        lines = read_recorded_lines(recording.audio_file)
        if lines is None:
            raise ProviderError("The recording holds no transcribable lines", retryable=False)
        return Transcript(
            [SpokenLine(int(line.start_sec), line.speaker, line.text) for line in lines]  # type: ignore[arg-type]
        )
