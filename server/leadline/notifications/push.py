from dataclasses import asdict
from uuid import UUID

from leadline.core.circuit_breaker import RedisUnavailableError
from leadline.notifications.events import send_member_event
from leadline.providers.errors import ProviderError
from leadline.providers.messaging import PushMessage


class WebSocketPushSender:
    """Delivers to the member's open sockets; the app then shows the notification itself."""

    def send_push(self, *, member_id: UUID, message: PushMessage) -> None:
        try:
            send_member_event("push", member_id=member_id, **asdict(message))
        except RedisUnavailableError as error:
            raise ProviderError("Redis is unreachable") from error
