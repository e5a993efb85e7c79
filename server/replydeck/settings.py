"""Configuration, read from environment variables that have the upper-case field names."""

from typing import Annotated, Literal
from urllib.parse import urlsplit

from flask import current_app
from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    SecretStr,
    ValidationError,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from replydeck.ai.settings import AiSettings
from replydeck.schemas import RateLimit

HttpOrigin = Annotated[
    str, Field(pattern=r"^https?://[^/?#\s]+/?$"), AfterValidator(lambda url: url.rstrip("/"))
]
CertificateFingerprints = Annotated[
    list[Annotated[str, Field(pattern=r"^([0-9A-F]{2}:){31}[0-9A-F]{2}$")]],
    NoDecode,
    BeforeValidator(
        lambda value: value.upper().replace(",", " ").split() if isinstance(value, str) else value
    ),
]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)]
    database_pool_size: int = Field(default=10, ge=1)
    # Without Redis, tasks run inline, and rate limits and socket events are per process.
    redis_url: str | None = Field(default=None, repr=False)
    secret_key: SecretStr = Field(min_length=32)
    public_url: HttpOrigin
    trusted_proxy_count: int = Field(default=0, ge=0)
    android_certificate_fingerprints: CertificateFingerprints = []
    sign_in_email_rate_limit: RateLimit = "10 per 15 minutes"
    sign_in_address_rate_limit: RateLimit = "1000 per 15 minutes"
    max_templates_per_company: int = Field(default=200_000, ge=1)
    # A mail or deletion whose worker was killed starts again after about this many seconds.
    task_recovery_seconds: int = Field(default=120, ge=1)
    ai: AiSettings = Field(default_factory=AiSettings)


class MailSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    mail_server: str
    mail_sender: str
    mail_port: int = Field(default=587, ge=1, le=65535)
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_timeout_seconds: float = Field(default=15, gt=0)


class ProductionSettings(Settings, MailSettings):
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)

    @field_validator("public_url")
    @classmethod
    def require_https(cls, url: str) -> str:
        parts = urlsplit(url)
        if parts.scheme != "https" and parts.hostname not in ("localhost", "127.0.0.1"):
            raise ValueError("must use https, because sign-in links contain a token")
        return url


def load_production_settings() -> ProductionSettings:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        prefix = "AI_" if error.title == AiSettings.__name__ else ""
        lines = [
            f"  {prefix}{str(problem['loc'][0]).upper() if problem['loc'] else '*'}: "
            f"{'not set' if problem['type'] == 'missing' else problem['msg']}"
            for problem in error.errors()
        ]
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
