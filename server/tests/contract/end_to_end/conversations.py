"""Whole calls, in real time. Each takes a business of its own and returns the finished call."""

from leadline.providers.asterisk.briefings import ACCEPT_DIGIT
from tests.contract.end_to_end.business import speak_phrase
from tests.contract.end_to_end.phrases import Phrase
from tests.contract.harness.audio import BYTES_PER_SEC

QUESTIONNAIRE = (("own your home", Phrase.OWN_HOME), ("monthly bill", Phrase.MONTHLY_BILL))


def is_transcribed(call):
    return call["transcriptStatus"] != "pending" and not call["isLive"]


async def answer_form_call(business):
    await business.post_form()
    customer = await business.carrier.answer_call(business.customer_number)
    # A person takes a moment to lift the phone to their ear.
    await customer.play_audio(bytes(BYTES_PER_SEC // 2))
    await speak_phrase(customer, Phrase.HELLO)
    return customer


async def request_transfer(business):
    """Return the customer's phone and the representative's, which rings."""
    customer = await business.receive_call()
    await business.answer_prompts(customer, ("can I help", Phrase.ASK_FOR_PERSON))
    representative = await business.carrier.wait_for_call(business.representative_number)
    await representative.start_ringing()
    return customer, representative


async def qualify_and_book(business):
    customer = await answer_form_call(business)
    await business.answer_prompts(
        customer,
        ("good time", Phrase.GOOD_TIME),
        *QUESTIONNAIRE,
        ("meeting", Phrase.AGREE),
        ("Which suits you", Phrase.FIRST_SLOT),
        ("Shall I book", Phrase.AGREE),
        ("anything else", Phrase.DECLINE),
    )
    await customer.wait_for_hang_up()
    return await business.wait_for_call(is_transcribed)


async def call_in_for_a_callback(business):
    customer = await business.receive_call()
    await business.answer_prompts(customer, ("can I help", Phrase.ASK_FOR_CALLBACK))
    await customer.wait_for_hang_up()
    return await business.wait_for_call_end()


async def accept_transfer(business):
    customer, representative = await request_transfer(business)
    await representative.answer_call()
    await representative.wait_for_sound(duration_sec=1)
    await representative.press_key(ACCEPT_DIGIT)
    await business.wait_for_call(lambda call: call["status"] == "transferred")
    await representative.play_audio(bytes(BYTES_PER_SEC))
    await speak_phrase(representative, Phrase.REPRESENTATIVE_GREETING)
    await customer.wait_for_silence()
    await customer.hang_up_call()
    await representative.wait_for_hang_up()
    return await business.wait_for_call(is_transcribed)


async def answer_transfer_by_voicemail(business):
    customer, voicemail = await request_transfer(business)
    await voicemail.answer_call()
    await speak_phrase(voicemail, Phrase.VOICEMAIL)
    await voicemail.wait_for_hang_up()
    await business.wait_for_prompt("Which suits you")
    await customer.hang_up_call()
    return await business.wait_for_call_end()


async def hang_up_during_transfer(business):
    customer, representative = await request_transfer(business)
    await customer.hang_up_call()
    await representative.wait_for_hang_up()
    return await business.wait_for_call_end()


async def interrupt_opening(business):
    customer = await answer_form_call(business)
    await customer.wait_for_sound(duration_sec=1)
    await speak_phrase(customer, Phrase.INTERRUPT)
    await business.wait_for_prompt("I'm Ava")
    await customer.hang_up_call()
    return await business.wait_for_call_end()


async def reject_as_busy(business):
    await business.post_form()
    customer = await business.carrier.wait_for_call(business.customer_number)
    await customer.reject_call(486)
    return await business.wait_for_call_end()


async def press_opt_out_key(business):
    customer = await answer_form_call(business)
    await customer.wait_for_sound()
    await customer.press_key("9")
    await customer.wait_for_hang_up()
    return await business.wait_for_call_end()


CONVERSATIONS = (
    qualify_and_book,
    call_in_for_a_callback,
    accept_transfer,
    answer_transfer_by_voicemail,
    hang_up_during_transfer,
    interrupt_opening,
    reject_as_busy,
    press_opt_out_key,
)
