import subprocess
import sys

import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError

from obsteady.main import create_app
from obsteady.settings import Settings
from tests.support.database import SERVER_DIRECTORY
from tests.support.polling import TIMEOUT_SECONDS
from tests.support.server import TOKEN_SECRET, find_free_port


@pytest.fixture(autouse=True)
def set_valid_environment(monkeypatch, tmp_path):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    monkeypatch.setenv("DATABASE_URL", "postgresql:///obsteady")
    monkeypatch.setenv("TOKEN_SECRET", TOKEN_SECRET)
    monkeypatch.setenv("UPLOAD_DIRECTORY", str(tmp_path))


def start_app():
    with TestClient(create_app()):
        pass


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", ""),
        ("DATABASE_URL", "sqlite:///obsteady.db"),
        ("DATABASE_URL", "postgresql://user:pass#word@localhost/obsteady"),
        ("DATABASE_URL", "postgresql://user:pass/word@localhost/obsteady"),
        ("TOKEN_SECRET", ""),
        ("TOKEN_SECRET", "changeme"),
        ("SMTP_URL", "https://localhost"),
        ("MAIL_FROM", "nobody"),
        ("JOB_INTERVAL_SECONDS", "0"),
    ],
)
def test_invalid_setting_prevents_the_start(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name.lower()):
        start_app()


def test_settings_error_omits_the_values(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "mysql://user:database-password@localhost/obsteady")

    with pytest.raises(ValidationError) as raised:
        start_app()

    assert "database-password" not in str(raised.value)


def test_empty_smtp_url_disables_mail(monkeypatch):
    monkeypatch.setenv("SMTP_URL", "")

    assert Settings().smtp_url is None


@pytest.mark.parametrize(
    "database_url",
    [
        "postgres://user:pass%23word@localhost:5432/obsteady?sslmode=require",
        "postgresql://user@/obsteady?host=/run/postgresql",
        "postgresql://[::1]:5432,localhost:5433/obsteady",
    ],
)
def test_valid_database_url_is_accepted(monkeypatch, database_url):
    monkeypatch.setenv("DATABASE_URL", database_url)

    assert Settings().database_url == database_url


def test_unusable_upload_directory_prevents_the_start(monkeypatch, tmp_path):
    (tmp_path / "file").touch()
    monkeypatch.setenv("UPLOAD_DIRECTORY", str(tmp_path / "file" / "uploads"))

    with pytest.raises(NotADirectoryError):
        start_app()


def test_missing_setting_stops_a_server_with_two_workers(monkeypatch):
    monkeypatch.delenv("TOKEN_SECRET")
    command = [sys.executable, "-m", "uvicorn", "--factory", "obsteady.main:create_app"]

    result = subprocess.run(
        [*command, "--workers", "2", "--port", str(find_free_port())],
        cwd=SERVER_DIRECTORY,
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )

    assert "failed to start" in result.stderr
    assert "token_secret" in result.stderr
