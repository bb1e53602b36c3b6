"""Reads and writes of an institution's entries.

Every write takes the phone book lock, records its history and queues one notification, all in the
caller's transaction.
"""

from collections.abc import Mapping, Sequence
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from obsteady.auth.models import Institution
from obsteady.auth.sessions import Account
from obsteady.errors import NotFoundError
from obsteady.events.channels import Channel, publish_event
from obsteady.phone_entries.errors import EntryConflictError, EntryLimitError
from obsteady.phone_entries.models import ChangeRecord, PhoneEntryRecord
from obsteady.phone_entries.schemas import (
    ChangeKind,
    PhoneEntry,
    PhoneEntryCreate,
    PhoneEntryUpdate,
    PhoneEntryValues,
)

MAXIMUM_ENTRY_COUNT = 1000

ENTRY_LIST_ADAPTER = TypeAdapter(list[PhoneEntry])
SELECT_ENTRIES = (
    select(PhoneEntryRecord.__table__)
    .where(PhoneEntryRecord.institution_id == bindparam("institution_id"))
    .order_by(PhoneEntryRecord.order)
)


async def lock_phone_book(transaction: AsyncSession, institution_id: UUID) -> None:
    """Serialize the institution's writes until the transaction ends. The lock is reentrant."""
    await transaction.execute(
        select(Institution.id)
        .where(Institution.id == institution_id)
        .with_for_update(key_share=True)
    )


async def list_entries(
    connection: AsyncConnection | AsyncSession, institution_id: UUID
) -> list[PhoneEntry]:
    result = await connection.execute(SELECT_ENTRIES, {"institution_id": institution_id})
    column_names = list(result.keys())
    return ENTRY_LIST_ADAPTER.validate_python(
        [dict(zip(column_names, row, strict=True)) for row in result.all()]
    )


async def add_entries(
    transaction: AsyncSession,
    account: Account,
    values_by_id: Mapping[UUID, PhoneEntryValues],
    kind: ChangeKind = ChangeKind.ADD,
) -> list[PhoneEntry]:
    """Append entries with unused ids, or raise EntryLimitError."""
    await lock_phone_book(transaction, account.institution_id)
    result = await transaction.execute(
        select(func.count(), func.coalesce(func.max(PhoneEntryRecord.order) + 1, 0)).where(
            PhoneEntryRecord.institution_id == account.institution_id
        )
    )
    entry_count, next_order = result.one()
    if entry_count + len(values_by_id) > MAXIMUM_ENTRY_COUNT:
        raise EntryLimitError(
            f"adding {len(values_by_id)} to {entry_count} entries "
            f"exceeds the limit of {MAXIMUM_ENTRY_COUNT}"
        )

    records = []
    for order, (entry_id, values) in enumerate(values_by_id.items(), start=next_order):
        record = PhoneEntryRecord(institution_id=account.institution_id, id=entry_id, order=order)
        _assign_values(record, account, values)
        _record_change(transaction, account, kind, entry_id, None, values)
        records.append(record)
    transaction.add_all(records)
    await _publish_change(transaction, account)
    return ENTRY_LIST_ADAPTER.validate_python(records)


async def replace_entries(
    transaction: AsyncSession,
    account: Account,
    values_by_id: Mapping[UUID, PhoneEntryValues],
    kind: ChangeKind = ChangeKind.EDIT,
) -> list[PhoneEntry]:
    """Overwrite existing entries without a conflict check, or raise NotFoundError."""
    await lock_phone_book(transaction, account.institution_id)
    records = await _get_records(transaction, account, list(values_by_id))
    for record in records:
        before = PhoneEntryValues.model_validate(record)
        after = values_by_id[record.id]
        _assign_values(record, account, after)
        if _dump_values(before) != _dump_values(after):
            _record_change(transaction, account, kind, record.id, before, after)
    await _publish_change(transaction, account)
    return ENTRY_LIST_ADAPTER.validate_python(records)


async def find_entry(
    transaction: AsyncSession, account: Account, entry_id: UUID
) -> PhoneEntry | None:
    record = await transaction.get(PhoneEntryRecord, (account.institution_id, entry_id))
    return PhoneEntry.model_validate(record) if record else None


