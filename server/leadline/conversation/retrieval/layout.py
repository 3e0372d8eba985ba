"""Recovers headings, paragraphs, lists and tables from extracted plain text."""

import re
import unicodedata
from dataclasses import dataclass
from enum import Enum, auto
from itertools import groupby


class BlockKind(Enum):
    HEADING = auto()
    PARAGRAPH = auto()
    ITEM = auto()


@dataclass(frozen=True)
class Block:
    """`level` is the Markdown level of a heading, or None where the text does not mark it.

    `row_label` is the header of a table row's first column.
    """

    kind: BlockKind
    text: str
    level: int | None = None
    row_label: str = ""


_BULLET = re.compile(r"(?:[-*–]\s+|[•◦▪●·\uf0b7]\s*|--\s+|\d{1,2}[.)]\s+)")
_MARKDOWN_HEADING = re.compile(r"(#{1,6})\s+")
_QUESTION_LABEL = re.compile(r"(?:^|(?<=\? ))(?:Q\d*|A\d*|Question|Answer)[:.)]\s+")
_NOISE_LINE = re.compile(r"[\W_]+|(?:page )?\d{1,3}(?: of \d+)?", re.IGNORECASE)
_CELL_SEPARATOR = re.compile(r"\s*[|\t]\s*|(?<![.!?]) {3,}")
_SENTENCE_END = re.compile(r"[.!?][\"”')]?$")
_LABELLED_VALUE = re.compile(r"[$€£%]|^[^:]{1,40}: \S|\d ?[ap]\.?m\b")
_MAX_HEADING_WORD_COUNT = 8
_MIN_WRAPPED_LINE_LENGTH = 60
_MIN_UNMARKED_LIST_LENGTH = 4


def parse_blocks(text: str) -> list[Block]:
    """Return the blocks of `text` in reading order."""
    lines = [_clean_line(line) for line in unicodedata.normalize("NFKC", text).splitlines()]
    lines = [line for line in lines if not _NOISE_LINE.fullmatch(line)]
    blocks = []
    for is_table, group in groupby(lines, key=lambda line: len(_split_cells(line)) > 1):
        parse = _parse_table if is_table else _parse_lines
        blocks += parse(list(group))
    return _demote_unmarked_lists(blocks)


def _clean_line(line: str) -> str:
    line = re.sub(r"\[([^\[\]]*)\]\([^()]*\)", r"\1", line)
    line = re.sub(r"\*\*|__|`|[\x00\u00ad\u200b\ufeff\ufe0f\U0001f000-\U0001faff]", "", line)
    line = re.sub(r"\.{4,}|(?:\. ){4,}", "\t", line)
    return _QUESTION_LABEL.sub("", line.strip())


def _split_cells(line: str) -> list[str]:
    bullet = _BULLET.match(line)
    return _CELL_SEPARATOR.split(line[bullet.end() if bullet else 0 :].strip("| "))


def _parse_table(lines: list[str]) -> list[Block]:
    """Rewrite each row as a sentence that names its columns: "Basic: Price $20, Users 5"."""
    rows = [_split_cells(line) for line in lines]
    has_header = (
        len(rows) > 1
        and not any(re.match(r"[$€£]|[\d.,]+$", cell) for cell in rows[0])
        and (len(rows[0]) > 2 or not re.search(r"\d", "".join(rows[0])))
        and (len(rows[0]) > 2 or all(re.search(r"\d", row[1]) for row in rows[1:3]))
    )
    header = rows.pop(0) if has_header else []
    blocks = []
    for row in rows:
        names = [""] * (len(row) - len(header)) + header
        names = names if len(names) == len(row) else [""] * len(row)
        cells = [f"{name} {cell}".strip() for name, cell in zip(names, row, strict=True) if cell]
        text = f"{row[0]}: {', '.join(cells[bool(row[0]) :])}"
        blocks.append(Block(BlockKind.ITEM, text, row_label=names[0]))
    return blocks


def _parse_lines(lines: list[str]) -> list[Block]:
    return [_classify_line(line) for line in _unwrap_lines(lines) if line]


def _unwrap_lines(lines: list[str]) -> list[str]:
    """Join the lines that a page layout wrapped."""
    groups: list[list[str]] = []
    for line in lines:
        if groups and _continues_line(groups[-1][-1], line):
            groups[-1].append(line)
        else:
            groups.append([line])
    return [" ".join(re.sub(r"(?<=[a-z])-\n", "", "\n".join(group)).split()) for group in groups]


def _continues_line(previous: str, line: str) -> bool:
    if not previous or not line or _BULLET.match(line) or "#" in (previous[0], line[0]):
        return False
    if previous.endswith((":", "?")) or re.match(r"[^:]{1,40}: \S", line):
        return False
    is_long = len(previous) >= _MIN_WRAPPED_LINE_LENGTH
    if _SENTENCE_END.search(previous):
        return is_long and bool(re.match(r"(?:It|This|They|These|That)\b.*[^?]$", line))
    return line[0].islower() or (is_long and not previous[-1].isdigit())


def _classify_line(line: str) -> Block:
    if marker := _MARKDOWN_HEADING.match(line):
        return Block(BlockKind.HEADING, line[marker.end() :], level=len(marker[1]))
    bullet = _BULLET.match(line)
    text = line[bullet.end() :] if bullet else line
    if bullet and not text.endswith("?"):
        is_section = line[0].isdigit() and (text.istitle() or text.isupper()) and len(text) < 40
        return Block(BlockKind.HEADING if is_section else BlockKind.ITEM, text)
    if _SENTENCE_END.search(text) or (text.endswith(":") and len(text.split()) > 2):
        return Block(BlockKind.PARAGRAPH, text)
    is_statement = re.search(r"^(?:we|our \w+|yes|no) \w|\b(?:is|are) \w+ \w", text, re.IGNORECASE)
    if _LABELLED_VALUE.search(text) or is_statement or len(text.split()) > _MAX_HEADING_WORD_COUNT:
        return Block(BlockKind.ITEM, text)
    return Block(BlockKind.HEADING, re.sub(r"^\d+(?:\.\d+)+\.? ", "", text).rstrip(":"))


def _demote_unmarked_lists(blocks: list[Block]) -> list[Block]:
    """Read a run of heading-like lines as a list whose bullets the extraction lost."""
    result: list[Block] = []
    for is_heading, group in groupby(
        blocks, key=lambda block: block.kind is BlockKind.HEADING and block.level is None
    ):
        run = list(group)
        is_introduced = bool(result) and result[-1].text.endswith((":", "?"))
        is_final = len(result) + len(run) == len(blocks)
        if is_heading and (is_introduced or is_final or len(run) >= _MIN_UNMARKED_LIST_LENGTH):
            # The first line may head the list, and the last may head what follows it.
            start = 0 if is_introduced or len(run) == 1 else 1
            end = len(run) if is_final or len(run) == 1 else len(run) - 1
            run[start:end] = [Block(BlockKind.ITEM, block.text) for block in run[start:end]]
        result += run
    return result
