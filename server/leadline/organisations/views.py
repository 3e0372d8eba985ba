from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from leadline.accounts.authentication import get_session
from leadline.core.idempotency import derive_record_id
from leadline.core.schema import IDEMPOTENCY_HEADER, describe_refusals
from leadline.core.serializers import parse_body, parse_query
from leadline.organisations import serializers
from leadline.organisations.access import ADMINS, EVERYONE, MANAGERS, MemberView
from leadline.organisations.selectors import get_team_member, list_team
from leadline.organisations.services import create_organisation
from leadline.workflows import organisation_settings, team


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
    allowed_roles = {"GET": EVERYONE, "PATCH": ADMINS}

    @extend_schema(operation_id="getOrganisation", responses=serializers.OrganisationSerializer)
    def get(self, request: Request) -> Response:
        return self.create_response(serializers.OrganisationSerializer, self.member.organisation)

    @extend_schema(
        operation_id="updateOrganisation",
        request=serializers.OrganisationChangeSerializer,
        responses=serializers.OrganisationSerializer,
    )
    def patch(self, request: Request) -> Response:
        changes = parse_body(serializers.OrganisationChangeSerializer, request, partial=True)
        organisation_settings.update_organisation(self.member.organisation, changes)
        return self.get(request)


class StageLabelsView(MemberView):
    allowed_roles = {"PATCH": MANAGERS}

    @extend_schema(
        operation_id="updateStageLabels",
        request=serializers.StageLabelsSerializer,
        responses=serializers.OrganisationSerializer,
    )
    def patch(self, request: Request) -> Response:
        labels = parse_body(serializers.StageLabelsSerializer, request, partial=True)
        organisation = organisation_settings.rename_stages(self.member.organisation_id, labels)
        return self.create_response(serializers.OrganisationSerializer, organisation)


class IntakeSecretView(MemberView):
    allowed_roles = {"POST": ADMINS}

    @extend_schema(
        operation_id="rotateIntakeSecret",
        request=None,
        responses=serializers.OrganisationSerializer,
    )
    def post(self, request: Request) -> Response:
        """Replace the intake secret. Posts with the previous one are refused at once."""
        organisation_settings.rotate_intake_secret(self.member.organisation)
        return self.create_response(serializers.OrganisationSerializer, self.member.organisation)


class ProfileView(MemberView):
    allowed_roles = {"GET": EVERYONE, "PATCH": EVERYONE}

    @extend_schema(operation_id="getProfile", responses=serializers.MemberSerializer)
    def get(self, request: Request) -> Response:
        """Return the signed-in user's own member record."""
        return self.create_response(serializers.MemberSerializer, self.member)

    @extend_schema(
        operation_id="updateProfile",
        request=serializers.ProfileChangeSerializer,
        responses=serializers.MemberSerializer,
    )
    def patch(self, request: Request) -> Response:
        changes = parse_body(serializers.ProfileChangeSerializer, request, partial=True)
        team.save_member_changes(self.member, changes)
        return self.get(request)


class TeamView(MemberView):
    allowed_roles = {"GET": MANAGERS, "POST": ADMINS}

    @extend_schema(
        operation_id="listTeam",
        parameters=[serializers.TeamQuerySerializer],
        responses=serializers.MemberSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """List active and invited members by name."""
        query = parse_query(serializers.TeamQuerySerializer, request)
        members = list_team(self.member.organisation_id, **query).order_by("name")
        return self.create_page_response(serializers.MemberSerializer, members)

    @extend_schema(
        operation_id="inviteMember",
        request=serializers.InvitationSerializer,
        responses={201: serializers.MemberSerializer, **describe_refusals(409, 429)},
    )
    def post(self, request: Request) -> Response:
        """Invite an address. Repeating the request sends the invitation again."""
        body = parse_body(serializers.InvitationSerializer, request)
        invitee = team.invite_member(actor=self.member, **body)
        return self.create_response(serializers.MemberSerializer, invitee, status=201)


class TeamMemberView(MemberView):
    allowed_roles = {"GET": MANAGERS, "PATCH": ADMINS, "DELETE": ADMINS}

    @extend_schema(operation_id="getMember", responses=serializers.MemberSerializer)
    def get(self, request: Request, member_id: UUID) -> Response:
        member = get_team_member(self.member.organisation_id, member_id)
        return self.create_response(serializers.MemberSerializer, member)

    @extend_schema(
        operation_id="updateMember",
        request=serializers.MemberChangeSerializer,
        responses={200: serializers.MemberSerializer, **describe_refusals(409)},
    )
    def patch(self, request: Request, member_id: UUID) -> Response:
        changes = parse_body(serializers.MemberChangeSerializer, request, partial=True)
        member = team.update_member(actor=self.member, member_id=member_id, changes=changes)
        return self.create_response(serializers.MemberSerializer, member)

    @extend_schema(
        operation_id="removeMember",
        responses={200: serializers.RemovalSerializer, **describe_refusals(409)},
    )
    def delete(self, request: Request, member_id: UUID) -> Response:
        """Remove a member or withdraw an invitation, and reassign their leads and meetings."""
        removal = team.remove_member(actor=self.member, member_id=member_id)
        return self.create_response(serializers.RemovalSerializer, removal)
