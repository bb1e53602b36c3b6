import pytest

from tests.support.entries import (
    create_entry,
    delete_entry,
    insert_entries,
    list_changes,
    list_entries,
    put_entry,
    put_order,
    restore_change,
)

VALUE_FIELDS = ("label", "number", "extension", "internalCode", "category", "linkedChecklistIds")


def get_values(entry):
    return {name: entry[name] for name in VALUE_FIELDS}


def summarize_changes(client):
    return [(change["kind"], change["before"], change["after"]) for change in list_changes(client)]


def test_history_lists_values_before_and_after_newest_first(client):
    entry = create_entry(client)
    edited_entry = put_entry(client, entry, number="555 0199").json()
    delete_entry(client, entry)

    assert summarize_changes(client) == [
        ("delete", get_values(edited_entry), None),
        ("edit", get_values(entry), get_values(edited_entry)),
        ("add", None, get_values(entry)),
    ]


def test_change_names_its_entry_and_user(client, login):
    entry = create_entry(client)

    [change] = list_changes(client)

    assert (change["entryId"], change["username"]) == (entry["id"], login.username)


@pytest.mark.parametrize(
    "send_request",
    [
        lambda client, entry: create_entry(client, id=entry["id"]),
        lambda client, entry: put_entry(client, entry),
        lambda client, entry: put_entry(client, entry, label="X", updatedAt="2000-01-01T00:00:00Z"),
        lambda client, entry: put_order(client, [entry]),
    ],
    ids=["retried create", "identical values", "conflict", "reorder"],
)
def test_request_that_changes_no_value_is_not_recorded(client, send_request):
    send_request(client, create_entry(client))

    assert [change["kind"] for change in list_changes(client)] == ["add"]


def test_pages_neither_skip_nor_repeat_changes_while_new_ones_arrive(client):
    for label in "ABCD":
        create_entry(client, label=label)

    first_page = client.get("/phone-entries/history", params={"limit": 2}).json()
    create_entry(client, label="E")
    parameters = {"limit": 2, "cursor": first_page["nextCursor"]}
    last_page = client.get("/phone-entries/history", params=parameters).json()

    changes = first_page["changes"] + last_page["changes"]
    assert [change["after"]["label"] for change in changes] == list("DCBA")
    assert last_page["nextCursor"] is None


def test_restore_of_a_deletion_adds_the_entry_under_its_id(client):
    entry = create_entry(client, extension="12", internalCode="55", linkedChecklistIds=["sepsis"])
    delete_entry(client, entry)

    restored_entry = restore_change(client, list_changes(client)[0]).json()

    assert restored_entry == entry | {"updatedAt": restored_entry["updatedAt"]}
    assert list_entries(client) == [restored_entry]


def test_restore_of_an_edit_writes_back_the_earlier_values(client):
    entry = create_entry(client)
    put_entry(client, entry, number="555 0199")

    restore_change(client, list_changes(client)[0])

    assert list(map(get_values, list_entries(client))) == [get_values(entry)]


def test_restore_of_an_edit_adds_an_entry_that_was_deleted_later(client):
    entry = create_entry(client)
    put_entry(client, entry, number="555 0199")
    delete_entry(client, entry)

    restore_change(client, list_changes(client)[1])

    assert list(map(get_values, list_entries(client))) == [get_values(entry)]


def test_restore_is_recorded_with_the_values_that_it_replaced(client):
    entry = create_entry(client)
    edited_entry = put_entry(client, entry, number="555 0199").json()

    restore_change(client, list_changes(client)[0])

    assert summarize_changes(client)[0] == ("restore", get_values(edited_entry), get_values(entry))


def test_retried_restore_adds_one_entry_and_one_change(client):
    delete_entry(client, create_entry(client))
    deletion = list_changes(client)[0]

    restore_change(client, deletion)
    restore_change(client, deletion)

    assert len(list_entries(client)) == 1
    assert [change["kind"] for change in list_changes(client)] == ["restore", "delete", "add"]


def test_restore_makes_an_open_editor_conflict(client):
    edited_entry = put_entry(client, create_entry(client), number="555 0199").json()

    restore_change(client, list_changes(client)[0])

    assert put_entry(client, edited_entry).status_code == 409


def test_addition_is_not_restorable(client):
    create_entry(client)

    response = restore_change(client, list_changes(client)[0])

    assert (response.status_code, response.json()["code"]) == (422, "not_restorable")


def test_restore_respects_the_entry_limit(client, database, login):
    delete_entry(client, create_entry(client))
    insert_entries(database, login.institution_id, 1000)

    response = restore_change(client, list_changes(client)[0])

    assert (response.status_code, response.json()["code"]) == (422, "entry_limit_reached")
