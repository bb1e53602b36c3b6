"""Failures of a whole import and of one row."""

from obsteady.errors import ApiError
from obsteady.imports.schemas import ImportRowError, ImportRowErrorCode


class RefusedFileError(ApiError):
    """The file cannot be imported. The message gives the user the cause and the fix."""

    status_code = 422
    code = "file_refused"


class AlreadyConfirmedError(ApiError):
    """The import was already confirmed with other replaceRowNumbers."""

    status_code = 409
    code = "already_confirmed"


class NotReplaceableError(ApiError):
    """replaceRowNumbers names a row whose status is not changed."""

    status_code = 422
    code = "not_replaceable"


class InvalidRowError(Exception):
    """One row cannot be imported. It appears in the preview and does not fail the request."""

    def __init__(self, code: ImportRowErrorCode, message: str) -> None:
        super().__init__(message)
        self.detail = ImportRowError(code=code, message=message)
