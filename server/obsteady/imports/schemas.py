from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import ConfigDict, Field

from obsteady.phone_entries.schemas import PhoneEntry, PhoneEntryValues
from obsteady.schemas import ApiModel

ImportRowErrorCode = Literal[
    "missing_label",
    "invalid_label",
    "repeated_label",
    "missing_number",
    "digit_count",
    "digit_grouping",
    "invalid_character",
    "multiple_numbers",
    "extension_only",
    "scientific_notation",
    "converted_number",
    "invalid_extension",
    "invalid_internal_code",
    "value_without_header",
    "struck_through",
    "total_row",
]


class ImportRowStatus(StrEnum):
    NEW = "new"
    DUPLICATE = "duplicate"
    CHANGED = "changed"
    ERROR = "error"


class ImportRowError(ApiModel):
    code: ImportRowErrorCode
    message: str = Field(description="The cause and the fix, written for the user.")


class ImportRow(ApiModel):
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)

    row_number: int = Field(description="The row as a spreadsheet numbers it.")
    status: ImportRowStatus
    label: str = Field(description="The label cell, also for an error row. May be empty.")
    values: PhoneEntryValues | None = Field(
        default=None,
        description="Null for an error row. For a changed row, the entry after replacement.",
    )
    stored_entry: PhoneEntry | None = Field(
        default=None, description="The entry that a changed row replaces or a duplicate equals."
    )
    duplicate_of_row_number: int | None = Field(
        default=None, description="The earlier row of the file that a duplicate equals."
    )
    error: ImportRowError | None = None


class ImportPreview(ApiModel):
    id: UUID
    rows: list[ImportRow]
    ignored_columns: list[str] = Field(description="Headers of the columns that are not imported.")


class ImportConfirmation(ApiModel):
    replace_row_numbers: list[int] = Field(
        default_factory=list, description="The changed rows that replace their stored entries."
    )


class ImportResult(ApiModel):
    added_count: int
    replaced_count: int
    skipped_count: int = Field(description="All other rows, including the conflicts.")
    conflict_row_numbers: list[int] = Field(
        description="Rows left out because their entry was added, edited or deleted after the "
        "preview. The client tells the user, who can import the file again."
    )
