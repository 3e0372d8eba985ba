"""Runs whole conversations through Dialogue against an in-memory executor."""

from dataclasses import dataclass, field, replace
from datetime import UTC, datetime, time, timedelta

from leadline.conversation import actions, events
from leadline.conversation.state import get_answer_values, get_qualification
from leadline.voice.dialogue import Dialogue


def get_start_time(zone):
    """Return Tuesday 12 January 2027 at 10:00 in `zone`."""
    return datetime(2027, 1, 12, 10, tzinfo=zone)


def list_weekday_slots(now):
    days = (now.date() + timedelta(days=offset) for offset in range(40))
    return [
        datetime.combine(day, time(hour, minute), now.tzinfo).astimezone(UTC)
        for day in days
        for hour in range(9, 17)
        for minute in (0, 30)
        if day.weekday() < 5
    ]


@dataclass
class RecordingExecutor:
    slots: list
    is_representative_free: bool = True
    is_transfer_accepted: bool = True
    conflict_count: int = 0
    callback_delay: timedelta = timedelta()
    actions: list = field(default_factory=list)
    markers: list = field(default_factory=list)
    sentences: list = field(default_factory=list)
    meetings: list = field(default_factory=list)

    async def speak_sentence(self, sentence):
        self.sentences.append(sentence)

    async def add_marker(self, marker):
        self.markers.append(marker)

    async def execute_action(self, action):
        self.actions.append(action)
        match action:
            case actions.FindFreeSlots(start):
                end = start + actions.SLOT_SEARCH_PERIOD
                return events.FreeSlotsFound(tuple(s for s in self.slots if start <= s < end))
            case actions.FindRepresentative() if self.is_representative_free:
                return events.RepresentativeFound()
            case actions.FindRepresentative():
                return events.NoRepresentativeFound()
            case actions.TransferCall() if self.is_transfer_accepted:
                return events.TransferAccepted()
            case actions.TransferCall():
                return events.TransferFailed()
            case actions.BookMeeting() | actions.MoveMeeting():
                return self._book(action)
            case actions.CancelMeeting():
                self.meetings.pop()
            case actions.ScheduleCallback(at):
                return events.CallbackScheduled(at and at + self.callback_delay)
        return None

    def _book(self, action):
        self.slots.remove(action.starts_at)
        if self.conflict_count:
            self.conflict_count -= 1
            return events.BookingRefused()
        if isinstance(action, actions.MoveMeeting):
            self.meetings.pop()
        self.meetings.append(action.starts_at)
        return events.MeetingBooked("Daniel Reyes")


class SimulatedCall:
    """`options` override fields of the business's configuration or of the executor."""

    def __init__(self, business, language_model=None, **options):
        executor_options = {
            name: options.pop(name)
            for name in list(options)
            if name in RecordingExecutor.__dataclass_fields__
        }
        self.configuration = replace(business.configuration, **options)
        self.now = get_start_time(self.configuration.zone)
        self.executor = RecordingExecutor(
            **{"slots": list_weekday_slots(self.now), **executor_options}
        )
        self.dialogue = Dialogue(
            self.configuration,
            self.executor,
            knowledge=business.knowledge,
            language_model=language_model,
            clock=lambda: self.now,
        )
        self.replies = []

    async def play(self, *turns):
        """Send each turn: text for an utterance, or an event."""
        for turn in turns:
            spoken_count = len(self.executor.sentences)
            is_text = isinstance(turn, str)
            await self.dialogue.handle_event(events.Utterance(turn) if is_text else turn)
            self.replies.append(" ".join(self.executor.sentences[spoken_count:]))
        return self

    @property
    def last_reply(self):
        return self.replies[-1]

    @property
    def outcome(self):
        return self.dialogue.result.outcome

    @property
    def answers(self):
        return get_answer_values(self.configuration, self.dialogue.state)

    @property
    def qualification(self):
        return get_qualification(self.configuration, self.dialogue.state)

    @property
    def meetings(self):
        """The booked meetings in the customer's zone, such as "Thu 14 15:00"."""
        return [self.format_time(start) for start in self.executor.meetings]

    def format_time(self, moment):
        return f"{moment.astimezone(self.configuration.zone):%a %d %H:%M}"

    def list_actions(self, action_type):
        return [action for action in self.executor.actions if isinstance(action, action_type)]


async def run_call(business, *turns, **options):
    """Answer a call, let the agent open it, then play `turns`."""
    return await SimulatedCall(business, **options).play(events.CallAnswered(), *turns)
