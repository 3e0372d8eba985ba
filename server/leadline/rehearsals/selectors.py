from uuid import UUID

from django.utils import timezone

from leadline.core.errors import NotFoundError
from leadline.organisations.models import Member
from leadline.rehearsals.models import REHEARSAL_LIFETIME, Rehearsal


def lock_rehearsal(member: Member, rehearsal_id: UUID) -> Rehearsal:
    """Return the unexpired rehearsal that `member` started, locked until the transaction ends."""
    rehearsals = Rehearsal.objects.select_for_update(of=["self"]).filter(
        id=rehearsal_id,
        member=member,
        agent__archived_at=None,
        created_at__gt=timezone.now() - REHEARSAL_LIFETIME,
    )
    rehearsal = rehearsals.first()
    if rehearsal is None:
        raise NotFoundError("test conversation")
    return rehearsal
