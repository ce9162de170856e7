"""Creates and changes products."""

from collections.abc import Iterable
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.catalog.categories import resolve_category_name
from shoplark.catalog.codes import list_code_variants, normalize_code
from shoplark.catalog.models import Product, TaxRate
from shoplark.catalog.schemas import CreateProductRequest, UpdateProductRequest
from shoplark.catalog.tax import TaxTerms
from shoplark.catalog.tax_rates import PRODUCT_TAX_RATE, find_default_tax_rate_id
from shoplark.companies.service import lock_company
from shoplark.core.compiled_query import CompiledQuery
from shoplark.core.database import get_company_entity
from shoplark.core.errors import ConflictError, IdConflictError, NotFoundError, WrongCompanyError
from shoplark.core.money import check_minor_unit
from shoplark.core.permissions import Member
from shoplark.files.models import FilePurpose
from shoplark.files.service import resolve_company_photo
from shoplark.live.service import Audience, EventType, publish_event


class ProductSnapshot(NamedTuple):
    """The columns of a product that a sale or stock move needs."""

    id: UUID
    company_id: UUID
    name: str
    price: Decimal
    cost: Decimal
    low_stock_at: int
    track_stock: bool
    archived: bool
    tax_rate: TaxTerms | None


SELECT_SNAPSHOTS = select(
    *(Product.__table__.c[name] for name in ProductSnapshot._fields[:-1]), PRODUCT_TAX_RATE
).where(Product.id == any_(bindparam("product_ids", type_=ARRAY(Uuid))))
READ_SNAPSHOTS = CompiledQuery(SELECT_SNAPSHOTS)
LOCK_SNAPSHOTS = CompiledQuery(SELECT_SNAPSHOTS.order_by(Product.id).with_for_update(key_share=True))


async def get_product_snapshots(
    session: AsyncSession, company_id: UUID, product_ids: Iterable[UUID], *, lock: bool = False
) -> dict[UUID, ProductSnapshot]:
    """Return the products by id, or refuse if any is missing or another company's."""
    unique_ids = list(set(product_ids))
    rows = await (LOCK_SNAPSHOTS if lock else READ_SNAPSHOTS).fetch_rows(session, product_ids=unique_ids)
    products = {
        row.id: ProductSnapshot._make([*row[:-1], row.tax_rate and TaxTerms(**row.tax_rate)]) for row in rows
    }
    if any(product.company_id != company_id for product in products.values()):
        raise WrongCompanyError
    if len(products) < len(unique_ids):
        raise NotFoundError("product_not_found", "One of the products doesn’t exist.")
    return products


async def create_product(
    session: AsyncSession, member: Member, request: CreateProductRequest
) -> tuple[Product, bool]:
    """Return the product and whether this request, and not an earlier one with its id, created it."""
    await lock_company(session, member.company_id)
    product_id = request.id or uuid4()
    if existing_product := await session.get(Product, product_id):
        if existing_product.company_id != member.company_id:
            raise IdConflictError
        return existing_product, False

    values = request.model_dump(by_alias=False, exclude={"id", "opening_stock"})
    values["sku"] = request.sku or f"P-{product_id.hex[-8:].upper()}"
    if "tax_rate_id" not in request.model_fields_set:
        values["tax_rate_id"] = await find_default_tax_rate_id(session, member.company_id)
    product = Product(id=product_id, company_id=member.company_id)
    await save_product(session, member, product, values)
    return product, True


async def update_product(
    session: AsyncSession, member: Member, product_id: UUID, request: UpdateProductRequest
) -> None:
    await lock_company(session, member.company_id)
    product = await get_company_entity(session, Product, product_id, member.company_id)
    await save_product(session, member, product, request.model_dump(by_alias=False, exclude_unset=True))


async def save_product(
    session: AsyncSession, member: Member, product: Product, values: dict[str, Any]
) -> None:
    """Validate the request fields in `values` and store them. The caller holds the company's lock."""
    for field in ("price", "cost"):
        check_minor_unit(values.get(field), member.currency, field=field)
    for field in ("sku", "barcode"):
        if values.get(field):
            await check_code_is_unused(session, product, values[field], field=field)

    if values.get("tax_rate_id"):
        await get_company_entity(session, TaxRate, values["tax_rate_id"], member.company_id)
    if "barcode" in values:
        values["barcode_key"] = values["barcode"] and normalize_code(values["barcode"])
    if "category" in values:
        values["category"] = await resolve_category_name(session, member, values["category"])
    if "photo_path" in values:
        values["photo_id"] = await resolve_company_photo(
            session, values.pop("photo_path"), member.company_id, FilePurpose.product
        )

    for name, value in values.items():
        setattr(product, name, value)
    session.add(product)
    await session.flush()
    publish_event(session, EventType.product_changed, Audience(company_id=member.company_id))


async def check_code_is_unused(session: AsyncSession, product: Product, code: str, *, field: str) -> None:
    """Refuse a `code` that another product has as its SKU or barcode, so that a scan has one match."""
    other_name = await session.scalar(
        select(Product.name).where(
            Product.company_id == product.company_id,
            Product.id != product.id,
            or_(
                func.lower(Product.sku).in_([func.lower(code), *list_code_variants(code)]),
                Product.barcode_key == normalize_code(code),
            ),
        )
    )
    if other_name is not None:
        raise ConflictError(f"duplicate_{field}", f"{other_name} already uses {code}.", field=field)
