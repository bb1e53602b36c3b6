"""Paging through the change history, and restoring from it."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from obsteady.auth.sessions import Account
from obsteady.errors import NotFoundError
from obsteady.phone_entries.errors import NotRestorableError
from obsteady.phone_entries.models import ChangeRecord
from obsteady.phone_entries.schemas import (
    ChangeKind,
    HistoryPage,
    PhoneEntry,
    PhoneEntryChange,
    PhoneEntryValues,
)
from obsteady.phone_entries.service import add_entries, find_entry, lock_phone_book, replace_entries


async def get_history_page(
    connection: AsyncConnection, institution_id: UUID, cursor: int | None, limit: int
) -> HistoryPage:
    """Return up to `limit` changes with an id below `cursor`, newest first."""
    statement = (
        select(ChangeRecord.__table__)
        .where(ChangeRecord.institution_id == institution_id)
        .order_by(ChangeRecord.id.desc())
        .limit(limit + 1)
    )
    if cursor is not None:
        statement = statement.where(ChangeRecord.id < cursor)
    rows = (await connection.execute(statement)).all()
    changes = [PhoneEntryChange.model_validate(row) for row in rows[:limit]]
    return HistoryPage(changes=changes, next_cursor=changes[-1].id if len(rows) > limit else None)


async def restore_change(transaction: AsyncSession, account: Account, change_id: int) -> PhoneEntry:
    """Write the change's `before` values back. A deleted entry is appended under its old id."""
    change = await transaction.get(ChangeRecord, change_id)
    if change is None or change.institution_id != account.institution_id:
        raise NotFoundError(f"change {change_id} does not exist")
    if change.before is None:
        raise NotRestorableError(f"change {change_id} has no earlier values")

    await lock_phone_book(transaction, account.institution_id)
    current_entry = await find_entry(transaction, account, change.entry_id)
    write_entries = replace_entries if current_entry else add_entries
    values_by_id = {change.entry_id: PhoneEntryValues.model_validate(change.before)}
    [entry] = await write_entries(transaction, account, values_by_id, ChangeKind.RESTORE)
    return entry
