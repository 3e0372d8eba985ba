from typing import Any

from django.conf import settings
from django.core.exceptions import ImproperlyConfigured


def require_setting(name: str) -> Any:
    """Return the setting `name`, which the environment variable of the same name must fill."""
    value = getattr(settings, name)
    if not value:
        raise ImproperlyConfigured(f"Set the {name} environment variable")
    return value
