import re
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.utils import timezone as django_timezone
from django.utils.module_loading import import_string

from leadline.accounts.models import User
from leadline.core.countries import get_country_of_zone
from leadline.core.errors import ConflictError
from leadline.core.rate_limits import enforce_rate_limit
from leadline.core.schedules import WeeklyHours
from leadline.core.updates import save_changes
from leadline.organisations.models import Member, MemberStatus, Organisation, Role


def create_organisation(
    *, organisation_id: UUID, user: User, name: str, timezone: str, business_hours: WeeklyHours
) -> Member:
    """Return the administrator of a new organisation. A repeated `organisation_id` adds nothing."""
    enforce_rate_limit("organisation_per_user", user.id)
    with transaction.atomic():
        organisation, is_new = Organisation.objects.get_or_create(
            id=organisation_id,
            defaults={
                "name": name,
                "timezone": timezone,
                "country": get_country_of_zone(timezone),
                "business_hours": business_hours,
            },
        )
        if not is_new:
            return organisation.members.get(user=user)
        if settings.PHONE_NUMBER_ALLOCATOR:
            import_string(settings.PHONE_NUMBER_ALLOCATOR)(organisation)
        return organisation.members.create(
            user=user,
            email=user.email,
            name=derive_name(user.email),
            role=Role.ADMIN,
            status=MemberStatus.ACTIVE,
            joined_at=django_timezone.now(),
            availability=business_hours,
        )


def derive_name(email: str) -> str:
    """Return a first display name: "Maya Okafor" for maya.okafor@example.com."""
    local_part = email.partition("@")[0].partition("+")[0]
    return (re.sub(r"[._-]+", " ", local_part).strip().title() or email)[:120]


@transaction.atomic
def save_invitation(*, organisation: Organisation, email: str, role: str) -> Member:
    """Create or renew an invitation. A removed member returns with a new member's settings."""
    initial_values = {
        "user": None,
        "role": role,
        "status": MemberStatus.INVITED,
        "joined_at": None,
        "transfer_phone": "",
        "availability": organisation.business_hours,
        "away": False,
    }
    member, _ = Member.objects.select_for_update(no_key=True).get_or_create(
        organisation=organisation,
        email=email,
        defaults={**initial_values, "name": derive_name(email)},
    )
    if member.status == MemberStatus.ACTIVE:
        raise ConflictError("already_member", f"{member.name} is already on the team.")
    save_changes(
        member, initial_values if member.status == MemberStatus.REMOVED else {"role": role}
    )
    return member


@transaction.atomic
def accept_invitations(user: User) -> list[Member]:
    invitations = Member.objects.filter(email=user.email, status=MemberStatus.INVITED)
    members = list(invitations.select_for_update())
    for member in members:
        save_changes(
            member,
            {"user": user, "status": MemberStatus.ACTIVE, "joined_at": django_timezone.now()},
        )
    return members
