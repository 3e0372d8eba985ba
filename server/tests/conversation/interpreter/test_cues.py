import pytest

from leadline.conversation.interpreter import (
    is_backchannel,
    is_correction,
    is_dont_know,
    is_hold_request,
    is_recording_objection,
    is_refusal,
    parse_choice,
    parse_yes_no,
)


@pytest.mark.parametrize(
    "text",
    [
        "Yes.",
        "uh-huh",
        "I do",
        "we sure do",
        "no problem",
        "why not",
        "ugh ok",
        "I guess",
        "yep, never been",
    ],
)
def test_parses_yes(text):
    assert parse_yes_no(text) is True


@pytest.mark.parametrize(
    "text",
    ["No.", "um nope", "we don't", "of course not", "not really", "yeah no", "I don't think so"],
)
def test_parses_no(text):
    assert parse_yes_no(text) is False


@pytest.mark.parametrize("text", ["I'm not sure", "no idea", "I'd rather not say", "blue", ""])
def test_unclear_reply_is_neither_yes_nor_no(text):
    assert parse_yes_no(text) is None


def test_self_correction_replaces_first_reply():
    assert parse_yes_no("yes, well, actually no") is False


@pytest.mark.parametrize(
    ("detect", "text", "expected"),
    [
        (is_refusal, "I'd rather not say", True),
        (is_refusal, "that's none of your business", True),
        (is_refusal, "I'd rather lease", False),
        (is_dont_know, "I haven't got a clue", True),
        (is_dont_know, "maybe two hundred", False),
        (is_correction, "sorry, I meant 300", True),
        (is_correction, "about 300", False),
        (is_recording_objection, "I don't want to be recorded", True),
        (is_recording_objection, "please stop recording", True),
        (is_recording_objection, "I don't mind being recorded", False),
        (is_backchannel, "mm-hmm", True),
        (is_backchannel, "okay but wait", False),
        (is_hold_request, "hang on a second", True),
        (is_hold_request, "the second one", False),
    ],
)
def test_detects_cue(detect, text, expected):
    assert detect(text) is expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("the first", 0),
        ("the second one please", 1),
        ("the later one", 1),
        ("either is fine", 0),
        ("not the first, the second", 1),
    ],
)
def test_parses_choice(text, expected):
    assert parse_choice(text, 2) == expected


@pytest.mark.parametrize(
    "text", ["neither", "the third one", "one second", "on the second", "first thing Monday"]
)
def test_other_ordinals_are_not_choices(text):
    assert parse_choice(text, 2) is None
