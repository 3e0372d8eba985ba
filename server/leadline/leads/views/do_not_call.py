from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from leadline.core.phones import require_phone
from leadline.core.serializers import parse_body, parse_query
from leadline.leads.do_not_call import add_do_not_call_entry, lift_do_not_call_entry
from leadline.leads.filters import filter_do_not_call_entries
from leadline.leads.models import DoNotCallReason
from leadline.leads.serializers.lists import DoNotCallEntrySerializer
from leadline.leads.serializers.requests import (
    DoNotCallLiftSerializer,
    NewDoNotCallEntrySerializer,
    SearchQuerySerializer,
)
from leadline.organisations.access import ADMINS, MANAGERS, MemberView


class DoNotCallListView(MemberView):
    allowed_roles = {"GET": MANAGERS, "POST": MANAGERS}

    @extend_schema(
        operation_id="listDoNotCallEntries",
        parameters=[SearchQuerySerializer],
        responses=DoNotCallEntrySerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        query = parse_query(SearchQuerySerializer, request)
        entries = filter_do_not_call_entries(self.member.organisation, **query)
        return self.create_page_response(DoNotCallEntrySerializer, entries)

    @extend_schema(
        operation_id="addDoNotCallEntry",
        request=NewDoNotCallEntrySerializer,
        responses={201: DoNotCallEntrySerializer},
    )
    def post(self, request: Request) -> Response:
        """Block calls and SMS to a number. A number that is already listed keeps its entry."""
        body = parse_body(NewDoNotCallEntrySerializer, request)
        entry = add_do_not_call_entry(
            organisation_id=self.member.organisation_id,
            phone=require_phone(body["phone"], self.member.organisation.country),
            reason=DoNotCallReason.MANUAL,
            added_by=self.member,
        )
        return self.create_response(DoNotCallEntrySerializer, entry, status=201)


class DoNotCallLiftView(MemberView):
    allowed_roles = {"POST": ADMINS}

    @extend_schema(
        operation_id="liftDoNotCallEntry", request=DoNotCallLiftSerializer, responses={204: None}
    )
    def post(self, request: Request, entry_id: UUID) -> Response:
        """Take a number off the list, recording its holder's new consent."""
        body = parse_body(DoNotCallLiftSerializer, request)
        lift_do_not_call_entry(member=self.member, entry_id=entry_id, **body)
        return Response(status=204)
