import pytest

from leadline.conversation.configuration import AnswerType, Question
from leadline.conversation.qualification import (
    InvalidAcceptedAnswerError,
    evaluate_qualification,
    is_answer_accepted,
    parse_accepted_answer,
)


def create_question(question_id="a", **fields):
    return Question(question_id, "Question?", **{"qualifying": True, **fields})


def test_score_rounds_half_up():
    questions = [create_question(str(index)) for index in range(8)]

    assert evaluate_qualification(questions, {"0": "Yes"}).score == 13


def test_lead_never_qualifies_without_qualifying_question():
    result = evaluate_qualification([create_question(qualifying=False)], {"a": "Yes"})

    assert (result.score, result.is_qualified) == (0, False)


def test_required_qualifying_answers_are_enough():
    questions = [create_question("a", required=True), create_question("b")]

    assert evaluate_qualification(questions, {"a": "Yes"}).is_qualified


def test_all_qualifying_answers_are_needed_when_none_is_required():
    questions = [create_question("a"), create_question("b")]

    assert not evaluate_qualification(questions, {"a": "Yes"}).is_qualified


def test_miss_counts_in_score_but_blocks_qualification():
    question = create_question(answer_type=AnswerType.YES_NO, accepted_answer="yes")

    result = evaluate_qualification([question], {"a": "No"})

    assert (result.score, result.is_qualified, result.missed) == (100, False, (question,))


@pytest.mark.parametrize(
    ("answer_type", "accepted_answer", "value", "expected"),
    [
        ("yes_no", "Yes.", "Yes", True),
        ("number", "at least 100", "$100", True),
        ("number", "at least 100", "under $100", False),
        ("number", "more than 100", "100", False),
        ("number", "more than 100", "over 100", True),
        ("number", "$5k+", "$5,000", True),
        ("number", "10 years or less", "12 years", False),
        ("number", "between 5 and 50", "50 people", True),
        ("number", "5-50", "4", False),
        ("text", "house, townhouse or duplex", "A detached house", True),
        ("text", "house", "A warehouse", False),
        ("text", "house", "It isn't a house", False),
    ],
)
def test_accepted_answer_is_checked(answer_type, accepted_answer, value, expected):
    question = create_question(answer_type=answer_type, accepted_answer=accepted_answer)

    assert is_answer_accepted(question, value) is expected


@pytest.mark.parametrize(
    ("answer_type", "text"), [("yes_no", "maybe"), ("number", "a lot"), ("text", ", ,")]
)
def test_invalid_accepted_answer_is_refused(answer_type, text):
    with pytest.raises(InvalidAcceptedAnswerError):
        parse_accepted_answer(answer_type, text)
