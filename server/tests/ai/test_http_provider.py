import pytest

from replydeck.ai.provider import (
    Deadline,
    ProviderError,
    ProviderNotConfiguredError,
    ProviderRefusalError,
    ProviderTimeoutError,
    TransientProviderError,
)
from tests.ai.builders import build_draft_request, build_m4a
from tests.ai.provider_server import build_completion, build_drafts_completion, build_error


@pytest.fixture
def generate_drafts(create_http_provider):
    def generate(timeout_seconds=60, **settings):
        provider = create_http_provider(**settings)
        return provider.generate_drafts(build_draft_request(), Deadline(timeout_seconds))

    return generate


@pytest.fixture
def transcribe_audio(create_http_provider, tmp_path):
    def transcribe(**settings):
        audio_path = tmp_path / "audio.m4a"
        audio_path.write_bytes(build_m4a())
        return create_http_provider(**settings).transcribe_audio(audio_path, Deadline(60))

    return transcribe


def test_the_chat_request_has_only_portable_fields(provider_server, generate_drafts):
    provider_server.enqueue_response(build_drafts_completion("Hello"))

    generate_drafts()

    [request] = provider_server.requests
    assert request.path == "/v1/chat/completions"
    assert request.json.keys() == {"model", "messages", "response_format", "store"}
    assert request.json["model"] == "text-model"
    assert request.json["store"] is False
    assert request.json["response_format"]["json_schema"]["strict"] is True


@pytest.mark.parametrize(("api_key", "expected"), [("key", "Bearer key"), (None, None)])
def test_the_api_key_is_a_bearer_token(provider_server, generate_drafts, api_key, expected):
    provider_server.enqueue_response(build_drafts_completion("Hello"))
    generate_drafts(api_key=api_key)
    assert provider_server.requests[0].headers.get("Authorization") == expected


def test_a_setting_adds_and_removes_request_fields(provider_server, generate_drafts):
    provider_server.enqueue_response(build_drafts_completion("Hello"))

    generate_drafts(text_request_fields={"store": None, "max_tokens": 900})

    assert "store" not in provider_server.requests[0].json
    assert provider_server.requests[0].json["max_tokens"] == 900


@pytest.mark.parametrize(
    "content",
    [
        '{"drafts": ["Hi\\n{{name}}"]}',
        '```json\n{"drafts": ["Hi\\n{{name}}"]}\n```',
        '<think>Maybe {"drafts": ["No"]}</think>\n{"drafts": ["Hi\\n{{name}}"]}',
        'Here you go:\n{"drafts": ["Hi\\n{{name}}"]}\nFill in {{name}}.',
        '{"drafts": ["Hi\n{{name}}"]}',
        'Maybe {"drafts": ["No"]}</think>\n{"drafts": ["Hi\\n{{name}}"]}',
        'I kept {{name}}:\n{"drafts": ["Hi\\n{{name}}"]}',
    ],
    ids=["plain", "code_fence", "reasoning", "prose", "raw_line_break", "no_open_tag", "braces"],
)
def test_only_the_drafts_are_read_from_the_content(provider_server, generate_drafts, content):
    provider_server.enqueue_response(build_completion(content))
    assert generate_drafts() == ["Hi\n{{name}}"]


@pytest.mark.parametrize(
    "body",
    [
        build_completion('{"drafts": ["Hello", "Good mor', finish_reason="length"),
        build_completion('<think>Maybe {"drafts": ["No"]}', finish_reason="length"),
        build_completion(None),
        build_completion('{"drafts": [{"text": "Hello"}]}'),
        build_completion('{"drafts": ["\\ud83d"]}'),
        build_completion('{"drafts": ' + "[" * 100_000),
        {"choices": []},
        "<html>Sign in to the proxy</html>",
    ],
    ids=["truncated", "cut_reasoning", "null", "wrong_type", "surrogate", "deep", "empty", "html"],
)
def test_malformed_output_is_a_transient_error(provider_server, generate_drafts, body):
    provider_server.enqueue_response(body)
    with pytest.raises(TransientProviderError):
        generate_drafts()


