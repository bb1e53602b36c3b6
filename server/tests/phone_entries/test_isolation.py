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


@pytest.mark.parametrize("list_records", [list_entries, list_changes])
def test_lists_omit_another_institution(client, foreign_client, list_records):
    create_entry(client)

    assert list_records(foreign_client) == []


@pytest.mark.parametrize("send_request", [put_entry, delete_entry])
def test_entry_of_another_institution_returns_404(client, foreign_client, send_request):
    entry = create_entry(client)

    assert send_request(foreign_client, entry).status_code == 404
    assert list_entries(client) == [entry]


def test_change_of_another_institution_returns_404(client, foreign_client):
    delete_entry(client, create_entry(client))

    assert restore_change(foreign_client, list_changes(client)[0]).status_code == 404
    assert list_entries(client) == list_entries(foreign_client) == []


def test_reorder_ignores_entries_of_another_institution(client, foreign_client):
    entries = [create_entry(client), create_entry(client)]

    put_order(foreign_client, entries[::-1])

    assert list_entries(client) == entries


def test_two_institutions_can_use_the_same_id(client, foreign_client):
    entry = create_entry(client)

    foreign_entry = create_entry(foreign_client, id=entry["id"], label="Pharmacy")

    assert list_entries(client) == [entry]
    assert list_entries(foreign_client) == [foreign_entry]
