"""Renders every refusal as {error, message}."""

import logging
from collections.abc import Iterator
from typing import Any

from django.db import InterfaceError, OperationalError
from django.http import HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.settings import api_settings
from rest_framework.views import exception_handler

from leadline.core.errors import ApplicationError, UnavailableError

logger = logging.getLogger(__name__)


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, OperationalError | InterfaceError):
        logger.error("Database operation failed: %s", type(exception).__name__)
        exception = UnavailableError("unavailable", "Leadline is unavailable. Try again shortly.")
    if isinstance(exception, ApplicationError):
        body = {"error": exception.code, "message": exception.message, **exception.extra}
        return Response(body, status=exception.status)

    response = exception_handler(exception, context)
    if response is None:
        return None
    if isinstance(exception, exceptions.ValidationError):
        fields = dict(flatten_field_errors(exception.detail))
        response.data = {"error": "invalid", "message": summarise_errors(fields), "fields": fields}
    elif response.status_code == 401:
        response.data = {"error": "unauthenticated", "message": "Sign in to continue."}
    else:
        detail = response.data["detail"]
        response.data = {"error": detail.code, "message": str(detail)}
    return response


def flatten_field_errors(detail: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    """Yield (dotted field path, first message) pairs, such as ("questions.0.text", "...")."""
    if isinstance(detail, dict):
        for key, child in detail.items():
            is_field = key != api_settings.NON_FIELD_ERRORS_KEY
            yield from flatten_field_errors(child, (*path, str(key)) if is_field else path)
    elif isinstance(detail, list) and not any(isinstance(child, str) for child in detail):
        for index, child in enumerate(detail):
            yield from flatten_field_errors(child, (*path, str(index)))
    else:
        yield ".".join(path) or "body", str(detail[0] if isinstance(detail, list) else detail)


def summarise_errors(fields: dict[str, str]) -> str:
    field_path, message = next(iter(fields.items()))
    return message.replace("This field", f"“{field_path}”").replace("this field", f"“{field_path}”")


def render_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(
        {"error": "bad_request", "message": "This request can't be read."}, status=400
    )


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(
        {"error": "not_found", "message": "There is nothing at this address."}, status=404
    )


def render_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse(
        {"error": "server_error", "message": "Something went wrong on our side."}, status=500
    )
