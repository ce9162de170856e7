"""The periodic jobs. Every server process runs them all; a job locks the rows that it works on."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from shoplark.activities.delivery import deliver_due_activities
from shoplark.activities.lifecycle import end_expired_activities
from shoplark.core.job_context import JobContext
from shoplark.core.time import get_current_time
from shoplark.privacy.retention import erase_due_companies, erase_due_people, erase_expired_records

INTERVAL_SECONDS_BY_JOB = {
    deliver_due_activities: 2,
    end_expired_activities: 5,
    erase_due_people: 60,
    erase_due_companies: 60,
    erase_expired_records: 3600,
}


def is_job_failure(record: logging.LogRecord) -> bool:
    """Shutdown cancels the running jobs. Their transactions roll back, and a later run repeats the work."""
    return not (record.exc_info and isinstance(record.exc_info[1], asyncio.CancelledError))


@contextmanager
def run_scheduler(context: JobContext) -> Iterator[None]:
    # The scheduler warns of each run that it skips while the previous one waits for a slow channel.
    logging.getLogger("apscheduler.scheduler").setLevel(logging.ERROR)
    logging.getLogger("apscheduler.executors.default").addFilter(is_job_failure)
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    if context.settings.run_jobs:
        for job, seconds in INTERVAL_SECONDS_BY_JOB.items():
            scheduler.add_job(job, "interval", [context], seconds=seconds, next_run_time=get_current_time())
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
