"""Speech to text, with a server on the vosk WebSocket or the /v1/audio/transcriptions protocol."""

from leadline.providers.recognition.factory import create_recogniser
from leadline.providers.recognition.interface import PartialHandler, Recogniser, RecognitionStream

__all__ = ["PartialHandler", "Recogniser", "RecognitionStream", "create_recogniser"]
