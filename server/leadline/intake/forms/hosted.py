"""The public form that Leadline serves for each organisation."""

from typing import Any

from django import forms
from django.conf import settings
from django.utils.html import format_html

from leadline.core.errors import ApplicationError
from leadline.core.rate_limits import enforce_rate_limit
from leadline.intake.contacts import MAX_NAME_LENGTH, MAX_VALUE_LENGTH, build_contact
from leadline.intake.field_matching import LeadField
from leadline.intake.forms.deliveries import deliver_contact, find_agent, record_refusal
from leadline.intake.forms.payloads import FormPost
from leadline.intake.models import FormTool
from leadline.intake.phone_values import parse_phone
from leadline.intake.values import MAX_EMAIL_LENGTH, clean_text
from leadline.leads.consent import ConsentDetails
from leadline.leads.models import ConsentSource
from leadline.organisations.models import Organisation

PHONE_ERROR = "Enter your full phone number, with its area code."
TICKED_VALUE = "yes"


def get_consent_wording(organisation: Organisation) -> str:
    return (
        f"I agree that {organisation.name} may call me at this number about my enquiry, using an "
        "automated AI voice, and record the call. I can opt out at any time."
    )


def get_hosted_form_url(organisation: Organisation) -> str:
    return f"{settings.PUBLIC_URL}/forms/{organisation.form_token}"


def get_embed_code(organisation: Organisation) -> str:
    return format_html(
        '<iframe src="{}" title="Request a call from {}" width="100%" height="900" '
        'style="border:0"></iframe>',
        get_hosted_form_url(organisation),
        organisation.name,
    )


class EnquiryForm(forms.Form):
    name = forms.CharField(required=False, max_length=MAX_NAME_LENGTH)
    phone = forms.CharField(max_length=64, error_messages={"required": PHONE_ERROR})
    # Not an EmailField: a mistyped address is kept as an extra field instead of refused.
    email = forms.CharField(required=False, max_length=MAX_EMAIL_LENGTH)
    message = forms.CharField(required=False, max_length=MAX_VALUE_LENGTH)
    consent = forms.CharField(required=False)
    # The honeypot. Its name is one that no browser autofills.
    referral_note = forms.CharField(required=False)

    def __init__(self, organisation: Organisation, data: Any = None) -> None:
        super().__init__(data)
        self.organisation = organisation

    def clean_phone(self) -> str:
        phone = parse_phone(clean_text(self.cleaned_data["phone"]), self.organisation.country)
        if phone is None:
            raise forms.ValidationError(PHONE_ERROR)
        return phone

    def clean_consent(self) -> bool:
        return self.cleaned_data["consent"] == TICKED_VALUE


def submit_enquiry(form: EnquiryForm, *, client_address: str, agent_reference: str) -> None:
    """Create the lead of the valid `form`, or raise RateLimitedError. Spam is only recorded."""
    organisation, values = form.organisation, form.cleaned_data
    try:
        enforce_rate_limit("hosted_form_per_address", f"{organisation.id}:{client_address}")
        if values["referral_note"]:
            message = "A field that people can't see was filled in, so this was treated as spam."
            record_refusal(organisation, FormTool.HOSTED_FORM, ApplicationError("spam", message))
            return
        enforce_rate_limit("hosted_form_per_phone", f"{organisation.id}:{values['phone']}")
        enforce_rate_limit("hosted_form_per_organisation", organisation.id)
    except ApplicationError as error:
        message = "The form was sent too often in a short time. The visitor was asked to wait."
        record_refusal(organisation, FormTool.HOSTED_FORM, ApplicationError(error.code, message))
        raise

    entries = [
        (LeadField.NAME, "Name", clean_text(values["name"])),
        (LeadField.PHONE, "Phone", values["phone"]),
        (LeadField.EMAIL, "Email", clean_text(values["email"])),
        (LeadField.EXTRA, "Message", clean_text(values["message"])),
    ]
    consent = ConsentDetails(ConsentSource.HOSTED_FORM, get_consent_wording(organisation))
    deliver_contact(
        organisation,
        build_contact(entries, organisation),
        FormPost(FormTool.HOSTED_FORM, fields=[]),
        consent=consent if values["consent"] else None,
        agent=find_agent(organisation, agent_reference),
    )
