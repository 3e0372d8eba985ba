"""Reads the reply to "Is now a good time?", which is rarely a plain yes or no.

All patterns apply to normalised text in which "he" replaces the lead's first name.
"""

import re

from leadline.conversation.configuration import CallConfiguration
from leadline.conversation.interpreter import (
    Intent,
    classify_intent,
    normalize_text,
    parse_name,
    parse_yes_no,
)
from leadline.conversation.spoken_forms import get_first_name
from leadline.conversation.state import ConversationState, Topic

# Below the usual threshold, since a likely "I'm busy" or "wrong number" only leads to a question.
MIN_CONFIDENCE = 0.35
OPENING_TOPICS = frozenset({Topic.OPENING, Topic.CALLBACK_TIME, Topic.WRONG_NUMBER_CONFIRMATION})

POLITE_REJECTION = re.compile(r"(?:no )?(?:no|i am (?:good|all set)|we are good) thank(?:s| you)")
WILLING = re.compile(
    r"\bgo (?:ahead|on)\b|\bbut (?:i can|i have|that is|it is)\b(?! not)|\bnot (?:too |that )?busy"
    r"|\b(?:make it|keep it|be|if it is) (?:quick|fast|short|brief)|\bas good (?:a time )?as any"
    r"|\b(?:hoping you would call|(?:waiting for|expecting) (?:your|this|a) call)"
    r"|^(?:shoot|fire away)$|\b(?:this|it) is he$|\bi (?:can talk|am free|am listening)(?: now)?$"
    r"|(?<!not )(?<!only )(?<!not have )\b(?:have|got) (?:time|a minute|a few minutes)$"
    r"|^ye\w+ i am at (?:home|my desk)$"
)
OCCUPIED = re.compile(
    # The speaker's activity or location
    r"(?:^(?:sorry )?|\b(?:i am|i was|we are) )(?:just |actually |kind of |literally |still )*"
    r"(?:about to|on my way|in the (?:middle|car|shower)|(?:at|with) (?:the|a|my) \w+|out \w+"
    r"|on (?:an?|the|another) (?:other )?(?:call|line|phone|zoom|job|road|train|bus)"
    r"|slammed|swamped|driving|(?:half )?asleep"
    r"|(?:walk|head|runn|putt|pick|dropp|feed|eat|cook|board|leav|sitt|rush|work|teach)ing)\b"
    r"(?! on (?:a|the|my))"
    # Something that has just happened, or a lack of time
    r"|\bjust (?:woke up|got (?:to|in|home)|sat down)\b|\bmy hands are\b"
    r"|\bgot (?:company|guests|an? \w+) (?:over|with me|waiting)\b|\bnot while i\b"
    r"|(?<!not a )\bbad (?:moment|timing)\b"
    r"|\bonly (?:have|got) (?:\w+ ){1,2}seconds?\b"
)
LEAD_ABSENT = re.compile(
    r"\b(?:(?:he|she|mom|mum|dad) is|mom's|mum's|dad's)"
    r" (?:not (?:home|in|available|around|here (?:right|at|today|now))|at (?:work|the \w+)|out|busy"
    r"|away|asleep|sleeping|in (?:a meeting|the shower)|on (?:another|vacation|holiday))\b"
    r"|\b(?:he|she) (?:is (?:pick|dropp|work|driv|shopp)ing"
    r"|(?:just )?(?:stepped|went|popped) out|just left|can not come to)\b"
    r"|\btake a message\b"
)
LEAD_GONE = re.compile(
    r"\b(?:he|she) (?:has )?(?:(?:no longer|does not) (?:works?|lives?) (?:here|for|with|at)"
    r"|left (?:the (?:company|firm|business)|us)|moved (?:out|away)|retired|quit"
    r"|is no longer (?:with|here))\b|(?:^|\b(?:this is|it is|i am) )not (?:he|she)$"
)
LEAD_DECEASED = re.compile(r"\b(?:he|she) (?:has |is )?(?:passed(?: away| on|$)|died|deceased)\b")
LEAD_UNKNOWN = re.compile(
    r"\bhe who\b|\bwho is he$|\bnot know (?:an? |any )?he\b|\b(?:idea|clue|know) who (?:that|he) is"
    r"|\bfake number\b|\bhad this number\b|\byou have (?:called|reached) an? "
    r"|^(?:\w+ )?this is an? (?!good|bad|great|fine|perfect|terrible|\w+ time|sales|scam|record)"
)


