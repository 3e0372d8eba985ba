import json
from contextlib import asynccontextmanager

import pytest
from django.core.exceptions import ImproperlyConfigured

from leadline.providers.errors import ProviderError
from leadline.providers.recognition import create_recogniser
from leadline.providers.synthesis.wav import encode_wav
from tests.providers.recognition_servers import TranscriptionsServer, VoskServer

AUDIO = b"\x01\x02" * 1600


@pytest.fixture
def partials():
    return []


@pytest.fixture
def open_stream(settings, partials):
    settings.RECOGNITION_MODEL = "small"
    settings.RECOGNITION_API_KEY = "key"

    @asynccontextmanager
    async def open_server_stream(server):
        async with server.listen() as settings.RECOGNITION_URL:
            recogniser = create_recogniser()
            async with recogniser.open_stream(partials.append) as stream:
                yield stream
            await recogniser.close_connection()

    return open_server_stream


async def transcribe_audio(stream, pcm=AUDIO):
    await stream.send_audio(pcm)
    return await stream.read_transcript()


async def test_vosk_receives_sample_rate_then_all_audio_then_reset(open_stream):
    server = VoskServer("yes")
    async with open_stream(server) as stream:
        await transcribe_audio(stream, AUDIO[:320])

    configuration, *messages = server.messages
    assert json.loads(configuration) == {"config": {"sample_rate": 8000, "max_alternatives": 0}}
    assert messages == [AUDIO[:320], '{"reset" : 1}']


async def test_vosk_transcript_spans_the_pauses_of_a_turn(open_stream):
    async with open_stream(VoskServer("four one five", "five five five")) as stream:
        await transcribe_audio(stream)

        assert await transcribe_audio(stream) == "four one five five five five"


async def test_vosk_transcript_keeps_segment_that_the_server_ended(open_stream):
    async with open_stream(VoskServer("", audio_replies=['{"text": "hello"}'])) as stream:
        assert await transcribe_audio(stream) == "hello"


async def test_vosk_transcript_starts_again_with_each_turn(open_stream):
    async with open_stream(VoskServer("yes", "no")) as stream:
        await transcribe_audio(stream)
        stream.clear_turn()

        assert await transcribe_audio(stream) == "no"


async def test_vosk_reports_partials(open_stream, partials):
    async with open_stream(VoskServer("in may", audio_replies=['{"partial": "in"}'])) as stream:
        await transcribe_audio(stream)

    assert partials == ["in"]


async def test_vosk_transcript_of_noise_is_empty(open_stream):
    async with open_stream(VoskServer("the")) as stream:
        assert await transcribe_audio(stream) == ""


async def test_turn_is_sent_again_when_the_connection_drops_within_it(open_stream):
    server = VoskServer("four one five", None, "four one five five five five")
    async with open_stream(server) as stream:
        await transcribe_audio(stream)

        assert await transcribe_audio(stream) == "four one five five five five"
    assert server.messages[-2] == AUDIO * 2


async def test_connection_that_drops_between_turns_is_replaced(open_stream):
    server = VoskServer("yes", "no")
    async with open_stream(server) as stream:
        await transcribe_audio(stream)
        stream.clear_turn()
        await server.socket.close()

        assert await transcribe_audio(stream) == "no"
    assert server.messages[-2] == AUDIO


@pytest.mark.parametrize(
    "server",
    [
        pytest.param(VoskServer(), id="vosk disconnects"),
        pytest.param(VoskServer("yes", audio_replies=["<html>"] * 2), id="vosk sends no JSON"),
        pytest.param(
            VoskServer("yes", audio_replies=['{"error": 1}'] * 2), id="vosk sends no text"
        ),
        pytest.param(TranscriptionsServer("{}", status=500), id="status 500"),
        pytest.param(TranscriptionsServer("<html>"), id="response is not JSON"),
        pytest.param(TranscriptionsServer('{"text": null}'), id="response has no text"),
    ],
)
async def test_repeated_server_failure_raises_provider_error(open_stream, server):
    async with open_stream(server) as stream:
        with pytest.raises(ProviderError):
            await transcribe_audio(stream)


@pytest.mark.parametrize("server", [VoskServer(), TranscriptionsServer("{}")])
async def test_stopped_server_raises_provider_error(settings, server):
    settings.RECOGNITION_MODEL = "small"
    async with server.listen() as settings.RECOGNITION_URL:
        recogniser = create_recogniser()

    with pytest.raises(ProviderError):
        async with recogniser.open_stream(print) as stream:
            await transcribe_audio(stream)


async def test_transcriptions_request_carries_wav_model_and_key(open_stream):
    server = TranscriptionsServer('{"text": " Yes."}')
    async with open_stream(server) as stream:
        assert await transcribe_audio(stream) == "Yes."

    assert server.requests == [
        {
            "path": "/v1/audio/transcriptions",
            "authorization": "Bearer key",
            "model": b"small",
            "language": b"en",
            "response_format": b"json",
            "file": encode_wav(AUDIO),
        }
    ]


async def test_transcriptions_request_repeats_the_turn_so_far(open_stream):
    server = TranscriptionsServer('{"text": "Yes."}')
    async with open_stream(server) as stream:
        await transcribe_audio(stream)
        await transcribe_audio(stream)

    assert server.requests[-1]["file"] == encode_wav(AUDIO * 2)


@pytest.mark.parametrize(
    ("text", "expected"),
    [("[BLANK_AUDIO]", ""), ("(coughs) Yes.", "Yes."), ("(415) 555-0123", "(415) 555-0123")],
)
async def test_descriptions_of_sounds_are_removed(open_stream, text, expected):
    async with open_stream(TranscriptionsServer(json.dumps({"text": text}))) as stream:
        assert await transcribe_audio(stream) == expected


@pytest.mark.parametrize(
    ("url", "variable"),
    [
        ("", "RECOGNITION_URL"),
        ("speech.example:2700", "RECOGNITION_URL"),
        ("https://speech.example/v1", "RECOGNITION_MODEL"),
    ],
)
def test_invalid_configuration_names_the_variable(settings, url, variable):
    settings.RECOGNITION_URL, settings.RECOGNITION_MODEL = url, ""

    with pytest.raises(ImproperlyConfigured, match=variable):
        create_recogniser()
