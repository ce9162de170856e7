"""Activities and their online orders. Publishing completes at once, and any API key is accepted."""

from uuid import UUID, uuid4, uuid5

from fastapi import APIRouter, Response

from dev.memory_server.sales import book_sale
from dev.memory_server.state import AppState, Company, CurrentCompany, build_page, get_record
from shoplark.activities.models import ActivityStatus
from shoplark.activities.schemas import ActivityResponse, CreateActivityRequest, OrderRequest, OrderResponse
from shoplark.core.money import allocate_amount
from shoplark.core.pagination import Page
from shoplark.core.time import get_current_time
from shoplark.inventory.models import MoveKind
from shoplark.sales.schemas import SaleContent, SaleLineRequest

router = APIRouter()


def build_order_lines(
    company: Company, activity: ActivityResponse, order: OrderRequest
) -> list[SaleLineRequest]:
    """Each line has its list price, and a discount that brings the lines to the order's total."""
    lines = [
        SaleLineRequest(
            product_id=item.product_id,
            qty=item.qty * order.qty,
            unit_price=company.products[item.product_id].price,
        )
        for item in activity.items
    ]
    list_totals = [line.qty * line.unit_price for line in lines]
    totals = allocate_amount(order.total, list_totals, company.details.currency)
    for line, list_total, total in zip(lines, list_totals, totals, strict=True):
        line.discount = list_total - total
    return lines


@router.post("/activities", status_code=201)
async def create_activity(request: CreateActivityRequest, company: CurrentCompany) -> ActivityResponse:
    items = [dict(get_record(company.products, item.product_id)) | dict(item) for item in request.items]
    calculated_fields = {
        "id": request.id or uuid4(),
        "items": items,
        "list_price": sum(item["qty"] * item["price"] for item in items),
        "unit_cost": sum(item["qty"] * item["cost"] for item in items),
        "sold": 0,
        "status": ActivityStatus.draft,
        "publish_blockers": [],
    }
    activity = ActivityResponse.model_validate(
        dict.fromkeys(ActivityResponse.model_fields) | dict(request) | calculated_fields
    )
    return company.activities.setdefault(activity.id, activity)


@router.get("/activities")
async def list_activities(company: CurrentCompany) -> Page[ActivityResponse]:
    return build_page(reversed(company.activities.values()))


@router.post("/activities/{activity_id}/publish")
async def publish_activity(activity_id: UUID, company: CurrentCompany) -> ActivityResponse:
    activity = get_record(company.activities, activity_id)
    activity.status = ActivityStatus.published
    return activity


@router.post("/integrations/online/orders", status_code=201)
async def receive_order(order: OrderRequest, state: AppState, response: Response) -> OrderResponse:
    companies_by_activity_id = {
        activity_id: company for company in state.companies.values() for activity_id in company.activities
    }
    company = get_record(companies_by_activity_id, order.activity_id)
    activity = company.activities[order.activity_id]
    sale_id = uuid5(company.details.id, order.external_ref)
    if sale_id in company.sales:
        response.status_code = 200
        return OrderResponse(code="duplicate_external_ref", message="Already booked.", sale_id=sale_id)

    book_sale(
        company,
        SaleContent(
            id=sale_id, store_id=activity.store_id, lines=build_order_lines(company, activity, order)
        ),
        MoveKind.online,
        get_current_time(),
        channel="online",
        paid_status="receivable",
        payment="online",
        payments=[{"method": "online", "amount": order.total, "tendered": None}],
        activity_id=activity.id,
        external_ref=order.external_ref,
    )
    activity.sold += order.qty
    return OrderResponse(code="order_booked", message="Booked.", sale_id=sale_id)
