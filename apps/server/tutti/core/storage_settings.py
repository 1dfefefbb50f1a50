from pathlib import Path
from typing import Self

from pydantic import BaseModel, HttpUrl, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class S3Settings(BaseModel):
    """Endpoint and credentials are required, so that no default credential chain is used."""

    endpoint_url: HttpUrl
    bucket: str
    access_key_id: str
    secret_access_key: SecretStr
    region: str = "us-east-1"


class StorageSettings(BaseSettings):
    """Reads STORAGE_DIRECTORY, or S3_ENDPOINT_URL and the other S3_ variables."""

    model_config = SettingsConfigDict(
        env_ignore_empty=True,
        env_nested_delimiter="_",
        env_nested_max_split=1,
        hide_input_in_errors=True,
    )

    storage_directory: Path | None = None
    s3: S3Settings | None = None

    @model_validator(mode="after")
    def _require_backend(self) -> Self:
        self.get_backend()
        return self

    def get_backend(self) -> S3Settings | Path:
        """Return the S3 settings if they are set, else storage_directory."""
        backend = self.s3 or self.storage_directory
        if backend is None:
            raise ValueError("either STORAGE_DIRECTORY or the S3_ variables must be set")
        return backend
