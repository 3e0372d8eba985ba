"""Runs a confirmed import in batches. Each commits with its offset, so any worker can go on."""

import json
import time
from itertools import islice
from uuid import UUID

from django.db import InterfaceError, OperationalError, connection, transaction
from django.db.models import QuerySet

from leadline.core.task_queue import enqueue_task
from leadline.intake.call_permission import has_do_not_call_tag, is_marked_do_not_call
from leadline.intake.field_matching import LeadField
from leadline.intake.imports.batches import block_numbers, import_rows
from leadline.intake.imports.rows import ParsedRow, parse_row
from leadline.intake.imports.services import RUN_TASK_NAME, finish_import, publish_import_change
from leadline.intake.imports.tables import NumberedRow
from leadline.intake.models import ImportStatus, LeadImport

BATCH_ROW_COUNT = 1000
# After this long the task goes to the back of the queue, so that scheduling calls never waits.
TIME_SLICE_SEC = 1.0


def list_running_imports() -> QuerySet[LeadImport]:
    return LeadImport.objects.filter(status=ImportStatus.RUNNING)


def run_import(import_id: UUID) -> None:
    deadline = time.monotonic() + TIME_SLICE_SEC
    try:
        while run_batch(import_id):
            if time.monotonic() > deadline:
                enqueue_task(RUN_TASK_NAME, str(import_id))
                return
    except (InterfaceError, OperationalError):
        # The batch was rolled back, and the periodic task resumes the import.
        raise
    except Exception:
        with transaction.atomic():
            if lead_import := lock_running_import(import_id):
                finish_import(lead_import, ImportStatus.FAILED)
        raise


def lock_running_import(import_id: UUID) -> LeadImport | None:
    """Return None when the import has ended or another worker holds it."""
    imports = list_running_imports().select_related("organisation", "confirmed_by")
    return imports.select_for_update(skip_locked=True, of=["self"]).filter(id=import_id).first()


def lock_organisation_imports(organisation_id: UUID) -> None:
    """Run one batch at a time: two that insert the same numbers in different orders deadlock."""
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [f"import:{organisation_id}"]
        )


@transaction.atomic
def run_batch(import_id: UUID) -> bool:
    """Process the next batch, and return whether work remains."""
    lead_import = lock_running_import(import_id)
    if lead_import is None:
        return False
    lock_organisation_imports(lead_import.organisation_id)
    # Do-not-call rows go first: a number may also be on an earlier row without the flag.
    if lead_import.do_not_call_offset is not None:
        rows, offset = read_batch(lead_import, lead_import.do_not_call_offset)
        block_numbers(lead_import, list_do_not_call_rows(lead_import, rows))
        lead_import.do_not_call_offset = offset if rows else None
        lead_import.save()
        return True

    rows, lead_import.row_offset = read_batch(lead_import, lead_import.row_offset)
    import_rows(lead_import, [parse_row(lead_import, *row) for row in rows])
    lead_import.save()
    if len(rows) < BATCH_ROW_COUNT:
        finish_import(lead_import, ImportStatus.COMPLETED)
        return False
    publish_import_change(lead_import)
    return True


def read_batch(lead_import: LeadImport, offset: int) -> tuple[list[NumberedRow], int]:
    """Return the rows from the byte `offset`, and the offset after them."""
    with lead_import.rows_file.open("rb") as rows_file:
        rows_file.seek(offset)
        lines = list(islice(iter(rows_file.readline, b""), BATCH_ROW_COUNT))
    return [json.loads(line) for line in lines], offset + sum(map(len, lines))


def list_do_not_call_rows(lead_import: LeadImport, rows: list[NumberedRow]) -> list[ParsedRow]:
    """Parse only the rows with a mark or a tag, because parsing is most of an import's time."""
    checks = [
        is_marked_do_not_call if lead_field == LeadField.DO_NOT_CALL else has_do_not_call_tag
        for lead_field in lead_import.lead_fields
    ]
    parsed_rows = (
        parse_row(lead_import, number, cells)
        for number, cells in rows
        if any(check(cell) for check, cell in zip(checks, cells, strict=False))
    )
    return [row for row in parsed_rows if row.contact.is_do_not_call]
