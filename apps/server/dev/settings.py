"""Development defaults. Every one can be overridden by its environment variable."""

from pathlib import Path
from typing import Literal

from pydantic import SecretStr

from tutti.core.settings import Settings
from tutti.core.storage_settings import StorageSettings

UNREACHABLE_RATE = "1000000000/minute"


class DevSettings(Settings):
    database_url: SecretStr = SecretStr("mysql+pymysql://tutti:tutti@127.0.0.1:3306/tutti")
    redis_url: str = "redis://127.0.0.1:6379/0"
    redis_key_prefix: str = "tutti-dev"
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    public_url: str = "http://localhost:8000"

    smtp_host: str = "127.0.0.1"
    smtp_port: int = 8025
    smtp_security: Literal["starttls", "tls", "none"] = "none"
    mail_from: str = "Tutti <sign-in@tutti.example>"

    request_rate_per_ip: str = UNREACHABLE_RATE
    sign_in_rate_per_ip: str = UNREACHABLE_RATE
    sign_in_rate_per_email: str = UNREACHABLE_RATE
    crash_report_rate_per_ip: str = UNREACHABLE_RATE
    free_characters_per_ip: str = UNREACHABLE_RATE
    free_documents_per_ip: str = UNREACHABLE_RATE
    failed_document_rate_per_user: str = UNREACHABLE_RATE

    stub_port: int = 8010

    @property
    def stub_url(self) -> str:
        return f"http://127.0.0.1:{self.stub_port}"


class DevStorageSettings(StorageSettings):
    storage_directory: Path | None = Path(__file__).parents[1] / ".data" / "storage"
