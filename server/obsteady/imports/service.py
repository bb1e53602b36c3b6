"""Creation of a preview, and its confirmation."""

import asyncio
from collections.abc import Sequence
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from obsteady.auth.sessions import Account
from obsteady.database import Database
from obsteady.errors import NotFoundError
from obsteady.imports.classification import classify_rows
from obsteady.imports.cleanup import delete_excess_uploads
from obsteady.imports.errors import AlreadyConfirmedError, NotReplaceableError
from obsteady.imports.models import ImportRecord
from obsteady.imports.parser import parse_file
from obsteady.imports.schemas import ImportPreview, ImportResult, ImportRow, ImportRowStatus
from obsteady.imports.storage import save_upload
from obsteady.phone_entries.schemas import PhoneEntry, PhoneEntryValues
from obsteady.phone_entries.service import (
    add_entries,
    list_entries,
    lock_phone_book,
    replace_entries,
)


async def create_preview(
    database: Database, account: Account, upload_directory: Path, content: bytes
) -> ImportPreview:
    """Parse and store an upload. No database connection is held while the file is parsed."""
    parsed_file = await asyncio.to_thread(parse_file, content)
    async with database.connect() as connection:
        entries = await list_entries(connection, account.institution_id)
    preview = ImportPreview(
        id=uuid4(),
        rows=await asyncio.to_thread(classify_rows, parsed_file.rows, entries),
        ignored_columns=parsed_file.ignored_columns,
    )
    await save_upload(upload_directory, preview.id, content)
    async with database.begin() as transaction:
        transaction.add(
            ImportRecord(
                id=preview.id,
                institution_id=account.institution_id,
                preview=preview.model_dump(mode="json"),
            )
        )
        await delete_excess_uploads(transaction, upload_directory, account.institution_id)
    return preview


async def confirm_preview(
    transaction: AsyncSession, account: Account, import_id: UUID, replace_row_numbers: set[int]
) -> ImportResult:
    """Apply a preview once. A repeated call with the same selection returns the first result."""
    # Locking before the read lets a simultaneous confirmation see the first one's result.
    await lock_phone_book(transaction, account.institution_id)
    record = await transaction.get(ImportRecord, import_id, with_for_update=True)
    if record is None or record.institution_id != account.institution_id:
        raise NotFoundError(f"import {import_id} does not exist or has expired")
    if record.result is not None:
        if record.replace_row_numbers != sorted(replace_row_numbers):
            raise AlreadyConfirmedError(
                f"import {import_id} was confirmed with "
                f"replaceRowNumbers {record.replace_row_numbers}"
            )
        return ImportResult.model_validate(record.result)

    rows = ImportPreview.model_validate(record.preview).rows
    result = await _apply_rows(transaction, account, rows, replace_row_numbers)
    record.replace_row_numbers = sorted(replace_row_numbers)
    record.result = result.model_dump(mode="json")
    return result


async def _apply_rows(
    transaction: AsyncSession,
    account: Account,
    rows: Sequence[ImportRow],
    replace_row_numbers: set[int],
) -> ImportResult:
    changed_rows = _select_changed_rows(rows, replace_row_numbers)
    entries = await list_entries(transaction, account.institution_id)
    additions, addition_conflicts = _plan_additions(rows, entries)
    replacements, replacement_conflicts = _plan_replacements(changed_rows, entries)
    if additions:
        await add_entries(transaction, account, additions)
    if replacements:
        await replace_entries(transaction, account, replacements)
    return ImportResult(
        added_count=len(additions),
        replaced_count=len(replacements),
        skipped_count=len(rows) - len(additions) - len(replacements),
        conflict_row_numbers=sorted(addition_conflicts + replacement_conflicts),
    )


def _select_changed_rows(rows: Sequence[ImportRow], row_numbers: set[int]) -> list[ImportRow]:
    changed_rows = {row.row_number: row for row in rows if row.status is ImportRowStatus.CHANGED}
    if unknown_numbers := row_numbers - changed_rows.keys():
        raise NotReplaceableError(f"row {min(unknown_numbers)} does not have the status changed")
    return [changed_rows[row_number] for row_number in sorted(row_numbers)]


def _plan_additions(
    rows: Sequence[ImportRow], entries: Sequence[PhoneEntry]
) -> tuple[dict[UUID, PhoneEntryValues], list[int]]:
    """Return the rows that are still new, and the row numbers whose label is now taken."""
    new_rows = [row for row in rows if row.status is ImportRowStatus.NEW]
    additions: dict[UUID, PhoneEntryValues] = {}
    conflict_row_numbers = []
    for row in classify_rows(new_rows, entries):
        if row.status is ImportRowStatus.NEW and row.values:
            additions[uuid4()] = row.values
        elif row.status is not ImportRowStatus.DUPLICATE:
            conflict_row_numbers.append(row.row_number)
    return additions, conflict_row_numbers


def _plan_replacements(
    changed_rows: Sequence[ImportRow], entries: Sequence[PhoneEntry]
) -> tuple[dict[UUID, PhoneEntryValues], list[int]]:
    """Return the rows whose entry still has the previewed version, and the other row numbers."""
    versions = {(entry.id, entry.updated_at) for entry in entries}
    replacements: dict[UUID, PhoneEntryValues] = {}
    conflict_row_numbers = []
    for row in changed_rows:
        entry = row.stored_entry
        if entry and row.values and (entry.id, entry.updated_at) in versions:
            replacements[entry.id] = row.values
        else:
            conflict_row_numbers.append(row.row_number)
    return replacements, conflict_row_numbers
