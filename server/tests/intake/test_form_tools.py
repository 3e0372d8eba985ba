import pytest

from leadline.intake.models import Delivery
from leadline.leads.models import Lead, LeadEvent
from tests.intake import payloads


@pytest.mark.parametrize("create_post", payloads.ALL_POSTS)
def test_post_becomes_a_lead_with_its_extra_fields(post_form, create_post):
    response = post_form(**create_post(is_ticked=True))

    lead = Lead.objects.get()
    assert response.status_code == 200
    assert (lead.name, lead.phone, lead.email) == ("Hana Sato", "+12125550123", "hana@example.com")
    assert "Flat" in lead.extra_fields.values()


@pytest.mark.parametrize("is_ticked", [True, False])
@pytest.mark.parametrize("create_post", payloads.ALL_POSTS)
def test_consent_box_decides_whether_a_call_is_planned(post_form, agent, create_post, is_ticked):
    post_form(**create_post(is_ticked))

    lead = Lead.objects.get()
    assert (lead.consents.exists(), lead.next_call_at is not None) == (is_ticked, is_ticked)


@pytest.mark.parametrize("create_post", payloads.POSTS_WITH_IDS)
def test_redelivery_changes_nothing(post_form, create_post):
    first_response = post_form(**create_post(is_ticked=True))

    response = post_form(**create_post(is_ticked=True))

    assert (response.status_code, response.json()) == (200, first_response.json())
    assert (Delivery.objects.count(), LeadEvent.objects.count()) == (1, 0)


def test_skipped_typeform_consent_question_gives_no_consent(post_form):
    post = payloads.create_typeform_post(is_ticked=True)
    post["body"]["form_response"]["answers"].pop()

    post_form(**post)

    assert Lead.objects.get().consented_at is None


def test_google_key_is_the_secret(anonymous_client, organisation):
    body = payloads.create_google_ads_post(is_ticked=True)["body"]

    response = anonymous_client.post(
        f"/intake/{organisation.id}", {**body, "google_key": organisation.intake_secret}
    )

    assert response.status_code == 200


def test_google_test_lead_is_never_dialled(post_form, agent):
    post_form({**payloads.create_google_ads_post(is_ticked=True)["body"], "is_test": True})

    lead = Lead.objects.get()
    assert (lead.is_test, lead.next_call_at) == (True, None)


def test_redelivery_does_not_recreate_a_deleted_lead(post_form, client):
    post = payloads.create_tally_post(is_ticked=True)
    client.delete(f"/leads/{post_form(**post).json()['leadId']}")

    response = post_form(**post)

    assert (response.status_code, Lead.objects.count()) == (200, 0)
