from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from leadline.calls.models import Call
from leadline.core.errors import NotFoundError
from leadline.core.idempotency import derive_record_id
from leadline.core.phones import require_phone
from leadline.core.schema import IDEMPOTENCY_HEADER, describe_refusals
from leadline.core.serializers import parse_body, parse_query
from leadline.leads.editing import schedule_follow_up, update_lead
from leadline.leads.filters import count_leads, filter_leads
from leadline.leads.models import Lead
from leadline.leads.selectors import list_leads
from leadline.leads.serializers.detail import LeadDetailSerializer
from leadline.leads.serializers.lists import LeadCountsSerializer, LeadSerializer
from leadline.leads.serializers.requests import (
    LeadChangesSerializer,
    LeadCountsQuerySerializer,
    LeadQuerySerializer,
    NewLeadSerializer,
)
from leadline.leads.submissions import add_lead
from leadline.organisations.access import EVERYONE, MANAGERS, MemberView
from leadline.workflows.lead_deletion import delete_lead


def select_row_data(leads: QuerySet[Lead]) -> QuerySet[Lead]:
    """Load everything that LeadSerializer reads in the same query."""
    live_calls = Call.objects.filter(lead=OuterRef("pk"), ended_at=None)
    return leads.select_related("owner", "agent").annotate(is_on_call=Exists(live_calls))


class LeadView(MemberView):
    def create_detail_response(self, lead_id: UUID, *, status: int = 200) -> Response:
        leads = select_row_data(list_leads(self.member)).select_related("organisation")
        lead = leads.filter(id=lead_id).first()
        if lead is None:
            raise NotFoundError("lead")
        return self.create_response(LeadDetailSerializer, lead, status=status)


class LeadListView(LeadView):
    allowed_roles = {"GET": EVERYONE, "POST": EVERYONE}

    @extend_schema(
        operation_id="listLeads",
        parameters=[LeadQuerySerializer],
        responses=LeadSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """List leads, newest first. A representative gets only their own."""
        leads = filter_leads(self.member, **parse_query(LeadQuerySerializer, request))
        return self.create_page_response(LeadSerializer, select_row_data(leads))

    @extend_schema(
        operation_id="createLead",
        parameters=[IDEMPOTENCY_HEADER],
        request=NewLeadSerializer,
        responses={201: LeadDetailSerializer, **describe_refusals(409)},
    )
    def post(self, request: Request) -> Response:
        """Add a lead. A duplicate is refused with the `leadId` that has the number, if visible."""
        body = parse_body(NewLeadSerializer, request)
        body["phone"] = require_phone(body["phone"], self.member.organisation.country)
        lead_id = derive_record_id(request, namespace=self.member.id)
        lead = add_lead(member=self.member, lead_id=lead_id, **body)
        return self.create_detail_response(lead.id, status=201)


class LeadCountsView(MemberView):
    allowed_roles = {"GET": EVERYONE}

    @extend_schema(
        operation_id="getLeadCounts",
        parameters=[LeadCountsQuerySerializer],
        responses=LeadCountsSerializer,
    )
    def get(self, request: Request) -> Response:
        counts = count_leads(self.member, **parse_query(LeadCountsQuerySerializer, request))
        return self.create_response(LeadCountsSerializer, counts)


class LeadDetailView(LeadView):
    allowed_roles = {"GET": EVERYONE, "PATCH": EVERYONE, "DELETE": MANAGERS}

    @extend_schema(operation_id="getLead", responses=LeadDetailSerializer)
    def get(self, request: Request, lead_id: UUID) -> Response:
        return self.create_detail_response(lead_id)

    @extend_schema(
        operation_id="updateLead",
        request=LeadChangesSerializer,
        responses={200: LeadDetailSerializer, **describe_refusals(409)},
    )
    def patch(self, request: Request, lead_id: UUID) -> Response:
        """Edit, reassign, pause or resume a lead, change its stage, or record its consent."""
        changes = parse_body(LeadChangesSerializer, request, partial=True)
        if "phone" in changes:
            changes["phone"] = require_phone(changes["phone"], self.member.organisation.country)
        update_lead(member=self.member, lead_id=lead_id, changes=changes)
        return self.create_detail_response(lead_id)

    @extend_schema(operation_id="deleteLead", responses={204: None})
    def delete(self, request: Request, lead_id: UUID) -> Response:
        """Delete a lead with its calls, recordings and transcripts, and cancel its meetings."""
        delete_lead(member=self.member, lead_id=lead_id)
        return Response(status=204)


class FollowUpView(LeadView):
    allowed_roles = {"POST": EVERYONE}

    @extend_schema(
        operation_id="scheduleFollowUp",
        request=None,
        responses={200: LeadDetailSerializer, **describe_refusals(409)},
    )
    def post(self, request: Request, lead_id: UUID) -> Response:
        """Plan a call at the next permitted time, with all attempts available again."""
        schedule_follow_up(member=self.member, lead_id=lead_id)
        return self.create_detail_response(lead_id)
