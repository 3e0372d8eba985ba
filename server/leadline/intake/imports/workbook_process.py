"""The child process of workbook_reader.convert_workbook. It imports no Django, to start quickly.

It writes each visible sheet beside the workbook, one JSON list of text per row, and prints
{title: path}. It prints {} for a file that is not a workbook, and fails on an unreadable sheet.
"""

import json
import resource
import sys
from datetime import datetime
from pathlib import Path

from python_calamine import CalamineError, CalamineWorkbook, SheetTypeEnum, SheetVisibleEnum

MAX_MEMORY_BYTES = 768 * 2**20
MAX_SHEET_FILE_BYTES = 400 * 2**20


def format_cell_value(value: object) -> str:
    match value:
        case bool():
            return "TRUE" if value else "FALSE"
        case float() if value.is_integer():
            return str(int(value))
        case datetime():
            return value.isoformat(" ", "seconds")
    return str(value)


def write_sheets(workbook_path: Path) -> dict[str, str]:
    try:
        workbook = CalamineWorkbook.from_path(workbook_path)
    except CalamineError:
        return {}
    sheet_paths = {}
    for index, metadata in enumerate(workbook.sheets_metadata):
        if (metadata.typ, metadata.visible) != (SheetTypeEnum.WorkSheet, SheetVisibleEnum.Visible):
            continue
        sheet = workbook.get_sheet_by_index(index, load_merged_cells=False)
        sheet_path = workbook_path.with_name(f"{index}.jsonl")
        with sheet_path.open("w", encoding="utf-8") as sheet_file:
            for values in sheet.iter_rows() if sheet.height else ():
                print(json.dumps([format_cell_value(value) for value in values]), file=sheet_file)
        sheet_paths[metadata.name] = str(sheet_path)
    return sheet_paths


def main() -> None:
    resource.setrlimit(resource.RLIMIT_FSIZE, (MAX_SHEET_FILE_BYTES, MAX_SHEET_FILE_BYTES))
    # A failed allocation aborts the parser, and a core file would hold the leads.
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    # macOS does not support this limit.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_AS, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))
    json.dump(write_sheets(Path(sys.argv[1])), sys.stdout)


if __name__ == "__main__":
    main()
