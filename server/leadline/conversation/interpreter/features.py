"""Features of the intent model, shared by training and classification."""

import math
import re
from itertools import combinations, pairwise

from .clauses import is_question
from .cues import is_dont_know, parse_yes_no
from .lexicon import stem_words

# Word classes let one example stand for its synonyms.
_CLASS_WORDS = {
    "PERSON": """person human agent representative rep operator someone somebody anyone anybody
        manager supervisor boss advisor adviser consultant specialist expert employee staff
        salesperson salesman executive associate colleague receptionist assistant people owner
        founder member sales team support department""",
    "MACHINE": """robot bot chatbot machine computer ai automated artificial android software
        program robocall prerecorded recording synthetic algorithm robotic""",
    "REAL": "real actual live living alive human genuine",
    "TALK": "talk speak chat discuss converse communicate",
    "CONNECT": "connect transfer forward redirect patch escalate handover handoff",
    "CALL": "call phone ring dial contact callback buzz",
    "BOOK": "book schedule arrange reserve organize organise reschedule",
    "MEETING": """appointment meeting meet demo demonstration consultation visit viewing tour
        session slot walkthrough reservation""",
    "WANT": "want need like wish love prefer require hope",
    "STOP": "stop quit cease halt discontinue enough",
    "REMOVE": "remove delete erase purge wipe scrub unsubscribe",
    "NEGATION": "not never no nobody none nothing neither",
    "REPEAT": "repeat again rephrase restate reiterate pardon",
    "HEAR": "hear heard catch understand follow",
    "FAREWELL": "bye goodbye farewell adios ciao goodnight",
    "CORRECT": "correct right true accurate factual valid",
    "INCORRECT": "wrong incorrect false untrue inaccurate mistaken invalid erroneous",
    "GOOD": "good great fine perfect nice wonderful lovely excellent awesome fantastic pleasant",
    "PRICE": "price cost fee charge rate pay payment expensive cheap discount quote refund",
    "COMMERCE": """price cost fee charge rate pay payment expensive cheap discount quote refund buy
        purchase order offer sell product service plan package subscription membership trial
        warranty guarantee policy deliver delivery ship shipping return exchange cancel contract
        install installation feature option size model material color stock include provide
        support integrate compatible customize custom upgrade version license finance financing
        loan interest deposit account card limit insurance room checkout parking breakfast
        allow available variant type quality enterprise premium difference compare brand
        installment coupon deal dimension hours open close amenities wifi pool gym pets bank
        mortgage overdraft withdraw api specification benefit""",
    "TIME": """later tomorrow tonight today morning afternoon evening week weekend month hour
        minute noon pm monday tuesday wednesday thursday friday saturday sunday""",
}
_CLASSES_BY_STEM: dict[str, list[str]] = {}
for _name, _words in _CLASS_WORDS.items():
    for _stem in set(stem_words(_words.split())):
        _CLASSES_BY_STEM.setdefault(_stem, []).append(_name)

_IDENTITY = re.compile(r"\b(?:are you|you are|is this|this is|am i|i am \w+ing (?:to|with))\b")
_CHARACTER_WEIGHT = 0.5
_SHAPE_WEIGHT = 0.5


def extract_features(normalized: str) -> dict[str, float]:
    """Return the weighted features of `normalized`; each group has a fixed Euclidean norm."""
    words = re.sub(r"\d+", "0", normalized).split()
    stems = stem_words(words)
    classes = [name for stem in stems for name in _CLASSES_BY_STEM.get(stem, [])]
    abstracted = [_CLASSES_BY_STEM.get(stem, [stem])[0] for stem in stems]
    lexical = {f"w:{token}" for token in [*stems, *classes]}
    for tokens in (stems, abstracted):
        lexical.update(f"w:{a} {b}" for a, b in pairwise(["^", *tokens, "$"]))
    lexical.update(f"p:{a} {b}" for a, b in combinations(classes[:20], 2))
    characters = {
        f"c:{padded[start : start + 4]}"
        for padded in (f" {word} " for word in words)
        for start in range(len(padded) - 3)
    }
    is_addressed = not {"you", "your", "it"}.isdisjoint(words)
    shape = {
        f"s:question {is_question(normalized)}",
        f"s:polarity {parse_yes_no(normalized)}",
        f"s:unknown {is_dont_know(normalized)}",
        f"s:length {min(len(words).bit_length(), 4)}",
        f"s:topic {is_question(normalized)} {'COMMERCE' in classes} {is_addressed}",
        f"s:machine {'MACHINE' in classes} {bool(_IDENTITY.search(normalized))}",
        f"s:person {'PERSON' in classes} {bool({'TALK', 'CONNECT', 'CALL'} & set(classes))}",
    }
    groups = [(lexical, 1.0), (characters, _CHARACTER_WEIGHT), (shape, _SHAPE_WEIGHT)]
    return {name: weight / math.sqrt(len(group)) for group, weight in groups for name in group}
