from datetime import UTC, datetime, timedelta

import pytest
from django.apps import apps

from leadline.agents.models import AnswerType
from leadline.organisations.models import Role
from leadline.rehearsals.models import Rehearsal
from leadline.rehearsals.tasks import delete_expired_rehearsals
from tests.factories.agents import QuestionFactory
from tests.factories.knowledge import KnowledgeFileFactory
from tests.factories.meetings import MeetingFactory
from tests.factories.organisations import MemberFactory
from tests.support import create_client

BOOKING_TURNS = ("I'd like to book a meeting", "The first one", "Yes")


@pytest.fixture(autouse=True)
def questions(agent):
    return [
        QuestionFactory(agent=agent, text="Do you own your home?", accepted_answer="yes"),
        QuestionFactory(agent=agent, text="How old is your roof?", answer_type=AnswerType.NUMBER),
    ]


@pytest.fixture
def client(admin):
    return create_client(admin)


@pytest.fixture
def conversation_id(client, agent):
    return client.post(f"/agents/{agent.id}/test-conversations").json()["id"]


def send_messages(client, conversation_id, *texts, **options):
    path = f"/test-conversations/{conversation_id}/messages"
    responses = [client.post(path, {"text": text}, format="json", **options) for text in texts]
    return responses[-1]


def count_rows():
    models = (model for model in apps.get_models() if model._meta.app_label != "core")
    return {model: model.objects.count() for model in models}


def test_conversation_starts_with_disclosure(client, agent):
    response = client.post(f"/agents/{agent.id}/test-conversations")

    assert response.status_code == 201
    assert f"an AI assistant calling from {agent.organisation.name}" in response.json()["reply"]


def test_inbound_conversation_asks_how_to_help(client, agent):
    path = f"/agents/{agent.id}/test-conversations"

    response = client.post(path, {"direction": "inbound"}, format="json")

    assert response.json()["reply"].endswith("How can I help?")


def test_answer_is_reported_with_its_question(client, conversation_id, questions):
    response = send_messages(client, conversation_id, "Yes", "I do")

    assert response.json()["events"] == [
        {
            "type": "answer_saved",
            "questionId": str(questions[0].id),
            "questionText": "Do you own your home?",
            "questionLabel": "Owns the home",
            "value": "Yes",
            "isAccepted": True,
        }
    ]


def test_answer_advances_qualification(client, conversation_id):
    response = send_messages(client, conversation_id, "Yes", "No")

    assert response.json()["qualification"] == {
        "score": 50,
        "isQualified": False,
        "answeredCount": 1,
        "questionCount": 2,
        "missedCount": 1,
    }


def test_knowledge_answer_cites_its_file(client, conversation_id, agent):
    KnowledgeFileFactory(agent=agent, file_name="Warranty terms.pdf")

    response = send_messages(client, conversation_id, "How long is the warranty?")

    assert response.json()["events"] == [
        {"type": "knowledge_cited", "fileName": "Warranty terms.pdf"}
    ]


def test_offered_slots_avoid_real_meetings(client, conversation_id, rep):
    MeetingFactory(rep=rep, starts_at=datetime(2027, 1, 12, 16, tzinfo=UTC))

    response = send_messages(client, conversation_id, BOOKING_TURNS[0])

    assert "today at 11:30 AM" in response.json()["reply"]


@pytest.mark.parametrize(
    ("texts", "event_type"),
    [
        (BOOKING_TURNS, "meeting_booked"),
        (["Can I speak to a person?"], "transfer_requested"),
        (["Call me back tomorrow at 3 PM"], "callback_scheduled"),
        (["Stop calling me"], "opted_out"),
        (["Yes", "I do. Do you sell boats?"], "answer_saved"),
    ],
)
def test_event_is_reported_without_side_effects(client, conversation_id, rep, texts, event_type):
    row_counts = count_rows()

    response = send_messages(client, conversation_id, *texts)

    assert event_type in [event["type"] for event in response.json()["events"]]
    assert count_rows() == row_counts


def test_first_suggested_reply_leads_to_meeting(client, agent, rep):
    body = client.post(f"/agents/{agent.id}/test-conversations").json()

    while not body["ended"]:
        body = send_messages(client, body["id"], body["suggestedReplies"][0]).json()

    assert body["events"] == [{"type": "call_ended", "outcome": "meeting_booked"}]


def test_retried_message_is_applied_once(client, conversation_id):
    response = send_messages(client, conversation_id, "Yes", "Yes", HTTP_IDEMPOTENCY_KEY="first")

    assert response.json()["reply"].endswith("Do you own your home?")


def test_conversation_keeps_its_initial_questions(client, conversation_id, agent):
    agent.questions.all().delete()

    response = send_messages(client, conversation_id, "Yes")

    assert response.json()["reply"].endswith("Do you own your home?")


def test_ended_conversation_refuses_messages(client, conversation_id):
    response = send_messages(client, conversation_id, "Stop calling me", "Hello")

    assert (response.status_code, response.json()["error"]) == (409, "conversation_ended")


def test_message_without_words_is_treated_as_silence(client, conversation_id):
    response = send_messages(client, conversation_id, "Hmm...")

    assert response.json()["reply"].startswith("I didn't hear a reply.")


@pytest.mark.parametrize("text", ["", "a" * 1001])
def test_invalid_text_is_refused(client, conversation_id, text):
    state = Rehearsal.objects.get().state

    response = send_messages(client, conversation_id, text)

    assert (response.status_code, list(response.json()["fields"])) == (400, ["text"])
    assert Rehearsal.objects.get().state == state


def test_manager_cannot_start_conversation(manager, agent):
    response = create_client(manager).post(f"/agents/{agent.id}/test-conversations")

    assert response.status_code == 403
    assert not Rehearsal.objects.exists()


def test_outsider_cannot_test_agent(outsider, agent):
    response = create_client(outsider).post(f"/agents/{agent.id}/test-conversations")

    assert response.status_code == 404
    assert not Rehearsal.objects.exists()


def test_other_administrator_cannot_continue_conversation(organisation, conversation_id):
    colleague = MemberFactory(organisation=organisation, role=Role.ADMIN)

    assert send_messages(create_client(colleague), conversation_id, "Yes").status_code == 404


def test_expired_conversation_is_not_found(client, conversation_id, clock):
    clock.shift(timedelta(hours=25))

    assert send_messages(client, conversation_id, "Yes").status_code == 404


def test_sweep_deletes_only_expired_conversations(client, agent, conversation_id, clock):
    clock.shift(timedelta(hours=25))
    recent_id = client.post(f"/agents/{agent.id}/test-conversations").json()["id"]

    delete_expired_rehearsals()

    assert [str(rehearsal.id) for rehearsal in Rehearsal.objects.all()] == [recent_id]


def test_conversation_past_the_rate_limit_is_refused(client, agent, settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "test_message_per_member": (1, 3600)}
    client.post(f"/agents/{agent.id}/test-conversations")

    response = client.post(f"/agents/{agent.id}/test-conversations")

    assert (response.status_code, Rehearsal.objects.count()) == (429, 1)
