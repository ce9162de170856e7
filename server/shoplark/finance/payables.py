"""Records suppliers' bills and their payments."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.companies.models import Store
from shoplark.companies.stores import find_store_scope
from shoplark.core.database import get_company_entity, insert_entity
from shoplark.core.errors import ConflictError, IdConflictError, InvalidInputError
from shoplark.core.money import check_minor_unit
from shoplark.core.pagination import Page, fetch_page
from shoplark.core.permissions import Member, Permission
from shoplark.finance.models import Payable, PayableKind, PayablePayment, PayableStatus
from shoplark.finance.schemas import (
    CreatePayablePaymentRequest,
    CreatePayableRequest,
    PayableDetail,
    PayableQuery,
    PayableResponse,
    SupplierQuery,
    SupplierResponse,
    UpdatePayableRequest,
)
from shoplark.inventory.models import AdjustmentKind
from shoplark.inventory.schemas import AdjustStockRequest, SupplierBill
from shoplark.live.service import Audience, EventType, publish_event

SELECT_PAYABLES = select(Payable.__table__, (Payable.amount - Payable.paid_amount).label("outstanding"))


async def list_payables(session: AsyncSession, member: Member, query: PayableQuery) -> Page[PayableResponse]:
    statement = SELECT_PAYABLES.where(Payable.company_id == member.company_id)
    if store := await find_store_scope(session, member, query.store_id):
        statement = statement.where(Payable.store_id == store.id)
    if query.status is not None:
        statement = statement.where(Payable.status == query.status)
    sort_key = (Payable.status == PayableStatus.paid, Payable.due_date, Payable.id)
    return await fetch_page(
        session,
        statement,
        query,
        PayableResponse,
        sort_key=sort_key,
        descending=query.status is PayableStatus.paid,
    )


async def get_payable_detail(session: AsyncSession, member: Member, payable_id: UUID) -> PayableDetail:
    await get_company_entity(session, Payable, payable_id, member.company_id)
    payments = await session.scalars(
        select(PayablePayment)
        .filter_by(payable_id=payable_id)
        .order_by(PayablePayment.date, PayablePayment.created_at)
    )
    row = (await session.execute(SELECT_PAYABLES.where(Payable.id == payable_id))).one()
    return PayableDetail(**row._asdict(), payments=payments.all())


async def list_suppliers(
    session: AsyncSession, member: Member, query: SupplierQuery
) -> Page[SupplierResponse]:
    suppliers = (
        select(Payable.supplier.label("name"), func.max(Payable.bill_date).label("last_date"))
        .where(
            Payable.company_id == member.company_id,
            Payable.supplier.icontains(query.search or "", autoescape=True),
        )
        .group_by(Payable.supplier)
        .subquery()
    )
    return await fetch_page(
        session,
        select(suppliers),
        query,
        SupplierResponse,
        sort_key=[suppliers.c.last_date, suppliers.c.name],
        descending=True,
    )


def check_not_in_future(member: Member, day: date | None, *, field: str) -> None:
    if day is not None and day > member.get_today():
        raise InvalidInputError("date_in_future", "Choose today or an earlier date.", field=field)


async def check_payable_fields(
    session: AsyncSession, member: Member, request: CreatePayableRequest | UpdatePayableRequest
) -> None:
    check_minor_unit(request.amount, member.currency, field="amount")
    check_not_in_future(member, request.bill_date, field="billDate")
    await find_store_scope(session, member, request.store_id)


def publish_payable_event(session: AsyncSession, member: Member) -> None:
    publish_event(
        session,
        EventType.payable_changed,
        Audience(company_id=member.company_id, permission=Permission.manage_finance),
    )


async def lock_payable(session: AsyncSession, member: Member, payable_id: UUID) -> Payable:
    publish_payable_event(session, member)
    return await get_company_entity(session, Payable, payable_id, member.company_id, lock=True)


def set_paid_amount(payable: Payable, paid_amount: Decimal) -> None:
    payable.paid_amount = paid_amount
    payable.status = PayableStatus.paid if paid_amount == payable.amount else PayableStatus.open


async def create_payable(session: AsyncSession, member: Member, request: CreatePayableRequest) -> None:
    if await session.get(Payable, request.id) is None:
        await check_payable_fields(session, member, request)
        values = dict(
            request, company_id=member.company_id, bill_date=request.bill_date or member.get_today()
        )
        await session.execute(insert(Payable).values(values).on_conflict_do_nothing())
        publish_payable_event(session, member)
    if (await session.get_one(Payable, request.id)).company_id != member.company_id:
        raise IdConflictError


async def create_stock_payable(
    session: AsyncSession, member: Member, adjustment: AdjustStockRequest, bill: SupplierBill
) -> None:
    """Record the bill for received stock. It is a store's if no other store sells from that warehouse."""
    member.check_permission(Permission.manage_finance)
    if adjustment.kind is not AdjustmentKind.receive:
        raise InvalidInputError("invalid_input", "Only received stock has a bill.", field="payable")
    check_minor_unit(bill.amount, member.currency, field="payable.amount")
    store_ids = list(await session.scalars(select(Store.id).filter_by(warehouse_id=adjustment.warehouse_id)))
    request = CreatePayableRequest(
        id=adjustment.id,
        kind=PayableKind.stock,
        store_id=store_ids[0] if len(store_ids) == 1 else None,
        note=adjustment.reason,
        **dict(bill),
    )
    await create_payable(session, member, request)


