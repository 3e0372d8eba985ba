"""Finds the calls that a gateway should dial, and ends those whose gateway has gone."""

import math
from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from leadline.calls.lifecycle import (
    INTERRUPTED_ENDING,
    LEASE_DURATION,
    cancel_queued_call,
    finish_call,
)
from leadline.calls.locking import lock_call
from leadline.calls.models import Call, CallStatus

# Nobody expects a "Call now" to ring later than this.
MANUAL_QUEUE_TIMEOUT = timedelta(minutes=5)
# After start-up or a database outage, other gateways get this long to renew their leases.
RENEWAL_GRACE_SEC = 15
# A longer interval between two renewals was an outage, whether its queries failed or blocked.
MAX_RENEWAL_INTERVAL_SEC = 15


class RenewalHistory:
    """Tells a gateway whether an expired lease means a lost gateway or a shared outage."""

    def __init__(self) -> None:
        self._recovery_time = self._renewal_time = -math.inf

    @property
    def is_grace_period_over(self) -> bool:
        return self._renewal_time > self._recovery_time + RENEWAL_GRACE_SEC

    def record_renewal(self, monotonic_time: float) -> None:
        if monotonic_time - self._renewal_time > MAX_RENEWAL_INTERVAL_SEC:
            self._recovery_time = monotonic_time
        self._renewal_time = monotonic_time


def list_queued_call_ids(limit: int) -> list[UUID]:
    calls = Call.objects.filter(ended_at=None, status=CallStatus.QUEUED)
    return list(calls.order_by("-is_urgent", "created_at").values_list("id", flat=True)[:limit])


def list_live_call_ids(call_ids: Collection[UUID]) -> set[UUID]:
    """Return those of `call_ids` that nobody has ended or deleted."""
    return set(Call.objects.filter(id__in=call_ids, ended_at=None).values_list("id", flat=True))


def is_call_transferred(call_id: UUID) -> bool:
    return Call.objects.filter(id=call_id, status=CallStatus.TRANSFERRED).exists()


def renew_leases(call_ids: Collection[UUID], *, gateway_id: str) -> None:
    """Skip a locked call, whose lease is long enough to last until the next renewal."""
    calls = Call.objects.filter(id__in=call_ids, gateway_id=gateway_id, ended_at=None)
    with transaction.atomic():
        unlocked_ids = calls.select_for_update(no_key=True, skip_locked=True).values("id")
        calls.filter(id__in=unlocked_ids).update(lease_expires_at=timezone.now() + LEASE_DURATION)


def list_gateway_call_ids(gateway_id: str) -> set[UUID]:
    calls = Call.objects.filter(gateway_id=gateway_id, ended_at=None)
    return set(calls.values_list("id", flat=True))


def expire_abandoned_calls(*, grace_period: timedelta = timedelta(0)) -> set[UUID]:
    """End the calls whose lease ran out over `grace_period` ago, and return their IDs."""
    now = timezone.now()
    is_stale = Q(
        status=CallStatus.QUEUED, is_manual=True, created_at__lt=now - MANUAL_QUEUE_TIMEOUT
    )
    is_abandoned = Q(lease_expires_at__lt=now - grace_period)
    expired_calls = Call.objects.filter(is_stale | is_abandoned, ended_at=None)
    ended_ids = set()
    for call_id in expired_calls.values_list("id", flat=True):
        with transaction.atomic():
            call = lock_call(call_id)
            if call is None or not expired_calls.filter(id=call_id).exists():
                continue
            if call.status == CallStatus.QUEUED:
                cancel_queued_call(call)
            else:
                finish_call(call_id, INTERRUPTED_ENDING)
                ended_ids.add(call_id)
    return ended_ids
