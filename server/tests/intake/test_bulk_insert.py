from leadline.intake.imports.bulk_insert import insert_instances
from leadline.leads.models import Lead
from tests.factories.leads import LeadFactory


def test_text_with_separators_is_stored_unchanged(organisation):
    text = 'a\tb\\N\n"c"'
    lead = LeadFactory.build(organisation=organisation, name=text, extra_fields={text: text})

    insert_instances(Lead, [lead])

    assert Lead.objects.values_list("name", "extra_fields").get() == (text, {text: text})


def test_taken_number_is_left_out_and_blocks_no_other(organisation):
    taken_phone = LeadFactory(organisation=organisation).phone
    duplicate = LeadFactory.build(organisation=organisation, phone=taken_phone)
    new_lead = LeadFactory.build(organisation=organisation)

    inserted_leads = insert_instances(Lead, [duplicate, new_lead])

    assert (inserted_leads, Lead.objects.count()) == ([new_lead], 2)
