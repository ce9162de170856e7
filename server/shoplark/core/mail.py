"""Sends plain-text mail by SMTP."""

import logging
import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol
from urllib.parse import unquote

from pydantic import AnyUrl

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 20


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str


class Mailer(Protocol):
    def send_mail(self, mail: Mail) -> None:
        """Deliver `mail` or raise OSError. This blocks: call it in a worker thread."""


@dataclass(frozen=True)
class SmtpMailer:
    """`smtps://` connects with TLS, and `smtp://` upgrades with STARTTLS. Cleartext is never used."""

    url: AnyUrl
    sender: str

    def send_mail(self, mail: Mail) -> None:
        message = EmailMessage()
        message["From"] = self.sender
        message["To"] = mail.recipient
        # A subject can contain a company's name, which must not break out of the header.
        message["Subject"] = " ".join(mail.subject.split())
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(mail.text, cte="quoted-printable")

        with self.open_connection() as connection:
            if self.url.username:
                connection.login(unquote(self.url.username), unquote(self.url.password or ""))
            connection.send_message(message)

    def open_connection(self) -> smtplib.SMTP:
        host, context = str(self.url.host), ssl.create_default_context()
        if self.url.scheme == "smtps":
            return smtplib.SMTP_SSL(host, self.url.port or 465, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        connection = smtplib.SMTP(host, self.url.port or 587, timeout=SMTP_TIMEOUT_SECONDS)
        connection.starttls(context=context)
        return connection


def try_send_mail(mailer: Mailer, mail: Mail) -> bool:
    """Return whether `mail` was accepted. A failure is logged without its text, which names the recipient."""
    try:
        mailer.send_mail(mail)
    except OSError as error:
        logger.error("Sending mail failed with %s", type(error).__name__)
        return False
    return True
