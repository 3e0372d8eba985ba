import pytest
from django.test import Client

from leadline.intake.models import Delivery
from leadline.leads.models import Lead

FIELDS = {"name": "Hana Sato", "phone": "(212) 555-0123", "message": "Flat roof"}


@pytest.fixture
def browser():
    return Client(enforce_csrf_checks=True)


@pytest.fixture
def path(organisation):
    return f"/forms/{organisation.form_token}"


def test_page_holds_no_secret_script_or_ticked_box(browser, path, organisation):
    html = browser.get(path).text

    assert 'type="checkbox"' in html
    assert [
        text for text in (organisation.intake_secret, "<script", "checked") if text in html
    ] == []


def test_page_can_be_embedded(browser, path):
    assert "X-Frame-Options" not in browser.get(path).headers


def test_unknown_token_is_not_found(browser, organisation):
    assert browser.get(f"/forms/{organisation.intake_secret}").status_code == 404


def test_ticked_box_stores_the_wording_that_the_page_showed(browser, path, agent):
    browser.post(path, {**FIELDS, "consent": "yes"})

    consent = Lead.objects.get(next_call_at__isnull=False).consents.get()
    assert consent.source == "hosted_form"
    assert f"<span>{consent.wording}</span>" in browser.get(path).text


def test_unticked_box_saves_the_lead_without_a_call(browser, path, agent):
    response = browser.post(path, FIELDS, follow=True)

    lead = Lead.objects.get()
    assert (lead.consented_at, lead.next_call_at) == (None, None)
    assert "didn’t agree to an automated call" in response.text


def test_bad_phone_shows_its_error_and_keeps_the_input(browser, path):
    response = browser.post(path, {**FIELDS, "phone": "555"})

    assert (response.status_code, Lead.objects.count()) == (400, 0)
    assert "with its area code" in response.text
    assert "Flat roof" in response.text


def test_markup_is_inert(browser, path, organisation):
    organisation.name = "<b>Solar</b>"
    organisation.save()

    html = browser.post(path, {"name": '"><b>', "message": "</textarea><b>"}).text

    assert "<b>" not in html


def test_embed_code_escapes_the_organisations_name(client, organisation):
    organisation.name = '"><b>'
    organisation.save()

    assert "<b>" not in client.get("/form-connection").json()["embedCode"]


def test_filled_honeypot_looks_accepted_and_creates_no_lead(browser, path):
    response = browser.post(path, {**FIELDS, "referral_note": "Buy now"})

    assert (response.status_code, Lead.objects.count()) == (303, 0)
    assert Delivery.objects.get().error == "spam"


@pytest.mark.parametrize("subject", ["address", "phone", "organisation"])
def test_rate_limit_refuses_with_the_input_kept(browser, path, settings, subject):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, f"hosted_form_per_{subject}": (1, 3600)}
    browser.post(path, FIELDS)

    response = browser.post(path, {**FIELDS, "name": "Changed"})

    assert (response.status_code, Lead.objects.get().name) == (429, "Hana Sato")
    assert "Changed" in response.text
