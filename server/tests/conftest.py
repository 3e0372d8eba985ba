import json
from datetime import UTC, datetime
from types import SimpleNamespace

import pytest
import time_machine
from hypothesis import settings as hypothesis_settings
from redis import Redis
from rest_framework.test import APIClient

from config import celery_app
from leadline.notifications import events
from leadline.organisations.models import Role
from tests.factories.agents import AgentFactory
from tests.factories.organisations import MemberFactory, OrganisationFactory
from tests.fakes import RecordingPushSender, RecordingSmsSender

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")

# Tuesday, 10:00 in New York: inside business hours and the calling window.
BUSINESS_MORNING = datetime(2027, 1, 12, 15, 0, tzinfo=UTC)


@pytest.fixture(scope="session", autouse=True)
def register_tasks():
    """A task that is enqueued by name runs eagerly only if it is registered."""
    celery_app.autodiscover_tasks(force=True)


@pytest.fixture(autouse=True)
def file_storage(settings, tmp_path):
    settings.FILE_STORAGE_DIRECTORY = tmp_path / "storage"
    settings.STORAGES = {
        "default": {**settings.STORAGES["default"], "OPTIONS": {"location": tmp_path / "storage"}}
    }
    return tmp_path / "storage"


@pytest.fixture
def clock():
    """The wall clock, stopped at BUSINESS_MORNING. Move it with `shift` or `move_to`."""
    with time_machine.travel(BUSINESS_MORNING, tick=False) as traveller:
        yield traveller


@pytest.fixture
def organisation(db, clock):
    return OrganisationFactory()


@pytest.fixture
def admin(organisation):
    return MemberFactory(organisation=organisation, role=Role.ADMIN, name="Maya Okafor")


@pytest.fixture
def manager(organisation):
    return MemberFactory(organisation=organisation, role=Role.MANAGER, name="Grant Ellis")


@pytest.fixture
def rep(organisation):
    return MemberFactory(
        organisation=organisation, name="Daniel Reyes", transfer_phone="+19175550101"
    )


@pytest.fixture
def outsider(db, clock):
    """The administrator of another organisation."""
    return MemberFactory(role=Role.ADMIN)


@pytest.fixture
def agent(organisation):
    return AgentFactory(organisation=organisation)


@pytest.fixture
def anonymous_client():
    return APIClient()


@pytest.fixture
def after_commit(django_capture_on_commit_callbacks):
    """A context manager that runs on-commit work (tasks, events) when its block ends."""
    return lambda: django_capture_on_commit_callbacks(execute=True)


@pytest.fixture
def sent_sms():
    RecordingSmsSender.messages.clear()
    return RecordingSmsSender.messages


@pytest.fixture
def sent_pushes():
    RecordingPushSender.messages.clear()
    return RecordingPushSender.messages


@pytest.fixture
def listen(settings):
    """Subscribe as a member's socket does. `listen(member).read_events()` returns new events."""
    client = Redis.from_url(settings.REDIS_URL, decode_responses=True)

    def subscribe_member(member):
        subscription = client.pubsub()
        subscription.subscribe(*map(events.get_channel_name, events.list_groups(member)))

        def read_events():
            # The reply to a ping follows every message that was published before it.
            subscription.ping()
            texts = []
            while (message := subscription.get_message(timeout=30))["type"] != "pong":
                if message["type"] == "message":
                    texts.append(message["data"])
            return [json.loads(text) for text in texts if text != events.ACCESS_CHANGE_MESSAGE]

        read_events()
        return SimpleNamespace(read_events=read_events)

    with client:
        yield subscribe_member
