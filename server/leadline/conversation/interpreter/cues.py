"""Short conversational signals: yes or no, refusals, corrections and choices."""

import re

from .normalization import normalize_text

_REFUSAL = re.compile(
    r"\b(?:(?:rather|prefer(?: to)?) not\b(?! be (?:called|recorded))"
    r"|rather keep|keep (?:that|it|this) (?:private|to myself)"
    r"|not (?:really )?(?:want|going|like|care|wish|willing|prepared|ready) to"
    r" (?:say|tell|answer|share|give|discuss|disclose|get into|go into|talk about)"
    r"|not (?:really |feel |very )*comfortable (?!.*record)"
    r"|(?:will|am) not (?:be )?(?:say|tell|answer|shar|giv|disclos|discuss)"
    r"|(?:none of|not) your (?:\w+ )?(?:business|concern)|no comment|next question"
    r"|(?:is|too|bit|of) (?:private|personal|confidential)$|skip (?:that|this|it)"
    r"|^(?:skip|pass|next|move on|whatever|i said no)(?: please)?$"
    r"|pass on (?:that|this) (?:one|question)|decline to)"
)
_DONT_KNOW = re.compile(
    r"\b(?:(?:do|would) not (?:really |actually |even |quite |exactly )?(?:know|remember|recall)"
    r"|(?:no|not (?:have |got )?(?:a|any|the \w+)) (?:idea|clue)|unsure|uncertain|undecided"
    r"|not (?:really |too |so |quite |entirely |exactly |totally |\w+ percent )?(?:sure|certain)"
    r"|(?:can|could) not (?:really )?(?:remember|recall|say|tell you)|hard to (?:say|tell)"
    r"|not (?:yet |really )?(?:decided|thought about)|(?:have|need) to (?:check|look|find out)"
    r"|(?:^|have to |need to )ask my \w+$|my \w+ (?:would know|knows)$"
    r"|beats me|who knows|i forget|i forgot|^(?:maybe|perhaps|possibly|(?:it |that )?depends)$)\b"
)
_CORRECTION = re.compile(
    r"\b(?:i meant|no i mean|sorry i mean|^i mean|(?:scratch|strike|make|change|correct) that"
    r"|^(?:\w+ ){0,2}actually|wait no|no wait|(?:i was|that was|got that) wrong|i misspoke"
    r"|correction|my mistake|i made a mistake|on second thoughts?|changed? my (?:mind|answer)"
    r"|i take that back|should have said|(?:earlier|before) i said|i said .* but"
    r"|^(?:oh )?sorry (?:it is|not|no)|go back to)\b"
)
_RECORDING_OBJECTION = re.compile(
    r"\b(?:(?:not|never|stop|quit|without|object to|refuse|turn off|switch off|disable|delete"
    r"|erase|pause|uncomfortable)(?: (?!know|mind|care|realize|realise|hear|problem|but)\w+){0,7}"
    r" (?:record(?:ing|ed)|tap(?:ing|ed)|record (?:me|this|us|it|the|my|our))"
    r"|no recording|not record|recording off|off the record)\b"
)
_BACKCHANNEL = re.compile(
    r"(?:(?:mhm|yeah|yep|yup|yes|okay|all right|right|sure|i see|got it|gotcha|oh|wow|cool|nice"
    r"|great|good|go on|makes sense|huh|aha|interesting)(?: |$)){0,3}"
)
_HOLD_REQUEST = re.compile(
    r"\b(?:(?:hold|hang) on|(?:do not|before you) hang up|wait a (?:second|sec|moment|minute)"
    r"|bear with me|let me (?:just )?(?:check|think|see|look|grab|get|find|ask my)"
    r"|(?:^|just |give me |wait )(?:a|one) (?:second|sec|moment|minute)(?: please)?$|^wait$"
    r"|^(?:one|just a) (?:second|sec|moment|minute)"
    r"|(?:good|tough|hard) question$|a (?:tough|hard) one$)\b"
)

