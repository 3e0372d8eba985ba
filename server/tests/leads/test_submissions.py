from collections import Counter
from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from leadline.leads.consent import ConsentDetails
from leadline.leads.follow_up import adopt_waiting_leads, count_waiting_leads
from leadline.leads.models import CallPriority, ConsentSource, Lead, LeadSource, Stage
from leadline.leads.ownership import choose_owners
from leadline.leads.submissions import Submission, build_lead, get_or_create_caller, submit_lead
from leadline.organisations.models import MemberStatus
from tests.factories.agents import AgentFactory
from tests.factories.leads import DoNotCallEntryFactory, LeadFactory
from tests.factories.organisations import MemberFactory
from tests.support import run_in_parallel

PHONE = "+12125550137"
CONSENT = ConsentDetails(ConsentSource.WEB_FORM, "You may call me.")


def submit(organisation, **fields):
    lead, _ = submit_lead(
        organisation, Submission(**{"phone": PHONE, "consent": CONSENT, **fields})
    )
    lead.refresh_from_db()
    return lead


def test_new_lead_is_called_after_the_agents_delay(organisation, agent):
    lead = submit(organisation)

    assert lead.next_call_at == timezone.now() + timedelta(minutes=1)


def test_lead_submitted_after_hours_is_called_at_the_next_opening(organisation, agent, clock):
    clock.shift(timedelta(hours=8))

    assert submit(organisation).next_call_at == datetime(2027, 1, 13, 14, 0, tzinfo=UTC)


def test_consent_is_stored_with_its_wording(organisation, agent):
    consent = submit(organisation).consents.get()

    assert (consent.source, consent.wording) == ("web_form", "You may call me.")


@pytest.mark.parametrize("fields", [{"consent": None}, {"is_test": True}])
def test_lead_without_consent_or_from_a_test_has_no_planned_call(organisation, agent, fields):
    assert submit(organisation, **fields).next_call_at is None


def test_do_not_call_number_has_no_planned_call(organisation, agent):
    DoNotCallEntryFactory(organisation=organisation, phone=PHONE)

    assert submit(organisation).next_call_at is None


def test_test_submission_leaves_the_real_lead_unchanged(organisation, agent):
    lead = submit(organisation, name="Hana Sato")

    submit(organisation, name="Test", is_test=True)

    assert Lead.objects.get(id=lead.id).name == "Hana Sato"


def test_lead_goes_to_the_oldest_active_agent(organisation, clock):
    AgentFactory(organisation=organisation, active=False)
    clock.shift(1)
    oldest_active_agent = AgentFactory(organisation=organisation)
    clock.shift(1)
    AgentFactory(organisation=organisation)

    assert submit(organisation).agent == oldest_active_agent


def test_activated_agent_adopts_the_waiting_leads(organisation):
    lead = submit(organisation)
    agent = AgentFactory(organisation=organisation)

    assert adopt_waiting_leads(agent) == 1
    assert Lead.objects.get(id=lead.id).agent == agent


def test_waiting_count_omits_leads_that_will_not_be_called(organisation):
    submit(organisation, consent=None)
    LeadFactory(organisation=organisation, next_call_at=timezone.now(), follow_up_paused=True)

    assert count_waiting_leads(AgentFactory(organisation=organisation)) == 0


def test_leads_go_round_robin_to_active_representatives(organisation, manager):
    representatives = MemberFactory.create_batch(3, organisation=organisation)
    MemberFactory(organisation=organisation, status=MemberStatus.REMOVED)

    owners = [submit(organisation, phone=f"+1212555010{index}").owner for index in range(6)]

    assert set(owners[:3]) == set(representatives)
    assert owners[3:] == owners[:3]


def test_bulk_round_robin_continues_across_batches(organisation):
    MemberFactory.create_batch(3, organisation=organisation)

    owners = choose_owners(organisation.id, 4) + choose_owners(organisation.id, 5)

    assert list(Counter(owners).values()) == [3, 3, 3]


def test_lead_is_unassigned_without_a_representative(organisation, admin):
    assert submit(organisation).owner is None


def test_duplicate_overwrites_only_with_non_empty_values(organisation):
    submit(organisation, name="Hana", email="hana@example.com", extra_fields={"Roof": "Flat"})

    lead = submit(organisation, name="Hana Sato", extra_fields={"Budget": "10k"})

    assert (lead.name, lead.email) == ("Hana Sato", "hana@example.com")
    assert lead.extra_fields == {"Roof": "Flat", "Budget": "10k"}


def test_duplicate_keeps_owner_stage_and_pause(organisation, rep):
    LeadFactory(
        organisation=organisation, phone=PHONE, owner=rep, stage="qualified", follow_up_paused=True
    )

    lead = submit(organisation)

    assert (lead.owner, lead.stage, lead.follow_up_paused) == (rep, Stage.QUALIFIED, True)


def test_duplicate_records_the_old_values(organisation):
    submit(organisation, name="Hana")

    event = submit(organisation, name="Hana Sato").events.get()

    assert (event.kind, event.old_values) == ("resubmitted", {"name": "Hana"})


def test_duplicate_keeps_the_planned_call(organisation, agent, clock):
    planned_at = submit(organisation).next_call_at
    clock.shift(30)

    assert submit(organisation).next_call_at == planned_at


def test_duplicate_with_the_first_consent_plans_a_call(organisation, agent):
    submit(organisation, consent=None)

    assert submit(organisation).next_call_at is not None


def test_duplicate_window_runs_from_the_last_submission(organisation, clock):
    for _ in range(3):
        submit(organisation)
        clock.shift(timedelta(days=20))

    assert Lead.objects.count() == 1


def test_after_30_days_only_the_new_lead_is_dialled(organisation, agent, clock):
    submit(organisation)
    clock.shift(timedelta(days=31))

    new_lead = submit(organisation)

    assert Lead.objects.count() == 2
    assert list(Lead.objects.filter(next_call_at__isnull=False)) == [new_lead]


def test_same_number_in_another_organisation_is_not_a_duplicate(organisation, outsider):
    assert submit(organisation) != submit(outsider.organisation)


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("old_lead_count", [0, 1])
def test_parallel_submissions_create_one_lead(organisation, rep, old_lead_count):
    long_ago = timezone.now() - timedelta(days=40)
    LeadFactory.create_batch(
        old_lead_count, organisation=organisation, phone=PHONE, last_submitted_at=long_ago
    )

    leads = run_in_parallel([lambda: submit(organisation)] * 8)

    assert len(set(leads)) == 1
    assert Lead.objects.count() == old_lead_count + 1


def test_unknown_caller_becomes_a_lead_without_follow_up(organisation, agent):
    lead = get_or_create_caller(organisation, phone=PHONE, agent=agent)

    assert (lead.source, lead.next_call_at) == (LeadSource.INBOUND_CALL, None)


def test_known_caller_of_any_age_keeps_their_lead(organisation, agent, clock):
    lead = submit(organisation)
    clock.shift(timedelta(days=400))

    assert get_or_create_caller(organisation, phone=PHONE, agent=agent) == lead


def test_building_a_lead_for_an_import_runs_no_query(
    organisation, agent, django_assert_num_queries
):
    submission = Submission(phone=PHONE, source=LeadSource.IMPORT, agent=agent, consent=CONSENT)

    with django_assert_num_queries(0):
        lead = build_lead(organisation, submission)

    assert lead.call_priority == CallPriority.IMPORT
