import pytest

from obsteady.imports.errors import RefusedFileError
from obsteady.imports.parser import parse_file
from tests.imports.files import summarize_text


@pytest.mark.parametrize(
    "header",
    [
        "Department,Phone #,Ext.",
        "Contact name,Telephone No.,Extension (optional)",
        "Dept/Service,Direct line,Ext #",
        "LABEL,phoneNumber,x",
        "Provider,Phone/Pager,Ext",
        "Unit,Desk phone,Ext",
    ],
)
def test_recognizes_other_header_names(header):
    assert summarize_text(f"{header}\nLab,555-0100,12") == [("Lab", "5550100,12")]


def test_prefers_the_phone_column_to_a_row_counter():
    assert summarize_text("Number,Name,Phone\n101,Lab,555-0100") == [("Lab", "5550100")]


def test_lists_the_columns_that_it_ignores():
    parsed_file = parse_file(b"Name,Fax,Phone,Notes\nLab,555-0199,555-0100,Days")
    assert parsed_file.ignored_columns == ["Fax", "Notes"]


def test_follows_a_second_header_with_another_column_order():
    text = "Name,Phone,Fax\nLab,555-0100,555-0198\nName,Fax,Phone\nNICU,555-0199,555-0101"
    assert summarize_text(text) == [("Lab", "5550100"), ("NICU", "5550101")]


def test_rejects_digits_under_a_merged_header():
    assert summarize_text("Name,Phone,,Notes\nLab,555-0100,12,Days") == ["value_without_header"]


def test_a_list_of_extensions_gets_an_error_for_each_row():
    assert summarize_text("Department,Extension\nLab,4410") == ["extension_only"]


@pytest.mark.parametrize(
    ("column_name", "code"),
    [("Fax", "missing_number"), ("Room #", "missing_number"), ("Ext.", "extension_only")],
)
def test_does_not_read_another_column_of_a_second_table_as_phone_numbers(column_name, code):
    text = f"Name,Phone\nLab,555-0100\nName,{column_name}\nNICU,4410"
    assert summarize_text(text) == [("Lab", "5550100"), code]


@pytest.mark.parametrize("column_name", ["Phone (fax)", "Phone (old)"])
def test_ignores_a_phone_column_whose_remark_changes_its_meaning(column_name):
    text = f"Name,{column_name},Number\nLab,555-0199,555-0100"
    assert summarize_text(text) == [("Lab", "5550100")]


@pytest.mark.parametrize(
    ("header", "message"),
    [
        ("Department,Phone,,Name,Cell", "two lists side by side"),
        ("Department,Phone,,Provider,Pager", "two lists side by side"),
        ("Name,Phone,New phone", "“New phone” may replace"),
        ("Name,Phone (old),Updated #", "“Updated #” may replace"),
        ("Name,Day phone,Night phone", "“Day phone” and “Night phone”"),
    ],
)
def test_refuses_an_ambiguous_header(header, message):
    with pytest.raises(RefusedFileError, match=message):
        summarize_text(f"{header}\nLab,555-0100")
