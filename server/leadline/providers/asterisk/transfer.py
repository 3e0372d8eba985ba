"""Attended transfer. The representative is briefed on a bridge that the customer cannot hear."""

import asyncio
import logging
from contextlib import suppress

from leadline.providers.asterisk.ari import TIMEOUT_SEC, AriError
from leadline.providers.asterisk.briefings import ACCEPT_DIGIT, DECLINE_DIGIT
from leadline.providers.asterisk.channels import SIP_DECLINE, Channel
from leadline.providers.asterisk.configuration import AsteriskConfiguration
from leadline.providers.asterisk.media import AsteriskMediaStream
from leadline.providers.asterisk.numbers import build_dial_string
from leadline.providers.asterisk.resources import CallResources, MediaBridge
from leadline.providers.asterisk.session import CallSession
from leadline.providers.asterisk.waiting import wait_for_any
from leadline.providers.errors import ProviderError
from leadline.providers.media import KeypadDigit
from leadline.providers.telephony import DialResult, TransferResult

logger = logging.getLogger(__name__)

RESULTS_BY_DIAL_RESULT = {
    DialResult.NO_ANSWER: TransferResult.NO_ANSWER,
    DialResult.BUSY: TransferResult.DECLINED,
}
RESULTS_BY_DIGIT = {ACCEPT_DIGIT: TransferResult.ACCEPTED, DECLINE_DIGIT: TransferResult.DECLINED}


class Transfer:
    """One offer of the call in `session`, whose customer is on `customer_bridge`."""

    def __init__(
        self,
        session: CallSession,
        customer_bridge: MediaBridge,
        resources: CallResources,
        configuration: AsteriskConfiguration,
    ) -> None:
        session.transfer_count += 1
        self._id = f"{session.call_id}.transfer-{session.transfer_count}"
        self._session = session
        self._customer_bridge = customer_bridge
        self._resources = resources
        self._configuration = configuration

    async def run_transfer(self, to_number: str, briefing: asyncio.Task[bytes]) -> TransferResult:
        ring_path = f"channels/{self._session.customer.id}/ring"
        representative = self._resources.monitor.track_channel(f"{self._id}-representative")
        try:
            await self._resources.client.send_request("POST", ring_path)
            async with self._resources.open_media_bridge(self._id) as bridge:
                result = await self._offer_call(representative, bridge, to_number, briefing)
                if result is TransferResult.ACCEPTED:
                    await self._join_customer(representative)
        except ProviderError as error:
            if not self._session.is_ending:
                logger.warning("Transfer %s failed: %s", self._id, error)
            result = TransferResult.FAILED
        finally:
            with suppress(AriError):
                if self._session.representative is not representative:
                    self._resources.monitor.forget_channel(representative)
                    await self._resources.hang_up_channel(representative.id)
                await self._resources.client.send_request("DELETE", ring_path)
        if self._session.representative is representative:
            return TransferResult.ACCEPTED
        return TransferResult.CALLER_HUNG_UP if self._session.is_ending else result

    async def _offer_call(
        self,
        representative: Channel,
        bridge: MediaBridge,
        to_number: str,
        briefing: asyncio.Task[bytes],
    ) -> TransferResult:
        if self._session.is_ending:
            return TransferResult.CALLER_HUNG_UP
        ring_timeout_sec = self._configuration.transfer_ring_timeout_sec
        await self._resources.dial_channel(
            representative,
            dial_string=build_dial_string(to_number, self._configuration.dial_prefix),
            from_number=self._session.business_number,
            timeout_sec=ring_timeout_sec,
        )
        end_events = (representative.ended, self._session.ending)
        await wait_for_any(
            representative.started, *end_events, timeout_sec=ring_timeout_sec + TIMEOUT_SEC
        )
        dial_result = representative.get_dial_result()
        if representative.sip_status == SIP_DECLINE:
            return TransferResult.DECLINED
        if dial_result is not DialResult.ANSWERED:
            return RESULTS_BY_DIAL_RESULT.get(dial_result, TransferResult.FAILED)

        await self._resources.join_bridge(bridge.id, representative.id)
        bridge.media.start_input()
        decision = asyncio.create_task(read_decision(bridge.media))
        tasks = [
            decision,
            asyncio.create_task(self._play_briefing(bridge.media, briefing)),
            asyncio.create_task(wait_for_any(*end_events)),
        ]
        try:
            await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
            return decision.result() if decision.done() else TransferResult.VOICEMAIL
        finally:
            for task in tasks:
                task.cancel()

    async def _play_briefing(
        self, media: AsteriskMediaStream, briefing: asyncio.Task[bytes]
    ) -> None:
        await media.send_audio(await briefing)
        await media.wait_for_playback()
        await asyncio.sleep(self._configuration.transfer_key_timeout_sec)

    async def _join_customer(self, representative: Channel) -> None:
        """Replace the agent by the representative. A failure leaves the agent in the call.

        The agent leaves first. After a bridge has held three channels, even briefly, about half of
        the recordings miss everything that the representative says.
        """
        bridge = self._customer_bridge
        try:
            await self._resources.leave_bridge(bridge.id, bridge.media_channel_id)
            await self._resources.join_bridge(bridge.id, representative.id)
        except ProviderError:
            await self._resources.join_bridge(bridge.id, bridge.media_channel_id)
            raise
        if self._session.is_ending:
            return
        self._session.representative = representative
        bridge.media.stop_input()
        await self._resources.hang_up_channel(bridge.media_channel_id)


async def read_decision(media: AsteriskMediaStream) -> TransferResult:
    while received_input := await media.receive_input():
        if isinstance(received_input, KeypadDigit) and received_input.digit in RESULTS_BY_DIGIT:
            return RESULTS_BY_DIGIT[received_input.digit]
    return TransferResult.FAILED
