"""Configuration, read from environment variables."""

import re
from pathlib import Path
from typing import Annotated

from pydantic import (
    AnyUrl,
    EmailStr,
    Field,
    PositiveInt,
    SecretStr,
    UrlConstraints,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

HOST_PATTERN = r"(\[[^]]+\]|[^/?#@:,]*)(:[0-9]+)?"
DATABASE_URL_PATTERN = re.compile(
    rf"postgres(ql)?://([^/?#@]*@)?{HOST_PATTERN}(,{HOST_PATTERN})*([/?].*)?"
)

SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class DatabaseSettings(BaseSettings):
    """The subset that the command line and the migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)

    @field_validator("database_url")
    @classmethod
    def check_url_syntax(cls, database_url: str) -> str:
        # asyncpg would fail at each connection, with a part of the password in its message.
        if not DATABASE_URL_PATTERN.fullmatch(database_url):
            raise ValueError("must be a postgresql:// URL with a percent-encoded password")
        return database_url


class Settings(DatabaseSettings):
    token_secret: SecretStr = Field(min_length=32)
    upload_directory: Path = Path("uploads")
    smtp_url: SmtpUrl | None = Field(default=None, repr=False)
    mail_from: EmailStr | None = None
    job_interval_seconds: PositiveInt = 60
