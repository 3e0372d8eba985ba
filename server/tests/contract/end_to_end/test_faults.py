import asyncio
import subprocess
import sys

import pytest

from tests.contract.end_to_end.business import create_business, list_lines, speak_phrase
from tests.contract.end_to_end.conversations import answer_form_call
from tests.contract.end_to_end.phrases import Phrase
from tests.contract.end_to_end.stack import COMMANDS, SERVER_DIRECTORY
from tests.contract.harness.asterisk import disconnect_trunk

pytestmark = [pytest.mark.contract, pytest.mark.django_db]


async def test_dead_trunk_uses_no_attempt(stack, asterisk_pair):
    business = await create_business(stack, carrier=None)

    with disconnect_trunk(*asterisk_pair):
        await business.post_form()
        call = await business.wait_for_call_end()
        lead = await business.get_lead()

    assert (call["status"], lead["attempts"], lead["stage"]) == ("failed", 0, "new")
    assert lead["nextCallAt"] is not None


async def test_killed_gateway_is_reconciled_without_a_second_dial(stack, business):
    customer = await answer_form_call(business)
    await business.wait_for_call(lambda call: call["status"] == "in_progress")

    stack.kill_process("gateway")
    stack.start_process("gateway")

    await customer.wait_for_hang_up()
    call = await business.wait_for_call(lambda call: call["recordingStatus"] == "ready")
    assert (call["status"], call["isLive"]) == ("failed", False)
    assert business.carrier.dialled_numbers.count(business.customer_number) == 1
    assert stack.asterisk.get_resource("channels") == []


async def test_failed_recogniser_gives_an_apology_and_a_transfer(stack, business):
    customer = await business.receive_call()
    await business.wait_for_prompt("can I help")
    stack.kill_process("recogniser")

    try:
        await speak_phrase(customer, Phrase.HELLO)
        await business.carrier.wait_for_call(business.representative_number)
        await customer.hang_up_call()
        call = await business.wait_for_call_end()
    finally:
        stack.start_process("recogniser")
        await asyncio.to_thread(stack.wait_until_ready)
    assert "technical problem" in " ".join(list_lines(call, "agent"))


def test_gateway_does_not_start_without_a_recogniser(stack):
    process = subprocess.run(
        [sys.executable, *COMMANDS["gateway"]],
        cwd=SERVER_DIRECTORY,
        env=stack.environment | {"RECOGNITION_URL": ""},
        capture_output=True,
        text=True,
        timeout=60,
    )

    assert process.returncode != 0
    assert "RECOGNITION_URL" in process.stderr
