"""Separates a file's data rows from its title, header and footer."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import chain, islice
from statistics import mode
from typing import IO

from leadline.intake.contacts import MAX_LABEL_LENGTH
from leadline.intake.imports.cells import Row
from leadline.intake.imports.csv_reader import read_csv_rows
from leadline.intake.imports.headers import (
    HEAD_ROW_COUNT,
    count_filled_cells,
    has_phone,
    locate_table,
)
from leadline.intake.imports.limits import MAX_COLUMN_COUNT, UnreadableFileError
from leadline.intake.imports.workbook_reader import is_workbook, read_workbook_rows

MAX_FOOTER_ROW_COUNT = 20
TOTAL_LABEL = re.compile(r"(?:grand )?totals?\b", re.IGNORECASE)

NumberedRow = tuple[int, Row]


@dataclass(frozen=True)
class Table:
    """`rows` holds the non-empty data rows, each with its number in a spreadsheet."""

    labels: list[str]
    rows: Iterator[NumberedRow]


def read_table(file: IO[bytes]) -> Table:
    has_fixed_cells = is_workbook(file)
    rows = read_workbook_rows(file) if has_fixed_cells else read_csv_rows(file)
    numbered_rows = ((number, row) for number, row in enumerate(rows, start=1) if any(row))
    head = list(islice(numbered_rows, HEAD_ROW_COUNT))
    if not head:
        raise UnreadableFileError("This file is empty.")
    header, data_index = locate_table([row for _, row in head])

    # In a CSV file, a row that is wider than most has an unquoted delimiter.
    widths = [len(trim_row(row)) for _, row in head[data_index:]] or [0]
    is_regular = has_fixed_cells or not header
    column_count = max(len(header), max(widths) if is_regular else min(mode(widths), widths[0]))
    if column_count > MAX_COLUMN_COUNT:
        raise UnreadableFileError(f"This file has more than {MAX_COLUMN_COUNT:,} columns.")
    labels = [
        " ".join(label.split())[:MAX_LABEL_LENGTH] or f"Column {number}"
        for number, label in enumerate(header + [""] * (column_count - len(header)), start=1)
    ]
    data_rows = (
        (number, trim_row(row))
        for number, row in chain(head[data_index:], numbered_rows)
        if row != header
    )
    return Table(labels, drop_footer(data_rows))


def trim_row(row: Row) -> Row:
    """Remove the empty cells at the end of `row`."""
    width = len(row)
    while width and not row[width - 1]:
        width -= 1
    return row[:width]


def drop_footer(rows: Iterable[NumberedRow]) -> Iterator[NumberedRow]:
    """Drop the closing rows that are totals, or single cells set apart by an empty row."""
    footer: list[NumberedRow] = []
    previous_number = None
    for number, row in rows:
        is_set_apart = bool(footer) or previous_number not in (None, number - 1)
        is_note = is_set_apart and count_filled_cells(row) == 1
        previous_number = number
        is_candidate = is_note or TOTAL_LABEL.match(row[0])
        if is_candidate and not has_phone(row) and len(footer) < MAX_FOOTER_ROW_COUNT:
            footer.append((number, row))
            continue
        yield from footer
        footer = []
        yield number, row
