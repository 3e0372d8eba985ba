import pytest

from tests.contract.harness.asterisk import run_asterisk_pair


@pytest.fixture(scope="session")
def asterisk_pair(tmp_path_factory):
    with run_asterisk_pair(tmp_path_factory.mktemp("sip")) as servers:
        yield servers


@pytest.fixture(scope="session")
def asterisk_server(asterisk_pair):
    return asterisk_pair[0]


@pytest.fixture(scope="session")
def carrier_server(asterisk_pair):
    return asterisk_pair[1]
