"""Runs the migrations against DATABASE_URL, in one transaction."""

import asyncio
import logging
from contextlib import aclosing
from importlib import import_module

from alembic import context
from sqlalchemy.orm import Session

from obsteady.database import Base, Database
from obsteady.settings import DatabaseSettings


def apply_migrations(session: Session) -> None:
    context.configure(connection=session.connection(), target_metadata=Base.metadata)
    context.run_migrations()


async def migrate_database() -> None:
    database = Database(DatabaseSettings().database_url)
    async with aclosing(database), database.begin() as transaction:
        await transaction.run_sync(apply_migrations)


logging.basicConfig(format="%(message)s")
logging.getLogger("alembic.runtime.migration").setLevel(logging.INFO)
import_module("obsteady.main")  # Registers every model in Base.metadata.
asyncio.run(migrate_database())
