"""Uploaded files on disk. A file's name comes from the import's id, never from the client."""

from contextlib import suppress
from datetime import datetime
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os

_SUFFIX = ".upload"


async def save_upload(upload_directory: Path, import_id: UUID, content: bytes) -> None:
    await aiofiles.os.makedirs(upload_directory, mode=0o700, exist_ok=True)
    async with aiofiles.open(upload_directory / f"{import_id}{_SUFFIX}", "xb") as file:
        await file.write(content)


def delete_uploads_before(upload_directory: Path, cutoff: datetime) -> None:
    """Delete by modification time, which also removes a file whose record never committed."""
    for path in upload_directory.glob(f"*{_SUFFIX}"):
        # Another server process may delete the file first.
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < cutoff.timestamp():
                path.unlink()
