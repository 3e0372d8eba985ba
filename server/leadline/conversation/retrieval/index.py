"""Finds the sentences that answer a question.

An inverted index selects a few passages. Their sentences are then ranked by how much of the
question they cover, and the best is spoken only if little of the question is left unexplained.
"""

import math
import re
from array import array
from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from functools import lru_cache
from itertools import pairwise

import numpy as np

from ..interpreter.lexicon import has_homophone
from .answer_text import format_answer, join_sentences
from .evidence import PRICE_EVIDENCE
from .passages import Passage
from .questions import Question, parse_question
from .sentences import split_sentences
from .term_weights import get_term_weight
from .terms import PRICE_TERM, extract_terms, extract_words, get_related_terms, get_term

# An answer needs this sum of question coverage and weighted subject precision.
MIN_CONFIDENCE = 0.8
_PRECISION_WEIGHT = 0.45
_CANDIDATE_COUNT = 12
_RELATED_TERM_CREDIT = 0.85
_PRICE = re.compile(PRICE_EVIDENCE)
_AMOUNT = re.compile(r"[$€£] ?\d|\d (?:dollars|euros|pounds)")
_UNIVERSAL = re.compile(r"\b(?:any|all|every|list of|range of) (?!time|plan|day)((?:\w+ ?){1,3})")
_EXPLAINED_TERM_WEIGHT = 0.1
_ANAPHORA = re.compile(r"(?:It|Its|This|That|They|These|Those|Otherwise|However|But)\b")


@dataclass(frozen=True)
class KnowledgeAnswer:
    """`text` has at most 300 characters. `source` is the name of its document."""

    text: str
    source: str


@dataclass(frozen=True)
class _Candidate:
    answer: KnowledgeAnswer
    confidence: float
    score: float


