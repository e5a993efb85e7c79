"""The base model and the field types that schemas share."""

import re
from datetime import UTC, datetime
from typing import Annotated

from limits import parse_many
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
)
from pydantic.alias_generators import to_camel

_UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")
MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
_MAX_TIMESTAMP = datetime(9999, 1, 1, tzinfo=UTC)


class ApiModel(BaseModel):
    """Attributes are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        hide_input_in_errors=True,
    )


def _validate_text(value: str) -> str:
    if not value.strip():
        raise ValueError("must contain a non-whitespace character")
    if _UNSTORABLE_CHARACTER.search(value):
        raise ValueError("must not contain NUL or a lone surrogate")
    return value


def _convert_to_utc(value: datetime) -> datetime:
    if not MIN_TIMESTAMP <= value < _MAX_TIMESTAMP:
        raise ValueError("year must be between 1970 and 9998")
    return value.astimezone(UTC)


def _format_timestamp(value: datetime) -> str:
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def _validate_rate_limit(value: str) -> str:
    # Flask-Limiter only logs a limit that it cannot parse, and then enforces none.
    parse_many(value)
    return value


# Accepts non-blank text that PostgreSQL can store. It goes after the length constraints:
# `Annotated[str, Field(max_length=80), ValidText]`. Lengths count code points.
ValidText = AfterValidator(_validate_text)

InputTimestamp = Annotated[AwareDatetime, AfterValidator(_convert_to_utc)]

# The format of JavaScript's `toISOString`, so a value survives a round trip through `Date`.
Timestamp = Annotated[datetime, PlainSerializer(_format_timestamp, when_used="json")]

RateLimit = Annotated[str, AfterValidator(_validate_rate_limit)]

LanguageTag = Annotated[str, Field(max_length=35, pattern=r"^[A-Za-z]{2,8}(-[A-Za-z0-9]{1,8})*$")]
