from celery import shared_task
from django.utils import timezone

from leadline.rehearsals.models import REHEARSAL_LIFETIME, Rehearsal


@shared_task
def delete_expired_rehearsals() -> None:
    Rehearsal.objects.filter(created_at__lte=timezone.now() - REHEARSAL_LIFETIME).delete()
