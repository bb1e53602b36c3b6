"""Reading of delimited text files."""

import csv
import io
from collections.abc import Iterator

from charset_normalizer import from_bytes

from obsteady.imports.cells import SheetRow, normalize_cell
from obsteady.imports.columns import find_header
from obsteady.imports.errors import RefusedFileError

_DELIMITERS = ",;\t|"
_ENCODINGS = ["utf_8", "utf_16", "cp1252"]


def read_csv_rows(content: bytes) -> Iterator[SheetRow]:
    """Return the rows split by the delimiter that yields a header, or no rows if none does."""
    text = _decode_text(content)
    for delimiter in _DELIMITERS:
        if find_header(_split_rows(text, delimiter, is_strict=False)):
            # Strict mode reports an unclosed quote, which would swallow the rows after it.
            return _split_rows(text, delimiter, is_strict=True)
    return iter(())


def _decode_text(content: bytes) -> str:
    # chunk_size=0 disables the scoring of text as prose, which misjudges digits and symbols.
    match = from_bytes(content, steps=1, chunk_size=0, cp_isolation=_ENCODINGS).best()
    if match is None:
        raise RefusedFileError(
            "This file is not a spreadsheet that can be read. "
            "Save the list as “Excel Workbook (.xlsx)” or “CSV UTF-8” and choose that file.",
        )
    return str(match)


def _split_rows(text: str, delimiter: str, *, is_strict: bool) -> Iterator[SheetRow]:
    records = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=is_strict
    )
    row_number = 0
    try:
        for row_number, record in enumerate(records, start=1):
            if any(record) and any(cells := [normalize_cell(cell) for cell in record]):
                yield SheetRow(row_number, cells)
    except csv.Error as error:
        raise RefusedFileError(
            f"Row {row_number + 1} has a stray quotation mark or a very long cell. "
            "Correct that row, or save the list as an Excel workbook (.xlsx).",
        ) from error
