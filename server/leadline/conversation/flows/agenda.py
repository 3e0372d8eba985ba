"""Decides what to ask next, and asks the current prompt again."""

from leadline.conversation.configuration import Question
from leadline.conversation.flows import requests, slot_offers
from leadline.conversation.phrases import Phrase
from leadline.conversation.prompts import build_opening
from leadline.conversation.reply import Reply
from leadline.conversation.spoken_forms import format_phone_digits
from leadline.conversation.state import (
    PhonePurpose,
    Topic,
    TransferTrigger,
    get_current_question,
    get_qualification,
    has_lead,
    list_open_questions,
)
from leadline.conversation.transfer_rules import has_qualification_rule

PROMPTS = {
    Topic.OPENING: Phrase.ASK_GOOD_TIME,
    Topic.HELP: Phrase.ASK_HOW_TO_HELP,
    Topic.NAME: Phrase.ASK_NAME,
    Topic.PHONE_NUMBER: Phrase.ASK_PHONE,
    Topic.MEETING_OFFER: Phrase.OFFER_MEETING,
    Topic.TIME_PREFERENCE: Phrase.ASK_TIME_PREFERENCE,
    Topic.CALLBACK_OFFER: Phrase.OFFER_CALLBACK,
    Topic.CALLBACK_TIME: Phrase.ASK_CALLBACK_TIME,
    Topic.PERSON_OFFER: Phrase.OFFER_PERSON,
    Topic.OPT_OUT_CONFIRMATION: Phrase.CONFIRM_OPT_OUT,
    Topic.WRONG_NUMBER_CONFIRMATION: Phrase.CONFIRM_WRONG_NUMBER,
    Topic.ANYTHING_ELSE: Phrase.ASK_ANYTHING_ELSE,
}


def open_call(reply: Reply) -> None:
    opening = build_opening(reply.configuration)
    reply.sentences += opening.statements
    reply.make_repeatable(list(opening.statements[:1]))
    reply.set_topic(Topic.HELP if reply.configuration.is_inbound else Topic.OPENING)
    if opening.question:
        reply.sentences.append(opening.question)
    else:
        reply.add_phrase(PROMPTS[reply.state.topic])


def ask_next(reply: Reply) -> None:
    """Ask for the first thing that the call still lacks."""
    configuration, state = reply.configuration, reply.state
    is_name_known = configuration.lead_name or state.caller_name
    if state.booking:
        slot_offers.resume_booking(reply)
    elif (
        configuration.is_inbound
        and not is_name_known
        and not reply.has_used_phrase(Phrase.ASK_NAME)
    ):
        reply.add_prompt(Topic.NAME, Phrase.ASK_NAME)
    elif not has_lead(configuration, state) and state.phone_purpose is None:
        requests.ask_phone_number(reply, PhonePurpose.CONTACT)
    elif questions := list_open_questions(configuration, state):
        _ask_question(reply, questions[0], len(questions))
    else:
        _propose_next_step(reply)


def ask_again(reply: Reply) -> None:
    state = reply.state
    reply.update_state(repeat_count=state.repeat_count + 1)
    if question := get_current_question(reply.configuration, state):
        reply.sentences.append(question.text)
    elif state.topic in (Topic.SLOT_CHOICE, Topic.SLOT_CONFIRMATION):
        slot_offers.resume_booking(reply)
    elif state.topic == Topic.PHONE_CONFIRMATION:
        reply.add_phrase(Phrase.CONFIRM_PHONE, digits=format_phone_digits(state.dictated_digits))
    elif state.topic == Topic.PHONE_NUMBER and state.phone_purpose == PhonePurpose.OPT_OUT:
        reply.add_phrase(Phrase.ASK_PHONE_TO_BLOCK)
    elif state.topic == Topic.HELP and reply.has_used_phrase(Phrase.ASK_MORE_QUESTIONS):
        reply.add_phrase(Phrase.ASK_MORE_QUESTIONS)
    else:
        reply.add_phrase(PROMPTS[state.topic])


def _ask_question(reply: Reply, question: Question, open_count: int) -> None:
    introductions = (Phrase.INTRODUCE_QUESTION, Phrase.INTRODUCE_QUESTIONS)
    is_introduced = any(reply.has_used_phrase(phrase) for phrase in introductions)
    is_last = open_count == 1 and len(reply.state.answers) > 1
    if not is_introduced and not reply.state.answers:
        reply.add_phrase(introductions[open_count > 1])
    elif is_last and len(reply.sentences) < 2 and not reply.has_used_phrase(Phrase.LAST_QUESTION):
        reply.add_phrase(Phrase.LAST_QUESTION)
    reply.set_topic(Topic.QUESTION, question.id)
    reply.sentences.append(question.text)


def _propose_next_step(reply: Reply) -> None:
    configuration, state = reply.configuration, reply.state
    qualification = get_qualification(configuration, state)
    has_meeting = state.meeting_at or (
        configuration.has_upcoming_meeting and not configuration.is_inbound
    )
    is_open_to_next_step = not (has_meeting or state.is_meeting_declined or qualification.missed)
    if (
        is_open_to_next_step
        and qualification.is_qualified
        and state.transfer_trigger is None
        and has_qualification_rule(configuration.transfer_rules)
    ):
        requests.request_transfer(reply, TransferTrigger.QUALIFIED, "Qualified lead")
    elif is_open_to_next_step:
        reply.add_prompt(Topic.MEETING_OFFER, Phrase.OFFER_MEETING)
    else:
        has_just_finished = state.topic == Topic.QUESTION
        if has_just_finished and not reply.has_used_phrase(Phrase.QUESTIONNAIRE_DONE):
            reply.add_phrase(Phrase.QUESTIONNAIRE_DONE)
        reply.add_prompt(Topic.ANYTHING_ELSE, Phrase.ASK_ANYTHING_ELSE)
