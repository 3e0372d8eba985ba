from dataclasses import dataclass

from leadline.accounts.models import Session, User
from leadline.accounts.services import issue_token, verify_sign_in_code
from leadline.notifications.events import publish_access_change, publish_organisation_event
from leadline.organisations.models import Member
from leadline.organisations.selectors import list_memberships
from leadline.organisations.services import accept_invitations


@dataclass(frozen=True)
class SignInResult:
    token: str
    email: str
    memberships: list[Member]


def sign_in(*, email: str, code: str, client_address: str) -> SignInResult:
    user = verify_sign_in_code(email=email, code=code, client_address=client_address)
    return SignInResult(issue_token(user), user.email, refresh_memberships(user))


def refresh_memberships(user: User) -> list[Member]:
    """Accept the user's pending invitations, and return all their memberships."""
    for member in accept_invitations(user):
        publish_organisation_event("team.changed", organisation_id=member.organisation_id)
    return list_memberships(user)


def sign_out(session: Session) -> None:
    session.delete()
    publish_access_change(session.user_id)
