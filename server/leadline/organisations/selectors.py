from uuid import UUID

from django.db.models import Q, QuerySet

from leadline.accounts.models import User
from leadline.core.errors import ApplicationError, ForbiddenError, NotFoundError
from leadline.organisations.models import Member, MemberStatus, Role


def list_memberships(user: User) -> list[Member]:
    memberships = Member.objects.filter(user=user, status=MemberStatus.ACTIVE)
    return list(memberships.select_related("organisation").order_by("joined_at", "id"))


def get_membership(user: User, organisation_id: str | None) -> Member:
    """Return the membership in `organisation_id`, which is optional for a user who has one."""
    memberships = list_memberships(user)
    if organisation_id:
        memberships = [
            member
            for member in memberships
            if str(member.organisation_id) == organisation_id.lower()
        ]
    if not memberships:
        raise ForbiddenError("not_a_member", "You aren't a member of this organisation.")
    if len(memberships) > 1:
        raise ApplicationError("organisation_required", "Choose one of your organisations.")
    return memberships[0]


def list_active_members(organisation_id: UUID) -> QuerySet[Member]:
    return Member.objects.filter(organisation_id=organisation_id, status=MemberStatus.ACTIVE)


def list_sales_members(organisation_id: UUID) -> QuerySet[Member]:
    """Return who takes meetings and transfers: the representatives or, without any, everyone."""
    members = list_active_members(organisation_id).select_related("organisation")
    representatives = members.filter(role=Role.REP)
    return representatives if representatives.exists() else members


def list_team(
    organisation_id: UUID, *, status: str | None = None, search: str = ""
) -> QuerySet[Member]:
    """Return the active and the invited members."""
    members = Member.objects.filter(organisation_id=organisation_id)
    members = members.exclude(status=MemberStatus.REMOVED)
    if status:
        members = members.filter(status=status)
    if search:
        members = members.filter(Q(name__icontains=search) | Q(email__icontains=search))
    return members


def get_team_member(organisation_id: UUID, member_id: UUID) -> Member:
    member = list_team(organisation_id).select_related("organisation").filter(id=member_id).first()
    if member is None:
        raise NotFoundError("member")
    return member
