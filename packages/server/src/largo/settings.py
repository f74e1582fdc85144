"""Settings from the environment, or from `.env` in the repository root."""

from pathlib import Path
from typing import Literal, Self

from pydantic import (
    EmailStr,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
REPOSITORY_DIRECTORY = SERVER_DIRECTORY.parent.parent


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=REPOSITORY_DIRECTORY / ".env",
        env_file_encoding="utf-8-sig",
        extra="ignore",
        frozen=True,
        hide_input_in_errors=True,
    )

    database_url: str = "postgresql://localhost/largo"
    redis_url: str = "redis://localhost:6379/0"
    data_directory: Path = SERVER_DIRECTORY / "data"
    admin_token: SecretStr = SecretStr("")

    poll_interval_s: PositiveFloat = 2
    sweep_interval_s: PositiveFloat = 60

    max_body_bytes: PositiveInt = 2 * 2**20
    max_upload_bytes: PositiveInt = 4 * 2**30
    max_sockets: PositiveInt = 5000
    max_queued_requests: PositiveInt = 200
    requests_per_address_per_minute: PositiveInt = 3000
    records_per_address_per_hour: PositiveInt = 3000
    records_per_install_per_hour: PositiveInt = 120

    smtp_host: str = ""
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    sender_email: EmailStr | Literal[""] = ""
    operator_email: EmailStr | Literal[""] = ""

    @property
    def redis_prefix(self) -> str:
        """Starts every key, queue and channel name, so that several databases can share a Redis."""
        return f"largo:{make_url(self.database_url).database}:"

    @property
    def sources_directory(self) -> Path:
        """Holds one directory per upload or download. Several databases can share the parent."""
        return self.data_directory / str(make_url(self.database_url).database)

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, url: str) -> str:
        if not url.startswith(("postgresql://", "postgres://", "postgresql+psycopg://")):
            raise ValueError("the URL must start with postgresql://")
        if not make_url(url).database:
            raise ValueError("the URL must end with a database name")
        return url

    @field_validator("redis_url")
    @classmethod
    def validate_redis_url(cls, url: str) -> str:
        if not url.startswith(("redis://", "rediss://")):
            raise ValueError("the URL must start with redis:// or rediss://")
        return url

    @field_validator("data_directory")
    @classmethod
    def resolve_data_directory(cls, directory: Path) -> Path:
        return (REPOSITORY_DIRECTORY / directory.expanduser()).resolve()

    @model_validator(mode="after")
    def validate_mail_addresses(self) -> Self:
        if self.smtp_host and not (self.sender_email and self.operator_email):
            raise ValueError("SMTP_HOST requires SENDER_EMAIL and OPERATOR_EMAIL")
        return self
