"""Recognition of the header row, and refusal of a layout that could be misread."""

from collections.abc import Iterable
from dataclasses import dataclass
from itertools import groupby, islice

from obsteady.imports.cells import SheetRow, truncate_text
from obsteady.imports.column_names import (
    AMBIGUOUS_HEADER,
    DIALED_FIELDS,
    REPLACEMENT_HEADER,
    FieldName,
    is_table_header,
    match_fields,
    normalize_name,
)
from obsteady.imports.errors import RefusedFileError

_HEADER_SEARCH_ROW_COUNT = 50
_MAXIMUM_COLUMN_COUNT = 200


@dataclass(frozen=True)
class Header:
    row: SheetRow
    column_indexes: dict[FieldName, int]

    def get_cell(self, row: SheetRow, field_name: FieldName) -> str:
        index = self.column_indexes.get(field_name)
        return "" if index is None else row.get_cell(index)

    def list_ignored_columns(self) -> list[str]:
        return [
            truncate_text(cell)
            for index, cell in enumerate(self.row.cells)
            if cell and index not in self.column_indexes.values()
        ]

    def list_unnamed_cells(self, row: SheetRow) -> list[str]:
        """Return the cells of `row` without a header, except for a row counter on the left."""
        first_index = min(self.column_indexes.values())
        return [
            cell
            for index, cell in enumerate(row.cells)
            if cell and index >= first_index and not self.row.get_cell(index)
        ]


def find_header(rows: Iterable[SheetRow]) -> Header | None:
    """Return the first header with a dialed column. An iterator is left at the next row."""
    for row in islice(rows, _HEADER_SEARCH_ROW_COUNT):
        header = parse_header(row)
        if header and DIALED_FIELDS.intersection(header.column_indexes):
            return header
    return None


def parse_header(row: SheetRow) -> Header | None:
    """Return a header if `row` names a label column and a column of digits."""
    if sum(map(bool, row.cells)) > _MAXIMUM_COLUMN_COUNT:
        return None
    names = {index: normalize_name(cell) for index, cell in enumerate(row.cells) if cell}
    if not is_table_header(names):
        return None
    _reject_adjacent_tables(row, names)
    matches = match_fields(names)
    for indexes in matches.values():
        _require_single_column(row, indexes)
    header = Header(row, {field_name: indexes[0] for field_name, indexes in matches.items()})
    _reject_ambiguous_columns(header)
    return header


def _reject_adjacent_tables(row: SheetRow, names: dict[int, str]) -> None:
    """Refuse tables that an empty column separates, whose names and numbers would be mixed."""
    column_groups = (
        {index: names[index] for index in indexes}
        for has_name, indexes in groupby(range(len(row.cells)), names.__contains__)
        if has_name
    )
    if sum(map(is_table_header, column_groups)) > 1:
        raise RefusedFileError(
            f"Row {row.row_number} starts two lists side by side. Move one below the other."
        )


def _require_single_column(row: SheetRow, indexes: list[int]) -> None:
    if len(indexes) > 1:
        first, second = (truncate_text(row.cells[index]) for index in indexes[:2])
        raise RefusedFileError(
            f"Row {row.row_number} has two columns for the same thing, “{first}” and “{second}”. "
            "Delete one of them, or move its entries to rows of their own.",
        )


def _reject_ambiguous_columns(header: Header) -> None:
    for name in header.list_ignored_columns():
        if REPLACEMENT_HEADER.fullmatch(normalize_name(name)):
            raise RefusedFileError(
                f"The column “{name}” may replace another column of numbers. Put the current "
                "numbers in one column named “Phone”, and delete the other."
            )
        if AMBIGUOUS_HEADER.fullmatch(normalize_name(name)):
            raise RefusedFileError(
                f"It is not clear how the column “{name}” is dialed. Rename it “Extension” or "
                "“House phone code”, make it part of the phone number, or delete it.",
            )
