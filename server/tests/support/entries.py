"""Phone entry factories and API shortcuts."""

from typing import Any
from uuid import uuid4

import httpx2

from tests.support.database import TemporaryDatabase

JsonObject = dict[str, Any]


def build_entry(**overrides: object) -> JsonObject:
    return {
        "id": str(uuid4()),
        "label": "Blood Bank",
        "number": "555 0100",
        "extension": None,
        "internalCode": None,
        "category": "blood_bank",
        "linkedChecklistIds": [],
        **overrides,
    }


def create_entry(client: httpx2.Client, **overrides: object) -> JsonObject:
    response = client.post("/phone-entries", json=build_entry(**overrides))
    return dict(response.raise_for_status().json())


def put_entry(client: httpx2.Client, entry: JsonObject, **overrides: object) -> httpx2.Response:
    return client.put(f"/phone-entries/{entry['id']}", json=entry | overrides)


def delete_entry(client: httpx2.Client, entry: JsonObject) -> httpx2.Response:
    return client.delete(f"/phone-entries/{entry['id']}")


def put_order(client: httpx2.Client, entries: list[JsonObject]) -> httpx2.Response:
    return client.put("/phone-entries/order", json={"ids": [entry["id"] for entry in entries]})


def restore_change(client: httpx2.Client, change: JsonObject) -> httpx2.Response:
    return client.post(f"/phone-entries/history/{change['id']}/restore")


def list_entries(client: httpx2.Client) -> list[JsonObject]:
    return list(client.get("/phone-entries").raise_for_status().json()["entries"])


def list_labels(client: httpx2.Client) -> list[str]:
    return [entry["label"] for entry in list_entries(client)]


def list_changes(client: httpx2.Client) -> list[JsonObject]:
    """Return the first history page."""
    return list(client.get("/phone-entries/history").raise_for_status().json()["changes"])


def insert_entries(database: TemporaryDatabase, institution_id: str, entry_count: int) -> None:
    """Fill an empty phone book directly, without history."""
    database.execute(
        """
        INSERT INTO phone_entries (institution_id, id, label, number, extension, category,
                                   linked_checklist_ids, "order", updated_at, updated_by)
        SELECT %s, gen_random_uuid(), 'Department ' || index, '202-555-0100', index, 'other',
               '{postpartum-hemorrhage}', index, now(), 'unit'
        FROM generate_series(0, %s - 1) AS index
        """,
        institution_id,
        entry_count,
    )
