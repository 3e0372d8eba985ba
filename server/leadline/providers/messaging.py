"""Interfaces for SMS and push. An implementation raises ProviderError when delivery fails."""

from dataclasses import dataclass
from typing import Literal, Protocol
from uuid import UUID


class SmsSender(Protocol):
    def send_sms(self, *, from_number: str, to_number: str, text: str) -> None: ...


@dataclass(frozen=True)
class PushMessage:
    kind: Literal["transfer", "meeting"]
    title: str
    body: str
    call_id: UUID | None = None
    meeting_id: UUID | None = None
    # The transfer notice shows these two until it has loaded the call.
    caller_name: str = ""
    reason: str = ""


class PushSender(Protocol):
    def send_push(self, *, member_id: UUID, message: PushMessage) -> None: ...
