import asyncio
import io

import av
import pytest

from tests.contract.end_to_end import conversations
from tests.contract.end_to_end.business import create_business, list_lines
from tests.contract.harness.phones import open_carrier
from tests.contract.harness.waiting import wait_until

pytestmark = [pytest.mark.contract, pytest.mark.django_db]


@pytest.fixture(scope="module")
def get_result(stack):
    """A function that returns a conversation's business and call. All run at once, to save time."""

    async def hold_conversations():
        async with open_carrier() as carrier:
            businesses = [
                await create_business(stack, carrier) for _ in conversations.CONVERSATIONS
            ]
            results = {
                conversation: (business, asyncio.create_task(conversation(business)))
                for conversation, business in zip(
                    conversations.CONVERSATIONS, businesses, strict=True
                )
            }
            await asyncio.wait([task for _, task in results.values()])
        return results

    results = asyncio.run(hold_conversations())

    def get_result(conversation):
        business, task = results[conversation]
        return business, task.result()

    return get_result


async def test_form_post_leads_to_a_call_that_qualifies_from_audio(get_result):
    _, call = get_result(conversations.qualify_and_book)

    assert [answer["value"] for answer in call["answers"]] == ["Yes", "$200"]
    assert (call["status"], call["qualified"], call["score"]) == ("completed", True, 100)


async def test_qualified_customer_books_a_meeting_and_is_invited(get_result):
    business, call = get_result(conversations.qualify_and_book)

    (meeting,) = await business.list_results("/meetings")
    assert (call["outcome"], meeting["leadId"]) == ("meeting_booked", call["leadId"])
    assert (await business.get_lead())["stage"] == "meeting_booked"
    await wait_until(lambda: business.stack.inbox.list_messages(business.customer_email))


async def test_recording_covers_the_whole_call(get_result):
    business, call = get_result(conversations.qualify_and_book)

    with av.open(io.BytesIO(await business.download_file(call["audioUrl"]))) as recording:
        assert recording.duration / av.time_base > call["lines"][-1]["atSec"]


async def test_unknown_caller_becomes_a_lead_with_a_callback(get_result):
    business, call = get_result(conversations.call_in_for_a_callback)

    lead = await business.get_lead()
    assert (call["direction"], call["outcome"]) == ("inbound", "callback")
    assert (lead["phone"], lead["source"]) == (business.customer_number, "inbound_call")
    assert lead["nextCallAt"] is not None


async def test_accepted_transfer_is_recorded_as_transferred(get_result):
    _, call = get_result(conversations.accept_transfer)

    assert (call["status"], call["transfer"]["status"]) == ("transferred", "accepted")


async def test_transcript_continues_with_the_representative(get_result):
    _, call = get_result(conversations.accept_transfer)

    assert "the sales team" in " ".join(list_lines(call, "rep"))


async def test_voicemail_on_a_transfer_returns_the_caller_to_a_meeting_offer(get_result):
    _, call = get_result(conversations.answer_transfer_by_voicemail)

    assert (call["status"], call["transfer"]["status"]) == ("completed", "missed")
    assert "book you a meeting instead" in " ".join(list_lines(call, "agent"))
    assert len(list_lines(call, "customer")) == 1


async def test_hang_up_while_the_representative_rings_is_not_a_transfer(get_result):
    _, call = get_result(conversations.hang_up_during_transfer)

    assert (call["transferredTo"], call["transfer"]["status"]) == (None, "cancelled")
    assert call["status"] == "completed"


async def test_barge_in_cuts_the_opening_short(get_result):
    _, call = get_result(conversations.interrupt_opening)

    assert "good time" not in list_lines(call, "agent")[0]
    assert "who is this" in " ".join(list_lines(call, "customer"))


async def test_busy_line_uses_an_attempt_and_is_retried(get_result):
    business, call = get_result(conversations.reject_as_busy)

    lead = await business.get_lead()
    assert (call["status"], lead["attempts"], lead["stage"]) == ("no_answer", 1, "new")
    assert lead["nextCallAt"] is not None


async def test_key_9_adds_the_number_to_the_do_not_call_list(get_result):
    business, call = get_result(conversations.press_opt_out_key)

    (entry,) = await business.list_results("/do-not-call")
    assert (call["outcome"], entry["phone"]) == ("opted_out", business.customer_number)
