"""Sends plain-text mail by SMTP."""

import logging
import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol
from urllib.parse import unquote

from email_validator import EmailNotValidError, validate_email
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


def sanitize_header(text: str) -> str:
    """Return `text` on one line, without the `=?` of an encoded word, which can decode to a line break."""
    return " ".join(text.replace("=?", "= ?").split())


def format_recipient(recipient: str) -> str:
    """Return the one mailbox in `recipient`, in ASCII if possible, since many servers lack SMTPUTF8."""
    try:
        address = validate_email(sanitize_header(recipient), check_deliverability=False)
    except EmailNotValidError as error:
        raise smtplib.SMTPException("recipient is not a single mailbox") from error
    return address.ascii_email or address.normalized


@dataclass(frozen=True)
class SmtpMailer:
    """`smtps://` connects with TLS, and `smtp://` upgrades with STARTTLS. Cleartext is never used."""

    url: AnyUrl
    sender: str

    def send_mail(self, mail: Mail) -> None:
        message = EmailMessage()
        message["From"] = self.sender
        message["To"] = format_recipient(mail.recipient)
        message["Subject"] = sanitize_header(mail.subject)
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(mail.text, cte="quoted-printable")

        context = ssl.create_default_context()
        with self.open_connection(context) as connection:
            if self.url.scheme == "smtp":
                connection.starttls(context=context)
            if self.url.username:
                connection.login(unquote(self.url.username), unquote(self.url.password or ""))
            connection.send_message(message)

    def open_connection(self, context: ssl.SSLContext) -> smtplib.SMTP:
        host = str(self.url.host)
        if self.url.scheme == "smtp":
            return smtplib.SMTP(host, self.url.port or 587, timeout=SMTP_TIMEOUT_SECONDS)
        return smtplib.SMTP_SSL(host, self.url.port or 465, timeout=SMTP_TIMEOUT_SECONDS, context=context)


def try_send_mail(mailer: Mailer, mail: Mail) -> bool:
    """Return whether `mail` was accepted. A failure is logged without its text, which names the recipient."""
    try:
        mailer.send_mail(mail)
    except OSError as error:
        logger.error("Sending mail failed with %s", type(error).__name__)
        return False
    return True
