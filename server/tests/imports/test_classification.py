from datetime import UTC, datetime
from uuid import uuid4

from obsteady.imports.classification import classify_rows
from obsteady.imports.parser import parse_file
from obsteady.phone_entries.schemas import PhoneEntry
from tests.support.entries import build_entry


def build_stored_entry(**overrides):
    return PhoneEntry(
        **build_entry(**overrides),
        institution_id=uuid4(),
        order=0,
        updated_at=datetime.now(UTC),
        updated_by="unit",
    )


def classify_lines(lines, *entries):
    content = "\n".join(["Name,Phone,Ext,House code", *lines]).encode()
    return classify_rows(parse_file(content).rows, entries)


def list_statuses(rows):
    return [row.error.code if row.error else row.status for row in rows]


def test_letter_case_and_spacing_do_not_make_a_row_new():
    entry = build_stored_entry(label="Blood Bank", number="555 0100")
    [row] = classify_lines(["BLOOD  bank\u200b,555-0100"], entry)
    assert (row.status, row.stored_entry) == ("duplicate", entry)


def test_a_known_number_under_another_label_is_new():
    assert list_statuses(classify_lines(["MTP,555 0100"], build_stored_entry())) == ["new"]


def test_a_removed_extension_is_a_change():
    [row] = classify_lines(["Blood Bank,555 0100"], build_stored_entry(extension="12"))
    assert (row.status, row.values.extension) == ("changed", None)


def test_a_change_keeps_what_the_row_does_not_give():
    entry = build_stored_entry(internalCode="55", category="mtp", linkedChecklistIds=["sepsis"])
    [row] = classify_lines(["blood bank,555-0199"], entry)
    assert row.values.model_dump() == {
        "label": "Blood Bank",
        "number": "555-0199",
        "extension": None,
        "internalCode": "55",
        "category": "mtp",
        "linkedChecklistIds": ["sepsis"],
    }


def test_a_row_with_only_a_code_keeps_the_stored_number():
    [row] = classify_lines(["Blood Bank,,,*99"], build_stored_entry(extension="12"))
    values = row.values
    assert (values.number, values.extension, values.internal_code) == ("555 0100", "12", "*99")


def test_a_repeated_row_names_the_first_one():
    rows = classify_lines(["Lab,555-0100", "Lab,5550100"])
    assert (rows[1].status, rows[1].duplicate_of_row_number) == ("duplicate", 2)


def test_a_repeated_label_with_another_number_is_an_error():
    rows = classify_lines(["Lab,555-0100", "Lab,555-0101"])
    assert list_statuses(rows) == ["new", "repeated_label"]


def test_an_entry_that_another_row_equals_is_not_replaceable():
    rows = classify_lines(["Blood Bank,555-0199", "Blood Bank,555-0100"], build_stored_entry())
    assert list_statuses(rows) == ["repeated_label", "duplicate"]


def test_a_label_of_two_stored_entries_is_not_replaceable():
    entries = [build_stored_entry(), build_stored_entry(number="555 0101")]
    assert list_statuses(classify_lines(["Blood Bank,555-0199"], *entries)) == ["repeated_label"]
