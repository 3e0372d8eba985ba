"""The form posts behind the demo's newest leads, and a few that were refused."""

from datetime import timedelta

from django.utils import timezone

from leadline.intake.contacts import PhoneProblem, describe_phone_problem
from leadline.intake.models import Delivery, DeliveryResult, FormTool
from leadline.intake.views.intake import create_secret_error
from leadline.leads.models import LeadSource
from leadline.organisations.models import Organisation

ACCEPTED_COUNT = 8
TOOLS = (FormTool.WEBFLOW, FormTool.WEBFLOW, FormTool.GOOGLE_ADS)


def create_demo_deliveries(organisation: Organisation) -> None:
    leads = organisation.leads.filter(source=LeadSource.WEB_FORM).order_by("-created_at")
    for index, lead in enumerate(leads[:ACCEPTED_COUNT]):
        Delivery.objects.create(
            organisation=organisation,
            tool=TOOLS[index % len(TOOLS)],
            result=DeliveryResult.CREATED,
            lead=lead,
            has_consent=lead.consented_at is not None,
            created_at=lead.created_at,
        )

    secret_error = create_secret_error()
    phone_message = describe_phone_problem(PhoneProblem.INVALID, "555-0147")
    for age_hours, tool, error, message in [
        (3, FormTool.WEBFLOW, PhoneProblem.INVALID, phone_message),
        (27, FormTool.OTHER, secret_error.code, secret_error.message),
    ]:
        Delivery.objects.create(
            organisation=organisation,
            tool=tool,
            result=DeliveryResult.REFUSED,
            error=error,
            message=message,
            created_at=timezone.now() - timedelta(hours=age_hours),
        )
