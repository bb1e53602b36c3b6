"""Reading of XLSX workbooks."""

import io
from collections.abc import Iterator
from contextlib import closing
from datetime import date, time, timedelta
from zipfile import ZipFile

from openpyxl import load_workbook
from openpyxl.cell.read_only import ReadOnlyCell
from openpyxl.cell.rich_text import CellRichText, TextBlock
from openpyxl.worksheet._read_only import ReadOnlyWorksheet

from obsteady.imports.cells import SheetRow, normalize_cell
from obsteady.imports.columns import find_header
from obsteady.imports.errors import RefusedFileError
from obsteady.imports.number_formats import format_number

_MAXIMUM_EXPANDED_MEGABYTES = 20
# Counts empty cells too: a small file can address a cell millions of rows down.
_MAXIMUM_CELL_COUNT = 2_000_000
_SUPERSCRIPT_DIGITS = str.maketrans("0123456789", "⁰¹²³⁴⁵⁶⁷⁸⁹")


class _SheetReader:
    """Reads sheets, and applies _MAXIMUM_CELL_COUNT to all of them together."""

    def __init__(self) -> None:
        self._cell_count = 0

    def read_rows(self, sheet: ReadOnlyWorksheet) -> Iterator[SheetRow]:
        # Some programs declare a smaller range than they write, which would hide rows.
        sheet.reset_dimensions()
        for row_number, cells in enumerate(sheet.iter_rows(), start=1):
            self._cell_count += len(cells) or 1
            if self._cell_count > _MAXIMUM_CELL_COUNT:
                raise RefusedFileError(
                    "This workbook has too many cells. "
                    "Copy only the phone list into a new workbook and choose that file.",
                )
            texts = [_format_cell(cell) for cell in cells]
            if any(texts):
                struck_indexes = (
                    index for index, text in enumerate(texts) if text and _is_struck(cells[index])
                )
                yield SheetRow(row_number, texts, frozenset(struck_indexes))


def read_workbook_rows(content: bytes) -> Iterator[SheetRow]:
    """Yield the rows of the one visible sheet that has a header, or no rows if none has."""
    try:
        _check_expanded_size(content)
        workbook = load_workbook(
            io.BytesIO(content), read_only=True, data_only=True, rich_text=True
        )
        with closing(workbook):
            if sheet := _select_sheet(workbook.worksheets):
                yield from _SheetReader().read_rows(sheet)
    except RefusedFileError:
        raise
    except Exception as error:
        # openpyxl has no exception type of its own for malformed content.
        raise RefusedFileError(
            "This file is damaged or is not an Excel workbook. Open the list in your spreadsheet "
            "program and save it as “Excel Workbook (.xlsx)” or CSV.",
        ) from error


def _check_expanded_size(content: bytes) -> None:
    with ZipFile(io.BytesIO(content)) as archive:
        expanded_size = sum(member.file_size for member in archive.infolist())
    if expanded_size > _MAXIMUM_EXPANDED_MEGABYTES * 1024 * 1024:
        raise RefusedFileError(
            f"This workbook holds more than {_MAXIMUM_EXPANDED_MEGABYTES} MB of data. "
            "Copy only the phone list into a new workbook and choose that file.",
        )


def _select_sheet(sheets: list[ReadOnlyWorksheet]) -> ReadOnlyWorksheet | None:
    reader = _SheetReader()
    visible_sheets = (sheet for sheet in sheets if sheet.sheet_state == "visible")
    candidates = [sheet for sheet in visible_sheets if find_header(reader.read_rows(sheet))]
    if len(candidates) > 1:
        raise RefusedFileError(
            f"The sheets “{candidates[0].title}” and “{candidates[1].title}” both hold a phone "
            "list. Hide or delete all but one, or save each sheet as its own file.",
        )
    return next(iter(candidates), None)


def _is_struck(cell: ReadOnlyCell) -> bool:
    runs = cell.value if isinstance(cell.value, CellRichText) else []
    return bool(cell.font.strike) or any(
        isinstance(run, TextBlock) and run.font.strike and run.text.strip() for run in runs
    )


def _format_cell(cell: ReadOnlyCell) -> str:
    match cell.value:
        case None:
            return ""
        case bool() | time() | timedelta():
            return str(cell.value)
        case date():
            # The month's name keeps the date from passing as a phone number.
            return f"{cell.value:%d-%b-%Y}"
        case int() | float():
            return normalize_cell(format_number(cell.value, cell.number_format))
        case CellRichText():
            return normalize_cell("".join(map(_format_run, cell.value)))
        case _:
            return normalize_cell(_format_run(cell.value))


def _format_run(run: str | TextBlock) -> str:
    # Excel stores a pasted carriage return as _x000D_, which openpyxl does not decode.
    text = str(run).replace("_x000D_", "\r")
    # A footnote mark must not become one more digit of the number.
    is_superscript = isinstance(run, TextBlock) and run.font.vertAlign == "superscript"
    return text.translate(_SUPERSCRIPT_DIGITS) if is_superscript else text
