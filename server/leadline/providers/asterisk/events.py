"""Keeps the state of channels current from ARI's event socket, across disconnections."""

import asyncio
import json
import logging
from collections.abc import Callable
from contextlib import suppress
from typing import Any

from websockets.asyncio.client import ClientConnection
from websockets.exceptions import ConnectionClosed

from leadline.providers.asterisk.ari import AriClient, AriError
from leadline.providers.asterisk.channels import Channel

logger = logging.getLogger(__name__)

RETRY_INTERVAL_SEC = 1
INBOUND_ARGUMENT = "inbound"


class ChannelMonitor:
    """Also passes on what arrives unasked.

    Args:
        endpoint: The PJSIP endpoint whose text messages go to `on_text_message`.
        on_inbound_channel: Receives the snapshot of each ringing channel that is not tracked.
    """

    def __init__(
        self,
        client: AriClient,
        *,
        endpoint: str,
        on_inbound_channel: Callable[[dict[str, Any]], None],
        on_text_message: Callable[[dict[str, Any]], None],
    ) -> None:
        self.is_connected = False
        self._client = client
        self._endpoint = endpoint
        self._on_inbound_channel = on_inbound_channel
        self._on_text_message = on_text_message
        self._channels: dict[str, Channel] = {}
        self._is_replaced = False
        self._task: asyncio.Task[None] | None = None

    async def open_connection(self) -> None:
        socket = await self._client.open_event_socket(self._endpoint)
        self.is_connected = True
        self._task = asyncio.create_task(self._run_monitor(socket))

    async def close_connection(self) -> None:
        if self._task is not None:
            self._task.cancel()
            await asyncio.wait([self._task])

    def track_channel(self, channel_id: str) -> Channel:
        """Call this before creating the channel, because its events can precede the response."""
        return self._channels.setdefault(channel_id, Channel(channel_id))

    def forget_channel(self, channel: Channel) -> None:
        self._channels.pop(channel.id, None)

    def handle_event(self, event: dict[str, Any]) -> None:
        if event["type"] == "TextMessageReceived":
            self._on_text_message(event["message"])
        snapshot = event["peer"] if event["type"] == "Dial" else event.get("channel")
        if snapshot is None:
            return
        if channel := self._channels.get(snapshot["id"]):
            channel.apply_event(event)
        elif event["type"] == "StasisStart" and event["args"] == [INBOUND_ARGUMENT]:
            self._on_inbound_channel(snapshot)

    async def _run_monitor(self, socket: ClientConnection) -> None:
        await self._read_events(socket)
        while True:
            await asyncio.sleep(RETRY_INTERVAL_SEC)
            with suppress(AriError):
                if self._is_replaced:
                    # Reconnecting would displace the other gateway. Polling finishes our calls.
                    await self._refresh_channels()
                else:
                    await self._read_events(await self._client.open_event_socket(self._endpoint))

    async def _read_events(self, socket: ClientConnection) -> None:
        try:
            await self._refresh_channels()
            self.is_connected = True
            async for message in socket:
                event = json.loads(message)
                if event["type"] == "ApplicationReplaced":
                    logger.error("Another gateway took over this Asterisk; this one cannot dial")
                    self._is_replaced = True
                    return
                try:
                    self.handle_event(event)
                except Exception:
                    # Every other call depends on this task.
                    logger.exception("Handling the ARI event %s failed", event["type"])
        except (ConnectionClosed, AriError) as error:
            logger.warning("The ARI event socket was lost: %s", error)
        finally:
            self.is_connected = False
            await socket.close()

    async def _refresh_channels(self) -> None:
        # A channel created after this line may be missing from the listing without having ended.
        created_channels = [channel for channel in self._channels.values() if channel.is_created]
        if not created_channels:
            return
        listing = await self._client.send_request("GET", "channels")
        snapshots = {snapshot["id"]: snapshot for snapshot in listing}
        for channel in created_channels:
            channel.apply_snapshot(snapshots.get(channel.id))
