"""Reads what labels and values say about calling a person. A doubtful answer permits no call.

A `words` parameter is the result of labels.normalise_words.
"""

import re

from leadline.intake.labels import compile_words, is_heading, normalise_label, normalise_words
from leadline.intake.values import TRUE_VALUES, read_checkbox, split_values

CALL_VERBS = r"call\w*|(?:tele)?phone\w*|voice|anruf\w*|telefon\w*|llam\w+|appel\w*"
CONTACT_VERBS = rf"{CALL_VERBS}|contact\w*|kontakt\w*|reach\w*|in touch"
CALL_WORDS = compile_words(CALL_VERBS)
CONTACT_WORDS = compile_words(CONTACT_VERBS)
# In "Text me at this phone number", the phone is not the channel.
PHONE_NOUN = compile_words(r"(?:tele)?phone numbers?|(?:my|your|this) (?:mobile |cell )?phone")
OTHER_CHANNEL_WORDS = compile_words(
    r"e ?mails?|mail|post|newsletters?|sms|text(?:s|ing)?|whats ?app|fax|cookies?"
)
AGREEMENT_VERBS = (
    r"consent\w*|agreed?|accept(?:ed|ance|e)?|opt(?:ed)? ?in|permission|authori[sz]e|tcpa"
    r"|einwillig\w+|einverstanden|zustimm\w+|acepto|autorizo|aceito|acconsento|toestemming"
)
CONSENT_WORDS = compile_words(
    rf"{AGREEMENT_VERBS}|callable|^(?:yes )?(?:please )?(?:call|contact) me"
    r"|(?:may|can|should) we (?:call|contact|phone|give you a call)|^(?:can|may) (?:call|contact)"
    r"|may (?:call|contact|phone) me|^contact(?:ed)? (?:me )?(?:by|via) (?:tele)?phone$"
    r"|(?:ok|okay|happy|allow(?:ed)?)(?: \w+){0,5} (?:call\w*|contact\w*|phone (?:me|you))"
    r"|(?:like|want|request) (?:us to |to be |to receive |a )+(?:phone )?(?:call|contact)\w*"
)
PROHIBITION_WORDS = compile_words(
    r"(?:do ?not|don ?t|never) ?(?:call|contact|phone)|dnc|^c?tps(?: \w+)?$|^no calls?$"
    r"|(?:(?:do not|don t) (?:wish|want|allow)|(?:prefer|rather) not)"
    rf"(?: \w+){{0,4}} (?:{CONTACT_VERBS})"
    r"|^(?:no|i do not|i don t) (?:consent|agree)|^consent (?:withdrawn|revoked|refused)"
    r"|^(?:black|block) ?list(?:ed)?$|nicht anrufen|no llamar|ne pas appeler|niet bellen"
)
OPT_OUT_WORDS = compile_words(r"opt(?:ed)? ?out")
# "DNC scrubbed" says that a list was checked, not that the number is on it.
SCREENING_WORDS = compile_words(r"dnc (?:last )?(?:check\w*|scrub\w*|screen\w*|verified)")
OPEN_QUESTION_WORDS = compile_words(r"when|what|which|where|how")
# "Do you accept cards?" and "Do you have planning permission?" ask for facts.
FACTUAL_QUESTION_WORDS = compile_words(
    r"do(?:es)? your? (?:\w+ )?(?:accept|have)|have you accepted"
)
# What remains of a consent label without these words is its subject, such as "privacy policy".
NEUTRAL_WORDS = compile_words(
    rf"{AGREEMENT_VERBS}|yes|i|j|has|is|your?|do|given|status"
    r"|check ?box|untitled|fields?|form|lead|\d+"
)
CONTACT_METHOD_WORDS = compile_words(
    r"(?:contact|communication) (?:method|preferences?)|preferred (?:method of )?contact$"
    r"|method of contact|^(?:how|best way)(?: \w+){0,6} (?:contact|reach)\w*"
)
UNRESTRICTED_WORDS = compile_words(r"any|either|both|all|mobile|cell")

