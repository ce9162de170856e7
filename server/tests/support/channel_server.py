"""A minimal HTTP server on a loopback port, in the place of the online channel."""

import asyncio
import json
from contextlib import asynccontextmanager, closing, suppress
from email import message_from_bytes
from email.message import Message
from typing import NamedTuple

HOST = "127.0.0.1"
CHANNEL_SECRET = "channel-secret-" * 3


class ReceivedRequest(NamedTuple):
    headers: Message
    body: bytes


def encode_response(status, body=""):
    content = body.encode()
    head = f"HTTP/1.1 {status} Status\r\nContent-Length: {len(content)}\r\nConnection: close\r\n\r\n"
    return head.encode() + content


ACCEPTANCE = encode_response(200, '{"externalId": "offer-1"}')
REFUSAL = encode_response(400, '{"message": "Tea is not allowed."}')
OUTAGE = encode_response(500)


class ChannelServer:
    """Answers with the bytes that `response` held when the request arrived, once `can_respond` is set."""

    def __init__(self, port):
        self.port = port
        self.url = f"http://{HOST}:{port}/activities"
        self.response = ACCEPTANCE
        self.requests = []
        self.has_request = asyncio.Event()
        self.can_respond = asyncio.Event()
        self.can_respond.set()

    @asynccontextmanager
    async def open_listener(self):
        async with await asyncio.start_server(self.serve_client, HOST, self.port):
            try:
                yield self
            finally:
                self.can_respond.set()

    async def serve_client(self, reader, writer):
        with closing(writer), suppress(OSError):
            await reader.readline()
            headers = message_from_bytes(await reader.readuntil(b"\r\n\r\n"))
            body = await reader.readexactly(int(headers["Content-Length"]))
            self.requests.append(ReceivedRequest(headers, body))
            response = self.response
            self.has_request.set()
            await self.can_respond.wait()
            writer.write(response)

    def list_values(self, field_name):
        return [json.loads(request.body)[field_name] for request in self.requests]
