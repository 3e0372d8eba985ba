import pytest
from django.db import connection

from tests.contract.end_to_end.business import create_business
from tests.contract.end_to_end.stack import Stack
from tests.contract.harness.phones import open_carrier


@pytest.fixture(scope="package")
def stack(django_db_setup, django_db_blocker, asterisk_server, tmp_path_factory):
    directory = tmp_path_factory.mktemp("stack")
    database_name = connection.settings_dict["NAME"]
    with django_db_blocker.unblock(), Stack(directory, database_name, asterisk_server) as stack:
        stack.start_stack()
        yield stack


@pytest.fixture
async def business(stack):
    async with open_carrier() as carrier:
        yield await create_business(stack, carrier)
