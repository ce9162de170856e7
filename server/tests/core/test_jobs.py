import asyncio
import logging

import pytest
from apscheduler.events import EVENT_JOB_MAX_INSTANCES
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import func, select

from shoplark import jobs
from tests.support.api import build_stand_ins, run_app


@pytest.fixture
def run_with_job(settings, monkeypatch, caplog):
    """Run an application whose only job is `job`, until `event` is set. Return the logged messages."""

    async def run_until(job, event):
        caplog.set_level(logging.WARNING)
        monkeypatch.setattr(jobs, "INTERVAL_SECONDS_BY_JOB", {job: 0.01})
        earlier_tasks = asyncio.all_tasks()
        async with run_app(settings.model_copy(update={"run_jobs": True}), **build_stand_ins()):
            await event.wait()
        await asyncio.gather(*asyncio.all_tasks() - earlier_tasks, return_exceptions=True)
        return caplog.text

    return run_until


async def test_job_that_outlasts_its_interval_logs_nothing(run_with_job, monkeypatch):
    was_skipped = asyncio.Event()

    class ObservedScheduler(AsyncIOScheduler):
        def start(self):
            self.add_listener(lambda _event: was_skipped.set(), EVENT_JOB_MAX_INSTANCES)
            super().start()

    async def wait_for_skipped_run(_context):
        await was_skipped.wait()

    monkeypatch.setattr(jobs, "AsyncIOScheduler", ObservedScheduler)

    assert await run_with_job(wait_for_skipped_run, was_skipped) == ""


async def test_shutdown_during_a_query_logs_nothing(run_with_job):
    is_connected = asyncio.Event()

    async def run_slow_query(context):
        async with context.session_factory.begin() as session:
            await session.execute(select(1))
            is_connected.set()
            await session.execute(select(func.pg_sleep(60)))

    assert await run_with_job(run_slow_query, is_connected) == ""


async def test_failed_job_is_logged_and_runs_again(run_with_job):
    errors, has_recovered = [RuntimeError("first run failed")], asyncio.Event()

    async def fail_once(_context):
        if errors:
            raise errors.pop()
        has_recovered.set()

    assert "first run failed" in await run_with_job(fail_once, has_recovered)
