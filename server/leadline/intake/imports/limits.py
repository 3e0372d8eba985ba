"""The limits of an imported file, and its refusals."""

from leadline.core.errors import ApplicationError, TooLargeError

MAX_ROW_COUNT = 200_000
MAX_COLUMN_COUNT = 1000
# Of a CSV file, with empty rows and line breaks inside cells.
MAX_LINE_COUNT = 2_000_000


class UnreadableFileError(ApplicationError):
    def __init__(self, message: str) -> None:
        super().__init__("unreadable_file", message)


class TooManyRowsError(TooLargeError):
    def __init__(self) -> None:
        message = f"This file has more than {MAX_ROW_COUNT:,} rows. Split it and import each part."
        super().__init__("too_many_rows", message)
