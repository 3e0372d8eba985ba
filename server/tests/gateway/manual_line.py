"""A provider whose customer is the test itself."""

import asyncio
import queue

from dev.telephony import FakeTelephonyProvider
from leadline.providers.telephony import DialResult, PlayedSpeech, Utterance
from tests.gateway.harness import TIMEOUT_SEC


class ManualConnection:
    def __init__(self):
        self.prepared_sentences = []
        self._events = asyncio.Queue()
        self._spoken_texts = queue.Queue()
        self._loop = asyncio.get_running_loop()
        self._overlap = None

    def send_event(self, event):
        self._loop.call_soon_threadsafe(self._events.put_nowait, event)

    def read_reply(self):
        return self._spoken_texts.get(timeout=TIMEOUT_SEC)

    def say_text(self, text):
        """Speak one turn and return the agent's reply."""
        self.send_event(Utterance(text, 0))
        return self.read_reply()

    def talk_over_next_reply(self, text, *, played_text=None):
        """Speak during the next reply, cutting it off after `played_text` if that is given."""
        self._overlap = (text, played_text)

    async def receive_event(self):
        return await self._events.get()

    def prepare_speech(self, sentences, *, voice):
        self.prepared_sentences += sentences

    async def speak_text(self, sentences, **options):
        (overlap_text, played_text), self._overlap = self._overlap or (None, None), None
        if overlap_text:
            self._events.put_nowait(Utterance(overlap_text, 0))
        text = played_text or " ".join(sentences)
        self._spoken_texts.put(text)
        return PlayedSpeech(text, 0, played_text is not None, {"synthesis": 40})


class ManualProvider(FakeTelephonyProvider):
    """Answers every call. `active_ids` is what it reports to the gateway."""

    def __init__(self):
        super().__init__()
        self.active_ids = set()
        self.dialled_ids = []
        self.hung_up_ids = []
        self._connections = queue.Queue()

    def wait_for_call(self):
        return self._connections.get(timeout=TIMEOUT_SEC)

    async def place_call(self, *, call_id, from_number, to_number):
        self.dialled_ids.append(call_id)
        self.active_ids.add(call_id)
        connection = ManualConnection()
        self._start_task(self._answer_handler(call_id, connection))
        self._connections.put(connection)
        return DialResult.ANSWERED

    async def hang_up_call(self, call_id):
        self.hung_up_ids.append(call_id)
        self.active_ids.discard(call_id)

    async def list_active_call_ids(self):
        return set(self.active_ids)
