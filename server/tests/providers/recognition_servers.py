"""Loopback recognition servers. Each stretch of audio is transcribed as the next of `texts`."""

import asyncio
import json
from contextlib import asynccontextmanager
from email.parser import BytesParser
from email.policy import HTTP

from websockets.asyncio.server import serve


class VoskServer:
    """Replies as vosk-server does. Each of `audio_replies` replaces the reply to some audio.

    It disconnects instead of sending a text that is None or missing.
    """

    def __init__(self, *texts, audio_replies=()):
        self.texts = list(texts)
        self.audio_replies = list(audio_replies)
        self.messages = []
        self.socket = None

    @asynccontextmanager
    async def listen(self):
        async with serve(self._handle_socket, "127.0.0.1", 0) as server:
            yield f"ws://127.0.0.1:{server.sockets[0].getsockname()[1]}"

    async def _handle_socket(self, socket):
        self.socket = socket
        async for message in socket:
            self.messages.append(message)
            if isinstance(message, bytes):
                await socket.send((self.audio_replies or ['{"partial": ""}']).pop(0))
            elif message == '{"reset" : 1}':
                if (text := (self.texts or [None]).pop(0)) is None:
                    return
                await socket.send(json.dumps({"text": text}))


class TranscriptionsServer:
    def __init__(self, body, status=200):
        self.response = f"HTTP/1.1 {status} Status\r\nConnection: close\r\n\r\n{body}".encode()
        self.requests = []

    @asynccontextmanager
    async def listen(self):
        async with await asyncio.start_server(self._handle_request, "127.0.0.1", 0) as server:
            yield f"http://127.0.0.1:{server.sockets[0].getsockname()[1]}/v1"

    async def _handle_request(self, reader, writer):
        request_line = await reader.readline()
        head = await reader.readuntil(b"\r\n\r\n")
        parser = BytesParser(policy=HTTP)
        body = await reader.readexactly(int(parser.parsebytes(head)["Content-Length"]))
        message = parser.parsebytes(head + body)
        fields = {
            part.get_param("name", header="Content-Disposition"): part.get_payload(decode=True)
            for part in message.iter_parts()
        }
        path = request_line.split()[1].decode()
        self.requests.append({"path": path, "authorization": message["Authorization"], **fields})
        writer.write(self.response)
        writer.close()
