"""Usage: python -m tests.contract.harness.recogniser PORT PHRASE...

A loopback server on the vosk WebSocket protocol, for tests only. pocketsphinx decodes the audio
with a trigram model of the PHRASEs. It has a process of its own because its decoder holds the GIL.
"""

import asyncio
import json
import sys
import tempfile
from contextlib import suppress
from functools import partial
from pathlib import Path

import numpy as np
from pocketsphinx import Decoder
from pocketsphinx.lm import ArpaBoLM
from websockets.asyncio.server import serve
from websockets.exceptions import ConnectionClosed

from tests.contract.harness.audio import BYTES_PER_SEC, measure_sound_sec

EOF_MESSAGE = '{"eof" : 1}'
RESET_MESSAGE = '{"reset" : 1}'
PADDING_BYTES = BYTES_PER_SEC // 5
PARTIAL_INTERVAL_BYTES = BYTES_PER_SEC // 2
ENDPOINT_SILENCE_BYTES = BYTES_PER_SEC


def create_decoder(phrases):
    model = ArpaBoLM(text="\n".join(phrases), add_start=True)
    model.compute()
    with tempfile.TemporaryDirectory() as directory:
        model_path = str(Path(directory) / "phrases.lm")
        model.write_file(model_path)
        return Decoder(lm=model_path, fwdflat=False, loglevel="FATAL")


def decode_audio(decoder, pcm):
    samples = np.frombuffer(bytes(pcm) + bytes(PADDING_BYTES), np.int16)
    # The acoustic model is for 16 kHz, and was not trained on digital silence.
    upsampled = np.interp(np.arange(0, len(samples), 0.5), np.arange(len(samples)), samples)
    upsampled += np.random.default_rng(0).normal(0, 5, len(upsampled))
    decoder.start_utt()
    decoder.process_raw(upsampled.astype(np.int16).tobytes(), full_utt=True)
    decoder.end_utt()
    return decoder.hyp().hypstr if decoder.hyp() else ""


class Utterance:
    """Audio from just before its first sound. `sound_size` is where its last sound ends."""

    def __init__(self, decoder):
        self.decoder = decoder
        self.pcm = bytearray()
        self.sound_size = 0
        self.decoded_size = 0
        self.text = ""

    def add_audio(self, pcm):
        self.pcm += pcm
        if measure_sound_sec(pcm):
            self.sound_size = len(self.pcm)
        elif not self.sound_size:
            del self.pcm[:-PADDING_BYTES]
        is_paused = len(self.pcm) - self.sound_size >= PADDING_BYTES // 2
        if is_paused or self.sound_size - self.decoded_size >= PARTIAL_INTERVAL_BYTES:
            self.update_text()

    def update_text(self):
        if self.sound_size > self.decoded_size:
            self.text = decode_audio(self.decoder, self.pcm[: self.sound_size + PADDING_BYTES])
            self.decoded_size = self.sound_size

    def has_ended(self):
        return self.sound_size and len(self.pcm) - self.sound_size >= ENDPOINT_SILENCE_BYTES


async def handle_connection(decoder, socket):
    utterance = Utterance(decoder)
    with suppress(ConnectionClosed):
        async for message in socket:
            if isinstance(message, bytes):
                utterance.add_audio(message)
            elif "config" in message:
                continue
            if message in (EOF_MESSAGE, RESET_MESSAGE) or utterance.has_ended():
                utterance.update_text()
                await socket.send(json.dumps({"text": utterance.text}))
                utterance = Utterance(decoder)
            else:
                await socket.send(json.dumps({"partial": utterance.text}))
            if message == EOF_MESSAGE:
                return


async def run_server(port, phrases):
    handler = partial(handle_connection, create_decoder(phrases))
    async with serve(handler, "127.0.0.1", port, compression=None) as server:
        await server.serve_forever()


if __name__ == "__main__":
    asyncio.run(run_server(int(sys.argv[1]), sys.argv[2:]))
