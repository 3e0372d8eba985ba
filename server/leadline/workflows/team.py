"""Invitations, changes to members and their removal."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db import transaction

from leadline.core.errors import ConflictError, ForbiddenError
from leadline.core.phones import require_phone
from leadline.core.rate_limits import enforce_rate_limit
from leadline.core.updates import save_changes
from leadline.leads.ownership import reassign_leads
from leadline.meetings.selectors import filter_upcoming
from leadline.meetings.services import hand_over_meeting
from leadline.notifications.events import publish_access_change, publish_event
from leadline.notifications.outbox import Email, queue_message
from leadline.organisations.models import Member, MemberStatus, Role
from leadline.organisations.selectors import get_team_member, list_active_members, list_team
from leadline.organisations.services import save_invitation

ROLE_PHRASES = {
    Role.ADMIN.value: "an administrator",
    Role.MANAGER.value: "a manager",
    Role.REP.value: "a sales representative",
}


@dataclass(frozen=True)
class Removal:
    reassigned_lead_count: int
    moved_meeting_count: int
    flagged_meeting_count: int


def invite_member(*, actor: Member, email: str, role: str) -> Member:
    organisation = actor.organisation
    enforce_rate_limit("invitation_per_invitee", f"{organisation.id}:{email}")
    enforce_rate_limit("invitation_per_organisation", organisation.id)
    text = (
        f"{actor.name} invited you to join {organisation.name} on Leadline as "
        f"{ROLE_PHRASES[role]}.\n\n"
        f"To accept, open the Leadline app and sign in with {email}. If you already use Leadline, "
        f"open it and choose {organisation.name} under More.\n\n"
        "If you weren't expecting this, ignore this email.\n"
    )
    with transaction.atomic():
        invitee = save_invitation(organisation=organisation, email=email, role=role)
        queue_message(
            Email(email, f"Join {organisation.name} on Leadline", text, reply_to=actor.email),
            organisation_id=organisation.id,
            topic=f"invitation.{invitee.id}",
        )
        publish_team_change(invitee)
    return invitee


@transaction.atomic
def update_member(*, actor: Member, member_id: UUID, changes: Mapping[str, Any]) -> Member:
    member = lock_team(actor, member_id)
    if changes.get("role", member.role) != member.role:
        require_another_admin(member)
        if member.user_id:
            publish_access_change(member.user_id)
    save_member_changes(member, changes)
    return member


def save_member_changes(member: Member, changes: Mapping[str, Any]) -> None:
    if text := changes.get("transfer_phone"):
        phone = require_phone(text, member.organisation.country, field_name="transferPhone")
        changes = {**changes, "transfer_phone": phone}
    save_changes(member, changes)
    publish_team_change(member)


@transaction.atomic
def remove_member(*, actor: Member, member_id: UUID) -> Removal:
    member = lock_team(actor, member_id)
    require_another_admin(member)
    save_changes(member, {"status": MemberStatus.REMOVED})
    # Published first, so that the member's sockets close before the events below reach them.
    if member.user_id:
        publish_access_change(member.user_id)

    lead_count = reassign_leads(member, actor=actor)
    meetings = filter_upcoming(member.meetings.select_related("lead")).order_by("starts_at")
    results = [hand_over_meeting(meeting) for meeting in meetings]
    publish_team_change(member)
    return Removal(lead_count, results.count(True), results.count(False))


def lock_team(actor: Member, member_id: UUID) -> Member:
    """Lock every member's row and return the member `member_id`.

    This serialises administrators who remove or demote each other, and takes the locks of all
    who might receive a meeting before any lead is locked.
    """
    team = list_team(actor.organisation_id).select_for_update(no_key=True).order_by("id")
    roles = dict(team.values_list("id", "role"))
    if roles.get(actor.id) != Role.ADMIN:
        raise ForbiddenError("forbidden", "Only administrators can do this.")
    return get_team_member(actor.organisation_id, member_id)


def require_another_admin(member: Member) -> None:
    admins = list_active_members(member.organisation_id).filter(role=Role.ADMIN)
    if not admins.exclude(id=member.id).exists():
        raise ConflictError(
            "last_admin",
            "This is the only administrator. Make someone else an administrator first.",
        )


def publish_team_change(member: Member) -> None:
    publish_event("team.changed", organisation_id=member.organisation_id, member_ids=[member.id])
