"""A minimal SMTP server on a loopback port, with a self-signed certificate."""

import asyncio
import ssl
from contextlib import asynccontextmanager, closing, suppress
from datetime import timedelta
from ipaddress import ip_address

from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from shoplark.core.time import get_current_time

HOST = "127.0.0.1"


def create_certificate_pem():
    """Return a certificate for `HOST`, followed by its private key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Test mail server")
    now, validity = get_current_time(), timedelta(days=1)
    certificate = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(name)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(now - validity)
        .not_valid_after(now + validity)
        .add_extension(x509.SubjectAlternativeName([x509.IPAddress(ip_address(HOST))]), critical=False)
        .sign(key, hashes.SHA256())
    )
    key_pem = key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    return certificate.public_bytes(Encoding.PEM) + key_pem


class SmtpServer:
    def __init__(self, certificate_path):
        self.tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        self.tls_context.load_cert_chain(certificate_path)
        self.replies_by_verb = {
            "EHLO": "250-test\r\n250-STARTTLS\r\n250 AUTH PLAIN",
            "STARTTLS": "220 Ready",
            "AUTH": "235 Accepted",
            "DATA": "354 Continue",
            "QUIT": "221 Closing",
        }
        self.cleartext_verbs = []
        self.commands = []
        self.messages = []

    @asynccontextmanager
    async def open_listener(self, scheme):
        """Yield the server's host and port."""
        tls_context = self.tls_context if scheme == "smtps" else None
        async with await asyncio.start_server(self.serve_client, HOST, 0, ssl=tls_context) as listener:
            yield f"{HOST}:{listener.sockets[0].getsockname()[1]}"

    async def serve_client(self, reader, writer):
        with closing(writer), suppress(OSError):
            writer.write(b"220 test\r\n")
            while command := (await reader.readline()).decode().strip():
                await self.handle_command(command, reader, writer)

    async def handle_command(self, command, reader, writer):
        verb = command.split()[0].upper()
        self.commands.append(verb + command[len(verb) :])
        if writer.get_extra_info("ssl_object") is None:
            self.cleartext_verbs.append(verb)
        reply = self.replies_by_verb.get(verb, "250 OK")
        writer.write(f"{reply}\r\n".encode())
        if reply.startswith("220"):
            await writer.start_tls(self.tls_context)
        elif reply.startswith("354"):
            self.messages.append((await reader.readuntil(b"\r\n.\r\n")).removesuffix(b".\r\n"))
            writer.write(b"250 Queued\r\n")
