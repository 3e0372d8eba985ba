import io

from django.core.files.uploadedfile import SimpleUploadedFile
from openpyxl import Workbook

from leadline.intake.imports.services import create_import


def create_draft_import(member, content=b"Name,Phone\nHana Sato,212 555 0123\n"):
    return create_import(member=member, upload=SimpleUploadedFile("leads.csv", content))


def create_workbook(**rows_by_sheet):
    workbook = Workbook(write_only=True)
    for title, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(title)
        for row in rows:
            sheet.append(row)
    content = io.BytesIO()
    workbook.save(content)
    return content.getvalue()
