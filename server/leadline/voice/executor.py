"""Carries out the conversation engine's actions for one live call."""

import asyncio
import logging
from collections.abc import Callable
from datetime import datetime
from functools import partial
from typing import TypeVar
from uuid import uuid4

from leadline.calls import bookings, customer_requests, transfers
from leadline.calls.answers import record_contact, save_answer
from leadline.calls.models import TransferStatus
from leadline.conversation import actions, events
from leadline.conversation.highlights import build_highlights
from leadline.conversation.payment import redact_card_numbers
from leadline.conversation.question_labels import get_question_label
from leadline.leads.do_not_call import add_do_not_call_entry
from leadline.leads.models import DoNotCallReason
from leadline.providers.errors import ProviderError
from leadline.providers.language_model import LanguageModel
from leadline.providers.telephony import TelephonyProvider, TransferResult
from leadline.voice.call_setup import CallSetup
from leadline.voice.database import OUTAGE_ERRORS, Database, WriteQueue
from leadline.voice.dialogue import Dialogue, PendingKnowledge
from leadline.voice.live_transcript import LiveTranscript
from leadline.voice.playback import Playback

logger = logging.getLogger(__name__)

Result = TypeVar("Result")

# The longest that a customer waits in silence for the database before the agent carries on.
DATABASE_WAIT_SEC = 4
TRANSFER_STATUSES = {
    TransferResult.ACCEPTED: TransferStatus.ACCEPTED,
    TransferResult.CALLER_HUNG_UP: TransferStatus.CANCELLED,
}