async def create_entry(
    transaction: AsyncSession, account: Account, values: PhoneEntryCreate
) -> PhoneEntry:
    """Add an entry. A retry with the same id and values returns the stored entry."""
    await lock_phone_book(transaction, account.institution_id)
    entry = await find_entry(transaction, account, values.id)
    if entry is None:
        [entry] = await add_entries(transaction, account, {values.id: values})
    elif _dump_values(entry) != _dump_values(values):
        raise EntryConflictError(entry)
    return entry


async def update_entry(
    transaction: AsyncSession, account: Account, entry_id: UUID, values: PhoneEntryUpdate
) -> PhoneEntry:
    """Overwrite an entry if `values.updated_at` is still its version."""
    await lock_phone_book(transaction, account.institution_id)
    [record] = await _get_records(transaction, account, [entry_id])
    if record.updated_at != values.updated_at:
        raise EntryConflictError(PhoneEntry.model_validate(record))
    [entry] = await replace_entries(transaction, account, {entry_id: values})
    return entry


async def delete_entry(transaction: AsyncSession, account: Account, entry_id: UUID) -> None:
    await lock_phone_book(transaction, account.institution_id)
    [record] = await _get_records(transaction, account, [entry_id])
    before = PhoneEntryValues.model_validate(record)
    _record_change(transaction, account, ChangeKind.DELETE, entry_id, before, None)
    await transaction.delete(record)
    await _publish_change(transaction, account)


async def reorder_entries(
    transaction: AsyncSession, account: Account, entry_ids: Sequence[UUID]
) -> None:
    """Sort `entry_ids` first, ignoring unknown ids. Omitted entries keep their relative order."""
    await lock_phone_book(transaction, account.institution_id)
    records = await transaction.scalars(
        select(PhoneEntryRecord)
        .where(PhoneEntryRecord.institution_id == account.institution_id)
        .order_by(PhoneEntryRecord.order)
    )
    index_by_id = {entry_id: index for index, entry_id in enumerate(entry_ids)}
    sorted_records = sorted(records, key=lambda record: index_by_id.get(record.id, len(entry_ids)))
    for order, record in enumerate(sorted_records):
        record.order = order
    await _publish_change(transaction, account)


async def _get_records(
    transaction: AsyncSession, account: Account, entry_ids: Sequence[UUID]
) -> list[PhoneEntryRecord]:
    records = await transaction.scalars(
        select(PhoneEntryRecord).where(
            PhoneEntryRecord.institution_id == account.institution_id,
            PhoneEntryRecord.id.in_(entry_ids),
        )
    )
    record_by_id = {record.id: record for record in records}
    try:
        return [record_by_id[entry_id] for entry_id in entry_ids]
    except KeyError as error:
        raise NotFoundError(f"entry {error.args[0]} does not exist") from None


def _dump_values(values: PhoneEntryValues) -> dict[str, Any]:
    return values.model_dump(mode="json", by_alias=False, include={*PhoneEntryValues.model_fields})


def _assign_values(record: PhoneEntryRecord, account: Account, values: PhoneEntryValues) -> None:
    for name, value in _dump_values(values).items():
        setattr(record, name, value)
    record.updated_at = _get_next_version(record.updated_at)
    record.updated_by = account.username


def _get_next_version(previous: datetime | None) -> datetime:
    """Return the current time in whole milliseconds, and always later than `previous`."""
    now = datetime.now(UTC)
    now -= timedelta(microseconds=now.microsecond % 1000)
    return now if previous is None else max(now, previous + timedelta(milliseconds=1))


def _record_change(
    transaction: AsyncSession,
    account: Account,
    kind: ChangeKind,
    entry_id: UUID,
    before: PhoneEntryValues | None,
    after: PhoneEntryValues | None,
) -> None:
    transaction.add(
        ChangeRecord(
            institution_id=account.institution_id,
            entry_id=entry_id,
            changed_at=datetime.now(UTC),
            username=account.username,
            kind=kind,
            before=_dump_values(before) if before else None,
            after=_dump_values(after) if after else None,
        )
    )


async def _publish_change(transaction: AsyncSession, account: Account) -> None:
    await transaction.flush()
    await publish_event(transaction, Channel.PHONE_BOOK_CHANGED, account.institution_id)
