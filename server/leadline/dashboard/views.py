from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from leadline.core.serializers import parse_query
from leadline.dashboard.selectors import get_dashboard
from leadline.dashboard.serializers import DashboardQuerySerializer, DashboardSerializer
from leadline.organisations.access import EVERYONE, MemberView


class DashboardView(MemberView):
    allowed_roles = {"GET": EVERYONE}

    @extend_schema(
        operation_id="getDashboard",
        parameters=[DashboardQuerySerializer],
        responses=DashboardSerializer,
    )
    def get(self, request: Request) -> Response:
        """Return the whole team's figures or, for a representative, their own."""
        date_range = parse_query(DashboardQuerySerializer, request)["range"]
        return self.create_response(DashboardSerializer, get_dashboard(self.member, date_range))
