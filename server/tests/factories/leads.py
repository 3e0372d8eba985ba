import factory
from factory.django import DjangoModelFactory

from leadline.leads.models import Lead, LeadSource
from tests.factories.organisations import OrganisationFactory


class LeadFactory(DjangoModelFactory):
    class Meta:
        model = Lead

    organisation = factory.SubFactory(OrganisationFactory)
    name = factory.Sequence(lambda index: f"Lead {index}")
    phone = factory.Sequence(lambda index: f"+1212555{index:04d}")
    source = LeadSource.WEB_FORM
