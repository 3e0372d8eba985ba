from datetime import timedelta

from django.utils import timezone

from leadline.leads.models import Lead
from tests.support import create_client

PHONE = "+15550100200"


def post_form(client, organisation, secret=None, **fields):
    headers = {"X-Intake-Secret": secret or organisation.intake_secret}
    return client.post(f"/intake/{organisation.id}", {"phone": PHONE, **fields}, headers=headers)


def test_form_post_lists_a_new_lead_with_its_first_call_planned(anonymous_client, admin, agent):
    post_form(anonymous_client, admin.organisation)

    [lead] = create_client(admin).get("/leads").json()["results"]

    assert (lead["phone"], lead["stage"]) == (PHONE, "new")
    assert Lead.objects.get().next_call_at == timezone.now() + timedelta(minutes=1)


def test_post_two_days_later_updates_the_existing_lead(anonymous_client, organisation, clock):
    post_form(anonymous_client, organisation, name="Hana")
    clock.shift(timedelta(days=2))

    post_form(anonymous_client, organisation, name="Hana Sato")

    assert [lead.name for lead in Lead.objects.all()] == ["Hana Sato"]


def test_post_with_a_wrong_secret_is_rejected(anonymous_client, organisation):
    response = post_form(anonymous_client, organisation, secret="wrong")

    assert response.status_code == 401
    assert not Lead.objects.exists()
