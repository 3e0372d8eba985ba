from datetime import timedelta

import pytest
from django.utils import timezone

from leadline.leads.consent import request_callback
from leadline.leads.models import Stage
from leadline.leads.stages import advance_stage, revert_meeting_stage
from tests.factories.leads import LeadFactory


@pytest.mark.parametrize(
    ("stage", "automatic_stage", "expected"),
    [
        ("new", "contacted", "contacted"),
        ("contacted", "qualified", "qualified"),
        ("lost", "meeting_booked", "meeting_booked"),
        ("qualified", "contacted", "qualified"),
        ("meeting_booked", "qualified", "meeting_booked"),
        ("qualified", "lost", "qualified"),
        ("won", "meeting_booked", "won"),
        ("won", "lost", "won"),
    ],
)
def test_automation_only_moves_a_lead_forward(organisation, stage, automatic_stage, expected):
    lead = LeadFactory(organisation=organisation, stage=stage)

    advance_stage(lead, automatic_stage)

    lead.refresh_from_db()
    assert lead.stage == expected


def test_lead_that_qualifies_after_booking_counts_as_qualified(organisation):
    lead = LeadFactory(organisation=organisation, stage=Stage.MEETING_BOOKED)

    advance_stage(lead, Stage.QUALIFIED)

    assert lead.qualified_at == timezone.now()


def test_qualifying_ends_follow_up(organisation):
    lead = LeadFactory(organisation=organisation, next_call_at=timezone.now())

    advance_stage(lead, Stage.QUALIFIED)

    assert lead.next_call_at is None


def test_requested_callback_survives_qualifying(organisation, agent):
    lead = LeadFactory(organisation=organisation, consented_at=None)
    callback_at = timezone.now() + timedelta(hours=2)
    request_callback(lead, callback_at)

    advance_stage(lead, Stage.QUALIFIED)

    assert lead.next_call_at == callback_at


def test_cancelled_meeting_returns_the_lead_to_its_earlier_qualification(organisation):
    qualified_at = timezone.now() - timedelta(days=10)
    lead = LeadFactory(organisation=organisation, stage="meeting_booked", qualified_at=qualified_at)

    revert_meeting_stage(lead)

    assert (lead.stage, lead.qualified_at) == (Stage.QUALIFIED, qualified_at)


def test_cancelled_meeting_leaves_a_won_lead(organisation):
    lead = LeadFactory(organisation=organisation, stage=Stage.WON)

    revert_meeting_stage(lead)

    assert lead.stage == Stage.WON
