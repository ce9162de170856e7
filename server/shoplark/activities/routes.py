"""The owner's routes for activities, their orders and the channel's key."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Query
from sqlalchemy import select

from shoplark.activities import api_keys, drafts, lifecycle, owed_refunds, queries, results
from shoplark.activities.delivery import deliver_due_activities
from shoplark.activities.models import Activity, ActivityStatus, ApiKey, OnlineOrder, RefusedOrder
from shoplark.activities.schemas import (
    ActivityQuery,
    ActivityResponse,
    ActivityResults,
    ActivityTemplatesResponse,
    ChannelStatusResponse,
    CreateActivityRequest,
    NewApiKeyResponse,
    OnlineOrderResponse,
    OwedRefundResponse,
    RefusedOrderResponse,
    SettlementRequest,
    SettlementResponse,
    UpdateActivityRequest,
)
from shoplark.activities.settlements import record_settlement
from shoplark.activities.templates import suggest_templates
from shoplark.audit.models import AuditAction
from shoplark.audit.service import record_action
from shoplark.companies.access import require_permission
from shoplark.companies.models import Company
from shoplark.companies.stores import get_store
from shoplark.core.database import DatabaseSession, get_company_entity
from shoplark.core.dependencies import AppJobContext, AppSettings
from shoplark.core.pagination import Page, PageQuery, fetch_page
from shoplark.core.permissions import Member, Permission
from shoplark.core.time import get_current_time

router = APIRouter(tags=["activities"])

ActivityManager = Annotated[Member, require_permission(Permission.manage_activities)]
PageParameters = Annotated[PageQuery, Query()]


async def load_activity(activity_id: UUID, session: DatabaseSession, member: ActivityManager) -> Activity:
    return await get_company_entity(session, Activity, activity_id, member.company_id)


async def lock_activity_for_change(
    activity_id: UUID,
    session: DatabaseSession,
    member: ActivityManager,
    context: AppJobContext,
    background_tasks: BackgroundTasks,
) -> Activity:
    """Also arrange the first delivery attempt, which runs once the change is committed."""
    background_tasks.add_task(deliver_due_activities, context, activity_id)
    return await lifecycle.lock_activity(session, member.company_id, activity_id)


OwnActivity = Annotated[Activity, Depends(load_activity)]
LockedActivity = Annotated[Activity, Depends(lock_activity_for_change)]


@router.get("/activity-templates")
async def list_activity_templates(
    store_id: Annotated[UUID, Query(alias="storeId")], session: DatabaseSession, member: ActivityManager
) -> ActivityTemplatesResponse:
    store = await get_store(session, member, store_id)
    return ActivityTemplatesResponse(
        templates=await suggest_templates(session, store, member.currency, get_current_time())
    )


@router.get("/activities")
async def list_activities(
    query: Annotated[ActivityQuery, Query()], session: DatabaseSession, member: ActivityManager
) -> Page[ActivityResponse]:
    activities, next_cursor = await queries.fetch_activity_page(
        session, member.company_id, query.status or list(ActivityStatus), query
    )
    return Page(items=await queries.build_activity_responses(session, activities), next_cursor=next_cursor)


@router.post("/activities", status_code=201)
async def create_activity(
    request: CreateActivityRequest, session: DatabaseSession, member: ActivityManager
) -> ActivityResponse:
    """Create a draft, which may be incomplete."""
    return await queries.build_activity_response(
        session, await drafts.create_activity(session, member, request)
    )


@router.get("/activities/{activity_id}")
async def get_activity(activity: OwnActivity, session: DatabaseSession) -> ActivityResponse:
    return await queries.build_activity_response(session, activity)


@router.patch("/activities/{activity_id}")
async def update_activity(
    activity: LockedActivity,
    request: UpdateActivityRequest,
    session: DatabaseSession,
    settings: AppSettings,
    member: ActivityManager,
) -> ActivityResponse:
    if activity.status is ActivityStatus.draft:
        await drafts.save_draft(session, member, activity, request, request.model_fields_set)
    else:
        lifecycle.change_running_terms(session, activity, request, settings)
    return await queries.build_activity_response(session, activity)


@router.delete("/activities/{activity_id}", status_code=204)
async def delete_draft(activity_id: UUID, session: DatabaseSession, member: ActivityManager) -> None:
    await drafts.delete_draft(session, member, activity_id)


@router.post("/activities/{activity_id}/publish")
async def publish_activity(
    activity: LockedActivity, session: DatabaseSession, settings: AppSettings
) -> ActivityResponse:
    await lifecycle.publish_activity(session, activity, settings)
    return await queries.build_activity_response(session, activity)


@router.post("/activities/{activity_id}/retry")
async def retry_delivery(activity: LockedActivity, session: DatabaseSession) -> ActivityResponse:
    """Send the activity to the channel again now, if the last attempt failed."""
    lifecycle.schedule_retry(session, activity)
    return await queries.build_activity_response(session, activity)


@router.post("/activities/{activity_id}/end")
async def end_activity(
    activity: LockedActivity, session: DatabaseSession, settings: AppSettings
) -> ActivityResponse:
    lifecycle.end_activity(session, activity, settings)
    return await queries.build_activity_response(session, activity)


@router.post("/activities/{activity_id}/cancel")
async def cancel_activity(
    activity: LockedActivity, session: DatabaseSession, settings: AppSettings
) -> ActivityResponse:
    lifecycle.cancel_activity(session, activity, settings)
    return await queries.build_activity_response(session, activity)


@router.get("/activities/{activity_id}/results")
async def get_activity_results(
    activity: OwnActivity, session: DatabaseSession, member: ActivityManager
) -> ActivityResults:
    return await results.calculate_results(session, activity, member.timezone)


@router.get("/activities/{activity_id}/orders")
async def list_activity_orders(
    activity: OwnActivity, query: PageParameters, session: DatabaseSession
) -> Page[OnlineOrderResponse]:
    return await results.list_orders(session, OnlineOrder.activity_id == activity.id, query)


@router.get("/activities/{activity_id}/receivables")
async def list_activity_receivables(
    activity: OwnActivity, query: PageParameters, session: DatabaseSession
) -> Page[OnlineOrderResponse]:
    """List the activity's unsettled orders, oldest first."""
    is_receivable = (OnlineOrder.activity_id == activity.id) & results.IS_UNSETTLED
    return await results.list_orders(session, is_receivable, query, descending=False)


