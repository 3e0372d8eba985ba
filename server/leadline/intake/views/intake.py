"""The address that form tools post to."""

from typing import Any
from uuid import UUID

from django.core.exceptions import SuspiciousOperation
from django.http import HttpResponseBase, QueryDict
from django.utils.crypto import constant_time_compare
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import ParseError, UnsupportedMediaType
from rest_framework.parsers import FormParser, JSONParser, MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from leadline.core.errors import ApplicationError, UnauthorisedError
from leadline.core.schema import IDEMPOTENCY_HEADER, describe_refusals
from leadline.core.views import PublicView
from leadline.intake.forms.deliveries import accept_form_post, record_refusal
from leadline.intake.forms.payloads import read_form_post
from leadline.intake.models import Delivery, FormTool
from leadline.intake.serializers.forms import (
    FormPostSerializer,
    IntakeQuerySerializer,
    IntakeResultSerializer,
)
from leadline.intake.values import clean_text, read_checkbox
from leadline.intake.views.hosted_form import render_notice, render_thanks
from leadline.organisations.models import Organisation

SECRET_KEYS = ("secret", "google_key")


class PlainTextJsonParser(JSONParser):
    """`fetch` labels a JSON string as text/plain unless the page sets a content type."""

    media_type = "text/plain"


class IntakeView(PublicView):
    parser_classes = (JSONParser, FormParser, MultiPartParser, PlainTextJsonParser)

    @extend_schema(
        operation_id="submitForm",
        parameters=[IntakeQuerySerializer, IDEMPOTENCY_HEADER],
        request={
            parser.media_type: FormPostSerializer
            for parser in (JSONParser, FormParser, MultiPartParser)
        },
        responses={200: IntakeResultSerializer, **describe_refusals(401)},
    )
    def post(self, request: Request, org_id: UUID) -> HttpResponseBase:
        """Create a lead, or update the one that sent its number in the last 30 days."""
        organisation = Organisation.objects.filter(id=org_id).first()
        if organisation is None:
            # Not 404, on which Typeform disables its webhook.
            raise create_secret_error()
        # A visitor whose HTML form posts here directly sees the reply as a page.
        if request.headers.get("Sec-Fetch-Mode") != "navigate":
            return Response(IntakeResultSerializer(receive_post(request, organisation)).data)
        try:
            delivery = receive_post(request, organisation)
        except ApplicationError as error:
            return render_notice("This wasn’t sent", error.message, status=error.status)
        return render_thanks(organisation, has_consent=delivery.has_consent)


def receive_post(request: Request, organisation: Organisation) -> Delivery:
    tool = FormTool.OTHER
    try:
        body, parse_error = read_body(request)
        secrets = list_secrets(request, body)
        if not any(constant_time_compare(secret, organisation.intake_secret) for secret in secrets):
            raise create_secret_error()
        if parse_error:
            raise parse_error
        post = read_form_post(body, request.headers)
        tool = post.tool
        consent_option = request.query_params.get("requireConsent", "")
        return accept_form_post(
            organisation,
            post,
            agent_reference=request.query_params.get("agent", ""),
            is_consent_required=read_checkbox(consent_option) is not False,
        )
    except ApplicationError as error:
        record_refusal(organisation, tool, error)
        raise


def read_body(request: Request) -> tuple[Any, ApplicationError | None]:
    """Return the parsed body, or None and the refusal to give once the secret is checked."""
    try:
        body = request.data
    except UnsupportedMediaType:
        message = "The post isn't JSON or form data. Choose one of those in your form tool."
        return None, ApplicationError("unsupported_format", message)
    except (ParseError, RecursionError, SuspiciousOperation):
        return None, ApplicationError("unreadable", "The post isn't valid JSON or form data.")
    if isinstance(body, QueryDict):
        lists = request.POST.lists()
        return {key: values[0] if len(values) == 1 else values for key, values in lists}, None
    return body, None


def list_secrets(request: Request, body: Any) -> list[str]:
    candidates = [request.headers.get("X-Intake-Secret"), request.query_params.get("secret")]
    if isinstance(body, dict):
        candidates += [body.get(key) for key in SECRET_KEYS]
    return [clean_text(candidate) for candidate in candidates if isinstance(candidate, str)]


def create_secret_error() -> UnauthorisedError:
    return UnauthorisedError(
        "invalid_secret", "The secret is missing or wrong. Copy it into your form tool again."
    )
