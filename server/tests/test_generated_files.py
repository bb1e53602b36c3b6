import json

from obsteady.main import create_app
from tests.support.database import SERVER_DIRECTORY


def test_openapi_file_matches_the_code():
    stored_document = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())

    assert stored_document == create_app().openapi(), "run `npm run generate:api`"


def test_migrations_match_the_models(database):
    result = database.run_module("alembic", "check")

    assert result.returncode == 0, result.stdout + result.stderr


def test_downgrade_removes_every_table(isolated_database):
    isolated_database.run_module("alembic", "downgrade", "base")

    tables = isolated_database.execute(
        "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
    )
    assert tables == [("alembic_version",)]