async def update_payable(
    session: AsyncSession, member: Member, payable_id: UUID, request: UpdatePayableRequest
) -> None:
    payable = await lock_payable(session, member, payable_id)
    await check_payable_fields(session, member, request)
    if (request.amount or payable.amount) < payable.paid_amount:
        raise ConflictError(
            "amount_below_paid", "More than that has already been paid. Undo a payment first.", field="amount"
        )
    for name in request.model_fields_set:
        setattr(payable, name, getattr(request, name))
    set_paid_amount(payable, payable.paid_amount)


async def delete_payable(session: AsyncSession, member: Member, payable_id: UUID) -> None:
    payable = await lock_payable(session, member, payable_id)
    if payable.paid_amount:
        raise ConflictError("payable_has_payments", "Undo this bill’s payments first.")
    await session.delete(payable)


async def add_payment(
    session: AsyncSession, member: Member, payable_id: UUID, request: CreatePayablePaymentRequest
) -> None:
    payable = await lock_payable(session, member, payable_id)
    if stored_payment := await session.get(PayablePayment, request.id):
        if stored_payment.payable_id != payable.id or request.amount not in (None, stored_payment.amount):
            raise IdConflictError
        return
    check_minor_unit(request.amount, member.currency, field="amount")
    check_not_in_future(member, request.date, field="date")
    if payable.status is PayableStatus.paid:
        raise ConflictError("already_paid", "This bill has already been paid.")
    outstanding = payable.amount - payable.paid_amount
    amount = request.amount or outstanding
    if amount > outstanding:
        raise ConflictError("payment_too_large", "That’s more than is still owed.", field="amount")

    set_paid_amount(payable, payable.paid_amount + amount)
    await insert_entity(
        session,
        PayablePayment(
            id=request.id,
            company_id=member.company_id,
            payable_id=payable.id,
            amount=amount,
            date=request.date or member.get_today(),
        ),
    )


async def undo_payment(session: AsyncSession, member: Member, payment_id: UUID) -> None:
    payment = await get_company_entity(session, PayablePayment, payment_id, member.company_id)
    payable = await lock_payable(session, member, payment.payable_id)
    # A concurrent request may have deleted the payment while this one waited for the lock.
    if amount := await session.scalar(
        delete(PayablePayment).filter_by(id=payment_id).returning(PayablePayment.amount)
    ):
        set_paid_amount(payable, payable.paid_amount - amount)
