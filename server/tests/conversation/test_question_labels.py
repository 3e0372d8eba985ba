import pytest

from leadline.conversation.question_labels import get_question_label


@pytest.mark.parametrize(
    ("question_text", "expected"),
    [
        ("Roughly what's your monthly power bill?", "Monthly power bill"),
        ("Do you own your home?", "Owns the home"),
        ("How old is your roof?", "Roof age"),
        ("When would you like to install?", "When to install"),
        ("Are you the decision maker?", "Decision maker"),
    ],
)
def test_common_wording_is_shortened(question_text, expected):
    assert get_question_label(question_text) == expected


@pytest.mark.parametrize("text", ["Why solar?", "Do you have a pool, or plan to build one?"])
def test_other_wording_is_kept(text):
    assert get_question_label(text) == text
