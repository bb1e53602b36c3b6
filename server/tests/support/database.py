"""Temporary databases on the PostgreSQL server that DATABASE_URL names."""

import os
import subprocess
import sys
from collections.abc import Iterator
from contextlib import closing, contextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit
from uuid import uuid4

import psycopg2

from tests.support.polling import wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]


@dataclass(frozen=True)
class TemporaryDatabase:
    name: str

    @property
    def url(self) -> str:
        if "DATABASE_URL" not in os.environ:
            raise RuntimeError("set DATABASE_URL to a PostgreSQL URL whose role has CREATEDB")
        parts = urlsplit(os.environ["DATABASE_URL"])
        return f"{parts.scheme}://{parts.netloc}/{self.name}?{parts.query}".removesuffix("?")

    def execute(self, statement: str, *parameters: object) -> list[tuple[Any, ...]]:
        with closing(psycopg2.connect(self.url)) as connection:
            connection.autocommit = True
            cursor = connection.cursor()
            cursor.execute(statement, parameters or None)
            return list(cursor) if cursor.description else []

    def run_module(self, *arguments: str, stdin: str = "") -> subprocess.CompletedProcess[str]:
        """Run `python -m` against this database."""
        return subprocess.run(
            [sys.executable, "-m", *arguments],
            cwd=SERVER_DIRECTORY,
            env=os.environ | {"DATABASE_URL": self.url},
            input=stdin,
            capture_output=True,
            text=True,
        )

    @contextmanager
    def simulate_outage(self) -> Iterator[None]:
        """End this database's connections and refuse new ones."""
        MAINTENANCE_DATABASE.execute(f"ALTER DATABASE {self.name} ALLOW_CONNECTIONS false")
        try:
            self.terminate_connections()
            yield
        finally:
            MAINTENANCE_DATABASE.execute(f"ALTER DATABASE {self.name} ALLOW_CONNECTIONS true")

    def terminate_connections(self) -> None:
        """Return once the current connections have ended."""
        pids = self._find_pids("usename = current_user")
        MAINTENANCE_DATABASE.execute("SELECT pg_terminate_backend(unnest(%s::int[]))", pids)
        wait_until(lambda: set(pids).isdisjoint(self._find_pids("true")))

    @contextmanager
    def hold_locks(self, statement: str, *parameters: object) -> Iterator[None]:
        """Execute `statement` in a transaction that commits on exit."""
        with closing(psycopg2.connect(self.url)) as connection:
            connection.cursor().execute(statement, parameters or None)
            yield
            connection.commit()

    def find_blocked_pids(self) -> list[int]:
        return self._find_pids("wait_event_type = 'Lock'")

    def find_blocked_insert_pids(self) -> list[int]:
        return self._find_pids("wait_event_type = 'Lock' AND starts_with(query, 'INSERT')")

    def _find_pids(self, condition: str) -> list[int]:
        statement = f"SELECT pid FROM pg_stat_activity WHERE datname = %s AND {condition}"
        return [pid for (pid,) in MAINTENANCE_DATABASE.execute(statement, self.name)]


MAINTENANCE_DATABASE = TemporaryDatabase("postgres")


@contextmanager
def create_database(template: TemporaryDatabase | None = None) -> Iterator[TemporaryDatabase]:
    """Yield a copy of `template`, or a new database built by the migrations."""
    database = TemporaryDatabase(f"obsteady_test_{uuid4().hex}")
    template_clause = f"TEMPLATE {template.name}" if template else ""
    MAINTENANCE_DATABASE.execute(f"CREATE DATABASE {database.name} {template_clause}")
    try:
        if template is None:
            result = database.run_module("alembic", "upgrade", "head")
            if result.returncode != 0:
                raise RuntimeError(f"alembic upgrade failed:\n{result.stderr}")
        yield database
    finally:
        database.terminate_connections()
        MAINTENANCE_DATABASE.execute(f"DROP DATABASE {database.name}")
