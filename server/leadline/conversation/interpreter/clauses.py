"""Splits an utterance into statements and questions, with or without punctuation."""

import re

from .normalization import MAX_UTTERANCE_LENGTH, normalize_text

_AUXILIARY = r"(?:do|does|did|is|are|was|were|can|could|will|would|should|have|has|may|am)"
_WH_WORD = r"(?:what|how|when|where|which|who|why)"
_QUESTION_START = (
    r"(?:how (?:much|many|long|soon|often|far|big|fast|quickly|late|early)"
    rf"|{_WH_WORD}(?:'s|'re| {_AUXILIARY})|whats|(?:what|how) about"
    rf"|(?:what|which) (?:kinds?|sorts?|types?|time|happens|if|(?!i |you |we )\w+ {_AUXILIARY})"
    r"|(?:do|did|are|can|could|will|would|have) you|(?:can|could|do|will|should|would) (?:i|we)"
    r"|(?:does|is|will) (?:it|that|this|there|your)|are there|does the"
    r"|(?:i was|i'm|i am|just) wondering|tell me (?:about|more))\b"
)
# After one of these words a question word continues the clause: "I know how much it costs".
_EMBEDDING_WORD = re.compile(
    rf"(?:{_WH_WORD}|know|knows|sure|idea|wonder|wondering|ask|asking|me|us|on|about|of|see|to|for"
    r"|in|at|remember|curious|understand|out|much|many|long|soon|often|far|time|is|that's|if"
    r"|i|we|you|thing|problem|neither|nor|check|explain|say|clue|matter|care)"
)
_MARKER = r"(?:and|but|so|also|well|oh|um+|uh+|hey|by the way|though|actually|first|then)"
_LEADING_WORDS = rf"(?:(?:{_MARKER}|okay|yes|yeah|no|hi|hello|sorry|please|great|wait|now) )*"
_QUESTION = re.compile(
    rf"^{_LEADING_WORDS}(?:{_WH_WORD}\b(?! (?:not$|(?:i|we|the|my|our|it|they)\b))"
    r"|any\b(?! ?time| day|.*\b(?:is|works)\b)"
    rf"|{_AUXILIARY} (?:not )?(?:you|i|we|it|that|this|there|the|your|they|my|a)\b"
    r"|(?:is|are|does|can) (?!not\b)\w+ \w+)"
    r"|\b(?:tell me (?:about|more|how|what|if|whether)|(?:like|want|wanted|need) to (?:know|ask)"
    r"|wondering|curious|a question|explain)\b"
)
_SENTENCE_BOUNDARY = re.compile(
    r"(?<=[.?!;])(?<!\b[ap]\.m\.)(?<!\b[DM]r\.)(?<!\bMrs\.)(?<!\b(?:St|Ms)\.)(?<!\.\.)\s+|\n+"
)
_QUESTION_BOUNDARY = re.compile(rf"(\S+)\s+(?=(?:{_MARKER},? )*{_QUESTION_START})", re.IGNORECASE)
_SUBJECT = re.compile(
    r"(?:(?:well|oh|so|right now|usually) )?(?:my|our|the|an?|he|she|someone|somebody|nobody)"
    r"(?: (?!is\b|are\b|hundred|thousand)\w+){0,4}"
)
_ONLY_MARKERS = re.compile(rf"(?:(?:{_MARKER}|hi|hello|sorry|like)\b ?)*")


def is_question(text: str) -> bool:
    """Return whether `text` is phrased as a question or a request for information."""
    return text.rstrip().endswith("?") or bool(_QUESTION.search(normalize_text(text)))


def split_clauses(text: str) -> list[str]:
    """Split `text` at sentence ends and where a question starts, keeping its spelling."""
    sentences = _SENTENCE_BOUNDARY.split(text[:MAX_UTTERANCE_LENGTH])
    clauses = [clause for sentence in sentences for clause in _split_sentence(sentence)]
    return [clause.strip(" ,") for clause in clauses if normalize_text(clause)]


def _split_sentence(sentence: str) -> list[str]:
    clauses = []
    start = 0
    for boundary in _QUESTION_BOUNDARY.finditer(sentence):
        head = sentence[start : boundary.end()]
        if _is_complete_clause(head, sentence[boundary.end() :]):
            clauses.append(head)
            start = boundary.end()
    return [*clauses, sentence[start:]]


def _is_complete_clause(head: str, remainder: str) -> bool:
    """Return whether `head` stands alone before the question that opens `remainder`."""
    normalized_head = normalize_text(head)
    if _ONLY_MARKERS.fullmatch(normalized_head):
        return False
    if re.match(r"(?:and|but|also)\b", remainder, re.IGNORECASE):
        return True
    if is_question(head):
        return False
    if head.rstrip().endswith(",") or re.search(r"\b(?:it is|is me|thank you)$", normalized_head):
        return True
    # "my budget is that high" has the word order of a question but is a statement.
    is_predicate = re.match(r"is th(?:at|is)\b|does (?:it|that|this|the)\b", remainder)
    if is_predicate and _SUBJECT.fullmatch(normalized_head):
        return False
    return not _EMBEDDING_WORD.fullmatch(normalized_head.split()[-1])
