"""Hands the call to a person, and falls back to a meeting or a callback."""

from leadline.conversation.actions import (
    Marker,
    MarkerType,
    Outcome,
    ScheduleCallback,
    TransferCall,
)
from leadline.conversation.flows import agenda, booking, requests
from leadline.conversation.phrases import Phrase
from leadline.conversation.reply import Reply
from leadline.conversation.state import Topic, TransferTrigger, has_lead
from leadline.conversation.understanding.types import TimeReply, Understanding

MAX_TRANSFER_COUNT = 2


def request_person(reply: Reply) -> None:
    requests.request_transfer(reply, TransferTrigger.REQUEST, "Asked for a person")


def handle_person_offer_reply(reply: Reply, understanding: Understanding) -> bool:
    is_declined = (
        understanding.yes_no is False or understanding.is_refusal or understanding.is_unknown
    )
    if understanding.yes_no is True:
        reason = "Asked a question that the agent could not answer"
        requests.request_transfer(reply, TransferTrigger.REQUEST, reason)
    elif understanding.questions:
        return False
    elif is_declined or understanding.answers or reply.state.repeat_count:
        reply.add_acknowledgement(Phrase.NO_PROBLEM)
        agenda.ask_next(reply)
    else:
        return False
    return True


def handle_representative_found(reply: Reply) -> None:
    state = reply.state
    if state.transfer_count >= MAX_TRANSFER_COUNT:
        handle_no_representative(reply)
        return
    is_requested = state.transfer_trigger == TransferTrigger.REQUEST
    reply.add_phrase(Phrase.TRANSFER_ON_REQUEST if is_requested else Phrase.TRANSFER_BY_RULE)
    reply.markers.append(Marker(MarkerType.TRANSFER_REQUESTED, state.transfer_reason))
    reply.update_state(transfer_count=state.transfer_count + 1)
    reply.set_request(TransferCall(state.transfer_reason))


def handle_no_representative(reply: Reply) -> None:
    trigger = reply.state.transfer_trigger
    if trigger == TransferTrigger.QUALIFIED:
        # The customer was promised nothing, so there is nothing to apologise for.
        agenda.ask_next(reply)
        return
    if trigger in (TransferTrigger.REQUEST, TransferTrigger.RULE):
        reply.add_phrase(Phrase.NOBODY_AVAILABLE)
    _fall_back(reply)


def handle_transfer_failed(reply: Reply) -> None:
    reply.add_phrase(Phrase.TRANSFER_FAILED)
    if reply.state.transfer_trigger == TransferTrigger.QUALIFIED:
        reply.update_state(transfer_trigger=TransferTrigger.RULE)
    _fall_back(reply)


def handle_transfer_accepted(reply: Reply) -> None:
    reply.update_state(topic=Topic.ENDED, outcome=Outcome.TRANSFERRED, is_finished=True)


def _fall_back(reply: Reply) -> None:
    state = reply.state
    cannot_converse = state.transfer_trigger in (
        TransferTrigger.SPEECH_FAULT,
        TransferTrigger.MISUNDERSTANDING,
    )
    if cannot_converse and not has_lead(reply.configuration, state):
        reply.add_phrase(Phrase.CALL_AGAIN)
        reply.say_goodbye(is_finished=False)
    elif cannot_converse:
        requests.request_callback(reply, ScheduleCallback(None, is_for_person=True))
    elif state.meeting_at or reply.has_used_phrase(Phrase.OFFER_MEETING_INSTEAD):
        reply.update_state(booking=None)
        reply.add_prompt(Topic.CALLBACK_OFFER, Phrase.OFFER_CALLBACK)
    else:
        reply.update_state(booking=None)
        booking.start_booking(reply, TimeReply())
