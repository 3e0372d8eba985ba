"""Takes an inbound caller's name, and a withheld caller's number."""

from leadline.conversation.actions import SaveAnswer, SaveName, SavePhoneNumber
from leadline.conversation.flows import agenda, requests
from leadline.conversation.interpreter import parse_phone_number
from leadline.conversation.phrases import Phrase
from leadline.conversation.reply import Reply
from leadline.conversation.spoken_forms import format_phone_digits, get_first_name
from leadline.conversation.state import PhonePurpose, Topic, has_lead
from leadline.conversation.understanding.types import Understanding

MAX_NAME_LENGTH = 100
MAX_DICTATION_PARTS = 3
MAX_KEYPAD_DIGITS = 15
MAX_READ_BACKS = 3


def save_name(reply: Reply, name: str) -> None:
    name = name[:MAX_NAME_LENGTH]
    reply.update_state(caller_name=name)
    if has_lead(reply.configuration, reply.state):
        reply.writes.append(SaveName(name))
    if first_name := get_first_name(name):
        reply.add_phrase(Phrase.THANK_BY_NAME, name=first_name)


def handle_name_reply(reply: Reply, understanding: Understanding) -> bool:
    is_declined = understanding.is_refusal or understanding.yes_no is False
    if not (understanding.name or is_declined or reply.state.repeat_count):
        return False
    reply.add_acknowledgement(Phrase.ACKNOWLEDGE if understanding.name else Phrase.NO_PROBLEM)
    agenda.ask_next(reply)
    return True


def handle_phone_number_reply(reply: Reply, understanding: Understanding) -> bool:
    state, region = reply.state, reply.configuration.region
    if understanding.digits:
        digits = f"{state.dictated_digits} {understanding.digits}"
        phone = parse_phone_number(understanding.digits, region) or parse_phone_number(
            digits, region
        )
        if phone:
            _read_back(reply, phone)
        elif state.retry_count < MAX_DICTATION_PARTS - 1:
            reply.update_state(dictated_digits=digits, retry_count=state.retry_count + 1)
            reply.add_phrase(Phrase.ASK_REMAINING_DIGITS)
        elif state.repeat_count:
            _continue_without_number(reply)
        else:
            reply.update_state(dictated_digits="", retry_count=0)
            return False
    elif understanding.is_refusal or understanding.yes_no is False or state.repeat_count > 1:
        _continue_without_number(reply)
    else:
        return False
    return True


def handle_opt_out(reply: Reply, understanding: Understanding) -> None:
    """Opt out, unless a withheld caller is repeating the request when asked for the number."""
    state = reply.state
    if state.topic != Topic.PHONE_NUMBER or state.phone_purpose != PhonePurpose.OPT_OUT:
        requests.opt_out(reply)
    elif not handle_phone_number_reply(reply, understanding):
        agenda.ask_again(reply)


def handle_phone_key(reply: Reply, key: str) -> None:
    """Collect a typed number. It is read back on "#", or as soon as it is complete."""
    digits = reply.state.dictated_digits + (key if key.isdigit() else "")
    if phone := parse_phone_number(digits, reply.configuration.region):
        _read_back(reply, phone)
    elif key.isdigit() and len(digits) < MAX_KEYPAD_DIGITS:
        reply.update_state(dictated_digits=digits)
    else:
        reply.update_state(dictated_digits="")
        reply.add_phrase(Phrase.NOT_UNDERSTOOD)
        agenda.ask_again(reply)


def handle_phone_confirmation_reply(reply: Reply, understanding: Understanding) -> bool:
    state = reply.state
    corrected = parse_phone_number(understanding.digits, reply.configuration.region)
    if corrected and corrected != state.dictated_digits:
        _read_back(reply, corrected)
    elif corrected or understanding.yes_no is True:
        _use_number(reply, state.dictated_digits)
    elif understanding.yes_no is None:
        return False
    elif state.used_phrases.count(Phrase.CONFIRM_PHONE.name) >= MAX_READ_BACKS:
        _continue_without_number(reply)
    else:
        reply.update_state(dictated_digits="")
        reply.set_topic(Topic.PHONE_NUMBER)
        agenda.ask_again(reply)
    return True


def _read_back(reply: Reply, phone: str) -> None:
    reply.update_state(dictated_digits=phone)
    reply.add_prompt(
        Topic.PHONE_CONFIRMATION, Phrase.CONFIRM_PHONE, digits=format_phone_digits(phone)
    )


def _use_number(reply: Reply, phone: str) -> None:
    state = reply.state
    if state.phone_purpose == PhonePurpose.OPT_OUT:
        requests.opt_out(reply, phone)
        return
    reply.update_state(phone=phone)
    reply.writes.append(SavePhoneNumber(phone))
    if state.caller_name:
        reply.writes.append(SaveName(state.caller_name))
    reply.writes += [SaveAnswer(answer) for answer in state.answers]
    reply.add_acknowledgement(Phrase.ACKNOWLEDGE)
    if state.phone_purpose == PhonePurpose.BOOKING:
        requests.request_booking(reply)
    elif state.phone_purpose == PhonePurpose.CALLBACK and state.callback:
        requests.request_callback(reply, state.callback)
    else:
        agenda.ask_next(reply)


def _continue_without_number(reply: Reply) -> None:
    if reply.state.phone_purpose == PhonePurpose.CONTACT:
        reply.add_acknowledgement(Phrase.NO_PROBLEM)
        agenda.ask_next(reply)
    else:
        reply.update_state(booking=None, callback=None)
        reply.add_phrase(Phrase.NO_PHONE)
        reply.say_goodbye()
