from functools import partial

import pytest

from tests.imports.api import confirm_preview, create_preview, upload_file
from tests.imports.files import read_sample
from tests.support.concurrency import run_concurrently
from tests.support.entries import (
    create_entry,
    delete_entry,
    insert_entries,
    list_changes,
    list_entries,
    list_labels,
    put_entry,
    put_order,
)


def list_numbers(client):
    return [entry["number"] for entry in list_entries(client)]


def confirm_concurrently(clients, previews):
    requests = zip(clients, previews, strict=True)
    return run_concurrently([partial(confirm_preview, *request) for request in requests])


def test_adds_a_unit_list_in_file_order(client):
    preview = upload_file(client, read_sample("unit-list.csv")).json()
    assert confirm_preview(client, preview).json()["addedCount"] == 40
    for row, entry in zip(preview["rows"], list_entries(client), strict=True):
        assert row["values"].items() <= entry.items()


def test_a_second_upload_of_an_imported_list_has_only_duplicates(client):
    content = read_sample("unit-list.csv")
    confirm_preview(client, upload_file(client, content).json())
    assert {row["status"] for row in upload_file(client, content).json()["rows"]} == {"duplicate"}


def test_replaces_nothing_without_a_body(client):
    entry = create_entry(client)
    confirm_preview(client, create_preview(client, "Blood Bank,555-0199")).raise_for_status()
    assert list_entries(client) == [entry]


def test_replaces_only_the_selected_rows(client):
    create_entry(client, label="Lab", number="555-0101")
    create_entry(client, label="NICU", number="555-0102")
    preview = create_preview(client, "Lab,555-0191", "NICU,555-0192", "PACU,555-0193", "OR,12")
    assert confirm_preview(client, preview, [3]).json() == {
        "addedCount": 1,
        "replacedCount": 1,
        "skippedCount": 2,
        "conflictRowNumbers": [],
    }
    assert list_numbers(client) == ["555-0101", "555-0192", "555-0193"]


def test_records_additions_and_replacements_in_the_history(client):
    create_entry(client)
    confirm_preview(client, create_preview(client, "Blood Bank,555-0199", "Lab,555-0101"), [2])
    assert [change["kind"] for change in list_changes(client)] == ["edit", "add", "add"]


def test_returns_422_for_a_selected_row_that_is_not_changed(client):
    response = confirm_preview(client, create_preview(client, "Lab,555-0100"), [2])
    assert (response.status_code, response.json()["code"]) == (422, "not_replaceable")
    assert list_entries(client) == []


def test_a_retry_returns_the_first_result_and_writes_nothing(client):
    preview = create_preview(client, "Lab,555-0100")
    first_result = confirm_preview(client, preview).json()
    delete_entry(client, list_entries(client)[0])
    assert confirm_preview(client, preview, []).json() == first_result
    assert list_entries(client) == []


def test_returns_409_for_a_retry_with_another_selection(client):
    create_entry(client)
    preview = create_preview(client, "Blood Bank,555-0199")
    confirm_preview(client, preview)
    response = confirm_preview(client, preview, [2])
    assert (response.status_code, response.json()["code"]) == (409, "already_confirmed")


@pytest.mark.parametrize(
    "modify_entry",
    [lambda client, entry: put_entry(client, entry, number="555-0150"), delete_entry],
    ids=["edited", "deleted"],
)
def test_reports_and_keeps_a_modification_made_after_the_preview(client, modify_entry):
    entry = create_entry(client)
    preview = create_preview(client, "Blood Bank,555-0199")
    modify_entry(client, entry).raise_for_status()
    expected_entries = list_entries(client)
    assert confirm_preview(client, preview, [2]).json()["conflictRowNumbers"] == [2]
    assert list_entries(client) == expected_entries


def test_reports_a_label_added_after_the_preview(client):
    preview = create_preview(client, "Blood Bank,555-0199")
    entry = create_entry(client)
    assert confirm_preview(client, preview).json()["conflictRowNumbers"] == [2]
    assert list_entries(client) == [entry]


def test_a_reorder_after_the_preview_is_no_conflict(client):
    entries = [create_entry(client), create_entry(client, label="Lab")]
    preview = create_preview(client, "Blood Bank,555-0199")
    put_order(client, entries[::-1])
    assert confirm_preview(client, preview, [2]).json()["replacedCount"] == 1


def test_writes_nothing_past_the_entry_limit(client, database, login):
    insert_entries(database, login.institution_id, 999)
    expected_entries = list_entries(client)
    preview = create_preview(client, "Department 0,555-0199", "Lab,555-0100", "NICU,555-0101")
    assert confirm_preview(client, preview, [2]).json()["code"] == "entry_limit_reached"
    assert list_entries(client) == expected_entries


def test_can_be_confirmed_after_entries_are_deleted_to_fit_the_limit(client, database, login):
    insert_entries(database, login.institution_id, 1000)
    preview = create_preview(client, "Lab,555-0100")
    assert confirm_preview(client, preview).status_code == 422
    delete_entry(client, list_entries(client)[0])
    assert confirm_preview(client, preview).json()["addedCount"] == 1


def test_returns_404_for_the_import_of_another_institution(client, foreign_client):
    preview = create_preview(client, "Lab,555-0100")
    assert confirm_preview(foreign_client, preview).status_code == 404


def test_simultaneous_confirmations_of_one_import_apply_it_once(client, second_client):
    preview = create_preview(client, "Lab,555-0100", "NICU,555-0101")
    responses = confirm_concurrently([client, second_client] * 4, [preview] * 8)
    assert [response.json()["addedCount"] for response in responses] == [2] * 8
    assert list_labels(client) == ["Lab", "NICU"]


def test_simultaneous_imports_of_one_list_add_it_once(client, second_client):
    previews = [create_preview(client, "Lab,555-0100", "NICU,555-0101") for _ in range(8)]
    responses = confirm_concurrently([client, second_client] * 4, previews)
    assert sum(response.json()["addedCount"] for response in responses) == 2
    assert list_labels(client) == ["Lab", "NICU"]


def test_simultaneous_imports_respect_the_entry_limit(client, second_client, database, login):
    insert_entries(database, login.institution_id, 999)
    previews = [create_preview(client, f"Room {index},555-0100") for index in range(4)]
    responses = confirm_concurrently([client, second_client] * 2, previews)
    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]
    assert len(list_entries(client)) == 1000
