from enum import StrEnum


class ExtractionFailure(StrEnum):
    DAMAGED = "damaged"
    NO_TEXT = "no_text"
    PASSWORD_PROTECTED = "password_protected"
    TOO_COMPLEX = "too_complex"
    TOO_LONG = "too_long"
    WRONG_TYPE = "wrong_type"


FAILURE_MESSAGES = {
    ExtractionFailure.DAMAGED: "This file is damaged. Save it again and upload the new copy.",
    ExtractionFailure.NO_TEXT: (
        "We couldn't read any text in this file. If it's a scan or a picture, upload a version "
        "with selectable text."
    ),
    ExtractionFailure.PASSWORD_PROTECTED: (
        "This file is password protected. Remove the password and upload it again."
    ),
    ExtractionFailure.TOO_COMPLEX: (
        "This file takes too much time or memory to read. Split it, or save it as TXT."
    ),
    ExtractionFailure.TOO_LONG: (
        "This file has more than a million characters. Split it into smaller files."
    ),
    ExtractionFailure.WRONG_TYPE: (
        "This file's contents don't match the type in its name. Save it as PDF, TXT or DOCX."
    ),
}


class ExtractionError(Exception):
    def __init__(self, failure: ExtractionFailure) -> None:
        super().__init__(FAILURE_MESSAGES[failure])
        self.failure = failure
