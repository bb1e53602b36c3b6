"""Dependencies that every router can use."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from obsteady.database import Database
from obsteady.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_database(connection: HTTPConnection) -> Database:
    database: Database = connection.app.state.database
    return database


AppSettings = Annotated[Settings, Depends(get_settings)]
AppDatabase = Annotated[Database, Depends(get_database)]


async def begin_transaction(database: AppDatabase) -> AsyncIterator[AsyncSession]:
    async with database.begin() as transaction:
        yield transaction


# The "function" scope commits before the response is sent, so an acknowledged write is durable.
Transaction = Annotated[AsyncSession, Depends(begin_transaction, scope="function")]
