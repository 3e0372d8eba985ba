"""Weekly hours such as {"mon": ["09:00", "17:00"]}, evaluated in an IANA time zone."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

WEEKDAYS = ("mon", "tue", "wed", "thu", "fri", "sat", "sun")

WeeklyHours = Mapping[str, Sequence[str]]


@dataclass(frozen=True)
class WeeklySchedule:
    """Intervals are half-open and returned in UTC."""

    hours: WeeklyHours
    zone: ZoneInfo

    def get_interval(self, day: date) -> tuple[datetime, datetime] | None:
        """Return the opening and closing instants of the local `day`, or None when it is closed."""
        day_hours = self.hours.get(WEEKDAYS[day.weekday()])
        if not day_hours:
            return None
        opens_at, closes_at = (convert_to_utc(day, text, self.zone) for text in day_hours)
        return (opens_at, closes_at) if opens_at < closes_at else None

    def iterate_intervals(
        self, start: datetime, day_count: int
    ) -> Iterator[tuple[datetime, datetime]]:
        """Yield the intervals that end after `start`, over `day_count` local days."""
        first_day = start.astimezone(self.zone).date()
        for day_offset in range(day_count):
            interval = self.get_interval(first_day + timedelta(days=day_offset))
            if interval and interval[1] > start:
                yield interval

    def find_next_opening(self, start: datetime) -> datetime | None:
        """Return the first open instant at or after `start`, or None when every day is closed."""
        for opens_at, _ in self.iterate_intervals(start, day_count=15):
            return max(opens_at, start)
        return None

    def is_open(self, instant: datetime) -> bool:
        return self.find_next_opening(instant) == instant


def find_common_opening(schedules: Sequence[WeeklySchedule], start: datetime) -> datetime | None:
    """Return the first instant from `start` at which all `schedules` are open, within 15 days."""
    candidate = start
    while candidate < start + timedelta(days=15):
        previous_candidate = candidate
        for schedule in schedules:
            opening = schedule.find_next_opening(candidate)
            if opening is None:
                return None
            candidate = opening
        if candidate == previous_candidate:
            return candidate
    return None


def convert_to_utc(day: date, clock_time: str, zone: ZoneInfo) -> datetime:
    """Return the instant of `clock_time` ("HH:MM", up to "24:00") on the local `day`."""
    hours, minutes = map(int, clock_time.split(":"))
    wall_time = datetime.combine(day, time(), zone) + timedelta(hours=hours, minutes=minutes)
    return wall_time.astimezone(UTC)
