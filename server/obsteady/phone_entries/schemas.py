import re
from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, StringConstraints, ValidationInfo, field_validator

from obsteady.schemas import SINGLE_LINE, ApiModel

NUMBER_SEPARATOR_PATTERN = re.compile(r"[ ()-]")
NUMBER_PATTERN = re.compile(r"\+?[0-9]{3,20}")

Label = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=40), SINGLE_LINE
]
# Pydantic's regular expression engine does not match `$` before a final newline.
Extension = Annotated[str, StringConstraints(pattern=r"^[0-9]{1,8}$")]
InternalCode = Annotated[str, StringConstraints(pattern=r"^[0-9*#]{1,10}$")]
ChecklistId = Annotated[str, StringConstraints(min_length=1, max_length=64), SINGLE_LINE]


class PhoneCategory(StrEnum):
    BLOOD_BANK = "blood_bank"
    MTP = "mtp"
    CODE_TEAM = "code_team"
    LAB = "lab"
    PHARMACY = "pharmacy"
    OTHER = "other"


class PhoneEntryValues(ApiModel):
    """The fields of an entry that users edit, as stored."""

    label: str
    internal_code: str | None
    number: str
    extension: str | None
    category: PhoneCategory
    linked_checklist_ids: list[str]


class PhoneEntryInput(PhoneEntryValues):
    """The same fields, validated. A validator sees only the fields declared before its own."""

    label: Label
    internal_code: InternalCode | None = None
    number: str = Field(
        max_length=64,
        description="3-20 digits with an optional leading +, after removing spaces, dashes and "
        "parentheses. May be empty if internalCode is set.",
    )
    extension: Extension | None = None
    linked_checklist_ids: list[ChecklistId] = Field(default_factory=list, max_length=100)

    @field_validator("number")
    @classmethod
    def check_number(cls, number: str, info: ValidationInfo) -> str:
        if number == "" and info.data.get("internal_code"):
            return number
        if not NUMBER_PATTERN.fullmatch(NUMBER_SEPARATOR_PATTERN.sub("", number)):
            raise ValueError("number must have 3-20 digits and an optional leading '+'")
        return number

    @field_validator("extension")
    @classmethod
    def check_extension(cls, extension: str | None, info: ValidationInfo) -> str | None:
        if extension is not None and info.data.get("number") == "":
            raise ValueError("extension must be null when number is empty")
        return extension


class PhoneEntryCreate(PhoneEntryInput):
    """A new entry. The client supplies the id, which makes a retry idempotent."""

    id: UUID


class PhoneEntryUpdate(PhoneEntryInput):
    """New values, with the updatedAt of the version that they are based on."""

    updated_at: AwareDatetime


class PhoneEntryOrder(ApiModel):
    ids: list[UUID]


class PhoneEntry(PhoneEntryValues):
    """A stored entry."""

    id: UUID
    institution_id: UUID
    order: int
    updated_at: datetime
    updated_by: str


class PhoneEntryList(ApiModel):
    entries: list[PhoneEntry]
    last_sync_at: datetime


class ChangeKind(StrEnum):
    ADD = "add"
    EDIT = "edit"
    DELETE = "delete"
    RESTORE = "restore"


class PhoneEntryChange(ApiModel):
    id: int
    entry_id: UUID
    changed_at: datetime
    username: str
    kind: ChangeKind
    before: PhoneEntryValues | None = Field(description="Null if the entry did not exist.")
    after: PhoneEntryValues | None = Field(description="Null for a deletion.")


class HistoryPage(ApiModel):
    changes: list[PhoneEntryChange]
    next_cursor: int | None = Field(description="Null on the last page.")
