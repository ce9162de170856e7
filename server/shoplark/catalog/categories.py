"""A category is a name on products: it exists while at least one product has it."""

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.catalog.models import Product
from shoplark.catalog.schemas import CategoryResponse, RenameCategoryRequest
from shoplark.core.errors import NotFoundError
from shoplark.core.pagination import Page, PageQuery, fetch_page
from shoplark.core.permissions import Member
from shoplark.live.service import Audience, EventType, publish_event


async def list_categories(session: AsyncSession, member: Member, query: PageQuery) -> Page[CategoryResponse]:
    statement = (
        select(Product.category.label("name"), func.count().label("product_count"))
        .where(Product.company_id == member.company_id, Product.category.is_not(None))
        .group_by(Product.category)
    )
    return await fetch_page(session, statement, query, CategoryResponse, sort_key=[Product.category])


async def resolve_category_name(
    session: AsyncSession, member: Member, name: str | None, *, replaced_name: str | None = None
) -> str | None:
    """Return the company's existing spelling of `name`, so that "drinks" joins "Drinks"."""
    if name is None:
        return None
    existing_name = await session.scalar(
        select(Product.category)
        .where(
            Product.company_id == member.company_id,
            func.lower(Product.category) == func.lower(name),
            Product.category.is_distinct_from(replaced_name),
        )
        .limit(1)
    )
    return existing_name or name


async def rename_category(session: AsyncSession, member: Member, request: RenameCategoryRequest) -> None:
    new_name = await resolve_category_name(session, member, request.new_name, replaced_name=request.name)
    # Products are always locked in id order.
    locked_ids = (
        select(Product.id)
        .where(Product.company_id == member.company_id, Product.category == request.name)
        .order_by(Product.id)
        .with_for_update(key_share=True)
    )
    renamed_ids = await session.scalars(
        update(Product).where(Product.id.in_(locked_ids)).values(category=new_name).returning(Product.id)
    )
    if renamed_ids.first() is None:
        raise NotFoundError("category_not_found", "That category no longer exists.")
    publish_event(session, EventType.product_changed, Audience(company_id=member.company_id))
