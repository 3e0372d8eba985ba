"""Files through which the simulator's endpoints and every gateway's fake provider communicate."""

import json
import time
from pathlib import Path
from typing import Any
from uuid import UUID, uuid4

from django.conf import settings

from dev.telephony.scenarios import DEFAULT_SCENARIO_NAME

EVERY_CALL = "all"


def get_directory(name: str) -> Path:
    directory = Path(settings.FILE_STORAGE_DIRECTORY) / "simulator" / name
    directory.mkdir(parents=True, exist_ok=True)
    return directory


def write_record(path: Path, record: dict[str, Any]) -> None:
    """A reader never sees part of the file."""
    temporary_path = get_directory("temporary") / uuid4().hex
    temporary_path.write_text(json.dumps(record))
    temporary_path.replace(path)


def choose_scenario(target: str, name: str, *, repeat: bool = False) -> None:
    """Script the next call of `target`: an E.164 number, an organisation's ID or EVERY_CALL."""
    write_record(get_directory("scenarios") / target, {"name": name, "repeat": repeat})


def take_scenario_name(*targets: str) -> str:
    """Return the choice of the first of `targets` that has one, using it up unless it repeats."""
    for target in filter(None, (*targets, EVERY_CALL)):
        path = get_directory("scenarios") / target
        try:
            choice = json.loads(path.read_text())
            if not choice["repeat"]:
                path.unlink()
        except FileNotFoundError:
            continue
        return choice["name"]
    return DEFAULT_SCENARIO_NAME


def request_inbound_call(*, from_number: str, to_number: str, scenario_name: str) -> UUID:
    call_id = uuid4()
    record = {"from_number": from_number, "to_number": to_number, "scenario_name": scenario_name}
    write_record(get_directory("inbound") / str(call_id), record)
    return call_id


def take_inbound_calls() -> dict[UUID, dict[str, str]]:
    """Return the waiting requests by call ID. Of several gateways, one gets each request."""
    requests = {}
    for path in get_directory("inbound").iterdir():
        try:
            record = json.loads(path.read_text())
            path.unlink()
        except FileNotFoundError:
            continue
        requests[UUID(path.name)] = record
    return requests


def record_dial(call_id: UUID, *, from_number: str, to_number: str) -> None:
    dial = {"callId": str(call_id), "from": from_number, "to": to_number, "time": time.time()}
    with (get_directory("dials") / "dials.jsonl").open("a") as dial_log:
        dial_log.write(json.dumps(dial) + "\n")


def list_dials(to_number: str = "") -> list[dict[str, Any]]:
    """Return the dials of every gateway, oldest first, only those to `to_number` if given."""
    path = get_directory("dials") / "dials.jsonl"
    dials = map(json.loads, path.read_text().splitlines() if path.exists() else [])
    return [dial for dial in dials if to_number in ("", dial["to"])]
