from collections.abc import Mapping
from typing import Any

from django.db.models import Model


def save_changes(instance: Model, changes: Mapping[str, Any]) -> None:
    """Set and save only the fields in `changes`, so that concurrent edits of others survive."""
    for field_name, value in changes.items():
        setattr(instance, field_name, value)
    instance.save(update_fields=list(changes))
