"""An organisation that a test sets up and observes through the public API only."""

import asyncio
import itertools
import re
from io import StringIO

import httpx
from django.core.management import call_command
from django.db import connection

from leadline.providers.synthesis.flite import run_flite
from tests.contract.end_to_end.settings import CALLING_WINDOW
from tests.contract.end_to_end.stack import API_URL
from tests.contract.harness.waiting import TIMEOUT_SEC, wait_until

API_POLL_INTERVAL_SEC = 0.4
QUESTIONS = [
    {"text": "Do you own your home?", "answerType": "yes_no", "acceptedAnswer": "yes"},
    {
        "text": "What is your monthly bill?",
        "answerType": "number",
        "acceptedAnswer": "at least 100",
    },
]
business_indexes = itertools.count(10)


class Business:
    """One person, who administers it and takes its meetings and transfers."""

    def __init__(self, stack, carrier):
        index = next(business_indexes)
        self.stack = stack
        self.carrier = carrier
        self.email = f"owner{index}@example.com"
        self.number = f"+121255501{index}"
        self.customer_email = f"customer{index}@example.com"
        self.customer_number = f"+141555501{index}"
        self.representative_number = f"+191755501{index}"
        self.organisation = None
        self._client = httpx.AsyncClient(
            base_url=API_URL, timeout=TIMEOUT_SEC, headers={"Connection": "close"}, trust_env=False
        )
        self._answered_line_count = 0

    async def set_up_business(self):
        await self._sign_in()
        self.organisation = await self.send_request(
            "POST", "/organisations", name="Acme", timezone="UTC", businessHours=CALLING_WINDOW
        )
        await self.send_request("PATCH", "/me", transferPhone=self.representative_number)
        await asyncio.to_thread(self._assign_number)
        agent = await self.send_request(
            "POST", "/agents", name="Ava", phoneNumber=self.number, followUpDelayMin=0
        )
        await self.send_request("PUT", f"/agents/{agent['id']}/questions", questions=QUESTIONS)
        await self.send_request("PATCH", f"/agents/{agent['id']}", active=True)

    async def send_request(self, method, path, **body):
        response = await self._client.request(method, path, json=body or None)
        assert response.is_success, response.text
        return response.json() if response.content else None

    async def download_file(self, url):
        return (await self._client.get(url)).raise_for_status().content

    async def post_form(self):
        response = await self._client.post(
            f"/intake/{self.organisation['id']}",
            params={"secret": self.organisation["intakeSecret"]},
            data={"name": "Dana Lee", "phone": self.customer_number, "email": self.customer_email},
        )
        assert response.status_code == 200, response.text

    async def receive_call(self):
        """Return the phone of a customer who has called the business."""
        return await self.carrier.place_call(
            from_number=self.customer_number, to_number=self.number
        )

    async def list_results(self, path):
        return (await self.send_request("GET", path))["results"]

    async def get_lead(self):
        (lead,) = await self.list_results("/leads")
        return lead

    async def wait_for_call(self, condition):
        """Return the details of the business's first call, once they meet `condition`."""
        call = None

        async def is_condition_met():
            nonlocal call
            if calls := [call] if call else await self.list_results("/calls"):
                call = await self.send_request("GET", f"/calls/{calls[-1]['id']}")
            return call and condition(call)

        try:
            await wait_until(is_condition_met, interval_sec=API_POLL_INTERVAL_SEC)
        except AssertionError as error:
            error.add_note(f"The call was: {call}")
            raise
        return call

    async def wait_for_call_end(self):
        return await self.wait_for_call(lambda call: not call["isLive"])

    async def wait_for_prompt(self, pattern):
        """Return when the agent has finished a new line that matches `pattern`."""

        def has_prompt(call):
            new_lines = list_lines(call, "agent")[self._answered_line_count :]
            return any(re.search(pattern, line) for line in new_lines)

        call = await self.wait_for_call(has_prompt)
        self._answered_line_count = len(list_lines(call, "agent"))

    async def answer_prompts(self, phone, *exchanges):
        for pattern, phrase in exchanges:
            await self.wait_for_prompt(pattern)
            await speak_phrase(phone, phrase)

    async def _sign_in(self):
        await self.send_request("POST", "/auth/code", email=self.email)
        (message,) = await wait_until(lambda: self.stack.inbox.list_messages(self.email))
        code = re.search(r"\b\d{6}\b", message["Subject"]).group()
        account = await self.send_request("POST", "/auth/verify", email=self.email, code=code)
        self._client.headers["Authorization"] = f"Bearer {account['token']}"

    def _assign_number(self):
        try:
            call_command("phone_numbers", "assign", self.number, self.email, stdout=StringIO())
        finally:
            connection.close()


async def create_business(stack, carrier):
    business = Business(stack, carrier)
    await business.set_up_business()
    return business


async def speak_phrase(phone, phrase):
    await phone.play_audio(await asyncio.to_thread(run_flite, phrase, "rms"))


def list_lines(call, speaker):
    return [line["text"] for line in call["lines"] if line["speaker"] == speaker]
