import io
import json
import threading
import wave
from http.server import BaseHTTPRequestHandler, HTTPServer

import numpy as np
import pytest
from django.core.exceptions import ImproperlyConfigured

from leadline.providers.errors import ProviderError
from leadline.providers.synthesis import create_synthesiser, create_voice_catalogue, synthesise_text
from leadline.providers.synthesis.flite import FLITE_VOICES, FliteSynthesiser
from leadline.providers.synthesis.wav import WavDecoder
from tests.contract.harness.audio import BYTES_PER_SEC, measure_sound_sec, measure_tone_sec

TONE_HZ = 1000
SERVER_RATE_HZ = 24000


def create_streamed_wav(*, silence_sec=0, channel_count=1):
    """Return a second of TONE_HZ with the unknown sizes that a streaming server declares."""
    tone = 8000 * np.sin(2 * np.pi * TONE_HZ * np.arange(SERVER_RATE_HZ) / SERVER_RATE_HZ)
    output = io.BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setparams((channel_count, 2, SERVER_RATE_HZ, 0, "NONE", ""))
        writer.writeframes(bytes(silence_sec * SERVER_RATE_HZ * 2) + tone.astype("<i2").tobytes())
    content = bytearray(output.getvalue())
    content[4:8] = content[40:44] = b"\xff" * 4
    return bytes(content)


class SpeechRequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append((self.path, self.headers["Authorization"], body))
        self.send_response_only(self.server.status)
        self.end_headers()
        self.wfile.write(self.server.content)


@pytest.fixture
def speech_server(settings):
    with HTTPServer(("127.0.0.1", 0), SpeechRequestHandler) as server:
        server.requests, server.status, server.content = [], 200, create_streamed_wav()
        threading.Thread(target=server.serve_forever, args=[0.01]).start()
        settings.SYNTHESIS_URL = f"http://127.0.0.1:{server.server_port}/v1"
        settings.SYNTHESIS_MODEL = "model"
        settings.SYNTHESIS_VOICES = ["af_bella=Bella", "onyx"]
        settings.SYNTHESIS_API_KEY = "key"
        yield server
        server.shutdown()


def decode_wav(content, chunk_size):
    decoder = WavDecoder()
    chunks = [content[index : index + chunk_size] for index in range(0, len(content), chunk_size)]
    return b"".join(map(decoder.decode_chunk, chunks)) + decoder.flush_samples()


@pytest.mark.parametrize("chunk_size", [7, 4097, 10**6])
def test_wav_in_any_chunks_becomes_telephone_audio_without_leading_silence(chunk_size):
    pcm = decode_wav(create_streamed_wav(silence_sec=1), chunk_size)

    assert len(pcm) / BYTES_PER_SEC == pytest.approx(1, abs=0.01)
    assert measure_tone_sec(pcm, TONE_HZ) == pytest.approx(1, abs=0.05)


async def test_server_receives_the_text_voice_model_and_key(speech_server):
    pcm = await synthesise_text(create_synthesiser(), "Hello", voice="onyx")

    body = {"model": "model", "input": "Hello", "voice": "onyx", "response_format": "wav"}
    assert speech_server.requests == [("/v1/audio/speech", "Bearer key", body)]
    assert measure_tone_sec(pcm, TONE_HZ) > 0.9


async def test_voice_of_another_engine_is_replaced_by_the_default(speech_server):
    await synthesise_text(create_synthesiser(), "Hello", voice="slt")

    assert speech_server.requests[0][2]["voice"] == "af_bella"


@pytest.mark.parametrize(
    ("status", "content"),
    [
        pytest.param(500, b"", id="server error"),
        pytest.param(200, b"", id="empty"),
        pytest.param(200, b'{"data": "not audio"}', id="JSON"),
        pytest.param(200, create_streamed_wav(channel_count=2), id="stereo"),
    ],
)
async def test_unusable_response_is_a_provider_error(speech_server, status, content):
    speech_server.status, speech_server.content = status, content

    with pytest.raises(ProviderError):
        await synthesise_text(create_synthesiser(), "Hello", voice="onyx")


def test_catalogue_names_the_servers_voices(speech_server):
    voices = create_voice_catalogue().list_voices()

    assert [(voice.id, voice.name) for voice in voices] == [("af_bella", "Bella"), ("onyx", "Onyx")]


@pytest.mark.parametrize("name", ["SYNTHESIS_MODEL", "SYNTHESIS_VOICES"])
def test_missing_server_setting_is_named(speech_server, settings, name):
    setattr(settings, name, "")

    with pytest.raises(ImproperlyConfigured, match=name):
        create_synthesiser()


def test_missing_flite_names_the_alternative(monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))

    with pytest.raises(ImproperlyConfigured, match="SYNTHESIS_URL"):
        create_synthesiser()


@pytest.mark.contract
def test_each_flite_voice_has_a_sample_of_its_own():
    samples = {create_voice_catalogue().render_sample(voice.id) for voice in FLITE_VOICES}

    assert len(samples) == len(FLITE_VOICES)
    for sample in samples:
        with wave.open(io.BytesIO(sample)) as reader:
            assert measure_sound_sec(reader.readframes(reader.getnframes())) > 1


@pytest.mark.contract
@pytest.mark.parametrize(
    ("text", "plain_text"), [("José, it’s Zoë", "Jose, it's Zoe"), ("-o one\0two", "-o one two")]
)
async def test_flite_speaks_any_text_as_its_plain_form(text, plain_text):
    synthesiser = FliteSynthesiser()

    pcm = await synthesise_text(synthesiser, text, voice="kal16")

    assert measure_sound_sec(pcm) > 0.2
    assert pcm == await synthesise_text(synthesiser, plain_text, voice="kal16")
