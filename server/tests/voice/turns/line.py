import asyncio
from contextlib import asynccontextmanager
from functools import partial

from benchmarks.voice.speech import VOICED_FRAME
from leadline.conversation.state import ReplyKind
from leadline.providers.media import FRAME_DURATION_MS
from leadline.providers.telephony import HangUp, Utterance
from leadline.voice.connection import open_connection
from leadline.voice.turns.speech_cache import SpeechCache
from tests.voice.turns.fakes import FakeMedia, FakeRecogniser, FakeSynthesiser

VOICE = "slt"


class Line:
    """The real connection between a scripted customer and the test, which plays the runner."""

    def __init__(self):
        self.media = FakeMedia()
        self.recogniser = FakeRecogniser()
        self.synthesiser = FakeSynthesiser()
        self.events = []

    @asynccontextmanager
    async def answer_call(self, *, record_events=True):
        connect = partial(open_connection, cache=SpeechCache(self.synthesiser))
        async with connect(self.media, recogniser=self.recogniser) as self.connection:
            tasks = [asyncio.create_task(self.media.run_clock())]
            if record_events:
                tasks.append(asyncio.create_task(self._record_events()))
            try:
                yield self
            finally:
                for task in tasks:
                    task.cancel()

    async def say_words(self, text, *, duration_ms=600, silence_ms=0):
        """An empty `text` is a sound without words."""
        self.recogniser.phrases.append(text)
        self.media.customer_frames += [VOICED_FRAME] * round(duration_ms / FRAME_DURATION_MS)
        await asyncio.sleep((duration_ms + silence_ms) / 1000)

    def start_speech(self, *sentences, expected_reply=ReplyKind.OPEN, **options):
        return asyncio.create_task(
            self.connection.speak_text(
                sentences, voice=VOICE, expected_reply=expected_reply, **options
            )
        )

    def list_events(self, event_type):
        return [event for event in self.events if isinstance(event, event_type)]

    def list_turns(self):
        return [event.text for event in self.list_events(Utterance)]

    async def _record_events(self):
        while HangUp() not in self.events:
            self.events.append(await self.connection.receive_event())
