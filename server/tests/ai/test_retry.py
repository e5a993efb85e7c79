from unittest.mock import Mock

import pytest

from replydeck.ai.provider import (
    Deadline,
    ProviderError,
    ProviderRefusalError,
    ProviderTimeoutError,
    TransientProviderError,
)
from replydeck.ai.retry import call_with_retry


@pytest.fixture(autouse=True)
def sleep(monkeypatch):
    sleep = Mock()
    monkeypatch.setattr("replydeck.ai.retry.time", Mock(sleep=sleep))
    return sleep


def test_a_transient_failure_is_retried_after_the_requested_delay(sleep):
    attempt = Mock(side_effect=[TransientProviderError("429", retry_after_seconds=3), "result"])
    assert call_with_retry(attempt, Deadline(600)) == "result"
    sleep.assert_called_once_with(3)


def test_there_is_at_most_one_retry():
    attempt = Mock(side_effect=TransientProviderError("500"))
    with pytest.raises(TransientProviderError):
        call_with_retry(attempt, Deadline(600))
    assert attempt.call_count == 2


@pytest.mark.parametrize(
    "error",
    [
        ProviderError("401"),
        ProviderRefusalError("refused"),
        ProviderTimeoutError("expired"),
        TransientProviderError("429", retry_after_seconds=599),
    ],
    ids=["permanent", "refusal", "timeout", "delay_leaves_no_time"],
)
def test_a_failure_is_not_retried_when_a_retry_cannot_help(error):
    attempt = Mock(side_effect=error)
    with pytest.raises(type(error)):
        call_with_retry(attempt, Deadline(600))
    assert attempt.call_count == 1
