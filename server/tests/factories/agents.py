import factory
from factory.django import DjangoModelFactory

from leadline.agents.models import Agent, AnswerType, Question
from tests.factories.organisations import OrganisationFactory, PhoneNumberFactory


class AgentFactory(DjangoModelFactory):
    class Meta:
        model = Agent

    organisation = factory.SubFactory(OrganisationFactory)
    name = "Ava"
    voice = "slt"
    active = True
    phone_number = factory.SubFactory(
        PhoneNumberFactory, organisation=factory.SelfAttribute("..organisation")
    )


class QuestionFactory(DjangoModelFactory):
    class Meta:
        model = Question

    agent = factory.SubFactory(AgentFactory)
    position = factory.LazyAttribute(lambda question: question.agent.questions.count())
    text = "Do you own your home?"
    answer_type = AnswerType.YES_NO
