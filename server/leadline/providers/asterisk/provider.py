import asyncio
import logging
from collections.abc import AsyncIterator, Coroutine
from contextlib import asynccontextmanager
from typing import Any
from uuid import UUID

from leadline.providers.asterisk.ari import TIMEOUT_SEC, AriClient, AriError
from leadline.providers.asterisk.briefings import BriefingSynthesiser
from leadline.providers.asterisk.configuration import (
    DIALLED_NUMBER_VARIABLE,
    TRUNK_ENDPOINT,
    AsteriskConfiguration,
)
from leadline.providers.asterisk.events import ChannelMonitor
from leadline.providers.asterisk.numbers import (
    build_dial_string,
    is_e164,
    is_permitted_destination,
    parse_trunk_number,
)
from leadline.providers.asterisk.recordings import CallRecorder
from leadline.providers.asterisk.resources import CallResources, MediaBridge, get_call_id
from leadline.providers.asterisk.session import CallSession
from leadline.providers.asterisk.text_messages import parse_text_message
from leadline.providers.asterisk.transfer import Transfer
from leadline.providers.asterisk.waiting import wait_for_any
from leadline.providers.errors import ProviderError
from leadline.providers.media import ConnectionFactory, MediaStream
from leadline.providers.synthesis import Synthesiser
from leadline.providers.telephony import (
    AnswerHandler,
    DialResult,
    InboundCall,
    InboundHandler,
    TextHandler,
    TransferResult,
)

logger = logging.getLogger(__name__)


