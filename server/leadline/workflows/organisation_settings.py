from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db import transaction

from leadline.core.errors import InvalidFieldError
from leadline.core.updates import save_changes
from leadline.leads.models import Stage
from leadline.notifications.events import publish_organisation_event
from leadline.organisations.models import Organisation, generate_secret


def update_organisation(organisation: Organisation, changes: Mapping[str, Any]) -> None:
    save_changes(organisation, changes)
    publish_organisation_event("organisation.changed", organisation_id=organisation.id)


def rotate_intake_secret(organisation: Organisation) -> None:
    update_organisation(organisation, {"intake_secret": generate_secret()})


@transaction.atomic
def rename_stages(organisation_id: UUID, labels: Mapping[str, str]) -> Organisation:
    """Change the label of each stage in `labels` and keep the others."""
    organisation = Organisation.objects.select_for_update(no_key=True).get(id=organisation_id)
    stage_labels = {**organisation.stage_labels, **labels}
    all_labels = [label.casefold() for label in (dict(Stage.choices) | stage_labels).values()]
    for stage, label in labels.items():
        if all_labels.count(label.casefold()) > 1:
            raise InvalidFieldError(stage, "Each stage needs its own name.")
    update_organisation(organisation, {"stage_labels": stage_labels})
    return organisation
