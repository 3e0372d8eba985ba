from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from leadline.calls.models import Call
from leadline.core.updates import save_changes
from tests.factories.calls import (
    AnswerFactory,
    CallFactory,
    TranscriptLineFactory,
    TransferFactory,
    create_transferred_call,
)
from tests.support import create_client


def list_rows(member, **query):
    return create_client(member).get("/calls", query).json()["results"]


def list_ids(member, **query):
    return [row["id"] for row in list_rows(member, **query)]


def count_queries(client, path):
    with CaptureQueriesContext(connection) as queries:
        assert client.get(path).status_code == 200
    return len(queries)


def create_missed_transfer(rep):
    call = CallFactory(organisation=rep.organisation)
    TransferFactory(call=call, rep=rep, status="missed")
    return call


def test_list_is_newest_first_within_the_organisation(manager):
    older_call = CallFactory(
        organisation=manager.organisation, started_at=timezone.now() - timedelta(hours=1)
    )
    newer_call = CallFactory(organisation=manager.organisation)
    CallFactory()

    assert list_ids(manager) == [str(newer_call.id), str(older_call.id)]


@pytest.mark.parametrize(
    ("query", "fields"),
    [
        ({"direction": "inbound"}, {"direction": "inbound"}),
        ({"status": "failed"}, {"status": "failed"}),
        ({"outcome": "callback"}, {"outcome": "callback"}),
        ({"answered": "false"}, {"status": "no_answer"}),
        ({"live": "true"}, {"status": "transferred", "ended_at": None}),
        ({"search": "jose"}, {"lead__name": "José Ortega"}),
        ({"search": "(415) 555-0164"}, {"lead__phone": "+14155550164"}),
    ],
)
def test_filter_keeps_only_matching_calls(manager, query, fields):
    CallFactory(organisation=manager.organisation)
    call = CallFactory(organisation=manager.organisation, **fields)

    assert list_ids(manager, **query) == [str(call.id)]


@pytest.mark.parametrize(
    ("parameter", "field_name"), [("agentId", "agent_id"), ("leadId", "lead_id")]
)
def test_list_filters_by_related_record(manager, parameter, field_name):
    call, _ = CallFactory.create_batch(2, organisation=manager.organisation)

    assert list_ids(manager, **{parameter: getattr(call, field_name)}) == [str(call.id)]


def test_todays_totals_follow_the_organisations_day(manager):
    for hour_count, status in [(1, "completed"), (9, "no_answer"), (11, "completed")]:
        started_at = timezone.now() - timedelta(hours=hour_count)
        CallFactory(organisation=manager.organisation, started_at=started_at, status=status)

    totals = create_client(manager).get("/calls/totals").json()

    assert totals == {"callCount": 2, "answeredCount": 1}
    assert len(list_ids(manager, range="today")) == 2


def test_unknown_filter_value_is_refused(manager):
    response = create_client(manager).get("/calls", {"status": "finished"})

    assert (response.status_code, list(response.json()["fields"])) == (400, ["status"])


def test_live_row_shows_its_latest_line(manager):
    call = CallFactory(organisation=manager.organisation, status="in_progress")
    TranscriptLineFactory(call=call, text="Hello?")
    TranscriptLineFactory(call=call, text="Usually around $310.")

    assert list_rows(manager)[0]["latestLine"] == "Usually around $310."


def test_unanswered_row_shows_the_next_attempt(manager, lead):
    CallFactory(organisation=manager.organisation, lead=lead, status="no_answer")

    assert list_rows(manager)[0]["nextAttemptAt"] == "2027-01-12T15:00:00Z"


def test_representative_lists_only_calls_transferred_to_them(rep):
    call = create_transferred_call(rep)
    create_missed_transfer(rep)
    CallFactory(organisation=rep.organisation, lead__owner=rep)

    assert list_ids(rep) == [str(call.id)]


def test_missed_transfer_is_listed_on_request_but_cannot_be_opened(rep):
    call = create_missed_transfer(rep)

    rows = list_rows(rep, includeMissed="true")

    assert [(row["id"], row["canOpen"]) for row in rows] == [(str(call.id), False)]


def test_representative_cannot_open_an_untransferred_call_of_their_lead(rep):
    call = CallFactory(organisation=rep.organisation, lead__owner=rep)

    assert create_client(rep).get(f"/calls/{call.id}").status_code == 404


def test_call_of_another_organisation_is_not_found(organisation, outsider):
    call = CallFactory(organisation=organisation)

    assert create_client(outsider).get(f"/calls/{call.id}").status_code == 404


def test_list_query_count_is_constant(manager, rep):
    client = create_client(manager)
    create_transferred_call(rep)
    expected_count = count_queries(client, "/calls")

    for _ in range(3):
        create_transferred_call(rep, ended_at=None)

    assert count_queries(client, "/calls") == expected_count


def test_detail_query_count_is_constant(manager, rep):
    client, call = create_client(manager), create_transferred_call(rep)
    expected_count = count_queries(client, f"/calls/{call.id}")

    TranscriptLineFactory.create_batch(3, call=call)
    AnswerFactory.create_batch(3, call=call)

    assert count_queries(client, f"/calls/{call.id}") == expected_count


def test_call_now_queues_a_call(manager, lead):
    response = create_client(manager).post("/calls", {"leadId": str(lead.id)})

    assert (response.status_code, response.json()["status"]) == (201, "queued")
    assert lead.calls.get().is_manual


def test_refused_call_now_gives_the_reason(manager, lead):
    save_changes(lead, {"consented_at": None})

    response = create_client(manager).post("/calls", {"leadId": str(lead.id)})

    assert (response.status_code, response.json()["error"]) == (409, "no_consent")
    assert not Call.objects.exists()


def test_representative_cannot_call_a_colleagues_lead(rep, lead):
    response = create_client(rep).post("/calls", {"leadId": str(lead.id)})

    assert response.status_code == 404
    assert not Call.objects.exists()


def test_replayed_call_now_returns_the_same_call(manager, lead):
    client, headers = create_client(manager), {"Idempotency-Key": "first-tap"}

    responses = [client.post("/calls", {"leadId": str(lead.id)}, headers=headers) for _ in range(2)]

    assert [response.json()["id"] for response in responses] == [str(lead.calls.get().id)] * 2
