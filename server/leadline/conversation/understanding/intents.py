"""Adjusts a context-free intent to the prompt that it follows.

"We already have a supplier" rejects the opening, but answers "What do you use today?".
All patterns apply to normalised text.
"""

import re

from leadline.conversation.configuration import AnswerType, CallConfiguration, Question
from leadline.conversation.interpreter import (
    Intent,
    classify_intent,
    is_hold_request,
    normalize_text,
)
from leadline.conversation.interpreter.opt_out import has_opt_out_phrase
from leadline.conversation.retrieval import extract_terms
from leadline.conversation.state import (
    BOOKING_TOPICS,
    ConversationState,
    Topic,
    get_current_question,
)
from leadline.conversation.understanding.answers import TIMELINE_QUESTION
from leadline.conversation.understanding.cues import COMPLAINT
from leadline.conversation.understanding.opening import classify_opening_reply

MAX_SHORT_REPLY_WORDS = 4
# The prompts of these topics are open enough for any wording of an intent to count.
OPEN_TOPICS = frozenset({Topic.OPENING, Topic.HELP, Topic.ANYTHING_ELSE, Topic.CALLBACK_TIME})

NEED_GONE = re.compile(
    r"\balready (?:found|hired|chose|picked|booked|signed with|went with|bought from)"
    r" (?:another|a different|someone|somebody)\b"
    r"|\b(?:went|going|gone) with (?:another|some\w+ else)"
    r"|\b(?:do not|no longer) need (?:it|this|that|you|one|your \w+) any ?more\b"
    r"|\bno longer (?:need (?:it|this|that|you)|interested|looking)\b"
)
LEAVING = re.compile(
    r"\b(?:i|we) (?:\w+ )?(?:have|got|need) to (?:go|run|hang up|jump off)"
    r"(?:$| (?:now|sorry|my|the (?:baby|kids)|some\w+|i am)\b)"
)
APPOINTMENT_REQUEST = re.compile(
    r"\b(?:you|someone|anyone) (?:\w+ )?(?:see (?:me|us)|(?:fit|squeeze|get) (?:me|us) in)\b"
)
CALL_ME = re.compile(r"^(?:(?:no|please|just|can you|could you) )*(?:call|ring|phone) (?:me|us)\b")
MISTAKEN_ENQUIRY = re.compile(r"\b(?:form|signed up|clicked)\b.*\bby (?:mistake|accident)")
QUESTION_RECALL = re.compile(r"\bwhat (?:was|is) (?:the|your) (?:\w+ )?question")
THIRD_PARTY = re.compile(
    r"\b(?:to|with) my (?:wife|husband|partner|spouse|boss|team|manager)\b|^human resources"
)
PHONE_CALL = re.compile(r"\b(?:call|ring|phone|driving|try (?:me|again))\b")
CONTACT = re.compile(r"\b(?:call|phon|ring|contact|number|list|you|harass|stop)")
MEETING = re.compile(r"\b(?:book|schedule|meeting|meet|appointment|demo\w*|consultation|visit)\b")
FAREWELL = re.compile(r"\b(?:\w*bye|(?:have|got|need) to (?:go|run)|hang(?:ing)? up)(?: \w+){0,2}$")
CLOSING = re.compile(
    r"\b(?:that is (?:all|it|everything)|take care|see you|talk (?:to you )?(?:later|soon)"
    r"|have a (?:\w+ ){1,2}(?:day|one|night|evening|weekend)|good ?night|(?:am|are) done)"
    r"(?: \w+){0,3}$"
)
WRONG_NUMBER = re.compile(r"\b(?:wrong|this) number\b")


def classify_in_context(
    configuration: CallConfiguration, state: ConversationState, text: str
) -> Intent:
    """Return the intent of `text`, or OTHER where it is uncertain or better read as a reply."""
    prediction, normalized = classify_intent(text), normalize_text(text)
    intent = prediction.intent if prediction.is_certain else Intent.OTHER
    if intent == Intent.OPT_OUT:
        return intent if is_clear_opt_out(configuration, state, text) else Intent.OTHER
    intent = classify_opening_reply(configuration, state, text) or intent
    if MISTAKEN_ENQUIRY.search(normalized) or NEED_GONE.search(normalized):
        return Intent.NOT_INTERESTED
    if state.topic == Topic.QUESTION and LEAVING.search(normalized) and "bye" not in normalized:
        return Intent.CALLBACK_REQUEST
    if (
        state.topic == Topic.HELP
        and intent != Intent.REQUEST_HUMAN
        and COMPLAINT.search(normalized)
    ):
        return Intent.OTHER
    if APPOINTMENT_REQUEST.search(normalized):
        return Intent.BOOK_MEETING
    if QUESTION_RECALL.search(normalized):
        return Intent.REPEAT_REQUEST
    if CALL_ME.search(normalized) and state.topic not in (Topic.NAME, Topic.PHONE_NUMBER):
        return Intent.CALLBACK_REQUEST
    if intent == Intent.WRONG_NUMBER and configuration.is_inbound:
        return Intent.GOODBYE if state.topic == Topic.HELP else Intent.OTHER
    question = get_current_question(configuration, state)
    return Intent.OTHER if _is_reply(intent, state, question, normalized) else intent


