"""Plays the agent's sentences in order, and records what the customer actually heard."""

import asyncio
from collections.abc import Sequence

from leadline.calls.models import Speaker
from leadline.conversation.state import Expectation, Topic
from leadline.providers.telephony import CallConnection
from leadline.voice.live_transcript import LiveTranscript

# A goodbye or "I'll connect you now" is followed by an action that speaking up cannot stop.
UNINTERRUPTIBLE_TOPICS = (Topic.ENDED, Topic.PENDING)


class Playback:
    """`disclosures` are sentences that are spoken again if an interruption cuts them off."""

    def __init__(
        self,
        connection: CallConnection,
        transcript: LiveTranscript,
        voice: str,
        disclosures: Sequence[str],
    ) -> None:
        self._disclosures = disclosures
        self._unheard_disclosures: list[str] = []
        self._is_line_heard = True
        self._heard_sentences: set[str] = set()
        self._connection = connection
        self._transcript = transcript
        self._voice = voice
        self._sentences: list[str] = []
        self._expectation: Expectation | None = None
        self._turn_index = 0
        self._has_sentences = asyncio.Event()
        self._is_idle = asyncio.Event()
        self._is_idle.set()

    @property
    def is_idle(self) -> bool:
        return self._is_idle.is_set()

    @property
    def is_prompt_heard(self) -> bool:
        """Whether a turn that is handled now can be the answer to the latest prompt.

        A turn spoken over a line stops it first. So one that finds speech queued or playing was
        spoken while the reply was still being computed.
        """
        return self._is_line_heard and self.is_idle

    def start_turn(self) -> None:
        """Separate the next reply from the last, so that interrupting that one spares this one."""
        self._turn_index += 1

    def queue_sentence(self, sentence: str, expectation: Expectation) -> None:
        self._connection.prepare_speech([sentence], voice=self._voice)
        # Replies to two turns in quick succession can end with the same question.
        self._sentences = [*(text for text in self._sentences if text != sentence), sentence]
        self._expectation = expectation
        self._has_sentences.set()
        self._is_idle.clear()

    async def wait_until_idle(self) -> None:
        await self._is_idle.wait()

    async def play_sentences(self) -> None:
        """Run until cancelled."""
        while True:
            await self._has_sentences.wait()
            self._has_sentences.clear()
            sentences, self._sentences = self._sentences, []
            assert self._expectation is not None
            await self._play_line(sentences, self._expectation)
            if not self._sentences:
                self._is_idle.set()

    async def _play_line(self, sentences: list[str], expectation: Expectation) -> None:
        turn_index = self._turn_index
        if expectation.topic != Topic.ENDED:
            sentences = [
                *(text for text in self._unheard_disclosures if text not in sentences),
                *sentences,
            ]
        self._transcript.publish_partial(Speaker.AGENT, " ".join(sentences))
        speech = await self._connection.speak_text(
            sentences,
            voice=self._voice,
            expected_reply=expectation.kind,
            silence_timeout_sec=expectation.silence_timeout_seconds,
            interruptible=expectation.topic not in UNINTERRUPTIBLE_TOPICS,
        )
        self._transcript.add_line(
            Speaker.AGENT, speech.text, start_sec=speech.start_sec, latency_ms=speech.latency_ms
        )
        if speech.was_interrupted and turn_index == self._turn_index:
            sentences += self._sentences
            self._sentences.clear()
            self._has_sentences.clear()
        self._is_line_heard = (
            not speech.was_interrupted
            or is_last_sentence_half_played(sentences, speech.text)
            or self._heard_sentences.issuperset(sentences)
        )
        self._heard_sentences = set(sentences) if self._is_line_heard else set()
        self._unheard_disclosures = [
            text
            for text in sentences
            if speech.was_interrupted and text in self._disclosures and text not in speech.text
        ]


def is_last_sentence_half_played(sentences: Sequence[str], played_text: str) -> bool:
    unplayed_word_count = len(" ".join(sentences).split()) - len(played_text.split())
    return unplayed_word_count <= len(sentences[-1].split()) // 2
