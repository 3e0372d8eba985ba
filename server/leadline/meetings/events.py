from uuid import UUID

from leadline.meetings.models import Meeting
from leadline.notifications.events import publish_event


def publish_meeting_change(meeting: Meeting, previous_rep_id: UUID | None = None) -> None:
    publish_event(
        "meeting.changed",
        organisation_id=meeting.organisation_id,
        member_ids=[meeting.rep_id, meeting.lead.owner_id, previous_rep_id],
        meeting_id=meeting.id,
        lead_id=meeting.lead_id,
    )
