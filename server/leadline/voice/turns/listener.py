"""Divides the customer's audio into turns. Durations count frames, so a busy loop skews none."""

import asyncio
from collections import deque
from collections.abc import Callable

from leadline.conversation.interpreter import normalize_text
from leadline.conversation.state import ReplyKind
from leadline.providers.errors import ProviderError
from leadline.providers.media import FRAME_DURATION_MS
from leadline.providers.recognition import RecognitionStream
from leadline.providers.telephony import PartialUtterance, Utterance
from leadline.voice.turns.agent_turn import AgentTurn
from leadline.voice.turns.customer_turn import CustomerTurn
from leadline.voice.turns.endpointing import PAUSE_MS, choose_timeout_ms
from leadline.voice.turns.voice_activity import HANGOVER_MS, VoiceActivityDetector

# The detector misses the first consonant of a word, so the recogniser also gets what came before.
LEADING_FRAME_COUNT = 15
# A click is reported as speech for up to the hangover.
BARGE_IN_SPEECH_MS = HANGOVER_MS + FRAME_DURATION_MS
# A shorter provisional transcript can be the start of "okay, I see".
MIN_INTERRUPTION_WORD_COUNT = 3
# A sound that has paused the agent for this long is transcribed, in case it is only noise.
NOISE_CHECK_MS = 2000
# Music or traffic hides the pause after an answer. Such a turn ends when its words stop changing.
STABLE_TEXT_MS = 3000
MAX_TURN_MS = 30_000
TRANSCRIPT_TIMEOUT_SEC = 5