def is_clear_opt_out(configuration: CallConfiguration, state: ConversationState, text: str) -> bool:
    """Return whether `text` asks for calls to stop so clearly that it needs no confirmation."""
    prediction, normalized = classify_intent(text), normalize_text(text)
    if prediction.intent != Intent.OPT_OUT or not prediction.is_certain:
        return False
    # The model alone can mistake a free-text answer: "Out of this dump".
    question = get_current_question(configuration, state)
    is_text_expected = question is not None and question.answer_type == AnswerType.TEXT
    is_about_calls = has_opt_out_phrase(normalized) or bool(CONTACT.search(normalized))
    return is_about_calls or not is_text_expected


def _is_reply(
    intent: Intent, state: ConversationState, question: Question | None, text: str
) -> bool:
    """Return whether `text` replies to the current prompt, although it resembles `intent`."""
    is_open = state.topic in OPEN_TOPICS
    is_short = len(text.split()) <= MAX_SHORT_REPLY_WORDS
    is_text_expected = question is not None and question.answer_type == AnswerType.TEXT
    match intent:
        case Intent.WRONG_NUMBER:
            # Someone who has answered questions and is "not the right person" is still the lead.
            is_about_role = bool(re.search(r"\bright person\b", text)) or _shares_term(
                question, text
            )
            return (bool(state.answers) or is_about_role) and not WRONG_NUMBER.search(text)
        case Intent.REQUEST_HUMAN:
            is_answer = is_text_expected and is_short and not re.search("speak|talk|human", text)
            return is_answer or bool(THIRD_PARTY.search(text))
        case Intent.BOOK_MEETING:
            is_answer = is_text_expected and not MEETING.search(text)
            return is_answer or bool(re.search(r"\b(?:not|no|cancel)\b", text))
        case Intent.CALLBACK_REQUEST:
            is_time_expected = state.topic in BOOKING_TOPICS or (
                question is not None and bool(TIMELINE_QUESTION.search(question.text))
            )
            is_answer = is_time_expected or _shares_term(question, text)
            if is_hold_request(text) and not PHONE_CALL.search(text):
                return True
            is_restriction = state.topic in BOOKING_TOPICS and "not call" in text
            return is_restriction or (is_answer and not PHONE_CALL.search(text))
        case Intent.GOODBYE:
            is_closing = state.topic in OPEN_TOPICS - {Topic.OPENING}
            is_assent = is_short or state.topic in BOOKING_TOPICS or text.startswith("ye")
            is_answer = is_assent or (question is not None and not CLOSING.search(text))
            return not is_closing and is_answer and not FAREWELL.search(text)
        case Intent.NOT_INTERESTED if not is_open:
            return _is_partial_rejection(state, question, text)
    return False


def _is_partial_rejection(state: ConversationState, question: Question | None, text: str) -> bool:
    """Return whether `text` declines only what was just asked or offered."""
    is_explicit = bool(re.search(r"\binterest|\bchanged my mind\b", text))
    if question is None:
        return not is_explicit or bool(MEETING.search(text))
    if re.search(r"\b(?:interested|want|like)\b", question.text.lower()):
        if question.answer_type != AnswerType.YES_NO:
            return not is_explicit
        return bool(state.answers) or not is_explicit or "interested in" in text
    if is_explicit:
        return False
    is_short = len(text.split()) <= MAX_SHORT_REPLY_WORDS and text.startswith("no")
    is_status_quo = bool(re.search(r"\b(?:already|happy with|we use|i use)\b", text))
    return is_short or _shares_term(question, text) or is_status_quo


def _shares_term(question: Question | None, text: str) -> bool:
    return question is not None and not set(extract_terms(question.text)).isdisjoint(
        extract_terms(text)
    )
