from uuid import UUID

from django.core.files.storage import default_storage
from django.http import HttpResponseBase
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from leadline.calls import serializers
from leadline.calls.audio import PLAYBACK_CONTENT_TYPE
from leadline.calls.audio_links import get_recording_path
from leadline.calls.filters import count_todays_calls, filter_calls
from leadline.calls.scheduler import request_call
from leadline.calls.selectors import get_call, select_list_columns
from leadline.core.errors import NotFoundError
from leadline.core.idempotency import derive_record_id
from leadline.core.range_responses import create_range_response
from leadline.core.schema import IDEMPOTENCY_HEADER, describe_refusals
from leadline.core.serializers import parse_body, parse_query
from leadline.core.views import PublicView
from leadline.organisations.access import EVERYONE, MemberView


class CallListView(MemberView):
    allowed_roles = {"GET": EVERYONE, "POST": EVERYONE}

    @extend_schema(
        operation_id="listCalls",
        parameters=[serializers.CallQuerySerializer],
        responses=serializers.CallSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """List calls, newest first. A representative gets those transferred to them."""
        query = parse_query(serializers.CallQuerySerializer, request)
        calls = filter_calls(self.member, **query)
        calls = select_list_columns(calls, prefetches_leads=bool(query.get("search")))
        return self.create_page_response(serializers.CallSerializer, calls)

    @extend_schema(
        operation_id="startCall",
        parameters=[IDEMPOTENCY_HEADER],
        request=serializers.NewCallSerializer,
        responses={201: serializers.CallSerializer, **describe_refusals(409)},
    )
    def post(self, request: Request) -> Response:
        """Have the agent call a lead now. A 409 gives the reason why it may not."""
        body = parse_body(serializers.NewCallSerializer, request)
        call_id = derive_record_id(request, namespace=self.member.id)
        call = request_call(member=self.member, call_id=call_id, **body)
        return self.create_response(serializers.CallSerializer, call, status=201)


class CallTotalsView(MemberView):
    allowed_roles = {"GET": EVERYONE}

    @extend_schema(operation_id="getCallTotals", responses=serializers.CallTotalsSerializer)
    def get(self, request: Request) -> Response:
        """Count today's calls, in the organisation's time zone."""
        totals = count_todays_calls(self.member)
        return self.create_response(serializers.CallTotalsSerializer, totals)


class CallDetailView(MemberView):
    allowed_roles = {"GET": EVERYONE}

    @extend_schema(operation_id="getCall", responses=serializers.CallDetailSerializer)
    def get(self, request: Request, call_id: UUID) -> Response:
        context = {"member": self.member, "request": request}
        call = get_call(self.member, call_id)
        return Response(serializers.CallDetailSerializer(call, context=context).data)


class RecordingView(PublicView):
    @extend_schema(
        operation_id="getCallRecording",
        parameters=[serializers.AudioQuerySerializer],
        responses={
            (200, PLAYBACK_CONTENT_TYPE): OpenApiTypes.BINARY,
            (206, PLAYBACK_CONTENT_TYPE): OpenApiTypes.BINARY,
            416: None,
            **describe_refusals(403),
        },
    )
    def get(self, request: Request, call_id: UUID) -> HttpResponseBase:
        """Serve a call's `audioUrl`, honouring Range."""
        token = parse_query(serializers.AudioQuerySerializer, request)["token"]
        try:
            recording_file = default_storage.open(get_recording_path(call_id, token))
        except FileNotFoundError as error:
            raise NotFoundError("recording") from error
        return create_range_response(request, recording_file, PLAYBACK_CONTENT_TYPE)
