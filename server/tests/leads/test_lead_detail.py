from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from leadline.leads.history import save_lead
from leadline.leads.stages import set_stage
from tests.factories.agents import QuestionFactory
from tests.factories.calls import AnswerFactory, CallFactory, create_transferred_call
from tests.factories.leads import DoNotCallEntryFactory
from tests.factories.meetings import MeetingFactory
from tests.support import create_client


def get_detail(member, lead):
    return create_client(member).get(f"/leads/{lead.id}").json()


def create_call(lead, **fields):
    return CallFactory(organisation=lead.organisation, lead=lead, agent=lead.agent, **fields)


def test_answers_follow_the_questionnaire_and_keep_their_wording(manager, agent, lead):
    question = QuestionFactory(agent=agent, text="Is the home yours?")
    QuestionFactory(agent=agent, text="How old is the roof?")
    AnswerFactory(call=create_call(lead), question_id=question.id, question_text="Do you own it?")

    answers = get_detail(manager, lead)["answers"]

    assert [(answer["question"], answer["value"]) for answer in answers] == [
        ("Do you own it?", "Yes"),
        ("How old is the roof?", None),
    ]


def test_answer_to_a_removed_question_stays(manager, lead):
    AnswerFactory(call=create_call(lead), value="No")

    assert get_detail(manager, lead)["answers"][0]["value"] == "No"


def test_answer_links_to_a_call_transferred_to_the_representative(rep, lead):
    call = create_transferred_call(rep, lead=lead)
    AnswerFactory(call=call, at_sec=42)

    answer = get_detail(rep, lead)["answers"][0]

    assert (answer["callId"], answer["atSec"]) == (str(call.id), 42)


def test_answer_does_not_link_to_a_call_closed_to_the_representative(rep, lead):
    AnswerFactory(call=create_call(lead))

    assert get_detail(rep, lead)["answers"][0]["callId"] is None


def test_representative_sees_only_time_and_outcome_of_other_calls(rep, lead):
    create_call(lead, outcome="qualified", duration_sec=90)

    call = get_detail(rep, lead)["timeline"][0]["call"]

    assert (call["outcome"], call["canOpen"], call["durationSec"]) == ("qualified", False, None)


def test_timeline_merges_calls_changes_and_meetings_newest_first(manager, rep, lead, clock):
    clock.shift(60)
    create_call(lead)
    clock.shift(60)
    set_stage(lead, "qualified", actor=manager)
    clock.shift(60)
    MeetingFactory(lead=lead, rep=rep)

    kinds = [entry["kind"] for entry in get_detail(manager, lead)["timeline"]]

    assert kinds == ["meeting", "stage_changed", "call", "created"]


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({"consented_at": None}, "no_consent"),
        ({"follow_up_paused": True}, "paused"),
        ({"agent": None}, "no_agent"),
        ({"stage": "won"}, "stage_closed"),
        ({"next_call_at": None}, "not_scheduled"),
    ],
)
def test_detail_says_why_no_call_is_planned(manager, agent, lead, changes, expected_code):
    if "agent" in changes:
        agent.delete()
    save_lead(lead, **changes)

    assert get_detail(manager, lead)["followUpBlocker"]["code"] == expected_code


def test_detail_says_why_call_now_is_refused(manager, lead):
    DoNotCallEntryFactory(organisation=lead.organisation, phone=lead.phone)

    assert get_detail(manager, lead)["callBlocker"]["code"] == "do_not_call"


def test_detail_query_count_is_constant(manager, rep, lead):
    client = create_client(manager)

    def count_queries_after_adding_history(day_offset):
        started_at = timezone.now() - timedelta(days=day_offset)
        AnswerFactory(call=create_call(lead, started_at=started_at))
        MeetingFactory(lead=lead, rep=rep, starts_at=started_at)
        with CaptureQueriesContext(connection) as queries:
            client.get(f"/leads/{lead.id}")
        return len(queries)

    assert len({count_queries_after_adding_history(offset) for offset in range(2, 6)}) == 1
