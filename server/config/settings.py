"""Production settings. A variable without a default is required and named when it is missing."""

from datetime import timedelta
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

import environ
from pythonjsonlogger.core import RESERVED_ATTRS

env = environ.Env()

SECRET_KEY = env.str("SECRET_KEY")
PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=[urlsplit(PUBLIC_URL).hostname])

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "leadline.core",
    "leadline.accounts",
    "leadline.organisations",
    "leadline.notifications",
    "leadline.agents",
    "leadline.knowledge",
    "leadline.leads",
    "leadline.intake",
    "leadline.meetings",
    "leadline.calls",
    "leadline.dashboard",
    "leadline.workflows",
    "leadline.voice",
    "leadline.rehearsals",
]
MIDDLEWARE = [
    "leadline.core.request_log.RequestLogMiddleware",
    "leadline.core.cache_control.NoStoreMiddleware",
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
ROOT_URLCONF = "config.urls"
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False

# HTTPS

SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^(health|ready)$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

# PostgreSQL

DATABASES: dict[str, Any] = {"default": {**env.db_url("DATABASE_URL"), "CONN_HEALTH_CHECKS": True}}
DATABASES["default"]["OPTIONS"] = {
    "connect_timeout": 5,
    # Both ends drop a connection whose peer has vanished for 25 s. Otherwise a query waits for
    # hours after a failover, and a lost machine's transaction keeps its row locks as long.
    "keepalives_idle": 10,
    "keepalives_interval": 5,
    "keepalives_count": 3,
    "tcp_user_timeout": 25_000,
    "options": "-c tcp_keepalives_idle=10 -c tcp_keepalives_interval=5 -c tcp_keepalives_count=3",
    **DATABASES["default"].get("OPTIONS", {}),
}
# config.asgi turns the pool on. Celery's forked workers cannot share one.
if database_pool_size := env.int("DATABASE_POOL_SIZE", default=0):
    DATABASES["default"]["OPTIONS"]["pool"] = {
        "min_size": 1,
        "max_size": database_pool_size,
        "timeout": 10,
        # Ends the pool's backoff early. By default, recovery can take as long as the outage did.
        "reconnect_timeout": 3,
    }

# Redis carries wake-ups and live events only. Pending work is stored in PostgreSQL.

REDIS_URL = env.str("REDIS_URL")
REDIS_KEY_PREFIX = env.str("REDIS_KEY_PREFIX", default="leadline")
# The longest that a request or a call waits to publish a wake-up or an event.
REDIS_TIMEOUT_SEC = 2
CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{REDIS_KEY_PREFIX}:tasks:",
    "socket_connect_timeout": REDIS_TIMEOUT_SEC,
    "socket_timeout": REDIS_TIMEOUT_SEC,
    "socket_keepalive": True,
    "max_retries": 0,
}
# Redis serves priority 0 first, so a backlog of emails or recordings does not delay a call.
CELERY_TASK_ROUTES = {"leadline.calls.tasks.schedule_calls": {"priority": 0}, "*": {"priority": 6}}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# Tasks for each database connection. Connecting costs more than most tasks do.
CELERY_DB_REUSE_MAX = 1000
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_PUBLISH_RETRY = False
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_WORKER_ENABLE_REMOTE_CONTROL = False
CELERY_BEAT_SCHEDULER = "celery.beat:Scheduler"

