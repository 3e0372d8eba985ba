"""The settings of one call, fixed when the call starts."""

from dataclasses import dataclass
from enum import StrEnum
from zoneinfo import ZoneInfo

BASE_TURN_LIMIT = 50
TURNS_PER_QUESTION = 3


class Direction(StrEnum):
    INBOUND = "inbound"
    OUTBOUND = "outbound"


class AnswerType(StrEnum):
    YES_NO = "yes_no"
    NUMBER = "number"
    TEXT = "text"


@dataclass(frozen=True)
class Question:
    id: str
    text: str
    answer_type: AnswerType = AnswerType.TEXT
    required: bool = False
    qualifying: bool = False
    accepted_answer: str = ""


@dataclass(frozen=True)
class Answer:
    """`value` is "Yes" or "No", a number such as "1,200" or "$180", or the customer's words."""

    question_id: str
    value: str
    at_second: int = 0


@dataclass(frozen=True)
class CallConfiguration:
    """Everything that the engine knows about the business, the agent and the customer.

    Attributes:
        time_zone: IANA zone in which times are spoken and understood; the lead's, if known.
        region: ISO country code for parsing a dictated national number.
        lead_name: Empty if unknown. Never spoken on an inbound call.
        is_number_known: False for an inbound call from a withheld number.
        previous_answers: The lead's stored answers. Ignored on an inbound call.
        has_upcoming_meeting: Suppresses the unprompted meeting offer on an outbound call.
    """

    business_name: str
    agent_name: str
    time_zone: str
    direction: Direction = Direction.OUTBOUND
    greeting: str = ""
    instructions: str = ""
    transfer_rules: str = ""
    questions: tuple[Question, ...] = ()
    region: str = "US"
    lead_name: str = ""
    is_number_known: bool = True
    previous_answers: tuple[Answer, ...] = ()
    has_upcoming_meeting: bool = False

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)

    @property
    def is_inbound(self) -> bool:
        return self.direction == Direction.INBOUND

    @property
    def turn_limit(self) -> int:
        """The number of customer turns after which the engine ends the call."""
        return BASE_TURN_LIMIT + TURNS_PER_QUESTION * len(self.questions)

    def get_question(self, question_id: str) -> Question | None:
        return next((question for question in self.questions if question.id == question_id), None)
