"""The one selectable through which a company reads the names of its people."""

from uuid import UUID

from sqlalchemy import ScalarSelect, SQLColumnExpression, select

from shoplark.accounts.models import User
from shoplark.companies.models import Membership

PEOPLE = (
    select(Membership.company_id, Membership.user_id, User.full_name)
    .join(User, User.id == Membership.user_id)
    .subquery("people")
)


def select_person_name(
    company_id: SQLColumnExpression[UUID], user_id: SQLColumnExpression[UUID | None]
) -> ScalarSelect[str]:
    """Return a subquery for the name under which `company_id` knows `user_id`."""
    return (
        select(PEOPLE.c.full_name)
        .where(PEOPLE.c.company_id == company_id, PEOPLE.c.user_id == user_id)
        .scalar_subquery()
    )
