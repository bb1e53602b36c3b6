"""Recognition of the header row and of the field that each column holds."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import chain, islice, repeat
from typing import Literal

from obsteady.imports.cells import SheetRow, extract_words, truncate_text
from obsteady.imports.errors import RefusedFileError

FieldName = Literal["label", "number", "extension", "internal_code", "category"]

_HEADER_SEARCH_ROW_COUNT = 50
_MAXIMUM_COLUMN_COUNT = 200

_NUMBER = r"(numbers?|no|num|nr)"
_PHONE = r"(phones?|telephone|tel|ph)"
_EXTENSION = r"(extensions?|extn?)"
_SITE = r"(department|dept|service|unit|team|role|location)"
_IN_HOUSE = r"(internal|(in ?)?house|hospital)"

# Each field lists its header patterns by priority: "Phone" outranks a "No." that counts rows.
_HEADER_PATTERNS: dict[FieldName, list[str]] = {
    "label": [
        r"label",
        rf"((contact|display|full|{_SITE}) )?name( {_SITE})?",
        r"(department|dept|service)( (or )?\w+)?",
        rf"{_SITE}|contact|who( to call)?",
        r"description|title|area",
    ],
    "number": [
        rf"((main|primary|direct|outside|external|work|office|contact) )?{_PHONE}"
        rf" ?{_NUMBER}?( (or |and )?{_EXTENSION}| ?[0-9])?",
        rf"(direct|outside|external) (line|dial)|(main|direct|outside|external|contact) {_NUMBER}",
        r"numbers?( to (call|dial))?|dial",
        rf"(mobile|cell)( ?phone)?( {_NUMBER})?",
    ],
    "extension": [rf"({_PHONE} )?({_EXTENSION}|x)( {_NUMBER})?"],
    "internal_code": [
        rf"{_IN_HOUSE}( ?phone)? ?codes?|(short|dial) ?code",
        rf"(internal|(in ?)?house)( ?phone)?( {_NUMBER})?",
    ],
    "category": [r"category", r"type|group|kind"],
}
_HEADER_EXPRESSIONS = {
    field_name: [re.compile(pattern) for pattern in patterns]
    for field_name, patterns in _HEADER_PATTERNS.items()
}
# Ignoring such a column could drop a part of what has to be dialed.
_AMBIGUOUS_HEADER = re.compile(rf"((area|country) )?codes?|.*\b{_EXTENSION}\b.*")


@dataclass(frozen=True)
class Header:
    row: SheetRow
    column_indexes: dict[FieldName, int]

    def get_cell(self, row: SheetRow, field_name: FieldName) -> str:
        index = self.column_indexes.get(field_name)
        return row.cells[index] if index is not None and index < len(row.cells) else ""

    def list_ignored_columns(self) -> list[str]:
        return [
            truncate_text(cell)
            for index, cell in enumerate(self.row.cells)
            if cell and index not in self.column_indexes.values()
        ]

    def list_unnamed_cells(self, row: SheetRow) -> list[str]:
        """Return the cells of `row` without a header, except for a row counter on the left."""
        first_index = min(self.column_indexes.values())
        names = chain(self.row.cells[first_index:], repeat(""))
        cells = row.cells[first_index:]
        return [cell for cell, name in zip(cells, names, strict=False) if cell and not name]


def find_header(rows: Iterable[SheetRow]) -> Header | None:
    """Return the first header in `rows`. An iterator is left at the row that follows it."""
    for row in islice(rows, _HEADER_SEARCH_ROW_COUNT):
        if header := parse_header(row):
            return header
    return None


def parse_header(row: SheetRow) -> Header | None:
    """Return a header if `row` names a label column and a number or internal code column."""
    if sum(map(bool, row.cells)) > _MAXIMUM_COLUMN_COUNT:
        return None
    names = {index: _normalize_name(cell) for index, cell in enumerate(row.cells) if cell}
    matches = {
        field_name: indexes
        for field_name, expressions in _HEADER_EXPRESSIONS.items()
        if (indexes := _match_columns(names, expressions))
    }
    if "label" not in matches or not matches.keys() & {"number", "internal_code"}:
        return None
    for indexes in matches.values():
        _require_single_column(row, indexes)
    header = Header(row, {field_name: indexes[0] for field_name, indexes in matches.items()})
    _reject_ambiguous_columns(header)
    return header


def _normalize_name(cell: str) -> str:
    without_remarks = re.sub(r"\([^()]*\)$", "", truncate_text(cell))
    return extract_words(re.sub(r"(?<=\w) ?#", " number", without_remarks))


def _match_columns(names: dict[int, str], expressions: list[re.Pattern[str]]) -> list[int]:
    for expression in expressions:
        if indexes := [index for index, name in names.items() if expression.fullmatch(name)]:
            return indexes
    return []


def _require_single_column(row: SheetRow, indexes: list[int]) -> None:
    if len(indexes) > 1:
        first, second = (truncate_text(row.cells[index]) for index in indexes[:2])
        raise RefusedFileError(
            f"Row {row.row_number} has two columns for the same thing, “{first}” and “{second}”. "
            "Delete one of them, or move its entries to rows of their own.",
        )


def _reject_ambiguous_columns(header: Header) -> None:
    for name in header.list_ignored_columns():
        if _AMBIGUOUS_HEADER.fullmatch(_normalize_name(name)):
            raise RefusedFileError(
                f"It is not clear how the column “{name}” is dialed. Rename it “Extension” or "
                "“House phone code”, make it part of the phone number, or delete it.",
            )
