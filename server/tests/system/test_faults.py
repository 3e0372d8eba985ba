"""What must hold after one run of killed processes and outages of Redis, PostgreSQL and SMTP."""

from collections import Counter

import pytest
from icalendar import Calendar

from tests.system.cluster import ADMIN_EMAIL, PROCESS_NAMES, run_cluster
from tests.system.fault_run import FaultRun
from tests.system.form_traffic import get_email
from tests.system.proxy import Mode

pytestmark = pytest.mark.xdist_group("faults")

each_outage_mode = pytest.mark.parametrize("mode", [Mode.RESET, Mode.HANG])


@pytest.fixture(scope="module")
def cluster(tmp_path_factory):
    with run_cluster(tmp_path_factory.mktemp("faults")) as cluster:
        yield cluster


@pytest.fixture(scope="module", autouse=True)
def run(cluster):
    run = FaultRun(cluster)
    run.inject_faults()
    return run


@pytest.fixture(scope="module")
def dialled_phones(cluster, run):
    """Every dial in the provider's own log, oldest first."""
    cluster.wait_for_apis()
    return [dial["to"] for dial in cluster.fetch_json("GET", "/dev/dials")]


def list_invitations(emails):
    """Return the (meeting ID, recipient) of each calendar invitation in `emails`."""
    return [
        (str(Calendar.from_ical(part.get_content()).events[0]["uid"]), email["To"])
        for email in emails
        for part in email.walk()
        if part.get_content_type() == "text/calendar"
    ]


def list_queue_times(cluster, phones):
    rows = cluster.fetch_rows("SELECT created_at FROM calls_call WHERE phone = ANY(%s)", phones)
    assert len(rows) == len(phones)
    return [row.created_at for row in rows]


def test_every_accepted_post_is_one_lead(cluster, run):
    phones = run.traffic.accepted_phones

    leads = cluster.fetch_rows("SELECT phone FROM leads_lead WHERE phone = ANY(%s)", phones)

    assert sorted(lead.phone for lead in leads) == sorted(phones)


def test_post_that_cannot_be_stored_gets_503(run):
    assert run.traffic.statuses == {200, 503}


def test_nobody_is_dialled_twice(dialled_phones):
    assert {phone: count for phone, count in Counter(dialled_phones).items() if count > 1} == {}


def test_every_accepted_lead_is_dialled_or_has_a_retry_planned(cluster, run, dialled_phones):
    retried_leads = cluster.fetch_rows(
        "SELECT leads_lead.phone FROM leads_lead JOIN calls_call ON lead_id = leads_lead.id"
        " WHERE failure = 'interrupted' AND next_call_at > now()"
    )

    handled_phones = {*dialled_phones, *(lead.phone for lead in retried_leads)}
    assert set(run.traffic.accepted_phones) - handled_phones == set()


def test_no_call_stays_in_progress(cluster):
    query = (
        "SELECT status, gateway_id FROM calls_call"
        " WHERE ended_at IS NULL OR status IN ('queued', 'ringing', 'in_progress')"
    )

    assert cluster.fetch_rows(query) == []


def test_no_meetings_overlap(cluster):
    query = (
        "SELECT first.starts_at FROM meetings_meeting first JOIN meetings_meeting second"
        " ON first.rep_id = second.rep_id AND first.id < second.id"
        " AND (first.starts_at, first.ends_at) OVERLAPS (second.starts_at, second.ends_at)"
    )

    assert cluster.fetch_rows(query) == []


def test_both_participants_of_every_meeting_get_its_confirmation(cluster):
    meetings = cluster.fetch_rows(
        "SELECT meetings_meeting.id::text, phone FROM meetings_meeting"
        " JOIN leads_lead ON leads_lead.id = lead_id"
    )

    assert set(list_invitations(cluster.emails)) == {
        (meeting.id, recipient)
        for meeting in meetings
        for recipient in (get_email(meeting.phone), ADMIN_EMAIL)
    }


def test_no_process_exits_by_itself(cluster):
    processes = cluster.processes.processes

    assert [name for name in PROCESS_NAMES if processes[name].poll() is not None] == []


@pytest.mark.parametrize("process_name", PROCESS_NAMES)
def test_log_holds_no_credential_contact_detail_or_speech(cluster, run, process_name):
    log = cluster.processes.read_log(process_name)

    secret = run.booking_organisation["intakeSecret"]
    private_texts = [cluster.token, secret, "Sam Taylor", "+1212", "@example.com", "works for me"]
    assert [text for text in private_texts if text in log] == []


@each_outage_mode
def test_post_is_accepted_without_redis(run, mode):
    assert run.redis_outages[mode].is_post_accepted


@each_outage_mode
def test_polling_lists_the_lead_without_redis(run, mode):
    assert run.redis_outages[mode].is_lead_listed


@each_outage_mode
def test_sockets_close_without_redis(run, mode):
    assert run.redis_outages[mode].open_socket_count == 0


@each_outage_mode
def test_live_events_resume_when_redis_returns(run, mode):
    assert run.redis_outages[mode].has_events_afterwards


def test_fresh_leads_precede_the_backlog_when_redis_returns(cluster, run):
    fresh_times = list_queue_times(cluster, run.fresh_phones)

    assert max(fresh_times) < min(list_queue_times(cluster, run.large_backlog))


def test_backlog_does_not_starve_another_organisation_when_redis_returns(cluster, run):
    small_times = list_queue_times(cluster, run.small_backlog)

    assert max(small_times) < max(list_queue_times(cluster, run.large_backlog))
