"""An import's life: uploaded as a draft, corrected, confirmed, finished, then deleted."""

import json
import tempfile
from datetime import timedelta
from typing import IO
from uuid import UUID

from django.core.files import File
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import UploadedFile
from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone

from leadline.core.errors import ConflictError, InvalidFieldError, NotFoundError, TooLargeError
from leadline.core.request_size import MAX_IMPORT_FILE_BYTES
from leadline.core.task_queue import enqueue_task
from leadline.core.updates import save_changes
from leadline.core.uploads import get_upload_name
from leadline.intake import export_format
from leadline.intake.field_matching import LeadField, SourceField, match_fields
from leadline.intake.imports.limits import MAX_ROW_COUNT, TooManyRowsError, UnreadableFileError
from leadline.intake.imports.tables import NumberedRow, Table, read_table
from leadline.intake.models import ImportStatus, LeadImport
from leadline.notifications.events import publish_event
from leadline.organisations.models import Member

SAMPLE_ROW_COUNT = 20
MAX_SAMPLE_LENGTH = 200
DRAFT_RETENTION = timedelta(days=1)
RESULT_RETENTION = timedelta(days=7)
RUN_TASK_NAME = "leadline.intake.tasks.run_import"


def list_imports(member: Member) -> QuerySet[LeadImport]:
    imports = LeadImport.objects.filter(organisation_id=member.organisation_id)
    return imports.select_related("organisation").order_by("-created_at")


def get_import(member: Member, import_id: UUID, *, for_update: bool = False) -> LeadImport:
    imports = list_imports(member).filter(id=import_id)
    lead_import = (imports.select_for_update(of=["self"]) if for_update else imports).first()
    if lead_import is None:
        raise NotFoundError("import")
    return lead_import


def create_import(*, member: Member, upload: UploadedFile) -> LeadImport:
    """Read all of `upload`, so that a fault in the file is refused before any lead is created."""
    if (upload.size or 0) > MAX_IMPORT_FILE_BYTES:
        raise TooLargeError("too_large", "This file is too large. The limit is 50 MB.")
    table = read_table(upload)
    with tempfile.TemporaryFile() as rows_file:
        row_count, sample_rows = write_rows(table, rows_file)
        labels, lead_fields = match_columns(table.labels, sample_rows, member.organisation.country)
        return LeadImport.objects.create(
            organisation=member.organisation,
            file_name=get_upload_name(upload),
            rows_file=File(rows_file, name="rows"),
            labels=labels,
            lead_fields=lead_fields,
            sample_rows=sample_rows,
            row_count=row_count,
        )


def write_rows(table: Table, rows_file: IO[bytes]) -> tuple[int, list[NumberedRow]]:
    """Write one JSON line per row. Return the row count and the first rows."""
    row_count = 0
    sample_rows = []
    for row_count, (number, cells) in enumerate(table.rows, start=1):
        if row_count > MAX_ROW_COUNT:
            raise TooManyRowsError
        if row_count <= SAMPLE_ROW_COUNT:
            sample_cells = cells[: len(table.labels) + 1]
            sample_rows.append((number, [cell[:MAX_SAMPLE_LENGTH] for cell in sample_cells]))
        rows_file.write(json.dumps([number, cells], ensure_ascii=False).encode() + b"\n")
        # Cells of a workbook can share one long string.
        if rows_file.tell() > 4 * MAX_IMPORT_FILE_BYTES:
            raise TooLargeError("too_large", "This file holds more than 200 MB of text.")
    if row_count == 0:
        raise UnreadableFileError("This file has no rows below its column names.")
    return row_count, sample_rows


def list_column_values(rows: list[NumberedRow], column_index: int) -> list[str]:
    return [cell for _, cells in rows for cell in cells[column_index : column_index + 1] if cell]


def match_columns(
    labels: list[str], sample_rows: list[NumberedRow], region: str
) -> tuple[list[str], list[LeadField]]:
    """Return the label to store and the lead field of each column."""
    columns = [
        SourceField(label, list_column_values(sample_rows, index))
        for index, label in enumerate(labels)
    ]
    lead_fields = match_fields(columns, region)
    if export_format.ID_LABEL not in labels:
        return labels, lead_fields
    for index, label in enumerate(labels):
        if label.startswith(export_format.EXTRA_FIELD_PREFIX):
            lead_fields[index] = LeadField.EXTRA
        elif label in export_format.REPORT_LABELS or label.startswith(export_format.ANSWER_PREFIX):
            lead_fields[index] = LeadField.IGNORED
    return [label.removeprefix(export_format.EXTRA_FIELD_PREFIX) for label in labels], lead_fields


@transaction.atomic
def change_columns(*, member: Member, import_id: UUID, lead_fields: list[str]) -> LeadImport:
    lead_import = get_import(member, import_id, for_update=True)
    if lead_import.status != ImportStatus.DRAFT:
        raise ConflictError("import_started", "This import has already started.")
    if len(lead_fields) != len(lead_import.labels):
        message = f"Choose a field for each of the {len(lead_import.labels)} columns."
        raise InvalidFieldError("leadFields", message)
    save_changes(lead_import, {"lead_fields": lead_fields})
    return lead_import


@transaction.atomic
def confirm_import(
    *, member: Member, import_id: UUID, has_consent: bool, should_call: bool
) -> LeadImport:
    """Start a draft. An import that has started is returned unchanged."""
    lead_import = get_import(member, import_id, for_update=True)
    if lead_import.status != ImportStatus.DRAFT:
        return lead_import
    if LeadField.PHONE not in lead_import.lead_fields:
        raise InvalidFieldError("leadFields", "Choose the column that holds phone numbers.")
    if should_call and not has_consent:
        raise InvalidFieldError("hasConsent", "Your agent can only call people who agreed to it.")
    changes = {
        "status": ImportStatus.RUNNING,
        "confirmed_by": member,
        "has_consent": has_consent,
        "should_call": should_call,
        "do_not_call_offset": 0,
        "sample_rows": [],
    }
    save_changes(lead_import, changes)
    publish_import_change(lead_import)
    enqueue_task(RUN_TASK_NAME, str(lead_import.id))
    return lead_import


def finish_import(lead_import: LeadImport, status: ImportStatus) -> None:
    delete_rows_file(lead_import)
    save_changes(lead_import, {"status": status, "rows_file": ""})
    publish_import_change(lead_import)


def delete_rows_file(lead_import: LeadImport) -> None:
    if storage_name := lead_import.rows_file.name:
        transaction.on_commit(lambda: default_storage.delete(storage_name))


def publish_import_change(lead_import: LeadImport) -> None:
    publish_event(
        "import.changed", organisation_id=lead_import.organisation_id, import_id=lead_import.id
    )


@transaction.atomic
def delete_expired_imports() -> None:
    now = timezone.now()
    is_abandoned = Q(status=ImportStatus.DRAFT, created_at__lt=now - DRAFT_RETENTION)
    imports = LeadImport.objects.filter(is_abandoned | Q(created_at__lt=now - RESULT_RETENTION))
    for lead_import in imports.select_for_update(skip_locked=True):
        delete_rows_file(lead_import)
        lead_import.delete()
