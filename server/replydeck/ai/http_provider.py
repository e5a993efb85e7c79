"""`AiProvider` over the OpenAI-compatible HTTP protocol."""

from collections.abc import Mapping
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from datetime import UTC, datetime
from http import HTTPStatus
from pathlib import Path
from typing import TypeVar

import httpx
from werkzeug.http import parse_date

from replydeck.ai import protocol
from replydeck.ai.prompts import build_messages
from replydeck.ai.provider import (
    AiProvider,
    Deadline,
    DraftRequest,
    ProviderError,
    ProviderNotConfiguredError,
    ProviderRefusalError,
    ProviderTimeoutError,
    TransientProviderError,
)
from replydeck.ai.settings import AiSettings

MAX_CONCURRENT_CALLS = 1000
MAX_RESPONSE_BYTES = 1024 * 1024
CONNECT_TIMEOUT_SECONDS = 5
DEFAULT_RETRY_AFTER_SECONDS = 0.5

ValueT = TypeVar("ValueT")


def create_ai_provider(settings: AiSettings) -> AiProvider | None:
    return HttpAiProvider(settings) if settings.base_url else None


class HttpAiProvider:
    def __init__(self, settings: AiSettings) -> None:
        self._settings = settings
        api_key = settings.api_key
        self._client = httpx.Client(
            base_url=str(settings.base_url),
            headers={"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {},
            limits=httpx.Limits(max_connections=MAX_CONCURRENT_CALLS, max_keepalive_connections=20),
        )
        self._executor = ThreadPoolExecutor(MAX_CONCURRENT_CALLS)

    def generate_drafts(self, request: DraftRequest, deadline: Deadline) -> list[str]:
        defaults: dict[str, object] = {
            "model": self._settings.text_model,
            "messages": build_messages(request),
            "response_format": protocol.DRAFTS_RESPONSE_FORMAT,
            "store": False,
        }
        http_request = self._client.build_request(
            "POST",
            "chat/completions",
            json=_merge_fields(defaults, self._settings.text_request_fields),
            timeout=_create_timeout(deadline),
        )
        return protocol.parse_drafts(self._send_request(http_request, deadline))

    def transcribe_audio(self, audio_path: Path, deadline: Deadline) -> str:
        model = self._settings.transcription_model
        if model is None:
            raise ProviderNotConfiguredError("AI_TRANSCRIPTION_MODEL is not set")
        # Only verbose_json reports `no_speech_prob`, and only Whisper models accept that format.
        response_format = "verbose_json" if "whisper" in model.lower() else "json"
        defaults = {"model": model, "response_format": response_format}
        http_request = self._client.build_request(
            "POST",
            "audio/transcriptions",
            data=_merge_fields(defaults, self._settings.transcription_request_fields),
            files={"file": (audio_path.name, audio_path.read_bytes())},
            timeout=_create_timeout(deadline),
        )
        return protocol.parse_transcript(self._send_request(http_request, deadline))

    def _send_request(self, request: httpx.Request, deadline: Deadline) -> bytes:
        # An httpx timeout restarts with every read, so a response that trickles never triggers
        # it. Waiting on a worker enforces the deadline whatever the socket does.
        future = self._executor.submit(self._fetch_body, request, deadline)
        try:
            return future.result(deadline.remaining_seconds)
        except (TimeoutError, httpx.ReadTimeout, httpx.WriteTimeout):
            future.cancel()
            raise ProviderTimeoutError("no complete response before the deadline") from None
        except httpx.RequestError as error:
            raise TransientProviderError(f"request failed with {type(error).__name__}") from None

    def _fetch_body(self, request: httpx.Request, deadline: Deadline) -> bytes:
        body = bytearray()
        with closing(self._client.send(request, stream=True)) as response:
            for chunk in response.iter_bytes():
                body += chunk
                if deadline.remaining_seconds == 0:
                    raise TimeoutError
                if len(body) > MAX_RESPONSE_BYTES:
                    raise ProviderError(f"response exceeds {MAX_RESPONSE_BYTES} bytes")
        _check_status(response, bytes(body))
        return bytes(body)


def _merge_fields(
    defaults: Mapping[str, ValueT], overrides: Mapping[str, ValueT | None]
) -> dict[str, ValueT]:
    return {name: value for name, value in {**defaults, **overrides}.items() if value is not None}


def _create_timeout(deadline: Deadline) -> httpx.Timeout:
    # A shorter connect timeout leaves time to retry on another connection.
    return httpx.Timeout(deadline.remaining_seconds, connect=CONNECT_TIMEOUT_SECONDS)


def _check_status(response: httpx.Response, body: bytes) -> None:
    if response.is_success:
        return
    # Error bodies can quote the prompt or the API key, so only the status is reported.
    message = f"provider answered HTTP {response.status_code}"
    if response.status_code == HTTPStatus.BAD_REQUEST and protocol.is_refusal_error(body):
        raise ProviderRefusalError(message)
    if response.is_server_error or response.status_code in {
        HTTPStatus.REQUEST_TIMEOUT,
        HTTPStatus.TOO_MANY_REQUESTS,
    }:
        raise TransientProviderError(message, _parse_retry_after(response.headers))
    raise ProviderError(message)


def _parse_retry_after(headers: httpx.Headers) -> float:
    """Return the delay in seconds. `Retry-After` holds either seconds or an HTTP date."""
    value = headers.get("Retry-After", "")
    if value.isdecimal():
        return float(value)
    if retry_at := parse_date(value):
        return max(0.0, (retry_at - datetime.now(UTC)).total_seconds())
    return DEFAULT_RETRY_AFTER_SECONDS
