"""Collects everything that is held about a user, for that user's own copy."""

from calendar import day_name
from collections.abc import AsyncIterator
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.accounts.models import SocialIdentity, User
from shoplark.companies.models import Company
from shoplark.core.database import SessionFactory
from shoplark.core.encryption import decrypt_text
from shoplark.core.pagination import AnySelect
from shoplark.employees.models import Profile
from shoplark.files.models import File, FilePurpose
from shoplark.files.service import read_file_content
from shoplark.privacy.archive import Table, Tables
from shoplark.privacy.export_page import Records
from shoplark.privacy.export_queries import select_company_records, select_time_and_pay_records
from shoplark.privacy.requests import list_holding_company_ids
from shoplark.reports.streaming import fetch_batch
from shoplark.settings import Settings

BATCH_ROW_COUNT = 5000


async def stream_records(session_factory: SessionFactory, statement: AnySelect) -> AsyncIterator[Records]:
    """Yield batches in the order of the first column. Each has its own transaction, as in a report."""
    sort_column = statement.selected_columns[0]
    remaining = statement = statement.order_by(sort_column).fetch(BATCH_ROW_COUNT, with_ties=True)
    while rows := await fetch_batch(session_factory, remaining):
        yield [row._asdict() for row in rows]
        if len(rows) < BATCH_ROW_COUNT:
            return
        remaining = statement.where(sort_column > rows[-1][0])


async def wrap_records(records: Records) -> AsyncIterator[Records]:
    if records:
        yield records


async def spell_out_weekdays(jobs: Table) -> AsyncIterator[Records]:
    async for records in jobs:
        yield [
            job | {"work_weekdays": ", ".join(day_name[weekday - 1] for weekday in job["work_weekdays"])}
            for job in records
        ]


async def list_personal_details(
    session: AsyncSession, company_id: UUID, user_id: UUID, settings: Settings
) -> Records:
    # The person's own copy is complete even while they are hidden, so it does not go through PEOPLE.
    profiles = await session.scalars(
        select(Profile).filter_by(company_id=company_id, user_id=user_id, is_erased=False)
    )
    return [
        {
            "full_name": profile.full_name,
            "phone": profile.phone,
            "id_number": profile.encrypted_id_number and decrypt_text(profile.encrypted_id_number, settings),
            "bank_account": profile.encrypted_bank_account
            and decrypt_text(profile.encrypted_bank_account, settings),
        }
        for profile in profiles
    ]


async def collect_tables(
    session: AsyncSession, session_factory: SessionFactory, user: User, settings: Settings
) -> list[Tables]:
    """Return the tables of the account, followed by those of each company. They outlive `session`."""
    identities = select(SocialIdentity.issuer, SocialIdentity.subject).filter_by(user_id=user.id)
    sections = [
        {
            "account": wrap_records(
                [{"full_name": user.full_name, "email": user.email, "created_at": user.created_at}]
            ),
            "sign_in_providers": stream_records(session_factory, identities),
        }
    ]
    for company_id in await list_holding_company_ids(session, user.id):
        statements = select_company_records(company_id, user.id) | select_time_and_pay_records(
            company_id, user.id
        )
        tables = {
            "company": stream_records(
                session_factory, select(Company.name, Company.currency).filter_by(id=company_id)
            ),
            "personal_details": wrap_records(
                await list_personal_details(session, company_id, user.id, settings)
            ),
            **{name: stream_records(session_factory, statement) for name, statement in statements.items()},
        }
        sections.append(tables | {"job": spell_out_weekdays(tables["job"])})
    return sections


async def collect_id_photos(session: AsyncSession, user_id: UUID, settings: Settings) -> list[bytes]:
    files = await session.scalars(
        select(File).filter_by(uploader_id=user_id, purpose=FilePurpose.id_photo).order_by(File.created_at)
    )
    return [await read_file_content(session, file, settings) for file in files.all()]
