"""Background jobs. Every process runs them, and each is safe to run concurrently."""

from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from obsteady.auth.sessions import delete_expired_sessions
from obsteady.auth.throttling import delete_expired_failures
from obsteady.database import Database
from obsteady.imports.cleanup import delete_expired_uploads
from obsteady.notifications.service import send_pending_notices
from obsteady.settings import Settings


async def delete_expired_records(database: Database, settings: Settings) -> None:
    async with database.begin() as transaction:
        await delete_expired_sessions(transaction)
        await delete_expired_failures(transaction)
        await delete_expired_uploads(transaction, settings.upload_directory)


def create_scheduler(database: Database, settings: Settings) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in (send_pending_notices, delete_expired_records):
        scheduler.add_job(
            job,
            "interval",
            args=(database, settings),
            seconds=settings.job_interval_seconds,
            misfire_grace_time=None,
        )
    return scheduler
