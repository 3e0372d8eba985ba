"""Operations that several flows share: transfer, callback, booking, opt-out and rejection."""

from leadline.conversation.actions import (
    AddToDoNotCallList,
    BookMeeting,
    FindRepresentative,
    Marker,
    MarkerType,
    MoveMeeting,
    Outcome,
    ScheduleCallback,
)
from leadline.conversation.phrases import Phrase
from leadline.conversation.reply import Reply
from leadline.conversation.state import (
    PhonePurpose,
    Topic,
    TransferTrigger,
    get_selected_slot,
    has_lead,
)


def request_transfer(reply: Reply, trigger: TransferTrigger, reason: str) -> None:
    reply.update_state(transfer_trigger=trigger, transfer_reason=reason)
    reply.set_request(FindRepresentative())


def request_callback(reply: Reply, callback: ScheduleCallback) -> None:
    reply.update_state(callback=callback, booking=None)
    if has_lead(reply.configuration, reply.state):
        reply.set_request(callback)
    else:
        ask_phone_number(reply, PhonePurpose.CALLBACK)


def request_booking(reply: Reply) -> None:
    """Book the slot that the customer has confirmed. A call holds at most one meeting."""
    slot = get_selected_slot(reply.state)
    if not has_lead(reply.configuration, reply.state):
        ask_phone_number(reply, PhonePurpose.BOOKING)
    elif reply.state.meeting_at:
        reply.set_request(MoveMeeting(slot))
    else:
        reply.set_request(BookMeeting(slot))


def ask_phone_number(reply: Reply, purpose: PhonePurpose) -> None:
    reply.update_state(phone_purpose=purpose, dictated_digits="")
    if purpose == PhonePurpose.OPT_OUT:
        reply.add_prompt(Topic.PHONE_NUMBER, Phrase.ASK_PHONE_TO_BLOCK)
        return
    if purpose != PhonePurpose.CONTACT:
        reply.add_phrase(Phrase.EXPLAIN_PHONE)
    reply.add_prompt(Topic.PHONE_NUMBER, Phrase.ASK_PHONE)


def opt_out(reply: Reply, dictated_phone: str = "") -> None:
    if not (dictated_phone or has_lead(reply.configuration, reply.state)):
        ask_phone_number(reply, PhonePurpose.OPT_OUT)
        return
    record_opt_out(reply, dictated_phone)
    reply.add_phrase(Phrase.OPTED_OUT)
    reply.end_call()


def record_opt_out(reply: Reply, dictated_phone: str = "") -> None:
    reply.writes.append(AddToDoNotCallList(phone=dictated_phone or reply.state.phone))
    reply.markers.append(Marker(MarkerType.OPTED_OUT))
    reply.update_state(outcome=Outcome.OPTED_OUT, is_finished=True)


def end_as_not_interested(reply: Reply) -> None:
    reply.add_phrase(Phrase.NOT_INTERESTED)
    reply.end_call(None if reply.state.meeting_at else Outcome.NOT_INTERESTED)


def end_as_wrong_number(reply: Reply, phrase: Phrase = Phrase.WRONG_NUMBER) -> None:
    reply.writes.append(AddToDoNotCallList(is_wrong_number=True))
    reply.add_phrase(phrase)
    reply.end_call(Outcome.WRONG_NUMBER)
