"""Finds where a table starts among the first non-empty rows of a file."""

import re
from statistics import mode
from typing import NamedTuple

from leadline.intake.contacts import MAX_LABEL_LENGTH
from leadline.intake.field_matching import LeadField, match_label
from leadline.intake.phone_values import is_rounded_number

HEAD_ROW_COUNT = 50
PHONE_SHAPE = re.compile(r"(?:p:)?\+?(?:[\s().-]*\d){9,15}")
DATE_SHAPE = re.compile(r"\d{4}-\d\d-\d\d|\d\d\.\d\d\.\d{4}")


class LayoutScore(NamedTuple):
    """Orders the candidate delimiters of a CSV file, or the sheets of a workbook."""

    has_phones: bool
    known_label_count: int
    regular_row_count: int


def score_layout(rows: list[list[str]]) -> LayoutScore:
    widths = [len(row) for row in rows if len(row) > 1]
    return LayoutScore(
        has_phones=any(map(has_phone, rows)),
        known_label_count=max(map(count_known_labels, rows), default=0),
        regular_row_count=widths.count(mode(widths)) if widths else 0,
    )


def has_phone(row: list[str]) -> bool:
    return any(
        (PHONE_SHAPE.fullmatch(cell) and not DATE_SHAPE.match(cell)) or is_rounded_number(cell)
        for cell in row
    )


def count_known_labels(row: list[str]) -> int:
    if has_phone(row):
        return 0
    labels = [cell for cell in row if "@" not in cell and len(cell) <= MAX_LABEL_LENGTH]
    return len({match_label(label) for label in labels} - {LeadField.EXTRA})


def count_filled_cells(row: list[str]) -> int:
    return len(row) - row.count("")


def locate_table(rows: list[list[str]]) -> tuple[list[str], int]:
    """Return the header, which is empty when the file has none, and the first data row's index."""
    filled_counts = [count_filled_cells(row) for row in rows]
    # A title fills one cell, and a header at least two unless the table has a single column.
    min_count = 2 if sum(count > 1 for count in filled_counts) > 1 else 1
    indexes = [index for index, count in enumerate(filled_counts) if count >= min_count]
    index = max(indexes, key=lambda index: (count_known_labels(rows[index]), filled_counts[index]))
    if count_known_labels(rows[index]):
        return rows[index], index + 1

    first_data_index = next((index for index, row in enumerate(rows) if has_phone(row)), None)
    earlier_indexes = [
        index for index in indexes if first_data_index is None or index < first_data_index
    ]
    if not earlier_indexes:
        return [], first_data_index or 0
    index = max(earlier_indexes, key=filled_counts.__getitem__)
    is_data = any("@" in cell for cell in rows[index])
    return ([], index) if is_data else (rows[index], index + 1)
