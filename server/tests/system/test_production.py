"""The Procfile's commands under production settings, in a copy of the server without dev/."""

import contextlib
import json
import re
import secrets
import shutil
from types import SimpleNamespace

import httpx
import pytest
from django.conf import settings
from websockets.sync.client import connect

from tests.support import wait_until
from tests.system.processes import (
    SERVER_DIRECTORY,
    ProcessGroup,
    create_database,
    create_redis_prefix,
    find_free_port,
    read_procfile,
)
from tests.system.smtp import run_smtp_server

pytestmark = pytest.mark.xdist_group("production")

COMMANDS = read_procfile()
REQUIRED_VARIABLES = [
    "SECRET_KEY",
    "PUBLIC_URL",
    "DATABASE_URL",
    "REDIS_URL",
    "EMAIL_URL",
    "DEFAULT_FROM_EMAIL",
    "FILE_STORAGE_DIRECTORY",
]
PROXY_HEADERS = {"Host": "api.leadline.example", "X-Forwarded-Proto": "https"}


def copy_production_files(directory):
    for package_name in ("config", "leadline"):
        shutil.copytree(SERVER_DIRECTORY / package_name, directory / package_name)
    shutil.copy(SERVER_DIRECTORY / "manage.py", directory)


@pytest.fixture(scope="module")
def production(tmp_path_factory):
    directory = tmp_path_factory.mktemp("production")
    copy_production_files(directory)
    api_port = find_free_port()
    with contextlib.ExitStack() as stack:
        smtp = stack.enter_context(run_smtp_server())
        environment = {
            "SECRET_KEY": secrets.token_urlsafe(50),
            "PUBLIC_URL": "https://api.leadline.example",
            "DATABASE_URL": stack.enter_context(create_database()),
            "REDIS_URL": settings.REDIS_URL,
            "REDIS_KEY_PREFIX": stack.enter_context(create_redis_prefix()),
            "EMAIL_URL": f"smtp://127.0.0.1:{smtp.port}",
            "DEFAULT_FROM_EMAIL": "no-reply@leadline.example",
            "FILE_STORAGE_DIRECTORY": str(directory / "files"),
            "PORT": str(api_port),
            "WORKER_CONCURRENCY": "1",
        }
        processes = stack.enter_context(
            ProcessGroup(directory=directory, environment=environment, log_directory=directory)
        )
        processes.run_command(COMMANDS["release"]).check_returncode()
        for name in ("web", "worker", "beat"):
            processes.start_process(name, COMMANDS[name])
        client = httpx.Client(
            base_url=f"http://127.0.0.1:{api_port}",
            transport=httpx.HTTPTransport(retries=8),
            headers=PROXY_HEADERS,
            timeout=30,
        )
        stack.enter_context(client).get("/ready").raise_for_status()
        yield SimpleNamespace(processes=processes, client=client, emails=smtp.handler.messages)


@pytest.fixture(scope="module")
def account(production):
    """An administrator who signed in with a code that arrived over SMTP."""
    client, email = production.client, "maya@example.com"
    client.post("/auth/code", json={"email": email})
    code = re.search(r"\d{6}", production.emails[-1]["Subject"]).group()
    token = client.post("/auth/verify", json={"email": email, "code": code}).json()["token"]
    headers = {"Authorization": f"Bearer {token}"}
    body = {"name": "Brightfield Solar", "timezone": "UTC", "businessHours": {}}
    organisation = client.post("/organisations", json=body, headers=headers).json()
    return SimpleNamespace(code=code, token=token, headers=headers, organisation=organisation)


def post_form(production, account):
    return production.client.post(
        f"/intake/{account.organisation['id']}",
        params={"secret": account.organisation["intakeSecret"]},
        json={"phone": "+14155550123"},
    )


def test_code_sent_over_smtp_signs_in(production, account):
    assert production.client.get("/me", headers=account.headers).json()["role"] == "admin"


def test_worker_sends_an_invitation(production, account):
    body = {"email": "daniel@example.com", "role": "rep"}

    production.client.post("/team", json=body, headers=account.headers)

    assert wait_until(lambda: any(email["To"] == body["email"] for email in production.emails))


def test_form_post_reaches_an_open_socket(production, account):
    with connect(f"ws://127.0.0.1:{production.client.base_url.port}/events") as socket:
        socket.send(json.dumps({"type": "authenticate", "token": account.token}))
        socket.recv(timeout=30)

        post_form(production, account)

        assert json.loads(socket.recv(timeout=30))["type"] == "lead.changed"


def test_log_is_json_without_credentials(production, account):
    post_form(production, account)

    log = production.processes.read_log("web")

    records = [json.loads(line) for line in log.splitlines() if not line.startswith("INFO:")]
    assert any((record.get("route") or "").startswith("intake/") for record in records)
    for credential in (account.code, account.token, account.organisation["intakeSecret"]):
        assert credential not in log


def test_plain_http_is_redirected(production):
    response = production.client.get("/me", headers={"X-Forwarded-Proto": "http"})

    assert response.headers["Location"] == "https://api.leadline.example/me"


def test_development_routes_do_not_exist(production):
    assert production.client.get("/dev/mailbox").status_code == 404


def test_deployment_check_is_clean(production):
    result = production.processes.run_command("python manage.py check --deploy --fail-level DEBUG")

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("variable", REQUIRED_VARIABLES)
def test_missing_variable_stops_start_up_and_is_named(production, variable):
    result = production.processes.run_command(COMMANDS["web"], **{variable: None})

    assert result.returncode != 0
    assert variable in result.stderr.splitlines()[-1]


def test_gateway_without_telephony_settings_stops_and_names_a_variable(production):
    result = production.processes.run_command(COMMANDS["gateway"])

    assert result.returncode != 0
    assert re.search(r"(ASTERISK|RECOGNITION)_[A-Z_]+", result.stderr.splitlines()[-1])
