"""Production settings with stand-in providers, an all-day calling window and high rate limits."""

from dev.environment import apply_default_environment

apply_default_environment()

from config.settings import *

# 10.0.2.2 is the host as an Android emulator sees it.
ALLOWED_HOSTS = [*ALLOWED_HOSTS, "localhost", "127.0.0.1", "10.0.2.2"]
SECURE_SSL_REDIRECT = False
SECURE_HSTS_SECONDS = 0
CSRF_COOKIE_SECURE = False

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
ROOT_URLCONF = "dev.urls"

# The browser preview is served from another loopback port.
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_ALLOW_HEADERS = [
    "authorization",
    "content-type",
    "idempotency-key",
    "range",
    "x-organisation-id",
]
CORS_EXPOSE_HEADERS = ["content-disposition"]

RATE_LIMITS = {name: (count * 100, window) for name, (count, window) in RATE_LIMITS.items()}
CALLING_WINDOW = {
    day: ["00:00", "24:00"] for day in ("mon", "tue", "wed", "thu", "fri", "sat", "sun")
}

SMS_SENDER = "dev.mailbox.MailboxSmsSender"
SPEECH_PROVIDER = "dev.speech.FakeSpeechProvider"
TELEPHONY_PROVIDER = "dev.telephony.FakeTelephonyProvider"
VOICE_CATALOGUE = "dev.voices.FakeVoiceCatalogue"
PHONE_NUMBER_ALLOCATOR = "dev.phone_numbers.allocate_fictional_number"

# Multiplies every duration of a simulated call. 1 is the pace of real speech.
SIMULATOR_PACE = env.float("SIMULATOR_PACE", default=1.0)

LOGGING["formatters"]["default"] = {"format": "%(levelname)s %(name)s %(message)s"}
