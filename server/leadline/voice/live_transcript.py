"""Numbers a live call's lines and markers, and stores them without delaying the conversation."""

import itertools
import time

from leadline.calls.models import Call, Marker, Speaker, TranscriptLine
from leadline.calls.transcripts import add_transcript_entry, publish_partial_line
from leadline.voice.database import Database, WriteQueue


class LiveTranscript:
    def __init__(self, call: Call, database: Database) -> None:
        self.lines: list[TranscriptLine] = []
        self.writes = WriteQueue(database)
        self._call = call
        self._positions = itertools.count()
        self._answer_time = time.monotonic()
        self._latest_start_sec = 0

    def get_elapsed_sec(self) -> int:
        """Return the present offset in the recording."""
        return max(int(time.monotonic() - self._answer_time), self._latest_start_sec)

    def add_line(
        self,
        speaker: Speaker,
        text: str,
        *,
        start_sec: float,
        latency_ms: dict[str, int] | None = None,
    ) -> None:
        """An empty `text` only withdraws the speaker's unfinished line."""
        if not text.strip():
            self.writes.add_write(publish_partial_line, self._call, speaker=speaker, text="")
            return
        self._latest_start_sec = max(self._latest_start_sec, int(start_sec))
        line = TranscriptLine(
            position=next(self._positions),
            at_sec=int(start_sec),
            speaker=speaker,
            text=text,
            latency_ms=latency_ms or {},
        )
        self.lines.append(line)
        self.writes.add_write(add_transcript_entry, self._call, line)

    def add_marker(self, marker_type: str, detail: str) -> None:
        """Place a marker after the latest line."""
        marker = Marker(
            position=next(self._positions),
            at_sec=self._latest_start_sec,
            type=marker_type,
            detail=detail,
        )
        self.writes.add_write(add_transcript_entry, self._call, marker)

    def publish_partial(self, speaker: Speaker, text: str) -> None:
        """Show unfinished words. The customer's are skipped under load, as more will follow."""
        if speaker == Speaker.AGENT or self.writes.is_idle:
            self.writes.add_write(publish_partial_line, self._call, speaker=speaker, text=text)
