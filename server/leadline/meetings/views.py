from uuid import UUID

from drf_spectacular.utils import OpenApiResponse, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from leadline.core.idempotency import derive_record_id
from leadline.core.rate_limits import enforce_rate_limit
from leadline.core.schema import IDEMPOTENCY_HEADER, describe_refusals
from leadline.core.serializers import parse_body, parse_query
from leadline.leads.selectors import get_lead
from leadline.meetings import selectors, serializers, services
from leadline.meetings.slot_days import list_slot_days
from leadline.organisations.access import EVERYONE, MemberView

BOOKING_REFUSALS = {
    409: OpenApiResponse(serializers.BookingRefusalSerializer, "The time is not free."),
    **describe_refusals(429),
}


class MeetingView(MemberView):
    def create_detail_response(self, meeting_id: UUID, *, status: int = 200) -> Response:
        meeting = selectors.get_meeting(self.member, meeting_id)
        return self.create_response(serializers.MeetingDetailSerializer, meeting, status=status)

    def limit_change_rate(self) -> None:
        """Every change sends email, so an unlimited rate would let a member flood an address."""
        enforce_rate_limit("meeting_change_per_member", self.member.id)


class MeetingListView(MeetingView):
    allowed_roles = {"GET": EVERYONE, "POST": EVERYONE}

    @extend_schema(
        operation_id="listMeetings",
        parameters=[serializers.MeetingQuerySerializer],
        responses=serializers.MeetingSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """List meetings by start time. A representative gets their own."""
        query = parse_query(serializers.MeetingQuerySerializer, request)
        meetings = selectors.filter_meetings(self.member, **query)
        return self.create_page_response(serializers.MeetingSerializer, meetings)

    @extend_schema(
        operation_id="bookMeeting",
        parameters=[IDEMPOTENCY_HEADER],
        request=serializers.BookingSerializer,
        responses={201: serializers.MeetingDetailSerializer, **BOOKING_REFUSALS},
    )
    def post(self, request: Request) -> Response:
        body = parse_body(serializers.BookingSerializer, request)
        self.limit_change_rate()
        meeting = services.book_meeting(
            lead=get_lead(self.member, body["lead_id"]),
            rep=selectors.get_bookable_rep(self.member, body.get("rep_id")),
            starts_at=body["starts_at"],
            actor=self.member,
            meeting_id=derive_record_id(request, namespace=self.member.id),
        )
        return self.create_detail_response(meeting.id, status=201)


class MeetingDaysView(MemberView):
    allowed_roles = {"GET": EVERYONE}

    @extend_schema(
        operation_id="countMeetingsByDay",
        parameters=[serializers.DayRangeQuerySerializer],
        responses=serializers.MeetingDaysSerializer,
    )
    def get(self, request: Request) -> Response:
        """Count the meetings of each day, without the cancelled ones."""
        query = parse_query(serializers.DayRangeQuerySerializer, request)
        counts = selectors.count_meetings_by_day(self.member, **query)
        days = [{"date": day, "meeting_count": count} for day, count in counts.items()]
        return self.create_response(serializers.MeetingDaysSerializer, {"days": days})


class FreeSlotsView(MemberView):
    allowed_roles = {"GET": EVERYONE}

    @extend_schema(
        operation_id="listFreeSlots",
        parameters=[serializers.SlotQuerySerializer],
        responses=serializers.FreeSlotsSerializer,
    )
    def get(self, request: Request) -> Response:
        """List the free slots of each working day. A fully booked day has none."""
        query = parse_query(serializers.SlotQuerySerializer, request)
        days = list_slot_days(self.member, **query)
        return self.create_response(serializers.FreeSlotsSerializer, {"days": days})


class MeetingDetailView(MeetingView):
    allowed_roles = {"GET": EVERYONE}

    @extend_schema(operation_id="getMeeting", responses=serializers.MeetingDetailSerializer)
    def get(self, request: Request, meeting_id: UUID) -> Response:
        return self.create_detail_response(meeting_id)


class RescheduleView(MeetingView):
    allowed_roles = {"POST": EVERYONE}

    @extend_schema(
        operation_id="rescheduleMeeting",
        request=serializers.RescheduleSerializer,
        responses={200: serializers.MeetingDetailSerializer, **BOOKING_REFUSALS},
    )
    def post(self, request: Request, meeting_id: UUID) -> Response:
        """Move a meeting to another time and, with `repId`, to another member."""
        meeting = selectors.get_changeable_meeting(self.member, meeting_id)
        body = parse_body(serializers.RescheduleSerializer, request)
        self.limit_change_rate()
        services.reschedule_meeting(
            meeting,
            starts_at=body["starts_at"],
            rep=selectors.get_bookable_rep(self.member, body.get("rep_id")),
            actor=self.member,
        )
        return self.create_detail_response(meeting_id)


class CancellationView(MeetingView):
    allowed_roles = {"POST": EVERYONE}

    @extend_schema(
        operation_id="cancelMeeting",
        request=None,
        responses={200: serializers.MeetingDetailSerializer, **describe_refusals(409)},
    )
    def post(self, request: Request, meeting_id: UUID) -> Response:
        meeting = selectors.get_changeable_meeting(self.member, meeting_id)
        services.cancel_meeting(meeting, actor=self.member)
        return self.create_detail_response(meeting_id)
