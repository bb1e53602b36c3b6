from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, UploadFile

from obsteady.auth.dependencies import AUTHENTICATION_ERRORS, CurrentAccount
from obsteady.body_limit import MAXIMUM_FILE_BYTES, UPLOAD_PATH
from obsteady.dependencies import AppDatabase, AppSettings, Transaction
from obsteady.errors import BODY_ERRORS, BodyTooLargeError, NotFoundError, describe_errors
from obsteady.imports import service
from obsteady.imports.errors import AlreadyConfirmedError, NotReplaceableError, RefusedFileError
from obsteady.imports.schemas import ImportConfirmation, ImportPreview, ImportResult
from obsteady.phone_entries.errors import EntryLimitError

router = APIRouter(
    prefix=UPLOAD_PATH, tags=["imports"], responses=describe_errors(*AUTHENTICATION_ERRORS)
)


@router.post("", status_code=201, responses=describe_errors(*BODY_ERRORS, RefusedFileError))
async def create_import(
    file: UploadFile, account: CurrentAccount, database: AppDatabase, settings: AppSettings
) -> ImportPreview:
    """Store a CSV or XLSX file and return its preview. The phone book does not change."""
    content = await file.read()
    if len(content) > MAXIMUM_FILE_BYTES:
        raise BodyTooLargeError(
            "This file is larger than 2 MB. Copy only the phone list into a new file."
        )
    return await service.create_preview(database, account, settings.upload_directory, content)


@router.post(
    "/{id}/confirm",
    responses=describe_errors(
        *BODY_ERRORS, NotFoundError, AlreadyConfirmedError, NotReplaceableError, EntryLimitError
    ),
)
async def confirm_import(
    import_id: Annotated[UUID, Path(alias="id")],
    account: CurrentAccount,
    transaction: Transaction,
    confirmation: ImportConfirmation | None = None,
) -> ImportResult:
    """Add the new rows and replace the selected changed rows. A retry returns the same result."""
    replace_row_numbers = set(confirmation.replace_row_numbers if confirmation else ())
    return await service.confirm_preview(transaction, account, import_id, replace_row_numbers)
