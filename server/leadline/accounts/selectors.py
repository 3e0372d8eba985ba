from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from leadline.accounts.models import Session


def find_session(raw_token: str) -> Session | None:
    """Return the session of `raw_token`, or None when it is invalid, expired or revoked."""
    try:
        token = AccessToken(raw_token)  # type: ignore[arg-type]
    except TokenError:
        return None
    return Session.objects.select_related("user").filter(id=token["jti"]).first()
