import csv
import json

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from obsteady.imports.errors import RefusedFileError
from obsteady.imports.parser import parse_file
from tests.imports.files import (
    build_csv,
    build_dial_string,
    create_workbook,
    read_sample,
    serialize_workbook,
    summarize_file,
    summarize_text,
)

EXPECTED_RESULTS = json.loads(read_sample("expected.json"))


def parse_only_row(text):
    (row,) = parse_file(text.encode()).rows
    return row.values


@pytest.mark.parametrize("name", ["clean.csv", "semicolon-windows-1252.csv", "numeric-cells.xlsx"])
def test_reads_each_sample_as_the_clean_list(name):
    entries = [
        {
            "label": row.values.label,
            "dialString": build_dial_string(row.values.number, row.values.extension),
            "category": row.values.category,
        }
        for row in parse_file(read_sample(name)).rows
    ]
    assert entries == EXPECTED_RESULTS["clean.csv"]["entries"]


def test_reads_utf_8_with_pasted_direction_marks():
    assert summarize_text("Name,Phone\nZoë\u200b,\u202a555-0100\u202c") == [("Zoë", "5550100")]


@pytest.mark.parametrize("content", [b"x", b"\xef\xbb\xbf", b"\xff\xfe", b"\xe9"])
def test_refuses_a_file_of_a_few_bytes(content):
    with pytest.raises(RefusedFileError):
        parse_file(content)


def test_joins_the_lines_of_a_label():
    assert summarize_text('Name,Phone\n"Blood \r\nBank",555-0100') == [("Blood Bank", "5550100")]


def test_reads_an_extension_on_the_second_line_of_a_cell():
    assert summarize_text('Name,Phone\nLab,"555-0100\nx12"') == [("Lab", "5550100,12")]


def test_numbers_rows_as_a_spreadsheet_does():
    content = b'Title\n\nName,Phone\n"Blood\nBank",555-0100\n\nLab,555-0101\n'
    assert [row.row_number for row in parse_file(content).rows] == [4, 6]


@pytest.mark.parametrize("header", ["internalCode", "House-phone code", "In-house #"])
def test_reads_an_internal_code_without_a_number(header):
    values = parse_only_row(f"Name,Phone,{header}\nCode Blue,,*99")
    assert (values.number, values.internal_code) == ("", "*99")


@pytest.mark.parametrize(
    ("label", "category_text", "expected"),
    [
        ("Front desk", "Laboratory", "lab"),
        ("Front desk", "Administration", "other"),
        ("Blood Bank", "", "blood_bank"),
        ("Blood Bank", "Other", "other"),
        ("Cath Lab", "", "other"),
    ],
)
def test_takes_the_category_from_its_cell_then_from_the_label(label, category_text, expected):
    values = parse_only_row(f"Name,Phone,Type\n{label},555-0100,{category_text}")
    assert values.category == expected


@pytest.mark.parametrize(
    ("row", "code"),
    [
        (",555-0100", "missing_label"),
        ("L" * 41 + ",555-0100", "invalid_label"),
        ("\x1b[31mLab,555-0100", "invalid_label"),
        ("Emergency teams", "missing_number"),
        ("Lab,,12", "extension_only"),
        ('Lab,"55\n4410"', "multiple_numbers"),
        ('Lab,"911 \r\n 4410"', "multiple_numbers"),
        ('Lab,555-0100,"12\n4410"', "invalid_extension"),
        ("Lab,555-0100,,55 or 66", "invalid_internal_code"),
        ("Lab,555-0100,,55 66", "invalid_internal_code"),
        ("Lab,555-0100,,,12", "value_without_header"),
        ("Total,4051100335", "total_row"),
    ],
)
def test_reports_the_cause_of_an_invalid_row(row, code):
    assert summarize_text(f"Name,Phone,Ext,House code\n{row}") == [code]


@pytest.mark.parametrize(
    ("content", "message"),
    [
        (b"", "is empty"),
        (b"Name,Phone\n", "no rows below"),
        (b"Lab,555-0100\n", "No column headings"),
        (b"Name,Phone 1,Phone 2\nLab,555-0100,555-0101", "“Phone 1” and “Phone 2”"),
        (b"Name,Area code,Phone\nLab,202,555-0100", "“Area code”"),
        (
            b'Name,Phone,Notes\nLab,555-0100,"Days\nNICU,555-0101,',
            "Row 2 has a stray quotation mark",
        ),
        (b"%PDF-1.7\nName,Phone\nLab,555-0100", "is a PDF"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "older Office file"),
        (b"PK\x03\x04 truncated", "damaged"),
    ],
)
def test_reports_the_cause_of_a_refused_file(content, message):
    with pytest.raises(RefusedFileError, match=message):
        parse_file(content)


def test_reads_1000_rows():
    assert len(parse_file(b"Name,Phone\n" + b"Lab,555-0100\n" * 1000).rows) == 1000


def test_refuses_1001_rows():
    with pytest.raises(RefusedFileError, match="more than 1,000"):
        parse_file(b"Name,Phone\n" + b"Lab,555-0100\n" * 1001)


labels = st.from_regex(r'Unit [A-Za-zéñü0-9,;"&\u2019]{1,12}', fullmatch=True)
numbers = st.from_regex(r"[0-9]{3,12}", fullmatch=True)
entry_lists = st.lists(st.tuples(labels, numbers), min_size=1, max_size=8)


@given(
    entry_lists,
    st.sampled_from(["utf-8", "utf-8-sig", "utf-16", "cp1252"]),
    st.sampled_from(",;\t|"),
    st.sampled_from(["\n", "\r\n", "\r"]),
    st.sampled_from([csv.QUOTE_MINIMAL, csv.QUOTE_ALL]),
)
def test_reads_a_list_back_from_any_csv_dialect(entries, encoding, delimiter, line_end, quoting):
    content = build_csv(
        [["Phone list"], [], ["Name", "Phone"], *entries],
        encoding=encoding,
        delimiter=delimiter,
        lineterminator=line_end,
        quoting=quoting,
    )
    assert summarize_file(content) == entries


@settings(max_examples=25)
@given(entry_lists)
def test_reads_a_list_back_from_a_workbook(entries):
    content = serialize_workbook(create_workbook([["Name", "Phone"], *entries]))
    assert summarize_file(content) == entries


@given(st.sampled_from(["clean.csv", "numeric-cells.xlsx"]), st.integers(0), st.binary())
def test_a_corrupted_file_gives_rows_or_a_refusal(name, offset, noise):
    content = read_sample(name)
    offset %= len(content)
    try:
        outcome = parse_file(content[:offset] + noise + content[offset + len(noise) :]).rows
    except RefusedFileError as error:
        outcome = str(error)
    assert outcome
