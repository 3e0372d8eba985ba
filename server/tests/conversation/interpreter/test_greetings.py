import pytest

from leadline.conversation.interpreter import Greeting, classify_greeting


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Hello?", Greeting.HUMAN),
        ("you've reached oak dental how can i help", Greeting.HUMAN),
        ("oh hi I got your voicemail", Greeting.HUMAN),
        ("Please leave a message after the tone", Greeting.VOICEMAIL),
        ("hey it's sam can't come to the phone", Greeting.VOICEMAIL),
        ("for billing press two", Greeting.VOICEMAIL),
        ("State your name and why you are calling", Greeting.SCREENING),
        ("please record your name and reason for calling", Greeting.SCREENING),
    ],
)
def test_classifies_greeting(text, expected):
    assert classify_greeting(text) == expected
