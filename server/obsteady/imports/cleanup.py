"""Removal of expired imports, for the background job."""

import asyncio
from datetime import UTC, datetime
from pathlib import Path

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from obsteady.imports.models import IMPORT_LIFETIME, ImportRecord
from obsteady.imports.storage import delete_uploads_before


async def delete_expired_uploads(transaction: AsyncSession, upload_directory: Path) -> None:
    """Delete the records and the files of imports older than IMPORT_LIFETIME."""
    cutoff = datetime.now(UTC) - IMPORT_LIFETIME
    await transaction.execute(delete(ImportRecord).where(ImportRecord.created_at < cutoff))
    await asyncio.to_thread(delete_uploads_before, upload_directory, cutoff)
