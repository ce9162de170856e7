"""Changes the schedule. Every change holds the company's lock, and then those of the people concerned."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.companies.models import Membership
from shoplark.companies.service import lock_company
from shoplark.companies.stores import get_store
from shoplark.core.database import get_company_entity, insert_entity
from shoplark.core.date_range import WEEK, DateRange, get_week
from shoplark.core.errors import ApiError, IdConflictError
from shoplark.core.permissions import Member
from shoplark.core.time import get_current_time, get_local_date
from shoplark.employees.models import Employee
from shoplark.employees.staff import (
    StaffMember,
    check_can_supervise,
    get_staff_member,
    list_staff,
    mark_time_changed,
)
from shoplark.live.service import Audience, EventType, publish_event
from shoplark.notifications.models import NotificationKind
from shoplark.notifications.service import notify_members
from shoplark.scheduling.availability import load_availability
from shoplark.scheduling.models import Shift
from shoplark.scheduling.queries import get_shift_times, match_store_week
from shoplark.scheduling.schemas import (
    CopyWeekResponse,
    CreateShiftRequest,
    SkippedShift,
    StoreWeek,
    UpdateShiftRequest,
)
from shoplark.scheduling.shift_times import ShiftTimes, postpone_shift


async def lock_schedule(session: AsyncSession, member: Member) -> None:
    """Take the company's lock, and refresh open schedules when the transaction commits."""
    await lock_company(session, member.company_id)
    publish_event(session, EventType.schedule_changed, Audience(company_id=member.company_id))


def check_is_not_own_past_shift(member: Member, person: StaffMember, start: datetime) -> None:
    """A shift sets the break of the time that it covers, so changing it afterwards corrects that time."""
    if person.user_id == member.user_id and start <= get_current_time():
        check_can_supervise(member, person)


async def check_assignment(
    session: AsyncSession, member: Member, employee_id: UUID, times: ShiftTimes, shift_id: UUID
) -> None:
    person = await get_staff_member(session, member.company_id, employee_id, lock=True)
    if person.store_id is not None:
        member.check_store_access(person.store_id)
    check_is_not_own_past_shift(member, person, times.start)
    local_date = get_local_date(times.start, member.timezone)
    availability = await load_availability(session, member, [employee_id], DateRange(local_date, local_date))
    availability.check_shift(person, times, replaced_id=shift_id)


async def announce_published_change(
    session: AsyncSession,
    member: Member,
    employee_ids: Sequence[UUID],
    earliest_start: datetime,
    kind: NotificationKind,
) -> None:
    staff = await list_staff(session, member.company_id, Employee.id.in_(employee_ids), lock=True)
    await mark_time_changed(session, employee_ids, earliest_start)
    recipients = Membership.user_id.in_(person.user_id for person in staff)
    await notify_members(
        session, member.company_id, recipients, kind, subject_id=member.company_id, actor_id=member.user_id
    )


async def create_shift(session: AsyncSession, member: Member, request: CreateShiftRequest) -> None:
    await get_store(session, member, request.store_id)
    await lock_schedule(session, member)
    if stored_shift := await session.get(Shift, request.id):
        if any(getattr(stored_shift, name) != value for name, value in request):
            raise IdConflictError
        return
    shift = Shift(company_id=member.company_id, **dict(request))
    await check_assignment(session, member, shift.employee_id, get_shift_times(shift), shift.id)
    await insert_entity(session, shift)


async def lock_shift(session: AsyncSession, member: Member, shift_id: UUID) -> Shift:
    await lock_schedule(session, member)
    shift = await get_company_entity(session, Shift, shift_id, member.company_id)
    member.check_store_access(shift.store_id)
    if shift.published:
        check_is_not_own_past_shift(
            member, await get_staff_member(session, member.company_id, shift.employee_id), shift.start
        )
    return shift


async def update_shift(
    session: AsyncSession, member: Member, shift_id: UUID, request: UpdateShiftRequest
) -> None:
    shift = await lock_shift(session, member, shift_id)
    employee_id = request.employee_id or shift.employee_id
    times = get_shift_times(shift)._replace(
        **{name: getattr(request, name) for name in request.model_fields_set - {"employee_id"}}
    )
    if (employee_id, times) == (shift.employee_id, get_shift_times(shift)):
        return
    await check_assignment(session, member, employee_id, times, shift.id)
    if shift.published:
        await announce_published_change(
            session,
            member,
            [shift.employee_id, employee_id],
            min(shift.start, times.start),
            NotificationKind.shift_changed,
        )
    shift.employee_id = employee_id
    shift.start, shift.end, shift.break_min = times.start, times.end, times.break_min
    await session.flush()


async def delete_shift(session: AsyncSession, member: Member, shift_id: UUID) -> None:
    shift = await lock_shift(session, member, shift_id)
    if shift.published:
        await announce_published_change(
            session, member, [shift.employee_id], shift.start, NotificationKind.shift_changed
        )
    await session.delete(shift)


async def list_week_shifts(
    session: AsyncSession, member: Member, store_id: UUID, week: DateRange
) -> Sequence[Shift]:
    await get_store(session, member, store_id)
    statement = select(Shift).where(
        Shift.company_id == member.company_id, match_store_week(store_id, week, member.timezone)
    )
    return (await session.scalars(statement.order_by(Shift.start))).all()


async def copy_previous_week(session: AsyncSession, member: Member, request: StoreWeek) -> CopyWeekResponse:
    """Copy the shifts of the week before as drafts, and report those that cannot be copied."""
    await lock_schedule(session, member)
    week = get_week(request.week_start)
    source_shifts = await list_week_shifts(session, member, request.store_id, get_week(week.first - WEEK))
    employee_ids = {shift.employee_id for shift in source_shifts}
    staff = {
        person.id: person
        for person in await list_staff(session, member.company_id, Employee.id.in_(employee_ids), lock=True)
    }
    availability = await load_availability(session, member, employee_ids, week)

    skipped = []
    for source_shift in source_shifts:
        person = staff[source_shift.employee_id]
        times = postpone_shift(get_shift_times(source_shift), WEEK, member.timezone)
        try:
            check_is_not_own_past_shift(member, person, times.start)
            availability.check_shift(person, times)
        except ApiError as error:
            skipped.append(
                SkippedShift(
                    employee_name=person.full_name,
                    start=times.start,
                    end=times.end,
                    code=error.body.code,
                    message=error.body.message,
                )
            )
        else:
            shift = Shift(id=uuid4(), company_id=member.company_id, employee_id=person.id, **times._asdict())
            session.add(shift)
            availability.shifts.append(shift)
    return CopyWeekResponse(copied_count=len(source_shifts) - len(skipped), skipped=skipped)


async def publish_week(session: AsyncSession, member: Member, request: StoreWeek) -> int:
    """Publish the week's draft shifts, and return their count."""
    await lock_schedule(session, member)
    shifts = await list_week_shifts(session, member, request.store_id, get_week(request.week_start))
    drafts = [shift for shift in shifts if not shift.published]
    if drafts:
        await announce_published_change(
            session,
            member,
            [shift.employee_id for shift in drafts],
            drafts[0].start,
            NotificationKind.schedule_published,
        )
    for shift in drafts:
        shift.published = True
    return len(drafts)
