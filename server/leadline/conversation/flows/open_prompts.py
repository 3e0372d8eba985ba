"""Handles replies to the opening, "How can I help?", the opt-out check and the closing."""

import re

from leadline.conversation.actions import Outcome
from leadline.conversation.flows import agenda, callback, requests
from leadline.conversation.interpreter import normalize_text
from leadline.conversation.phrases import Phrase
from leadline.conversation.prompts import build_opening
from leadline.conversation.reply import Reply
from leadline.conversation.state import NoteKind, Topic
from leadline.conversation.understanding.opening import WILLING
from leadline.conversation.understanding.text_answers import clean_statement
from leadline.conversation.understanding.types import Understanding

MIN_REMARK_WORDS = 4
THANKS = re.compile(r"\b(?:thanks?|cheers|good|set|nothing)\b", re.IGNORECASE)
CLOSING_THANKS = re.compile(r"(?:\w+,? )?thank", re.IGNORECASE)
PLAN = re.compile(r"\b(?:i am|we are) (?:\w+ )?(?:mov|buy|sell|plann|look|hop|start|open)ing\b")
INVERTED_OPENING = re.compile(r"\b(?:bad time|busy|do you mind|interrupting)\b", re.IGNORECASE)


def is_remark(understanding: Understanding) -> bool:
    """Return whether the utterance is long enough to be a statement rather than noise."""
    return len(understanding.text.split()) >= MIN_REMARK_WORDS


def handle_opening_reply(reply: Reply, understanding: Understanding) -> bool:
    is_reworded = reply.state.repeat_count or reply.has_used_phrase(Phrase.CHECK_WILLINGNESS)
    opening_question = "" if is_reworded else build_opening(reply.configuration).question
    is_willing = understanding.yes_no
    if is_willing is not None and INVERTED_OPENING.search(opening_question):
        is_willing = not is_willing or bool(WILLING.search(normalize_text(understanding.text)))
    if Phrase.EXPLAIN_SENDING in understanding.asides and reply.state.repeat_count:
        # A second "Just email me" declines the call, also when it starts with "Yeah".
        reply.sentences.clear()
        reply.add_phrase(Phrase.PASS_ON_REQUEST)
        reply.say_goodbye(Outcome.NOT_INTERESTED)
    elif opening_question.lower().startswith("how"):
        # "How are you?" has no wrong answer, and "Great" would not suit every one.
        reply.add_acknowledgement(Phrase.ACKNOWLEDGE_REMARK)
        agenda.ask_next(reply)
    elif is_willing or understanding.answers or understanding.need:
        reply.add_acknowledgement(Phrase.AGREE)
        agenda.ask_next(reply)
    elif is_willing is False and "interested" in opening_question:
        requests.end_as_not_interested(reply)
    elif is_willing is False or (understanding.time.preference and not _is_plan(understanding)):
        callback.start_callback(reply, understanding)
    else:
        return False
    return True


def handle_help_reply(reply: Reply, understanding: Understanding) -> bool:
    if understanding.questions:
        if reply.has_used_phrase(Phrase.ASK_MORE_QUESTIONS):
            reply.add_phrase(Phrase.ASK_MORE_QUESTIONS)
        else:
            agenda.ask_next(reply)
    elif understanding.need or understanding.answers:
        reply.add_acknowledgement(Phrase.ACKNOWLEDGE_REMARK)
        agenda.ask_next(reply)
    elif understanding.name or understanding.asides or understanding.is_hold_request:
        return False
    elif understanding.yes_no is True and not is_remark(understanding):
        reply.add_phrase(Phrase.GO_AHEAD)
    elif understanding.yes_no is False:
        reply.add_acknowledgement(Phrase.ACKNOWLEDGE)
        agenda.ask_next(reply)
    elif is_remark(understanding):
        _note_remark(reply, understanding)
        agenda.ask_next(reply)
    else:
        return False
    return True


def handle_anything_else_reply(reply: Reply, understanding: Understanding) -> bool:
    if understanding.questions or understanding.asides or understanding.is_hold_request:
        return False
    if understanding.answers:
        agenda.ask_next(reply)
    elif understanding.yes_no is False or understanding.is_unknown or reply.state.repeat_count > 2:
        reply.say_goodbye()
    elif is_remark(understanding) and not CLOSING_THANKS.match(understanding.text):
        _note_remark(reply, understanding)
        agenda.ask_again(reply)
    elif re.match(r"ye|i do\b|there is\b", understanding.text.lower()) and reply.use_retry():
        reply.add_phrase(Phrase.GO_AHEAD)
    elif understanding.yes_no or reply.state.repeat_count or THANKS.search(understanding.text):
        reply.say_goodbye()
    else:
        return False
    return True


def handle_opt_out_confirmation_reply(reply: Reply, understanding: Understanding) -> bool:
    if understanding.yes_no is False:
        reply.update_state(is_opt_out_unconfirmed=False)
        reply.add_acknowledgement(Phrase.ACKNOWLEDGE)
        agenda.ask_next(reply)
    elif understanding.yes_no or understanding.is_possible_opt_out or reply.state.repeat_count:
        requests.opt_out(reply)
    else:
        return False
    return True


def handle_wrong_number_confirmation_reply(reply: Reply, understanding: Understanding) -> bool:
    if understanding.yes_no:
        requests.end_as_wrong_number(reply)
    elif understanding.yes_no is False or reply.state.repeat_count:
        reply.add_acknowledgement(Phrase.ACKNOWLEDGE)
        reply.add_prompt(Topic.OPENING, Phrase.ASK_GOOD_TIME)
    else:
        return False
    return True


def invite_more_questions(reply: Reply) -> None:
    reply.add_prompt(Topic.HELP, Phrase.ASK_MORE_QUESTIONS)


def _is_plan(understanding: Understanding) -> bool:
    """Return whether a time belongs to a plan, as in "We're moving next month", not to a call."""
    return bool(PLAN.search(normalize_text(understanding.text)))


def _note_remark(reply: Reply, understanding: Understanding) -> None:
    if not (understanding.need or understanding.objection):
        reply.add_note(NoteKind.NEED, clean_statement(understanding.text))
    if not reply.sentences:
        reply.adaptable_sentence = reply.add_phrase(Phrase.ACKNOWLEDGE_REMARK)[0]
