"""Starts the server's real processes, on a database and Redis prefix of their own."""

import contextlib
import os
import signal
import socket
import subprocess
import sys
import uuid
from pathlib import Path
from urllib.parse import urlsplit

import psycopg
import redis
from django.conf import settings

SERVER_DIRECTORY = Path(__file__).parents[2]
PROCFILE_PATH = SERVER_DIRECTORY.parent / "deploy" / "Procfile"


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def read_procfile():
    """Return each production command by its process type."""
    return dict(line.split(": ", 1) for line in PROCFILE_PATH.read_text().splitlines())


def get_database_url(database_name):
    address = urlsplit(os.environ["DATABASE_URL"])
    return f"{address.scheme}://{address.netloc}/{database_name}?{address.query}".rstrip("?")


@contextlib.contextmanager
def create_database():
    """Yield the URL of an empty database, and drop it afterwards."""
    name = f"test_leadline_{uuid.uuid4().hex}"
    with psycopg.connect(get_database_url("postgres"), autocommit=True) as server:
        server.execute(f"CREATE DATABASE {name}")
        try:
            yield get_database_url(name)
        finally:
            server.execute(f"DROP DATABASE {name} WITH (FORCE)")


@contextlib.contextmanager
def create_redis_prefix():
    """Yield an unused key prefix, and delete its keys afterwards."""
    prefix = f"leadline-test-{uuid.uuid4().hex}"
    try:
        yield prefix
    finally:
        with redis.Redis.from_url(settings.REDIS_URL) as client:
            for key in client.scan_iter(f"{prefix}*"):
                client.delete(key)


class ProcessGroup:
    """Runs shell commands in `directory`, each with its own log file, and kills them on exit."""

    def __init__(self, *, directory, environment, log_directory):
        self.directory = directory
        self.log_directory = log_directory
        self.processes = {}
        self.environment = {
            **{name: value for name, value in os.environ.items() if name.startswith("PG")},
            "PATH": f"{Path(sys.executable).parent}{os.pathsep}{os.environ['PATH']}",
            **environment,
        }

    def __enter__(self):
        return self

    def __exit__(self, *exception):
        for name in list(self.processes):
            self.kill_process(name)

    def run_command(self, command, **environment):
        """Run `command` to its end. A variable whose value is None is unset."""
        variables = {**self.environment, **environment}
        return subprocess.run(
            command,
            shell=True,
            cwd=self.directory,
            env={name: value for name, value in variables.items() if value is not None},
            capture_output=True,
            text=True,
            timeout=120,
        )

    def start_process(self, name, command, **environment):
        with (self.log_directory / f"{name}.log").open("a") as log_file:
            self.processes[name] = subprocess.Popen(
                f"exec {command}",
                shell=True,
                cwd=self.directory,
                env={**self.environment, **environment},
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )

    def kill_process(self, name):
        """Send SIGKILL to the process and its children."""
        process = self.processes.pop(name)
        with contextlib.suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()

    def read_log(self, name):
        return (self.log_directory / f"{name}.log").read_text()
