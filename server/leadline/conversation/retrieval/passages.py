"""Splits a document into passages that keep the headings and questions above them."""

import re
from itertools import groupby
from typing import TypedDict

from .layout import Block, BlockKind, parse_blocks
from .sentences import join_within_length, split_sentences

_MAX_PASSAGE_LENGTH = 700
_MAX_HEADING_LENGTH = 200
_MAX_LIST_LENGTH = 220
_MAX_ENUMERATED_ITEM_LENGTH = 50
_UNMARKED_LEVEL = 7
_UNMARKED_QUESTION = re.compile(r"(?:Do|Does|Is|Are|Can|Will) (?:you|I|we|it|there|the)\b")


class Passage(TypedDict):
    """`heading` has one line for each enclosing heading or question, outermost first."""

    heading: str
    text: str


def split_passages(text: str) -> list[Passage]:
    """Return the passages of a document's extracted `text`; they are JSON-serializable."""
    builder = _PassageBuilder()
    groups = groupby(parse_blocks(text), key=lambda block: (block.kind, block.row_label))
    for (kind, row_label), group in groups:
        blocks = list(group)
        if kind is BlockKind.HEADING:
            builder.add_headings(blocks)
        elif kind is BlockKind.ITEM:
            builder.add_items([block.text for block in blocks], row_label)
        else:
            for block in blocks:
                builder.add_paragraph(block.text)
    builder.flush_lead_in()
    return builder.passages


class _PassageBuilder:
    def __init__(self) -> None:
        self.passages: list[Passage] = []
        self._headings: dict[int, str] = {}
        # A question or an introduction such as "The plan includes:", awaiting what follows it.
        self._lead_in = ""

    def add_headings(self, blocks: list[Block]) -> None:
        for index, block in enumerate(blocks):
            self.flush_lead_in()
            # An unmarked heading that another follows directly encloses it.
            level = block.level or _UNMARKED_LEVEL + (index == len(blocks) - 1)
            self._headings = {key: text for key, text in self._headings.items() if key < level}
            if block.text.endswith("?") or _UNMARKED_QUESTION.match(block.text):
                self._lead_in = f"{block.text.rstrip('?')}?"
            else:
                self._headings[level] = block.text

    def add_paragraph(self, text: str) -> None:
        parts = split_sentences(text)
        for is_lead_in, group in groupby(
            parts, key=lambda part: part.endswith("?") or (part is parts[-1] and part.endswith(":"))
        ):
            sentences = list(group)
            if is_lead_in:
                self.flush_lead_in()
                self._lead_in = sentences[-1]
            else:
                self._add_passages(join_within_length(sentences, _MAX_PASSAGE_LENGTH))

    def add_items(self, items: list[str], row_label: str = "") -> None:
        """Enumerate short items in one sentence; give longer ones and prices a passage each."""
        has_prices = sum(bool(re.search(r"[$€£]", item)) for item in items) > 1
        is_short = all(len(item) <= _MAX_ENUMERATED_ITEM_LENGTH for item in items)
        if is_short and not has_prices:
            separator = ";" if any(":" in item for item in items) else ","
            pieces = [item.rstrip(".,;") + separator for item in items]
            items = [text[:-1] for text in join_within_length(pieces, _MAX_LIST_LENGTH)]
        self._add_passages(
            [
                text
                for item in items
                for text in join_within_length(split_sentences(item), _MAX_PASSAGE_LENGTH)
            ],
            row_label,
        )

    def flush_lead_in(self) -> None:
        """Keep an introduction that nothing followed as a passage; drop such a question."""
        lead_in, self._lead_in = self._lead_in, ""
        if lead_in.endswith(":"):
            self._add_passages([lead_in])

    def _add_passages(self, texts: list[str], row_label: str = "") -> None:
        lines = [row_label, *self._headings.values(), self._lead_in]
        heading = "\n".join(line[:_MAX_HEADING_LENGTH] for line in lines if line)
        self.passages += [{"heading": heading, "text": text} for text in texts]
        self._lead_in = ""
