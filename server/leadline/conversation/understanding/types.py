from dataclasses import dataclass
from datetime import datetime

from leadline.conversation.configuration import Answer
from leadline.conversation.interpreter import Greeting, Intent, TimeExpression
from leadline.conversation.phrases import Phrase
from leadline.conversation.retrieval import KnowledgeAnswer

# Intents that redirect the call, the strongest first.
COMMAND_INTENTS = (
    Intent.OPT_OUT,
    Intent.WRONG_NUMBER,
    Intent.REQUEST_HUMAN,
    Intent.CALLBACK_REQUEST,
    Intent.NOT_INTERESTED,
    Intent.BOOK_MEETING,
    Intent.GOODBYE,
    Intent.REPEAT_REQUEST,
)


@dataclass(frozen=True)
class ProductQuestion:
    text: str
    answer: KnowledgeAnswer | None


@dataclass(frozen=True)
class TimeReply:
    """What an utterance says about when to meet or call.

    Attributes:
        exclusions: Times that do not suit: "I can't do Thursday".
        slot: The offered slot that the customer picked.
    """

    preference: TimeExpression | None = None
    exclusions: tuple[TimeExpression, ...] = ()
    slot: datetime | None = None
    is_flexible: bool = False

    def __bool__(self) -> bool:
        return bool(self.preference or self.exclusions or self.slot or self.is_flexible)


@dataclass(frozen=True)
class Understanding:
    """One interpreted customer turn.

    Attributes:
        command: One of COMMAND_INTENTS, or None.
        asides: Replies to questions about the call itself, such as "Who is this?".
        time_zone: IANA zone that the customer named, in which `time` is expressed, or "".
        transfer_reason: Set when the utterance meets a transfer rule.
        is_reluctant: Resembles a wish to end the call, without being a clear one.
        is_cancellation: Withdraws from the booking in progress: "Never mind".
        is_meeting_cancellation: Asks to cancel the meeting booked in this call.
        is_continuation: Continues the previous turn, and is no reply to the current prompt.
        is_certain: False if nothing that the engine can act on was recognised.
    """

    text: str = ""
    greeting: Greeting = Greeting.HUMAN
    command: Intent | None = None
    yes_no: bool | None = None
    answers: tuple[Answer, ...] = ()
    questions: tuple[ProductQuestion, ...] = ()
    asides: tuple[Phrase, ...] = ()
    time: TimeReply = TimeReply()
    time_zone: str = ""
    name: str = ""
    digits: str = ""
    need: str = ""
    objection: str = ""
    transfer_reason: str = ""
    is_possible_opt_out: bool = False
    is_possible_wrong_number: bool = False
    is_lead_deceased: bool = False
    is_reluctant: bool = False
    is_salutation: bool = False
    is_refusal: bool = False
    is_unknown: bool = False
    is_hold_request: bool = False
    is_question_announced: bool = False
    is_cancellation: bool = False
    is_meeting_cancellation: bool = False
    is_recording_objection: bool = False
    has_payment_details: bool = False
    is_continuation: bool = False
    is_certain: bool = True
