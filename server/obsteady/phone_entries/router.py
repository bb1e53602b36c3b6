from datetime import UTC, datetime
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Path, Query, Response

from obsteady.auth.dependencies import AUTHENTICATION_ERRORS, ClaimedSessionId, CurrentAccount
from obsteady.auth.sessions import authenticate_session
from obsteady.dependencies import AppDatabase, Transaction
from obsteady.errors import BODY_ERRORS, NotFoundError, ValidationFailedError, describe_errors
from obsteady.phone_entries import history, service
from obsteady.phone_entries.errors import EntryConflictError, EntryLimitError, NotRestorableError
from obsteady.phone_entries.schemas import (
    HistoryPage,
    PhoneEntry,
    PhoneEntryCreate,
    PhoneEntryList,
    PhoneEntryOrder,
    PhoneEntryUpdate,
)

MAXIMUM_CHANGE_ID = 2**53 - 1  # JavaScript's Number.MAX_SAFE_INTEGER
CONFLICT_RESPONSE: dict[int | str, dict[str, Any]] = {
    EntryConflictError.status_code: {"model": PhoneEntry, "description": EntryConflictError.__doc__}
}

EntryId = Annotated[UUID, Path(alias="id")]
ChangeId = Annotated[int, Path(alias="id", ge=1, le=MAXIMUM_CHANGE_ID)]

router = APIRouter(
    prefix="/phone-entries",
    tags=["phone-entries"],
    responses=describe_errors(*AUTHENTICATION_ERRORS),
)


@router.get("")
async def list_phone_entries(
    session_id: ClaimedSessionId, database: AppDatabase, response: Response
) -> PhoneEntryList:
    """Return the institution's entries in their saved order."""
    response.headers["Cache-Control"] = "no-store"
    # The most frequent request: one connection checkout serves both queries.
    async with database.connect() as connection:
        account = await authenticate_session(connection, session_id)
        entries = await service.list_entries(connection, account.institution_id)
    return PhoneEntryList(entries=entries, last_sync_at=datetime.now(UTC))


@router.post(
    "",
    status_code=201,
    responses=describe_errors(*BODY_ERRORS, EntryLimitError) | CONFLICT_RESPONSE,
)
async def create_phone_entry(
    values: PhoneEntryCreate, account: CurrentAccount, transaction: Transaction
) -> PhoneEntry:
    """Append an entry. Repeating the request returns the same entry."""
    return await service.create_entry(transaction, account, values)


# Declared before "/{id}", which would match this path.
@router.put("/order", status_code=204, responses=describe_errors(*BODY_ERRORS))
async def reorder_phone_entries(
    order: PhoneEntryOrder, account: CurrentAccount, transaction: Transaction
) -> None:
    """Save the order. Unknown ids are ignored, and omitted entries move to the end."""
    await service.reorder_entries(transaction, account, order.ids)


@router.put("/{id}", responses=describe_errors(*BODY_ERRORS, NotFoundError) | CONFLICT_RESPONSE)
async def update_phone_entry(
    entry_id: EntryId, values: PhoneEntryUpdate, account: CurrentAccount, transaction: Transaction
) -> PhoneEntry:
    """Replace an entry's values if updatedAt equals the stored one."""
    return await service.update_entry(transaction, account, entry_id, values)


@router.delete(
    "/{id}", status_code=204, responses=describe_errors(NotFoundError, ValidationFailedError)
)
async def delete_phone_entry(
    entry_id: EntryId, account: CurrentAccount, transaction: Transaction
) -> None:
    """Delete an entry. Its last values stay in the history."""
    await service.delete_entry(transaction, account, entry_id)


@router.get("/history", responses=describe_errors(ValidationFailedError))
async def list_history(
    account: CurrentAccount,
    database: AppDatabase,
    response: Response,
    cursor: Annotated[int | None, Query(ge=1, le=MAXIMUM_CHANGE_ID)] = None,
    limit: Annotated[int, Query(ge=1, le=100)] = 50,
) -> HistoryPage:
    """Return changes, newest first. Pass a page's nextCursor as cursor for the next page."""
    response.headers["Cache-Control"] = "no-store"
    async with database.connect() as connection:
        return await history.get_history_page(connection, account.institution_id, cursor, limit)


@router.post(
    "/history/{id}/restore",
    responses=describe_errors(
        NotFoundError, ValidationFailedError, NotRestorableError, EntryLimitError
    ),
)
async def restore_change(
    change_id: ChangeId, account: CurrentAccount, transaction: Transaction
) -> PhoneEntry:
    """Write back the values from before a change, and record that as a new change."""
    return await history.restore_change(transaction, account, change_id)
