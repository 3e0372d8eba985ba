"""Development defaults for the variables that production requires."""

import os
from pathlib import Path

DEFAULTS = {
    "SECRET_KEY": "development-only-secret-key-that-signs-nothing-of-value",
    "PUBLIC_URL": "http://127.0.0.1:8000",
    "DATABASE_URL": "postgres:///leadline",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "EMAIL_URL": "smtp://127.0.0.1:1025",
    "DEFAULT_FROM_EMAIL": "Leadline <no-reply@leadline.example>",
    "FILE_STORAGE_DIRECTORY": str(Path(__file__).parents[1] / "var"),
    "LOG_LEVEL": "WARNING",
}


def apply_default_environment() -> None:
    for name, value in DEFAULTS.items():
        os.environ.setdefault(name, value)
