from urllib.parse import urlsplit

from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

from leadline.providers.configuration import require_setting
from leadline.providers.http_client import build_bearer_headers
from leadline.providers.recognition.interface import Recogniser
from leadline.providers.recognition.reconnection import ReconnectingRecogniser
from leadline.providers.recognition.transcriptions import TranscriptionsRecogniser
from leadline.providers.recognition.vosk import VoskRecogniser


def create_recogniser() -> Recogniser:
    """Select the protocol from the scheme of RECOGNITION_URL."""
    url = require_setting("RECOGNITION_URL")
    headers = build_bearer_headers(settings.RECOGNITION_API_KEY)
    match urlsplit(url).scheme:
        case "ws" | "wss":
            return ReconnectingRecogniser(VoskRecogniser(url=url, headers=headers))
        case "http" | "https":
            model = require_setting("RECOGNITION_MODEL")
            return ReconnectingRecogniser(
                TranscriptionsRecogniser(url=url, model=model, headers=headers)
            )
    raise ImproperlyConfigured("RECOGNITION_URL must start with ws://, wss://, http:// or https://")
