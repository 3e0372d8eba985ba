import pytest
from django.core.management import CommandError, call_command

from leadline.organisations.models import PhoneNumber, Role
from tests.factories.organisations import MemberFactory, PhoneNumberFactory

NUMBER = "+12125550100"


def run_command(*arguments):
    call_command("phone_numbers", *map(str, arguments))


def test_number_is_assigned_by_the_administrators_email(admin):
    run_command("assign", "+1 (212) 555-0100", admin.email.upper())

    assert admin.organisation.phone_numbers.get().number == NUMBER


def test_assigning_twice_by_id_keeps_one_number(organisation):
    run_command("assign", NUMBER, organisation.id)
    run_command("assign", NUMBER, organisation.id)

    assert organisation.phone_numbers.count() == 1


def test_number_of_another_organisation_is_not_taken(admin):
    phone_number = PhoneNumberFactory(number=NUMBER)

    with pytest.raises(CommandError, match="Release it first"):
        run_command("assign", NUMBER, admin.email)

    assert PhoneNumber.objects.get().organisation == phone_number.organisation


def test_administrator_of_two_organisations_must_be_narrowed_by_id(admin):
    MemberFactory(user=admin.user, role=Role.ADMIN)

    with pytest.raises(CommandError, match=str(admin.organisation_id)):
        run_command("assign", NUMBER, admin.email)

    assert not PhoneNumber.objects.exists()


def test_representatives_email_names_no_organisation(rep):
    with pytest.raises(CommandError, match="No organisation"):
        run_command("assign", NUMBER, rep.email)


def test_number_without_a_country_code_is_refused(admin):
    with pytest.raises(CommandError, match="country code"):
        run_command("assign", "2125550100", admin.email)


def test_releasing_a_number_takes_it_from_its_agent(agent):
    PhoneNumber.objects.update(number=NUMBER)

    run_command("release", NUMBER)

    agent.refresh_from_db()
    assert agent.phone_number is None


def test_list_shows_each_number_with_its_organisation(organisation, capsys):
    PhoneNumberFactory(number=NUMBER, organisation=organisation)

    run_command("list")

    assert capsys.readouterr().out == f"{NUMBER} 'Brightfield Solar' ({organisation.id})\n"
