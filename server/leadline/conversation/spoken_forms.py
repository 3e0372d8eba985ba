"""Times, names and phone numbers as a person says them."""

import re
from datetime import datetime
from zoneinfo import ZoneInfo

import phonenumbers

ZONE_NAMES = {"E": "Eastern", "C": "Central", "M": "Mountain", "P": "Pacific"}
TITLES = frozenset({"mr", "mrs", "ms", "miss", "dr", "prof"})


def format_clock_time(moment: datetime) -> str:
    if (moment.hour, moment.minute) == (12, 0):
        return "noon"
    minutes = f":{moment.minute:02}" if moment.minute else ""
    return f"{moment.hour % 12 or 12}{minutes} {'AM' if moment.hour < 12 else 'PM'}"


def format_date_time(moment: datetime, zone: ZoneInfo) -> str:
    """Return, for example, "Thursday, January 14 at 2 PM"."""
    local = moment.astimezone(zone)
    return f"{local:%A, %B} {local.day} at {format_clock_time(local)}"


def format_relative_time(moment: datetime, now: datetime, zone: ZoneInfo) -> str:
    """Return, for example, "tomorrow at 10:30 AM"; the date is added from a week ahead."""
    local = moment.astimezone(zone)
    day_count = (local.date() - now.astimezone(zone).date()).days
    if not 0 <= day_count < 7:
        return format_date_time(moment, zone)
    day = {0: "today", 1: "tomorrow"}.get(day_count, f"{local:%A}")
    return f"{day} at {format_clock_time(local)}"


def format_zone(moment: datetime, zone: ZoneInfo) -> str:
    abbreviation = moment.astimezone(zone).tzname() or ""
    if zone.key.startswith(("America/", "US/")) and re.fullmatch("[ECMP][SD]T", abbreviation):
        return f"{ZONE_NAMES[abbreviation[0]]} time"
    return f"{zone.key.rpartition('/')[2].replace('_', ' ')} time"


def format_phone_digits(phone: str) -> str:
    """Return the digits of an E.164 number one by one, in their national groups."""
    national = phonenumbers.format_number(
        phonenumbers.parse(phone), phonenumbers.PhoneNumberFormat.NATIONAL
    )
    return ", ".join(" ".join(group) for group in re.findall(r"\d+", national))


def get_first_name(name: str) -> str:
    """Return the name to address someone by, or "" if `name` does not start with one."""
    words = name.split()
    if not words or words[0].lower().rstrip(".") in TITLES:
        return ""
    if not re.fullmatch(r"[^\W\d_]+(?:['’-][^\W\d_]+)*", words[0]) or not 1 < len(words[0]) < 25:
        return ""
    return words[0].title() if words[0].islower() or words[0].isupper() else words[0]
