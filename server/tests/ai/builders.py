import io
import struct
import wave

from replydeck.accounts.models import EmojiRange, Tone
from replydeck.ai.models import AiRequestKind
from replydeck.ai.provider import DraftRequest

TEXT_PATHS = ["/ai/reply", "/ai/template", "/ai/improve", "/ai/translate"]
ALL_PATHS = [*TEXT_PATHS, "/ai/transcribe"]
SAMPLE_RATE = 8000


def build_draft_request(**overrides):
    defaults = {
        "kind": AiRequestKind.REPLY,
        "text": "Where is my order?",
        "tone": Tone.NEUTRAL,
        "language": "en",
        "emoji_range": EmojiRange.MANY,
    }
    return DraftRequest(**defaults | overrides)


def build_payload(**overrides):
    defaults = {
        "text": "Where is my order?",
        "tone": "neutral",
        "language": "en",
        "emojiRange": "few",
    }
    return defaults | overrides


def build_wav(duration_seconds=1, amplitude=8000):
    buffer = io.BytesIO()
    with wave.open(buffer, "wb") as recording:
        recording.setparams((1, 2, SAMPLE_RATE, 0, "NONE", ""))
        period = struct.pack("<hh", amplitude, -amplitude)
        recording.writeframes(period * int(duration_seconds * SAMPLE_RATE / 2))
    return buffer.getvalue()


def build_m4a(duration_seconds=1, media_data=b"\0" * 64):
    """Return an MP4 container whose movie header follows the media data, as on Android."""

    def build_box(box_type, content):
        return struct.pack(">I4s", len(content) + 8, box_type) + content

    movie_header = struct.pack(">5I", 0, 0, 0, 1000, int(duration_seconds * 1000)) + b"\0" * 80
    return (
        build_box(b"ftyp", b"mp42\0\0\0\0isommp42")
        + build_box(b"mdat", media_data)
        + build_box(b"moov", build_box(b"mvhd", movie_header))
    )


def build_upload(content, filename="recording.m4a"):
    return {"audio": (io.BytesIO(content), filename)}


def post_valid_request(client, path, text="Where is my order?"):
    """Call any of the five endpoints with input that contains `text`."""
    if path == "/ai/transcribe":
        upload = build_upload(build_m4a(media_data=text.encode()), f"{text}.m4a")
        return client.post(path, data=upload)
    return client.post(path, json=build_payload(text=text, instruction=text))
