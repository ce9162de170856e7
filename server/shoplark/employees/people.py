"""The one selectable through which a company reads the names, details and photos of its people.

For a person under a deletion request it gives a neutral label and nothing else. Free text about a person
is read through `mask_if_hidden`, which checks the same column.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Label, ScalarSelect, SQLColumnExpression, Text, case, func, select
from sqlalchemy.orm import InstrumentedAttribute

from shoplark.accounts.models import User
from shoplark.companies.models import Membership
from shoplark.employees.models import Profile


def build_neutral_label(
    company_id: SQLColumnExpression[UUID], user_id: SQLColumnExpression[UUID]
) -> ColumnElement[str]:
    """Return "Former staff 7F3A". The suffix differs between companies, so it links none of them."""
    suffix = func.upper(func.left(func.md5(func.concat(company_id, user_id)), 4), type_=Text)
    return "Former staff " + suffix


PEOPLE = (
    select(
        Profile.id.label("profile_id"),
        Profile.company_id,
        Profile.user_id,
        Profile.is_applicant,
        Profile.is_hidden,
        case(
            (Profile.is_hidden, build_neutral_label(Profile.company_id, Profile.user_id)),
            else_=Profile.full_name,
        ).label("full_name"),
        *(
            case((~Profile.is_hidden, column)).label(column.key)
            for column in (
                User.email,
                Profile.phone,
                Profile.encrypted_id_number,
                Profile.encrypted_bank_account,
                Profile.id_photo_id,
            )
        ),
    )
    # PostgreSQL drops an outer join whose columns are not read, which keeps a name lookup cheap.
    .outerjoin_from(Profile, User, User.id == Profile.user_id)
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


def mask_if_hidden(column: InstrumentedAttribute[Any]) -> Label[Any]:
    """Select `column`, or NULL if the person whom the query joins from `PEOPLE` is hidden."""
    return case((~PEOPLE.c.is_hidden, column)).label(column.key)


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
