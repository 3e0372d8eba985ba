from django.db import transaction

from leadline.calls.models import Call
from leadline.calls.scheduler import schedule_due_calls
from leadline.conversation.prompts import list_fault_prompts
from leadline.core.updates import save_changes
from leadline.leads.models import DoNotCallEntry
from leadline.leads.selectors import lock_lead
from leadline.providers.telephony import HangUp, PartialUtterance, Silence, Utterance
from tests.gateway.harness import list_texts, wait_for_calls_to_finish
from tests.support import wait_until


def say_turns(line, *texts):
    """Return the agent's reply to the last of `texts`."""
    return [line.say_text(text) for text in texts][-1]


def reach_meeting_offer(line):
    return say_turns(line, "Sure.", "Yes.", "About 200 dollars.")


def end_call(line):
    line.send_event(HangUp())
    wait_for_calls_to_finish()
    return Call.objects.get()


def test_agent_opens_when_the_customer_says_nothing(gateway_thread, provider):
    schedule_due_calls()

    opening = provider.wait_for_call().read_reply()

    assert opening.startswith("Hi Elena, this is Ava, an AI assistant calling from Brightfield")


def test_questions_and_fault_prompts_are_synthesised_ahead(line):
    assert {"Do you own your home?", *list_fault_prompts()} <= set(line.prepared_sentences)


def test_paused_partial_prepares_the_reply(line):
    reach_meeting_offer(line)
    line.prepared_sentences.clear()

    line.send_event(PartialUtterance("Yes, please.", is_paused=True))

    prepared_text = " ".join(wait_until(lambda: line.prepared_sentences))
    assert line.say_text("Yes, please.") == prepared_text


def test_prepared_reply_has_no_effect_when_the_customer_goes_on(line):
    line.prepared_sentences.clear()
    line.send_event(PartialUtterance("Stop calling", is_paused=True))
    wait_until(lambda: line.prepared_sentences)

    line.say_text("Yes, sure.")

    assert end_call(line).outcome == "incomplete"
    assert not DoNotCallEntry.objects.exists()


def test_reply_does_not_wait_for_the_answer_to_be_stored(line, lead):
    line.say_text("Sure.")

    with transaction.atomic():
        lock_lead(lead.id)
        reply = line.say_text("Yes.")
        assert not lead.answers.exists()

    assert reply.endswith("What's your monthly power bill?")
    assert end_call(line).answers.get().value == "Yes"


def test_transcript_holds_only_what_was_played(line):
    line.talk_over_next_reply("Wait.", played_text="Great. I have a")

    line.say_text("Sure.")
    line.read_reply()

    assert list_texts(end_call(line), "agent")[1] == "Great. I have a"


def test_reply_latency_is_stored_by_stage(line):
    assert end_call(line).lines.get(speaker="agent").latency_ms == {"synthesis": 40}


def test_agent_prompts_again_after_a_cough_and_silence(line):
    line.send_event(Utterance("", 0))
    line.send_event(Silence())

    assert line.read_reply().endswith("Do you have a minute now?")
    assert list_texts(end_call(line), "customer") == ["Hello?"]


def test_interrupting_the_confirmation_books_one_meeting(line, lead, mailoutbox):
    reach_meeting_offer(line)
    say_turns(line, "Yes, please.", "The first one.")
    line.talk_over_next_reply("Yes, book it.", played_text="You're booked")

    line.say_text("Yes.")
    line.read_reply()

    end_call(line)
    assert lead.meetings.count() == 1
    assert [message.to for message in mailoutbox].count([lead.email]) == 1


def test_bye_during_the_goodbye_hangs_up_once(line, provider):
    line.talk_over_next_reply("Bye.")

    line.say_text("I'm not interested.")

    wait_for_calls_to_finish()
    assert len(provider.hung_up_ids) == 1


def test_opt_out_during_the_goodbye_is_honoured(line, lead):
    line.talk_over_next_reply("And don't call me again.")

    line.say_text("I'm not interested.")

    wait_for_calls_to_finish()
    assert DoNotCallEntry.objects.get().phone == lead.phone


def test_live_call_keeps_the_questionnaire_it_started_with(line, questions):
    save_changes(questions[0], {"text": "Do you rent?"})

    say_turns(line, "Sure.", "Yes.")

    assert end_call(line).answers.get().question_text == "Do you own your home?"


def test_agent_ends_the_call_at_the_duration_limit(settings, gateway_thread, provider):
    settings.CALL_DURATION_LIMIT_SEC = 0
    schedule_due_calls()

    goodbye = provider.wait_for_call().read_reply()

    wait_for_calls_to_finish()
    assert "I have to end the call here" in goodbye
    assert len(provider.hung_up_ids) == 1
