from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from leadline.accounts.models import Session, User
from leadline.accounts.selectors import find_session


class BearerAuthentication(BaseAuthentication):
    """Checks the token's session row on every request, so that revocation is immediate."""

    def authenticate(self, request: Request) -> tuple[User, Session] | None:
        scheme, _, raw_token = request.headers.get("Authorization", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        session = find_session(raw_token)
        if session is None:
            raise AuthenticationFailed
        return session.user, session

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


class BearerScheme(OpenApiAuthenticationExtension):
    target_class = BearerAuthentication
    name = "bearerToken"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer"}


def get_session(request: Request) -> Session:
    """Return the session of a request that passed BearerAuthentication."""
    assert isinstance(request.auth, Session)
    return request.auth
