"""Every route, for every role, with the caller's own and with foreign identifiers."""

import json
import re
import uuid

import pytest
from django.apps import apps
from django.core.files.uploadedfile import SimpleUploadedFile
from django.urls import URLResolver, get_resolver

from leadline.organisations.models import Role
from tests.factories.organisations import MemberFactory
from tests.permissions.records import create_records
from tests.permissions.routes import REP, ROUTES, UNSCOPED_ROUTES
from tests.support import create_client

PLACEHOLDER = re.compile(r"\{(\w+)\}")
BOOKKEEPING_MODELS = {"RateCounter", "Session"}
REP_RECORD_NAMES = {"lead_id", "call_id", "meeting_id"}


def list_placeholders(route):
    names = PLACEHOLDER.findall(route.name + json.dumps(route.data))
    return [name for name in dict.fromkeys(names) if name != "starts_at"]


ALLOWED_CASES = [(route, role) for route in ROUTES for role in route.roles]
FORBIDDEN_CASES = [(route, role) for route in ROUTES for role in REP if role not in route.roles]
FOREIGN_CASES = [
    (route, role, name) for route, role in ALLOWED_CASES for name in list_placeholders(route)
]
TEAMMATE_CASES = [
    (route, name)
    for route, role, name in FOREIGN_CASES
    if role == "rep" and name in REP_RECORD_NAMES
]


def describe_case(value):
    return getattr(value, "name", None)


@pytest.fixture
def clients(admin, manager, rep):
    return {member.role: create_client(member) for member in (admin, manager, rep)}


@pytest.fixture
def records(admin, rep):
    return create_records(admin, rep)


def send_request(client, route, records):
    method, path = route.name.format(**records).split()
    data = json.loads(PLACEHOLDER.sub(lambda match: records[match[1]], json.dumps(route.data)))
    if route.upload:
        return client.post(path, {"file": SimpleUploadedFile(*route.upload)}, format="multipart")
    return getattr(client, method.lower())(path, data)


def read_database():
    return {
        model.__name__: list(model.objects.order_by("pk").values_list())
        for model in apps.get_models()
        if model.__module__.startswith("leadline.") and model.__name__ not in BOOKKEEPING_MODELS
    }


def assert_record_is_treated_as_missing(client, route, records, name, identifier):
    """The reply equals the one for a record that does not exist, and nothing changes."""
    missing_identifier = "+16465559999" if name == "phone_number" else str(uuid.uuid4())
    expected = send_request(client, route, {**records, name: missing_identifier})
    rows_before = read_database()

    response = send_request(client, route, {**records, name: identifier})

    assert (response.status_code, response.getvalue()) == (
        expected.status_code,
        expected.getvalue(),
    )
    assert response.status_code in {400, 403, 404} or route.name.startswith("GET")
    assert read_database() == rows_before


def iterate_route_names(patterns):
    for pattern in patterns:
        if isinstance(pattern, URLResolver):
            yield from iterate_route_names(pattern.url_patterns)
            continue
        path = re.sub(r"<\w+:(\w+)>", r"{\1}", str(pattern.pattern))
        view_class = getattr(pattern.callback, "view_class", None)
        for method in ("get", "post", "put", "patch", "delete"):
            if hasattr(view_class, method) or (view_class is None and method == "get"):
                yield f"{method.upper()} /{path}"


def test_matrix_lists_every_route():
    route_names = set(iterate_route_names(get_resolver().url_patterns))

    assert route_names == {route.name for route in ROUTES} | UNSCOPED_ROUTES


@pytest.mark.parametrize("route", ROUTES, ids=describe_case)
def test_route_needs_a_token(anonymous_client, records, route):
    assert send_request(anonymous_client, route, records).status_code == 401


@pytest.mark.parametrize(("route", "role"), ALLOWED_CASES, ids=describe_case)
def test_listed_role_is_allowed(clients, records, route, role):
    response = send_request(clients[role], route, records)

    assert response.status_code < 300, response.content


@pytest.mark.parametrize(("route", "role"), FORBIDDEN_CASES, ids=describe_case)
def test_other_role_is_refused(clients, records, route, role):
    rows_before = read_database()

    response = send_request(clients[role], route, records)

    assert response.status_code == 403
    assert read_database() == rows_before


@pytest.mark.parametrize(("route", "role", "name"), FOREIGN_CASES, ids=describe_case)
def test_another_organisations_record_looks_missing(clients, records, outsider, route, role, name):
    foreign_records = create_records(outsider, MemberFactory(organisation=outsider.organisation))

    assert_record_is_treated_as_missing(clients[role], route, records, name, foreign_records[name])


@pytest.mark.parametrize(("route", "name"), TEAMMATE_CASES, ids=describe_case)
def test_teammates_record_looks_missing_to_a_representative(clients, records, admin, route, name):
    teammate = MemberFactory(organisation=admin.organisation, role=Role.REP)
    teammate_records = create_records(admin, teammate)

    assert_record_is_treated_as_missing(
        clients["rep"], route, records, name, teammate_records[name]
    )


@pytest.mark.parametrize(
    "route",
    [route for route in ROUTES if route.name.startswith("GET") and "{" not in route.name],
    ids=describe_case,
)
def test_unfiltered_list_holds_no_foreign_record(records, outsider, route):
    body = create_client(outsider).get(route.name.split()[1]).getvalue().decode()

    assert [name for name, identifier in records.items() if identifier in body] == []
