from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path, PurePath
from tempfile import TemporaryDirectory

from tinytag import TinyTag, TinyTagException
from werkzeug.datastructures import FileStorage
from werkzeug.utils import secure_filename

from replydeck.errors import ApiError

MAX_DURATION_SECONDS = 60
# A recorder that auto-stops at the limit runs past it by timer latency and encoder padding.
DURATION_TOLERANCE_SECONDS = 5
# Admits the longest recording as 48 kHz, 16-bit stereo WAV.
MAX_UPLOAD_BYTES = 12 * 1024 * 1024
AUDIO_EXTENSIONS = (".m4a", ".mp4", ".wav")


@contextmanager
def store_audio(upload: FileStorage) -> Iterator[Path]:
    """Validate `upload` and keep it in a private directory until the block exits."""
    extension = PurePath(upload.filename or "").suffix.lower()
    if extension not in AUDIO_EXTENSIONS:
        raise _create_audio_error(f"audio must be one of {', '.join(AUDIO_EXTENSIONS)}")

    with TemporaryDirectory(prefix="replydeck-audio-") as directory:
        # The provider sees this name, so only the extension of the client's name is kept.
        audio_path = Path(directory, secure_filename(f"audio{extension}"))
        upload.save(audio_path)
        _check_duration(audio_path)
        yield audio_path


def _check_duration(audio_path: Path) -> None:
    try:
        duration = TinyTag.get(audio_path, tags=False).duration
    except TinyTagException:
        duration = None
    if not duration:
        raise _create_audio_error("audio is empty or is not a valid recording")
    if duration > MAX_DURATION_SECONDS + DURATION_TOLERANCE_SECONDS:
        raise _create_audio_error(
            f"audio lasts {duration:.0f} seconds; the maximum is {MAX_DURATION_SECONDS}"
        )


def _create_audio_error(message: str) -> ApiError:
    return ApiError(400, "invalid_request", message)