PERIODIC_TASK_INTERVALS_SEC = {
    "leadline.calls.tasks.schedule_calls": 5,
    "leadline.calls.tasks.expire_calls": 30,
    "leadline.calls.tasks.process_due_recordings": 30,
    "leadline.notifications.tasks.deliver_due_messages": 5,
    "leadline.notifications.tasks.delete_old_messages": 3600,
    "leadline.meetings.tasks.complete_ended_meetings": 30,
    "leadline.workflows.tasks.assign_orphaned_leads": 30,
    "leadline.accounts.tasks.delete_expired_credentials": 3600,
    "leadline.rehearsals.tasks.delete_expired_rehearsals": 3600,
    "leadline.core.tasks.delete_expired_rate_counters": 3600,
    "leadline.knowledge.tasks.enqueue_pending_files": 30,
    "leadline.intake.tasks.resume_imports": 30,
    "leadline.intake.tasks.delete_expired_records": 3600,
}
# A sweep expires so that none pile up without a worker, but outlasts the wait for a busy one.
CELERY_BEAT_SCHEDULE = {
    task_name: {
        "task": task_name,
        "schedule": interval_sec,
        "options": {"expires": max(interval_sec, 30)},
    }
    for task_name, interval_sec in PERIODIC_TASK_INTERVALS_SEC.items()
}

# Email and files

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

FILE_STORAGE_DIRECTORY = Path(env.str("FILE_STORAGE_DIRECTORY"))
STORAGES = {
    "default": {
        "BACKEND": "django.core.files.storage.FileSystemStorage",
        "OPTIONS": {"location": FILE_STORAGE_DIRECTORY},
    }
}

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["leadline.accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["rest_framework.parsers.JSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_PAGINATION_CLASS": "leadline.core.pagination.KeysetPagination",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "leadline.core.schema.RefusalAutoSchema",
    "EXCEPTION_HANDLER": "leadline.core.error_responses.handle_exception",
    "URL_FORMAT_OVERRIDE": None,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}
SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(days=30)}
SPECTACULAR_SETTINGS = {
    "TITLE": "Leadline API",
    "VERSION": "0.1.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "MarkerTypeEnum": "leadline.rehearsals.serializers.EVENT_TYPE_CHOICES",
        "RoleEnum": "leadline.organisations.models.Role",
        "MemberStatusEnum": "leadline.organisations.models.MemberStatus",
        "KnowledgeFileStatusEnum": "leadline.knowledge.models.KnowledgeFileStatus",
        "StageEnum": "leadline.leads.models.Stage",
        "LeadSourceEnum": "leadline.leads.models.LeadSource",
        "DoNotCallReasonEnum": "leadline.leads.models.DoNotCallReason",
        "ImportStatusEnum": "leadline.intake.models.ImportStatus",
        "SkipReasonEnum": "leadline.intake.models.SkipReason",
        "LeadFieldEnum": "leadline.intake.field_matching.LeadField",
        "DeliveryResultEnum": "leadline.intake.models.DeliveryResult",
        "BlockerCodeEnum": "leadline.calls.eligibility.BlockerCode",
        "MeetingStatusEnum": "leadline.meetings.models.MeetingStatus",
        "NoticeStateEnum": "leadline.meetings.serializers.NoticeState",
        "CallStatusEnum": "leadline.calls.models.CallStatus",
        "CallOutcomeEnum": "leadline.calls.models.OUTCOME_CHOICES",
        "TransferStatusEnum": "leadline.calls.models.TransferStatus",
    },
}

# Limits

# Name: (request count, window in seconds).
RATE_LIMITS = {
    "sign_in_code_per_email": (10, 24 * 60 * 60),
    "sign_in_code_per_address": (300, 60 * 60),
    "sign_in_guess_per_address": (600, 60 * 60),
    "organisation_per_user": (5, 24 * 60 * 60),
    "test_message_per_member": (1000, 60 * 60),
    "invitation_per_organisation": (300, 24 * 60 * 60),
    "invitation_per_invitee": (5, 24 * 60 * 60),
    "meeting_change_per_member": (120, 60 * 60),
    "hosted_form_per_address": (10, 60 * 60),
    "hosted_form_per_phone": (5, 24 * 60 * 60),
    "hosted_form_per_organisation": (1000, 60 * 60),
    "recorded_refusal_per_reason": (60, 60 * 60),
    "import_per_organisation": (60, 60 * 60),
}

# Calling

