import time
from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from leadline.notifications.delivery import deliver_first_message, list_due_messages
from leadline.notifications.models import MessageStatus, OutboxMessage

# Frees the worker for other tasks while a slow SMTP server delays a long backlog.
MAX_SWEEP_DURATION_SEC = 4
RETENTION_PERIOD = timedelta(days=90)


@shared_task
def deliver_message(message_id: int) -> None:
    deliver_first_message(list_due_messages().filter(id=message_id))


@shared_task
def deliver_due_messages() -> None:
    """Send retries, and the messages whose wake-up was lost."""
    deadline = time.monotonic() + MAX_SWEEP_DURATION_SEC
    while deliver_first_message(list_due_messages()):
        if time.monotonic() > deadline:
            break


@shared_task
def delete_old_messages() -> None:
    old_messages = OutboxMessage.objects.filter(created_at__lt=timezone.now() - RETENTION_PERIOD)
    old_messages.exclude(status=MessageStatus.PENDING).delete()
