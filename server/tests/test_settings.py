import pytest
from pydantic import ValidationError

from obsteady.main import create_app
from obsteady.settings import Settings
from tests.support.server import TOKEN_SECRET


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    monkeypatch.setenv("DATABASE_URL", "postgresql:///obsteady")
    monkeypatch.setenv("TOKEN_SECRET", TOKEN_SECRET)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", ""),
        ("DATABASE_URL", "sqlite:///obsteady.db"),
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
        create_app()


def test_settings_error_omits_the_values(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "mysql://user:database-password@localhost/obsteady")

    with pytest.raises(ValidationError) as raised:
        create_app()

    assert "database-password" not in str(raised.value)


def test_empty_smtp_url_disables_mail(monkeypatch):
    monkeypatch.setenv("SMTP_URL", "")

    assert Settings().smtp_url is None
