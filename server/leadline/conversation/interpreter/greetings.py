"""Tells a person from a machine by the first words heard on an outbound call."""

import re
from enum import StrEnum

from .normalization import normalize_text


class Greeting(StrEnum):
    HUMAN = "human"
    VOICEMAIL = "voicemail"
    SCREENING = "screening"


_SCREENING = re.compile(
    r"\b(?:screening (?:service|calls|assistant|their|this)|call (?:screen|assist)\w*"
    r"|(?:state|say|record|announce) your name|say (?:who you are|why you are calling)"
    r"|(?:name|who you are) and (?:the |your )?(?:reason|purpose|why)|google assistant"
    r"|see if (?:this|the) person is available)\b"
)
_MESSAGE_PROMPT = re.compile(
    r"\b(?:(?:leave|record|drop) (?:me |us )?(?:a|your) (?:\w+ )?(?:message|name|number|details)"
    r"|(?:after|at|for|hear) the (?:tone|beep)|voice ?mail|mail ?box|answering machine"
    r"|voice messag\w+|messaging (?:system|service)|leave one|you know what to do)\b"
)
_ANNOUNCEMENT = re.compile(
    r"\b(?:(?:not|unable to|no one is \w+ to) (?:\w+ ){0,3}(?:take|answer|get to|come to|pick up)"
    r" (?:your call|the phone|my phone)|missed your call|return your call"
    r"|(?:get back to you|call you back) as soon as|away from (?:my|the) (?:desk|phone)"
    r"|and (?:i|we|someone) will (?:\w+ you (?:right )?back|get back|be in touch|return)"
    r"|(?:i am|we are) (?:\w+ )?(?:out of (?:the )?office|on (?:leave|vacation|holiday) until"
    r"|closed (?:for|until)|not (?:here|home|in|around) (?:right now|at the moment))"
    r"|urgent .* (?:call|contact|email|text)|(?:this is|in case of) an? (?:\w+ )?emergency"
    r"|(?:please )?try (?:again|your call|us again) later|(?:text|email) (?:me )?instead"
    r"|(?:press|dial) (?:\d|one|two|three|four|five|six|seven|eight|nine|zero|the|pound|star|any)"
    r"|(?:number|person|party|subscriber|customer) (?:that )?you (?:have |are )?"
    r"(?:dial|call|trying|reached)\w*|(?:not|no longer) in service|has been disconnected"
    r"|your call (?:is|has|may|will|can|could|did)|(?:currently|now) (?:closed|unavailable)"
    r"|offices? (?:is|are) closed|(?:business|office) hours|stay on the line|next available"
    r"|all (?:of )?our \w+ are|please (?:enter|listen|try (?:your call )?again|hang up|hold while)"
    r"|(?:invalid|valid|at|party's) extension|main menu|(?:pound|hash|star) (?:key|sign)"
    r"|not accepting calls|\d is not available|^(?:the person )?\w* ?is (?:not |un)available$)\b"
)
_REACHED = re.compile(r"\byou (?:have )?reached\b")
_LIVE_OFFER = re.compile(r"\b(?:(?:can|may) i (?:help|take|ask|assist|direct)|speaking|who is)\b")
_ADDRESSES_CALLER = re.compile(
    r"\b(?:(?:want|like|care) to leave|(?:got|saw|heard) your|almost|nearly|thought)\b"
)


def classify_greeting(text: str) -> Greeting:
    """Classify who answered. Menus and carrier announcements count as `VOICEMAIL`."""
    normalized = normalize_text(text)
    if _SCREENING.search(normalized) and not re.search(r"\bleave\b", normalized):
        return Greeting.SCREENING
    if _LIVE_OFFER.search(normalized):
        return Greeting.HUMAN
    if _ANNOUNCEMENT.search(normalized) or _REACHED.search(normalized):
        return Greeting.VOICEMAIL
    if _MESSAGE_PROMPT.search(normalized) and not _ADDRESSES_CALLER.search(normalized):
        return Greeting.VOICEMAIL
    return Greeting.HUMAN
