from datetime import datetime
from uuid import UUID

from shoplark.audit.models import AuditAction
from shoplark.core.schemas import Schema


class AuditEntryResponse(Schema):
    id: UUID
    action: AuditAction
    actor_name: str | None
    person_name: str | None
    at: datetime
