"""Turns a form post into a lead, and records what became of it."""

import hashlib
import re
from contextlib import suppress
from dataclasses import replace
from datetime import timedelta

import phonenumbers
from django.db import IntegrityError, transaction
from django.db.models import QuerySet
from django.utils import timezone

from leadline.agents.models import Agent
from leadline.agents.selectors import list_agents
from leadline.core.errors import ApplicationError, RateLimitedError
from leadline.core.rate_limits import enforce_rate_limit
from leadline.intake.contacts import (
    MAX_QUOTED_LENGTH,
    Contact,
    PhoneProblem,
    build_contact,
    describe_phone_problem,
)
from leadline.intake.field_matching import LeadField, SourceField, match_fields
from leadline.intake.forms.payloads import FormPost, create_field
from leadline.intake.labels import normalise_label
from leadline.intake.models import Delivery, DeliveryResult, FormTool
from leadline.intake.values import TRUE_VALUES
from leadline.leads.consent import ConsentDetails, withdraw_consent
from leadline.leads.do_not_call import add_do_not_call_entry
from leadline.leads.models import ConsentSource, DoNotCallReason
from leadline.leads.submissions import Submission, submit_lead
from leadline.notifications.events import publish_event
from leadline.organisations.models import Organisation

DELIVERY_RETENTION = timedelta(days=30)
MAX_FIELD_COUNT = 300
MAX_QUOTED_FIELD_COUNT = 12
AGENT_LABELS = {"agent", "agent id"}
TEST_LABELS = {"test", "is test"}
# Credentials, and tokens that form tools add for themselves.
TECHNICAL_LABEL = re.compile(
    r"(?:^|\W)(?:secret|google_key)\W?$|^_wp|captcha|turnstile|csrf|nonce|password", re.IGNORECASE
)


def accept_form_post(
    organisation: Organisation,
    post: FormPost,
    *,
    agent_reference: str = "",
    is_consent_required: bool = False,
) -> Delivery:
    """Submit an authenticated post. Without a consent field it counts as consent.

    `agent_reference` is an agent's ID or name, and overrides the post's own "agent" field.
    """
    if len(post.fields) > MAX_FIELD_COUNT:
        raise ApplicationError("too_many_fields", f"A post can have {MAX_FIELD_COUNT} fields.")
    fields = [field for field in post.fields if is_storable(field, organisation)]
    agent = find_agent(organisation, agent_reference or get_value(fields, AGENT_LABELS))
    is_test = post.is_test or get_value(fields, TEST_LABELS).lower() in TRUE_VALUES
    option_labels = TEST_LABELS | AGENT_LABELS if agent else TEST_LABELS
    fields = [field for field in fields if normalise_label(field.label) not in option_labels]

    contact = read_contact(fields, organisation)
    has_consent = not is_consent_required if contact.has_consent is None else contact.has_consent
    consent = ConsentDetails(ConsentSource.WEB_FORM, contact.consent_wording)
    return deliver_contact(
        organisation,
        contact,
        replace(post, is_test=is_test),
        consent=consent if has_consent and not contact.is_do_not_call else None,
        agent=agent,
    )


def is_storable(field: SourceField, organisation: Organisation) -> bool:
    has_secret = organisation.intake_secret in field.label + field.values[0]
    return not has_secret and not TECHNICAL_LABEL.search(field.label)


def get_value(fields: list[SourceField], labels: set[str]) -> str:
    return next((field.values[0] for field in fields if normalise_label(field.label) in labels), "")


def find_agent(organisation: Organisation, reference: str) -> Agent | None:
    """Return the agent whose ID or name is `reference`. An unknown one never loses the lead."""
    for agent in list_agents(organisation.id) if reference else ():
        if reference.lower() in (str(agent.id), agent.name.lower()):
            return agent
    return None


