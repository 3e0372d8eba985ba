import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from leadline.accounts.models import User
from leadline.organisations.models import Member, MemberStatus, Organisation, PhoneNumber, Role

OFFICE_HOURS = {day: ["09:00", "17:00"] for day in ("mon", "tue", "wed", "thu", "fri")}


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")


class OrganisationFactory(DjangoModelFactory):
    class Meta:
        model = Organisation

    name = "Brightfield Solar"
    timezone = "America/New_York"
    country = "US"
    business_hours = factory.LazyFunction(OFFICE_HOURS.copy)


class MemberFactory(DjangoModelFactory):
    class Meta:
        model = Member

    organisation = factory.SubFactory(OrganisationFactory)
    user = factory.SubFactory(UserFactory)
    email = factory.SelfAttribute("user.email")
    name = factory.Sequence(lambda index: f"Member {index}")
    role = Role.REP
    status = MemberStatus.ACTIVE
    joined_at = factory.LazyFunction(timezone.now)
    availability = factory.SelfAttribute("organisation.business_hours")


class PhoneNumberFactory(DjangoModelFactory):
    class Meta:
        model = PhoneNumber

    organisation = factory.SubFactory(OrganisationFactory)
    number = factory.Sequence(lambda index: f"+1646555{index:04d}")
