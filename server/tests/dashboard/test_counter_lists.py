"""Every counter equals the length of the list that it opens."""

from datetime import timedelta

import pytest
from django.utils import timezone

from leadline.calls.models import CallStatus, Direction, TransferStatus
from tests.factories.calls import CallFactory, TransferFactory, create_transferred_call
from tests.factories.leads import LeadFactory
from tests.factories.meetings import MeetingFactory
from tests.factories.organisations import MemberFactory
from tests.support import create_client

# The clock reads 10:00, so each pair lies on both sides of the midnight that starts a range.
AGES = [
    timedelta(days=day_count, hours=10, seconds=second_count)
    for day_count in (0, 6, 29)
    for second_count in (0, 1)
]
AGE_COUNTS = {"today": 1, "7d": 3, "30d": 5}


def create_activity(rep, agent, instant):
    organisation = rep.organisation
    lead = LeadFactory(
        organisation=organisation,
        owner=rep,
        created_at=instant,
        qualified_at=instant,
        won_at=instant,
    )
    MeetingFactory(lead=lead, rep=rep, created_at=instant, starts_at=instant, status="completed")
    fields = {"lead": lead, "agent": agent, "started_at": instant}
    create_transferred_call(rep, **fields)
    CallFactory(organisation=organisation, status=CallStatus.NO_ANSWER, **fields)
    inbound_call = CallFactory(organisation=organisation, direction=Direction.INBOUND, **fields)
    TransferFactory(call=inbound_call, rep=rep, status=TransferStatus.MISSED)


@pytest.mark.parametrize("date_range", AGE_COUNTS)
@pytest.mark.parametrize("role", ["admin", "manager", "rep"])
def test_each_counter_equals_the_length_of_its_list(request, rep, agent, role, date_range):
    for owner in (rep, MemberFactory(organisation=rep.organisation)):
        for age in AGES:
            create_activity(owner, agent, timezone.now() - age)
    client = create_client(request.getfixturevalue(role))
    lists = {
        "newLeads": ("/leads", {}),
        "calls": ("/calls", {"includeMissed": True}),
        "answeredCalls": (
            "/calls",
            {"answered": True} if role == "rep" else {"answered": True, "direction": "outbound"},
        ),
        "qualifiedLeads": ("/leads", {"milestone": "qualified"}),
        "meetingsBooked": ("/meetings", {}),
        "dealsWon": ("/leads", {"milestone": "won"}),
    }

    counters = client.get("/dashboard", {"range": date_range}).json()["counters"]

    list_lengths = {
        name: len(client.get(path, {**query, "range": date_range, "limit": 200}).json()["results"])
        for name, (path, query) in lists.items()
    }
    lead_count = AGE_COUNTS[date_range] * (1 if role == "rep" else 2)
    call_count = lead_count * (2 if role == "rep" else 3)
    assert {name: counters[name] for name in lists} == list_lengths
    assert list_lengths == {**dict.fromkeys(lists, lead_count), "calls": call_count}