def read_contact(fields: list[SourceField], organisation: Organisation) -> Contact:
    """Return the contact in `fields`, or refuse a post without a usable phone number."""
    matches = match_fields(fields, organisation.country)
    entries = [
        # Only a file sets a stage.
        (LeadField.EXTRA if match == LeadField.STAGE else match, field.label, field.values[0])
        for match, field in zip(matches, fields, strict=True)
    ]
    contact = build_contact(entries, organisation)
    if problem := contact.phone_problem:
        message = describe_phone_problem(problem, contact.rejected_phone)
        if problem == PhoneProblem.MISSING and fields:
            labels = [field.label[:MAX_QUOTED_LENGTH] for field in fields[:MAX_QUOTED_FIELD_COUNT]]
            message += f" Send it in a field named “phone”. The post had: {', '.join(labels)}."
        raise ApplicationError(problem.value, message, fields={"phone": message})
    return contact


def deliver_contact(
    organisation: Organisation,
    contact: Contact,
    post: FormPost,
    *,
    consent: ConsentDetails | None,
    agent: Agent | None = None,
) -> Delivery:
    """Create or update the lead. A redelivery changes nothing and returns the first delivery."""
    submission = Submission(
        phone=contact.phone,
        name=contact.name,
        email=contact.email,
        timezone=contact.timezone,
        extra_fields=contact.extra_fields,
        consent=consent,
        agent=agent,
        is_test=post.is_test,
    )
    submission_key = create_submission_key(post)
    try:
        with transaction.atomic():
            lead, is_created = submit_lead(organisation, submission)
            if consent is None and contact.has_consent is False:
                withdraw_consent(lead)
            for phone in contact.phones if contact.is_do_not_call and not post.is_test else ():
                add_do_not_call_entry(
                    organisation_id=organisation.id, phone=phone, reason=DoNotCallReason.OPTED_OUT
                )
            return record_delivery(
                organisation,
                tool=post.tool,
                result=DeliveryResult.CREATED if is_created else DeliveryResult.UPDATED,
                lead=lead,
                has_consent=consent is not None,
                is_test=post.is_test,
                submission_key=submission_key,
            )
    except IntegrityError:
        deliveries = list_deliveries(organisation).filter(submission_key=submission_key)
        if submission_key and (first_delivery := deliveries.first()):
            return first_delivery
        raise


def create_submission_key(post: FormPost) -> str:
    """A test post has none, because a tool may give all of them the same ID."""
    if not post.submission_id or post.is_test:
        return ""
    return hashlib.sha256(f"{post.tool}:{post.submission_id}".encode()).hexdigest()


def record_delivery(organisation: Organisation, **values: object) -> Delivery:
    delivery = Delivery.objects.create(organisation=organisation, **values)
    publish_event("delivery.changed", organisation_id=organisation.id)
    return delivery


def record_refusal(organisation: Organisation, tool: FormTool, error: ApplicationError) -> None:
    """Record `error`, up to a limit for each code, because anyone can cause a refusal."""
    with suppress(RateLimitedError):
        enforce_rate_limit("recorded_refusal_per_reason", f"{organisation.id}:{error.code}")
        record_delivery(
            organisation,
            tool=tool,
            result=DeliveryResult.REFUSED,
            error=error.code,
            message=error.message,
        )


def send_test_lead(organisation: Organisation) -> Delivery:
    number = phonenumbers.example_number(organisation.country)
    assert number is not None, f"No example number for country {organisation.country}"
    fields = [
        create_field("Name", "Test lead"),
        create_field(
            "Phone", f"+{number.country_code}{phonenumbers.national_significant_number(number)}"
        ),
        create_field("Message", "Sent from Connect form. A test lead is never called."),
    ]
    return accept_form_post(organisation, FormPost(FormTool.APP, fields, is_test=True))


def list_deliveries(organisation: Organisation) -> QuerySet[Delivery]:
    deliveries = Delivery.objects.filter(organisation=organisation)
    return deliveries.select_related("lead").order_by("-created_at")


def delete_expired_deliveries() -> None:
    Delivery.objects.filter(created_at__lt=timezone.now() - DELIVERY_RETENTION).delete()
