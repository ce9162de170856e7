from typing import Annotated

from fastapi import APIRouter, Query

from shoplark.companies.access import AnyMember
from shoplark.core.database import DatabaseSession
from shoplark.core.pagination import Page, PageQuery
from shoplark.notifications import service
from shoplark.notifications.schemas import MarkReadRequest, NotificationResponse

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, member: AnyMember
) -> Page[NotificationResponse]:
    return await service.list_notifications(session, member, query)


@router.post("/notifications/read", status_code=204)
async def mark_notifications_read(
    request: MarkReadRequest, session: DatabaseSession, member: AnyMember
) -> None:
    await service.mark_notifications_read(session, member, request.notification_id)
