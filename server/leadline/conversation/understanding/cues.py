"""Patterns for remarks about the call itself. Each applies to normalised text."""

import re

from leadline.conversation.phrases import Phrase

ASIDES = (
    (
        Phrase.IDENTIFY,
        r"\bwho (?:is (?:this|that|calling|speaking)|are you|am i (?:speaking|talking))"
        r"|\bwhat (?:is|was) your name|\b(?:what|which) company (?:is this|are you|did you)"
        r"|\bwhere are you calling from|\bwho did you say",
    ),
    (
        Phrase.EXPLAIN_CALL,
        r"\bwhy (?:are|did) you call|\bwhat is (?:this|it)(?: call)?(?: all)? (?:about|regarding)"
        r"|\b(?:how|where) did you get (?:my|this)|\bwhat do you want$|\bis this a (?:scam|sales)"
        r"|\bwhat are you (?:calling|selling)|\b(?:direct|route) your call|\bwhat is up$"
        r"|\bdepends (?:on )?what it is"
        r"|\b(?:never|not|not remember) "
        r"(?:ask\w* for (?:this|a call)|(?:fill|sign)\w* (?:up|in|out))",
    ),
    (
        Phrase.EXPLAIN_MEETING,
        r"\bhow long (?:\w+ ){1,2}the meeting|\bwhat (?:\w+ ){1,2}the meeting"
        r"|\bwho (?:\w+ ){1,3}meet(?:ing)?\b|\bwhat (?:kind of )?meeting",
    ),
    (
        Phrase.EXPLAIN_DURATION,
        r"\bhow long (?:will|is|does) this(?: call)?(?: going to)? take|\bwill this take long"
        r"|\bhow many (?:more )?questions|\bare we (?:almost |nearly )?done",
    ),
    (
        Phrase.EXPLAIN_PURPOSE,
        r"\bwhy (?:do|would) you (?:need|want|ask|care)|\bwhy are you asking|^why$"
        r"|\bwhy does (?:that|it) matter|\bwhat do you need (?:that|it) for",
    ),
    (Phrase.EXPLAIN_RECORDING, r"\b(?:is this|am i|are (?:you|we)) (?:\w+ ){0,2}record(?:ed|ing)"),
    (
        Phrase.EXPLAIN_SENDING,
        r"\b(?:send|email|text|mail) me (?:\w+ ){0,3}(?:info\w*|details|email|brochure|something)"
        r"|\bjust (?:email|text) me",
    ),
    (Phrase.EXPLAIN_TIME_ZONE, r"\btime ?zone\b|\bis that (?:my|your|\w+ern|pacific) time"),
    (
        Phrase.EXCUSE_QUESTION,
        r"\b(?:put|wrote|filled|entered) (?:\w+ ){1,3}(?:on|in) (?:the|your) (?:form|website)$"
        r"|\b(?:already told you(?: guys| that)*|told you (?:\w+ )?already)$",
    ),
    (Phrase.CONFIRM_PRESENCE, r"\bcan you hear me|\b(?:are you|anyone|anybody) (?:still )?there"),
    (Phrase.SMALL_TALK, r"\bhow are you(?: doing)?(?: today)?$|\bhow is it going|\band you$"),
)
ASIDE_PATTERNS = tuple((phrase, re.compile(pattern)) for phrase, pattern in ASIDES)

SALUTATION = re.compile(r"(?:(?:hi|hello|hey|good (?:morning|afternoon|evening))(?: there)? ?)+")
# These two apply to the original text, to keep its spelling.
SELF_INTRODUCTION = re.compile(
    r"^(?:ye\w+\W+)?"
    r"(?:(?:this is|my name(?: is|'s))(?: (?!(?:i|we|and|calling|about)\b)[\w-]+){1,3}[,.]?)?",
    re.IGNORECASE,
)
MEETING_PRONOUN = re.compile(r"\bis (?:it|that) free\b", re.IGNORECASE)
QUESTION_ANNOUNCEMENT = re.compile(
    r"\b(?:(?:have|got|ask(?: you)?|just|one more) (?:(?:a|an|another|one|some|few|couple|of"
    r"|quick|more|other) )*questions?(?: first| for you)?|ask (?:you )?something)$"
)
SCREENING_HOLD = re.compile(
    r"\b(?:stay on the line|please (?:hold|wait)|connect(?:ing)? (?:you|your call)|one moment"
    r"|see if (?:\w+ ){1,3}available|let me (?:try|see|check))"
)
OBJECTION = re.compile(
    r"\b(?:too (?:expensive|pricey|costly|risky|much money)|(?:sounds|seems|is) (?:\w+ )?expensive"
    r"|not afford|out of (?:my|our) budget|already (?:have|got|use|signed|went)"
    r"|(?:need|have|want|like) to (?:think (?:about it|it over)"
    r"|(?:talk|speak|check|ask) (?:\w+ )?my)"
    r"|let me think (?:about it|it over)|(?:i|we) will (?:think about it|get back to you)"
    r"|(?:worried|concerned|sceptical|skeptical|nervous)|not trust|bad (?:experience|reviews)"
    r"|(?:just|only) (?:looking|browsing)$|shopping around|other quotes|not ready)\b"
)
NEED = re.compile(
    r"\b(?:(?:i|we) (?:\w+ )?(?:need|want|would (?:like|love))(?! to (?:know|ask|think|go))"
    r"|looking (?:for|to|into|at)|(?<!not )interested in|calling (?:about|because|to)|trying to)\b"
)
CANCELLATION = re.compile(r"\b(?:cancel|call it off|forget (?:it|the meeting)|never mind)\b")
MEETING_CANCELLATION = re.compile(
    r"^(?!.*\b(?:if|how|not|later|policy)\b).*\bcancel (?:it|that|(?:the|my) (?:meeting|booking"
    r"|appointment))\b"
)
EXISTING_MEETING = re.compile(
    r"\b(?:cancel|reschedule|move|change|confirm) (?:my|our) (?:\w+ )?"
    r"(?:meeting|appointment|booking|demo)|\b(?:when|what time) is my (?:meeting|appointment)"
)
PRICE_DEMAND = re.compile(r"\b(?:give me|want|need|like) (?:a|an|the) (?:price|quote|estimate)$")
COMPLAINT = re.compile(
    r"\b(?:(?:make|have|file) a complaint|to complain|(?:can not|unable to) (?:log|sign) ?in"
    r"|(?:you|your \w+) (?:\w+ )?(?:broke|damaged|overcharged|scratched|never showed)"
    r"|charged (?:me )?twice|want (?:a refund|my money back)"
    r"|(?:nobody|no one) (?:has |ever )?(?:called|got(?:ten)?|rang) (?:me |us )?back)\b"
)
MEETING_RECALL = re.compile(
    r"\b(?:when|what time|what day) (?:is|was) (?:that|it|the meeting|my \w+)(?: again)?$"
)
MEETING_CHANGE = re.compile(r"\b(?:move|change|reschedule|make (?:it|that)|instead|actually)\b")
