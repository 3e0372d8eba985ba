"""The real connection under the real runner, dialogue and database."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from contextlib import asynccontextmanager
from uuid import uuid4

import pytest
from django.db import connections

from leadline.calls.models import Answer, TranscriptLine
from leadline.conversation.phrases import Phrase
from leadline.conversation.state import Topic
from leadline.leads.models import DoNotCallEntry
from leadline.meetings.models import Meeting
from leadline.notifications.tasks import deliver_due_messages
from leadline.providers.telephony import InboundCall
from leadline.voice.call_setup import set_up_inbound_call
from leadline.voice.database import WriteQueue
from leadline.voice.runner import CallRunner
from tests.factories.agents import QuestionFactory
from tests.factories.leads import LeadFactory
from tests.meetings.support import list_emails
from tests.voice.turns.line import Line

pytestmark = pytest.mark.django_db(transaction=True)

REPLIES_UNTIL_QUESTION = ("i'm interested in solar panels", "sam taylor")
REPLIES_UNTIL_CONFIRMATION = (*REPLIES_UNTIL_QUESTION, "yes", "yes please", "the first one")


class BlockingDatabase:
    """Holds the event loop during a query, so that no virtual time passes."""

    def __init__(self, executor):
        self.executor = executor

    async def run_once(self, function, *arguments, **options):
        return self.executor.submit(function, *arguments, **options).result()

    run_until_done = run_once


class Conversation:
    def __init__(self, line, runner):
        self.line = line
        self.runner = runner
        self.task = asyncio.create_task(runner.run_conversation(on_transfer=None))

    async def wait_for_agent(self):
        await asyncio.sleep(2)
        await self.line.media.is_drained.wait()
        await asyncio.sleep(0.2)

    async def give_replies(self, *texts):
        for text in texts:
            await self.wait_for_agent()
            await self.line.say_words(text)

    def delay_next_reply(self, delay_sec):
        dialogue = self.runner.dialogue

        async def prepare_turn(event):
            del dialogue.prepare_turn
            await asyncio.sleep(delay_sec)
            return await dialogue.prepare_turn(event)

        dialogue.prepare_turn = prepare_turn

    def list_agent_lines(self):
        return [line.text for line in self.runner.transcript.lines if line.speaker == "agent"]


@pytest.fixture
def database():
    with ThreadPoolExecutor(1) as executor:
        yield BlockingDatabase(executor)
        executor.submit(connections.close_all)


@pytest.fixture
def lead(organisation, rep):
    return LeadFactory(organisation=organisation, owner=rep, name="", email="sam@example.com")


@pytest.fixture
def setup(agent, lead):
    QuestionFactory(agent=agent)
    inbound_call = InboundCall(uuid4(), lead.phone, agent.phone_number.number)
    return set_up_inbound_call(inbound_call, gateway_id="test")


@pytest.fixture
def answer_call(setup, database):
    @asynccontextmanager
    async def hold_conversation():
        writes = WriteQueue(database)
        async with Line().answer_call(record_events=False) as line:
            runner = CallRunner(
                setup, line.connection, provider=None, database=database, writes=writes
            )
            conversation = Conversation(line, runner)
            yield conversation
            line.media.hang_up()
            await conversation.task
        await writes.wait_until_idle()
        await runner.transcript.writes.wait_until_idle()

    return hold_conversation


async def test_150_ms_no_is_stored_as_the_answer(answer_call, database):
    async with answer_call() as call:
        await call.give_replies(*REPLIES_UNTIL_QUESTION)
        await call.wait_for_agent()

        await call.line.say_words("no", duration_ms=150, silence_ms=1000)

    assert (await database.run_once(Answer.objects.get)).value == "No"


async def test_agent_prompts_again_after_a_cough(answer_call):
    async with answer_call() as call:
        await call.give_replies(*REPLIES_UNTIL_QUESTION, "")

        await asyncio.sleep(12)

    assert sum("Do you own your home?" in text for text in call.list_agent_lines()) == 2


async def test_backchannel_gets_no_reply(answer_call):
    async with answer_call() as call:
        await asyncio.sleep(1)

        await call.line.say_words("uh-huh")

        await call.wait_for_agent()
    assert [line.speaker for line in call.runner.transcript.lines] == ["agent"]


async def test_interrupted_opening_still_discloses_the_ai_and_the_recording(answer_call):
    async with answer_call() as call:
        await asyncio.sleep(0.5)

        await call.line.say_words("hello is anybody there")

        await call.wait_for_agent()
    heard_text = " ".join(call.list_agent_lines())
    assert "an AI assistant" in heard_text
    assert Phrase.RECORDING_NOTICE.value[0] in heard_text


async def test_words_that_cut_off_an_unheard_question_are_not_its_answer(answer_call, database):
    async with answer_call() as call:
        await call.give_replies(*REPLIES_UNTIL_QUESTION)
        await asyncio.sleep(0.7)

        await call.line.say_words("no middle name")

        await call.wait_for_agent()
    assert not await database.run_once(Answer.objects.exists)
    assert call.list_agent_lines()[-1] == "Do you own your home?"


async def test_turn_spoken_while_the_reply_is_computed_is_not_its_answer(answer_call, database):
    async with answer_call() as call:
        await call.give_replies(REPLIES_UNTIL_QUESTION[0])
        await call.wait_for_agent()
        call.delay_next_reply(3)
        await call.line.say_words("sam taylor", silence_ms=700)

        await call.line.say_words("yes", silence_ms=2000)

        await call.wait_for_agent()
    assert not await database.run_once(Answer.objects.exists)
    assert " ".join(call.list_agent_lines()).count("Do you own your home?") == 1


async def test_slow_reply_is_not_followed_by_a_silence_prompt(answer_call):
    async with answer_call() as call:
        await call.give_replies(REPLIES_UNTIL_QUESTION[0])
        await call.wait_for_agent()
        call.delay_next_reply(9)

        await call.line.say_words("sam taylor", silence_ms=9000)

        await call.wait_for_agent()
    assert Phrase.SILENCE.value[0] not in " ".join(call.list_agent_lines())


async def test_answer_that_cuts_off_the_end_of_a_question_is_stored(answer_call, database):
    async with answer_call() as call:
        await call.give_replies(*REPLIES_UNTIL_QUESTION)
        await asyncio.sleep(1)
        await asyncio.sleep(call.line.media.queued_ms / 1000 - 0.5)

        await call.line.say_words("no", silence_ms=1000)

    assert (await database.run_once(Answer.objects.get)).value == "No"


async def test_interrupted_booking_confirmation_gives_one_meeting_and_one_email(
    answer_call, database, lead, mailoutbox
):
    async with answer_call() as call:
        await call.give_replies(*REPLIES_UNTIL_CONFIRMATION, "yes")
        await asyncio.sleep(1.5)
        assert call.runner.dialogue.state.meeting_at

        await call.line.say_words("yes book that one")

        await call.wait_for_agent()
    await database.run_once(deliver_due_messages)
    assert await database.run_once(Meeting.objects.count) == 1
    assert len(list_emails(mailoutbox, lead.email)) == 1


async def test_bye_during_the_goodbye_ends_the_call_once(answer_call):
    async with answer_call() as call:
        await call.give_replies("i'm not interested")
        await asyncio.sleep(1)
        assert call.runner.dialogue.state.topic == Topic.ENDED

        await call.line.say_words("bye")

        await call.task
    assert len(call.list_agent_lines()) == 2


async def test_opt_out_that_outlasts_the_goodbye_is_recorded(answer_call, database, lead):
    async with answer_call() as call:
        await call.give_replies("i'm not interested")
        await asyncio.sleep(1)
        await asyncio.sleep(call.line.media.queued_ms / 1000 - 0.5)

        await call.line.say_words("and never call me again", duration_ms=1500, silence_ms=1000)

    assert (await database.run_once(DoNotCallEntry.objects.get)).phone == lead.phone


@pytest.mark.parametrize("engine", ["recogniser", "synthesiser"])
async def test_speech_fault_gives_an_apology_and_a_callback(answer_call, engine):
    async with answer_call() as call:
        await call.give_replies(REPLIES_UNTIL_QUESTION[0])
        await call.wait_for_agent()
        getattr(call.line, engine).failure = "error"

        await call.line.say_words("sam taylor")

        await call.task
    assert Phrase.SPEECH_FAULT.value[0] in " ".join(call.list_agent_lines())
    assert call.runner.build_ending().has_callback


async def test_latency_is_stored_with_the_reply(answer_call, database):
    async with answer_call() as call:
        await call.give_replies(*REPLIES_UNTIL_QUESTION, "yes")
        await call.wait_for_agent()

    last_line = await database.run_once(TranscriptLine.objects.latest, "position")
    assert last_line.latency_ms["total"] == pytest.approx(350, abs=20)


async def test_hang_up_during_a_reply_leaves_no_task(answer_call):
    async with answer_call() as call:
        await call.give_replies(*REPLIES_UNTIL_QUESTION)
        await asyncio.sleep(1)
        await call.line.say_words("and")

    # The prompts that the call queued are still synthesised for later calls.
    await asyncio.sleep(60)
    assert asyncio.all_tasks() == {asyncio.current_task()}
