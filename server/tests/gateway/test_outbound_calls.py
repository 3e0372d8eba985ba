from dataclasses import replace
from datetime import timedelta

import pytest
from django.utils import timezone

from dev.telephony.exchange import list_dials
from dev.telephony.scenarios import SCENARIOS, Scenario
from leadline.conversation.state import Topic
from leadline.core.updates import save_changes
from leadline.leads.models import DoNotCallEntry
from leadline.providers.telephony import DialResult, HangUp, KeyPress, Silence
from tests.factories.knowledge import KnowledgeFileFactory
from tests.gateway.harness import (
    create_provider,
    join_agent_speech,
    list_texts,
    make_due_calls,
    run_gateway,
    wait_for_calls_to_finish,
)
from tests.support import create_client


def test_form_post_becomes_a_booked_meeting(agent, questions, rep, anonymous_client, mailoutbox):
    save_changes(agent, {"follow_up_delay_min": 0})
    organisation = agent.organisation
    form = {"phone": "+12125550142", "email": "elena@example.com"}

    with run_gateway(create_provider()):
        anonymous_client.post(
            f"/intake/{organisation.id}?secret={organisation.intake_secret}", form
        )
        wait_for_calls_to_finish()

    lead = organisation.leads.get()
    assert (lead.stage, lead.score, lead.next_call_at) == ("meeting_booked", 100, None)
    assert (lead.meetings.get().rep, lead.calls.get().outcome) == (rep, "meeting_booked")
    assert ["elena@example.com"] in [message.to for message in mailoutbox]


def test_call_is_dialled_from_the_agents_number(agent, lead):
    make_due_calls("no_answer")

    assert [(dial["from"], dial["to"]) for dial in list_dials()] == [
        (agent.phone_number.number, lead.phone)
    ]


def test_finished_call_has_audio_transcript_and_highlights(lead):
    call = make_due_calls()

    assert (call.recording_status, call.transcript_status) == ("ready", "ready")
    assert call.duration_sec >= call.lines.last().at_sec > 30
    assert "Owns the home: Yes" in call.highlights


def test_answer_points_to_the_second_at_which_it_was_spoken(lead, questions):
    call = make_due_calls()

    answer = call.answers.get(question_id=questions[0].id)
    assert call.lines.get(speaker="customer", at_sec=answer.at_sec).text == "Yes"


def test_saved_answer_is_marked_in_the_transcript(lead):
    call = make_due_calls("hangs_up")

    assert call.markers.get(type="answer_saved").detail == "Owns the home: Yes"


def test_answer_that_misses_counts_in_the_score_but_does_not_qualify(lead):
    call = make_due_calls(
        Scenario(replies={Topic.QUESTION: ["No, we rent."], Topic.MEETING_OFFER: ["No."]})
    )

    lead.refresh_from_db()
    assert (lead.stage, lead.score, call.qualified) == ("contacted", 100, False)


def test_finished_conversation_that_does_not_qualify_is_not_incomplete(lead):
    call = make_due_calls(
        Scenario(replies={Topic.QUESTION: ["No, we rent."], Topic.MEETING_OFFER: ["No."]})
    )

    assert call.outcome == "not_qualified"


def test_call_that_drops_mid_questionnaire_is_retried_as_an_attempt(lead):
    call = make_due_calls("hangs_up")

    lead.refresh_from_db()
    assert (call.status, call.outcome) == ("completed", "incomplete")
    assert (lead.stage, lead.score, lead.attempts) == ("contacted", 50, 1)
    assert lead.next_call_at == timezone.now() + timedelta(hours=24)


def test_retry_asks_only_the_open_questions(lead, clock):
    make_due_calls("hangs_up")
    clock.shift(timedelta(hours=24))

    call = make_due_calls("declines_meeting")

    assert "Do you own your home?" not in join_agent_speech(call)
    assert (call.score, call.qualified) == (100, True)


@pytest.mark.parametrize(
    "scenario",
    [
        SCENARIOS["voicemail"],
        Scenario(dial_result=DialResult.BUSY),
        Scenario(replies={Topic.CONNECTING: [HangUp()]}),
        Scenario(replies={Topic.CONNECTING: [Silence()], Topic.OPENING: [Silence()] * 3}),
    ],
    ids=["voicemail", "busy", "silent_hang_up", "silence"],
)
def test_call_without_a_person_uses_an_attempt_and_keeps_the_stage(lead, scenario):
    call = make_due_calls(scenario)

    lead.refresh_from_db()
    assert (call.status, call.recording_status) == ("no_answer", "none")
    assert (lead.stage, lead.attempts, lead.last_contact_at) == ("new", 1, None)


