import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from leadline.conversation.interpreter import Intent, classify_intent
from leadline.conversation.interpreter.model import load_model
from leadline.conversation.interpreter.training.corpus import build_examples, compute_digest


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("yeah that's correct", Intent.AFFIRM),
        ("no I don't think we do", Intent.DENY),
        ("could I please talk with one of your salespeople", Intent.REQUEST_HUMAN),
        ("honestly we aren't interested in solar", Intent.NOT_INTERESTED),
        ("I'm driving, try me around four", Intent.CALLBACK_REQUEST),
        ("there's no Jessica here", Intent.WRONG_NUMBER),
        ("sorry um I didn't catch the last part", Intent.REPEAT_REQUEST),
        ("wait am I talking to a computer", Intent.ASK_IF_BOT),
        ("alright thanks, bye now", Intent.GOODBYE),
        ("I'd like to set up a consultation for Friday", Intent.BOOK_MEETING),
        ("does that price include tax", Intent.PRODUCT_QUESTION),
        ("about three hundred a month", Intent.OTHER),
    ],
)
def test_classifies_intent(text, expected):
    assert classify_intent(text).intent == expected


@pytest.mark.parametrize(
    "text",
    [
        "Stop calling me!",
        "could you um take me off whatever list this is",
        "I'd just as soon you never phoned here again",
        "I do not wish to be contacted",
        "these calls have got to stop",
        "scrap my details",
        "stpo caling me",
    ],
)
def test_detects_opt_out_in_any_wording(text):
    prediction = classify_intent(text)

    assert (prediction.intent, prediction.is_certain) == (Intent.OPT_OUT, True)


@pytest.mark.parametrize(
    "text",
    [
        "yes I own the house but don't call me again",
        "get me a manager and remove my number",
        "wrong number, stop calling",
        "how much is it? actually, never mind, no more calls",
        "don't call me tomorrow or any other day",
    ],
)
def test_opt_out_wins_over_other_intents(text):
    assert classify_intent(text).intent == Intent.OPT_OUT


@pytest.mark.parametrize(
    "text",
    [
        "please don't take me off the list",
        "they never phone ahead of a delivery",
        "take me off speaker",
        "can I opt out of the maintenance plan",
        "can my customers unsubscribe from texts",
        "Please state your name and why you are calling",
    ],
)
def test_similar_wording_is_not_opt_out(text):
    assert classify_intent(text).intent != Intent.OPT_OUT


@pytest.mark.parametrize("text", ["don't call now, call at five", "please don't ring before ten"])
def test_temporary_restriction_is_callback_request(text):
    assert classify_intent(text).intent == Intent.CALLBACK_REQUEST


def test_corrects_typing_errors():
    assert classify_intent("can i book an apointmnet").intent == Intent.BOOK_MEETING


def test_filler_alone_is_uncertain():
    assert not classify_intent("um, uh...").is_certain


@settings(max_examples=50, derandomize=True, deadline=None)
@given(st.text())
def test_confidence_is_probability_for_any_text(text):
    assert 0 <= classify_intent(text).confidence <= 1


def test_weights_were_trained_on_current_examples():
    assert load_model().training_digest == compute_digest(build_examples()), (
        "Run python -m leadline.conversation.interpreter.training"
    )
