"""The base of every route that acts for one member of one organisation."""

from collections.abc import Collection, Mapping
from typing import Any

from django.db.models import QuerySet
from rest_framework.generics import GenericAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import Serializer

from leadline.accounts.authentication import get_session
from leadline.core.errors import ForbiddenError
from leadline.organisations.models import Member, Role
from leadline.organisations.selectors import get_membership

ADMINS = frozenset({Role.ADMIN})
MANAGERS = frozenset({Role.ADMIN, Role.MANAGER})
EVERYONE = frozenset(Role)


class MemberView(GenericAPIView):
    """Sets `member` and enforces `allowed_roles`, which maps each HTTP method to its roles."""

    allowed_roles: Mapping[str, Collection[str]] = {}
    member: Member

    def check_permissions(self, request: Request) -> None:
        super().check_permissions(request)
        organisation_id = request.headers.get("X-Organisation-Id")
        self.member = get_membership(get_session(request).user, organisation_id)

        method = "GET" if request.method == "HEAD" else str(request.method)
        if method not in self.allowed_roles:
            self.http_method_not_allowed(request)
        roles = self.allowed_roles[method]
        if self.member.role not in roles:
            audience = "administrators and managers" if Role.MANAGER in roles else "administrators"
            raise ForbiddenError("forbidden", f"Only {audience} can do this.")

    def create_response(
        self, serializer_class: type[Serializer], instance: Any, *, status: int = 200
    ) -> Response:
        serializer = serializer_class(instance, context={"member": self.member})
        return Response(serializer.data, status=status)

    def create_page_response(
        self, serializer_class: type[Serializer], queryset: QuerySet
    ) -> Response:
        """Return one page of `queryset`, which must be ordered by one non-null field."""
        page = self.paginate_queryset(queryset)
        serializer = serializer_class(page, many=True, context={"member": self.member})
        return self.get_paginated_response(serializer.data)
