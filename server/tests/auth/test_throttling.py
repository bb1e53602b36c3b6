from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest

from tests.support.accounts import create_login
from tests.support.concurrency import run_concurrently
from tests.support.entries import create_entry, list_entries
from tests.support.polling import wait_until


def send_wrong_password(client, username):
    return client.post("/auth/login", json={"username": username, "password": "incorrect"})


def send_login(client, login, **options):
    return client.post("/auth/login", json=login.credentials, **options)


@pytest.fixture
def throttled_login(client, second_client, login):
    """A login with 10 failures, half of them on each process and in another letter case."""
    for _ in range(5):
        assert send_wrong_password(client, login.username).status_code == 401
        assert send_wrong_password(second_client, login.username.upper()).status_code == 401
    return login


def test_correct_password_gets_429_after_10_failures(client, throttled_login):
    response = send_login(client, throttled_login)

    assert (response.status_code, response.json()["code"]) == (429, "sign_in_throttled")
    assert 0 < int(response.headers["Retry-After"]) <= 900


def test_throttling_ends_after_15_minutes(client, database, throttled_login):
    database.execute("UPDATE failed_sign_ins SET attempted_at = attempted_at - interval '15 min'")

    assert send_login(client, throttled_login).status_code == 200


def test_throttling_does_not_apply_to_another_client_address(client, throttled_login):
    response = send_login(client, throttled_login, headers={"X-Forwarded-For": "192.0.2.7"})

    assert response.status_code == 200


@pytest.mark.usefixtures("throttled_login")
def test_throttling_does_not_apply_to_another_username(client, database):
    assert send_login(client, create_login(database)).status_code == 200


@pytest.mark.usefixtures("throttled_login")
def test_throttling_does_not_apply_to_a_signed_in_device(client):
    assert client.get("/phone-entries").status_code == 200


def test_successful_sign_ins_are_not_counted(client, login):
    assert {send_login(client, login).status_code for _ in range(12)} == {200}


def test_burst_on_two_processes_gets_exactly_10_guesses(client, second_client, login):
    responses = run_concurrently(
        [partial(send_wrong_password, device, login.username) for device in (client, second_client)]
        * 30
    )

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 50}


def test_queued_sign_ins_do_not_block_signed_in_devices(client, database, login):
    # The lock stalls each sign-in for as long as the test needs.
    with ThreadPoolExecutor(30) as executor, database.hold_locks("LOCK TABLE failed_sign_ins"):
        attempts = [executor.submit(send_wrong_password, client, login.username) for _ in range(30)]
        wait_until(database.find_blocked_pids)

        entries = [create_entry(client) for _ in range(10)]

        assert list_entries(client) == entries
        assert not any(attempt.done() for attempt in attempts)
