from datetime import timedelta

import pytest
from django.utils import timezone

from leadline.leads.follow_up import pause_follow_up
from leadline.leads.history import save_lead
from leadline.leads.models import Lead, PauseReason
from tests.factories.leads import DoNotCallEntryFactory, LeadFactory
from tests.factories.organisations import MemberFactory
from tests.support import create_client


def update_lead(member, lead, **changes):
    response = create_client(member).patch(f"/leads/{lead.id}", changes)
    lead.refresh_from_db()
    return response


def test_edit_changes_only_the_given_fields(rep, lead):
    name = lead.name

    update_lead(rep, lead, email="Hana@Example.com")

    assert (lead.name, lead.email) == (name, "hana@example.com")
    assert lead.consented_at is not None


def test_stage_change_is_recorded_with_actor_and_time(manager, lead):
    update_lead(manager, lead, stage="won")

    event = lead.events.get()
    assert (event.actor, event.created_at) == (manager, timezone.now())
    assert (event.old_values, event.new_values) == ({"stage": "new"}, {"stage": "won"})


@pytest.mark.parametrize("stage", ["won", "lost", "qualified"])
def test_closing_stage_cancels_the_planned_call(manager, lead, stage):
    update_lead(manager, lead, stage=stage)

    assert lead.next_call_at is None


def test_reopening_a_lost_lead_restarts_follow_up(manager, lead):
    save_lead(lead, stage="lost", attempts=3, next_call_at=None)

    update_lead(manager, lead, stage="new")

    assert (lead.attempts, lead.next_call_at) == (0, timezone.now() + timedelta(minutes=1))


def test_manager_reassigns_a_lead(manager, lead):
    update_lead(manager, lead, ownerId=str(manager.id))

    assert lead.owner == manager


def test_representative_cannot_reassign(rep, manager, lead):
    response = update_lead(rep, lead, ownerId=str(manager.id))

    assert (response.status_code, lead.owner) == (403, rep)


def test_owner_from_another_organisation_is_refused(manager, rep, outsider, lead):
    response = update_lead(manager, lead, ownerId=str(outsider.id))

    assert (response.status_code, lead.owner) == (400, rep)


def test_resuming_keeps_the_planned_time(rep, lead):
    planned_at = lead.next_call_at
    update_lead(rep, lead, followUpPaused=True)

    update_lead(rep, lead, followUpPaused=False)

    assert (lead.follow_up_paused, lead.next_call_at) == (False, planned_at)


def test_resuming_after_not_interested_plans_a_call(rep, lead):
    save_lead(lead, stage="contacted", next_call_at=None)
    pause_follow_up(lead, reason=PauseReason.NOT_INTERESTED)

    update_lead(rep, lead, followUpPaused=False)

    assert lead.next_call_at is not None


def test_recording_consent_plans_the_first_call(rep, lead):
    save_lead(lead, consented_at=None, next_call_at=None)

    update_lead(rep, lead, hasConsent=True)

    assert lead.next_call_at == timezone.now() + timedelta(minutes=1)


def test_withdrawing_consent_cancels_the_planned_call(rep, lead):
    update_lead(rep, lead, hasConsent=False)

    assert (lead.consented_at, lead.next_call_at) == (None, None)


def test_phone_of_another_lead_is_refused_and_nothing_changes(manager, lead):
    other_lead = LeadFactory(organisation=lead.organisation)

    response = update_lead(manager, lead, phone=other_lead.phone, stage="won")

    assert (response.status_code, response.json()["leadId"]) == (409, str(other_lead.id))
    assert lead.stage == "new"


def test_changing_to_a_do_not_call_number_cancels_the_planned_call(manager, lead):
    entry = DoNotCallEntryFactory(organisation=lead.organisation)

    update_lead(manager, lead, phone=entry.phone)

    assert lead.next_call_at is None


def test_correcting_a_rejected_number_resumes_follow_up(manager, lead):
    pause_follow_up(lead, reason=PauseReason.NUMBER_REJECTED)

    update_lead(manager, lead, phone="+12125550199")

    assert not lead.follow_up_paused


def test_scheduling_follow_up_plans_a_call(rep, lead):
    save_lead(lead, stage="contacted", next_call_at=None, attempts=3)

    detail = create_client(rep).post(f"/leads/{lead.id}/follow-up").json()

    assert (detail["attempts"], detail["nextCallAt"]) == (0, "2027-01-12T15:01:00Z")


def test_scheduling_follow_up_without_consent_is_refused(rep, lead):
    save_lead(lead, consented_at=None, next_call_at=None, attempts=2)

    response = create_client(rep).post(f"/leads/{lead.id}/follow-up")

    assert (response.status_code, Lead.objects.get().attempts) == (409, 2)


def test_change_reaches_only_managers_and_the_owner(
    admin, manager, rep, outsider, lead, listen, after_commit
):
    other_rep = MemberFactory(organisation=lead.organisation)
    listeners = [listen(member) for member in (admin, manager, rep, other_rep, outsider)]

    with after_commit():
        update_lead(manager, lead, name="Hana Sato")

    event = {"type": "lead.changed", "leadId": str(lead.id)}
    assert [listener.read_events() for listener in listeners] == [[event]] * 3 + [[]] * 2


def test_reassignment_reaches_the_previous_owner(manager, rep, lead, listen, after_commit):
    listener = listen(rep)

    with after_commit():
        update_lead(manager, lead, ownerId=None)

    assert listener.read_events() == [{"type": "lead.changed", "leadId": str(lead.id)}]
