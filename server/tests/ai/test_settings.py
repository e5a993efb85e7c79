import pytest
from pydantic import ValidationError

from replydeck.ai.http_provider import create_ai_provider
from replydeck.ai.settings import AiSettings


def test_an_empty_base_url_means_no_provider(monkeypatch):
    monkeypatch.setenv("AI_BASE_URL", "")
    assert create_ai_provider(AiSettings()) is None


def test_request_fields_are_read_as_json(monkeypatch):
    monkeypatch.setenv("AI_TEXT_REQUEST_FIELDS", '{"store": null, "max_tokens": 900}')
    assert AiSettings().text_request_fields == {"store": None, "max_tokens": 900}


@pytest.mark.parametrize(
    ("values", "missing_name"),
    [
        ({"base_url": "http://127.0.0.1/v1"}, "AI_TEXT_MODEL"),
        ({"text_model": "text-model"}, "AI_BASE_URL"),
    ],
)
def test_an_incomplete_provider_names_the_missing_variable(values, missing_name):
    with pytest.raises(ValidationError, match=missing_name):
        AiSettings(**values)


def test_an_invalid_rate_limit_is_rejected():
    with pytest.raises(ValidationError, match="rate_limit"):
        AiSettings(rate_limit="thirty a minute")


def test_the_timeout_must_expire_before_that_of_the_app():
    with pytest.raises(ValidationError, match="timeout_seconds"):
        AiSettings(timeout_seconds=20)
