"""Tests share one database and its servers, and are isolated by having an institution each."""

import pytest
from hypothesis import settings

from tests.support.accounts import create_client, create_login, sign_in
from tests.support.database import create_database
from tests.support.server import run_server

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def template_database():
    with create_database() as database:
        yield database


@pytest.fixture(scope="session")
def database(template_database):
    with create_database(template_database) as database:
        yield database


@pytest.fixture
def isolated_database(template_database):
    """An empty database, for a test that stops it or reads across institutions."""
    with create_database(template_database) as database:
        yield database


@pytest.fixture(scope="session")
def server(database):
    with run_server(database) as server:
        yield server


@pytest.fixture(scope="session")
def second_server(database):
    with run_server(database) as server:
        yield server


@pytest.fixture
def login(database):
    return create_login(database)


@pytest.fixture
def anonymous_client(server):
    with create_client(server) as client:
        yield client


@pytest.fixture
def client(server, login):
    """A signed-in device."""
    client = sign_in(server, login)
    yield client
    client.close()


@pytest.fixture
def second_client(second_server, login):
    """Another device of the same institution, connected to another process."""
    client = sign_in(second_server, login)
    yield client
    client.close()


@pytest.fixture
def foreign_client(server, database):
    """A device of another institution."""
    client = sign_in(server, create_login(database))
    yield client
    client.close()
