"""Parsing of the number and extension cells. A doubtful value is an error, never a guess."""

import re
from typing import NamedTuple

from obsteady.imports.cells import truncate_text
from obsteady.imports.digits import clean_digit_cell
from obsteady.imports.errors import InvalidRowError
from obsteady.imports.validation import is_valid_extension, is_valid_number

_EXTENSION_MARKER = r"(?:extension|extn|ext|ex|x)\.?:? ?#? ?"
_MARKED_EXTENSION = re.compile(rf"(.*?)[ ,;/-]*\(?{_EXTENSION_MARKER}([0-9].*?)\)?", re.IGNORECASE)
# A dialer pause. With a short number or a long extension, the comma may separate two numbers.
_PAUSED_EXTENSION = re.compile(r"((?:[^0-9,]*[0-9]){7,}),+(?!0+$)([0-9]{1,6})")
# Five- to seven-digit extensions are often written like 5-0113.
_EXTENSION = re.compile(
    rf"(?:{_EXTENSION_MARKER})?(?:([0-9]{{1,3}})[- ](?=[0-9]{{4}}$))?(.*)", re.I
)
_NUMBER_LIST = re.compile(r"[0-9]\)? ?([/,;&|]|or|and) ?[(+x]*[0-9]", re.IGNORECASE)

# These match the digit groups of a number, joined by single spaces.
_NORTH_AMERICAN = r"(1 ?)?([0-9]{3} ?)?[0-9]{3} ?[0-9]{4}"
_KNOWN_GROUPING = re.compile(
    "|".join(
        [
            r"(\+(?!1))?[0-9]+",
            rf"(9 )?{_NORTH_AMERICAN}",  # 9 reaches an outside line.
            r"\+1 ?[0-9]{3} ?[0-9]{3} ?[0-9]{4}",
            r"(\+[2-9]|011)( ?[0-9]){6,13}",
            # National numbers with the trunk prefix 0.
            r"0([0-9]{1,2} [0-9]{4}|[0-9]{1,3} [0-9]{3}) [0-9]{4}|0[0-9]{4} [0-9]{6}",
            r"[0-9]{1,2} [0-9]{3,5}|[0-9] [0-9] [0-9]",  # In-house numbers and 9-1-1.
        ]
    )
)
_NUMBER_WITH_REMAINDER = re.compile(rf"\+?({_NORTH_AMERICAN}|([0-9] )?[0-9]{{4,6}}) [0-9 ]+")


class ParsedNumber(NamedTuple):
    number: str
    extension: str | None


def parse_phone_number(number_cell: str, extension_cell: str) -> ParsedNumber:
    """Return the cleaned number and its extension, which either cell may hold."""
    number_text, inline_text = _split_extension(clean_digit_cell(number_cell))
    extensions = {
        _parse_extension(text) for text in (inline_text, clean_digit_cell(extension_cell)) if text
    }
    if extensions and not number_text:
        raise InvalidRowError(
            "extension_only",
            "A mobile phone cannot dial an extension alone. Add the full phone number, "
            "or put these digits in a column named “House phone code”.",
        )
    number = _parse_number(number_text)
    if len(extensions) > 1:
        raise InvalidRowError(
            "invalid_extension",
            f"This row has two extensions, {' and '.join(sorted(extensions))}. Keep one.",
        )
    return ParsedNumber(number, next(iter(extensions), None))


def _split_extension(text: str) -> tuple[str, str]:
    match = _MARKED_EXTENSION.fullmatch(text) or _PAUSED_EXTENSION.fullmatch(text)
    return (match[1], match[2]) if match else (text, "")


def _parse_extension(text: str) -> str:
    extension = _EXTENSION.sub(r"\1\2", text, count=1)
    if not is_valid_extension(extension):
        raise InvalidRowError(
            "invalid_extension",
            f"The extension “{truncate_text(text)}” must be one number of 1 to 8 digits.",
        )
    return extension


def _parse_number(text: str) -> str:
    number = re.sub(r"^\((\+[0-9]{1,3})\)", r"\1", text).replace(".", "-")
    # The trunk prefix in +44 (0)20 is not dialed after a country code.
    number = re.sub(r"^(\+[0-9]{1,3}) ?\(0\) ?", r"\1 ", number)
    # 202/555-0100 separates the area code; every other slash separates two numbers.
    number = re.sub(r"^([0-9]{3})/(?=[0-9]{3}-[0-9]{4}$)", r"\1-", number)
    digit_groups = " ".join(re.findall(r"\+?[0-9]+", number.replace("+ ", "+")))
    has_known_grouping = _KNOWN_GROUPING.fullmatch(digit_groups) is not None
    quoted_text = f"“{truncate_text(text)}”"

    if _NUMBER_LIST.search(number) or (
        not has_known_grouping and _NUMBER_WITH_REMAINDER.fullmatch(digit_groups)
    ):
        raise InvalidRowError(
            "multiple_numbers",
            f"{quoted_text} looks like more than one number. Give each number its own row, "
            "and write “ext.” before an extension.",
        )
    if not re.fullmatch(r"\+?[0-9 ()-]*", number):
        raise InvalidRowError(
            "invalid_character",
            f"{quoted_text} cannot be dialed. Use only digits, spaces, dashes and parentheses. "
            "A code such as *99 belongs in a column named “House phone code”.",
        )
    if not is_valid_number(number):
        raise InvalidRowError(
            "digit_count",
            f"The number {quoted_text} must have 3 to 20 digits. "
            "A code such as 55 belongs in a column named “House phone code”.",
        )
    if not has_known_grouping:
        raise InvalidRowError(
            "digit_grouping",
            f"{quoted_text} may have a digit too many or too few. Write it like 202-555-0100, "
            "or start it with + and the country code.",
        )
    return number
