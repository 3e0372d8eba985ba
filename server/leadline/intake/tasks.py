from uuid import UUID

from celery import shared_task

from leadline.intake.forms.deliveries import delete_expired_deliveries
from leadline.intake.imports import runner
from leadline.intake.imports.services import delete_expired_imports


@shared_task
def run_import(import_id: str) -> None:
    runner.run_import(UUID(import_id))


@shared_task
def resume_imports() -> None:
    for import_id in runner.list_running_imports().values_list("id", flat=True):
        run_import.delay(str(import_id))


@shared_task
def delete_expired_records() -> None:
    delete_expired_deliveries()
    delete_expired_imports()
