"""Response bodies of the OpenAI-compatible protocol, and what they mean."""

import json
import re
from typing import TypeVar

from pydantic import BaseModel, ValidationError

from replydeck.ai.provider import ProviderRefusalError, TransientProviderError

DRAFTS_RESPONSE_FORMAT = {
    "type": "json_schema",
    "json_schema": {
        "name": "drafts",
        "strict": True,
        "schema": {
            "type": "object",
            "properties": {"drafts": {"type": "array", "items": {"type": "string"}}},
            "required": ["drafts"],
            "additionalProperties": False,
        },
    },
}

REFUSAL_ERROR_CODES = {"content_filter", "content_policy_violation", "invalid_prompt"}

# Whisper's own default for `no_speech_threshold`.
NO_SPEECH_THRESHOLD = 0.6

# An unclosed block is reasoning that was cut off, and may quote the JSON of a discarded draft.
# The opening tag is missing where the model's chat template puts it in the prompt.
REASONING_PATTERN = re.compile(r"\A\s*(?:<think>.*?(?:</think>|\Z)|\w.*?</think>)", re.DOTALL)
# Requires a key, so that a `{{placeholder}}` in the prose before the JSON does not match.
OBJECT_START_PATTERN = re.compile(r'\{\s*"')
SOUND_ANNOTATION_PATTERN = re.compile(r"\[[^\[\]]*\]|\([^()]*\)")


class Message(BaseModel):
    content: str | None = None
    refusal: str | None = None


class Choice(BaseModel):
    message: Message = Message()
    finish_reason: str | None = None


class ChatCompletion(BaseModel):
    choices: list[Choice]


class DraftsOutput(BaseModel):
    drafts: list[str]


class Segment(BaseModel):
    no_speech_prob: float | None = None


class Transcription(BaseModel):
    text: str
    segments: list[Segment] | None = None


class ErrorDetail(BaseModel):
    code: str | int | None = None


class ErrorResponse(BaseModel):
    error: ErrorDetail


ModelT = TypeVar("ModelT", bound=BaseModel)


def parse_drafts(body: bytes) -> list[str]:
    choices = _parse_json(ChatCompletion, body).choices
    if not choices:
        raise TransientProviderError("chat completion has no choices")
    choice = choices[0]
    if choice.message.refusal or choice.finish_reason == "content_filter":
        raise ProviderRefusalError("chat completion was refused")
    return _parse_json(DraftsOutput, _extract_json_object(choice.message.content or "")).drafts


def parse_transcript(body: bytes) -> str:
    """Return the transcript, or an empty string if the response indicates no speech."""
    transcription = _parse_json(Transcription, body)
    probabilities = [segment.no_speech_prob or 0 for segment in transcription.segments or []]
    # Only a recording that is silent throughout is discarded: dropping one doubtful segment
    # could remove words that were spoken.
    if probabilities and min(probabilities) > NO_SPEECH_THRESHOLD:
        return ""
    spoken_text = SOUND_ANNOTATION_PATTERN.sub("", transcription.text)
    return transcription.text.strip() if any(map(str.isalnum, spoken_text)) else ""


def is_refusal_error(body: bytes) -> bool:
    try:
        return ErrorResponse.model_validate_json(body).error.code in REFUSAL_ERROR_CODES
    except ValidationError:
        return False


def _extract_json_object(content: str) -> str:
    """Return the JSON object in `content`, without a reasoning block, code fence or prose."""
    answer = REASONING_PATTERN.sub("", content)
    start = OBJECT_START_PATTERN.search(answer)
    if start is None:
        raise TransientProviderError("message content has no JSON object")
    try:
        # Models without structured output put raw line breaks inside strings.
        value, _ = json.JSONDecoder(strict=False).raw_decode(answer, start.start())
    except (ValueError, RecursionError):
        raise TransientProviderError("message content has no complete JSON object") from None
    return json.dumps(value)


def _parse_json(model: type[ModelT], document: str | bytes) -> ModelT:
    try:
        return model.model_validate_json(document)
    except ValidationError:
        # The validation error quotes its input, so it must not be chained.
        raise TransientProviderError(f"response is not a valid {model.__name__}") from None
