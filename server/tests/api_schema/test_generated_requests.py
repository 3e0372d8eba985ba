"""Seeded requests generated from openapi.yaml get no server error and no undocumented reply."""

import os
from pathlib import Path

import pytest
import schemathesis
import yaml
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, transaction
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from leadline.accounts.services import issue_token
from tests.permissions.records import create_records

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.yaml"
EXAMPLE_COUNT = int(os.environ.get("GENERATED_REQUEST_COUNT", "15"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
FIELD_RECORD_NAMES = {
    "agentId": "agent_id",
    "leadId": "lead_id",
    "meetingId": "meeting_id",
    "ownerId": "rep_id",
    "repId": "rep_id",
}

schema = schemathesis.openapi.from_dict(yaml.safe_load(OPENAPI_PATH.read_text()))
schema.app = get_wsgi_application()
# Every request to these is valid: their only input is unconstrained text.
UNCONSTRAINED_OPERATIONS = {"GET /voices/{voice_id}/sample"}
CASES = [
    pytest.param(operation, mode, id=f"{operation.label}-{mode.value}")
    for operation in (result.ok() for result in schema.get_all_operations())
    for mode in schemathesis.GenerationMode
    if mode.is_positive or operation.label not in UNCONSTRAINED_OPERATIONS
]


@pytest.fixture(autouse=True)
def keep_test_transaction():
    """Django closes its connection around a request, which would end the test's transaction."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


@pytest.fixture
def records(admin, rep, settings):
    settings.ALLOWED_HOSTS = ["localhost"]
    return {**create_records(admin, rep), "org_id": str(admin.organisation_id)}


def refer_to_stored_records(case, records):
    """Random identifiers would end nearly every request at its 404."""
    for name in case.path_parameters.keys() & records.keys():
        case.path_parameters[name] = records[name]
    for fields in (case.query, case.body):
        for name in fields.keys() & FIELD_RECORD_NAMES.keys() if isinstance(fields, dict) else ():
            if isinstance(fields[name], str) and len(fields[name]) == 36:
                fields[name] = records[FIELD_RECORD_NAMES[name]]


# schema.parametrize() gives every operation the same test ID, so xdist would run only one.
@pytest.mark.parametrize(("operation", "mode"), CASES)
@hypothesis_settings(max_examples=EXAMPLE_COUNT, suppress_health_check=list(HealthCheck))
@given(data=st.data())
def test_generated_request_gets_a_documented_reply(admin, records, operation, mode, data):
    case = data.draw(operation.as_strategy(generation_mode=mode))
    refer_to_stored_records(case, records)
    with transaction.atomic():
        headers = {
            "Authorization": f"Bearer {issue_token(admin.user)}",
            "X-Organisation-Id": records["org_id"],
            "X-Intake-Secret": admin.organisation.intake_secret,
        }
        response = case.call(headers=headers)
        transaction.set_rollback(True)

    case.validate_response(response, checks=CHECKS)
