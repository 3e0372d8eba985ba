"""Fictional customers: their names, numbers and answers."""

from collections.abc import Iterator
from dataclasses import replace
from itertools import product
from random import Random

from dev.telephony.scenarios import SCENARIOS, Scenario
from leadline.conversation.state import Topic

FIRST_NAMES = [
    "Aisha",
    "Amara",
    "Andre",
    "Bianca",
    "Caleb",
    "Carmen",
    "Colin",
    "Dana",
    "Diego",
    "Farah",
    "Felix",
    "Grace",
    "Hana",
    "Ian",
    "Ines",
    "Jamal",
    "Joanne",
    "Kenji",
    "Leo",
    "Lucia",
    "Marcus",
    "Mei",
    "Nora",
    "Omar",
    "Owen",
    "Rosa",
    "Samir",
    "Tessa",
    "Victor",
    "Wendy",
]
LAST_NAMES = [
    "Abara",
    "Adeyemi",
    "Bell",
    "Brandt",
    "Castillo",
    "Chen",
    "Duarte",
    "Feld",
    "Fischer",
    "Haddad",
    "Iyer",
    "Kowalski",
    "Larsen",
    "Lindqvist",
    "Moreau",
    "Nguyen",
    "Novak",
    "Osei",
    "Park",
    "Pike",
    "Prescott",
    "Rahman",
    "Romano",
    "Sato",
    "Vega",
]
AREA_CODES = ("408", "510", "650", "707", "925")
SCENARIO_WEIGHTS = {
    "books_meeting": 22,
    "asks_product_question": 10,
    "declines_meeting": 18,
    "asks_for_person": 16,
    "hangs_up": 12,
    "not_interested": 8,
    "opts_out": 2,
}
INSTALL_TIMES = ("Within the next three months.", "Next month.", "In the next 6 months.", "Soon.")


def iterate_contacts(random: Random) -> Iterator[tuple[str, str]]:
    """Yield distinct (name, phone) pairs, with numbers from the fictional 555-01xx range."""
    names = [f"{first} {last}" for first, last in product(FIRST_NAMES, LAST_NAMES)]
    phones = [f"+1{code}55501{index:02d}" for code, index in product(AREA_CODES, range(100))]
    random.shuffle(names)
    random.shuffle(phones)
    return zip(names, phones, strict=False)


def choose_scenario(random: Random) -> Scenario:
    [name] = random.choices(list(SCENARIO_WEIGHTS), list(SCENARIO_WEIGHTS.values()))
    return add_answers(SCENARIOS[name], random, is_homeowner=random.random() < 0.9)


def add_answers(scenario: Scenario, random: Random, *, is_homeowner: bool) -> Scenario:
    answers = [
        "Yes, it is my home." if is_homeowner else "No.",
        f"About ${random.randrange(120, 420, 10)} a month.",
        f"About {random.randint(2, 18)} years.",
        random.choice(INSTALL_TIMES),
    ]
    return replace(scenario, replies={Topic.QUESTION: answers, **scenario.replies})
