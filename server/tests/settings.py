"""Production rules and limits, with fake providers and storage private to this test process."""

import os

from dev.environment import apply_default_environment

apply_default_environment()
os.environ["REDIS_KEY_PREFIX"] = f"leadline-test-{os.getpid()}"
os.environ["DATABASE_POOL_SIZE"] = "0"

from config.settings import *

SECURE_SSL_REDIRECT = False
INSTALLED_APPS = [*INSTALLED_APPS, "dev"]
DATABASES["default"]["TEST"] = {"NAME": f"test_leadline_{os.getpid()}"}

# A busy test machine must not open the circuit breaker, whose state outlasts a test.
REDIS_TIMEOUT_SEC = 30
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True

PUSH_SENDER = "tests.fakes.RecordingPushSender"
SMS_SENDER = "tests.fakes.RecordingSmsSender"
SPEECH_PROVIDER = "dev.speech.FakeSpeechProvider"
TELEPHONY_PROVIDER = "dev.telephony.FakeTelephonyProvider"
VOICE_CATALOGUE = "dev.voices.FakeVoiceCatalogue"
SIMULATOR_PACE = 0.0
