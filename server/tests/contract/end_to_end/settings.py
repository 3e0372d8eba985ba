"""Production settings, with the real providers, over plain HTTP and at any hour."""

from config.settings import *

SECURE_SSL_REDIRECT = False
CALLING_WINDOW = {
    day: ["00:00", "24:00"] for day in ("mon", "tue", "wed", "thu", "fri", "sat", "sun")
}
