"""Collects the speech, actions and next state of one engine step."""

from dataclasses import dataclass, field, replace
from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

from leadline.conversation.actions import EndCall, Marker, MarkerType, Outcome, Request, Write
from leadline.conversation.configuration import CallConfiguration
from leadline.conversation.phrases import Phrase
from leadline.conversation.prompts import render_variant
from leadline.conversation.state import (
    ConversationState,
    Note,
    NoteKind,
    Topic,
    get_call_result,
    get_spoken_zone,
)

MAX_NOTE_LENGTH = 200


@dataclass(frozen=True)
class Step:
    """The caller applies `writes`, speaks `sentences`, then executes `request`.

    Attributes:
        adaptable_sentence: The one of `sentences` that a language model may reword, or "".
    """

    state: ConversationState
    sentences: tuple[str, ...] = ()
    writes: tuple[Write, ...] = ()
    markers: tuple[Marker, ...] = ()
    request: Request | None = None
    adaptable_sentence: str = ""


@dataclass
class Reply:
    """A mutable draft of a Step, private to one call of `run_step`."""

    configuration: CallConfiguration
    state: ConversationState
    now: datetime
    sentences: list[str] = field(default_factory=list)
    writes: list[Write] = field(default_factory=list)
    markers: list[Marker] = field(default_factory=list)
    request: Request | None = None
    adaptable_sentence: str = ""

    @property
    def zone(self) -> ZoneInfo:
        return get_spoken_zone(self.configuration, self.state)

    def update_state(self, **changes: Any) -> None:
        self.state = replace(self.state, **changes)

    def has_used_phrase(self, phrase: Phrase) -> bool:
        return phrase.name in self.state.used_phrases

    def add_phrase(self, phrase: Phrase, **values: str) -> list[str]:
        """Speak the next variant of `phrase` and return its sentences."""
        variant = phrase.value[self.state.used_phrases.count(phrase.name) % len(phrase.value)]
        sentences = render_variant(variant, self.configuration, **values)
        self.sentences += sentences
        self.update_state(used_phrases=(*self.state.used_phrases, phrase.name))
        return sentences

    def add_acknowledgement(self, phrase: Phrase) -> None:
        """Speak `phrase` unless the reply already starts with something."""
        if not self.sentences:
            self.add_phrase(phrase)

    def make_repeatable(self, sentences: list[str]) -> None:
        self.update_state(repeatable_sentences=(*self.state.repeatable_sentences, *sentences))

    def set_topic(self, topic: Topic, question_id: str = "") -> None:
        if (topic, question_id) != (self.state.topic, self.state.question_id):
            self.update_state(topic=topic, question_id=question_id, retry_count=0, repeat_count=0)

    def add_prompt(self, topic: Topic, phrase: Phrase, **values: str) -> None:
        self.set_topic(topic)
        self.add_phrase(phrase, **values)

    def use_retry(self) -> bool:
        """Return whether the current prompt still had its one clarification, and consume it."""
        self.update_state(retry_count=self.state.retry_count + 1)
        return self.state.retry_count == 1

    def add_note(self, kind: NoteKind, text: str) -> None:
        note = Note(kind, text[:MAX_NOTE_LENGTH])
        if note not in self.state.notes:
            self.update_state(notes=(*self.state.notes, note))

    def set_request(self, request: Request) -> None:
        self.request = request
        self.set_topic(Topic.PENDING)

    def end_call(self, outcome: Outcome | None = None, *, is_finished: bool = True) -> None:
        self.update_state(
            topic=Topic.ENDED, outcome=outcome or self.state.outcome, is_finished=is_finished
        )
        self.request = EndCall(get_call_result(self.configuration, self.state).outcome)
        self.markers.append(Marker(MarkerType.CALL_ENDED, self.request.outcome))

    def say_goodbye(self, outcome: Outcome | None = None, *, is_finished: bool = True) -> None:
        self.add_phrase(Phrase.GOODBYE_INBOUND if self.configuration.is_inbound else Phrase.GOODBYE)
        self.end_call(outcome, is_finished=is_finished)

    def build_step(self) -> Step:
        if self.sentences:
            self.update_state(last_prompt=self.sentences[-1])
        return Step(
            state=self.state,
            sentences=tuple(self.sentences),
            writes=tuple(self.writes),
            markers=tuple(self.markers),
            request=self.request,
            adaptable_sentence=self.adaptable_sentence,
        )
