"""The role table, and the caller's identity as services see it."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum, auto
from uuid import UUID
from zoneinfo import ZoneInfo

from shoplark.core.errors import ForbiddenError, WrongStoreError
from shoplark.core.time import get_current_time, get_local_date


class Role(StrEnum):
    owner = auto()
    manager = auto()
    cashier = auto()


class Permission(StrEnum):
    view_company = auto()
    view_products = auto()
    view_sales = auto()
    create_sales = auto()

    view_costs = auto()
    manage_products = auto()
    adjust_stock = auto()
    void_sales = auto()
    refund_sales = auto()
    view_team = auto()
    manage_time = auto()
    export_reports = auto()

    manage_staff = auto()
    manage_payroll = auto()
    manage_finance = auto()
    manage_activities = auto()
    manage_company = auto()


CASHIER_PERMISSIONS = frozenset(
    {Permission.view_company, Permission.view_products, Permission.view_sales, Permission.create_sales}
)
MANAGER_PERMISSIONS = CASHIER_PERMISSIONS | {
    Permission.view_costs,
    Permission.manage_products,
    Permission.adjust_stock,
    Permission.void_sales,
    Permission.refund_sales,
    Permission.view_team,
    Permission.manage_time,
    Permission.export_reports,
}
ROLE_PERMISSIONS = {
    Role.owner: frozenset(Permission),
    Role.manager: MANAGER_PERMISSIONS,
    Role.cashier: CASHIER_PERMISSIONS,
}


@dataclass(frozen=True)
class Actor:
    """A user who acts in a company, as a member or as an applicant."""

    user_id: UUID
    company_id: UUID


@dataclass(frozen=True)
class Member(Actor):
    """A membership. `store_id` and `warehouse_id` are None for an owner, who sees every store."""

    # False only for the sender of a queued item; every other route refuses a deactivated member.
    is_active: bool
    role: Role
    store_id: UUID | None
    warehouse_id: UUID | None
    currency: str
    timezone: ZoneInfo

    def get_today(self) -> date:
        return get_local_date(get_current_time(), self.timezone)

    def has_permission(self, permission: Permission) -> bool:
        return self.is_active and permission in ROLE_PERMISSIONS[self.role]

    def check_permission(self, permission: Permission) -> None:
        if not self.has_permission(permission):
            raise ForbiddenError("permission_denied", "Your role doesn’t allow this.")

    def resolve_store_scope(self, store_id: UUID | None) -> UUID | None:
        """Return the store to filter by (None for all); refuse a `store_id` that is not the member's."""
        return resolve_scope(own_id=self.store_id, requested_id=store_id)

    def resolve_warehouse_scope(self, warehouse_id: UUID | None) -> UUID | None:
        """Return the warehouse to filter by (None for all); refuse another store's `warehouse_id`."""
        return resolve_scope(own_id=self.warehouse_id, requested_id=warehouse_id)

    def check_store_access(self, store_id: UUID) -> None:
        self.resolve_store_scope(store_id)

    def check_warehouse_access(self, warehouse_id: UUID) -> None:
        self.resolve_warehouse_scope(warehouse_id)


def resolve_scope(*, own_id: UUID | None, requested_id: UUID | None) -> UUID | None:
    if own_id is not None and requested_id not in (None, own_id):
        raise WrongStoreError
    return own_id or requested_id
