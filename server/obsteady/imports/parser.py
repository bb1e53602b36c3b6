"""Conversion of an uploaded file to preview rows. CPU-bound: call it in a worker thread."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from obsteady.imports.cells import SheetRow, truncate_text
from obsteady.imports.columns import Header, find_header, parse_header
from obsteady.imports.csv_reader import read_csv_rows
from obsteady.imports.errors import InvalidRowError, RefusedFileError
from obsteady.imports.rows import parse_row
from obsteady.imports.schemas import ImportRow, ImportRowStatus
from obsteady.imports.workbook_reader import read_workbook_rows
from obsteady.phone_entries.service import MAXIMUM_ENTRY_COUNT

_ZIP_SIGNATURE = b"PK\x03\x04"
_UNSUPPORTED_SIGNATURES = {
    b"\xd0\xcf\x11\xe0": "an older Office file (such as .xls) or has a password",
    b"%PDF": "a PDF",
    b"\x89PNG": "a picture",
    b"\xff\xd8\xff": "a picture",
}


@dataclass(frozen=True)
class ParsedFile:
    rows: list[ImportRow]
    ignored_columns: list[str]


def parse_file(content: bytes) -> ParsedFile:
    """Return every data row with the status new or error, or raise RefusedFileError."""
    sheet_rows = _read_rows(content)
    header = find_header(sheet_rows)
    if header is None:
        raise RefusedFileError(
            "No column headings were found. Choose an Excel (.xlsx) or CSV file with a row above "
            "the list that has the headings “Name” and “Phone”."
        )

    rows: list[ImportRow] = []
    ignored_columns = header.list_ignored_columns()
    for row_count, sheet_row in enumerate(sheet_rows, start=1):
        if row_count > MAXIMUM_ENTRY_COUNT:
            raise RefusedFileError(
                f"This list has more than {MAXIMUM_ENTRY_COUNT:,} rows, which is all that a phone "
                "book holds. Keep only the numbers that your unit needs."
            )
        if next_header := _parse_repeated_header(sheet_row, header):
            header = next_header
            ignored_columns += header.list_ignored_columns()
        else:
            rows.append(_build_import_row(sheet_row, header))
    if not rows:
        raise RefusedFileError("This file has headings but no rows below them. Add your numbers.")
    return ParsedFile(rows, list(dict.fromkeys(ignored_columns)))


def _read_rows(content: bytes) -> Iterator[SheetRow]:
    # The content decides the format, because phones report unreliable names and media types.
    if not content.strip():
        raise RefusedFileError("This file is empty. Save the list again and choose the new file.")
    for signature, description in _UNSUPPORTED_SIGNATURES.items():
        if content.startswith(signature):
            raise RefusedFileError(
                f"This file is {description}. Save the list as “Excel Workbook (.xlsx)” or CSV, "
                "without a password, and choose that file."
            )
    if content.startswith(_ZIP_SIGNATURE):
        return read_workbook_rows(content)
    return read_csv_rows(content)


def _parse_repeated_header(row: SheetRow, header: Header) -> Header | None:
    """Recognize the header of a further table, whose columns may be in another order."""
    dialed_text = header.get_cell(row, "number") + header.get_cell(row, "internal_code")
    return None if re.search("[0-9]{2}", dialed_text) else parse_header(row)


def _build_import_row(row: SheetRow, header: Header) -> ImportRow:
    import_row = ImportRow(
        row_number=row.row_number,
        status=ImportRowStatus.NEW,
        label=truncate_text(header.get_cell(row, "label")),
    )
    try:
        import_row.values = parse_row(row, header)
    except InvalidRowError as error:
        import_row.status, import_row.error = ImportRowStatus.ERROR, error.detail
    return import_row
