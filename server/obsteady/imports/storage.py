"""Uploaded files on disk. A file's name comes from the import's id, never from the client."""

from contextlib import suppress
from datetime import datetime
from pathlib import Path
from tempfile import TemporaryFile
from uuid import UUID

import aiofiles
import aiofiles.os

_SUFFIX = ".upload"


def prepare_upload_directory(upload_directory: Path) -> None:
    """Create the directory if it is missing. Raise OSError if it is not writable."""
    upload_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    TemporaryFile(dir=upload_directory).close()


async def save_upload(upload_directory: Path, import_id: UUID, content: bytes) -> None:
    # A cleaner of temporary files may have removed the directory since startup.
    await aiofiles.os.makedirs(upload_directory, mode=0o700, exist_ok=True)
    async with aiofiles.open(_build_path(upload_directory, import_id), "xb") as file:
        await file.write(content)


def delete_upload(upload_directory: Path, import_id: UUID) -> None:
    """Ignore a missing file: it may be on another host, which deletes it when it expires."""
    _build_path(upload_directory, import_id).unlink(missing_ok=True)


def delete_uploads_before(upload_directory: Path, cutoff: datetime) -> None:
    """Delete by modification time, which also removes a file whose record never committed."""
    for path in upload_directory.glob(f"*{_SUFFIX}"):
        # Another server process may delete the file first.
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < cutoff.timestamp():
                path.unlink()


def _build_path(upload_directory: Path, import_id: UUID) -> Path:
    return upload_directory / f"{import_id}{_SUFFIX}"
