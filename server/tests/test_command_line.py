import json
from io import StringIO
from uuid import uuid4

import pytest

from obsteady.__main__ import main
from tests.support.database import TemporaryDatabase
from tests.support.sockets import receive_close_code, subscribe


@pytest.fixture
def run_command(database, monkeypatch, capsys):
    """Return a function that runs a command and returns its exit value and its output."""
    monkeypatch.setenv("DATABASE_URL", database.url)
    monkeypatch.delenv("TOKEN_SECRET", raising=False)

    def run_main(*arguments, stdin=""):
        monkeypatch.setattr("sys.argv", ["obsteady", *arguments])
        monkeypatch.setattr("sys.stdin", StringIO(stdin))
        with pytest.raises(SystemExit) as raised:
            main()
        return raised.value.code, capsys.readouterr().out

    return run_main


@pytest.fixture
def create_institution(run_command):
    def run_create_command(username, password="new password"):
        arguments = ["--name", "St. Mary", "--username", username, "--password-stdin"]
        return run_command("create-institution", *arguments, stdin=f"{password}\r\n")

    return run_create_command


@pytest.fixture
def reset_password(run_command, login):
    def run_reset_command():
        arguments = ["--username", login.username, "--password-stdin"]
        run_command("reset-password", *arguments, stdin="new password\n")

    return run_reset_command


def test_created_institution_can_sign_in(anonymous_client, create_institution):
    username = f"unit-{uuid4().hex}"
    create_institution(username.upper())

    credentials = {"username": username, "password": "new password"}
    response = anonymous_client.post("/auth/login", json=credentials)

    assert response.json()["institution"]["name"] == "St. Mary"


def test_create_refuses_a_username_in_use(create_institution, login):
    error, _ = create_institution(login.username.upper())

    assert error == f"Error: username '{login.username}' already exists"


@pytest.mark.parametrize(
    ("password", "expected_text"), [("short", "at least 8"), ("é" * 37, "at most 72 bytes")]
)
def test_create_refuses_an_invalid_password(create_institution, password, expected_text):
    error, _ = create_institution("unit", password)

    assert expected_text in error
    assert password not in error


def test_reset_replaces_the_password(anonymous_client, login, reset_password):
    reset_password()

    old_response = anonymous_client.post("/auth/login", json=login.credentials)
    new_credentials = login.credentials | {"password": "new password"}
    new_response = anonymous_client.post("/auth/login", json=new_credentials)

    assert (old_response.status_code, new_response.status_code) == (401, 200)


def test_reset_revokes_the_sessions(client, reset_password):
    reset_password()

    assert client.get("/phone-entries").status_code == 401


def test_revoke_signs_out_only_that_institution(client, foreign_client, login, run_command):
    run_command("revoke-sessions", "--username", login.username)

    assert client.get("/phone-entries").status_code == 401
    assert foreign_client.get("/phone-entries").status_code == 200


def test_revoke_closes_sockets(client, login, run_command, server):
    with subscribe(server, client) as websocket:
        run_command("revoke-sessions", "--username", login.username)

        assert receive_close_code(websocket) == 4401


def test_unknown_username_is_an_error(run_command):
    error, _ = run_command("revoke-sessions", "--username", "unknown")

    assert error == "Error: no institution has username 'unknown'"


def test_list_shows_the_notice_address(login, run_command):
    run_command("set-notice-address", "--username", login.username, "--address", "a@example.org")

    _, output = run_command("list-institutions")

    assert f"{login.username}\tGeneral Hospital\ta@example.org" in output.splitlines()


def test_clear_removes_the_notice_address(login, run_command):
    run_command("set-notice-address", "--username", login.username, "--address", "a@example.org")
    run_command("clear-notice-address", "--username", login.username)

    _, output = run_command("list-institutions")

    assert f"{login.username}\tGeneral Hospital\t-" in output.splitlines()


@pytest.mark.parametrize("address", ["nobody", "a@example.org\r\nBcc: b@example.org"])
def test_invalid_notice_address_is_an_error(login, run_command, address):
    error, _ = run_command("set-notice-address", "--username", login.username, "--address", address)

    assert "not a valid email address" in error


def test_missing_database_is_an_error(monkeypatch, run_command):
    monkeypatch.setenv("DATABASE_URL", TemporaryDatabase("obsteady_test_missing").url)

    error, _ = run_command("list-institutions")

    assert error.startswith("Error: cannot connect to the database")


def test_database_url_may_have_an_sslmode(database, monkeypatch, run_command):
    separator = "&" if "?" in database.url else "?"
    monkeypatch.setenv("DATABASE_URL", f"{database.url}{separator}sslmode=prefer")

    assert run_command("list-institutions")[0] == 0


def test_export_openapi_needs_no_settings(monkeypatch, run_command, tmp_path):
    monkeypatch.delenv("DATABASE_URL")

    run_command("export-openapi", "--output", str(tmp_path / "openapi.json"))

    assert "/auth/login" in json.loads((tmp_path / "openapi.json").read_text())["paths"]
