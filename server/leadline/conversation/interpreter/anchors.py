"""Wording without which an intent is implausible.

A linear model can reach a high score from incidental words. These patterns are deliberately
broad: they never select an intent, and only lower the probability of one that lacks support.
"""

import re

_NEGATION = r"not|no|never|nobody|nothing"
_ANCHORS = {
    intent: re.compile(rf"\b(?:{pattern})")
    for intent, pattern in {
        "opt_out": (
            r"stop|quit|cease|end\b|halt|remov|delet|erase|wipe|opt|alone|away|lost|off\b|out\b"
            r"|harass|bother|pester|bug|spam|block|enough|last|final|sick|tired|fed up|done|withdr"
            r"|revok|exclud|refrain|discontinu|cancel|lose|forget|report|sue\b|leave|rest\b|peace"
            r"|no more|never again|purge|scrub|drop|clear|blacklist|suppress|through with"
            rf"|(?:{_NEGATION})\b.*\b(?:call|phon|ring|contact|dial|text|number|list"
            r"|again|any ?more"
            r"|consent|permission|database|system|hear|reach|solicit|follow|touch|messag|back)"
        ),
        "wrong_number": (
            r"wrong (?!size|kind|type|time|day|date|amount|color|way)|misdial|mistak|confused"
            r"|mixed up|(?:someone|somebody) else|moved (?!here|in\b)|left the|used to|previous"
            r"|reassigned|different|heard of|no such|(?:this|old|bad|new|my|changed) number"
            r"|this phone|not (?:know|sure) (?:any|who|him|her|them|that|a )|(?:idea|clue) who"
            rf"|(?:{_NEGATION})\b.*\b(?:name|called|person|him\b|her\b|his|their|like that"
            r"|here(?! (?:during|in the|on|at night|until|most|much|right now)))"
            r"|'s (?:number|phone)"
            r"|(?:this is|that is|it is|i am) not (?:mrs? |ms )?\w+(?: \w+)?$|not who|no \w+$"
            r"|passed away|never met|check the number|you have reached|not a residence"
        ),
        "not_interested": (
            rf"(?:{_NEGATION})\b.*\b(?:interest|want|need|look|buy|market|thank|for (?:me|us)|fit"
            r"|plan|use|going|keen|sold|convinc|appeal|wish|ready|thing|afford|worth|moving|after"
            r"|consider|shopping|sign|care|bother)"
            r"|uninterest|(?:lost|zero|little) \w* ?(?:interest|desire|need)"
            r"|pass\b|decline|already"
            r"|(?:an|some)\w* (?:other|else)|another|all set|happy with|sticking|decided|changed"
            r"|forget|wast|me out|i am out|good|fine|covered|cancel|withdraw|close my|competitor"
            r"|brows|breath|went with|hired|sorted|dropped|expensive|skip|miss|bought|different"
        ),
        "request_human": (
            r"talk|speak|chat|connect|transfer|forward|contact|touch|reach|through|over|escalat"
            r"|hand|human(?!'s| beings)|person|agent|rep|operator|manager|supervisor|sales|support"
            r"|customer|some(?:one|body)|any(?:one|body)|live|reception|colleague|office|desk|staff"
            r"|people|me to\b|expert|advis|executive|employee"
        ),
        "ask_if_bot": (
            r"you|this|am i|it (?:is )?an? |is (?:it|that)|other end|^(?:\w+ ){0,3}\w+$"
            r"|(?:talk|speak"
            r"|chatt)ing"
        ),
        "book_meeting": (
            r"book|schedul|appoint|meet|demo|consult|visit|view|tour|slot|opening|availab|reserv"
            r"|arrange|set ?up|come|stop by|swing|drop|pop|calendar|session|call|together"
            r"|sit down|pencil|me (?:in|down)"
            r"|walkthrough|estimate|test drive|inspection|a time|in person|see |open|free"
        ),
        "repeat_request": (
            r"what|huh|sorry|pardon|excuse|again|repeat|rephras|restat|clarif|more|hear|catch|get"
            r"|underst|follow|make out|break|broke|cut|quiet|fast|slow|loud|speak|talk|miss|lost"
            r"|mumbl|muffl|connection|confus|sense|clear|mean|say|said|listen|back"
        ),
    }.items()
}
_UNSUPPORTED_FACTOR = 0.03


def discount_unsupported_intents(
    probabilities: dict[str, float], normalized: str
) -> dict[str, float]:
    """Return `probabilities` with intents that `normalized` gives no wording for scaled down."""
    return {
        intent: probability * _UNSUPPORTED_FACTOR
        if intent in _ANCHORS and not _ANCHORS[intent].search(normalized)
        else probability
        for intent, probability in probabilities.items()
    }
