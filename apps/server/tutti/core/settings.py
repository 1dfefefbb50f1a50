"""Settings from environment variables. docs/deployment.md describes them."""

from typing import Literal

from pydantic import Field, RedisDsn, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: SecretStr
    database_pool_size: int = Field(default=16, ge=1)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    public_url: str
    redis_url: str = Field(repr=False)
    redis_key_prefix: str = "tutti"

    api_host: str = "127.0.0.1"
    api_port: int = 8000
    trusted_proxies: str = ""
    metrics_host: str = "127.0.0.1"
    metrics_port: int | None = None

    smtp_host: str
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_from: str

    request_rate_per_ip: str = "1200/minute"
    sign_in_rate_per_ip: str = "30/hour"
    sign_in_rate_per_email: str = "5/15 minutes"
    crash_report_rate_per_ip: str = "20/hour"
    free_characters_per_ip: str = "200000/day"
    free_documents_per_ip: str = "20/day"
    failed_document_rate_per_user: str = "10/day"
    max_concurrent_text_jobs: int = 160
    max_sockets: int = 5_000
    max_sockets_per_ip: int = 100
    max_uploads_per_ip: int = 32

    @field_validator("redis_url")
    @classmethod
    def add_default_redis_port(cls, redis_url: str) -> str:
        """Spell out the port, which the `limits` package requires."""
        return str(RedisDsn(redis_url))

    @field_validator("public_url")
    @classmethod
    def remove_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")
