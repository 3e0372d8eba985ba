"""Cursor pagination whose cost does not depend on the depth of the page."""

import json
from typing import Any

from django.core.exceptions import ValidationError
from django.db.models import Q, QuerySet
from django.utils.http import urlsafe_base64_decode, urlsafe_base64_encode
from rest_framework import serializers
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response

from leadline.core.errors import InvalidFieldError
from leadline.core.serializers import parse_query

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 200


class PageQuerySerializer(serializers.Serializer):
    cursor = serializers.CharField(required=False, allow_blank=True, max_length=2000)
    limit = serializers.IntegerField(
        default=DEFAULT_PAGE_SIZE, min_value=1, max_value=MAX_PAGE_SIZE
    )


class KeysetPagination(BasePagination):
    """Pages a queryset that is ordered by one non-null field, breaking ties by primary key.

    DRF's CursorPagination skips ties by offset, which fails on the thousands of rows that one
    import creates at the same instant.
    """

    next_cursor: str | None = None

    def paginate_queryset(self, queryset: Any, request: Request, view: Any = None) -> list[Any]:
        query = parse_query(PageQuerySerializer, request)
        ordering = queryset.query.order_by[0]
        queryset = queryset.order_by(ordering, "-pk" if ordering.startswith("-") else "pk")
        if query.get("cursor"):
            queryset = filter_after_cursor(queryset, ordering, query["cursor"])

        rows = list(queryset[: query["limit"] + 1])
        page = rows[: query["limit"]]
        if len(rows) > len(page):
            self.next_cursor = encode_cursor(page[-1], ordering)
        return page

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.next_cursor})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "next"],
            "properties": {
                "results": schema,
                "next": {
                    "type": "string",
                    "nullable": True,
                    "description": "The `cursor` of the next page, or null on the last page.",
                },
            },
        }

    def get_schema_operation_parameters(self, view: Any) -> list[dict[str, Any]]:
        limit_schema = {"type": "integer", "minimum": 1, "maximum": MAX_PAGE_SIZE}
        return [
            {"name": "cursor", "in": "query", "required": False, "schema": {"type": "string"}},
            {"name": "limit", "in": "query", "required": False, "schema": limit_schema},
        ]


def encode_cursor(row: Any, ordering: str) -> str:
    position = [str(getattr(row, ordering.removeprefix("-"))), str(row.pk)]
    return urlsafe_base64_encode(json.dumps(position).encode())


def filter_after_cursor(queryset: QuerySet, ordering: str, cursor: str) -> QuerySet:
    field_name = ordering.removeprefix("-")
    lookup = "lt" if ordering.startswith("-") else "gt"
    try:
        value, primary_key = json.loads(urlsafe_base64_decode(cursor))
        # The first condition bounds the index scan; the second resolves ties.
        return queryset.filter(
            Q(**{f"{field_name}__{lookup}e": value}),
            Q(**{f"{field_name}__{lookup}": value}) | Q(**{f"pk__{lookup}": primary_key}),
        )
    except (TypeError, ValueError, ValidationError) as error:
        raise InvalidFieldError("cursor", "This page link is not valid.") from error
