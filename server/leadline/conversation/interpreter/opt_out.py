"""Rules for requests to stop calling. The intent model covers wordings that they miss."""

import re


def _build_gap(max_word_count: int) -> str:
    """Return a pattern for up to `max_word_count` words that stay within one clause."""
    return rf"(?: (?!(?:but|because|if|why|when|and)\b)\S+){{0,{max_word_count}}}?"


_CONTACT = (
    r"(?:call|phone|ring|contact|text|dial|message|bother|disturb|solicit"
    r"|reach out|follow up|get in touch)"
)
_CONTACTING = (
    r"(?:calling|phoning|ringing|contacting|texting|dial+ing|messaging|bothering|harassing"
    r"|pestering|bugging|hassling|spamming|hounding|badgering|nagging|annoying|soliciting"
    r"|disturbing|chasing|robocalling|reaching out|following up|blowing up|trying to reach)"
)
_CONTACTED = r"(?:called|phoned|rung|contacted|texted|bothered|disturbed|solicited|harassed)"
_CALLS = (
    r"(?:calls|robo ?calls?|calling|contact|communications?|texts|messages"
    r"|outreach|follow ups|correspondence)"
)
_SELF = (
    r"(?:me|us|(?:my|our|this) (?:\w+ )?"
    r"(?:number|name|details|info|information|data|contact|record|file|phone|cell|line))"
)
_LIST = (
    r"(?:lists?|databases?|systems?|records|files|books|dial+er|crm|campaigns?|sheet"
    r"|contacts|rolodex"
    r"|rotation|queue|registry|marketing|calls)"
)
_PERMANENTLY = r"(?:again|any ?more|ever|any longer|in (?:the )?future|from now on|at all)"
# An imperative opens the utterance or follows one of these words; "they never call" is not one.
_NO_SUBJECT = (
    r"(?<!\bi )(?<!\bwe )(?<!\bthey )(?<!\bhe )(?<!\bshe )(?<!\bwho )(?<!\bwhy )(?<!\bcustomers )"
    r"(?<!\bpeople )(?<!\bclients )(?<!\bleads )(?<!\bif you )"
)

_NO_NOUN_SUBJECT = r"(?<!\bwe want to )(?<!\bi want to )(?<!\bthey )(?<!\bwe )(?<!\bhe )(?<!\bshe )"

