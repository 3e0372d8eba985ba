"""The state of one Asterisk channel, and what the end of an unanswered one means."""

import asyncio
from dataclasses import dataclass, field
from enum import IntEnum
from typing import Any

from leadline.providers.telephony import DialResult


class Cause(IntEnum):
    """Q.850 hang-up causes."""

    UNALLOCATED_NUMBER = 1
    NORMAL_CLEARING = 16
    BUSY = 17
    NO_USER_RESPONSE = 18
    NO_ANSWER = 19
    SUBSCRIBER_ABSENT = 20
    REJECTED = 21
    NUMBER_CHANGED = 22
    INVALID_NUMBER_FORMAT = 28
    NORMAL_UNSPECIFIED = 31


INVALID_NUMBER_CAUSES = {
    Cause.UNALLOCATED_NUMBER,
    Cause.NUMBER_CHANGED,
    Cause.INVALID_NUMBER_FORMAT,
}
RING_TIMEOUT_CAUSES = {
    Cause.NORMAL_CLEARING,
    Cause.NO_USER_RESPONSE,
    Cause.NO_ANSWER,
    Cause.SUBSCRIBER_ABSENT,
    Cause.REJECTED,
    Cause.NORMAL_UNSPECIFIED,
}
SIP_UNAVAILABLE = 480
SIP_DECLINE = 603
# A wrong trunk password or an empty balance. These share cause 21 with a person's 603.
SIP_ACCOUNT_REFUSALS = {401, 402, 403, 407}


@dataclass
class Channel:
    """Every field only moves forward, so duplicated and reordered events give the same state.

    `started` is set when the application controls the channel: for a dialled one, at the answer.
    """

    id: str
    is_created: bool = False
    has_rung: bool = False
    has_final_response: bool = False
    cause: int | None = None
    sip_status: int | None = None
    started: asyncio.Event = field(default_factory=asyncio.Event)
    ended: asyncio.Event = field(default_factory=asyncio.Event)

    def apply_event(self, event: dict[str, Any]) -> None:
        match event["type"]:
            case "Dial" if event["dialstatus"] in ("RINGING", "PROGRESS"):
                self.has_rung = True
            case "Dial" if event["dialstatus"] == "NOANSWER":
                self.has_final_response = True
            case "StasisStart":
                self.started.set()
            case "StasisEnd":
                self.started.set()
                self.ended.set()
            case "ChannelDestroyed":
                self.cause = event["cause"]
                self.sip_status = event.get("tech_cause")
                self.ended.set()

    def apply_snapshot(self, snapshot: dict[str, Any] | None) -> None:
        """Catch up with a listing of the channels. None means that this one is not in it."""
        if snapshot is None:
            self.ended.set()
        elif snapshot["state"] == "Ringing":
            self.has_rung = True
        elif snapshot["state"] == "Up" and snapshot["dialplan"]["app_name"] == "Stasis":
            self.started.set()

    def get_dial_result(self) -> DialResult:
        if self.started.is_set():
            return DialResult.ANSWERED
        if self.cause == Cause.BUSY:
            return DialResult.BUSY
        if self.cause in INVALID_NUMBER_CAUSES:
            return DialResult.INVALID_NUMBER
        if self.sip_status in SIP_ACCOUNT_REFUSALS:
            return DialResult.PROVIDER_FAULT
        # Asterisk also reports its own ring timeout as 480.
        if self.has_final_response and self.sip_status in (SIP_UNAVAILABLE, SIP_DECLINE):
            return DialResult.NO_ANSWER
        # A silent trunk ends with the same causes, but nothing rings.
        if self.has_rung and (not self.cause or self.cause in RING_TIMEOUT_CAUSES):
            return DialResult.NO_ANSWER
        return DialResult.PROVIDER_FAULT
