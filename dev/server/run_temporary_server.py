"""Run the API on a temporary database until stdin closes.

Prints the API's URL. Then, for each line of stdin, creates the institution that the line
describes in JSON and prints its id.
"""

import asyncio
import sys
from contextlib import aclosing
from uuid import UUID

from obsteady.auth import institutions
from obsteady.auth.schemas import InstitutionCreate
from obsteady.database import Database
from tests.support.database import create_database
from tests.support.server import run_server


async def create_institution(database_url: str, values: InstitutionCreate) -> UUID:
    database = Database(database_url)
    async with aclosing(database), database.begin() as transaction:
        return (await institutions.create_institution(transaction, values)).id


def main() -> None:
    with create_database() as database, run_server(database) as server:
        print(server.url, flush=True)
        for line in sys.stdin:
            values = InstitutionCreate.model_validate_json(line)
            print(asyncio.run(create_institution(database.url, values)), flush=True)


if __name__ == "__main__":
    main()
