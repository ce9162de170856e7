"""The one selectable through which a company reads the names, details and photos of its people."""

from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, SQLColumnExpression, select

from shoplark.accounts.models import User
from shoplark.companies.models import Membership
from shoplark.employees.models import Profile

PEOPLE = (
    select(
        Profile.id.label("profile_id"),
        Profile.company_id,
        Profile.user_id,
        Profile.is_applicant,
        Profile.full_name,
        User.email,
        Profile.phone,
        Profile.encrypted_id_number,
        Profile.encrypted_bank_account,
        Profile.id_photo_id,
    )
    # PostgreSQL drops an outer join whose columns are not read, which keeps a name lookup cheap.
    .outerjoin(User, User.id == Profile.user_id)
    .subquery("people")
)
# The columns that `build_personal_fields` converts.
PERSONAL_COLUMNS = [column for column in PEOPLE.c if column.name not in ("company_id", "user_id")]

# Joins a membership to its person.
MEMBER_IS_PERSON: ColumnElement[bool] = (
    (PEOPLE.c.company_id == Membership.company_id)
    & (PEOPLE.c.user_id == Membership.user_id)
    & ~PEOPLE.c.is_applicant
)


def select_person_name(
    company_id: SQLColumnExpression[UUID], user_id: SQLColumnExpression[UUID | None]
) -> ScalarSelect[str]:
    """Return a subquery for the name under which `company_id` knows `user_id`."""
    people = PEOPLE.alias()
    return (
        select(people.c.full_name)
        .where(people.c.company_id == company_id, people.c.user_id == user_id)
        .order_by(people.c.is_applicant)
        .limit(1)
        .scalar_subquery()
    )
