import pytest

from tests.imports.api import create_preview, upload_file
from tests.imports.files import read_sample
from tests.support.entries import create_entry, list_entries

MAXIMUM_FILE_BYTES = 2 * 1024 * 1024


def build_padded_file(size):
    return b"Name,Phone\nLab,555-0100\n".ljust(size, b"\n")


def test_previews_each_row_with_its_status_and_cause(client):
    rows = upload_file(client, read_sample("row-errors.csv")).json()["rows"]
    assert [
        (row["rowNumber"], row["status"], (row["error"] or {}).get("code")) for row in rows
    ] == [
        (2, "new", None),
        (3, "error", "multiple_numbers"),
        (4, "error", "scientific_notation"),
        (5, "error", "missing_label"),
        (6, "duplicate", None),
    ]


def test_a_changed_row_carries_the_stored_entry(client):
    entry = create_entry(client)
    [row] = create_preview(client, "Blood Bank,555-0199")["rows"]
    assert (row["status"], row["storedEntry"]) == ("changed", entry)


def test_a_preview_adds_no_entry(client):
    create_preview(client, "Lab,555-0100")
    assert list_entries(client) == []


def test_another_institution_does_not_affect_the_preview(client, foreign_client):
    create_entry(foreign_client)
    assert create_preview(client, "Blood Bank,555-0199")["rows"][0]["status"] == "new"


def test_stores_the_file_under_the_import_id(client, server):
    content = read_sample("clean.csv")
    preview = upload_file(client, content, "Unit numbers (copy).csv").json()
    assert (server.upload_directory / f"{preview['id']}.upload").read_bytes() == content


def test_reads_a_workbook_whatever_its_name(client):
    response = upload_file(client, read_sample("numeric-cells.xlsx"), "document")
    assert len(response.json()["rows"]) == 4


def test_returns_422_with_the_cause_for_a_refused_file(client):
    response = upload_file(client, b"%PDF-1.7", "numbers.pdf")
    assert (response.status_code, response.json()["code"]) == (422, "file_refused")
    assert response.json()["message"].startswith("This file is a PDF. Save the list as")


def test_accepts_a_file_of_exactly_2_mb(client):
    assert upload_file(client, build_padded_file(MAXIMUM_FILE_BYTES)).status_code == 201


@pytest.mark.parametrize("excess_bytes", [1, 100_000])
def test_returns_413_for_a_larger_file(client, excess_bytes):
    response = upload_file(client, build_padded_file(MAXIMUM_FILE_BYTES + excess_bytes))
    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def test_returns_422_without_the_file_field(client):
    assert client.post("/phone-entries/imports").json()["code"] == "validation_failed"


def test_returns_401_without_a_token(anonymous_client):
    assert upload_file(anonymous_client, read_sample("clean.csv")).status_code == 401
