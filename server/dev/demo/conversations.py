"""Plays a scripted customer against the real engine, without a gateway or a database."""

from dataclasses import dataclass, field, replace
from datetime import datetime

from dev.clips.recording import TimedLine
from dev.telephony.customer import ScriptedCustomer
from dev.telephony.scenarios import HANDOVER_LINES, Scenario
from leadline.conversation import actions, events
from leadline.conversation.configuration import CallConfiguration
from leadline.conversation.retrieval import KnowledgeIndex
from leadline.voice.dialogue import Dialogue

TURN_GAP_SEC = 0.6


@dataclass
class Conversation:
    """The engine's executor. It grants every request and keeps what was said.

    Markers and answers refer to a line by its index in `lines`.
    """

    free_slots: tuple[datetime, ...]
    rep_name: str
    lines: list[TimedLine] = field(default_factory=list)
    markers: list[tuple[int, actions.Marker]] = field(default_factory=list)
    meeting_starts_at: datetime | None = None
    transfer_reason: str | None = None

    async def execute_action(self, action: actions.Action) -> events.ActionResult | None:
        match action:
            case actions.FindFreeSlots():
                return events.FreeSlotsFound(self.free_slots)
            case actions.BookMeeting(starts_at):
                self.meeting_starts_at = starts_at
                return events.MeetingBooked(self.rep_name)
            case actions.FindRepresentative():
                return events.RepresentativeFound()
            case actions.TransferCall(reason):
                self.transfer_reason = reason
                for speaker, text in HANDOVER_LINES:
                    self.add_line(speaker, text)
                return events.TransferAccepted()
        return None

    async def speak_sentence(self, sentence: str) -> None:
        if self.lines and self.lines[-1].speaker == "agent":
            self.lines[-1] = replace(self.lines[-1], text=f"{self.lines[-1].text} {sentence}")
        else:
            self.add_line("agent", sentence)

    async def add_marker(self, marker: actions.Marker) -> None:
        self.markers.append((len(self.lines) - 1, marker))

    def add_line(self, speaker: str, text: str) -> None:
        start_sec = self.lines[-1].end_sec + TURN_GAP_SEC if self.lines else TURN_GAP_SEC
        self.lines.append(TimedLine(start_sec, speaker, text))

    def align_customer_line(self, start_sec: int) -> None:
        """Lengthen the earlier gaps evenly, so that a customer's line begins at `start_sec`."""
        aligned_index = max(
            index
            for index, line in enumerate(self.lines)
            if line.speaker == "customer" and line.start_sec <= start_sec
        )
        delay_sec = start_sec + 0.01 - self.lines[aligned_index].start_sec
        self.lines = [
            replace(line, start_sec=line.start_sec + delay_sec * min(index / aligned_index, 1))
            for index, line in enumerate(self.lines)
        ]


async def play_conversation(
    conversation: Conversation,
    *,
    configuration: CallConfiguration,
    scenario: Scenario,
    knowledge: KnowledgeIndex,
    started_at: datetime,
) -> Dialogue:
    dialogue = Dialogue(configuration, conversation, knowledge=knowledge, clock=lambda: started_at)
    customer = ScriptedCustomer(scenario, configuration.questions)
    await dialogue.handle_event(events.CallAnswered())
    while not dialogue.is_ended:
        reply = customer.choose_reply(conversation.lines[-1].text, dialogue.expectation.kind)
        if not isinstance(reply, str):
            break
        conversation.add_line("customer", reply)
        await dialogue.handle_event(events.Utterance(reply, len(conversation.lines) - 1))
    return dialogue
