import io
import zipfile

import pytest

from leadline.knowledge import extraction
from leadline.knowledge.document_text import read_document_text
from leadline.knowledge.errors import ExtractionError, ExtractionFailure
from tests.factories.knowledge import create_docx, create_pdf

NOTEPAD_TEXT = "Café installs cost £4,500 – that’s the “full” price.\r\nNo deposit."


def create_paragraph(text):
    return f"<w:p><w:r><w:t>{text}</w:t></w:r></w:p>"


def get_failure(content, extension, read_text=read_document_text):
    with pytest.raises(ExtractionError) as raised:
        read_text(content, extension)
    return raised.value.failure


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_txt_reads_the_same_in_each_notepad_encoding(encoding):
    text = read_document_text(NOTEPAD_TEXT.encode(encoding), ".txt")

    assert text == NOTEPAD_TEXT.replace("\r\n", "\n")


def test_txt_reads_notepads_big_endian_unicode():
    content = "\ufeffNo deposit.".encode("utf-16-be")

    assert read_document_text(content, ".txt") == "No deposit."


def test_pdf_ligature_becomes_plain_letters():
    assert read_document_text(create_pdf("\xaenancing"), ".pdf") == "financing"


def test_pdf_that_only_restricts_editing_is_read():
    content = create_pdf("Price list", user_password="", owner_password="secret")

    assert read_document_text(content, ".pdf") == "Price list"


def test_docx_table_row_is_one_line():
    cells = "".join(f"<w:tc>{create_paragraph(text)}</w:tc>" for text in ("Battery", "$9,000"))

    text = read_document_text(create_docx(f"<w:tbl><w:tr>{cells}</w:tr></w:tbl>"), ".docx")

    assert text == "Battery\t$9,000"


def test_docx_text_box_is_read_once():
    text_box = f"<w:txbxContent>{create_paragraph('Free survey')}</w:txbxContent>"
    content = create_docx(
        f'<w:p><w:r><mc:AlternateContent><mc:Choice Requires="wps">{text_box}</mc:Choice>'
        f"<mc:Fallback>{text_box}</mc:Fallback></mc:AlternateContent></w:r></w:p>"
    )

    assert read_document_text(content, ".docx").strip() == "Free survey"


@pytest.mark.parametrize(
    ("content", "extension", "expected_failure"),
    [
        (create_pdf(), ".pdf", ExtractionFailure.NO_TEXT),
        (create_pdf("Prices", user_password="x"), ".pdf", ExtractionFailure.PASSWORD_PROTECTED),
        (create_pdf("Prices")[:200], ".pdf", ExtractionFailure.DAMAGED),
        (b"Plain text", ".pdf", ExtractionFailure.WRONG_TYPE),
        (create_pdf("Prices"), ".docx", ExtractionFailure.WRONG_TYPE),
        (bytes(range(256)) * 8, ".txt", ExtractionFailure.WRONG_TYPE),
        (b"word " * 200_001, ".txt", ExtractionFailure.TOO_LONG),
        (
            b"\xd0\xcf\x11\xe0" + "EncryptedPackage".encode("utf-16-le"),
            ".docx",
            ExtractionFailure.PASSWORD_PROTECTED,
        ),
    ],
    ids=["scan", "locked", "truncated", "text", "pdf", "binary", "long", "locked docx"],
)
def test_unreadable_file_names_the_cause(content, extension, expected_failure):
    assert get_failure(content, extension) == expected_failure


def test_docx_that_expands_past_the_limit_is_refused():
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("word/document.xml", b" " * (201 * 1024 * 1024))

    assert get_failure(output.getvalue(), ".docx") == ExtractionFailure.TOO_COMPLEX


def test_extraction_past_the_timeout_is_stopped(monkeypatch):
    monkeypatch.setattr(extraction, "EXTRACTION_TIMEOUT_SEC", 0.001)

    failure = get_failure(b"Prices", ".txt", extraction.extract_text)

    assert failure == ExtractionFailure.TOO_COMPLEX
