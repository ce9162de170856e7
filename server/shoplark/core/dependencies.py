"""Request dependencies for the objects that `create_app` stores on the application."""

from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from shoplark.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
