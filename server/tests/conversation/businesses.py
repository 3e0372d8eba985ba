"""Three fictional businesses, each with a questionnaire and knowledge files."""

from dataclasses import dataclass

from leadline.conversation.configuration import AnswerType, CallConfiguration, Question
from leadline.conversation.retrieval import KnowledgeIndex, split_passages


@dataclass(frozen=True)
class Business:
    configuration: CallConfiguration
    knowledge: KnowledgeIndex


def create_index(texts_by_file_name):
    return KnowledgeIndex({name: split_passages(text) for name, text in texts_by_file_name.items()})


SOLAR = Business(
    CallConfiguration(
        business_name="Brightfield Solar",
        agent_name="Ava",
        time_zone="America/Los_Angeles",
        greeting="Hi, I'm Ava from Brightfield Solar. You asked about solar on our website.",
        lead_name="Nora Feld",
        questions=(
            Question("home", "Do you own your home?", AnswerType.YES_NO, True, True, "yes"),
            Question(
                "bill",
                "Roughly what's your monthly power bill?",
                AnswerType.NUMBER,
                True,
                True,
                "at least 100",
            ),
            Question("roof", "How old is your roof?", AnswerType.NUMBER),
            Question("timeline", "When would you like to install?", qualifying=True),
        ),
    ),
    create_index(
        {
            "Warranty terms.pdf": (
                "How long is the warranty?\nPanels are covered for 25 years and batteries for 10."
            ),
            "Pricing.txt": (
                "How much does a system cost?\n"
                "A typical system costs $14,000 before incentives.\n\n"
                "Do you offer financing?\nWe offer financing with no money down.\n\n"
                "How long does installation take?\nInstallation takes one or two days."
            ),
        }
    ),
)

DENTAL = Business(
    CallConfiguration(
        business_name="Maple Street Dental",
        agent_name="Noor",
        time_zone="America/New_York",
        questions=(
            Question("need", "What do you need help with?", required=True, qualifying=True),
            Question("new", "Are you a new patient?", AnswerType.YES_NO),
            Question("insurance", "Do you have dental insurance?", AnswerType.YES_NO, True, True),
        ),
    ),
    create_index(
        {
            "Patient guide.docx": (
                "What are your opening hours?\nWe are open Monday to Friday from 8 to 5.\n\n"
                "Is there parking?\nFree parking is behind the building.\n\n"
                "How much is a cleaning?\nA cleaning costs $95."
            )
        }
    ),
)

PAYROLL = Business(
    CallConfiguration(
        business_name="Tallybook",
        agent_name="Miles",
        time_zone="Europe/London",
        region="GB",
        lead_name="Priya Nair",
        transfer_rules="When qualified\nAsks about discounts or contracts",
        questions=(
            Question(
                "staff", "How many employees do you have?", AnswerType.NUMBER, True, True, "10+"
            ),
            Question("tool", "What do you use for payroll today?"),
            Question("decider", "Are you the decision maker?", AnswerType.YES_NO, True, True),
        ),
    ),
    create_index(
        {
            "Product FAQ.txt": (
                "Is there a free trial?\nEvery plan starts with a 30-day free trial.\n\n"
                "Does it integrate with Xero?\nTallybook integrates with Xero and QuickBooks."
            )
        }
    ),
)

# Created with only the defaults, so every question has the answer type text.
MOVERS = Business(
    CallConfiguration(
        business_name="Two Rivers Moving",
        agent_name="Jo",
        time_zone="America/Denver",
        lead_name="Maria Lopez",
        questions=(
            Question("destination", "Where are you moving to?"),
            Question("date", "When are you moving?"),
            Question("packing", "Do you need packing?"),
        ),
    ),
    create_index({}),
)

# Accepts the call and answers each of SOLAR's questions, which leads to the meeting offer.
SOLAR_ANSWERS = ("Yes", "I do", "About 180 dollars", "Ten years", "In the spring")
