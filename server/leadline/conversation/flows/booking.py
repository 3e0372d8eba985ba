"""Agrees a meeting time, reads it back and books it."""

from dataclasses import replace
from datetime import datetime

from leadline.conversation.actions import CancelMeeting, Marker, MarkerType, ScheduleCallback
from leadline.conversation.flows import agenda, requests, slot_offers
from leadline.conversation.interpreter import Intent, TimeExpression
from leadline.conversation.phrases import Phrase
from leadline.conversation.reply import Reply
from leadline.conversation.spoken_forms import (
    format_date_time,
    format_relative_time,
    get_first_name,
)
from leadline.conversation.state import Booking, Topic, TransferTrigger, get_selected_slot
from leadline.conversation.understanding.types import TimeReply, Understanding

MAX_SEARCH_COUNT = 6


def start_booking(reply: Reply, time: TimeReply) -> None:
    """Search for slots, narrowed by what the customer has said about time."""
    booking = reply.state.booking or Booking()
    if booking.search_count >= MAX_SEARCH_COUNT:
        reply.add_phrase(Phrase.NO_SLOTS)
        _offer_callback(reply)
        return
    preference = time.preference
    if preference is None:
        booking = _reject_offer(booking)
        # "Not Monday" narrows an earlier "next week" or "afternoon".
        earlier = booking.preference
        if time.exclusions and earlier and (earlier.end_date or not earlier.date):
            preference = earlier
    # An exact time overrides what was ruled out earlier.
    kept = () if time.preference and time.preference.time else booking.exclusions
    slot_offers.search_slots(
        reply, replace(booking, preference=preference, exclusions=kept + time.exclusions)
    )


def handle_booking_reply(reply: Reply, understanding: Understanding) -> bool:
    topic, time = reply.state.topic, understanding.time
    booking = reply.state.booking or Booking()
    is_accepted = understanding.yes_no is True or (
        understanding.command == Intent.BOOK_MEETING and understanding.yes_no is None
    )
    is_restated = time.slot is not None and time.slot == booking.selected_slot
    is_backing_out = (
        understanding.is_cancellation
        or understanding.objection
        or (understanding.is_unknown and not understanding.is_hold_request)
        or understanding.is_refusal
    )
    if topic == Topic.SLOT_CONFIRMATION and is_accepted and (is_restated or not time):
        if understanding.questions:
            # "Yes, but is it free?" is not yet an agreement.
            return False
        requests.request_booking(reply)
    elif time.slot:
        _select_slot(reply, booking, time.slot)
    elif time:
        start_booking(reply, time)
    elif is_accepted and topic == Topic.SLOT_CHOICE:
        _select_slot(reply, booking, booking.offered_slots[0])
    elif is_accepted:
        reply.add_acknowledgement(Phrase.AGREE)
        start_booking(reply, time)
    elif is_backing_out:
        _decline_meeting(reply)
    elif understanding.yes_no is not False:
        return False
    elif topic in (Topic.SLOT_CHOICE, Topic.SLOT_CONFIRMATION):
        reply.update_state(booking=_reject_offer(booking))
        reply.add_acknowledgement(Phrase.NO_PROBLEM)
        slot_offers.resume_booking(reply)
    else:
        _decline_meeting(reply)
    return True


def handle_free_slots(reply: Reply, slots: tuple[datetime, ...]) -> None:
    state = reply.state
    booking = state.booking or Booking()
    bookable = tuple(slot for slot in slots if slot > reply.now)
    offered, is_preferred = slot_offers.choose_slots(bookable, booking, reply.zone)
    is_transfer_fallback = _is_waiting_for_person(reply) and booking.search_count == 1
    if not offered and is_transfer_fallback:
        requests.request_callback(reply, ScheduleCallback(None, is_for_person=True))
        return
    if not offered:
        reply.add_phrase(Phrase.NO_SLOTS)
        _offer_callback(reply)
        return
    if is_transfer_fallback and not reply.has_used_phrase(Phrase.OFFER_MEETING_INSTEAD):
        reply.add_phrase(Phrase.OFFER_MEETING_INSTEAD)
    if not is_preferred and booking.preference not in booking.exclusions:
        reply.add_phrase(Phrase.PREFERENCE_UNAVAILABLE)
    if len(offered) == 1:
        _select_slot(reply, booking, offered[0])
    else:
        reply.update_state(booking=replace(booking, offered_slots=offered))
        slot_offers.resume_booking(reply)


def handle_meeting_booked(reply: Reply, representative_name: str) -> None:
    state, zone = reply.state, reply.zone
    slot = get_selected_slot(state)
    time, name = format_relative_time(slot, reply.now, zone), get_first_name(representative_name)
    phrase = Phrase.MOVED if state.meeting_at else Phrase.BOOKED_WITH if name else Phrase.BOOKED
    reply.make_repeatable(reply.add_phrase(phrase, time=time, name=name))
    detail = format_date_time(slot, reply.configuration.zone)
    reply.markers.append(Marker(MarkerType.MEETING_BOOKED, detail))
    reply.update_state(booking=None, meeting_at=slot, representative_name=representative_name)
    if _is_waiting_for_person(reply):
        # Someone who asked for a person is not taken back to the questionnaire.
        _close_agenda(reply)
    else:
        agenda.ask_next(reply)


def handle_booking_refused(reply: Reply) -> None:
    """Offer the slots nearest to the one that was refused."""
    slot = get_selected_slot(reply.state).astimezone(reply.zone)
    refused = TimeExpression(date=slot.date(), time=slot.time())
    reply.add_phrase(Phrase.SLOT_TAKEN)
    start_booking(reply, TimeReply(preference=refused, exclusions=(refused,)))


def cancel_meeting(reply: Reply) -> None:
    reply.writes.append(CancelMeeting())
    reply.update_state(meeting_at=None, booking=None, is_meeting_declined=True)
    reply.add_phrase(Phrase.MEETING_CANCELLED)
    reply.add_prompt(Topic.ANYTHING_ELSE, Phrase.ASK_ANYTHING_ELSE)


def _select_slot(reply: Reply, booking: Booking, slot: datetime) -> None:
    reply.update_state(booking=replace(booking, selected_slot=slot))
    slot_offers.resume_booking(reply)


def _reject_offer(booking: Booking) -> Booking:
    rejected = (booking.selected_slot,) if booking.selected_slot else booking.offered_slots
    return replace(
        booking,
        offered_slots=(),
        selected_slot=None,
        rejected_slots=(*booking.rejected_slots, *rejected),
    )


def _decline_meeting(reply: Reply) -> None:
    reply.add_acknowledgement(Phrase.NO_PROBLEM)
    if _is_waiting_for_person(reply) and not reply.state.meeting_at:
        _offer_callback(reply)
    else:
        reply.update_state(booking=None, is_meeting_declined=True)
        agenda.ask_next(reply)


def _offer_callback(reply: Reply) -> None:
    reply.update_state(booking=None, is_meeting_declined=True)
    reply.add_prompt(Topic.CALLBACK_OFFER, Phrase.OFFER_CALLBACK)


def _close_agenda(reply: Reply) -> None:
    question_ids = tuple(question.id for question in reply.configuration.questions)
    reply.update_state(skipped_question_ids=question_ids)
    reply.add_prompt(Topic.ANYTHING_ELSE, Phrase.ASK_ANYTHING_ELSE)


def _is_waiting_for_person(reply: Reply) -> bool:
    return reply.state.transfer_trigger in (TransferTrigger.REQUEST, TransferTrigger.RULE)
