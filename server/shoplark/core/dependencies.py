"""Request dependencies for the objects that `create_app` stores on the application."""

from typing import Annotated, Any

from fastapi import Depends
from fastapi.requests import HTTPConnection
from httpx2 import AsyncClient

from shoplark.core.errors import ConflictError
from shoplark.core.job_context import JobContext
from shoplark.core.mail import Mailer
from shoplark.core.rate_limits import RateLimiter
from shoplark.settings import Settings


def provide_app_state(name: str) -> Any:
    """Return a dependency on the attribute `name` of `app.state`."""

    async def get_attribute(connection: HTTPConnection) -> Any:
        return getattr(connection.app.state, name)

    return Depends(get_attribute)


AppSettings = Annotated[Settings, provide_app_state("settings")]
AppRateLimiter = Annotated[RateLimiter, provide_app_state("rate_limiter")]
OutboundHttpClient = Annotated[AsyncClient, provide_app_state("http_client")]
AppJobContext = Annotated[JobContext, provide_app_state("job_context")]
OptionalMailer = Annotated[Mailer | None, provide_app_state("mailer")]


async def get_mailer(mailer: OptionalMailer) -> Mailer:
    if mailer is None:
        raise ConflictError("mail_not_configured", "This server can’t send email. Ask whoever runs it.")
    return mailer


async def get_client_address(connection: HTTPConnection) -> str:
    """Behind a proxy, this is the real client's address only if uvicorn trusts that proxy's headers."""
    return connection.client.host if connection.client else ""


RequiredMailer = Annotated[Mailer, Depends(get_mailer)]
ClientAddress = Annotated[str, Depends(get_client_address)]
