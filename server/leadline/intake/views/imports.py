from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from leadline.core.rate_limits import enforce_rate_limit
from leadline.core.schema import describe_refusals
from leadline.core.serializers import parse_body, parse_query
from leadline.intake.imports import services
from leadline.intake.models import ImportStatus
from leadline.intake.serializers.imports import (
    ImportColumnsSerializer,
    ImportConfirmationSerializer,
    ImportUploadSerializer,
    LeadImportDetailSerializer,
    LeadImportSerializer,
    SkippedRowQuerySerializer,
    SkippedRowSerializer,
)
from leadline.organisations.access import MANAGERS, MemberView


class ImportListView(MemberView):
    allowed_roles = {"GET": MANAGERS, "POST": MANAGERS}
    parser_classes = (MultiPartParser,)

    @extend_schema(operation_id="listImports", responses=LeadImportSerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the confirmed imports of the last seven days, newest first."""
        imports = services.list_imports(self.member).exclude(status=ImportStatus.DRAFT)
        return self.create_page_response(LeadImportSerializer, imports)

    @extend_schema(
        operation_id="createImport",
        request=ImportUploadSerializer,
        responses={201: LeadImportDetailSerializer, **describe_refusals(429)},
    )
    def post(self, request: Request) -> Response:
        """Read a file into a draft with a preview. No lead exists until the draft is confirmed."""
        upload = parse_body(ImportUploadSerializer, request)["file"]
        enforce_rate_limit("import_per_organisation", self.member.organisation_id)
        lead_import = services.create_import(member=self.member, upload=upload)
        return self.create_response(LeadImportDetailSerializer, lead_import, status=201)


class ImportView(MemberView):
    allowed_roles = {"GET": MANAGERS}

    @extend_schema(operation_id="getImport", responses=LeadImportDetailSerializer)
    def get(self, request: Request, import_id: UUID) -> Response:
        lead_import = services.get_import(self.member, import_id)
        return self.create_response(LeadImportDetailSerializer, lead_import)


class ImportColumnsView(MemberView):
    allowed_roles = {"PUT": MANAGERS}

    @extend_schema(
        operation_id="changeImportColumns",
        request=ImportColumnsSerializer,
        responses={200: LeadImportDetailSerializer, **describe_refusals(409)},
    )
    def put(self, request: Request, import_id: UUID) -> Response:
        """Correct what each column of a draft holds."""
        body = parse_body(ImportColumnsSerializer, request)
        lead_import = services.change_columns(member=self.member, import_id=import_id, **body)
        return self.create_response(LeadImportDetailSerializer, lead_import)


class ImportConfirmationView(MemberView):
    allowed_roles = {"POST": MANAGERS}

    @extend_schema(
        operation_id="confirmImport",
        request=ImportConfirmationSerializer,
        responses=LeadImportDetailSerializer,
    )
    def post(self, request: Request, import_id: UUID) -> Response:
        """Start the import. `import.changed` reports its progress."""
        body = parse_body(ImportConfirmationSerializer, request)
        lead_import = services.confirm_import(member=self.member, import_id=import_id, **body)
        return self.create_response(LeadImportDetailSerializer, lead_import)


class SkippedRowListView(MemberView):
    allowed_roles = {"GET": MANAGERS}

    @extend_schema(
        operation_id="listSkippedRows",
        parameters=[SkippedRowQuerySerializer],
        responses=SkippedRowSerializer(many=True),
    )
    def get(self, request: Request, import_id: UUID) -> Response:
        rows = services.get_import(self.member, import_id).skipped_rows.order_by("row_number")
        filters = parse_query(SkippedRowQuerySerializer, request)
        return self.create_page_response(SkippedRowSerializer, rows.filter(**filters))
