import pytest

from leadline.conversation.state import ReplyKind
from leadline.voice.turns import endpointing
from leadline.voice.turns.endpointing import choose_timeout_ms


@pytest.mark.parametrize("text", ["yes", "No.", "yeah I do", "uh-huh", "mm-hm", "yes it is"])
def test_bare_answer_to_yes_no_question_has_shortest_timeout(text):
    assert choose_timeout_ms(text, ReplyKind.YES_NO) == endpointing.YES_NO_TIMEOUT_MS


@pytest.mark.parametrize(
    ("text", "expected_reply"),
    [
        ("in the spring", ReplyKind.TEXT),
        ("180", ReplyKind.NUMBER),
        ("ten years or so", ReplyKind.NUMBER),
        ("my name is Dana Lee", ReplyKind.NAME),
        ("(415) 555-0123", ReplyKind.PHONE_NUMBER),
        ("four one five five five five oh one two three", ReplyKind.PHONE_NUMBER),
        ("tomorrow at ten a m", ReplyKind.TIME),
        ("What is this about?", ReplyKind.YES_NO),
        ("yes i would love to", ReplyKind.YES_NO),
    ],
)
def test_complete_answer_has_short_timeout(text, expected_reply):
    assert choose_timeout_ms(text, expected_reply) == endpointing.COMPLETE_TIMEOUT_MS


@pytest.mark.parametrize(
    "text",
    ["um", "yes but", "it's about", "well", "we need a", "Yes, although...", "hi this is Dana Lee"],
)
def test_unfinished_sentence_has_long_timeout(text):
    assert choose_timeout_ms(text, ReplyKind.YES_NO) == endpointing.UNFINISHED_TIMEOUT_MS


@pytest.mark.parametrize("text", ["four", "415 555", "it's 1 415 555 012", "020 7946 uh"])
def test_part_of_phone_number_has_longest_timeout(text):
    assert choose_timeout_ms(text, ReplyKind.PHONE_NUMBER) == endpointing.DICTATION_TIMEOUT_MS


@pytest.mark.parametrize("text", ["okay", "we moved in last year when the roof was new"])
def test_acknowledgement_or_explanation_has_medium_timeout(text):
    assert choose_timeout_ms(text, ReplyKind.TEXT) == endpointing.UNCERTAIN_TIMEOUT_MS
