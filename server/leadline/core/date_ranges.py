"""The dashboard's ranges. A counter and the list that it opens both filter by these."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from django.db import models
from django.db.models import Q
from django.utils import timezone

from leadline.core.schedules import convert_to_utc


class DateRange(models.TextChoices):
    TODAY = "today"
    WEEK = "7d"
    MONTH = "30d"


DAY_COUNTS: dict[str, int] = {DateRange.TODAY: 1, DateRange.WEEK: 7, DateRange.MONTH: 30}


@dataclass(frozen=True)
class Period:
    """A half-open interval."""

    start: datetime
    end: datetime

    def create_condition(self, field_name: str) -> Q:
        return Q(**{f"{field_name}__gte": self.start, f"{field_name}__lt": self.end})


def list_days(date_range: str, zone: ZoneInfo) -> list[date]:
    """Return the local days of `date_range`, ending with today."""
    today = timezone.now().astimezone(zone).date()
    return [today - timedelta(days=offset) for offset in reversed(range(DAY_COUNTS[date_range]))]


def get_period(date_range: str, zone: ZoneInfo) -> Period:
    days = list_days(date_range, zone)
    return Period(convert_to_utc(days[0], "00:00", zone), convert_to_utc(days[-1], "24:00", zone))


def get_previous_period(date_range: str, zone: ZoneInfo) -> Period:
    """Return the period before, up to the same time of day, so that both are equally long."""
    length = timedelta(days=DAY_COUNTS[date_range])
    first_day = list_days(date_range, zone)[0] - length
    return Period(
        convert_to_utc(first_day, "00:00", zone), timezone.now().astimezone(zone) - length
    )
