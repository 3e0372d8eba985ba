from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from leadline.accounts.authentication import get_session
from leadline.core.idempotency import derive_record_id
from leadline.core.schema import IDEMPOTENCY_HEADER, describe_refusals
from leadline.core.serializers import parse_body
from leadline.organisations import serializers
from leadline.organisations.access import EVERYONE, MemberView
from leadline.organisations.services import create_organisation


class OrganisationListView(APIView):
    @extend_schema(
        operation_id="createOrganisation",
        parameters=[IDEMPOTENCY_HEADER],
        request=serializers.NewOrganisationSerializer,
        responses={201: serializers.OrganisationSerializer, **describe_refusals(429)},
    )
    def post(self, request: Request) -> Response:
        """Create an organisation whose administrator is the signed-in user."""
        user = get_session(request).user
        body = parse_body(serializers.NewOrganisationSerializer, request)
        organisation_id = derive_record_id(request, namespace=user.id)
        member = create_organisation(organisation_id=organisation_id, user=user, **body)
        serializer = serializers.OrganisationSerializer(
            member.organisation, context={"member": member}
        )
        return Response(serializer.data, status=201)


class OrganisationView(MemberView):
    allowed_roles = {"GET": EVERYONE}

    @extend_schema(operation_id="getOrganisation", responses=serializers.OrganisationSerializer)
    def get(self, request: Request) -> Response:
        return self.create_response(serializers.OrganisationSerializer, self.member.organisation)


class ProfileView(MemberView):
    allowed_roles = {"GET": EVERYONE}

    @extend_schema(operation_id="getProfile", responses=serializers.MemberSerializer)
    def get(self, request: Request) -> Response:
        """Return the signed-in user's own member record."""
        return self.create_response(serializers.MemberSerializer, self.member)