_POSITIVE_IDIOM = re.compile(
    r"\b(?:no (?:problem|worries|doubt|objections?)|not a problem|(?:do not see )?why not"
    r"|(?:do|would) not mind|can not wait|could not agree more)\b"
)
_NO_WORD = r"no+|nope|nah|naw|nay|negative|never|false|incorrect|wrong|neither|none"
_YES_WORD = (
    r"ye+s+|ye+a+h*|yep|yup|ya|yah|aye|mhm|correct|affirmative|absolutely|definitely|certainly"
    r"|of course|indeed|exactly|you bet|totally"
)
_NO_PHRASE = re.compile(
    rf"^(?:{_NO_WORD}|not)\b|\b(?:nope|nah|no thanks?|no$|not$|not (?:really|yet|at all|anymore)"
    r"|(?:i|we|it|that|this|there|he|she|they) (?:\w+ )?(?:do|does|did|am|are|is|was|were|have|has"
    r"|will|would|can|could) (?:not|never)|do not think so|is (?:wrong|incorrect|false)"
    r"|i doubt|i disagree|(?:i|we) (?:wish|used to)$|will pass|rather not)\b"
)
_YES_PHRASE = re.compile(
    rf"\b(?:{_YES_WORD}|sure|^okay|^all right|^fine|^right$|^great|^perfect|^good$|^true|^please$"
    r"|^y$|^speaking|^probably|^i (?:guess|suppose)$|^go on|(?:ugh|fine) okay|go ahead|go for it"
    r"|please do|let us do|book it|i agree|works$"
    r"|(?:that|it|this) (?:\w+ )?works?|works for|sounds (?:\w+ )?(?:good|great|fine|right|perfect)"
    r"|(?:is|be) (?:right|true|fine|okay|good|great|perfect|me|him|her)|this is (?:he|she)"
    r"|(?:think|guess|believe|suppose) so|love (?:to|that)|like that$|you got it|by all means"
    r"|^(?:i|we|it|there|they|he|she) (?:sure |certainly |really )?"
    r"(?:do|does|did|am|are|is|was|have|has|will|would|can)(?: (?:too|now|one|so))?$"
    r"|^(?:i|we) (?:do|did)\b)\b"
)
_SELF_CORRECTION = re.compile(r"\b(?:actually|wait|i mean|i meant|sorry|scratch that)\b")
_LEADING_MARKER = re.compile(r"^(?:(?:oh|well|so|hi|hello|hey|honestly|actually|like|sorry) )+")

_ORDINAL_CHOICES = [
    (r"first|1st|former|earlier|earliest|sooner|soonest|(?:option|number) (?:one|1)", 0),
    (r"(?<!\ba )(?<!\bone )second|2nd|(?:option|number) (?:two|2)", 1),
    (r"third|3rd|(?:option|number) (?:three|3)", 2),
    (r"last|latter|the later|later one|latest", -1),
    (r"either|whichever|both|any of (?:them|those)|you (?:pick|choose)", 0),
]
_NOT_A_CHOICE = re.compile(
    r"(?:\bon|day) the (?:first|second|third|\d\w\w)\b(?! one)"
    r"|\b(?:neither|none|first thing|(?:any|some)thing (?:earlier|sooner)|(?:of"
    r"|in) [a-z]+(?:ber|ary)"
    r"|(?:first|second|third|last) (?:week|of (?!th))|(?:twenty|thirty) \w+|not .*(?:either|both))"
)


def is_refusal(text: str) -> bool:
    """Return whether the speaker declines to answer."""
    return bool(_REFUSAL.search(normalize_text(text)))


def is_dont_know(text: str) -> bool:
    """Return whether the speaker does not know the answer."""
    return bool(_DONT_KNOW.search(normalize_text(text)))


def is_correction(text: str) -> bool:
    """Return whether the speaker revises something said earlier."""
    return bool(_CORRECTION.search(normalize_text(text)))


def is_recording_objection(text: str) -> bool:
    """Return whether the speaker objects to being recorded."""
    return bool(_RECORDING_OBJECTION.search(normalize_text(text)))


def is_backchannel(text: str) -> bool:
    """Return whether `text`, heard while the agent speaks, only signals attention."""
    return bool(_BACKCHANNEL.fullmatch(normalize_text(text)))


def is_hold_request(text: str) -> bool:
    """Return whether the speaker asks the agent to wait on the line."""
    return bool(_HOLD_REQUEST.search(normalize_text(text)))


def parse_yes_no(text: str) -> bool | None:
    """Return the reply to a yes/no question, or None when `text` states neither."""
    normalized = _POSITIVE_IDIOM.sub("yes", normalize_text(text))
    for segment in reversed(_SELF_CORRECTION.split(normalized)):
        polarity = _parse_polarity(_LEADING_MARKER.sub("", segment.strip()))
        if polarity is not None:
            return polarity
    return None


def _parse_polarity(segment: str) -> bool | None:
    if re.match(
        rf"(?:{_YES_WORD}|okay) (?:no|nope|nah|not)\b|(?:absolutely|definitely) never", segment
    ):
        return False
    if re.match(rf"(?:no )?(?:{_YES_WORD})\b(?! (?:i|we) (?:do|am|are) not)", segment):
        return True
    if re.match(rf"(?:{_NO_WORD})\b(?! (?:idea|clue|comment|of your))", segment):
        return False
    if is_dont_know(segment) or is_refusal(segment):
        return None
    if _NO_PHRASE.search(segment):
        return False
    return True if _YES_PHRASE.search(segment) else None


def parse_choice(text: str, option_count: int) -> int | None:
    """Return the zero-based index of the option that `text` picks by position."""
    normalized = normalize_text(text)
    if option_count < 1 or _NOT_A_CHOICE.search(normalized):
        return None
    for pattern, index in _ORDINAL_CHOICES:
        is_chosen = re.search(
            rf"(?<!not the )(?<!not do the )\b(?:{pattern})\b(?!(?: one)? (?:\w+ not|is no))",
            normalized,
        )
        if is_chosen and index < option_count:
            return index % option_count
    return None
