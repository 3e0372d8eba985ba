"""When a lead may be dialled. No function here runs a query once `lead.organisation` is loaded."""

from datetime import datetime
from zoneinfo import ZoneInfo

import phonenumbers
from django.conf import settings
from phonenumbers.timezone import UNKNOWN_TIMEZONE, time_zones_for_number

from leadline.core.schedules import WeeklySchedule, find_common_opening
from leadline.leads.models import Lead


def list_lead_zones(lead: Lead) -> list[ZoneInfo]:
    """Return the lead's stated zone, else every zone of its number, else the organisation's."""
    if lead.timezone:
        return [ZoneInfo(lead.timezone)]
    number = phonenumbers.parse(lead.phone)
    zone_names = [name for name in time_zones_for_number(number) if name != UNKNOWN_TIMEZONE]
    return [ZoneInfo(name) for name in zone_names] or [lead.organisation.zone]


def get_lead_zone(lead: Lead) -> ZoneInfo:
    """Return the zone in which to state a time to the lead."""
    zones = list_lead_zones(lead)
    return zones[0] if len(zones) == 1 else lead.organisation.zone


def list_calling_windows(lead: Lead) -> list[WeeklySchedule]:
    return [WeeklySchedule(settings.CALLING_WINDOW, zone) for zone in list_lead_zones(lead)]


def find_next_permitted_time(
    lead: Lead, earliest: datetime, *, respect_business_hours: bool
) -> datetime | None:
    """Return the first permitted instant from `earliest`, or None when the hours never overlap."""
    schedules = list_calling_windows(lead)
    if respect_business_hours:
        schedules.append(lead.organisation.schedule)
    return find_common_opening(schedules, earliest)
