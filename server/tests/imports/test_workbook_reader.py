import io
from datetime import date
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl.styles import Font

from obsteady.imports.errors import RefusedFileError
from obsteady.imports.parser import parse_file
from tests.imports.files import create_workbook, read_sample, serialize_workbook, summarize_file

HEADER = ["Name", "Phone"]
ROWS = [HEADER, ["Lab", "555-0100"]]
EXCEL_PHONE_FORMAT = r"[<=9999999]###\-####;\(###\)\ ###\-####"


def build_numeric_workbook(value, number_format):
    workbook = create_workbook([HEADER, ["Lab", value]])
    workbook.active["B2"].number_format = number_format
    return serialize_workbook(workbook)


def replace_in_sheet(content, old, new):
    output = io.BytesIO()
    with ZipFile(io.BytesIO(content)) as source, ZipFile(output, "w", ZIP_DEFLATED) as target:
        for name in source.namelist():
            member = source.read(name)
            target.writestr(name, member.replace(old, new) if "sheet1" in name else member)
    assert output.getvalue() != content
    return output.getvalue()


@pytest.mark.parametrize(
    ("value", "number_format", "expected"),
    [
        (2025550100, "General", "2025550100"),
        (2025550100, "#,##0.00", "2025550100"),
        (2025550100, EXCEL_PHONE_FORMAT, "(202) 555-0100"),
        (5550100, EXCEL_PHONE_FORMAT, "555-0100"),
        (501, EXCEL_PHONE_FORMAT, "501"),
        (5550100, "(###) ###-####", "555-0100"),
        (5550100, '[>9999999]###-###-####;"202-"###-####', "202-555-0100"),
        (122, "0000", "0122"),
        (100, '"555-"0000', "555-0100"),
        (12025550100, r"\+0", "+12025550100"),
    ],
)
def test_reads_a_numeric_cell_as_the_spreadsheet_shows_it(value, number_format, expected):
    (row,) = parse_file(build_numeric_workbook(value, number_format)).rows
    assert row.values.number == expected


@pytest.mark.parametrize(
    ("value", "number_format", "code"),
    [
        (date(2111, 5, 1), "mmm-yy", "converted_number"),
        (-856, "General", "converted_number"),
        (555.01, "General", "converted_number"),
        (2025550000, "0.00E+00", "scientific_notation"),
        (1234567890123450000, "0", "scientific_notation"),
    ],
)
def test_rejects_a_number_that_the_spreadsheet_changed(value, number_format, code):
    assert summarize_file(build_numeric_workbook(value, number_format)) == [code]


def test_rejects_a_struck_through_number():
    workbook = create_workbook(ROWS)
    workbook.active["B2"].font = Font(strike=True)
    assert summarize_file(serialize_workbook(workbook)) == ["struck_through"]


@pytest.mark.parametrize(
    ("row_index", "expected"),
    [
        (0, ("Blood Bank", "5550100")),
        (1, "struck_through"),
        (2, "invalid_character"),
        (3, ("Labor and Delivery", "5550103")),
    ],
    ids=["bold word", "struck extension", "superscript footnote", "pasted carriage return"],
)
def test_reads_a_cell_with_formatted_parts(row_index, expected):
    assert summarize_file(read_sample("rich-text.xlsx"))[row_index] == expected


def test_finds_the_list_behind_a_notes_sheet():
    workbook = create_workbook(ROWS)
    workbook.create_sheet("Notes", 0).append(["Reviewed in January"])
    assert summarize_file(serialize_workbook(workbook)) == [("Lab", "5550100")]


def create_workbook_with_old_list():
    workbook = create_workbook(ROWS)
    sheet = workbook.create_sheet("Old")
    sheet.append(HEADER)
    sheet.append(["Lab", "555-0199"])
    return workbook


def test_refuses_two_sheets_with_lists():
    with pytest.raises(RefusedFileError, match="“Sheet” and “Old”"):
        parse_file(serialize_workbook(create_workbook_with_old_list()))


def test_ignores_a_hidden_sheet():
    workbook = create_workbook_with_old_list()
    workbook["Old"].sheet_state = "hidden"
    assert summarize_file(serialize_workbook(workbook)) == [("Lab", "5550100")]


def test_the_cell_limit_applies_to_all_sheets_together():
    workbook = create_workbook(ROWS)
    for _ in range(2):
        workbook.create_sheet()["A1048576"] = "Note"
    with pytest.raises(RefusedFileError, match="too many cells"):
        parse_file(serialize_workbook(workbook))


def test_reads_rows_outside_the_declared_range():
    content = replace_in_sheet(serialize_workbook(create_workbook(ROWS)), b"A1:B2", b"A1:A1")
    assert summarize_file(content) == [("Lab", "5550100")]


@pytest.mark.parametrize(
    ("old", "new", "message"),
    [
        (b"</sheetData>", b" " * 21 * 1024 * 1024 + b"</sheetData>", "more than 20 MB"),
        (b'<row r="2"', b'<row r="999999999"', "too many cells"),
        (b"</sheetData>", b"<row>", "damaged"),
    ],
    ids=["expanded size", "row number", "malformed XML"],
)
def test_refuses_an_oversized_or_damaged_sheet(old, new, message):
    content = replace_in_sheet(serialize_workbook(create_workbook(ROWS)), old, new)
    with pytest.raises(RefusedFileError, match=message):
        parse_file(content)
