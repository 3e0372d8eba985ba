from tests.factories.agents import QuestionFactory
from tests.support import create_client


def replace_questions(admin, agent, questions):
    return create_client(admin).put(f"/agents/{agent.id}/questions", {"questions": questions})


def list_texts(agent):
    return list(agent.questions.values_list("text", flat=True))


def test_questions_are_stored_in_order(admin, agent):
    replace_questions(admin, agent, [{"text": "Budget?"}, {"text": "Address?"}])

    assert list_texts(agent) == ["Budget?", "Address?"]


def test_id_keeps_a_question_when_it_moves(admin, agent):
    question = QuestionFactory(agent=agent)

    replace_questions(admin, agent, [{"text": "Budget?"}, {"id": question.id, "text": "Owner?"}])

    assert agent.questions.get(position=1).id == question.id


def test_omitted_question_is_removed(admin, agent):
    QuestionFactory(agent=agent)

    replace_questions(admin, agent, [])

    assert list_texts(agent) == []


def test_another_agents_question_is_refused(admin, agent):
    foreign_question = QuestionFactory()

    response = replace_questions(admin, agent, [{"id": foreign_question.id, "text": "Taken?"}])

    assert response.status_code == 400
    assert list_texts(foreign_question.agent) == [foreign_question.text]


def test_unreadable_accepted_answer_keeps_the_questionnaire(admin, agent):
    question = QuestionFactory(agent=agent)
    unreadable_question = {"text": "Bill?", "answerType": "number", "acceptedAnswer": "a lot"}

    response = replace_questions(admin, agent, [{"text": "Budget?"}, unreadable_question])

    assert list(response.json()["fields"]) == ["questions.1.acceptedAnswer"]
    assert list_texts(agent) == [question.text]


def test_twenty_one_questions_are_refused(admin, agent):
    response = replace_questions(admin, agent, [{"text": "Budget?"}] * 21)

    assert (response.status_code, list_texts(agent)) == (400, [])