@pytest.mark.parametrize(
    ("status", "body"),
    [
        (200, build_completion(None, refusal="I can't help with that.")),
        (200, build_completion(None, finish_reason="content_filter")),
        (400, build_error("content_filter")),
        (400, build_error("content_policy_violation")),
        (400, build_error("invalid_prompt")),
    ],
)
def test_each_form_of_refusal_is_recognized(provider_server, generate_drafts, status, body):
    provider_server.enqueue_response(body, status=status)
    with pytest.raises(ProviderRefusalError):
        generate_drafts()


@pytest.mark.parametrize("status", [302, 400, 401, 404, 422])
def test_other_client_errors_are_permanent(provider_server, generate_drafts, status):
    provider_server.enqueue_response(build_error("model_not_found"), status=status)
    with pytest.raises(ProviderError, match=str(status)) as caught:
        generate_drafts()
    assert caught.type is ProviderError


@pytest.mark.parametrize("status", [408, 429, 500, 503])
def test_overload_and_server_errors_are_transient(provider_server, generate_drafts, status):
    provider_server.enqueue_response(build_error(), status=status)
    with pytest.raises(TransientProviderError):
        generate_drafts()


@pytest.mark.parametrize(
    ("header", "expected_seconds"), [("7", 7), ("Sun, 06 Nov 1994 08:49:37 GMT", 0), ("soon", 0.5)]
)
def test_retry_after_is_reported(provider_server, generate_drafts, header, expected_seconds):
    provider_server.enqueue_response(build_error(), status=429, headers={"Retry-After": header})
    with pytest.raises(TransientProviderError) as caught:
        generate_drafts()
    assert caught.value.retry_after_seconds == expected_seconds


def test_a_dropped_connection_is_a_transient_error(provider_server, generate_drafts):
    provider_server.enqueue_response(disconnect=True)
    with pytest.raises(TransientProviderError):
        generate_drafts()


@pytest.mark.parametrize("part", ["headers", "body"])
def test_a_trickling_response_is_abandoned_at_the_deadline(provider_server, generate_drafts, part):
    provider_server.enqueue_response(build_drafts_completion("Hello"), trickle_from=part)
    with pytest.raises(ProviderTimeoutError):
        generate_drafts(timeout_seconds=0.3)


def test_an_oversized_response_is_rejected(provider_server, generate_drafts):
    provider_server.enqueue_response(build_drafts_completion("a" * 2_000_000))
    with pytest.raises(ProviderError, match="exceeds"):
        generate_drafts()


def test_audio_is_uploaded_with_its_extension(provider_server, transcribe_audio):
    provider_server.enqueue_response({"text": " See you tomorrow"})

    assert transcribe_audio() == "See you tomorrow"

    [request] = provider_server.requests
    assert request.path == "/v1/audio/transcriptions"
    assert request.files["file"].filename == "audio.m4a"
    assert request.files["file"].read() == build_m4a()


@pytest.mark.parametrize(
    ("model", "response_format"), [("Whisper-large", "verbose_json"), ("speech-model", "json")]
)
def test_only_whisper_is_asked_for_segments(
    provider_server, transcribe_audio, model, response_format
):
    provider_server.enqueue_response({"text": "Hello"})
    transcribe_audio(transcription_model=model)
    form = provider_server.requests[0].form.to_dict()
    assert form == {"model": model, "response_format": response_format}


@pytest.mark.parametrize(
    "body",
    [
        {"text": "Thanks for watching!", "segments": [{"no_speech_prob": 0.9}]},
        {"text": " [BLANK_AUDIO]"},
        {"text": "(silence)"},
        {"text": "♪ ...", "segments": None},
    ],
)
def test_a_transcript_of_silence_is_discarded(provider_server, transcribe_audio, body):
    provider_server.enqueue_response(body)
    assert transcribe_audio() == ""


def test_speech_with_one_doubtful_segment_is_kept_whole(provider_server, transcribe_audio):
    segments = [{"no_speech_prob": 0.1}, {"no_speech_prob": 0.9}]
    provider_server.enqueue_response({"text": "Hello (again). Bye.", "segments": segments})
    assert transcribe_audio() == "Hello (again). Bye."


def test_transcription_needs_its_own_model(transcribe_audio):
    with pytest.raises(ProviderNotConfiguredError):
        transcribe_audio(transcription_model=None)
