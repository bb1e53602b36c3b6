"""Clean-up that every cell of digits needs: number, extension and internal code."""

import re
import unicodedata
from decimal import Decimal

from obsteady.imports.cells import collapse_whitespace, is_placeholder, truncate_text
from obsteady.imports.errors import InvalidRowError

# Also bounds the time that the regular expressions take.
_MAXIMUM_CELL_LENGTH = 100
# NFKC would also turn a footnote mark (555-0100¹) into a digit.
_FULLWIDTH_TO_ASCII = {code_point: code_point - 0xFEE0 for code_point in range(0xFF01, 0xFF5F)}
_DASH = re.compile(r"[\u2010-\u2015\u2212]")
_WHOLE_DECIMAL = re.compile(r"([0-9]+)\.00?")
_SCIENTIFIC = re.compile(r"[0-9]([.,][0-9]+)?E\+[0-9]{1,3}", re.IGNORECASE)
_MONTH = r"(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)"
_CONVERTED = re.compile(
    # A date: a spreadsheet reads 5-2111 as May 2111.
    rf"([0-9]+-)?{_MONTH}(-[0-9]+)?|[0-9]{{4}}-[0-9]{{2}}-[0-9]{{2}}"
    r"|[0-9]{1,2}[/.][0-9]{1,2}[/.][0-9]{4}"
    # A difference: it reads +1-202-555-0100 as -856.
    r"|-[0-9]+"
    # A fraction without its final zeros: it reads 555.0100 as 555.01.
    r"|[0-9]+\.([0-9]{1,3}|[0-9]{5,})",
    re.IGNORECASE,
)


def clean_digit_cell(cell: str) -> str:
    """Return `cell` without what pasting and spreadsheets add, or "" for a placeholder.

    Raises InvalidRowError if the cell is too long or a spreadsheet has changed its digits.
    """
    if len(cell) > _MAXIMUM_CELL_LENGTH:
        raise InvalidRowError(
            "digit_count", f"“{truncate_text(cell)}” is too long. Keep only one number in the cell."
        )
    visible_text = "".join(char for char in cell if unicodedata.category(char) != "Cf")
    text = _DASH.sub("-", visible_text.translate(_FULLWIDTH_TO_ASCII))
    # A line break between digits separates two numbers: 55 above 4410 is not 554410.
    text = collapse_whitespace(re.sub(r"(?<=[0-9])\n(?=[0-9])", " / ", text))
    # An apostrophe or ="…" marks a cell as text.
    text = re.sub(r'^="(.*)"$', r"\1", text).removeprefix("'")
    if is_placeholder(text):
        return ""
    if whole_decimal := _WHOLE_DECIMAL.fullmatch(text):
        return whole_decimal[1]
    if _SCIENTIFIC.fullmatch(text):
        return _expand_scientific_notation(text)
    if _CONVERTED.fullmatch(text):
        raise InvalidRowError(
            "converted_number",
            f"“{truncate_text(text)}” looks like a number that the spreadsheet turned into a date "
            "or a calculation. Format the column as Text and type the number again.",
        )
    return text


def _expand_scientific_notation(text: str) -> str:
    value = Decimal(text.replace(",", "."))
    has_every_digit = value.as_tuple().exponent == 0
    if not has_every_digit:
        raise InvalidRowError(
            "scientific_notation",
            f"The spreadsheet shortened this number to “{truncate_text(text)}”, so digits may be "
            "lost. Format the column as Text and type the number again.",
        )
    return str(value)
