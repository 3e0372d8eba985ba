"""The pure step function: a state and an input give the next state, speech and actions."""

from dataclasses import replace
from datetime import datetime

from leadline.conversation import events
from leadline.conversation.actions import Outcome
from leadline.conversation.configuration import Answer, AnswerType, CallConfiguration
from leadline.conversation.flows import (
    agenda,
    booking,
    callback,
    caller_details,
    requests,
    transfer,
)
from leadline.conversation.flows.turns import respond_to_turn
from leadline.conversation.interpreter import Intent
from leadline.conversation.phrases import Phrase
from leadline.conversation.qualification import NO, YES
from leadline.conversation.reply import Reply, Step
from leadline.conversation.state import (
    ConversationState,
    Topic,
    TransferTrigger,
    get_current_question,
    has_lead,
)
from leadline.conversation.understanding.types import Understanding

MAX_SILENCE_COUNT = 2
INTERRUPTIONS = (events.DurationLimitReached, events.SpeechFailed)
KEY_MEANINGS = {
    "1": Understanding(text="Yes", yes_no=True),
    "2": Understanding(text="No", yes_no=False),
    "0": Understanding(text="A person", command=Intent.REQUEST_HUMAN),
    "9": Understanding(text="Stop calling", command=Intent.OPT_OUT),
}

EngineInput = Understanding | events.LineEvent | events.ActionResult


def run_step(
    configuration: CallConfiguration, state: ConversationState, event: EngineInput, now: datetime
) -> Step:
    """Return the engine's response to `event`, without side effects.

    While a request is pending only its result or one of INTERRUPTIONS is accepted. An input that
    does not apply in `state` gives a step that changes nothing.
    """
    reply = Reply(configuration, state, now)
    if state.topic == Topic.ENDED:
        _handle_late_input(reply, event)
    elif isinstance(event, events.ActionResult):
        if state.topic == Topic.PENDING:
            _handle_result(reply, event)
    elif state.topic != Topic.PENDING or isinstance(event, INTERRUPTIONS):
        _handle_line_input(reply, event)
    return reply.build_step()


def _handle_line_input(reply: Reply, event: Understanding | events.LineEvent) -> None:
    match event:
        case Understanding() if event.text:
            _handle_turn(reply, event)
        case events.KeyPressed():
            _handle_key(reply, event)
        case events.CallAnswered() if reply.state.topic == Topic.CONNECTING:
            agenda.open_call(reply)
        case events.SilenceElapsed():
            _handle_silence(reply)
        case events.DurationLimitReached():
            _end_at_limit(reply)
        case events.SpeechFailed():
            reply.add_phrase(Phrase.SPEECH_FAULT)
            reason = "The agent had a technical problem"
            requests.request_transfer(reply, TransferTrigger.SPEECH_FAULT, reason)


def _handle_result(reply: Reply, result: events.ActionResult) -> None:
    match result:
        case events.FreeSlotsFound():
            booking.handle_free_slots(reply, result.slots)
        case events.MeetingBooked():
            booking.handle_meeting_booked(reply, result.representative_name)
        case events.BookingRefused():
            booking.handle_booking_refused(reply)
        case events.RepresentativeFound():
            transfer.handle_representative_found(reply)
        case events.NoRepresentativeFound():
            transfer.handle_no_representative(reply)
        case events.TransferAccepted():
            transfer.handle_transfer_accepted(reply)
        case events.TransferFailed():
            transfer.handle_transfer_failed(reply)
        case events.CallbackScheduled():
            callback.handle_callback_scheduled(reply, result.at)


def _handle_late_input(reply: Reply, event: EngineInput) -> None:
    """Honour an opt-out that arrives during the agent's goodbye."""
    meaning = KEY_MEANINGS.get(event.digit) if isinstance(event, events.KeyPressed) else event
    is_opt_out = isinstance(meaning, Understanding) and meaning.command == Intent.OPT_OUT
    is_settled = reply.state.outcome in (
        Outcome.OPTED_OUT,
        Outcome.WRONG_NUMBER,
        Outcome.TRANSFERRED,
        Outcome.VOICEMAIL,
    )
    if is_opt_out and not is_settled and has_lead(reply.configuration, reply.state):
        requests.record_opt_out(reply)


def _handle_turn(reply: Reply, understanding: Understanding) -> None:
    is_opt_out = understanding.command == Intent.OPT_OUT
    if _count_turn(reply) or (is_opt_out and has_lead(reply.configuration, reply.state)):
        reply.update_state(silence_count=0, is_on_hold=False)
        respond_to_turn(reply, understanding)
    else:
        _end_at_limit(reply)


def _handle_key(reply: Reply, key: events.KeyPressed) -> None:
    if reply.state.topic == Topic.PHONE_NUMBER:
        if _count_turn(reply):
            reply.update_state(silence_count=0)
            caller_details.handle_phone_key(reply, key.digit)
        else:
            _end_at_limit(reply)
        return
    meaning = KEY_MEANINGS.get(
        key.digit, Understanding(text=key.digit, asides=(Phrase.KEYPAD_HELP,))
    )
    question = get_current_question(reply.configuration, reply.state)
    if question and question.answer_type == AnswerType.YES_NO and meaning.yes_no is not None:
        answer = Answer(question.id, YES if meaning.yes_no else NO, key.at_second)
        meaning = replace(meaning, answers=(answer,))
    _handle_turn(reply, meaning)


def _handle_silence(reply: Reply) -> None:
    state = reply.state
    reply.update_state(silence_count=state.silence_count + 1, is_on_hold=False)
    if state.topic == Topic.CONNECTING:
        reply.update_state(silence_count=0)
        agenda.open_call(reply)
    elif state.topic == Topic.SCREENING:
        reply.end_call(Outcome.VOICEMAIL, is_finished=False)
    elif state.topic == Topic.ANYTHING_ELSE and not state.is_on_hold:
        reply.say_goodbye()
    elif not _count_turn(reply) or state.silence_count >= MAX_SILENCE_COUNT:
        reply.add_phrase(Phrase.SILENCE_GOODBYE)
        reply.end_call(is_finished=False)
    else:
        reply.add_phrase(Phrase.LONG_SILENCE if state.silence_count else Phrase.SILENCE)
        if state.silence_count:
            reply.add_phrase(Phrase.KEYPAD_HELP)
        agenda.ask_again(reply)
        reply.update_state(repeat_count=state.repeat_count)


def _count_turn(reply: Reply) -> bool:
    """Count one turn and return whether the call may go on."""
    reply.update_state(turn_count=reply.state.turn_count + 1)
    return reply.state.turn_count < reply.configuration.turn_limit


def _end_at_limit(reply: Reply) -> None:
    reply.add_phrase(Phrase.LIMIT_REACHED)
    reply.say_goodbye()