# Local hours of the person called.
CALLING_WINDOW = {day: ["09:00", "20:00"] for day in ("mon", "tue", "wed", "thu", "fri", "sat")}
# Per organisation: calls at once, and outbound calls in one local day.
CALL_CONCURRENCY_LIMIT = env.int("CALL_CONCURRENCY_LIMIT", default=20)
CALL_DAILY_LIMIT = env.int("CALL_DAILY_LIMIT", default=2000)
# A conversation with the agent, and one with a representative after a transfer.
CALL_DURATION_LIMIT_SEC = env.int("CALL_DURATION_LIMIT_SEC", default=15 * 60)
TRANSFER_DURATION_LIMIT_SEC = env.int("TRANSFER_DURATION_LIMIT_SEC", default=2 * 60 * 60)
GATEWAY_CALL_LIMIT = env.int("GATEWAY_CALL_LIMIT", default=50)

# Providers, by the dotted path of a class or factory that takes no argument.

PUSH_SENDER = "leadline.notifications.push.WebSocketPushSender"
# Tells the outbox whether (organisation ID, E.164 number) must not be texted.
DO_NOT_CALL_CHECK = "leadline.leads.selectors.is_do_not_call"
SMS_SENDER = "leadline.providers.asterisk.sms.SipSmsSender"
SPEECH_PROVIDER = "leadline.voice.transcription.create_speech_provider"
TELEPHONY_PROVIDER = "leadline.voice.sip.create_telephony_provider"
VOICE_CATALOGUE = "leadline.providers.synthesis.create_voice_catalogue"
# A function that gives a new organisation its first number. None leaves that to the operator.
PHONE_NUMBER_ALLOCATOR: str | None = None

LANGUAGE_MODEL_URL = env.str("LANGUAGE_MODEL_URL", default="")
LANGUAGE_MODEL_NAME = env.str("LANGUAGE_MODEL_NAME", default="")
LANGUAGE_MODEL_API_KEY = env.str("LANGUAGE_MODEL_API_KEY", default="")

# Live telephony. The gateway does not start without the three that are empty by default.
ASTERISK_URL = env.str("ASTERISK_URL", default="")
ASTERISK_PASSWORD = env.str("ASTERISK_PASSWORD", default="")
ALLOWED_CALL_REGIONS = env.list("ALLOWED_CALL_REGIONS", default=[])
SIP_DIAL_PREFIX = env.str("SIP_DIAL_PREFIX", default="+")
RING_TIMEOUT_SEC = env.int("RING_TIMEOUT_SEC", default=30)

# A ws:// URL selects the vosk protocol, and an http:// URL /v1/audio/transcriptions.
RECOGNITION_URL = env.str("RECOGNITION_URL", default="")
RECOGNITION_MODEL = env.str("RECOGNITION_MODEL", default="")
RECOGNITION_API_KEY = env.str("RECOGNITION_API_KEY", default="")

# Without SYNTHESIS_URL, flite speaks.
SYNTHESIS_URL = env.str("SYNTHESIS_URL", default="")
SYNTHESIS_MODEL = env.str("SYNTHESIS_MODEL", default="")
SYNTHESIS_VOICES = env.list("SYNTHESIS_VOICES", default=[])
SYNTHESIS_API_KEY = env.str("SYNTHESIS_API_KEY", default="")

# Logging

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "default": {
            "()": "pythonjsonlogger.json.JsonFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
            # Django attaches the request, whose query can hold the intake secret.
            "reserved_attrs": [*RESERVED_ATTRS, "request", "color_message"],
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="INFO")},
    "loggers": {
        "celery": {"level": "WARNING"},
        "django.request": {"level": "ERROR"},
        "httpx": {"level": "WARNING"},
        "uvicorn": {"level": "WARNING", "propagate": True},
        # RequestLogMiddleware replaces this log, which holds query strings.
        "uvicorn.access": {"propagate": False},
        # At DEBUG this log holds every frame, including tokens and transcripts.
        "websockets": {"level": "WARNING"},
    },
}
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
