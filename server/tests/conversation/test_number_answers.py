import pytest

from leadline.conversation.configuration import AnswerType, Question
from leadline.conversation.understanding.numbers import read_number_answer

STAFF = Question("staff", "How many employees do you have?", AnswerType.NUMBER)
PRICE = Question("price", "What is your budget?", AnswerType.NUMBER, accepted_answer="over 150k")


@pytest.mark.parametrize(
    ("reply", "expected"),
    [
        ("forty full time and fifteen part time", "55"),
        ("3 locations and 60 employees", "60 people"),
        ("3 locations, about 20 each", None),
    ],
)
def test_count_among_several_numbers(reply, expected):
    assert read_number_answer(STAFF, reply) == expected


@pytest.mark.parametrize(
    ("reply", "expected"),
    [("three fifty", "350,000"), ("one point two", "1,200,000"), ("90,000", "90,000")],
)
def test_elided_scale_follows_accepted_answer(reply, expected):
    assert read_number_answer(PRICE, reply) == expected