AFFIRMATION = compile_words(r"yes|ok|okay|sure|ja|si|oui|granted|given|allow(?:ed)?|subscribed")
REFUSAL = compile_words(
    r"(?:please |i |consent )?(?:no|not|never|nein|non|(?:do|did|would) (?:not|rather not)|don ?t"
    r"|disagree|decline|refuse|reject|denied|withdrawn|revoked|expired|pending|opt(?:ed)? ?out)e?d?"
)
TIMESTAMP = re.compile(r"\d{1,4}[-/.]\d\d?[-/.]\d{1,4}")
CLEARANCES = {"allow", "allowed", "clear", "clean", "ok", "ok to call", "not listed"}
DO_NOT_CALL_TAG = re.compile(
    r"(?:^|[,;|:] ?)(?:do[ _-]?not[ _-]?(?:call|contact)|dnc) ?(?:$|[,;|:])", re.IGNORECASE
)
# It ends its clause, unlike "don't call before noon".
OBJECTION = re.compile(
    r"\b(?:(?:do[ _-]?not|don['’]?t|not to|never|stop)[ _-]?(?:call(?:ing)?|phone|contact)"
    r"|no (?:phone )?calls|dnc|(?:e-?mail|text) only)"
    r"(?: (?:me|us|him|her|them|this number|again|anymore|please))* ?(?:$|[-.,;:|!)\n])",
    re.IGNORECASE,
)


def is_about_other_channel(words: str) -> bool:
    return bool(OTHER_CHANNEL_WORDS.search(words)) and not CALL_WORDS.search(words)


def is_do_not_call_label(words: str) -> bool:
    """Consent wording may go on to mention opting out or a Do Not Call list, so order decides."""
    consent, prohibition = CONSENT_WORDS.search(words), PROHIBITION_WORDS.search(words)
    if prohibition:
        is_prohibited = consent is None or prohibition.start() <= consent.start()
    else:
        find_opt_out = OPT_OUT_WORDS.search if is_heading(words) else OPT_OUT_WORDS.match
        is_prohibited = consent is None and find_opt_out(words) is not None
    return is_prohibited and not is_about_other_channel(words) and not SCREENING_WORDS.search(words)


def mentions_opting_out(words: str) -> bool:
    return bool(PROHIBITION_WORDS.search(words) or OPT_OUT_WORDS.search(words))


def is_consent_label(words: str) -> bool:
    if OPEN_QUESTION_WORDS.match(words) or PROHIBITION_WORDS.match(words):
        return False
    if FACTUAL_QUESTION_WORDS.match(words) and not CONTACT_WORDS.search(words):
        return False
    return CONSENT_WORDS.search(words) is not None


def can_refuse_calls(words: str) -> bool:
    """Tell whether a "no" to this consent label rules out a call. One to a newsletter does not."""
    return bool(CONTACT_WORDS.search(words)) or not OTHER_CHANNEL_WORDS.search(words)


def can_grant_calls(label: str, value: str) -> bool:
    """Tell whether a "yes" covers calls. One to a privacy policy or to texts does not."""
    words, value_words = normalise_label(label), normalise_words(value)
    is_box_text = CONSENT_WORDS.search(value_words) or not is_heading(value_words)
    if is_box_text:
        words = f"{words} {value_words}"
    if is_about_other_channel(PHONE_NOUN.sub("", words)):
        return False
    return bool(CONTACT_WORDS.search(words)) or not NEUTRAL_WORDS.sub("", words).strip()


def is_agreement(value: str) -> bool:
    """Read a consent field: a form of "yes", the date of consent, or the ticked box's own text."""
    if (is_ticked := read_checkbox(value)) is not None:
        return is_ticked
    if split_values(value.lower())[-1] in TRUE_VALUES or TIMESTAMP.match(value):
        return True
    words = normalise_words(value)
    if REFUSAL.match(words) or is_do_not_call_label(words) or is_about_other_channel(words):
        return False
    if is_heading(words) and OBJECTION.search(value):
        return False
    return any(pattern.search(words) for pattern in (AFFIRMATION, CONSENT_WORDS, CONTACT_WORDS))


def is_marked_do_not_call(value: str) -> bool:
    """Read a do-not-call field. Any text but a form of "no" counts, such as a date or a reason."""
    return read_checkbox(value) is not False and value.lower() not in CLEARANCES


def has_do_not_call_tag(value: str) -> bool:
    """Tell whether `value` is a status or a tag list such as "vip, do-not-call"."""
    return DO_NOT_CALL_TAG.search(value) is not None


def has_objection(value: str) -> bool:
    """Tell whether free text asks not to be called."""
    return OBJECTION.search(value) is not None


def prefers_other_channel(label: str, value: str) -> bool:
    """Tell whether this is a choice of contact method that leaves out the phone."""
    if not CONTACT_METHOD_WORDS.search(normalise_label(label)):
        return False
    words = normalise_words(value)
    return is_about_other_channel(words) and not UNRESTRICTED_WORDS.search(words)
