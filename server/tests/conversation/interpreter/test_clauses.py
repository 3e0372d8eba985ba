import pytest

from leadline.conversation.interpreter import is_question, split_clauses


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("I do. How long is the warranty?", ["I do.", "How long is the warranty?"]),
        ("i do how long is the warranty", ["i do", "how long is the warranty"]),
        ("about 200 but do you offer financing", ["about 200", "but do you offer financing"]),
        ("how much is it and do you deliver", ["how much is it", "and do you deliver"]),
    ],
)
def test_splits_where_question_starts(text, expected):
    assert split_clauses(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "i don't know how much it is",
        "how much does it cost",
        "a person in HR does it by hand",
        "Dr. Lee at 3 p.m. tomorrow for $1.50",
    ],
)
def test_keeps_one_clause_whole(text):
    assert split_clauses(text) == [text]


@pytest.mark.parametrize("text", ["um so do you deliver", "tell me about the warranty", "Price?"])
def test_detects_question(text):
    assert is_question(text)


@pytest.mark.parametrize("text", ["I do", "when we move in", "why not", "any time next week"])
def test_answer_is_not_question(text):
    assert not is_question(text)
