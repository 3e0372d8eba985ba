from collections import Counter
from datetime import date, datetime, timedelta
from typing import Final, Literal
from uuid import UUID

from django.db.models import Count, Q, QuerySet
from django.db.models.functions import TruncDate
from django.utils import timezone

from leadline.core.date_ranges import get_period
from leadline.core.errors import ForbiddenError, NotFoundError
from leadline.core.schedules import convert_to_utc
from leadline.meetings.models import MEETING_DURATION, Meeting, MeetingStatus
from leadline.organisations.models import Member, MemberStatus
from leadline.organisations.selectors import list_active_members

TODAY: Final = "today"


def list_meetings(member: Member) -> QuerySet[Meeting]:
    """Return the organisation's meetings or, for a representative, their own."""
    scope = Q(rep=member) if member.is_rep else Q(organisation_id=member.organisation_id)
    return Meeting.objects.filter(scope).select_related("lead", "rep")


def get_meeting(member: Member, meeting_id: UUID) -> Meeting:
    """A representative can also read a colleague's meeting with a lead that they own."""
    meetings = Meeting.objects.filter(id=meeting_id, organisation_id=member.organisation_id)
    if member.is_rep:
        meetings = meetings.filter(Q(rep=member) | Q(lead__owner=member))
    meeting = meetings.select_related(
        "organisation", "lead", "rep__organisation", "client_message", "rep_message"
    ).first()
    if meeting is None:
        raise NotFoundError("meeting")
    return meeting


def can_change_meeting(member: Member, meeting: Meeting) -> bool:
    return not member.is_rep or meeting.rep_id == member.id


def get_changeable_meeting(member: Member, meeting_id: UUID) -> Meeting:
    meeting = get_meeting(member, meeting_id)
    if not can_change_meeting(member, meeting):
        raise ForbiddenError("forbidden", "Only its representative or a manager can change this.")
    return meeting


def get_bookable_rep(member: Member, rep_id: UUID | None) -> Member | None:
    """Return the active member `rep_id`, or None without one. Representatives book themselves."""
    if rep_id is None:
        return member if member.is_rep else None
    members = list_active_members(member.organisation_id).select_related("organisation")
    rep = members.filter(id=rep_id).first()
    if rep is None:
        raise NotFoundError("member")
    if member.is_rep and rep != member:
        raise ForbiddenError("forbidden", "Only a manager can book a meeting for someone else.")
    return rep


def list_bookings(member: Member, start: datetime, end: datetime) -> QuerySet[Meeting]:
    """Return the meetings that were booked from `start` and before `end`, in any status."""
    return list_meetings(member).filter(created_at__gte=start, created_at__lt=end)


def list_upcoming_meetings(member: Member) -> QuerySet[Meeting]:
    return filter_upcoming(list_meetings(member)).order_by("starts_at")


def has_upcoming_meeting(lead_id: UUID) -> bool:
    return filter_upcoming(Meeting.objects.filter(lead_id=lead_id)).exists()


def list_member_ids_in_meeting(organisation_id: UUID) -> set[UUID]:
    meetings = Meeting.objects.filter(
        organisation_id=organisation_id, starts_at__lte=timezone.now()
    )
    return set(filter_upcoming(meetings).values_list("rep_id", flat=True))


def filter_upcoming(meetings: QuerySet[Meeting]) -> QuerySet[Meeting]:
    """Keep the confirmed meetings that have not ended."""
    return meetings.filter(
        status=MeetingStatus.CONFIRMED, starts_at__gt=timezone.now() - MEETING_DURATION
    )


def filter_meetings(
    member: Member,
    *,
    from_date: date | Literal["today"] | None = None,
    to_date: date | None = None,
    date_range: str | None = None,
    needs_rep: bool = False,
    **field_values: UUID | str,
) -> QuerySet[Meeting]:
    """Both dates are inclusive and in the organisation's zone."""
    zone = member.organisation.zone
    if date_range:
        period = get_period(date_range, zone)
        meetings = list_bookings(member, period.start, period.end).order_by("-created_at")
    else:
        meetings = list_meetings(member).order_by("starts_at")
    if from_date == TODAY:
        from_date = timezone.localdate(timezone=zone)
    if from_date:
        meetings = meetings.filter(starts_at__gte=convert_to_utc(from_date, "00:00", zone))
    if to_date:
        meetings = meetings.filter(starts_at__lt=convert_to_utc(to_date, "24:00", zone))
    if needs_rep:
        meetings = filter_upcoming(meetings).exclude(rep__status=MemberStatus.ACTIVE)
    return meetings.filter(**field_values)


def count_meetings_by_day(
    member: Member, *, from_date: date, to_date: date, **field_values: UUID
) -> dict[date, int]:
    """Return the number of meetings that are not cancelled, for every day of the range."""
    meetings = filter_meetings(member, from_date=from_date, to_date=to_date).filter(**field_values)
    rows = (
        meetings.exclude(status=MeetingStatus.CANCELLED)
        .annotate(day=TruncDate("starts_at", tzinfo=member.organisation.zone))
        .order_by("day")
        .values_list("day")
        .annotate(meeting_count=Count("*"))
    )
    counts = Counter(dict(rows))
    days = [from_date + timedelta(days=offset) for offset in range((to_date - from_date).days + 1)]
    return {day: counts[day] for day in days}
