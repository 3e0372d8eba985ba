"""Reads the rows of a CSV or XLSX file as lists of text."""

import csv
import re
import time
import zipfile
from collections.abc import Iterator
from contextlib import suppress
from datetime import datetime
from itertools import islice
from typing import IO, Any
from xml.parsers import expat

from openpyxl import load_workbook

from leadline.core.errors import ApplicationError, TooLargeError
from leadline.core.request_size import MEGABYTE
from leadline.core.text_files import decode_text
from leadline.intake.export_format import unescape_cell
from leadline.intake.imports.headers import HEAD_ROW_COUNT, score_layout
from leadline.intake.values import clean_text

MAX_ROW_COUNT = 200_000
MAX_COLUMN_COUNT = 1000
# Empty rows and line breaks inside cells included.
MAX_LINE_COUNT = 2_000_000
MAX_EXPANDED_BYTES = 200 * MEGABYTE
WORKBOOK_TIMEOUT_SEC = 90
DELIMITERS = (",", ";", "\t", "|")
LINE = re.compile(r"[^\r\n]*(?:\r\n?|\n|\Z)")
ZIP_SIGNATURE = b"PK\x03\x04"
# Both an .xls file and a password-protected .xlsx file start with it.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"

Row = list[str]


class UnreadableFileError(ApplicationError):
    def __init__(self, message: str) -> None:
        super().__init__("unreadable_file", message)


class TooManyRowsError(TooLargeError):
    def __init__(self) -> None:
        message = f"This file has more than {MAX_ROW_COUNT:,} rows. Split it and import each part."
        super().__init__("too_many_rows", message)


def is_workbook(file: IO[bytes]) -> bool:
    """Tell the format by the file's content, because people rename files."""
    signature = file.read(len(ZIP_SIGNATURE))
    file.seek(0)
    if signature == COMPOUND_FILE_SIGNATURE:
        raise UnreadableFileError(
            "This is an old Excel file or has a password. Save it as XLSX or CSV without one."
        )
    return signature == ZIP_SIGNATURE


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
    return parse_lines(lines, delimiter)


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


def read_cell(text: str) -> str:
    """Undo the two ways in which exports protect text from a spreadsheet: '+1 and ="+1"."""
    text = clean_text(text)
    if text.startswith('="') and text.endswith('"') and text.count('"') == 2:
        return text[2:-1]
    return unescape_cell(text)


def read_workbook_rows(file: IO[bytes]) -> Iterator[Row]:
    """Yield the rows of the one visible sheet that holds a lead list."""
    deadline = time.monotonic() + WORKBOOK_TIMEOUT_SEC
    try:
        check_workbook(file)
        workbook = load_workbook(file, read_only=True, data_only=True, keep_links=False)
        sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        for row in iterate_sheet_rows(choose_sheet(sheets)):
            if time.monotonic() > deadline:
                raise UnreadableFileError("This workbook takes too long to read. Save it as CSV.")
            yield row
    except ApplicationError:
        raise
    except Exception as error:
        # openpyxl has no exception type of its own for a damaged file.
        raise UnreadableFileError(
            "This file is damaged or isn't an Excel workbook. Save it again as XLSX or CSV."
        ) from error


def check_workbook(file: IO[bytes]) -> None:
    """Refuse an oversized or expanding workbook before the much slower XML parser sees it."""
    with zipfile.ZipFile(file) as archive:
        if sum(entry.file_size for entry in archive.infolist()) > MAX_EXPANDED_BYTES:
            raise TooLargeError(
                "too_large", "This workbook unpacks to more than 200 MB. Save it as CSV."
            )
        for name in archive.namelist():
            reject_doctype(archive.open(name))
            if name.startswith("xl/worksheets/") and (
                count_filled_rows(archive.open(name)) > MAX_ROW_COUNT + HEAD_ROW_COUNT
            ):
                raise TooManyRowsError


def reject_doctype(part: IO[bytes]) -> None:
    """Refuse XML that can declare entities. defusedxml would do so at twice the parse time."""

    def raise_error(*arguments: object) -> None:
        raise ValueError("A workbook part has a DOCTYPE declaration")

    element_names = []
    parser = expat.ParserCreate()
    parser.StartDoctypeDeclHandler = raise_error
    parser.StartElementHandler = lambda name, attributes: element_names.append(name)
    # A declaration precedes the first element. ExpatError means that the part is not XML.
    with part, suppress(expat.ExpatError):
        while not element_names and (chunk := part.read(MEGABYTE)):
            parser.Parse(chunk)


def count_filled_rows(sheet_xml: IO[bytes]) -> int:
    """Return a lower bound: the rows whose last cell has a value."""
    with sheet_xml:
        chunks = iter(lambda: sheet_xml.read(MEGABYTE), b"")
        return sum(chunk.count(b"</c></row>") for chunk in chunks)


def choose_sheet(sheets: list[Any]) -> Any:
    scores = [
        score_layout(list(islice(filter(any, iterate_sheet_rows(sheet)), HEAD_ROW_COUNT)))
        for sheet in sheets
    ]
    titles = [sheet.title for sheet, score in zip(sheets, scores, strict=True) if score.has_phones]
    if len(titles) > 1:
        raise UnreadableFileError(
            f"The sheets “{titles[0]}” and “{titles[1]}” both hold phone numbers. "
            "Save each as its own file and import them one by one."
        )
    return sheets[scores.index(max(scores))]


def iterate_sheet_rows(sheet: Any) -> Iterator[Row]:
    # Some programs state the sheet's size wrongly.
    sheet.reset_dimensions()
    for row_number, values in enumerate(sheet.iter_rows(values_only=True), start=1):
        if row_number > MAX_LINE_COUNT:
            raise TooManyRowsError
        yield [format_cell_value(value) for value in values[: MAX_COLUMN_COUNT + 1]]


def format_cell_value(value: object) -> str:
    match value:
        case None:
            return ""
        case bool():
            return "TRUE" if value else "FALSE"
        case float() if value.is_integer():
            return str(int(value))
        case datetime():
            return value.isoformat(" ", "seconds").removesuffix(" 00:00:00")
    return read_cell(str(value))