class Listener:
    """The connection sets `agent_turn` while the agent speaks, and `expected_reply` before it."""

    def __init__(
        self,
        *,
        answer_time: float,
        on_event: Callable[[PartialUtterance | Utterance], None],
        on_error: Callable[[ProviderError], None],
    ) -> None:
        self.stream: RecognitionStream | None = None
        self.agent_turn: AgentTurn | None = None
        self.expected_reply: str = ReplyKind.OPEN
        self.committed_turn: CustomerTurn | None = None
        self.is_idle = asyncio.Event()
        self.is_idle.set()
        self._answer_time = answer_time
        self._on_event = on_event
        self._on_error = on_error
        self._get_time = asyncio.get_running_loop().time
        self._detector = VoiceActivityDetector()
        self._unsent_frames: deque[bytes] = deque(maxlen=LEADING_FRAME_COUNT)
        self._turn: CustomerTurn | None = None
        self._published_text = ""
        self._transcript_task: asyncio.Task[None] | None = None

    async def process_frame(self, pcm: bytes) -> None:
        if self.stream is None:
            return
        if (task := self._transcript_task) and task.done() and not task.cancelled():
            # An unexpected exception must end the call, because its turn would never end.
            task.result()
        self._unsent_frames.append(pcm)
        if self._turn and self._turn.is_closed:
            self._detector.add_silent_frame()
        else:
            self._detector.process_frame(pcm)
        if self._turn is None and self._detector.is_speech:
            self._start_turn()
        if self._turn:
            try:
                await self._advance_turn(self._turn, self.stream)
            except ProviderError as error:
                await self._handle_error(error)

    def handle_partial(self, text: str) -> None:
        turn = self._turn
        if turn and turn.timeout_ms is None and text:
            turn.update_text(text)
            if turn.has_content and text != self._published_text:
                self._publish_partial(turn, is_paused=False)

    async def update_agent_turn(self) -> None:
        """Pause the agent for a sound, stop it for words, and otherwise let it continue."""
        turn, agent_turn = self._turn, self.agent_turn
        if agent_turn is None or not agent_turn.is_interruptible:
            return
        if turn and self._is_interruption(turn):
            turn.is_noise = False
            await agent_turn.stop_playback()
        elif turn and turn.speech_ms >= BARGE_IN_SPEECH_MS and not turn.is_noise:
            await agent_turn.pause_playback()
        else:
            await agent_turn.resume_playback()

    async def finish_last_turn(self) -> None:
        """Commit words that a hang-up cut off, because they can be an opt-out."""
        turn = self._turn
        if turn and self.stream and turn.timeout_ms is None:
            turn.is_paused = True
            self._cancel_transcript()
            await self._read_transcript(turn, self.stream)
        if self._turn:
            self._end_turn(self._turn)

    def stop_listening(self) -> None:
        """Withdraw an unfinished turn, since half of a sentence must not become an answer."""
        self.stream = None
        self._cancel_transcript()
        if self._turn:
            self._turn.text = ""
            self._end_turn(self._turn)

    def _start_turn(self) -> None:
        is_overlapping = self.agent_turn is not None and not (
            self.expected_reply == ReplyKind.YES_NO and self.agent_turn.is_ending_question
        )
        self._turn = CustomerTurn(self._get_time() - self._answer_time, is_overlapping)
        self.is_idle.clear()

    async def _advance_turn(self, turn: CustomerTurn, stream: RecognitionStream) -> None:
        turn.duration_ms += FRAME_DURATION_MS
        turn.stable_ms += FRAME_DURATION_MS
        turn.is_closed |= turn.duration_ms >= MAX_TURN_MS
        if turn.is_noise and self.agent_turn is None:
            # What was said over the agent's line must not become part of the answer to it.
            turn.is_overlapping = turn.is_closed = True
        if self._detector.is_speech:
            turn.speech_ms += FRAME_DURATION_MS
            if turn.is_paused:
                turn.is_paused, turn.timeout_ms = False, None
                self._cancel_transcript()
        if not turn.is_paused:
            pcm = b"".join(self._unsent_frames)
            self._unsent_frames.clear()
            await stream.send_audio(pcm)
            if self._detector.silence_ms >= PAUSE_MS:
                turn.is_paused = True
                turn.speech_end_time = self._get_time() - self._detector.silence_ms / 1000
                self._request_transcript(turn, stream)
            elif self._is_noise_check_due(turn):
                turn.stable_ms = 0
                self._request_transcript(turn, stream)
        await self._update_turn(turn, stream)

    def _is_noise_check_due(self, turn: CustomerTurn) -> bool:
        if self._transcript_task and not self._transcript_task.done():
            return False
        if self.agent_turn is None:
            return turn.stable_ms >= STABLE_TEXT_MS
        return self.agent_turn.is_interruptible and turn.duration_ms % NOISE_CHECK_MS == 0

    def _is_interruption(self, turn: CustomerTurn) -> bool:
        word_count = len(normalize_text(turn.text).split())
        min_word_count = MIN_INTERRUPTION_WORD_COUNT if turn.timeout_ms is None else 1
        return word_count >= min_word_count and turn.has_content

    def _request_transcript(self, turn: CustomerTurn, stream: RecognitionStream) -> None:
        self._cancel_transcript()
        self._transcript_task = asyncio.create_task(self._read_transcript(turn, stream))

    def _cancel_transcript(self) -> None:
        if self._transcript_task and self._transcript_task is not asyncio.current_task():
            self._transcript_task.cancel()

    async def _read_transcript(self, turn: CustomerTurn, stream: RecognitionStream) -> None:
        request_time = self._get_time()
        try:
            text = await asyncio.wait_for(stream.read_transcript(), TRANSCRIPT_TIMEOUT_SEC)
        except TimeoutError:
            message = f"The recognition server sent no transcript in {TRANSCRIPT_TIMEOUT_SEC} s"
            return await self._handle_error(ProviderError(message))
        except ProviderError as error:
            return await self._handle_error(error)
        turn.recognition_sec = self._get_time() - request_time
        is_unchanged = text == turn.text
        turn.update_text(text)
        if not turn.is_paused and self.agent_turn:
            turn.is_noise = True
        elif not turn.is_paused:
            turn.is_closed |= is_unchanged and turn.has_content
        elif turn.has_content:
            turn.timeout_ms = choose_timeout_ms(turn.text, self.expected_reply)
            self._publish_partial(turn, is_paused=True)
        else:
            turn.timeout_ms = PAUSE_MS
        return await self._update_turn(turn, stream)

    async def _update_turn(self, turn: CustomerTurn, stream: RecognitionStream) -> None:
        await self.update_agent_turn()
        is_over = turn.timeout_ms is not None and self._detector.silence_ms >= turn.timeout_ms
        if is_over and turn is self._turn:
            stream.clear_turn()
            self._end_turn(turn)
            await self.update_agent_turn()

    def _end_turn(self, turn: CustomerTurn) -> None:
        if turn.has_content:
            turn.commit_time = self._get_time()
            self.committed_turn = turn
            self._on_event(Utterance(turn.text, turn.start_sec))
        elif self._published_text:
            self._on_event(Utterance("", turn.start_sec))
        self._turn = None
        self._published_text = ""
        self.is_idle.set()

    def _publish_partial(self, turn: CustomerTurn, *, is_paused: bool) -> None:
        self._published_text = turn.text
        self._on_event(PartialUtterance(turn.text, is_paused, turn.start_sec))

    async def _handle_error(self, error: ProviderError) -> None:
        self.stop_listening()
        self._on_error(error)
        await self.update_agent_turn()
