from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from rest_framework.request import Request
from rest_framework.response import Response

from dev.simulator.serializers import InboundCallSerializer, ScenarioChoiceSerializer
from dev.telephony import exchange
from dev.telephony.scenarios import SCENARIOS
from leadline.agents.models import Agent
from leadline.calls.models import Call
from leadline.core.errors import ConflictError
from leadline.core.serializers import parse_body
from leadline.core.views import PublicView
from leadline.organisations.models import Organisation

LISTED_ORGANISATION_COUNT = 50
LISTED_CALL_COUNT = 6


def show_simulator(request: HttpRequest) -> HttpResponse:
    return render(request, "simulator/page.html", {"scenarios": SCENARIOS})


class SimulatorView(PublicView):
    schema = None


class OrganisationListView(SimulatorView):
    def get(self, request: Request) -> Response:
        organisations = Organisation.objects.order_by("-created_at")[:LISTED_ORGANISATION_COUNT]
        return Response([describe_organisation(organisation) for organisation in organisations])


def describe_organisation(organisation: Organisation) -> dict[str, object]:
    agents = organisation.agents.filter(active=True).exclude(phone_number=None)
    return {
        "id": organisation.id,
        "name": organisation.name,
        "intakeSecret": organisation.intake_secret,
        "agents": [
            {"name": name, "number": number}
            for name, number in agents.values_list("name", "phone_number__number")
        ],
    }


class CallListView(SimulatorView):
    def get(self, request: Request, organisation_id: str) -> Response:
        calls = Call.objects.filter(organisation_id=organisation_id).select_related("lead")
        return Response(
            [
                {
                    "id": call.id,
                    "name": (call.lead.name if call.lead else "") or call.phone,
                    "phone": call.phone,
                    "direction": call.direction,
                    "status": call.status,
                    "outcome": call.outcome,
                    "isLive": call.is_live,
                    "transcriptStatus": call.transcript_status,
                    "latestLine": call.lines.values_list("text", flat=True).last(),
                }
                for call in calls.order_by("-started_at")[:LISTED_CALL_COUNT]
            ]
        )


class ScenarioView(SimulatorView):
    def get(self, request: Request) -> Response:
        return Response([{"name": name, "label": value.label} for name, value in SCENARIOS.items()])

    def post(self, request: Request) -> Response:
        body = parse_body(ScenarioChoiceSerializer, request)
        target = body.get("phone") or body.get("organisation_id") or exchange.EVERY_CALL
        exchange.choose_scenario(str(target), body["scenario"], repeat=body["repeat"])
        return Response(status=204)


class InboundCallView(SimulatorView):
    def post(self, request: Request) -> Response:
        body = parse_body(InboundCallSerializer, request)
        if not Agent.objects.filter(phone_number__number=body["to_number"], active=True).exists():
            raise ConflictError("no_agent", "No active agent answers this number.")
        call_id = exchange.request_inbound_call(
            from_number=body["from_number"],
            to_number=body["to_number"],
            scenario_name=body["scenario"],
        )
        return Response({"callId": call_id}, status=202)


class DialListView(SimulatorView):
    def get(self, request: Request) -> Response:
        # An unescaped "+" in the query arrives as a space.
        return Response(exchange.list_dials(request.query_params.get("to", "").replace(" ", "+")))
