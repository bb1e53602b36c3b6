from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack

import pytest
from websockets import ConnectionClosed

from tests.support.accounts import create_login, sign_in
from tests.support.database import create_database
from tests.support.entries import build_entry, create_entry, list_changes, list_entries
from tests.support.polling import wait_until
from tests.support.routes import PROTECTED_ROUTES, fill_path
from tests.support.server import run_server
from tests.support.sockets import (
    CHANGED_EVENT,
    build_first_message,
    open_socket,
    receive_close_code,
    receive_event,
    receive_until_closed,
    subscribe,
)


@pytest.fixture(scope="module")
def database(template_database):
    with create_database(template_database) as database:
        yield database


@pytest.fixture(scope="module")
def server(database):
    with run_server(database) as server:
        yield server


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
def test_outage_returns_503_not_401(client, database, method, path):
    with database.simulate_outage():
        response = client.request(method, fill_path(path))

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


def test_sign_in_returns_503_during_an_outage(anonymous_client, database, login):
    with database.simulate_outage():
        assert anonymous_client.post("/auth/login", json=login.credentials).status_code == 503


def test_health_needs_no_database(anonymous_client, database):
    with database.simulate_outage():
        assert anonymous_client.get("/health").json() == {"status": "ok"}


def test_first_request_after_an_outage_succeeds(client, database):
    entry = create_entry(client)
    with database.simulate_outage():
        client.get("/phone-entries")

    assert list_entries(client) == [entry]


def test_connections_that_ended_while_idle_are_replaced(client, database):
    entry = create_entry(client)

    database.terminate_connections()

    assert list_entries(client) == [entry]


def post_and_interrupt(client, database, path, body, table_name):
    """End the request's database connection while it waits to insert into `table_name`."""
    with ThreadPoolExecutor() as executor, database.hold_locks(f"LOCK TABLE {table_name}"):
        pending = executor.submit(client.post, path, json=body)
        # The server's check of its sockets' sessions can wait for the same lock.
        [blocked_pid] = wait_until(database.find_blocked_insert_pids)
        database.execute("SELECT pg_terminate_backend(%s)", blocked_pid)
        return pending.result()


def test_interrupted_write_returns_503_and_stores_nothing(client, database):
    response = post_and_interrupt(
        client, database, "/phone-entries", build_entry(), "phone_entry_changes"
    )

    assert response.status_code == 503
    assert list_entries(client) == list_changes(client) == []


def test_interrupted_sign_in_does_not_count_as_a_failure(client, database, login):
    response = post_and_interrupt(
        client, database, "/auth/login", login.credentials, "device_sessions"
    )

    assert response.status_code == 503
    assert database.execute("SELECT FROM failed_sign_ins") == []


def test_new_socket_is_told_to_retry_during_an_outage(client, database, server):
    with database.simulate_outage(), open_socket(server, build_first_message(client)) as websocket:
        assert receive_close_code(websocket) == 1013


def test_open_socket_is_told_to_refetch_after_an_outage(client, database, server):
    with subscribe(server, client) as websocket:
        with database.simulate_outage():
            client.get("/phone-entries")

        assert receive_event(websocket) == CHANGED_EVENT


def test_open_socket_receives_changes_after_an_outage(client, database, server):
    with subscribe(server, client) as websocket:
        database.terminate_connections()
        receive_event(websocket)

        create_entry(client)

        assert receive_event(websocket) == CHANGED_EVENT


def test_socket_closes_when_its_revocation_event_was_lost(client, database, login, server):
    with subscribe(server, client) as websocket:
        database.execute(
            "DELETE FROM device_sessions WHERE institution_id = %s", login.institution_id
        )
        database.terminate_connections()

        # A reconnection after an earlier test can send an event before the close frame.
        with pytest.raises(ConnectionClosed, match="4401"):
            receive_until_closed(websocket)


def test_server_started_during_an_outage_recovers(isolated_database):
    login = create_login(isolated_database)
    with ExitStack() as stack:
        with isolated_database.simulate_outage():
            server = stack.enter_context(run_server(isolated_database))

        assert list_entries(sign_in(server, login)) == []


def test_write_to_a_read_only_database_returns_503(isolated_database):
    login = create_login(isolated_database)
    with run_server(isolated_database) as server:
        client = sign_in(server, login)
        isolated_database.execute(
            f"ALTER DATABASE {isolated_database.name} SET default_transaction_read_only = on"
        )
        isolated_database.terminate_connections()

        assert client.post("/phone-entries", json=build_entry()).status_code == 503
