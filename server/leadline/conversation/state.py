"""The immutable state of a conversation, and what follows from it."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from zoneinfo import ZoneInfo

from leadline.conversation.actions import Outcome, ScheduleCallback
from leadline.conversation.configuration import Answer, CallConfiguration, Question
from leadline.conversation.interpreter import TimeExpression
from leadline.conversation.qualification import (
    Qualification,
    evaluate_qualification,
    is_answer_accepted,
)

SILENCE_TIMEOUT_SECONDS = 7
HOLD_TIMEOUT_SECONDS = 30


class Topic(StrEnum):
    """What the agent asked last."""

    CONNECTING = "connecting"
    SCREENING = "screening"
    OPENING = "opening"
    HELP = "help"
    NAME = "name"
    PHONE_NUMBER = "phone_number"
    PHONE_CONFIRMATION = "phone_confirmation"
    QUESTION = "question"
    MEETING_OFFER = "meeting_offer"
    SLOT_CHOICE = "slot_choice"
    TIME_PREFERENCE = "time_preference"
    SLOT_CONFIRMATION = "slot_confirmation"
    CALLBACK_OFFER = "callback_offer"
    CALLBACK_TIME = "callback_time"
    PERSON_OFFER = "person_offer"
    OPT_OUT_CONFIRMATION = "opt_out_confirmation"
    WRONG_NUMBER_CONFIRMATION = "wrong_number_confirmation"
    ANYTHING_ELSE = "anything_else"
    PENDING = "pending"
    ENDED = "ended"


BOOKING_TOPICS = frozenset(
    {Topic.MEETING_OFFER, Topic.SLOT_CHOICE, Topic.TIME_PREFERENCE, Topic.SLOT_CONFIRMATION}
)


class ReplyKind(StrEnum):
    NONE = "none"
    OPEN = "open"
    YES_NO = "yes_no"
    NUMBER = "number"
    TEXT = "text"
    NAME = "name"
    PHONE_NUMBER = "phone_number"
    CHOICE = "choice"
    TIME = "time"


REPLY_KINDS = {
    Topic.OPENING: ReplyKind.YES_NO,
    Topic.NAME: ReplyKind.NAME,
    Topic.PHONE_NUMBER: ReplyKind.PHONE_NUMBER,
    Topic.PHONE_CONFIRMATION: ReplyKind.YES_NO,
    Topic.MEETING_OFFER: ReplyKind.YES_NO,
    Topic.SLOT_CHOICE: ReplyKind.CHOICE,
    Topic.TIME_PREFERENCE: ReplyKind.TIME,
    Topic.SLOT_CONFIRMATION: ReplyKind.YES_NO,
    Topic.CALLBACK_OFFER: ReplyKind.YES_NO,
    Topic.CALLBACK_TIME: ReplyKind.TIME,
    Topic.PERSON_OFFER: ReplyKind.YES_NO,
    Topic.OPT_OUT_CONFIRMATION: ReplyKind.YES_NO,
    Topic.WRONG_NUMBER_CONFIRMATION: ReplyKind.YES_NO,
    Topic.ANYTHING_ELSE: ReplyKind.YES_NO,
    Topic.PENDING: ReplyKind.NONE,
    Topic.ENDED: ReplyKind.NONE,
}


class PhonePurpose(StrEnum):
    """Why a withheld caller is asked for a number, and so what resumes afterwards."""

    CONTACT = "contact"
    BOOKING = "booking"
    CALLBACK = "callback"
    OPT_OUT = "opt_out"


class TransferTrigger(StrEnum):
    REQUEST = "request"
    QUALIFIED = "qualified"
    RULE = "rule"
    MISUNDERSTANDING = "misunderstanding"
    SPEECH_FAULT = "speech_fault"


class NoteKind(StrEnum):
    NEED = "need"
    OBJECTION = "objection"
    ANSWERED_QUESTION = "answered_question"
    UNANSWERED_QUESTION = "unanswered_question"


@dataclass(frozen=True)
class Note:
    kind: NoteKind
    text: str


@dataclass(frozen=True)
class Booking:
    """A search for a meeting time that is in progress."""

    preference: TimeExpression | None = None
    exclusions: tuple[TimeExpression, ...] = ()
    offered_slots: tuple[datetime, ...] = ()
    rejected_slots: tuple[datetime, ...] = ()
    selected_slot: datetime | None = None
    search_count: int = 0


@dataclass(frozen=True)
class ConversationState:
    """`ConversationState()` is the state before the call is answered.

    Attributes:
        retry_count: Clarifications of the current prompt.
        repeat_count: Times that the current prompt was asked again, for any reason.
        unclear_count: Consecutive turns that were not understood.
        used_phrases: Names of the phrases spoken so far, for rotating their variants.
        repeatable_sentences: The last reply's statements, for "say that again".
        stated_time_zone: IANA zone that the customer named, or "".
    """

    topic: Topic = Topic.CONNECTING
    question_id: str = ""
    answers: tuple[Answer, ...] = ()
    skipped_question_ids: tuple[str, ...] = ()
    notes: tuple[Note, ...] = ()

    turn_count: int = 0
    retry_count: int = 0
    repeat_count: int = 0
    unclear_count: int = 0
    silence_count: int = 0
    is_on_hold: bool = False
    used_phrases: tuple[str, ...] = ()
    repeatable_sentences: tuple[str, ...] = ()
    last_prompt: str = ""

    has_person_spoken: bool = False
    is_recording_discarded: bool = False
    is_opt_out_unconfirmed: bool = False
    caller_name: str = ""
    phone: str = ""
    dictated_digits: str = ""
    phone_purpose: PhonePurpose | None = None
    stated_time_zone: str = ""

    booking: Booking | None = None
    is_meeting_declined: bool = False
    meeting_at: datetime | None = None
    representative_name: str = ""

    transfer_trigger: TransferTrigger | None = None
    transfer_reason: str = ""
    transfer_count: int = 0
    callback: ScheduleCallback | None = None

    outcome: Outcome | None = None
    is_finished: bool = False


@dataclass(frozen=True)
class Expectation:
    topic: Topic
    kind: ReplyKind
    question: Question | None
    slots: tuple[datetime, ...]
    silence_timeout_seconds: int


@dataclass(frozen=True)
class CallResult:
    """How a call went, whoever ended it.

    Attributes:
        is_contact: A person spoke or pressed a key.
        is_finished: False if the call dropped before the end of the questionnaire.
    """

    outcome: Outcome
    is_contact: bool
    is_finished: bool


def get_expectation(configuration: CallConfiguration, state: ConversationState) -> Expectation:
    question = get_current_question(configuration, state)
    is_waiting = state.is_on_hold or state.topic == Topic.SCREENING
    return Expectation(
        topic=state.topic,
        kind=(
            ReplyKind(question.answer_type)
            if question
            else REPLY_KINDS.get(state.topic, ReplyKind.OPEN)
        ),
        question=question,
        slots=state.booking.offered_slots if state.booking else (),
        silence_timeout_seconds=HOLD_TIMEOUT_SECONDS if is_waiting else SILENCE_TIMEOUT_SECONDS,
    )


def get_spoken_zone(configuration: CallConfiguration, state: ConversationState) -> ZoneInfo:
    """Return the zone in which times are spoken and understood."""
    return ZoneInfo(state.stated_time_zone or configuration.time_zone)


def get_current_question(
    configuration: CallConfiguration, state: ConversationState
) -> Question | None:
    return configuration.get_question(state.question_id) if state.topic == Topic.QUESTION else None


def get_answer_values(configuration: CallConfiguration, state: ConversationState) -> dict[str, str]:
    """Return the latest value by question ID. Caller ID unlocks no stored answer."""
    stored = () if configuration.is_inbound else configuration.previous_answers
    return {answer.question_id: answer.value for answer in (*stored, *state.answers)}


def get_qualification(configuration: CallConfiguration, state: ConversationState) -> Qualification:
    return evaluate_qualification(configuration.questions, get_answer_values(configuration, state))


def list_open_questions(
    configuration: CallConfiguration, state: ConversationState
) -> list[Question]:
    """Return the questions still to ask. A stored answer that was a miss is asked again."""
    values = get_answer_values(configuration, state)
    closed_ids = {*state.skipped_question_ids, *(answer.question_id for answer in state.answers)}
    return [
        question
        for question in configuration.questions
        if question.id not in closed_ids
        and not (question.id in values and is_answer_accepted(question, values[question.id]))
    ]


def get_selected_slot(state: ConversationState) -> datetime:
    if state.booking is None or state.booking.selected_slot is None:
        raise ValueError(f"No slot is selected in topic {state.topic}.")
    return state.booking.selected_slot


def has_lead(configuration: CallConfiguration, state: ConversationState) -> bool:
    return configuration.is_number_known or bool(state.phone)


def get_call_result(configuration: CallConfiguration, state: ConversationState) -> CallResult:
    outcome = state.outcome or Outcome.INCOMPLETE
    if state.meeting_at and outcome in (Outcome.INCOMPLETE, Outcome.CALLBACK):
        outcome = Outcome.MEETING_BOOKED
    if state.is_opt_out_unconfirmed and outcome == Outcome.INCOMPLETE:
        # The customer may have asked for calls to stop, so the lead is not dialled again.
        return CallResult(Outcome.NOT_INTERESTED, is_contact=True, is_finished=True)
    is_contact = state.has_person_spoken and outcome != Outcome.VOICEMAIL
    is_finished = is_contact and (
        state.is_finished or bool(state.meeting_at) or not list_open_questions(configuration, state)
    )
    if outcome == Outcome.INCOMPLETE and is_contact:
        if get_qualification(configuration, state).is_qualified:
            outcome = Outcome.QUALIFIED
        elif is_finished:
            outcome = Outcome.NOT_QUALIFIED
    return CallResult(outcome, is_contact, is_finished)
