from datetime import UTC, datetime

import pytest
import time_machine

from dev.demo.seed import seed_demo
from leadline.calls.models import TranscriptLine
from leadline.leads.models import Lead

SUNDAY_AFTER_MIDNIGHT_IN_DEMO_ZONE = datetime(2027, 1, 17, 8, 1, tzinfo=UTC)


@pytest.fixture(autouse=True)
def demo(db):
    with time_machine.travel(SUNDAY_AFTER_MIDNIGHT_IN_DEMO_ZONE):
        seed_demo()


def test_seeding_again_adds_nothing():
    lead_count = Lead.objects.count()

    seed_demo()

    assert Lead.objects.count() == lead_count


def test_featured_call_has_a_recording_with_a_line_at_42_seconds():
    line = TranscriptLine.objects.get(call__lead__name="Elena Marsh", at_sec=42)

    assert line.call.recording_status == "ready"
