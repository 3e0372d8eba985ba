from dataclasses import replace

import pytest

from leadline.providers.asterisk.configuration import load_configuration
from tests.contract.harness.asterisk import ASTERISK_PASSWORD, ASTERISK_URL
from tests.contract.harness.phones import open_carrier
from tests.contract.telephony.adapter import Adapter


@pytest.fixture
def configuration(settings, asterisk_server):
    settings.ASTERISK_URL = ASTERISK_URL
    settings.ASTERISK_PASSWORD = ASTERISK_PASSWORD
    settings.ALLOWED_CALL_REGIONS = ["US"]
    return load_configuration()


@pytest.fixture
async def carrier(carrier_server):
    async with open_carrier() as carrier:
        yield carrier


@pytest.fixture
async def open_adapter(configuration, carrier):
    """A function that opens a provider. Its arguments replace fields of the configuration."""
    adapters = []

    async def open_adapter(**changes):
        adapter = Adapter(replace(configuration, **changes))
        adapters.append(adapter)
        await adapter.provider.open_connection()
        return adapter

    yield open_adapter
    for adapter in adapters:
        await adapter.provider.close_connection()


@pytest.fixture
async def adapter(open_adapter):
    return await open_adapter()


@pytest.fixture
async def call(adapter, carrier):
    return await adapter.connect_call(carrier)
