"""The demo organisation, its team and its agent."""

from dataclasses import dataclass
from uuid import UUID

from django.utils import timezone

from leadline.accounts.models import User
from leadline.agents.models import Agent, AnswerType
from leadline.core.schedules import WEEKDAYS
from leadline.organisations.models import MemberStatus, Organisation, Role

DEMO_ORGANISATION_ID = UUID("7c1e5b0a-3d52-4c8e-9a41-6f2b8d90e317")
# Open at every hour, so that the demo calls and transfers whenever it is started.
ALL_DAY_HOURS = {day: ["00:00", "24:00"] for day in WEEKDAYS}
OFFICE_HOURS = {day: ["09:00", "17:00"] for day in WEEKDAYS[:5]}


@dataclass(frozen=True)
class DemoMember:
    name: str
    email: str
    role: Role
    transfer_phone: str = ""
    is_always_available: bool = False


DEMO_MEMBERS = [
    DemoMember("Maya Okafor", "maya@brightfield.example", Role.ADMIN),
    DemoMember("Grant Ellis", "grant@brightfield.example", Role.MANAGER),
    DemoMember("Daniel Reyes", "daniel@brightfield.example", Role.REP, "+14155550101", True),
    DemoMember("Priya Nair", "priya@brightfield.example", Role.REP, "+14155550102"),
    DemoMember("Tom Whitaker", "tom@brightfield.example", Role.REP, "+14155550103"),
]
DEMO_QUESTIONS = [
    ("Do you own your home?", AnswerType.YES_NO, "yes"),
    ("Roughly what's your monthly power bill?", AnswerType.NUMBER, "at least 100"),
    ("How old is your roof?", AnswerType.NUMBER, ""),
    ("When would you like to install?", AnswerType.TEXT, ""),
]


def create_demo_organisation() -> Organisation:
    organisation = Organisation.objects.create(
        id=DEMO_ORGANISATION_ID,
        name="Brightfield Solar",
        timezone="America/Los_Angeles",
        country="US",
        business_hours=OFFICE_HOURS,
    )
    for member in DEMO_MEMBERS:
        organisation.members.create(
            user=User.objects.get_or_create(email=member.email)[0],
            email=member.email,
            name=member.name,
            role=member.role,
            status=MemberStatus.ACTIVE,
            joined_at=timezone.now(),
            transfer_phone=member.transfer_phone,
            availability=ALL_DAY_HOURS if member.is_always_available else OFFICE_HOURS,
        )
    return organisation


def create_demo_agent(organisation: Organisation) -> Agent:
    agent = organisation.agents.create(
        name="Ava",
        voice="slt",
        instructions="Be warm and brief. Never promise a price before the site survey.",
        transfer_rules="Asks about financing",
        phone_number=organisation.phone_numbers.create(number="+14155550110"),
        follow_up_delay_min=0,
        call_window_respect=False,
        active=True,
    )
    for position, (text, answer_type, accepted_answer) in enumerate(DEMO_QUESTIONS):
        agent.questions.create(
            position=position, text=text, answer_type=answer_type, accepted_answer=accepted_answer
        )
    return agent
