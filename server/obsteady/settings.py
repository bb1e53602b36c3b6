"""Configuration, read from environment variables."""

from pathlib import Path
from typing import Annotated

from pydantic import AnyUrl, EmailStr, Field, PositiveInt, SecretStr, UrlConstraints
from pydantic_settings import BaseSettings, SettingsConfigDict

SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class DatabaseSettings(BaseSettings):
    """The subset that the command line and the migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    token_secret: SecretStr = Field(min_length=32)
    upload_directory: Path = Path("uploads")
    smtp_url: SmtpUrl | None = Field(default=None, repr=False)
    mail_from: EmailStr | None = None
    job_interval_seconds: PositiveInt = 60