_STOP_REQUESTS = [
    # "Stop calling", "no need to keep ringing"
    rf"{_NO_NOUN_SUBJECT}"
    rf"(?:stop|quit|cease|refrain from|discontinue|(?:do not|no need to) (?:bother|keep))"
    rf"(?: with| all| the| this| your| \w+ing)* {_CONTACTING}",
    # "Enough of these calls"
    rf"(?:stop|end|cease|halt|cancel|discontinue|enough|quit)"
    rf"(?: with| of| all| any| the| these| those| your| future| further| phone| sales"
    rf"| already| making| automated| marketing)* {_CALLS}",
    # "I'd like the calls stopped"
    rf"(?:if|like|want) (?:the|these|your) {_CALLS} (?:\w+ )?(?:stopped|ended|ceased)",
    # "These calls have to stop"
    rf"{_CALLS} (?:\w+ )?(?:must|needs? to|ha(?:ve|s)(?: got)? to|better|to) (?:stop|end)",
    # "You call every day and it has to stop"
    r"call(?:s|ed|ing)\b.*\b(?:it|this|them|that) (?:\w+ )?(?:to|must) (?:stop|end)",
    # "Just stop", as the last words
    r"(?:^|(?:please|just|said|god|sake|no|privacy and) )stop(?: stop| it| please| now| already)*$",
    r"leave (?:me|us|my family) (?:\w+ \w+ )?(?:alone|be|in peace)",
]
_PROHIBITIONS = [
    # "Don't call", but not "don't call it that"
    rf"{_NO_SUBJECT}(?:do not|never)(?: you| ever| dare| even| try to| try and)* {_CONTACT}"
    rf"(?! (?:it|that|him|her|them|my (?:wife|husband|boss)|with (?!me|us))\b)",
    # "Never try this number again"
    rf"{_NO_SUBJECT}(?:do not|never)(?: ever)? (?:{_CONTACT}|try){_build_gap(2)} {_PERMANENTLY}",
    # "No need to call me back"
    rf"no (?:need|reason|point)(?: for you)? (?:to {_CONTACT}|(?:in )?{_CONTACTING})"
    rf"(?: me| us)? (?:back|{_PERMANENTLY})",
    # "I ask that you not call here again"
    rf"(?:you|to|that you|nobody|no one)(?: \w+)? (?:not|never) (?:to |ever )?{_CONTACT}"
    rf"{_build_gap(3)} {_PERMANENTLY}",
    # "I told you not to call"
    rf"(?:told|asked|asking|telling|tell) (?!me|us)\w+(?: \w+){{0,3}} (?:not to|to not) {_CONTACT}",
    # "Make sure nobody rings me again"
    rf"(?:nobody|no one){_build_gap(4)} {_CONTACT}s?{_build_gap(3)} {_PERMANENTLY}",
    rf"not (?:to )?be {_CONTACTED}(?:$| {_PERMANENTLY})",
    rf"no (?:more|further|future) (?:\w+ )?{_CALLS}|no calls (?:please|thanks)",
    r"(?:no|not (?:take|accept)) (?:solicit\w+|telemarket\w+|cold call\w*)",
]
_PREFERENCES = [
    # "I don't want to be contacted", "I don't need any more calls"
    rf"(?:not|never|no longer)(?: ever| really)? (?:want|wish|need|consent){_build_gap(5)}"
    rf" (?:{_CONTACTED}|{_CONTACTING} (?:me|us|this|here|my)|{_CONTACT} (?:me|us)"
    rf"|hear(?:ing)? from (?:you|your|this)|(?:these|your|more|further|receive|any) "
    rf"(?:\w+ )?{_CALLS}|another (?:phone )?call|on (?:\w+ ){{1,2}}list)",
    # "I'd rather you didn't call"
    rf"(?:rather|prefer)(?: that| if| it)?(?: you| to)?(?: did| do| would)? (?:not|never)(?: to)?"
    rf" (?:{_CONTACT}|be {_CONTACTED}|hear from|(?:get|receive){_build_gap(2)} {_CALLS})",
    r"not want to (?:get|receive) (?:these|this|them|any) (?:any ?)?more",
    # "Let this be the last I hear from you"
    r"last (?:time )?(?:that )?(?:(?:i|we) (?:\w+ )?(?:hear|heard) from you|you (?:call|ring))",
    r"nothing (?:more|further|else) to do with (?:you|your|this)",
]
_REMOVAL_REQUESTS = [
    # "Get my number out of your system"
    rf"(?:take|get|pull|cross|strike|scratch|want|like|keep|leave) {_SELF}(?: \w+){{0,3}}"
    rf" (?:off|out of|from){_build_gap(4)} {_LIST}",
    rf"take {_SELF} off(?! the grid)",
    # "Lose this number"
    rf"{_NO_SUBJECT}(?:remove|delete|erase|purge|wipe|scrub|blacklist|block|lose|forget|bin"
    rf"|scrap|toss|ditch|discard|shred|unlist|delist|deregister|get rid of|throw away) {_SELF}",
    # "I want to be removed"
    rf"(?:(?<!not )be|{_SELF}) (?:removed|deleted|erased|destroyed|taken off|left alone)"
    rf"(?:$| from| please|{_build_gap(3)} {_LIST})",
    rf"off (?:of )?(?:your|this|that){_build_gap(2)} (?:lists?|database|dial+er)",
]
_FORMAL_REQUESTS = [
    r"(?:no call|no contact|suppression) (?:list|regist\w+)|dnc|d n c|unsubscribe[d]?",
    # "Opt me out", but not "can I opt out of the warranty"
    r"opt(?:ing)? (?:me |us )?out(?! of (?!(?:all|any|this|these|the \w*\s?(?:call|list)s?"
    r"|your|future|further|being|calls|receiving|getting|everything|marketing)\b))",
    r"(?:withdraw|revok|rescind|retract)\w*(?: \w+){0,2} (?:consent|permission)",
    rf"(?:not|no longer|never){_build_gap(3)} (?:consent|permission){_build_gap(2)} {_CONTACT}",
    # "Call me one more time and I'll report you"
    rf"{_CONTACT}{_build_gap(3)} (?:again|one more time)(?: and)? i (?:will|am(?: going to)?)"
    r"(?: be)? (?:report|sue|suing|block|fil|complain|call(?:ing)? (?:the|my|a))\w*",
]
_REQUEST = re.compile(
    "|".join(
        rf"\b(?:{pattern})\b"
        for pattern in (
            *_STOP_REQUESTS,
            *_PROHIBITIONS,
            *_PREFERENCES,
            *_REMOVAL_REQUESTS,
            *_FORMAL_REQUESTS,
        )
    )
)
# A complaint about too few calls: "my dentist quit calling me back", "nobody ever rang me".
_MISSED_CALL_REPORT = re.compile(
    r"\b(?:my|our|the|his|her|their) (?:\w+ ){1,2}(?<!please )(?<!just )(?<!so )"
    r"(?:(?:quit|stopped) \w+ing (?:me |us )?back|stopped \w+ing|never (?:called|rang|calls))\b"
    r"|\b(?:nobody|no one|never|(?:has|have) not) (?:has |ever |even )*"
    r"(?:called|rang|phoned|contacted|got(?:ten)? back to|returned)\b(?!.*\b(?:again|any ?more))"
    r"(?: me| us| my calls?)?(?: back)?"
    r"|\bnever (?:got|received|had) (?:a|the|your|my) call\w*"
)
_NEGATED_REQUEST = re.compile(
    r"\b(?:i|we|they|he|she) (?:never|do not|does not|did not) (?:call|phone|ring|get calls)\w*\b"
    r"(?!.*\b(?:again|any ?more))|"
    r"\b(?:do not|not (?:\w+ you|want(?: you)?|trying|need|have) to|no need to|not saying|never)"
    r" (?:stop(?: \w+ing)?|unsubscribe|opt (?:me )?out|be (?:removed|taken off)"
    r"|(?:take|remove|delete|lose|forget) (?:me|us|my \w+)(?: off)?)\b(?: \w+ list)?"
    r"|\b(?:do not|never) (?:call|contact) (?:me |us )?(?:sir|ma'am|mister|mr|mrs|miss|by|that)\b"
    r"|\btake (?:me|us) off (?:of )?(?:speaker|hold)\w*"
)
_TEMPORARY_RESTRICTION = re.compile(
    r"\b(?:before|after|until|till|during|between|today|tonight|tomorrow|later|now"
    r"|this (?:week|morning|afternoon|early|late)|so (?:early|late)|on (?:the )?\w+(?:days?|ends?)"
    r"|in the (?:morning|afternoon|evening)s?|next (?:week|month))\b"
)
_CALL_INVITATION = re.compile(
    r"\b(?<!not )(?<!never )(?<!ever )(?<!to )(?:call|try|ring|phone|reach)(?: me| us"
    r"| my \w+)?(?: back| again)?"
    r" (?:after|later|tomorrow|tonight|next|in|on|at|around|this (?:evening|afternoon))\b"
    r"|\b(?:not|never) (?:call|ring|phone|contact)(?: me| us)?(?: back| again)?"
    r" (?:before|after|until|till|today|right now|now$)"
    r"|\b(?:afternoon|evening|morning|weekend|tomorrow|later)s? (?:is|are|would be|works?)"
    r"(?: fine| better| okay| good| best|$)"
)
_PERMANENT_MARKER = re.compile(
    rf"\b(?:ever|never|any ?more|any other|any time|at all|{_LIST}|remove|unsubscribe|opt|alone)\b"
)
_PRODUCT_CAPABILITY = re.compile(
    r"\b(?:does|can|will) (?:it|the \w+|your (?:product|software|app|system)|(?:my |our )?"
    r"(?:customers|users|clients|people|subscribers)) (?:\w+ ){0,3}(?:unsubscribe|opt|stop|block)"
)


def remove_negated_requests(normalized: str) -> str:
    """Drop wording that only resembles a request, such as "do not take me off the list"."""
    for pattern in (_MISSED_CALL_REPORT, _NEGATED_REQUEST, _PRODUCT_CAPABILITY):
        normalized = pattern.sub("", normalized)
    return normalized


def has_opt_out_phrase(normalized: str) -> bool:
    """Return whether `normalized` contains a known wording of a request to stop calling."""
    return bool(_REQUEST.search(remove_negated_requests(normalized)))


def is_temporary_restriction(normalized: str) -> bool:
    """Return whether `normalized` only moves the calls: "don't call now, try after six"."""
    return bool(
        _TEMPORARY_RESTRICTION.search(normalized)
        and _CALL_INVITATION.search(normalized)
        and not _PERMANENT_MARKER.search(normalized)
    )
