"""Starts Asterisk with the configuration in deploy/asterisk, and a second one as its carrier."""

import os
import shutil
import signal
import socket
import subprocess
from contextlib import contextmanager
from pathlib import Path
from string import Template

import httpx

from leadline.providers.asterisk.configuration import ARI_USERNAME
from tests.contract.harness.waiting import TIMEOUT_SEC
from tests.support import wait_until

DEPLOY_DIRECTORY = Path(__file__).parents[4] / "deploy" / "asterisk"
CARRIER_DIRECTORY = Path(__file__).parent / "carrier"
CACHE_DIRECTORY = Path(os.environ.get("XDG_CACHE_HOME", Path.home() / ".cache"))
ASTERISK_COMMAND = os.environ.get(
    "ASTERISK_COMMAND", CACHE_DIRECTORY / "leadline/asterisk/asterisk"
)

# The ports are fixed, because every run has a network namespace of its own.
ASTERISK_URL = "http://127.0.0.1:8088"
CARRIER_URL = "http://127.0.0.1:8089"
ASTERISK_PASSWORD = "ari-password"
TEMPLATE_VARIABLES = {
    "ASTERISK_PASSWORD": ASTERISK_PASSWORD,
    "SIP_TRUNK_HOST": "127.0.0.2",
    "SIP_TRUNK_PORT": "5070",
    "SIP_TRUNK_USERNAME": "account",
    "SIP_TRUNK_PASSWORD": "trunk-password",
}
STATE_DIRECTORY_NAMES = (
    "astvarlibdir",
    "astdbdir",
    "astkeydir",
    "astspooldir",
    "astrundir",
    "astlogdir",
    "astcachedir",
)


class AsteriskServer:
    """`directory` receives the configuration, the state and `console.log`."""

    def __init__(self, directory, url, override_directory=None):
        self.url = url
        self.directory = directory
        self.process = None
        self._command = shutil.which(ASTERISK_COMMAND)
        assert self._command, "Run .ci/install-asterisk, or set ASTERISK_COMMAND"
        self._write_configuration(override_directory)

    def start_server(self):
        interface_names = [name for _, name in socket.if_nameindex()]
        assert interface_names == ["lo"], "Start Asterisk through tests/contract/isolate"
        with (self.directory / "console.log").open("ab") as log:
            self.process = subprocess.Popen(
                [self._command, "-f", "-n", "-C", self.directory / "etc" / "asterisk.conf"],
                stdin=subprocess.DEVNULL,
                stdout=log,
                stderr=log,
            )
        wait_until(self._is_ready)

    def kill_server(self):
        self.process.kill()
        self.process.wait()

    def get_resource(self, path):
        response = httpx.get(
            f"{self.url}/ari/{path}", auth=(ARI_USERNAME, ASTERISK_PASSWORD), trust_env=False
        )
        return response.raise_for_status().json()

    def run_command(self, command):
        """Return the output of a command of Asterisk's console."""
        arguments = [self._command, "-C", self.directory / "etc" / "asterisk.conf", "-rx", command]
        return subprocess.check_output(arguments, text=True, timeout=TIMEOUT_SEC)

    def is_trunk_online(self):
        return self.get_resource("endpoints/PJSIP/trunk")["state"] == "online"

    def _is_ready(self):
        assert self.process.poll() is None, (self.directory / "console.log").read_text()
        try:
            return self.get_resource("channels") is not None
        except httpx.HTTPError:
            return False

    def _write_configuration(self, override_directory):
        etc_directory = shutil.copytree(DEPLOY_DIRECTORY, self.directory / "etc")
        (self.directory / "recording").mkdir()
        for template_path in etc_directory.glob("*.template"):
            text = Template(template_path.read_text()).substitute(TEMPLATE_VARIABLES)
            template_path.with_suffix("").write_text(text)
        if override_directory:
            (etc_directory / "modules.conf").rename(etc_directory / "leadline-modules.conf")
            shutil.copytree(override_directory, etc_directory, dirs_exist_ok=True)
        lines = [
            "[directories]",
            f"astetcdir => {etc_directory}",
            *(f"{name} => {self.directory}" for name in STATE_DIRECTORY_NAMES),
            # .ci/install-asterisk writes this file. An installed Asterisk needs none.
            f"#tryinclude {Path(self._command).with_name('directories.conf')}",
        ]
        (etc_directory / "asterisk.conf").write_text("\n".join(lines) + "\n")


@contextmanager
def run_asterisk_pair(directory):
    """Yield Leadline's Asterisk and the carrier's, once the trunk between them is up."""
    asterisk = AsteriskServer(directory / "asterisk", ASTERISK_URL)
    carrier = AsteriskServer(directory / "carrier", CARRIER_URL, CARRIER_DIRECTORY)
    try:
        carrier.start_server()
        asterisk.start_server()
        wait_for_trunk(asterisk)
        yield asterisk, carrier
    finally:
        for server in (asterisk, carrier):
            if server.process is not None:
                server.kill_server()


def wait_for_trunk(asterisk):
    asterisk.run_command("pjsip qualify trunk")
    wait_until(asterisk.is_trunk_online)


@contextmanager
def disconnect_trunk(asterisk, carrier):
    """Suspend the carrier for the block, which starts once Asterisk has noticed.

    A restarted carrier would miss a pending probe, whose timeout would fail a later test.
    """
    carrier.process.send_signal(signal.SIGSTOP)
    try:
        asterisk.run_command("pjsip qualify trunk")
        wait_until(lambda: not asterisk.is_trunk_online())
        yield
    finally:
        carrier.process.send_signal(signal.SIGCONT)
        wait_for_trunk(asterisk)