def classify_opening_reply(
    configuration: CallConfiguration, state: ConversationState, text: str
) -> Intent | None:
    """Return the intent that `text` has only at the opening of an outbound call, or None."""
    if not _is_opening(configuration, state):
        return None
    wording = _replace_lead_name(configuration, text)
    if LEAD_GONE.search(wording) or LEAD_DECEASED.search(wording):
        return Intent.WRONG_NUMBER
    if state.topic != Topic.OPENING:
        return None
    if POLITE_REJECTION.fullmatch(wording):
        return Intent.NOT_INTERESTED
    if LEAD_ABSENT.search(wording):
        return Intent.CALLBACK_REQUEST
    if is_willing_to_talk(configuration, state, text):
        return Intent.AFFIRM
    is_busy = OCCUPIED.search(wording) or _is_likely(Intent.CALLBACK_REQUEST, text)
    return Intent.CALLBACK_REQUEST if is_busy and not parse_yes_no(text) else None


def is_willing_to_talk(
    configuration: CallConfiguration, state: ConversationState, text: str
) -> bool:
    """Return whether `text` accepts the call without a yes: "Make it quick"."""
    wording = _replace_lead_name(configuration, text)
    is_deferring = re.search(r"\b(?:call|try|ring) (?:me|back|again)|\blater\b|interest", wording)
    return state.topic == Topic.OPENING and bool(WILLING.search(wording)) and not is_deferring


def is_possible_wrong_number(
    configuration: CallConfiguration, state: ConversationState, text: str
) -> bool:
    """Return whether `text` suggests a wrong number without stating it."""
    if not _is_opening(configuration, state):
        return False
    return (
        bool(LEAD_UNKNOWN.search(_replace_lead_name(configuration, text)))
        or _is_likely(Intent.WRONG_NUMBER, text)
        or _is_other_person(configuration, text)
    )


def is_lead_deceased(configuration: CallConfiguration, text: str) -> bool:
    return bool(LEAD_DECEASED.search(_replace_lead_name(configuration, text)))


def _is_opening(configuration: CallConfiguration, state: ConversationState) -> bool:
    is_early = state.topic in OPENING_TOPICS and not state.answers
    return is_early and not configuration.is_inbound


def _is_likely(intent: Intent, text: str) -> bool:
    prediction = classify_intent(text)
    return prediction.intent == intent and prediction.confidence >= MIN_CONFIDENCE


def _is_other_person(configuration: CallConfiguration, text: str) -> bool:
    """Return whether `text` is only "This is Bob", and the lead's name has another initial."""
    match = re.fullmatch(r"(?:no )?(?:this|my name) is (\w+)", normalize_text(text))
    if not (match and parse_name(match[1], is_expected=True)) or parse_yes_no(text):
        return False
    initials = {word[0] for word in normalize_text(configuration.lead_name).split()}
    return bool(initials) and match[1][0] not in initials


def _replace_lead_name(configuration: CallConfiguration, text: str) -> str:
    """Return normalised `text` with "he" for the lead's first name: "Carl's out" is "he is out"."""
    name = re.escape(normalize_text(get_first_name(configuration.lead_name)))
    normalized = normalize_text(text)
    if not name:
        return normalized
    return re.sub(rf"\b{name}('s)?\b", lambda match: "he is" if match[1] else "he", normalized)
