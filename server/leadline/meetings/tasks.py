from celery import shared_task
from django.db.models import Q

from leadline.meetings import services
from leadline.meetings.events import publish_meeting_change
from leadline.meetings.models import Meeting


@shared_task
def complete_ended_meetings() -> None:
    services.complete_ended_meetings()


@shared_task
def publish_delivery_change(message_id: int) -> None:
    meetings = Meeting.objects.filter(Q(client_message=message_id) | Q(rep_message=message_id))
    for meeting in meetings.select_related("lead"):
        publish_meeting_change(meeting)
