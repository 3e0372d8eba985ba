from collections.abc import AsyncIterator, Iterator

from asgiref.sync import sync_to_async
from django.http import StreamingHttpResponse
from django.utils import timezone
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request

from leadline.core.schema import describe_refusals
from leadline.core.serializers import parse_query
from leadline.leads.filters import filter_leads
from leadline.leads.serializers.requests import LeadQuerySerializer
from leadline.organisations.access import MANAGERS, MemberView
from leadline.workflows.lead_export import export_leads


class ExportView(MemberView):
    allowed_roles = {"GET": MANAGERS}

    def perform_content_negotiation(
        self, request: Request, force: bool = False
    ) -> tuple[BaseRenderer, str]:
        """Serve `Accept: text/csv` too. Only refusals pass through the renderer."""
        return super().perform_content_negotiation(request, force=True)

    @extend_schema(
        operation_id="exportLeads",
        parameters=[LeadQuerySerializer],
        responses={(200, "text/csv"): OpenApiTypes.STR, **describe_refusals(409)},
    )
    def get(self, request: Request) -> StreamingHttpResponse:
        """Download the leads that GET /leads lists for the same filters, up to 200,000."""
        organisation = self.member.organisation
        leads = filter_leads(self.member, **parse_query(LeadQuerySerializer, request))
        chunks = export_leads(organisation, leads)
        file_name = f"leads-{timezone.localdate(timezone=organisation.zone)}.csv"
        # Django buffers the whole body when the iterator's kind differs from the server's.
        is_asgi = hasattr(request, "scope")
        return StreamingHttpResponse(
            iterate_asynchronously(chunks) if is_asgi else chunks,
            content_type="text/csv; charset=utf-8",
            headers={
                "Content-Disposition": f'attachment; filename="{file_name}"',
            },
        )


async def iterate_asynchronously(chunks: Iterator[str]) -> AsyncIterator[str]:
    while chunk := await sync_to_async(lambda: next(chunks, ""))():
        yield chunk
