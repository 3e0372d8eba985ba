import asyncio
from dataclasses import dataclass, field
from uuid import UUID

from leadline.providers.asterisk.channels import Channel
from leadline.providers.asterisk.resources import MediaBridge


@dataclass
class CallSession:
    """A call that this process controls.

    `ending` asks the call's task to hang up, and is also set when the call ends by itself.
    `released` follows when Asterisk holds nothing of the call.
    """

    call_id: UUID
    customer: Channel
    business_number: str
    bridge: MediaBridge | None = None
    representative: Channel | None = None
    transfer_count: int = 0
    ending: asyncio.Event = field(default_factory=asyncio.Event)
    released: asyncio.Event = field(default_factory=asyncio.Event)

    @property
    def is_ending(self) -> bool:
        return self.ending.is_set() or self.customer.ended.is_set()
