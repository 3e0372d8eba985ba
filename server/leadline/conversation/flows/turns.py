"""Responds to one interpreted customer turn, in order of precedence."""

from collections.abc import Callable

from leadline.conversation.actions import (
    DiscardRecording,
    Marker,
    MarkerType,
    Outcome,
    RecordUnansweredQuestion,
)
from leadline.conversation.flows import (
    agenda,
    booking,
    callback,
    caller_details,
    open_prompts,
    questionnaire,
    requests,
    transfer,
)
from leadline.conversation.interpreter import Greeting, Intent
from leadline.conversation.phrases import Phrase
from leadline.conversation.reply import MAX_NOTE_LENGTH, Reply
from leadline.conversation.spoken_forms import format_date_time, format_zone
from leadline.conversation.state import (
    BOOKING_TOPICS,
    NoteKind,
    Topic,
    TransferTrigger,
    get_current_question,
)
from leadline.conversation.understanding.text_answers import clean_statement
from leadline.conversation.understanding.types import Understanding

MAX_UNCLEAR_COUNT = 3
MAX_REPEAT_COUNT = 4

# A handler returns False if the turn holds no reply to its prompt.
HANDLERS: dict[Topic, Callable[[Reply, Understanding], bool]] = {
    Topic.OPENING: open_prompts.handle_opening_reply,
    Topic.HELP: open_prompts.handle_help_reply,
    Topic.NAME: caller_details.handle_name_reply,
    Topic.PHONE_NUMBER: caller_details.handle_phone_number_reply,
    Topic.PHONE_CONFIRMATION: caller_details.handle_phone_confirmation_reply,
    Topic.QUESTION: questionnaire.handle_question_reply,
    Topic.CALLBACK_OFFER: callback.handle_callback_offer_reply,
    Topic.CALLBACK_TIME: callback.handle_callback_time_reply,
    Topic.PERSON_OFFER: transfer.handle_person_offer_reply,
    Topic.OPT_OUT_CONFIRMATION: open_prompts.handle_opt_out_confirmation_reply,
    Topic.WRONG_NUMBER_CONFIRMATION: open_prompts.handle_wrong_number_confirmation_reply,
    Topic.ANYTHING_ELSE: open_prompts.handle_anything_else_reply,
    **dict.fromkeys(BOOKING_TOPICS, booking.handle_booking_reply),
}


def respond_to_turn(reply: Reply, understanding: Understanding) -> None:
    if understanding.greeting != Greeting.HUMAN:
        _respond_to_machine(reply, understanding.greeting)
        return
    previous = reply.state
    reply.update_state(has_person_spoken=True, unclear_count=0, repeatable_sentences=())
    if understanding.is_recording_objection:
        _discard_recording(reply)
    if understanding.command == Intent.OPT_OUT:
        caller_details.handle_opt_out(reply, understanding)
    elif previous.topic in (Topic.CONNECTING, Topic.SCREENING):
        agenda.open_call(reply)
    elif understanding.is_possible_opt_out and previous.topic != Topic.OPT_OUT_CONFIRMATION:
        reply.update_state(is_opt_out_unconfirmed=True)
        reply.add_prompt(Topic.OPT_OUT_CONFIRMATION, Phrase.CONFIRM_OPT_OUT)
    elif understanding.command == Intent.REPEAT_REQUEST and not (
        understanding.answers or understanding.asides or understanding.questions
    ):
        _repeat_last_reply(reply, previous.repeatable_sentences)
    else:
        _record_details(reply, understanding)
        _answer_questions(reply, understanding)
        is_handled = (
            _follow_command(reply, understanding)
            or _offer_person(reply, understanding)
            or (
                not understanding.is_continuation and HANDLERS[previous.topic](reply, understanding)
            )
        )
        if not is_handled:
            _return_to_prompt(reply, understanding, previous.unclear_count)


def _respond_to_machine(reply: Reply, greeting: Greeting) -> None:
    if greeting == Greeting.VOICEMAIL:
        reply.end_call(Outcome.VOICEMAIL, is_finished=False)
    elif reply.state.topic != Topic.SCREENING:
        reply.update_state(has_person_spoken=False)
        reply.add_prompt(Topic.SCREENING, Phrase.SCREENING_REPLY)


