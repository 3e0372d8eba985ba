import asyncio
from datetime import timedelta
from uuid import uuid4

import psycopg
import pytest
from django.db import connection, transaction
from django.utils import timezone

from dev.telephony.exchange import list_dials
from leadline.calls.models import Answer, Call, TranscriptLine
from leadline.calls.scheduler import schedule_due_calls
from leadline.leads.models import DoNotCallEntry
from leadline.leads.selectors import lock_lead
from leadline.providers.telephony import HangUp, TextMessage
from leadline.voice.database import THREAD_COUNT
from tests.factories.calls import CallFactory, create_due_lead
from tests.gateway.harness import (
    TIMEOUT_SEC,
    create_provider,
    run_gateway,
    wait_for_calls_to_finish,
)
from tests.support import create_client, wait_until
from tests.system.processes import find_free_port, get_database_url


def count_blocked_queries():
    with connection.cursor() as cursor:
        # A transaction otherwise keeps its first view of the statistics.
        cursor.execute("SELECT pg_stat_clear_snapshot()")
        cursor.execute(
            "SELECT count(*) FROM pg_stat_activity"
            " WHERE datname = current_database() AND wait_event_type = 'Lock'"
        )
        return cursor.fetchone()[0]


def create_abandoned_call(lead, **fields):
    """Return what a gateway named "killed" leaves after the provider has accepted its dial."""
    return CallFactory(
        organisation=lead.organisation,
        lead=lead,
        agent=lead.agent,
        gateway_id="killed",
        lease_expires_at=timezone.now() + timedelta(seconds=30),
        ended_at=None,
        **{"status": "ringing", **fields},
    )


def wait_for_reconciliation(provider):
    """Return once the gateway has examined all that the provider lists, and acted on it."""
    stray_id = uuid4()
    provider.active_ids.add(stray_id)
    wait_until(lambda: stray_id in provider.hung_up_ids)


@pytest.fixture
def cut_database():
    """A function that cuts off this test's own database, or restores it, for other connections."""
    name = connection.settings_dict["NAME"]
    with psycopg.connect(get_database_url("postgres"), autocommit=True) as server:

        def set_outage(is_down):
            own_pid = connection.connection.info.backend_pid
            server.execute(f'ALTER DATABASE "{name}" ALLOW_CONNECTIONS {not is_down}')
            server.execute(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
                " WHERE %s AND datname = %s AND pid <> %s",
                [is_down, name, own_pid],
            )

        yield set_outage
        set_outage(False)


def test_two_gateways_dial_each_lead_once(agent):
    phones = [create_due_lead(agent).phone for _ in range(10)]

    with run_gateway(create_provider("no_answer")), run_gateway(create_provider("no_answer")):
        schedule_due_calls()
        wait_for_calls_to_finish()

    assert sorted(dial["to"] for dial in list_dials()) == sorted(phones)


def test_restarted_gateway_ends_its_uncertain_call_without_redialling(lead, provider):
    call = create_abandoned_call(lead)
    provider.active_ids.add(call.id)

    with run_gateway(provider, "killed"):
        wait_for_calls_to_finish()
        schedule_due_calls()

    assert (provider.dialled_ids, provider.hung_up_ids) == ([], [call.id])
    assert list(Call.objects.values_list("status", "failure")) == [("failed", "interrupted")]


def test_call_of_a_draining_gateway_is_left_alone(lead, provider):
    call = create_abandoned_call(lead, status="in_progress")
    provider.active_ids.add(call.id)

    with run_gateway(provider, "successor"):
        wait_for_reconciliation(provider)

    assert call.id in provider.active_ids


def test_transferred_call_outlives_its_gateway(lead, rep, provider):
    call = create_abandoned_call(lead, status="transferred", transferred_to=rep)
    provider.active_ids.add(call.id)

    with run_gateway(provider, "killed"):
        wait_for_reconciliation(provider)
        assert call.id in provider.active_ids
        provider.active_ids.clear()
        wait_for_calls_to_finish()

    assert Call.objects.get().outcome == "transferred"


def test_next_lead_is_dialled_when_the_provider_never_reports_an_end(
    settings, agent, line, provider
):
    settings.CALL_CONCURRENCY_LIMIT = 1
    next_lead = create_due_lead(agent)

    provider.active_ids.clear()

    provider.wait_for_call()
    assert Call.objects.get(ended_at=None).lead == next_lead


def test_gateway_renews_the_lease_of_a_live_call(line, clock):
    clock.shift(timedelta(seconds=20))

    renewed_calls = Call.objects.filter(lease_expires_at=timezone.now() + timedelta(seconds=30))

    assert wait_until(renewed_calls.exists)


def test_lease_is_renewed_while_other_work_holds_every_database_thread(
    agent, lead, line, provider, gateway_thread, clock
):
    opt_out = TextMessage(lead.phone, agent.phone_number.number, "STOP")
    with transaction.atomic():
        lock_lead(lead.id)
        for _ in range(2 * THREAD_COUNT):
            gateway_thread.call_soon(lambda: asyncio.create_task(provider.receive_text(opt_out)))
        wait_until(lambda: count_blocked_queries() == THREAD_COUNT)

        clock.shift(timedelta(seconds=20))

        expected_expiry = timezone.now() + timedelta(seconds=30)
        assert wait_until(Call.objects.filter(lease_expires_at=expected_expiry).exists)


def test_draining_gateway_finishes_its_call_and_takes_no_other(agent, line, gateway_thread):
    gateway_thread.call_soon(gateway_thread.gateway.drain_calls)
    line.say_text("Sure.")
    waiting_lead = create_due_lead(agent)
    schedule_due_calls()

    line.say_text("I'm not interested.")

    gateway_thread.join(TIMEOUT_SEC)
    assert Call.objects.exclude(lead=waiting_lead).get().outcome == "not_interested"
    assert waiting_lead.calls.get().status == "queued"


def test_deleting_the_lead_hangs_up_and_recreates_nothing(
    line, lead, admin, provider, gateway_thread
):
    line.say_text("Sure.")

    create_client(admin).delete(f"/leads/{lead.id}")

    wait_until(lambda: provider.hung_up_ids)
    gateway_thread.call_soon(gateway_thread.gateway.drain_calls)
    gateway_thread.join(TIMEOUT_SEC)
    assert [model.objects.count() for model in (Call, Answer, TranscriptLine)] == [0, 0, 0]


def test_conversation_continues_through_a_database_outage(line, lead, cut_database):
    cut_database(True)
    for text in ("Sure.", "Yes.", "Stop calling me."):
        line.say_text(text)
    cut_database(False)

    wait_for_calls_to_finish()
    assert (lead.answers.get().value, lead.calls.get().lines.count()) == ("Yes", 8)
    assert DoNotCallEntry.objects.get().phone == lead.phone


def test_call_is_made_while_redis_is_unreachable(settings, lead, provider):
    settings.REDIS_URL = f"redis://127.0.0.1:{find_free_port()}"
    schedule_due_calls()

    with run_gateway(provider):
        line = provider.wait_for_call()
        for text in ("Hello?", "Sure.", "Yes."):
            line.say_text(text)
        line.send_event(HangUp())
        wait_for_calls_to_finish()

    assert lead.answers.get().value == "Yes"
