from leadline.leads.models import DoNotCallEntry
from leadline.providers.telephony import TextMessage
from leadline.voice.text_replies import handle_text_reply
from tests.support import wait_until


def test_stop_blocks_the_sender_and_cancels_the_planned_call(gateway_thread, provider, agent, lead):
    receive_text = wait_until(lambda: getattr(provider, "receive_text", None))

    message = TextMessage(lead.phone, agent.phone_number.number, "STOP")
    gateway_thread.run_coroutine(receive_text(message))

    entry = DoNotCallEntry.objects.get()
    lead.refresh_from_db()
    assert (entry.organisation_id, entry.phone) == (lead.organisation_id, lead.phone)
    assert lead.next_call_at is None


def test_stop_to_an_unassigned_number_blocks_nobody(lead):
    handle_text_reply(TextMessage(lead.phone, "+12125550199", "STOP"))

    assert not DoNotCallEntry.objects.exists()


def test_stop_from_an_unknown_sender_blocks_nobody(agent):
    handle_text_reply(TextMessage("", agent.phone_number.number, "STOP"))

    assert not DoNotCallEntry.objects.exists()