def _discard_recording(reply: Reply) -> None:
    if not reply.state.is_recording_discarded:
        reply.writes.append(DiscardRecording())
        reply.update_state(is_recording_discarded=True)
    reply.add_phrase(Phrase.RECORDING_DISCARDED)


def _repeat_last_reply(reply: Reply, sentences: tuple[str, ...]) -> None:
    if reply.state.repeat_count >= MAX_REPEAT_COUNT:
        _escalate_misunderstanding(reply)
        return
    reply.add_acknowledgement(Phrase.REPEAT)
    reply.sentences += sentences
    reply.make_repeatable(list(sentences))
    agenda.ask_again(reply)


def _record_details(reply: Reply, understanding: Understanding) -> None:
    if understanding.has_payment_details:
        reply.add_phrase(Phrase.REFUSE_PAYMENT)
    if understanding.time_zone:
        reply.update_state(stated_time_zone=understanding.time_zone)
        if Phrase.EXPLAIN_TIME_ZONE not in understanding.asides:
            reply.add_phrase(Phrase.ADOPT_TIME_ZONE, zone=format_zone(reply.now, reply.zone))
    if understanding.name and understanding.name != reply.state.caller_name:
        caller_details.save_name(reply, understanding.name)
    if understanding.answers:
        acknowledgement = questionnaire.save_answers(reply, understanding.answers)
        has_more_to_say = understanding.questions or understanding.asides or understanding.command
        if acknowledgement == Phrase.ACKNOWLEDGE_CORRECTION:
            reply.add_phrase(acknowledgement)
        elif not has_more_to_say:
            reply.add_acknowledgement(acknowledgement)
    elif understanding.need and not understanding.objection:
        reply.add_note(NoteKind.NEED, understanding.need)
    if understanding.objection:
        reply.add_note(NoteKind.OBJECTION, understanding.objection)
        if not (reply.sentences or understanding.command or understanding.questions):
            reply.adaptable_sentence = reply.add_phrase(Phrase.ACKNOWLEDGE_OBJECTION)[0]


def _answer_questions(reply: Reply, understanding: Understanding) -> None:
    meeting_at, zone = reply.state.meeting_at, reply.zone
    for aside in understanding.asides:
        time = format_date_time(meeting_at, zone) if meeting_at else ""
        reply.make_repeatable(reply.add_phrase(aside, time=time, zone=format_zone(reply.now, zone)))
        if aside == Phrase.EXPLAIN_SENDING:
            reply.add_note(NoteKind.NEED, "Asked for information in writing")
    for question in understanding.questions:
        text = clean_statement(question.text)[:MAX_NOTE_LENGTH]
        if question.answer is None:
            reply.writes.append(RecordUnansweredQuestion(text))
            reply.add_note(NoteKind.UNANSWERED_QUESTION, text)
        elif question.answer.text not in reply.sentences:
            reply.sentences.append(question.answer.text)
            reply.make_repeatable([question.answer.text])
            reply.adaptable_sentence = question.answer.text
            reply.markers.append(Marker(MarkerType.KNOWLEDGE_CITED, question.answer.source))
            reply.add_note(NoteKind.ANSWERED_QUESTION, text)


def _follow_command(reply: Reply, understanding: Understanding) -> bool:
    """Act on a request that overrides the current prompt; return whether there was one."""
    state, command = reply.state, understanding.command
    is_booking = state.topic in BOOKING_TOPICS
    if command == Intent.WRONG_NUMBER:
        phrase = Phrase.CONDOLENCE if understanding.is_lead_deceased else Phrase.WRONG_NUMBER
        requests.end_as_wrong_number(reply, phrase)
    elif command == Intent.REQUEST_HUMAN:
        transfer.request_person(reply)
    elif command == Intent.CALLBACK_REQUEST:
        callback.start_callback(reply, understanding)
    elif understanding.is_possible_wrong_number and not reply.has_used_phrase(
        Phrase.CONFIRM_WRONG_NUMBER
    ):
        reply.add_prompt(Topic.WRONG_NUMBER_CONFIRMATION, Phrase.CONFIRM_WRONG_NUMBER)
    elif understanding.is_meeting_cancellation:
        booking.cancel_meeting(reply)
    elif command == Intent.NOT_INTERESTED and state.topic != Topic.ANYTHING_ELSE:
        reply.add_note(NoteKind.OBJECTION, clean_statement(understanding.text))
        requests.end_as_not_interested(reply)
    elif command in (Intent.GOODBYE, Intent.NOT_INTERESTED):
        return _close_on_goodbye(reply, understanding)
    elif understanding.transfer_reason and state.transfer_trigger is None:
        requests.request_transfer(reply, TransferTrigger.RULE, understanding.transfer_reason)
    elif not is_booking and state.meeting_at and understanding.time:
        booking.start_booking(reply, understanding.time)
    elif not is_booking and command == Intent.BOOK_MEETING:
        reply.add_acknowledgement(Phrase.OFFER_MOVE if state.meeting_at else Phrase.COMPLY)
        booking.start_booking(reply, understanding.time)
    else:
        return False
    return True


