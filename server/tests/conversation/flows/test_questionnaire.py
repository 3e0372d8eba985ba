import pytest

from leadline.conversation.actions import Outcome, RecordUnansweredQuestion, SaveAnswer
from leadline.conversation.configuration import Answer, AnswerType, Question
from leadline.conversation.events import DurationLimitReached, KeyPressed, SilenceElapsed
from leadline.conversation.state import Topic
from tests.conversation.businesses import DENTAL, PAYROLL, SOLAR, SOLAR_ANSWERS
from tests.conversation.simulation import run_call

BILL_QUESTION = "Roughly what's your monthly power bill?"


async def test_lead_who_answers_and_declines_meeting_is_qualified():
    call = await run_call(SOLAR, *SOLAR_ANSWERS, "No thanks", "No")

    assert (call.outcome, call.qualification.score) == (Outcome.QUALIFIED, 100)


async def test_no_sentence_is_repeated_in_ordinary_call():
    call = await run_call(SOLAR, *SOLAR_ANSWERS, "Yes", "The first one", "Yes", "No")

    assert len(set(call.executor.sentences)) == len(call.executor.sentences)


async def test_two_answers_in_one_turn_are_saved():
    call = await run_call(PAYROLL, "Sure", "We've got 45 people and I'm the decision maker")

    assert call.answers == {"staff": "45 people", "decider": "Yes"}


async def test_unpunctuated_answers_are_separated():
    speech = "yes i own it my bill is two hundred dollars and the roof is five years old"

    call = await run_call(SOLAR, "Yes", speech)

    assert call.answers == {"home": "Yes", "bill": "$200", "roof": "5 years"}


async def test_volunteered_answer_is_not_asked_again():
    call = await run_call(DENTAL, "Sure", "A cleaning, and I don't have insurance", "Yes")

    assert call.answers["insurance"] == "No"
    assert "Do you have dental insurance?" not in call.executor.sentences


async def test_answer_with_question_gets_reply_and_next_question():
    call = await run_call(SOLAR, "Yes", "I do. How long is the warranty?")

    assert call.last_reply == (
        f"Panels are covered for 25 years and batteries for 10. {BILL_QUESTION}"
    )


async def test_agent_returns_to_its_question_after_product_question():
    call = await run_call(SOLAR, "Yes", "Yes", "Do you offer financing?")

    assert call.last_reply.startswith("We offer financing")
    assert call.last_reply.endswith(BILL_QUESTION)


async def test_second_product_question_does_not_repeat_prompt():
    call = await run_call(SOLAR, "Yes", "Yes", "Is there financing?", "How long is the warranty?")

    assert call.last_reply.endswith("Is there anything else you'd like to know?")


async def test_unanswerable_question_is_recorded_and_person_is_offered():
    call = await run_call(DENTAL, "Sure", "Do you do implants?")

    assert call.executor.actions == [RecordUnansweredQuestion("Do you do implants?")]
    assert call.dialogue.state.topic == Topic.PERSON_OFFER


async def test_declined_person_offer_resumes_questionnaire():
    call = await run_call(SOLAR, "Yes", "Yes", "Do you sell boats?", "No")

    assert call.last_reply.endswith(BILL_QUESTION)


@pytest.mark.parametrize(
    "correction", ["Sorry, I meant 220", "Actually the bill is 220", "I said 180 but it's 220"]
)
async def test_correction_replaces_previous_number(correction):
    call = await run_call(SOLAR, "Yes", "Yes", "180", correction)

    assert call.answers == {"home": "Yes", "bill": "220"}


async def test_correction_replaces_earlier_yes():
    call = await run_call(SOLAR, "Yes", "Yes", "180", "Wait, actually we rent")

    assert call.answers == {"home": "No", "bill": "180"}


@pytest.mark.parametrize(
    ("reply", "expected"),
    [
        ("Between 150 and 200 dollars", "$150 to $200"),
        ("2400 a year", "200"),
        ("Less than a hundred", "under 100"),
        ("Maybe 130?", "130"),
    ],
)
async def test_number_is_stored_as_meant(reply, expected):
    call = await run_call(SOLAR, "Yes", "Yes", reply)

    assert call.answers["bill"] == expected


