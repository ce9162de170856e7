"""A manager adds, changes, confirms or removes a work period."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.attendance.clock import find_open_period
from shoplark.attendance.models import ClockCorrection, ClockEvent, ClockKind, PairingState, WorkPeriod
from shoplark.attendance.pairing import MAX_CORRECTED_DURATION
from shoplark.attendance.periods import derive_period_id, rebuild_work_periods
from shoplark.attendance.reviews import resolve_review_requests
from shoplark.attendance.schemas import CreateCorrectionRequest
from shoplark.audit.models import AuditAction
from shoplark.audit.service import record_action
from shoplark.companies.models import Membership
from shoplark.companies.stores import get_store
from shoplark.core.database import insert_entity
from shoplark.core.errors import ConflictError, IdConflictError, InvalidInputError
from shoplark.core.permissions import Member
from shoplark.core.time import get_current_time
from shoplark.employees.staff import StaffMember, check_can_supervise, get_staff_member
from shoplark.notifications.models import NotificationKind
from shoplark.notifications.service import notify_members


async def create_correction(session: AsyncSession, member: Member, request: CreateCorrectionRequest) -> None:
    person = await get_staff_member(session, member.company_id, request.employee_id, lock=True)
    check_can_supervise(member, person)
    if stored_correction := await session.get(ClockCorrection, request.id):
        if not await is_repeated_correction(session, stored_correction, request):
            raise IdConflictError
        return

    period = await find_replaced_period(session, person, request.period_id)
    check_times(request, await find_open_period(session, person.id))
    if request.start is not None and request.end is None:
        await check_is_latest_period(session, request)
    store_id = await resolve_store_id(session, member, request, period or person)
    owner_columns = {"company_id": member.company_id, "employee_id": person.id}
    reason = None if person.is_hidden else request.reason
    await insert_entity(
        session, ClockCorrection(id=request.id, author_id=member.user_id, reason=reason, **owner_columns)
    )

    if period is not None:
        await session.execute(
            update(ClockEvent)
            .where(ClockEvent.id.in_([period.in_event_id, period.out_event_id]))
            .values(removal_id=request.id)
        )
    for kind, at in map_event_times(request).items():
        session.add(
            ClockEvent(store_id=store_id, kind=kind, at=at, correction_id=request.id, **owner_columns)
        )
    changed_times = [at for at in (request.start, period.at if period else None) if at is not None]
    await rebuild_work_periods(session, member, person, min(changed_times))
    await resolve_review_requests(session, member, person)

    record_action(
        session, member, AuditAction.time_corrected, subject_id=request.id, person_id=person.user_id
    )
    await notify_members(
        session,
        member.company_id,
        Membership.user_id == person.user_id,
        NotificationKind.time_corrected,
        subject_id=person.id,
        actor_id=member.user_id,
    )


def map_event_times(request: CreateCorrectionRequest) -> dict[ClockKind, datetime]:
    times = {ClockKind.clock_in: request.start, ClockKind.clock_out: request.end}
    return {kind: at for kind, at in times.items() if at is not None}


async def is_repeated_correction(
    session: AsyncSession, correction: ClockCorrection, request: CreateCorrectionRequest
) -> bool:
    """Return whether `request` asks for exactly the change that the stored `correction` made."""
    select_events = select(ClockEvent).filter_by(employee_id=correction.employee_id).order_by(ClockEvent.kind)
    added_events = (await session.scalars(select_events.filter_by(correction_id=correction.id))).all()
    removed_events = (await session.scalars(select_events.filter_by(removal_id=correction.id))).all()
    if removed_events:
        has_same_period = any(
            derive_period_id(removed_events[0].id, removed_events[-1].id, state) == request.period_id
            for state in PairingState
        )
    else:
        has_same_period = request.period_id is None
    return (
        has_same_period
        and correction.employee_id == request.employee_id
        and correction.reason in (None, request.reason)
        and {event.kind: event.at for event in added_events} == map_event_times(request)
        and all(request.store_id in (None, event.store_id) for event in added_events)
    )


async def find_replaced_period(
    session: AsyncSession, person: StaffMember, period_id: UUID | None
) -> WorkPeriod | None:
    if period_id is None:
        return None
    period = await session.get(WorkPeriod, period_id)
    if period is None or period.employee_id != person.id:
        raise ConflictError(
            "period_changed", "This entry has just changed. Close this and check the timesheet again."
        )
    return period


async def resolve_store_id(
    session: AsyncSession,
    member: Member,
    request: CreateCorrectionRequest,
    default_source: WorkPeriod | StaffMember,
) -> UUID:
    if request.store_id is not None:
        return (await get_store(session, member, request.store_id)).id
    if default_source.store_id is None:
        raise InvalidInputError("invalid_input", "Choose a store.", field="storeId")
    return default_source.store_id


async def check_is_latest_period(session: AsyncSession, request: CreateCorrectionRequest) -> None:
    """Refuse a period without an end if its clock-in would take the clock-out of another period."""
    later_clock_out_exists = exists().where(
        WorkPeriod.employee_id == request.employee_id,
        WorkPeriod.id.is_distinct_from(request.period_id),
        WorkPeriod.end > request.start,
    )
    if await session.scalar(select(later_clock_out_exists)):
        raise ConflictError(
            "clock_out_required", "They have clocked out since then. Choose the clock-out time.", field="end"
        )


def check_times(request: CreateCorrectionRequest, open_period: WorkPeriod | None) -> None:
    start, end, now = request.start, request.end, get_current_time()
    if start is None:
        if end is not None or request.period_id is None:
            raise InvalidInputError("invalid_input", "Choose the clock-in time.", field="start")
        return
    for field, instant in (("start", start), ("end", end)):
        if instant is not None and instant > now:
            raise InvalidInputError("time_in_future", "That time is still to come.", field=field)
    if end is not None and end <= start:
        raise InvalidInputError("invalid_range", "The clock-out must be after the clock-in.", field="end")
    if (end or now) - start > MAX_CORRECTED_DURATION:
        raise InvalidInputError(
            "period_too_long", "Choose a clock-out within 24 hours of the clock-in.", field="end"
        )
    if open_period is not None and open_period.id != request.period_id and (end or now) > open_period.at:
        raise ConflictError(
            "still_clocked_in", "They’re still clocked in from before that. Correct that entry first."
        )
