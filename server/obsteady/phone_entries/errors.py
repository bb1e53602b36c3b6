from collections.abc import Sequence

from fastapi.responses import JSONResponse

from obsteady.errors import ApiError, FieldError
from obsteady.phone_entries.schemas import PhoneEntry


class EntryConflictError(ApiError):
    """The stored entry differs from what the request assumes. The body is the stored entry."""

    status_code = 409

    def __init__(self, stored_entry: PhoneEntry) -> None:
        super().__init__(f"entry {stored_entry.id} conflicts with the request")
        self.stored_entry = stored_entry

    def build_response(self, field_errors: Sequence[FieldError] = ()) -> JSONResponse:
        return JSONResponse(self.stored_entry.model_dump(mode="json"), self.status_code)


class EntryLimitError(ApiError):
    """The institution would have more than 1,000 entries."""

    status_code = 422
    code = "entry_limit_reached"


class NotRestorableError(ApiError):
    """The change created the entry, so it has no earlier values."""

    status_code = 422
    code = "not_restorable"
