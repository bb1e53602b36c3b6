"""The scheduled jobs, in two running processes."""

import os

import pytest

from tests.support.accounts import age_sessions, create_login, sign_in
from tests.support.database import create_database
from tests.support.entries import create_entry
from tests.support.polling import wait_until
from tests.support.server import run_server
from tests.support.smtp import run_smtp_server


@pytest.fixture(scope="module")
def database(template_database):
    with create_database(template_database) as database:
        yield database


@pytest.fixture(scope="module")
def smtp_server():
    with run_smtp_server(hideSTARTTLS=True) as smtp_server:
        yield smtp_server


@pytest.fixture(scope="module")
def server(database, smtp_server):
    settings = {"SMTP_URL": f"smtp://{smtp_server.address}", "JOB_INTERVAL_SECONDS": "1"}
    with run_server(database, **settings) as server, run_server(database, **settings):
        yield server


def test_two_processes_mail_each_change_once(client, database, login, smtp_server):
    database.execute(
        "INSERT INTO notice_recipients VALUES (%s, 'educator@example.org', 0)", login.institution_id
    )

    def read_mail():
        return "".join(delivery.source for delivery in smtp_server.read_deliveries())

    create_entry(client, label="First")
    wait_until(read_mail)
    create_entry(client, label="Second")
    wait_until(lambda: "Second" in read_mail())

    assert read_mail().count("First") == 1


def test_only_expired_sessions_are_deleted(client, database, server):
    expired_login = create_login(database)
    sign_in(server, expired_login).close()
    age_sessions(database, expired_login, days=365)

    select_sessions = "SELECT FROM device_sessions WHERE institution_id = %s"
    wait_until(lambda: not database.execute(select_sessions, expired_login.institution_id))

    assert client.get("/phone-entries").status_code == 200


@pytest.mark.usefixtures("server")
def test_only_expired_sign_in_failures_are_deleted(database):
    database.execute(
        "INSERT INTO failed_sign_ins VALUES (gen_random_uuid(), 'recent', now()),"
        " (gen_random_uuid(), 'expired', now() - interval '16 minutes')"
    )

    select_keys = "SELECT throttle_key FROM failed_sign_ins"
    wait_until(lambda: ("expired",) not in database.execute(select_keys))

    assert database.execute(select_keys) == [("recent",)]


def test_expired_upload_is_deleted(client, server):
    client.post("/phone-entries/imports", files={"file": b"Name,Number\nLab,555 0100\n"})
    [upload_path] = server.upload_directory.iterdir()

    os.utime(upload_path, (0, 0))

    assert wait_until(lambda: not upload_path.exists())
