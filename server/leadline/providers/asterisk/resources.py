"""Creates and destroys the channels and bridges of calls.

A resource's ID is `<call ID>.<role>`, so a restarted gateway finds everything that a call holds.
Asterisk names an inbound channel itself, and the dialplan stores the call ID in a variable.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from leadline.providers.asterisk.ari import TIMEOUT_SEC, AriClient, AriError
from leadline.providers.asterisk.channels import Channel
from leadline.providers.asterisk.configuration import APPLICATION_NAME, CALL_ID_VARIABLE
from leadline.providers.asterisk.events import ChannelMonitor
from leadline.providers.asterisk.media import AsteriskMediaStream
from leadline.providers.asterisk.waiting import poll_while, wait_for_any

# Ends a billed leg that no gateway is left to hang up. extensions.conf has the same limit.
MAX_LEG_DURATION_SEC = 2 * 60 * 60


@dataclass(frozen=True)
class MediaBridge:
    """A bridge whose first member is the media socket. A person joins it as the second."""

    id: str
    media_channel_id: str
    media: AsteriskMediaStream


def get_call_id(snapshot: dict[str, Any]) -> UUID | None:
    """Return the call that a channel or bridge belongs to, or None if it is not Leadline's."""
    text = snapshot.get("channelvars", {}).get(CALL_ID_VARIABLE) or snapshot["id"].partition(".")[0]
    try:
        return UUID(text)
    except ValueError:
        return None


class CallResources:
    def __init__(self, client: AriClient, monitor: ChannelMonitor) -> None:
        self.client = client
        self.monitor = monitor

    @asynccontextmanager
    async def open_media_bridge(self, bridge_id: str) -> AsyncIterator[MediaBridge]:
        channel_id = f"{bridge_id}-media"
        await self.client.send_request("POST", f"bridges/{bridge_id}", type="mixing")
        channel = self.monitor.track_channel(channel_id)
        media = None
        try:
            snapshot = await self._create_channel(
                channel,
                "channels/externalMedia",
                transport="websocket",
                encapsulation="none",
                connection_type="server",
                format="slin",
            )
            connection_id = snapshot["channelvars"]["MEDIA_WEBSOCKET_CONNECTION_ID"]
            media = AsteriskMediaStream(await self.client.open_media_socket(connection_id))
            await self._wait_for_start(channel)
            await self.join_bridge(bridge_id, channel_id)
            yield MediaBridge(bridge_id, channel_id, media)
        finally:
            self.monitor.forget_channel(channel)
            if media is not None:
                await media.close_stream()
            await self.hang_up_channel(channel_id)
            await self.client.send_optional_request("DELETE", f"bridges/{bridge_id}")

    async def dial_channel(
        self, channel: Channel, *, dial_string: str, from_number: str, timeout_sec: int
    ) -> None:
        await self._create_channel(
            channel,
            "channels",
            endpoint=dial_string,
            callerId=from_number,
            timeout=timeout_sec,
            variables={"TIMEOUT(absolute)": str(MAX_LEG_DURATION_SEC)},
        )

    async def create_snoop_channel(self, channel_id: str, *, snoop_id: str, direction: str) -> None:
        snoop = self.monitor.track_channel(snoop_id)
        try:
            await self.client.send_request(
                "POST",
                f"channels/{channel_id}/snoop/{snoop_id}",
                app=APPLICATION_NAME,
                spy=direction,
            )
            snoop.is_created = True
            await self._wait_for_start(snoop)
        finally:
            self.monitor.forget_channel(snoop)

    async def join_bridge(self, bridge_id: str, channel_id: str) -> None:
        await self.client.send_request(
            "POST", f"bridges/{bridge_id}/addChannel", channel=channel_id
        )

    async def leave_bridge(self, bridge_id: str, channel_id: str) -> None:
        """Return when the channel has left, which is later than Asterisk's response."""
        path = f"bridges/{bridge_id}"

        async def is_member() -> bool:
            return channel_id in (await self.client.send_request("GET", path))["channels"]

        await self.client.send_request("POST", f"{path}/removeChannel", channel=channel_id)
        await poll_while(is_member, f"Channel {channel_id} is still in its bridge")

    async def answer_channel(self, channel_id: str) -> None:
        """A channel that is already answered does not change."""
        await self.client.send_request("POST", f"channels/{channel_id}/answer")

    async def hang_up_channel(self, channel_id: str, reason: str = "normal") -> None:
        await self.client.send_optional_request("DELETE", f"channels/{channel_id}", reason=reason)

    async def list_call_ids(self) -> set[UUID]:
        """Leave out unanswered inbound calls, which the gateway may not have been offered yet."""
        snapshots = await self.client.send_request("GET", "channels")
        call_ids = {call_id for snapshot in snapshots if (call_id := get_call_id(snapshot))}
        return call_ids - {get_call_id(each) for each in snapshots if each["state"] == "Ring"}

    async def release_call(self, call_id: UUID) -> None:
        """Destroy every channel and bridge of the call, and return when they are gone."""

        async def hang_up_channels() -> bool:
            channel_ids = await self._list_resource_ids("channels", call_id)
            await asyncio.gather(*map(self.hang_up_channel, channel_ids))
            return bool(channel_ids)

        await poll_while(hang_up_channels, f"Call {call_id} still has channels")
        for bridge_id in await self._list_resource_ids("bridges", call_id):
            await self.client.send_optional_request("DELETE", f"bridges/{bridge_id}")

    async def delete_abandoned_bridges(self) -> None:
        """Delete the bridges of calls that ended while no gateway was connected."""
        bridges = await self.client.send_request("GET", "bridges")
        active_call_ids = await self.list_call_ids()
        for bridge in bridges:
            if (call_id := get_call_id(bridge)) and call_id not in active_call_ids:
                await self.client.send_optional_request("DELETE", f"bridges/{bridge['id']}")

    async def _list_resource_ids(self, path: str, call_id: UUID) -> list[str]:
        snapshots = await self.client.send_request("GET", path)
        return [snapshot["id"] for snapshot in snapshots if get_call_id(snapshot) == call_id]

    async def _create_channel(self, channel: Channel, path: str, **body: Any) -> dict[str, Any]:
        snapshot = await self.client.send_request(
            "POST", path, channelId=channel.id, app=APPLICATION_NAME, **body
        )
        channel.is_created = True
        return snapshot

    async def _wait_for_start(self, channel: Channel) -> None:
        await wait_for_any(channel.started, channel.ended, timeout_sec=TIMEOUT_SEC)
        if not channel.started.is_set():
            raise AriError(f"Channel {channel.id} did not enter the application")
