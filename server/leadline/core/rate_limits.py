"""Fixed-window rate limits, counted in PostgreSQL so that they are atomic and outlive Redis."""

import math
from datetime import UTC, datetime

from django.conf import settings
from django.db.models import F
from django.http import HttpRequest
from django.utils import timezone
from django.utils.crypto import salted_hmac

from leadline.core.errors import RateLimitedError
from leadline.core.models import RateCounter


def enforce_rate_limit(limit_name: str, subject: object) -> RateCounter:
    """Count one request by `subject` against settings.RATE_LIMITS[limit_name], or refuse it.

    Call it outside a transaction: a rollback would undo the count.
    """
    max_count, window_sec = settings.RATE_LIMITS[limit_name]
    now_sec = timezone.now().timestamp()
    window_end_sec = (now_sec // window_sec + 1) * window_sec
    key = salted_hmac(limit_name, f"{subject}:{window_end_sec}", algorithm="sha256").hexdigest()

    counter = RateCounter(key=key, expires_at=datetime.fromtimestamp(window_end_sec, UTC))
    RateCounter.objects.bulk_create([counter], ignore_conflicts=True)
    counter_below_limit = RateCounter.objects.filter(key=key, request_count__lt=max_count)
    if not counter_below_limit.update(request_count=F("request_count") + 1):
        delay = describe_delay(window_end_sec - now_sec)
        raise RateLimitedError("rate_limited", f"Too many tries. Try again in {delay}.")
    return counter


def refund_request(counter: RateCounter) -> None:
    """Undo the count of a request that failed through no fault of its subject."""
    RateCounter.objects.filter(key=counter.key).update(request_count=F("request_count") - 1)


def describe_delay(delay_sec: float) -> str:
    minutes = math.ceil(delay_sec / 60)
    if minutes > 90:
        return f"{math.ceil(minutes / 60)} hours"
    return "a minute" if minutes == 1 else f"{minutes} minutes"


def get_client_address(request: HttpRequest) -> str:
    """Return the peer's address. Only the ASGI server may honour a trusted proxy's headers."""
    return request.META.get("REMOTE_ADDR", "")
