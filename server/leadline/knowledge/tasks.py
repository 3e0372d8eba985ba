from uuid import UUID

from celery import shared_task

from leadline.knowledge import processing


@shared_task
def process_file(file_id: str) -> None:
    processing.process_file(UUID(file_id))


@shared_task
def enqueue_pending_files() -> None:
    for file_id in processing.list_pending_files().values_list("id", flat=True):
        process_file.delay(str(file_id))
