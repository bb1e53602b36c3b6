"""The text of one cell, independent of the file format."""

import re
import unicodedata
from dataclasses import dataclass

_PLACEHOLDER = re.compile(r"[-\u2010-\u2015]*|n/?a|none", re.IGNORECASE)
# NUL padding, and the zero-width and direction marks of pasted text.
_INVISIBLE_CHARACTER = re.compile(r"[\0\u200b\u200e\u200f\u202a-\u202e\ufeff]")
_QUOTED_TEXT_LENGTH = 40


@dataclass(frozen=True)
class SheetRow:
    """A row with at least one non-empty cell. `row_number` is the one a spreadsheet shows."""

    row_number: int
    cells: list[str]
    struck_column_indexes: frozenset[int] = frozenset()

    def get_cell(self, index: int) -> str:
        return self.cells[index] if index < len(self.cells) else ""


def normalize_cell(text: str) -> str:
    """Compose accents, remove invisible characters and collapse the whitespace of each line."""
    lines = unicodedata.normalize("NFC", _INVISIBLE_CHARACTER.sub("", text)).splitlines()
    return "\n".join(filter(None, map(collapse_whitespace, lines)))


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def is_placeholder(text: str) -> bool:
    """Return whether `text` is empty or stands for an empty cell, such as "-" or "n/a"."""
    return _PLACEHOLDER.fullmatch(text) is not None


def extract_words(text: str) -> str:
    """Return the lowercase words of `text`, joined by single spaces, for alias matching."""
    return " ".join(re.findall(r"[^\W_]+", text.casefold()))


def truncate_text(text: str) -> str:
    """Shorten cell text to one line that a message or a preview row can show."""
    line = collapse_whitespace(text)
    return line if len(line) <= _QUOTED_TEXT_LENGTH else f"{line[:_QUOTED_TEXT_LENGTH]}…"
