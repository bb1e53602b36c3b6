"""Writes go to `server`, and sockets are connected to `second_server`."""

import pytest

from tests.support.entries import (
    create_entry,
    delete_entry,
    list_changes,
    list_entries,
    put_entry,
    put_order,
    restore_change,
)
from tests.support.sockets import (
    CHANGED_EVENT,
    build_first_message,
    open_socket,
    receive_close_code,
    receive_event,
    subscribe,
)


def assert_no_pending_event(websocket, client):
    """Notifications arrive in commit order, so a pending event would precede the close frame."""
    client.post("/auth/logout")
    assert receive_close_code(websocket) == 4401


def test_event_follows_authentication_at_once(client, second_server):
    with open_socket(second_server, build_first_message(client)) as websocket:
        assert receive_event(websocket) == CHANGED_EVENT


@pytest.mark.parametrize(
    "send_request",
    [
        lambda client, entry: create_entry(client),
        lambda client, entry: put_entry(client, entry, label="Lab"),
        delete_entry,
        lambda client, entry: put_order(client, [entry]),
        lambda client, entry: restore_change(client, list_changes(client)[0]),
    ],
    ids=["create", "update", "delete", "reorder", "restore"],
)
def test_write_notifies_a_socket_on_another_process(client, second_server, send_request):
    entry = put_entry(client, create_entry(client), number="555 0199").json()

    with subscribe(second_server, client) as websocket:
        send_request(client, entry)

        assert receive_event(websocket) == CHANGED_EVENT


def test_change_is_readable_when_its_event_arrives(client, second_client, second_server):
    with subscribe(second_server, second_client) as websocket:
        entry = create_entry(client)
        receive_event(websocket)

        assert list_entries(second_client) == [entry]


def test_write_does_not_notify_another_institution(client, foreign_client, second_server):
    with subscribe(second_server, foreign_client) as websocket:
        create_entry(client)

        assert_no_pending_event(websocket, foreign_client)


def test_logout_closes_the_socket_of_its_token(client, second_server):
    with subscribe(second_server, client) as websocket:
        client.post("/auth/logout")

        assert receive_close_code(websocket) == 4401


def test_logout_keeps_the_sockets_of_other_devices(client, second_client, second_server):
    with subscribe(second_server, second_client) as websocket:
        client.post("/auth/logout")
        create_entry(second_client)

        assert receive_event(websocket) == CHANGED_EVENT


def test_revoked_token_is_refused(client, second_server):
    client.post("/auth/logout")

    with open_socket(second_server, build_first_message(client)) as websocket:
        assert receive_close_code(websocket) == 4401


@pytest.mark.parametrize(
    ("message", "expected_code"),
    [
        ('{"token": "not-a-token"}', 4401),
        ('{"token": "\\u0000é"}', 4401),
        ('{"token": "\\ud800"}', 1008),
        ('{"token": 1}', 1008),
        ("{}", 1008),
        ("text", 1008),
        (b"\xff", 1008),
        pytest.param("[" * 10_000, 1008, id="deep nesting"),
    ],
)
def test_invalid_first_message_closes_the_socket(second_server, message, expected_code):
    with open_socket(second_server, message) as websocket:
        assert receive_close_code(websocket) == expected_code


def test_later_client_messages_are_ignored(client, second_server):
    with subscribe(second_server, client) as websocket:
        websocket.send("text")
        create_entry(client)

        assert receive_event(websocket) == CHANGED_EVENT
