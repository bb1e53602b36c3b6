"""Simultaneous requests, split across two server processes."""

from functools import partial

import pytest

from tests.support.accounts import sign_in
from tests.support.concurrency import run_concurrently
from tests.support.entries import (
    build_entry,
    create_entry,
    delete_entry,
    insert_entries,
    list_changes,
    list_entries,
    list_labels,
    put_entry,
    put_order,
    restore_change,
)


@pytest.fixture
def clients(client, second_client):
    return [client, second_client] * 5


def get_sorted_status_codes(responses):
    return sorted(response.status_code for response in responses)


def test_exactly_one_of_simultaneous_saves_wins(client, clients):
    entry = create_entry(client)

    responses = run_concurrently(
        [
            partial(put_entry, device, entry, label=str(index))
            for index, device in enumerate(clients)
        ]
    )

    assert get_sorted_status_codes(responses) == [200] + [409] * 9
    assert [response.json() for response in responses] == list_entries(client) * 10


def test_simultaneous_retries_of_a_create_add_one_entry(client, clients):
    values = build_entry()

    entries = run_concurrently([partial(create_entry, device, **values) for device in clients])

    assert entries == list_entries(client) * 10


def test_simultaneous_creates_stop_at_the_entry_limit(client, clients, database, login):
    insert_entries(database, login.institution_id, 997)

    responses = run_concurrently(
        [partial(device.post, "/phone-entries", json=build_entry()) for device in clients]
    )

    assert get_sorted_status_codes(responses) == [201] * 3 + [422] * 7


def test_simultaneous_reorders_leave_one_requested_order(client, clients):
    entries = [create_entry(client, label=label) for label in "ABCDEFGHIJ"]
    orders = [entries[index::-1] + entries[:index:-1] for index in range(10)]

    run_concurrently([partial(put_order, *pair) for pair in zip(clients, orders, strict=True)])

    assert list_labels(client) in [[entry["label"] for entry in order] for order in orders]


def test_simultaneous_edits_reorders_and_creates_are_all_kept(client, second_client):
    entries = [create_entry(client) for _ in range(5)]

    run_concurrently(
        [partial(put_entry, client, entry, label="Edited") for entry in entries]
        + [partial(put_order, second_client, entries[::-1])] * 5
        + [partial(create_entry, second_client, label="Added")] * 5
    )

    assert list_labels(client) == ["Edited"] * 5 + ["Added"] * 5
    assert [entry["order"] for entry in list_entries(client)] == list(range(10))


def test_simultaneous_restores_add_one_entry(client, clients):
    delete_entry(client, create_entry(client))
    deletion = list_changes(client)[0]

    responses = run_concurrently([partial(restore_change, device, deletion) for device in clients])

    assert get_sorted_status_codes(responses) == [200] * 10
    assert len(list_entries(client)) == 1


def test_200_clients_sign_in_write_and_read_at_once(client, server, second_server, login):
    def run_device(device_server):
        device = sign_in(device_server, login)
        is_listed = create_entry(device) in list_entries(device)
        device.close()
        return is_listed

    results = run_concurrently(
        [partial(run_device, server), partial(run_device, second_server)] * 100
    )

    assert results == [True] * 200
    assert [entry["order"] for entry in list_entries(client)] == list(range(200))