class KnowledgeIndex:
    """An immutable index over the passages of named documents."""

    def __init__(self, documents: Mapping[str, Sequence[Passage]]) -> None:
        self._passages = [
            (source, passage) for source, passages in documents.items() for passage in passages
        ]
        self.character_count = sum(len(passage["text"]) for _, passage in self._passages)
        postings: dict[str, array[int]] = defaultdict(lambda: array("i"))
        heading_postings: dict[str, array[int]] = defaultdict(lambda: array("i"))
        vocabulary = set()
        term_counts = []
        for passage_id, (_, passage) in enumerate(self._passages):
            heading_words = _extract_heading_words(passage["heading"])
            words = {*heading_words, *extract_words(passage["text"])}
            vocabulary |= words
            terms = {get_term(word) for word in words} | _find_implied_terms(passage["text"])
            term_counts.append(len(terms))
            for term in terms:
                postings[term].append(passage_id)
            for term in {get_term(word) for word in heading_words}:
                heading_postings[term].append(passage_id)
        self._postings = {term: np.asarray(row) for term, row in postings.items()}
        self._heading_postings = {term: np.asarray(row) for term, row in heading_postings.items()}
        self._vocabulary = sorted(word for word in vocabulary if word.isalpha())
        self._length_penalties = np.log1p(np.array(term_counts, dtype=np.float32)) / 50

    def find_answer(self, question: str) -> KnowledgeAnswer | None:
        """Return one or two sentences that answer `question`, or None if no document does."""
        parsed = parse_question(question, self._postings, self._vocabulary)
        if not self._passages or not parsed.topic_terms:
            return None
        weights = {term: weight * self._weigh_term(term) for term, weight in parsed.weights.items()}
        candidates = [
            candidate
            for passage_id in self._select_passages(weights)
            for candidate in self._score_sentences(passage_id, parsed, weights)
            if candidate.confidence >= MIN_CONFIDENCE
        ]
        return max(candidates, key=lambda item: item.score).answer if candidates else None

    def _weigh_term(self, term: str) -> float:
        """Discount a term that most passages contain, such as the name of the business."""
        share = len(self._postings.get(term, ())) / (len(self._passages) + 3)
        return (1 - share) ** 3

    def _select_passages(self, weights: dict[str, float]) -> list[int]:
        scores = -self._length_penalties
        for term, weight in weights.items():
            credits = np.zeros_like(scores)
            for related in get_related_terms(term):
                credits[self._postings.get(related, [])] = _RELATED_TERM_CREDIT
            credits[self._postings.get(term, [])] = 1
            credits[self._heading_postings.get(term, [])] = 1.1
            scores += weight * credits
        count = min(_CANDIDATE_COUNT, len(scores))
        return sorted(np.argpartition(-scores, count - 1)[:count].tolist())

    def _score_sentences(
        self, passage_id: int, question: Question, question_weights: dict[str, float]
    ) -> Iterator[_Candidate]:
        source, passage = self._passages[passage_id]
        heading = passage["heading"].rpartition("\n")[2]
        heading_terms = extract_terms(heading)
        context = {get_term(word) for word in _extract_heading_words(passage["heading"])}
        sentences = split_sentences(passage["text"])
        sentence_terms = [[*extract_terms(text), *_find_implied_terms(text)] for text in sentences]
        for index, terms in enumerate(sentence_terms):
            is_second_of_two = index == 1 and len(sentences) == 2 and heading.endswith("?")
            is_dependent = index > 0 and bool(_ANAPHORA.match(sentences[index]))
            text = join_sentences(sentences, index, is_dependent or is_second_of_two)
            if question.evidence and not question.evidence.search(text):
                continue
            stated = {*terms, *(sentence_terms[index - 1] if is_dependent else [])}
            if PRICE_TERM in question_weights and not _match_term(PRICE_TERM, stated | context):
                continue
            subject = {*stated, *heading_terms}
            if not any(_match_term(term, subject) for term in question.topic_terms):
                continue
            weights = _discount_explained_terms(question, question_weights, f"{heading} {text}")
            # Terms of the sentences before this one earn half credit.
            topic = {term for earlier in sentence_terms[:index] for term in earlier}
            direct_coverage = _compute_coverage(weights, stated | context)
            coverage = (direct_coverage + _compute_coverage(weights, stated | context | topic)) / 2
            label = heading_terms if heading.endswith("?") else [*heading_terms, *terms[:4]]
            precision = self._compute_precision(label, weights)
            sentence = sentences[index]
            is_price_asked = PRICE_TERM in weights
            score = (
                coverage
                + 0.3 * precision
                + 0.3 * _compute_coverage(dict.fromkeys(weights, 1.0), subject)
                + 0.1 * _compute_coverage(weights, set(terms))
                + 0.1 * _compute_adjacency(question, [*heading_terms, "", *terms])
                + 0.05 * bool(question.evidence and question.evidence.search(sentence))
                + 0.1 * (is_price_asked == bool(_find_implied_terms(sentence)))
                # "How much is it?" wants an amount, not the free trial.
                + 0.4 * (question.topic_terms == [PRICE_TERM] and bool(_AMOUNT.search(text)))
                # A passage leads with its main fact, and exceptions follow.
                - 0.07 * math.sqrt(index)
                - 0.1 * (index > 0 and " not " in sentence)
            )
            needs_heading = direct_coverage > _compute_coverage(weights, stated) + 0.2
            answer = KnowledgeAnswer(format_answer(heading, text, needs_heading), source)
            yield _Candidate(answer, coverage + _PRECISION_WEIGHT * precision, score)

    def _compute_precision(self, label: list[str], weights: dict[str, float]) -> float:
        """Return how much of a passage's subject was asked: "bike parking" is half of "parking"."""
        label_weights = {term: get_term_weight(term) * self._weigh_term(term) for term in label}
        return _compute_coverage(label_weights, set(weights)) if label else 0.0


@lru_cache(maxsize=64)
def _extract_heading_words(heading: str) -> list[str]:
    return extract_words(heading)


def _find_implied_terms(text: str) -> set[str]:
    return {PRICE_TERM} if _PRICE.search(text.lower()) else set()


def _discount_explained_terms(
    question: Question, weights: dict[str, float], text: str
) -> dict[str, float]:
    """Discount unknown words that `text` covers by sound ("outdoor seeding") or by "any"."""
    if not question.unknown_words:
        return weights
    words = extract_words(text)
    universal_terms = set(extract_terms(" ".join(_UNIVERSAL.findall(text))))
    is_universal = any(_match_term(term, universal_terms) for term in question.topic_terms)
    explained = {
        term: min(weights[term], _EXPLAINED_TERM_WEIGHT)
        for term, word in question.unknown_words.items()
        if is_universal or has_homophone(word, words)
    }
    return weights | explained


def _match_term(term: str, terms: set[str]) -> float:
    if term in terms:
        return 1.0
    return 0.0 if terms.isdisjoint(get_related_terms(term)) else _RELATED_TERM_CREDIT


def _compute_coverage(weights: dict[str, float], terms: set[str]) -> float:
    matched = sum(weight * _match_term(term, terms) for term, weight in weights.items())
    return matched / sum(weights.values())


def _compute_adjacency(question: Question, terms: list[str]) -> float:
    """Return the share of the question's adjacent term pairs that are adjacent in `terms`."""
    pairs = set(pairwise(question.weights))
    return len(pairs.intersection(pairwise(terms))) / len(pairs) if pairs else 0.0