class CallExecutor:
    """Writes are queued and never delay a reply. A request that needs them waits for them."""

    def __init__(
        self,
        setup: CallSetup,
        *,
        provider: TelephonyProvider,
        database: Database,
        writes: WriteQueue,
        transcript: LiveTranscript,
        playback: Playback,
        knowledge: PendingKnowledge | None,
        language_model: LanguageModel | None,
    ) -> None:
        self.dialogue = Dialogue(
            setup.configuration, self, knowledge=knowledge, language_model=language_model
        )
        self.is_disconnected = False
        self._setup = setup
        self._call = setup.call
        self._provider = provider
        self._database = database
        self._writes = writes
        self._transcript = transcript
        self._playback = playback
        self._meeting_id = uuid4()

    async def speak_sentence(self, sentence: str) -> None:
        if not self.is_disconnected:
            self._playback.queue_sentence(sentence, self.dialogue.expectation)

    async def add_marker(self, marker: actions.Marker) -> None:
        if self.is_disconnected and marker.type == actions.MarkerType.TRANSFER_REQUESTED:
            return
        question = self._setup.configuration.get_question(marker.question_id)
        prefix = f"{get_question_label(question.text)}: " if question else ""
        self._transcript.add_marker(marker.type, prefix + marker.detail)

    async def execute_action(self, action: actions.Action) -> events.ActionResult | None:
        call = self._call
        match action:
            case actions.FindFreeSlots(starts_from):
                query = partial(bookings.find_call_slots, call, starts_from=starts_from)
                return events.FreeSlotsFound(tuple(await self._run_query(query) or ()))
            case actions.FindRepresentative():
                if await self._run_query(partial(transfers.is_transfer_possible, call.id)):
                    return events.RepresentativeFound()
                return events.NoRepresentativeFound()
            case actions.BookMeeting(starts_at) | actions.MoveMeeting(starts_at):
                return await self._book_meeting(starts_at)
            case actions.ScheduleCallback():
                return await self._schedule_callback(action)
            case actions.TransferCall(reason):
                return await self._transfer_call(reason)
            case actions.EndCall():
                await self._playback.wait_until_idle()
            case actions.DiscardRecording():
                self._writes.add_write(customer_requests.mark_recording_discarded, call.id)
                await self._discard_recording()
            case _:
                self._queue_write(action)
        return None

    def _queue_write(self, action: actions.Write) -> None:
        call, add_write = self._call, self._writes.add_write
        match action:
            case actions.SaveAnswer(answer):
                add_write(
                    save_answer,
                    call.id,
                    question_id=answer.question_id,
                    value=redact_card_numbers(answer.value),
                    at_sec=answer.at_second,
                )
            case actions.SaveName(name):
                add_write(customer_requests.save_caller_name, call.id, name=name)
            case actions.SavePhoneNumber(phone):
                call.phone = phone
                add_write(customer_requests.identify_caller, call.id, phone=phone)
            case actions.RecordUnansweredQuestion(text):
                text = redact_card_numbers(text)
                add_write(customer_requests.save_unanswered_question, call.id, text=text)
            case actions.AddToDoNotCallList(is_wrong_number, phone):
                reasons = {True: DoNotCallReason.WRONG_NUMBER, False: DoNotCallReason.OPTED_OUT}
                add_write(
                    add_do_not_call_entry,
                    organisation_id=call.organisation_id,
                    phone=phone or call.phone,
                    reason=reasons[is_wrong_number],
                )
            case actions.CancelMeeting():
                add_write(bookings.cancel_call_meeting, self._meeting_id)
                self._meeting_id = uuid4()

    async def _discard_recording(self) -> None:
        try:
            await self._provider.discard_recording(self._call.id)
        except ProviderError:
            # The gateway discards the provider's copy again when the call ends.
            logger.warning("Could not stop the recording of call %s", self._call.id)

    async def _book_meeting(self, starts_at: datetime) -> events.ActionResult:
        host_name = await self._run_request(
            partial(
                bookings.book_call_meeting,
                self._call.id,
                meeting_id=self._meeting_id,
                starts_at=starts_at,
            )
        )
        return events.BookingRefused() if host_name is None else events.MeetingBooked(host_name)

    async def _schedule_callback(self, action: actions.ScheduleCallback) -> events.ActionResult:
        """In an outage the write is kept for later, and the customer is promised no time."""
        planned_times: list[datetime | None] = []

        def schedule_callback() -> None:
            planned_times.append(
                customer_requests.schedule_callback(
                    self._call.id, requested_at=action.at, is_for_person=action.is_for_person
                )
            )

        self._writes.add_write(schedule_callback)
        await self._wait_for_writes()
        return events.CallbackScheduled(planned_times[0] if planned_times else None)

    async def _transfer_call(self, reason: str) -> events.ActionResult:
        call, dialogue = self._call, self.dialogue
        self._writes.add_write(record_contact, call.id)
        await self._playback.wait_until_idle()
        create_offer = partial(
            transfers.offer_transfer,
            call.id,
            organisation_id=call.organisation_id,
            reason=reason,
            # The last highlight is the next step, which is not known yet.
            key_points=build_highlights(dialogue.configuration, dialogue.state)[:-1],
        )
        offer = None if self.is_disconnected else await self._run_request(create_offer)
        if offer is None:
            return events.TransferFailed()

        call.transferred_to_id = offer.rep_id
        try:
            result = await self._provider.transfer_call(
                call_id=call.id,
                to_number=offer.to_number,
                briefing=offer.briefing,
                voice=self._setup.voice,
            )
        except ProviderError:
            result = TransferResult.FAILED
        self._writes.add_write(
            transfers.close_transfer,
            call.id,
            transfer_id=offer.transfer_id,
            status=TRANSFER_STATUSES.get(result, TransferStatus.MISSED),
            at_sec=self._transcript.get_elapsed_sec(),
        )
        if result == TransferResult.ACCEPTED:
            return events.TransferAccepted()
        call.transferred_to_id = None
        self.is_disconnected |= result == TransferResult.CALLER_HUNG_UP
        return events.TransferFailed()

    async def _run_query(self, query: Callable[[], Result]) -> Result | None:
        """Return None when PostgreSQL does not answer in time."""
        try:
            return await asyncio.wait_for(self._database.run_until_done(query), DATABASE_WAIT_SEC)
        except TimeoutError:
            return None

    async def _run_request(self, request: Callable[[], Result]) -> Result | None:
        """Run `request` after the queued writes, or return None in an outage.

        It is neither abandoned nor repeated later, so the customer is told what really happened.
        """
        if not await self._wait_for_writes():
            return None
        try:
            return await self._database.run_once(request)
        except OUTAGE_ERRORS:
            return None

    async def _wait_for_writes(self) -> bool:
        try:
            await asyncio.wait_for(self._writes.wait_until_idle(), DATABASE_WAIT_SEC)
        except TimeoutError:
            return False
        return True
