"""Reads the text of a PDF, DOCX or TXT file, with one table row on each line."""

import io
import re
import unicodedata
import zipfile
from collections.abc import Callable
from typing import Any

import docx
from docx.oxml.ns import qn
from pypdf import PdfReader
from pypdf.errors import FileNotDecryptedError

from leadline.core.request_size import MEGABYTE
from leadline.core.text_files import decode_text
from leadline.knowledge.errors import ExtractionError, ExtractionFailure

MAX_EXPANDED_BYTES = 200 * MEGABYTE
MAX_CHARACTER_COUNT = 1_000_000
# Word wraps a password-protected document, and any .doc, in an OLE compound file.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1f\ud800-\udfff]")


def read_document_text(content: bytes, extension: str) -> str:
    """Return NFKC-normalised text, or raise ExtractionError."""
    try:
        text = READERS[extension](content)
    except (ExtractionError, MemoryError):
        raise
    except Exception as error:
        # The parsers raise many exception types for a damaged file.
        raise ExtractionError(ExtractionFailure.DAMAGED) from error
    if len(text) > MAX_CHARACTER_COUNT:
        raise ExtractionError(ExtractionFailure.TOO_LONG)
    text = CONTROL_CHARACTERS.sub("", unicodedata.normalize("NFKC", text))
    if not re.search(r"\w", text):
        raise ExtractionError(ExtractionFailure.NO_TEXT)
    return "\n".join(text.splitlines())


def read_pdf(content: bytes) -> str:
    if b"%PDF-" not in content[:1024]:
        raise ExtractionError(ExtractionFailure.WRONG_TYPE)
    try:
        return "\n\n".join(page.extract_text() for page in PdfReader(io.BytesIO(content)).pages)
    except FileNotDecryptedError as error:
        raise ExtractionError(ExtractionFailure.PASSWORD_PROTECTED) from error


def read_txt(content: bytes) -> str:
    text = decode_text(content)
    if text is None or "\x00" in text or text.startswith(("%PDF-", "{\\rtf")):
        raise ExtractionError(ExtractionFailure.WRONG_TYPE)
    return text


def read_docx(content: bytes) -> str:
    check_docx_archive(content)
    body = docx.Document(io.BytesIO(content)).element.body
    # Word stores each text box twice: as a drawing, and as a fallback for old versions.
    for fallback in body.xpath(".//*[local-name() = 'Fallback'][preceding-sibling::*//w:p]"):
        fallback.getparent().remove(fallback)
    blocks = body.xpath("(.//w:p | .//w:tr)[not(ancestor::w:tr)]")
    return "".join(
        f"{read_row(block)}\n" if block.tag == qn("w:tr") else f"\n{read_paragraph(block)}\n\n"
        for block in blocks
    )


def check_docx_archive(content: bytes) -> None:
    if content.startswith(COMPOUND_FILE_SIGNATURE):
        if "EncryptedPackage".encode("utf-16-le") in content:
            raise ExtractionError(ExtractionFailure.PASSWORD_PROTECTED)
        raise ExtractionError(ExtractionFailure.WRONG_TYPE)
    if not content.startswith(b"PK"):
        raise ExtractionError(ExtractionFailure.WRONG_TYPE)
    entries = zipfile.ZipFile(io.BytesIO(content)).infolist()
    if not any(entry.filename.startswith("word/") for entry in entries):
        raise ExtractionError(ExtractionFailure.WRONG_TYPE)
    if sum(entry.file_size for entry in entries) > MAX_EXPANDED_BYTES:
        raise ExtractionError(ExtractionFailure.TOO_COMPLEX)


def read_row(row: Any) -> str:
    return "\t".join(
        " ".join(read_paragraph(paragraph) for paragraph in cell.iter(qn("w:p")))
        for cell in row.iterchildren(qn("w:tc"))
    )


def read_paragraph(paragraph: Any) -> str:
    """Return the paragraph's own text. A text box inside it holds paragraphs of its own."""
    return "".join(
        run.text
        for run in paragraph.iter(qn("w:r"))
        if next(run.iterancestors(qn("w:p"))) is paragraph
    )


READERS: dict[str, Callable[[bytes], str]] = {
    ".pdf": read_pdf,
    ".docx": read_docx,
    ".txt": read_txt,
}
