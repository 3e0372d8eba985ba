from functools import cache
from importlib.resources import files

import phonenumbers

DEFAULT_COUNTRY = "US"


def get_country_of_zone(zone_name: str) -> str:
    """Return the ISO 3166 code of the IANA zone's country, or DEFAULT_COUNTRY without one."""
    country = load_zone_countries().get(zone_name)
    return country if country and country in phonenumbers.SUPPORTED_REGIONS else DEFAULT_COUNTRY


@cache
def load_zone_countries() -> dict[str, str]:
    zone_directory = files("tzdata") / "zoneinfo"
    zone_rows = [
        line.split("\t")
        for line in (zone_directory / "zone.tab").read_text("utf-8").splitlines()
        if not line.startswith("#")
    ]
    countries = {row[2]: row[0] for row in zone_rows}
    # Phones still report former names such as Asia/Calcutta: "L <zone> <former name>".
    for line in (zone_directory / "tzdata.zi").read_text("utf-8").splitlines():
        if line.startswith("L "):
            _, zone_name, former_name = line.split()
            if zone_name in countries:
                countries.setdefault(former_name, countries[zone_name])
    return countries
