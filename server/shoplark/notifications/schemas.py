from datetime import datetime
from uuid import UUID

from pydantic import Field

from shoplark.core.schemas import Schema
from shoplark.notifications.models import NotificationKind


class NotificationResponse(Schema):
    id: UUID
    kind: NotificationKind
    subject_id: UUID
    actor_name: str | None
    created_at: datetime
    read_at: datetime | None


class MarkReadRequest(Schema):
    notification_id: UUID | None = Field(default=None, description="Left out to mark all as read.")
