"""The column names that people write, and the field that each one means."""

import re
from typing import Literal

from obsteady.imports.cells import extract_words, truncate_text

FieldName = Literal["label", "number", "extension", "internal_code", "category"]

_NUMBER = r"(numbers?|no|num|nr)"
_PHONE = r"(phones?|telephone|tel|ph)"
_EXTENSION = r"(extensions?|extn?)"
_SITE = r"(department|dept|service|unit|team|role|location)"
_IN_HOUSE = r"(internal|(in ?)?house|hospital)"
_MAIN = r"(main|primary|direct|outside|external|work|office|contact)"

# Each field lists its header patterns by priority: "Phone" outranks a "No." that counts rows.
_HEADER_PATTERNS: dict[FieldName, list[str]] = {
    "label": [
        r"label",
        rf"((contact|display|full|{_SITE}) )?name( {_SITE})?",
        r"(department|dept|service)( (or )?\w+)?",
        rf"{_SITE}|contact|who( to call)?",
        r"description|title|area",
        r"provider|physician|doctor",
    ],
    "number": [
        rf"({_MAIN} )?{_PHONE} ?{_NUMBER}?( (or |and )?({_EXTENSION}|pager)| ?[0-9])?",
        rf"(direct|outside|external) (line|dial)|(main|direct|outside|external|contact) {_NUMBER}",
        r"numbers?( to (call|dial))?|dial",
        rf"(mobile|cell)( ?phone)?( {_NUMBER})?",
        rf"(day|daytime|night|on call|emergency|desk|{_SITE}) {_PHONE}( {_NUMBER})?",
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
DIALED_FIELDS: set[FieldName] = {"number", "extension", "internal_code"}
# Ignoring such a column could drop a part of what has to be dialed.
AMBIGUOUS_HEADER = re.compile(rf"((area|country) )?codes?|.*\b{_EXTENSION}\b.*")
# Ignoring such a column would import the number that it replaces.
REPLACEMENT_HEADER = re.compile(rf"(new|updated|corrected|current) ({_PHONE}|{_NUMBER})\b.*")
# These columns hold digits that are not an entry's phone number.
_UNDIALED_HEADER = re.compile(rf"(fax|pager|beeper|room)( {_NUMBER})?")
# A remark such as "(optional)" does not change what a column holds, but "(fax)" does.
_NEUTRAL_REMARK = re.compile(r"\((?!fax|pager|old|former|previous)[^()]*\)$", re.IGNORECASE)


def normalize_name(cell: str) -> str:
    without_remark = _NEUTRAL_REMARK.sub("", truncate_text(cell))
    return extract_words(re.sub(r"(?<=\w) ?#", " number", without_remark))


def match_fields(names: dict[int, str]) -> dict[FieldName, list[int]]:
    """Return, for each field, the indexes of the columns that match its best pattern."""
    matches: dict[FieldName, list[int]] = {}
    for field_name, expressions in _HEADER_EXPRESSIONS.items():
        for expression in expressions:
            if indexes := [index for index, name in names.items() if expression.fullmatch(name)]:
                matches.setdefault(field_name, indexes)
    return matches


def is_table_header(names: dict[int, str]) -> bool:
    field_names = match_fields(names).keys()
    has_digit_column = not DIALED_FIELDS.isdisjoint(field_names) or any(
        _UNDIALED_HEADER.fullmatch(name) or REPLACEMENT_HEADER.fullmatch(name)
        for name in names.values()
    )
    return "label" in field_names and has_digit_column
