from datetime import datetime

import pytest

from tests.support.entries import (
    build_entry,
    create_entry,
    delete_entry,
    insert_entries,
    list_entries,
    list_labels,
    put_entry,
    put_order,
)


def test_list_is_empty_for_a_new_institution(client):
    assert list_entries(client) == []


def test_list_has_a_timezone_aware_last_sync_at(client):
    last_sync_at = client.get("/phone-entries").json()["lastSyncAt"]

    assert datetime.fromisoformat(last_sync_at).tzinfo is not None


@pytest.mark.parametrize("path", ["/phone-entries", "/phone-entries/history"])
def test_reads_forbid_caching(client, path):
    assert client.get(path).headers["Cache-Control"] == "no-store"


def test_create_returns_the_values_with_the_server_fields(client, login):
    values = build_entry(extension="12", internalCode="*99", linkedChecklistIds=["eclampsia"])

    response = client.post("/phone-entries", json=values)

    assert response.status_code == 201
    assert response.json() == values | {
        "institutionId": login.institution_id,
        "order": 0,
        "updatedAt": response.json()["updatedAt"],
        "updatedBy": login.username,
    }


def test_created_entries_are_listed_in_order_on_another_device(client, second_client):
    entries = [create_entry(client, label=label) for label in "CAB"]

    assert list_entries(second_client) == entries


def test_create_defaults_the_optional_fields(client):
    values = {name: build_entry()[name] for name in ("id", "label", "number", "category")}

    entry = client.post("/phone-entries", json=values).json()

    assert entry["extension"] is None
    assert entry["internalCode"] is None
    assert entry["linkedChecklistIds"] == []


def test_create_ignores_server_fields_in_the_request(client, login):
    entry = create_entry(client, institutionId=build_entry()["id"], updatedBy="someone", order=7)

    assert entry["institutionId"] == login.institution_id
    assert entry["updatedBy"] == login.username
    assert entry["order"] == 0


def test_retried_create_adds_no_duplicate(client):
    entry = create_entry(client)

    response = client.post("/phone-entries", json=build_entry(id=entry["id"]))

    assert (response.status_code, response.json()) == (201, entry)
    assert list_entries(client) == [entry]


def test_create_returns_409_with_the_stored_entry_when_the_id_has_other_values(client):
    entry = create_entry(client)

    response = client.post("/phone-entries", json=build_entry(id=entry["id"], number="911"))

    assert (response.status_code, response.json()) == (409, entry)


def test_create_refuses_entry_1001_with_its_own_code(client, database, login):
    insert_entries(database, login.institution_id, 999)
    create_entry(client)

    response = client.post("/phone-entries", json=build_entry())

    assert (response.status_code, response.json()["code"]) == (422, "entry_limit_reached")
    assert len(list_entries(client)) == 1000


def test_update_stores_the_new_values(client):
    entry = create_entry(client, extension="12")

    updated_entry = put_entry(client, entry, number="555 0199", extension=None).json()

    assert (updated_entry["number"], updated_entry["extension"]) == ("555 0199", None)
    assert list_entries(client) == [updated_entry]


def test_update_returns_409_with_the_stored_entry_when_updated_at_is_stale(client):
    entry = create_entry(client)
    stored_entry = put_entry(client, entry, label="First").json()

    response = put_entry(client, entry, label="Second")

    assert (response.status_code, response.json()) == (409, stored_entry)
    assert list_entries(client) == [stored_entry]


def test_confirmed_update_wins_with_the_stored_updated_at(client):
    entry = create_entry(client)
    put_entry(client, entry, label="First")
    conflict = put_entry(client, entry, label="Second").json()

    put_entry(client, entry, label="Second", updatedAt=conflict["updatedAt"])

    assert list_labels(client) == ["Second"]


def test_update_accepts_updated_at_in_javascript_format(client):
    entry = create_entry(client)
    updated_at = datetime.fromisoformat(entry["updatedAt"]).isoformat(timespec="milliseconds")

    assert put_entry(client, entry, updatedAt=updated_at).status_code == 200


def test_updated_at_increases_when_the_clock_moved_back(client, database):
    entry = create_entry(client)
    database.execute(
        "UPDATE phone_entries SET updated_at = '2100-01-01Z' WHERE id = %s", entry["id"]
    )

    updated_entry = put_entry(client, entry, updatedAt="2100-01-01T00:00:00Z").json()

    assert updated_entry["updatedAt"] == "2100-01-01T00:00:00.001000Z"


@pytest.mark.parametrize("send_request", [put_entry, delete_entry])
def test_deleted_entry_returns_404(client, send_request):
    entry = create_entry(client)
    delete_entry(client, entry)

    response = send_request(client, entry)

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_delete_removes_only_that_entry(client):
    first, second = create_entry(client), create_entry(client)

    assert delete_entry(client, first).status_code == 204
    assert list_entries(client) == [second]


@pytest.mark.parametrize(
    ("requested_labels", "expected_labels"),
    [("DCBA", "DCBA"), ("C", "CABD"), ("", "ABCD"), ("XDX", "DABC"), ("DDB", "DBAC")],
    ids=["all", "omitted ids", "no ids", "unknown ids", "repeated ids"],
)
def test_reorder_saves_the_order(client, requested_labels, expected_labels):
    entries = {label: create_entry(client, label=label) for label in "ABCD"} | {"X": build_entry()}

    response = put_order(client, [entries[label] for label in requested_labels])

    assert response.status_code == 204
    assert list_labels(client) == list(expected_labels)


def test_reorder_keeps_updated_at(client):
    first, second = create_entry(client), create_entry(client)

    put_order(client, [second, first])

    assert list_entries(client) == [second | {"order": 0}, first | {"order": 1}]


def test_reorder_of_1000_entries_fits_the_body_limit(client, database, login):
    insert_entries(database, login.institution_id, 1000)
    labels = list_labels(client)

    put_order(client, list_entries(client)[::-1])

    assert list_labels(client) == labels[::-1]
