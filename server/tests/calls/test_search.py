"""A call's copy of the search text follows every change to its lead."""

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from leadline.calls.customer_requests import identify_caller, save_caller_name
from leadline.calls.filters import filter_calls
from leadline.leads.editing import update_lead
from leadline.leads.submissions import Submission, submit_lead
from tests.factories.calls import CallFactory
from tests.factories.leads import LeadFactory
from tests.support import create_client


def search_calls(member, text):
    return list(filter_calls(member, search=text))


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("name", "Lisa Park"), ("email", "lisa@north.example"), ("phone", "+14155550164")],
)
def test_call_is_found_by_an_edited_value(manager, field_name, value):
    call = CallFactory(organisation=manager.organisation, lead__name="Alice Moore")

    update_lead(member=manager, lead_id=call.lead_id, changes={field_name: value})

    assert search_calls(manager, value) == [call]


def test_call_is_not_found_by_a_replaced_name(manager):
    call = CallFactory(organisation=manager.organisation, lead__name="Alice Moore", lead__email="")

    update_lead(member=manager, lead_id=call.lead_id, changes={"name": "Lisa Park"})

    assert search_calls(manager, "moore") == []


def test_call_is_found_by_a_resubmitted_name(manager):
    call = CallFactory(organisation=manager.organisation, lead__name="Alice Moore")

    submit_lead(manager.organisation, Submission(phone=call.phone, name="Lisa Park"))

    assert search_calls(manager, "lisa park") == [call]


def test_call_is_found_by_a_spoken_name(manager):
    call = CallFactory(organisation=manager.organisation, lead__name="")

    save_caller_name(call.id, name="Lisa Park")

    assert search_calls(manager, "lisa park") == [call]


def test_withheld_call_is_found_once_the_caller_is_identified(manager):
    lead = LeadFactory(organisation=manager.organisation, name="Lisa Park")
    call = CallFactory(organisation=manager.organisation, lead=None)

    identify_caller(call.id, phone=lead.phone)

    assert search_calls(manager, "lisa park") == [call]


def test_search_leaves_out_calls_of_other_organisations(manager):
    CallFactory(lead__name="Lisa Park")

    assert search_calls(manager, "lisa park") == []


def test_search_result_equals_the_row_of_the_list(manager):
    CallFactory(organisation=manager.organisation, lead__name="Lisa Park")
    client = create_client(manager)

    assert client.get("/calls", {"search": "park"}).json() == client.get("/calls").json()


def test_search_reads_the_leads_of_a_page_in_one_query(manager):
    CallFactory.create_batch(3, organisation=manager.organisation, lead__name="Lisa Park")
    client = create_client(manager)

    with CaptureQueriesContext(connection) as single_row_queries:
        client.get("/calls", {"search": "park", "limit": 1})
    single_row_query_count = len(single_row_queries)
    with CaptureQueriesContext(connection) as page_queries:
        client.get("/calls", {"search": "park"})

    assert len(page_queries) == single_row_query_count
