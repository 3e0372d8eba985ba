import pytest

from leadline.calls.leases import RenewalHistory


@pytest.mark.parametrize(
    ("renewal_times", "expected"),
    [
        pytest.param([0, 5, 10], False, id="after start-up"),
        pytest.param([0, 5, 10, 15, 20], True, id="in steady operation"),
        pytest.param([0, 10, 20, 60, 65], False, id="after an outage"),
        pytest.param([0, 10, 20, 60, 70, 80], True, id="long after an outage"),
    ],
)
def test_other_gateways_get_a_grace_period_to_renew_their_leases(renewal_times, expected):
    history = RenewalHistory()

    for renewal_time in renewal_times:
        history.record_renewal(renewal_time)

    assert history.is_grace_period_over is expected
