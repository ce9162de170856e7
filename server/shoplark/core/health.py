"""The health check for load balancers."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from shoplark.core.database import DatabaseSession
from shoplark.core.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: DatabaseSession) -> HealthResponse:
    """Answer 200 if the server can query its database."""
    await session.execute(select(1))
    return HealthResponse(status="ok")
