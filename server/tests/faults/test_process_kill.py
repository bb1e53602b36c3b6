from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

import httpx2

from tests.support.accounts import sign_in
from tests.support.entries import create_entry, list_entries
from tests.support.polling import wait_until
from tests.support.server import run_server

WRITER_COUNT = 8


def write_until_killed(database, login):
    """Return the entries that a server acknowledged before it received SIGKILL."""
    acknowledged_entries = []

    def create_entries(device):
        with suppress(httpx2.TransportError):
            while True:
                acknowledged_entries.append(create_entry(device))

    with ThreadPoolExecutor(WRITER_COUNT) as executor, run_server(database) as server:
        device = sign_in(server, login)
        writers = [executor.submit(create_entries, device) for _ in range(WRITER_COUNT)]
        wait_until(lambda: len(acknowledged_entries) >= 30)
        server.process.kill()
    for writer in writers:
        writer.result()
    return acknowledged_entries


def test_acknowledged_writes_survive_a_kill(client, database, login):
    acknowledged_entries = write_until_killed(database, login)

    stored_entries = list_entries(client)

    assert [entry for entry in acknowledged_entries if entry not in stored_entries] == []


def test_history_matches_the_entries_after_a_kill(database, login):
    write_until_killed(database, login)

    [(entry_ids, history_entry_ids)] = database.execute(
        "SELECT array(SELECT id::text FROM phone_entries WHERE institution_id = %s),"
        " array(SELECT entry_id::text FROM phone_entry_changes WHERE institution_id = %s)",
        login.institution_id,
        login.institution_id,
    )

    assert sorted(history_entry_ids) == sorted(entry_ids)
