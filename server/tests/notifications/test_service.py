import asyncio
import socket
from contextlib import aclosing
from uuid import uuid4

import pytest

from obsteady.database import Database
from obsteady.notifications.recipients import clear_notice_address, set_notice_address
from obsteady.notifications.service import send_pending_notices
from obsteady.settings import Settings
from tests.support.entries import create_entry, put_entry
from tests.support.polling import TIMEOUT_SECONDS
from tests.support.server import TOKEN_SECRET, find_free_port
from tests.support.smtp import run_smtp_server

REJECTED_ADDRESS = "rejected@example.org"


@pytest.fixture(scope="module")
def smtp_server():
    with run_smtp_server(hideSTARTTLS=True, rejectedRecipient=REJECTED_ADDRESS) as smtp_server:
        yield smtp_server


@pytest.fixture
async def app_database(database):
    database.execute("DELETE FROM notice_recipients")
    async with aclosing(Database(database.url)) as app_database:
        yield app_database


@pytest.fixture
def set_address(app_database):
    async def set_address(institution_id, address):
        async with app_database.begin() as transaction:
            await set_notice_address(transaction, institution_id, address)

    return set_address


@pytest.fixture
async def address(set_address, login):
    address = f"{uuid4().hex}@example.org"
    await set_address(login.institution_id, address)
    return address


@pytest.fixture
def run_job(app_database, database, smtp_server):
    """Return a function that runs the job later, and returns the newly delivered mail."""

    async def run_job(elapsed_seconds=61, **overrides):
        database.execute(
            "UPDATE phone_entry_changes SET changed_at = changed_at - make_interval(secs => %s)"
            " WHERE institution_id IN (SELECT institution_id FROM notice_recipients)",
            elapsed_seconds,
        )
        defaults = {"smtp_url": f"smtp://{smtp_server.address}", "mail_from": None}
        settings = Settings(
            database_url=database.url,
            token_secret=TOKEN_SECRET,
            job_interval_seconds=60,
            **defaults | overrides,
        )
        delivery_count = len(smtp_server.read_deliveries())
        await send_pending_notices(app_database, settings)
        return smtp_server.read_deliveries()[delivery_count:]

    return run_job


async def test_consecutive_changes_arrive_in_one_mail(address, client, run_job):
    put_entry(client, create_entry(client, label="Pédiatrie"), number="555 0199")

    [delivery] = await run_job()

    assert delivery.recipients == [address]
    assert "Old: Pédiatrie | 555 0100" in delivery.message.get_content()
    assert "New: Pédiatrie | 555 0199" in delivery.message.get_content()


async def test_recent_change_waits_for_further_changes(address, client, run_job):
    create_entry(client)

    assert await run_job(elapsed_seconds=0) == []


async def test_change_is_reported_once(address, client, run_job):
    create_entry(client)
    await run_job()

    assert await run_job() == []


async def test_notice_omits_another_institution(address, client, foreign_client, run_job):
    create_entry(client)
    create_entry(foreign_client, label="Foreign")

    [delivery] = await run_job()

    assert "Foreign" not in delivery.message.get_content()


async def test_first_address_receives_no_earlier_changes(client, login, run_job, set_address):
    create_entry(client)
    await set_address(login.institution_id, "educator@example.org")

    assert await run_job() == []


async def test_cleared_address_receives_nothing(address, app_database, client, login, run_job):
    create_entry(client)
    async with app_database.begin() as transaction:
        await clear_notice_address(transaction, login.institution_id)

    assert await run_job() == []


async def test_nothing_is_sent_without_smtp_url(address, client, run_job):
    create_entry(client)

    assert await run_job(smtp_url=None) == []


@pytest.mark.parametrize("mail_from", [None, "obsteady@example.org"])
async def test_sender_is_mail_from_or_else_the_recipient(address, client, run_job, mail_from):
    create_entry(client)

    [delivery] = await run_job(mail_from=mail_from)

    assert delivery.message["From"] == (mail_from or address)


async def test_notice_is_sent_after_a_mail_outage(address, client, run_job):
    create_entry(client)
    await run_job(smtp_url=f"smtp://127.0.0.1:{find_free_port()}")

    assert len(await run_job()) == 1


async def test_rejected_notice_goes_to_the_corrected_address(client, login, run_job, set_address):
    await set_address(login.institution_id, REJECTED_ADDRESS)
    create_entry(client)
    await run_job()
    await set_address(login.institution_id, "educator@example.org")

    [delivery] = await run_job()

    assert delivery.recipients == ["educator@example.org"]


async def test_rejected_notice_does_not_stop_others(
    address, client, foreign_client, run_job, set_address
):
    await set_address(create_entry(foreign_client)["institutionId"], REJECTED_ADDRESS)
    create_entry(foreign_client)
    create_entry(client)

    [delivery] = await run_job()

    assert delivery.recipients == [address]


async def test_simultaneous_jobs_send_one_mail(address, client, run_job, smtp_server):
    create_entry(client)

    await asyncio.gather(*(run_job() for _ in range(5)))

    assert [delivery.recipients for delivery in smtp_server.read_deliveries()].count([address]) == 1


async def test_unresponsive_mail_server_does_not_block_an_edit(address, client, run_job):
    entry = create_entry(client)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.settimeout(TIMEOUT_SECONDS)
        job = asyncio.create_task(run_job(smtp_url=f"smtp://127.0.0.1:{listener.getsockname()[1]}"))
        connection, _ = await asyncio.to_thread(listener.accept)
        with connection:
            response = put_entry(client, entry, label="Lab")
    await job

    assert response.status_code == 200
