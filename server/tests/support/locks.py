"""Makes concurrent requests overlap in a chosen order, by holding a row lock that they need."""

import asyncio

from sqlalchemy import select, text

from shoplark.employees.models import Employee
from tests.support.staff_time import get_employee_id

TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.005
COUNT_BLOCKED = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_until_blocked(api, connection_count):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if (await api.execute_statement(COUNT_BLOCKED)).scalar_one() >= connection_count:
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def run_behind_employee_lock(api, client, *requests):
    return await run_behind_row_lock(api, Employee, get_employee_id(client), *requests)


async def run_behind_row_lock(api, model, row_id, *requests):
    """Start each of `requests` once the one before waits for a lock, then release the lock of `row_id`."""
    tasks = []
    async with api.session_factory.begin() as session:
        await session.execute(select(model.id).filter_by(id=row_id).with_for_update(key_share=True))
        for request in requests:
            tasks.append(asyncio.create_task(request))
            await wait_until_blocked(api, len(tasks))
    return await asyncio.gather(*tasks)
