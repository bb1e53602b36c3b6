import os
from contextlib import aclosing

from obsteady.database import Database
from obsteady.imports.cleanup import delete_expired_uploads
from tests.imports.api import confirm_preview, create_preview


async def run_cleanup(database, upload_directory):
    async with aclosing(Database(database.url)) as pool, pool.begin() as transaction:
        await delete_expired_uploads(transaction, upload_directory)


def create_aged_preview(client, server, age_hours):
    preview = create_preview(client, "Lab,555-0100")
    [(created_at,)] = server.database.execute(
        "UPDATE phone_entry_imports SET created_at = now() - make_interval(hours => %s)"
        " WHERE id = %s RETURNING created_at",
        age_hours,
        preview["id"],
    )
    path = server.upload_directory / f"{preview['id']}.upload"
    os.utime(path, (created_at.timestamp(), created_at.timestamp()))
    return preview, path


async def test_deletes_an_import_after_24_hours(client, server, database):
    preview, path = create_aged_preview(client, server, 25)
    await run_cleanup(database, server.upload_directory)
    assert not path.exists()
    assert confirm_preview(client, preview).status_code == 404


async def test_keeps_an_import_for_24_hours(client, server, database):
    preview, path = create_aged_preview(client, server, 23)
    await run_cleanup(database, server.upload_directory)
    assert path.exists()
    assert confirm_preview(client, preview).status_code == 200


async def test_keeps_other_files_in_the_upload_directory(database, tmp_path):
    path = tmp_path / "notes.txt"
    path.touch()
    os.utime(path, (0, 0))
    await run_cleanup(database, tmp_path)
    assert path.exists()
