from dataclasses import dataclass, field
from pathlib import Path
from urllib.parse import urlsplit

import phonenumbers
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

from leadline.providers.configuration import require_setting

# These names also appear in deploy/asterisk.
APPLICATION_NAME = "leadline"
ARI_USERNAME = "leadline"
TRUNK_ENDPOINT = "trunk"
CALL_ID_VARIABLE = "LEADLINE_CALL_ID"
DIALLED_NUMBER_VARIABLE = "LEADLINE_DIALLED_NUMBER"


@dataclass(frozen=True)
class AsteriskConfiguration:
    """`allowed_regions` holds ISO 3166 codes. The first is where the trunk's national numbers are.

    `dial_prefix` replaces the plus sign of a dialled number.
    """

    url: str
    password: str = field(repr=False)
    allowed_regions: tuple[str, ...]
    recording_directory: Path
    dial_prefix: str = "+"
    ring_timeout_sec: int = 30
    transfer_ring_timeout_sec: int = 20
    transfer_key_timeout_sec: float = 6


def load_configuration() -> AsteriskConfiguration:
    url = require_setting("ASTERISK_URL").rstrip("/")
    if urlsplit(url).scheme not in ("http", "https"):
        raise ImproperlyConfigured("ASTERISK_URL must start with http:// or https://")
    regions = tuple(region.strip().upper() for region in require_setting("ALLOWED_CALL_REGIONS"))
    if unknown_regions := set(regions) - phonenumbers.SUPPORTED_REGIONS:
        raise ImproperlyConfigured(
            f"ALLOWED_CALL_REGIONS has unknown region codes: {', '.join(sorted(unknown_regions))}"
        )
    return AsteriskConfiguration(
        url=url,
        password=require_setting("ASTERISK_PASSWORD"),
        allowed_regions=regions,
        recording_directory=settings.FILE_STORAGE_DIRECTORY / "asterisk",
        dial_prefix=settings.SIP_DIAL_PREFIX,
        ring_timeout_sec=settings.RING_TIMEOUT_SEC,
    )
