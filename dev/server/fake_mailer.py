"""Collects mail instead of sending it. `/dev/outbox` shows it, and `/dev/mails` returns it as JSON."""

from html import escape

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from dev.server.pages import render_page
from shoplark.core.mail import Mail


class FakeMailer:
    def __init__(self) -> None:
        self.mails: list[Mail] = []

    def send_mail(self, mail: Mail) -> None:
        self.mails.append(mail)


def create_outbox_router(mailer: FakeMailer) -> APIRouter:
    router = APIRouter()

    @router.get("/mails")
    async def list_mails(recipient: str) -> list[Mail]:
        return [mail for mail in mailer.mails if mail.recipient == recipient]

    @router.get("/outbox")
    async def show_outbox() -> HTMLResponse:
        sections = [
            f"<section><h2>{escape(mail.subject)}</h2><p>To {escape(mail.recipient)}</p>"
            f"<pre>{escape(mail.text)}</pre></section>"
            for mail in reversed(mailer.mails)
        ]
        return render_page("Mail outbox", "".join(sections) or "<p>No mail has been sent.</p>")

    return router
