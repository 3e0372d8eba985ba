"""Reads the rows of an XLSX file as lists of text.

The parser holds a whole sheet in memory, so it runs in a child process with limits of its own.
"""

import json
import shutil
import subprocess
import sys
import tempfile
import zipfile
import zlib
from collections.abc import Iterator
from itertools import islice
from pathlib import Path
from typing import IO

from leadline.core.errors import TooLargeError
from leadline.core.request_size import MEGABYTE
from leadline.intake.imports.cells import Row, read_cell
from leadline.intake.imports.headers import HEAD_ROW_COUNT, score_layout
from leadline.intake.imports.limits import MAX_ROW_COUNT, TooManyRowsError, UnreadableFileError

MAX_EXPANDED_BYTES = 200 * MEGABYTE
WORKBOOK_TIMEOUT_SEC = 60
CONVERTER_PATH = Path(__file__).with_name("workbook_process.py")
DAMAGED_MESSAGE = "This file is damaged or isn't an Excel workbook. Save it again as XLSX or CSV."
ZIP_SIGNATURE = b"PK\x03\x04"
# Both an .xls file and a password-protected .xlsx file start with it.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"


def is_workbook(file: IO[bytes]) -> bool:
    """Tell the format by the file's content, because people rename files."""
    signature = file.read(len(ZIP_SIGNATURE))
    file.seek(0)
    if signature == COMPOUND_FILE_SIGNATURE:
        raise UnreadableFileError(
            "This is an old Excel file or has a password. Save it as XLSX or CSV without one."
        )
    return signature == ZIP_SIGNATURE


def read_workbook_rows(file: IO[bytes]) -> Iterator[Row]:
    """Yield the rows of the one visible sheet that holds a lead list."""
    with tempfile.TemporaryDirectory() as directory:
        workbook_path = Path(directory) / "workbook.xlsx"
        with workbook_path.open("wb") as workbook_file:
            shutil.copyfileobj(file, workbook_file)
        check_workbook_size(workbook_path)
        yield from iterate_sheet_rows(choose_sheet(convert_workbook(workbook_path)))


def check_workbook_size(path: Path) -> None:
    """Refuse an oversized workbook without parsing it."""
    try:
        with zipfile.ZipFile(path) as archive:
            if sum(entry.file_size for entry in archive.infolist()) > MAX_EXPANDED_BYTES:
                raise TooLargeError(
                    "too_large", "This workbook unpacks to more than 200 MB. Save it as CSV."
                )
            for name in archive.namelist():
                if name.startswith("xl/worksheets/") and (
                    count_filled_rows(archive.open(name)) > MAX_ROW_COUNT + HEAD_ROW_COUNT
                ):
                    raise TooManyRowsError
    except (EOFError, OSError, RuntimeError, ValueError, zipfile.BadZipFile, zlib.error) as error:
        raise UnreadableFileError(DAMAGED_MESSAGE) from error


def count_filled_rows(sheet_xml: IO[bytes]) -> int:
    """Return a lower bound: the rows whose last cell has a value."""
    with sheet_xml:
        chunks = iter(lambda: sheet_xml.read(MEGABYTE), b"")
        return sum(chunk.count(b"</c></row>") for chunk in chunks)


def convert_workbook(path: Path) -> dict[str, Path]:
    """Return the path of each visible sheet's JSON lines, by the sheet's title."""
    try:
        process = subprocess.run(
            [sys.executable, "-P", CONVERTER_PATH, path],
            capture_output=True,
            timeout=WORKBOOK_TIMEOUT_SEC,
            check=True,
        )
    except subprocess.SubprocessError as error:
        raise UnreadableFileError(
            "A sheet is damaged, too large, or has a stray cell far from the list. "
            "Copy the list to a new workbook, or save it as CSV."
        ) from error
    sheet_paths = {title: Path(name) for title, name in json.loads(process.stdout).items()}
    if not sheet_paths:
        raise UnreadableFileError(DAMAGED_MESSAGE)
    return sheet_paths


def choose_sheet(sheet_paths: dict[str, Path]) -> Path:
    scores = {
        title: score_layout(list(islice(filter(any, iterate_sheet_rows(path)), HEAD_ROW_COUNT)))
        for title, path in sheet_paths.items()
    }
    titles = [title for title, score in scores.items() if score.has_phones]
    if len(titles) > 1:
        raise UnreadableFileError(
            f"The sheets “{titles[0]}” and “{titles[1]}” both hold phone numbers. "
            "Save each as its own file and import them one by one."
        )
    return sheet_paths[max(scores, key=scores.__getitem__)]


def iterate_sheet_rows(path: Path) -> Iterator[Row]:
    with path.open(encoding="utf-8") as sheet_file:
        for line in sheet_file:
            yield [read_cell(cell) for cell in json.loads(line)]
