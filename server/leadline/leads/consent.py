"""Consent to automated calls. Callers hold the lead's row lock."""

from dataclasses import dataclass
from datetime import datetime

from django.utils import timezone

from leadline.leads.follow_up import plan_call
from leadline.leads.history import record_event, save_lead
from leadline.leads.models import Consent, ConsentSource, Lead, LeadEventKind
from leadline.organisations.models import Member

MANUAL_CONSENT_WORDING = "Agreed to an automated call"


@dataclass(frozen=True)
class ConsentDetails:
    source: ConsentSource
    wording: str = ""
    recorded_by: Member | None = None

    def build_record(self, lead: Lead) -> Consent:
        return Consent(
            lead=lead, source=self.source, wording=self.wording, recorded_by=self.recorded_by
        )


def build_manual_consent(member: Member) -> ConsentDetails:
    return ConsentDetails(ConsentSource.MANUAL, MANUAL_CONSENT_WORDING, member)


def record_consent(lead: Lead, consent: ConsentDetails) -> None:
    """Store `consent`. A lead that had none gets its first call planned."""
    had_consent = lead.consented_at is not None
    consent.build_record(lead).save()
    save_lead(lead, consented_at=timezone.now())
    if not had_consent:
        plan_call(lead)


def withdraw_consent(lead: Lead, *, actor: Member | None = None) -> None:
    if lead.consented_at:
        save_lead(lead, consented_at=None, next_call_at=None, callback_requested=False)
        record_event(lead, LeadEventKind.CONSENT_WITHDRAWN, actor=actor)


def request_callback(lead: Lead, callback_at: datetime | None, *, wording: str = "") -> None:
    """Plan the call that the lead asked for, in any stage. The request counts as consent."""
    ConsentDetails(ConsentSource.CALLBACK_REQUEST, wording).build_record(lead).save()
    save_lead(lead, consented_at=timezone.now(), callback_requested=True, attempts=0)
    plan_call(lead, callback_at)
