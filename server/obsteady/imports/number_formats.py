"""Rendering of numeric workbook cells.

A number format can hold digits that the stored value lacks: 122 with the format 0000 is 0122,
and 100 with the format "555-"0000 is 555-0100.
"""

import operator
import re
from decimal import Decimal

# Spreadsheets keep 15 significant digits and replace the rest with zeros.
_FIRST_ROUNDED_VALUE = 10**15
_TOKEN = re.compile(r'"[^"]*"|\[[^\]]*\]|[\\_*].|General|.', re.IGNORECASE)
_CONDITION = re.compile(r"\[(<[=>]?|>=?|=)([0-9]{1,20})\]")
_COMPARISONS = {
    "<": operator.lt,
    "<=": operator.le,
    "=": operator.eq,
    "<>": operator.ne,
    ">=": operator.ge,
    ">": operator.gt,
}
_DIGIT_PLACEHOLDERS = {"0", "#", "?", "@", "general"}
_ARITHMETIC_TOKENS = {".", ",", "%", "/"}


def format_number(value: float, number_format: str) -> str:
    """Return the digits and separators that a spreadsheet shows for `value`."""
    if value < 0 or value % 1 != 0:
        return str(value)
    integer = int(value)
    tokens = _TOKEN.findall(_select_section(integer, number_format))
    if integer >= _FIRST_ROUNDED_VALUE or "E" in tokens:
        significant_value = Decimal(f"{integer:.14E}").normalize()
        return f"{significant_value:E}"
    if _ARITHMETIC_TOKENS.intersection(tokens):
        return str(integer)
    return _fill_placeholders(str(integer), tokens)


def _select_section(value: int, number_format: str) -> str:
    for section in number_format.split(";"):
        condition = _CONDITION.search(section)
        if condition is None or _COMPARISONS[condition[1]](value, int(condition[2])):
            return section
    return "General"


def _fill_placeholders(digits: str, tokens: list[str]) -> str:
    indexes = [index for index, token in enumerate(tokens) if token.lower() in _DIGIT_PLACEHOLDERS]
    if not indexes:
        return digits
    parts = [_get_literal_text(token) for token in tokens]
    for index in reversed(indexes):
        # The leftmost placeholder takes all remaining digits.
        digit_count = len(digits) if index == indexes[0] else 1
        parts[index] = digits[-digit_count:] or ("0" if tokens[index] == "0" else "")
        digits = digits[:-digit_count]
    # A short value leaves the leading separators empty, as in "() 555-0100".
    return "".join(parts).replace("()", "").lstrip(" -")


def _get_literal_text(token: str) -> str:
    if token[0] in "[_*":
        return ""
    return token.removeprefix("\\").strip('"')
