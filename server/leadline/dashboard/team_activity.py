from dataclasses import dataclass
from uuid import UUID

from django.db.models import Count, QuerySet

from leadline.calls.filters import filter_calls
from leadline.calls.models import CallStatus
from leadline.core.date_ranges import Period
from leadline.dashboard.call_counts import filter_period
from leadline.leads.filters import Milestone, list_milestone_leads
from leadline.meetings.selectors import list_bookings
from leadline.organisations.models import Member
from leadline.organisations.selectors import list_active_members


@dataclass(frozen=True)
class MemberActivity:
    member: Member
    transfers: int
    meetings_booked: int
    deals_won: int

    @property
    def rank(self) -> tuple[int, int, int]:
        return self.deals_won, self.meetings_booked, self.transfers


def list_team_activity(viewer: Member, period: Period) -> list[MemberActivity]:
    """Return every representative, and other members who had activity, best first."""
    transferred_calls = filter_period(filter_calls(viewer, status=CallStatus.TRANSFERRED), period)
    transfers = count_by_member(transferred_calls, "transferred_to")
    meetings = count_by_member(list_bookings(viewer, period.start, period.end), "rep")
    deals = count_by_member(list_milestone_leads(viewer, Milestone.WON, period), "owner")

    activities = (
        MemberActivity(
            member, transfers.get(member.id, 0), meetings.get(member.id, 0), deals.get(member.id, 0)
        )
        for member in list_active_members(viewer.organisation_id)
        .only("name", "role")
        .order_by("name")
    )
    shown = [activity for activity in activities if activity.member.is_rep or any(activity.rank)]
    return sorted(shown, key=lambda activity: activity.rank, reverse=True)


def count_by_member(rows: QuerySet, field_name: str) -> dict[UUID, int]:
    return dict(rows.order_by().values_list(field_name).annotate(row_count=Count("*")))
