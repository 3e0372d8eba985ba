"""Injects every fault, one after another, into a cluster that takes form posts and makes calls.

A step ends when its effect is observed, not after a fixed time, so a slow machine only takes
longer. Nothing is restarted except a process that a step killed.
"""

import contextlib
import json
import time
from dataclasses import dataclass

from websockets.exceptions import ConnectionClosed

from tests.support import wait_until
from tests.system.cluster import TIMEOUT_SEC
from tests.system.form_traffic import FormTraffic
from tests.system.proxy import Mode

BACKLOG_SIZE = 24
FRESH_LEAD_COUNT = 3
# The sockets of one process share a connection to Redis, so they must not time out in turn.
SOCKET_COUNT = 8
SOCKET_CLOSE_TIMEOUT_SEC = 30
# Longer than a call waits for the database, and than the connection timeout.
POSTGRES_HANG_SEC = 8


@dataclass(frozen=True)
class RedisOutage:
    """What the app and a form tool saw during one outage, and after it."""

    is_post_accepted: bool
    is_lead_listed: bool
    open_socket_count: int
    has_events_afterwards: bool


class FaultRun:
    def __init__(self, cluster):
        self.cluster = cluster
        self.booking_organisation = cluster.create_organisation("books_meeting")
        self.unanswered_organisation = cluster.create_organisation("no_answer")
        self.large_organisation = cluster.create_organisation("no_answer")
        self.small_organisation = cluster.create_organisation("no_answer")
        self.traffic = FormTraffic(
            cluster, [self.booking_organisation, *[self.unanswered_organisation] * 3]
        )
        self.large_backlog = self.create_backlog(self.large_organisation, BACKLOG_SIZE)
        self.small_backlog = self.create_backlog(self.small_organisation, 1)
        self.fresh_phones = [self.traffic.create_phone() for _ in range(FRESH_LEAD_COUNT)]
        self.redis_outages = {}

    def inject_faults(self):
        with self.traffic:
            self.kill_first_processes()
            self.cut_redis(Mode.RESET, self.release_backlogs)
            self.wait_for_backlogs()
            self.cut_postgres(Mode.RESET)
            self.cut_smtp(Mode.RESET)
            self.cut_redis(Mode.HANG)
            self.cut_postgres(Mode.HANG)
            self.kill_second_processes()
        self.wait_for_pending_work()

    def create_backlog(self, organisation, lead_count):
        """Return the numbers of new leads that have no consent, and so no planned call, yet."""
        phones = [self.traffic.create_phone() for _ in range(lead_count)]
        for phone in phones:
            self.cluster.fetch_json(
                "POST", "/leads", organisation=organisation, json={"phone": phone}
            )
        return phones

    def release_backlogs(self):
        """Post fresh leads, and give the backlogs a retry that was due an hour before them."""
        for phone in self.fresh_phones:
            self.traffic.post_form(self.large_organisation, phone)
        self.cluster.database.execute(
            "UPDATE leads_lead SET consented_at = now(), call_priority = 1,"
            " next_call_at = now() - interval '1 hour' WHERE phone = ANY(%s)",
            [self.large_backlog + self.small_backlog],
        )

    def wait_for_backlogs(self):
        """The next fault would interrupt the scheduler, and so change the order of the calls."""
        for phone in self.large_backlog + self.small_backlog:
            self.wait_for_row("SELECT 1 FROM calls_call WHERE phone = %s", phone)

    def kill_first_processes(self):
        self.wait_for_row(
            "SELECT 1 FROM calls_call WHERE status = 'in_progress' AND gateway_id <> 'gateway-2'"
        )
        names = ["gateway-1", "web-1", "worker-1", "beat"]
        self.cluster.kill_processes(*names)
        self.cluster.start_processes(*names)
        self.cluster.wait_for_apis()
        self.wait_for_new_meeting()

    def kill_second_processes(self):
        """Leave the work to the first processes, which have been through every outage."""
        with self.cluster.smtp_proxy.cut_connections(Mode.HANG):
            self.wait_for_failed_delivery()
            self.wait_for_row(
                "SELECT 1 FROM calls_call WHERE ended_at IS NULL AND gateway_id = 'gateway-2'"
            )
            self.cluster.kill_processes("gateway-2", "web-2", "worker-2")
        self.cluster.start_processes("gateway-2", "web-2")
        self.wait_for_new_meeting()
        self.cluster.start_processes("worker-2")

    def cut_redis(self, mode, during_outage=lambda: None):
        cluster, organisation = self.cluster, self.unanswered_organisation
        phone = self.traffic.create_phone()
        with contextlib.ExitStack() as stack:
            sockets = [
                stack.enter_context(cluster.open_socket(organisation, "web-1"))
                for _ in range(SOCKET_COUNT)
            ]
            log_size = len(cluster.processes.read_log("beat"))
            stack.enter_context(cluster.redis_proxy.cut_connections(mode))
            is_post_accepted = self.traffic.post_form(organisation, phone)
            page = cluster.send_request(
                "GET", "/leads", organisation=organisation, params={"search": phone}
            )
            open_socket_count = count_open_sockets(sockets)
            # Beat logs only failures. By its next tick, no sweep from before the outage is left.
            wait_until(lambda: len(cluster.processes.read_log("beat")) > log_size, TIMEOUT_SEC)
            during_outage()
        self.redis_outages[mode] = RedisOutage(
            is_post_accepted=is_post_accepted,
            is_lead_listed=[lead["phone"] for lead in page.json()["results"]] == [phone],
            open_socket_count=open_socket_count,
            has_events_afterwards=all(map(self.has_live_events, cluster.api_ports)),
        )
        self.wait_for_row(
            "SELECT 1 FROM calls_call WHERE phone = %s AND ended_at IS NOT NULL", phone
        )

    def has_live_events(self, api_name):
        with (
            contextlib.suppress(TimeoutError),
            self.cluster.open_socket(self.unanswered_organisation, api_name) as socket,
        ):
            return "type" in json.loads(socket.recv(TIMEOUT_SEC))
        return False

    def cut_postgres(self, mode):
        """The outage lasts until one post is refused or, if it blocks, abandoned."""
        timeout_sec = TIMEOUT_SEC if mode == Mode.RESET else POSTGRES_HANG_SEC
        self.wait_for_row("SELECT 1 FROM calls_call WHERE status = 'in_progress'")
        with self.cluster.postgres_proxy.cut_connections(mode):
            phone = self.traffic.create_phone()
            self.traffic.post_form(self.unanswered_organisation, phone, timeout=timeout_sec)
        self.cluster.wait_for_apis()

    def cut_smtp(self, mode):
        with self.cluster.smtp_proxy.cut_connections(mode):
            self.wait_for_failed_delivery()

    def wait_for_failed_delivery(self):
        query = (
            "SELECT sum(attempt_count - (status = 'sent')::int) AS failure_count"
            " FROM notifications_outboxmessage WHERE channel = 'email'"
        )
        [before] = self.cluster.fetch_rows(query)
        wait_until(lambda: self.cluster.fetch_rows(query) != [before], TIMEOUT_SEC)

    def wait_for_new_meeting(self):
        """Wait until a call that is not queued yet has booked a meeting."""
        self.wait_for_row(
            "SELECT 1 FROM meetings_meeting JOIN calls_call USING (lead_id)"
            " WHERE calls_call.created_at > %s",
            self.cluster.fetch_rows("SELECT now()")[0].now,
        )

    def wait_for_pending_work(self):
        """Return after the timeout too, so that a test names what is left."""
        query = (
            "SELECT 1 FROM leads_lead WHERE next_call_at <= now()"
            " UNION SELECT 1 FROM calls_call WHERE ended_at IS NULL"
            " UNION SELECT 1 FROM notifications_outboxmessage WHERE status = 'pending'"
        )
        with contextlib.suppress(AssertionError):
            wait_until(lambda: not self.cluster.fetch_rows(query), TIMEOUT_SEC)

    def wait_for_row(self, query, *parameters):
        wait_until(lambda: self.cluster.fetch_rows(query, *parameters), TIMEOUT_SEC)


def count_open_sockets(sockets):
    """Return how many of `sockets` the server has not closed within SOCKET_CLOSE_TIMEOUT_SEC."""
    deadline = time.monotonic() + SOCKET_CLOSE_TIMEOUT_SEC
    open_count = 0
    for socket in sockets:
        try:
            while True:
                socket.recv(max(deadline - time.monotonic(), 0))
        except TimeoutError:
            open_count += 1
        except ConnectionClosed:
            pass
    return open_count
