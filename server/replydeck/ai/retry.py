import time
from collections.abc import Callable
from typing import TypeVar

from replydeck.ai.provider import Deadline, TransientProviderError

# With less time than this left, a second attempt would be billed and then abandoned.
MIN_ATTEMPT_SECONDS = 2

ResultT = TypeVar("ResultT")


def call_with_retry(attempt: Callable[[], ResultT], deadline: Deadline) -> ResultT:
    """Call `attempt`, and once more after a transient failure if `deadline` leaves time."""
    try:
        return attempt()
    except TransientProviderError as error:
        if error.retry_after_seconds + MIN_ATTEMPT_SECONDS > deadline.remaining_seconds:
            raise
        time.sleep(error.retry_after_seconds)
    return attempt()
