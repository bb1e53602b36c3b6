"""Conversion of one sheet row to the values of an entry."""

import re

from obsteady.imports.categories import parse_category
from obsteady.imports.cells import SheetRow, collapse_whitespace, extract_words, truncate_text
from obsteady.imports.columns import Header
from obsteady.imports.digits import clean_digit_cell
from obsteady.imports.errors import InvalidRowError
from obsteady.imports.phone_numbers import parse_phone_number
from obsteady.imports.validation import is_valid_internal_code, is_valid_label
from obsteady.phone_entries.schemas import PhoneEntryInput

_TOTAL_LABEL = re.compile(r"(grand |sub ?)?totals?|sum")
_DIGITS_ONLY = re.compile(r"(ext\.?|x)?\W*[0-9][\W0-9]*", re.IGNORECASE)


def parse_row(row: SheetRow, header: Header) -> PhoneEntryInput:
    """Return the row's values, or raise InvalidRowError for its first defect."""
    _check_layout(row, header)
    label = _parse_label(collapse_whitespace(header.get_cell(row, "label")))
    internal_code = _parse_internal_code(header.get_cell(row, "internal_code"))
    number_cell, extension_cell = header.get_cell(row, "number"), header.get_cell(row, "extension")
    if clean_digit_cell(number_cell) or clean_digit_cell(extension_cell):
        number, extension = parse_phone_number(number_cell, extension_cell)
    elif internal_code:
        number, extension = "", None
    else:
        raise InvalidRowError(
            "missing_number", "This row has no number. Add a phone number or a house phone code."
        )
    return PhoneEntryInput(
        label=label,
        number=number,
        extension=extension,
        internal_code=internal_code,
        category=parse_category(header.get_cell(row, "category"), label),
    )


def _check_layout(row: SheetRow, header: Header) -> None:
    if row.struck_column_indexes.intersection(header.column_indexes.values()):
        raise InvalidRowError(
            "struck_through",
            "Part of this row is crossed out. If it is still correct, remove the strikethrough.",
        )
    # An unquoted comma, as in 2025550113,12, pushes the extension out of its column.
    for cell in header.list_unnamed_cells(row):
        if _DIGITS_ONLY.fullmatch(cell):
            raise InvalidRowError(
                "value_without_header",
                f"“{truncate_text(cell)}” is in a column with no heading. "
                "Move it to the right column, or give its column a heading.",
            )


def _parse_label(label: str) -> str:
    words = extract_words(label)
    if not words:
        raise InvalidRowError("missing_label", "This row has no name. Add one, such as Blood Bank.")
    if _TOTAL_LABEL.fullmatch(words):
        raise InvalidRowError("total_row", "This row is a total, not a phone number.")
    if not is_valid_label(label):
        raise InvalidRowError(
            "invalid_label",
            "The name is longer than 40 characters or contains hidden characters. "
            "Shorten it or type it again.",
        )
    return label


def _parse_internal_code(cell: str) -> str | None:
    text = clean_digit_cell(cell)
    # Spacing is dropped from "* 99" and "5-0113". In "55 66" it may separate two codes.
    code = re.sub(r"^(?:([*#]) |([0-9]{1,3})-(?=[0-9]{4}$))", r"\1\2", text)
    if code and not is_valid_internal_code(code):
        raise InvalidRowError(
            "invalid_internal_code",
            f"The house phone code “{truncate_text(text)}” must be one code of up to 10 digits, "
            "* or #.",
        )
    return code or None
