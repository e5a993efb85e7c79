"""Runs each AI call under one deadline, records it, and maps its failures to API errors."""

import logging
import time
from collections.abc import Callable
from pathlib import Path
from typing import TypeVar
from uuid import UUID

from flask import current_app

from replydeck.ai.drafts import select_drafts
from replydeck.ai.models import AiRequest, AiRequestKind, AiRequestStatus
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


def generate_drafts(user_id: UUID, request: DraftRequest) -> list[str]:
    # Validation is part of the attempt, so that unusable drafts get the one retry.
    def attempt(provider: AiProvider, deadline: Deadline) -> list[str]:
        return select_drafts(provider.generate_drafts(request, deadline), request)

    return _call_provider(user_id, request.kind, attempt)


def transcribe_audio(user_id: UUID, audio_path: Path) -> str:
    def attempt(provider: AiProvider, deadline: Deadline) -> str:
        return provider.transcribe_audio(audio_path, deadline)

    return _call_provider(user_id, AiRequestKind.TRANSCRIBE, attempt)


def _call_provider(
    user_id: UUID, kind: AiRequestKind, attempt: Callable[[AiProvider, Deadline], ResultT]
) -> ResultT:
    # A call lasts seconds. Holding a connection for that long would exhaust the pool.
    db.session.close()
    started_at = time.monotonic()
    deadline = Deadline(get_settings().ai.timeout_seconds)
    status = AiRequestStatus.FAILED
    try:
        result = call_with_retry(lambda: attempt(_get_provider(), deadline), deadline)
    except ProviderRefusalError as error:
        status = AiRequestStatus.REFUSED
        raise ApiError(422, "ai_refused", "The provider refused the request.") from error
    except ProviderError as error:
        logger.warning("ai_request_failed", extra={"kind": kind.value, "reason": str(error)})
        raise _convert_error(error) from error
    else:
        status = AiRequestStatus.OK
        return result
    finally:
        latency_ms = round((time.monotonic() - started_at) * 1000)
        db.session.add(AiRequest(user_id=user_id, kind=kind, status=status, latency_ms=latency_ms))
        db.session.commit()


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
