"""Runs each AI call under one deadline, and maps its failures to API errors."""

import logging
from collections.abc import Callable
from pathlib import Path
from typing import TypeVar

from flask import current_app

from replydeck.ai.drafts import select_drafts
from replydeck.ai.provider import (
    AiProvider,
    Deadline,
    DraftRequest,
    ProviderError,
    ProviderNotConfiguredError,
    ProviderRefusalError,
    ProviderTimeoutError,
)
from replydeck.ai.retry import call_with_retry
from replydeck.errors import ApiError
from replydeck.extensions import db
from replydeck.settings import get_settings

logger = logging.getLogger(__name__)

ResultT = TypeVar("ResultT")


def generate_drafts(request: DraftRequest) -> list[str]:
    # Validation is part of the attempt, so that unusable drafts get the one retry.
    return _call_provider(
        lambda provider, deadline: select_drafts(
            provider.generate_drafts(request, deadline), request
        )
    )


def transcribe_audio(audio_path: Path) -> str:
    return _call_provider(
        lambda provider, deadline: provider.transcribe_audio(audio_path, deadline)
    )


def _call_provider(attempt: Callable[[AiProvider, Deadline], ResultT]) -> ResultT:
    # A call lasts seconds. Holding a connection for that long would exhaust the pool.
    db.session.close()
    deadline = Deadline(get_settings().ai.timeout_seconds)
    try:
        return call_with_retry(lambda: attempt(_get_provider(), deadline), deadline)
    except ProviderRefusalError as error:
        raise ApiError(422, "ai_refused", "The provider refused the request.") from error
    except ProviderError as error:
        logger.warning("ai_request_failed", extra={"reason": str(error)})
        raise _convert_error(error) from error


def _get_provider() -> AiProvider:
    provider: AiProvider | None = current_app.extensions["ai_provider"]
    if provider is None:
        raise ProviderNotConfiguredError("AI_BASE_URL is not set")
    return provider


def _convert_error(error: ProviderError) -> ApiError:
    # The provider's own status is never forwarded: the app reads 401 as an expired session.
    if isinstance(error, ProviderNotConfiguredError):
        return ApiError(503, "ai_not_configured", "No model is configured for this feature.")
    if isinstance(error, ProviderTimeoutError):
        return ApiError(504, "ai_failed", "The provider did not answer before the deadline.")
    return ApiError(502, "ai_failed", "The provider returned no usable result.")
