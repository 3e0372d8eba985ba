from dataclasses import asdict
from uuid import uuid4

import pytest

from leadline.calls.answers import record_contact, save_answer
from leadline.calls.selectors import list_lead_answers
from leadline.voice.call_configuration import build_agent_configuration
from tests.factories.calls import CallFactory, create_questionnaire
from tests.support import create_client


@pytest.fixture
def questions(agent):
    return create_questionnaire(agent)


@pytest.fixture
def create_call(lead, agent, questions):
    snapshot = [asdict(question) for question in build_agent_configuration(agent).questions]
    return lambda: CallFactory(organisation=lead.organisation, lead=lead, questions=snapshot)


def give_answer(call, question, value):
    save_answer(call.id, question_id=str(question.id), value=value, at_sec=12)


def test_score_rises_with_each_answer(lead, create_call, questions):
    give_answer(create_call(), questions[0], "Yes")

    lead.refresh_from_db()
    assert lead.score == 50


def test_answer_to_a_foreign_question_is_ignored(lead, create_call):
    save_answer(create_call().id, question_id=str(uuid4()), value="Yes", at_sec=12)

    assert not lead.answers.exists()


def test_correction_to_a_miss_prevents_qualification(lead, create_call, questions):
    call = create_call()
    give_answer(call, questions[0], "Yes")
    give_answer(call, questions[1], "$200")

    give_answer(call, questions[0], "No")
    record_contact(call.id)

    lead.refresh_from_db()
    assert lead.stage == "contacted"


def test_latest_calls_answer_wins(lead, create_call, questions, clock):
    give_answer(create_call(), questions[0], "No")
    clock.shift(60)

    give_answer(create_call(), questions[0], "Yes")

    assert [answer.value for answer in list_lead_answers(lead)] == ["Yes"]


def test_earlier_call_keeps_its_own_answers(manager, create_call, questions, clock):
    earlier_call = create_call()
    give_answer(earlier_call, questions[0], "No")
    clock.shift(60)
    give_answer(create_call(), questions[0], "Yes")

    answers = create_client(manager).get(f"/calls/{earlier_call.id}").json()["answers"]

    assert [(answer["value"], answer["isAccepted"], answer["atSec"]) for answer in answers] == [
        ("No", False, 12),
        (None, None, None),
    ]


def test_answer_survives_the_deletion_of_its_question(lead, create_call, questions):
    give_answer(create_call(), questions[0], "Yes")

    questions[0].delete()

    assert list_lead_answers(lead)[0].question_text == "Do you own your home?"
