from typing import Annotated, Self

from pydantic import AfterValidator, Field, PositiveFloat, PositiveInt, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from tutti.core.engine_names import EngineName

BaseUrl = Annotated[str, Field(pattern="^https?://"), AfterValidator(lambda url: url.rstrip("/"))]


class EngineSettings(BaseSettings):
    """Engine settings from the environment. An engine without its key is disabled."""

    model_config = SettingsConfigDict(
        env_ignore_empty=True, hide_input_in_errors=True, str_strip_whitespace=True, frozen=True
    )

    google_api_key: SecretStr | None = None
    google_base_url: BaseUrl = "https://translation.googleapis.com"
    google_max_concurrency: PositiveInt = 256

    azure_api_key: SecretStr | None = None
    azure_region: str | None = None
    azure_base_url: BaseUrl = "https://api.cognitive.microsofttranslator.com"
    azure_max_concurrency: PositiveInt = 64

    amazon_access_key_id: str = Field(default="", repr=False)
    amazon_secret_access_key: SecretStr | None = None
    amazon_region: str = "us-east-1"
    amazon_base_url: BaseUrl = "https://translate.{region}.amazonaws.com"
    amazon_max_concurrency: PositiveInt = 10

    gemini_api_key: SecretStr | None = None
    gemini_base_url: BaseUrl = "https://generativelanguage.googleapis.com"
    gemini_api_version: str = "v1beta"
    gemini_model: str = "gemini-3.5-flash-lite"
    gemini_combiner_model: str | None = None
    gemini_thinking_level: str = "MINIMAL"
    gemini_max_concurrency: PositiveInt = 768

    qianfan_api_key: SecretStr | None = None
    qianfan_base_url: BaseUrl = "https://qianfan.baidubce.com"
    qianfan_model: str = "ernie-5.1"
    qianfan_max_concurrency: PositiveInt = 64

    engine_timeout_seconds: PositiveFloat = 9.0
    engine_timeout_seconds_per_1000_characters: PositiveFloat = 8.0
    engine_grace_period_seconds: PositiveFloat = 3.0
    engine_retry_backoff_seconds: PositiveFloat = 0.25

    @model_validator(mode="after")
    def _validate_amazon_credentials(self) -> Self:
        if bool(self.amazon_access_key_id) != bool(self.amazon_secret_access_key):
            raise ValueError(
                "set both AMAZON_ACCESS_KEY_ID and AMAZON_SECRET_ACCESS_KEY, or neither"
            )
        return self

    def get_max_concurrency(self, engine_name: EngineName) -> int:
        max_concurrency: int = getattr(self, f"{engine_name}_max_concurrency")
        return max_concurrency

    def compute_timeout_seconds(self, character_count: int) -> float:
        """Return the time that an engine gets for a text, retries included."""
        extra_seconds = self.engine_timeout_seconds_per_1000_characters * character_count / 1000
        return self.engine_timeout_seconds + extra_seconds
