import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from leadline.leads.models import DoNotCallEntry, DoNotCallReason, Lead, LeadSource
from tests.factories.organisations import OrganisationFactory


class LeadFactory(DjangoModelFactory):
    """A lead in New York who has consented. Pass `consented_at=None` for one who has not."""

    class Meta:
        model = Lead

    organisation = factory.SubFactory(OrganisationFactory)
    name = factory.Sequence(lambda index: f"Lead {index}")
    phone = factory.Sequence(lambda index: f"+1212{5560000 + index}")
    source = LeadSource.WEB_FORM
    consented_at = factory.LazyFunction(timezone.now)


class DoNotCallEntryFactory(DjangoModelFactory):
    class Meta:
        model = DoNotCallEntry

    organisation = factory.SubFactory(OrganisationFactory)
    phone = factory.Sequence(lambda index: f"+1718555{index:04d}")
    reason = DoNotCallReason.OPTED_OUT
