from celery import shared_task
from django.utils import timezone

from leadline.accounts.models import Session, SignInCode


@shared_task
def delete_expired_credentials() -> None:
    SignInCode.objects.filter(expires_at__lt=timezone.now()).delete()
    Session.objects.filter(expires_at__lt=timezone.now()).delete()
