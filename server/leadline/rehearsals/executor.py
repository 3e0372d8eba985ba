from uuid import UUID

from asgiref.sync import sync_to_async

from leadline.conversation import actions, events
from leadline.meetings.slots import find_lead_slots


class RehearsalExecutor:
    """Reads real free slots, writes nothing, and lets every other request succeed."""

    def __init__(self, organisation_id: UUID) -> None:
        self._organisation_id = organisation_id
        self.sentences: list[str] = []
        self.markers: list[actions.Marker] = []

    async def execute_action(self, action: actions.Action) -> events.ActionResult | None:
        match action:
            case actions.FindFreeSlots():
                slots = await sync_to_async(find_lead_slots)(
                    None,
                    organisation_id=self._organisation_id,
                    starts_from=action.starts_from,
                    period=actions.SLOT_SEARCH_PERIOD,
                )
                return events.FreeSlotsFound(tuple(slots))
            case actions.BookMeeting() | actions.MoveMeeting():
                return events.MeetingBooked()
            case actions.FindRepresentative():
                return events.RepresentativeFound()
            case actions.TransferCall():
                return events.TransferAccepted()
            case actions.ScheduleCallback():
                return events.CallbackScheduled(action.at)
        return None

    async def speak_sentence(self, sentence: str) -> None:
        self.sentences.append(sentence)

    async def add_marker(self, marker: actions.Marker) -> None:
        self.markers.append(marker)
