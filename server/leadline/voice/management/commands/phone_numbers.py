from argparse import ArgumentParser
from typing import Any
from uuid import UUID

import phonenumbers
from django.core.management.base import BaseCommand, CommandError
from django.db import transaction

from leadline.core.phones import normalise_phone
from leadline.notifications.events import publish_organisation_event
from leadline.organisations.models import MemberStatus, Organisation, PhoneNumber, Role


class Command(BaseCommand):
    help = "Assign the trunk's numbers to organisations. Without one, an organisation cannot call."

    def add_arguments(self, parser: ArgumentParser) -> None:
        actions = parser.add_subparsers(dest="action", required=True)
        actions.add_parser("list", help="List the assigned numbers.")
        assign = actions.add_parser("assign", help="Assign a number to an organisation.")
        assign.add_argument("number", help="With its country code, such as +12125550100.")
        assign.add_argument("organisation", help="Its ID, or an administrator's email address.")
        release = actions.add_parser("release", help="Take a number back from its organisation.")
        release.add_argument("number")

    @transaction.atomic
    def handle(self, *arguments: Any, **options: Any) -> None:
        if options["action"] == "assign":
            organisation = find_organisation(options["organisation"])
            self._assign_number(parse_number(options["number"]), organisation)
        elif options["action"] == "release":
            self._release_number(parse_number(options["number"]))
        else:
            for phone_number in PhoneNumber.objects.select_related("organisation").order_by(
                "number"
            ):
                owner = describe_organisation(phone_number.organisation)
                self.stdout.write(f"{phone_number.number} {owner}")

    def _assign_number(self, number: str, organisation: Organisation) -> None:
        phone_number, _ = PhoneNumber.objects.get_or_create(
            number=number, defaults={"organisation": organisation}
        )
        owner = describe_organisation(phone_number.organisation)
        if phone_number.organisation != organisation:
            raise CommandError(f"{number} belongs to {owner}. Release it first.")
        publish_organisation_event("agent.changed", organisation_id=organisation.id)
        self.stdout.write(f"Assigned {number} to {owner}")

    def _release_number(self, number: str) -> None:
        phone_number = PhoneNumber.objects.filter(number=number).first()
        if phone_number is None:
            raise CommandError(f"{number} is not assigned")
        phone_number.delete()
        publish_organisation_event("agent.changed", organisation_id=phone_number.organisation_id)
        owner = describe_organisation(phone_number.organisation)
        self.stdout.write(f"Released {number} from {owner}")


def parse_number(text: str) -> str:
    number = normalise_phone(text, phonenumbers.UNKNOWN_REGION)
    if number is None or not phonenumbers.is_valid_number(phonenumbers.parse(number)):
        raise CommandError(f"{text} is not a valid number with a plus sign and a country code")
    return number


def find_organisation(id_or_email: str) -> Organisation:
    try:
        organisations = Organisation.objects.filter(id=UUID(id_or_email))
    except ValueError:
        organisations = Organisation.objects.filter(
            members__email__iexact=id_or_email,
            members__role=Role.ADMIN,
            members__status=MemberStatus.ACTIVE,
        )
    if not organisations:
        raise CommandError(f"No organisation has the ID or the administrator {id_or_email}")
    if len(organisations) > 1:
        choices = ", ".join(map(describe_organisation, organisations))
        raise CommandError(
            f"{id_or_email} administers several organisations. Give an ID: {choices}"
        )
    return organisations[0]


def describe_organisation(organisation: Organisation) -> str:
    # Users choose the name, so repr keeps control characters out of the operator's terminal.
    return f"{organisation.name!r} ({organisation.id})"
