"""Creates leads under the duplicate rule."""

from dataclasses import dataclass, field, replace
from datetime import timedelta
from uuid import UUID, uuid4

from django.db import IntegrityError, transaction
from django.utils import timezone

from leadline.agents.models import Agent
from leadline.agents.selectors import find_default_agent
from leadline.core.errors import ConflictError
from leadline.leads.consent import ConsentDetails, build_manual_consent, record_consent
from leadline.leads.follow_up import calculate_next_call_time, plan_call, wake_scheduler_if_due
from leadline.leads.history import publish_lead_change, record_event, save_lead
from leadline.leads.models import CallPriority, Lead, LeadEventKind, LeadSource, Stage
from leadline.leads.ownership import choose_owners
from leadline.leads.selectors import is_do_not_call, list_current_leads, list_leads
from leadline.organisations.models import Member, Organisation

DUPLICATE_WINDOW = timedelta(days=30)


@dataclass(frozen=True, kw_only=True)
class Submission:
    """`phone` is E.164. `agent` and `owner` default to the oldest active agent and round robin."""

    phone: str
    source: LeadSource = LeadSource.WEB_FORM
    name: str = ""
    email: str = ""
    timezone: str = ""
    extra_fields: dict[str, str] = field(default_factory=dict)
    consent: ConsentDetails | None = None
    agent: Agent | None = None
    owner: Member | None = None
    is_test: bool = False
    lead_id: UUID = field(default_factory=uuid4)


@transaction.atomic
def submit_lead(organisation: Organisation, submission: Submission) -> tuple[Lead, bool]:
    """Create a lead, or update the one that has the number. Return it and whether it is new."""
    lead, is_created = get_or_create_lead(organisation, submission, window=DUPLICATE_WINDOW)
    if not is_created:
        merge_submission(lead, submission)
    return lead, is_created


@transaction.atomic
def get_or_create_caller(organisation: Organisation, *, phone: str, agent: Agent) -> Lead:
    """Return the locked lead of an inbound caller. An unknown caller gets no follow-up."""
    submission = Submission(phone=phone, source=LeadSource.INBOUND_CALL, agent=agent)
    return get_or_create_lead(organisation, submission, window=timedelta.max)[0]


@transaction.atomic
def add_lead(
    *, member: Member, lead_id: UUID, phone: str, name: str, email: str, has_consent: bool
) -> Lead:
    """Create a manual lead. A repeated `lead_id` returns the lead of the first request."""
    submission = Submission(
        lead_id=lead_id,
        source=LeadSource.MANUAL,
        phone=phone,
        name=name,
        email=email,
        consent=build_manual_consent(member) if has_consent else None,
        owner=member if member.is_rep else None,
    )
    lead = Lead.objects.filter(id=lead_id).first()
    if lead is None:
        lead, _ = get_or_create_lead(member.organisation, submission, window=DUPLICATE_WINDOW)
    if lead.id != lead_id:
        raise create_duplicate_error(member, lead)
    return lead


def create_duplicate_error(member: Member, lead: Lead) -> ConflictError:
    if not list_leads(member).filter(id=lead.id).exists():
        return ConflictError("duplicate_lead", "A teammate already has a lead with this number.")
    message = f"{lead.name or 'A lead'} already has this number."
    return ConflictError("duplicate_lead", message, leadId=str(lead.id))


def get_or_create_lead(
    organisation: Organisation, submission: Submission, *, window: timedelta
) -> tuple[Lead, bool]:
    """Return the locked lead that submitted the number within `window`, or create one."""
    leads = list_current_leads(organisation.id, is_test=submission.is_test)
    leads = leads.filter(phone=submission.phone).select_for_update(no_key=True)
    lead = leads.first()
    if lead and timezone.now() - lead.last_submitted_at <= window:
        return lead, False
    if lead:
        save_lead(lead, is_superseded=True, next_call_at=None, callback_requested=False)
    try:
        with transaction.atomic():
            return create_lead(organisation, submission), True
    except IntegrityError:
        # A parallel submission of the same number committed first.
        if lead := leads.first():
            return lead, False
        raise


def build_lead(organisation: Organisation, submission: Submission) -> Lead:
    """Return an unsaved lead with its first call planned. It runs no query, so it suits bulk use.

    The caller chooses the agent and owner, and clears `next_call_at` for a do-not-call number.
    """
    now = timezone.now()
    is_imported = submission.source == LeadSource.IMPORT
    lead = Lead(
        id=submission.lead_id,
        organisation=organisation,
        source=submission.source,
        phone=submission.phone,
        name=submission.name,
        email=submission.email,
        timezone=submission.timezone,
        extra_fields=submission.extra_fields,
        agent=submission.agent,
        owner=submission.owner,
        is_test=submission.is_test,
        consented_at=now if submission.consent else None,
        call_priority=CallPriority.IMPORT if is_imported else CallPriority.FRESH,
        created_at=now,
        last_submitted_at=now,
    )
    lead.next_call_at = calculate_next_call_time(lead)
    return lead


def create_lead(organisation: Organisation, submission: Submission) -> Lead:
    completed_submission = replace(
        submission,
        agent=submission.agent or find_default_agent(organisation.id),
        owner=submission.owner or choose_owners(organisation.id, 1)[0],
    )
    lead = build_lead(organisation, completed_submission)
    if is_do_not_call(organisation.id, lead.phone):
        lead.next_call_at = None
    lead.save(force_insert=True)
    if submission.consent:
        submission.consent.build_record(lead).save()
    publish_lead_change(lead)
    wake_scheduler_if_due(lead)
    return lead


def merge_submission(lead: Lead, submission: Submission) -> None:
    """Overwrite with the non-empty values. The owner, stage and pause stay."""
    changes = {
        field_name: value
        for field_name in ("name", "email", "timezone")
        if (value := getattr(submission, field_name)) and value != getattr(lead, field_name)
    }
    old_values = {field_name: getattr(lead, field_name) for field_name in changes}
    record_event(lead, LeadEventKind.RESUBMITTED, old_values=old_values, new_values=changes)
    save_lead(
        lead,
        **changes,
        extra_fields={**lead.extra_fields, **submission.extra_fields},
        last_submitted_at=timezone.now(),
        call_priority=CallPriority.FRESH,
    )
    if submission.consent is None:
        return
    record_consent(lead, submission.consent)
    was_never_called = lead.stage == Stage.NEW and lead.first_call_delay_sec is None
    if was_never_called and lead.attempts == 0 and lead.next_call_at is None:
        plan_call(lead)


def restore_superseded_lead(organisation_id: UUID, phone: str) -> None:
    """Make the newest remaining lead of `phone` current, after the current one left the number."""
    leads = Lead.objects.filter(
        organisation_id=organisation_id, phone=phone, is_superseded=True, is_test=False
    )
    lead = leads.order_by("-created_at").first()
    if lead and not list_current_leads(organisation_id).filter(phone=phone).exists():
        save_lead(lead, is_superseded=False)
