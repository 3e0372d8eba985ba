from datetime import timedelta
from uuid import UUID

from celery import shared_task

from leadline.calls.leases import expire_abandoned_calls
from leadline.calls.recordings import list_due_recordings, process_call_recording
from leadline.calls.scheduler import schedule_due_calls
from leadline.core.task_queue import enqueue_task

# After a database outage, a running gateway renews its leases well within this time.
LEASE_GRACE_PERIOD = timedelta(minutes=2)
RECORDING_SWEEP_SIZE = 100


@shared_task
def schedule_calls(organisation_id: str | None = None) -> None:
    schedule_due_calls(UUID(organisation_id) if organisation_id else None)


@shared_task
def expire_calls() -> None:
    """Gateways expire calls sooner. This covers the time when none is running."""
    expire_abandoned_calls(grace_period=LEASE_GRACE_PERIOD)


@shared_task
def process_recording(call_id: str) -> None:
    process_call_recording(UUID(call_id))


@shared_task
def process_due_recordings() -> None:
    due_ids = list_due_recordings().order_by("process_after").values_list("id", flat=True)
    for call_id in due_ids[:RECORDING_SWEEP_SIZE]:
        enqueue_task("leadline.calls.tasks.process_recording", str(call_id))
