"""Two of each Procfile process and one beat, which reach every service through a proxy."""

import contextlib
import json
import re
from dataclasses import dataclass, field
from urllib.parse import quote, urlsplit
from uuid import uuid4

import httpx
import psycopg
from django.conf import settings
from psycopg.rows import namedtuple_row
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from leadline.core.schedules import WEEKDAYS
from tests.support import wait_until
from tests.system.processes import (
    SERVER_DIRECTORY,
    ProcessGroup,
    create_database,
    create_redis_prefix,
    find_free_port,
    read_procfile,
)
from tests.system.proxy import TcpProxy
from tests.system.smtp import run_smtp_server

COMMANDS = read_procfile()
PROCESS_NAMES = ["web-1", "web-2", "worker-1", "worker-2", "gateway-1", "gateway-2", "beat"]
ADMIN_EMAIL = "maya@example.com"
TIMEOUT_SEC = 120
# The app's own timeout.
REQUEST_TIMEOUT_SEC = 15


@dataclass
class Cluster:
    """`database` is a direct connection, which no outage affects."""

    processes: ProcessGroup
    database: psycopg.Connection
    postgres_proxy: TcpProxy
    redis_proxy: TcpProxy
    smtp_proxy: TcpProxy
    emails: list
    client: httpx.Client
    api_ports: dict = field(default_factory=dict)
    token: str = ""

    def start_processes(self, *names):
        for name in names:
            process_type, port = name.partition("-")[0], find_free_port()
            if process_type == "web":
                self.api_ports[name] = port
            # A restarted gateway-2 ends its own calls. Those of gateway-1 have to expire.
            gateway_id = uuid4().hex if name == "gateway-1" else name
            self.processes.start_process(
                name, COMMANDS[process_type], PORT=str(port), GATEWAY_ID=gateway_id
            )

    def kill_processes(self, *names):
        for name in names:
            self.processes.kill_process(name)

    def wait_for_apis(self):
        wait_until(lambda: all(map(self.is_api_ready, self.api_ports)), TIMEOUT_SEC)

    def is_api_ready(self, api_name):
        with contextlib.suppress(httpx.TransportError):
            return self.send_request("GET", "/ready", api_name=api_name).is_success
        return False

    def send_request(self, method, path, *, api_name="web-1", organisation=None, **options):
        headers = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        if organisation:
            headers["X-Organisation-Id"] = organisation["id"]
        url = f"http://127.0.0.1:{self.api_ports[api_name]}{path}"
        return self.client.request(method, url, headers=headers, **options)

    def fetch_json(self, method, path, **options):
        response = self.send_request(method, path, timeout=TIMEOUT_SEC, **options)
        return response.raise_for_status().json() if response.content else None

    def fetch_rows(self, query, *parameters):
        return self.database.execute(query, parameters).fetchall()

    def sign_in(self):
        self.fetch_json("POST", "/auth/code", json={"email": ADMIN_EMAIL})
        code = re.search(r"\d{6}", self.emails[-1]["Subject"]).group()
        body = {"email": ADMIN_EMAIL, "code": code}
        self.token = self.fetch_json("POST", "/auth/verify", json=body)["token"]

    def create_organisation(self, scenario_name):
        """Return an organisation that calls its leads at once. Each plays `scenario_name`."""
        hours = {day: ["00:00", "24:00"] for day in WEEKDAYS}
        body = {"name": "Brightfield Solar", "timezone": "America/New_York", "businessHours": hours}
        organisation = self.fetch_json("POST", "/organisations", json=body)
        numbers = self.fetch_json("GET", "/phone-numbers", organisation=organisation)["results"]
        agent = {
            "name": "Ava",
            "active": True,
            "followUpDelayMin": 0,
            "phoneNumber": numbers[0]["number"],
        }
        self.fetch_json("POST", "/agents", organisation=organisation, json=agent)
        script = {"scenario": scenario_name, "organisationId": organisation["id"], "repeat": True}
        self.fetch_json("POST", "/dev/scenarios", json=script)
        return organisation

    def open_socket(self, organisation, api_name):
        """Return an authenticated socket, connecting again as the app does if one is closed."""
        credentials = {"token": self.token, "organisationId": organisation["id"]}
        url = f"ws://127.0.0.1:{self.api_ports[api_name]}/events"

        def authenticate_socket():
            with contextlib.suppress(ConnectionClosed), contextlib.ExitStack() as stack:
                socket = stack.enter_context(connect(url, open_timeout=TIMEOUT_SEC))
                socket.send(json.dumps({"type": "authenticate", **credentials}))
                socket.recv(timeout=TIMEOUT_SEC)
                stack.pop_all()
                return socket
            return None

        return contextlib.closing(wait_until(authenticate_socket, TIMEOUT_SEC))


def get_postgres_address(connection):
    host, port = connection.info.host, connection.info.port
    return f"{host}/.s.PGSQL.{port}" if host.startswith("/") else (host, port)


def build_database_url(connection, port):
    info = connection.info
    credentials = f"{quote(info.user, safe='')}:{quote(info.password, safe='')}"
    return f"postgres://{credentials}@127.0.0.1:{port}/{info.dbname}"


def build_redis_url(port):
    address = urlsplit(settings.REDIS_URL)
    credentials, separator, _ = address.netloc.rpartition("@")
    return address._replace(netloc=f"{credentials}{separator}127.0.0.1:{port}").geturl()


@contextlib.contextmanager
def run_cluster(directory):
    """Yield a cluster with the fake telephony and a signed-in user. `directory` gets its logs."""
    with contextlib.ExitStack() as stack:
        enter = stack.enter_context
        database_url, redis_address = enter(create_database()), urlsplit(settings.REDIS_URL)
        database = enter(psycopg.connect(database_url, autocommit=True, row_factory=namedtuple_row))
        smtp = enter(run_smtp_server())
        postgres_proxy = enter(TcpProxy(get_postgres_address(database)))
        redis_proxy = enter(TcpProxy((redis_address.hostname, redis_address.port or 6379)))
        smtp_proxy = enter(TcpProxy(("127.0.0.1", smtp.port)))
        environment = {
            "DJANGO_SETTINGS_MODULE": "dev.settings",
            "DATABASE_URL": build_database_url(database, postgres_proxy.port),
            "REDIS_URL": build_redis_url(redis_proxy.port),
            "REDIS_KEY_PREFIX": enter(create_redis_prefix()),
            "EMAIL_URL": f"smtp://127.0.0.1:{smtp_proxy.port}",
            "FILE_STORAGE_DIRECTORY": str(directory / "files"),
            "LOG_LEVEL": "INFO",
            "WORKER_CONCURRENCY": "1",
            "CALL_CONCURRENCY_LIMIT": "8",
            "SIMULATOR_PACE": "0.05",
        }
        processes = enter(
            ProcessGroup(
                directory=SERVER_DIRECTORY, environment=environment, log_directory=directory
            )
        )
        processes.run_command(COMMANDS["release"], DATABASE_URL=database_url).check_returncode()
        cluster = Cluster(
            processes=processes,
            database=database,
            postgres_proxy=postgres_proxy,
            redis_proxy=redis_proxy,
            smtp_proxy=smtp_proxy,
            emails=smtp.handler.messages,
            client=enter(httpx.Client(timeout=REQUEST_TIMEOUT_SEC)),
        )
        cluster.start_processes(*PROCESS_NAMES)
        cluster.wait_for_apis()
        cluster.sign_in()
        yield cluster
