import asyncio
from base64 import b64encode
from dataclasses import replace
from email import message_from_bytes, policy

import pytest
from pydantic import AnyUrl

from shoplark.core.mail import Mail, SmtpMailer, try_send_mail
from tests.support.smtp import SmtpServer, create_certificate_pem

MAIL = Mail("nia@example.com", "Join 茶屋 Café on Shoplark", "It’s ready.")


@pytest.fixture
def server(tmp_path, monkeypatch):
    certificate_path = tmp_path / "server.pem"
    certificate_path.write_bytes(create_certificate_pem())
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    return SmtpServer(certificate_path)


async def send_mail(server, scheme="smtp", *, credentials="shop%40example.com:p%2Fw@", **mail_fields):
    async with server.open_listener(scheme) as address:
        mailer = SmtpMailer(AnyUrl(f"{scheme}://{credentials}{address}"), "Shoplark <shop@example.com>")
        return await asyncio.to_thread(try_send_mail, mailer, replace(MAIL, **mail_fields))


def read_message(server):
    [content] = server.messages
    return message_from_bytes(content, policy=policy.default)


@pytest.mark.parametrize(("scheme", "expected_verbs"), [("smtps", []), ("smtp", ["EHLO", "STARTTLS"])])
async def test_mail_is_sent_over_tls(server, scheme, expected_verbs):
    assert await send_mail(server, scheme)
    assert server.cleartext_verbs == expected_verbs


async def test_mail_arrives_unchanged(server):
    await send_mail(server, credentials="")

    message = read_message(server)
    assert Mail(message["To"], message["Subject"], message.get_content().strip()) == MAIL


async def test_credentials_are_percent_decoded(server):
    await send_mail(server)

    expected_credentials = b64encode(b"\0shop@example.com\0p/w").decode()
    assert f"AUTH PLAIN {expected_credentials}" in server.commands


async def test_international_domain_is_sent_in_its_ascii_form(server):
    await send_mail(server, recipient="nia@bücher.example")

    assert "RCPT TO:<nia@xn--bcher-kva.example>" in server.commands


@pytest.mark.parametrize("replies", [{"EHLO": "250-test\r\n250 AUTH PLAIN"}, {"STARTTLS": "454 Unavailable"}])
async def test_server_without_starttls_receives_no_credentials_or_mail(server, replies):
    server.replies_by_verb |= replies

    assert not await send_mail(server)
    assert set(server.cleartext_verbs) <= {"EHLO", "STARTTLS", "QUIT"}


@pytest.mark.parametrize("scheme", ["smtp", "smtps"])
async def test_untrusted_certificate_is_refused(server, monkeypatch, scheme):
    monkeypatch.delenv("SSL_CERT_FILE")

    assert not await send_mail(server, scheme)
    assert server.messages == []


@pytest.mark.parametrize(
    "subject",
    [
        "Tea\r\nReply-To: other@example.com",
        "Tea\u2028Reply-To: other@example.com",
        "Tea =?utf-8?q?=0D=0AReply-To:_other@example.com?=",
    ],
)
async def test_subject_cannot_add_a_header(server, subject):
    await send_mail(server, subject=subject)

    assert "Reply-To" not in read_message(server)


@pytest.mark.parametrize(
    "recipient",
    [
        "nia@example.com\r\nBcc: other@example.com",
        "nia@example.com, other@example.com",
        "=?utf-8?q?other?=@example.com",
    ],
)
async def test_recipient_cannot_name_another_mailbox(server, recipient):
    assert not await send_mail(server, recipient=recipient)
    assert server.messages == []


@pytest.mark.parametrize("verb", ["AUTH", "RCPT", "DATA"])
async def test_refusal_by_the_server_is_a_failure(server, verb):
    server.replies_by_verb[verb] = "550 Refused"

    assert not await send_mail(server)
