"""The one interface between the server and a model provider."""

import time
from dataclasses import dataclass
from pathlib import Path
from typing import Protocol

from replydeck.accounts.models import EmojiRange, Tone
from replydeck.ai.models import AiRequestKind

# The `language` value that selects the language of the input text.
SOURCE_LANGUAGE = "auto"


@dataclass(frozen=True)
class Reference:
    """A company template that a reply may draw on."""

    title: str
    body: str


@dataclass(frozen=True)
class DraftRequest:
    kind: AiRequestKind
    text: str
    tone: Tone
    language: str
    emoji_range: EmojiRange
    instruction: str | None = None
    references: tuple[Reference, ...] = ()

    @property
    def keeps_source_emoji(self) -> bool:
        """The widest range puts no cap on a translation, whose emoji come from `text`."""
        return self.kind == AiRequestKind.TRANSLATE and self.emoji_range == EmojiRange.MANY


class Deadline:
    """The time limit shared by all attempts of one request."""

    def __init__(self, timeout_seconds: float) -> None:
        self._expires_at = time.monotonic() + timeout_seconds

    @property
    def remaining_seconds(self) -> float:
        return max(0.0, self._expires_at - time.monotonic())


class ProviderError(Exception):
    """A failed provider call. The message is logged, so it must never contain user text."""


class TransientProviderError(ProviderError):
    """A failure that a second attempt may not have."""

    def __init__(self, message: str, retry_after_seconds: float = 0) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class ProviderTimeoutError(ProviderError):
    """The deadline expired."""


class ProviderRefusalError(ProviderError):
    """The model or its moderation declined the request."""


class ProviderNotConfiguredError(ProviderError):
    """No model is configured for the requested feature."""


class AiProvider(Protocol):
    """Each method makes one attempt, and returns or raises `ProviderError` by `deadline`."""

    def generate_drafts(self, request: DraftRequest, deadline: Deadline) -> list[str]: ...

    def transcribe_audio(self, audio_path: Path, deadline: Deadline) -> str:
        """Return the transcript, or an empty string if the audio contains no speech."""
