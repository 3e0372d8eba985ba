"""Functions that tests of several apps share."""

import threading
import time
from concurrent.futures import ThreadPoolExecutor

from django.db import connection
from rest_framework.test import APIClient

from leadline.accounts.services import issue_token


def create_client(member):
    """Return an API client that is signed in as `member`."""
    client = APIClient()
    client.credentials(
        HTTP_AUTHORIZATION=f"Bearer {issue_token(member.user)}",
        HTTP_X_ORGANISATION_ID=str(member.organisation_id),
    )
    return client


def run_in_parallel(functions):
    """Start `functions` together, each on its own database connection, and return the results."""
    barrier = threading.Barrier(len(functions))

    def run_function(function):
        try:
            connection.ensure_connection()
            barrier.wait(timeout=30)
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def wait_until(condition, timeout_sec=30):
    """Return the first truthy result of `condition`, or fail after `timeout_sec`."""
    deadline = time.monotonic() + timeout_sec
    while not (result := condition()):
        assert time.monotonic() < deadline, f"Condition was not met within {timeout_sec} s"
        time.sleep(0.05)
    return result
