"""Two months of leads, so that the dashboard's 30 days have a previous period to compare with."""

import asyncio
from dataclasses import replace
from datetime import datetime, timedelta
from random import Random

from django.utils import timezone

from dev.demo.calls import attach_recording, create_answered_call, create_call
from dev.demo.conversations import Conversation, play_conversation
from dev.demo.customers import add_answers, choose_scenario, iterate_contacts
from dev.demo.leads import apply_call_result, close_lead, create_lead, list_arrival_times
from dev.telephony.scenarios import SCENARIOS, Scenario
from leadline.agents.models import Agent
from leadline.conversation.configuration import Direction
from leadline.knowledge.selectors import load_knowledge_index
from leadline.leads.models import Lead, LeadSource, Stage
from leadline.meetings.models import MEETING_DURATION, Meeting, MeetingCreator, MeetingStatus
from leadline.organisations.models import Member, Role
from leadline.voice.call_configuration import build_agent_configuration

RECORDED_PERIOD = timedelta(days=3)
ANSWER_RATE = 0.7
RETRY_DELAY = timedelta(days=1)
SOURCE_WEIGHTS = {LeadSource.WEB_FORM: 75, LeadSource.INBOUND_CALL: 15, LeadSource.MANUAL: 10}
UNANSWERED_LEAD_AGES_MIN = (12, 95, 400, 1100)
FEATURED_CONTACT = ("Elena Marsh", "+16285550142")
FEATURED_LINE_SEC = 42


class HistoryGenerator:
    def __init__(self, agent: Agent) -> None:
        self.agent = agent
        self.organisation = agent.organisation
        self.configuration = build_agent_configuration(agent)
        self.knowledge = load_knowledge_index(agent.id)
        self.reps = list(self.organisation.members.filter(role=Role.REP).order_by("name"))
        self.booked_slots: set[tuple[Member, datetime]] = set()
        self.random = Random(7)
        self.now = timezone.now()

    def create_history(self) -> None:
        arrival_times = list_arrival_times(self.organisation.zone, self.now, self.random)
        contacts = iterate_contacts(self.random)
        for created_at, contact in zip(arrival_times, contacts, strict=False):
            [source] = self.random.choices(list(SOURCE_WEIGHTS), list(SOURCE_WEIGHTS.values()))
            owner = self.random.choice(self.reps)
            lead = create_lead(self.agent, contact, source=source, owner=owner, at=created_at)
            self.follow_up_lead(lead)
            close_lead(lead, self.now, self.random)
            lead.save()
        for age_min in UNANSWERED_LEAD_AGES_MIN:
            self.create_unanswered_lead(next(contacts), self.now - timedelta(minutes=age_min))
        self.create_featured_lead()

    def create_unanswered_lead(self, contact: tuple[str, str], created_at: datetime) -> None:
        owner = self.random.choice(self.reps)
        lead = create_lead(
            self.agent, contact, source=LeadSource.WEB_FORM, owner=owner, at=created_at
        )
        create_call(lead, created_at + timedelta(seconds=30))
        lead.first_call_delay_sec, lead.attempts = 30, 1
        lead.next_call_at = created_at + RETRY_DELAY
        lead.save()

    def create_featured_lead(self) -> None:
        """The latest call: recorded, transferred, and with a line at FEATURED_LINE_SEC."""
        created_at = self.now - timedelta(minutes=4)
        lead = create_lead(
            self.agent,
            FEATURED_CONTACT,
            source=LeadSource.WEB_FORM,
            owner=self.reps[0],
            at=created_at,
        )
        lead.first_call_delay_sec = 20
        scenario = add_answers(SCENARIOS["asks_for_person"], self.random, is_homeowner=True)
        self.hold_conversation(lead, created_at + timedelta(seconds=20), scenario, is_featured=True)
        lead.save()

    def follow_up_lead(self, lead: Lead) -> None:
        if lead.source == LeadSource.INBOUND_CALL:
            self.hold_conversation(lead, lead.created_at, choose_scenario(self.random))
            return
        lead.first_call_delay_sec = self.random.randint(10, 90)
        started_at = lead.created_at + timedelta(seconds=lead.first_call_delay_sec)
        while started_at < self.now and lead.attempts < self.agent.max_attempts:
            if self.random.random() < ANSWER_RATE:
                self.hold_conversation(lead, started_at, choose_scenario(self.random))
                return
            create_call(lead, started_at)
            lead.attempts += 1
            started_at += RETRY_DELAY
        if lead.attempts < self.agent.max_attempts:
            lead.next_call_at = started_at
        else:
            lead.stage = Stage.LOST

    def hold_conversation(
        self, lead: Lead, started_at: datetime, scenario: Scenario, *, is_featured: bool = False
    ) -> None:
        assert lead.owner is not None
        is_inbound = lead.source == LeadSource.INBOUND_CALL
        configuration = replace(
            self.configuration,
            lead_name=lead.name,
            direction=Direction.INBOUND if is_inbound else Direction.OUTBOUND,
        )
        conversation = Conversation(self.choose_slots(lead.owner, started_at), lead.owner.name)
        dialogue = asyncio.run(
            play_conversation(
                conversation,
                configuration=configuration,
                scenario=scenario,
                knowledge=self.knowledge,
                started_at=started_at,
            )
        )
        if is_featured:
            conversation.align_customer_line(FEATURED_LINE_SEC)
        call = create_answered_call(lead, started_at, conversation, dialogue)
        if self.now - started_at < RECORDED_PERIOD:
            attach_recording(call, conversation)
        apply_call_result(lead, call)
        if conversation.meeting_starts_at:
            self.create_meeting(lead, conversation.meeting_starts_at, booked_at=started_at)

    def choose_slots(self, rep: Member, after: datetime) -> tuple[datetime, ...]:
        schedule = self.organisation.schedule
        slots = [
            opens_at + index * MEETING_DURATION
            for opens_at, closes_at in schedule.iterate_intervals(
                after + timedelta(days=1), day_count=6
            )
            for index in range((closes_at - opens_at) // MEETING_DURATION)
        ]
        free_slots = [slot for slot in slots if (rep, slot) not in self.booked_slots]
        return tuple(sorted(self.random.sample(free_slots, 2)))

    def create_meeting(self, lead: Lead, starts_at: datetime, *, booked_at: datetime) -> None:
        assert lead.owner is not None
        self.booked_slots.add((lead.owner, starts_at))
        ends_at = starts_at + MEETING_DURATION
        status = MeetingStatus.COMPLETED if ends_at < self.now else MeetingStatus.CONFIRMED
        if self.random.random() < 0.08:
            status = MeetingStatus.CANCELLED
        else:
            lead.stage = Stage.MEETING_BOOKED
        Meeting.objects.create(
            organisation=self.organisation,
            lead=lead,
            rep=lead.owner,
            starts_at=starts_at,
            ends_at=ends_at,
            status=status,
            created_by=MeetingCreator.AGENT,
            created_at=booked_at,
        )