@router.get("/activities/{activity_id}/refused-orders")
async def list_refused_orders(
    activity: OwnActivity, query: PageParameters, session: DatabaseSession
) -> Page[RefusedOrderResponse]:
    statement = select(RefusedOrder.__table__).where(RefusedOrder.activity_id == activity.id)
    sort_key = [RefusedOrder.at, RefusedOrder.external_ref]
    return await fetch_page(
        session, statement, query, RefusedOrderResponse, sort_key=sort_key, descending=True
    )


@router.get("/receivables")
async def list_receivables(
    query: PageParameters, session: DatabaseSession, member: ActivityManager
) -> Page[OnlineOrderResponse]:
    """List the online sales that have not been settled, oldest first."""
    is_receivable = (OnlineOrder.company_id == member.company_id) & results.IS_UNSETTLED
    return await results.list_orders(session, is_receivable, query, descending=False)


@router.get("/owed-refunds")
async def list_owed_refunds(
    query: PageParameters, session: DatabaseSession, member: ActivityManager
) -> Page[OwedRefundResponse]:
    """List the unsettled refunds of orders that had already been paid out, oldest first."""
    return await owed_refunds.list_owed_refunds(session, member.company_id, query)


@router.post("/settlements")
async def settle_orders_by_hand(
    request: SettlementRequest, session: DatabaseSession, member: ActivityManager
) -> SettlementResponse:
    return await record_settlement(session, await session.get_one(Company, member.company_id), request)


@router.get("/integrations/online")
async def get_channel_status(
    session: DatabaseSession, settings: AppSettings, member: ActivityManager
) -> ChannelStatusResponse:
    api_key = await session.get(ApiKey, member.company_id)
    return ChannelStatusResponse(
        delivery="push" if settings.online_channel_url else "pull",
        api_key_last_characters=api_key and api_key.last_characters,
        api_key_created_at=api_key and api_key.created_at,
    )


@router.post("/integrations/online/api-keys", status_code=201)
async def create_api_key(session: DatabaseSession, member: ActivityManager) -> NewApiKeyResponse:
    """Create the company's API key, which replaces any earlier one and is shown only now."""
    api_key = api_keys.generate_api_key()
    await api_keys.replace_api_key(session, member.company_id, api_key)
    record_action(session, member, AuditAction.api_key_created, subject_id=member.company_id)
    return NewApiKeyResponse(api_key=api_key)
