"""The pages of the hosted form. They use no script and no cookie, so any site can embed them."""

from typing import Any

from django.http import HttpRequest, HttpResponse, HttpResponseRedirect
from django.template.loader import render_to_string
from django.utils.decorators import method_decorator
from django.views import View
from django.views.decorators.clickjacking import xframe_options_exempt
from django.views.decorators.csrf import csrf_exempt

from leadline.core.errors import RateLimitedError
from leadline.core.rate_limits import get_client_address
from leadline.intake.forms.hosted import (
    TICKED_VALUE,
    EnquiryForm,
    get_consent_wording,
    submit_enquiry,
)
from leadline.organisations.models import Organisation

PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'"
    ),
}


def render_page(template_name: str, context: dict[str, Any], *, status: int = 200) -> HttpResponse:
    html = render_to_string(f"intake/{template_name}.html", context)
    return HttpResponse(html, status=status, headers=PAGE_HEADERS)


def render_notice(title: str, message: str, *, status: int) -> HttpResponse:
    return render_page("notice", {"title": title, "message": message}, status=status)


def render_thanks(organisation: Organisation, *, has_consent: bool) -> HttpResponse:
    return render_page("thanks", {"organisation": organisation, "has_consent": has_consent})


def render_form(form: EnquiryForm, *, alert: str = "", status: int = 200) -> HttpResponse:
    context = {
        "organisation": form.organisation,
        "form": form,
        "alert": alert,
        "consent_wording": get_consent_wording(form.organisation),
        "ticked_value": TICKED_VALUE,
    }
    return render_page("form", context, status=status)


@method_decorator([csrf_exempt, xframe_options_exempt], name="dispatch")
class HostedFormView(View):
    organisation: Organisation

    def dispatch(self, request: HttpRequest, *arguments: Any, **options: Any) -> Any:
        organisation = Organisation.objects.filter(form_token=options["form_token"]).first()
        if organisation is None:
            message = "Check the link, or contact the business another way."
            return render_notice("This form isn’t available", message, status=404)
        self.organisation = organisation
        return super().dispatch(request)

    def get(self, request: HttpRequest) -> HttpResponse:
        if "sent" in request.GET:
            return render_thanks(self.organisation, has_consent=request.GET["sent"] == "call")
        return render_form(EnquiryForm(self.organisation))

    def post(self, request: HttpRequest) -> HttpResponse:
        form = EnquiryForm(self.organisation, request.POST)
        if not form.is_valid():
            return render_form(form, status=400)
        try:
            submit_enquiry(
                form,
                client_address=get_client_address(request),
                agent_reference=request.GET.get("agent", ""),
            )
        except RateLimitedError as error:
            return render_form(form, alert=error.message, status=error.status)
        outcome = "call" if form.cleaned_data["consent"] else "details"
        return HttpResponseRedirect(f"{request.path}?sent={outcome}", status=303)
