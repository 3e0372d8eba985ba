from leadline.notifications.events import publish_event


def test_event_reaches_managers(manager, listen, after_commit):
    listener = listen(manager)

    with after_commit():
        publish_event("lead.changed", organisation_id=manager.organisation_id, lead_id="1")

    assert listener.read_events() == [{"type": "lead.changed", "leadId": "1"}]


def test_event_skips_a_representative_who_is_not_named(rep, listen, after_commit):
    listener = listen(rep)

    with after_commit():
        publish_event("lead.changed", organisation_id=rep.organisation_id)

    assert listener.read_events() == []


def test_event_skips_other_organisations(organisation, outsider, listen, after_commit):
    listener = listen(outsider)

    with after_commit():
        publish_event("lead.changed", organisation_id=organisation.id)

    assert listener.read_events() == []
