import pytest

from replydeck.ai.audio import MAX_UPLOAD_BYTES
from tests.ai.builders import build_m4a, build_upload, build_wav


def post_audio(actor, content, filename="recording.m4a"):
    return actor.client.post("/ai/transcribe", data=build_upload(content, filename))


@pytest.mark.parametrize(
    ("content", "filename"), [(build_m4a(), "a.M4A"), (build_wav(), "a.wav")], ids=["m4a", "wav"]
)
def test_a_recording_is_transcribed(member, content, filename):
    assert post_audio(member, content, filename).json == {"text": "See you tomorrow"}


def test_silence_has_an_empty_transcript(member):
    assert post_audio(member, build_wav(3, amplitude=0), "a.wav").json == {"text": ""}


def test_a_recording_that_auto_stopped_late_is_accepted(member):
    content = build_m4a(duration_seconds=61.5, media_data=b"\0" * 2_000_000)
    assert post_audio(member, content).status_code == 200


@pytest.mark.parametrize(
    ("content", "filename"),
    [
        pytest.param(build_m4a(duration_seconds=66), "a.m4a", id="too_long"),
        pytest.param(build_m4a(duration_seconds=0), "a.m4a", id="zero_duration"),
        pytest.param(build_m4a()[:90], "a.m4a", id="truncated"),
        pytest.param(b"", "a.m4a", id="empty"),
        pytest.param(b"not a recording", "a.wav", id="not_audio"),
        pytest.param(build_m4a(), "a.webm", id="other_extension"),
    ],
)
def test_invalid_audio_never_reaches_the_provider(member, ai_provider, content, filename):
    response = post_audio(member, content, filename)
    assert (response.status_code, response.json["code"]) == (400, "invalid_request")
    assert ai_provider.audio_paths == []


@pytest.mark.parametrize("form", [{}, {"audio": "text"}])
def test_the_audio_file_is_required(member, form):
    response = member.client.post("/ai/transcribe", data=form, content_type="multipart/form-data")
    assert response.status_code == 400


def test_an_oversized_upload_is_rejected(member):
    assert post_audio(member, b"\0" * (MAX_UPLOAD_BYTES + 1)).status_code == 413


def test_the_file_name_of_the_client_is_not_used(member, ai_provider):
    post_audio(member, build_m4a(), "../../録音.m4a")
    assert ai_provider.audio_paths[0].name == "audio.m4a"
