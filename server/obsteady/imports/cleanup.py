"""Removal of old imports, which bounds the storage that an institution can use."""

import asyncio
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from obsteady.imports.models import ImportRecord
from obsteady.imports.storage import delete_upload, delete_uploads_before

IMPORT_LIFETIME = timedelta(hours=24)
MAXIMUM_IMPORT_COUNT = 20


async def delete_expired_uploads(transaction: AsyncSession, upload_directory: Path) -> None:
    """Delete the records and the files of imports older than IMPORT_LIFETIME."""
    cutoff = datetime.now(UTC) - IMPORT_LIFETIME
    await transaction.execute(delete(ImportRecord).where(ImportRecord.created_at < cutoff))
    await asyncio.to_thread(delete_uploads_before, upload_directory, cutoff)


async def delete_excess_uploads(
    transaction: AsyncSession, upload_directory: Path, institution_id: UUID
) -> None:
    """Delete the institution's imports except the MAXIMUM_IMPORT_COUNT newest ones."""
    excess_ids = (
        select(ImportRecord.id)
        .where(ImportRecord.institution_id == institution_id)
        .order_by(ImportRecord.created_at.desc())
        .offset(MAXIMUM_IMPORT_COUNT)
        .with_for_update(skip_locked=True)
    )
    statement = delete(ImportRecord).where(ImportRecord.id.in_(excess_ids))
    for import_id in await transaction.scalars(statement.returning(ImportRecord.id)):
        await asyncio.to_thread(delete_upload, upload_directory, import_id)
