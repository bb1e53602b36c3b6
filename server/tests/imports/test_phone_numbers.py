import json
import re
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from obsteady.imports.errors import InvalidRowError
from obsteady.imports.phone_numbers import parse_phone_number
from tests.imports.files import build_dial_string

CASE_PATH = Path(__file__).parents[3] / "fixtures" / "phone-numbers.json"
CASES = json.loads(CASE_PATH.read_text(encoding="utf-8"))


def get_outcome(number, extension=""):
    try:
        return build_dial_string(*parse_phone_number(number, extension))
    except InvalidRowError as error:
        return error.detail.code


@pytest.mark.parametrize("case", CASES["common"] + CASES["importer"], ids=lambda c: c["input"])
def test_passes_the_cases_shared_with_the_app(case):
    expected = case.get("dialString") or case["errorCode"]
    assert get_outcome(case["input"], case.get("extension", "")) == expected


@pytest.mark.parametrize(
    ("cell", "dial_string"),
    [
        ("1-800-555-0176", "18005550176"),
        ("9-1-202-555-0100", "912025550100"),
        ("9-1-1", "911"),
        ("202/555-0100", "2025550100"),
        ("555.0100", "5550100"),
        ("020 7946 0100", "02079460100"),
        ("+ 1 202 555 0100", "+12025550100"),
        ("202-555-0100 (x12)", "2025550100,12"),
        ("202-555-0100, ext: 12", "2025550100,12"),
        ("\uff15\uff15\uff15-0100", "5550100"),
        ('="0122"', "0122"),
        ("'0122", "0122"),
        ("2.025550113E+09", "2025550113"),
    ],
)
def test_reads_a_number_as_people_write_it(cell, dial_string):
    assert get_outcome(cell) == dial_string


@pytest.mark.parametrize(
    ("cell", "code"),
    [
        ("0151 0152", "multiple_numbers"),
        ("0151 0152 0153", "multiple_numbers"),
        ("5" * 101, "digit_count"),
        ("0151,0152", "multiple_numbers"),
        ("5-0100\n5-0151", "multiple_numbers"),
        ("5550100,5550101", "multiple_numbers"),
        ("202-555-0100/0101", "multiple_numbers"),
        ("+1 202 555 0100 12", "multiple_numbers"),
        ("202-555-010", "digit_grouping"),
        ("+1202555010", "digit_grouping"),
        ("501-502", "digit_grouping"),
        ("555-0100\u00b9", "invalid_character"),
        ("555-0100 x12 or x13", "invalid_extension"),
        ("555-0100 x12-13", "invalid_extension"),
        ("-856", "converted_number"),
        ("555.01", "converted_number"),
        ("May-11", "converted_number"),
        ("2111-05-01", "converted_number"),
        ("2,02555E+09", "scientific_notation"),
    ],
)
def test_rejects_a_doubtful_number(cell, code):
    assert get_outcome(cell) == code


@pytest.mark.parametrize("cell", ["n/a", "-", "None"])
def test_reads_a_placeholder_as_no_extension(cell):
    assert get_outcome("555-0100", cell) == "5550100"


def test_accepts_the_same_extension_in_both_cells():
    assert get_outcome("555-0100 x12", "12") == "5550100,12"


def test_keeps_the_spacing_of_the_number():
    assert parse_phone_number("(202) 555\u20130100", "").number == "(202) 555-0100"


formatted_numbers = st.builds(
    str.format,
    st.sampled_from(["({}) {}-{}", "{}-{}-{}", "{}.{}.{}", "{} {} {}", "{}{}{}", "1-{}-{}-{}"]),
    st.integers(200, 999),
    st.integers(200, 999),
    st.from_regex(r"[0-9]{4}", fullmatch=True),
)


@given(
    formatted_numbers,
    st.sampled_from([" x", "x", " ext. ", ", Ext ", " extension "]),
    st.from_regex(r"[0-9]{1,8}", fullmatch=True),
)
def test_splits_any_marked_extension_from_its_number(number, marker, extension):
    assert get_outcome(number + marker + extension) == build_dial_string(number, extension)


@given(formatted_numbers, st.sampled_from([" ", "\n", "/", ",", "; ", " or "]), formatted_numbers)
def test_never_joins_two_numbers(first, separator, second):
    assert get_outcome(first + separator + second) == "multiple_numbers"


@given(st.text("0123456789 -()+x,/#", max_size=24))
def test_an_accepted_cell_keeps_every_digit_in_order(cell):
    outcome = get_outcome(cell)
    if re.fullmatch(r"[+0-9,]+", outcome) and "(0)" not in cell:
        assert re.findall("[0-9]", outcome) == re.findall("[0-9]", cell)


@given(st.text(), st.text())
def test_any_text_gives_a_valid_dial_string_or_an_error_code(number, extension):
    assert re.fullmatch(r"\+?[0-9]{3,20}(,[0-9]{1,8})?|[a-z_]+", get_outcome(number, extension))