class AsteriskTelephonyProvider:
    """A TelephonyProvider with one task for each call, which owns the call's resources."""

    _answer_handler: AnswerHandler
    _inbound_handler: InboundHandler | None = None
    _text_handler: TextHandler

    def __init__(
        self,
        configuration: AsteriskConfiguration,
        *,
        synthesiser: Synthesiser,
        connection_factory: ConnectionFactory,
    ) -> None:
        self._configuration = configuration
        self._synthesiser = synthesiser
        self._connection_factory = connection_factory
        self._client = AriClient(configuration.url, configuration.password)
        self._monitor = ChannelMonitor(
            self._client,
            endpoint=TRUNK_ENDPOINT,
            on_inbound_channel=self._handle_inbound_channel,
            on_text_message=self._handle_text_message,
        )
        self._resources = CallResources(self._client, self._monitor)
        self._recorder = CallRecorder(self._resources, configuration.recording_directory)
        self._briefings = BriefingSynthesiser(synthesiser)
        self._sessions: dict[UUID, CallSession] = {}
        self._tasks: set[asyncio.Task[None]] = set()

    def register_answer_handler(self, handler: AnswerHandler) -> None:
        self._answer_handler = handler

    def register_inbound_handler(self, handler: InboundHandler) -> None:
        self._inbound_handler = handler

    def register_text_handler(self, handler: TextHandler) -> None:
        self._text_handler = handler

    async def open_connection(self) -> None:
        await self._briefings.prepare_fallback()
        try:
            await self._resources.delete_abandoned_bridges()
            await self._monitor.open_connection()
        except AriError as error:
            raise ProviderError(
                f"Check ASTERISK_URL, ASTERISK_PASSWORD and trunk.conf. {error}"
            ) from error

    async def close_connection(self) -> None:
        self._inbound_handler = None
        for session in self._sessions.values():
            session.ending.set()
        if self._tasks:
            await asyncio.wait(self._tasks, timeout=TIMEOUT_SEC)
        for task in self._tasks:
            task.cancel()
        await self._monitor.close_connection()
        await self._client.close_connection()
        await self._synthesiser.close_connection()

    async def place_call(self, *, call_id: UUID, from_number: str, to_number: str) -> DialResult:
        if not is_permitted_destination(to_number, self._configuration.allowed_regions):
            logger.warning("Call %s is not to an ordinary number in ALLOWED_CALL_REGIONS", call_id)
            return DialResult.INVALID_NUMBER
        if not is_e164(from_number) or call_id in self._sessions or not self._monitor.is_connected:
            return DialResult.PROVIDER_FAULT
        session = self._create_session(call_id, f"{call_id}.customer", from_number)
        result: asyncio.Future[DialResult] = asyncio.get_running_loop().create_future()
        self._start_task(self._run_outbound_call(session, to_number, result))
        try:
            return await asyncio.shield(result)
        except asyncio.CancelledError:
            session.ending.set()
            raise

    async def transfer_call(
        self, *, call_id: UUID, to_number: str, briefing: str, voice: str
    ) -> TransferResult:
        session = self._sessions.get(call_id)
        if session is None or session.bridge is None or session.is_ending:
            return TransferResult.CALLER_HUNG_UP
        if not is_permitted_destination(to_number, self._configuration.allowed_regions):
            logger.warning("The transfer number for call %s is not permitted", call_id)
            return TransferResult.FAILED
        audio = asyncio.create_task(self._briefings.synthesise_briefing(briefing, voice=voice))
        transfer = Transfer(session, session.bridge, self._resources, self._configuration)
        try:
            return await transfer.run_transfer(to_number, audio)
        finally:
            audio.cancel()

    async def hang_up_call(self, call_id: UUID) -> None:
        if session := self._sessions.get(call_id):
            session.ending.set()
            await session.released.wait()
        else:
            await self._resources.release_call(call_id)

    async def list_active_call_ids(self) -> set[UUID]:
        return await self._resources.list_call_ids()

    async def discard_recording(self, call_id: UUID) -> None:
        await self._recorder.discard_recording(call_id)

    async def get_recording_url(self, call_id: UUID) -> str | None:
        path = await self._recorder.download_recording(call_id)
        return path.absolute().as_uri() if path else None

    def _create_session(self, call_id: UUID, channel_id: str, business_number: str) -> CallSession:
        session = CallSession(call_id, self._monitor.track_channel(channel_id), business_number)
        self._sessions[call_id] = session
        return session

    def _start_task(self, coroutine: Coroutine[Any, Any, None]) -> None:
        task = asyncio.create_task(coroutine)
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)

    async def _run_outbound_call(
        self, session: CallSession, to_number: str, result: asyncio.Future[DialResult]
    ) -> None:
        customer = session.customer
        ring_timeout_sec = self._configuration.ring_timeout_sec
        dial_result = DialResult.PROVIDER_FAULT
        # The media socket opens first, so that nobody is dialled for a call that cannot speak.
        async with (
            self._control_session(session),
            self._resources.open_media_bridge(f"{session.call_id}.agent") as bridge,
        ):
            await self._resources.dial_channel(
                customer,
                dial_string=build_dial_string(to_number, self._configuration.dial_prefix),
                from_number=session.business_number,
                timeout_sec=ring_timeout_sec,
            )
            await wait_for_any(
                customer.started,
                customer.ended,
                session.ending,
                timeout_sec=ring_timeout_sec + TIMEOUT_SEC,
            )
            dial_result = customer.get_dial_result()
            if dial_result is DialResult.ANSWERED:
                result.set_result(dial_result)
                await self._run_answered_call(session, bridge)
            elif session.ending.is_set():
                dial_result = DialResult.NO_ANSWER
            elif dial_result is DialResult.PROVIDER_FAULT:
                logger.warning(
                    "The trunk did not place call %s: cause %s, SIP status %s",
                    session.call_id,
                    customer.cause,
                    customer.sip_status,
                )
        if not result.done():
            result.set_result(dial_result)

    def _handle_text_message(self, message: dict[str, Any]) -> None:
        region = self._configuration.allowed_regions[0]
        self._start_task(self._text_handler(parse_text_message(message, region)))

    def _handle_inbound_channel(self, snapshot: dict[str, Any]) -> None:
        call_id = get_call_id(snapshot)
        if call_id is None:
            logger.error("Inbound channel %s has no call ID; check ari.conf", snapshot["id"])
            return
        region = self._configuration.allowed_regions[0]
        call = InboundCall(
            call_id=call_id,
            from_number=parse_trunk_number(snapshot["caller"]["number"], region),
            to_number=parse_trunk_number(snapshot["channelvars"][DIALLED_NUMBER_VARIABLE], region),
        )
        session = self._create_session(call_id, snapshot["id"], call.to_number)
        session.customer.is_created = True
        self._start_task(self._run_inbound_call(session, call))

    async def _run_inbound_call(self, session: CallSession, call: InboundCall) -> None:
        async with (
            self._control_session(session),
            self._resources.open_media_bridge(f"{session.call_id}.agent") as bridge,
        ):
            if self._inbound_handler is not None and await self._inbound_handler(call):
                await self._run_answered_call(session, bridge)
            else:
                await self._resources.hang_up_channel(session.customer.id, "busy")

    @asynccontextmanager
    async def _control_session(self, session: CallSession) -> AsyncIterator[None]:
        """Log a failure of the block, and leave nothing of the call in Asterisk after it."""
        try:
            try:
                yield
            finally:
                session.ending.set()
                await self._resources.release_call(session.call_id)
        except ProviderError as error:
            logger.warning("Call %s failed: %s", session.call_id, error)
        except Exception:
            logger.exception("Call %s failed", session.call_id)
        finally:
            for channel in filter(None, (session.customer, session.representative)):
                self._monitor.forget_channel(channel)
            del self._sessions[session.call_id]
            session.released.set()

    async def _run_answered_call(self, session: CallSession, bridge: MediaBridge) -> None:
        """The answer handler always runs, also for a customer who has already hung up."""
        customer = session.customer
        session.bridge = bridge
        bridge.media.start_input()
        try:
            await self._resources.join_bridge(bridge.id, customer.id)
            await asyncio.gather(
                self._resources.answer_channel(customer.id), self._start_recording(session)
            )
        finally:
            self._start_task(self._run_answer_handler(session, bridge.media))
        await wait_for_any(customer.ended, session.ending, bridge.media.disconnected)
        if session.representative is not None:
            await wait_for_any(customer.ended, session.ending, session.representative.ended)
        session.ending.set()

    async def _start_recording(self, session: CallSession) -> None:
        try:
            await self._recorder.start_recording(session.call_id, session.customer.id)
        except AriError as error:
            logger.warning("Call %s continues without a recording: %s", session.call_id, error)

    async def _run_answer_handler(self, session: CallSession, media: MediaStream) -> None:
        try:
            async with self._connection_factory(media) as connection:
                await self._answer_handler(session.call_id, connection)
                await session.released.wait()
        except Exception:
            logger.exception("The answer handler of call %s failed", session.call_id)
        finally:
            session.ending.set()
