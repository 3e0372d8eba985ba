"""The kind of fact that a question asks for: a price, a duration, a count, a time or a person."""

import re

_NUMBER = r"(?:\d|\b(?:one|two|three|four|five|six|seven|eight|nine|ten|twelve|\w+teen|\w+ty)\b)"
PRICE_EVIDENCE = r"\$|€|£|dollars|euros|usd\b|free\b(?<![\w-]free)|no (?:\w+ )?(?:charge|cost)"
# What a question asks for, and what a sentence must contain to answer it.
_EVIDENCE = [
    (re.compile(question), re.compile(evidence, re.IGNORECASE))
    for question, evidence in [
        (
            r"\bhow much\b|\bwhat (?:\w+ ){0,4}(?:price|cost)",
            rf"{_NUMBER}|{PRICE_EVIDENCE}|\b(?:cost|pric|fee|charg|complimentary|included|quote)",
        ),
        (r"^who\b", r"(?-i:[a-z,] [A-Z][a-z])|\b(?:we|our|by|team|staff|anyone|everyone)\b"),
        (
            r"\bhow (?:long|soon|quickly)\b",
            r"\b(?:second|minute|min|hour|day|night|week|month(?!ly)|year(?!ly)|life|decade"
            r"|immediate|instant|since|until|feet|foot|inch|meter|metre|mile)",
        ),
        (r"\bhow (?:many|old)\b", rf"{_NUMBER}|unlimited|no limit|dozen|hundred|thousand|any "),
        (r"\bwhat time\b|\b(?:your|the) (?:\w+ )?hours\b", r"\d|noon|midnight|closed|any ?time"),
    ]
]


def find_evidence_pattern(normalized: str) -> re.Pattern[str] | None:
    """Return the pattern that an answer to the question `normalized` must match, or None."""
    return next((found for asked, found in _EVIDENCE if asked.search(normalized)), None)
