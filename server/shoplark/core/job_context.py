from dataclasses import dataclass

from httpx2 import AsyncClient

from shoplark.core.database import SessionFactory
from shoplark.core.mail import Mailer
from shoplark.settings import Settings


@dataclass(frozen=True)
class JobContext:
    """What work outside a request needs. A job opens and commits its own transactions."""

    settings: Settings
    session_factory: SessionFactory
    http_client: AsyncClient
    mailer: Mailer | None
