"""Drives the conversation engine, for real calls and test conversations alike."""

import asyncio
from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Protocol

from leadline.conversation.actions import Action, EndCall, Marker, Query
from leadline.conversation.configuration import CallConfiguration
from leadline.conversation.engine import EngineInput, run_step
from leadline.conversation.events import ActionResult, LineEvent, Utterance
from leadline.conversation.interpreter import classify_intent
from leadline.conversation.reply import Step
from leadline.conversation.retrieval import KnowledgeIndex
from leadline.conversation.state import (
    CallResult,
    ConversationState,
    Expectation,
    Topic,
    get_call_result,
    get_expectation,
)
from leadline.conversation.understanding.utterances import understand_utterance
from leadline.providers.language_model import LanguageModel
from leadline.voice.model_interpretation import interpret_with_model
from leadline.voice.model_phrasing import Phrasing

# How long a product question waits for an index that is still being built.
KNOWLEDGE_TIMEOUT_SECONDS = 3

PendingKnowledge = asyncio.Future[KnowledgeIndex | None]


class ActionExecutor(Protocol):
    async def execute_action(self, action: Action) -> ActionResult | None:
        """Apply `action` to this call's lead and return the result that its docstring names.

        TransferCall and EndCall first wait until the queued speech has played.
        """

    async def speak_sentence(self, sentence: str) -> None:
        """Queue `sentence` for playback and return at once."""

    async def add_marker(self, marker: Marker) -> None: ...


@dataclass(frozen=True)
class PreparedTurn:
    """A reply that has been computed but has had no effect yet.

    Attributes:
        steps: The engine's steps up to the first request that has a side effect.
        first_clause: The start of `phrasing`, which replaces the adaptable sentence.
    """

    event: Utterance | LineEvent
    previous_state: ConversationState
    steps: tuple[Step, ...]
    phrasing: Phrasing | None = None
    first_clause: str = ""

    @property
    def sentences(self) -> tuple[str, ...]:
        """The speech that is known so far, for synthesis ahead of the commit."""
        replaced = self.steps[0].adaptable_sentence if self.phrasing else None
        return tuple(
            self.first_clause if sentence == replaced else sentence
            for step in self.steps
            for sentence in step.sentences
        )

    def discard(self) -> None:
        if self.phrasing:
            self.phrasing.cancel()


class Dialogue:
    def __init__(
        self,
        configuration: CallConfiguration,
        executor: ActionExecutor,
        *,
        knowledge: KnowledgeIndex | PendingKnowledge | None = None,
        language_model: LanguageModel | None = None,
        state: ConversationState | None = None,
        clock: Callable[[], datetime] = lambda: datetime.now(UTC),
    ) -> None:
        self.configuration = configuration
        self.state = state or ConversationState()
        self._executor = executor
        self._knowledge = knowledge
        self._language_model = language_model
        self._clock = clock
        self._commit_lock = asyncio.Lock()
        # The first use in a process loads the classifier, which must not delay a reply.
        classify_intent("hello")

    @property
    def expectation(self) -> Expectation:
        return get_expectation(self.configuration, self.state)

    @property
    def is_ended(self) -> bool:
        return self.state.topic == Topic.ENDED

    @property
    def result(self) -> CallResult:
        return get_call_result(self.configuration, self.state)

    async def handle_event(self, event: Utterance | LineEvent) -> None:
        await self.commit_turn(await self.prepare_turn(event))

    async def prepare_turn(self, event: Utterance | LineEvent) -> PreparedTurn:
        """Compute the reply to `event`. Only read-only actions run, so it is safe to cancel."""
        state = self.state
        engine_input = (
            await self._interpret_utterance(event, state) if isinstance(event, Utterance) else event
        )
        steps = await self._run_steps(state, engine_input)
        draft = steps[0].adaptable_sentence
        has_instructions = bool(self.configuration.instructions.strip())
        if not (
            self._language_model and has_instructions and draft and isinstance(event, Utterance)
        ):
            return PreparedTurn(event, state, steps)
        phrasing = Phrasing(self._language_model, self.configuration, event.text, draft)
        try:
            first_clause = await phrasing.read_clause()
        except asyncio.CancelledError:
            phrasing.cancel()
            raise
        return PreparedTurn(event, state, steps, phrasing, first_clause or draft)

    async def commit_turn(self, turn: PreparedTurn) -> None:
        """Apply `turn`, and continue until the customer's next turn or the end of the call.

        Commits run one at a time. A turn prepared before an earlier commit is prepared again.
        """
        async with self._commit_lock:
            if turn.previous_state is not self.state:
                turn.discard()
                turn = await self.prepare_turn(turn.event)
            steps = turn.steps
            try:
                while True:
                    for step in steps:
                        await self._apply_step(step, turn)
                    request = steps[-1].request
                    if request is None:
                        return
                    if isinstance(request, EndCall):
                        await self._executor.execute_action(request)
                        return
                    steps = await self._run_steps(self.state, await self._execute_request(request))
            finally:
                turn.discard()

    async def _interpret_utterance(
        self, utterance: Utterance, state: ConversationState
    ) -> EngineInput:
        configuration, now = self.configuration, self._clock()
        knowledge = self._get_loaded_knowledge()
        built_in = understand_utterance(configuration, state, utterance, now, knowledge)
        if built_in.questions and knowledge is None and isinstance(self._knowledge, asyncio.Future):
            await asyncio.wait([self._knowledge], timeout=KNOWLEDGE_TIMEOUT_SECONDS)
            knowledge = self._get_loaded_knowledge()
            built_in = understand_utterance(configuration, state, utterance, now, knowledge)
        if built_in.is_certain or self._language_model is None:
            return built_in
        return await interpret_with_model(
            self._language_model, configuration, state, utterance, built_in, knowledge
        )

    def _get_loaded_knowledge(self) -> KnowledgeIndex | None:
        if isinstance(self._knowledge, asyncio.Future):
            return self._knowledge.result() if self._knowledge.done() else None
        return self._knowledge

    async def _run_steps(self, state: ConversationState, event: EngineInput) -> tuple[Step, ...]:
        steps = [run_step(self.configuration, state, event, self._clock())]
        while isinstance(query := steps[-1].request, Query):
            result = await self._execute_request(query)
            steps.append(run_step(self.configuration, steps[-1].state, result, self._clock()))
        return tuple(steps)

    async def _execute_request(self, request: Action) -> ActionResult:
        result = await self._executor.execute_action(request)
        if result is None:
            raise TypeError(f"ActionExecutor.execute_action returned no result for {request!r}.")
        return result

    async def _apply_step(self, step: Step, turn: PreparedTurn) -> None:
        self.state = step.state
        for write in step.writes:
            await self._executor.execute_action(write)
        for marker in step.markers:
            await self._executor.add_marker(marker)
        for sentence in step.sentences:
            if turn.phrasing and step is turn.steps[0] and sentence == step.adaptable_sentence:
                await self._executor.speak_sentence(turn.first_clause)
                while clause := await turn.phrasing.read_clause():
                    await self._executor.speak_sentence(clause)
            else:
                await self._executor.speak_sentence(sentence)
