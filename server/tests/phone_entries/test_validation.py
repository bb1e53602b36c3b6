import json

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import ValidationError

from obsteady.phone_entries.schemas import PhoneEntryCreate
from tests.support.entries import build_entry, create_entry, list_entries, put_entry


@pytest.mark.parametrize(
    "values",
    [
        {"number": "501"},
        {"number": "1" * 20},
        {"number": "+1 (202) 555-0100", "extension": "12345678"},
        {"number": "", "internalCode": "55"},
        {"internalCode": "*123456789"},
        {"label": "🩸" * 40},
        {"label": "<b>O'Neil</b>\"; DROP TABLE x; --"},
        {"linkedChecklistIds": ["of-a-later-release", 'a,"b"}', "NULL"]},
    ],
    ids=str,
)
def test_valid_values_are_stored_unchanged(client, values):
    create_entry(client, **values)

    [entry] = list_entries(client)

    assert {name: entry[name] for name in values} == values


def test_label_is_trimmed(client):
    assert create_entry(client, label="  Lab ")["label"] == "Lab"


@pytest.mark.parametrize(
    ("values", "field"),
    [
        ({"id": "1"}, "id"),
        ({"label": ""}, "label"),
        ({"label": "   "}, "label"),
        ({"label": "x" * 41}, "label"),
        ({"label": "a\x00b"}, "label"),
        ({"label": "a\nb"}, "label"),
        ({"label": "\ud800"}, "label"),
        ({"number": "12"}, "number"),
        ({"number": ""}, "number"),
        ({"number": "1" * 21}, "number"),
        ({"number": "5550100\n"}, "number"),
        ({"number": "\u0665\u0665\u0665"}, "number"),
        ({"number": "202.555.0100"}, "number"),
        ({"number": "202+5550100"}, "number"),
        ({"number": "*555"}, "number"),
        ({"number": 5550100}, "number"),
        ({"number": " ", "internalCode": "55"}, "number"),
        ({"extension": ""}, "extension"),
        ({"extension": "123456789"}, "extension"),
        ({"extension": "12\n"}, "extension"),
        ({"number": "", "internalCode": "55", "extension": "12"}, "extension"),
        ({"internalCode": ""}, "internalCode"),
        ({"internalCode": "1" * 11}, "internalCode"),
        ({"internalCode": "5a"}, "internalCode"),
        ({"category": "cafeteria"}, "category"),
        ({"category": float("nan")}, "category"),
        ({"linkedChecklistIds": ["\x00"]}, "linkedChecklistIds"),
        ({"linkedChecklistIds": ["id"] * 101}, "linkedChecklistIds"),
    ],
    ids=lambda value: ascii(value)[:50],
)
def test_invalid_values_are_refused_with_the_field_name(client, values, field):
    response = client.post(
        "/phone-entries",
        content=json.dumps(build_entry(**values)),
        headers={"Content-Type": "application/json"},
    )

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")
    assert [error["loc"][1] for error in response.json()["fieldErrors"]] == [field]
    assert list_entries(client) == []


@pytest.mark.parametrize("updated_at", [None, "yesterday", "2030-01-01T00:00:00"])
def test_update_requires_a_timezone_aware_updated_at(client, updated_at):
    response = put_entry(client, create_entry(client), updatedAt=updated_at)

    assert [error["loc"] for error in response.json()["fieldErrors"]] == [["body", "updatedAt"]]


def is_accepted(number):
    try:
        PhoneEntryCreate.model_validate(build_entry(number=number))
    except ValidationError:
        return False
    return True


@given(st.text("0123456789" * 3 + " -()+.x#\n\u0663", max_size=30))
def test_number_is_accepted_exactly_when_it_has_3_to_20_ascii_digits(number):
    digits = "".join(character for character in number if character not in " -()").removeprefix("+")

    assert is_accepted(number) == (digits.isascii() and digits.isdigit() and 3 <= len(digits) <= 20)
