"""Reads the rows of a CSV file as lists of text."""

import csv
import re
from collections.abc import Iterator
from contextlib import suppress
from itertools import islice
from typing import IO

from leadline.core.request_size import MEGABYTE
from leadline.core.text_files import decode_text
from leadline.intake.imports.cells import Row, read_cell
from leadline.intake.imports.headers import HEAD_ROW_COUNT, score_layout
from leadline.intake.imports.limits import (
    MAX_LINE_COUNT,
    MAX_ROW_COUNT,
    TooManyRowsError,
    UnreadableFileError,
)

DELIMITERS = (",", ";", "\t", "|")
LINE = re.compile(r"[^\r\n]*(?:\r\n?|\n|\Z)")


def read_csv_rows(file: IO[bytes]) -> Iterator[Row]:
    text = decode_text(file.read())
    if text is None or text.startswith("%PDF"):
        raise UnreadableFileError("This isn't a spreadsheet. Choose a CSV or XLSX file.")
    if max(text.count("\n"), text.count("\r")) > MAX_LINE_COUNT:
        raise TooManyRowsError
    lines = LINE.findall(text)
    if max(map(len, lines)) > MEGABYTE:
        raise UnreadableFileError("A line of this file is longer than 1 MB. Is it a CSV file?")
    delimiter = max(
        DELIMITERS,
        key=lambda candidate: score_layout(
            list(islice(filter(any, parse_lines(lines[:1000], candidate)), HEAD_ROW_COUNT))
        ),
    )
    check_row_count(lines, delimiter)
    return parse_lines(lines, delimiter)


def check_row_count(lines: list[str], delimiter: str) -> None:
    """Refuse a file that is clearly over the limit without cleaning its cells."""
    max_count = MAX_ROW_COUNT + HEAD_ROW_COUNT
    if len(lines) <= max_count:
        return
    records = filter(any, csv.reader(lines, delimiter=delimiter, skipinitialspace=True))
    # A malformed file is counted as its rows are read.
    with suppress(csv.Error):
        if next(islice(records, max_count, None), None):
            raise TooManyRowsError


def parse_lines(lines: list[str], delimiter: str) -> Iterator[Row]:
    """Yield each record. A stray quote affects its own line and swallows no later one."""
    line_index = 0
    while line_index < len(lines):
        first_index = line_index
        remaining_lines = map(lines.__getitem__, range(first_index, len(lines)))
        reader = csv.reader(
            remaining_lines, delimiter=delimiter, skipinitialspace=True, strict=True
        )
        try:
            for cells in reader:
                yield [read_cell(cell) for cell in cells]
                line_index = first_index + reader.line_num
        except csv.Error:
            yield [read_cell(cell) for cell in split_malformed_line(lines[line_index], delimiter)]
            line_index += 1


def split_malformed_line(line: str, delimiter: str) -> Row:
    if line.count('"') % 2 == 0 and len(line) < csv.field_size_limit():
        return next(csv.reader([line], delimiter=delimiter, skipinitialspace=True))
    return [cell.strip().strip('"') for cell in line.split(delimiter)]
