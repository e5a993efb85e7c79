from typing import Self

from pydantic import Field, HttpUrl, JsonValue, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from replydeck.schemas import RateLimit


class AiSettings(BaseSettings):
    """The `AI_*` environment variables. Without `AI_BASE_URL` the AI features are disabled."""

    model_config = SettingsConfigDict(
        env_prefix="AI_", env_ignore_empty=True, hide_input_in_errors=True
    )

    base_url: HttpUrl | None = None
    api_key: SecretStr | None = None
    text_model: str | None = None
    transcription_model: str | None = None

    # Merged into each request body. A null value removes the field.
    text_request_fields: dict[str, JsonValue] = {}
    transcription_request_fields: dict[str, str | None] = {}

    # The app abandons a request at 20 s, so the server has to answer before that.
    timeout_seconds: float = Field(default=18, gt=0, lt=20)
    rate_limit: RateLimit = "30/minute"

    @model_validator(mode="after")
    def check_provider_is_complete(self) -> Self:
        if self.base_url and not self.text_model:
            raise ValueError("AI_TEXT_MODEL is required when AI_BASE_URL is set")
        if not self.base_url and (self.text_model or self.transcription_model):
            raise ValueError("AI_BASE_URL is required when a model name is set")
        return self
