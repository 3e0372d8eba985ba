"""Finds leads and calls by what a user types into a search box.

A page of a frequent term is quickest to find by reading the list in order, and a page of a rare
term through the trigram index. PostgreSQL estimates a term's frequency from 100 sample values,
and the wrong choice reads a million rows. `filter_by_search` measures the frequency instead, and
writes the query so that only the right plan fits it.
"""

import re
from datetime import timedelta

from django.db.models import Count, F, Q, QuerySet, TextField, Value
from django.db.models.functions import Concat, StrIndex
from django.db.models.lookups import GreaterThan

from leadline.core.phones import normalise_phone
from leadline.leads.models import Lead
from leadline.leads.text_folding import FoldText
from leadline.organisations.models import Organisation

PHONE_FRAGMENT_PATTERN = re.compile(r"[\W_]*\d[\W\d_]*")
# One or two letters form a trigram only at the start of a word, so they match only there.
INITIALS_PATTERN = re.compile(r"[A-Za-z]{1,2}")
TRIGRAM_LENGTH = 3
SAMPLE_SIZE = 4_000
# The matches in the sample from which a scan in list order is quicker than the index.
FREQUENT_MATCH_COUNT = 12
# One owner's leads are scattered over the table, so scanning them costs more for each row.
FREQUENT_OWNED_MATCH_COUNT = 150


def parse_phone_fragment(text: str) -> str | None:
    """Return the digits that `text` has in E.164, or None when it is not (part of) a number."""
    if not PHONE_FRAGMENT_PATTERN.fullmatch(text):
        return None
    digits = re.sub(r"\D", "", text.replace("(0)", ""))
    # E.164 has neither the national trunk prefix 0 nor the international prefix 00.
    return digits.lstrip("0") or digits


def list_phone_spellings(text: str, region: str) -> list[str]:
    """Return the substrings of an E.164 number that `text` can stand for."""
    fragment, phone = parse_phone_fragment(text), normalise_phone(text, region)
    if fragment and phone and fragment in phone:
        return [fragment]
    return [spelling for spelling in (fragment, phone) if spelling]


def create_phone_condition(text: str, region: str) -> Q:
    """Match any spelling or fragment of the number in `text` within the `phone` field."""
    condition = Q(pk__in=[])
    for spelling in list_phone_spellings(text, region):
        condition |= Q(phone__contains=spelling)
    return condition


class LeadSearch:
    """Matches leads whose name, email and phone hold every word of `text`, or its phone number."""

    def __init__(self, text: str, organisation: Organisation) -> None:
        self.organisation = organisation
        # A lead matches when it has all the words of any one group.
        self.word_groups = [[phone] for phone in list_phone_spellings(text, organisation.country)]
        if not PHONE_FRAGMENT_PATTERN.fullmatch(text):
            self.word_groups.append(text.split())

    def count_sample_matches(self) -> int:
        """Count the matches among the organisation's newest SAMPLE_SIZE leads."""
        leads = Lead.objects.filter(organisation=self.organisation).order_by("-created_at")
        is_match = self.create_scan_condition()
        return leads[:SAMPLE_SIZE].aggregate(count=Count("search_text", filter=is_match))["count"]

    def create_scan_condition(self) -> Q:
        """Return the exact condition, in a form for which PostgreSQL has no index."""
        condition = Q(pk__in=[])
        for words in self.word_groups:
            condition |= Q(*(create_word_condition(word) for word in words))
        return condition

    def create_index_condition(self) -> Q:
        """Return a condition that every match meets and that the trigram index answers."""
        condition = Q(pk__in=[])
        for words in self.word_groups:
            condition |= create_trigram_condition(words)
        return condition


def create_word_condition(word: str) -> GreaterThan:
    if INITIALS_PATTERN.fullmatch(word):
        padded_text = Concat(Value(" "), "search_text", output_field=TextField())
        return GreaterThan(StrIndex(padded_text, Value(f" {word.lower()}")), 0)
    return GreaterThan(StrIndex("search_text", FoldText(Value(word))), 0)


def create_trigram_condition(words: list[str]) -> Q:
    """Leave out email domains and short words, whose trigrams most leads share."""
    lookup = "search_text__contains"
    local_parts = [word.partition("@")[0] for word in words]
    for candidates in (local_parts, words):
        if long_words := [word for word in candidates if len(word) >= TRIGRAM_LENGTH]:
            return Q(*((lookup, FoldText(Value(word))) for word in long_words))
    word = max(words, key=len)
    if INITIALS_PATTERN.fullmatch(word):
        return Q(search_text__regex=f"(^| ){word.lower()}")
    return Q((lookup, FoldText(Value(word))))


def filter_by_search(
    rows: QuerySet,
    search: LeadSearch,
    *,
    frequent_match_count: int = FREQUENT_MATCH_COUNT,
) -> QuerySet:
    """Keep the `rows`, ordered by one time descending, whose `search_text` matches `search`."""
    rows = rows.filter(search.create_scan_condition())
    if search.count_sample_matches() >= frequent_match_count:
        return rows
    # No index has the order of this sum, so the plan starts from the trigram index and sorts.
    sort_time = F(str(rows.query.order_by[0]).removeprefix("-")) + timedelta(0)
    rows = rows.filter(search.create_index_condition())
    return rows.annotate(sort_time=sort_time).order_by("-sort_time")
