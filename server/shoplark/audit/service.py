from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.audit.models import AuditAction, AuditEntry
from shoplark.core.pagination import AnySelect
from shoplark.core.permissions import Actor
from shoplark.employees.people import select_person_name


def record_action(
    session: AsyncSession,
    actor: Actor,
    action: AuditAction,
    *,
    subject_id: UUID,
    person_id: UUID | None = None,
) -> None:
    session.add(
        AuditEntry(
            company_id=actor.company_id,
            action=action,
            actor_id=actor.user_id,
            person_id=person_id,
            subject_id=subject_id,
        )
    )


def select_audit_entries(company_id: UUID) -> AnySelect:
    return select(
        AuditEntry.id,
        AuditEntry.action,
        select_person_name(AuditEntry.company_id, AuditEntry.actor_id).label("actor_name"),
        select_person_name(AuditEntry.company_id, AuditEntry.person_id).label("person_name"),
        AuditEntry.at,
    ).where(AuditEntry.company_id == company_id)
