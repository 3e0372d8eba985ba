"""The socket, through the real consumer and Redis."""

import asyncio
from uuid import uuid4

import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from rest_framework.test import APIClient

from leadline.accounts.services import issue_token
from leadline.notifications.consumers import EventConsumer
from leadline.notifications.events import send_member_event
from leadline.notifications.push import WebSocketPushSender
from leadline.providers.messaging import PushMessage
from tests.factories.meetings import MeetingFactory
from tests.support import create_client

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SEC = 30
TEAM_SIZE = 200


@pytest.fixture
async def connect():
    sockets = []

    async def send_token(token):
        socket = WebsocketCommunicator(EventConsumer.as_asgi(), "/events")
        sockets.append(socket)
        await socket.connect(TIMEOUT_SEC)
        await socket.send_json_to({"type": "authenticate", "token": token})
        return socket

    yield send_token
    for socket in sockets:
        await socket.disconnect(timeout=TIMEOUT_SEC)


@pytest.fixture
def token(rep):
    return issue_token(rep.user)


@pytest.fixture
async def socket(connect, token):
    """The authenticated socket of `rep`."""
    socket = await connect(token)
    assert await socket.receive_json_from(TIMEOUT_SEC) == {"type": "ready"}
    return socket


async def assert_closes_next(socket, expected_code):
    output = await socket.receive_output(TIMEOUT_SEC)
    assert (output["type"], output.get("code")) == ("websocket.close", expected_code)


async def test_unknown_token_is_refused(connect):
    await assert_closes_next(await connect("unknown"), 4401)


async def test_push_reaches_the_open_socket(socket, rep):
    message = PushMessage("meeting", "Meeting confirmed", "Elena Marsh", meeting_id=uuid4())

    await database_sync_to_async(WebSocketPushSender().send_push)(member_id=rep.id, message=message)

    event = await socket.receive_json_from(TIMEOUT_SEC)
    assert (event["type"], event["meetingId"]) == ("push", str(message.meeting_id))


async def test_socket_stays_open_when_a_whole_team_disconnects_at_once(socket, connect, token, rep):
    other_sockets = [await connect(token) for _ in range(TEAM_SIZE)]
    for other_socket in other_sockets:
        await other_socket.receive_json_from(TIMEOUT_SEC)
    await asyncio.gather(*(other.disconnect(timeout=TIMEOUT_SEC) for other in other_sockets))

    await database_sync_to_async(send_member_event)("team.changed", member_id=rep.id)

    assert await socket.receive_json_from(TIMEOUT_SEC) == {"type": "team.changed"}


async def test_removal_closes_the_socket_before_any_further_event(socket, admin, rep):
    @database_sync_to_async
    def remove_member():
        MeetingFactory(rep=rep, lead__owner=rep)
        create_client(admin).delete(f"/team/{rep.id}")

    await remove_member()

    await assert_closes_next(socket, 4403)


async def test_sign_out_closes_the_socket(socket, token):
    client = APIClient(headers={"Authorization": f"Bearer {token}"})

    await database_sync_to_async(client.delete)("/auth/session")

    await assert_closes_next(socket, 4401)


async def test_role_change_makes_the_socket_reconnect(socket, admin, rep):
    @database_sync_to_async
    def change_role():
        create_client(admin).patch(f"/team/{rep.id}", {"role": "manager"})

    await change_role()

    await assert_closes_next(socket, 4000)


async def test_socket_closes_when_redis_is_unreachable(connect, token, settings, unused_tcp_port):
    settings.REDIS_URL = f"redis://127.0.0.1:{unused_tcp_port}"

    await assert_closes_next(await connect(token), 4000)


async def test_socket_outlives_a_quiet_period(connect, token, settings):
    settings.REDIS_TIMEOUT_SEC = 0.5
    socket = await connect(token)
    await socket.receive_json_from(TIMEOUT_SEC)

    assert await socket.receive_nothing(timeout=4 * settings.REDIS_TIMEOUT_SEC)
