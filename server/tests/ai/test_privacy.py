"""Text and audio that pass through an AI endpoint leave no copy on the server."""

import logging
import tempfile

import pytest
from redis import Redis
from sqlalchemy import text

from replydeck.extensions import Base, db
from tests.ai.builders import ALL_PATHS, build_payload, post_valid_request
from tests.ai.provider_server import build_completion, build_drafts_completion, build_error
from tests.managed_process import RedisProcess

MARKER = "zebramarker"

# Each response quotes the input, as the error messages of real providers do.
PROVIDER_RESPONSES = {
    "success": (200, build_drafts_completion(MARKER) | {"text": MARKER}),
    "refusal": (400, build_error("content_filter", MARKER)),
    "permanent_error": (401, build_error(MARKER, MARKER)),
    "server_error": (500, build_error(MARKER, MARKER)),
    "malformed_output": (200, build_completion(f'{{"drafts": "{MARKER}"}}')),
}


@pytest.fixture(scope="module")
def redis_url(tmp_path_factory):
    redis = RedisProcess(tmp_path_factory.mktemp("redis"))
    redis.start()
    try:
        redis.wait_until_ready()
        yield redis.url
    finally:
        redis.kill()


@pytest.fixture
def settings_overrides(redis_url):
    return {"redis_url": redis_url}


@pytest.fixture
def ai_provider(create_http_provider):
    return create_http_provider()


@pytest.fixture
def temporary_directory(tmp_path, monkeypatch):
    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path))
    return tmp_path


def dump_tables(app):
    with app.app_context():
        return [
            row
            for table in Base.metadata.sorted_tables
            for row in db.session.scalars(text(f"SELECT CAST(t AS text) FROM {table.name} AS t"))
        ]


def dump_redis(redis_url):
    with Redis.from_url(redis_url) as redis:
        redis.config_set("rdbcompression", "no")
        return {key: redis.dump(key) for key in redis.scan_iter()}


@pytest.mark.parametrize("outcome", PROVIDER_RESPONSES)
def test_marker_text_is_in_no_log_table_redis_key_or_file(
    app, member, provider_server, redis_url, temporary_directory, caplog, capfd, outcome
):
    caplog.set_level(logging.DEBUG)
    caplog.set_level(logging.INFO, "sqlalchemy.engine.Engine")
    status, body = PROVIDER_RESPONSES[outcome]
    for _ in range(2 * len(ALL_PATHS)):
        provider_server.enqueue_response(body, status=status, headers={"Retry-After": "0"})

    for path in ALL_PATHS:
        post_valid_request(member.client, path, MARKER)

    assert len(provider_server.requests) >= len(ALL_PATHS)
    assert all(MARKER.encode() in request.get_data() for request in provider_server.requests)
    stores = {
        "log": [caplog.text, *capfd.readouterr(), *map(vars, caplog.records)],
        "tables": dump_tables(app),
        "redis": dump_redis(redis_url),
    }
    assert all([caplog.text, stores["tables"], stores["redis"]])
    assert [name for name, content in stores.items() if MARKER in str(content)] == []
    assert list(temporary_directory.iterdir()) == []


def test_rejected_text_is_neither_logged_nor_echoed(member, caplog):
    caplog.set_level(logging.DEBUG)
    response = member.client.post("/ai/reply", json=build_payload(text=MARKER * 1000))
    assert response.status_code == 400
    assert MARKER not in caplog.text + response.text
