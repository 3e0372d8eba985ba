from uuid import UUID

from django.utils.crypto import constant_time_compare
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.parsers import FormParser, JSONParser, MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from leadline.core.errors import UnauthorisedError
from leadline.core.phones import require_phone
from leadline.core.schema import describe_refusals
from leadline.core.serializers import (
    CamelCaseSerializer,
    LowercaseEmailField,
    SingleLineField,
    parse_body,
)
from leadline.core.views import PublicView
from leadline.leads.consent import ConsentDetails
from leadline.leads.models import ConsentSource
from leadline.leads.submissions import Submission, submit_lead
from leadline.organisations.models import Organisation


class FormPostSerializer(CamelCaseSerializer):
    phone = serializers.CharField(max_length=100)
    name = SingleLineField(max_length=200, allow_blank=True, default="")
    email = LowercaseEmailField(allow_blank=True, default="")
    consent = serializers.BooleanField(default=True)


class IntakeResultSerializer(CamelCaseSerializer):
    lead_id = serializers.UUIDField()


class IntakeView(PublicView):
    parser_classes = (JSONParser, FormParser, MultiPartParser)

    @extend_schema(
        operation_id="submitForm",
        request=FormPostSerializer,
        responses={200: IntakeResultSerializer, **describe_refusals(401)},
    )
    def post(self, request: Request, org_id: UUID) -> Response:
        secret = request.headers.get("X-Intake-Secret") or request.query_params.get("secret")
        if not secret and isinstance(request.data, dict):
            secret = request.data.get("secret")
        organisation = Organisation.objects.filter(id=org_id).first()
        if not organisation or not constant_time_compare(str(secret), organisation.intake_secret):
            raise UnauthorisedError("invalid_secret", "The intake secret is missing or wrong.")
        body = parse_body(FormPostSerializer, request)
        submission = Submission(
            phone=require_phone(body["phone"], organisation.country),
            name=body["name"],
            email=body["email"],
            consent=ConsentDetails(ConsentSource.WEB_FORM) if body["consent"] else None,
        )
        lead, _ = submit_lead(organisation, submission)
        return Response(IntakeResultSerializer({"lead_id": lead.id}).data)
