from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.polling import wait_until


def test_sign_in_returns_the_institution(anonymous_client, login):
    response = anonymous_client.post("/auth/login", json=login.credentials)

    assert response.json()["institution"] == {
        "id": login.institution_id,
        "name": "General Hospital",
    }


def test_username_ignores_case_and_outer_spaces(anonymous_client, login):
    credentials = login.credentials | {"username": f" {login.username.upper()} "}

    assert anonymous_client.post("/auth/login", json=credentials).status_code == 200


@pytest.mark.parametrize(
    "overrides",
    [
        {"username": "unknown"},
        {"password": "incorrect"},
        {"password": ""},
        {"password": "a\x00b"},
        {"password": "é" * 37},
    ],
    ids=["unknown username", "wrong password", "empty", "NUL", "over 72 bytes"],
)
def test_wrong_credentials_get_the_same_401(anonymous_client, login, overrides):
    response = anonymous_client.post("/auth/login", json=login.credentials | overrides)

    assert response.status_code == 401
    assert response.json() == {
        "code": "invalid_credentials",
        "message": "username or password is incorrect",
        "fieldErrors": [],
    }


def test_validation_error_does_not_echo_the_password(anonymous_client, login):
    response = anonymous_client.post("/auth/login", json={"password": login.password})

    assert response.status_code == 422
    assert login.password not in response.text


def test_password_reset_during_sign_in_refuses_the_old_password(anonymous_client, database, login):
    reset = "UPDATE institutions SET password_hash = 'new' WHERE id = %s"
    with ThreadPoolExecutor() as executor, database.hold_locks(reset, login.institution_id):
        pending = executor.submit(anonymous_client.post, "/auth/login", json=login.credentials)
        wait_until(database.find_blocked_pids)

    assert pending.result().status_code == 401
