"""Rules for requests to stop calling. The intent model covers wordings that they miss."""

import re


def _skip(max_word_count: int) -> str:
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

_REQUEST = re.compile(
    "|".join(
        rf"\b(?:{pattern})\b"
        for pattern in [
            rf"(?<!\bwe want to )(?<!\bi want to )(?<!\bthey )(?<!\bwe )"
            rf"(?:stop|quit|cease|refrain from|discontinue|(?:do not|no need to) (?:bother|keep))"
            rf"(?: with| all| the| this| your| \w+ing)* {_CONTACTING}",
            rf"(?:stop|end|cease|halt|cancel|discontinue|enough|quit)"
            rf"(?: with| of| all| any| the| these| those| your| future| further| phone| sales"
            rf"| already| making| automated| marketing)* {_CALLS}",
            rf"{_NO_SUBJECT}(?:do not|never)(?: you| ever| dare| even| try to| try and)* {_CONTACT}"
            rf"(?! (?:it|that|him|her|them|my (?:wife|husband|boss)|with (?!me|us))\b)",
            rf"{_NO_SUBJECT}(?:do not|never)(?: ever)? (?:{_CONTACT}|try){_skip(2)} {_PERMANENTLY}",
            r"last (?:time )?(?:that )?(?:(?:i|we) (?:\w+ )?(?:hear|heard) from you"
            r"|you (?:call|ring))",
            rf"no (?:need|reason|point)(?: for you)? (?:to {_CONTACT}|(?:in )?{_CONTACTING})"
            rf"(?: me| us)? (?:back|{_PERMANENTLY})",
            rf"(?:if|like|want) (?:the|these|your) {_CALLS} (?:\w+ )?(?:stopped|ended|ceased)",
            r"nothing (?:more|further|else) to do with (?:you|your|this)",
            rf"(?:you|to|that you|nobody|no one)(?: \w+)? (?:not|never) (?:to |ever )?{_CONTACT}"
            rf"{_skip(3)} {_PERMANENTLY}",
            rf"(?:told|asked|asking|telling|tell) (?!me|us)\w+(?: \w+){{0,3}} (?:not to|to not)"
            rf" {_CONTACT}",
            rf"(?:nobody|no one){_skip(4)} {_CONTACT}s?{_skip(3)} {_PERMANENTLY}",
            rf"(?:not|never|no longer)(?: ever| really)? (?:want|wish|need|consent){_skip(5)}"
            rf" (?:{_CONTACTED}|{_CONTACTING} (?:me|us|this|here|my)|{_CONTACT} (?:me|us)"
            rf"|hear(?:ing)? from (?:you|your|this)|(?:these|your|more|further|receive|any) "
            rf"(?:\w+ )?{_CALLS}|another (?:phone )?call|on (?:\w+ ){{1,2}}list)",
            rf"(?:rather|prefer)(?: that| if| it)?(?: you| to)?(?: did| do| would)? (?:not|never)"
            rf"(?: to)? (?:{_CONTACT}|be {_CONTACTED}|hear from|(?:get"
            rf"|receive){_skip(2)} {_CALLS})",
            rf"not (?:to )?be {_CONTACTED}(?:$| {_PERMANENTLY})",
            rf"no (?:more|further|future) (?:\w+ )?{_CALLS}|no calls (?:please|thanks)",
            r"not want to (?:get|receive) (?:these|this|them|any) (?:any ?)?more",
            rf"(?:take|get|pull|cross|strike|scratch|want|like|keep|leave) {_SELF}(?: \w+){{0,3}}"
            rf" (?:off|out of|from){_skip(4)} {_LIST}",
            rf"take {_SELF} off(?! speaker| hold| the grid| of hold)",
            rf"{_NO_SUBJECT}(?:remove|delete|erase|purge|wipe|scrub|blacklist|block|lose|forget|bin"
            r"|scrap|toss|ditch|discard|shred|unlist|delist|deregister|get rid of"
            rf"|throw away) {_SELF}",
            rf"(?:be|{_SELF}) (?:removed|deleted|erased|taken off|left alone)(?:$| from| please|"
            rf"{_skip(3)} {_LIST})",
            rf"off (?:of )?(?:your|this|that){_skip(2)} (?:lists?|database|dial+er)",
            r"(?:no call|no contact|suppression) (?:list|regist\w+)|dnc|d n c|unsubscribe[d]?",
            r"opt(?:ing)? (?:me |us )?out(?! of (?!(?:all|any|this|these|the \w*\s?(?:call"
            r"|list)s?|your|future|further|being"
            r"|calls|receiving|getting|everything|marketing)\b))",
            r"leave (?:me|us|my family) (?:\w+ \w+ )?(?:alone|be|in peace)",
            r"(?:withdraw|revok|rescind|retract)\w*(?: \w+){0,2} (?:consent|permission)",
            rf"(?:not|no longer|never){_skip(3)} (?:consent|permission){_skip(2)} {_CONTACT}",
            rf"{_CALLS} (?:\w+ )?(?:must|needs? to|ha(?:ve|s)(?: got)? to|better|to) (?:stop|end)",
            rf"{_CONTACT}{_skip(2)} (?:again|one more time)(?: and)? i (?:will|am going to)"
            r"(?: be)? (?:report|sue|suing|block|file|complain|call (?:the|my))\w*",
        ]
    )
    + r"|(?:^|\b(?:please|just|said|god|sake|no) )stop(?: stop| it| please| now| already)*$"
    + r"|\bcall(?:s|ed|ing)\b.*\b(?:it|this|them|that) (?:\w+ )?(?:to|must) (?:stop|end)\b"
)
_NEGATED_REQUEST = re.compile(
    r"\b(?:i|we|they|he|she) (?:never|do not|does not|did not) (?:call|phone|ring|get calls)\w*\b"
    r"(?!.*\b(?:again|any ?more))|"
    r"\b(?:do not|not (?:\w+ you|want(?: you)?|trying|need|have) to|no need to|not saying|never)"
    r" (?:stop(?: \w+ing)?|unsubscribe|opt (?:me )?out|be (?:removed|taken off)"
    r"|(?:take|remove|delete|lose|forget) (?:me|us|my \w+)(?: off)?)\b(?: \w+ list)?"
    r"|\b(?:do not|never) (?:call|contact) (?:me |us )?(?:sir|ma'am|mister|mr|mrs|miss|by|that)\b"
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
    return _PRODUCT_CAPABILITY.sub("", _NEGATED_REQUEST.sub("", normalized))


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
