import pytest

from leadline.voice.text_replies import is_opt_out


@pytest.mark.parametrize(
    "text", ["STOP", " Stop.\r\n", "stop all", "Opt-out", "Cancel", "Please stop texting me"]
)
def test_keyword_or_request_is_an_opt_out(text):
    assert is_opt_out(text)


@pytest.mark.parametrize(
    "text", ["", "Thanks, see you then", "Cancel my meeting", "I'll stop by at ten", "👍"]
)
def test_other_reply_is_not_an_opt_out(text):
    assert not is_opt_out(text)