async def test_number_answers_threshold_question():
    question = Question("bill", "Is your bill over $100?", AnswerType.YES_NO)

    call = await run_call(SOLAR, "Yes", "It's about 80", questions=(question,))

    assert call.answers == {"bill": "No"}


@pytest.mark.parametrize(
    "reply", ["Okay", "My wife handles that", "I'm not sure", "I'm not the right person"]
)
async def test_unclear_reply_is_not_an_answer(reply):
    call = await run_call(SOLAR, "Yes", reply)

    assert call.list_actions(SaveAnswer) == []


async def test_question_is_skipped_after_one_clarification():
    call = await run_call(PAYROLL, "Sure", "It varies", "It really varies")

    assert call.replies[2] == "Could you give me a rough number?"
    assert call.last_reply.endswith("What do you use for payroll today?")


async def test_optional_question_is_skipped_on_refusal():
    call = await run_call(PAYROLL, "Sure", "40", "I'd rather not say")

    assert call.last_reply.endswith("Are you the decision maker?")


async def test_refused_required_question_blocks_qualification():
    call = await run_call(SOLAR, "Yes", "Yes", "I'd rather not say", "Skip", "10", "Soon")

    assert not call.qualification.is_qualified


async def test_none_of_your_business_is_not_zero():
    call = await run_call(SOLAR, "Yes", "Yes", "That's none of your business")

    assert "bill" not in call.answers


async def test_missed_accepted_answer_gets_no_meeting_offer():
    call = await run_call(SOLAR, "Yes", "I rent", "180", "10", "Soon")

    assert call.dialogue.state.topic == Topic.ANYTHING_ELSE


async def test_existing_supplier_is_an_answer_not_a_rejection():
    call = await run_call(PAYROLL, "Sure", "40", "We already have a provider")

    assert call.answers["tool"] == "We already have a provider"


async def test_stored_answer_is_not_asked_again():
    call = await run_call(SOLAR, "Yes", previous_answers=(Answer("home", "Yes"),))

    assert call.last_reply.endswith(BILL_QUESTION)


async def test_keypad_answers_yes_no_question():
    call = await run_call(SOLAR, KeyPressed("1"), KeyPressed("2"))

    assert call.answers == {"home": "No"}


async def test_repeat_request_repeats_knowledge_answer():
    call = await run_call(DENTAL, "Sure", "Is there parking?", "Sorry, can you repeat that?")

    assert "Free parking is behind the building." in call.last_reply


async def test_hold_request_extends_silence_timeout():
    call = await run_call(SOLAR, "Yes", "Yes", "Hang on, let me check")

    assert call.dialogue.expectation.silence_timeout_seconds == 30


async def test_silence_repeats_question():
    call = await run_call(SOLAR, "Yes", "Yes", SilenceElapsed())

    assert call.last_reply == f"I didn't hear a reply. {BILL_QUESTION}"


async def test_empty_transcript_changes_nothing():
    call = await run_call(SOLAR, "Yes")
    state = call.dialogue.state

    await call.play("")

    assert call.dialogue.state == state


async def test_card_number_is_refused_and_not_saved():
    call = await run_call(DENTAL, "Sure", "It's 4111 1111 1111 1111")

    assert "can't take payment details" in call.last_reply
    assert call.executor.actions == []


async def test_call_dropped_mid_questionnaire_is_unfinished():
    call = await run_call(SOLAR, "Yes", "Yes")

    assert not call.dialogue.result.is_finished


async def test_duration_limit_ends_call():
    call = await run_call(SOLAR, "Yes", DurationLimitReached())

    assert call.dialogue.is_ended


async def test_correction_replaces_number_in_text_answer():
    questions = (Question("budget", "What is your budget?"), Question("city", "Where are you?"))

    call = await run_call(SOLAR, "Yes", "About 20k", "Actually make that 30k", questions=questions)

    assert call.answers == {"budget": "30k"}


async def test_no_interest_in_one_product_is_an_answer():
    question = Question("battery", "Are you interested in a battery?", AnswerType.YES_NO)

    call = await run_call(SOLAR, "Yes", "I'm not interested in that", questions=(question,))

    assert call.answers == {"battery": "No"}
