"""What all five endpoints share: errors, the rate limit and the AiRequest log."""

from unittest.mock import Mock

import pytest
from sqlalchemy import select, text
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from replydeck.ai.models import AiRequest
from replydeck.ai.settings import AiSettings
from replydeck.extensions import db
from tests.ai.builders import ALL_PATHS, build_payload, post_valid_request
from tests.ai.provider_server import build_drafts_completion, build_error

for_each_endpoint = pytest.mark.parametrize("path", ALL_PATHS)


def override_settings(**values):
    return pytest.mark.parametrize("settings_overrides", [{"ai": AiSettings(**values)}])


def list_logged_calls(app):
    with app.app_context():
        rows = db.session.scalars(select(AiRequest))
        return [(row.user_id, f"/ai/{row.kind}", row.status) for row in rows]


@for_each_endpoint
@override_settings(timeout_seconds=0.01)
@pytest.mark.parametrize(
    ("mode", "status"), [("normal", "ok"), ("refusal", "refused"), ("slow", "failed")]
)
def test_each_call_logs_one_row(app, member, ai_provider, path, mode, status):
    ai_provider.mode = mode
    post_valid_request(member.client, path)
    assert list_logged_calls(app) == [(member.id, path, status)]


@override_settings(rate_limit="1/hour")
def test_a_rate_limited_call_is_logged_as_failed(app, member):
    for _ in range(2):
        post_valid_request(member.client, "/ai/reply")
    assert sorted(status for *_, status in list_logged_calls(app)) == ["failed", "ok"]


@for_each_endpoint
def test_an_invalid_call_is_logged_as_failed(app, member, path):
    member.client.post(path, json={})
    assert list_logged_calls(app) == [(member.id, path, "failed")]


def test_a_call_whose_retrieval_query_fails_is_logged_as_failed(app, member, monkeypatch):
    monkeypatch.setattr("replydeck.ai.retrieval.RANK_TEMPLATES", text("SELECT 1 / 0"))
    post_valid_request(member.client, "/ai/reply")
    assert list_logged_calls(app) == [(member.id, "/ai/reply", "failed")]


def test_drafts_are_returned_when_the_call_cannot_be_logged(member, monkeypatch):
    monkeypatch.setattr(db.session, "commit", Mock(side_effect=PoolTimeoutError))
    assert post_valid_request(member.client, "/ai/reply").json["drafts"]


@override_settings(timeout_seconds=0.01)
@pytest.mark.parametrize(
    ("mode", "expected"), [("refusal", (422, "ai_refused")), ("slow", (504, "ai_failed"))]
)
def test_a_provider_failure_has_its_own_error_code(member, ai_provider, mode, expected):
    ai_provider.mode = mode
    response = post_valid_request(member.client, "/ai/reply")
    assert (response.status_code, response.json["code"]) == expected


@for_each_endpoint
@pytest.mark.parametrize("ai_provider", [None])
def test_without_a_provider_the_feature_is_not_configured(member, path):
    response = post_valid_request(member.client, path)
    assert (response.status_code, response.json["code"]) == (503, "ai_not_configured")


@override_settings(rate_limit="5/hour")
def test_the_endpoints_share_one_rate_limit(member):
    statuses = {post_valid_request(member.client, path).status_code for path in ALL_PATHS}
    response = post_valid_request(member.client, "/ai/reply")

    assert statuses == {200}
    assert (response.status_code, response.json["code"]) == (429, "rate_limited")
    assert "Retry-After" in response.headers


@override_settings(rate_limit="1/hour")
def test_the_rate_limit_is_per_user(member, manager):
    post_valid_request(member.client, "/ai/reply")
    assert post_valid_request(manager.client, "/ai/reply").status_code == 200


def test_no_database_connection_is_held_during_a_provider_call(member, ai_provider):
    ai_provider.generate_drafts = lambda *_: [f"{db.engine.pool.checkedout()} connections"]
    assert post_valid_request(member.client, "/ai/reply").json["drafts"] == ["0 connections"]


class TestWithHttpProvider:
    @pytest.fixture
    def ai_provider(self, create_http_provider):
        return create_http_provider()

    def test_a_retried_call_is_logged_once(self, app, member, provider_server):
        provider_server.enqueue_response(build_error(), status=429, headers={"Retry-After": "0"})
        provider_server.enqueue_response(build_drafts_completion("Hello"))

        response = post_valid_request(member.client, "/ai/reply")

        assert response.json == {"drafts": ["Hello"], "sources": []}
        assert list_logged_calls(app) == [(member.id, "/ai/reply", "ok")]

    def test_a_translation_that_renames_a_placeholder_is_retried(self, member, provider_server):
        provider_server.enqueue_response(build_drafts_completion("Salut {{nom}}"))
        provider_server.enqueue_response(build_drafts_completion("Salut {{name}}"))

        payload = build_payload(text="Hi {{name}}", language="fr")
        response = member.client.post("/ai/translate", json=payload)

        assert response.json == {"drafts": ["Salut {{name}}"]}

    @pytest.mark.parametrize("status", [401, 403, 422])
    def test_the_status_of_the_provider_is_never_forwarded(self, member, provider_server, status):
        provider_server.enqueue_response(build_error(), status=status)
        response = post_valid_request(member.client, "/ai/reply")
        assert (response.status_code, response.json["code"]) == (502, "ai_failed")
