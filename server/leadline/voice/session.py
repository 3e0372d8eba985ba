"""Sees one call through on a gateway, from the dial to the stored recording."""

import asyncio
import logging
from dataclasses import replace
from uuid import UUID

from django.conf import settings

from leadline.calls.lifecycle import (
    INTERRUPTED_ENDING,
    CallEnding,
    finish_call,
    mark_call_answered,
    save_highlights,
)
from leadline.calls.models import CallFailure, CallStatus
from leadline.calls.recordings import store_recording
from leadline.providers.errors import ProviderError
from leadline.providers.language_model import LanguageModel
from leadline.providers.telephony import CallConnection, DialResult, TelephonyProvider
from leadline.voice.call_setup import CallSetup
from leadline.voice.database import Database, WriteQueue
from leadline.voice.dialogue import PendingKnowledge
from leadline.voice.highlights import create_highlights
from leadline.voice.runner import CallRunner

logger = logging.getLogger(__name__)

# These bound a provider that never reports back. Its own timeouts are shorter.
ANSWER_TIMEOUT_SEC = 120
GOODBYE_TIMEOUT_SEC = 90
PROVIDER_TIMEOUT_SEC = 15

DIAL_ENDINGS = {
    DialResult.NO_ANSWER: CallEnding(CallStatus.NO_ANSWER),
    DialResult.BUSY: CallEnding(CallStatus.NO_ANSWER),
    DialResult.INVALID_NUMBER: CallEnding(CallStatus.FAILED, failure=CallFailure.INVALID_NUMBER),
    DialResult.PROVIDER_FAULT: CallEnding(CallStatus.FAILED, failure=CallFailure.PROVIDER_FAULT),
}


class CallSession:
    def __init__(
        self,
        setup: CallSetup,
        *,
        provider: TelephonyProvider,
        database: Database,
        knowledge: PendingKnowledge,
        language_model: LanguageModel | None,
    ) -> None:
        self._setup = setup
        self._call_id = setup.call.id
        self._provider = provider
        self._database = database
        self._knowledge = knowledge
        self._language_model = language_model
        self._writes = WriteQueue(database)
        self._connection: asyncio.Future[CallConnection] = asyncio.Future()
        self._is_over = asyncio.Event()
        self._deadline: asyncio.Timeout | None = None
        self._runner: CallRunner | None = None

    @property
    def is_in_conversation(self) -> bool:
        return self._runner is not None and not self._is_over.is_set()

    async def attach_connection(self, connection: CallConnection) -> None:
        """Hand over the answered line, and return when the session has finished with it."""
        if not self._connection.done():
            self._connection.set_result(connection)
        await self._is_over.wait()

    def interrupt_call(self) -> None:
        self._set_deadline(0)

    async def run_call(self) -> None:
        ending = await self._hold_call()
        self._is_over.set()
        await hang_up_call(self._provider, self._call_id)

        runner = self._runner
        if runner:
            await runner.transcript.writes.wait_until_idle()
        self._writes.add_write(finish_call, self._call_id, ending)
        await self._writes.wait_until_idle()
        if runner is None:
            return
        if self._language_model and ending.highlights:
            await self._improve_highlights(runner)
        await collect_recording(self._provider, self._database, self._call_id)

    async def _hold_call(self) -> CallEnding:
        try:
            async with asyncio.timeout(ANSWER_TIMEOUT_SEC) as self._deadline:
                return await self._connect_and_converse()
        except TimeoutError:
            logger.warning("Call %s was interrupted or did not end in time", self._call_id)
        except Exception:
            logger.exception("Call %s failed", self._call_id)
        finally:
            self._deadline = None
        ending = self._runner.build_ending() if self._runner else INTERRUPTED_ENDING
        if ending.status == CallStatus.COMPLETED and ending.is_finished:
            return ending
        return replace(ending, status=CallStatus.FAILED, failure=CallFailure.INTERRUPTED)

    async def _connect_and_converse(self) -> CallEnding:
        if not self._setup.configuration.is_inbound:
            result = await self._place_call()
            if result != DialResult.ANSWERED:
                return DIAL_ENDINGS[result]
        connection = await self._connection
        self._writes.add_write(mark_call_answered, self._call_id)
        self._set_deadline(settings.CALL_DURATION_LIMIT_SEC + GOODBYE_TIMEOUT_SEC)
        self._runner = CallRunner(
            self._setup,
            connection,
            provider=self._provider,
            database=self._database,
            writes=self._writes,
            knowledge=self._knowledge,
            language_model=self._language_model,
        )
        await self._runner.run_conversation(
            on_transfer=lambda: self._set_deadline(settings.TRANSFER_DURATION_LIMIT_SEC)
        )
        return self._runner.build_ending()

    async def _place_call(self) -> DialResult:
        try:
            return await self._provider.place_call(
                call_id=self._call_id,
                from_number=self._setup.agent_number,
                to_number=self._setup.call.phone,
            )
        except ProviderError:
            logger.warning("The provider refused call %s", self._call_id)
            return DialResult.PROVIDER_FAULT

    async def _improve_highlights(self, runner: CallRunner) -> None:
        lines = [(line.speaker, line.text) for line in runner.transcript.lines]
        highlights = await create_highlights(
            self._setup.configuration, runner.dialogue.state, lines, self._language_model
        )
        await self._database.run_until_done(save_highlights, self._call_id, highlights)

    def _set_deadline(self, delay_sec: float) -> None:
        if self._deadline and not self._deadline.expired():
            self._deadline.reschedule(asyncio.get_running_loop().time() + delay_sec)


async def hang_up_call(provider: TelephonyProvider, call_id: UUID) -> None:
    """A failure is only logged: the gateway hangs up a leftover call when it next reconciles."""
    try:
        await asyncio.wait_for(provider.hang_up_call(call_id), PROVIDER_TIMEOUT_SEC)
    except (ProviderError, TimeoutError):
        logger.warning("Could not hang up call %s", call_id)


async def collect_recording(provider: TelephonyProvider, database: Database, call_id: UUID) -> None:
    """Move the ended call's recording into file storage, or drop it if it must not be kept."""
    try:
        recording_url = await provider.get_recording_url(call_id)
    except ProviderError:
        logger.warning("Could not fetch the recording of call %s", call_id)
        recording_url = None
    await database.run_until_done(store_recording, call_id, recording_url)
    try:
        await provider.discard_recording(call_id)
    except ProviderError:
        logger.warning("Could not delete the provider's recording of call %s", call_id)
