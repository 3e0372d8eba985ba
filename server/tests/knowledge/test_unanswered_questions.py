from leadline.knowledge.services import record_unanswered_question
from tests.support import create_client


def list_questions(admin, agent):
    return create_client(admin).get(f"/agents/{agent.id}/unanswered-questions").json()["results"]


def test_repeated_question_is_counted_in_one_row(admin, agent):
    for text in ("do you remove old panels", "Do you remove old panels?"):
        record_unanswered_question(agent_id=agent.id, text=text)

    rows = [(row["text"], row["askCount"]) for row in list_questions(admin, agent)]

    assert rows == [("Do you remove old panels?", 2)]


def test_dismissed_question_leaves_the_list(admin, agent):
    record_unanswered_question(agent_id=agent.id, text="Do you remove old panels?")
    [question] = list_questions(admin, agent)

    create_client(admin).delete(f"/agents/{agent.id}/unanswered-questions/{question['id']}")

    assert list_questions(admin, agent) == []
