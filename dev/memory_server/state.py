"""The stored data, as response schemas in dictionaries. No route awaits between its reads and writes."""

import asyncio
from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from datetime import date
from typing import Annotated, Any, TypeVar
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from fastapi import Depends, Header
from starlette.requests import HTTPConnection

from dev.server.app import DevSettings
from shoplark.accounts.tokens import InvalidTokenError, TokenKind, decode_token
from shoplark.activities.schemas import ActivityResponse
from shoplark.attendance.schemas import ClockEventResponse
from shoplark.catalog.schemas import ProductResponse
from shoplark.companies.schemas import CompanyResponse, StoreResponse, WarehouseResponse
from shoplark.core.errors import NotFoundError, WrongCompanyError
from shoplark.core.pagination import ItemT, Page
from shoplark.core.permissions import Role
from shoplark.core.time import get_current_time, get_local_date
from shoplark.finance.schemas import PayableDetail
from shoplark.inventory.schemas import AdjustmentResponse, MoveResponse
from shoplark.leave.schemas import LeaveDetail
from shoplark.live.service import EventType
from shoplark.payroll.schemas import RunResponse
from shoplark.privacy.schemas import DeletionRequestSummary
from shoplark.sales.schemas import SaleResponse
from shoplark.scheduling.schemas import ShiftResponse

RecordT = TypeVar("RecordT")


@dataclass
class Company:
    details: CompanyResponse
    stores: dict[UUID, StoreResponse] = field(default_factory=dict)
    warehouses: dict[UUID, WarehouseResponse] = field(default_factory=dict)
    products: dict[UUID, ProductResponse] = field(default_factory=dict)
    adjustments: dict[UUID, AdjustmentResponse] = field(default_factory=dict)
    moves: list[MoveResponse] = field(default_factory=list)
    sales: dict[UUID, SaleResponse] = field(default_factory=dict)
    clock_events: dict[UUID, ClockEventResponse] = field(default_factory=dict)
    shifts: dict[UUID, ShiftResponse] = field(default_factory=dict)
    leave: dict[UUID, LeaveDetail] = field(default_factory=dict)
    payroll_runs: dict[date, RunResponse] = field(default_factory=dict)
    activities: dict[UUID, ActivityResponse] = field(default_factory=dict)
    payables: dict[UUID, PayableDetail] = field(default_factory=dict)
    deletion_requests: dict[UUID, DeletionRequestSummary] = field(default_factory=dict)
    files: dict[UUID, bytes] = field(default_factory=dict)
    event_queues: set[asyncio.Queue[dict[str, Any]]] = field(default_factory=set)

    @property
    def timezone(self) -> ZoneInfo:
        return ZoneInfo(self.details.timezone)

    def get_today(self) -> date:
        return get_local_date(get_current_time(), self.timezone)

    def publish_event(self, event_type: EventType, data: dict[str, Any] | None = None) -> None:
        for queue in self.event_queues:
            queue.put_nowait({"type": event_type, "data": data or {}})


@dataclass
class User:
    """`id` is also the id of the user's membership and employee record."""

    email: str
    password: str
    full_name: str
    company: Company | None = None
    role: Role = Role.owner
    store_id: UUID | None = None
    id: UUID = field(default_factory=uuid4)


@dataclass
class State:
    settings: DevSettings = field(default_factory=DevSettings)
    users: dict[UUID, User] = field(default_factory=dict)
    companies: dict[UUID, Company] = field(default_factory=dict)

    def get_token_user(self, token: str, kind: TokenKind = "access") -> User:
        user = self.users.get(decode_token(token, kind, self.settings).user_id)
        if user is None:
            raise InvalidTokenError
        return user


async def get_state(connection: HTTPConnection) -> State:
    state: State = connection.app.state.memory
    return state


AppState = Annotated[State, Depends(get_state)]


async def get_user(state: AppState, authorization: Annotated[str, Header()] = "") -> User:
    return state.get_token_user(authorization.removeprefix("Bearer "))


CurrentUser = Annotated[User, Depends(get_user)]


async def get_company(user: CurrentUser) -> Company:
    if user.company is None:
        raise WrongCompanyError
    return user.company


CurrentCompany = Annotated[Company, Depends(get_company)]


def get_record(records: Mapping[UUID, RecordT], record_id: UUID | None) -> RecordT:
    if record_id is None or record_id not in records:
        raise NotFoundError("not_found", "That record doesn’t exist.")
    return records[record_id]


def build_page(records: Iterable[ItemT]) -> Page[ItemT]:
    return Page(items=list(records), next_cursor=None)