def _close_on_goodbye(reply: Reply, understanding: Understanding) -> bool:
    state = reply.state
    if state.topic == Topic.SLOT_CONFIRMATION and understanding.yes_no:
        return False
    is_done_asking = state.topic == Topic.HELP and "bye" not in understanding.text.lower()
    if is_done_asking and reply.has_used_phrase(Phrase.ASK_MORE_QUESTIONS):
        reply.add_acknowledgement(Phrase.ACKNOWLEDGE)
        agenda.ask_next(reply)
    else:
        reply.say_goodbye(is_finished=state.topic not in (Topic.OPENING, Topic.QUESTION))
    return True


def _offer_person(reply: Reply, understanding: Understanding) -> bool:
    """Decline an unanswered question; return whether a person was offered, which happens once."""
    if all(question.answer for question in understanding.questions):
        return False
    reply.adaptable_sentence = ""
    is_partial = any(question.answer for question in understanding.questions)
    reply.make_repeatable(
        reply.add_phrase(Phrase.PARTLY_UNKNOWN if is_partial else Phrase.UNKNOWN_ANSWER)
    )
    if reply.has_used_phrase(Phrase.OFFER_PERSON) or reply.state.transfer_trigger:
        return False
    reply.add_prompt(Topic.PERSON_OFFER, Phrase.OFFER_PERSON)
    return True


def _return_to_prompt(reply: Reply, understanding: Understanding, unclear_count: int) -> None:
    state = reply.state
    if understanding.is_question_announced and not understanding.questions:
        reply.add_phrase(Phrase.GO_AHEAD)
    elif understanding.is_hold_request and not reply.sentences:
        reply.add_phrase(Phrase.HOLD)
        reply.update_state(is_on_hold=True)
    elif understanding.questions and state.topic == Topic.ANYTHING_ELSE:
        reply.add_phrase(Phrase.ASK_ANYTHING_ELSE)
    elif understanding.questions and (state.repeat_count or state.topic == Topic.PERSON_OFFER):
        open_prompts.invite_more_questions(reply)
    elif state.repeat_count >= MAX_REPEAT_COUNT:
        _escalate_misunderstanding(reply)
    elif reply.sentences:
        if understanding.questions and state.topic == Topic.QUESTION:
            reply.add_phrase(Phrase.RESUME_QUESTION)
        agenda.ask_again(reply)
    elif unclear_count >= MAX_UNCLEAR_COUNT:
        _escalate_misunderstanding(reply)
    else:
        reply.update_state(unclear_count=unclear_count + 1)
        _request_clarification(reply, understanding)


def _request_clarification(reply: Reply, understanding: Understanding) -> None:
    question = get_current_question(reply.configuration, reply.state)
    if understanding.is_salutation or understanding.is_continuation:
        agenda.ask_again(reply)
    elif (
        question
        and understanding.is_reluctant
        and not reply.has_used_phrase(Phrase.CHECK_WILLINGNESS)
    ):
        reply.add_prompt(Topic.OPENING, Phrase.CHECK_WILLINGNESS)
    elif question:
        questionnaire.clarify_question(reply, question, understanding)
    else:
        is_remark = open_prompts.is_remark(understanding)
        sentences = reply.add_phrase(
            Phrase.ACKNOWLEDGE_REMARK if is_remark else Phrase.NOT_UNDERSTOOD
        )
        reply.adaptable_sentence = sentences[0] if is_remark else ""
        agenda.ask_again(reply)


def _escalate_misunderstanding(reply: Reply) -> None:
    reply.add_phrase(Phrase.TROUBLE_UNDERSTANDING)
    reason = "The agent could not understand the customer"
    requests.request_transfer(reply, TransferTrigger.MISUNDERSTANDING, reason)