def test_no_message_is_left_on_voicemail(lead):
    call = make_due_calls("voicemail")

    assert (call.outcome, list_texts(call, "agent")) == ("voicemail", [])


def test_agent_identifies_itself_to_call_screening_and_waits(lead):
    screening = "State your name and why you are calling."

    call = make_due_calls(Scenario(replies={Topic.CONNECTING: [screening]}))

    assert list_texts(call, "agent")[0].startswith("This is Ava, an AI assistant")
    assert call.outcome == "meeting_booked"


@pytest.mark.parametrize(
    ("turn", "expected_reason"),
    [
        ("Please stop calling me.", "opted_out"),
        (KeyPress("9"), "opted_out"),
        ("You have the wrong number.", "wrong_number"),
    ],
)
def test_number_joins_the_do_not_call_list(lead, turn, expected_reason):
    call = make_due_calls(Scenario(replies={Topic.OPENING: [turn]}))

    lead.refresh_from_db()
    assert DoNotCallEntry.objects.get(phone=lead.phone).reason == expected_reason
    assert (call.outcome, lead.next_call_at) == (expected_reason, None)


def test_not_interested_pauses_follow_up_for_review(lead):
    make_due_calls("not_interested")

    lead.refresh_from_db()
    assert (lead.stage, lead.follow_up_paused) == ("contacted", True)
    assert lead.pause_reason == "not_interested"


def test_callback_is_dialled_at_the_requested_time(lead, clock):
    first_call = make_due_calls("asks_for_callback")
    lead.refresh_from_db()
    assert f"{lead.next_call_at.astimezone(lead.organisation.zone):%a %H:%M}" == "Wed 15:00"
    clock.move_to(lead.next_call_at)

    second_call = make_due_calls("declines_meeting")

    lead.refresh_from_db()
    assert (first_call.outcome, second_call.outcome) == ("callback", "qualified")
    assert (lead.callback_requested, lead.next_call_at) == (False, None)


def test_objection_discards_the_recording(lead, file_storage):
    call = make_due_calls("objects_to_recording")

    assert (call.recording_status, call.outcome) == ("discarded", "meeting_booked")
    assert list(file_storage.rglob(f"{call.id}*")) == []


def test_failed_recording_leaves_the_calls_results(lead):
    call = make_due_calls("recording_failed")

    assert (call.recording_status, call.transcript_status) == ("failed", "failed")
    assert call.outcome == "meeting_booked"


def test_product_question_is_answered_from_knowledge(agent, lead):
    KnowledgeFileFactory(agent=agent)

    call = make_due_calls("asks_product_question")

    assert "25 years" in join_agent_speech(call)
    assert call.markers.get(type="knowledge_cited").detail == "Warranty terms.txt"


def test_unanswerable_question_is_recorded_for_the_administrator(agent, lead):
    make_due_calls("asks_product_question")

    assert agent.unanswered_questions.get().text == "How long is the warranty?"


def test_card_number_is_not_stored_in_the_transcript(lead):
    call = make_due_calls(Scenario(replies={Topic.OPENING: ["My card is 4111 1111 1111 1111."]}))

    assert "4111" not in " ".join([*list_texts(call, "customer"), *call.highlights])


def test_call_now_is_dialled(lead, manager):
    save_changes(lead, {"next_call_at": None, "stage": "won"})

    create_client(manager).post("/calls", {"leadId": str(lead.id)})
    call = make_due_calls(replace(SCENARIOS["declines_meeting"], has_recording=False))

    lead.refresh_from_db()
    assert (call.status, lead.stage) == ("completed", "won")


def test_live_events_reach_managers_but_not_the_leads_owner(lead, manager, rep, listen):
    manager_socket, rep_socket = listen(manager), listen(rep)

    make_due_calls("declines_meeting")

    call_event_types = {"call.changed", "call.line", "call.partial", "call.marker"}
    assert call_event_types <= {event["type"] for event in manager_socket.read_events()}
    assert {event["type"] for event in rep_socket.read_events()} == {"lead.changed"}
