"""Create, migrate and seed the database at DATABASE_URL. Reads the seed as JSON from stdin."""

import asyncio
import sys
from contextlib import aclosing
from urllib.parse import unquote, urlsplit
from uuid import uuid4

import asyncpg
from alembic import command, config
from pydantic import BaseModel

from obsteady.auth import institutions
from obsteady.auth.schemas import InstitutionCreate
from obsteady.auth.sessions import Account
from obsteady.database import CONNECT_TIMEOUT_SECONDS, DRIVER_ERRORS, Database
from obsteady.phone_entries import service
from obsteady.phone_entries.schemas import PhoneEntryInput
from obsteady.settings import DatabaseSettings


class Seed(BaseModel):
    institution: InstitutionCreate
    entries: list[PhoneEntryInput]


async def create_missing_database(database_url: str) -> None:
    try:
        connection = await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
    except asyncpg.InvalidCatalogNameError:
        connection = await asyncpg.connect(database_url, database="postgres")
        name = unquote(urlsplit(database_url).path.removeprefix("/"))
        statement = await connection.fetchval("SELECT format('CREATE DATABASE %I', $1::text)", name)
        await connection.execute(statement)
    await connection.close()


async def insert_missing_seed(database_url: str, seed: Seed) -> None:
    """Do nothing if the institution exists, so that edited and deleted entries stay so."""
    database = Database(database_url)
    async with aclosing(database), database.begin() as transaction:
        if await institutions.find_institution(transaction, seed.institution.username):
            return
        institution = await institutions.create_institution(transaction, seed.institution)
        account = Account(institution.id, institution.username, session_id=uuid4())
        await service.add_entries(transaction, account, {uuid4(): entry for entry in seed.entries})


def main() -> None:
    seed = Seed.model_validate_json(sys.stdin.read())
    database_url = DatabaseSettings().database_url
    try:
        asyncio.run(create_missing_database(database_url))
    except DRIVER_ERRORS as error:
        sys.exit(f"start PostgreSQL, or set DATABASE_URL to a role with CREATEDB ({error}).")
    command.upgrade(config.Config("alembic.ini"), "head")
    asyncio.run(insert_missing_seed(database_url, seed))


if __name__ == "__main__":
    main()
