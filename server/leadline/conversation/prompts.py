"""The opening of a call, and the sentences that can be synthesised before it starts."""

import re
from dataclasses import dataclass
from functools import lru_cache

from leadline.conversation.configuration import CallConfiguration
from leadline.conversation.phrases import Phrase, split_sentences
from leadline.conversation.spoken_forms import get_first_name

SALUTATION = re.compile(r"^(?:hi|hello|hey|good \w+)(?: there)?[,.!]*\s*", re.IGNORECASE)
AI_DISCLOSURE = re.compile(r"\b(?:AI|A\.I|[Aa]rtificial intelligence)\b")
RECORDING_DISCLOSURE = re.compile(r"\b(?:is|be|being|are) recorded\b", re.IGNORECASE)
OUTBOUND_WORDING = re.compile(
    r"\b(?:(?:i'm|i’m|i am|just) calling|calling (?:about|to)|reaching out|following up"
    r"|you (?:recently )?(?:asked|requested|filled|enquired|inquired|signed)|good time|bad time"
    r"|your (?:enquiry|inquiry|request)|(?:a|few|two) (?:quick )?(?:minutes?|moment))\b",
    re.IGNORECASE,
)
INBOUND_WORDING = re.compile(
    r"\b(?:for calling|you(?:'ve|’ve| have) reached|(?:can|may) (?:i|we) (?:help|do))\b",
    re.IGNORECASE,
)
SELF_INTRODUCTION_WORDS = re.compile(
    r"\b(?:this|is|it's|i'm|i|am|my|name|here|from|with|at|for|of|the|an?|and|calling|speaking"
    r"|ai|virtual|assistant|thanks|thank|you|you've|reached)\b|'s|\W"
)
FAULT_PHRASES = (
    Phrase.SPEECH_FAULT,
    Phrase.TRANSFER_BY_RULE,
    Phrase.TRANSFER_FAILED,
    Phrase.CALLBACK_BY_PERSON,
    Phrase.CALL_AGAIN,
    Phrase.GOODBYE,
    Phrase.GOODBYE_INBOUND,
)


@dataclass(frozen=True)
class Opening:
    """`question` is the greeting's own closing question, or "" for the default one."""

    statements: tuple[str, ...]
    question: str


@lru_cache(maxsize=256)
def build_opening(configuration: CallConfiguration) -> Opening:
    """Combine the disclosures with the parts of the greeting that suit the call's direction."""
    sentences = _list_greeting_sentences(configuration)
    statements = [sentence for sentence in sentences if not sentence.endswith("?")]
    questions = [sentence for sentence in sentences if sentence.endswith("?")]
    if configuration.is_inbound:
        questions = [question for question in questions if INBOUND_WORDING.search(question)]
    questionnaire = {question.text.lower() for question in configuration.questions}
    questions = [question for question in questions if question.lower() not in questionnaire]

    first = statements[0] if statements else ""
    if not (AI_DISCLOSURE.search(first) and configuration.business_name in first):
        statements.insert(0, _build_introduction(configuration))
    if not any(RECORDING_DISCLOSURE.search(statement) for statement in statements):
        statements.append(Phrase.RECORDING_NOTICE.value[0])
    if not configuration.is_inbound:
        statements.append(Phrase.OPT_OUT_NOTICE.value[0])
    return Opening(tuple(statements), questions[-1] if questions else "")


def render_variant(variant: str, configuration: CallConfiguration, **values: str) -> list[str]:
    names = {"agent": configuration.agent_name, "business": configuration.business_name}
    sentences = (template.format(**names, **values) for template in split_sentences(variant))
    return [re.sub(r"\.\.$", ".", sentence) for sentence in sentences]


def list_fixed_prompts(configuration: CallConfiguration) -> tuple[str, ...]:
    """Return every sentence that holds no time, number or knowledge, the opening first."""
    opening = build_opening(configuration)
    sentences = [*opening.statements, opening.question]
    sentences += [question.text for question in configuration.questions]
    for phrase in Phrase:
        for variant in phrase.value:
            for template in split_sentences(variant):
                if not re.search(r"\{(?!agent|business)", template):
                    sentences += render_variant(template, configuration)
    return tuple(dict.fromkeys(filter(None, sentences)))


def list_fault_prompts() -> tuple[str, ...]:
    """Return every sentence that can follow SpeechFailed, for any configuration."""
    variants = (variant for phrase in FAULT_PHRASES for variant in phrase.value)
    return tuple(dict.fromkeys(split_sentences(" ".join(variants))))


def _build_introduction(configuration: CallConfiguration) -> str:
    agent, business = configuration.agent_name, configuration.business_name.rstrip(".")
    if configuration.is_inbound:
        return f"Thanks for calling {business}, this is {agent}, an AI assistant."
    salutation = f"Hi {get_first_name(configuration.lead_name)}".strip()
    return f"{salutation}, this is {agent}, an AI assistant calling from {business}."


def _list_greeting_sentences(configuration: CallConfiguration) -> list[str]:
    unsuitable_wording = OUTBOUND_WORDING if configuration.is_inbound else INBOUND_WORDING
    return [
        sentence if sentence[-1] in ".?!" else f"{sentence}."
        for sentence in split_sentences(configuration.greeting)
        if not unsuitable_wording.search(sentence)
        and not _is_only_introduction(sentence, configuration)
    ]


def _is_only_introduction(sentence: str, configuration: CallConfiguration) -> bool:
    """Return whether `sentence` says nothing beyond what the standard introduction says."""
    remainder = SALUTATION.sub("", sentence).lower().replace("’", "'")
    names = f"{configuration.business_name} {configuration.agent_name}".lower()
    for word in re.findall(r"\w+", names):
        remainder = re.sub(rf"\b{word}\b", "", remainder)
    return not SELF_INTRODUCTION_WORDS.sub("", remainder)
