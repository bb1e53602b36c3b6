import os
from concurrent.futures import ThreadPoolExecutor
from contextlib import aclosing

from obsteady.database import Database
from obsteady.imports.cleanup import delete_expired_uploads
from tests.imports.api import confirm_preview, create_preview
from tests.support.polling import wait_until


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


def test_keeps_only_the_20_newest_imports_of_an_institution(client, foreign_client, server):
    foreign_preview = create_preview(foreign_client, "Lab,555-0100")
    previews = [create_preview(client, "Lab,555-0100") for _ in range(21)]
    stored_ids = {path.stem for path in server.upload_directory.iterdir()}
    assert [preview["id"] in stored_ids for preview in previews] == [False] + [True] * 20
    assert confirm_preview(client, previews[0]).status_code == 404
    assert confirm_preview(foreign_client, foreign_preview).status_code == 200


def test_returns_404_for_an_import_that_expires_during_its_confirmation(client, database):
    preview = create_preview(client, "Lab,555-0100")
    deletion = "DELETE FROM phone_entry_imports WHERE id = %s"
    with ThreadPoolExecutor() as executor, database.hold_locks(deletion, preview["id"]):
        pending = executor.submit(confirm_preview, client, preview)
        wait_until(database.find_blocked_pids)
    assert pending.result().status_code == 404
