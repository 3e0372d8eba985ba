"""Whether a person is called, given what forms and files say in their own words."""

import pytest

from leadline.leads.models import Consent, Lead
from leadline.leads.selectors import is_do_not_call
from tests.factories.leads import LeadFactory

PHONE = "+12125550123"
CALL_OPTIONS = {"hasConsent": True, "shouldCall": True}
LEGAL_WORDING = "I authorize Acme to call me, even if I am on a Do Not Call list. I can opt out."

pytestmark = pytest.mark.usefixtures("agent")


def is_call_planned():
    return Lead.objects.get().next_call_at is not None


@pytest.mark.parametrize(
    ("label", "value"),
    [
        ("Would you like a call back?", "No thanks"),
        ("Is it OK if we give you a call?", "No"),
        ("Yes, call me about my quote", False),
        ("I agree to be contacted by telephone or email", ""),
        ("Acepto recibir llamadas", "No"),
        ("contact_by_phone", False),
        ("I accept the privacy policy", False),
        ("I do not wish to be contacted by phone", "Yes"),
        ("Tick here if you would prefer not to be called", "on"),
        ("Consent", "Yes, but email only"),
        ("Consent", "Maybe later"),
        ("Consent", "undefined"),
        ("Preferred contact method", "Email"),
        ("Message", "Email me please, do not call."),
    ],
)
def test_post_that_declines_a_call_gets_none(post_form, label, value):
    post_form({"phone": PHONE, label: value})

    assert not is_call_planned()


@pytest.mark.parametrize(
    ("label", "value"),
    [
        ("Subscribe to our newsletter", "No"),
        ("Do you accept credit cards?", "No"),
        ("Do you have planning permission?", "No"),
        ("How should we contact you?", ["Email", "Phone"]),
        ("How did you hear about us?", "Email"),
        ("Message", "Please don't call before 5pm"),
    ],
)
def test_unrelated_answer_prevents_no_call(post_form, label, value):
    post_form({"phone": PHONE, label: value})

    assert is_call_planned()


@pytest.mark.parametrize(
    ("label", "value"),
    [
        ("I accept the privacy policy", "on"),
        ("Consent", "I agree to the terms"),
        ("Newsletter opt-in", "yes"),
        ("I agree to receive text messages at this phone number", "on"),
    ],
)
def test_agreement_to_something_else_is_not_the_required_consent(post_form, label, value):
    post_form({"phone": PHONE, label: value}, query="requireConsent=true")

    assert not is_call_planned()


@pytest.mark.parametrize(
    ("label", "value"),
    [(LEGAL_WORDING, "on"), ("consent", LEGAL_WORDING), ("May we call you?", "Yes please")],
)
def test_agreement_to_a_call_is_the_required_consent(post_form, label, value):
    post_form({"phone": PHONE, label: value}, query="requireConsent=true")

    assert is_call_planned()


def test_repost_that_says_no_withdraws_consent(post_form):
    post_form({"phone": PHONE, "consent": "yes"})

    post_form({"phone": PHONE, "consent": "no"})

    assert (Lead.objects.get().consented_at, is_call_planned()) == (None, False)


def test_repost_without_a_consent_field_keeps_consent(post_form):
    post_form({"phone": PHONE, "consent": "yes"})

    post_form({"phone": PHONE}, query="requireConsent=true")

    assert is_call_planned()


def test_stated_consent_outweighs_a_contact_preference(post_form):
    post_form({"phone": PHONE, "Preferred contact method": "Email", "Consent": "Yes"})

    assert is_call_planned()


@pytest.mark.parametrize(
    ("label", "value"),
    [
        ("Do not allow Phone Calls", "Do Not Allow"),
        ("Nicht anrufen", "x"),
        ("TPS", "Y"),
        ("DNC", "2026-03-01"),
        ("Lead Status", "Do Not Call"),
        ("Tags", '"vip, do-not-call"'),
    ],
)
def test_row_marked_do_not_call_blocks_an_existing_lead(import_file, organisation, label, value):
    LeadFactory(organisation=organisation, phone=PHONE, next_call_at=organisation.created_at)

    import_file(f"Phone,{label}\n{PHONE},{value}\n")

    assert (is_do_not_call(organisation.id, PHONE), is_call_planned()) == (True, False)


@pytest.mark.parametrize(
    ("label", "value"),
    [
        ("Do not allow Phone Calls", "Allow"),
        ("DNC", "#N/A"),
        ("DNC Status", "Clear"),
        ("DNC scrubbed", "Yes"),
        ("Company", "DNC Plumbing"),
    ],
)
def test_row_that_is_not_marked_is_called(import_file, label, value):
    import_file(f"Phone,{label}\n{PHONE},{value}\n", **CALL_OPTIONS)

    assert is_call_planned()


@pytest.mark.parametrize(
    ("label", "value"),
    [("Notes", "asked us not to call again"), ("Callable", "FALSE"), ("Status", "Closed Lost")],
)
def test_row_that_rules_out_a_call_in_other_words_gets_none(import_file, label, value):
    import_file(f"Phone,{label}\n{PHONE},{value}\n", **CALL_OPTIONS)

    assert not is_call_planned()


def test_refusal_on_a_duplicate_row_removes_the_imported_consent(import_file):
    import_file(f"Phone,Consent\n{PHONE},Yes\n{PHONE},No\n", **CALL_OPTIONS)

    assert (is_call_planned(), Consent.objects.exists()) == (False, False)
