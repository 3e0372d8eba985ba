from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field

from leadline.conversation.state import Topic
from leadline.providers.telephony import (
    DialResult,
    HangUp,
    KeyPress,
    Silence,
    SpeechFault,
    TransferResult,
)

# A turn of None is the default reply.
Turn = str | KeyPress | Silence | SpeechFault | HangUp | None

DEFAULT_REPLIES = {
    Topic.CONNECTING: "Hello?",
    Topic.SCREENING: "Hello, who is this?",
    Topic.OPENING: "Sure, I have a few minutes.",
    Topic.HELP: "Hi, I'm interested in your services.",
    Topic.NAME: "My name is Sam Taylor.",
    Topic.PHONE_NUMBER: "It's 415 555 0123.",
    Topic.PHONE_CONFIRMATION: "Yes, that's right.",
    Topic.MEETING_OFFER: "Yes, please.",
    Topic.SLOT_CHOICE: "The first one works for me.",
    Topic.TIME_PREFERENCE: "Any time is fine.",
    Topic.SLOT_CONFIRMATION: "Yes, that's right.",
    Topic.CALLBACK_OFFER: "Yes, please.",
    Topic.CALLBACK_TIME: "Tomorrow at 3 PM.",
    Topic.PERSON_OFFER: "No, thanks.",
    Topic.OPT_OUT_CONFIRMATION: "Yes.",
    Topic.ANYTHING_ELSE: "No, that's all. Thanks.",
}
# What follows an accepted transfer.
HANDOVER_LINES = (
    ("rep", "Hi, thanks for holding. I have your details in front of me. How can I help?"),
    ("customer", "I'd like to go over the price before I decide."),
    ("rep", "Of course. I'll email you a written quote today, and we can go through it together."),
    ("customer", "That would be great. Thank you."),
    ("rep", "You're welcome. Speak soon."),
)
ASK_FOR_PERSON = "Can I speak to a person, please?"


@dataclass(frozen=True)
class Scenario:
    """How the far end of one call behaves.

    Attributes:
        replies: The customer's turns on a topic, used once each before the default reply.
            Topic.CONNECTING is the first thing heard on an outbound call.
    """

    label: str = ""
    dial_result: DialResult = DialResult.ANSWERED
    replies: Mapping[Topic, Sequence[Turn]] = field(default_factory=dict)
    transfer_result: TransferResult = TransferResult.ACCEPTED
    has_recording: bool = True
    is_transcribable: bool = True


def create_first_reply(turn: Turn) -> dict[Topic, Sequence[Turn]]:
    return {Topic.OPENING: [turn], Topic.HELP: [turn]}


DEFAULT_SCENARIO_NAME = "books_meeting"
SCENARIOS = {
    DEFAULT_SCENARIO_NAME: Scenario("Answers and books a meeting"),
    "declines_meeting": Scenario(
        "Answers and declines a meeting", replies={Topic.MEETING_OFFER: ["No, thanks."]}
    ),
    "asks_product_question": Scenario(
        "Asks about the product, then books",
        replies={Topic.MEETING_OFFER: ["How long is the warranty?"]},
    ),
    "asks_for_person": Scenario(
        "Asks for a person", replies={Topic.MEETING_OFFER: [ASK_FOR_PERSON]}
    ),
    "transfer_failed": Scenario(
        "Asks for a person, who misses the call",
        replies={Topic.MEETING_OFFER: [ASK_FOR_PERSON]},
        transfer_result=TransferResult.NO_ANSWER,
    ),
    "asks_for_callback": Scenario(
        "Asks to be called back",
        replies=create_first_reply("I'm driving, can you call me back later?"),
    ),
    "not_interested": Scenario(
        "Is not interested", replies=create_first_reply("No thanks, I'm not interested.")
    ),
    "opts_out": Scenario("Opts out", replies=create_first_reply("Please stop calling me.")),
    "objects_to_recording": Scenario(
        "Objects to the recording", replies=create_first_reply("Please don't record me.")
    ),
    "hangs_up": Scenario("Hangs up part-way", replies={Topic.QUESTION: [None, HangUp()]}),
    "no_answer": Scenario("No answer", dial_result=DialResult.NO_ANSWER),
    "voicemail": Scenario(
        "Voicemail",
        replies={
            Topic.CONNECTING: ["I can't take your call. Please leave a message after the tone."]
        },
    ),
    "invalid_number": Scenario("Number rejected", dial_result=DialResult.INVALID_NUMBER),
    "provider_fault": Scenario("Phone line fault", dial_result=DialResult.PROVIDER_FAULT),
    "recording_failed": Scenario("Books, but the recording fails", has_recording=False),
    "transcript_failed": Scenario("Books, but the transcript fails", is_transcribable=False),
}
