from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile
from pydantic import Json

from shoplark.companies.access import require_permission
from shoplark.core.database import DatabaseSession
from shoplark.core.permissions import Member, Permission
from shoplark.product_imports import service
from shoplark.product_imports.schemas import ColumnMapping, ImportResponse

router = APIRouter(tags=["catalog"])


@router.post("/product-imports")
async def import_products(
    file: UploadFile,
    warehouse_id: Annotated[UUID, Form(alias="warehouseId")],
    session: DatabaseSession,
    member: Annotated[Member, require_permission(Permission.manage_products)],
    dry_run: Annotated[bool, Form(alias="dryRun")] = False,
    replaces_stock: Annotated[
        bool, Form(alias="replacesStock", description="Also set the stock of existing products.")
    ] = False,
    mapping: Annotated[
        Json[ColumnMapping] | None, Form(description="Overrides the recognized columns.")
    ] = None,
) -> ImportResponse:
    """Create and update products from a CSV or XLSX file, in one transaction. Refused rows are left out."""
    return await service.import_products(
        session,
        member,
        await file.read(),
        warehouse_id=warehouse_id,
        mapping=mapping or {},
        replaces_stock=replaces_stock,
        dry_run=dry_run,
    )
