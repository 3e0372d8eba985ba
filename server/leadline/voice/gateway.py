"""Dials queued calls, answers inbound ones, and keeps PostgreSQL and the provider in agreement.

It polls PostgreSQL and needs no wake-up, so it works without Redis. Several gateways can share
the queue; each pairs with a provider of its own.
"""

import asyncio
import logging
import time
from collections.abc import Awaitable, Callable, Coroutine
from contextlib import suppress
from typing import Any
from uuid import UUID

from django.conf import settings

from leadline.calls import leases
from leadline.calls.lifecycle import INTERRUPTED_ENDING, finish_call
from leadline.providers.errors import ProviderError
from leadline.providers.language_model import get_language_model
from leadline.providers.telephony import CallConnection, InboundCall, TelephonyProvider, TextMessage
from leadline.voice.call_setup import CallSetup, set_up_inbound_call, set_up_outbound_call
from leadline.voice.database import OUTAGE_ERRORS, Database
from leadline.voice.knowledge import KnowledgeLoader
from leadline.voice.session import CallSession, collect_recording, hang_up_call
from leadline.voice.text_replies import handle_text_reply

logger = logging.getLogger(__name__)

POLL_INTERVAL_SEC = 0.1
RECONCILE_INTERVAL_SEC = 5


class Gateway:
    def __init__(
        self,
        provider: TelephonyProvider,
        *,
        gateway_id: str,
        reconcile_interval_sec: float = RECONCILE_INTERVAL_SEC,
    ) -> None:
        self._provider = provider
        self._gateway_id = gateway_id
        self._reconcile_interval_sec = reconcile_interval_sec
        self._database = Database()
        # Under overload, a renewal queued behind the calls' writes would let every lease expire.
        self._lease_database = Database(thread_count=1)
        self._knowledge_loader = KnowledgeLoader(self._database)
        self._language_model = get_language_model()
        self._tasks: dict[UUID, asyncio.Task[None]] = {}
        self._sessions: dict[UUID, CallSession] = {}
        self._mismatched_ids: set[UUID] = set()
        self._is_draining = asyncio.Event()
        self._is_interrupting = False
        self._renewals = leases.RenewalHistory()

    def drain_calls(self) -> None:
        """Take no more calls, and stop when the live ones have ended."""
        self._is_draining.set()

    def interrupt_calls(self) -> None:
        """Hang up the live calls and stop."""
        self._is_draining.set()
        self._is_interrupting = True
        for session in self._sessions.values():
            session.interrupt_call()

    async def run(self) -> None:
        self._provider.register_answer_handler(self._handle_answer)
        self._provider.register_inbound_handler(self._handle_inbound_call)
        self._provider.register_text_handler(self._handle_text_message)
        await self._provider.open_connection()
        loops = [
            asyncio.create_task(
                self._repeat_step(self._reconcile_calls, self._reconcile_interval_sec)
            ),
            asyncio.create_task(self._repeat_step(self._poll_calls, POLL_INTERVAL_SEC)),
        ]
        try:
            await self._is_draining.wait()
            while self._tasks:
                await asyncio.wait(list(self._tasks.values()))
        finally:
            for loop in loops:
                loop.cancel()
            await asyncio.wait(loops)
            await self._provider.close_connection()
            await self._database.close_connections()
            await self._lease_database.close_connections()

    async def _repeat_step(self, step: Callable[[], Awaitable[None]], interval_sec: float) -> None:
        while True:
            try:
                await step()
            except OUTAGE_ERRORS:
                if interval_sec > POLL_INTERVAL_SEC:
                    logger.warning("PostgreSQL is unreachable; live calls continue")
            except Exception:
                logger.exception("Gateway step %s failed", step.__name__)
            await asyncio.sleep(interval_sec)

    def _count_free_lines(self) -> int:
        return 0 if self._is_draining.is_set() else settings.GATEWAY_CALL_LIMIT - len(self._tasks)

    def _start_task(self, call_id: UUID, coroutine: Coroutine[Any, Any, None]) -> None:
        async def run_task() -> None:
            try:
                await coroutine
            except Exception:
                logger.exception("Handling call %s failed", call_id)
            finally:
                self._sessions.pop(call_id, None)
                del self._tasks[call_id]

        self._tasks[call_id] = asyncio.create_task(run_task())

    async def _poll_calls(self) -> None:
        """Start on queued calls, and hang up those that were ended or deleted elsewhere."""
        session_ids = set(self._sessions)
        queued_ids, live_ids = await self._database.run_once(
            lambda: (
                leases.list_queued_call_ids(settings.GATEWAY_CALL_LIMIT),
                leases.list_live_call_ids(session_ids),
            )
        )
        for call_id in (session_ids - live_ids) & self._sessions.keys():
            self._sessions[call_id].interrupt_call()
        new_ids = [call_id for call_id in queued_ids if call_id not in self._tasks]
        for call_id in new_ids[: max(self._count_free_lines(), 0)]:
            self._start_task(call_id, self._dial_call(call_id))

    async def _dial_call(self, call_id: UUID) -> None:
        # If the claim commits but its result is lost, the call is reconciled and never dialled.
        with suppress(*OUTAGE_ERRORS):
            setup = await self._database.run_once(
                set_up_outbound_call, call_id, gateway_id=self._gateway_id
            )
            if setup:
                await self._create_session(setup).run_call()

    async def _handle_inbound_call(self, inbound_call: InboundCall) -> bool:
        if self._count_free_lines() <= 0 or inbound_call.call_id in self._tasks:
            return False
        is_accepted: asyncio.Future[bool] = asyncio.Future()
        self._start_task(inbound_call.call_id, self._receive_call(inbound_call, is_accepted))
        return await asyncio.shield(is_accepted)

    async def _receive_call(
        self, inbound_call: InboundCall, is_accepted: asyncio.Future[bool]
    ) -> None:
        setup = None
        try:
            setup = await self._database.run_once(
                set_up_inbound_call, inbound_call, gateway_id=self._gateway_id
            )
        finally:
            is_accepted.set_result(setup is not None)
        if setup:
            await self._create_session(setup).run_call()

    def _create_session(self, setup: CallSetup) -> CallSession:
        session = CallSession(
            setup,
            provider=self._provider,
            database=self._database,
            knowledge=self._knowledge_loader.start_load(setup.call.agent_id),
            language_model=self._language_model,
        )
        self._sessions[setup.call.id] = session
        if self._is_interrupting:
            asyncio.get_running_loop().call_soon(session.interrupt_call)
        return session

    async def _handle_answer(self, call_id: UUID, connection: CallConnection) -> None:
        if session := self._sessions.get(call_id):
            await session.attach_connection(connection)
        else:
            await hang_up_call(self._provider, call_id)

    async def _handle_text_message(self, message: TextMessage) -> None:
        await self._database.run_until_done(handle_text_reply, message)

    async def _reconcile_calls(self) -> None:
        """End every call that only one of PostgreSQL, the provider and this process knows."""
        run_once, handled_ids = self._lease_database.run_once, set(self._tasks)
        await run_once(leases.renew_leases, handled_ids, gateway_id=self._gateway_id)
        orphaned_ids = await run_once(leases.list_gateway_call_ids, self._gateway_id)
        self._renewals.record_renewal(time.monotonic())
        if self._renewals.is_grace_period_over:
            orphaned_ids |= await run_once(leases.expire_abandoned_calls)
        for call_id in orphaned_ids - handled_ids - self._tasks.keys():
            self._start_task(call_id, self._end_orphaned_call(call_id))
        await self._reconcile_provider()

    async def _reconcile_provider(self) -> None:
        """Act on a mismatch only when it is seen twice, because an event may be on its way."""
        active_ids = await self._list_active_call_ids()
        if active_ids is None:
            return
        # During a deployment, the provider also carries the calls of a draining gateway.
        owned_ids = await self._lease_database.run_once(leases.list_live_call_ids, active_ids)
        unknown_ids = active_ids - owned_ids - self._tasks.keys()
        vanished_ids = {
            call_id
            for call_id, session in self._sessions.items()
            if session.is_in_conversation and call_id not in active_ids
        }
        for call_id in unknown_ids & self._mismatched_ids:
            self._start_task(call_id, self._end_orphaned_call(call_id))
        for call_id in vanished_ids & self._mismatched_ids:
            self._sessions[call_id].interrupt_call()
        self._mismatched_ids = unknown_ids | vanished_ids

    async def _list_active_call_ids(self) -> set[UUID] | None:
        try:
            return await self._provider.list_active_call_ids()
        except ProviderError:
            logger.warning("The telephony provider is unreachable")
            return None

    async def _end_orphaned_call(self, call_id: UUID) -> None:
        """A transferred call needs no agent, so its two people may finish first."""
        if await self._database.run_until_done(leases.is_call_transferred, call_id):
            deadline = time.monotonic() + settings.TRANSFER_DURATION_LIMIT_SEC
            while time.monotonic() < deadline and call_id in (
                await self._list_active_call_ids() or ()
            ):
                if self._is_draining.is_set():
                    return
                await asyncio.sleep(self._reconcile_interval_sec)
        await hang_up_call(self._provider, call_id)
        await self._database.run_until_done(finish_call, call_id, INTERRUPTED_ENDING)
        await collect_recording(self._provider, self._database, call_id)
