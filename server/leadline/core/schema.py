"""Adds the refusals and headers that routes share to the OpenAPI description."""

from typing import Any

from drf_spectacular.openapi import AutoSchema
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, OpenApiResponse

from leadline.core.serializers import RefusalSerializer

REFUSAL_DESCRIPTIONS = {
    400: "The request is invalid.",
    401: "The credential is missing, expired or revoked.",
    403: "The member's role does not allow this.",
    404: "The record does not exist or belongs to someone else.",
    409: "The request conflicts with the current state.",
    413: "The body is larger than the route's limit.",
    415: "The body's content type is not supported.",
    429: "A rate limit was reached.",
    503: "A service that the request needs is unavailable.",
}

ORGANISATION_HEADER = OpenApiParameter(
    "X-Organisation-Id",
    OpenApiTypes.UUID,
    OpenApiParameter.HEADER,
    description="Selects the membership. Optional for a user who has one.",
)
IDEMPOTENCY_HEADER = OpenApiParameter(
    "Idempotency-Key",
    OpenApiTypes.STR,
    OpenApiParameter.HEADER,
    description="Repeating a request with the same key returns the first record.",
)


def describe_refusals(*statuses: int) -> dict[int, OpenApiResponse]:
    return {
        status: OpenApiResponse(RefusalSerializer, REFUSAL_DESCRIPTIONS[status])
        for status in statuses
    }


class RefusalAutoSchema(AutoSchema):
    """A route declares only the refusals that are particular to it, such as 409 and 429."""

    def get_operation(self, *arguments: Any, **options: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*arguments, **options)
        if operation is None:
            return None
        component = self.resolve_serializer(RefusalSerializer(), "response")
        for status in self.list_shared_refusals():
            operation["responses"].setdefault(
                str(status),
                {
                    "content": {"application/json": {"schema": component.ref}},
                    "description": REFUSAL_DESCRIPTIONS[status],
                },
            )
        operation["responses"] = dict(sorted(operation["responses"].items()))
        return operation

    def get_override_parameters(self) -> list[Any]:
        return [ORGANISATION_HEADER] if self.requires_membership() else []

    def requires_membership(self) -> bool:
        return hasattr(self.view, "allowed_roles")

    def list_shared_refusals(self) -> list[int]:
        statuses = [400, 503]
        if self.view.authentication_classes:
            statuses.append(401)
        if self.requires_membership():
            statuses.append(403)
        if self.requires_membership() or "{" in self.path:
            statuses.append(404)
        if self.method in {"POST", "PUT", "PATCH"}:
            statuses += [413, 415]
        return statuses
