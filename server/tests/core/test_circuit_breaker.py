import contextlib
from types import SimpleNamespace

import pytest
from redis import RedisError

from leadline.core import circuit_breaker
from leadline.core.circuit_breaker import RETRY_DELAY_SEC, CircuitBreaker, RedisUnavailableError


@pytest.fixture
def monotonic_clock(monkeypatch):
    clock = SimpleNamespace(elapsed_sec=0, monotonic=lambda: clock.elapsed_sec)
    monkeypatch.setattr(circuit_breaker, "time", clock)
    return clock


@pytest.fixture
def create_failed_breaker(monotonic_clock):
    def fail_request(duration_sec):
        breaker = CircuitBreaker()
        with contextlib.suppress(RedisUnavailableError), breaker.guard_request():
            monotonic_clock.elapsed_sec += duration_sec
            raise RedisError
        return breaker

    return fail_request


def is_request_sent(breaker):
    with contextlib.suppress(RedisUnavailableError), breaker.guard_request():
        return True
    return False


def test_request_after_a_timeout_is_skipped(create_failed_breaker, settings):
    assert not is_request_sent(create_failed_breaker(settings.REDIS_TIMEOUT_SEC))


def test_request_after_a_refused_connection_is_sent(create_failed_breaker):
    assert is_request_sent(create_failed_breaker(0))


def test_request_is_sent_again_after_the_retry_delay(
    create_failed_breaker, monotonic_clock, settings
):
    breaker = create_failed_breaker(settings.REDIS_TIMEOUT_SEC)

    monotonic_clock.elapsed_sec += RETRY_DELAY_SEC

    assert is_request_sent(breaker)
