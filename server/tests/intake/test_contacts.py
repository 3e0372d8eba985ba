"""Which number and name become the lead's."""

import pytest

from leadline.leads.models import Lead

PHONE = "+12125550123"
OTHER_PHONE = "312 555 0188"


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ({"Landlord phone": OTHER_PHONE, "Best number to reach you": PHONE}, PHONE),
        ({"Office phone": OTHER_PHONE, "Mobile phone": PHONE}, PHONE),
        ({"Phone": OTHER_PHONE, "Primary phone": PHONE}, PHONE),
        ({"Phone": "000-000-0000", "Phone 2": PHONE}, PHONE),
        ({"Can we call you? Enter your number": PHONE}, PHONE),
        ({"Area code": 212, "Phone": "555-0123"}, PHONE),
        ({"country_code": "+44", "phone": "2079460123"}, "+442079460123"),
        ({"Country": "United Kingdom", "Phone": "020 7946 0123"}, "+442079460123"),
        ({"Country": "Germany", "Phone": PHONE}, PHONE),
        ({"fields": [{"name": "phone", "value": PHONE}]}, PHONE),
    ],
)
def test_leads_own_number_is_chosen(post_form, body, expected):
    post_form(body)

    assert Lead.objects.get().phone == expected


def test_note_after_a_number_is_kept(post_form):
    post_form({"Phone": "212 555 0123 (after 5pm)"})

    lead = Lead.objects.get()
    assert (lead.phone, lead.extra_fields) == (PHONE, {"Phone": "212 555 0123 (after 5pm)"})


def test_note_does_not_complete_a_short_number(post_form):
    response = post_form({"Phone": "555-0123 dad"})

    assert (response.json()["error"], Lead.objects.count()) == ("invalid_phone", 0)


@pytest.mark.parametrize(("value", "expected"), [("Hana Sato", "Hana Sato"), ("Phone", "")])
def test_contact_field_is_the_name_when_it_holds_one(post_form, value, expected):
    post_form({"Business name": "Acme", "Contact": value, "Cell": PHONE})

    assert Lead.objects.get().name == expected
