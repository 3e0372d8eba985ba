from datetime import timedelta

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from leadline.meetings.models import MEETING_DURATION, Meeting, MeetingCreator
from tests.factories.leads import LeadFactory
from tests.factories.organisations import MemberFactory, OrganisationFactory


class MeetingFactory(DjangoModelFactory):
    """Pass `rep`, `lead` or both; the other is created in the same organisation."""

    class Meta:
        model = Meeting

    organisation = factory.SubFactory(OrganisationFactory)
    rep = factory.SubFactory(MemberFactory, organisation=factory.SelfAttribute("..organisation"))
    lead = factory.SubFactory(LeadFactory, organisation=factory.SelfAttribute("..organisation"))
    starts_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=1))
    ends_at = factory.LazyAttribute(lambda meeting: meeting.starts_at + MEETING_DURATION)
    created_by = MeetingCreator.USER

    @classmethod
    def create(cls, **fields):
        if participant := fields.get("rep") or fields.get("lead"):
            fields.setdefault("organisation", participant.organisation)
        return super().create(**fields)
