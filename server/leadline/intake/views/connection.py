"""What the Connect form screen reads."""

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from leadline.intake.forms import hosted
from leadline.intake.forms.deliveries import list_deliveries, send_test_lead
from leadline.intake.serializers.forms import DeliverySerializer, FormConnectionSerializer
from leadline.organisations.access import ADMINS, MemberView


class FormConnectionView(MemberView):
    allowed_roles = {"GET": ADMINS}

    @extend_schema(operation_id="getFormConnection", responses=FormConnectionSerializer)
    def get(self, request: Request) -> Response:
        organisation = self.member.organisation
        connection = {
            "hosted_form_url": hosted.get_hosted_form_url(organisation),
            "embed_code": hosted.get_embed_code(organisation),
            "consent_wording": hosted.get_consent_wording(organisation),
        }
        return self.create_response(FormConnectionSerializer, connection)


class DeliveryListView(MemberView):
    allowed_roles = {"GET": ADMINS}

    @extend_schema(operation_id="listDeliveries", responses=DeliverySerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the form posts of the last 30 days, newest first."""
        deliveries = list_deliveries(self.member.organisation)
        return self.create_page_response(DeliverySerializer, deliveries)


class TestLeadView(MemberView):
    allowed_roles = {"POST": ADMINS}

    @extend_schema(operation_id="sendTestLead", request=None, responses={201: DeliverySerializer})
    def post(self, request: Request) -> Response:
        """Submit a lead that is never dialled. Sending it again updates the same lead."""
        delivery = send_test_lead(self.member.organisation)
        return self.create_response(DeliverySerializer, delivery, status=201)
