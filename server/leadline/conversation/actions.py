"""Outputs of the engine. No action names a lead, so each applies only to the call's own."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum

from leadline.conversation.configuration import Answer

SLOT_SEARCH_PERIOD = timedelta(days=14)


class Outcome(StrEnum):
    QUALIFIED = "qualified"
    NOT_QUALIFIED = "not_qualified"
    MEETING_BOOKED = "meeting_booked"
    TRANSFERRED = "transferred"
    CALLBACK = "callback"
    NOT_INTERESTED = "not_interested"
    OPTED_OUT = "opted_out"
    WRONG_NUMBER = "wrong_number"
    VOICEMAIL = "voicemail"
    INCOMPLETE = "incomplete"


@dataclass(frozen=True)
class SaveAnswer:
    """Replaces this call's earlier answer to the same question."""

    answer: Answer


@dataclass(frozen=True)
class SaveName:
    name: str


@dataclass(frozen=True)
class SavePhoneNumber:
    """Gives a withheld caller a lead. Precedes every other action that needs one."""

    phone: str


@dataclass(frozen=True)
class RecordUnansweredQuestion:
    text: str


@dataclass(frozen=True)
class DiscardRecording:
    pass


@dataclass(frozen=True)
class AddToDoNotCallList:
    """`phone` is empty for the call's own number; a withheld caller dictates one (E.164)."""

    is_wrong_number: bool = False
    phone: str = ""


@dataclass(frozen=True)
class CancelMeeting:
    """Cancels the meeting that was booked in this call."""


@dataclass(frozen=True)
class FindFreeSlots:
    """Read-only. Result: FreeSlotsFound, for SLOT_SEARCH_PERIOD from `starts_from`."""

    starts_from: datetime


@dataclass(frozen=True)
class FindRepresentative:
    """Read-only. Result: RepresentativeFound or NoRepresentativeFound."""


@dataclass(frozen=True)
class BookMeeting:
    """Result: MeetingBooked or BookingRefused."""

    starts_at: datetime


@dataclass(frozen=True)
class MoveMeeting:
    """Reschedules the meeting booked in this call. Result: MeetingBooked or BookingRefused."""

    starts_at: datetime


@dataclass(frozen=True)
class ScheduleCallback:
    """Result: CallbackScheduled.

    Attributes:
        at: The requested time, or None to leave the choice to the follow-up policy.
        is_for_person: The customer expects a team member, not the agent, to call.
    """

    at: datetime | None
    is_for_person: bool = False


@dataclass(frozen=True)
class TransferCall:
    """Runs after the step's speech has played. Result: TransferAccepted or TransferFailed."""

    reason: str


@dataclass(frozen=True)
class EndCall:
    """Hangs up after the step's speech has played."""

    outcome: Outcome


Write = (
    SaveAnswer
    | SaveName
    | SavePhoneNumber
    | RecordUnansweredQuestion
    | DiscardRecording
    | AddToDoNotCallList
    | CancelMeeting
)
Query = FindFreeSlots | FindRepresentative
Request = Query | BookMeeting | MoveMeeting | ScheduleCallback | TransferCall | EndCall
Action = Write | Request


class MarkerType(StrEnum):
    ANSWER_SAVED = "answer_saved"
    KNOWLEDGE_CITED = "knowledge_cited"
    TRANSFER_REQUESTED = "transfer_requested"
    MEETING_BOOKED = "meeting_booked"
    CALLBACK_SCHEDULED = "callback_scheduled"
    OPTED_OUT = "opted_out"
    CALL_ENDED = "call_ended"


@dataclass(frozen=True)
class Marker:
    """An annotation between transcript lines.

    Attributes:
        detail: The answer's value, the cited file's name, the transfer reason, the spoken time
            of a meeting or callback, or the outcome.
        question_id: Set for ANSWER_SAVED.
    """

    type: MarkerType
    detail: str = ""
    question_id: str = ""
