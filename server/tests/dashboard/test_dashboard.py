from datetime import UTC, datetime, timedelta

from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from leadline.calls.models import CallStatus, Direction, TransferStatus
from leadline.leads.follow_up import record_dial
from leadline.leads.stages import set_stage
from tests.factories.agents import AgentFactory
from tests.factories.calls import CallFactory, TransferFactory, create_transferred_call
from tests.factories.leads import LeadFactory
from tests.factories.meetings import MeetingFactory
from tests.factories.organisations import MemberFactory
from tests.support import create_client


def get_dashboard(member, date_range="7d"):
    return create_client(member).get("/dashboard", {"range": date_range}).json()


def test_answered_rate_covers_finished_outbound_calls(manager, organisation):
    for status in ("completed", "transferred", "no_answer", "ringing"):
        CallFactory(organisation=organisation, status=status)
    CallFactory(organisation=organisation, direction=Direction.INBOUND)

    assert get_dashboard(manager)["counters"]["answeredRate"] == 67


def test_representatives_rate_is_the_share_of_transfers_accepted(rep):
    create_transferred_call(rep)
    missed_call = CallFactory(organisation=rep.organisation)
    TransferFactory(call=missed_call, rep=rep, status=TransferStatus.MISSED)

    assert get_dashboard(rep)["counters"]["answeredRate"] == 50


def test_lead_that_is_won_twice_counts_once(manager):
    lead = LeadFactory(organisation=manager.organisation)
    for stage in ("won", "lost", "won"):
        set_stage(lead, stage, actor=manager)

    assert get_dashboard(manager)["counters"]["dealsWon"] == 1


def test_qualified_lead_still_counts_after_moving_on(manager):
    last_year = timezone.now() - timedelta(days=365)
    lead = LeadFactory(organisation=manager.organisation, created_at=last_year)
    for stage in ("qualified", "meeting_booked"):
        set_stage(lead, stage, actor=manager)

    assert get_dashboard(manager)["counters"]["qualifiedLeads"] == 1


def test_previous_period_ends_at_the_same_time_of_day(manager):
    for hour_count in (25, 23):
        created_at = timezone.now() - timedelta(hours=hour_count)
        LeadFactory(organisation=manager.organisation, created_at=created_at)

    assert get_dashboard(manager, "today")["previousCounters"]["newLeads"] == 1


def test_days_follow_the_organisations_zone_across_a_clock_change(manager, clock):
    clock.move_to(datetime(2027, 3, 15, 15, 0, tzinfo=UTC))
    for started_at in ("03-14 04:59", "03-14 05:00", "03-15 03:59", "03-15 04:00"):
        instant = datetime.fromisoformat(f"2027-{started_at}Z")
        CallFactory(organisation=manager.organisation, started_at=instant)

    days = get_dashboard(manager)["callsPerDay"][-3:]

    assert [(day["date"], day["total"]) for day in days] == [
        ("2027-03-13", 1),
        ("2027-03-14", 2),
        ("2027-03-15", 1),
    ]


def test_calls_per_day_are_split_by_answered(manager):
    CallFactory(organisation=manager.organisation)
    CallFactory(organisation=manager.organisation, status=CallStatus.NO_ANSWER)

    assert get_dashboard(manager)["callsPerDay"][-1] == {
        "date": "2027-01-12",
        "total": 2,
        "answered": 1,
    }


def test_funnel_holds_the_ranges_new_leads_by_stage(manager):
    last_month = timezone.now() - timedelta(days=30)
    LeadFactory(organisation=manager.organisation, stage="won")
    LeadFactory(organisation=manager.organisation, stage="won", created_at=last_month)

    assert get_dashboard(manager)["funnel"]["won"] == 1


def test_time_to_first_call_is_the_median_over_form_leads(manager):
    for source, delay_sec in [("web_form", 10), ("web_form", 60), ("web_form", 900), ("import", 1)]:
        created_at = timezone.now() - timedelta(seconds=delay_sec)
        record_dial(
            LeadFactory(organisation=manager.organisation, source=source, created_at=created_at)
        )

    assert get_dashboard(manager)["counters"]["medianTimeToFirstCallSec"] == 60


def test_live_call_is_named(manager):
    call = CallFactory(organisation=manager.organisation, status=CallStatus.IN_PROGRESS)

    assert get_dashboard(manager)["latestLiveCall"]["leadName"] == call.lead.name


def test_representative_sees_no_untransferred_live_call(rep):
    CallFactory(organisation=rep.organisation, status=CallStatus.IN_PROGRESS, lead__owner=rep)

    assert get_dashboard(rep)["latestLiveCall"] is None


def test_next_meetings_are_the_three_soonest(manager, rep):
    meetings = [
        MeetingFactory(rep=rep, starts_at=timezone.now() + timedelta(hours=hour_count))
        for hour_count in (-2, 1, 2, 3, 4)
    ]

    listed_ids = [meeting["id"] for meeting in get_dashboard(manager)["nextMeetings"]]

    assert listed_ids == [str(meeting.id) for meeting in meetings[1:4]]


def test_team_activity_lists_the_best_representative_first(manager, rep):
    best_rep = MemberFactory(organisation=rep.organisation, name="Zoe Park")
    LeadFactory(organisation=rep.organisation, owner=best_rep, won_at=timezone.now())
    create_transferred_call(rep)

    rows = get_dashboard(manager)["teamActivity"]

    assert [(row["member"]["name"], row["dealsWon"], row["transfers"]) for row in rows] == [
        ("Zoe Park", 1, 0),
        (rep.name, 0, 1),
    ]


def test_representative_gets_no_team_activity_or_checklist(rep):
    dashboard = get_dashboard(rep)

    assert (dashboard["teamActivity"], dashboard["checklist"]) == (None, None)


def test_checklist_derives_from_data(admin):
    agent = AgentFactory(organisation=admin.organisation, phone_number=None)
    LeadFactory(organisation=admin.organisation)

    assert get_dashboard(admin)["checklist"] == {
        "agentId": str(agent.id),
        "hasActiveAgent": True,
        "hasPhoneNumber": False,
        "hasFormLead": True,
    }


def test_test_lead_does_not_complete_the_form_step(admin):
    LeadFactory(organisation=admin.organisation, is_test=True)

    assert get_dashboard(admin)["checklist"]["hasFormLead"] is False


def test_dashboard_query_count_is_constant(admin):
    client = create_client(admin)

    def count_queries_after_adding_activity():
        rep = MemberFactory(organisation=admin.organisation)
        MeetingFactory(rep=rep)
        create_transferred_call(rep)
        CallFactory(organisation=admin.organisation, status=CallStatus.IN_PROGRESS)
        with CaptureQueriesContext(connection) as queries:
            client.get("/dashboard")
        return len(queries)

    assert len({count_queries_after_adding_activity() for _ in range(3)}) == 1
