"""An organisation's limits on concurrent and daily calls."""

from dataclasses import dataclass
from uuid import UUID

from django.conf import settings
from django.db.models import QuerySet

from leadline.calls.models import Call, CallFailure, Direction
from leadline.calls.selectors import get_day_start, list_live_calls
from leadline.organisations.models import Organisation

# The backlog leaves this share of each limit to fresh leads, callbacks and "Call now".
URGENT_SHARE = 0.25


@dataclass(frozen=True)
class Capacity:
    """How many more calls each limit allows."""

    concurrent_count: int
    daily_count: int

    def count_free_slots(self, *, is_urgent: bool) -> int:
        share = 0 if is_urgent else URGENT_SHARE
        return min(
            self.concurrent_count - int(settings.CALL_CONCURRENCY_LIMIT * share),
            self.daily_count - int(settings.CALL_DAILY_LIMIT * share),
        )


def get_capacity(organisation: Organisation) -> Capacity:
    todays_calls = list_counted_calls(organisation.id).filter(
        started_at__gte=get_day_start(organisation)
    )
    return Capacity(
        concurrent_count=settings.CALL_CONCURRENCY_LIMIT - list_live_calls(organisation.id).count(),
        daily_count=settings.CALL_DAILY_LIMIT - todays_calls.count(),
    )


def list_counted_calls(organisation_id: UUID) -> QuerySet[Call]:
    """Return the outbound calls that count towards a cap: all that ring or may have rung."""
    calls = Call.objects.filter(organisation_id=organisation_id, direction=Direction.OUTBOUND)
    return calls.exclude(failure__in=[CallFailure.CANCELLED, CallFailure.PROVIDER_FAULT])


def lock_organisation(organisation_id: UUID) -> Organisation:
    """Serialise decisions about capacity and transfer targets. Take it before any lead's lock."""
    return Organisation.objects.select_for_update(no_key=True).get(id=organisation_id)
