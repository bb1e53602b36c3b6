"""PostgreSQL access. Every form of outage leaves this module as DatabaseUnavailableError."""

from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from datetime import datetime
from typing import Any, ClassVar

import asyncpg
from sqlalchemy import MetaData, Text, exc
from sqlalchemy.dialects.postgresql import TIMESTAMP
from sqlalchemy.ext.asyncio import (
    AsyncConnection,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase

from obsteady.errors import DatabaseUnavailableError

POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 8
CONNECT_TIMEOUT_SECONDS = 5
COMMAND_TIMEOUT_SECONDS = 30
# Connection exception, read-only server, insufficient resources, operator intervention.
OUTAGE_SQLSTATE_PREFIXES = ("08", "25006", "53", "57")
DRIVER_ERRORS = (OSError, asyncpg.PostgresError, asyncpg.InterfaceError)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    # JavaScript dates have millisecond precision; finer timestamps would not round-trip.
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: TIMESTAMP(timezone=True, precision=3),
    }


@contextmanager
def translate_outage_errors() -> Iterator[None]:
    try:
        yield
    except exc.DBAPIError as error:
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        if error.connection_invalidated or sqlstate.startswith(OUTAGE_SQLSTATE_PREFIXES):
            raise DatabaseUnavailableError("database is unavailable") from error.orig
        raise
    except (exc.TimeoutError, TimeoutError, ConnectionError, asyncpg.InternalClientError) as error:
        raise DatabaseUnavailableError("database did not respond") from error


class Database:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        # asyncpg parses the URL itself, so that libpq parameters such as sslmode work.
        self._engine = create_async_engine(
            "postgresql+asyncpg://",
            async_creator=self.open_driver_connection,
            pool_size=POOL_SIZE,
            max_overflow=0,
            pool_timeout=POOL_TIMEOUT_SECONDS,
            pool_pre_ping=True,
            hide_parameters=True,
            isolation_level="AUTOCOMMIT",
        )
        self._create_session = async_sessionmaker(
            self._engine.execution_options(isolation_level="READ COMMITTED"),
            expire_on_commit=False,
        )

    async def open_driver_connection(self) -> asyncpg.Connection:
        """Open a connection outside the pool."""
        try:
            return await asyncpg.connect(
                self._database_url,
                timeout=CONNECT_TIMEOUT_SECONDS,
                command_timeout=COMMAND_TIMEOUT_SECONDS,
            )
        except DRIVER_ERRORS as error:
            raise DatabaseUnavailableError("cannot connect to the database") from error

    @asynccontextmanager
    async def connect(self) -> AsyncIterator[AsyncConnection]:
        """Yield an autocommit connection, which saves single statements BEGIN and COMMIT."""
        with translate_outage_errors():
            async with self._engine.connect() as connection:
                yield connection

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[AsyncSession]:
        """Yield a transaction that commits on exit and rolls back on an exception."""
        with translate_outage_errors():
            async with self._create_session.begin() as transaction:
                yield transaction

    async def aclose(self) -> None:
        await self._engine.dispose()
